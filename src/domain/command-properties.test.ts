import * as fc from 'fast-check';

import { buildEdit, edits, histories, recordCommands } from '@dev/jest/edit-arbitraries';

import { applyCommand } from './commands';
import { hashEdit } from './edit';
import { createHistory, getCurrentEdit, moveInHistory } from './history';
import { SPEEDS } from './speeds';
import { getDurationMs, getEffectiveMs, getOutputStartTimesMs } from './timeline';

const PROPERTY_OPTIONS = { seed: 60_000, numRuns: 40 };
const FRAME_MS = 1000 / 30;

function listLimitViolations(edit) {
  const durationMs = getDurationMs(edit);
  const isValidSegment = (segment) =>
    getEffectiveMs(segment) >= 500 &&
    segment.trimStartMs >= 0 &&
    segment.trimEndMs <= segment.sourceDurationMs &&
    [segment.trimStartMs, segment.trimEndMs].every(Number.isInteger);
  const isValidOverlay = ({ startMs, endMs }) =>
    startMs >= 0 &&
    endMs <= durationMs &&
    (startMs < endMs || durationMs === 0) &&
    [startMs, endMs].every(Number.isInteger);
  return [
    ...(durationMs > 60_000 ? [durationMs] : []),
    ...[...edit.segments, ...edit.pendingSegments].filter((segment) => !isValidSegment(segment)),
    ...edit.overlays.filter((overlay, index) => index >= 30 || !isValidOverlay(overlay)),
  ];
}

/** Applies each command to the result of the previous one, without a history. */
function applyCommands(edit, ...commands) {
  return commands.reduce((current, command) => {
    const result = applyCommand(current, command);
    // A clamp at the project limit removes footage, and the overlays on it.
    fc.pre('edit' in result && !result.notices.some(({ type }) => type === 'segmentClamped'));
    return result.edit;
  }, edit);
}

function expectSingleSegmentOverlaysKept(before, after) {
  const joinTimesMs = getOutputStartTimesMs(before.segments);
  for (const { id, startMs, endMs } of before.overlays) {
    if (joinTimesMs.some((timeMs) => startMs < timeMs && timeMs < endMs)) continue;
    const mapped = after.overlays.find((overlay) => overlay.id === id);
    expect(
      Math.max(Math.abs(mapped.startMs - startMs), Math.abs(mapped.endMs - endMs)),
    ).toBeLessThan(FRAME_MS);
  }
  expect(getOutputStartTimesMs(after.segments)).toEqual(joinTimesMs);
}

/** Returns one copy of `value` for each of its leaves, with that leaf changed. */
function listMutations(value) {
  if (typeof value !== 'object' || value === null)
    return [typeof value === 'number' ? value + 1 : `${value}!`];
  return Object.keys(value).flatMap((key) =>
    listMutations(value[key]).map((child) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child }),
    ),
  );
}

it('keeps every edit within the limits, and undoes and redoes every step', () => {
  fc.assert(
    fc.property(histories, (history) => {
      let current = history;
      while (moveInHistory(current, -1)) {
        expect(listLimitViolations(getCurrentEdit(current))).toEqual([]);
        current = moveInHistory(current, -1);
      }
      expect(getCurrentEdit(current)).toEqual(buildEdit([]));
      while (moveInHistory(current, 1)) current = moveInHistory(current, 1);
      expect(getCurrentEdit(current)).toBe(getCurrentEdit(history));
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the last 100 steps', () => {
  const commands = Array.from({ length: 130 }, (_, index) => ({
    type: 'updateAudio',
    changes: { musicOffsetMs: index + 1 },
  }));
  const history = recordCommands(createHistory(buildEdit([])), ...commands);
  expect([history.index, history.entries[0].edit.audio.musicOffsetMs]).toEqual([100, 30]);
});

it('keeps each single-segment overlay within a frame over a speed round trip', () => {
  fc.assert(
    fc.property(edits, fc.nat(), fc.constantFrom(...SPEEDS), (edit, selector, speed) => {
      const segment = edit.segments[selector % edit.segments.length];
      fc.pre(segment.unclampedTrimEndMs === null);
      const command = { type: 'setSegmentSpeed', segmentId: segment.id };
      expectSingleSegmentOverlaysKept(
        edit,
        applyCommands(edit, { ...command, speed }, { ...command, speed: segment.speed }),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps each single-segment overlay over a reorder round trip, and every overlay over a cut', () => {
  fc.assert(
    fc.property(edits, fc.nat(), fc.nat(12), (edit, selector, index) => {
      const originalIndex = selector % edit.segments.length;
      const segment = edit.segments[originalIndex];
      const move = { type: 'moveSegment', segmentId: segment.id };
      expectSingleSegmentOverlaysKept(
        edit,
        applyCommands(edit, { ...move, index }, { ...move, index: originalIndex }),
      );

      const offsetMs = selector % getEffectiveMs(segment);
      const cut =
        applyCommand(edit, {
          type: 'cutSegment',
          segmentId: segment.id,
          offsetMs,
          newSegmentId: 'cut',
        }).edit ?? edit;
      expect([getDurationMs(cut), cut.overlays]).toEqual([getDurationMs(edit), edit.overlays]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('changes the hash with any field, also one that no schema lists', () => {
  fc.assert(
    fc.property(edits, ({ segments, overlays, ...rest }) => {
      const edit = {
        ...rest,
        segments: [{ ...segments[0], addedField: { level: 1 } }],
        overlays: overlays.slice(0, 2),
      };
      const variants = [edit, ...listMutations(edit)];
      expect(new Set(variants.map(hashEdit)).size).toBe(variants.length);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
});
