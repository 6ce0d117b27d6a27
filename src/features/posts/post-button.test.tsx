import { act, screen } from '@testing-library/react-native';

import { probeVideo } from '@/render/probe';
import { dispatchCommand } from '@/store/edit-actions';
import { obtainEditableProjectId } from '@/store/project-actions';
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

it('posts the finished file itself, also on a full disk, and shows it on the Posts tab', async () => {
  const project = await seedRenderedProject(services);
  await renderApp(services);
  await pressButton(/Not saved yet/);
  await pressButton('Save to Library', 1000);
  services.fileStorage.freeByteCount = 1000;
  await pressButton('Post to Profile');

  expect(screen.getByRole('tab', { name: 'Posts, 1' })).toBeSelected();
  expect(screen.getByTestId('finished-tab')).toHaveTextContent('Finished');
  expect(screen.getByTestId('drafts-tab')).toHaveTextContent('Drafts');
  const [post] = await readPosts();
  expect(post).toMatchObject({
    videoUri: project.outputUri,
    savedToLibraryAt: expect.any(String),
    durationMs: 2000,
    likeCount: 0,
  });
  expect(await services.fileStorage.listFiles('posts')).toEqual([post.thumbnailUri]);
});

it('posts once on a double tap', async () => {
  const project = await seedRenderedProject(services);
  const store = createRecordStore(services, await readStoredRecords(services));
  const results = await Promise.all([0, 1].map(() => createPost(services, store, project.id)));

  expect(results).toEqual([true, false]);
  expect(await readPosts()).toHaveLength(1);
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

it('posts nothing when the file is missing', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const project = await seedRenderedProject(services);
  await renderApp(services, `/export?projectId=${project.id}`);
  services.fileStorage.files.delete(project.outputUri);
  await pressButton('Post to Profile');

  expect(screen.getByTestId('notice')).toHaveTextContent(/no longer on this device/);
  expect(await readPosts()).toEqual([]);
});
