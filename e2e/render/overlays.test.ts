import { expect } from '@playwright/test';
import * as fc from 'fast-check';

import { placeOverlay } from '@/domain/overlay-placement';
import { listAssets } from '@/pipeline/catalogue';

import { generateSegment } from '../support/generate-media';
import {
  compareFrames,
  decodeFrames,
  getDominantChannel,
  getPixel,
} from '../support/inspect-video';
import {
  createOverlayPlan,
  decodeAlpha,
  findInkExtent,
  measureCoverage,
  renderBitmap,
} from '../support/overlay-bitmaps';
import { test } from '../support/render-fixture';

function createSegments(seconds) {
  return [{ fileUri: generateSegment({ seconds, video: 'color=c=black:s=180x320:r=30' }) }];
}

function renderText(renderer, text, fields = {}) {
  return renderBitmap(renderer, { kind: 'text', text, scale: 0.5, ...fields });
}

test.describe('the catalogue @webkit', () => {
  test('each font differs from the fallback font and from the others', async ({ renderer }) => {
    const renderSample = async (fontId) =>
      decodeAlpha(await renderText(renderer, 'Hamburg', { fontId }), 128, 32);
    const samples = new Map();
    for (const { id } of listAssets('font')) samples.set(id, await renderSample(id));
    expect(samples.size).toBeGreaterThanOrEqual(45);

    const { page } = renderer.session;
    await page.evaluate(() => {
      window.fontFaces = Array.from(frames[0].document.fonts);
      frames[0].document.fonts.clear();
    });
    samples.set('fallback', await renderSample(null));
    await page.evaluate(() =>
      window.fontFaces.forEach((face) => frames[0].document.fonts.add(face)),
    );

    const similarPairs = [...samples].flatMap(([id, sample], index, entries) =>
      entries
        .slice(index + 1)
        .filter(([, otherSample]) => compareFrames(sample, otherSample) < 5)
        .map(([otherId]) => [id, otherId]),
    );
    expect(similarPairs).toEqual([]);
  });

  test('each sticker, and the first emoji of each category, draws', async ({ renderer }) => {
    expect(listAssets('sticker').length).toBeGreaterThanOrEqual(40);
    const emoji = listAssets('emoji').filter(
      ({ category }, index, entries) => category !== entries[index - 1]?.category,
    );
    const entries = [...listAssets('sticker'), ...emoji];
    const pictures = new Set();
    for (const { type, id } of entries) {
      const bitmap = await renderBitmap(renderer, { kind: type, assetId: id, scale: 0.25 });
      const coverage = await measureCoverage(bitmap);
      expect(coverage, id).toBeGreaterThan(0.2);
      expect(coverage, id).toBeLessThan(0.95);
      pictures.add(bitmap.png.toString('base64'));
    }
    expect(pictures.size).toBe(entries.length);
  });

  test('each GIF and animation moves, and depends only on time', async ({ renderer }) => {
    expect(listAssets('gif').length).toBeGreaterThanOrEqual(12);
    expect(listAssets('animated')).toHaveLength(6);
    for (const { type, id } of [...listAssets('gif'), ...listAssets('animated')]) {
      const renderAtTime = (timeMs) =>
        renderBitmap(renderer, { kind: type, assetId: id, scale: 0.25 }, timeMs);
      const bitmap = await renderAtTime(150);
      expect(await measureCoverage(bitmap), id).toBeGreaterThan(0.005);
      expect((await renderAtTime(0)).png.equals(bitmap.png), id).toBe(false);
      expect((await renderAtTime(150)).png.equals(bitmap.png), id).toBe(true);
    }
  });
});

test.describe('text @webkit', () => {
  test('any text fits the frame and stays inside its box', async ({ renderer }) => {
    const lineHeight = (await renderText(renderer, 'Hg')).height;
    for (const text of [
      'word '.repeat(40),
      'W'.repeat(200),
      'a\n'.repeat(100),
      '日本語'.repeat(30),
      'مرحبا '.repeat(30),
      '🎉'.repeat(50),
    ]) {
      const bitmap = await renderText(renderer, text, { scale: 1 });
      expect(bitmap.width, text).toBeLessThan(1);
      expect(bitmap.height, text).toBeLessThan(16 / 9);
      expect(bitmap.height, text).toBeGreaterThan(2 * lineHeight);
      const { left, right } = await findInkExtent(bitmap);
      expect(Math.min(left, 1 - right), text).toBeGreaterThan(0.01);
    }
  });

  test('a text that is placed or laid out again is drawn inside the frame', async ({
    renderer,
  }) => {
    const createNumbers = (min, max) => fc.nat(100).map((step) => min + ((max - min) * step) / 100);
    const texts = fc.record({
      kind: fc.constant('text'),
      text: fc
        .array(fc.constantFrom('word ', 'WWWW', 'fj\n', '日本', '🎉'), {
          minLength: 1,
          maxLength: 40,
          size: 'max',
        })
        .map((parts) => parts.join('').trim()),
      fontId: fc.constantFrom(...listAssets('font').map(({ id }) => id)),
      bgColor: fc.constant('#FFFFFF'),
      x: createNumbers(0, 1),
      y: createNumbers(0, 1),
      scale: createNumbers(1, 4),
      rotation: fc.oneof(fc.constant(0), createNumbers(-4, 4)),
    });
    const overlays = [];
    for (const fields of fc.sample(texts, { seed: 19, numRuns: 30 })) {
      const plan = createOverlayPlan(fields);
      const { sizes } = await renderer.engineClient.sendRequest('measureOverlays', {
        overlays: [plan],
      });
      overlays.push(placeOverlay({ ...fields, startMs: 0, endMs: 500 }, overlays, sizes[0]));
    }
    await renderer.loadPreview({ segments: createSegments(1), overlays });
    const frame = await renderer.capturePreview(0, { width: 108, height: 192 });
    const edgeValues = Array.from({ length: 192 }, (_, index) => index / 192).flatMap((position) =>
      [0, 0.999].flatMap((edge) => [
        getPixel(frame, edge, position)[0],
        getPixel(frame, position, edge)[0],
      ]),
    );
    expect(Math.max(...edgeValues)).toBeLessThan(8);
    expect(getPixel(frame, 0.04, 0.5)[0]).toBeGreaterThan(200);
  });

  test('aligns a short line within a longer one', async ({ renderer }) => {
    for (const [align, expectedCentre] of Object.entries({ left: 0.1, center: 0.5, right: 0.9 })) {
      const bitmap = await renderText(renderer, 'MMMMMMMM\nM', { align });
      const { left, right } = await findInkExtent(bitmap, ({ y }) => y > 0.5);
      expect((left + right) / 2).toBeCloseTo(expectedCentre, 1);
    }
  });

  test('a right-to-left paragraph ends on the left, and emoji keep their colour', async ({
    renderer,
  }) => {
    const findEmoji = async (text) =>
      findInkExtent(await renderText(renderer, text), ({ red, blue }) => red - blue > 100);
    expect((await findEmoji('Hello you 🔴')).left).toBeGreaterThan(0.5);
    expect((await findEmoji('שלום עולם 🔴')).right).toBeLessThan(0.5);
    expect((await findEmoji('مرحبا بالعالم 🔴')).right).toBeLessThan(0.5);
  });

  test('draws accents, CJK characters and markup as typed', async ({ renderer }) => {
    const isSamePicture = async (first, second) =>
      (await renderText(renderer, first)).png.equals((await renderText(renderer, second)).png);
    expect(await isSamePicture('E\u0301', 'É')).toBe(true);
    expect(await isSamePicture('E', 'É')).toBe(false);
    expect(await isSamePicture('日本', '中国')).toBe(false);
    const { width } = await renderText(renderer, 'x');
    expect((await renderText(renderer, '<b>"x"</b>')).width).toBeGreaterThan(3 * width);
  });
});

test('an export shows an overlay in exactly the frames of its range @webkit', async ({
  renderer,
}) => {
  const overlays = [
    { kind: 'text', text: 'Hi', bgColor: '#FFFFFF', y: 0.15, startMs: 500, endMs: 1000 },
    { kind: 'sticker', assetId: 'fire', y: 0.38, startMs: 0, endMs: 100 },
    { kind: 'emoji', assetId: 'red-heart', y: 0.62, startMs: 101, endMs: 201 },
    { kind: 'gif', assetId: 'beating-heart', y: 0.85, startMs: 1100 },
  ];
  const { outputPath } = await renderer.renderProject({ segments: createSegments(1.2), overlays });
  const frames = decodeFrames(outputPath);
  const visibleIndexes = overlays.map(({ y }) =>
    frames.flatMap((frame, index) => (getPixel(frame, 0.5, y)[0] > 100 ? index : [])),
  );
  expect(visibleIndexes).toEqual([
    Array.from({ length: 15 }, (_, index) => 15 + index),
    [0, 1, 2],
    [4, 5, 6],
    [33, 34, 35],
  ]);
});

test('places the measured box by position, scale, rotation and z @webkit', async ({ renderer }) => {
  const label = { kind: 'text', text: 'Long label', textColor: '#F00', bgColor: '#F00' };
  const { sizes } = await renderer.engineClient.sendRequest('measureOverlays', {
    overlays: [createOverlayPlan(label)],
  });
  await renderer.loadPreview({
    segments: createSegments(1),
    overlays: [
      { kind: 'emoji', assetId: 'blue-square', x: 0.4, y: 0.6, scale: 0.3, z: 2 },
      { ...label, x: 0.4, y: 0.6, scale: 1.5, rotation: Math.PI / 4, z: 1 },
    ],
  });
  const frame = await renderer.capturePreview(0, { width: 270, height: 480 });
  // A clockwise eighth of a turn points the label's right end down and to the right.
  const getDiagonalPixel = (distance) =>
    getPixel(frame, 0.4 + distance * Math.SQRT1_2, 0.6 + (distance * Math.SQRT1_2 * 9) / 16);
  const halfWidth = (1.5 * sizes[0].width) / 2;
  expect(getDominantChannel(getDiagonalPixel(0))).toBe('blue');
  expect(getDiagonalPixel(halfWidth - 0.01)[0]).toBeGreaterThan(230);
  expect(getDiagonalPixel(halfWidth + 0.01)[0]).toBeLessThan(25);
});

test('overlapping texts keep their order and ranges, with a GIF between them', async ({
  renderer,
}) => {
  const createBox = (color, fields) => ({
    kind: 'text',
    text: 'MM',
    textColor: color,
    bgColor: color,
    scale: 4,
    ...fields,
  });
  const overlays = [
    createBox('#00F'),
    createBox('#0F0', { startMs: 100, endMs: 400 }),
    { kind: 'gif', assetId: 'beating-heart', startMs: 200, endMs: 400 },
    createBox('#00F', { startMs: 300, endMs: 350 }),
  ];
  const { outputPath } = await renderer.renderProject({ segments: createSegments(0.5), overlays });
  const initials = decodeFrames(outputPath).map(
    (frame) => getDominantChannel(getPixel(frame, 0.5, 0.5))[0],
  );
  expect(initials.join('')).toBe('bbbgggrrrbbrbbb');
});

test('the preview equals the export for every kind @webkit', async ({ renderer }) => {
  const input = {
    segments: createSegments(1),
    overlays: [
      { kind: 'sticker', assetId: 'wow', x: 0.1, y: 0.1, scale: 1.6, rotation: 0.5 },
      { kind: 'emoji', assetId: 'rocket', x: 0.8, y: 0.3, rotation: -2 },
      { kind: 'gif', assetId: 'bouncing-ball', y: 0.8, scale: 1.3, rotation: 1 },
      { kind: 'text', text: 'A sentence that is long enough to wrap', shadowColor: '#FFFF00' },
      { kind: 'animated', assetId: 'flowers', startMs: 200 },
    ],
  };
  await renderer.loadPreview(input);
  const previews = [await renderer.capturePreview(800), await renderer.capturePreview(100)];
  const frames = decodeFrames((await renderer.renderProject(input)).outputPath);
  // The tolerance is the mean difference per channel, of 255, that encoding causes.
  expect(compareFrames(previews[0], frames[24])).toBeLessThan(2);
  expect(compareFrames(previews[1], frames[3])).toBeLessThan(2);
  expect(compareFrames(previews[0], frames[21])).toBeGreaterThan(3);
});

test('the command-line input names the field of an invalid overlay', async ({ renderer }) => {
  const text = { kind: 'text', text: 'Hello' };
  for (const [field, overlay] of [
    ['assetId', { kind: 'sticker', assetId: 'snow' }],
    ['assetId', { kind: 'animated' }],
    ['fileUri', { kind: 'emoji', fileUri: 'a.gif' }],
    ['fontId', { ...text, fontId: 'arial' }],
    ['shadowColor', { ...text, shadowColor: '#FFFF0' }],
    ['text', { ...text, text: ' \n' }],
    ['text', { ...text, text: 'a'.repeat(201) }],
    ['endMs', { ...text, startMs: 500, endMs: 500 }],
    ['startMs', { ...text, startMs: 1000, endMs: 2000 }],
    ['x', { ...text, x: 540 }],
    ['scale', { ...text, scale: 100 }],
  ]) {
    await expect(
      renderer.loadProject({ segments: createSegments(1), overlays: [text, overlay] }),
    ).rejects.toThrow(`overlays[1].${field} `);
  }
});
