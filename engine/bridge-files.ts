import { toBase64 } from '@exodus/bytes/base64.js';
import {
  type AudioSource,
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
  WEBM,
} from 'mediabunny';
import pMap from 'p-map';

import { addReadAhead, type RangeReader } from '@/pipeline/read-ahead';
import { isCancellationError } from '@/pipeline/render-error';

import { type AppLink, callApp, readAppFile } from './app-bridge';
import { readUrlRange } from './direct-read';

/** The preview seeks, and an export reads each range once, to its end. */
export type AccessPattern = 'random' | 'sequential';

/** Crosses a bridge of 3 MB/s in 60 ms, which is as long as it can delay the preview. */
const WRITE_BYTE_COUNT = 128 * 1024;
const MAX_PENDING_WRITE_COUNT = 8;
const CACHE_BYTE_COUNTS: Record<AccessPattern, number> = {
  random: 8 * 2 ** 20,
  sequential: 2 ** 20,
};
/** Starts after the first byte, so that it differs from what a reader that ignores `start` returns. */
const PROBE_RANGE = { start: 1, end: 17 };

/** By file id, for the files that the app lets this engine read without the bridge. */
const directUrls = new Map<string, string | undefined>();
let canReadDirectly: Promise<boolean> | undefined;

export async function getFileSize(fileId: string): Promise<number> {
  const { byteCount, directUrl } = await callApp('getFileSize', { fileId });
  if (byteCount >= PROBE_RANGE.end) directUrls.set(fileId, directUrl);
  return byteCount;
}

/** Returns whether this page or worker reads the same bytes from `url` as over the bridge. */
async function probeDirectReads(fileId: string, url: string): Promise<boolean> {
  try {
    const [bytes, expectedBytes] = await Promise.all([
      readUrlRange(url, PROBE_RANGE.start, PROBE_RANGE.end),
      readAppFile({ fileId, ...PROBE_RANGE }),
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
  return bytes ?? readAppFile({ fileId, start, end });
}

/** Opens a demuxer on a video file of the app. The caller disposes it. */
export function openVideoInput(fileId: string, access: AccessPattern): Input {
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
      maxCacheSize: CACHE_BYTE_COUNTS[access],
      handleUnhandledError: (error) => {
        if (!isCancellationError(error)) console.warn(`Prefetch of ${fileId} failed:`, error);
      },
    }),
  });
}

/** Writes `bytes` to an output of the app, with several messages in flight. */
export async function writeOutput(
  sendRequest: AppLink['callApp'],
  outputId: number,
  bytes: Uint8Array,
  position = 0,
): Promise<void> {
  await pMap(
    Array.from({ length: Math.ceil(bytes.length / WRITE_BYTE_COUNT) }),
    (_, index) => {
      const offset = index * WRITE_BYTE_COUNT;
      const base64 = toBase64(bytes.subarray(offset, offset + WRITE_BYTE_COUNT));
      return sendRequest('writeOutput', { outputId, position: position + offset, base64 });
    },
    { concurrency: MAX_PENDING_WRITE_COUNT },
  );
}

/** Encodes what `feedSource` adds to `source` as an MP4, and releases the encoder on failure. */
export async function runEncoder(
  source: AudioSource,
  feedSource: () => Promise<void>,
  target: Target = new NullTarget(),
): Promise<void> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  output.addAudioTrack(source);
  try {
    await output.start();
    await feedSource();
  } catch (error) {
    await Promise.allSettled([output.cancel()]);
    throw error;
  }
  await output.finalize();
}

/** Like `runEncoder`, and writes the file to the app while it is encoded. */
export function writeMp4Output(
  outputId: number,
  source: AudioSource,
  feedSource: () => Promise<void>,
): Promise<void> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => writeOutput(callApp, outputId, data, position),
  });
  const target = new StreamTarget(stream, { chunked: true, chunkSize: 3 * WRITE_BYTE_COUNT });
  return runEncoder(source, feedSource, target);
}
