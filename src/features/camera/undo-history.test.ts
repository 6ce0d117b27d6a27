import { selectComposition } from '@/domain/composition';
import { createOverlay, createSegment } from '@/domain/record-factories';
import { openRecordStore } from '@/features/startup/open-record-store';
import { editProject } from '@/store/project-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { getNoticeMessage, PROJECT_ID } from '@dev/jest/camera-controller';
import { seedProject } from '@dev/jest/seed-records';

import { createUndoHistory } from './undo-history';

function createSticker(id, startMs, endMs, fields = {}) {
  return createOverlay({ id, projectId: PROJECT_ID, kind: 'sticker', startMs, endMs, ...fields });
}

/** A project of three 2 s segments. */
async function createHistoryFixture(overlays = []) {
  const services = createFakeServices();
  await seedProject(services, { id: PROJECT_ID, segments: [{}, {}, {}], overlays });
  const store = await openRecordStore(services);
  await jest.runAllTimersAsync();
  return {
    ...createUndoHistory(services, store, PROJECT_ID),
    files: services.fileStorage.files,
    getComposition: () => selectComposition(store.getState(), PROJECT_ID),
    setOverlays: (replacements) =>
      editProject(store, PROJECT_ID, () => ({ overlays: replacements })),
    importSegment(sourceDurationMs) {
      const fields = {
        id: 'import',
        projectId: PROJECT_ID,
        fileUri: 'imports/a.mp4',
        sourceDurationMs,
      };
      return editProject(store, PROJECT_ID, ({ segments }) => ({
        segments: [...segments, createSegment(fields)],
      }));
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('restores the segments and overlays of several undos, with their files', async () => {
  const { undoSegment, redoSegment, getComposition, files } = await createHistoryFixture([
    createSticker('early', 0, 1000),
    createSticker('whole', 0, 6000),
    createSticker('late', 4500, 5500, { kind: 'gif', fileUri: 'media/a.gif' }),
  ]);
  files.set('media/a.gif', new Uint8Array());
  const { segments, overlays } = getComposition();
  const paths = [...files.keys()];

  undoSegment();
  undoSegment();
  await jest.runAllTimersAsync();
  expect(getComposition().overlays).toMatchObject([{ endMs: 1000 }, { endMs: 2000 }]);

  redoSegment();
  expect(getComposition().overlays).toMatchObject([{ endMs: 1000 }, { endMs: 4000 }]);
  redoSegment();
  await jest.runAllTimersAsync();
  expect(getComposition()).toMatchObject({ segments, overlays });
  expect([...files.keys()]).toEqual(paths);
});

it('keeps the overlay edits that were made between an undo and its redo', async () => {
  const { undoSegment, redoSegment, getComposition, setOverlays } = await createHistoryFixture(
    ['moved', 'shortened', 'deleted'].map((id) => createSticker(id, 0, 6000)),
  );
  undoSegment();
  const unaffected = [createSticker('shortened', 0, 1000), createSticker('added', 0, 4000)];
  await setOverlays([createSticker('moved', 0, 4000, { x: 0.1 }), ...unaffected]);
  redoSegment();

  expect(getComposition().overlays).toEqual([
    createSticker('moved', 0, 6000, { x: 0.1 }),
    ...unaffected,
  ]);
});

it('does not restore a 31st overlay', async () => {
  const { undoSegment, redoSegment, getComposition, setOverlays } = await createHistoryFixture([
    createSticker('late', 5000, 6000),
  ]);
  undoSegment();
  const overlays = Array.from({ length: 30 }, (_, index) => createSticker(`new-${index}`, 0, 1000));
  await setOverlays(overlays);
  redoSegment();
  expect(getComposition().overlays).toEqual(overlays);
});

it('shortens a redone segment to the time that an import left', async () => {
  const { undoSegment, redoSegment, getComposition, importSegment } = await createHistoryFixture();
  undoSegment();
  await importSegment(55_200);
  redoSegment();

  expect(getComposition().totalDurationMs).toBe(60_000);
  expect(getComposition().segments.at(-1)).toMatchObject({
    effectiveMs: 800,
    unclampedTrimEndMs: 2000,
  });
  expect(getNoticeMessage()).toMatch(/shortened/);
});

it('keeps an undone segment for later when an import has filled the project', async () => {
  const { undoSegment, redoSegment, entryStore, getComposition, importSegment } =
    await createHistoryFixture();
  undoSegment();
  await importSegment(55_700);
  redoSegment();

  expect(getComposition().totalDurationMs).toBe(59_700);
  expect(entryStore.getState()).toHaveLength(1);
  expect(getNoticeMessage()).toMatch(/is full/);
});
