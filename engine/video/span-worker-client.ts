import { proxy, transfer, wrap } from 'comlink';

import type { SourceRange } from '@/pipeline/plan';
import { createCancellationError, throwIfAborted } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { waitUnlessAborted } from '@/pipeline/run-tasks';
import type { SpanRequest } from '@/pipeline/spans';
import { createSerialQueue } from '@/utils/serial-queue';

import { callApp, createAppLink } from '../app-bridge';
import { writeOutput } from '../bridge-files';
import type { EncoderCheck } from './check-encoder';
import type { Encoding } from './picture-encoder';
import { type PageApi, registerErrorTransfer, type WorkerApi } from './worker-protocol';
import { rasterizeSvg } from '../compositor/svg-rasterizer';

/** The bundle of span-worker.ts, which the engine's build defines. */
declare const SPAN_WORKER_SCRIPT: string;

let scriptUrl: string | undefined;

registerErrorTransfer();

function createWorker(): Worker {
  scriptUrl ??= URL.createObjectURL(new Blob([SPAN_WORKER_SCRIPT], { type: 'text/javascript' }));
  return new Worker(scriptUrl);
}

/** The page's end of one span worker. */
export class SpanWorkerClient {
  private readonly worker = createWorker();
  private readonly api = wrap<WorkerApi>(this.worker);
  /** Is aborted with the reason for the worker's end. */
  private readonly lifetime = new AbortController();
  private readonly enqueueCall = createSerialQueue();
  private isBackground = false;
  private readonly appLink = createAppLink((method, params) => {
    const options = { signal: this.lifetime.signal };
    if (!this.isBackground) return callApp(method, params, options);
    // With one call at a time, a request of the preview waits for at most one block.
    return this.enqueueCall(() => callApp(method, params, options));
  });

  constructor(displayImage: PageApi['displayImage']) {
    this.worker.onerror = ({ message }) =>
      this.terminate(new Error(`The span worker failed: ${message}`));
    const pageApi: PageApi = {
      callApp: this.appLink.callApp,
      readFile: (range) =>
        this.appLink.readFile(range).then((bytes) => transfer(bytes, [bytes.buffer])),
      rasterizeSvg: (...args) => rasterizeSvg(...args).then((bitmap) => transfer(bitmap, [bitmap])),
      displayImage,
    };
    void this.api.connectToPage(proxy(pageApi));
  }

  checkEncoder(encoding: Encoding, signal: AbortSignal): Promise<EncoderCheck> {
    return this.callWorker(() => this.api.checkEncoder(encoding), signal);
  }

  preloadSource(range: SourceRange): void {
    void this.api.preloadSource(range);
  }

  /** Renders a span, and writes it to the app. */
  async renderSpan(request: SpanRequest, { signal, onProgress }: RequestContext): Promise<void> {
    this.isBackground = request.isBackground;
    const bytes = await this.callWorker(
      () => this.api.renderSpan(request, proxy(onProgress)),
      signal,
    );
    await writeOutput(this.appLink.callApp, request.outputId, bytes);
  }

  /** Rejects the pending and future calls with `reason`, and cancels the worker's calls to the app. */
  terminate(reason: Error = createCancellationError()): void {
    this.worker.terminate();
    this.lifetime.abort(reason);
  }

  /** A terminated worker never answers, so the result also settles with either signal. */
  private async callWorker<T>(sendCall: () => Promise<T>, signal: AbortSignal): Promise<T> {
    const lifetimeSignal = this.lifetime.signal;
    throwIfAborted(signal);
    if (lifetimeSignal.aborted) throw lifetimeSignal.reason;
    const listeners = new AbortController();
    const answer = new Promise<T>((resolve, reject) => {
      const options = { signal: listeners.signal };
      lifetimeSignal.addEventListener('abort', () => reject(lifetimeSignal.reason), options);
      sendCall().then(resolve, reject);
    });
    return waitUnlessAborted(answer, signal).finally(() => listeners.abort());
  }
}
