import type { VideoSample } from 'mediabunny';

import type { EncoderSettings, YuvMatrix } from '@/pipeline/spans';

import { type I420Picture, MIN_PICTURE_SIZE, ReusableBuffer } from './i420';

/** Copies decoded frames into one reused I420 picture. */
export class PlaneReader {
  private readonly pictureBuffer = new ReusableBuffer();
  private readonly chromaBuffer = new ReusableBuffer();

  /** Returns the planes of `sample`, or `sample` itself if the browser must convert its colours. */
  async readPicture(
    sample: VideoSample,
    matrix: YuvMatrix | null,
    { canReadPlanes }: EncoderSettings,
  ): Promise<I420Picture | VideoSample> {
    if (!canReadPlanes || matrix === null) return sample;
    return (await this.readPlanes(sample, matrix)) ?? sample;
  }

  /**
   * Returns the stored planes of `sample`, which are valid until the next call. Returns null if
   * only the browser can draw it: RGB, more than 8 bits, mirrored, or with non-square pixels.
   */
  async readPlanes(sample: VideoSample, matrix: YuvMatrix): Promise<I420Picture | null> {
    const { format, rotation, visibleRect, squarePixelWidth, squarePixelHeight } = sample;
    const { width, height } = visibleRect;
    const isReadable =
      (format === 'I420' || format === 'NV12') &&
      !sample.flip &&
      width === squarePixelWidth &&
      height === squarePixelHeight &&
      [width, height].every((size) => size >= MIN_PICTURE_SIZE && size % 2 === 0);
    if (!isReadable) return null;

    // A decoder may change the range, and then says so.
    const colorSpace = { matrix, fullRange: sample.colorSpace.fullRange ?? false };
    const picture = this.pictureBuffer.getPicture({ width, height, rotation, colorSpace });
    const frame = sample.toVideoFrame();
    await frame.copyTo(picture.bytes).finally(() => frame.close());
    if (format === 'NV12') this.deinterleaveChroma(picture.bytes.subarray(width * height));
    return picture;
  }

  private deinterleaveChroma(chroma: Uint8Array): void {
    const vPlane = this.chromaBuffer.getBytes(chroma.length / 2);
    for (let index = 0; index < vPlane.length; index++) {
      vPlane[index] = chroma[2 * index + 1];
      chroma[index] = chroma[2 * index];
    }
    chroma.set(vPlane, vPlane.length);
  }
}
