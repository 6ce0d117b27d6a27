import type { KeyValueStore } from '@/services/storage';

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
  };
}
