import { type CanvasContext, resizeCanvas } from './canvas';
import type { Point } from '../effects/geometry';

/** A canvas, with the position of its top left corner in the output. */
export interface Raster extends Point {
  context: CanvasContext;
}

/** Removes the transparent margins of `raster`. */
export function cropRaster(raster: Raster): void {
  const { context } = raster;
  const { width, height } = context.canvas;
  const image = context.getImageData(0, 0, width, height);
  const pixels = new Int32Array(image.data.buffer);
  let [left, top, right, bottom] = [width - 1, height - 1, 0, 0];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let [first, last] = [0, width - 1];
    while (first < width && pixels[rowStart + first] === 0) first++;
    if (first === width) continue;
    while (pixels[rowStart + last] === 0) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  // An empty raster keeps one pixel, because a canvas without any cannot be drawn.
  resizeCanvas(context, Math.max(0, right - left) + 1, Math.max(0, bottom - top) + 1);
  context.putImageData(image, -left, -top);
  raster.x += left;
  raster.y += top;
}
