import type { Segment, TimeRange } from '@/domain/edit';
import { getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';
import { getFrameIndex, getFrameTimeMs } from '@/pipeline/scene';
import { memoizeByIdentity } from '@/utils/memoize';

/** A segment with its output range. */
export interface SegmentRange extends TimeRange {
  segment: Segment;
  index: number;
}

export const listSegmentRanges = memoizeByIdentity(
  (segments: readonly Segment[]): readonly SegmentRange[] =>
    getOutputStartTimesMs(segments).map((startMs, index) => ({
      segment: segments[index],
      index,
      startMs,
      endMs: startMs + getEffectiveMs(segments[index]),
    })),
);

/** Returns the segment whose frame the preview shows at `timeMs`. `segments` must not be empty. */
export function findSegmentRange(segments: readonly Segment[], timeMs: number): SegmentRange {
  const ranges = listSegmentRanges(segments);
  // The next segment can start on a frame that precedes its time.
  const isShown = ({ endMs }: TimeRange): boolean =>
    timeMs < Math.min(endMs, getFrameTimeMs(getFrameIndex(endMs)));
  return ranges.find(isShown) ?? ranges[ranges.length - 1];
}

/** Returns the offset from a segment's start of its frame boundary nearest to `timeMs`. */
export function getCutOffsetMs({ startMs }: TimeRange, timeMs: number): number {
  return Math.round(getFrameTimeMs(getFrameIndex(timeMs) - getFrameIndex(startMs)));
}
