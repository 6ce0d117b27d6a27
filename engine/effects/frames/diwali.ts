import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  drawMirrored,
  drawScrim,
  formatInsetRect,
  getCyclicItem,
  repeatAlongCord,
  repeatAroundOrigin,
  repeatAtPlacements,
  scatterAlongSides,
} from '../art/layout';
import {
  createGlossGradient,
  drawFlame,
  drawGlow,
  drawSparkle,
  GOLD_COLORS,
} from '../art/ornaments';
import { drawLeaf } from '../art/plants';
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawWithTransform,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  shadeColor,
  strokePath,
} from '../art/primitives';
import { FULL_TURN } from '../geometry';

const PLUM = '#4A0A3C';
const GOLD = '#F6C653';
const MARIGOLD_COLORS = ['#FF8A0F', '#FFC61F'];
const RANGOLI_COLORS = ['#D81B74', '#FF8A0F', '#0FA3A3', '#7B2FC4', '#E8352E'];
const RANGOLI_PETAL_PATH = 'M-36-170C-50-214-12-226 0-256C12-226 50-214 36-170Z';
const MARIGOLD_RING_PATH = Array.from({ length: 15 }, (_, index) => {
  const radians = (FULL_TURN * index) / 14;
  return `${index === 0 ? 'M' : 'A5 5 0 0 1 '}${22 * Math.cos(radians)} ${22 * Math.sin(radians)}`;
}).join('');

function drawMarigold(context: CanvasContext, index: number): void {
  const color = getCyclicItem(MARIGOLD_COLORS, Math.floor(index / 2));
  fillCircle(context, 0, 0, 27.5, '#7A2A0659');
  repeatAtPlacements(
    context,
    [
      [0, 0, 1],
      [0, 0, 0.72, 15],
      [0, 0, 0.42, 30],
    ],
    (ringIndex) => {
      const colors = ['#C2410A', '#C2410A', color, shadeColor(color, 0.15 + 0.1 * ringIndex)];
      fillPath(context, MARIGOLD_RING_PATH, createRadialGradient(context, 0, 0, 27, colors));
    },
  );
}

function drawMarigoldStrand(context: CanvasContext, x: number, flowerCount: number): void {
  const endY = 30 + 44 * flowerCount;
  drawWithTransform(context, [x, endY], () => {
    fillCircle(context, 0, 60, 7, '#B9791C');
    fillRaisedPath(
      context,
      'M-3-4H3V8C24 10 16 40 30 54H-30C-16 40-24 10-3 8Z',
      createHorizontalGradient(context, -30, 30, GOLD_COLORS),
    );
  });
  repeatAlongCord(context, [x, 30, x, endY, 0], flowerCount, (index) =>
    drawMarigold(context, index),
  );
}

function drawRangoli(context: CanvasContext): void {
  repeatAroundOrigin(context, 32, (index) =>
    fillCircle(context, 0, index % 2 === 0 ? -272 : -236, 6, GOLD),
  );
  RANGOLI_COLORS.forEach((color, ringIndex) =>
    drawWithTransform(context, [0, 0, 0.72 ** ringIndex, 11.25 * ringIndex], () => {
      repeatAroundOrigin(context, 16, () => {
        fillPath(
          context,
          RANGOLI_PETAL_PATH,
          createVerticalGradient(context, -256, -170, [
            shadeColor(color, 0.2),
            shadeColor(color, -0.2),
          ]),
        );
        strokePath(context, RANGOLI_PETAL_PATH, GOLD, 4);
        fillPath(context, 'M0-226Q18-196 0-190Q-18-196 0-226Z', '#FFF3D0');
      });
      fillCircle(context, 0, 0, 178, shadeColor(color, -0.5));
      strokePath(context, formatEllipse(0, 0, 178), GOLD, 4);
    }),
  );
}

function drawDiya(context: CanvasContext, color: string): void {
  fillRaisedPath(context, 'M-92 0C-84 84 84 84 92 0Z', createGlossGradient(context, 90, color));
  strokePath(context, 'M-72 26Q0 60 72 26', '#FFF3D0', 7, [0.1, 13]);
  strokePath(context, 'M-54 45Q0 68 54 45', GOLD, 3);
  fillPath(
    context,
    formatEllipse(0, 0, 92, 22),
    createRadialGradient(context, 0, 0, 92, ['#FFD25E', '#B5500F', '#5E1F06']),
  );
  strokePath(context, formatEllipse(0, 0, 92, 22), GOLD, 6);
  drawWithTransform(context, [0, 4, 1.75], drawFlame);
}

export function drawDiwaliFrame(context: CanvasContext): void {
  drawScrim(context, PLUM, 0, 400);
  drawScrim(context, PLUM, 1920, 1360);
  fillRaisedPath(context, ART_BOUNDS_PATH + formatInsetRect(36, 20), PLUM);
  strokePath(context, formatInsetRect(36, 20), GOLD, 4);
  strokePath(context, formatInsetRect(18, 20), GOLD, 9, [0.1, 22]);
  scatterAlongSides(context, 130, 140, () => drawGlow(context, 0, 0, 15, '#FFD25E'));
  scatterAlongSides(context, 18, 140, () => drawSparkle(context, '#FFC94A'));
  drawMirrored(context, () => {
    repeatAlongCord(context, [0, 24, 540, 24, 0], 9, () =>
      drawWithTransform(context, [0, 0, 1.1, 90], () => drawLeaf(context, '#3B9440')),
    );
    repeatAlongCord(context, [190, 50, 550, 50, 125], 13, (index) => drawMarigold(context, index));
    [10, 7, 4].forEach((flowerCount, index) =>
      drawMarigoldStrand(context, 56 + 62 * index, flowerCount),
    );
    repeatAlongCord(context, [0, 22, 540, 22, 0], 12, (index) => drawMarigold(context, index));
    drawWithTransform(context, [0, 1600, 0.56], drawRangoli);
    drawWithTransform(context, [0, 1890, 0.8], drawRangoli);
    drawWithTransform(context, [325, 1672, 0.66], () => drawDiya(context, '#0FA3A3'));
  });
  drawWithTransform(context, [540, 1645, 1.08], () => drawDiya(context, '#D81B74'));
  drawCaption(context, {
    id: 'diwali',
    x: 540,
    y: 1836,
    width: 590,
    colors: ['#FFF6D2', '#F6C653', '#F0A52E'],
    strokes: [[PLUM, 14]],
  });
}
