import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { collectReferencedPaths } from '@/store/file-references';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { formatCount } from '@/utils/format';
import { tryOperation } from '@/utils/log-error';

import { parseRecordingName, type RecordingDescriptor } from './recording-name';
import { getRemovalMarkerPath } from './removal-markers';
import { addRecordedSegment, isCreatedSince, moveRecording } from './store-recording';

type RecoveryServices = Pick<Services, 'fileStorage' | 'camera' | 'createId'>;

/** For a recording whose settings are unknown: it becomes a draft of its own. */
function createDefaultDescriptor(projectId: string): RecordingDescriptor {
  return {
    startedAtMs: Date.now(),
    projectId,
    speed: 1,
    camera: 'back',
    blur: false,
    vignette: false,
    isMuted: false,
  };
}

/** Pairs each file left in the camera's cache with the last start marker that precedes it. */
async function moveCachedRecordings({
  fileStorage,
  camera,
  createId,
}: RecoveryServices): Promise<void> {
  const markerPaths = (await fileStorage.listFiles(DIRECTORIES.started)).sort();
  let descriptors = markerPaths.flatMap((path) => parseRecordingName(path) ?? []);
  for (const recording of (await camera.listCachedRecordings()).reverse()) {
    descriptors = descriptors.filter(({ startedAtMs }) => isCreatedSince(recording, startedAtMs));
    const descriptor = descriptors.pop() ?? createDefaultDescriptor(createId());
    // A recording with a song has a second marker, which sorts last and adds the song's timing.
    descriptors = descriptors.filter(({ startedAtMs }) => startedAtMs !== descriptor.startedAtMs);
    await moveRecording(fileStorage, recording.cacheUri, descriptor);
  }
  for (const path of markerPaths) await tryDeleteFile(fileStorage, path);
}

/** Adds to Drafts each playable recording that has no record, unless the user removed it. */
export async function recoverRecordings(
  services: RecoveryServices,
  store: RecordStore,
): Promise<void> {
  const { fileStorage, createId } = services;
  await tryOperation('Moving cached recordings', () => moveCachedRecordings(services));

  const referencedPaths = collectReferencedPaths(store.getState());
  const removalMarkers = new Set(await fileStorage.listFiles(DIRECTORIES.removed));
  const lostPaths: string[] = [];
  for (const path of (await fileStorage.listFiles(DIRECTORIES.recordings)).sort()) {
    if (referencedPaths.has(path)) continue;
    const markerPath = getRemovalMarkerPath(path);
    if (!removalMarkers.has(markerPath)) lostPaths.push(path);
    // The marker must outlive the file.
    else if (!(await tryDeleteFile(fileStorage, path))) removalMarkers.delete(markerPath);
  }
  // Deleted before the recovery, because a recovered retake marks the take that it replaces.
  for (const path of removalMarkers) await tryDeleteFile(fileStorage, path);

  let recoveredCount = 0;
  for (const path of lostPaths) {
    await tryOperation(`Recovering ${path}`, async () => {
      const descriptor = parseRecordingName(path) ?? createDefaultDescriptor(createId());
      const outcome = await addRecordedSegment(services, store, path, descriptor, {
        isRecovered: true,
      });
      if (outcome !== 'tooShort' && outcome !== 'unplayable') recoveredCount++;
    });
  }
  if (recoveredCount > 0) {
    displayNotice(`Recovered ${formatCount(recoveredCount, 'clip')} into Drafts.`, 'success');
  }
}
