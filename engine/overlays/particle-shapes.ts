import { FULL_TURN } from '../effects/geometry';

/** Filled paths, bottom first, within a circle of radius 1 around the origin. */
export type Shape = readonly { path: Path2D; color: string }[];

const HIGHLIGHT_COLOR = 'rgba(255, 255, 255, 0.55)';

function createCircle(radius: number): Path2D {
  const path = new Path2D();
  path.arc(0, 0, radius, 0, FULL_TURN);
  return path;
}

/** Returns `count` copies of `pathData`, rotated evenly around the origin. */
function repeatRadially(pathData: string, count: number): Path2D {
  const path = new Path2D();
  for (let index = 0; index < count; index++) {
    path.addPath(new Path2D(pathData), new DOMMatrix().rotate((360 * index) / count));
  }
  return path;
}

/** Returns one shape per palette. A palette has one colour per path. */
function createShapes(paths: readonly Path2D[], palettes: readonly string[][]): Shape[] {
  return palettes.map((colors) => paths.map((path, index) => ({ path, color: colors[index] })));
}

export const HEARTS = createShapes(
  [
    new Path2D(
      'M0-.42C.22-.95 .94-.82 .94-.2C.94 .24 .42 .6 0 .92C-.42 .6-.94 .24-.94-.2C-.94-.82-.22-.95 0-.42Z',
    ),
    new Path2D('M-.76-.14C-.82-.44-.6-.64-.38-.57C-.56-.48-.68-.34-.76-.14Z'),
  ],
  ['#FF2D55', '#FF4F8B', '#F5183D', '#FF8FB3', '#FF6482'].map((color) => [color, HIGHLIGHT_COLOR]),
);

const CONFETTI_PALETTES = ['#FF3B5C', '#FFD60A', '#2ED8A3', '#32B4FF', '#B56BFF', '#FF8A2B'].map(
  (color) => [color],
);
const CONFETTI_STRIP = new Path2D('M-.5-.85H.5V.85H-.5Z');

export const CONFETTI = [CONFETTI_STRIP, CONFETTI_STRIP, createCircle(0.55)].flatMap((path) =>
  createShapes([path], CONFETTI_PALETTES),
);

export const STREAMERS = createShapes(
  [new Path2D('M-.1-.96Q.3-.64-.1-.32T-.1 .32T-.1 .96H.14Q.54 .64 .14 .32T.14-.32T.14-.96Z')],
  CONFETTI_PALETTES,
);

export const SNOW_DOTS = createShapes(
  [createCircle(1), createCircle(0.68)],
  [['rgba(226, 240, 255, 0.3)', '#FFFFFF']],
);

export const SNOW_CRYSTALS = createShapes(
  [
    repeatRadially(
      'M-.05 0V-.48L-.3-.7L-.24-.77L-.05-.61V-.94L0-1L.05-.94V-.61L.24-.77L.3-.7L.05-.48V0Z',
      6,
    ),
  ],
  [['#FFFFFF'], ['#E2F0FF']],
);

export const FLOWERS = [
  ...createShapes(
    [
      repeatRadially('M0 0C-.75-.5-.42-1 0-1C.42-1 .75-.5 0 0Z', 5),
      repeatRadially('M-.15-.1L0-.62L.15-.1Z', 5),
      createCircle(0.2),
    ],
    [
      ['#FF9EC4', '#F0609B', '#FFE27A'],
      ['#C9A7FF', '#9B6BF0', '#FFE27A'],
      ['#FF8A73', '#E8553F', '#FFF1B8'],
    ],
  ),
  ...createShapes(
    [repeatRadially('M0 0C-.82-1.32 .82-1.32 0 0Z', 8), createCircle(0.27)],
    [
      ['#FFFFFF', '#FFBE1F'],
      ['#FFD84A', '#C8741A'],
    ],
  ),
];

export const PETALS = createShapes(
  [
    new Path2D('M0 1C-.85 .4-.8-.62-.24-.96L0-.7L.24-.96C.8-.62 .85 .4 0 1Z'),
    new Path2D('M0 1C.42 .3 .5-.4 .24-.96C.8-.62 .85 .4 0 1Z'),
  ],
  [
    ['#FFD3E0', '#FFB5CB'],
    ['#FFB7CE', '#FF93B5'],
    ['#FFE8EF', '#FFC9D9'],
    ['#FF9DBB', '#F7799F'],
  ],
);

export const KISSES = createShapes(
  [
    new Path2D(
      'M-1 0C-.68-.16-.5-.6-.24-.6Q-.1-.6 0-.46Q.1-.6 .24-.6C.5-.6 .68-.16 1 0C.6 .02 .42-.16 .22-.14Q0-.04-.22-.14C-.42-.16-.6 .02-1 0Z',
    ),
    new Path2D(
      'M-1 0C-.55-.02-.36 .14 0 .14C.36 .14 .55-.02 1 0C.72 .3 .52 .68 0 .68C-.52 .68-.72 .3-1 0Z',
    ),
    new Path2D('M-.5 .24Q-.25 .34 .04 .33Q-.28 .5-.5 .24Z'),
  ],
  [
    ['#D50F36', '#F01E48'],
    ['#E8266F', '#FF4088'],
    ['#A80D3A', '#C71A4C'],
    ['#F25577', '#FF7591'],
  ].map((colors) => [...colors, HIGHLIGHT_COLOR]),
);
