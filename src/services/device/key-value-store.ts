import AsyncStorage from '@react-native-async-storage/async-storage';

import { tryOperation } from '@/utils/log-error';

import type { KeyValueStore } from '../storage';

/** At up to 3 UTF-8 bytes per code unit, this stays below Android's limit of about 2 MB. */
const MAX_PART_LENGTH = 500_000;
/** A split value is stored as this prefix and its part count. No JSON text starts with it. */
const MANIFEST_PREFIX = '#parts:';

function listPartKeys(key: string, storedValue: string | null): string[] {
  if (!storedValue?.startsWith(MANIFEST_PREFIX)) return [];
  const [generation, partCount] = storedValue.slice(MANIFEST_PREFIX.length).split(':');
  return Array.from({ length: Number(partCount) }, (_, index) => `${key}#${generation}#${index}`);
}

/** Never splits a surrogate pair, which the native side would replace. */
function splitValue(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_PART_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

function deleteStaleParts(key: string, currentPartKeys: readonly string[]): Promise<boolean> {
  return tryOperation(`Deleting stale parts of ${key}`, async () => {
    const staleKeys = (await AsyncStorage.getAllKeys()).filter(
      (candidate) => candidate.startsWith(`${key}#`) && !currentPartKeys.includes(candidate),
    );
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  });
}

/** AsyncStorage, with long values split. Parts get new keys and the manifest is written last. */
export function createDeviceKeyValueStore(createId: () => string): KeyValueStore {
  return {
    async getItem(key) {
      const storedValue = await AsyncStorage.getItem(key);
      const partKeys = listPartKeys(key, storedValue);
      if (partKeys.length === 0) return storedValue;
      return (await Promise.all(partKeys.map((partKey) => AsyncStorage.getItem(partKey)))).join('');
    },
    async setItem(key, value) {
      const parts = splitValue(value);
      const isSplit = parts.length > 1 || value.startsWith(MANIFEST_PREFIX);
      const storedValue = isSplit ? `${MANIFEST_PREFIX}${createId()}:${parts.length}` : value;
      const partKeys = listPartKeys(key, storedValue);
      try {
        for (const [index, partKey] of partKeys.entries())
          await AsyncStorage.setItem(partKey, parts[index]);
        await AsyncStorage.setItem(key, storedValue);
      } catch (error) {
        // The parts of a failed write would keep a full database full.
        if (isSplit)
          await tryOperation(`Deleting new parts of ${key}`, () =>
            AsyncStorage.multiRemove(partKeys),
          );
        throw error;
      }
      await deleteStaleParts(key, partKeys);
    },
    async removeItem(key) {
      await AsyncStorage.removeItem(key);
      await deleteStaleParts(key, []);
    },
    listKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !key.includes('#')),
  };
}
