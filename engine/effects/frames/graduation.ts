import type { CanvasContext } from '../../compositor/canvas';
import { drawBanner, drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  drawMirrored,
  drawScrim,
  formatInsetRect,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import {
  createGlossGradient,
  drawConfetti,
  drawStreamer,
  GOLD_COLORS,
  STAR_PATH,
} from '../art/ornaments';
import { drawBranch } from '../art/plants';
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawWithTransform,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  formatRect,
  type Placement,
  strokePath,
} from '../art/primitives';

const NAVY = '#14224D';
const GOLD = '#EDBE4C';
const TOSSED_CAPS: readonly Placement[] = [
  [190, 180, 1.05, -20],
  [500, 115, 0.6, 12],
  [890, 190, 0.92, 22],
  [700, 265, 0.42, -28],
  [110, 440, 0.48, 24],
];

function drawCap(context: CanvasContext): void {
  const boardPath = 'M0-58L140-6L0 48L-140-6Z';
  fillRaisedPath(
    context,
    'M-76 10V66Q0 116 76 66V10Z',
    createHorizontalGradient(context, -76, 76, ['#0C1430', '#2C3F7C', '#080D22']),
  );
  strokePath(context, 'M-74 60Q0 108 74 60', GOLD, 4);
  fillRaisedPath(context, 'M-140-6V3L0 58L140 3V-6Z', '#080D22');
  fillPath(
    context,
    boardPath,
    createHorizontalGradient(context, -140, 140, ['#41589E', '#22336B', '#111B40']),
  );
  strokePath(context, boardPath, '#8FA3DB', 2);
  strokePath(context, 'M0-6Q56-4 96 14V62', GOLD, 5);
  fillPath(context, formatEllipse(0, -6, 12, 7), GOLD);
  fillPath(
    context,
    'M89 66H103L113 124Q96 131 79 124Z',
    createHorizontalGradient(context, 79, 113, GOLD_COLORS),
  );
  strokePath(context, 'M92 76L87 124M96 76V126M100 76L105 124', '#9C6C1A', 1.4);
  fillCircle(context, 96, 64, 9, createGlossGradient(context, 9, GOLD));
}

function drawDiploma(context: CanvasContext): void {
  fillRaisedPath(
    context,
    formatRect(-170, -27, 340, 54, 12),
    createVerticalGradient(context, -27, 27, ['#F3E6C8', '#FFFDF5', '#F0E0BC', '#C9B184']),
  );
  fillPath(context, formatEllipse(164, 0, 13, 27), '#E2CE9F');
  strokePath(
    context,
    'M164 26C146 20 148-24 164-24C178-20 176 14 165 15C157 12 158-10 165-8',
    '#A38850',
    2.4,
  );
  fillRaisedPath(context, 'M-4 10L-38 66L-20 62L-12 78L2 30L18 78L26 62L44 66L8 10Z', '#B3152A');
  fillPath(context, formatRect(-16, -29, 32, 58, 4), '#D41F35');
  repeatAroundOrigin(context, 14, () => fillCircle(context, 20, 0, 6, '#D9A232'));
  fillCircle(context, 0, 0, 19, createGlossGradient(context, 19, GOLD));
  drawWithTransform(context, [0, 0, 0.26], () => fillPath(context, STAR_PATH, '#9C6C1A'));
}

export function drawGraduationFrame(context: CanvasContext): void {
  drawScrim(context, '#FFE7A8', 0, 380);
  drawScrim(context, NAVY, 1920, 1400);
  const gold = createVerticalGradient(context, 0, 1920, [...GOLD_COLORS, ...GOLD_COLORS]);
  fillRaisedPath(context, ART_BOUNDS_PATH + formatInsetRect(38, 26), NAVY);
  strokePath(context, formatInsetRect(38, 26), gold, 6);
  strokePath(context, formatInsetRect(20, 34), gold, 2);
  drawConfetti(context, 100, [GOLD, '#FFFFFF', '#F8DE92', '#5877D6']);
  repeatAtPlacements(
    context,
    [
      [1000, 370, 0.9, -4],
      [80, 1130, 0.8, 5],
      [1005, 1080, 0.7, 6],
    ],
    () => drawStreamer(context, GOLD),
  );
  repeatAtPlacements(context, TOSSED_CAPS, () => drawCap(context));
  drawMirrored(context, () => {
    drawWithTransform(context, [760, 1740, 1.05, -50], () => drawBranch(context, '#E0AE3C'));
    repeatAtPlacements(
      context,
      [
        [540, 1548, 0.62],
        [462, 1566, 0.42, -14],
        [402, 1590, 0.28, -24],
      ],
      () =>
        fillRaisedPath(context, STAR_PATH, createVerticalGradient(context, -50, 50, GOLD_COLORS)),
    );
  });
  drawWithTransform(context, [540, 1770], () => drawBanner(context, GOLD, '#8C5F1A'));
  drawCaption(context, { id: 'graduation', x: 540, y: 1801, width: 580, colors: [NAVY] });
  drawWithTransform(context, [540, 1645, 0.9, -5], drawDiploma);
}
