import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  type Cord,
  drawMirrored,
  drawScrim,
  formatCord,
  formatInsetRect,
  repeatAlongCord,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import { drawGlow } from '../art/ornaments';
import {
  createHorizontalGradient,
  createRadialGradient,
  drawWithTransform,
  drawWithShadow,
  fillCircle,
  fillPath,
  formatEllipse,
  formatRect,
  type Placement,
  strokePath,
} from '../art/primitives';

const SILHOUETTE_COLOR = '#12071F';
const WEB_COLOR = '#EFE6FFCC';
const FACE_PATH =
  'M-62-8L-40-44L-18-6ZM62-8L40-44L18-6ZM-10 12L0-6L10 12ZM-72 16L-44 30L-34 20L-20 36H20L34 20L44 30L72 16Q60 58 26 66L16 54L6 69H-6L-16 54L-26 66Q-60 58-72 16Z';
const BATS: readonly Placement[] = [
  [850, 205, 1, -14],
  [640, 130, 0.62, 12],
  [985, 400, 0.58, 20],
  [720, 310, 0.42, -20],
  [1000, 760, 0.46, -18],
  [84, 1020, 0.44, 16],
];

function drawWeb(context: CanvasContext): void {
  repeatAroundOrigin(context, 20, () => {
    strokePath(context, 'M0 0H430', WEB_COLOR, 2.6);
    for (let radius = 80; radius < 420; radius += 62) {
      strokePath(
        context,
        `M${radius} 0Q${0.88 * radius} ${0.14 * radius} ${0.951 * radius} ${0.309 * radius}`,
        WEB_COLOR,
        2,
      );
    }
  });
}

function drawSpider(context: CanvasContext): void {
  strokePath(context, 'M0 0V-260', WEB_COLOR, 2);
  drawGlow(context, 0, 4, 90, '#B070FF');
  fillPath(context, formatEllipse(0, -8, 23, 28) + formatEllipse(0, 24, 16), SILHOUETTE_COLOR);
  drawMirrored(
    context,
    () => {
      strokePath(
        context,
        'M12 6L40-24L48-52M14 12L50-4L68-20M14 18L50 22L64 46M10 24L34 42L36 68',
        SILHOUETTE_COLOR,
        5,
      );
      fillCircle(context, 6, 27, 4, '#FFE14A');
    },
    0,
  );
  fillPath(context, 'M-8-22H8L-8 2H8Z', '#FF7A1A');
}

function drawBat(context: CanvasContext): void {
  drawMirrored(
    context,
    () => {
      fillPath(
        context,
        'M-1-16H5L13-32L16-10Q36-8 52-44Q96-36 118 6Q92-8 80 18Q58 0 44 26Q22 12-1 42Z',
        SILHOUETTE_COLOR,
      );
      fillCircle(context, 6, -6, 2.8, '#FFE14A');
    },
    0,
  );
}

function drawMoon(context: CanvasContext): void {
  drawGlow(context, 0, 0, 320, '#FFD98A');
  fillCircle(
    context,
    0,
    0,
    122,
    createRadialGradient(context, -30, -30, 170, ['#FFFBE0', '#FFE9A6', '#F7B955']),
  );
  for (const [x, y, radius] of [
    [-48, -52, 20],
    [44, -62, 13],
    [66, 14, 24],
    [-12, 76, 16],
    [-80, 18, 10],
  ]) {
    fillCircle(context, x, y, radius, '#D9964040');
  }
}

function drawPumpkin(context: CanvasContext): void {
  drawGlow(context, 0, 0, 210, '#FF7A1A');
  fillPath(context, 'M-14-72Q-12-108 12-122L28-110Q10-98 14-72Z', '#55702A');
  strokePath(context, 'M10-86C40-116 64-84 48-92S70-122 82-100', '#6E9134', 4);
  for (const x of [-58, 58, -30, 30, 0]) {
    fillPath(
      context,
      formatEllipse(x, 0, x === 0 ? 38 : 52, 88 - Math.abs(x) / 6),
      createRadialGradient(context, 1.2 * x, -24, 110, ['#FFA835', '#F2700F', '#9E3205']),
    );
    strokePath(
      context,
      formatEllipse(x, 0, x === 0 ? 38 : 52, 88 - Math.abs(x) / 6),
      '#8A2B0566',
      2.5,
    );
  }
  strokePath(context, FACE_PATH, '#5E1A02', 8);
  drawWithShadow(
    context,
    () =>
      fillPath(
        context,
        FACE_PATH,
        createRadialGradient(context, 0, 20, 80, ['#FFFDE0', '#FFD52E']),
      ),
    { color: '#FFD52E', blur: 16, offsetY: 0 },
  );
}

function drawGraveyard(context: CanvasContext): void {
  fillPath(
    context,
    'M1080 1760H980Q1020 1620 1000 1520Q960 1470 890 1470L846 1420L898 1452Q930 1450 950 1458L926 1390L974 1466L1002 1480Q1010 1400 964 1330L910 1306L960 1312L950 1240L982 1316Q1020 1360 1032 1410Q1050 1300 1024 1190L1080 1300Z',
    SILHOUETTE_COLOR,
  );
  const fence: Cord = [330, 1690, 760, 1696, 10];
  repeatAlongCord(context, fence, 11, () =>
    fillPath(context, 'M-4 70V-34H-10L0-60L10-34H4V70Z', SILHOUETTE_COLOR),
  );
  strokePath(context, formatCord(fence), SILHOUETTE_COLOR, 7);
  drawWithTransform(context, [790, 1730, 1, 7], () => {
    fillPath(
      context,
      formatRect(-48, -140, 96, 190, 46),
      createHorizontalGradient(context, -48, 48, ['#7A6A99', '#3C2E57']),
    );
    strokePath(context, 'M0-108V-52M-18-90H18', '#241838', 8);
  });
  fillPath(context, 'M0 1700Q200 1680 480 1735T1080 1690V1920H0Z', SILHOUETTE_COLOR);
}

export function drawHalloweenFrame(context: CanvasContext): void {
  drawScrim(context, '#3A1466', 0, 560);
  drawScrim(context, '#7A2BB8', 1920, 1340);
  drawWithTransform(context, [890, 190], drawMoon);
  drawWithTransform(context, [14, 14], drawWeb);
  fillPath(context, ART_BOUNDS_PATH + formatInsetRect(24, 44), SILHOUETTE_COLOR, 'evenodd');
  strokePath(context, formatInsetRect(24, 44), '#FF8A1F', 4);
  drawWithTransform(context, [128, 590], drawSpider);
  repeatAtPlacements(context, BATS, () => drawBat(context));
  drawGraveyard(context);
  repeatAtPlacements(
    context,
    [
      [150, 1630, 1.15, -6],
      [320, 1690, 0.62, 8],
      [945, 1675, 0.8, 6],
    ],
    () => drawPumpkin(context),
  );
  drawCaption(context, {
    id: 'halloween',
    x: 540,
    y: 1872,
    width: 860,
    colors: ['#FFE14A', '#FF9A1F', '#F2560F'],
  });
}
