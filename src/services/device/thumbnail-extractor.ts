import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';

import { probeVideo } from '@/render/probe';
import { getOriginMs, locateFrame } from '@/render/source-timeline';
import { createSerialQueue } from '@/utils/serial-queue';

import { createCachedFiles } from '../cached-files';
import type { ThumbnailExtractor } from '../media';
import { deviceFileStorage } from './file-storage';

const JPEG_QUALITY = 0.8;
const SOURCE_TIMEOUT_MS = 10_000;

/** Each player holds one of the device's few hardware decoders. */
const enqueueTask = createSerialQueue();

async function saveImage(
  source: string | VideoThumbnail,
  maxSize: number,
  format: SaveFormat,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSize) {
      const size = image.width > image.height ? { width: maxSize } : { height: maxSize };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/**
 * On iOS a player returns no thumbnails until its item is attached, which is when `sourceChange`
 * fires. `replaceAsync` resolves before that.
 */
function waitForSource(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      subscription.remove();
      reject(new Error(`The player's source did not load in ${SOURCE_TIMEOUT_MS} ms`));
    }, SOURCE_TIMEOUT_MS);
    const subscription = player.addListener('sourceChange', () => {
      subscription.remove();
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * The player is never played, muted or given to a view. On iOS each of those would switch the
 * audio session to playback, and silence the camera.
 */
async function generateThumbnails(
  videoPath: string,
  timesMs: readonly number[],
  maxSize: number,
): Promise<VideoThumbnail[]> {
  const uri = await deviceFileStorage.resolveUri(videoPath);
  if (uri === null) throw new Error(`videoPath (${videoPath}) does not exist`);
  const player = createVideoPlayer(uri);
  try {
    // Android needs no wait, and can emit `sourceChange` before a listener can be added.
    if (Platform.OS === 'ios') await waitForSource(player);
    return await player.generateThumbnailsAsync(
      timesMs.map((timeMs) => timeMs / 1000),
      { maxWidth: maxSize, maxHeight: maxSize },
    );
  } finally {
    player.release();
  }
}

export const deviceThumbnailExtractor: ThumbnailExtractor = {
  async extractFrames(videoPath, timesMs, maxSize, timeOrigin) {
    const source = await probeVideo(deviceFileStorage, videoPath);
    const playbackTimesMs = timesMs.map(
      (timeMs) => locateFrame(source, getOriginMs(source, timeOrigin) + timeMs).playbackTimeMs,
    );
    const thumbnails = await enqueueTask(() =>
      generateThumbnails(videoPath, playbackTimesMs, maxSize),
    );
    try {
      if (thumbnails.length !== timesMs.length) {
        throw new Error(
          `Expected ${timesMs.length} thumbnails of ${videoPath}, got ${thumbnails.length}`,
        );
      }
      return await createCachedFiles(deviceFileStorage, thumbnails, (thumbnail) =>
        saveImage(thumbnail, maxSize, SaveFormat.JPEG),
      );
    } finally {
      thumbnails.forEach((thumbnail) => thumbnail.release());
    }
  },
  scaleImage: (cacheUri, maxSize) => saveImage(cacheUri, maxSize, SaveFormat.PNG),
};
