import { createCancellationError, RenderError } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import type { SpanRequest } from '@/pipeline/spans';

import { type AppRelay, callApp, createAppRelay } from '../app-bridge';
import type { WorkerMessage, WorkerReply } from './span-worker';
import { type CanvasContext, resizeCanvas } from '../compositor/canvas';
import { openSvgPort } from '../compositor/svg-rasterizer';

/** The bundle of span-worker.ts, which the engine's build defines. */
declare const SPAN_WORKER_SCRIPT: string;

/** Exceeds the time from an encoder's check to its first span. */
const UNUSED_WORKER_TIMEOUT_MS = 5000;

interface WorkerEntry {
  worker: Worker;
  relay: AppRelay;
  requestCount: number;
}

/** By worker index. A worker ends with its last request, so an idle engine holds no codec. */
const workers = new Map<number, WorkerEntry>();
/** Have loaded their script, and nothing else. */
const unusedWorkers = new Set<Worker>();
let scriptUrl: string | undefined;

function createWorker(): Worker {
  scriptUrl ??= URL.createObjectURL(new Blob([SPAN_WORKER_SCRIPT], { type: 'text/javascript' }));
  return new Worker(scriptUrl);
}

/** Starts the workers of the next spans now, because each takes over 100 ms to load. */
export function preloadWorkers(workerCount: number): void {
  while (unusedWorkers.size < workerCount) {
    const worker = createWorker();
    const discardIfUnused = (): void => {
      if (unusedWorkers.delete(worker)) worker.terminate();
    };
    // A failure recurs in the worker that replaces it, whose request reports it.
    worker.addEventListener('error', discardIfUnused);
    setTimeout(discardIfUnused, UNUSED_WORKER_TIMEOUT_MS);
    unusedWorkers.add(worker);
  }
}

function startWorker(isBackground: boolean): WorkerEntry {
  const [worker = createWorker()] = unusedWorkers;
  unusedWorkers.delete(worker);
  const relay = createAppRelay(isBackground);
  const ports = { appPort: relay.port, svgPort: openSvgPort() } satisfies WorkerMessage;
  worker.postMessage(ports, Object.values(ports));
  return { worker, relay, requestCount: 0 };
}

function stopWorker({ worker, relay }: WorkerEntry): void {
  worker.terminate();
  relay.close();
}

function displayPicture(context: CanvasContext, image: ImageData): void {
  resizeCanvas(context, image.width, image.height);
  context.putImageData(image, 0, 0);
  // Tells the Export screen that the canvas has a picture to show.
  void callApp('reportPlayback', { timeMs: 0, isPlaying: false });
}

/** Has a worker write a span to the app, and shows some of its frames on `displayContext`. */
export async function renderSpan(
  displayContext: CanvasContext,
  request: SpanRequest,
  { signal, onProgress }: RequestContext,
): Promise<void> {
  const entry = workers.get(request.workerIndex) ?? startWorker(request.isBackground);
  workers.set(request.workerIndex, entry);
  entry.requestCount++;
  const { port1: pagePort, port2: replyPort } = new MessageChannel();
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(createCancellationError()));
      entry.worker.addEventListener('error', ({ message }) =>
        reject(new Error(`The span worker failed: ${message}`)),
      );
      pagePort.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
        if (reply.type === 'progress') onProgress(reply.fraction);
        else if (reply.type === 'picture') displayPicture(displayContext, reply.image);
        else if (reply.type === 'finished') resolve();
        else reject(new RenderError(reply.error.code, reply.error.message, reply.error.file));
      };
      entry.worker.postMessage(request satisfies WorkerMessage, [replyPort]);
    });
  } finally {
    pagePort.close();
    if (--entry.requestCount === 0) {
      workers.delete(request.workerIndex);
      stopWorker(entry);
    }
  }
}
