import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  createRandom,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import { createGlossGradient, drawStringLights, HEART_PATH } from '../art/ornaments';
import { drawBranch } from '../art/plants';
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
  type Placement,
  shadeColor,
  strokePath,
} from '../art/primitives';
import type { Rect } from '../geometry';
import type { PictureStyle } from './picture-style';

const WINDOW: Rect = { x: 112, y: 400, width: 780, height: 980 };
const TILT_DEGREES = -4;
const CARD_PLACEMENT: Placement = [WINDOW.x, WINDOW.y, 1, TILT_DEGREES];
/** These paths are relative to the top left corner of the window. */
const WINDOW_PATH = formatRect(0, 0, WINDOW.width, WINDOW.height);
const CARD_PATH = formatRect(-50, -56, WINDOW.width + 100, WINDOW.height + 300, 10);
const PLANK_WIDTH = 216;
const INK_COLOR = '#27304F';

function drawWoodPlanks(context: CanvasContext): void {
  const getRandom = createRandom(3);
  fillPath(context, ART_BOUNDS_PATH, '#2A180E');
  for (let x = 0; x < ART_WIDTH; x += PLANK_WIDTH) {
    const plankPath = formatRect(x + 2, 0, PLANK_WIDTH - 4, ART_HEIGHT);
    const colors = Array.from({ length: 4 }, () => shadeColor('#8A5A36', getRandom(-0.28, 0.04)));
    fillPath(context, plankPath, createVerticalGradient(context, 0, ART_HEIGHT, colors));
    drawClipped(context, plankPath, () => {
      for (let index = 0; index < 36; index++) {
        const grainPath = `M${x + getRandom(0, PLANK_WIDTH)} 0c${getRandom(-40, 40)} 600 ${getRandom(-40, 40)} 1200 ${getRandom(-16, 16)} 1920`;
        strokePath(
          context,
          grainPath,
          index % 3 === 0 ? '#FFD9A814' : '#2A140824',
          getRandom(1, 5),
        );
      }
    });
  }
  fillPath(
    context,
    ART_BOUNDS_PATH,
    createRadialGradient(context, 540, 860, 1250, ['#14080000', '#14080014', '#140800A6']),
  );
}

function drawCard(context: CanvasContext): void {
  const paper = createVerticalGradient(context, 0, 1220, ['#FFFEFB', '#F3EEE3']);
  drawWithShadow(context, () => fillPath(context, CARD_PATH, paper), {
    color: '#00000099',
    blur: 40,
    offsetY: 16,
  });
}

function drawTape(context: CanvasContext): void {
  const tapePath = `M-150-40H150${'l-9 8l9 8'.repeat(5)}H-150${'l9-8l-9-8'.repeat(5)}Z`;
  drawWithShadow(context, () => fillPath(context, tapePath, '#F7B3A8F0'), { blur: 5, offsetY: 2 });
  drawClipped(context, tapePath, () => {
    for (let x = -190; x < 160; x += 34) strokePath(context, `M${x} 44l60-88`, '#FFFFFF73', 11);
  });
}

function drawDaisy(context: CanvasContext): void {
  repeatAroundOrigin(context, 15, () =>
    fillRaisedPath(
      context,
      formatEllipse(52, 0, 38, 12),
      createHorizontalGradient(context, 14, 70, ['#E4DCC8', '#FFFFFF']),
    ),
  );
  fillCircle(context, 0, 0, 25, createGlossGradient(context, 25, '#F7B718'));
  strokePath(context, formatEllipse(0, 0, 17) + formatEllipse(0, 0, 8), '#B5740A99', 3.5, [0.1, 7]);
}

function drawPolaroidArt(context: CanvasContext): void {
  drawWoodPlanks(context);
  repeatAtPlacements(
    context,
    [
      [230, 350, 1, 6],
      [70, 490, 0.98, -9],
    ],
    (index) => {
      drawCard(context);
      fillPath(context, WINDOW_PATH, index === 0 ? '#5E8FA3' : '#D99A6C');
    },
  );
  drawStringLights(context, [-20, 60, 1100, 40, 110], 10, ['#FFC966']);
  drawWithTransform(context, CARD_PLACEMENT, () => {
    drawCard(context);
    erasePath(context, WINDOW_PATH);
    strokePath(context, WINDOW_PATH, '#00000033', 3);
    drawWithTransform(context, [390, -62, 1, 3], drawTape);
  });
  repeatAtPlacements(
    context,
    [
      [930, 1790, 0.9, 176],
      [960, 1790, 0.75, -78],
    ],
    () => drawBranch(context, '#7C9C6A'),
  );
  repeatAtPlacements(
    context,
    [
      [815, 1820, 0.7, 10],
      [950, 1750, 1.1],
    ],
    () => drawDaisy(context),
  );
}

function drawPolaroidFooter(context: CanvasContext): void {
  drawWithTransform(context, CARD_PLACEMENT, () => {
    drawCaption(context, { id: 'polaroid', x: 345, y: 1132, width: 480, colors: [INK_COLOR] });
    drawWithTransform(context, [660, 1100, 0.7, 12], () =>
      strokePath(context, HEART_PATH, '#E0435C', 8),
    );
  });
}

export const POLAROID_STYLE: PictureStyle = {
  window: WINDOW,
  degrees: TILT_DEGREES,
  drawArt: drawPolaroidArt,
  drawFooter: drawPolaroidFooter,
};
