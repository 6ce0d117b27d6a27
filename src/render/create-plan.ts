import pMap from 'p-map';

import { appearanceSchema, type Edit } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import { getDurationMs, getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';
import {
  type AudioSegment,
  type FileTable,
  FULL_HD_SIZE,
  HD_SIZE,
  type RenderPlan,
  type SegmentTiming,
  type VideoSegment,
} from '@/pipeline/plan';
import { getYuvSpace } from '@/pipeline/spans';
import type { FileStorage } from '@/services/storage';

import { CONCURRENT_READ_COUNT } from './media-input';
import { probeVideo, type VideoSourceInfo } from './probe';
import { getOriginMs, mapToVideoTrack } from './source-timeline';
import { createYieldPoint } from './yield-point';

const fileIds = new Map<string, string>();

/** Returns the opaque id of `path`, which is stable for the lifetime of the process. */
export function getFileId(path: string): string {
  const fileId = fileIds.get(path) ?? `file-${fileIds.size}`;
  fileIds.set(path, fileId);
  return fileId;
}

/** The properties of each source file, by path. */
export type SourceTable = ReadonlyMap<string, VideoSourceInfo>;

export async function probeSources(
  fileStorage: FileStorage,
  { segments }: Edit,
  signal?: AbortSignal,
): Promise<SourceTable> {
  const yieldIfDue = createYieldPoint(signal);
  const entries = await pMap(
    new Set(segments.map(({ fileUri }) => fileUri)),
    async (path) => {
      await yieldIfDue();
      return [path, await probeVideo(fileStorage, path)] as const;
    },
    { concurrency: CONCURRENT_READ_COUNT },
  );
  return new Map(entries);
}

export function getSource(sources: SourceTable, path: string): VideoSourceInfo {
  const source = sources.get(path);
  if (!source) throw new RangeError(`sources has no entry for path (${path})`);
  return source;
}

function getSourceMatrix(source: VideoSourceInfo): VideoSegment['sourceMatrix'] {
  // WebKit reports the displayed size of a frame with non-square pixels as its stored size.
  if (source.isHighDynamicRange || !source.hasSquarePixels) return null;
  return getYuvSpace(source.decoderConfig)?.matrix ?? null;
}

/** Joins neighbours that only a cut separates, so that a cut changes neither picture nor sound. */
function joinContiguousItems<T extends SegmentTiming>(items: readonly T[]): T[] {
  const joined: T[] = [];
  for (const item of items) {
    const previous = joined.at(-1);
    const { sourceEndMs, outputEndMs } = item;
    const continuation = previous && {
      ...previous,
      sourceStartMs: previous.sourceEndMs,
      outputStartMs: previous.outputEndMs,
      sourceEndMs,
      outputEndMs,
    };
    if (previous && JSON.stringify(continuation) === JSON.stringify(item)) {
      joined[joined.length - 1] = { ...previous, sourceEndMs, outputEndMs };
    } else {
      joined.push(item);
    }
  }
  return joined;
}

/** Describes the edit as plain data, with opaque file ids in place of paths. */
export function createRenderPlan(edit: Edit, sources: SourceTable): RenderPlan {
  const { segments, overlays, effects } = edit;
  const { voiceVolume, musicUri, musicOffsetMs, musicVolume, musicFadeOut } = edit.audio;
  if (segments.length === 0) throw new RangeError('edit.segments must not be empty');

  const files: FileTable = {};
  function registerFile(path: string): string {
    const fileId = getFileId(path);
    files[fileId] = path;
    return fileId;
  }

  const durationMs = getDurationMs(edit);
  const startTimesMs = getOutputStartTimesMs(segments);
  const videoSegments: VideoSegment[] = [];
  const audioSegments: AudioSegment[] = [];
  segments.forEach((segment, index) => {
    const source = getSource(sources, segment.fileUri);
    const originMs = getOriginMs(source, segment.timeOrigin);
    const timing: SegmentTiming = {
      fileId: registerFile(segment.fileUri),
      sourceStartMs: originMs + segment.trimStartMs,
      sourceEndMs: originMs + segment.trimEndMs,
      outputStartMs: startTimesMs[index],
      outputEndMs: startTimesMs[index] + getEffectiveMs(segment),
      speedFactor: segment.speed,
    };
    const appearance = appearanceSchema.parse(segment);
    const sourceMatrix = getSourceMatrix(source);
    for (const { isHeld, ...piece } of mapToVideoTrack(source, timing)) {
      const interpolation = segment.interpolation && !isHeld;
      videoSegments.push({ ...piece, sourceMatrix, interpolation, appearance });
    }
    if (source.audio && !segment.isAudioOmitted && segment.volume > 0) {
      audioSegments.push({ ...timing, gain: segment.volume / MAX_VOLUME });
    }
  });
  const exceedsHd = [...sources.values()].some(
    ({ width, height }) => width > HD_SIZE.width || height > HD_SIZE.height,
  );

  return {
    files,
    video: {
      ...(exceedsHd ? FULL_HD_SIZE : HD_SIZE),
      durationMs,
      segments: joinContiguousItems(videoSegments),
      effects,
      overlays: overlays.map(({ fileUri, fileName, ...overlay }) => ({
        ...overlay,
        fileId: fileUri === null ? null : registerFile(fileUri),
      })),
    },
    audio: {
      durationMs,
      segments: joinContiguousItems(audioSegments),
      voiceGain: voiceVolume / MAX_VOLUME,
      music:
        musicUri === null || musicVolume === 0
          ? null
          : {
              fileId: registerFile(musicUri),
              offsetMs: musicOffsetMs,
              gain: musicVolume / MAX_VOLUME,
              fadesOut: musicFadeOut,
            },
    },
  };
}
