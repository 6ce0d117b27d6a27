import type { FileStorage } from '@/services/storage';

import { tryOperation } from './log-error';

/** A failure is only logged, because the system empties the cache when it needs space. */
export async function deleteCachedFiles(
  fileStorage: FileStorage,
  cacheUris: readonly string[],
): Promise<void> {
  for (const cacheUri of cacheUris) {
    await tryOperation(`Deleting ${cacheUri}`, () => fileStorage.deleteFromCache(cacheUri));
  }
}
