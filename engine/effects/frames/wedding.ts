import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  createRandom,
  getCyclicItem,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import { drawGlow } from '../art/ornaments';
import { drawBranch, drawLeaf, drawRose } from '../art/plants';
import {
  ART_WIDTH,
  createVerticalGradient,
  drawClipped,
  drawWithTransform,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  type Placement,
  strokePath,
} from '../art/primitives';

const ROSE_COLORS = [
  ['#F9CFCB', '#CF7C82'],
  ['#FFF6E8', '#D9B48E'],
  ['#EBA5AA', '#AD5566'],
];
const LEAF_COLORS = ['#7C9C7E', '#D2B067', '#557B66', '#A3B89A'];

function formatArch(inset: number): string {
  const [right, bottom] = [ART_WIDTH - inset, 1714 - inset];
  const arc = `A${540 - inset} ${400 - inset} 0 0 1 ${right} 400`;
  return `M${inset} 400${arc}V${bottom}H${inset}Z`;
}

function drawBlossomSpray(context: CanvasContext): void {
  const getRandom = createRandom(4);
  for (let index = 0; index < 16; index++) {
    const [x, y] = [getRandom(130, 230), getRandom(-52, 52)];
    strokePath(context, `M0 0Q${0.7 * x} 0 ${x} ${y}`, '#8AA07E', 1.6);
    fillCircle(context, x, y, 8.5, '#DCCDB8');
    fillCircle(context, x - 0.7, y - 0.7, 7.3, '#FFFFFF');
  }
}

/** Draws a bouquet that spreads right and down from a corner at the origin. */
function drawBouquet(context: CanvasContext): void {
  const branches: Placement[] = [
    [120, -30, 1.05, -6],
    [130, -10, 0.85, 14],
    [-30, 110, 1.1, 92],
    [-50, 120, 0.8, 108],
    [0, 100, 0.7, 72],
    [-40, 200, 1.05, 98],
    [100, -50, 0.8, -20],
  ];
  repeatAtPlacements(context, branches, (index) =>
    drawBranch(context, getCyclicItem(LEAF_COLORS, index)),
  );
  repeatAtPlacements(
    context,
    [
      [110, -20, 1, 4],
      [-20, 120, 1, 84],
      [0, 0, 0.9, 42],
    ],
    () => drawBlossomSpray(context),
  );
  repeatAroundOrigin(context, 9, (index) =>
    drawWithTransform(context, [64, 0, 1.15], () =>
      drawLeaf(context, LEAF_COLORS[2 * (index % 2)]),
    ),
  );
  const roses: Placement[] = [
    [222, -40, 0.44],
    [130, -28, 0.72, 20],
    [-44, 222, 0.46],
    [78, 84, 0.46, 50],
    [-30, 130, 0.72, 70],
    [-72, -64, 0.5],
    [0, 0, 1, 10],
  ];
  repeatAtPlacements(context, roses, (index) => {
    const [color, coreColor] = getCyclicItem(ROSE_COLORS, index);
    drawRose(context, color, coreColor);
  });
}

function drawRings(context: CanvasContext): void {
  const gold = createVerticalGradient(context, -40, 40, [
    '#EBC866',
    '#B9852B',
    '#E6C36A',
    '#A87624',
  ]);
  fillCircle(context, 0, -6, 84, '#FCF5EB');
  strokePath(context, 'M-75-6a75 75 0 0 1 150 0', gold, 2);
  strokePath(context, formatEllipse(-19, 4, 29) + formatEllipse(19, 4, 29), gold, 7);
  fillPath(context, 'M19-27L3-44L10-54H28L35-44Z', '#D8EEF8');
  strokePath(
    context,
    'M19-27L3-44L10-54H28L35-44ZM3-44H35M13-44L19-27L25-44L19-54Z',
    '#7FA8C0',
    1.4,
  );
}

export function drawWeddingFrame(context: CanvasContext): void {
  const matPath = ART_BOUNDS_PATH + formatArch(50);
  fillRaisedPath(context, matPath, '#FCF5EB');
  drawClipped(context, matPath, () => {
    drawGlow(context, 1080, 0, 620, '#F0BDB8');
    drawGlow(context, 0, 1920, 620, '#F0BDB8');
    drawGlow(context, 1080, 1920, 520, '#BFD0B4');
  });
  const gold = createVerticalGradient(context, 0, 1700, [
    '#C89B45',
    '#EDD28C',
    '#B9852B',
    '#EDD28C',
    '#C89B45',
  ]);
  strokePath(context, formatArch(50), gold, 7);
  strokePath(context, formatArch(32), gold, 2.5);
  drawWithTransform(context, [130, 140], drawBouquet);
  drawWithTransform(context, [975, 1615, 0.88, 180], drawBouquet);
  drawWithTransform(context, [80, 1645, 0.55, -90], drawBouquet);
  drawWithTransform(context, [985, 95, 0.5, 90], drawBouquet);
  drawWithTransform(context, [540, 1672], drawRings);
  drawCaption(context, {
    id: 'wedding',
    x: 530,
    y: 1848,
    width: 680,
    colors: ['#BC8C36', '#8C5F1A'],
  });
}
