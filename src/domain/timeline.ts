import { MAX_PROJECT_DURATION_MS, MIN_SEGMENT_DURATION_MS } from './limits';
import type { Overlay, Segment, Speed } from './records';

/** Source milliseconds per output millisecond. */
export const SPEED_FACTORS: Record<Speed, number> = { slow: 0.5, medium: 1, fast: 2 };

export type SegmentFit =
  | { outcome: 'fitted' | 'clamped'; segment: Segment }
  | { outcome: 'tooShort' | 'noTimeLeft'; segment: null };

/** Returns the output duration of a trimmed range, rounded down to whole ms. */
export function computeEffectiveMs(
  segment: Pick<Segment, 'trimStartMs' | 'trimEndMs' | 'speed'>,
): number {
  return Math.floor((segment.trimEndMs - segment.trimStartMs) / SPEED_FACTORS[segment.speed]);
}

export function sumEffectiveMs(segments: readonly Segment[]): number {
  return segments.reduce((totalMs, segment) => totalMs + segment.effectiveMs, 0);
}

/** Returns the output time at which each segment starts. */
export function getOutputStartTimesMs(segments: readonly Segment[]): number[] {
  let endMs = 0;
  return segments.map(({ effectiveMs }) => (endMs += effectiveMs) - effectiveMs);
}

/** Returns the output time left for another segment; 0 when it is below the segment minimum. */
export function getRemainingOutputMs(totalDurationMs: number): number {
  const remainingMs = MAX_PROJECT_DURATION_MS - totalDurationMs;
  return remainingMs < MIN_SEGMENT_DURATION_MS ? 0 : remainingMs;
}

/** Returns the source time in ms that fills the project at `speed`. */
export function getRemainingCaptureMs(totalDurationMs: number, speed: Speed): number {
  return Math.floor(getRemainingOutputMs(totalDurationMs) * SPEED_FACTORS[speed]);
}

/**
 * Applies the segment minimum and the project limit to `segment`, given the total duration of
 * the other segments. The trim that an earlier clamp replaced is restored as far as it fits.
 */
export function fitSegment(segment: Segment, otherDurationMs: number): SegmentFit {
  const requestedEndMs = segment.unclampedTrimEndMs ?? segment.trimEndMs;
  const requestedMs = computeEffectiveMs({ ...segment, trimEndMs: requestedEndMs });
  if (requestedMs < MIN_SEGMENT_DURATION_MS) return { outcome: 'tooShort', segment: null };
  const remainingSourceMs = getRemainingCaptureMs(otherDurationMs, segment.speed);
  if (remainingSourceMs === 0) return { outcome: 'noTimeLeft', segment: null };

  const isClamped = requestedMs > getRemainingOutputMs(otherDurationMs);
  const trimEndMs = isClamped ? segment.trimStartMs + remainingSourceMs : requestedEndMs;
  return {
    outcome: isClamped ? 'clamped' : 'fitted',
    segment: {
      ...segment,
      trimEndMs,
      unclampedTrimEndMs: isClamped ? requestedEndMs : null,
      effectiveMs: computeEffectiveMs({ ...segment, trimEndMs }),
    },
  };
}

/** Fits a changed version of one of `segments` beside all the others. */
export function fitChangedSegment(segments: readonly Segment[], changed: Segment): SegmentFit {
  return fitSegment(changed, sumEffectiveMs(segments.filter(({ id }) => id !== changed.id)));
}

/** Clamps each overlay range to `totalDurationMs` and drops overlays whose range becomes empty. */
export function clampOverlays(overlays: readonly Overlay[], totalDurationMs: number): Overlay[] {
  return overlays
    .map((overlay) =>
      overlay.endMs > totalDurationMs ? { ...overlay, endMs: totalDurationMs } : overlay,
    )
    .filter(({ startMs, endMs }) => startMs < endMs);
}
