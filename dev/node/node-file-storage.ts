import fs from 'node:fs';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '@/services/storage';

/** App storage in `rootDirectory`. An absolute path refers to a file outside it, read in place. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  function resolvePath(path: string): string {
    return nodePath.resolve(rootDirectory, path);
  }

  function prepareDestination(path: string): string {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    async resolveUri(path) {
      return fs.existsSync(resolvePath(path)) ? pathToFileURL(resolvePath(path)).href : null;
    },
    async getByteCount(path) {
      return fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
    },
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    async listFiles(directory) {
      if (!fs.existsSync(resolvePath(directory))) return [];
      return fs.readdirSync(resolvePath(directory)).map((name) => `${directory}/${name}`);
    },
    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      function readRange(start: number, end: number): Buffer {
        const buffer = Buffer.allocUnsafeSlow(end - start);
        return buffer.subarray(0, fs.readSync(descriptor, buffer, 0, buffer.length, start));
      }
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async readBytes(start, end) {
          const { buffer, length } = readRange(start, end);
          return new Uint8Array(buffer, 0, length);
        },
        readBase64: async (start, end) => readRange(start, end).toString('base64'),
        close: () => fs.closeSync(descriptor),
      };
    },
    async openWriter(path) {
      const descriptor = fs.openSync(prepareDestination(path), 'w');
      return {
        async writeBytes(position, bytes) {
          for (let offset = 0; offset < bytes.length;) {
            offset += fs.writeSync(
              descriptor,
              bytes,
              offset,
              bytes.length - offset,
              position + offset,
            );
          }
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async moveFile(sourcePath, destinationPath) {
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath));
    },
    async copyFile(sourcePath, destinationPath) {
      fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath));
    },
    async deleteFile(path) {
      fs.rmSync(resolvePath(path), { force: true });
    },
    async moveFromCache(cacheUri, destinationPath) {
      fs.renameSync(fileURLToPath(cacheUri), prepareDestination(destinationPath));
    },
    // Node has no pickers, and so no cache directory.
    clearCache: async () => undefined,
    async deleteFromCache(cacheUri) {
      fs.rmSync(fileURLToPath(cacheUri), { force: true });
    },
  };
}
