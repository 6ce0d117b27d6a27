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
import { addReadAhead, type RangeReader } from '@/pipeline/read-ahead';
import { isCancellationError } from '@/pipeline/render-error';

import { callApp } from './app-bridge';
import { readUrlRange } from './direct-read';

const OUTPUT_CHUNK_BYTE_COUNT = 192 * 1024;
const MAX_PENDING_WRITE_COUNT = 4;
/** Starts after the first byte, so that it differs from what a reader that ignores `start` returns. */
const PROBE_RANGE = [1, 17] as const;

/** By file id, for the files that the app lets this engine read without the bridge. */
const directUrls = new Map<string, string | undefined>();
let canReadDirectly: Promise<boolean> | undefined;

export async function getFileSize(fileId: string): Promise<number> {
  const { byteCount, directUrl } = await callApp('getFileSize', { fileId });
  if (byteCount >= PROBE_RANGE[1]) directUrls.set(fileId, directUrl);
  return byteCount;
}

async function readBridgeRange(fileId: string, start: number, end: number): Promise<Uint8Array> {
  return fromBase64((await callApp('readFile', { fileId, start, end })).base64);
}

/** Returns whether this page or worker reads the same bytes from `url` as over the bridge. */
async function probeDirectReads(fileId: string, url: string): Promise<boolean> {
  try {
    const [bytes, expectedBytes] = await Promise.all([
      readUrlRange(url, ...PROBE_RANGE),
      readBridgeRange(fileId, ...PROBE_RANGE),
    ]);
    return bytes?.join() === expectedBytes.join();
  } catch (error) {
    // The file or its job is gone, so the next read probes again.
    canReadDirectly = undefined;
    throw error;
  }
}

/** Call `getFileSize` first. */
export async function readFileRange(
  fileId: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const url = directUrls.get(fileId);
  const isDirect = url && (await (canReadDirectly ??= probeDirectReads(fileId, url)));
  const bytes = isDirect ? await readUrlRange(url, start, end) : null;
  // Only the bridge can tell why a read fails.
  return bytes ?? readBridgeRange(fileId, start, end);
}

/** Opens a demuxer on a video file of the app. The caller disposes it. */
export function openVideoInput(fileId: string): Input {
  let readRange: RangeReader;
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({
      async getSize() {
        const byteCount = await getFileSize(fileId);
        readRange = addReadAhead((start, end) => readFileRange(fileId, start, end), byteCount);
        return byteCount;
      },
      read: (start, end) => readRange(start, end),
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
  const pendingWrites: Promise<unknown>[] = [];
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      const write = callApp('writeOutput', { outputId, position, base64: toBase64(data) });
      // A later `write` or `close` reports its failure.
      void Promise.allSettled([write]);
      if (pendingWrites.push(write) === MAX_PENDING_WRITE_COUNT) await pendingWrites.shift();
    },
    async close() {
      await Promise.all(pendingWrites);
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
