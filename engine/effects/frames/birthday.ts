import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  type Cord,
  drawScrim,
  formatCord,
  formatInsetRect,
  getCyclicItem,
  repeatAlongCord,
  repeatAtPlacements,
} from '../art/layout';
import { createGlossGradient, drawConfetti, drawFlame, drawStreamer } from '../art/ornaments';
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawClipped,
  drawWithTransform,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatRect,
  type Placement,
  shadeColor,
  strokePath,
} from '../art/primitives';

const PARTY_COLORS = ['#FF4F8B', '#FFC531', '#25C4E8', '#9A6BFF', '#FF8438', '#35D399'];
const BALLOON_PATH =
  'M0 104C-40 96-82 40-82-12C-82-66-44-96 0-96C44-96 82-66 82-12C82 40 40 96 0 104Z';
const PENNANT_PATH = 'M-47 0H47L0 118Z';
const BALLOONS: readonly Placement[] = [
  [60, 1330, 0.85, -8],
  [1010, 1270, 0.9, 8],
  [165, 1465, 0.92, 14],
  [925, 1430, 0.95, -14],
  [1040, 1480, 1, 6],
  [40, 1520, 1, -6],
  [965, 1620, 0.92, -8],
  [125, 1635, 0.88, 8],
];

function drawBunting(context: CanvasContext, cord: Cord, count: number): void {
  repeatAlongCord(context, cord, count, (index) => {
    const color = getCyclicItem(PARTY_COLORS, index + count);
    fillRaisedPath(
      context,
      PENNANT_PATH,
      createVerticalGradient(context, 0, 118, [shadeColor(color, 0.15), shadeColor(color, -0.1)]),
    );
    drawClipped(context, PENNANT_PATH, () => {
      for (let row = 0; row < 5; row++) {
        const y = 24 * row;
        if (index % 2 === 0) strokePath(context, `M-50 ${y + 30}l100-36`, '#FFFFFF73', 8);
        else strokePath(context, `M${-48 - 12 * row} ${y}H50`, '#FFFFFFCC', 10, [0.1, 24]);
      }
      fillPath(context, formatRect(-50, 0, 100, 13), shadeColor(color, -0.18));
    });
  });
  strokePath(context, formatCord(cord), '#FFFFFF', 5);
}

function drawBalloon(context: CanvasContext, color: string): void {
  strokePath(context, 'M0 112C-24 170 22 220 0 290S10 400 0 460', '#FFFFFFD9', 3);
  fillPath(context, 'M0 96L13 120Q0 126-13 120Z', shadeColor(color, -0.25));
  fillRaisedPath(context, BALLOON_PATH, createGlossGradient(context, 98, color));
  strokePath(context, 'M-60-26Q-56-62-24-74', '#FFFFFFB3', 11);
  fillCircle(context, -60, -2, 5.5, '#FFFFFF99');
  strokePath(context, 'M66 18Q54 62 22 84', '#FFFFFF33', 7);
}

function drawCakeTier(context: CanvasContext, color: string): void {
  const tierPath = formatRect(-150, -110, 300, 110, 18);
  const colors = [-0.1, 0.2, 0, -0.22].map((amount) => shadeColor(color, amount));
  fillRaisedPath(context, tierPath, createHorizontalGradient(context, -150, 150, colors));
  drawClipped(context, tierPath, () => {
    const drips = 'c10 0 4 34 20 34s10-34 22-34s6 18 17 18s8-18 16-18'.repeat(4);
    fillRaisedPath(context, `M-150-112v32${drips}v-32Z`, '#FFF8EE');
    repeatAlongCord(context, [-140, -95, 140, -95, 0], 13, (index) =>
      strokePath(
        context,
        index % 2 === 0 ? 'M-4-5l8 5' : 'M-3 7l6-7',
        getCyclicItem(PARTY_COLORS, index),
        4.5,
      ),
    );
  });
  strokePath(context, 'M-143-6H146', '#FFF8EE', 19, [0.1, 19]);
}

function drawCake(context: CanvasContext): void {
  drawCakeTier(context, '#FF6FA3');
  repeatAtPlacements(
    context,
    [
      [-56, -236],
      [0, -246],
      [56, -236],
    ],
    (index) => {
      fillPath(context, formatRect(-7, 0, 14, 66, 3), PARTY_COLORS[index + 1]);
      strokePath(context, 'M-5 16l10-6M-5 32l10-6M-5 48l10-6', '#FFFFFF', 3.5);
      drawWithTransform(context, [0, -2, 0.7], drawFlame);
    },
  );
  drawWithTransform(context, [0, -108, 0.72], () => drawCakeTier(context, '#3CCBEA'));
  fillRaisedPath(context, formatRect(-180, 0, 360, 16, 8), '#FFFFFF');
}

export function drawBirthdayFrame(context: CanvasContext): void {
  drawScrim(context, '#FF7EB0', 1920, 1560);
  const borderColors = ['#8FE3F7', '#C9B2FF', '#FFD98A', '#FF9EC4'];
  fillRaisedPath(
    context,
    ART_BOUNDS_PATH + formatInsetRect(32, 48),
    createVerticalGradient(context, 0, 1920, borderColors),
  );
  strokePath(context, formatInsetRect(32, 48), '#FFFFFF', 6);
  drawConfetti(context, 96, PARTY_COLORS);
  repeatAtPlacements(
    context,
    [
      [70, 220, 1.1, 3],
      [1010, 250, 1.2, -3],
      [138, 240, 0.7, -6],
    ],
    (index) => drawStreamer(context, PARTY_COLORS[index]),
  );
  drawBunting(context, [-20, 150, 1100, 170, 85], 10);
  drawBunting(context, [-20, 10, 1100, 0, 62], 11);
  repeatAtPlacements(context, BALLOONS, (index) =>
    drawBalloon(context, getCyclicItem(PARTY_COLORS, index)),
  );
  drawWithTransform(context, [540, 1662, 0.86], drawCake);
  drawCaption(context, {
    id: 'birthday',
    x: 540,
    y: 1812,
    width: 860,
    colors: ['#FFFFFF', '#FFF0B8'],
    strokes: [
      ['#FFFFFF', 44],
      ['#E62A72', 27],
    ],
  });
}
