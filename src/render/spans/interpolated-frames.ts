import type { SegmentTiming } from '@/pipeline/plan';
import { getFrameIndex, getFrameTimeMs, getSourceTimeMs } from '@/pipeline/scene';

import { listGridFrames, type OutputFrame } from './output-frames';
import type { SourceFrame } from './source-frames';

/** A source frame this near to an output frame, as a fraction of that frame, is used as it is. */
const SNAP_FRACTION = 0.2;
/** A source frame that lasts longer is a still picture, as in a screen recording, and not motion. */
const MAX_SOURCE_INTERVAL_MS = 110;

/** Returns a frame for each time of the 30 fps grid: a real one, or a position between two. */
export function listInterpolatedFrames(
  segment: SegmentTiming,
  sources: readonly SourceFrame[],
): OutputFrame[] {
  const stepMs = getFrameTimeMs(1) * segment.speedFactor;
  const snapMs = SNAP_FRACTION * stepMs;
  // A shift of at most half an output frame puts the grid on the real frames after any trim.
  const firstMs = sources[0].timeMs;
  const alignedStartMs = firstMs + Math.round((segment.sourceStartMs - firstMs) / stepMs) * stepMs;
  const aligned = { ...segment, sourceStartMs: alignedStartMs };
  const successors = new Map(sources.map((source, index) => [source, sources.at(index + 1)]));

  const frames = listGridFrames({ ...segment, sourceStartMs: alignedStartMs + snapMs }, sources);
  return frames.map((frame) => {
    const { source, timeMs } = frame;
    const next = successors.get(source);
    const elapsedMs = getSourceTimeMs(aligned, getFrameIndex(timeMs)) - source.timeMs;
    if (!next || elapsedMs <= snapMs) return frame;
    const intervalMs = next.timeMs - source.timeMs;
    if (intervalMs > MAX_SOURCE_INTERVAL_MS) return frame;
    const interpolation = { nextSourceTimeMs: next.timeMs, fraction: elapsedMs / intervalMs };
    return { ...frame, interpolation };
  });
}
