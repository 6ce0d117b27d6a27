import sharp from 'sharp';

import type { CatalogueEntry } from '@/pipeline/catalogue';

import { writeProjectFile } from '../project-files';
import {
  createBurst,
  createEmoji,
  createLettering,
  embossPart,
  formatDieCut,
  type Part,
  groupParts,
} from './drawing';
import { convertToId } from './names';
import { formatSvg, type ViewBox } from './svg';

const SIZE = 400;
const FRAME_COUNT = 12;
const FRAME_DELAY_MS = 70;
const COLOR_COUNT = 64;
const VIEW_BOX: ViewBox = [-128, -128, 256, 256];

/** Returns a sinusoid of period 1. */
function getWave(phase: number): number {
  return Math.sin(2 * Math.PI * phase);
}

/** Returns three small emoji around the centre that grow and shrink in turn. */
function createTwinkles(emoji: string, phase: number): Part[] {
  const positions = [
    { x: -78, y: -66 },
    { x: 82, y: -48 },
    { x: 62, y: 76 },
  ];
  return positions.map((position, index) =>
    createEmoji(emoji, 46 + 18 * getWave(phase + index / positions.length), position),
  );
}

function createJumpingLetters(text: string, colors: readonly string[], phase: number): Part[] {
  return Array.from(text, (letter, index) =>
    embossPart(createLettering(letter, 'luckiest-guy', colors[index], 78), {
      x: 68 * (index - (text.length - 1) / 2),
      y: 20 * getWave(phase - index / 4),
      degrees: 6 * getWave(phase - index / 4 + 0.25),
    }),
  );
}

/** The parts of each GIF by name, at `phase` from 0 to 1 of its loop. */
const GIFS: Record<string, (phase: number) => Part[]> = {
  'Beating Heart': (phase) => [
    createEmoji('red-heart', 190 + 44 * Math.abs(getWave(phase)) * (1 - phase)),
  ],
  Laughing: (phase) => [
    createEmoji('face-with-tears-of-joy', 200, {
      y: 8 * getWave(2 * phase),
      degrees: 14 * getWave(phase),
    }),
  ],
  'Waving Hand': (phase) => [
    groupParts([createEmoji('waving-hand', 176, { y: -60 })], {
      y: 60,
      degrees: 6 + 18 * getWave(phase),
    }),
  ],
  Yay: (phase) => createJumpingLetters('YAY', ['#FF6FAE', '#FFD60A', '#5CD3FF'], phase),
  'Flickering Fire': (phase) => [
    groupParts([createEmoji('fire', 196, { y: -90 })], {
      y: 96,
      scale: 1 + 0.06 * getWave(2 * phase),
      degrees: 5 * getWave(phase + 0.1),
    }),
  ],
  'Party Time': (phase) => [
    createEmoji('partying-face', 184, { degrees: 10 * getWave(phase) }),
    ...createTwinkles('star', phase),
  ],
  'Flashing Wow': (phase) => [
    embossPart(
      groupParts([createBurst(phase < 0.5 ? '#FFD60A' : '#FFB02E', [106, 106], 12, 0.76)], {
        degrees: 30 * phase,
      }),
    ),
    embossPart(createLettering('WOW!', 'bangers', '#FF3B5C', 144 + 16 * getWave(phase)), {
      degrees: -8,
    }),
  ],
  'Big Like': (phase) => [
    createEmoji('thumbs-up', 184 + 12 * getWave(phase), {
      y: -10 * getWave(phase),
      degrees: -12 * getWave(phase),
    }),
  ],
  'In Love': (phase) => [
    createEmoji('smiling-face-with-heart-eyes', 180 + 8 * getWave(phase)),
    ...createTwinkles('red-heart', phase),
  ],
  'Spinning Star': (phase) => [
    embossPart(
      groupParts([createBurst('#FFD60A', [104, 104], 5, 0.52)], { degrees: 36 + 72 * phase }),
    ),
  ],
  'Lift-Off': (phase) => [
    createEmoji('rocket', 180, {
      x: 10 * getWave(phase),
      y: -10 * getWave(phase),
      degrees: 3 * getWave(3 * phase),
    }),
    ...createTwinkles('star', phase).filter((_, index) => index !== 1),
  ],
  'Floating Ghost': (phase) => [
    createEmoji('ghost', 190, { y: 16 * getWave(phase), degrees: 8 * getWave(phase + 0.25) }),
  ],
  'Bouncing Ball': (phase) => [
    createEmoji('basketball', 140, { y: 48 - 96 * getWave(phase / 2), degrees: 360 * phase }),
  ],
  'Ringing Bell': (phase) => [
    groupParts([createEmoji('bell', 170, { y: 72 })], { y: -78, degrees: 18 * getWave(phase) }),
  ],
};

function renderFrame(parts: readonly Part[]): Promise<Buffer> {
  const svg = formatSvg('frame', VIEW_BOX, formatDieCut(parts));
  return sharp(Buffer.from(svg)).resize(SIZE).png().toBuffer();
}

export async function generateGifs(): Promise<CatalogueEntry[]> {
  const entries: CatalogueEntry[] = [];
  for (const [name, createParts] of Object.entries(GIFS)) {
    const frames = await Promise.all(
      Array.from({ length: FRAME_COUNT }, (_, index) =>
        renderFrame(createParts(index / FRAME_COUNT)),
      ),
    );
    const delay = frames.map(() => FRAME_DELAY_MS);
    const gif = sharp(frames, { join: { animated: true } }).gif({
      delay,
      loop: 0,
      colours: COLOR_COUNT,
      dither: 0,
    });
    const id = convertToId(name);
    const file = `assets/gifs/${id}.gif`;
    writeProjectFile(file, await gif.toBuffer());
    entries.push({ id, type: 'gif', name, file });
  }
  return entries;
}
