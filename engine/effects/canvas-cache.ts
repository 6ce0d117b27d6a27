import type { Size } from './geometry';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';

/** 48 MB, which exceeds what one 1080x1920 frame uses with any combination of effects. */
export const MAX_CACHED_PIXEL_COUNT = 12_000_000;

/** Least recently used first. */
const contexts = new Map<string, CanvasContext>();
let cachedPixelCount = 0;

function getCachedContext(
  name: string,
  { width, height }: Size,
  createContext: () => CanvasContext,
): CanvasContext {
  const key = `${name} ${width}x${height}`;
  const context = contexts.get(key) ?? createContext();
  if (!contexts.delete(key)) cachedPixelCount += width * height;
  contexts.set(key, context);
  return context;
}

/** Returns an opaque context with undefined content. */
export function getScratchContext(purpose: string, size: Size): CanvasContext {
  return getCachedContext(`scratch ${purpose}`, size, () =>
    createCanvasContext(size.width, size.height, { alpha: false }),
  );
}

/** Returns a transparent canvas, on which `drawLayer` runs once per `name` and `size`. */
export function getStaticLayer(
  name: string,
  size: Size,
  drawLayer: (context: CanvasContext) => void,
): CanvasContext['canvas'] {
  return getCachedContext(`layer ${name}`, size, () => {
    const context = createCanvasContext(size.width, size.height);
    drawLayer(context);
    return context;
  }).canvas;
}

/** Evicts canvases down to the limit. Call it between frames, when none is in use. */
export function trimCanvasCache(): void {
  for (const [key, context] of contexts) {
    if (cachedPixelCount <= MAX_CACHED_PIXEL_COUNT) return;
    cachedPixelCount -= context.canvas.width * context.canvas.height;
    contexts.delete(key);
    // iOS counts a canvas against its memory limit until it is resized or garbage-collected.
    resizeCanvas(context, 0, 0);
  }
}
