import { getFilterLayers } from '@/domain/color-filters';

import type { CanvasContext } from '../compositor/canvas';
import { getStaticLayer } from './canvas-cache';
import type { Painter } from './painter';

/** As a fraction of the distance from the centre to a corner. */
const VIGNETTE_INNER_RADIUS = 0.3;
const VIGNETTE_CORNER_OPACITY = 0.82;
const VIGNETTE_STOP_COUNT = 16;

export function applyColorFilter(paint: Painter, colorFilterId: string | null): Painter {
  return (context, area) => {
    paint(context, area);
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
  const gradient = context.createRadialGradient(0, 0, VIGNETTE_INNER_RADIUS, 0, 0, 1);
  for (let index = 0; index <= VIGNETTE_STOP_COUNT; index++) {
    const offset = index / VIGNETTE_STOP_COUNT;
    const strength = Math.sin((offset ** 1.25 * Math.PI) / 2) ** 2;
    gradient.addColorStop(offset, `rgba(0, 0, 0, ${VIGNETTE_CORNER_OPACITY * strength})`);
  }
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
}

/** Translucent black gives the result of a `multiply` pass in a quarter of its time. */
export function applyVignette(paint: Painter): Painter {
  return (context, area) => {
    paint(context, area);
    context.drawImage(getStaticLayer('vignette', area, drawVignetteLayer), area.x, area.y);
  };
}
