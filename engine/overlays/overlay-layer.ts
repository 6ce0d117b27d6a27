import { isOverlayVisible } from '@/domain/overlay-rules';
import type { OverlayPlan } from '@/render/plan';

import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import { type Artwork, REFERENCE_SIZE, type Size } from './artwork';
import { loadArtworks } from './load-artworks';

/** Static overlays beyond this many raster pixels, of 4 bytes each, are drawn on every frame. */
const MAX_RASTER_PIXEL_COUNT = 16_000_000;

interface LoadedOverlay {
  overlay: OverlayPlan;
  artwork: Artwork;
  /** Equal for overlays that draw the same pixels. */
  key: string;
}

interface Bounds extends Size {
  left: number;
  top: number;
}

/** A static overlay at its final scale and rotation, which each frame copies without resampling. */
interface Raster extends Bounds {
  context: CanvasContext;
}

/** The rasters of the layer that drew last, by key. The next layer takes over those it shares. */
const rasters = new Map<string, Raster>();
let rasterOwner: { layer: readonly LoadedOverlay[]; canvasWidth: number } | null = null;

function getPixelScale({ scale }: OverlayPlan, canvas: Size): number {
  return (scale * canvas.width) / REFERENCE_SIZE.width;
}

function drawTransformed(
  context: CanvasContext,
  { overlay, artwork }: LoadedOverlay,
  canvas: Size,
  timeMs: number,
): void {
  const pixelScale = getPixelScale(overlay, canvas);
  context.save();
  context.translate(overlay.x * canvas.width, overlay.y * canvas.height);
  context.rotate(overlay.rotation);
  context.scale(pixelScale, pixelScale);
  context.translate(-artwork.width / 2, -artwork.height / 2);
  artwork.drawContent(context, timeMs - overlay.startMs);
  context.restore();
}

/** Returns the whole pixels of `canvas` that the overlay's rotated box touches. */
function computeBounds({ overlay, artwork }: LoadedOverlay, canvas: Size): Bounds {
  const halfScale = getPixelScale(overlay, canvas) / 2;
  const cosine = Math.abs(Math.cos(overlay.rotation));
  const sine = Math.abs(Math.sin(overlay.rotation));
  const extentX = halfScale * (artwork.width * cosine + artwork.height * sine);
  const extentY = halfScale * (artwork.width * sine + artwork.height * cosine);
  const left = Math.max(0, Math.floor(overlay.x * canvas.width - extentX));
  const top = Math.max(0, Math.floor(overlay.y * canvas.height - extentY));
  const right = Math.min(canvas.width, Math.ceil(overlay.x * canvas.width + extentX));
  const bottom = Math.min(canvas.height, Math.ceil(overlay.y * canvas.height + extentY));
  return { left, top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

function updateRasters(layer: readonly LoadedOverlay[], canvas: Size): void {
  const isSameSize = rasterOwner?.canvasWidth === canvas.width;
  if (isSameSize && rasterOwner?.layer === layer) return;
  rasterOwner = { layer, canvasWidth: canvas.width };

  let pixelCount = 0;
  for (const [key, raster] of rasters) {
    if (isSameSize && layer.some((loaded) => loaded.key === key)) {
      pixelCount += raster.width * raster.height;
    } else {
      // WebKit counts a canvas against its memory limit until it is collected or resized.
      resizeCanvas(raster.context, 0, 0);
      rasters.delete(key);
    }
  }
  for (const loaded of layer) {
    if (!loaded.artwork.isStatic || rasters.has(loaded.key)) continue;
    const bounds = computeBounds(loaded, canvas);
    const area = bounds.width * bounds.height;
    if (area === 0 || pixelCount + area > MAX_RASTER_PIXEL_COUNT) continue;
    pixelCount += area;
    const context = createCanvasContext(bounds.width, bounds.height);
    context.translate(-bounds.left, -bounds.top);
    drawTransformed(context, loaded, canvas, loaded.overlay.startMs);
    rasters.set(loaded.key, { ...bounds, context });
  }
}

/** Loads `overlays`, and returns a function that draws those visible at `timeMs`, in order. */
export async function createOverlayLayer(
  overlays: readonly OverlayPlan[],
): Promise<(context: CanvasContext, timeMs: number) => void> {
  const artworks = await loadArtworks(overlays);
  const layer = overlays.map((overlay, index): LoadedOverlay => {
    const { id, startMs, endMs, z, ...appearance } = overlay;
    return { overlay, artwork: artworks[index], key: JSON.stringify(appearance) };
  });
  return (context, timeMs) => {
    updateRasters(layer, context.canvas);
    for (const loaded of layer) {
      if (!isOverlayVisible(loaded.overlay, timeMs)) continue;
      const raster = rasters.get(loaded.key);
      if (raster) context.drawImage(raster.context.canvas, raster.left, raster.top);
      else drawTransformed(context, loaded, context.canvas, timeMs);
    }
  };
}
