import { VideoSample } from 'mediabunny';

import { type Drawing, EMPTY_DRAWING, isMovingOverlay, needsDrawing } from '@/pipeline/scene';
import type { YuvSpace } from '@/pipeline/spans';

import { convertI420ToRgba, convertRgbaToI420 } from './color-conversion';
import {
  applyColorTable,
  type ColorTable,
  createColorLattice,
  readColorTable,
} from './color-table';
import { type I420Format, type I420Picture, reorientPicture, ReusableBuffer } from './i420';
import { StillLayer } from './still-layer';
import {
  type CanvasContext,
  createCanvasContext,
  releaseCanvas,
  resizeCanvas,
} from '../compositor/canvas';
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

/** Returns whether the pixels stay in place, with at most a colour filter and still layers. */
function canEditPlanes(source: I420Format, drawing: Drawing, format: I420Format): boolean {
  const [sourceSize, size] = [source, format].map(getUprightSize);
  const hasEqualColorSpace =
    source.colorSpace.matrix === format.colorSpace.matrix &&
    source.colorSpace.fullRange === format.colorSpace.fullRange;
  return (
    sourceSize.width === size.width &&
    sourceSize.height === size.height &&
    // A colour table also converts the colour space, but less exactly than unfiltered frames need.
    (hasEqualColorSpace || drawing.effects.colorFilterId !== null) &&
    !needsDrawing({
      ...drawing,
      appearance: { ...drawing.appearance, vignette: false },
      effects: { ...drawing.effects, colorFilterId: null, frameId: null },
      overlays: drawing.overlays.filter(isMovingOverlay),
    })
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
  private readonly colorTables = new Map<string, ColorTable>();
  private readonly layer = new StillLayer();
  private layerKey: string | null = null;
  private usesSnapshots: boolean | undefined;

  constructor(private readonly compositor: Compositor) {}

  /**
   * Returns `source` with `drawing` applied, in `format`. It is valid until the next call, and can
   * replace the samples of `source`.
   */
  async renderPicture(
    source: I420Picture | VideoSample,
    drawing: Drawing,
    format: I420Format,
  ): Promise<I420Picture> {
    if (source instanceof VideoSample || !canEditPlanes(source, drawing, format)) {
      return this.drawPicture(source, drawing, format);
    }
    // The compositor draws a few samples, and what it does to them is applied to the planes. That
    // takes about half the time of converting each frame to RGB and back.
    const { colorFilterId } = drawing.effects;
    const table =
      colorFilterId &&
      (await this.loadColorTable(colorFilterId, source.colorSpace, format.colorSpace));
    const effects = { ...drawing.effects, colorFilterId: null };
    const layer = await this.loadLayer({ ...drawing, effects, timeMs: 0 }, format);
    const { bytes } = reorientPicture(source, format.rotation, this.rotationBuffer);
    const picture = { ...format, bytes };
    if (table) applyColorTable(picture, table);
    layer?.applyLayer(picture);
    return picture;
  }

  private async loadColorTable(
    colorFilterId: string,
    from: YuvSpace,
    to: YuvSpace,
  ): Promise<ColorTable> {
    const key = JSON.stringify([colorFilterId, from, to]);
    let table = this.colorTables.get(key);
    if (!table) {
      const lattice = createColorLattice(from);
      const drawing = { ...EMPTY_DRAWING, effects: { ...EMPTY_DRAWING.effects, colorFilterId } };
      table = readColorTable(
        await this.drawPicture(lattice, drawing, { ...lattice, colorSpace: to }),
      );
      this.colorTables.set(key, table);
      this.releaseDrawingMemory();
    }
    return table;
  }

  /** Returns null if `drawing` is empty. */
  private async loadLayer(drawing: Drawing, format: I420Format): Promise<StillLayer | null> {
    if (!needsDrawing(drawing)) return null;
    const { width, height, rotation, colorSpace } = format;
    const key = JSON.stringify([drawing, width, height, rotation, colorSpace]);
    if (key !== this.layerKey) {
      this.layerKey = null;
      await this.layer.measureLayer(format, (picture) =>
        this.drawPicture(picture, drawing, format),
      );
      this.layerKey = key;
      this.releaseDrawingMemory();
    }
    return this.layer;
  }

  /** The frames that follow a measurement usually need no canvas. */
  private releaseDrawingMemory(): void {
    releaseCanvas(this.context);
    this.pixelBuffer.release();
    this.outputBuffer.release();
  }

  private async drawPicture(
    source: I420Picture | VideoSample,
    drawing: Drawing,
    format: I420Format,
  ): Promise<I420Picture> {
    const isSample = source instanceof VideoSample;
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
    convertI420ToRgba(picture, new DataView(buffer));
    const bytes = new Uint8ClampedArray(buffer, 0, 4 * picture.width * picture.height);
    return new ImageData(bytes, picture.width);
  }
}
