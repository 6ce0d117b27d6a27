import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  type Cord,
  createRandom,
  drawMirrored,
  formatCord,
  formatInsetRect,
  getCyclicItem,
  repeatAlongCord,
  repeatAroundOrigin,
  repeatAtPlacements,
  scatterAlongSides,
} from '../art/layout';
import {
  createGlossGradient,
  drawGlow,
  drawStringLights,
  GOLD_COLORS,
  STAR_PATH,
} from '../art/ornaments';
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawClipped,
  drawWithTransform,
  drawWithShadow,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  formatRect,
  type Placement,
  strokePath,
} from '../art/primitives';

const RED = '#D41F35';
const GOLD = '#EDB63E';
const NEEDLE_COLORS = ['#0B3320', '#14502F', '#1F6F3E', '#3B9153', '#72B873'];
const LIGHT_COLORS = ['#FFD25E', '#FF5A5A', '#FFD25E', '#63C8FF'];
const BAUBLES: readonly Placement[] = [
  [105, 420, 1.15],
  [225, 300, 0.85],
  [860, 290, 0.8],
  [975, 390, 1.1],
];

function drawGarland(context: CanvasContext, cord: Cord): void {
  const getRandom = createRandom(12);
  drawWithShadow(context, () => strokePath(context, formatCord(cord), NEEDLE_COLORS[0], 84));
  const twigPath = Array.from(
    { length: 9 },
    (_, index) => `M${9 * index + 20}-${22 - index}L${9 * index} 0l20 ${22 - index}`,
  ).join('');
  NEEDLE_COLORS.forEach((color, layerIndex) =>
    repeatAlongCord(context, cord, 50 - 8 * layerIndex, () =>
      drawWithTransform(
        context,
        [0, getRandom(-30, 30), 1 - 0.08 * layerIndex, getRandom(0, 360)],
        () => strokePath(context, `${twigPath}M0 0H96`, color, 3.4),
      ),
    ),
  );
}

function drawSnowflake(context: CanvasContext): void {
  repeatAroundOrigin(context, 6, () =>
    strokePath(context, 'M0 0V-30M-8-26L0-19L8-26M-6-15L0-10L6-15', '#FFFFFFF2', 2.8),
  );
}

function drawBauble(context: CanvasContext, color: string): void {
  strokePath(context, 'M0-60V-400', GOLD, 3);
  fillPath(
    context,
    formatRect(-13, -66, 26, 22, 4),
    createHorizontalGradient(context, -13, 13, GOLD_COLORS),
  );
  fillRaisedPath(context, formatEllipse(0, 0, 52), createGlossGradient(context, 52, color));
  strokePath(context, 'M-42-26Q0-12 42-26M-40 30Q0 46 40 30', '#FFFFFFD9', 5, [0.1, 10]);
  drawWithTransform(context, [0, 9, 0.66], drawSnowflake);
  strokePath(context, 'M-30-33Q-22-41-10-43', '#FFFFFFB3', 5);
}

function drawHolly(context: CanvasContext): void {
  repeatAroundOrigin(context, 3, () => {
    fillRaisedPath(
      context,
      'M0 0Q16-6 18-22Q34-12 46-26Q54-10 72-16Q72-4 88 0Q72 4 72 16Q54 10 46 26Q34 12 18 22Q16 6 0 0Z',
      createVerticalGradient(context, -24, 24, ['#5DBB63', '#17703A']),
    );
    strokePath(context, 'M0 0H76', '#BFE8A8', 2);
  });
  repeatAtPlacements(
    context,
    [
      [-12, -7],
      [13, -6],
      [0, 13],
    ],
    () => fillCircle(context, 0, 0, 14, createGlossGradient(context, 14, RED)),
  );
}

function drawBow(context: CanvasContext): void {
  const ribbonPaths = [
    'M0 0C40 30 70 80 92 140L54 126L36 160C28 100 10 60-12 16Z',
    'M0 0C40-70 130-92 136-24C142 48 60 42 0 8Z',
  ];
  drawMirrored(
    context,
    () => {
      for (const pathData of ribbonPaths) {
        fillRaisedPath(
          context,
          pathData,
          createHorizontalGradient(context, 0, 136, ['#8E0E20', RED, '#F4505C', '#B3152A']),
        );
        strokePath(context, pathData, GOLD, 3.5);
      }
      fillPath(context, 'M14 0Q56-34 92-24Q54-16 30 2Q56 2 80 14Q44 16 14 6Z', '#7A0A1A99');
    },
    0,
  );
  fillRaisedPath(context, formatRect(-24, -24, 48, 54, 17), createGlossGradient(context, 32, RED));
}

function drawFirTree(context: CanvasContext): void {
  repeatAtPlacements(
    context,
    [
      [0, 0],
      [0, -72, 0.8],
      [0, -136, 0.6],
      [0, -188, 0.42],
    ],
    (index) => {
      const hemPath = 'M-110 0q26 18 52 4q28 20 58 4q30 16 58-4q26 14 52-4';
      fillRaisedPath(
        context,
        `${hemPath}Q40-56 0-140Q-40-56-110 0Z`,
        createHorizontalGradient(context, -90, 90, ['#3B9960', '#17653C', '#0C4229']),
      );
      strokePath(context, hemPath, '#F4FAFF', 11);
      repeatAtPlacements(
        context,
        [
          [-50, -22],
          [4, -20],
          [52, -26],
        ],
        (baubleIndex) =>
          fillCircle(
            context,
            0,
            0,
            10,
            createGlossGradient(context, 10, getCyclicItem([RED, GOLD], index + baubleIndex)),
          ),
      );
    },
  );
  drawGlow(context, 0, -252, 80, '#FFD25E');
  drawWithTransform(context, [0, -252, 0.56], () =>
    fillPath(context, STAR_PATH, createGlossGradient(context, 50, '#FFD040')),
  );
}

export function drawChristmasFrame(context: CanvasContext): void {
  const borderPath = ART_BOUNDS_PATH + formatInsetRect(28, 30);
  fillRaisedPath(context, borderPath, '#FFF9F2');
  drawClipped(context, borderPath, () => {
    for (let y = 0; y < 3000; y += 96) fillPath(context, `M0 ${y}l1080-1080v48L0 ${y + 48}Z`, RED);
  });
  scatterAlongSides(context, 110, 180, () => fillCircle(context, 0, 0, 6, '#FFFFFFCC'));
  scatterAlongSides(context, 24, 160, () => drawSnowflake(context));
  repeatAtPlacements(context, BAUBLES, (index) =>
    drawBauble(context, getCyclicItem([RED, GOLD], index)),
  );
  drawMirrored(context, () => {
    drawGarland(context, [-40, 60, 540, 30, 44]);
    drawStringLights(context, [-10, 70, 500, 40, 70], 6, LIGHT_COLORS);
    repeatAtPlacements(
      context,
      [
        [70, 60, 0.95, 20],
        [300, 56, 0.75, 80],
      ],
      () => drawHolly(context),
    );
  });
  drawWithTransform(context, [540, 92], drawBow);
  fillPath(
    context,
    'M0 1690Q200 1640 480 1720T1080 1670V1920H0Z',
    createVerticalGradient(context, 1660, 1800, ['#EDF5FF', '#B4CFEE']),
  );
  repeatAtPlacements(
    context,
    [
      [225, 1705, 0.62],
      [95, 1715, 1.05],
      [975, 1730, 0.92],
    ],
    () => drawFirTree(context),
  );
  fillRaisedPath(
    context,
    'M0 1750Q240 1730 500 1700T1080 1760V1920H0Z',
    createVerticalGradient(context, 1700, 1920, ['#FFFFFF', '#FFFFFF', '#D9E8FA']),
  );
  drawCaption(context, {
    id: 'christmas',
    x: 540,
    y: 1852,
    width: 820,
    colors: ['#E62B40', '#A50F24'],
  });
}
