import type { MediaItem } from '@/domain/records';
import {
  AnimationError,
  type AnimationErrorCode,
  checkAnimationByteCount,
  getFrameEndTimesMs,
  MAX_ANIMATION_BYTE_COUNT,
  MAX_ANIMATION_FRAME_COUNT,
  MAX_ANIMATION_SIZE,
  parseAnimatedImage,
} from '@/pipeline/animated-image';
import { describeImportError } from '@/render/error-messages';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { importMediaItem } from '@/store/media-item-actions';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { formatByteCount } from '@/utils/format';
import { logError } from '@/utils/log-error';

import { planOverlays } from './plan-overlays';

const MAX_FILE_SIZE = formatByteCount(MAX_ANIMATION_BYTE_COUNT);

export const GIF_LIMITS_TEXT = `GIF or WebP, up to ${MAX_FILE_SIZE}, ${MAX_ANIMATION_SIZE} pixels and ${MAX_ANIMATION_FRAME_COUNT} frames`;

const REFUSAL_CAUSES: Record<AnimationErrorCode, string> = {
  format: 'is not a GIF or WebP file',
  damaged: 'is damaged',
  byteCount: `is larger than ${MAX_FILE_SIZE}`,
  size: `is wider or taller than ${MAX_ANIMATION_SIZE} pixels`,
  frameCount: `has more than ${MAX_ANIMATION_FRAME_COUNT} frames`,
};

export async function readLoopDurationMs(fileStorage: FileStorage, path: string): Promise<number> {
  const reader = await fileStorage.openReader(path);
  try {
    checkAnimationByteCount(reader.byteCount);
    const image = parseAnimatedImage(await reader.readBytes(0, reader.byteCount));
    return Math.max(...getFrameEndTimesMs(image));
  } finally {
    reader.close();
  }
}

/** Has the user pick a GIF or WebP file and lists it. Returns null if cancelled or refused. */
export async function importGif(services: Services, store: RecordStore): Promise<MediaItem | null> {
  let file: PickedFile | null = null;
  try {
    file = await services.mediaPicker.pickDocument(['image/gif', 'image/webp']);
    if (!file) return null;
    return await importMediaItem(services, store, 'gif', file, async (fileUri) => {
      const durationMs = await readLoopDurationMs(services.fileStorage, fileUri);
      // Measuring decodes the first frame, which finds an unreadable file, and fills the engine's cache.
      const { plans, files } = planOverlays([{ kind: 'gif', fileUri }]);
      await services.engineClient.sendRequest('measureOverlays', { overlays: plans }, { files });
      return durationMs;
    });
  } catch (error) {
    if (file && error instanceof AnimationError) {
      displayNotice(`“${file.name}” ${REFUSAL_CAUSES[error.code]}.`, 'warning');
    } else {
      logError('Importing a GIF', error);
      displayNotice(describeImportError(file?.name, error), 'warning');
    }
    return null;
  }
}
