import { tryOperation } from '@/utils/log-error';

import type { FileStorage } from './storage';

/** A failure is only logged, because the system empties the cache when it needs space. */
export async function deleteCachedFiles(
  fileStorage: FileStorage,
  cacheUris: readonly string[],
): Promise<void> {
  for (const cacheUri of cacheUris) {
    await tryOperation(`Deleting ${cacheUri}`, () => fileStorage.deleteFromCache(cacheUri));
  }
}

/** Creates one cache file per entry of `inputs`, in order. After a failure, none remains. */
export async function createCachedFiles<T>(
  fileStorage: FileStorage,
  inputs: readonly T[],
  createFile: (input: T) => Promise<string>,
): Promise<string[]> {
  const cacheUris: string[] = [];
  try {
    for (const input of inputs) cacheUris.push(await createFile(input));
    return cacheUris;
  } catch (error) {
    await deleteCachedFiles(fileStorage, cacheUris);
    throw error;
  }
}
