import type { Overlay } from './edit';

export const MIN_OVERLAY_SCALE = 0.25;
export const MAX_OVERLAY_SCALE = 4;
/** In user-perceived characters. */
export const MAX_TEXT_LENGTH = 200;

/** Absorbs the floating-point error of a frame time that equals a whole millisecond. */
export const FRAME_TIME_EPSILON_MS = 1e-6;
/** Centres that are closer than this on both axes, as a fraction of the output, coincide. */
const MIN_POSITION_DISTANCE = 0.03;

export type Position = Pick<Overlay, 'x' | 'y'>;
export type TextAlignment = NonNullable<Overlay['align']>;

export interface TextAppearance {
  fontId: string;
  textColor: string;
  bgColor: string | null;
  shadowColor: string | null;
  align: TextAlignment;
}

/** Centres for new overlays, in order of preference. There are more than a project can occupy. */
const INITIAL_POSITIONS: Position[] = [0.5, 0.35, 0.65, 0.425, 0.575].flatMap((x) =>
  [0.5, 0.32, 0.68, 0.41, 0.59, 0.23, 0.77].map((y) => ({ x, y })),
);

/** Replaces the absent and null fields of a text overlay with their defaults. */
export function resolveTextAppearance(
  fields: Partial<Pick<Overlay, keyof TextAppearance>>,
): TextAppearance {
  return {
    fontId: fields.fontId ?? 'poppins',
    textColor: fields.textColor ?? '#FFFFFF',
    bgColor: fields.bgColor ?? null,
    shadowColor: fields.shadowColor ?? null,
    align: fields.align ?? 'center',
  };
}

/** Returns whether `startMs <= timeMs < endMs`. */
export function isOverlayVisible(
  { startMs, endMs }: Pick<Overlay, 'startMs' | 'endMs'>,
  timeMs: number,
): boolean {
  const adjustedTimeMs = timeMs + FRAME_TIME_EPSILON_MS;
  return startMs <= adjustedTimeMs && adjustedTimeMs < endMs;
}

/** Returns a centre for a new overlay that none of `overlays` has. */
export function findFreePosition(overlays: readonly Overlay[]): Position {
  const isFree = ({ x, y }: Position): boolean =>
    overlays.every(
      (overlay) =>
        overlay.kind === 'animated' ||
        Math.max(Math.abs(overlay.x - x), Math.abs(overlay.y - y)) >= MIN_POSITION_DISTANCE,
    );
  return INITIAL_POSITIONS.find(isFree) ?? INITIAL_POSITIONS[0];
}
