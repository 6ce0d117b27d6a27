import type { OverlayPlan } from '@/pipeline/plan';
import type { Scene } from '@/pipeline/scene';

import { type Artwork, REFERENCE_SIZE } from './artwork';
import { loadArtworks } from './load-artworks';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import type { Size } from '../effects/geometry';

/** Overlays beyond this many raster pixels, of 4 bytes each, are resampled on every frame. */
const MAX_RASTER_PIXEL_COUNT = 24_000_000;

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

/** An overlay at its final scale and rotation, which is copied without resampling. */
interface Raster extends Bounds {
  /** By the artwork's frame index. Each is drawn when it is first shown. */
  frames: Map<number, CanvasContext>;
  /** Summed over all of the artwork's frames. */
  pixelCount: number;
}

/** The rasters of the layer that drew last, by key. The next layer reuses those it shares. */
const rasters = new Map<string, Raster>();
let rasterOwner: { layer: readonly LoadedOverlay[]; canvasWidth: number } | null = null;

function countFrames({ artwork }: LoadedOverlay): number {
  return artwork.frames?.count ?? 0;
}

function getPixelScale({ scale }: OverlayPlan, canvas: Size): number {
  return (scale * canvas.width) / REFERENCE_SIZE.width;
}

function drawTransformed(
  context: CanvasContext,
  { overlay, artwork }: LoadedOverlay,
  canvas: Size,
  elapsedMs: number,
): void {
  const pixelScale = getPixelScale(overlay, canvas);
  context.save();
  context.translate(overlay.x * canvas.width, overlay.y * canvas.height);
  context.rotate(overlay.rotation);
  context.scale(pixelScale, pixelScale);
  context.translate(-artwork.width / 2, -artwork.height / 2);
  artwork.drawContent(context, elapsedMs);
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

  let totalPixelCount = 0;
  for (const [key, raster] of rasters) {
    if (isSameSize && layer.some((loaded) => loaded.key === key)) {
      totalPixelCount += raster.pixelCount;
    } else {
      // WebKit counts a canvas against its memory limit until it is collected or resized.
      raster.frames.forEach((frame) => resizeCanvas(frame, 0, 0));
      rasters.delete(key);
    }
  }
  // The fewer frames an overlay has, the more drawing each pixel of its raster saves.
  const candidates = [...layer].sort((first, second) => countFrames(first) - countFrames(second));
  for (const loaded of candidates) {
    if (rasters.has(loaded.key)) continue;
    const bounds = computeBounds(loaded, canvas);
    const pixelCount = bounds.width * bounds.height * countFrames(loaded);
    if (pixelCount === 0 || totalPixelCount + pixelCount > MAX_RASTER_PIXEL_COUNT) continue;
    totalPixelCount += pixelCount;
    rasters.set(loaded.key, { ...bounds, pixelCount, frames: new Map() });
  }
}

function drawOverlay(context: CanvasContext, loaded: LoadedOverlay, timeMs: number): void {
  const elapsedMs = timeMs - loaded.overlay.startMs;
  const raster = rasters.get(loaded.key);
  const frameIndex = loaded.artwork.frames?.getIndex(elapsedMs);
  if (!raster || frameIndex === undefined) {
    return drawTransformed(context, loaded, context.canvas, elapsedMs);
  }
  let frame = raster.frames.get(frameIndex);
  if (!frame) {
    frame = createCanvasContext(raster.width, raster.height);
    frame.translate(-raster.left, -raster.top);
    drawTransformed(frame, loaded, context.canvas, elapsedMs);
    raster.frames.set(frameIndex, frame);
  }
  context.drawImage(frame.canvas, raster.left, raster.top);
}

/** Loads `overlays`, and returns a function that draws those of a scene, in order. */
export async function createOverlayLayer(
  overlays: readonly OverlayPlan[],
): Promise<(context: CanvasContext, scene: Scene) => void> {
  const artworks = await loadArtworks(overlays);
  const layer = overlays.map((overlay, index): LoadedOverlay => {
    const { id, startMs, endMs, ...appearance } = overlay;
    return { overlay, artwork: artworks[index], key: JSON.stringify(appearance) };
  });
  return (context, scene) => {
    updateRasters(layer, context.canvas);
    for (const loaded of layer) {
      if (scene.overlays.includes(loaded.overlay)) drawOverlay(context, loaded, scene.timeMs);
    }
  };
}
