import type { Segment, TrimEdge, TrimRange } from '@/domain/edit';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';

/** One edge, or both edges together. */
export type TrimTarget = TrimEdge | 'range';
export type Direction = -1 | 1;
type TrimmedSource = TrimRange & Pick<Segment, 'sourceDurationMs' | 'speed'>;

/** A frame that lasts longer, as in a screen recording, can be cut in the middle. */
export const MAX_FRAME_STEP_MS = 100;

/** Moves `target` by `deltaMs`, as far as the source and the segment minimum allow. */
export function shiftTrim(source: TrimmedSource, target: TrimTarget, deltaMs: number): TrimRange {
  'worklet';
  const { trimStartMs, trimEndMs, sourceDurationMs, speed } = source;
  const movesStart = target !== 'trimEndMs';
  const movesEnd = target !== 'trimStartMs';
  const removableMs = trimEndMs - trimStartMs - MIN_SEGMENT_DURATION_MS * speed;
  const minShiftMs = movesStart ? -trimStartMs : -removableMs;
  const maxShiftMs = movesEnd ? sourceDurationMs - trimEndMs : removableMs;
  const shiftMs = Math.min(maxShiftMs, Math.max(minShiftMs, Math.round(deltaMs)));
  return {
    trimStartMs: trimStartMs + (movesStart ? shiftMs : 0),
    trimEndMs: trimEndMs + (movesEnd ? shiftMs : 0),
  };
}

/** Returns the edge that is previewed and aligned to a frame when `target` moves. */
export function getLeadingEdge(target: TrimTarget): TrimEdge {
  return target === 'range' ? 'trimStartMs' : target;
}

/** Moves `target` to the nearest of `boundariesMs` that it can reach, if there is one. */
export function snapTrim(
  source: TrimmedSource,
  target: TrimTarget,
  boundariesMs: readonly number[],
): TrimRange {
  const edge = getLeadingEdge(target);
  const [nearestDeltaMs = 0] = boundariesMs
    .map((boundaryMs) => boundaryMs - source[edge])
    .filter((deltaMs) => shiftTrim(source, target, deltaMs)[edge] === source[edge] + deltaMs)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return shiftTrim(source, target, nearestDeltaMs);
}

/** Moves `edge` to the next of `boundariesMs` in `direction`. */
export function stepTrim(
  source: TrimmedSource,
  edge: TrimEdge,
  direction: Direction,
  boundariesMs: readonly number[],
): TrimRange {
  const distancesMs = boundariesMs
    .map((boundaryMs) => direction * (boundaryMs - source[edge]))
    .filter((distanceMs) => distanceMs > 0);
  return shiftTrim(source, edge, direction * Math.min(MAX_FRAME_STEP_MS, ...distancesMs));
}
