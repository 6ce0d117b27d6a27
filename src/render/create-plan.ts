import pMap from 'p-map';

import { MAX_VOLUME } from '@/domain/limits';
import { type Composition, effectSelectionSchema } from '@/domain/records';
import { getOutputStartTimesMs, SPEED_FACTORS, sumEffectiveMs } from '@/domain/timeline';
import {
  type SegmentTiming,
  type FileTable,
  FULL_HD_SIZE,
  HD_SIZE,
  type RenderPlan,
} from '@/pipeline/plan';
import type { FileStorage } from '@/services/storage';

import { CONCURRENT_READ_COUNT } from './media-input';
import { probeVideo, type VideoSourceInfo } from './probe';
import { createYieldPoint } from './yield-point';

const fileIds = new Map<string, string>();

/** Returns the opaque id of `path`, which is stable for the lifetime of the process. */
export function getFileId(path: string): string {
  const fileId = fileIds.get(path) ?? `file-${fileIds.size}`;
  fileIds.set(path, fileId);
  return fileId;
}

/** Returns the source of each segment, in segment order. */
export function probeSegments(
  fileStorage: FileStorage,
  { segments }: Composition,
  signal?: AbortSignal,
): Promise<VideoSourceInfo[]> {
  const yieldIfDue = createYieldPoint(signal);
  return pMap(
    segments,
    ({ fileUri }) => yieldIfDue().then(() => probeVideo(fileStorage, fileUri)),
    { concurrency: CONCURRENT_READ_COUNT },
  );
}

/** Describes the edit as plain data. `sources` has one entry per segment. */
export function createRenderPlan(
  composition: Composition,
  sources: readonly VideoSourceInfo[],
): RenderPlan {
  const { segments, overlays, musicUri } = composition;
  if (segments.length === 0) throw new RangeError('composition.segments must not be empty');

  const files: FileTable = {};
  function registerFile(path: string): string {
    const fileId = getFileId(path);
    files[fileId] = path;
    return fileId;
  }

  const durationMs = sumEffectiveMs(segments);
  const startTimesMs = getOutputStartTimesMs(segments);
  const timings = segments.map((segment, index): SegmentTiming => ({
    fileId: registerFile(segment.fileUri),
    sourceStartMs: sources[index].originMs + segment.trimStartMs,
    sourceEndMs: sources[index].originMs + segment.trimEndMs,
    outputStartMs: startTimesMs[index],
    outputEndMs: startTimesMs[index] + segment.effectiveMs,
    speedFactor: SPEED_FACTORS[segment.speed],
  }));
  const exceedsHd = sources.some(
    ({ width, height }) => width > HD_SIZE.width || height > HD_SIZE.height,
  );

  return {
    files,
    video: {
      ...(exceedsHd ? FULL_HD_SIZE : HD_SIZE),
      durationMs,
      segments: segments.map(({ blur, vignette }, index) => ({
        ...timings[index],
        blur,
        vignette,
      })),
      effects: effectSelectionSchema.parse(composition),
      overlays: overlays
        .map(({ projectId, fileUri, ...overlay }) => ({
          ...overlay,
          fileId: fileUri === null ? null : registerFile(fileUri),
        }))
        .sort((first, second) => first.z - second.z),
    },
    audio: {
      durationMs,
      segments: timings.filter((_, index) => sources[index].audio !== null),
      voiceGain: composition.voiceVolume / MAX_VOLUME,
      music:
        musicUri === null || composition.musicVolume === 0
          ? null
          : {
              fileId: registerFile(musicUri),
              offsetMs: composition.musicOffsetMs,
              gain: composition.musicVolume / MAX_VOLUME,
            },
    },
  };
}
