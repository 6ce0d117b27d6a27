import { buildEdit, getOverlayRanges, recordCommands } from '@dev/jest/edit-arbitraries';

import { createHistory, findRestoreCommand, getCurrentEdit, recordCommand } from './history';
import { createOverlay, createSegment } from './record-factories';
import { getDurationMs } from './timeline';

/** Returns the history of three 2 s segments after the last one is removed. */
function removeLastSegment(overlayRanges) {
  const edit = buildEdit([2000, 2000, 2000], overlayRanges);
  return recordCommands(createHistory(edit), { type: 'removeSegment', segmentId: 'c' });
}

function restoreLastSegment(history) {
  return recordCommand(history, findRestoreCommand(history));
}

function createAddCommand(sourceDurationMs, sourceType = 'import') {
  return {
    type: 'addSegment',
    segment: createSegment({ id: 'new', fileUri: 'new.mp4', sourceDurationMs, sourceType }),
  };
}

it('restores the segments and overlays of several removals', () => {
  const removed = recordCommands(
    removeLastSegment({ late: [4500, 5500], across: [1000, 5000], whole: [0, 6000] }),
    { type: 'removeSegment', segmentId: 'b' },
  );
  const { history } = restoreLastSegment(restoreLastSegment(removed).history);
  expect(getCurrentEdit(history)).toEqual(removed.entries[0].edit);
  expect(findRestoreCommand(history)).toBeNull();
});

it('keeps the changes that were made since the removal', () => {
  const history = recordCommands(
    removeLastSegment({ moved: [100, 6000], shortened: [0, 6000], deleted: [0, 6000] }),
    { type: 'updateOverlay', overlayId: 'moved', changes: { x: 0.1 } },
    { type: 'updateOverlay', overlayId: 'shortened', changes: { endMs: 1000 } },
    { type: 'removeOverlay', overlayId: 'deleted' },
  );
  const edit = getCurrentEdit(restoreLastSegment(history).history);
  expect(getOverlayRanges(edit)).toEqual({ moved: [100, 6000], shortened: [0, 1000] });
  expect(edit.overlays[0].x).toBe(0.1);
});

it('does not restore a 31st overlay', () => {
  const overlays = Array.from({ length: 30 }, (_, index) =>
    createOverlay({ id: `new-${index}`, kind: 'text', endMs: 1000 }),
  );
  const history = recordCommands(
    removeLastSegment({ late: [5000, 6000] }),
    ...overlays.map((overlay) => ({ type: 'addOverlay', overlay })),
  );
  expect(getCurrentEdit(restoreLastSegment(history).history).overlays).toEqual(overlays);
});

it('shortens the segment to the time that an import left, and refuses when there is none', () => {
  const [shortened, refused] = [55_200, 55_700].map((lengthMs) =>
    restoreLastSegment(recordCommands(removeLastSegment(), createAddCommand(lengthMs))),
  );
  expect(shortened.notices).toMatchObject([
    { type: 'segmentClamped', segment: { trimEndMs: 800 } },
  ]);
  expect(refused).toEqual({ rejection: 'durationLimitReached' });
});

it('does not lengthen a segment that the limit had clamped', () => {
  const history = recordCommands(
    createHistory(buildEdit([40_000])),
    createAddCommand(40_000),
    { type: 'trimSegment', segmentId: 'a', range: { trimStartMs: 0, trimEndMs: 10_000 } },
    { type: 'removeSegment', segmentId: 'new' },
  );
  expect(getDurationMs(getCurrentEdit(restoreLastSegment(history).history))).toBe(30_000);
});

it('offers nothing after another segment is recorded', () => {
  expect(
    findRestoreCommand(recordCommands(removeLastSegment(), createAddCommand(1000, 'camera'))),
  ).toBeNull();
});
