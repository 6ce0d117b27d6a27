import { getFilterLayers, VIGNETTE_STOPS } from '@/pipeline/color-filters';

import type { Painter } from './painter';
import type { CanvasContext } from '../compositor/canvas';

export function applyColorFilter(paint: Painter, colorFilterId: string | null): Painter {
  return (context, area, cache) => {
    paint(context, area, cache);
    context.save();
    for (const { color, opacity, blendMode } of getFilterLayers(colorFilterId)) {
      context.globalCompositeOperation = blendMode;
      context.globalAlpha = opacity;
      context.fillStyle = color;
      context.fillRect(area.x, area.y, area.width, area.height);
    }
    context.restore();
  };
}

function drawVignetteLayer(context: CanvasContext): void {
  const { width, height } = context.canvas;
  context.setTransform(width * Math.SQRT1_2, 0, 0, height * Math.SQRT1_2, width / 2, height / 2);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (const { offset, opacity } of VIGNETTE_STOPS) {
    gradient.addColorStop(offset, `rgba(0, 0, 0, ${opacity})`);
  }
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
}

/** Translucent black gives the result of a `multiply` pass in a quarter of its time. */
export function applyVignette(paint: Painter): Painter {
  return (context, area, cache) => {
    paint(context, area, cache);
    const layer = cache.getLayerContext('vignette', area, drawVignetteLayer);
    context.drawImage(layer.canvas, area.x, area.y);
  };
}
