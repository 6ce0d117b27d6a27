import type { Overlay } from './edit';

export const MIN_OVERLAY_SCALE = 0.25;
export const MAX_OVERLAY_SCALE = 4;
/** In user-perceived characters. */
export const MAX_TEXT_LENGTH = 200;

/** Absorbs the floating-point error of a frame time that equals a whole millisecond. */
export const FRAME_TIME_EPSILON_MS = 1e-6;

export type TextAlignment = NonNullable<Overlay['align']>;

export interface TextAppearance {
  fontId: string;
  textColor: string;
  bgColor: string | null;
  shadowColor: string | null;
  align: TextAlignment;
}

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
