import pMap from 'p-map';

import { getDescriptionBytes, serializeDecoderConfig } from '@/pipeline/decoder-config';
import { type AvcConfig, parseAvcConfig, parseOnlySps } from '@/pipeline/h264/avc-config';
import { FULL_HD_SIZE, HD_SIZE, type RenderPlan, type VideoPlan } from '@/pipeline/plan';
import { getFrameTimeMs, needsDrawing } from '@/pipeline/scene';
import { getYuvSpace } from '@/pipeline/spans';
import type { FileStorage } from '@/services/storage';
import { groupByKey } from '@/utils/collections';

import { getSource, type SourceTable } from '../create-plan';
import { CONCURRENT_READ_COUNT, readInput, requireVideoTrack } from '../media-input';
import type { VideoSourceInfo } from '../probe';
import type { YieldPoint } from '../yield-point';
import { hasLengthPrefixes } from './check-packets';
import { isDrawnThroughout, listSegmentSpans, type Span } from './segment-spans';
import { readSourceFrames, type SourceFrame } from './source-frames';

/** H.264 Baseline, Main and High, which are all 8-bit 4:2:0. Not every player accepts `avc3`. */
const COPYABLE_AVC_CODEC_PATTERN = /^avc1\.(42|4d|64)/i;
/** One differs from any two neighbours, and encoders start their own count far below them. */
const EXPLICIT_IDR_PICTURE_IDS = [10_000, 10_001, 10_002];

export interface SpanPlan {
  /** A source whose format the track has; null if every span is encoded. */
  baseSource: VideoSourceInfo | null;
  spans: Span[];
}

function getCopyableConfig(source: VideoSourceInfo): AvcConfig | null {
  const { width, height, decoderConfig } = source;
  const isCopyable =
    COPYABLE_AVC_CODEC_PATTERN.test(decoderConfig.codec) &&
    hasLengthPrefixes(decoderConfig) &&
    !source.isHighDynamicRange &&
    !source.isMirrored &&
    source.hasSquarePixels &&
    width * FULL_HD_SIZE.height === height * FULL_HD_SIZE.width &&
    height <= FULL_HD_SIZE.height;
  return isCopyable ? parseAvcConfig(getDescriptionBytes(decoderConfig)) : null;
}

/** Returns a key that is equal for sources whose packets can share one track. */
function getFormatKey({ rotation, decoderConfig }: VideoSourceInfo): string {
  return `${rotation} ${serializeDecoderConfig(decoderConfig)}`;
}

/** Splicing must not make a source or a drawing less sharp than encoding everything would. */
function canSpliceInto(
  base: VideoSourceInfo,
  plan: VideoPlan,
  sources: readonly VideoSourceInfo[],
): boolean {
  const config = getCopyableConfig(base);
  const hasDrawing = plan.segments.some(({ appearance }) =>
    needsDrawing({ ...plan, appearance, timeMs: 0 }),
  );
  return (
    config !== null &&
    parseOnlySps(config) !== null &&
    getYuvSpace(base.decoderConfig) !== null &&
    (base.height >= HD_SIZE.height || !hasDrawing) &&
    (base.height >= plan.height ||
      sources.every(({ width, height }) => width <= base.width && height <= base.height))
  );
}

function sumCopiedMs(spans: readonly Span[]): number {
  return spans.reduce((sumMs, { reason, segment, frames }, index) => {
    const endMs = spans[index + 1]?.frames[0].timeMs ?? segment.outputEndMs;
    return reason === null ? sumMs + endMs - frames[0].timeMs : sumMs;
  }, 0);
}

/** Settles what depends on a span's neighbours. */
function linkSpans(spans: readonly Span[]): Span[] {
  const linked: Span[] = [];
  spans.forEach((span, index) => {
    const previous = linked.at(-1);
    const [firstFrame, ...otherFrames] = span.frames;
    // The grid can start a segment early, over a last frame that keeps its own time.
    const gapMs = firstFrame.timeMs - (previous?.frames.at(-1)?.timeMs ?? -Infinity);
    const minTimeMs = gapMs < getFrameTimeMs(0.5) ? span.segment.outputStartMs : 0;
    const timeMs = Math.max(firstFrame.timeMs, minTimeMs);

    // Consecutive IDR pictures must differ in their id.
    const followsCopiedIdr = previous?.reason === null && previous.frames.length === 1;
    const neighborIds = [previous?.idrPictureId, spans[index + 1]?.idrPictureId];
    const idrPictureId =
      span.reason !== null && (otherFrames.length === 0 || followsCopiedIdr)
        ? EXPLICIT_IDR_PICTURE_IDS.filter((id) => !neighborIds.includes(id))[0]
        : span.idrPictureId;
    linked.push({ ...span, idrPictureId, frames: [{ ...firstFrame, timeMs }, ...otherFrames] });
  });
  return linked;
}

/** Returns the source frames of each segment of the plan. */
export async function readPlanFrames(
  fileStorage: FileStorage,
  { video, files }: RenderPlan,
  sourceTable: SourceTable,
  yieldIfDue: YieldPoint,
): Promise<SourceFrame[][]> {
  const frameLists: SourceFrame[][] = [];
  const entries = [...video.segments.entries()];
  await pMap(
    groupByKey(entries, ([, { fileId }]) => files[fileId]),
    ([path, fileEntries]) =>
      readInput(fileStorage, path, async (input) => {
        const track = await requireVideoTrack(input, path);
        const fileConfig = getCopyableConfig(getSource(sourceTable, path));
        for (const [index, segment] of fileEntries) {
          const config = isDrawnThroughout(video, segment) ? null : fileConfig;
          frameLists[index] = await readSourceFrames(track, path, config, segment, yieldIfDue);
        }
      }),
    { concurrency: CONCURRENT_READ_COUNT },
  );
  return frameLists;
}

/** Divides the video into spans, under the source format that lets the most time be copied. */
export function planSpans(
  { video, files }: RenderPlan,
  sourceTable: SourceTable,
  frameLists: readonly SourceFrame[][],
  allowsCopy: boolean,
): SpanPlan {
  const items = video.segments.map((segment, index) => {
    const source = getSource(sourceTable, files[segment.fileId]);
    const listSpans = (hasTrackFormat: boolean): Span[] =>
      listSegmentSpans(video, segment, frameLists[index], hasTrackFormat);
    const spans = listSpans(allowsCopy && getCopyableConfig(source) !== null);
    return { source, listSpans, spans, copiedMs: sumCopiedMs(spans) };
  });
  const sources = items.map(({ source }) => source);
  const hasEncodedSpan = items.some(({ spans }) => spans.some(({ reason }) => reason !== null));
  const copyableItems = items.filter(({ copiedMs }) => copiedMs > 0);
  const sumItems = (group: typeof items): number =>
    group.reduce((sumMs, { copiedMs }) => sumMs + copiedMs, 0);
  const [baseItems = []] = [
    ...groupByKey(copyableItems, ({ source }) => getFormatKey(source)).values(),
  ]
    .filter(
      (group) =>
        (!hasEncodedSpan && group.length === items.length) ||
        canSpliceInto(group[0].source, video, sources),
    )
    .sort((first, second) => sumItems(second) - sumItems(first));

  const spans = items.flatMap((item) =>
    item.copiedMs === 0 || baseItems.includes(item) ? item.spans : item.listSpans(false),
  );
  return { baseSource: baseItems.at(0)?.source ?? null, spans: linkSpans(spans) };
}
