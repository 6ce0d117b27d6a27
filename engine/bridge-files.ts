import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  AudioSource,
  CustomSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  NullTarget,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  type Target,
  type VideoSource,
  WEBM,
} from 'mediabunny';

import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import { addReadAhead } from '@/pipeline/read-ahead';
import { isCancellationError } from '@/pipeline/render-error';

import { callApp } from './app-bridge';

/** Encodes to just under one bridge message. */
const OUTPUT_CHUNK_BYTE_COUNT = 720 * 1024;
/** Small enough that a block arrives within 100 ms on a slow bridge, which keeps a preview smooth. */
const MAX_READ_AHEAD_BYTE_COUNT = 192 * 1024;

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
  let byteCount = 0;
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({
      getSize: async () => (byteCount = await getFileSize(fileId)),
      // A round trip can cost a display frame.
      read: addReadAhead(
        (start, end) => readFileRange(fileId, start, Math.min(end, byteCount)),
        MAX_READ_AHEAD_BYTE_COUNT,
      ),
      prefetchProfile: 'fileSystem',
      handleUnhandledError: (error) => {
        if (!isCancellationError(error)) console.warn(`Prefetch of ${fileId} failed:`, error);
      },
    }),
  });
}

/** Runs a one-track MP4 output while `feedSource` runs, and releases its encoder on failure. */
async function runOutput(
  target: Target,
  source: VideoSource | AudioSource,
  feedSource: () => Promise<void>,
): Promise<void> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  if (source instanceof AudioSource) output.addAudioTrack(source);
  else output.addVideoTrack(source, { frameRate: OUTPUT_FRAME_RATE });
  try {
    await output.start();
    await feedSource();
  } catch (error) {
    await Promise.allSettled([output.cancel()]);
    throw error;
  }
  await output.finalize();
}

/** Writes to the app an MP4 of the media that `feedSource` adds to `source`. */
export function writeMp4Output(
  outputId: number,
  source: VideoSource | AudioSource,
  feedSource: () => Promise<void>,
): Promise<void> {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      await callApp('writeOutput', { outputId, position, base64: toBase64(data) });
    },
  });
  const target = new StreamTarget(stream, { chunked: true, chunkSize: OUTPUT_CHUNK_BYTE_COUNT });
  return runOutput(target, source, feedSource);
}

/** Encodes what `feedSource` adds to `source`, whose `onEncodedPacket` receives the result. */
export function runEncoder(
  source: VideoSource | AudioSource,
  feedSource: () => Promise<void>,
): Promise<void> {
  return runOutput(new NullTarget(), source, feedSource);
}
