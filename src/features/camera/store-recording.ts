import { createSegment } from '@/domain/record-factories';
import { fitSegment, SPEED_FACTORS } from '@/domain/timeline';
import { RenderError } from '@/pipeline/render-error';
import { probeVideo } from '@/render/probe';
import type { CachedRecording } from '@/services/camera';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getExtension } from '@/services/file-paths';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { editProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';

import { formatRecordingName, type RecordingDescriptor } from './recording-name';

export type StoredRecording =
  | { outcome: 'added' | 'addedToNewDraft'; segmentId: string }
  | { outcome: 'tooShort' | 'unplayable'; segmentId: null };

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

/**
 * Appends the recording at `path` to its project, clamped to the limit; if that project is full,
 * it starts a new draft. Only a file that is unplayable or below the minimum is deleted.
 */
export async function addRecordedSegment(
  { fileStorage, createId }: Pick<Services, 'fileStorage' | 'createId'>,
  store: RecordStore,
  path: string,
  { startedAtMs, ...settings }: RecordingDescriptor,
): Promise<StoredRecording> {
  const sourceDurationMs = await probeDurationMs(fileStorage, path);
  if (sourceDurationMs === null) {
    await tryDeleteFile(fileStorage, path);
    return { outcome: 'unplayable', segmentId: null };
  }

  // An even effectiveMs keeps the remaining time even, which a slow segment can fill exactly.
  const stepMs = 2 * SPEED_FACTORS[settings.speed];
  const recorded = createSegment({
    ...settings,
    id: createId(),
    sourceType: 'camera',
    fileUri: path,
    sourceDurationMs,
    trimEndMs: sourceDurationMs - (sourceDurationMs % stepMs),
  });
  const project = store.getState().projects.find(({ id }) => id === settings.projectId);
  const fit = fitSegment(recorded, project?.totalDurationMs ?? 0);
  const isProjectFull = fit.outcome === 'noTimeLeft';
  const { segment } = isProjectFull ? fitSegment({ ...recorded, projectId: createId() }, 0) : fit;
  if (!segment) {
    await tryDeleteFile(fileStorage, path);
    return { outcome: 'tooShort', segmentId: null };
  }

  await editProject(store, segment.projectId, ({ segments }) => ({
    segments: [...segments, segment],
    recordingSpeed: segment.speed,
  }));
  return { outcome: isProjectFull ? 'addedToNewDraft' : 'added', segmentId: segment.id };
}
