/** The entry of a worker that renders spans. It is bundled apart from the page. */
import { VideoSample } from 'mediabunny';

import { serializeError } from '@/pipeline/rpc-peer';
import type { SpanRequest } from '@/pipeline/spans';
import { createSerialQueue } from '@/utils/serial-queue';

import { connectToRelay } from '../app-bridge';
import { writeOutput } from '../bridge-files';
import { createVideoFrame, type I420Picture } from './i420';
import { SpanRenderer } from './span-renderer';
import { createCanvasContext } from '../compositor/canvas';
import { Compositor } from '../compositor/compositor';
import { connectToSvgPort } from '../compositor/svg-rasterizer';

const PROGRESS_INTERVAL_FRAME_COUNT = 10;
const DISPLAY_INTERVAL_MS = 800;
const DISPLAY_SIZE = { width: 360, height: 640 } as const;

/** The first message to a worker has its two ports; each later one has a request and a reply port. */
export type WorkerMessage = { appPort: MessagePort; svgPort: MessagePort } | SpanRequest;

export type WorkerReply =
  | { type: 'progress'; fraction: number }
  | { type: 'picture'; bitmap: ImageBitmap }
  | { type: 'finished' }
  | { type: 'failed'; error: ReturnType<typeof serializeError> };

const enqueueSpan = createSerialQueue();
let renderer: SpanRenderer;
let displayedAtMs = -Infinity;

function createDisplayBitmap(picture: I420Picture): ImageBitmap {
  const context = createCanvasContext(DISPLAY_SIZE.width, DISPLAY_SIZE.height);
  const sample = new VideoSample(createVideoFrame(picture), { rotation: picture.rotation });
  sample.drawWithFit(context, { fit: 'fill' });
  sample.close();
  return context.canvas.transferToImageBitmap();
}

async function handleRequest(request: SpanRequest, replyPort: MessagePort): Promise<void> {
  const sendReply = (reply: WorkerReply, ...transfer: Transferable[]): void =>
    replyPort.postMessage(reply, transfer);

  function reportPicture(picture: I420Picture, frameIndex: number): void {
    if (frameIndex % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
      sendReply({ type: 'progress', fraction: frameIndex / request.job.frames.length });
    }
    const isDisplayed = request.workerIndex === 0 && !request.isBackground;
    if (!isDisplayed || performance.now() - displayedAtMs < DISPLAY_INTERVAL_MS) return;
    displayedAtMs = performance.now();
    const bitmap = createDisplayBitmap(picture);
    sendReply({ type: 'picture', bitmap }, bitmap);
  }

  try {
    // The next span starts while this one crosses the bridge.
    const bytes = await enqueueSpan(() => renderer.renderSpan(request, reportPicture));
    await writeOutput(request.outputId, bytes, request.isBackground ? { concurrency: 1 } : {});
    sendReply({ type: 'finished' });
  } catch (error) {
    sendReply({ type: 'failed', error: serializeError(error) });
  }
}

self.onmessage = ({ data, ports }: MessageEvent<WorkerMessage>): void => {
  if ('job' in data) return void handleRequest(data, ports[0]);
  connectToRelay(data.appPort);
  renderer = new SpanRenderer(new Compositor(connectToSvgPort(data.svgPort)));
};
