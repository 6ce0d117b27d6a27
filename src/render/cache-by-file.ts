import type { FileStorage } from '@/services/storage';
import { cacheAsync } from '@/utils/cache-async';

type FileQuery<T> = (fileStorage: FileStorage, path: string) => Promise<T>;

/** Keeps each result of `readValue`. It stays valid, because files in app storage never change. */
export function cacheByFile<T>(readValue: FileQuery<T>): FileQuery<T> {
  const readers = new WeakMap<FileStorage, (path: string) => Promise<T>>();
  return (fileStorage, path) => {
    const readCached = readers.get(fileStorage) ?? cacheAsync((key) => readValue(fileStorage, key));
    readers.set(fileStorage, readCached);
    return readCached(path);
  };
}
