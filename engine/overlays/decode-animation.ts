import {
  type AnimatedImage,
  getFrameEndTimesMs,
  parseAnimatedImage,
} from '@/pipeline/animated-image';
import { createStillWebp } from '@/pipeline/webp';

import { createCanvasContext, resizeCanvas } from '../compositor/canvas';
import { scaleSize, type Size } from '../effects/geometry';

/** `width` and `height` are the file's; the bitmaps can be smaller. */
export interface DecodedAnimation extends Size {
  bitmaps: ImageBitmap[];
  endTimesMs: number[];
  /** Summed over `bitmaps`. */
  pixelCount: number;
}

/** Returns the rectangle that frame `index` changes. */
function decodePatch(image: AnimatedImage, index: number): Promise<ImageBitmap> {
  if (image.format === 'webp') {
    return createImageBitmap(
      new Blob(createStillWebp(image.frames[index]), { type: 'image/webp' }),
    );
  }
  const { x, y, width, height } = image.frames[index];
  const pixels = new ImageData(image.width, image.height);
  image.reader.decodeAndBlitFrameRGBA(index, pixels.data);
  return createImageBitmap(pixels, x, y, width, height);
}

/** Composes every frame of a GIF or WebP file, scaled down to about `maxPixelCount` in total. */
export async function decodeAnimation(
  bytes: Uint8Array,
  maxPixelCount: number,
): Promise<DecodedAnimation> {
  const image = parseAnimatedImage(bytes);
  const { width, height, frames } = image;
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height * frames.length)));
  const bitmapSize = scaleSize(image, scale);
  const context = createCanvasContext(width, height, { willReadFrequently: true });
  const bitmaps: ImageBitmap[] = [];
  try {
    for (const [index, frame] of frames.entries()) {
      const rectangle = [frame.x, frame.y, frame.width, frame.height] as const;
      const previousPixels = frame.disposal === 'restore' && context.getImageData(...rectangle);
      const patch = await decodePatch(image, index);
      if (!frame.isBlended) context.clearRect(...rectangle);
      context.drawImage(patch, frame.x, frame.y);
      patch.close();
      bitmaps.push(
        await createImageBitmap(context.canvas, {
          resizeWidth: bitmapSize.width,
          resizeHeight: bitmapSize.height,
          resizeQuality: 'medium',
        }),
      );
      if (frame.disposal === 'clear') context.clearRect(...rectangle);
      if (previousPixels) context.putImageData(previousPixels, frame.x, frame.y);
    }
  } finally {
    resizeCanvas(context, 0, 0);
  }
  const pixelCount = bitmapSize.width * bitmapSize.height * bitmaps.length;
  return { width, height, bitmaps, endTimesMs: getFrameEndTimesMs(image), pixelCount };
}
