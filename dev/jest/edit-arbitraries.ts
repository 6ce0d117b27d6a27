import * as fc from 'fast-check';

import { createHistory, getCurrentEdit, recordCommand } from '@/domain/history';
import { createOverlay, createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { SPEEDS } from '@/domain/speeds';

/** Builds an edit of segments with the ids a, b, c…, from lengths in ms or segment fields. */
export function buildEdit(segments, overlayRanges = {}) {
  return {
    ...EMPTY_EDIT,
    segments: segments.map((fields, index) => {
      const id = String.fromCharCode(97 + index);
      const source = typeof fields === 'number' ? { sourceDurationMs: fields } : fields;
      return createSegment({ id, fileUri: `imports/${id}.mp4`, ...source });
    }),
    overlays: Object.entries(overlayRanges).map(([id, [startMs, endMs]]) =>
      createOverlay({ id, kind: 'text', text: id, startMs, endMs }),
    ),
  };
}

export function getOverlayRanges({ overlays }) {
  return Object.fromEntries(overlays.map(({ id, startMs, endMs }) => [id, [startMs, endMs]]));
}

/** Returns the history after `commands`. A rejected command is skipped. */
export function recordCommands(history, ...commands) {
  return commands.reduce(
    (current, command) => recordCommand(current, command).history ?? current,
    history,
  );
}

const buildTrim = ({ timeMs, lengthMs, index }) => ({
  range: { trimStartMs: timeMs - 200, trimEndMs: timeMs + lengthMs },
  clampedEdge: index % 2 === 0 ? 'trimStartMs' : 'trimEndMs',
});

/** Each turns random `values` into a command that is plausible for `edit`. */
const COMMAND_BUILDERS = {
  addSegment: ({ newSegment, index }) => ({ segment: newSegment, index }),
  replaceSegment: ({ newSegment }) => ({ segment: newSegment }),
  removeSegment: () => ({}),
  duplicateSegment: ({ id }) => ({ newSegmentId: id }),
  moveSegment: ({ index }) => ({ index }),
  trimSegment: buildTrim,
  importSegment: ({ newSegment }) => ({ segment: newSegment }),
  trimSegmentAndJoin: buildTrim,
  removeSegmentAndJoin: () => ({}),
  trimPendingSegment: (values) => ({ ...buildTrim(values), segmentId: values.pendingId }),
  movePendingSegment: ({ pendingId, index }) => ({ segmentId: pendingId, index }),
  removePendingSegment: ({ pendingId }) => ({ segmentId: pendingId }),
  clearPendingSegments: () => ({}),
  joinPendingSegments: () => ({}),
  setSegmentSpeed: ({ speed }) => ({ speed }),
  cutSegment: ({ id, timeMs }) => ({ newSegmentId: id, offsetMs: timeMs }),
  updateSegment: ({ index }) => ({ changes: { volume: index } }),
  addOverlay: ({ id, timeMs, lengthMs }) => ({
    overlay: createOverlay({ id, kind: 'text', startMs: timeMs, endMs: timeMs + lengthMs }),
  }),
  updateOverlay: ({ timeMs, lengthMs }) => ({
    changes: { startMs: lengthMs, endMs: lengthMs + timeMs },
  }),
  moveOverlay: ({ index }) => ({ index }),
  removeOverlay: () => ({}),
  updateEffects: ({ id }) => ({ changes: { frameId: id } }),
  updateAudio: ({ index }) => ({ changes: { voiceVolume: index } }),
};

const commandValues = fc.record({
  type: fc.oneof(
    fc.constantFrom(...Object.keys(COMMAND_BUILDERS)),
    fc.constantFrom('addSegment', 'importSegment', 'addOverlay', 'addOverlay', 'addOverlay'),
  ),
  selector: fc.nat(),
  index: fc.nat(12),
  speed: fc.constantFrom(...SPEEDS),
  timeMs: fc.oneof(fc.nat(2000), fc.nat(20_000)),
  lengthMs: fc.oneof(fc.nat(3000), fc.nat(10_000), fc.nat(130_000)),
});

function buildCommand({ segments, pendingSegments, overlays }, values, id) {
  const { type, selector, speed, lengthMs } = values;
  const newSegment = createSegment({
    id,
    fileUri: `imports/${id}.mp4`,
    sourceDurationMs: lengthMs,
    speed,
  });
  const pendingId = pendingSegments[selector % pendingSegments.length]?.id;
  return {
    type,
    segmentId: segments[selector % segments.length]?.id,
    overlayId: overlays[selector % overlays.length]?.id,
    ...COMMAND_BUILDERS[type]({ ...values, id, newSegment, pendingId }),
  };
}

/** The history of up to 100 random commands on an empty edit. */
export const histories = fc
  .array(commandValues, { maxLength: 100, size: 'max' })
  .map((entries) =>
    entries.reduce(
      (history, values, index) =>
        recordCommands(history, buildCommand(getCurrentEdit(history), values, `id-${index}`)),
      createHistory(EMPTY_EDIT),
    ),
  );

/** Edits that commands can reach, with at least one segment. */
export const edits = histories.map(getCurrentEdit).filter(({ segments }) => segments.length > 0);
