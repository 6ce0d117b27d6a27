import { tryDeleteFile, writeFile } from '@/services/file-operations';
import { DIRECTORIES, replaceDirectory } from '@/services/file-paths';
import type { FileStorage } from '@/services/storage';
import type { FileReleaseObserver } from '@/store/record-store';
import { tryOperation } from '@/utils/log-error';

export function getRemovalMarkerPath(recordingPath: string): string {
  return replaceDirectory(recordingPath, DIRECTORIES.removed);
}

/** Marks each recording that the user removed while its file exists, so that it is not recovered. */
export function createRemovalObserver(fileStorage: FileStorage): FileReleaseObserver {
  const markedPaths = new Set<string>();
  return {
    async onReleased(path) {
      if (!path.startsWith(`${DIRECTORIES.recordings}/`) || markedPaths.has(path)) return;
      const markerPath = getRemovalMarkerPath(path);
      if (await tryOperation(`Writing ${markerPath}`, () => writeFile(fileStorage, markerPath))) {
        markedPaths.add(path);
      }
    },
    async onSettled(path) {
      if (markedPaths.delete(path)) await tryDeleteFile(fileStorage, getRemovalMarkerPath(path));
    },
  };
}
