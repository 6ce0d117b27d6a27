import type { Edit } from '@/domain/edit';
import { isProjectFrozen } from '@/domain/project-selectors';
import { createSegment } from '@/domain/record-factories';
import { SPEED_FACTORS } from '@/domain/speeds';
import { getDurationMs, getRemainingOutputMs } from '@/domain/timeline';
import { RenderError } from '@/pipeline/render-error';
import { probeVideo } from '@/render/probe';
import type { CachedRecording } from '@/services/camera';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getExtension } from '@/services/file-paths';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { executeCommand } from '@/store/edit-actions';
import { getProjectOrDefault, patchProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';

import {
  formatRecordingName,
  parseRecordingName,
  type RecordingDescriptor,
} from './recording-name';

export type RecordingOutcome = 'added' | 'addedToNewDraft' | 'tooShort' | 'unplayable';

/** Path of the marker that identifies a recording while it is still in the camera's cache. */
export function getStartMarkerPath(descriptor: RecordingDescriptor): string {
  return `${DIRECTORIES.started}/${formatRecordingName(descriptor)}`;
}

/** Compares whole seconds, the resolution of Android's file times. */
export function isCreatedSince({ createdAtMs }: CachedRecording, startedAtMs: number): boolean {
  return Math.floor(createdAtMs / 1000) >= Math.floor(startedAtMs / 1000);
}

/** Moves a finished recording from the cache to app storage, and returns its path. */
export async function moveRecording(
  fileStorage: FileStorage,
  cacheUri: string,
  descriptor: RecordingDescriptor,
): Promise<string> {
  const path = `${DIRECTORIES.recordings}/${formatRecordingName(descriptor)}${getExtension(cacheUri)}`;
  await fileStorage.moveFromCache(cacheUri, path);
  await tryDeleteFile(fileStorage, getStartMarkerPath(descriptor));
  return path;
}

/** Returns null for a file that holds no playable video. Rejects when it cannot be read. */
async function probeDurationMs(fileStorage: FileStorage, path: string): Promise<number | null> {
  try {
    return (await probeVideo(fileStorage, path)).durationMs;
  } catch (error) {
    const code = error instanceof RenderError ? error.code : null;
    if (code === 'fileDamaged' || code === 'noVideoTrack') return null;
    throw error;
  }
}

/** Returns the index of the first recording that started after `startedAtMs`, or else the end. */
function findInsertionIndex({ segments }: Edit, startedAtMs: number): number {
  const index = segments.findIndex(
    ({ fileUri }) => (parseRecordingName(fileUri)?.startedAtMs ?? 0) > startedAtMs,
  );
  return index === -1 ? segments.length : index;
}

/**
 * Appends the recording at `path` to its project, clamped to the limit; if that project is full or
 * posted, it starts a new draft. With `isRecovered`, it goes before the recordings that followed it.
 * Only a file that is unplayable or below the minimum is deleted.
 */
export async function addRecordedSegment(
  { fileStorage, createId }: Pick<Services, 'fileStorage' | 'createId'>,
  store: RecordStore,
  path: string,
  { startedAtMs, projectId, speed: recordingSpeed, ...settings }: RecordingDescriptor,
  { isRecovered = false } = {},
): Promise<RecordingOutcome> {
  const sourceDurationMs = await probeDurationMs(fileStorage, path);
  if (sourceDurationMs === null) {
    await tryDeleteFile(fileStorage, path);
    return 'unplayable';
  }

  // An even effectiveMs keeps the remaining time even, which a slow segment can fill exactly.
  const speed = SPEED_FACTORS[recordingSpeed];
  const segment = createSegment({
    ...settings,
    id: createId(),
    sourceType: 'camera',
    fileUri: path,
    sourceDurationMs,
    trimEndMs: sourceDurationMs - (sourceDurationMs % (2 * speed)),
    speed,
  });
  const { edit } = getProjectOrDefault(store, projectId);
  const needsNewDraft =
    getRemainingOutputMs(getDurationMs(edit)) === 0 || isProjectFrozen(store.getState(), projectId);
  const targetId = needsNewDraft ? createId() : projectId;
  const index = isRecovered ? findInsertionIndex(edit, startedAtMs) : undefined;
  const result = executeCommand(store, targetId, { type: 'addSegment', segment, index });
  if ('rejection' in result) {
    await tryDeleteFile(fileStorage, path);
    return 'tooShort';
  }
  await patchProject(store, targetId, { recordingSpeed });
  return needsNewDraft ? 'addedToNewDraft' : 'added';
}
