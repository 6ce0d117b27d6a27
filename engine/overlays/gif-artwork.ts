import { fromBase64 } from '@exodus/bytes/base64.js';

import { FRAME_TIME_EPSILON_MS } from '@/domain/overlay-rules';
import { checkAnimationByteCount } from '@/pipeline/animated-image';
import { classifyErrors } from '@/pipeline/render-error';

import { callApp } from '../app-bridge';
import { getFileSize, readFileRange } from '../bridge-files';
import type { Artwork } from './artwork';
import { decodeAnimation, type DecodedAnimation } from './decode-animation';
import { fitSize } from '../effects/geometry';

/** The longer side at scale 1, in reference pixels. */
const DEFAULT_LENGTH = 440;
/** The decoded frames of a plan's imported files share this many pixels, of 4 bytes each. */
const MAX_IMPORTED_PIXEL_COUNT = 36_000_000;
/** The budget is divided by one of these, so that adding a file seldom decodes the others again. */
const SHARE_COUNTS = [3, 9, 30];
const MAX_CACHED_PIXEL_COUNT = 48_000_000;

interface CacheEntry {
  promise: Promise<DecodedAnimation>;
  pixelCount: number;
}

/** Least recently used first. An evicted animation is freed when its compositor is replaced. */
const cache = new Map<string, CacheEntry>();

function trimAnimationCache(): void {
  let pixelCount = 0;
  for (const [key, entry] of [...cache].reverse()) {
    pixelCount += entry.pixelCount;
    if (pixelCount > MAX_CACHED_PIXEL_COUNT) cache.delete(key);
  }
}

function createArtwork({ bitmaps, endTimesMs, ...size }: DecodedAnimation): Artwork {
  const { width, height } = fitSize(size, DEFAULT_LENGTH);
  const loopMs = endTimesMs[endTimesMs.length - 1];
  function getIndex(elapsedMs: number): number {
    const loopTimeMs = (Math.max(0, elapsedMs) + FRAME_TIME_EPSILON_MS) % loopMs;
    return endTimesMs.findIndex((endMs) => loopTimeMs < endMs);
  }
  return {
    width,
    height,
    frames: { count: bitmaps.length, getIndex },
    drawContent: (context, elapsedMs) =>
      context.drawImage(bitmaps[getIndex(elapsedMs)], 0, 0, width, height),
  };
}

async function loadCachedArtwork(
  key: string,
  loadAnimation: () => Promise<DecodedAnimation>,
): Promise<Artwork> {
  const entry = cache.get(key) ?? { promise: loadAnimation(), pixelCount: 0 };
  cache.delete(key);
  cache.set(key, entry);
  try {
    const animation = await entry.promise;
    entry.pixelCount = animation.pixelCount;
    trimAnimationCache();
    return createArtwork(animation);
  } catch (error) {
    cache.delete(key);
    throw error;
  }
}

export function loadBundledGifArtwork(id: string): Promise<Artwork> {
  return loadCachedArtwork(`bundled/${id}`, async () => {
    const { base64 } = await callApp('readAssetFile', { type: 'gif', id });
    return decodeAnimation(fromBase64(base64), Infinity);
  });
}

/** `fileCount` is the number of different imported files in the plan. */
export function loadImportedGifArtwork(fileId: string, fileCount: number): Promise<Artwork> {
  const shareCount = SHARE_COUNTS.find((count) => count >= fileCount) ?? fileCount;
  return loadCachedArtwork(`${fileId}/${shareCount}`, () =>
    classifyErrors('fileDamaged', fileId, async () => {
      const byteCount = await getFileSize(fileId);
      checkAnimationByteCount(byteCount);
      const bytes = await readFileRange(fileId, 0, byteCount);
      return decodeAnimation(bytes, MAX_IMPORTED_PIXEL_COUNT / shareCount);
    }),
  );
}
