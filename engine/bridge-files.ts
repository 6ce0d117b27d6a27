import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  CustomSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from 'mediabunny';

import { isCancellationError } from '@/render/render-error';

import { callApp } from './app-bridge';

/** Encodes to just under one bridge message. */
const OUTPUT_CHUNK_BYTE_COUNT = 720 * 1024;

export async function getFileSize(fileId: string): Promise<number> {
  return (await callApp('getFileSize', { fileId })).byteCount;
}

export async function readFileRange(
  fileId: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  return fromBase64((await callApp('readFile', { fileId, start, end })).base64);
}

/** Opens a demuxer that reads a video file over the bridge. The caller disposes it. */
export function openVideoInput(fileId: string): Input {
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({
      getSize: () => getFileSize(fileId),
      read: (start, end) => readFileRange(fileId, start, end),
      prefetchProfile: 'fileSystem',
      handleUnhandledError: (error) => {
        if (!isCancellationError(error)) console.warn(`Prefetch of ${fileId} failed:`, error);
      },
    }),
  });
}

/** Writes an MP4 to the app. `addTracks` adds the tracks, starts `output` and feeds them. */
export async function writeMp4Output(
  outputId: number,
  addTracks: (output: Output) => Promise<void>,
): Promise<void> {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      await callApp('writeOutput', { outputId, position, base64: toBase64(data) });
    },
  });
  const target = new StreamTarget(stream, { chunked: true, chunkSize: OUTPUT_CHUNK_BYTE_COUNT });
  await runOutput(
    new Output({ format: new Mp4OutputFormat({ fastStart: false }), target }),
    addTracks,
  );
}

/** Finalizes `output` after `addTracks`, or releases its encoders if that fails. */
export async function runOutput(
  output: Output,
  addTracks: (output: Output) => Promise<void>,
): Promise<void> {
  try {
    await addTracks(output);
  } catch (error) {
    await Promise.allSettled([output.cancel()]);
    throw error;
  }
  await output.finalize();
}
