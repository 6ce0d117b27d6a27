import { blendImage } from './blend-image';
import { getStoredRect, type I420Format, type I420Picture } from './i420';
import { ReadableCanvas } from './readable-canvas';
import type { CanvasContext } from '../compositor/canvas';
import type { Compositor } from '../compositor/compositor';
import { FULL_TURN, type Rect, rotateSize } from '../effects/geometry';
import type { OverlayScene } from '../overlays/draw-overlays';

function expandToChromaSamples({ x, y, width, height }: Rect): Rect {
  return {
    x: x & ~1,
    y: y & ~1,
    width: (width + (x & 1) + 1) & ~1,
    height: (height + (y & 1) + 1) & ~1,
  };
}

/** Draws overlays for each frame on a transparent canvas, and changes only the samples below them. */
export class MovingLayer {
  private readonly canvas = new ReadableCanvas(true);

  constructor(private readonly compositor: Compositor) {}

  async applyOverlays(picture: I420Picture, scene: OverlayScene): Promise<void> {
    if (scene.overlays.length === 0) return;
    const drawnBounds = await this.compositor.drawOverlays(
      scene,
      rotateSize(picture, picture.rotation),
      (bounds) => this.prepareContext(expandToChromaSamples(bounds), picture),
    );
    if (!drawnBounds) return;
    const origin = getStoredRect(expandToChromaSamples(drawnBounds), picture);
    blendImage(await this.canvas.readPixels(), picture, origin);
  }

  /** Returns a transparent context that holds `bounds` of the upright picture, as `format` stores it. */
  private async prepareContext(bounds: Rect, format: I420Format): Promise<CanvasContext> {
    const { width, height } = rotateSize(bounds, format.rotation);
    await this.canvas.setSize({ width, height });

    const { context } = this.canvas;
    context.resetTransform();
    context.clearRect(0, 0, width, height);
    context.translate(width / 2, height / 2);
    context.rotate((-format.rotation * FULL_TURN) / 360);
    context.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
    return context;
  }
}
