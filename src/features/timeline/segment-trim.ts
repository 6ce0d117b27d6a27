import type { Command } from '@/domain/commands';
import type { Segment, TimeRange, TrimEdge } from '@/domain/edit';
import { setTrimRange } from '@/domain/segment-commands';
import { fitSegment, getEffectiveMs, getSourceLengthMs } from '@/domain/timeline';

import type { RangeEdge } from './range-snapping';
import type { SegmentRange } from './segment-ranges';

const TRIM_EDGES: Record<RangeEdge, TrimEdge> = { startMs: 'trimStartMs', endMs: 'trimEndMs' };

/** Moves `edge` of a segment as far outward as its source and the limit on `durationMs` allow. */
export function extendSegmentRange(
  range: SegmentRange,
  edge: RangeEdge,
  durationMs: number,
): SegmentRange {
  const { startMs, endMs } = range;
  const sourceEdgeMs = edge === 'startMs' ? 0 : range.segment.sourceDurationMs;
  const requested = setTrimRange(range.segment, {
    ...range.segment,
    [TRIM_EDGES[edge]]: sourceEdgeMs,
  });
  const otherDurationMs = durationMs - (endMs - startMs);
  const segment = fitSegment(requested, otherDurationMs, TRIM_EDGES[edge]).segment ?? range.segment;
  const lengthMs = getEffectiveMs(segment);
  return { ...range, segment, [edge]: edge === 'startMs' ? endMs - lengthMs : startMs + lengthMs };
}

/** Returns the command that shortens `extended`, at `edge`, to the length of `range`. */
export function createTrimCommand(
  extended: Segment,
  edge: RangeEdge,
  { startMs, endMs }: TimeRange,
): Command {
  const { id, trimStartMs, trimEndMs, speed } = extended;
  const lengthMs =
    endMs - startMs < getEffectiveMs(extended)
      ? getSourceLengthMs(endMs - startMs, speed)
      : trimEndMs - trimStartMs;
  const range =
    edge === 'startMs'
      ? { trimStartMs: trimEndMs - lengthMs, trimEndMs }
      : { trimStartMs, trimEndMs: trimStartMs + lengthMs };
  return { type: 'trimSegment', segmentId: id, range, clampedEdge: TRIM_EDGES[edge] };
}
