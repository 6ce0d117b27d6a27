import { createOverlay } from '@/domain/record-factories';
import { createFakeServices } from '@dev/fakes/fake-services';
import { readStoredRecords, seedProject } from '@dev/jest/seed-records';

import { dismissNotice, useNoticeStore } from './notice-store';
import { applyStatusEvent, deleteProject, editProject } from './project-actions';
import { createRecordStore } from './record-store';

async function createStoreWithProject(fields) {
  const services = createFakeServices();
  const projectId = await seedProject(services, { segments: [{}, {}], ...fields });
  const store = createRecordStore(services, await readStoredRecords(services));
  return { services, projectId, store, files: services.fileStorage.files };
}

function removeLastSegment({ segments }) {
  return { segments: segments.slice(0, -1) };
}

beforeEach(() => {
  dismissNotice();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('keeps memory and files after a failed write, and saves them with the next change', async () => {
  const { services, projectId, store, files } = await createStoreWithProject();
  const { fileUri } = store.getState().segments[1];
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  expect(await editProject(store, projectId, removeLastSegment)).toBe(false);
  expect(useNoticeStore.getState().notice.message).toBe('Could not save');
  expect(store.getState().segments).toHaveLength(1);
  expect(files.has(fileUri)).toBe(true);

  expect(await editProject(store, projectId, () => ({ voiceVolume: 10 }))).toBe(true);
  expect(await readStoredRecords(services)).toEqual(store.getState());
  expect(files.has(fileUri)).toBe(false);
});

it('writes only the changed record types, and merges a burst of changes', async () => {
  const { services, projectId, store } = await createStoreWithProject();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  await Promise.all(
    [1, 2, 3].map((voiceVolume) => editProject(store, projectId, () => ({ voiceVolume }))),
  );

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['takelet.projects']);
  expect((await readStoredRecords(services)).projects[0].voiceVolume).toBe(3);
});

it('deletes a shared file only with its last reference', async () => {
  const { projectId, store, files } = await createStoreWithProject({ musicUri: 'media/song.mp3' });
  files.set('media/song.mp3', new Uint8Array(1));
  await store.updateRecords(() => ({ mediaItems: [{ id: 'song', fileUri: 'media/song.mp3' }] }));

  await deleteProject(store, projectId);
  expect([...files.keys()]).toEqual(['media/song.mp3']);
  await store.updateRecords(() => ({ mediaItems: [] }));
  expect([...files.keys()]).toEqual([]);
});

it('deletes a retained file once it is released', async () => {
  const { projectId, store, files } = await createStoreWithProject();
  const [first, second] = store.getState().segments;
  const releaseFiles = store.retainFiles([second.fileUri]);
  await editProject(store, projectId, removeLastSegment);
  expect(files.has(second.fileUri)).toBe(true);

  releaseFiles();
  await store.updateRecords(() => ({}));
  expect([...files.keys()]).toEqual([first.fileUri]);
});

it('clamps overlays when a project is shortened, and announces a removal', async () => {
  const { projectId, store } = await createStoreWithProject();
  const overlays = [0, 2000].map((startMs) =>
    createOverlay({ id: `from-${startMs}`, projectId, kind: 'text', startMs, endMs: 4000 }),
  );
  await editProject(store, projectId, () => ({ overlays }));
  await editProject(store, projectId, removeLastSegment);

  expect(store.getState().overlays).toMatchObject([{ id: 'from-0', endMs: 2000 }]);
  expect(useNoticeStore.getState().notice.message).toMatch(/removed/);
});

it.each([
  ['draft', 'export', 'rendering'],
  ['rendering', 'succeed', 'rendered'],
  ['rendering', 'fail', 'failed'],
  ['rendering', 'cancel', 'draft'],
  ['failed', 'export', 'rendering'],
  ['rendered', 'edit', 'draft'],
  ['rendered', 'cancel', 'rendered'],
  ['draft', 'succeed', 'draft'],
])('moves status %s on %s to %s', async (status, event, expectedStatus) => {
  const { services, projectId, store } = await createStoreWithProject();
  await store.updateRecords(({ projects }) => ({ projects: [{ ...projects[0], status }] }));
  await applyStatusEvent(store, projectId, event);
  expect((await readStoredRecords(services)).projects[0].status).toBe(expectedStatus);
});
