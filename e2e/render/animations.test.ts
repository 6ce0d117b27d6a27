import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import * as fc from 'fast-check';
import sharp from 'sharp';

import { createOverlay } from '@/domain/record-factories';
import { AnimationError, parseAnimatedImage } from '@/pipeline/animated-image';
import { describeRenderError, isPermanentFileError } from '@/render/error-messages';
import { createGifBytes } from '@dev/fakes/gif-bytes';
import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment } from '../support/generate-media';
import {
  compareFrames,
  decodeFrames,
  getDominantChannel,
  getPixel,
} from '../support/inspect-video';
import { renderBitmap } from '../support/overlay-bitmaps';
import { test } from '../support/render-fixture';

const SEED = 18;

function createSegments() {
  return [{ fileUri: generateSegment({ seconds: 0.5, video: 'color=c=black:s=180x320:r=30' }) }];
}

function writeTestFile(name, bytes) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, bytes);
  return filePath;
}

/** Four detailed frames of 100 ms, for conversion by sharp. */
function openPattern(size) {
  const args = ['-f', 'lavfi', '-i', `testsrc2=s=${size}:r=10:d=0.4`];
  return sharp(generateMedia(args, '.gif'), { animated: true });
}

const gifBytes = createGifBytes(64, 16, [
  { color: 'red', width: 32, delayMs: 100 },
  { color: 'green', x: 16, width: 32, delayMs: 300, disposal: 3 },
  { color: 'blue', width: 16, delayMs: 50, disposal: 2 },
  { color: 'green', x: 48, width: 16, delayMs: 0 },
]);
const convertToWebp = (options) => sharp(gifBytes, { animated: true }).webp(options).toBuffer();

/** Returns the initial of each column's colour, or a dot where it is transparent. */
async function readColumns({ png }) {
  const pixels = await sharp(png).resize(4, 1, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  const readColumn = (offset) =>
    pixels[offset + 3] < 128
      ? '.'
      : getDominantChannel([...pixels.subarray(offset, offset + 3)])[0];
  return [0, 4, 8, 12].map(readColumn).join('');
}

/** Returns the columns of a file at each of `timesMs`, which are drawn in that order. */
async function playFile(renderer, name, bytes, timesMs) {
  const overlay = { kind: 'gif', fileUri: writeTestFile(name, bytes) };
  const pictures = [];
  for (const timeMs of timesMs)
    pictures.push(await readColumns(await renderBitmap(renderer, overlay, timeMs)));
  return pictures;
}

test.describe('imported files @webkit', () => {
  for (const [name, createBytes] of Object.entries({
    'sticker.gif': () => gifBytes,
    'lossless.webp': () => convertToWebp({ lossless: true }),
    'lossy.webp': () => convertToWebp({ quality: 90 }),
  })) {
    test(`${name} loops with its delays, offsets and disposal`, async ({ renderer }) => {
      const overlay = {
        kind: 'gif',
        fileUri: writeTestFile(name, await createBytes()),
        startMs: 1000,
      };
      const expectedColumns = {
        0: 'rr..',
        99: 'rr..',
        100: 'rgg.',
        399: 'rgg.',
        400: 'br..',
        450: '.r.g',
        549: '.r.g',
        550: 'rr..',
        5900: 'br..',
      };
      const columns = {};
      for (const elapsedMs of Object.keys(expectedColumns).map(Number)) {
        columns[elapsedMs] = await readColumns(
          await renderBitmap(renderer, overlay, 1000 + elapsedMs),
        );
      }
      expect(columns).toEqual(expectedColumns);
    });
  }

  test('a still WebP file draws as one frame', async ({ renderer }) => {
    const bytes = await sharp(gifBytes).flatten({ background: 'blue' }).webp().toBuffer();
    const overlay = { kind: 'gif', fileUri: writeTestFile('still.webp', bytes) };
    expect(await readColumns(await renderBitmap(renderer, overlay, 5000))).toBe('rrbb');
  });

  test('a file without a frame fails the export and is named', async ({ renderer }) => {
    const fileUri = writeTestFile('truncated.gif', gifBytes.subarray(0, 50));
    await expect(
      renderer.renderProject({ segments: createSegments(), overlays: [{ kind: 'gif', fileUri }] }),
    ).rejects.toMatchObject({ code: 'fileDamaged', file: fileUri });
  });

  test('a frame is the same in whatever order the frames are requested', async ({ renderer }) => {
    const frames = fc.record({
      color: fc.constantFrom('red', 'green', 'blue'),
      columns: fc.constantFrom([0, 4], [0, 4], [0, 2], [1, 3], [3, 4]),
      disposal: fc.constantFrom(1, 2, 3),
      isOpaque: fc.boolean(),
    });
    const cases = fc.tuple(
      fc.array(frames, { minLength: 6, maxLength: 6 }),
      fc.array(fc.nat(5), { minLength: 6, maxLength: 6 }),
    );
    for (const [caseIndex, [file, indexes]] of fc
      .sample(cases, { seed: SEED, numRuns: 15 })
      .entries()) {
      let canvas = [...'....'];
      const expected = file.map(({ color, columns, disposal }) => {
        const picture = [...canvas].fill(color[0], ...columns);
        if (disposal === 1) canvas = picture;
        if (disposal === 2) canvas = [...picture].fill('.', ...columns);
        return picture.join('');
      });
      const bytes = createGifBytes(
        64,
        4,
        file.map(({ columns: [start, end], ...frame }) => ({
          ...frame,
          x: 16 * start,
          width: 16 * (end - start),
          delayMs: 100,
        })),
      );
      const timesMs = indexes.map((index) => 100 * index);
      expect(await playFile(renderer, `${caseIndex}.gif`, bytes, timesMs)).toEqual(
        indexes.map((index) => expected[index]),
      );
    }
  });

  test('an interlaced GIF matches another decoder', async ({ renderer }) => {
    const bytes = await openPattern('440x60')
      .gif({ progressive: true, reuse: false, effort: 1 })
      .toBuffer();
    const overlay = { kind: 'gif', fileUri: writeTestFile('interlaced.gif', bytes) };
    const images = [
      sharp((await renderBitmap(renderer, overlay, 300)).png),
      sharp(bytes, { page: 3 }),
    ];
    const [actual, expected] = await Promise.all(
      images.map((image) => image.ensureAlpha().raw().toBuffer({ resolveWithObject: true })),
    );
    expect(compareFrames(actual, expected)).toBeLessThan(0.5);
  });

  test('a GIF that a browser plays is played', async ({ renderer }) => {
    const frames = ['red', 'green', 'blue'].map((color) => ({
      color,
      delayMs: 100,
      isOpaque: true,
    }));
    const bytes = [...createGifBytes(100, 100, frames)];
    const lastImageOffset = createGifBytes(100, 100, frames.slice(0, 2)).length - 1 + 8;
    const comment = [0x21, 0xfe, 1, 0x41, 0];
    const unknown = [0x21, 0x99, 2, 0x2c, 0x3b, 1, 0x21, 0];
    const firstControlOffset = bytes.indexOf(0xf9) - 1;
    // After a clear code comes the next free one, whose table entry then refers to itself.
    const cyclicCodes = [0b00_110_100, 0b0000_110_0];
    for (const [name, file, lastPicture] of [
      ['padded', bytes.toSpliced(-1, 0, 0), 'bbbb'],
      ['unterminated', bytes.slice(0, -1), 'bbbb'],
      ['truncated', bytes.slice(0, -8), 'bbbb'],
      ['small-screen', bytes.toSpliced(6, 4, 1, 0, 0, 0), 'bbbb'],
      ['comments', bytes.toSpliced(lastImageOffset, 0, ...comment, ...comment), 'bbbb'],
      ['unknown-first', bytes.toSpliced(firstControlOffset, 0, ...unknown), 'bbbb'],
      ['unknown-last', bytes.toSpliced(lastImageOffset, 0, ...unknown, ...unknown), 'bbbb'],
      ['empty-application', bytes.toSpliced(lastImageOffset, 0, 0x21, 0xff, 0), 'bbbb'],
      [
        'cyclic-codes',
        bytes.toSpliced(lastImageOffset + 12, 2, ...cyclicCodes),
        expect.any(String),
      ],
    ]) {
      const pictures = await playFile(
        renderer,
        `${name}.gif`,
        Buffer.from(file),
        [0, 100, 200, 300],
      );
      expect.soft(pictures, name).toEqual(['rrrr', 'gggg', lastPicture, 'rrrr']);
    }
  });
});

test('a mutated GIF or WebP file gives a picture or a named error', async ({ renderer }) => {
  const pattern = openPattern('32x24');
  const samples = await Promise.all([
    pattern.clone().gif().toBuffer(),
    pattern.clone().webp().toBuffer(),
    gifBytes,
    convertToWebp({ lossless: true }),
  ]);
  const files = fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 }),
      fc.option(fc.nat(), { freq: 2 }),
    )
    .map(([sample, changes, length]) => {
      const bytes = Uint8Array.from(sample);
      for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
      return length === null ? bytes : bytes.subarray(0, length % bytes.length);
    });
  const parsedFiles = fc
    .sample(files, { seed: SEED, numRuns: 3000, unbiased: true })
    .filter((bytes) => {
      try {
        return parseAnimatedImage(bytes);
      } catch (error) {
        if (error instanceof AnimationError) return false;
        throw error;
      }
    });
  const outcomes = new Set();
  for (const [index, bytes] of parsedFiles.slice(0, 100).entries()) {
    const overlay = { kind: 'gif', fileUri: writeTestFile(`${index}.gif`, bytes), scale: 0.25 };
    const outcome = await renderBitmap(renderer, overlay, 399).then(
      () => 'drawn',
      ({ code }) => code,
    );
    outcomes.add(outcome);
  }
  expect(outcomes).toEqual(new Set(['drawn', 'fileDamaged']));
});

test('each frame of a GIF is exported in its position, also when it lies outside the picture @webkit', async ({
  renderer,
}) => {
  const frames = Object.entries({ red: 0, green: 48, blue: 32 }).map(([color, x]) => ({
    color,
    x,
    width: 16,
    delayMs: 100,
    disposal: 2,
  }));
  const fileUri = writeTestFile('squares.gif', createGifBytes(64, 16, frames));
  // The GIF's centre is on the left edge, so only its last two squares are visible.
  const overlays = [{ kind: 'gif', fileUri, x: 0, y: 0.5, scale: 2 }];
  const { outputPath } = await renderer.renderProject({ segments: createSegments(), overlays });

  const readSquare = (color) => (Math.max(...color) < 60 ? '.' : getDominantChannel(color)[0]);
  const pictures = decodeFrames(outputPath).map((frame) =>
    [0.1, 0.3].map((x) => readSquare(getPixel(frame, x, 0.5))).join(''),
  );
  expect(pictures).toEqual(
    ['..', '.g', 'b.', '..', '.g'].flatMap((squares) => Array(3).fill(squares)),
  );
});

test('an imported GIF stays sharp beside three others', async ({ renderer }) => {
  // Each frame adds a stripe, so the first 56 pixels are striped by the last output frame.
  const frames = Array.from({ length: 300 }, (_, index) => ({
    color: 'green',
    x: (4 * index) % 440,
    width: 2,
    delayMs: 20,
  }));
  const bytes = createGifBytes(440, 440, frames);
  const overlays = [0.125, 0.375, 0.625, 0.875].map((y) => ({
    kind: 'gif',
    fileUri: writeTestFile(`${y}.gif`, bytes),
    y,
  }));
  const { outputPath } = await renderer.renderProject({ segments: createSegments(), overlays });
  const frame = decodeFrames(outputPath, { width: 1080, height: 16 }).at(-1);
  const greens = Array.from(
    { length: 40 },
    (_, x) => getPixel(frame, (330.5 + x) / 1080, 0.125)[1],
  );
  expect(Math.max(...greens) - Math.min(...greens)).toBeGreaterThan(100);
});

test('GIFs beyond the total limit are refused before rendering', async ({ renderer }) => {
  const bytes = createGifBytes(2048, 2048, [{ color: 'red', width: 1, delayMs: 100 }]);
  const overlay = { kind: 'gif', fileUri: writeTestFile('large.gif', bytes) };
  const loadCopies = (count) =>
    renderer.loadProject({ segments: createSegments(), overlays: Array(count).fill(overlay) });
  expect((await loadCopies(5)).overlays).toHaveLength(5);
  await expect(loadCopies(6)).rejects.toThrow('must total at most 100000000 bytes');
});

test('a stored edit beyond the total limit is refused until its largest GIF is deleted', async ({
  renderer,
}) => {
  const overlays = [1900, 2048, 2000, 1910, 1920, 1930, 1940].map((size, index) => {
    const fileName = `${size}.gif`;
    const bytes = createGifBytes(size, size, [{ color: 'red', width: 1, delayMs: 100 }]);
    const fileUri = writeTestFile(fileName, bytes);
    return createOverlay({ id: `gif-${index}`, kind: 'gif', fileUri, fileName, endMs: 30 });
  });
  const edit = { ...(await renderer.loadProject({ segments: createSegments() })), overlays };
  const { videoRenderer, link } = renderer;
  const { signal } = new AbortController();
  const initialByteCount = link.transferredByteCount;

  const error = await videoRenderer.render(edit, () => undefined, signal).catch((cause) => cause);
  expect(error).toMatchObject({ code: 'gifLimitExceeded', file: overlays[1].fileUri });
  expect(isPermanentFileError(error)).toBe(true);
  expect(describeRenderError(error, edit)).toBe(
    'This video has too many large GIFs. Delete one or more and try again. The largest is “2048.gif”.',
  );
  await expect(videoRenderer.prepareVideo(edit, signal)).rejects.toEqual(error);
  expect(link.transferredByteCount).toBe(initialByteCount);

  const reducedEdit = { ...edit, overlays: overlays.toSpliced(1, 1) };
  const { outputUri } = await videoRenderer.render(reducedEdit, () => undefined, signal);
  expect(decodeFrames(path.join(renderer.rootDirectory, outputUri))).toHaveLength(15);
});
