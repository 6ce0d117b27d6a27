import type { CanvasContext } from '../../compositor/canvas';
import type { ResourceCache } from '../../compositor/resource-cache';
import { FULL_TURN, type Rect, type Size } from '../geometry';

/** Art is drawn in these units at every output size. */
export const ART_WIDTH = 1080;
export const ART_HEIGHT = 1920;

export type Paint = string | CanvasGradient;
export type DrawArt = (context: CanvasContext) => void;
export type Placement = readonly [x: number, y: number, scale?: number, degrees?: number];

/** Returns the cached canvas of `drawArt` at `size`. */
export function getArtLayer(
  cache: ResourceCache,
  size: Size,
  name: string,
  drawArt: DrawArt,
): CanvasContext['canvas'] {
  return cache.getLayerContext(name, size, (layer) => {
    layer.scale(layer.canvas.width / ART_WIDTH, layer.canvas.height / ART_HEIGHT);
    layer.lineCap = 'round';
    layer.lineJoin = 'round';
    drawArt(layer);
  }).canvas;
}

/** Returns the smallest rectangle of whole pixels that contains `rect`, which is in art units. */
export function convertToPixels(context: CanvasContext, rect: Rect): Rect {
  const scale = context.canvas.width / ART_WIDTH;
  const x = Math.floor(rect.x * scale);
  const y = Math.floor(rect.y * scale);
  return {
    x,
    y,
    width: Math.ceil((rect.x + rect.width) * scale) - x,
    height: Math.ceil((rect.y + rect.height) * scale) - y,
  };
}

export function drawWithTransform(
  context: CanvasContext,
  [x, y, scale = 1, degrees = 0]: Placement,
  drawArt: DrawArt,
): void {
  context.save();
  context.translate(x, y);
  context.rotate((degrees * FULL_TURN) / 360);
  context.scale(scale, scale);
  drawArt(context);
  context.restore();
}

export function drawClipped(context: CanvasContext, pathData: string, drawArt: DrawArt): void {
  context.save();
  context.clip(new Path2D(pathData), 'evenodd');
  drawArt(context);
  context.restore();
}

export function drawWithShadow(
  context: CanvasContext,
  drawArt: DrawArt,
  { color = '#00000059', blur = 14, offsetY = 6 } = {},
): void {
  // Canvas shadows ignore the transform.
  const scale = context.canvas.width / ART_WIDTH;
  context.save();
  context.shadowColor = color;
  context.shadowBlur = blur * scale;
  context.shadowOffsetY = offsetY * scale;
  drawArt(context);
  context.restore();
}

export function fillPath(
  context: CanvasContext,
  pathData: string,
  paint: Paint,
  fillRule: CanvasFillRule = 'nonzero',
): void {
  context.fillStyle = paint;
  context.fill(new Path2D(pathData), fillRule);
}

export function fillRaisedPath(context: CanvasContext, pathData: string, paint: Paint): void {
  drawWithShadow(context, () => fillPath(context, pathData, paint, 'evenodd'));
}

export function erasePath(context: CanvasContext, pathData: string): void {
  context.globalCompositeOperation = 'destination-out';
  fillPath(context, pathData, '#000000');
  context.globalCompositeOperation = 'source-over';
}

export function strokePath(
  context: CanvasContext,
  pathData: string,
  paint: Paint,
  lineWidth: number,
  lineDash: number[] = [],
): void {
  context.strokeStyle = paint;
  context.lineWidth = lineWidth;
  context.setLineDash(lineDash);
  context.stroke(new Path2D(pathData));
}

export function fillCircle(
  context: CanvasContext,
  x: number,
  y: number,
  radius: number,
  paint: Paint,
): void {
  fillPath(context, formatEllipse(x, y, radius), paint);
}

export function formatEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function formatRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  const [right, bottom] = [x + width, y + height];
  const arc = radius === 0 ? 'L' : `A${radius} ${radius} 0 0 1 `;
  return [
    `M${x + radius} ${y}H${right - radius}${arc}${right} ${y + radius}`,
    `V${bottom - radius}${arc}${right - radius} ${bottom}`,
    `H${x + radius}${arc}${x} ${bottom - radius}V${y + radius}${arc}${x + radius} ${y}Z`,
  ].join('');
}

function addEvenStops(gradient: CanvasGradient, colors: readonly string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function createVerticalGradient(
  context: CanvasContext,
  startY: number,
  endY: number,
  colors: readonly string[],
): CanvasGradient {
  return addEvenStops(context.createLinearGradient(0, startY, 0, endY), colors);
}

export function createHorizontalGradient(
  context: CanvasContext,
  startX: number,
  endX: number,
  colors: readonly string[],
): CanvasGradient {
  return addEvenStops(context.createLinearGradient(startX, 0, endX, 0), colors);
}

export function createRadialGradient(
  context: CanvasContext,
  x: number,
  y: number,
  radius: number,
  colors: readonly string[],
): CanvasGradient {
  return addEvenStops(context.createRadialGradient(x, y, 0, x, y, radius), colors);
}

/** Mixes a `#RRGGBB` colour with white for an `amount` up to 1, or with black down to -1. */
export function shadeColor(color: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  return color.replace(/\w\w/g, (hex) => {
    const value = parseInt(hex, 16);
    return Math.round(value + (target - value) * Math.abs(amount))
      .toString(16)
      .padStart(2, '0');
  });
}
