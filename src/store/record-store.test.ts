import * as fc from 'fast-check';

import { hashEdit } from '@/domain/edit';
import { createProject } from '@/domain/record-factories';
import { createFakeServices } from '@dev/fakes/fake-services';
import { edits } from '@dev/jest/edit-arbitraries';
import { getRows, readStoredRecords, readStoredRows, seedProject } from '@dev/jest/seed-records';

import { dispatchCommand } from './edit-actions';
import { closeEditSessions } from './edit-sessions';
import { advanceNotice, dismissNotice, displayNotice, useNoticeStore } from './notice-store';
import { applyStatusEvent, deleteProject } from './project-actions';
import { mapRecordsToRows, mapRowsToRecords } from './record-mapper';
import { createRecordStore } from './record-store';

async function createStoreWithProject(fields) {
  const services = createFakeServices();
  const projectId = await seedProject(services, {
    segments: [{ id: 'a' }, { id: 'b' }],
    ...fields,
  });
  const store = createRecordStore(services, await readStoredRecords(services));
  return { services, projectId, store, files: services.fileStorage.files };
}

function removeLastSegment(store, projectId) {
  return dispatchCommand(store, projectId, { type: 'removeSegment', segmentId: 'b' }).isSaved;
}

function createVolumeCommand(voiceVolume) {
  return { type: 'updateAudio', changes: { voiceVolume } };
}

beforeEach(() => {
  dismissNotice();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('keeps memory and files after a failed write, and saves them with the next change', async () => {
  const { services, projectId, store, files } = await createStoreWithProject();
  const { fileUri } = getRows(store).segments[1];
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  expect(await removeLastSegment(store, projectId)).toBe(false);
  expect(useNoticeStore.getState().notice.message).toBe('Could not save');
  expect(getRows(store).segments).toHaveLength(1);
  expect(files.has(fileUri)).toBe(true);

  closeEditSessions(store, [projectId]);
  expect(await dispatchCommand(store, projectId, createVolumeCommand(10)).isSaved).toBe(true);
  expect(await readStoredRecords(services)).toEqual(store.getState());
  expect(files.has(fileUri)).toBe(false);
});

it('writes only the changed record types, and merges a burst of changes', async () => {
  const { services, projectId, store } = await createStoreWithProject();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  await Promise.all(
    [1, 2, 3].map(
      (voiceVolume) => dispatchCommand(store, projectId, createVolumeCommand(voiceVolume)).isSaved,
    ),
  );

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['takelet.projects']);
  expect((await readStoredRows(services)).projects[0].voiceVolume).toBe(3);
});

it('deletes a shared file only with its last reference', async () => {
  const { projectId, store, files } = await createStoreWithProject({ musicUri: 'media/song.mp3' });
  files.set('media/song.mp3', new Uint8Array(1));
  await store.updateRecords(() => ({
    mediaItems: [
      {
        id: 'song',
        kind: 'music',
        name: 'Song',
        durationMs: 1,
        createdAt: new Date().toISOString(),
        fileUri: 'media/song.mp3',
      },
    ],
  }));

  await deleteProject(store, projectId);
  expect([...files.keys()]).toEqual(['media/song.mp3']);
  await store.updateRecords(() => ({ mediaItems: [] }));
  expect([...files.keys()]).toEqual([]);
});

it('keeps the files of the undo history until it is closed', async () => {
  const { projectId, store, files } = await createStoreWithProject();
  const [first, second] = getRows(store).segments;
  await removeLastSegment(store, projectId);
  expect(files.has(second.fileUri)).toBe(true);

  closeEditSessions(store, [projectId]);
  await store.updateRecords(() => ({}));
  expect([...files.keys()]).toEqual([first.fileUri]);
});

it('refuses an invalid record, and changes nothing', async () => {
  const { projectId, store } = await createStoreWithProject();
  const records = store.getState();
  expect(() => dispatchCommand(store, projectId, createVolumeCommand(0.5))).toThrow(
    /projects.voiceVolume is invalid/,
  );
  expect(store.getState()).toBe(records);
});

it('reads back every reachable edit with the same hash', () => {
  fc.assert(
    fc.property(edits, (edit) => {
      const rows = mapRecordsToRows({
        projects: [createProject({ id: 'project', edit })],
        posts: [],
      });
      const { projects } = mapRowsToRecords(JSON.parse(JSON.stringify(rows)));
      expect(hashEdit(projects[0].edit)).toBe(hashEdit(edit));
    }),
    { seed: 2, numRuns: 10 },
  );
});

it('shows a lesser notice after a warning, not in its place', () => {
  displayNotice('Could not save', 'warning');
  displayNotice('Saved', 'success');
  expect(useNoticeStore.getState().notice.message).toBe('Could not save');
  advanceNotice();
  expect(useNoticeStore.getState().notice.message).toBe('Saved');
});

it('clamps overlays when a project is shortened, and announces a removal', async () => {
  const overlays = [0, 2000].map((startMs) => ({ id: `from-${startMs}`, kind: 'text', startMs }));
  const { projectId, store } = await createStoreWithProject({ overlays });
  await removeLastSegment(store, projectId);

  expect(getRows(store).overlays).toMatchObject([{ id: 'from-0', endMs: 2000 }]);
  expect(useNoticeStore.getState().notice.message).toBe(
    'Clip 2 removed. Text removed with its part of the video.',
  );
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
  expect((await readStoredRows(services)).projects[0].status).toBe(expectedStatus);
});
