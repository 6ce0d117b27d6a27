import { tryOperation } from '@/utils/log-error';

import { formatVideoFileName } from './file-paths';
import type { FileStorage, FileWriter } from './storage';

/** Deletes a file. A failure is only logged, because start-up deletes unreferenced files. */
export function tryDeleteFile(fileStorage: FileStorage, path: string): Promise<boolean> {
  return tryOperation(`Deleting ${path}`, () => fileStorage.deleteFile(path));
}

export async function hasFile(fileStorage: FileStorage, path: string): Promise<boolean> {
  return (await fileStorage.getByteCount(path)) !== null;
}

export async function emptyDirectory(fileStorage: FileStorage, directory: string): Promise<void> {
  for (const path of await fileStorage.listFiles(directory)) await tryDeleteFile(fileStorage, path);
}

/** Creates the file at `path` through `writeContent`, and deletes it again if that fails. */
export async function writeFile(
  fileStorage: FileStorage,
  path: string,
  writeContent?: (writer: FileWriter) => Promise<unknown>,
): Promise<void> {
  try {
    const writer = await fileStorage.openWriter(path);
    try {
      await writeContent?.(writer);
    } finally {
      await writer.close();
    }
  } catch (error) {
    await tryDeleteFile(fileStorage, path);
    throw error;
  }
}

/** Returns a path for a finished video, dated at the first unused second from `date` on. */
export async function findUnusedVideoPath(
  fileStorage: FileStorage,
  directory: string,
  date: Date,
): Promise<string> {
  for (let timeMs = date.getTime(); ; timeMs += 1000) {
    const path = `${directory}/${formatVideoFileName(new Date(timeMs))}`;
    if (!(await hasFile(fileStorage, path))) return path;
  }
}
