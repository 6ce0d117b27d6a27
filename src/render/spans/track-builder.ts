import type { RenderPlan, SourceRange } from '@/pipeline/plan';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { runTasks } from '@/pipeline/run-tasks';
import { type EncoderSettings, MAX_WORKER_COUNT } from '@/pipeline/spans';
import type { VideoTarget } from '@/services/renderer';

import type { SourceTable } from '../create-plan';
import { createYieldPoint } from '../yield-point';
import { encodeSpans } from './encode-spans';
import { EncoderSelector } from './encoder-selector';
import { mergeSpans } from './merge-spans';
import { PendingTrack, type PlannedTrack, type TrackConsumer } from './pending-track';
import { planSpans, readPlanFrames } from './plan-spans';
import type { Span } from './segment-spans';
import type { CachedSpan } from './smooth-preview';
import { listCachedSpans } from './span-cache';
import { createSpanTask, type SpanTask } from './span-jobs';
import { getSpanSource, SpanQueue } from './span-queue';
import { runWithSpliceCheck, type SpliceServices } from './splice-support';

export interface TrackRequest extends RequestContext {
  plan: RenderPlan;
  sources: SourceTable;
  allowsCopy: boolean;
  isBackground: boolean;
  target?: VideoTarget;
  /** Has the spans with computed frames encoded first, and receives those that are cached so far. */
  onSmoothSpans?(spans: CachedSpan[]): void;
}

/** Returns the task of each encoded span, in the order of encoding. */
async function listSpanTasks(
  { plan, sources, target, signal, onSmoothSpans }: TrackRequest,
  spans: readonly Span[],
  encoder: EncoderSettings,
): Promise<Map<Span, SpanTask>> {
  const yieldIfDue = createYieldPoint(signal);
  const tasks = new Map<Span, SpanTask>();
  const firstSpans = onSmoothSpans ? spans.filter(isSmoothSpan) : [];
  for (const span of new Set([...firstSpans, ...spans])) {
    if (span.reason === null) continue;
    await yieldIfDue();
    tasks.set(span, createSpanTask(plan, sources, span, encoder, target?.bitrate));
  }
  return tasks;
}

function isSmoothSpan({ reason }: Span): boolean {
  return reason === 'interpolation';
}

/** Returns the range with which each worker starts if no span is cached. */
function listFirstRanges(spans: readonly Span[]): SourceRange[] {
  const queue = new SpanQueue(spans.filter(({ reason }) => reason !== null).map(getSpanSource));
  return Array.from({ length: MAX_WORKER_COUNT }).flatMap(
    (_, index) => queue.takeSpan(index)?.sourceRange ?? [],
  );
}

/** Makes video tracks: plans their spans, selects an encoder, and encodes those that are not cached. */
export class TrackBuilder {
  private readonly encoderSelector: EncoderSelector;

  constructor(private readonly services: SpliceServices) {
    this.encoderSelector = new EncoderSelector(services.engineClient);
  }

  /**
   * Runs `consumeTrack` while the spans are encoded, and returns its result once the track has passed
   * every check. Rejects with `spliceFailed` if the request can succeed only without `allowsCopy`.
   */
  async buildTrack<T>(request: TrackRequest, consumeTrack: TrackConsumer<T>): Promise<T> {
    const { plan, sources, signal } = request;
    const yieldIfDue = createYieldPoint(signal);
    const frameLists = await readPlanFrames(this.services.fileStorage, plan, sources, yieldIfDue);
    const shortSpanPlan = planSpans(plan, sources, frameLists, request.allowsCopy);
    const spanPlan = request.target ? mergeSpans(shortSpanPlan) : shortSpanPlan;
    const { baseSource, spans } = spanPlan;
    if (baseSource && spans.every(({ reason }) => reason === null)) {
      const waitForPath = async ({ segment }: Span): Promise<string> => plan.files[segment.fileId];
      const { decoderConfig, rotation } = baseSource;
      return consumeTrack({ decoderConfig, rotation, spans, waitForPath }, signal);
    }
    const preloadedRanges = request.isBackground ? [] : listFirstRanges(spans);
    const maxSize = request.target ?? plan.video;
    // A preloaded source is also read between the encoder's check and the first span.
    const revokeFiles = this.services.engineClient.grantFiles(plan.files);
    return this.encoderSelector
      .runWithEncoder({ baseSource, maxSize, preloadedRanges, signal }, (encoder) =>
        this.encodeTrack(request, { files: plan.files, spanPlan, encoder }, consumeTrack),
      )
      .finally(revokeFiles);
  }

  private async encodeTrack<T>(
    request: TrackRequest,
    plannedTrack: PlannedTrack,
    consumeTrack: TrackConsumer<T>,
  ): Promise<T> {
    const { fileStorage } = this.services;
    const { files, spanPlan, encoder } = plannedTrack;
    const tasks = await listSpanTasks(request, spanPlan.spans, encoder.settings);
    const track = new PendingTrack(fileStorage, plannedTrack);
    function onSpansCached(pathsByKey: ReadonlyMap<string, string>): void {
      const paths = new Map<Span, string>();
      for (const [span, { key }] of tasks) {
        const path = pathsByKey.get(key);
        if (path !== undefined) paths.set(span, path);
      }
      track.setSpanPaths(paths);
      request.onSmoothSpans?.(
        [...paths].map(([span, path]) => ({ ...span, path })).filter(isSmoothSpan),
      );
    }
    const cachedPaths = await listCachedSpans(fileStorage);
    onSpansCached(cachedPaths);
    const context = { ...request, files, cachedPaths, onSpansCached };
    const [, result] = await runTasks(request.signal, [
      (signal) =>
        runWithSpliceCheck(this.services, plannedTrack, signal, (encodingSignal) =>
          encodeSpans(this.services, [...tasks.values()], { ...context, signal: encodingSignal }),
        ),
      (signal) => track.streamTrack(consumeTrack, signal),
    ]);
    return result;
  }
}
