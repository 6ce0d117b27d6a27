import { fromBase64 } from '@exodus/bytes/base64.js';
import pMap from 'p-map';

import { getDescriptionBytes } from '@/pipeline/decoder-config';
import {
  addPpsUnits,
  formatCodecString,
  parseAvcConfig,
  serializeAvcConfig,
} from '@/pipeline/h264/avc-config';
import type { RenderPlan } from '@/pipeline/plan';
import type { EngineMethods } from '@/pipeline/protocol';
import { classifyErrors, hasErrorCode, RenderError, throwIfAborted } from '@/pipeline/render-error';
import type { MethodResult, RequestContext } from '@/pipeline/rpc-peer';
import { runTasks } from '@/pipeline/run-tasks';
import { describeColorSpace, type EncoderCandidate, type EncoderSettings } from '@/pipeline/spans';
import type { VideoTarget } from '@/services/renderer';
import { hashTree } from '@/utils/hash';
import { logError } from '@/utils/log-error';

import { getSource, type SourceTable } from '../create-plan';
import { CONCURRENT_READ_COUNT, readInput, requireVideoTrack } from '../media-input';
import { createYieldPoint, type YieldPoint } from '../yield-point';
import { encodeSpans, type SpanTask } from './encode-spans';
import { listSpliceCandidates, listTrackCandidates } from './encoder-candidates';
import { mergeSpans } from './merge-spans';
import { planSpans, readPlanFrames, type SpanPlan } from './plan-spans';
import type { Span } from './segment-spans';
import { createSpanJob, getDefaultBitrate, hashSpanJob } from './span-jobs';
import type { VideoTrack } from './span-packets';
import {
  checkPlatformDecoder,
  readSpliceSupport,
  type SpliceServices,
  storeSpliceSupport,
} from './splice-support';

type CheckedEncoder = MethodResult<EngineMethods, 'checkEncoder'>;

export interface TrackRequest extends RequestContext {
  plan: RenderPlan;
  sources: SourceTable;
  allowsCopy: boolean;
  isBackground: boolean;
  target?: VideoTarget;
  /** Has the spans with computed frames encoded first, and receives those that are cached so far. */
  onSmoothSpans?(spans: VideoTrack['spans']): void;
}

function createDecoderConfig(
  encoder: EncoderSettings,
  { baseSource }: SpanPlan,
): VideoDecoderConfig {
  const description = fromBase64(encoder.description);
  if (baseSource) return { ...baseSource.decoderConfig, description };
  return {
    codec: formatCodecString(parseAvcConfig(description)),
    codedWidth: encoder.width,
    codedHeight: encoder.height,
    colorSpace: describeColorSpace(encoder.colorSpace),
    description,
  };
}

/** Makes video tracks: plans their spans, selects an encoder, and encodes those that are not cached. */
export class TrackBuilder {
  /** By the candidate's hash; null for one that failed. It is kept until the app exits. */
  private readonly checkedEncoders = new Map<string, CheckedEncoder | null>();

  constructor(private readonly services: SpliceServices) {}

  /** Rejects with `spliceFailed` if the request can succeed only without `allowsCopy`. */
  async buildTrack(request: TrackRequest): Promise<VideoTrack> {
    const { plan, sources, signal } = request;
    const yieldIfDue = createYieldPoint(signal);
    const frameLists = await readPlanFrames(this.services.fileStorage, plan, sources, yieldIfDue);
    const shortSpanPlan = planSpans(plan, sources, frameLists, request.allowsCopy);
    const spanPlan = request.target ? mergeSpans(shortSpanPlan) : shortSpanPlan;
    const { baseSource, spans } = spanPlan;
    if (baseSource && spans.every(({ reason }) => reason === null)) {
      const storedSpans = spans.map((span) => ({ ...span, path: plan.files[span.segment.fileId] }));
      const { decoderConfig, rotation } = baseSource;
      return { decoderConfig, rotation, spans: storedSpans };
    }

    const candidates = baseSource
      ? listSpliceCandidates(baseSource)
      : listTrackCandidates(request.target ?? plan.video);
    let lastError: unknown;
    for (const candidate of candidates) {
      try {
        const encoder = await this.checkEncoder(candidate, signal);
        if (encoder) return await this.encodeTrack(request, spanPlan, encoder);
      } catch (error) {
        if (!hasErrorCode(error, 'encoderFailed')) throw error;
        this.checkedEncoders.set(hashTree(candidate), null);
        lastError = error;
      }
    }
    if (baseSource) throw new RenderError('spliceFailed', `No encoder fits: ${String(lastError)}`);
    // The system may have withheld its codecs for a while, so Retry checks all of them again.
    this.checkedEncoders.clear();
    throw new RenderError('engineUnsupported', `No working H.264 encoder: ${String(lastError)}`);
  }

  private async checkEncoder(
    encoder: EncoderCandidate,
    signal: AbortSignal,
  ): Promise<CheckedEncoder | null> {
    let result = this.checkedEncoders.get(hashTree(encoder));
    if (result === undefined) {
      const params = { encoder, bitrate: getDefaultBitrate(encoder) };
      result = await this.services.engineClient.sendRequest('checkEncoder', params, { signal });
      this.checkedEncoders.set(hashTree(encoder), result);
    }
    return result;
  }

  private async encodeTrack(
    request: TrackRequest,
    spanPlan: SpanPlan,
    { settings, base64 }: CheckedEncoder,
  ): Promise<VideoTrack> {
    const { keyValueStore } = this.services;
    const copiedSpan = spanPlan.spans.find(({ reason }) => reason === null);
    if (!copiedSpan) return this.storeSpans(request, spanPlan, settings);
    const isSupported = await readSpliceSupport(keyValueStore, settings);
    if (isSupported === false) throw new RenderError('spliceFailed', 'This splice failed before');

    const checkPlatform = async (signal: AbortSignal): Promise<void> => {
      if (isSupported) return;
      const sample = {
        sourcePath: request.plan.files[copiedSpan.segment.fileId],
        keyframeMs: copiedSpan.frames[0].source.timeMs,
        sourceFrameCount: copiedSpan.frames.length,
        patternBase64: base64,
        decoderConfig: createDecoderConfig(settings, spanPlan),
      };
      await checkPlatformDecoder(this.services, sample, signal);
      await storeSpliceSupport(keyValueStore, settings, true);
    };
    try {
      const [track] = await runTasks(request.signal, [
        (signal) => this.storeSpans({ ...request, signal }, spanPlan, settings),
        checkPlatform,
      ]);
      return track;
    } catch (error) {
      // A codec can also fail because the app went to the background, which cancels the request.
      throwIfAborted(request.signal);
      if (hasErrorCode(error, 'spliceFailed')) {
        logError('Splicing', error);
        await storeSpliceSupport(keyValueStore, settings, false);
      }
      throw error;
    }
  }

  /** Returns the track, once each of its encoded spans is in the cache. */
  private async storeSpans(
    request: TrackRequest,
    spanPlan: SpanPlan,
    encoder: EncoderSettings,
  ): Promise<VideoTrack> {
    const { video, files } = request.plan;
    const yieldIfDue = createYieldPoint(request.signal);
    const tasks = new Map<string, SpanTask>();
    const keys = new Map<Span, string>();
    const smoothSpans = request.onSmoothSpans
      ? spanPlan.spans.filter(({ reason }) => reason === 'interpolation')
      : [];
    for (const span of new Set([...smoothSpans, ...spanPlan.spans])) {
      if (span.reason === null) continue;
      await yieldIfDue();
      const path = files[span.segment.fileId];
      const source = getSource(request.sources, path);
      const job = createSpanJob(video, span, source, encoder, request.target?.bitrate);
      const key = hashSpanJob(job, path);
      keys.set(span, key);
      tasks.set(key, { key, job, source });
    }

    const paths = await encodeSpans(this.services, [...tasks.values()], {
      ...request,
      files,
      onSpansCached: (cachedPaths) =>
        request.onSmoothSpans?.(
          smoothSpans.flatMap((span) => {
            const path = cachedPaths.get(keys.get(span) ?? '');
            return path === undefined ? [] : { ...span, path };
          }),
        ),
    });
    const spans = spanPlan.spans.map((span) => ({
      ...span,
      path: paths.get(keys.get(span) ?? '') ?? files[span.segment.fileId],
    }));
    const description = await this.mergeDescriptions(encoder, [...paths.values()], yieldIfDue);
    const decoderConfig = { ...createDecoderConfig(encoder, spanPlan), description };
    return { decoderConfig, rotation: encoder.rotation, spans };
  }

  /** An encoder's PPS can depend on the bitrate, and so differ between spans. */
  private async mergeDescriptions(
    encoder: EncoderSettings,
    spanPaths: readonly string[],
    yieldIfDue: YieldPoint,
  ): Promise<Uint8Array> {
    const ppsLists = await pMap(
      spanPaths,
      (path) =>
        readInput(this.services.fileStorage, path, async (input) => {
          await yieldIfDue();
          const config = await (await requireVideoTrack(input, path)).getDecoderConfig();
          return config ? parseAvcConfig(getDescriptionBytes(config)).ppsUnits : [];
        }),
      { concurrency: CONCURRENT_READ_COUNT },
    );
    const trackConfig = parseAvcConfig(fromBase64(encoder.description));
    return classifyErrors('encoderFailed', null, async () =>
      serializeAvcConfig(addPpsUnits(trackConfig, ppsLists.flat())),
    );
  }
}
