/** The entry of a worker that renders spans. It is bundled apart from the page. */
import { expose, transfer } from 'comlink';

import { setAppLink } from '../app-bridge';
import { type I420Picture, reorientPicture, resamplePicture, ReusableBuffer } from './i420';
import { convertI420ToRgba } from './i420-to-rgba';
import { SpanRenderer } from './span-renderer';
import { type PageApi, registerErrorTransfer, type WorkerApi } from './worker-protocol';
import { Compositor } from '../compositor/compositor';
import { rotateSize } from '../effects/geometry';

const PROGRESS_INTERVAL_FRAME_COUNT = 10;
const DISPLAY_INTERVAL_MS = 1000;
const DISPLAY_SIZE = { width: 360, height: 640 } as const;

let page: PageApi;
let renderer: SpanRenderer;
let displayedAtMs = -Infinity;

/** Drawing a whole frame instead would take 25 ms, and fill the browser's image cache. */
function displayPicture(picture: I420Picture): void {
  if (performance.now() - displayedAtMs < DISPLAY_INTERVAL_MS) return;
  displayedAtMs = performance.now();
  const { width, height } = DISPLAY_SIZE;
  const size = rotateSize(DISPLAY_SIZE, picture.rotation);
  const upright = reorientPicture(resamplePicture(picture, size), 0, new ReusableBuffer());
  const image = new ImageData(width, height);
  convertI420ToRgba(upright, new DataView(image.data.buffer));
  page.displayImage(transfer(image, [image.data.buffer]));
}

registerErrorTransfer();
expose({
  connectToPage(pageApi) {
    page = pageApi;
    setAppLink(page);
    renderer = new SpanRenderer(new Compositor(page.rasterizeSvg));
  },
  checkEncoder: (encoding) => renderer.checkEncoder(encoding),
  preloadSource: (range) => renderer.preloadSource(range),
  async renderSpan(request, onProgress) {
    const { job, workerIndex, isBackground } = request;
    const bytes = await renderer.renderSpan(request, (picture, frameIndex) => {
      if (frameIndex % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
        onProgress(frameIndex / job.frames.length);
      }
      if (workerIndex === 0 && !isBackground) displayPicture(picture);
    });
    return transfer(bytes, [bytes.buffer]);
  },
} satisfies WorkerApi);
