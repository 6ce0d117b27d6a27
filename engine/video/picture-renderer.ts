import { VideoSample } from 'mediabunny';

import { type Drawing, needsDrawing } from '@/pipeline/scene';

import { convertI420ToRgba, convertRgbaToI420 } from './color-conversion';
import { type I420Format, type I420Picture, reorientPicture, ReusableBuffer } from './i420';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import type { Compositor } from '../compositor/compositor';
import type { Size } from '../effects/geometry';

const OPAQUE = { alpha: false };

interface CanvasPixels {
  pixels: Int32Array;
  isBgra: boolean;
}

function getUprightSize({ width, height, rotation }: I420Format): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

function differsOnlyInRotation(first: I420Format, second: I420Format): boolean {
  const [firstSize, secondSize] = [first, second].map(getUprightSize);
  return (
    firstSize.width === secondSize.width &&
    firstSize.height === secondSize.height &&
    first.colorSpace.matrix === second.colorSpace.matrix &&
    first.colorSpace.fullRange === second.colorSpace.fullRange
  );
}

/** Takes an eighth of the time of `getImageData`, and allocates nothing. */
async function readSnapshot(
  { canvas }: CanvasContext,
  buffer: ReusableBuffer,
): Promise<CanvasPixels | null> {
  const frame = new VideoFrame(canvas, { timestamp: 0 });
  try {
    const channelOrder = frame.format?.slice(0, 3);
    if (channelOrder !== 'RGB' && channelOrder !== 'BGR') return null;
    const bytes = buffer.getBytes(4 * canvas.width * canvas.height);
    await frame.copyTo(bytes);
    return { pixels: new Int32Array(bytes.buffer), isBgra: channelOrder === 'BGR' };
  } finally {
    frame.close();
  }
}

/** Checks the channel and row order of a snapshot, on a canvas of the size that is used. */
async function canReadSnapshots(context: CanvasContext, buffer: ReusableBuffer): Promise<boolean> {
  context.fillStyle = '#FF0000';
  context.fillRect(0, 1, 1, 1);
  const [result] = await Promise.allSettled([readSnapshot(context, buffer)]);
  if (result.status === 'rejected' || !result.value) return false;
  const { pixels, isBgra } = result.value;
  return (pixels[context.canvas.width] & 0xffffff) === (isBgra ? 0xff0000 : 0xff);
}

/** Turns source pictures into an encoder's input. */
export class PictureRenderer {
  private readonly context = createCanvasContext(1, 1, OPAQUE);
  private readonly rotationBuffer = new ReusableBuffer();
  private readonly pixelBuffer = new ReusableBuffer();
  private readonly outputBuffer = new ReusableBuffer();
  private usesSnapshots: boolean | undefined;

  constructor(private readonly compositor: Compositor) {}

  /** Returns `source` with `drawing` applied, in `format`. It is valid until the next call. */
  async renderPicture(
    source: I420Picture | VideoSample,
    drawing: Drawing,
    format: I420Format,
  ): Promise<I420Picture> {
    const isSample = source instanceof VideoSample;
    if (!isSample && !needsDrawing(drawing) && differsOnlyInRotation(source, format)) {
      return reorientPicture(source, format.rotation, this.rotationBuffer);
    }
    const { context } = this;
    const { width, height } = getUprightSize(format);
    resizeCanvas(context, width, height);
    this.usesSnapshots ??= await canReadSnapshots(context, this.pixelBuffer);
    await this.compositor.drawScene(context, drawing, isSample ? source : this.getPixels(source));

    const snapshot = this.usesSnapshots ? await readSnapshot(context, this.pixelBuffer) : null;
    const pixels =
      snapshot?.pixels ?? new Int32Array(context.getImageData(0, 0, width, height).data.buffer);
    const picture = this.outputBuffer.getPicture({ ...format, width, height, rotation: 0 });
    convertRgbaToI420(pixels, snapshot?.isBgra ?? false, picture);
    return reorientPicture(picture, format.rotation, this.rotationBuffer);
  }

  private getPixels(source: I420Picture): ImageData {
    const picture = reorientPicture(source, 0, this.rotationBuffer);
    const { buffer } = this.pixelBuffer.getBytes(4 * picture.width * picture.height);
    convertI420ToRgba(picture, new Int32Array(buffer));
    const bytes = new Uint8ClampedArray(buffer, 0, 4 * picture.width * picture.height);
    return new ImageData(bytes, picture.width);
  }
}
