import { cacheAsync } from '@/utils/cache-async';

import { callApp } from '../app-bridge';
import { type Artwork, SINGLE_FRAME } from './artwork';
import { fitSize } from '../effects/geometry';

/** The longer side at scale 1, in reference pixels. */
const DEFAULT_LENGTHS = { sticker: 440, emoji: 300 };

type VectorType = keyof typeof DEFAULT_LENGTHS;

const loadImage = cacheAsync(async (_key, type: VectorType, id: string) => {
  const { svg } = await callApp('readAssetSvg', { type, id });
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`The SVG of ${type} ${id} is invalid`));
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  });
  return image;
});

export async function loadVectorArtwork(type: VectorType, id: string): Promise<Artwork> {
  const image = await loadImage(`${type}/${id}`, type, id);
  const { width, height } = fitSize(image, DEFAULT_LENGTHS[type]);
  return {
    width,
    height,
    frames: SINGLE_FRAME,
    drawContent: (context) => context.drawImage(image, 0, 0, width, height),
  };
}
