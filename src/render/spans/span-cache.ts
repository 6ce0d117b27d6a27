import { millisecondsInDay } from 'date-fns/constants';

import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import { tryDeleteFile, writeFile } from '@/services/file-operations';
import { DIRECTORIES, getFileName } from '@/services/file-paths';
import type { FileStorage, FileWriter } from '@/services/storage';
import { BYTES_PER_MB } from '@/utils/units';

import { createTemporaryPath } from '../track-cache';

/** Holds about four whole videos. */
const MAX_SPAN_CACHE_BYTE_COUNT = 256 * BYTES_PER_MB;
/** The cache shrinks to leave this much free, so that it never blocks an export. */
export const RESERVED_BYTE_COUNT = 2 * MIN_EXPORT_FREE_BYTES;

/** A filename is the span's creation time and key, which is all that the cache knows of it. */
function parseSpanPath(path: string): { createdAtMs: number; key: string } {
  const [createdAtText, key] = getFileName(path).split(/[-.]/);
  return { createdAtMs: Number(createdAtText), key };
}

/**
 * Deletes the spans up to `lastExportMs`, which a finished video holds a second time, and those that
 * are more than a day old, so that the spans of deleted clips do not stay.
 */
export async function deleteExpiredSpans(
  fileStorage: FileStorage,
  lastExportMs = 0,
): Promise<void> {
  for (const path of await fileStorage.listFiles(DIRECTORIES.spans)) {
    const { createdAtMs } = parseSpanPath(path);
    const isOld = Math.abs(Date.now() - createdAtMs) > millisecondsInDay;
    if (isOld || createdAtMs <= lastExportMs) await tryDeleteFile(fileStorage, path);
  }
}

/** Returns the path of each cached span by its key, oldest first. */
export async function listCachedSpans(fileStorage: FileStorage): Promise<Map<string, string>> {
  const paths = await fileStorage.listFiles(DIRECTORIES.spans);
  return new Map(paths.sort().map((path) => [parseSpanPath(path).key, path]));
}

/** Adds the file that `writeSpan` writes once it is complete, and returns its path. */
export async function storeSpan(
  fileStorage: FileStorage,
  key: string,
  writeSpan: (writer: FileWriter) => Promise<unknown>,
): Promise<string> {
  const temporaryPath = createTemporaryPath('span');
  await writeFile(fileStorage, temporaryPath, writeSpan);
  const path = `${DIRECTORIES.spans}/${Date.now()}-${key}.mp4`;
  await fileStorage.moveFile(temporaryPath, path);
  return path;
}

/** Deletes the oldest spans, except those of `keptKeys`, until `addedByteCount` more would fit. */
export async function evictSpans(
  fileStorage: FileStorage,
  keptKeys: ReadonlySet<string>,
  addedByteCount: number,
): Promise<void> {
  const entries = await Promise.all(
    [...(await listCachedSpans(fileStorage))].map(async ([key, path]) => ({
      key,
      path,
      byteCount: (await fileStorage.getByteCount(path)) ?? 0,
    })),
  );
  const cachedByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
  let availableByteCount = Math.min(
    MAX_SPAN_CACHE_BYTE_COUNT - cachedByteCount,
    (await fileStorage.getFreeByteCount()) - RESERVED_BYTE_COUNT,
  );
  for (const { key, path, byteCount } of entries) {
    if (availableByteCount >= addedByteCount) return;
    if (!keptKeys.has(key) && (await tryDeleteFile(fileStorage, path))) {
      availableByteCount += byteCount;
    }
  }
}
