import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import type { PhotoLibrary } from '@/services/system';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';
import { BYTES_PER_MB } from '@/utils/units';

import { registerSave } from './running-saves';
import { identifyVideo, markVideoSaved } from './video-identity';

/** Room for the library's thumbnails and index, beyond the copy itself. */
const LIBRARY_OVERHEAD_BYTES = 10 * BYTES_PER_MB;

export type SaveFailure =
  | { status: 'permissionDenied' | 'fileMissing' | 'libraryFailed' }
  | { status: 'insufficientSpace'; requiredByteCount: number };

export type SaveResult = SaveFailure | { status: 'saved'; isRecordSaved: boolean };

type SaveServices = Pick<Services, 'fileStorage' | 'photoLibrary'>;

async function checkStorage(fileStorage: FileStorage, path: string): Promise<SaveFailure | null> {
  const byteCount = await fileStorage.getByteCount(path);
  if (byteCount === null) return { status: 'fileMissing' };
  const requiredByteCount = byteCount + LIBRARY_OVERHEAD_BYTES;
  const hasSpace = (await fileStorage.getFreeByteCount()) >= requiredByteCount;
  return hasSpace ? null : { status: 'insufficientSpace', requiredByteCount };
}

/**
 * Ignores `canAskAgain`, which Android also clears when the first prompt is merely dismissed. A
 * request that the system will not show resolves as denied at once.
 */
async function obtainPermission(photoLibrary: PhotoLibrary): Promise<boolean> {
  if ((await photoLibrary.getPermission()).isGranted) return true;
  return (await photoLibrary.requestPermission()).isGranted;
}

async function copyToLibrary(
  { fileStorage, photoLibrary }: SaveServices,
  path: string,
): Promise<SaveFailure | null> {
  try {
    const storageFailure = await checkStorage(fileStorage, path);
    if (storageFailure) return storageFailure;
    if (!(await obtainPermission(photoLibrary))) return { status: 'permissionDenied' };
    await photoLibrary.saveVideo(path);
    return null;
  } catch (error) {
    logError(`Saving ${path} to the photo library`, error);
    return { status: 'libraryFailed' };
  }
}

/**
 * Copies a project's or a post's video to the photo library, and records the time. The file
 * stays until the copy ends, even if its record is deleted meanwhile. Never rejects.
 */
export async function saveToLibrary(
  services: SaveServices,
  store: RecordStore,
  videoPath: string,
): Promise<SaveResult> {
  const videoKey = identifyVideo(store.getState(), videoPath);
  if (!videoKey) return { status: 'fileMissing' };
  const unregisterSave = registerSave(store, videoKey);
  const releaseFile = store.retainFiles([videoPath]);
  try {
    const failure = await copyToLibrary(services, videoPath);
    if (failure) return failure;
    const isRecordSaved = await store.updateRecords((records) =>
      markVideoSaved(records, videoKey, new Date().toISOString()),
    );
    return { status: 'saved', isRecordSaved };
  } finally {
    releaseFile();
    unregisterSave();
  }
}
