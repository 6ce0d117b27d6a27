import { createCanvasContext } from './canvas';
import type { Size } from '../effects/geometry';

/** Resolves with `svg` stretched to `size`. The caller closes the bitmap. */
export type RasterizeSvg = (svg: string, size: Size) => Promise<ImageBitmap>;

/** Runs on the page only: no browser decodes SVG in a worker. */
export const rasterizeSvg: RasterizeSvg = async (svg, { width, height }) => {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`svg (${svg.slice(0, 40)}) cannot be decoded`));
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  });
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0, width, height);
  return context.canvas.transferToImageBitmap();
};
