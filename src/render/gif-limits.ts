import type { Overlay } from '@/domain/edit';
import {
  type AnimatedImage,
  checkAnimationByteCount,
  checkTotalAnimationByteCount,
  parseAnimatedImage,
} from '@/pipeline/animated-image';
import { classifyErrors } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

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

/**
 * Rejects with an `AnimationError` if the imported GIFs among `overlays` exceed their total limit.
 * The compositor holds each file once, and one decoded frame for each overlay.
 */
export async function checkGifMemory(
  fileStorage: FileStorage,
  overlays: readonly Overlay[],
): Promise<void> {
  const paths = overlays.flatMap(({ fileUri }) => fileUri ?? []);
  let totalByteCount = 0;
  for (const path of new Set(paths)) {
    const byteCount = await fileStorage.getByteCount(path);
    // The preview and the export report a missing file.
    if (byteCount === null) continue;
    const { width, height } = await classifyErrors('fileDamaged', path, () =>
      readAnimatedImage(fileStorage, path),
    );
    const overlayCount = paths.filter((other) => other === path).length;
    totalByteCount += byteCount + 4 * width * height * overlayCount;
    checkTotalAnimationByteCount(totalByteCount);
  }
}
