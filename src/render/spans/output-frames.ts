/**
 * Decides which source frames of a segment the output has, and when. By default those are the
 * preview's: one for each time of the 30 fps grid. Where the grid would lose, repeat or unevenly
 * space the frames, each keeps its own time, and so is still on screen when the preview shows it.
 */
import { type SegmentTiming, TIMESTAMP_TOLERANCE_MS, type VideoSegment } from '@/pipeline/plan';
import { getFrameIndex, getFrameTimeMs, getSourceTimeMs } from '@/pipeline/scene';
import type { SpanFrame } from '@/pipeline/spans';

import type { SourceFrame } from './source-frames';

const GRID_INTERVAL_MS = getFrameTimeMs(1);
/** 60 fps with a margin for timestamp jitter. */
const MAX_COPIED_FRAME_RATE = 63;
/** How far a camera's real frame rate can be from its nominal one, as a fraction. */
const FRAME_RATE_TOLERANCE = 0.05;

export interface OutputFrame {
  /** Output time. The frame lasts until the next one. */
  timeMs: number;
  source: SourceFrame;
  interpolation?: SpanFrame['interpolation'];
}

/** `sources` is never empty, here and below. */
export function listGridFrames(
  segment: SegmentTiming,
  sources: readonly SourceFrame[],
): OutputFrame[] {
  const startIndex = getFrameIndex(segment.outputStartMs);
  let sourceIndex = 0;
  return Array.from({ length: getFrameIndex(segment.outputEndMs) - startIndex }, (_, offset) => {
    const lookupMs = getSourceTimeMs(segment, startIndex + offset) + TIMESTAMP_TOLERANCE_MS;
    while (sources[sourceIndex + 1]?.timeMs <= lookupMs) sourceIndex++;
    return { timeMs: getFrameTimeMs(startIndex + offset), source: sources[sourceIndex] };
  });
}

function retimeFrames(segment: SegmentTiming, sources: readonly SourceFrame[]): OutputFrame[] {
  const { sourceStartMs, outputStartMs, outputEndMs, speedFactor } = segment;
  return sources.map((source, index) => {
    const elapsedMs = index === 0 ? 0 : (source.timeMs - sourceStartMs) / speedFactor;
    const timeMs = Math.min(outputStartMs + elapsedMs, outputEndMs - TIMESTAMP_TOLERANCE_MS);
    return { timeMs, source };
  });
}

/** Returns the median output time between frames; Infinity for a single frame. */
function measureIntervalMs(segment: SegmentTiming, sources: readonly SourceFrame[]): number {
  const intervalsMs = sources
    .slice(1)
    .map(({ timeMs }, index) => timeMs - sources[index].timeMs)
    .sort((first, second) => first - second);
  return (intervalsMs[intervalsMs.length >> 1] ?? Infinity) / segment.speedFactor;
}

/** A single frame is held, and encoded, so that the output keeps a frame rate. */
export function hasCopyableFrameRate(
  { outputStartMs, outputEndMs }: SegmentTiming,
  { length }: readonly SourceFrame[],
): boolean {
  return length > 1 && length <= ((outputEndMs - outputStartMs) * MAX_COPIED_FRAME_RATE) / 1000;
}

/** Returns whether `segment` is slowed to fewer frames than the grid has, and is to be smooth. */
export function needsInterpolation(
  segment: VideoSegment,
  sources: readonly SourceFrame[],
): boolean {
  return (
    segment.interpolation &&
    segment.speedFactor < 1 &&
    measureIntervalMs(segment, sources) > GRID_INTERVAL_MS * (1 + FRAME_RATE_TOLERANCE)
  );
}

/** Returns each source frame exactly once. */
export function listAllFrames(
  segment: SegmentTiming,
  sources: readonly SourceFrame[],
): OutputFrame[] {
  const gridFrames = listGridFrames(segment, sources);
  const last = sources[sources.length - 1];
  // A frame that the trim cuts is kept only if the preview shows it.
  const omitsLast =
    sources.length > 1 &&
    gridFrames.at(-1)?.source !== last &&
    last.timeMs + last.durationMs > segment.sourceEndMs + TIMESTAMP_TOLERANCE_MS;
  const keptSources = omitsLast ? sources.slice(0, -1) : sources;
  const startsInsideFrame = sources[0].timeMs < segment.sourceStartMs - TIMESTAMP_TOLERANCE_MS;
  const fitsGrid =
    (startsInsideFrame || gridFrames.length === keptSources.length) &&
    gridFrames.every(({ source }, index) => source === sources[index]);
  return fitsGrid ? gridFrames : retimeFrames(segment, keptSources);
}

/** Returns `frames[index]`, repeated at about the grid's rate if the source holds it that long. */
export function repeatLongFrame(
  segment: SegmentTiming,
  frames: readonly OutputFrame[],
  index: number,
): OutputFrame[] {
  const { timeMs, source } = frames[index];
  const durationMs = (frames[index + 1]?.timeMs ?? segment.outputEndMs) - timeMs;
  // The last frame can also fill the time of an omitted one.
  const ownDurationMs = Math.min(durationMs, source.durationMs / segment.speedFactor);
  const count = Math.round(ownDurationMs / GRID_INTERVAL_MS);
  if (count <= 1) return [frames[index]];
  return Array.from({ length: count }, (_, offset) => ({
    timeMs: timeMs + (durationMs * offset) / count,
    source,
  }));
}

/** Returns about 30 frames a second, for a segment of which nothing is copied. */
export function listResampledFrames(
  segment: SegmentTiming,
  sources: readonly SourceFrame[],
): OutputFrame[] {
  const intervalMs = measureIntervalMs(segment, sources);
  const ratio = Math.max(intervalMs / GRID_INTERVAL_MS, GRID_INTERVAL_MS / intervalMs);
  const hasEvenCadence = Math.abs(ratio / Math.round(ratio) - 1) <= FRAME_RATE_TOLERANCE;
  const stepMs = GRID_INTERVAL_MS / (intervalMs < GRID_INTERVAL_MS ? Math.round(ratio) : 1);
  const sourceStepMs = stepMs * segment.speedFactor;
  const hasJitter = sources.some(({ timeMs }) => {
    const stepCount = (timeMs - sources[0].timeMs) / sourceStepMs;
    return Math.abs(stepCount - Math.round(stepCount)) * sourceStepMs > TIMESTAMP_TOLERANCE_MS;
  });
  const isGridRate = Math.round(ratio) === 1;
  if (!hasEvenCadence || !(hasJitter || isGridRate)) return listGridFrames(segment, sources);

  let keptTimeMs = -Infinity;
  const frames = listAllFrames(segment, sources).filter(({ source }) => {
    const elapsedMs = (source.timeMs - keptTimeMs) / segment.speedFactor;
    if (!isGridRate && elapsedMs < GRID_INTERVAL_MS - stepMs / 2) return false;
    keptTimeMs = source.timeMs;
    return true;
  });
  return frames.flatMap((_, index) => repeatLongFrame(segment, frames, index));
}
