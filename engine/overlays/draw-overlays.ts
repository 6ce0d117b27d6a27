import type { OverlayPlan } from '@/pipeline/plan';
import type { Scene } from '@/pipeline/scene';

import { type Artwork, type FrameSequence, REFERENCE_SIZE, SINGLE_FRAME } from './artwork';
import { getArtworkKey } from './artwork-loader';
import { type CanvasContext, createCanvasContext } from '../compositor/canvas';
import { cropRaster, type Raster } from '../compositor/raster';
import type { RasterType, ResourceCache } from '../compositor/resource-cache';
import type { Rect, Size } from '../effects/geometry';

export type OverlayScene = Pick<Scene, 'overlays' | 'timeMs'>;

/** One overlay, or several consecutive still ones. */
interface Layer {
  /** Equal for layers that draw the same pixels. */
  key: string;
  /** The whole pixels of the output that it touches. */
  bounds: Rect;
  frames: FrameSequence | null;
  rasterType: RasterType;
  elapsedMs: number;
  /** Draws in the coordinates of the output. */
  drawContent(context: CanvasContext, elapsedMs: number): Promise<void>;
}

function createBounds(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

export function uniteBounds(layers: readonly Layer[]): Rect {
  const rects = layers.map(({ bounds }) => bounds);
  return createBounds(
    Math.min(...rects.map(({ x }) => x)),
    Math.min(...rects.map(({ y }) => y)),
    Math.max(...rects.map(({ x, width }) => x + width)),
    Math.max(...rects.map(({ y, height }) => y + height)),
  );
}

function countPixels({ bounds }: Layer): number {
  return bounds.width * bounds.height;
}

function createLayer(overlay: OverlayPlan, artwork: Artwork, output: Size, timeMs: number): Layer {
  const { rotation } = overlay;
  const { width, height, frames } = artwork;
  const [x, y] = [overlay.x * output.width, overlay.y * output.height];
  const scale = (overlay.scale * output.width) / REFERENCE_SIZE.width;
  const [cosine, sine] = [Math.abs(Math.cos(rotation)), Math.abs(Math.sin(rotation))];
  const extentX = (scale * (width * cosine + height * sine)) / 2;
  const extentY = (scale * (width * sine + height * cosine)) / 2;
  return {
    key: [getArtworkKey(overlay), x, y, scale, rotation, output.width].join(' '),
    bounds: createBounds(
      Math.max(0, Math.floor(x - extentX)),
      Math.max(0, Math.floor(y - extentY)),
      Math.min(output.width, Math.ceil(x + extentX)),
      Math.min(output.height, Math.ceil(y + extentY)),
    ),
    frames,
    rasterType: frames?.startTimesMs.length === 1 ? 'stillRaster' : 'animationRaster',
    elapsedMs: timeMs - overlay.startMs,
    async drawContent(context, elapsedMs) {
      context.save();
      context.translate(x, y);
      context.rotate(rotation);
      context.scale(scale, scale);
      context.translate(-width / 2, -height / 2);
      try {
        await artwork.drawContent(context, elapsedMs, overlay.id);
      } finally {
        context.restore();
      }
    },
  };
}

/** Copies the layer from a raster at its final scale and rotation, if the cache has room for one. */
async function drawLayer(
  context: CanvasContext,
  { key, bounds, frames, rasterType, elapsedMs, drawContent }: Layer,
  cache: ResourceCache,
): Promise<void> {
  const rasters =
    frames && cache.reserveRaster(key, rasterType, bounds, frames.startTimesMs.length);
  if (!rasters) return drawContent(context, elapsedMs);

  const getRaster = async (index: number): Promise<Raster> => {
    let raster = rasters.get(index);
    if (!raster) {
      const { x, y, width, height } = bounds;
      raster = { context: createCanvasContext(width, height), x, y };
      raster.context.translate(-x, -y);
      await drawContent(raster.context, frames.startTimesMs[index]);
      // Margins are about half of the memory of a GIF that has a transparent background.
      if (rasterType === 'animationRaster') cropRaster(raster);
      rasters.set(index, raster);
    }
    return raster;
  };

  const frameIndex = frames.getIndex(elapsedMs);
  // A step backwards decodes the earlier frames again. They are kept, so that the next does not.
  if (!rasters.has(frameIndex) && frameIndex < Math.max(...rasters.keys())) {
    for (let index = 0; index < frameIndex; index++) await getRaster(index);
  }
  const raster = await getRaster(frameIndex);
  context.drawImage(raster.context.canvas, raster.x, raster.y);
}

/** Returns one layer in place of the still `layers`, if copying it costs less than copying them. */
function mergeLayers(layers: Layer[], cache: ResourceCache): Layer[] {
  if (layers.length < 2) return layers;
  const merged: Layer = {
    key: layers.map(({ key }) => key).join('\n'),
    bounds: uniteBounds(layers),
    frames: SINGLE_FRAME,
    rasterType: 'mergedRaster',
    elapsedMs: 0,
    async drawContent(context) {
      for (const layer of layers) await drawLayer(context, layer, cache);
    },
  };
  const separatePixelCount = layers.reduce((sum, layer) => sum + countPixels(layer), 0);
  return countPixels(merged) < separatePixelCount ? [merged] : layers;
}

/** Returns the layers of the overlays that touch `output`. `artworks` has one entry for each. */
export function listLayers(
  { overlays, timeMs }: OverlayScene,
  artworks: readonly Artwork[],
  output: Size,
): Layer[] {
  return overlays
    .map((overlay, index) => createLayer(overlay, artworks[index], output, timeMs))
    .filter((layer) => countPixels(layer) > 0);
}

/** Draws `overlayLayers` in order, in the coordinates of the output. */
export async function drawLayers(
  context: CanvasContext,
  overlayLayers: readonly Layer[],
  cache: ResourceCache,
): Promise<void> {
  const layers: Layer[] = [];
  const stillLayers: Layer[] = [];
  for (const layer of overlayLayers) {
    if (layer.rasterType === 'stillRaster') stillLayers.push(layer);
    else layers.push(...mergeLayers(stillLayers.splice(0), cache), layer);
  }
  layers.push(...mergeLayers(stillLayers, cache));
  for (const layer of layers) await drawLayer(context, layer, cache);
}
