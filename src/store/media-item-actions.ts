import type { MediaItem } from '@/domain/records';
import { classifyErrors } from '@/pipeline/render-error';
import { deleteCachedFiles } from '@/services/cached-files';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getExtension } from '@/services/file-paths';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';

import type { RecordStore } from './record-store';

/**
 * Moves a picked file to app storage and lists it. `inspectFile` resolves with its duration in ms,
 * or rejects to refuse it. No copy remains after a rejection.
 */
export async function importMediaItem(
  { fileStorage, createId }: Pick<Services, 'fileStorage' | 'createId'>,
  store: RecordStore,
  kind: MediaItem['kind'],
  { cacheUri, name }: PickedFile,
  inspectFile: (path: string) => Promise<number>,
): Promise<MediaItem> {
  const id = createId();
  const fileUri = `${DIRECTORIES.media}/${id}${getExtension(name)}`;
  try {
    await classifyErrors('writeFailed', null, () => fileStorage.moveFromCache(cacheUri, fileUri));
    const durationMs = await inspectFile(fileUri);
    const item = { id, kind, name, fileUri, durationMs, createdAt: new Date().toISOString() };
    await store.updateRecords(({ mediaItems }) => ({ mediaItems: [item, ...mediaItems] }));
    return item;
  } catch (error) {
    await tryDeleteFile(fileStorage, fileUri);
    await deleteCachedFiles(fileStorage, [cacheUri]);
    throw error;
  }
}

/** Removes an item from the list. Its file stays for as long as a project refers to it. */
export function removeMediaItem(store: RecordStore, itemId: string): Promise<boolean> {
  return store.updateRecords(({ mediaItems }) => ({
    mediaItems: mediaItems.filter(({ id }) => id !== itemId),
  }));
}
