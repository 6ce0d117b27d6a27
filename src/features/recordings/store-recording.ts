import { applyCommand, type Command } from '@/domain/commands';
import type { Edit, Segment, TrimRange } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import { isProjectFrozen } from '@/domain/project-selectors';
import { createSegment } from '@/domain/record-factories';
import { classifySpeed } from '@/domain/speeds';
import { getEffectiveMs, getSourceLengthMs } from '@/domain/timeline';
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

export type RecordingOutcome = 'added' | 'replaced' | 'addedToNewDraft' | 'tooShort' | 'unplayable';

interface RecordingOptions {
  /** It was found at start-up, and goes before the recordings that followed it. */
  isRecovered?: boolean;
  /** Neither the user nor the timer is known to have ended it. The default is `isRecovered`. */
  isInterrupted?: boolean;
}

/** A song that seems to have started later than this after its lead-in was paused on the way. */
const MAX_SONG_LATENCY_MS = 500;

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
  const markerPaths = [{ ...descriptor, songElapsedMs: undefined }, descriptor].map(
    getStartMarkerPath,
  );
  for (const markerPath of new Set(markerPaths)) await tryDeleteFile(fileStorage, markerPath);
  return path;
}

/** Returns null for a file that holds no playable video. Rejects when it cannot be read. */
async function probeDurationMs(fileStorage: FileStorage, path: string): Promise<number | null> {
  try {
    return (await probeVideo(fileStorage, path)).pictureDurationMs;
  } catch (error) {
    const code = error instanceof RenderError ? error.code : null;
    if (code === 'fileDamaged' || code === 'noVideoTrack') return null;
    throw error;
  }
}

/** Returns the source time at which the song reached the segment's start; 0 without a song. */
function estimateSongStartMs(
  { leadInMs = 0, songElapsedMs }: RecordingDescriptor,
  sourceDurationMs: number,
): number {
  if (songElapsedMs === undefined) return leadInMs;
  const estimateMs = Math.max(0, sourceDurationMs - songElapsedMs);
  return estimateMs > leadInMs + MAX_SONG_LATENCY_MS ? leadInMs : estimateMs;
}

function getRecordedRange(descriptor: RecordingDescriptor, sourceDurationMs: number): TrimRange {
  const { speed, lengthMs = Infinity } = descriptor;
  const trimStartMs = estimateSongStartMs(descriptor, sourceDurationMs);
  // An even effectiveMs keeps the remaining time even, which a slow segment can fill exactly.
  const availableMs = 2 * Math.floor((sourceDurationMs - trimStartMs) / (2 * speed));
  const trimEndMs = trimStartMs + getSourceLengthMs(Math.min(lengthMs, availableMs), speed);
  return { trimStartMs, trimEndMs };
}

/** Returns the index of the first segment that was appended after `startedAtMs`, or else the end. */
function findInsertionIndex({ segments }: Edit, startedAtMs: number): number {
  const index = segments.findIndex(({ fileUri }) => {
    const other = parseRecordingName(fileUri);
    return other !== null && other.retakeSegmentId === undefined && other.startedAtMs > startedAtMs;
  });
  return index === -1 ? segments.length : index;
}

/** An interrupted retake that is incomplete follows the old take instead of replacing it. */
function createCommand(
  edit: Edit,
  segment: Segment,
  { startedAtMs, retakeSegmentId, lengthMs, speed }: RecordingDescriptor,
  { isRecovered = false, isInterrupted = isRecovered }: RecordingOptions,
): Command<'addSegment' | 'replaceSegment'> {
  const retakeIndex = edit.segments.findIndex(({ id }) => id === retakeSegmentId);
  if (retakeIndex === -1) {
    const index = isRecovered ? findInsertionIndex(edit, startedAtMs) : undefined;
    return { type: 'addSegment', segment, index };
  }
  const replaced = edit.segments[retakeIndex];
  const expectedLengthMs = getSourceLengthMs(lengthMs ?? getEffectiveMs(replaced), speed);
  return isInterrupted && segment.trimEndMs - segment.trimStartMs < expectedLengthMs
    ? { type: 'addSegment', segment, index: retakeIndex + 1 }
    : { type: 'replaceSegment', segment, segmentId: replaced.id };
}

/**
 * Adds the recording at `path` to its project, clamped to the limit; if that project is full or
 * posted, it starts a new draft. Only a file that is unplayable or below the minimum is deleted.
 */
export async function addRecordedSegment(
  { fileStorage, createId }: Pick<Services, 'fileStorage' | 'createId'>,
  store: RecordStore,
  path: string,
  descriptor: RecordingDescriptor,
  options: RecordingOptions,
): Promise<RecordingOutcome> {
  const sourceDurationMs = await probeDurationMs(fileStorage, path);
  if (sourceDurationMs === null) {
    await tryDeleteFile(fileStorage, path);
    return 'unplayable';
  }

  const { projectId, speed, camera, blur, vignette } = descriptor;
  const segment = createSegment({
    id: createId(),
    sourceType: 'camera',
    fileUri: path,
    timeOrigin: 'firstFrame',
    sourceDurationMs,
    ...getRecordedRange(descriptor, sourceDurationMs),
    speed,
    camera,
    blur,
    vignette,
    volume: descriptor.isMuted ? 0 : MAX_VOLUME,
  });
  const { edit } = getProjectOrDefault(store, projectId);
  const command = createCommand(edit, segment, descriptor, options);
  const result = applyCommand(edit, command);
  if ('rejection' in result && result.rejection === 'tooShort') {
    await tryDeleteFile(fileStorage, path);
    return 'tooShort';
  }

  const needsNewDraft = 'rejection' in result || isProjectFrozen(store.getState(), projectId);
  const targetId = needsNewDraft ? createId() : projectId;
  executeCommand(store, targetId, needsNewDraft ? { type: 'addSegment', segment } : command);
  const isRetake = descriptor.retakeSegmentId !== undefined;
  await patchProject(store, targetId, isRetake ? {} : { recordingSpeed: classifySpeed(speed) });
  if (needsNewDraft) return 'addedToNewDraft';
  return command.type === 'replaceSegment' ? 'replaced' : 'added';
}
