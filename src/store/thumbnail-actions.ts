import { patchRecord } from '@/domain/composition';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

import type { RecordStore } from './record-store';

const SEGMENT_THUMBNAIL_SIZE = 256;
/** Many videos fade in from black, so a thumbnail is taken at an offset from the start. */
const MAX_THUMBNAIL_OFFSET_MS = 1000;

type ThumbnailServices = Pick<Services, 'fileStorage' | 'thumbnailExtractor' | 'createId'>;

/** Stores a JPEG of a frame near the start of `range`, and returns its path. */
export async function storeThumbnail(
  { fileStorage, thumbnailExtractor, createId }: ThumbnailServices,
  videoPath: string,
  range: { startMs: number; endMs: number },
  maxSize: number,
): Promise<string> {
  const timeMs =
    range.startMs + Math.min(MAX_THUMBNAIL_OFFSET_MS, (range.endMs - range.startMs) / 2);
  const [cacheUri] = await thumbnailExtractor.extractFrames(videoPath, [timeMs], maxSize);
  const path = `${DIRECTORIES.thumbnails}/${createId()}.jpg`;
  try {
    await fileStorage.moveFromCache(cacheUri, path);
  } catch (error) {
    await fileStorage.deleteFromCache(cacheUri);
    throw error;
  }
  return path;
}

/** Gives a segment a thumbnail of its current trim. A failure leaves the segment as it is. */
export function updateSegmentThumbnail(
  services: ThumbnailServices,
  store: RecordStore,
  segmentId: string,
): Promise<boolean> {
  return tryOperation('Creating a thumbnail', async () => {
    const segment = store.getState().segments.find(({ id }) => id === segmentId);
    if (!segment) return;
    const range = { startMs: segment.trimStartMs, endMs: segment.trimEndMs };
    const thumbnailUri = await storeThumbnail(
      services,
      segment.fileUri,
      range,
      SEGMENT_THUMBNAIL_SIZE,
    );
    if (!store.getState().segments.some(({ id }) => id === segmentId)) {
      await tryDeleteFile(services.fileStorage, thumbnailUri);
      return;
    }
    await store.updateRecords(({ segments }) => ({
      segments: patchRecord(segments, segmentId, { thumbnailUri }),
    }));
  });
}

export async function createMissingThumbnails(
  services: ThumbnailServices,
  store: RecordStore,
): Promise<void> {
  for (const { id, thumbnailUri } of store.getState().segments) {
    if (thumbnailUri === null) await updateSegmentThumbnail(services, store, id);
  }
}
