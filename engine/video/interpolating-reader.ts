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

  /** Returns the picture of `frame` in this reader's own buffer. It is valid until the next call. */
  async getPicture(
    fileId: string,
    frame: SpanFrame,
    readPicture: ReadPicture,
  ): Promise<I420Picture> {
    const { interpolation } = frame;
    const keys = [
      frame.sourceTimeMs,
      ...(interpolation ? [interpolation.nextSourceTimeMs] : []),
    ].map((sourceTimeMs) => ({ fileId, sourceTimeMs }));
    if (!keys.every((key, index) => this.hasPicture(key, index - keys.length))) {
      for (const key of keys) {
        if (!this.hasPicture(key, -1)) this.addPicture(key, await readPicture(key.sourceTimeMs));
      }
    }
    if (!this.pair) throw new Error(`No picture was read for sourceTimeMs ${frame.sourceTimeMs}`);

    const { interpolator, format } = this.pair;
    const picture = this.outputBuffer.getPicture(format);
    // Two pictures of different sizes have no motion between them.
    if (interpolation && this.pair.keys.length === 2) {
      interpolator.writePicture(interpolation.fraction, picture.bytes);
    } else {
      picture.bytes.set(interpolator.lastPicture);
    }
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
