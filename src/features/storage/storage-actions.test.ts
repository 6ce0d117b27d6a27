import { addHours } from 'date-fns/addHours';

import { findProject, selectUnpostedProjects } from '@/domain/project-selectors';
import { exportProject } from '@/features/export/export-project';
import { createPost, deletePost } from '@/features/posts/post-actions';
import { duplicateProject } from '@/features/projects/duplicate-project';
import { openRecordStore } from '@/features/startup/open-record-store';
import { formatVideoFileName } from '@/services/file-paths';
import { executeCommand, stepHistory } from '@/store/edit-actions';
import { patchProject } from '@/store/project-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { seedRenderedProject } from '@dev/jest/seed-posts';

import { clearCache, deleteOriginalSegments, listProjectIdsWithUndoFiles } from './storage-actions';
import { measureStorage } from './storage-usage';

const PROJECT_ID = 'project';

let services;
let store;
let project;
beforeEach(async () => {
  services = createFakeServices();
  project = await seedRenderedProject(services, { id: PROJECT_ID, segments: [{}, { id: 'last' }] });
  store = await openRecordStore(services);
});

function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function countStoredBytes() {
  await waitForWrites();
  return [...services.fileStorage.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
}

async function measureUsage() {
  await waitForWrites();
  return measureStorage(services.fileStorage, store);
}

function exportVideo() {
  return exportProject(services, store, PROJECT_ID, jest.fn(), new AbortController().signal);
}

function removeLastSegment() {
  return executeCommand(store, PROJECT_ID, { type: 'removeSegment', segmentId: 'last' }).isSaved;
}

it('stores each video once through export, post, edit, export, post, undo and export', async () => {
  await createPost(services, store, PROJECT_ID);
  await removeLastSegment();
  const videoPaths = [project.outputUri, await exportVideo()];
  await createPost(services, store, PROJECT_ID);
  stepHistory(store, PROJECT_ID, -1);
  expect(await exportVideo()).toBe(project.outputUri);

  const neededPaths = [...project.edit.segments.map(({ fileUri }) => fileUri), ...videoPaths];
  const neededByteCount = neededPaths.reduce(
    (sum, path) => sum + services.fileStorage.files.get(path).length,
    0,
  );
  expect((await countStoredBytes()) / neededByteCount).toBeLessThan(1.01);
});

it('keeps at a restart only the spans that are newer than the last export, in any time zone', async () => {
  const outputUri = `renders/${formatVideoFileName(addHours(new Date(), 9))}`;
  await services.fileStorage.copyFile(project.outputUri, outputUri);
  await patchProject(store, PROJECT_ID, { outputUri });
  const [exportedPath, pendingPath] = [-5000, 5000].map(
    (offsetMs) => `spans/${Date.parse(project.updatedAt) + offsetMs}-key.mp4`,
  );
  for (const path of [exportedPath, pendingPath])
    services.fileStorage.files.set(path, new Uint8Array(50));
  store = await openRecordStore(services);

  expect(await services.fileStorage.listFiles('spans')).toEqual([pendingPath]);
  expect((await measureUsage()).cacheByteCount).toBe(50);
});

it('frees what it reports for the clips of a post, and keeps the video across a restart', async () => {
  await createPost(services, store, PROJECT_ID);
  const { totalByteCount, projects } = await measureUsage();
  expect(totalByteCount).toBe(await countStoredBytes());
  expect(projects).toMatchObject([{ byteCount: totalByteCount, sharedSourceByteCount: 0 }]);

  await deleteOriginalSegments(services.fileStorage, store, projects[0].project.id);
  expect(await countStoredBytes()).toBe(totalByteCount - projects[0].exclusiveSourceByteCount);
  store = await openRecordStore(services);
  expect(await services.fileStorage.listFiles('recordings')).toEqual([]);
  expect(await services.fileStorage.listFiles('renders')).toEqual([project.outputUri]);
  expect(selectUnpostedProjects(store.getState())).toEqual({ finished: [], drafts: [] });

  await deletePost(store, store.getState().posts[0]);
  expect([store.getState().projects, await countStoredBytes()]).toEqual([[], 0]);
});

it('counts the clips of a duplicate once, and reports that they are not freed', async () => {
  await duplicateProject(store, project, services.createId);
  const { totalByteCount, projects } = await measureUsage();
  expect(projects[0]).toMatchObject({ project: { id: PROJECT_ID }, exclusiveSourceByteCount: 0 });

  await deleteOriginalSegments(services.fileStorage, store, PROJECT_ID);
  expect(await countStoredBytes()).toBe(totalByteCount);
});

it('keeps the clips of a video whose file is missing', async () => {
  services.fileStorage.files.delete(project.outputUri);
  await expect(
    deleteOriginalSegments(services.fileStorage, store, PROJECT_ID),
  ).rejects.toMatchObject({
    code: 'fileMissing',
  });
  expect(findProject(store.getState(), PROJECT_ID)).toEqual(project);
});

it('clears exactly the reported cache: intermediates, a stale output and a removed clip', async () => {
  const { files } = services.fileStorage;
  files
    .set('temporary/audio.mp4', new Uint8Array(70))
    .set('outgoing/Beach.mp4', new Uint8Array(90));
  await removeLastSegment();
  expect(listProjectIdsWithUndoFiles(store)).toEqual([PROJECT_ID]);
  const { totalByteCount, cacheByteCount } = await measureUsage();

  await clearCache(services, store);
  expect(await countStoredBytes()).toBe(totalByteCount - cacheByteCount);
  expect([...files.keys()].filter((path) => !path.startsWith('thumbnails/'))).toEqual([
    project.edit.segments[0].fileUri,
  ]);
  expect((await measureUsage()).cacheByteCount).toBe(0);
});
