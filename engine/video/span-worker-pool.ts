import { toBase64 } from '@exodus/bytes/base64.js';

import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import type { EngineMethods } from '@/pipeline/protocol';
import { classifyErrors } from '@/pipeline/render-error';
import type { MethodParams, MethodResult, RequestContext } from '@/pipeline/rpc-peer';
import { MAX_WORKER_COUNT, type SpanRequest } from '@/pipeline/spans';

import { callApp } from '../app-bridge';
import { createEncoderConfig } from './picture-encoder';
import { SpanWorkerClient } from './span-worker-client';
import { type CanvasContext, resizeCanvas } from '../compositor/canvas';

/** Exceeds the time from an encoder's check to its first span. */
const SPARE_WORKER_TIMEOUT_MS = 5000;

/** Runs the app's encoding requests. A worker ends with its last one, so an idle engine holds no codec. */
export class SpanWorkerPool {
  /** By worker index. */
  private readonly entries = new Map<number, { worker: SpanWorkerClient; requestCount: number }>();
  /** Started by an encoder's check for the spans that follow it, because each takes 100 ms to load. */
  private readonly spareWorkers: SpanWorkerClient[] = [];
  private spareTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** `displayContext` shows some of the frames of an export. */
  constructor(private readonly displayContext: CanvasContext) {}

  async checkEncoder(
    { encoder, bitrate, preloadedRanges }: MethodParams<EngineMethods, 'checkEncoder'>,
    { signal }: RequestContext,
  ): Promise<MethodResult<EngineMethods, 'checkEncoder'>> {
    const encoding = { encoder, bitrate, frameRate: OUTPUT_FRAME_RATE };
    const maxWorkerCount = encoder.isHardware
      ? 1
      : Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency);
    this.addSpareWorkers(this.acquireWorkers(maxWorkerCount));
    await classifyErrors('encoderFailed', null, async () => {
      const { supported } = await VideoEncoder.isConfigSupported(createEncoderConfig(encoding));
      if (!supported) throw new Error(`${encoder.codec} is not supported at this size`);
    });
    const workers = this.acquireWorkers(maxWorkerCount);
    try {
      preloadedRanges.forEach((range, index) => workers.at(index)?.preloadSource(range));
      const { bytes, ...settings } = await workers[0].checkEncoder(encoding, signal);
      this.addSpareWorkers(workers);
      return { settings: { ...encoder, ...settings, maxWorkerCount }, base64: toBase64(bytes) };
    } catch (error) {
      workers.forEach((worker) => worker.terminate());
      throw error;
    }
  }

  async renderSpan(request: SpanRequest, context: RequestContext): Promise<void> {
    const entry = this.entries.get(request.workerIndex) ?? {
      worker: this.acquireWorkers(1)[0],
      requestCount: 0,
    };
    this.entries.set(request.workerIndex, entry);
    entry.requestCount++;
    try {
      await entry.worker.renderSpan(request, context);
    } finally {
      if (--entry.requestCount === 0) {
        this.entries.delete(request.workerIndex);
        entry.worker.terminate();
      }
    }
  }

  private acquireWorkers(count: number): SpanWorkerClient[] {
    return Array.from({ length: count }, () => this.spareWorkers.shift() ?? this.startWorker());
  }

  private addSpareWorkers(workers: readonly SpanWorkerClient[]): void {
    this.spareWorkers.unshift(...workers);
    clearTimeout(this.spareTimeoutId);
    this.spareTimeoutId = setTimeout(
      () => this.spareWorkers.splice(0).forEach((spareWorker) => spareWorker.terminate()),
      SPARE_WORKER_TIMEOUT_MS,
    );
  }

  private startWorker(): SpanWorkerClient {
    return new SpanWorkerClient((image) => {
      resizeCanvas(this.displayContext, image.width, image.height);
      this.displayContext.putImageData(image, 0, 0);
      // Tells the Export screen that the canvas has a picture to show.
      void callApp('reportPlayback', { timeMs: 0, isPlaying: false });
    });
  }
}
