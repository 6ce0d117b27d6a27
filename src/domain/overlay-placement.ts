import type { Overlay, TimeRange } from './edit';

/** Lengths in this file are fractions of the frame's width. */
const FRAME_HEIGHT = 16 / 9;
const FRAME_MARGIN = 0.02;
/** Centres that are closer than this on both axes, as a fraction of the output, coincide. */
const MIN_POSITION_DISTANCE = 0.03;
/** A dragged end handle leaves the playhead on the last frame of its range. */
const RANGE_END_TOLERANCE_MS = 70;

type Position = Pick<Overlay, 'x' | 'y'>;

/** The unrotated box of an overlay at scale 1. */
interface BoxSize {
  width: number;
  height: number;
}

/** No text is laid out larger than this. */
export const FRAME_BOX_SIZE: BoxSize = { width: 1, height: FRAME_HEIGHT };

/** Centres for new overlays, in order of preference. There are more than a project can occupy. */
const INITIAL_POSITIONS: Position[] = [0.5, 0.35, 0.65, 0.425, 0.575].flatMap((x) =>
  [0.5, 0.32, 0.68, 0.41, 0.59, 0.23, 0.77].map((y) => ({ x, y })),
);

function areShownTogether(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** `extent` is the length of the box along a side of `frameLength`. */
function clampCenter(center: number, extent: number, frameLength: number): number {
  const minCenter = (FRAME_MARGIN + extent / 2) / frameLength;
  return Math.max(minCenter, Math.min(1 - minCenter, center));
}

/** Returns `overlay` shrunk and then moved as little as it takes to lie inside the frame. */
export function fitInFrame(overlay: Overlay, { width, height }: BoxSize): Overlay {
  const cosine = Math.abs(Math.cos(overlay.rotation));
  const sine = Math.abs(Math.sin(overlay.rotation));
  const extentX = width * cosine + height * sine;
  const extentY = width * sine + height * cosine;
  const scale = Math.min(
    overlay.scale,
    (1 - 2 * FRAME_MARGIN) / extentX,
    (FRAME_HEIGHT - 2 * FRAME_MARGIN) / extentY,
  );
  return {
    ...overlay,
    x: clampCenter(overlay.x, scale * extentX, 1),
    y: clampCenter(overlay.y, scale * extentY, FRAME_HEIGHT),
    scale,
  };
}

/**
 * Returns the new `overlay` at its own position, or at a free one if any of `others` is shown there
 * at the same time. With a `size` it is also fitted into the frame.
 */
export function placeOverlay(
  overlay: Overlay,
  others: readonly Overlay[],
  size: BoxSize | null,
): Overlay {
  if (overlay.kind === 'animated') return overlay;
  const neighbors = others.filter(
    (other) => other.kind !== 'animated' && areShownTogether(other, overlay),
  );
  const isFree = ({ x, y }: Position): boolean =>
    neighbors.every(
      (other) => Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) >= MIN_POSITION_DISTANCE,
    );
  const moveToPosition = ({ x, y }: Position): Overlay =>
    size ? fitInFrame({ ...overlay, x, y }, size) : { ...overlay, x, y };
  const freePosition = [overlay, ...INITIAL_POSITIONS].find(
    (position) => isFree(position) && isFree(moveToPosition(position)),
  );
  return moveToPosition(freePosition ?? overlay);
}

/**
 * Returns the range of a new caption: the whole video, unless the `previous` one is timed. Then it
 * is `segment`, which is at the playhead, up to `previous` if the playhead is outside of that.
 */
export function getCaptionRange(
  previous: TimeRange | undefined,
  segment: TimeRange,
  playheadMs: number,
  durationMs: number,
): TimeRange {
  if (!previous || previous.endMs - previous.startMs === durationMs) {
    return { startMs: 0, endMs: durationMs };
  }
  const { startMs, endMs } = segment;
  if (playheadMs < previous.startMs && startMs < previous.startMs) {
    return { startMs, endMs: Math.min(endMs, previous.startMs) };
  }
  if (playheadMs >= previous.endMs - RANGE_END_TOLERANCE_MS && previous.endMs < endMs) {
    return { startMs: Math.max(startMs, previous.endMs), endMs };
  }
  return { startMs, endMs };
}

/**
 * Returns the index of the nearest overlay in front of (1) or behind (-1) `overlay` that is shown
 * together with it; null if there is none. Passing any other would change nothing on screen.
 */
export function findNeighborIndex(
  overlays: readonly Overlay[],
  overlay: Overlay,
  direction: -1 | 1,
): number | null {
  const ownIndex = overlays.findIndex(({ id }) => id === overlay.id);
  for (let index = ownIndex + direction; index in overlays; index += direction) {
    if (areShownTogether(overlays[index], overlay)) return index;
  }
  return null;
}
