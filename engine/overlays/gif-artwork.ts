import { fromBase64 } from '@exodus/bytes/base64.js';

import { FRAME_TIME_EPSILON_MS } from '@/domain/overlay-rules';
import {
  checkAnimationByteCount,
  getFrameEndTimesMs,
  parseAnimatedImage,
} from '@/pipeline/animated-image';
import { classifyErrors } from '@/pipeline/render-error';

import { callApp } from '../app-bridge';
import { getFileSize, readFileRange } from '../bridge-files';
import { AnimationDecoder } from './animation-decoder';
import type { Artwork } from './artwork';
import type { ResourceCache } from '../compositor/resource-cache';
import { fitSize } from '../effects/geometry';

/** The longer side at scale 1, in reference pixels. */
const DEFAULT_LENGTH = 440;

async function createGifArtwork(bytes: Uint8Array, cache: ResourceCache): Promise<Artwork> {
  const image = parseAnimatedImage(bytes);
  const decoder = new AnimationDecoder(image, cache);
  await decoder.checkFirstFrame();
  const { width, height } = fitSize(image, DEFAULT_LENGTH);
  const endTimesMs = getFrameEndTimesMs(image);
  const loopMs = endTimesMs[endTimesMs.length - 1];
  function getIndex(elapsedMs: number): number {
    const loopTimeMs = (Math.max(0, elapsedMs) + FRAME_TIME_EPSILON_MS) % loopMs;
    return endTimesMs.findIndex((endMs) => loopTimeMs < endMs);
  }
  return {
    width,
    height,
    fileByteCount: bytes.length,
    frames: { startTimesMs: [0, ...endTimesMs.slice(0, -1)], getIndex },
    async drawContent(context, elapsedMs, overlayId) {
      const frame = await decoder.decodeFrame(getIndex(elapsedMs), overlayId);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(frame.canvas, 0, 0, width, height);
    },
  };
}

export async function loadBundledGifArtwork(id: string, cache: ResourceCache): Promise<Artwork> {
  const { base64 } = await callApp('readAssetFile', { type: 'gif', id });
  return createGifArtwork(fromBase64(base64), cache);
}

export function loadImportedGifArtwork(fileId: string, cache: ResourceCache): Promise<Artwork> {
  return classifyErrors('fileDamaged', fileId, async () => {
    const byteCount = await getFileSize(fileId);
    checkAnimationByteCount(byteCount);
    return createGifArtwork(await readFileRange(fileId, 0, byteCount), cache);
  });
}
