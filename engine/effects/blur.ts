import { createRect, type Point, scaleSize } from './geometry';
import { drawRegion, type Painter, paintOffscreen } from './painter';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';

/** The blur runs at this resolution for every output size, so its relative radius is constant. */
const BLUR_PIXEL_COUNT = 108 * 192;
/** Tap distances of successive three-tap box filters, which together approximate a Gaussian. */
const TAP_OFFSETS: readonly Point[] = [
  { x: 2, y: 0 },
  { x: 0, y: 2 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];
const MIN_HALVED_WIDTH = 720;

function applyBoxFilter(
  image: CanvasContext['canvas'],
  { x, y }: Point,
  passIndex: number,
  cache: ResourceCache,
): CanvasContext['canvas'] {
  return paintOffscreen(cache, `blur pass ${passIndex}`, image, (context) => {
    // A running mean, which also weights the taps correctly at the edges.
    [0, 1, -1].forEach((direction, tapIndex) => {
      context.globalAlpha = 1 / (tapIndex + 1);
      context.drawImage(image, direction * x, direction * y);
    });
  });
}

export function applyBlur(paint: Painter): Painter {
  return (context, area, cache) => {
    const size = scaleSize(area, Math.sqrt(BLUR_PIXEL_COUNT / (area.width * area.height)));
    const blurred = TAP_OFFSETS.reduce(
      (image, offset, index) => applyBoxFilter(image, offset, index, cache),
      paintOffscreen(cache, 'blur', size, paint),
    );
    drawRegion(context, blurred, createRect(size), area);
  };
}

/** Paints a quarter of the pixels of a large area and repeats them. For blurred pictures only. */
export function halveResolution(paint: Painter): Painter {
  return (context, area, cache) => {
    if (area.width < MIN_HALVED_WIDTH) {
      paint(context, area, cache);
      return;
    }
    const halved = paintOffscreen(cache, 'half resolution', scaleSize(area, 0.5), paint);
    context.save();
    context.imageSmoothingEnabled = false;
    drawRegion(context, halved, createRect(halved), area);
    context.restore();
  };
}
