import type { CanvasContext } from '../../compositor/canvas';
import { drawBanner, drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  type Cord,
  drawMirrored,
  drawScrim,
  formatInsetRect,
  getCyclicItem,
  repeatAlongCord,
  repeatAroundOrigin,
  repeatAtPlacements,
  scatterAlongSides,
} from '../art/layout';
import { drawHeart, drawSparkle, HEART_PATH } from '../art/ornaments';
import { drawLeaf, drawRose } from '../art/plants';
import {
  createVerticalGradient,
  drawWithTransform,
  fillPath,
  formatEllipse,
  type Placement,
  strokePath,
} from '../art/primitives';

const HEART_COLORS = ['#EE2450', '#FF8FB1', '#FF4F86', '#FFD3DF'];
const ROSE_COLORS = [
  ['#FFE9EE', '#E68AA3'],
  ['#FFB3C7', '#D1476F'],
  ['#E61E46', '#750620'],
];
const HANGING_HEARTS: readonly Placement[] = [
  [130, 370, 1.3],
  [250, 220, 0.95],
  [385, 270, 0.7],
  [520, 160, 0.85],
  [665, 235, 1],
  [815, 180, 0.75],
  [945, 340, 1.35],
];
const CORNER_HEARTS: readonly Placement[] = [
  [80, 1400, 0.8, -18],
  [160, 1490, 0.62, 16],
  [70, 1540, 1.15, -10],
  [290, 1660, 0.8, 20],
];

function drawLaceBorder(context: CanvasContext): void {
  const edges: [Cord, number][] = [
    [[30, 42, 1050, 42, 0], 19],
    [[1038, 30, 1038, 1890, 0], 35],
    [[1050, 1878, 30, 1878, 0], 19],
    [[42, 1890, 42, 30, 0], 35],
  ];
  const eyeletsPath =
    formatEllipse(-14, 13, 3.4) + formatEllipse(0, 19, 4) + formatEllipse(14, 13, 3.4);
  for (const [edge, count] of edges) {
    repeatAlongCord(context, edge, count, () =>
      fillPath(context, formatEllipse(0, 0, 29) + eyeletsPath, '#FFF4F7', 'evenodd'),
    );
  }
  fillPath(
    context,
    ART_BOUNDS_PATH + formatInsetRect(42, 16),
    createVerticalGradient(context, 0, 1920, ['#FF7FA6', '#EE3566', '#FF7FA6', '#D91A4D']),
    'evenodd',
  );
  strokePath(context, formatInsetRect(22, 16), '#FFFFFFCC', 3, [12, 11]);
}

export function drawValentineFrame(context: CanvasContext): void {
  drawScrim(context, '#FF9DBB', 0, 330);
  drawScrim(context, '#FF9DBB', 1920, 1480);
  drawLaceBorder(context);
  scatterAlongSides(context, 36, 165, (index) =>
    drawWithTransform(context, [0, 0, 0.42], () =>
      fillPath(context, HEART_PATH, `${getCyclicItem(HEART_COLORS, Math.floor(index / 2))}E6`),
    ),
  );
  for (const [x, y] of HANGING_HEARTS)
    strokePath(context, `M${x} 50V${y}`, '#FFFFFF', 7, [0.1, 11]);
  repeatAtPlacements(context, HANGING_HEARTS, (index) =>
    drawHeart(context, getCyclicItem(HEART_COLORS, index)),
  );
  drawMirrored(context, () => {
    repeatAtPlacements(context, CORNER_HEARTS, (index) =>
      drawHeart(context, getCyclicItem(HEART_COLORS, index)),
    );
    repeatAtPlacements(
      context,
      [
        [250, 1880, 0.7],
        [70, 1850, 1, 30],
        [135, 1650, 0.88],
      ],
      (index) => {
        repeatAroundOrigin(context, 5, () =>
          drawWithTransform(context, [60, 0], () => drawLeaf(context, '#2F7D4F')),
        );
        const [color, coreColor] = ROSE_COLORS[index];
        drawRose(context, color, coreColor);
      },
    );
  });
  scatterAlongSides(context, 12, 150, () => drawSparkle(context, '#FFE3EC'));
  drawWithTransform(context, [540, 1775], () => drawBanner(context, '#D4143F', '#FFC9D8'));
  drawCaption(context, {
    id: 'valentine',
    x: 540,
    y: 1806,
    width: 590,
    colors: ['#FFFFFF', '#FFE3EC'],
  });
  repeatAtPlacements(
    context,
    [
      [580, 1672, 0.72, 18],
      [512, 1660, 0.95, -14],
    ],
    (index) => drawHeart(context, HEART_COLORS[3 - index]),
  );
}
