import type { SpanFrame } from '@/pipeline/spans';

import { type I420Format, type I420Picture, ReusableBuffer } from './i420';
import { FrameInterpolator } from '../interpolation/frame-interpolator';

/** Returns the source picture at a time. It is valid until the next call. */
type ReadPicture = (sourceTimeMs: number) => Promise<I420Picture>;

interface PictureKey {
  fileId: string;
  sourceTimeMs: number;
}

/** Supplies the pictures of slow motion. It holds two source pictures, however long the clip is. */
export class InterpolatingReader {
  private readonly outputBuffer = new ReusableBuffer();
  /** `keys` names the interpolator's pictures, oldest first. */
  private pair: { interpolator: FrameInterpolator; format: I420Format; keys: PictureKey[] } | null =
    null;

  /** Returns the picture of `frame`, which is valid until the next call. */
  async getPicture(
    fileId: string,
    frame: SpanFrame,
    readPicture: ReadPicture,
  ): Promise<I420Picture> {
    const { sourceTimeMs, interpolation } = frame;
    const first = { fileId, sourceTimeMs };
    if (!interpolation) {
      // Reading it again would repeat its conversion, if its planes cannot be read.
      return (this.hasPicture(first, -1) && this.computePicture(1)) || readPicture(sourceTimeMs);
    }

    const second = { fileId, sourceTimeMs: interpolation.nextSourceTimeMs };
    if (!this.hasPicture(first, -2) || !this.hasPicture(second, -1)) {
      if (!this.hasPicture(first, -1)) this.addPicture(first, await readPicture(sourceTimeMs));
      this.addPicture(second, await readPicture(second.sourceTimeMs));
    }
    return this.computePicture(interpolation.fraction) ?? readPicture(second.sourceTimeMs);
  }

  /** Returns null unless the last two pictures have the same size. */
  private computePicture(fraction: number): I420Picture | null {
    if (this.pair?.keys.length !== 2) return null;
    const picture = this.outputBuffer.getPicture(this.pair.format);
    this.pair.interpolator.writePicture(fraction, picture.bytes);
    return picture;
  }

  private hasPicture({ fileId, sourceTimeMs }: PictureKey, index: number): boolean {
    const key = this.pair?.keys.at(index);
    return key?.fileId === fileId && key.sourceTimeMs === sourceTimeMs;
  }

  private addPicture(key: PictureKey, { bytes, ...format }: I420Picture): void {
    const { width, height } = format;
    const previous =
      this.pair?.format.width === width && this.pair.format.height === height ? this.pair : null;
    const interpolator = previous?.interpolator ?? new FrameInterpolator({ width, height });
    interpolator.addPicture(bytes);
    this.pair = { interpolator, format, keys: [...(previous?.keys.slice(-1) ?? []), key] };
  }
}
