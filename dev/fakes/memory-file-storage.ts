import { toBase64 } from '@exodus/bytes/base64.js';

import type { FileStorage } from '@/services/storage';

export interface MemoryFileStorage extends FileStorage {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
  /** Contents by cache URI. */
  cachedFiles: Map<string, Uint8Array>;
  /** The value that `getFreeByteCount` reports. */
  freeByteCount: number;
  /** Leaves a file in the cache, as the camera or a picker does, and returns its URI. */
  addCachedFile(name: string, bytes: Uint8Array): string;
}

function requireBytes(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`${key} does not exist`);
  return bytes;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, Uint8Array>();
  const cachedFiles = new Map<string, Uint8Array>();

  /** Like expo-file-system, refuses to replace a file by a move or a copy. */
  function createFile(path: string, bytes: Uint8Array): void {
    if (files.has(path)) throw new Error(`${path} already exists`);
    files.set(path, bytes);
  }

  const storage: MemoryFileStorage = {
    files,
    cachedFiles,
    freeByteCount: 10 ** 10,
    addCachedFile(name, bytes) {
      const cacheUri = `file:///cache/${name}`;
      cachedFiles.set(cacheUri, bytes);
      return cacheUri;
    },
    resolveUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    getByteCount: async (path) => files.get(path)?.length ?? null,
    getFreeByteCount: async () => storage.freeByteCount,
    listFiles: async (directory) =>
      [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async openReader(path) {
      const bytes = requireBytes(files, path);
      return {
        byteCount: bytes.length,
        readBytes: async (start, end) => bytes.slice(start, end),
        readBase64: async (start, end) => toBase64(bytes.subarray(start, end)),
        close: () => undefined,
      };
    },
    async openWriter(path) {
      files.set(path, new Uint8Array());
      return {
        async writeBytes(position, bytes) {
          const current = requireBytes(files, path);
          const updated = new Uint8Array(Math.max(current.length, position + bytes.length));
          updated.set(current);
          updated.set(bytes, position);
          files.set(path, updated);
        },
        close: async () => undefined,
      };
    },
    async moveFile(sourcePath, destinationPath) {
      createFile(destinationPath, requireBytes(files, sourcePath));
      files.delete(sourcePath);
    },
    copyFile: async (sourcePath, destinationPath) =>
      createFile(destinationPath, requireBytes(files, sourcePath)),
    deleteFile: async (path) => void files.delete(path),
    async moveFromCache(cacheUri, destinationPath) {
      createFile(destinationPath, requireBytes(cachedFiles, cacheUri));
      cachedFiles.delete(cacheUri);
    },
    deleteFromCache: async (cacheUri) => void cachedFiles.delete(cacheUri),
    async clearCache() {
      for (const cacheUri of cachedFiles.keys()) {
        if (!cacheUri.includes('/Camera/')) cachedFiles.delete(cacheUri);
      }
    },
  };
  return storage;
}
