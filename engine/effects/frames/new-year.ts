import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  createRandom,
  drawMirrored,
  drawScrim,
  formatInsetRect,
  getCyclicItem,
  type Random,
  repeatAroundOrigin,
  repeatAtPlacements,
  scatterAlongSides,
} from '../art/layout';
import { drawGlow, drawSparkle, GOLD_COLORS } from '../art/ornaments';
import {
  ART_HEIGHT,
  ART_WIDTH,
  createHorizontalGradient,
  createVerticalGradient,
  fillCircle,
  fillPath,
  formatRect,
  type Placement,
  shadeColor,
  strokePath,
} from '../art/primitives';

const NIGHT_COLOR = '#0A1033';
const FIREWORK_COLORS = ['#FFCF5C', '#FF6FB1', '#62D5FF', '#FFCF5C', '#B58CFF'];
const FIREWORKS: readonly Placement[] = [
  [190, 210, 1.15],
  [900, 170, 0.95],
  [560, 110, 0.66],
  [975, 430, 0.56],
  [90, 500, 0.42],
  [130, 1570, 0.62],
  [960, 1550, 0.68],
];

function drawFirework(context: CanvasContext, color: string, getRandom: Random): void {
  drawGlow(context, 0, 0, 190, color);
  for (const [rayCount, radius] of [
    [34, 180],
    [24, 125],
    [14, 68],
  ]) {
    repeatAroundOrigin(context, rayCount, () => {
      const length = radius * getRandom(0.82, 1.05);
      context.rotate(getRandom(-0.05, 0.05));
      const gradient = createHorizontalGradient(context, 0.25 * length, length, [
        `${color}00`,
        color,
        shadeColor(color, 0.7),
      ]);
      fillPath(context, `M${0.2 * length} 0L${length}-3.2q7 3.2 0 6.4Z`, gradient);
      fillCircle(
        context,
        length + getRandom(12, 24),
        0,
        getRandom(1.5, 3.6),
        shadeColor(color, 0.7),
      );
    });
  }
  drawSparkle(context, color);
}

function drawSkyline(context: CanvasContext, color: string, maxHeight: number): void {
  const getRandom = createRandom(maxHeight);
  for (let x = -10; x < ART_WIDTH;) {
    const width = 16 * Math.round(getRandom(3, 5)) + 8;
    // Buildings are lowest behind the caption.
    const top =
      ART_HEIGHT -
      50 -
      maxHeight * getRandom(0.6, 1) * (0.16 + Math.abs((x + width / 2) / 540 - 1) ** 3);
    fillPath(
      context,
      `M${x} 1920V${top}h10v-12h${width / 2 - 13}l3-${getRandom(0, 34)}V${top - 12}H${x + width - 10}v12h10V1920Z`,
      color,
    );
    for (let y = top + 14; y < ART_HEIGHT; y += 22) {
      for (let left = x + 8; left < x + width - 10; left += 16) {
        if (getRandom(0, 1) < 0.42) fillPath(context, formatRect(left, y, 7, 11), '#FFD77ABF');
      }
    }
    x += width + 2;
  }
}

export function drawNewYearFrame(context: CanvasContext): void {
  const getRandom = createRandom(1);
  drawScrim(context, NIGHT_COLOR, 0, 560);
  drawScrim(context, NIGHT_COLOR, 1920, 1340);
  repeatAtPlacements(context, FIREWORKS, (index) =>
    drawFirework(context, getCyclicItem(FIREWORK_COLORS, index), getRandom),
  );
  drawSkyline(context, '#252E6B', 260);
  drawSkyline(context, '#070A22', 170);
  fillPath(context, ART_BOUNDS_PATH + formatInsetRect(26), NIGHT_COLOR, 'evenodd');
  const gold = createVerticalGradient(context, 0, 1920, [...GOLD_COLORS, ...GOLD_COLORS]);
  strokePath(context, formatInsetRect(26), gold, 6);
  drawMirrored(context, () =>
    strokePath(context, 'M540 44H100V72H72V100H44V1820H72V1848H100V1876H540', gold, 2.5),
  );
  scatterAlongSides(context, 220, 130, () =>
    fillCircle(context, 0, 0, getRandom(2, 6), '#FFDF8ECC'),
  );
  scatterAlongSides(context, 34, 120, () => fillCircle(context, 0, 0, 26, '#FFD77A38'));
  scatterAlongSides(context, 22, 140, () => drawSparkle(context, '#FFD77A'));
  drawCaption(context, {
    id: 'newYear',
    x: 540,
    y: 1790,
    width: 720,
    colors: GOLD_COLORS,
    strokes: [[NIGHT_COLOR, 14]],
  });
  drawCaption(context, {
    id: 'happy',
    x: 540,
    y: 1636,
    width: 370,
    colors: ['#FFFFFF', '#FFEDB8'],
    strokes: [[NIGHT_COLOR, 9]],
  });
}
