import type { Overlay } from '@/domain/edit';
import {
  type AnimatedImage,
  checkAnimationByteCount,
  MAX_TOTAL_ANIMATION_BYTE_COUNT,
  parseAnimatedImage,
} from '@/pipeline/animated-image';
import { classifyErrors, RenderError } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

import { cacheByFile } from './cache-by-file';
import { createYieldPoint } from './yield-point';

/** Rejects with an `AnimationError` if the file is not an animation within the limits. */
export async function readAnimatedImage(
  fileStorage: FileStorage,
  path: string,
): Promise<AnimatedImage> {
  const reader = await fileStorage.openReader(path);
  try {
    checkAnimationByteCount(reader.byteCount);
    return parseAnimatedImage(await reader.readBytes(0, reader.byteCount));
  } finally {
    reader.close();
  }
}

/** Returns the size of one decoded frame of the file at `path`. */
const readFrameByteCount = cacheByFile(async (fileStorage, path): Promise<number> => {
  const { width, height } = await classifyErrors('fileDamaged', path, () =>
    readAnimatedImage(fileStorage, path),
  );
  return 4 * width * height;
});

/**
 * Returns the bytes that the compositor holds for each imported GIF among `overlays`, by path: the
 * file once, and one decoded frame for each overlay.
 */
async function measureGifMemory(
  fileStorage: FileStorage,
  overlays: readonly Overlay[],
  signal?: AbortSignal,
): Promise<Map<string, number>> {
  const paths = overlays.flatMap(({ fileUri }) => fileUri ?? []);
  const byteCounts = new Map<string, number>();
  const yieldIfDue = createYieldPoint(signal);
  for (const path of new Set(paths)) {
    await yieldIfDue();
    const fileByteCount = await fileStorage.getByteCount(path);
    // The preview and the export report a missing file.
    if (fileByteCount === null) continue;
    const overlayCount = paths.filter((other) => other === path).length;
    const frameByteCount = await readFrameByteCount(fileStorage, path);
    byteCounts.set(path, fileByteCount + overlayCount * frameByteCount);
  }
  return byteCounts;
}

/**
 * Rejects as `gifLimitExceeded`, with the GIF that takes the most memory, if the imported GIFs among
 * `overlays` exceed their total limit.
 */
export async function requireGifsWithinLimit(
  fileStorage: FileStorage,
  overlays: readonly Overlay[],
  signal?: AbortSignal,
): Promise<void> {
  const byteCounts = await measureGifMemory(fileStorage, overlays, signal);
  const totalByteCount = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
  if (totalByteCount <= MAX_TOTAL_ANIMATION_BYTE_COUNT) return;
  const [[largestPath]] = [...byteCounts].sort(([, first], [, second]) => second - first);
  throw new RenderError(
    'gifLimitExceeded',
    `The GIF files of overlays, plus 4 bytes per pixel for each overlay, must total at most ${MAX_TOTAL_ANIMATION_BYTE_COUNT} bytes, not ${totalByteCount}`,
    largestPath,
  );
}
