import { blendImage } from './blend-image';
import { getStoredRect, type I420Picture } from './i420';
import { ReadableCanvas } from './readable-canvas';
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
    const outputSize = rotateSize(picture, picture.rotation);
    const visibleBounds = await this.compositor.getOverlayBounds(scene, outputSize);
    if (!visibleBounds) return;
    const bounds = expandToChromaSamples(visibleBounds);
    const storedBounds = getStoredRect(bounds, picture);
    const { width, height } = storedBounds;
    await this.canvas.setSize(storedBounds);

    const { context } = this.canvas;
    context.resetTransform();
    context.clearRect(0, 0, width, height);
    context.translate(width / 2, height / 2);
    context.rotate((-picture.rotation * FULL_TURN) / 360);
    context.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
    await this.compositor.drawOverlays(context, scene, outputSize);
    blendImage(await this.canvas.readPixels(), picture, storedBounds);
  }
}
