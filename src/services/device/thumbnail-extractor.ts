import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import type { ThumbnailExtractor } from '../media';
import { getDocumentFile } from './file-storage';

const JPEG_QUALITY = 0.8;

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync().finally(() => context.release());
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

export const deviceThumbnailExtractor: ThumbnailExtractor = {
  async extractFrames(videoPath, timesMs, maxSize) {
    const player = createVideoPlayer(null);
    try {
      // On iOS, a player returns no thumbnails until its item has loaded.
      await player.replaceAsync(getDocumentFile(videoPath).uri);
      const thumbnails = await player.generateThumbnailsAsync(
        timesMs.map((timeMs) => timeMs / 1000),
        { maxWidth: maxSize, maxHeight: maxSize },
      );
      if (thumbnails.length !== timesMs.length) {
        throw new Error(
          `Expected ${timesMs.length} thumbnails of ${videoPath}, got ${thumbnails.length}`,
        );
      }
      return await Promise.all(
        thumbnails.map((thumbnail) =>
          saveJpeg(ImageManipulator.manipulate(thumbnail)).finally(() => thumbnail.release()),
        ),
      );
    } finally {
      player.release();
    }
  },
  async scaleImage(cacheUri, maxSize) {
    const context = ImageManipulator.manipulate(cacheUri);
    const original = await context.renderAsync();
    const scale = Math.min(1, maxSize / Math.max(original.width, original.height));
    const width = Math.round(original.width * scale);
    original.release();
    return saveJpeg(context.resize({ width }));
  },
};
