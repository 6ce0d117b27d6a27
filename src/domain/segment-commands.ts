import { insertAtIndex, patchById, removeById } from '@/utils/collections';

import { changeTimeline, type CommandResult } from './command-result';
import type { Appearance, Edit, Segment, TrimEdge, TrimRange } from './edit';
import { MIN_SEGMENT_DURATION_MS } from './limits';
import type { Speed } from './speeds';
import { fitSegment, getEffectiveMs, sumEffectiveMs } from './timeline';

interface SegmentTarget {
  segmentId: string;
}

/** The fields of a segment that leave its duration as it is. */
export type SegmentChanges = Partial<Appearance & Pick<Segment, 'volume' | 'interpolation'>>;

/** A range of the segment `segmentId` that becomes a segment with its own `id`. */
export type SegmentPart = SegmentTarget & TrimRange & Pick<Segment, 'id'>;

/** Creates a command handler that is rejected unless the edit has the segment `segmentId`. */
function createSegmentHandler<Parameters>(
  applyToSegment: (
    edit: Edit,
    target: { segment: Segment; index: number },
    parameters: Parameters,
  ) => CommandResult,
): (edit: Edit, parameters: SegmentTarget & Parameters) => CommandResult {
  return (edit, parameters) => {
    const index = edit.segments.findIndex(({ id }) => id === parameters.segmentId);
    if (index === -1) return { rejection: 'notFound' };
    return applyToSegment(edit, { segment: edit.segments[index], index }, parameters);
  };
}

/** Inserts `requested` at `index` within the limits, in place of `replacedId` if that is given. */
function insertSegment(
  edit: Edit,
  requested: Segment,
  index: number,
  { replacedId, clampedEdge }: { replacedId?: string; clampedEdge?: TrimEdge } = {},
): CommandResult {
  const others = edit.segments.filter(({ id }) => id !== replacedId);
  const { outcome, segment } = fitSegment(requested, sumEffectiveMs(others), clampedEdge);
  if (!segment) return { rejection: outcome };
  return changeTimeline(
    edit,
    { segments: insertAtIndex(others, segment, index), originIds: { [segment.id]: replacedId } },
    outcome === 'clamped' ? [{ type: 'segmentClamped', segment }] : [],
  );
}

/** Returns `segment` with `range`, limited to its source. */
export function setTrimRange(segment: Segment, range: TrimRange): Segment {
  return {
    ...segment,
    trimStartMs: Math.max(0, range.trimStartMs),
    trimEndMs: Math.min(segment.sourceDurationMs, range.trimEndMs),
    unclampedTrimEndMs: range.trimEndMs === segment.trimEndMs ? segment.unclampedTrimEndMs : null,
  };
}

/** Adds `segment` at `index`, or last. */
function addSegment(
  edit: Edit,
  { segment, index = edit.segments.length }: { segment: Segment; index?: number },
): CommandResult {
  return insertSegment(edit, segment, index);
}

/** Replaces each segment that `parts` names by its parts, which lie in its range and in order. */
function keepSegmentParts(edit: Edit, { parts }: { parts: readonly SegmentPart[] }): CommandResult {
  const segments = edit.segments.flatMap((segment) => {
    const ownParts = parts.filter(({ segmentId }) => segmentId === segment.id);
    if (ownParts.length === 0) return segment;
    return ownParts.map((part) => ({ ...setTrimRange(segment, part), id: part.id }));
  });
  if (segments.some((segment) => getEffectiveMs(segment) < MIN_SEGMENT_DURATION_MS)) {
    return { rejection: 'tooShort' };
  }
  const originIds = Object.fromEntries(parts.map(({ id, segmentId }) => [id, segmentId]));
  return changeTimeline(edit, { segments, originIds });
}

/** Returns the latest output time up to `offsetMs` whose source time is a whole ms at `speed`. */
function alignCutOffset(offsetMs: number, speed: Speed): number {
  const stepMs = [1, 2].find((candidateMs) => Number.isInteger(candidateMs * speed)) ?? 4;
  return Math.floor(offsetMs / stepMs) * stepMs;
}

export const SEGMENT_COMMANDS = {
  addSegment,
  keepSegmentParts,

  removeSegment: createSegmentHandler((edit, { segment, index }) =>
    changeTimeline(edit, { segments: removeById(edit.segments, segment.id) }, [
      { type: 'segmentRemoved', index },
    ]),
  ),

  /** A retake: the overlays of the replaced segment are scaled to the new one. */
  replaceSegment: createSegmentHandler<{ segment: Segment }>((edit, target, { segment }) =>
    insertSegment(edit, segment, target.index, { replacedId: target.segment.id }),
  ),

  duplicateSegment: createSegmentHandler<{ newSegmentId: string }>(
    (edit, { segment, index }, { newSegmentId }) =>
      insertSegment(edit, { ...segment, id: newSegmentId, unclampedTrimEndMs: null }, index + 1),
  ),

  /** `index` is the segment's position afterwards. */
  moveSegment: createSegmentHandler<{ index: number }>((edit, { segment }, { index }) =>
    changeTimeline(edit, {
      segments: insertAtIndex(removeById(edit.segments, segment.id), segment, index),
      isReorder: true,
    }),
  ),

  /** A `range` that passes the project limit is shortened at `clampedEdge`, by default its end. */
  trimSegment: createSegmentHandler<{ range: TrimRange; clampedEdge?: TrimEdge }>(
    (edit, { segment, index }, { range, clampedEdge }) =>
      insertSegment(edit, setTrimRange(segment, range), index, {
        replacedId: segment.id,
        clampedEdge,
      }),
  ),

  setSegmentSpeed: createSegmentHandler<{ speed: Speed }>((edit, { segment, index }, { speed }) => {
    const trimEndMs = segment.unclampedTrimEndMs ?? segment.trimEndMs;
    const requested = { ...segment, speed, trimEndMs };
    const otherDurationMs = sumEffectiveMs(removeById(edit.segments, segment.id));
    const isClamped = fitSegment(requested, otherDurationMs).outcome === 'clamped';
    const unclampedTrimEndMs = isClamped ? trimEndMs : null;
    return insertSegment(edit, { ...requested, unclampedTrimEndMs }, index, {
      replacedId: segment.id,
    });
  }),

  /** Splits a segment `offsetMs` of output time after its start. The total duration is kept. */
  cutSegment: createSegmentHandler<{ offsetMs: number; newSegmentId: string }>(
    (edit, { segment: { id, speed, trimStartMs, trimEndMs } }, { offsetMs, newSegmentId }) => {
      const cutMs = trimStartMs + alignCutOffset(offsetMs, speed) * speed;
      return keepSegmentParts(edit, {
        parts: [
          { segmentId: id, id, trimStartMs, trimEndMs: cutMs },
          { segmentId: id, id: newSegmentId, trimStartMs: cutMs, trimEndMs },
        ],
      });
    },
  ),

  updateSegment: createSegmentHandler<{ changes: SegmentChanges }>(
    (edit, { segment }, { changes }) => ({
      edit: { ...edit, segments: patchById(edit.segments, segment.id, changes) },
      notices: [],
    }),
  ),
};
