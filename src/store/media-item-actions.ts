import type { MediaItem } from '@/domain/records';
import { classifyErrors } from '@/pipeline/render-error';
import { deleteCachedFiles } from '@/services/cached-files';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getExtension } from '@/services/file-paths';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';

import type { RecordStore } from './record-store';

const COMPARED_BYTE_COUNT = 2 ** 20;

async function readBlock(fileStorage: FileStorage, path: string, start: number): Promise<string> {
  const reader = await fileStorage.openReader(path);
  const end = Math.min(reader.byteCount, start + COMPARED_BYTE_COUNT);
  return reader.readBase64(start, end).finally(() => reader.close());
}

async function areFilesEqual(
  fileStorage: FileStorage,
  ...paths: [string, string]
): Promise<boolean> {
  const [byteCount, otherByteCount] = await Promise.all(
    paths.map((path) => fileStorage.getByteCount(path)),
  );
  if (byteCount === null || byteCount !== otherByteCount) return false;
  for (let start = 0; start < byteCount; start += COMPARED_BYTE_COUNT) {
    const blocks = await Promise.all(paths.map((path) => readBlock(fileStorage, path, start)));
    if (blocks[0] !== blocks[1]) return false;
  }
  return true;
}

/**
 * Moves a picked file to app storage and lists it. `inspectFile` resolves with its duration in ms,
 * or rejects to refuse it. No copy remains after a rejection, or of a file that is already listed.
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
    for (const listed of store.getState().mediaItems) {
      if (listed.kind === kind && (await areFilesEqual(fileStorage, listed.fileUri, fileUri))) {
        await tryDeleteFile(fileStorage, fileUri);
        return listed;
      }
    }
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
