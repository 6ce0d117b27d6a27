import { act, screen } from '@testing-library/react-native';

import { probeVideo } from '@/render/probe';
import { dispatchCommand } from '@/store/edit-actions';
import { deleteProject, obtainEditableProjectId } from '@/store/project-actions';
import { createRecordStore } from '@/store/record-store';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { renderApp } from '@dev/jest/render-app';
import { seedPost, seedRenderedProject } from '@dev/jest/seed-posts';
import { readStoredRecords } from '@dev/jest/seed-records';

import { createPost } from './post-actions';

let services;
beforeEach(() => {
  services = createFakeServices();
});

async function readPosts() {
  return (await readStoredRecords(services)).posts;
}

it('posts a copy under the same filename, and shows it on the Videos tab', async () => {
  const project = await seedRenderedProject(services);
  await renderApp(services, '/?tab=drafts');
  await pressButton(/^Your video is ready/);
  await pressButton('Save to Library', 1000);
  await pressButton('Post to Profile');

  expect(screen.getByRole('tab', { name: 'Videos' })).toBeSelected();
  expect(screen.getByTestId('drafts-tab')).toHaveTextContent('Drafts');
  expect(screen.getByTestId('post-tile')).toBeOnTheScreen();
  const [post] = await readPosts();
  expect(post).toMatchObject({
    videoUri: project.outputUri.replace('renders/', 'posts/'),
    savedToLibraryAt: expect.any(String),
    durationMs: 2000,
    likeCount: 0,
  });
  const { files } = services.fileStorage;
  expect(files.get(post.videoUri)).toEqual(files.get(project.outputUri));
  expect(files.has(post.thumbnailUri)).toBe(true);
});

it('posts once on a double tap', async () => {
  const project = await seedRenderedProject(services);
  const store = createRecordStore(services, await readStoredRecords(services));
  const results = await Promise.all([0, 1].map(() => createPost(services, store, project.id)));

  expect(results).toEqual([true, false]);
  expect(await readPosts()).toHaveLength(1);
  expect(await services.fileStorage.listFiles('posts')).toHaveLength(1);
});

it('completes a post whose project is deleted during the copy', async () => {
  const project = await seedRenderedProject(services);
  const store = createRecordStore(services, await readStoredRecords(services));
  const { copyFile } = services.fileStorage;
  services.fileStorage.copyFile = async (sourcePath, destinationPath) => {
    await deleteProject(store, project.id);
    await copyFile(sourcePath, destinationPath);
  };
  await createPost(services, store, project.id);

  const [post] = await readPosts();
  expect(await probeVideo(services.fileStorage, post.videoUri)).toMatchObject({ durationMs: 2000 });
});

it('chooses another filename when a post already has that of the output', async () => {
  const project = await seedRenderedProject(services);
  const store = createRecordStore(services, await readStoredRecords(services));
  const usedPath = project.outputUri.replace('renders/', 'posts/');
  services.fileStorage.files.set(usedPath, Uint8Array.of(7));
  await createPost(services, store, project.id);

  expect((await readPosts())[0].videoUri).not.toBe(usedPath);
  expect(services.fileStorage.files.get(usedPath)).toEqual(Uint8Array.of(7));
});

it('leads to the existing post of an unchanged video', async () => {
  const post = await seedPost(services);
  await renderApp(services, `/export?projectId=${post.projectId}`);
  await pressButton('View on Profile');

  expect(screen.getByTestId('post-tile')).toBeOnTheScreen();
  expect(await readPosts()).toEqual([post]);
});

it('leaves a post unchanged when its project is edited, exported and posted again', async () => {
  const post = await seedPost(services, { segments: [{}, { id: 'last' }] });
  const { store } = await renderApp(services, '/?tab=drafts');
  const projectId = await act(async () =>
    obtainEditableProjectId(store, store.getState().projects[0], services.createId),
  );
  await act(
    () => dispatchCommand(store, projectId, { type: 'removeSegment', segmentId: 'last' }).isSaved,
  );
  await pressButton(/^Options/);
  await pressButton('Export', 1000);
  await pressButton('Post to Profile');

  expect(await readPosts()).toEqual([post, expect.objectContaining({ durationMs: 2000 })]);
  expect(await probeVideo(services.fileStorage, post.videoUri)).toMatchObject({ durationMs: 4000 });
});

it.each([
  [
    'too little free space',
    /isn’t enough space/,
    () => jest.spyOn(services.fileStorage, 'getFreeByteCount').mockResolvedValue(1000),
  ],
  [
    'a partial copy',
    /Could not post/,
    () =>
      jest.spyOn(services.fileStorage, 'copyFile').mockImplementation(async (_, path) => {
        services.fileStorage.files.set(path, new Uint8Array(10));
        throw new Error('No space left on device');
      }),
  ],
  [
    'a failed thumbnail write',
    /Could not post/,
    () =>
      jest.spyOn(services.fileStorage, 'moveFromCache').mockRejectedValue(new Error('Disk full')),
  ],
])('leaves no file or record after %s, and can retry', async (_, expectedMessage, injectFault) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { files, cachedFiles } = services.fileStorage;
  const project = await seedRenderedProject(services);
  await renderApp(services, `/export?projectId=${project.id}`);
  const expectedPaths = [...files.keys()];
  const fault = injectFault();
  await pressButton('Post to Profile');

  expect(screen.getByTestId('notice')).toHaveTextContent(expectedMessage);
  expect([...files.keys(), ...cachedFiles.keys()]).toEqual(expectedPaths);
  expect(await readPosts()).toEqual([]);

  fault.mockRestore();
  await pressButton('Post to Profile');
  expect(await readPosts()).toHaveLength(1);
});
