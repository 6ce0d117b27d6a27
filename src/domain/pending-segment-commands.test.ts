import * as fc from 'fast-check';

import { buildEdit, getOverlayRanges, histories, recordCommands } from '@dev/jest/edit-arbitraries';

import { createHistory, getCurrentEdit, moveInHistory, recordCommand } from './history';
import { listPendingNotices } from './pending-segment-commands';
import { getEffectiveMs } from './timeline';

/** Returns the history after importing the segments a, b, c… with `durationsMs`. */
function importSegments(...durationsMs) {
  const commands = buildEdit(durationsMs).segments.map((segment) => ({
    type: 'importSegment',
    segment,
  }));
  return recordCommands(createHistory(buildEdit([], { whole: [0, 0] })), ...commands);
}

/** Returns the id and seconds of each segment, and after a bar those of the pending ones. */
function formatSegments(history) {
  const { segments, pendingSegments } = getCurrentEdit(history);
  return [segments, pendingSegments]
    .map((list) => list.map((segment) => segment.id + getEffectiveMs(segment) / 1000).join(' '))
    .join('|');
}

function createTrim(type, segmentId, trimEndMs) {
  return { type, segmentId, range: { trimStartMs: 0, trimEndMs } };
}

const FULL_HISTORY = importSegments(300_000, 300_000, 20_000);

it('clamps the import that reaches the limit, and keeps later ones pending', () => {
  expect(formatSegments(importSegments(40_000, 40_000, 499, 90_000, 500))).toBe('a40 b20|d60 e0.5');
});

it('joins each pending segment that fits whole, in the step that makes room', () => {
  const history = recordCommands(FULL_HISTORY, createTrim('trimSegmentAndJoin', 'a', 10_000));
  expect(formatSegments(history)).toBe('a10 c20|b60');
  expect(getOverlayRanges(getCurrentEdit(history))).toEqual({ whole: [0, 30_000] });
  expect(formatSegments(moveInHistory(history, -1))).toBe('a60|b60 c20');
});

it('gives room to pending segments in their order', () => {
  const removal = { type: 'removeSegmentAndJoin', segmentId: 'a' };
  const move = { type: 'movePendingSegment', segmentId: 'c', index: 0 };
  expect(formatSegments(recordCommands(FULL_HISTORY, removal))).toBe('b60|c20');
  expect(formatSegments(recordCommands(FULL_HISTORY, move, removal))).toBe('c20|b60');
});

it('reports a join once over consecutive trims, and reverts it when the room is taken back', () => {
  let history = FULL_HISTORY;
  const noticeTypes = [10_000, 11_000, 45_000].map((trimEndMs) => {
    const result = recordCommand(history, createTrim('trimSegmentAndJoin', 'a', trimEndMs));
    history = result.history;
    return result.notices.map(({ type }) => type);
  });
  expect(noticeTypes).toEqual([['segmentsJoined'], [], ['segmentsDeferred']]);
  expect(formatSegments(history)).toBe('a45|b60 c20');
});

it('clamps a segment that joined by its own trim, instead of making it pending again', () => {
  const history = recordCommands(
    FULL_HISTORY,
    createTrim('trimSegmentAndJoin', 'a', 50_000),
    createTrim('trimPendingSegment', 'b', 5000),
    createTrim('trimSegmentAndJoin', 'b', 30_000),
  );
  expect(formatSegments(history)).toBe('a50 b10|c20');
});

it('keeps a joined segment when the Editor trims the same segment next', () => {
  const history = recordCommands(
    FULL_HISTORY,
    createTrim('trimSegmentAndJoin', 'a', 10_000),
    createTrim('trimSegment', 'a', 55_000),
  );
  expect(formatSegments(history)).toBe('a40 c20|b60');
});

it('moves no segment between the lists for a command of another screen, and lists none twice', () => {
  fc.assert(
    fc.property(histories, ({ entries }) => {
      entries.slice(1).forEach(({ edit, command }, index) => {
        const ids = [...edit.segments, ...edit.pendingSegments].map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
        if (/AndJoin|Pending/.test(command.type)) return;
        expect(listPendingNotices(entries[index].edit, edit)).toEqual([]);
      });
    }),
    { seed: 16, numRuns: 40 },
  );
});
