/** Parts of stickers and GIFs. Coordinates are centred, and a sticker is about 200 units wide. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create as parseFont, type Font } from 'fontkit';

import { ROOT_DIRECTORY } from '../project-files';
import { FONT_ENTRIES } from './fonts';
import { EMOJI_SIZE, getEmojiMarkup } from './svg';

export const INK_COLOR = '#2B1B3D';
const BORDER_WIDTH = 9;

export interface Part {
  markup: string;
  /** Returns the part's shapes without paint, with a stroke that widens them by `distance`. */
  getSilhouette(distance: number): string;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  degrees?: number;
}

function roundNumber(value: number): number {
  return Number(value.toFixed(4));
}

export function createPart(markup: string): Part {
  const shapes = markup.replace(/<defs>.*?<\/defs>| (fill|stroke[\w-]*|opacity|id)="[^"]*"/g, '');
  return {
    markup,
    getSilhouette: (distance) => `<g stroke-width="${roundNumber(2 * distance)}">${shapes}</g>`,
  };
}

/** Groups `parts`, bottom first, under one transform. */
export function groupParts(
  parts: readonly Part[],
  { x = 0, y = 0, scale = 1, degrees = 0 }: Placement = {},
): Part {
  const transform = `translate(${roundNumber(x)} ${roundNumber(y)}) rotate(${roundNumber(degrees)}) scale(${roundNumber(scale)})`;
  const formatGroup = (children: string[]): string =>
    `<g transform="${transform}">${children.join('')}</g>`;
  return {
    markup: formatGroup(parts.map(({ markup }) => markup)),
    getSilhouette: (distance) =>
      formatGroup(parts.map((part) => part.getSilhouette(distance / scale))),
  };
}

/** Returns the silhouette of `part` in one colour, widened by `width`. */
function createOutline(part: Part, color: string, width: number): Part {
  const paint = `fill="${color}" stroke="${color}" stroke-linejoin="round" stroke-linecap="round"`;
  return {
    markup: `<g ${paint}>${part.getSilhouette(width)}</g>`,
    getSilhouette: (distance) => part.getSilhouette(width + distance),
  };
}

/** Returns the markup of `parts` on a white die-cut border, whose grey edge shows on white. */
export function formatDieCut(parts: readonly Part[]): string {
  const content = groupParts(parts);
  const edge = groupParts([createOutline(content, '#C9C9D1', BORDER_WIDTH + 1)], { y: 0.7 });
  return edge.markup + createOutline(content, '#FFFFFF', BORDER_WIDTH).markup + content.markup;
}

export function createEmoji(name: string, size: number, placement: Placement = {}): Part {
  const art = createPart(getEmojiMarkup(name));
  const centeredArt = groupParts([art], { x: -size / 2, y: -size / 2, scale: size / EMOJI_SIZE });
  return groupParts([centeredArt], placement);
}

/** Returns the glyph outlines of one line of text, centred and scaled to `width`. */
export function createLettering(text: string, fontId: string, color: string, width: number): Part {
  const entry = FONT_ENTRIES.find(({ id }) => id === fontId);
  if (!entry) throw new RangeError(`fontId (${fontId}) is not a bundled font`);
  const font = parseFont(readFileSync(path.join(ROOT_DIRECTORY, entry.file))) as Font;
  const { glyphs, positions, bbox } = font.layout(text);
  let penX = 0;
  const outlines = glyphs.map((glyph, index) => {
    const { xOffset, yOffset, xAdvance } = positions[index];
    const outline = glyph.path.transform(1, 0, 0, -1, penX + xOffset, -yOffset).toSVG();
    penX += xAdvance;
    return outline;
  });
  const scale = width / bbox.width;
  return groupParts([createPart(`<path fill="${color}" d="${outlines.join('')}"/>`)], {
    x: (-scale * (bbox.minX + bbox.maxX)) / 2,
    y: (scale * (bbox.minY + bbox.maxY)) / 2,
    scale,
  });
}

/** Gives `part` a dark outline and an offset shadow, like sign lettering. */
export function embossPart(part: Part, placement?: Placement): Part {
  const outline = createOutline(part, INK_COLOR, 4.5);
  return groupParts([groupParts([outline], { x: 2, y: 4 }), outline, part], placement);
}

/** Returns a star of `pointCount` points whose inner corners are at `innerRatio` of its radii. */
export function createBurst(
  color: string,
  [radiusX, radiusY]: readonly [number, number],
  pointCount: number,
  innerRatio: number,
): Part {
  const points = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (Math.PI * index) / pointCount;
    const ratio = index % 2 === 0 ? 1 : innerRatio;
    return [radiusX * Math.sin(angle), radiusY * Math.cos(angle)]
      .map((value) => (value * ratio).toFixed(1))
      .join(' ');
  });
  return createPart(`<path fill="${color}" d="M${points.join('L')}Z"/>`);
}
