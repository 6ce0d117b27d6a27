import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { listAssets } from '@/pipeline/catalogue';
import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import { compareFrames, decodeFrames, getPixel } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const EFFECT_FIELDS = {
  filter: 'colorFilterId',
  frame: 'frameId',
  style: 'styleId',
  split: 'splitId',
  motion: 'motionId',
};
const NO_EFFECTS = {
  colorFilterId: null,
  frameId: null,
  styleId: null,
  splitId: 'none',
  motionId: null,
};
const ALL_EFFECTS = {
  colorFilterId: 'golden',
  frameId: 'birthday',
  styleId: 'polaroid',
  splitId: 'two',
  motionId: 'scroll',
};
/** The limits are mean absolute differences per channel, out of 255, at 36x64. */
const MIN_VISIBLE_DIFFERENCE = 6;
const EXPORT_TOLERANCE = 4;
/** A thumbnail is a JPEG, and its edges are rounded to much larger pixels. */
const THUMBNAIL_TOLERANCE = 8;
/** The size of the preview in the test hosts. */
const PREVIEW_SIZE = { width: 540, height: 960 };
const BT709_ARGS = [
  '-vf',
  'scale=out_color_matrix=bt709',
  '-colorspace',
  'bt709',
  '-color_primaries',
  'bt709',
  '-color_trc',
  'bt709',
];

/** Returns a silent clip that repeats the first frame of the lavfi graph `picture`. */
function generateStillSegment(picture, seconds = 1.2) {
  return generateSegment({
    video: `${picture},trim=end_frame=1,loop=-1:1`,
    seconds,
    audio: null,
    outputArgs: BT709_ARGS,
  });
}

/** Colour ramps under a checkerboard: every region differs, and has sharp edges. */
function generatePatternSegment() {
  const checker = '70*mod(floor(X/30)+floor(Y/20),2)';
  return generateStillSegment(
    `color=s=360x640:r=30,format=gbrp,geq=r='20+150*X/W+${checker}':g='20+150*Y/H+${checker}':b='150-110*X/W+${checker}'`,
  );
}

function generateSolidSegment(color, size = '360x640', seconds) {
  return generateStillSegment(`color=c=${color}:s=${size}:r=30,format=gbrp`, seconds);
}

async function previewEffects(renderer, fileUri, project, size) {
  await renderer.loadPreview({ project, segments: [{ fileUri }] });
  return renderer.capturePreview(1000, size);
}

/** Returns the option thumbnail of the loaded preview, like `decodeFrames`. */
async function captureThumbnail({ engineClient, rootDirectory }, effects) {
  const { base64 } = await engineClient.sendRequest('renderEffectThumbnail', {
    effects: { ...NO_EFFECTS, ...effects },
  });
  const imagePath = path.join(rootDirectory, 'thumbnail.jpg');
  writeFileSync(imagePath, base64, 'base64');
  return decodeFrames(imagePath)[0];
}

function cropFrame(frame, left, top, width, height) {
  const rows = Array.from({ length: height }, (_, row) => {
    const offset = 3 * ((top + row) * frame.width + left);
    return frame.data.subarray(offset, offset + 3 * width);
  });
  return { width, height, data: Buffer.concat(rows) };
}

function getValueRange({ data }) {
  return {
    min: data.reduce((min, value) => Math.min(min, value)),
    max: data.reduce((max, value) => Math.max(max, value)),
  };
}

function countBrightPixels({ data }) {
  return data.filter((value) => value > 128).length / 3;
}

for (const [type, field] of Object.entries(EFFECT_FIELDS)) {
  test(`every ${type} is distinct, and the same in preview and thumbnail @webkit @slow`, async ({
    renderer,
  }) => {
    const fileUri = generatePatternSegment();
    const frames = new Map([['none', await previewEffects(renderer, fileUri, {})]]);
    for (const { id } of listAssets(type)) {
      const frame = await previewEffects(renderer, fileUri, { [field]: id });
      for (const [otherId, otherFrame] of frames) {
        expect
          .soft(compareFrames(frame, otherFrame), `${id} against ${otherId}`)
          .toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
      }
      frames.set(id, frame);
      // Without a GPU, WebKitGTK warps the triangles of a rotated image on the thumbnail canvas.
      if (id === 'rotate' && test.info().project.name === 'webkit') continue;
      const thumbnail = await captureThumbnail(renderer, { [field]: id });
      expect
        .soft(compareFrames(frame, thumbnail), `thumbnail of ${id}`)
        .toBeLessThan(THUMBNAIL_TOLERANCE);
    }
    expect(frames.size).toBeGreaterThan(3);
  });
}

test('the preview matches the export with all tools on @webkit', async ({ renderer }) => {
  const fileUri = generatePatternSegment();
  const input = {
    project: ALL_EFFECTS,
    segments: [
      { fileUri, trimEndMs: 500, blur: true, vignette: true },
      { fileUri, trimEndMs: 500 },
    ],
  };
  const frames = decodeFrames((await renderer.renderProject(input)).outputPath);
  await renderer.loadPreview(input);
  for (const frameIndex of [0, 12, 18, 27]) {
    const preview = await renderer.capturePreview((frameIndex * 1000) / 30);
    expect(compareFrames(preview, frames[frameIndex]), `frame ${frameIndex}`).toBeLessThan(
      EXPORT_TOLERANCE,
    );
  }
  expect(compareFrames(frames[18], frames[27])).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
});

test('blur and vignette apply only to their clip @webkit', async ({ renderer }) => {
  const fileUri = generateStillSegment(
    'color=c=white:s=360x640:r=30,drawbox=x=176:y=280:w=8:h=80:c=black:t=fill',
  );
  const segmentEffects = [
    { blur: true, vignette: false },
    { blur: false, vignette: true },
    { blur: false, vignette: false },
  ];
  const { outputPath } = await renderer.renderProject({
    segments: segmentEffects.map((effects) => ({ fileUri, trimEndMs: 500, ...effects })),
  });
  const detectedEffects = decodeFrames(outputPath, { width: 180, height: 320 }).map((frame) => ({
    blur: getPixel(frame, 0.5, 0.5)[1] > 80 && getPixel(frame, 0.525, 0.5)[1] < 230,
    vignette: getPixel(frame, 0.02, 0.02)[1] < 128 && getPixel(frame, 0.4, 0.5)[1] > 240,
  }));
  expect(detectedEffects).toEqual(segmentEffects.flatMap((effects) => Array(15).fill(effects)));
});

for (const size of ['360x640', '640x360']) {
  test(`split tiles crop a ${size} source without stretching it @webkit`, async ({ renderer }) => {
    const fileUri = generateStillSegment(
      `color=c=0x404040:s=${size}:r=30,drawbox=x=iw/2-60:y=ih/2-60:w=120:h=120:c=white:t=fill`,
    );
    const grids = {
      blur: [1, 1],
      two: [1, 2],
      three: [1, 3],
      four: [2, 2],
      six: [2, 3],
      nine: [3, 3],
    };
    for (const { id } of listAssets('split')) {
      const frame = await previewEffects(renderer, fileUri, { splitId: id }, PREVIEW_SIZE);
      const [width, height] = [frame.width / grids[id][0], frame.height / grids[id][1]];
      for (let top = 0; top < frame.height; top += height) {
        for (let left = 0; left < frame.width; left += width) {
          const squareWidth = countBrightPixels(cropFrame(frame, left, top + height / 2, width, 1));
          // The blur split's bands hold an enlarged copy of the square, so they are excluded.
          const columnHeight = Math.min(height, 300);
          const squareHeight = countBrightPixels(
            cropFrame(frame, left + width / 2, top + (height - columnHeight) / 2, 1, columnHeight),
          );
          expect(squareWidth, id).toBeGreaterThan(50);
          expect(Math.abs(squareWidth - squareHeight), id).toBeLessThanOrEqual(2);
        }
      }
      expect(getValueRange(frame).min, `black bars in ${id}`).toBeGreaterThan(40);
    }
  });
}

test('motions leave no empty pixel throughout their period @webkit', async ({ renderer }) => {
  const { page } = renderer.session;
  const segments = [
    { fileUri: generateSolidSegment('white', '90x160', 5.5) },
    { fileUri: generateSolidSegment('black', '90x160', 0.5) },
  ];
  for (const { id } of listAssets('motion')) {
    await renderer.loadPreview({ project: { motionId: id }, segments });
    for (let timeMs = 0; timeMs <= 5400; timeMs += 500) {
      // The engine does not clear the canvas, so an empty pixel keeps this frame's black.
      await renderer.engineClient.sendRequest('seekPreview', { timeMs: 5500 });
      await renderer.engineClient.sendRequest('seekPreview', { timeMs });
      const minValue = await page.evaluate(() => {
        const canvas = document.querySelector('iframe').contentDocument.querySelector('canvas');
        const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        let min = 255;
        for (let offset = 0; offset < data.length; offset += 4) min = Math.min(min, data[offset]);
        return min;
      });
      expect(minValue, `${id} at ${timeMs} ms`).toBeGreaterThan(245);
    }
  }
});

test('a rotated recording is drawn upright, whole or cropped @webkit', async ({ renderer }) => {
  // Rotated, it has the size of the preview, so it is drawn at 1:1.
  const sourcePath = generateStillSegment('testsrc=s=960x540:r=30', 1.1);
  for (const degrees of [90, 270]) {
    const fileUri = setRotation(sourcePath, degrees);
    const [expected] = decodeFrames(fileUri);
    const plainFrame = await previewEffects(renderer, fileUri, {});
    expect(compareFrames(plainFrame, expected)).toBeLessThan(EXPORT_TOLERANCE);
    const tiles = await previewEffects(renderer, fileUri, { splitId: 'two' });
    expect(
      compareFrames(cropFrame(tiles, 0, 0, 36, 32), cropFrame(expected, 0, 16, 36, 32)),
    ).toBeLessThan(EXPORT_TOLERANCE);
  }
});

test('letterbox bars stay black @webkit', async ({ renderer }) => {
  const segments = [
    { fileUri: generateSolidSegment('white'), trimEndMs: 500 },
    { fileUri: generateSolidSegment('white', '640x360'), blur: true, vignette: true },
  ];
  await renderer.loadPreview({ project: { colorFilterId: 'fade', motionId: 'rotate' }, segments });
  await renderer.engineClient.sendRequest('seekPreview', { timeMs: 0 });
  const frame = await renderer.capturePreview(1000, PREVIEW_SIZE);
  const barHeight = 328;
  expect(getValueRange(cropFrame(frame, 0, 0, 540, barHeight)).max).toBe(0);
  expect(getValueRange(cropFrame(frame, 0, barHeight, 540, 304)).min).toBeGreaterThan(40);
  expect(getValueRange(cropFrame(frame, 0, 960 - barHeight, 540, barHeight)).max).toBe(0);
});

test('frames leave the centre of the picture unchanged @webkit', async ({ renderer }) => {
  const fileUri = generateSolidSegment('gray');
  for (const { id } of listAssets('frame')) {
    const frame = await previewEffects(
      renderer,
      fileUri,
      { frameId: id },
      { width: 108, height: 192 },
    );
    // One pixel wider than the region that is not copied, so art that is cut off there fails too.
    const { min, max } = getValueRange(cropFrame(frame, 23, 56, 62, 78));
    expect(max - min, id).toBeLessThan(8);
  }
});

test('drawing is a pure function of time @webkit', async ({ renderer }) => {
  const segments = [{ fileUri: generatePatternSegment(), blur: true, vignette: true }];
  for (const { id } of listAssets('style')) {
    const input = { project: { ...ALL_EFFECTS, styleId: id }, segments };
    await renderer.loadPreview(input);
    const expected = await renderer.capturePreview(700, PREVIEW_SIZE);

    await renderer.engineClient.sendRequest('seekPreview', { timeMs: 100 });
    await captureThumbnail(renderer, { ...ALL_EFFECTS, splitId: 'blur', motionId: 'grid-box' });
    await renderer.engineClient.sendRequest('seekPreview', { timeMs: 700 });
    await renderer.loadPreview({ segments: [{ fileUri: generateSolidSegment('white') }] });

    await renderer.loadPreview(input);
    expect(
      compareFrames(await renderer.capturePreview(undefined, PREVIEW_SIZE), expected),
      id,
    ).toBe(0);
  }
});
