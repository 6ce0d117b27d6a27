import { fromBase64 } from '@exodus/bytes/base64.js';
import type { InputVideoTrack } from 'mediabunny';

import { readInput, requireVideoTrack } from '@/render/media-input';
import { probeVideo } from '@/render/probe';
import { getOriginMs, locateFrame } from '@/render/source-timeline';
import { createCachedFiles } from '@/services/cached-files';
import type { ThumbnailExtractor } from '@/services/media';
import type { FileStorage } from '@/services/storage';

import { addCachedBlob, getCachedBlob } from './blob-cache';
import { decodeSamples } from '../../engine/video/decode-samples';

async function encodeImage(
  format: 'jpeg' | 'png',
  { width, height }: { width: number; height: number },
  maxSize: number,
  drawImage: (context: CanvasRenderingContext2D) => void,
): Promise<string> {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Cannot create a 2D context');
  context.imageSmoothingQuality = 'high';
  drawImage(context);
  // Chromium delays `toBlob` by a second while the page is busy.
  const type = `image/${format}`;
  const bytes = fromBase64(canvas.toDataURL(type, 0.8).split(',')[1]);
  return addCachedBlob(new Blob([bytes], { type }), `.${format}`);
}

async function extractFrame(
  track: InputVideoTrack,
  seconds: number,
  maxSize: number,
): Promise<string> {
  for await (const sample of await decodeSamples(track, seconds, seconds + 0.001)) {
    const size = { width: sample.displayWidth, height: sample.displayHeight };
    return encodeImage('jpeg', size, maxSize, (context) =>
      sample.drawWithFit(context, { fit: 'fill' }),
    ).finally(() => sample.close());
  }
  throw new Error(`No frame at ${seconds} s`);
}

export function createBrowserThumbnailExtractor(fileStorage: FileStorage): ThumbnailExtractor {
  return {
    extractFrames: (videoPath, timesMs, maxSize, timeOrigin) =>
      readInput(fileStorage, videoPath, async (input) => {
        const track = await requireVideoTrack(input, videoPath);
        const source = await probeVideo(fileStorage, videoPath);
        const originMs = getOriginMs(source, timeOrigin);
        return createCachedFiles(fileStorage, timesMs, (timeMs) =>
          extractFrame(track, locateFrame(source, originMs + timeMs).trackTimeMs / 1000, maxSize),
        );
      }),
    async scaleImage(cacheUri, maxSize) {
      const bitmap = await createImageBitmap(getCachedBlob(cacheUri));
      return encodeImage('png', bitmap, maxSize, (context) =>
        context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height),
      ).finally(() => bitmap.close());
    },
  };
}
