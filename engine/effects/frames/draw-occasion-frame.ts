import type { CanvasContext } from '../../compositor/canvas';
import type { ResourceCache } from '../../compositor/resource-cache';
import { convertToPixels, type DrawArt, getArtLayer } from '../art/primitives';
import type { Rect } from '../geometry';
import { drawRegion } from '../painter';
import { drawBirthdayFrame } from './birthday';
import { drawChristmasFrame } from './christmas';
import { drawDiwaliFrame } from './diwali';
import { drawGraduationFrame } from './graduation';
import { drawHalloweenFrame } from './halloween';
import { drawNewYearFrame } from './new-year';
import { drawValentineFrame } from './valentine';
import { drawWeddingFrame } from './wedding';

/** Every frame leaves this rectangle, in art units, transparent. It is never copied. */
const EMPTY_RECT: Rect = { x: 240, y: 570, width: 600, height: 760 };

const FRAMES = new Map<string | null, DrawArt>([
  ['birthday', drawBirthdayFrame],
  ['wedding', drawWeddingFrame],
  ['new-year', drawNewYearFrame],
  ['christmas', drawChristmasFrame],
  ['halloween', drawHalloweenFrame],
  ['valentine', drawValentineFrame],
  ['graduation', drawGraduationFrame],
  ['diwali', drawDiwaliFrame],
]);

export function drawOccasionFrame(
  context: CanvasContext,
  frameId: string | null,
  cache: ResourceCache,
): void {
  const drawArt = FRAMES.get(frameId);
  if (!drawArt) return;
  const layer = getArtLayer(cache, context.canvas, `frame ${frameId}`, drawArt);
  const { x, y, width, height } = convertToPixels(context, EMPTY_RECT);
  const regions: Rect[] = [
    { x: 0, y: 0, width: layer.width, height: y },
    { x: 0, y, width: x, height },
    { x: x + width, y, width: layer.width - x - width, height },
    { x: 0, y: y + height, width: layer.width, height: layer.height - y - height },
  ];
  for (const region of regions) drawRegion(context, layer, region, region);
}
