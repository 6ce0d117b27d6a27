import { RenderError } from '@/pipeline/render-error';

import type { FileStorage } from './storage';

/** Rejects with `insufficientSpace` unless `requiredByteCount` bytes are free. */
export async function requireFreeSpace(
  fileStorage: FileStorage,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount >= requiredByteCount) return;
  const message = `freeByteCount (${freeByteCount}) is below ${requiredByteCount}`;
  throw new RenderError('insufficientSpace', message);
}
