import { getFileName } from '@/services/file-paths';
import type { FileStorage } from '@/services/storage';
import type { PermissionState, PhotoLibrary, ShareSheet } from '@/services/system';

import type { DevOptions } from './dev-options';

async function downloadFile(
  fileStorage: FileStorage,
  path: string,
  shouldFail: boolean,
): Promise<void> {
  if (shouldFail) throw new Error(`Simulated failure for path ${path}`);
  const uri = await fileStorage.resolveUri(path);
  if (uri === null) throw new Error(`${path} does not exist`);
  // The app may delete the file once this resolves, so the download gets a copy in memory.
  const bytes = await (await fetch(uri)).arrayBuffer();
  const href = URL.createObjectURL(new Blob([bytes], { type: 'video/mp4' }));
  Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
  URL.revokeObjectURL(href);
}

/** Saving downloads the file. */
export function createBrowserPhotoLibrary(
  fileStorage: FileStorage,
  mode: DevOptions['photoLibrary'],
): PhotoLibrary {
  const getPermission = async (): Promise<PermissionState> => ({
    isGranted: mode !== 'denied',
    canAskAgain: false,
  });
  return {
    getPermission,
    requestPermission: getPermission,
    saveVideo: (path) => downloadFile(fileStorage, path, mode === 'failing'),
  };
}

/** Sharing downloads the file. */
export function createBrowserShareSheet(
  fileStorage: FileStorage,
  mode: DevOptions['sharing'],
): ShareSheet {
  return {
    isAvailable: async () => mode !== 'unavailable',
    shareVideo: (path) => downloadFile(fileStorage, path, mode === 'failing'),
  };
}
