import { fromBase64 } from '@exodus/bytes/base64.js';
import pMap from 'p-map';

import { getDescriptionBytes } from '@/pipeline/decoder-config';
import {
  addPpsUnits,
  type AvcConfig,
  formatCodecString,
  parseAvcConfig,
  serializeAvcConfig,
} from '@/pipeline/h264/avc-config';
import type { FileTable } from '@/pipeline/plan';
import { classifyErrors } from '@/pipeline/render-error';
import { waitUnlessAborted } from '@/pipeline/run-tasks';
import { describeColorSpace, type EncoderSettings } from '@/pipeline/spans';
import type { FileStorage } from '@/services/storage';

import { CONCURRENT_READ_COUNT, readInput, requireVideoTrack } from '../media-input';
import { createYieldPoint } from '../yield-point';
import type { CheckedEncoder } from './encoder-selector';
import type { SpanPlan } from './plan-spans';
import type { Span } from './segment-spans';
import type { VideoTrack } from './span-packets';

/**
 * This many spans take longer to encode than a whole video to mux. An earlier start gains no time,
 * and its work is lost if the export is interrupted.
 */
const MAX_MISSING_SPAN_COUNT = 6;

export interface PlannedTrack {
  files: FileTable;
  spanPlan: SpanPlan;
  encoder: CheckedEncoder;
}

/** Can be aborted and called again, with another track. */
export type TrackConsumer<T> = (track: VideoTrack, signal: AbortSignal) => Promise<T>;

class UnknownPpsError extends Error {}

export function createDecoderConfig(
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

/** A track that can be read while its spans are encoded. */
export class PendingTrack {
  /** Of the encoded spans that are cached so far. */
  private paths: ReadonlyMap<Span, string> = new Map();
  private readonly listeners: (() => void)[] = [];

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly plan: PlannedTrack,
  ) {}

  setSpanPaths(paths: ReadonlyMap<Span, string>): void {
    this.paths = paths;
    this.listeners.splice(0).forEach((listener) => listener());
  }

  /**
   * Calls `consumeTrack` with the parameter sets that are known so far. An encoder's PPS can depend
   * on a span's bitrate, and a new one restarts `consumeTrack` once every span is cached.
   */
  async streamTrack<T>(consumeTrack: TrackConsumer<T>, signal: AbortSignal): Promise<T> {
    try {
      return await consumeTrack(await this.createTrack(MAX_MISSING_SPAN_COUNT, signal), signal);
    } catch (error) {
      if (!(error instanceof UnknownPpsError)) throw error;
      return consumeTrack(await this.createTrack(0, signal), signal);
    }
  }

  /** Waits until at most `maxMissingCount` spans are not cached. */
  private async createTrack(maxMissingCount: number, signal: AbortSignal): Promise<VideoTrack> {
    const { spanPlan, encoder } = this.plan;
    const { spans } = spanPlan;
    const encodedCount = spans.filter(({ reason }) => reason !== null).length;
    while (encodedCount - this.paths.size > maxMissingCount) await this.waitForChange(signal);
    const decoderConfig = createDecoderConfig(encoder.settings, spanPlan);
    const mergedPaths = new Set(this.paths.values());
    const checkedConfig = parseAvcConfig(getDescriptionBytes(decoderConfig));
    const config = await this.mergePpsUnits(checkedConfig, [...mergedPaths], signal);
    return {
      decoderConfig: { ...decoderConfig, description: serializeAvcConfig(config) },
      rotation: encoder.settings.rotation,
      spans,
      waitForPath: async (span) => {
        const path = await this.waitForPath(span, signal);
        if (span.reason === null || mergedPaths.has(path)) return path;
        const { ppsUnits } = await this.mergePpsUnits(config, [path], signal);
        if (ppsUnits.length > config.ppsUnits.length) throw new UnknownPpsError(path);
        return path;
      },
    };
  }

  private async waitForPath(span: Span, signal: AbortSignal): Promise<string> {
    for (;;) {
      const path =
        span.reason === null ? this.plan.files[span.segment.fileId] : this.paths.get(span);
      if (path !== undefined) return path;
      await this.waitForChange(signal);
    }
  }

  private waitForChange(signal: AbortSignal): Promise<void> {
    return waitUnlessAborted(new Promise((resolve) => this.listeners.push(resolve)), signal);
  }

  private async mergePpsUnits(
    config: AvcConfig,
    spanPaths: readonly string[],
    signal: AbortSignal,
  ): Promise<AvcConfig> {
    const yieldIfDue = createYieldPoint(signal);
    const ppsLists = await pMap(
      spanPaths,
      (path) =>
        readInput(this.fileStorage, path, async (input) => {
          await yieldIfDue();
          const spanConfig = await (await requireVideoTrack(input, path)).getDecoderConfig();
          return spanConfig ? parseAvcConfig(getDescriptionBytes(spanConfig)).ppsUnits : [];
        }),
      { concurrency: CONCURRENT_READ_COUNT },
    );
    return classifyErrors('encoderFailed', null, async () => addPpsUnits(config, ppsLists.flat()));
  }
}
