import { isOverlayVisible } from '@/domain/overlay-rules';
import {
  FULL_HD_SIZE,
  OUTPUT_FRAME_RATE,
  type OverlayPlan,
  type RenderPlan,
  type VideoPlan,
} from '@/pipeline/plan';
import { getDrawingTimeMs, isMovingOverlay } from '@/pipeline/scene';
import type { EncoderCandidate, EncoderSettings, SpanJob } from '@/pipeline/spans';
import { hashText, hashTree } from '@/utils/hash';
import { memoizeByIdentity } from '@/utils/memoize';

import { getSource, type SourceTable } from '../create-plan';
import type { VideoSourceInfo } from '../probe';
import type { EncodedSpan } from './segment-spans';
import { measureBitrate } from './source-frames';
import { getSpanSource, type SpanSource } from './span-queue';

/** Increment it when a job's pictures change, because cached spans outlive an app update. */
const RENDERER_VERSION = 3;
const FULL_HD_BITRATE = 8_000_000;
/** The limits of H.264 level 4.0, and of level 4.1, which phone cameras use. */
const MAX_BITRATE = 20_000_000;
const MAX_SPLICED_BITRATE = 50_000_000;
/** Encoders fall short of their target over one span. */
const SOURCE_BITRATE_FACTOR = 1.1;

export interface SpanTask extends SpanSource {
  /** In the span cache. */
  key: string;
  job: SpanJob;
  source: VideoSourceInfo;
}

export function getDefaultBitrate({ width, height }: EncoderCandidate): number {
  return (FULL_HD_BITRATE * Math.max(width, height)) / FULL_HD_SIZE.height;
}

/** Returns at least the bitrate of the span's source, in proportion if that has more pixels. */
function selectBitrate(
  { segment, frames }: EncodedSpan,
  source: VideoSourceInfo,
  encoder: EncoderSettings,
  frameRate: number,
): number {
  const pixelFactor = Math.min(
    1,
    (encoder.width * encoder.height) / (source.width * source.height),
  );
  const speedFactor = Math.max(1, Math.min(segment.speedFactor, frameRate / OUTPUT_FRAME_RATE));
  const sourceBitrate = measureBitrate(frames.map((frame) => frame.source));
  const bitrate = SOURCE_BITRATE_FACTOR * pixelFactor * speedFactor * sourceBitrate;
  const maxBitrate = encoder.baseDescription === null ? MAX_BITRATE : MAX_SPLICED_BITRATE;
  return Math.max(getDefaultBitrate(encoder), Math.min(maxBitrate, bitrate));
}

function createSpanJob(
  { effects, overlays }: VideoPlan,
  span: EncodedSpan,
  source: VideoSourceInfo,
  encoder: EncoderSettings,
  bitrate: number | undefined,
): SpanJob {
  const { segment, idrPictureId } = span;
  const frames = span.frames.map((frame) => ({
    timeMs: getDrawingTimeMs(segment, frame.timeMs),
    sourceTimeMs: frame.source.timeMs,
    interpolation: frame.interpolation,
  }));
  // The first frame's duration depends on the trim and on the previous segment.
  const timesMs = frames.slice(1).map(({ timeMs }) => timeMs);
  const elapsedMs = timesMs[timesMs.length - 1] - timesMs[0];
  const frameRate =
    elapsedMs > 0
      ? Math.max(1, Math.round((1000 * (timesMs.length - 1)) / elapsedMs))
      : OUTPUT_FRAME_RATE;
  return {
    encoder,
    bitrate: bitrate ?? selectBitrate(span, source, encoder, frameRate),
    frameRate,
    idrPictureId,
    fileId: segment.fileId,
    sourceMatrix: segment.sourceMatrix,
    appearance: segment.appearance,
    effects,
    overlays: overlays.filter((overlay) =>
      frames.some(({ timeMs }) => isOverlayVisible(overlay, timeMs)),
    ),
    frames,
  };
}

const hashOverlayContent = memoizeByIdentity(({ startMs, endMs, ...content }: OverlayPlan) =>
  hashTree(content),
);

function roundToMicroseconds(timeMs: number): number {
  return Math.round(timeMs * 1000);
}

/**
 * Hashes every field of `job`, with `path` for its file id. Output times count only where they
 * change the picture, so that a span stays valid when an edit moves it.
 */
function hashSpanJob(job: SpanJob, path: string): string {
  const { encoder, effects, overlays, frames } = job;
  const listElapsedTimes = (originMs: number): number[] =>
    frames.map(({ timeMs }) => roundToMicroseconds(timeMs - originMs));
  const movingOverlays = overlays.filter(isMovingOverlay);
  return hashText(
    JSON.stringify({
      ...job,
      version: RENDERER_VERSION,
      encoder: hashTree(encoder),
      fileId: path,
      frames: frames.map(({ timeMs, interpolation, ...source }) =>
        Object.values({ ...source, ...interpolation }).map(roundToMicroseconds),
      ),
      overlays: overlays.map((overlay) => [
        hashOverlayContent(overlay),
        frames.findIndex(({ timeMs }) => isOverlayVisible(overlay, timeMs)),
        frames.findLastIndex(({ timeMs }) => isOverlayVisible(overlay, timeMs)),
      ]),
      motionTimes: effects.motionId && listElapsedTimes(0),
      overlayTimes: movingOverlays.length > 0 && listElapsedTimes(movingOverlays[0].startMs),
      overlayStartsMs: movingOverlays.map(({ startMs }) => startMs - movingOverlays[0].startMs),
    }),
  );
}

export function createSpanTask(
  { video, files }: RenderPlan,
  sources: SourceTable,
  span: EncodedSpan,
  encoder: EncoderSettings,
  bitrate: number | undefined,
): SpanTask {
  const path = files[span.segment.fileId];
  const source = getSource(sources, path);
  const job = createSpanJob(video, span, source, encoder, bitrate);
  return { ...getSpanSource(span), key: hashSpanJob(job, path), job, source };
}
