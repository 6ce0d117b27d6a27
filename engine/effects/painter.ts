import { createRect, type Rect, type Size } from './geometry';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';

/**
 * Replaces every pixel of `area`, whose coordinates are integers, and no other pixel. Each effect
 * wraps the painter of the preceding effects, so those run once, at the size that is displayed.
 */
export type Painter = (context: CanvasContext, area: Rect, cache: ResourceCache) => void;

/** Returns a canvas of `size` that `paint` filled. It is valid until `purpose` is painted again. */
export function paintOffscreen(
  cache: ResourceCache,
  purpose: string,
  size: Size,
  paint: Painter,
): CanvasContext['canvas'] {
  const context = cache.getScratchContext(purpose, size);
  paint(context, createRect(size), cache);
  return context.canvas;
}

export function drawRegion(
  context: CanvasContext,
  image: CanvasImageSource,
  crop: Rect,
  { x, y, width, height }: Rect,
): void {
  context.drawImage(image, crop.x, crop.y, crop.width, crop.height, x, y, width, height);
}

/** Calls `drawContent` clipped to `area`, with the origin at its top left corner. */
export function drawInArea(context: CanvasContext, area: Rect, drawContent: () => void): void {
  context.save();
  context.translate(area.x, area.y);
  context.beginPath();
  context.rect(0, 0, area.width, area.height);
  context.clip();
  try {
    drawContent();
  } finally {
    // The context outlives a failed frame, such as one whose sample was closed.
    context.restore();
  }
}
