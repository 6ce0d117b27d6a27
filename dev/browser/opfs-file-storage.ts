import { toBase64 } from '@exodus/bytes/base64.js';

import { addReadAhead } from '@/pipeline/read-ahead';
import { getFileName } from '@/services/file-paths';
import type { FileStorage } from '@/services/storage';

import { deleteCachedBlob, getCachedBlob } from './blob-cache';

interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Resolves with null when the entry does not exist. */
async function allowMissing<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

/** App storage in the browser's origin private file system. */
export function createOpfsFileStorage(): FileStorage {
  const directories = new Map<string, Promise<FileSystemDirectoryHandle>>();
  const objectUrls = new Map<string, string>();

  function getDirectory(path: string): Promise<FileSystemDirectoryHandle> {
    const [name] = path.split('/');
    const directory =
      directories.get(name) ??
      navigator.storage
        .getDirectory()
        .then((root) => root.getDirectoryHandle(name, { create: true }));
    directories.set(name, directory);
    return directory;
  }

  async function getHandle(path: string, create = false): Promise<FileSystemFileHandle> {
    return (await getDirectory(path)).getFileHandle(getFileName(path), { create });
  }

  async function getFile(path: string): Promise<File> {
    return (await getHandle(path)).getFile();
  }

  async function writeBlob(blob: Blob, path: string): Promise<void> {
    const stream = await (await getHandle(path, true)).createWritable();
    await stream.write(blob);
    await stream.close();
  }

  function revokeObjectUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  return {
    async resolveUri(path) {
      const file = await allowMissing(getFile(path));
      if (!file) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(file);
      objectUrls.set(path, url);
      return url;
    },
    getByteCount: async (path) => (await allowMissing(getFile(path)))?.size ?? null,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async listFiles(directory) {
      const names = await Array.fromAsync((await getDirectory(directory)).keys());
      return names.map((name) => `${directory}/${name}`);
    },
    async openReader(path) {
      const file = await getFile(path);
      const readBytes = async (start: number, end: number): Promise<Uint8Array> =>
        new Uint8Array(await file.slice(start, end).arrayBuffer());
      return {
        byteCount: file.size,
        readBytes: addReadAhead(readBytes, file.size),
        readBase64: async (start, end) => toBase64(await readBytes(start, end)),
        close: () => undefined,
      };
    },
    async openWriter(path) {
      const stream = await (await getHandle(path, true)).createWritable();
      return {
        writeBytes: (position, bytes) =>
          stream.write({ type: 'write', position, data: bytes as Uint8Array<ArrayBuffer> }),
        close: () => stream.close(),
      };
    },
    async moveFile(sourcePath, destinationPath) {
      const handle = (await getHandle(sourcePath)) as MovableFileHandle;
      await handle.move(await getDirectory(destinationPath), getFileName(destinationPath));
      revokeObjectUrl(sourcePath);
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeBlob(await getFile(sourcePath), destinationPath),
    async deleteFile(path) {
      await allowMissing((await getDirectory(path)).removeEntry(getFileName(path)));
      revokeObjectUrl(path);
    },
    async moveFromCache(cacheUri, destinationPath) {
      await writeBlob(getCachedBlob(cacheUri), destinationPath);
      await deleteCachedBlob(cacheUri);
    },
    deleteFromCache: deleteCachedBlob,
    // Only recordings outlive the page.
    clearCache: async () => undefined,
  };
}
