import { callApp } from '../app-bridge';
import { type Artwork, SINGLE_FRAME } from './artwork';
import type { RasterizeSvg } from '../compositor/svg-rasterizer';
import { fitSize, scaleSize } from '../effects/geometry';

/** The longer side at scale 1, in reference pixels. */
const DEFAULT_LENGTHS = { sticker: 440, emoji: 300 };
/** The size of the root element, as `formatSvg` writes it. */
const SIZE_PATTERN = / width="(\d+)" height="(\d+)"/;

export async function loadVectorArtwork(
  type: keyof typeof DEFAULT_LENGTHS,
  id: string,
  rasterizeSvg: RasterizeSvg,
): Promise<Artwork> {
  const { svg } = await callApp('readAssetSvg', { type, id });
  const [, width, height] = SIZE_PATTERN.exec(svg)?.map(Number) ?? [];
  if (!width || !height) throw new Error(`The SVG of ${type} ${id} has no width and height`);
  const size = fitSize({ width, height }, DEFAULT_LENGTHS[type]);
  return {
    ...size,
    frames: SINGLE_FRAME,
    async drawContent(context) {
      const { a, b } = context.getTransform();
      const bitmap = await rasterizeSvg(svg, scaleSize(size, Math.hypot(a, b)));
      context.drawImage(bitmap, 0, 0, size.width, size.height);
      bitmap.close();
    },
  };
}
