import type { Edit, Segment, TrimEdge, TrimRange } from './edit';
import { MAX_PROJECT_DURATION_MS, MIN_SEGMENT_DURATION_MS } from './limits';
import type { Speed } from './speeds';

export type SegmentFit =
  | { outcome: 'fitted' | 'clamped'; segment: Segment }
  | { outcome: 'tooShort' | 'durationLimitReached'; segment: null };

/** Returns the output duration of a trimmed range, rounded down to whole ms. */
export function getEffectiveMs(segment: TrimRange & Pick<Segment, 'speed'>): number {
  return Math.floor((segment.trimEndMs - segment.trimStartMs) / segment.speed);
}

export function sumEffectiveMs(segments: readonly Segment[]): number {
  return segments.reduce((totalMs, segment) => totalMs + getEffectiveMs(segment), 0);
}

export function getDurationMs({ segments }: Edit): number {
  return sumEffectiveMs(segments);
}

/** Returns the output time at which each segment starts. */
export function getOutputStartTimesMs(segments: readonly Segment[]): number[] {
  let endMs = 0;
  return segments.map((segment) => {
    const startMs = endMs;
    endMs += getEffectiveMs(segment);
    return startMs;
  });
}

/** Returns the output time left for another segment; 0 when it is below the segment minimum. */
export function getRemainingOutputMs(totalDurationMs: number): number {
  const remainingMs = MAX_PROJECT_DURATION_MS - totalDurationMs;
  return remainingMs < MIN_SEGMENT_DURATION_MS ? 0 : remainingMs;
}

/** Returns the whole source ms that last `outputMs` at `speed`, or as little less as possible. */
export function getSourceLengthMs(outputMs: number, speed: Speed): number {
  return speed < 1 ? Math.floor(outputMs * speed) : Math.ceil(outputMs * speed);
}

/** Returns the source time in ms that fills the project at `speed`. */
export function getRemainingCaptureMs(totalDurationMs: number, speed: Speed): number {
  return getSourceLengthMs(getRemainingOutputMs(totalDurationMs), speed);
}

/**
 * Applies the segment minimum and the project limit to `segment`, given the total duration of
 * the other segments. A segment that is too long is shortened at `clampedEdge`.
 */
export function fitSegment(
  segment: Segment,
  otherDurationMs: number,
  clampedEdge: TrimEdge = 'trimEndMs',
): SegmentFit {
  const effectiveMs = getEffectiveMs(segment);
  if (effectiveMs < MIN_SEGMENT_DURATION_MS) return { outcome: 'tooShort', segment: null };
  if (effectiveMs <= getRemainingOutputMs(otherDurationMs)) return { outcome: 'fitted', segment };

  const lengthMs = getRemainingCaptureMs(otherDurationMs, segment.speed);
  if (lengthMs === 0) return { outcome: 'durationLimitReached', segment: null };
  const edgeMs =
    clampedEdge === 'trimEndMs' ? segment.trimStartMs + lengthMs : segment.trimEndMs - lengthMs;
  return { outcome: 'clamped', segment: { ...segment, [clampedEdge]: edgeMs } };
}
