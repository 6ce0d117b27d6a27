import type { Segment, TimeRange, TrimEdge, TrimRange } from '@/domain/edit';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';

/** One edge, or both edges together. */
export type TrimTarget = TrimEdge | 'range';
export type Direction = -1 | 1;
export type TrimmedSource = TrimRange & Pick<Segment, 'sourceDurationMs' | 'speed'>;

/** A frame that lasts longer, as in a screen recording, can be cut in the middle. */
export const MAX_FRAME_STEP_MS = 100;
/** The range takes this much of a zoomed trim bar. The rest is room for extending it. */
const ZOOMED_RANGE_FRACTION = 0.75;
/** A drag moves in the first of these steps that is `MIN_STEP_WIDTH` pt wide, or else the last. */
const DRAG_STEPS_MS = [1000 / 30, 100, 200, 500, 1000, 2000, 5000, 10_000, 30_000, 60_000];
const MIN_STEP_WIDTH = 2.5;

export const OPPOSITE_EDGES = { trimStartMs: 'trimEndMs', trimEndMs: 'trimStartMs' } as const;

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
  'worklet';
  return target === 'range' ? 'trimStartMs' : target;
}

/** Moves `target` to `timeMs`. An edge that passes the other one takes the range's length along. */
export function moveTrim(source: TrimmedSource, target: TrimTarget, timeMs: number): TrimRange {
  'worklet';
  const { trimStartMs, trimEndMs, sourceDurationMs, speed } = source;
  const lengthMs = trimEndMs - trimStartMs;
  const minLengthMs = MIN_SEGMENT_DURATION_MS * speed;
  const startMs = Math.min(Math.round(timeMs), sourceDurationMs - minLengthMs);
  const endMs = Math.max(Math.round(timeMs), minLengthMs);
  if (target === 'trimStartMs' && startMs >= trimEndMs) {
    return { trimStartMs: startMs, trimEndMs: Math.min(sourceDurationMs, startMs + lengthMs) };
  }
  if (target === 'trimEndMs' && endMs <= trimStartMs) {
    return { trimStartMs: Math.max(0, endMs - lengthMs), trimEndMs: endMs };
  }
  return shiftTrim(source, target, timeMs - source[getLeadingEdge(target)]);
}

/** Rounds `timeMs` to the finest step that a finger can choose at `msPerPoint`. */
export function roundToDragStep(timeMs: number, msPerPoint: number): number {
  'worklet';
  const stepMs =
    DRAG_STEPS_MS.find((candidateMs) => candidateMs >= MIN_STEP_WIDTH * msPerPoint) ??
    DRAG_STEPS_MS[DRAG_STEPS_MS.length - 1];
  return Math.round(timeMs / stepMs) * stepMs;
}

/** Returns the part of the source that a trim bar shows for the range of `source`. */
export function getZoomWindow(source: TrimmedSource): TimeRange {
  const { trimStartMs, trimEndMs, sourceDurationMs } = source;
  const lengthMs = Math.min(sourceDurationMs, (trimEndMs - trimStartMs) / ZOOMED_RANGE_FRACTION);
  const centeredMs = (trimStartMs + trimEndMs - lengthMs) / 2;
  const startMs = Math.max(0, Math.min(centeredMs, sourceDurationMs - lengthMs));
  return { startMs, endMs: startMs + lengthMs };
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

/** Moves `target` to the next of `boundariesMs` in `direction`. */
export function stepTrim(
  source: TrimmedSource,
  target: TrimTarget,
  direction: Direction,
  boundariesMs: readonly number[],
): TrimRange {
  const distancesMs = boundariesMs
    .map((boundaryMs) => direction * (boundaryMs - source[getLeadingEdge(target)]))
    .filter((distanceMs) => distanceMs > 0);
  return shiftTrim(source, target, direction * Math.min(MAX_FRAME_STEP_MS, ...distancesMs));
}
