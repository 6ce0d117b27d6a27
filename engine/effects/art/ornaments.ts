import { type Cord, formatCord, getCyclicItem, repeatAlongCord, scatterAlongSides } from './layout';
import {
  createRadialGradient,
  createVerticalGradient,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  formatRect,
  shadeColor,
  strokePath,
} from './primitives';
import type { CanvasContext } from '../../compositor/canvas';

export const GOLD_COLORS = ['#FFF3C4', '#F3CE6E', '#C8922E', '#F6DB8A'];
/** These paths have a radius of about 50. */
export const HEART_PATH =
  'M0 48C-14 34-54 12-54-18C-54-50-12-56 0-24C12-56 54-50 54-18C54 12 14 34 0 48Z';
export const STAR_PATH = 'M0-50L13-18L48-15L21 7L29 40L0 22L-29 40L-21 7L-48-15L-13-18Z';
const CONFETTI_PATHS = [
  'M-16-9Q0-3 16-12L18 4Q0 13-14 7Z',
  formatEllipse(0, 0, 10),
  'M-6-18Q6-4-2 16L10 20Q20-4 6-22Z',
  'M0-17L5-6L16-5L8 3L10 14L0 8L-10 14L-8 3L-16-5L-5-6Z',
  'M-12 9L0-13L13 8Z',
];

/** Shades a round object of `radius` at the origin, lit from the upper left. */
export function createGlossGradient(
  context: CanvasContext,
  radius: number,
  color: string,
): CanvasGradient {
  const colors = [0.5, 0.1, -0.08, -0.38].map((amount) => shadeColor(color, amount));
  return createRadialGradient(context, -0.35 * radius, -0.4 * radius, 1.55 * radius, colors);
}

export function drawGlow(
  context: CanvasContext,
  x: number,
  y: number,
  radius: number,
  color: string,
): void {
  const colors = ['B3', '59', '24', '0A', '00'].map((alpha) => color + alpha);
  fillCircle(context, x, y, radius, createRadialGradient(context, x, y, radius, colors));
}

export function drawSparkle(context: CanvasContext, color: string): void {
  drawGlow(context, 0, 0, 36, color);
  fillPath(context, 'M0-28Q3-3 22 0Q3 3 0 28Q-3 3-22 0Q-3-3 0-28Z', shadeColor(color, 0.6));
}

export function drawHeart(context: CanvasContext, color: string): void {
  fillRaisedPath(context, HEART_PATH, createGlossGradient(context, 58, color));
  strokePath(context, 'M-43-17Q-43-32-29-34', '#FFFFFFB3', 5);
}

/** Draws a flame 60 high whose base is the origin. */
export function drawFlame(context: CanvasContext): void {
  drawGlow(context, 0, -24, 85, '#FFB640');
  fillPath(
    context,
    'M0 0C-25-6-15-34 2-62C6-40 28-8 0 0Z',
    createVerticalGradient(context, -62, 0, ['#FF6A1A', '#FFB627', '#FFD95A']),
  );
  fillPath(context, 'M0-2C-12-6-7-20 1-36C4-22 13-7 0-2Z', '#FFFBE0');
}

export function drawConfetti(
  context: CanvasContext,
  count: number,
  colors: readonly string[],
): void {
  scatterAlongSides(context, count, 150, (index) =>
    fillPath(
      context,
      getCyclicItem(CONFETTI_PATHS, index),
      getCyclicItem(colors, Math.floor(index / 2)),
    ),
  );
}

/** Draws a curled ribbon that hangs 290 down from the origin. */
export function drawStreamer(context: CanvasContext, color: string): void {
  for (let y = 0; y < 280; y += 70) {
    fillPath(context, `M22 ${y}c0 16-44 19-44 35v16c0-16 44-19 44-35Z`, shadeColor(color, -0.25));
  }
  for (let y = 35; y < 280; y += 70) {
    const gradient = createVerticalGradient(context, y, y + 51, [
      color,
      shadeColor(color, 0.45),
      color,
    ]);
    fillPath(context, `M-22 ${y}c0 16 44 19 44 35v16c0-16-44-19-44-35Z`, gradient);
  }
}

export function drawStringLights(
  context: CanvasContext,
  cord: Cord,
  count: number,
  colors: readonly string[],
): void {
  strokePath(context, formatCord(cord), '#1E2A20', 4);
  repeatAlongCord(context, cord, count, (index) => {
    const color = getCyclicItem(colors, index);
    drawGlow(context, 0, 28, 80, color);
    fillPath(
      context,
      formatEllipse(0, 28, 12, 18),
      createRadialGradient(context, 0, 27, 18, ['#FFFFFF', shadeColor(color, 0.5), color]),
    );
    fillPath(context, formatRect(-7, -3, 14, 16, 3), '#1E2A20');
  });
}
