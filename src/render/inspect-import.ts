import { MAX_SOURCE_SIZE } from '@/domain/limits';
import type { EngineMethods } from '@/pipeline/protocol';
import { hasErrorCode, RenderError } from '@/pipeline/render-error';
import type { MethodParams } from '@/pipeline/rpc-peer';
import type { FileStorage } from '@/services/storage';

import type { EngineClient } from './bridge/engine-client';
import { getFileId } from './create-plan';
import { hasMissingSamples } from './detect-truncation';
import { readAudioInput, readInput } from './media-input';
import { probeAudioDurationMs, probeVideo } from './probe';
import { createYieldPoint } from './yield-point';

/** With either error, only a part of the file is usable, which the user must agree to. */
export interface VideoInspection {
  /** The length of what can be read, as a segment's `sourceDurationMs`. */
  durationMs: number;
  /** Set if the file lacks some of its samples. */
  truncationError: RenderError | null;
  /** Set if the sound does not decode. A segment of the file then needs `isAudioOmitted`. */
  audioError: RenderError | null;
}

async function checkDecoder(
  engineClient: EngineClient,
  path: string,
  track: Omit<MethodParams<EngineMethods, 'checkDecoders'>, 'fileId'>,
  signal?: AbortSignal,
): Promise<void> {
  const fileId = getFileId(path);
  await engineClient.sendRequest(
    'checkDecoders',
    { fileId, ...track },
    { files: { [fileId]: path }, signal },
  );
}

function createTruncationError(path: string, durationMs: number): RenderError {
  const message = `${path} is truncated: it lacks samples, and ${durationMs} ms are readable`;
  return new RenderError('fileDamaged', message, path, durationMs);
}

/** Checks a video with the mounted engine. Rejects with a `RenderError` if none of it is usable. */
export async function inspectImportedVideo(
  fileStorage: FileStorage,
  engineClient: EngineClient,
  path: string,
  signal?: AbortSignal,
): Promise<VideoInspection> {
  const { durationMs, decoderConfig, videoRanges, audioStartMs } = await probeVideo(
    fileStorage,
    path,
  );
  const { codedWidth = 0, codedHeight = 0 } = decoderConfig;
  if (codedWidth * codedHeight > MAX_SOURCE_SIZE.width * MAX_SOURCE_SIZE.height) {
    throw new RenderError(
      'resolutionTooHigh',
      `${path} (${codedWidth}x${codedHeight}) has more pixels than the limit of ${MAX_SOURCE_SIZE.width}x${MAX_SOURCE_SIZE.height}`,
      path,
    );
  }
  const isTruncated = await readInput(fileStorage, path, (input, reader) =>
    hasMissingSamples(input, reader, createYieldPoint(signal)),
  );
  const inspection = {
    durationMs,
    truncationError: isTruncated ? createTruncationError(path, durationMs) : null,
    audioError: null,
  };

  const startMs = videoRanges[0].trackStartMs;
  await checkDecoder(engineClient, path, { trackType: 'video', startMs }, signal);
  if (audioStartMs === null) return inspection;
  try {
    await checkDecoder(engineClient, path, { trackType: 'audio', startMs: audioStartMs }, signal);
    return inspection;
  } catch (error) {
    if (!hasErrorCode(error, 'unsupportedCodec', 'fileDamaged')) throw error;
    return { ...inspection, audioError: error };
  }
}

/** Checks music with the mounted engine, and returns its duration. Rejects with a `RenderError`. */
export async function inspectImportedMusic(
  fileStorage: FileStorage,
  engineClient: EngineClient,
  path: string,
): Promise<number> {
  const isTruncated = await readAudioInput(fileStorage, path, (input, reader) =>
    hasMissingSamples(input, reader, createYieldPoint()),
  );
  const durationMs = await probeAudioDurationMs(fileStorage, path);
  if (isTruncated) throw createTruncationError(path, durationMs);
  await checkDecoder(engineClient, path, { trackType: 'audio', startMs: 0 });
  return durationMs;
}
