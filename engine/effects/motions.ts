import { FULL_TURN, scaleSize } from './geometry';
import { drawInArea, type Painter, paintOffscreen } from './painter';
import { createCanvasPainter } from './sources';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';

type Picture = CanvasContext['canvas'];

interface Motion {
  periodMs: number;
  /** Covers the rectangle of `picture` at the origin. `phase` runs from 0 to 1 in each period. */
  drawPhase(context: CanvasContext, picture: Picture, phase: number, cache: ResourceCache): void;
}

const MAX_ZOOM_SCALE = 1.4;
const MAX_ROTATION_RADIANS = Math.PI / 18;
const GRID_BOX_COUNT = 3;
/** As a fraction of the picture width. */
const GRID_LINE_WIDTH = 0.012;

function drawZoom(context: CanvasContext, picture: Picture, phase: number): void {
  const { width, height } = picture;
  const scale = 1 + (MAX_ZOOM_SCALE - 1) * Math.sin(Math.PI * phase) ** 2;
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.drawImage(picture, -width / 2, -height / 2);
}

function drawRotation(context: CanvasContext, picture: Picture, phase: number): void {
  const { width, height } = picture;
  const shortSide = Math.min(width, height);
  // Covers the corners at the largest angle, with a margin for the anti-aliased edge.
  const scale =
    Math.cos(MAX_ROTATION_RADIANS) +
    (Math.sin(MAX_ROTATION_RADIANS) * Math.max(width, height)) / shortSide +
    0.03;
  context.translate(width / 2, height / 2);
  context.rotate(MAX_ROTATION_RADIANS * Math.sin(FULL_TURN * phase));
  context.scale(scale, scale);
  context.drawImage(picture, -width / 2, -height / 2);
}

function drawScroll(context: CanvasContext, picture: Picture, phase: number): void {
  const offset = Math.round(phase * picture.height);
  context.drawImage(picture, 0, -offset);
  context.drawImage(picture, 0, picture.height - offset);
}

/** Zooms out to a grid of copies, holds it, and zooms back in on the centre copy. */
function drawGridBox(
  context: CanvasContext,
  picture: Picture,
  phase: number,
  cache: ResourceCache,
): void {
  const { width, height } = picture;
  const progress = Math.sin((Math.PI / 2) * Math.min(1, 3 * phase, 3 * (1 - phase))) ** 2;
  const scale = GRID_BOX_COUNT ** -progress;
  // Bilinear filtering aliases below half size.
  const box =
    scale < 0.5
      ? paintOffscreen(cache, 'grid box', scaleSize(picture, 0.5), createCanvasPainter(picture))
      : picture;
  const [columnEdges, rowEdges] = [width, height].map((length) =>
    Array.from({ length: GRID_BOX_COUNT + 1 }, (_, index) =>
      Math.round(length * (0.5 + scale * (index - GRID_BOX_COUNT / 2))),
    ),
  );
  for (let row = 0; row < GRID_BOX_COUNT; row++) {
    for (let column = 0; column < GRID_BOX_COUNT; column++) {
      const [x, y] = [columnEdges[column], rowEdges[row]];
      context.drawImage(box, x, y, columnEdges[column + 1] - x, rowEdges[row + 1] - y);
    }
  }
  const lineWidth = GRID_LINE_WIDTH * width * Math.sqrt(progress);
  context.fillStyle = '#FFFFFF';
  for (let index = 1; index < GRID_BOX_COUNT; index++) {
    context.fillRect(columnEdges[index] - lineWidth / 2, 0, lineWidth, height);
    context.fillRect(0, rowEdges[index] - lineWidth / 2, width, lineWidth);
  }
}

const MOTIONS = new Map<string | null, Motion>([
  ['zoom', { periodMs: 3200, drawPhase: drawZoom }],
  ['rotate', { periodMs: 4000, drawPhase: drawRotation }],
  ['scroll', { periodMs: 3200, drawPhase: drawScroll }],
  ['grid-box', { periodMs: 5400, drawPhase: drawGridBox }],
]);

export function applyMotion(paint: Painter, motionId: string | null, timeMs: number): Painter {
  const motion = MOTIONS.get(motionId);
  if (!motion) return paint;
  return (context, area, cache) => {
    const picture = paintOffscreen(cache, 'motion', area, paint);
    drawInArea(context, area, () =>
      motion.drawPhase(context, picture, (timeMs / motion.periodMs) % 1, cache),
    );
  };
}
