import type { TimeRange } from '@/domain/edit';

const RANGE_STEP_MS = 100;
/** On a long video a step is about 1 pt wide, so a handle snaps to a whole second within this distance. */
const SECOND_SNAP = { points: 2, maxMs: 150 };

export type RangeEdge = keyof TimeRange;

/** Rounds the time under a dragged handle to a step. */
export function snapRangeTime(timeMs: number, pointsPerMs: number): number {
  'worklet';
  const secondMs = Math.round(timeMs / 1000) * 1000;
  const snapMs = Math.min(SECOND_SNAP.points / pointsPerMs, SECOND_SNAP.maxMs);
  if (Math.abs(timeMs - secondMs) < snapMs) return secondMs;
  return Math.round(timeMs / RANGE_STEP_MS) * RANGE_STEP_MS;
}

/** Moves `edge` toward the whole number `timeMs`, keeping 0 <= startMs < endMs <= `durationMs`. */
export function moveRangeEdge(
  { startMs, endMs }: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  durationMs: number,
): TimeRange {
  'worklet';
  return edge === 'startMs'
    ? { startMs: Math.max(0, Math.min(timeMs, endMs - RANGE_STEP_MS)), endMs }
    : { startMs, endMs: Math.min(durationMs, Math.max(timeMs, startMs + RANGE_STEP_MS)) };
}
