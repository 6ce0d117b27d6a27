import { MAX_TOTAL_ANIMATION_BYTE_COUNT } from '@/pipeline/animated-image';
import type { OverlayPlan, VideoPlan } from '@/pipeline/plan';
import { createSerialQueue } from '@/utils/serial-queue';
import { BYTES_PER_MB } from '@/utils/units';

import type { CanvasContext } from './canvas';
import { ResourceCache } from './resource-cache';
import type { RasterizeSvg } from './svg-rasterizer';
import { drawPicture, type PictureScene } from '../effects/draw-picture';
import type { Rect, Size } from '../effects/geometry';
import type { SourcePicture } from '../effects/sources';
import { ArtworkLoader } from '../overlays/artwork-loader';
import { drawLayers, listLayers, type OverlayScene, uniteBounds } from '../overlays/draw-overlays';

/** The second term exceeds the canvases of a 1080x1920 scene with every effect. */
const MAX_CACHE_BYTE_COUNT = MAX_TOTAL_ANIMATION_BYTE_COUNT + 70 * BYTES_PER_MB;

/** Draws the preview and the export, at any 9:16 size, on the page or in a worker. */
export class Compositor {
  private readonly cache = new ResourceCache(MAX_CACHE_BYTE_COUNT);
  private readonly artworkLoader: ArtworkLoader;
  /** Drawing calls share canvases, so each waits for the previous one. */
  private readonly enqueue = createSerialQueue();

  constructor(rasterizeSvg: RasterizeSvg) {
    this.artworkLoader = new ArtworkLoader(this.cache, rasterizeSvg);
  }

  /** Loads the fonts and pictures of `plan` that are not cached, so that no scene waits for them. */
  async loadPlan({ overlays }: Pick<VideoPlan, 'overlays'>): Promise<void> {
    await this.artworkLoader.loadArtworks(overlays);
  }

  /**
   * Replaces every pixel of `context`, in several steps. `picture` is the scene's source frame,
   * which must stay open until the result settles.
   */
  drawScene(
    context: CanvasContext,
    scene: PictureScene & OverlayScene,
    picture: SourcePicture,
  ): Promise<void> {
    return this.enqueue(async () => {
      this.cache.startScene();
      const artworks = await this.artworkLoader.loadArtworks(scene.overlays);
      drawPicture(context, scene, picture, this.cache);
      await drawLayers(context, listLayers(scene, artworks, context.canvas), this.cache);
    });
  }

  /**
   * Draws only the overlays of `scene`, in the coordinates of an output of `outputSize`.
   * `prepareContext` gets the whole pixels that they touch. Returns those, or null for none.
   */
  drawOverlays(
    scene: OverlayScene,
    outputSize: Size,
    prepareContext: (bounds: Rect) => Promise<CanvasContext>,
  ): Promise<Rect | null> {
    return this.enqueue(async () => {
      this.cache.startScene();
      const artworks = await this.artworkLoader.loadArtworks(scene.overlays);
      const layers = listLayers(scene, artworks, outputSize);
      if (layers.length === 0) return null;
      const bounds = uniteBounds(layers);
      await drawLayers(await prepareContext(bounds), layers, this.cache);
      return bounds;
    });
  }

  /** Returns each overlay's unrotated size at scale 1, in reference pixels. */
  measureOverlays(overlays: readonly OverlayPlan[]): Promise<Size[]> {
    return this.artworkLoader.loadArtworks(overlays);
  }

  /** Draws the unrotated content of `overlay` at output time `timeMs` over a whole new canvas. */
  drawArtwork(context: CanvasContext, overlay: OverlayPlan, timeMs: number): Promise<void> {
    return this.enqueue(async () => {
      this.cache.startScene();
      const [artwork] = await this.artworkLoader.loadArtworks([overlay]);
      context.scale(context.canvas.width / artwork.width, context.canvas.height / artwork.height);
      await artwork.drawContent(context, timeMs - overlay.startMs, overlay.id);
    });
  }

  /** Releases all canvases and fonts once the pending drawing calls have settled. */
  dispose(): void {
    void this.enqueue(async () => {
      this.cache.dispose();
      this.artworkLoader.dispose();
    });
  }
}
