import type { TimeRange } from '@/domain/edit';
import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';

import { FRAME_DURATION_MS } from './timeline-metrics';

/** Distances in pt from which a cut or the playhead, and a whole second, attract a handle. */
const SNAP_DISTANCE = 6;
const SECOND_SNAP_DISTANCE = 2.5;
/** Where a frame is narrower than this, a handle moves in tenths of a second. */
const MIN_FRAME_WIDTH = 2;
const COARSE_STEP_MS = 100;

export type RangeEdge = keyof TimeRange;

/** Returns the nearest of `targetsMs` that attracts `timeMs`; null if none does. */
export function findSnapTarget(
  targetsMs: readonly number[],
  timeMs: number,
  pointsPerMs: number,
): number | null {
  'worklet';
  let nearestMs: number | null = null;
  let maxDistanceMs = SNAP_DISTANCE / pointsPerMs;
  for (const targetMs of targetsMs) {
    if (Math.abs(targetMs - timeMs) >= maxDistanceMs) continue;
    nearestMs = targetMs;
    maxDistanceMs = Math.abs(targetMs - timeMs);
  }
  return nearestMs;
}

/** Returns the nearest time at which a frame starts. */
export function roundToFrame(timeMs: number): number {
  'worklet';
  return (Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000) * 1000) / OUTPUT_FRAME_RATE;
}

/** Returns the time nearest to `timeMs` at which the preview shows a frame of the range. */
export function clampToFrames({ startMs, endMs }: TimeRange, timeMs: number): number {
  'worklet';
  const lastMs = Math.min(endMs, roundToFrame(endMs)) - 1;
  return Math.max(startMs, roundToFrame(startMs), Math.min(timeMs, lastMs));
}

/** Rounds `timeMs` to the finest step that a finger can choose at `pointsPerMs`. */
export function roundToStep(timeMs: number, pointsPerMs: number): number {
  'worklet';
  if (FRAME_DURATION_MS * pointsPerMs >= MIN_FRAME_WIDTH) return roundToFrame(timeMs);
  const secondMs = Math.round(timeMs / 1000) * 1000;
  const snapMs = Math.min(SECOND_SNAP_DISTANCE / pointsPerMs, 1.5 * COARSE_STEP_MS);
  if (Math.abs(timeMs - secondMs) < snapMs) return secondMs;
  return Math.round(timeMs / COARSE_STEP_MS) * COARSE_STEP_MS;
}

/** The values that a range can take. */
export interface RangeLimits {
  bounds: TimeRange;
  minLengthMs: number;
}

/** Moves `edge` toward `timeMs`, in whole ms. A range below the minimum length can only grow. */
export function moveRangeEdge(
  { startMs, endMs }: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  { bounds, minLengthMs }: RangeLimits,
): TimeRange {
  'worklet';
  const edgeMs = Math.floor(timeMs);
  const lengthMs = Math.min(minLengthMs, endMs - startMs);
  return edge === 'startMs'
    ? { startMs: Math.max(bounds.startMs, Math.min(edgeMs, endMs - lengthMs)), endMs }
    : { startMs, endMs: Math.min(bounds.endMs, Math.max(edgeMs, startMs + lengthMs)) };
}
