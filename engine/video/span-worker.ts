/** The entry of a worker that renders spans. It is bundled apart from the page. */
import { serializeError } from '@/pipeline/rpc-peer';
import type { SpanRequest } from '@/pipeline/spans';

import { connectToRelay } from '../app-bridge';
import { writeOutput } from '../bridge-files';
import { convertI420ToRgba } from './color-conversion';
import { type I420Picture, reorientPicture, resamplePicture, ReusableBuffer } from './i420';
import { SpanRenderer } from './span-renderer';
import { Compositor } from '../compositor/compositor';
import { connectToSvgPort } from '../compositor/svg-rasterizer';

const PROGRESS_INTERVAL_FRAME_COUNT = 10;
const DISPLAY_INTERVAL_MS = 400;
const DISPLAY_SIZE = { width: 360, height: 640 } as const;

/** The first message to a worker has its two ports; each later one has a request and a reply port. */
export type WorkerMessage = { appPort: MessagePort; svgPort: MessagePort } | SpanRequest;

export type WorkerReply =
  | { type: 'progress'; fraction: number }
  | { type: 'picture'; image: ImageData }
  | { type: 'finished' }
  | { type: 'failed'; error: ReturnType<typeof serializeError> };

let renderer: SpanRenderer;
let displayedAtMs = -Infinity;

/** Drawing a whole frame instead would take 25 ms, and fill the browser's image cache. */
function createDisplayImage(picture: I420Picture): ImageData {
  const { width, height } = DISPLAY_SIZE;
  const size = picture.rotation % 180 === 0 ? DISPLAY_SIZE : { width: height, height: width };
  const upright = reorientPicture(resamplePicture(picture, size), 0, new ReusableBuffer());
  const image = new ImageData(width, height);
  convertI420ToRgba(upright, new DataView(image.data.buffer));
  return image;
}

async function handleRequest(request: SpanRequest, replyPort: MessagePort): Promise<void> {
  const sendReply = (reply: WorkerReply): void => replyPort.postMessage(reply);

  function reportPicture(picture: I420Picture, frameIndex: number): void {
    if (frameIndex % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
      sendReply({ type: 'progress', fraction: frameIndex / request.job.frames.length });
    }
    const isDisplayed = request.workerIndex === 0 && !request.isBackground;
    if (!isDisplayed || performance.now() - displayedAtMs < DISPLAY_INTERVAL_MS) return;
    displayedAtMs = performance.now();
    sendReply({ type: 'picture', image: createDisplayImage(picture) });
  }

  try {
    await writeOutput(request.outputId, await renderer.renderSpan(request, reportPicture));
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
