export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const FULL_TURN = 2 * Math.PI;
export const CENTER: Point = { x: 0.5, y: 0.5 };

export function createRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

/** Returns `size` times `factor`, rounded to at least one pixel. */
export function scaleSize({ width, height }: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

/** Returns `size` after a turn by `degrees`, which is a multiple of 90. */
export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` so that its longer side is `length`. */
export function fitSize({ width, height }: Size, length: number): Size {
  const scale = length / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

export function centerRect({ width, height }: Size, bounds: Rect): Rect {
  return {
    x: bounds.x + Math.floor((bounds.width - width) / 2),
    y: bounds.y + Math.floor((bounds.height - height) / 2),
    width,
    height,
  };
}

/**
 * Returns the largest rectangle in `bounds` that has the aspect ratio of `size`. `anchor` is the
 * fraction of the free space that is to its left and above it.
 */
export function fitRect(size: Size, bounds: Size, anchor: Point = CENTER): Rect {
  const factor = Math.min(bounds.width / size.width, bounds.height / size.height);
  const { width, height } = scaleSize(size, factor);
  return {
    x: Math.floor((bounds.width - width) * anchor.x),
    y: Math.floor((bounds.height - height) * anchor.y),
    width,
    height,
  };
}
