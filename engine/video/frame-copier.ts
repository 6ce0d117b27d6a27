import { VideoSample } from 'mediabunny';

import { FULL_HD_SIZE } from '@/pipeline/plan';

import type { PixelRequest, PixelResponse } from './pixel-worker';

/** The bundle of pixel-worker.ts, which the engine's build defines. */
declare const PIXEL_WORKER_SCRIPT: string;

const MAX_BYTE_COUNT = 4 * FULL_HD_SIZE.width * FULL_HD_SIZE.height;

function canConvertFrame(frame: VideoFrame): boolean {
  const byteCount = 4 * frame.displayWidth * frame.displayHeight;
  // The size differs for non-square pixels, and in a browser that ignores the requested format.
  return (
    frame.format === 'I420' &&
    byteCount <= MAX_BYTE_COUNT &&
    frame.allocationSize({ format: 'RGBA' }) === byteCount
  );
}

function startWorker(): Worker {
  const url = URL.createObjectURL(new Blob([PIXEL_WORKER_SCRIPT], { type: 'text/javascript' }));
  const worker = new Worker(url);
  worker.addEventListener('message', () => URL.revokeObjectURL(url), { once: true });
  return worker;
}

/**
 * Moves software-decoded frames to and from the canvas through reused buffers. By default,
 * Chromium allocates several 8 MB bitmaps per frame on the main thread, which costs more than
 * decoding it. Frames from a hardware decoder are not copied, so that they stay on the GPU.
 */
export class FrameCopier {
  private readonly idleWorkers: Worker[] = [];
  private readonly freeBuffers: ArrayBuffer[] = [];

  /** Returns the upright pixels of `sample`, or null to draw it directly. */
  async readPixels(sample: VideoSample): Promise<ImageData | null> {
    const { rotation, flip, displayWidth, displayHeight } = sample;
    const frame = sample.toVideoFrame();
    if (flip || !canConvertFrame(frame)) {
      frame.close();
      return null;
    }
    const worker = this.idleWorkers.pop() ?? startWorker();
    const request: PixelRequest = { frame, rotation, buffer: this.takeBuffer() };
    const buffer = await new Promise<PixelResponse>((resolve, reject) => {
      worker.onmessage = ({ data }) => {
        this.idleWorkers.push(worker);
        resolve(data);
      };
      worker.onerror = ({ message }) => reject(new Error(`The pixel worker failed: ${message}`));
      worker.postMessage(request, [frame, request.buffer]);
    });
    if (!buffer) return null;
    return new ImageData(
      new Uint8ClampedArray(buffer, 0, 4 * displayWidth * displayHeight),
      displayWidth,
    );
  }

  /**
   * Closes `snapshot` and returns a copy, so that its canvas can be drawn again in place. The
   * buffer of `drawnPixels` is reused, for this copy and for a later frame.
   */
  async detachSnapshot(snapshot: VideoSample, drawnPixels: ImageData): Promise<VideoSample> {
    const { buffer } = drawnPixels.data;
    const frame = snapshot.toVideoFrame();
    const { format, codedWidth, codedHeight, timestamp } = frame;
    const duration = snapshot.microsecondDuration;
    snapshot.close();
    if (format === null) return new VideoSample(frame);
    await frame.copyTo(buffer).finally(() => frame.close());
    this.freeBuffers.push(buffer);
    return new VideoSample(
      new VideoFrame(buffer, { format, codedWidth, codedHeight, timestamp, duration }),
    );
  }

  /** Call it once every `readPixels` call has settled. */
  close(): void {
    this.idleWorkers.forEach((worker) => worker.terminate());
  }

  private takeBuffer(): ArrayBuffer {
    return this.freeBuffers.pop() ?? new ArrayBuffer(MAX_BYTE_COUNT);
  }
}
