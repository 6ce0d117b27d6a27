/** Whether this device plays a base format with one encoder's spans spliced into it. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { millisecondsInWeek } from 'date-fns/constants';
import {
  BufferSource,
  BufferTarget,
  type EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import { hasErrorCode, RenderError, throwIfAborted } from '@/pipeline/render-error';
import { runTasks } from '@/pipeline/run-tasks';
import { getFrameTimeMs } from '@/pipeline/scene';
import {
  computeMaxDifference,
  type EncoderSettings,
  listPatternLevels,
  MAX_PATTERN_ERROR,
  PATTERN_FRAME_COUNT,
} from '@/pipeline/spans';
import { deleteCachedFiles } from '@/services/cached-files';
import { tryDeleteFile, writeFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import type { FileStorage, KeyValueStore } from '@/services/storage';
import { hashTree } from '@/utils/hash';
import { logError, tryOperation } from '@/utils/log-error';

import { getFileId } from '../create-plan';
import { readInput } from '../media-input';
import { createTemporaryPath } from '../track-cache';
import { createDecoderConfig, type PlannedTrack } from './pending-track';
import { readGroupPackets } from './span-packets';

/** A keyframe and one picture that is predicted from it. */
const MAX_SOURCE_FRAME_COUNT = 2;
const THUMBNAIL_SIZE = 256;
/** Of 255, between two thumbnails of the same source frame. */
const MAX_SOURCE_DIFFERENCE = 6;

export interface SpliceServices extends Pick<
  Services,
  'fileStorage' | 'engineClient' | 'keyValueStore'
> {
  thumbnailExtractor: Pick<Services['thumbnailExtractor'], 'extractFrames'>;
}

interface SpliceSample {
  /** A source in the base format, the time of one of its IDR pictures, and its group's size. */
  sourcePath: string;
  keyframeMs: number;
  sourceFrameCount: number;
  /** The MP4 of the encoder's check, in base64. */
  patternBase64: string;
  decoderConfig: VideoDecoderConfig;
}

function getStorageKey(encoder: EncoderSettings): string {
  return `takelet.spliceSupport.${hashTree(encoder)}`;
}

/** Returns null if unknown. A result expires, because a system update can change the codecs. */
async function readSpliceSupport(
  keyValueStore: KeyValueStore,
  encoder: EncoderSettings,
): Promise<boolean | null> {
  const [result, timeText] =
    (await keyValueStore.getItem(getStorageKey(encoder)))?.split(' ') ?? [];
  return Math.abs(Date.now() - Number(timeText)) < millisecondsInWeek ? result === 'true' : null;
}

async function storeSpliceSupport(
  keyValueStore: KeyValueStore,
  encoder: EncoderSettings,
  isSupported: boolean,
): Promise<void> {
  await tryOperation('Storing splice support', () =>
    keyValueStore.setItem(getStorageKey(encoder), `${isSupported} ${Date.now()}`),
  );
}

async function readPackets(
  input: Input,
  path: string,
  keyframeMs: number,
  count: number,
): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of readGroupPackets(input, path, keyframeMs, count)) packets.push(packet);
  return packets;
}

/** Returns an MP4 of source frames, then the pattern, and then the same source frames. */
async function createSampleBytes(
  fileStorage: FileStorage,
  { sourcePath, keyframeMs, sourceFrameCount, patternBase64, decoderConfig }: SpliceSample,
): Promise<Uint8Array> {
  const sourcePackets = await readInput(fileStorage, sourcePath, (input) =>
    readPackets(input, sourcePath, keyframeMs, sourceFrameCount),
  );
  const input = new Input({ formats: [MP4], source: new BufferSource(fromBase64(patternBase64)) });
  const patternPackets = await readPackets(input, 'pattern', 0, PATTERN_FRAME_COUNT);

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  for (const [index, packet] of [...sourcePackets, ...patternPackets, ...sourcePackets].entries()) {
    const timing = { timestamp: index / OUTPUT_FRAME_RATE, duration: 1 / OUTPUT_FRAME_RATE };
    await source.add(packet.clone(timing), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

/** Returns the grey levels of a cached JPEG. The app has no image decoder, so the engine reads it. */
async function measureThumbnail(
  { fileStorage, engineClient }: SpliceServices,
  cacheUri: string,
  signal: AbortSignal,
): Promise<number[]> {
  const path = createTemporaryPath('thumbnail');
  await fileStorage.moveFromCache(cacheUri, path);
  try {
    const fileId = getFileId(path);
    const options = { files: { [fileId]: path }, signal };
    return (await engineClient.sendRequest('measureImage', { fileId }, options)).levels;
  } finally {
    await tryDeleteFile(fileStorage, path);
  }
}

/**
 * Has the platform's own decoder show a predicted frame before, inside and after a spliced span.
 * Rejects with `spliceFailed` unless all three are right.
 */
async function checkPlatformDecoder(
  services: SpliceServices,
  sample: SpliceSample,
  signal: AbortSignal,
): Promise<void> {
  const { fileStorage, thumbnailExtractor } = services;
  const sourceFrameCount = Math.min(MAX_SOURCE_FRAME_COUNT, sample.sourceFrameCount);
  const bytes = await createSampleBytes(fileStorage, { ...sample, sourceFrameCount });
  const path = createTemporaryPath('splice');
  await writeFile(fileStorage, path, (writer) => writer.writeBytes(0, bytes));
  // A time early in a frame selects it both as the nearest frame and as the one on screen.
  const timesMs = [0, PATTERN_FRAME_COUNT, PATTERN_FRAME_COUNT + sourceFrameCount].map((offset) =>
    getFrameTimeMs(sourceFrameCount + offset - 0.75),
  );
  const cacheUris = await thumbnailExtractor
    .extractFrames(path, timesMs, THUMBNAIL_SIZE)
    .catch((error: unknown) => {
      throw new RenderError('spliceFailed', `The platform's decoder failed: ${String(error)}`);
    })
    .finally(() => tryDeleteFile(fileStorage, path));
  const [before, inside, after] = await runTasks(
    signal,
    cacheUris.map((uri) => (taskSignal) => measureThumbnail(services, uri, taskSignal)),
  ).finally(() => deleteCachedFiles(fileStorage, cacheUris));

  const patternError = computeMaxDifference(listPatternLevels(), inside);
  const sourceError = computeMaxDifference(before, after);
  if (patternError > MAX_PATTERN_ERROR || sourceError > MAX_SOURCE_DIFFERENCE) {
    throw new RenderError(
      'spliceFailed',
      `The platform's decoder is ${patternError} of 255 off in a span, and ${sourceError} after it`,
    );
  }
}

/**
 * Runs `runEncoding`, and beside it the platform's check if the plan has a splice that is new to this
 * device. A rejection with `spliceFailed` is stored, and repeated for the same format and encoder.
 */
export async function runWithSpliceCheck(
  services: SpliceServices,
  { files, spanPlan, encoder: { settings, base64 } }: PlannedTrack,
  signal: AbortSignal,
  runEncoding: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const { keyValueStore } = services;
  const copiedSpan = spanPlan.spans.find(({ reason }) => reason === null);
  if (!copiedSpan) return runEncoding(signal);
  const isSupported = await readSpliceSupport(keyValueStore, settings);
  if (isSupported === false) throw new RenderError('spliceFailed', 'This splice failed before');

  const checkPlatform = async (checkSignal: AbortSignal): Promise<void> => {
    if (isSupported) return;
    const sample = {
      sourcePath: files[copiedSpan.segment.fileId],
      keyframeMs: copiedSpan.frames[0].source.timeMs,
      sourceFrameCount: copiedSpan.frames.length,
      patternBase64: base64,
      decoderConfig: createDecoderConfig(settings, spanPlan),
    };
    await checkPlatformDecoder(services, sample, checkSignal);
    await storeSpliceSupport(keyValueStore, settings, true);
  };
  try {
    await runTasks(signal, [runEncoding, checkPlatform]);
  } catch (error) {
    // A codec can also fail because the app went to the background, which cancels the request.
    throwIfAborted(signal);
    if (hasErrorCode(error, 'spliceFailed')) {
      logError('Splicing', error);
      await storeSpliceSupport(keyValueStore, settings, false);
    }
    throw error;
  }
}
