import type { CanvasContext } from '../../compositor/canvas';
import { drawCaption } from '../art/captions';
import {
  ART_BOUNDS_PATH,
  createRandom,
  formatInsetRect,
  repeatAroundOrigin,
  repeatAtPlacements,
} from '../art/layout';
import { HEART_PATH, STAR_PATH } from '../art/ornaments';
import {
  ART_HEIGHT,
  ART_WIDTH,
  createRadialGradient,
  createVerticalGradient,
  drawClipped,
  drawWithTransform,
  erasePath,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  formatRect,
  strokePath,
} from '../art/primitives';
import type { Rect } from '../geometry';
import type { PictureStyle } from './picture-style';

const WINDOW: Rect = { x: 100, y: 240, width: 880, height: 1280 };
const RED = '#D23B3B';
const BLUE = '#24519C';
const POSTMARK_COLOR = '#232338B3';

function drawAirMailPaper(context: CanvasContext): void {
  const getRandom = createRandom(8);
  fillPath(
    context,
    ART_BOUNDS_PATH,
    createRadialGradient(context, 540, 960, 1150, ['#FFFAEC', '#FCF3DE', '#EFDDB8']),
  );
  for (let index = 0; index < 900; index++) {
    const fiberPath = `M${getRandom(0, ART_WIDTH)} ${getRandom(0, ART_HEIGHT)}l${getRandom(-7, 7)} ${getRandom(-7, 7)}`;
    strokePath(context, fiberPath, '#8A6A3A24', 1.3);
  }
  drawClipped(context, ART_BOUNDS_PATH + formatInsetRect(36), () => {
    for (let index = 0; index < 25; index++) {
      fillPath(context, `M0 ${120 * index}l1080-1080v70l-1080 1080Z`, index % 2 === 0 ? RED : BLUE);
    }
  });
}

function drawStamp(context: CanvasContext): void {
  const perforatedPath = [
    'M-110-132',
    'h5a6 6 0 0 0 12 0h5'.repeat(10),
    'v5a6 6 0 0 0 0 12v5'.repeat(12),
    'h-5a6 6 0 0 0-12 0h-5'.repeat(10),
    'v-5a6 6 0 0 0 0-12v-5'.repeat(12),
  ].join('');
  const scenePath = formatRect(-90, -112, 180, 224);
  fillRaisedPath(context, perforatedPath, '#FFFFFF');
  fillPath(
    context,
    scenePath,
    createVerticalGradient(context, -112, 50, ['#3E8FB8', '#FFD9A0', '#FF8A5C']),
  );
  fillCircle(context, 36, -34, 28, '#FFF6D6');
  fillPath(context, 'M-90 30L-34-52L12 14L44-14L90 40V60H-90Z', '#56548F');
  fillPath(context, 'M-34-52L-12-20L-26-26L-36-12L-44-26L-56-20Z', '#FFFFFF');
  fillPath(context, 'M-90 56Q-40 14 10 46T90 36V70H-90Z', '#27506B');
  fillPath(context, formatRect(-90, 62, 180, 50), '#2C93A6');
  strokePath(context, 'M10 74H62M22 86H52M-68 82H-30M-44 98H6', '#FFF3D0B3', 3);
  strokePath(context, scenePath, BLUE, 2.5);
}

function drawPostmark(context: CanvasContext): void {
  strokePath(context, formatEllipse(0, 0, 88), POSTMARK_COLOR, 4.5, [150, 7, 60, 6]);
  strokePath(context, formatEllipse(0, 0, 58), POSTMARK_COLOR, 2.5);
  repeatAroundOrigin(context, 14, () =>
    drawWithTransform(context, [0, -73, 0.16], () => fillPath(context, STAR_PATH, POSTMARK_COLOR)),
  );
  fillPath(
    context,
    'M42 0Q42-6 28-6H12L-12-38H-21L-8-6H-26L-35-17H-41L-36 0L-41 17H-35L-26 6H-8L-21 38H-12L12 6H28Q42 6 42 0Z',
    POSTMARK_COLOR,
  );
  for (let y = -36; y <= 36; y += 24)
    strokePath(context, `M98 ${y}q24-16 48 0t48 0t48 0t48 0`, POSTMARK_COLOR, 3.5);
}

function drawPostcardArt(context: CanvasContext): void {
  const { x, y, width, height } = WINDOW;
  drawAirMailPaper(context);
  fillRaisedPath(context, formatRect(x - 18, y - 18, width + 36, height + 36, 4), '#FFFFFF');
  erasePath(context, formatRect(x, y, width, height));
  repeatAtPlacements(
    context,
    [
      [x, y],
      [x + width, y + height, 1, 180],
      [x, y + height, 1, 270],
    ],
    () => fillRaisedPath(context, 'M-26-26H78L-26 78Z', '#B98A55'),
  );
  drawWithTransform(context, [250, 130, 1, -3], () => {
    fillPath(context, formatRect(-155, -42, 310, 84, 6), BLUE);
    strokePath(context, formatRect(-146, -33, 292, 66, 3), '#FFFFFF', 2);
    drawCaption(context, { id: 'airMail', x: 0, y: 18, width: 250, colors: ['#FFFFFF'] });
  });
  drawWithTransform(context, [895, 210, 1, 5], drawStamp);
  drawWithTransform(context, [712, 150, 1, -10], drawPostmark);
}

function drawPostcardFooter(context: CanvasContext): void {
  drawWithTransform(context, [540, 1716, 1, -3], () => {
    drawCaption(context, { id: 'postcard', x: 4, y: 5, width: 840, colors: ['#E8B98A'] });
    drawCaption(context, { id: 'postcard', x: 0, y: 0, width: 840, colors: [RED, '#B52630'] });
    strokePath(context, 'M-320 74H-50M50 74H320', BLUE, 4, [16, 13]);
    drawWithTransform(context, [0, 74, 0.42], () => fillPath(context, HEART_PATH, BLUE));
  });
}

export const POSTCARD_STYLE: PictureStyle = {
  window: WINDOW,
  degrees: 0,
  drawArt: drawPostcardArt,
  drawFooter: drawPostcardFooter,
};
