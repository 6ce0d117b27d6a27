import type { FileStorage } from '@/services/storage';

type FileQuery<T> = (fileStorage: FileStorage, path: string) => Promise<T>;

/**
 * Keeps each result of `readValue`. It stays valid, because files in app storage never change. A
 * pending call is not shared, so one that never settles blocks no later one.
 */
export function cacheByFile<T>(readValue: FileQuery<T>): FileQuery<T> {
  const caches = new WeakMap<FileStorage, Map<string, T>>();
  return async (fileStorage, path) => {
    const values = caches.get(fileStorage) ?? new Map<string, T>();
    caches.set(fileStorage, values);
    const value = values.get(path) ?? (await readValue(fileStorage, path));
    values.set(path, value);
    return value;
  };
}
