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
  const frameIndex = getFrameIndex(timeMs);
  return ranges.find(({ endMs }) => frameIndex < getFrameIndex(endMs)) ?? ranges[ranges.length - 1];
}

/** Returns the time nearest to `timeMs` at which the preview shows a frame of `range`. */
export function clampToFrames({ startMs, endMs }: TimeRange, timeMs: number): number {
  return Math.max(startMs, Math.min(timeMs, getFrameTimeMs(getFrameIndex(endMs) - 1)));
}

/** Returns the offset of a cut in `range` whose second part starts with the frame at `timeMs`. */
export function getCutOffsetMs({ startMs }: TimeRange, timeMs: number): number {
  return Math.round(getFrameTimeMs(getFrameIndex(timeMs) - getFrameIndex(startMs)));
}
