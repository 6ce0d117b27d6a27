import { toBase64 } from '@exodus/bytes/base64.js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  getFreeDiskStorageAsync,
  readAsStringAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { FileReader, FileStorage } from '../storage';

/** `position` of the legacy API is a 32-bit integer on Android. */
const MAX_LEGACY_POSITION = 2 ** 31 - 1;

/** Where the Expo packages leave their files, relative to the cache directory. */
export const CACHE_DIRECTORIES = {
  imagePicker: 'ImagePicker',
  documentPicker: 'DocumentPicker',
  imageManipulator: 'ImageManipulator',
} as const;

/** Resolved on each call, because the iOS container path changes on update. */
export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  async function readBytes(start: number, end: number): Promise<Uint8Array> {
    handle.offset = start;
    return handle.readBytes(end - start);
  }
  return {
    byteCount: file.size,
    readBytes,
    async readBase64(start, end) {
      if (end > MAX_LEGACY_POSITION) return toBase64(await readBytes(start, end));
      return readAsStringAsync(file.uri, {
        encoding: 'base64',
        position: start,
        length: end - start,
      });
    },
    close: () => handle.close(),
  };
}

export const deviceFileStorage: FileStorage = {
  async resolveUri(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },
  async getByteCount(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },
  // `Paths.availableDiskSpace` omits purgeable space on iOS, and counts reserved blocks on Android.
  getFreeByteCount: () => getFreeDiskStorageAsync(),
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `Directory.list` blocks the JS thread, and creates a native object for each entry.
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
    return names.map((name) => `${directoryPath}/${name}`);
  },
  openReader: async (path) => createReader(getDocumentFile(path)),
  async openWriter(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.ReadWrite);
    return {
      async writeBytes(position, bytes) {
        handle.offset = position;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
  moveFile: async (sourcePath, destinationPath) =>
    getDocumentFile(sourcePath).move(prepareDestination(destinationPath)),
  copyFile: async (sourcePath, destinationPath) =>
    getDocumentFile(sourcePath).copy(prepareDestination(destinationPath)),
  deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),
  moveFromCache: async (cacheUri, destinationPath) =>
    new File(cacheUri).move(prepareDestination(destinationPath)),
  deleteFromCache: async (cacheUri) => deleteIfPresent(new File(cacheUri)),
  async clearCache() {
    for (const name of Object.values(CACHE_DIRECTORIES)) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};
