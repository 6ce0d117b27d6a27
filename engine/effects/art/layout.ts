import type { CanvasContext } from '../../compositor/canvas';
import { FULL_TURN } from '../geometry';
import {
  ART_HEIGHT,
  ART_WIDTH,
  createVerticalGradient,
  type DrawArt,
  drawWithTransform,
  fillPath,
  formatRect,
  type Placement,
} from './primitives';

export type Random = (min: number, max: number) => number;
/** A hanging cord, whose midpoint is `sag` below the straight line between its ends. */
export type Cord = readonly [
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  sag: number,
];

export const ART_BOUNDS_PATH = formatRect(0, 0, ART_WIDTH, ART_HEIGHT);

/** Returns a seeded generator, so that scattered art is identical in every render. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}

export function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length];
}

export function formatInsetRect(inset: number, radius = 0): string {
  return formatRect(inset, inset, ART_WIDTH - 2 * inset, ART_HEIGHT - 2 * inset, radius);
}

/** Draws `drawArt` and its reflection about the vertical line at `axisX`. */
export function drawMirrored(
  context: CanvasContext,
  drawArt: DrawArt,
  axisX = ART_WIDTH / 2,
): void {
  drawArt(context);
  context.save();
  context.transform(-1, 0, 0, 1, 2 * axisX, 0);
  drawArt(context);
  context.restore();
}

export function repeatAtPlacements(
  context: CanvasContext,
  placements: readonly Placement[],
  drawItem: (index: number) => void,
): void {
  placements.forEach((placement, index) =>
    drawWithTransform(context, placement, () => drawItem(index)),
  );
}

export function repeatAroundOrigin(
  context: CanvasContext,
  count: number,
  drawItem: (index: number) => void,
): void {
  const placements = Array.from({ length: count }, (_, index): Placement => [
    0,
    0,
    1,
    (360 * index) / count,
  ]);
  repeatAtPlacements(context, placements, drawItem);
}

/** Scatters items of random size and angle down both sides, at most `depth` from the edge. */
export function scatterAlongSides(
  context: CanvasContext,
  count: number,
  depth: number,
  drawItem: (index: number) => void,
): void {
  const getRandom = createRandom(count * depth);
  for (let index = 0; index < count; index++) {
    const inset = 20 + (depth - 20) * getRandom(0, 1) ** 1.6;
    const x = index % 2 === 0 ? inset : ART_WIDTH - inset;
    const y = (ART_HEIGHT * (index + getRandom(0, 1))) / count;
    drawWithTransform(context, [x, y, getRandom(0.5, 1), getRandom(-40, 40)], () =>
      drawItem(index),
    );
  }
}

export function formatCord([startX, startY, endX, endY, sag]: Cord): string {
  return `M${startX} ${startY}Q${(startX + endX) / 2} ${(startY + endY) / 2 + 2 * sag} ${endX} ${endY}`;
}

/** Draws evenly spaced items on a cord, each rotated to its tangent. */
export function repeatAlongCord(
  context: CanvasContext,
  [startX, startY, endX, endY, sag]: Cord,
  count: number,
  drawItem: (index: number) => void,
): void {
  const [spanX, spanY] = [endX - startX, endY - startY];
  const placements = Array.from({ length: count }, (_, index): Placement => {
    const progress = (index + 0.5) / count;
    const y = startY + progress * (spanY + 4 * sag * (1 - progress));
    const radians = Math.atan2(spanY + 4 * sag * (1 - 2 * progress), spanX);
    return [startX + progress * spanX, y, 1, (360 * radians) / FULL_TURN];
  });
  repeatAtPlacements(context, placements, drawItem);
}

/** Fades from `color` (`#RRGGBB`) at `edgeY` to transparent, so that art reads on any video. */
export function drawScrim(
  context: CanvasContext,
  color: string,
  edgeY: number,
  transparentY: number,
): void {
  const colors = ['F5', 'E6', 'C4', '8C', '4A', '16', '00'].map((alpha) => color + alpha);
  fillPath(
    context,
    formatRect(0, edgeY, ART_WIDTH, transparentY - edgeY),
    createVerticalGradient(context, edgeY, transparentY, colors),
  );
}
