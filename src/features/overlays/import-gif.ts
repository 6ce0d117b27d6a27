import type { Overlay } from '@/domain/edit';
import type { MediaItem } from '@/domain/records';
import {
  AnimationError,
  type AnimationErrorCode,
  getFrameEndTimesMs,
  MAX_ANIMATION_BYTE_COUNT,
  MAX_ANIMATION_FRAME_COUNT,
  MAX_ANIMATION_SIZE,
} from '@/pipeline/animated-image';
import { hasErrorCode } from '@/pipeline/render-error';
import { describeImportError } from '@/render/error-messages';
import { readAnimatedImage, requireGifsWithinLimit } from '@/render/gif-limits';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { importMediaItem } from '@/store/media-item-actions';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { formatByteCount } from '@/utils/format';
import { logError } from '@/utils/log-error';

import { describeOverlay } from './describe-overlay';
import { planOverlays } from './plan-overlays';

const MAX_FILE_SIZE = formatByteCount(MAX_ANIMATION_BYTE_COUNT);

export const GIF_LIMITS_TEXT = `GIF or WebP, up to ${MAX_FILE_SIZE}, ${MAX_ANIMATION_SIZE} pixels and ${MAX_ANIMATION_FRAME_COUNT} frames`;

const ERROR_CAUSES: Record<AnimationErrorCode, string> = {
  format: 'is not a GIF or WebP file',
  damaged: 'is damaged',
  byteCount: `is larger than ${MAX_FILE_SIZE}`,
  size: `is wider or taller than ${MAX_ANIMATION_SIZE} pixels`,
  frameCount: `has more than ${MAX_ANIMATION_FRAME_COUNT} frames`,
};

function displayGifError(fileName: string | undefined, error: unknown): void {
  if (error instanceof AnimationError) {
    displayNotice(`“${fileName}” ${ERROR_CAUSES[error.code]}.`, 'warning');
  } else if (hasErrorCode(error, 'gifLimitExceeded')) {
    displayNotice(
      `“${fileName}” is one large GIF too many for this video. Delete another, or pick a smaller one.`,
      'warning',
    );
  } else {
    logError('Adding a GIF', error);
    displayNotice(describeImportError(fileName, error), 'warning');
  }
}

export async function readLoopDurationMs(fileStorage: FileStorage, path: string): Promise<number> {
  return Math.max(...getFrameEndTimesMs(await readAnimatedImage(fileStorage, path)));
}

/** Resolves with whether the imported GIF `overlay` can join `others`. A notice says why not. */
export async function confirmGifFits(
  fileStorage: FileStorage,
  overlay: Overlay,
  others: readonly Overlay[],
): Promise<boolean> {
  try {
    await requireGifsWithinLimit(fileStorage, [overlay, ...others]);
    return true;
  } catch (error) {
    displayGifError(describeOverlay(overlay), error);
    return false;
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
      // Measuring decodes the first frame, and so finds a file without a readable picture.
      const { plans, files } = planOverlays([{ kind: 'gif', fileUri }]);
      await services.engineClient.sendRequest('measureOverlays', { overlays: plans }, { files });
      return durationMs;
    });
  } catch (error) {
    displayGifError(file?.name, error);
    return null;
  }
}
