import { VideoSample } from 'mediabunny';

import { type Drawing, EMPTY_DRAWING, isMovingOverlay, needsDrawing } from '@/pipeline/scene';
import type { YuvSpace } from '@/pipeline/spans';

import { convertColorSpace } from './color-space';
import {
  applyColorTable,
  type ColorTable,
  createColorLattice,
  readColorTable,
} from './color-table';
import { type I420Format, type I420Picture, reorientPicture, ReusableBuffer } from './i420';
import { convertI420ToRgba } from './i420-to-rgba';
import { MovingLayer } from './moving-layer';
import { PictureFitter } from './picture-fitter';
import { ReadableCanvas } from './readable-canvas';
import { convertRgbaToI420 } from './rgba-to-i420';
import { reducePicture } from './scale-picture';
import { StillLayer } from './still-layer';
import type { Compositor } from '../compositor/compositor';
import { rotateSize, type Size } from '../effects/geometry';
import type { PixelSource } from '../effects/sources';

/** Returns `drawing` without what `PictureFitter` and a colour table apply. */
function removeFitAndFilter({ appearance, effects, ...drawing }: Drawing): Drawing {
  const { fit, cropPosition, rotation } = EMPTY_DRAWING.appearance;
  return {
    ...drawing,
    appearance: {
      ...appearance,
      cropPosition,
      rotation,
      ...(appearance.fit === 'cover' && { fit }),
    },
    effects: { ...effects, colorFilterId: null },
  };
}

/** Returns whether `drawing` only puts pictures over the source. */
function hasOnlyLayers({ appearance, effects, timeMs }: Drawing): boolean {
  return !needsDrawing({
    timeMs,
    appearance: { ...appearance, vignette: false },
    effects: { ...effects, frameId: null },
    overlays: [],
  });
}

/** Turns source pictures into an encoder's input. */
export class PictureRenderer {
  private readonly canvas = new ReadableCanvas(false);
  private readonly reductionBuffer = new ReusableBuffer();
  private readonly rotationBuffer = new ReusableBuffer();
  private readonly outputBuffer = new ReusableBuffer();
  private readonly fitter = new PictureFitter();
  private readonly colorTables = new Map<string, ColorTable>();
  private readonly stillLayer = new StillLayer();
  private stillLayerKey: string | null = null;
  private readonly movingLayer: MovingLayer;

  constructor(private readonly compositor: Compositor) {
    this.movingLayer = new MovingLayer(compositor);
  }

  /**
   * Returns `source` with `drawing` applied, in `format`. It is valid until the next call, and can
   * replace the samples of `source`.
   */
  async renderPicture(
    source: I420Picture | VideoSample,
    drawing: Drawing,
    format: I420Format,
  ): Promise<I420Picture> {
    const layers = removeFitAndFilter(drawing);
    if (source instanceof VideoSample || !hasOnlyLayers(layers)) {
      return this.drawPicture(source, drawing, format);
    }
    // Editing the planes takes a fraction of the time of converting each frame to RGB and back.
    const { colorSpace } = format;
    const { colorFilterId } = drawing.effects;
    const content = this.fitter.fitPicture(source, drawing.appearance, format);
    if (colorFilterId === null) convertColorSpace(content, colorSpace);
    else {
      const table = await this.loadColorTable(colorFilterId, source.colorSpace, colorSpace);
      applyColorTable(content, table);
    }
    const picture = this.fitter.addBars({ ...content, colorSpace }, format);
    // Only a vignette ends at the bars. Without one, clips of any shape share a measurement.
    const { width, height } = layers.appearance.vignette ? content : picture;
    await this.applyLayers(picture, layers, { width, height });
    return picture;
  }

  /** Everything below the lowest moving overlay is measured once, and the rest is drawn each time. */
  private async applyLayers(
    picture: I420Picture,
    layers: Drawing,
    contentSize: Size,
  ): Promise<void> {
    const { overlays, timeMs } = layers;
    const movingIndex = overlays.findIndex(isMovingOverlay);
    const stillCount = movingIndex < 0 ? overlays.length : movingIndex;
    const stillLayers = { ...layers, overlays: overlays.slice(0, stillCount), timeMs: 0 };
    if (needsDrawing(stillLayers)) {
      await this.loadStillLayer(stillLayers, picture, contentSize);
      this.stillLayer.applyLayer(picture);
    }
    await this.movingLayer.applyOverlays(picture, { overlays: overlays.slice(stillCount), timeMs });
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

  private async loadStillLayer(
    drawing: Drawing,
    format: I420Format,
    contentSize: Size,
  ): Promise<void> {
    const { width, height, rotation, colorSpace } = format;
    const key = JSON.stringify([drawing, width, height, rotation, colorSpace, contentSize]);
    if (key === this.stillLayerKey) return;
    this.stillLayerKey = null;
    await this.stillLayer.measureLayer(format, contentSize, (content) =>
      this.drawPicture(content, drawing, format),
    );
    this.stillLayerKey = key;
    this.releaseDrawingMemory();
  }

  /** The frames that follow a measurement usually need no canvas. */
  private releaseDrawingMemory(): void {
    this.canvas.releaseMemory();
    this.rotationBuffer.release();
    this.outputBuffer.release();
  }

  private async drawPicture(
    source: I420Picture | VideoSample,
    drawing: Drawing,
    format: I420Format,
  ): Promise<I420Picture> {
    const isSample = source instanceof VideoSample;
    const size = rotateSize(format, format.rotation);
    await this.canvas.setSize(size);
    const { context } = this.canvas;
    await this.compositor.drawScene(
      context,
      drawing,
      isSample ? source : this.createPixelSource(source),
    );
    const picture = this.outputBuffer.getPicture({ ...format, ...size, rotation: 0 });
    convertRgbaToI420(await this.canvas.readPixels(), picture);
    return reorientPicture(picture, format.rotation, this.rotationBuffer);
  }

  private createPixelSource(source: I420Picture): PixelSource {
    return {
      ...rotateSize(source, source.rotation),
      readPixels: (minScale) => {
        const reduced = reducePicture(source, minScale, this.reductionBuffer);
        const picture = reorientPicture(reduced, 0, this.rotationBuffer);
        const byteCount = 4 * picture.width * picture.height;
        const { buffer } = this.canvas.pixelBuffer.getBytes(byteCount);
        convertI420ToRgba(picture, new DataView(buffer));
        return new ImageData(new Uint8ClampedArray(buffer, 0, byteCount), picture.width);
      },
    };
  }
}
