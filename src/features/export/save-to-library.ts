import { AppState } from 'react-native';

import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import type { PhotoLibrary } from '@/services/system';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';
import { BYTES_PER_MB } from '@/utils/units';

import { getSourcePath, needsNamedCopy, type OutgoingVideo, sendVideoFile } from './outgoing-video';
import { registerSave } from './running-saves';
import { markVideoSaved } from './saved-state';

/** Room for the library's thumbnails and index, beyond the copy itself. */
const LIBRARY_OVERHEAD_BYTES = 10 * BYTES_PER_MB;
const LIBRARY_TIMEOUT_SECONDS = 15;

export type SaveFailure =
  | { status: 'permissionDenied' | 'fileMissing' | 'libraryFailed' | 'libraryTimeout' }
  | { status: 'insufficientSpace'; requiredByteCount: number };

export type SaveResult = SaveFailure | { status: 'saved'; isRecordSaved: boolean };

type SaveServices = Pick<Services, 'fileStorage' | 'photoLibrary'>;

async function checkStorage(
  fileStorage: FileStorage,
  video: OutgoingVideo,
): Promise<SaveFailure | null> {
  const byteCount = await fileStorage.getByteCount(getSourcePath(video));
  if (byteCount === null) return { status: 'fileMissing' };
  const requiredByteCount = (needsNamedCopy(video) ? 2 : 1) * byteCount + LIBRARY_OVERHEAD_BYTES;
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
  video: OutgoingVideo,
): Promise<SaveFailure | null> {
  try {
    const storageFailure = await checkStorage(fileStorage, video);
    if (storageFailure) return storageFailure;
    if (!(await obtainPermission(photoLibrary))) return { status: 'permissionDenied' };
    await sendVideoFile(fileStorage, video, (path) => photoLibrary.saveVideo(path));
    return null;
  } catch (error) {
    logError(`Saving ${video.videoUri} to the photo library`, error);
    return { status: 'libraryFailed' };
  }
}

/**
 * Calls `onTimeout` after `seconds` in the foreground, which excludes the time under a permission
 * prompt. Returns a function that cancels it.
 */
function startForegroundTimeout(seconds: number, onTimeout: () => void): () => void {
  let remainingSeconds = seconds;
  const intervalId = setInterval(() => {
    if (AppState.currentState !== 'active' || --remainingSeconds > 0) return;
    clearInterval(intervalId);
    onTimeout();
  }, 1000);
  return () => clearInterval(intervalId);
}

/**
 * Copies a video to the photo library, and records that. The file stays until the copy ends, even
 * if its record is deleted meanwhile. The library cannot be cancelled: after `onTimeout` the save
 * no longer counts as running, and the promise still resolves if it answers. Never rejects.
 */
export async function saveToLibrary(
  services: SaveServices,
  store: RecordStore,
  video: OutgoingVideo,
  onTimeout: () => void,
): Promise<SaveResult> {
  const unregisterSave = registerSave(store, video);
  const releaseFile = store.retainFiles([video.videoUri]);
  const cancelTimeout = startForegroundTimeout(LIBRARY_TIMEOUT_SECONDS, () => {
    unregisterSave();
    onTimeout();
  });
  try {
    const failure = await copyToLibrary(services, video);
    cancelTimeout();
    if (failure) return failure;
    const isRecordSaved = await store.updateRecords((records) => markVideoSaved(records, video));
    return { status: 'saved', isRecordSaved };
  } finally {
    releaseFile();
    unregisterSave();
  }
}
