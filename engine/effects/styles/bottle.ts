import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  type Cord,
  createRandom,
  formatCord,
  repeatAlongCord,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import { drawGlow, STAR_PATH } from '../art/ornaments';
import {
  ART_HEIGHT,
  ART_WIDTH,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawClipped,
  drawWithTransform,
  drawWithShadow,
  erasePath,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  formatRect,
  shadeColor,
  strokePath,
} from '../art/primitives';
import type { Rect } from '../geometry';
import type { PictureStyle } from './picture-style';

const WINDOW: Rect = { x: 160, y: 240, width: 760, height: 1520 };
const GLASS_PATH =
  'M440 244V380C440 500 164 500 164 760V1650Q164 1756 270 1756H810Q916 1756 916 1650V760C916 500 640 500 640 380V244Z';
const HORIZON_Y = 1060;

function drawCloud(context: CanvasContext): void {
  fillPath(
    context,
    'M-130 30a34 34 0 0 1 14-64a52 52 0 0 1 90-30a58 58 0 0 1 104 28a36 36 0 0 1 40 66Z',
    createVerticalGradient(context, -90, 30, ['#FFFFFF', '#FFFFFFE6', '#FFFFFF80']),
  );
}

function drawPalmFrond(context: CanvasContext, color: string): void {
  const stem: Cord = [0, 0, 420, 0, -50];
  strokePath(context, formatCord(stem), color, 6);
  repeatAlongCord(context, stem, 22, (index) => {
    const scale = 0.45 + 0.65 * Math.sin((Math.PI * (index + 2)) / 25);
    repeatAtPlacements(
      context,
      [
        [0, 0, scale, index - 58],
        [0, 0, scale, 62 - 2 * index],
      ],
      (side) =>
        fillPath(
          context,
          'M0 0Q50-18 120 8Q50 8 0 0Z',
          shadeColor(color, side === 0 ? 0.14 : -0.1),
        ),
    );
  });
}

function drawBeach(context: CanvasContext): void {
  const getRandom = createRandom(5);
  const shorePath = 'M-20 1500Q90 1450 240 1500T560 1490T860 1470T1100 1440';
  fillPath(
    context,
    ART_BOUNDS_PATH,
    createVerticalGradient(context, 0, HORIZON_Y, ['#2E9BDB', '#7CCDEE', '#CDEDF2', '#FFE9C4']),
  );
  drawGlow(context, 930, 230, 420, '#FFF3C0');
  fillCircle(context, 930, 230, 70, '#FFFBE6');
  repeatAtPlacements(
    context,
    [
      [850, 440, 1],
      [70, 690, 0.8],
      [1040, 860, 0.6],
    ],
    () => drawCloud(context),
  );
  repeatAtPlacements(
    context,
    [
      [740, 150, 1, -10],
      [810, 100, 0.65, 8],
    ],
    () => strokePath(context, 'M-30-4Q-12-16 0 4Q12-16 30-4', '#FFFFFF', 4.5),
  );
  fillPath(
    context,
    formatRect(0, HORIZON_Y, ART_WIDTH, 520),
    createVerticalGradient(context, HORIZON_Y, 1520, ['#0F7FB0', '#1CB3C4', '#9BEBDA']),
  );
  for (let index = 0; index < 150; index++) {
    const depth = getRandom(0, 1);
    const length = 20 + 60 * depth;
    strokePath(
      context,
      `M${getRandom(-40, ART_WIDTH)} ${HORIZON_Y + 8 + 380 * depth ** 1.5}q${length / 2} ${-7 * depth} ${length} 0`,
      '#FFFFFF66',
      1.5 + 2.5 * depth,
    );
  }
  fillPath(
    context,
    `${shorePath}V1920H-20Z`,
    createVerticalGradient(context, 1460, 1920, ['#D2B07C', '#F6E0B2', '#F3D7A2', '#E8C488']),
  );
  strokePath(context, shorePath, '#FFFFFF59', 54);
  strokePath(context, shorePath, '#FFFFFF', 20, [0.1, 13]);
  for (let index = 0; index < 700; index++) {
    fillCircle(
      context,
      getRandom(0, ART_WIDTH),
      getRandom(1550, ART_HEIGHT),
      getRandom(1, 2.6),
      index % 2 === 0 ? '#A87C4059' : '#FFFFFF80',
    );
  }
  repeatAtPlacements(
    context,
    [
      [-50, 20, 1, 68],
      [-50, 0, 1.05, 36],
      [-40, 10, 1, 6],
    ],
    (index) => drawPalmFrond(context, shadeColor('#1F8A55', 0.14 * index - 0.2)),
  );
}

function drawGlass(context: CanvasContext): void {
  drawClipped(context, GLASS_PATH, () => {
    // Nested strokes tint the glass more towards its edge, where it is thickest.
    for (let lineWidth = 130; lineWidth > 10; lineWidth -= 10)
      strokePath(context, GLASS_PATH, '#8FE8D810', lineWidth);
    fillPath(
      context,
      formatRect(160, 240, 760, 360),
      createVerticalGradient(context, 240, 600, ['#8FE8D8B3', '#8FE8D800']),
    );
    fillPath(context, 'M164 1670Q540 1760 916 1670V1760H164Z', '#4FBFAE99');
    strokePath(context, 'M220 1690Q540 1756 860 1690', '#FFFFFF8C', 5);
  });
  strokePath(context, GLASS_PATH, '#2C9488', 18);
  strokePath(context, GLASS_PATH, '#C4F7EC', 9);
  fillPath(
    context,
    'M380 548C290 600 212 650 210 780V1440Q236 1400 240 1300V790C244 680 300 620 380 548Z',
    createVerticalGradient(context, 540, 1440, ['#FFFFFFD9', '#FFFFFF80', '#FFFFFF0D']),
  );
  strokePath(context, 'M872 1120V1600', '#FFFFFF66', 12, [380, 40, 30, 60]);
  strokePath(context, 'M770 604Q850 660 868 740', '#FFFFFF8C', 10);
}

function drawBottleNeck(context: CanvasContext): void {
  const getRandom = createRandom(6);
  fillPath(
    context,
    'M448 116Q540 92 632 116L618 316Q540 334 462 316Z',
    createHorizontalGradient(context, 448, 632, ['#B9854E', '#E8BF88', '#CF9D62', '#96642F']),
  );
  for (let index = 0; index < 70; index++) {
    fillPath(
      context,
      formatEllipse(getRandom(468, 612), getRandom(122, 310), getRandom(2, 7), getRandom(1, 3)),
      '#6B421A66',
    );
  }
  fillPath(context, formatRect(446, 244, 188, 90), '#8FE8D84D');
  fillRaisedPath(
    context,
    formatRect(414, 200, 252, 58, 27),
    createHorizontalGradient(context, 414, 666, [
      '#4FB8A8',
      '#DAFBF3',
      '#8FE0D0',
      '#63C7B6',
      '#2C9488',
    ]),
  );
  strokePath(context, 'M446 217H560', '#FFFFFFCC', 7);
  for (const twinePath of [
    'M432 340Q540 366 648 340',
    'M432 355Q540 381 648 355',
    'M432 370Q540 396 648 370',
    'M644 356Q690 360 712 420',
  ]) {
    strokePath(context, twinePath, '#8A5E2E', 14);
    strokePath(context, twinePath, '#E3BF84', 9, [7, 12]);
  }
  drawWithTransform(context, [706, 410, 1, 32], () => {
    fillRaisedPath(
      context,
      'M-22-22L14-54H232V54H14L-22 22Z',
      createVerticalGradient(context, -54, 54, ['#FFF6DF', '#F0DBB0']),
    );
    fillCircle(context, 4, 0, 12, '#C99A5B');
    fillCircle(context, 4, 0, 6, '#6B421A');
    drawCaption(context, { id: 'bottle', x: 122, y: 14, width: 176, colors: ['#5A3718'] });
  });
}

function drawStarfish(context: CanvasContext): void {
  const gradient = createRadialGradient(context, 0, 0, 56, ['#FFA76B', '#E8552E']);
  drawWithShadow(context, () => strokePath(context, STAR_PATH, gradient, 9));
  fillPath(context, STAR_PATH, gradient);
  repeatAroundOrigin(context, 5, () => strokePath(context, 'M0-8V-46', '#FFEBD0', 3.6, [0.1, 8]));
}

function drawShell(context: CanvasContext): void {
  fillRaisedPath(context, 'M-26 12L-18-20H18L26 12Z', '#EDB4A6');
  for (const degrees of [-54, 54, -36, 36, -18, 18, 0]) {
    drawWithTransform(context, [0, 4, 1, degrees], () =>
      fillRaisedPath(
        context,
        'M0 0L-16-84Q0-106 16-84Z',
        createVerticalGradient(context, -100, 0, ['#FFF6EE', '#F9CDBE', '#E8968A']),
      ),
    );
  }
}

function drawBottleArt(context: CanvasContext): void {
  drawBeach(context);
  drawWithShadow(context, () => fillPath(context, formatEllipse(540, 1730, 360, 30), '#B08A50'), {
    color: '#5A3A14CC',
    blur: 44,
    offsetY: 26,
  });
  erasePath(context, GLASS_PATH);
  drawGlass(context);
  drawBottleNeck(context);
  drawWithTransform(context, [160, 1775, 1.9, -16], drawStarfish);
  repeatAtPlacements(
    context,
    [
      [925, 1830, 1.15, 16],
      [770, 1875, 0.6, -24],
    ],
    () => drawShell(context),
  );
}

export const BOTTLE_STYLE: PictureStyle = { window: WINDOW, degrees: 0, drawArt: drawBottleArt };
