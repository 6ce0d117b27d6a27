/** Converts the captions of frames and styles to outlines, so that they need no font at run time. */
import { readFileSync } from 'node:fs';

import { create as createFont } from 'fontkit';

import { writeProjectFile } from './project-files';

/** Coordinates are rounded to these units, which are under half a pixel in the largest caption. */
const UNITS_PER_EM = 400;
const SVG_COMMANDS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

const FONT_PATHS = {
  berkshireSwash: 'berkshire-swash/BerkshireSwash_400Regular.ttf',
  caveat: 'caveat/600SemiBold/Caveat_600SemiBold.ttf',
  cinzel: 'cinzel/700Bold/Cinzel_700Bold.ttf',
  creepster: 'creepster/400Regular/Creepster_400Regular.ttf',
  greatVibes: 'great-vibes/400Regular/GreatVibes_400Regular.ttf',
  lobster: 'lobster/400Regular/Lobster_400Regular.ttf',
  pacifico: 'pacifico/400Regular/Pacifico_400Regular.ttf',
};

const CAPTIONS = {
  happy: ['Happy', FONT_PATHS.greatVibes],
  birthday: ['Happy Birthday', FONT_PATHS.pacifico],
  wedding: ['Just Married', FONT_PATHS.greatVibes],
  newYear: ['NEW YEAR', FONT_PATHS.cinzel],
  christmas: ['Merry Christmas', FONT_PATHS.berkshireSwash],
  halloween: ['Happy Halloween', FONT_PATHS.creepster],
  valentine: ['Be my Valentine', FONT_PATHS.lobster],
  graduation: ['Congrats, Grad!', FONT_PATHS.lobster],
  diwali: ['Happy Diwali', FONT_PATHS.berkshireSwash],
  postcard: ['Wish you were here', FONT_PATHS.lobster],
  airMail: ['AIR MAIL', FONT_PATHS.cinzel],
  bottle: ['for you', FONT_PATHS.caveat],
  polaroid: ['good times', FONT_PATHS.caveat],
};

/** Returns SVG path data whose origin is the start of the baseline. */
function createOutline(text: string, fontPath: string): { width: number; pathData: string } {
  const font = createFont(readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`)));
  if (!('layout' in font)) throw new TypeError(`fontPath (${fontPath}) must not be a collection`);
  const scale = UNITS_PER_EM / font.unitsPerEm;
  const { glyphs, positions } = font.layout(text);
  let advance = 0;
  let pathData = '';
  glyphs.forEach((glyph, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index];
    for (const { command, args } of glyph.path.commands) {
      const coordinates = args.map((value, argumentIndex) =>
        Math.round(
          scale * (argumentIndex % 2 === 0 ? advance + xOffset + value : -yOffset - value),
        ),
      );
      pathData += SVG_COMMANDS[command] + coordinates.join(' ');
    }
    advance += xAdvance;
  });
  return { width: Math.round(scale * advance), pathData: pathData.replaceAll(' -', '-') };
}

const outlines = Object.entries(CAPTIONS).map(([id, [text, fontPath]]) => [
  id,
  createOutline(text, fontPath),
]);
writeProjectFile(
  'engine/effects/art/lettering.json',
  `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`,
);
