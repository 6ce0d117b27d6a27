import sharp from 'sharp';

import type { CatalogueEntry } from '@/pipeline/catalogue';

import { writeProjectFile } from '../project-files';
import {
  createBurst,
  createEmoji,
  createLettering,
  createPart,
  embossPart,
  formatDieCut,
  INK_COLOR,
  type Part,
  groupParts,
} from './drawing';
import { convertToId } from './names';
import { formatSvg, type ViewBox } from './svg';

/** Larger than any sticker, and one unit per pixel at the intrinsic size. */
const MEASURING_VIEW_BOX: ViewBox = [-512, -512, 1024, 1024];
const BUBBLE_PATH =
  'M-55-58H55Q100-58 100-13V3Q100 48 55 48H-18L-62 80L-54 48Q-100 48-100 3V-13Q-100-58-55-58Z';

function createComicBurst(text: string, burstColor: string, textColor: string): Part[] {
  return [
    embossPart(createBurst(burstColor, [116, 90], 12, 0.72)),
    embossPart(createLettering(text, 'bangers', textColor, 132), { degrees: -8, y: -2 }),
  ];
}

function createSpeechBubble(text: string, color: string, width: number): Part[] {
  const lettering = groupParts([createLettering(text, 'fredoka', '#FFFFFF', width)], { y: -5 });
  const bubble = createPart(`<path fill="${color}" d="${BUBBLE_PATH}"/>`);
  return [groupParts([bubble, lettering], { degrees: -5 })];
}

function createSeal(text: string, color: string, textColor: string): Part[] {
  const lettering = createLettering(text, 'lilita-one', textColor, 132);
  return [createBurst(color, [100, 100], 18, 0.87), groupParts([lettering], { degrees: -12 })];
}

function createCaptionedEmoji(emoji: string, text: string, fontId: string, color: string): Part[] {
  const lettering = createLettering(text, fontId, color, 220);
  return [createEmoji(emoji, 150, { y: -42 }), embossPart(lettering, { y: 40, degrees: -7 })];
}

function createStackedWords(top: string, bottom: string, colors: readonly string[]): Part[] {
  const words = [
    embossPart(createLettering(bottom, 'luckiest-guy', colors[1], 60 + 24 * bottom.length), {
      y: 32,
    }),
    embossPart(createLettering(top, 'lobster', colors[0], 32 * top.length), { y: -28 }),
  ];
  return [groupParts(words, { degrees: -7 })];
}

function createDecoratedEmoji(emoji: string, accentEmoji?: string): Part[] {
  const picture = createEmoji(emoji, 190, { degrees: -6 });
  if (!accentEmoji) return [picture];
  return [picture, createEmoji(accentEmoji, 80, { x: 64, y: -58, degrees: 14 })];
}

/** The parts of each sticker by name, in picker order. */
const STICKERS: Record<string, Part[]> = {
  Wow: createComicBurst('WOW!', '#FFD60A', '#FF3B5C'),
  'Love You': createCaptionedEmoji('red-heart', 'love you', 'pacifico', '#FFFFFF'),
  Cool: createDecoratedEmoji('smiling-face-with-sunglasses', 'high-voltage'),
  'Good Vibes': createStackedWords('Good', 'VIBES', ['#FFD60A', '#2ED8A3']),
  Hello: createSpeechBubble('hello!', '#1E90FF', 150),
  Fire: createDecoratedEmoji('fire'),
  'Happy Birthday': createStackedWords('Happy', 'BIRTHDAY', ['#FF8FB3', '#FFD60A']),
  New: createSeal('NEW', '#FF3B5C', '#FFFFFF'),
  Party: createCaptionedEmoji('party-popper', 'PARTY!', 'luckiest-guy', '#C79BFF'),
  Unicorn: createDecoratedEmoji('unicorn'),
  OMG: createComicBurst('OMG!', '#FF6FAE', '#FFFFFF'),
  'Thank You': createCaptionedEmoji('sunflower', 'thank you', 'pacifico', '#FFFFFF'),
  LOL: createSpeechBubble('LOL', '#8E55F0', 124),
  Rainbow: createDecoratedEmoji('rainbow'),
  Yummy: createCaptionedEmoji('doughnut', 'YUMMY', 'chewy', '#FF9EC4'),
  'Best Day': createStackedWords('Best', 'DAY!', ['#FFFFFF', '#FF8A2B']),
  Cat: createDecoratedEmoji('cat-face', 'red-heart'),
  'Let’s Go': createCaptionedEmoji('rocket', 'LET’S GO!', 'bangers', '#5CD3FF'),
  Boom: createComicBurst('BOOM!', '#FF5A36', '#FFD60A'),
  Crown: createDecoratedEmoji('crown'),
  'Good Morning': createCaptionedEmoji('hot-beverage', 'Good morning', 'lobster', '#FFE2A8'),
  Yes: createSpeechBubble('YES!', '#14A86B', 140),
  Puppy: createDecoratedEmoji('dog-face', 'bone'),
  Congrats: createCaptionedEmoji('trophy', 'Congrats!', 'lobster', '#FFFFFF'),
  Pizza: createDecoratedEmoji('pizza'),
  'Road Trip': createStackedWords('Road', 'TRIP', ['#FF8A73', '#5CD3FF']),
  Nope: createSpeechBubble('nope', '#F0364F', 146),
  Butterfly: createDecoratedEmoji('butterfly'),
  Summer: createCaptionedEmoji('sun-with-face', 'summer', 'pacifico', '#5FF0D0'),
  'Top Marks': createSeal('10/10', '#FFD60A', INK_COLOR),
  Avocado: createDecoratedEmoji('avocado'),
  Oops: createComicBurst('OOPS!', '#5CD3FF', '#FFFFFF'),
  'Game On': createCaptionedEmoji('joystick', 'GAME ON', 'bungee', '#9BF05F'),
  Peace: createDecoratedEmoji('victory-hand'),
  'Miss You': createStackedWords('Miss', 'YOU', ['#FFFFFF', '#FF6482']),
  Cherries: createDecoratedEmoji('cherries'),
  'Good Night': createCaptionedEmoji('sleeping-face', 'Good night', 'lobster', '#C9B8FF'),
  Ghost: createDecoratedEmoji('ghost'),
  Mood: createSeal('MOOD', INK_COLOR, '#5FF0D0'),
  Star: createDecoratedEmoji('glowing-star'),
  'Ice Cream': createDecoratedEmoji('soft-ice-cream'),
  Panda: createDecoratedEmoji('panda', 'cherry-blossom'),
  Cactus: createDecoratedEmoji('cactus'),
  'Thumbs Up': createDecoratedEmoji('thumbs-up'),
  Watermelon: createDecoratedEmoji('watermelon'),
  Planet: createDecoratedEmoji('ringed-planet'),
  Gift: createDecoratedEmoji('wrapped-gift'),
  Heart: createDecoratedEmoji('sparkling-heart'),
};

async function measureViewBox(markup: string): Promise<ViewBox> {
  const svg = Buffer.from(formatSvg('sticker', MEASURING_VIEW_BOX, markup));
  const { info } = await sharp(svg).trim().raw().toBuffer({ resolveWithObject: true });
  const { trimOffsetLeft = 0, trimOffsetTop = 0, width, height } = info;
  const [left, top] = MEASURING_VIEW_BOX;
  return [left - trimOffsetLeft - 1, top - trimOffsetTop - 1, width + 2, height + 2];
}

export function generateStickers(): Promise<CatalogueEntry[]> {
  return Promise.all(
    Object.entries(STICKERS).map(async ([name, parts]): Promise<CatalogueEntry> => {
      const id = convertToId(name);
      const file = `assets/stickers/${id}.svg`;
      const markup = formatDieCut(parts);
      writeProjectFile(file, formatSvg(id, await measureViewBox(markup), markup));
      return { id, type: 'sticker', name, file };
    }),
  );
}
