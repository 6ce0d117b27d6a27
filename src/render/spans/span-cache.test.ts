import { BYTES_PER_MB } from '@/utils/units';
import { createMemoryFileStorage } from '@dev/fakes/memory-file-storage';

import { deleteExpiredSpans, evictSpans, listCachedSpans, storeSpan } from './span-cache';

const HOUR_MS = 3_600_000;

/** Stores spans a to d, which count as 60 MB each, 10 hours apart. */
async function createCache(freeMb = 10_000) {
  jest.useFakeTimers({ advanceTimers: true });
  const fileStorage = createMemoryFileStorage();
  for (const key of 'abcd') {
    jest.setSystemTime(Date.now() + 10 * HOUR_MS);
    await storeSpan(fileStorage, key, (writer) => writer.writeBytes(0, Uint8Array.of(1)));
  }
  fileStorage.getByteCount = async () => 60 * BYTES_PER_MB;
  fileStorage.getFreeByteCount = async () => freeMb * BYTES_PER_MB;
  const listKeys = async () => [...(await listCachedSpans(fileStorage)).keys()].join('');
  return { fileStorage, listKeys };
}

it.each([
  [10_000, 10, 'abcd'],
  [10_000, 100, 'ad'],
  [390, 10, 'acd'],
  [210, 10, 'a'],
])('with %d MB free, %d MB more leave the spans %s', async (freeMb, addedMb, expectedKeys) => {
  const { fileStorage, listKeys } = await createCache(freeMb);
  await evictSpans(fileStorage, new Set('a'), addedMb * BYTES_PER_MB);
  expect(await listKeys()).toBe(expectedKeys);
});

it('deletes spans that are more than a day old', async () => {
  const { fileStorage, listKeys } = await createCache();
  await deleteExpiredSpans(fileStorage);
  expect(await listKeys()).toBe('bcd');
});
