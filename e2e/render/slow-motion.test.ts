import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import {
  decodeFrames,
  getDecodeErrors,
  getPixel,
  listFrameTimesMs,
} from '../support/inspect-video';
import { test } from '../support/render-fixture';

const SIZE = { width: 360, height: 640 };
const PIXELS_PER_SECOND = 240;
const START_X = 40;

/** A white square that moves right over a dark, still texture. */
function generateMovingSquare(frameRate = 30, outputArgs = []) {
  const background = `testsrc2=s=360x640:r=${frameRate},trim=end_frame=1,loop=-1:1,hue=s=0,lutyuv=y=16+val/4`;
  const square = `color=white:s=96x96:r=${frameRate}`;
  const video = `${background}[a];${square}[b];[a][b]overlay=x='${START_X}+round(t*${PIXELS_PER_SECOND})':y=272`;
  return generateSegment({ seconds: 0.8, video, outputArgs });
}

/** Returns the distance in pixels that the square has moved, and how many pixels its edges span. */
function measureSquare(frame) {
  const levels = Array.from(
    { length: SIZE.width },
    (_, x) => getPixel(frame, (x + 0.5) / SIZE.width, 0.5)[1],
  );
  return {
    distance: levels.findIndex((level) => level > 160) - START_X,
    edgeWidth: levels.filter((level) => level > 100 && level < 210).length,
  };
}

/** The frames after the last source frame hold it. */
function expectEvenMotion(frames, speed, firstDistance = 0) {
  const squares = frames.slice(0, -Math.ceil(1 / speed)).map(measureSquare);
  const errors = squares.map(
    ({ distance }, index) => distance - firstDistance - (index * speed * PIXELS_PER_SECOND) / 30,
  );
  expect(Math.max(...errors.map(Math.abs)), `Errors in pixels: ${errors}`).toBeLessThanOrEqual(1);
  expect(Math.max(...squares.map(({ edgeWidth }) => edgeWidth))).toBeLessThanOrEqual(3);
}

test('a slow segment moves in every frame, and only it is encoded @webkit', async ({
  renderer,
}) => {
  const fileUri = generateMovingSquare();
  const { outputPath, videoMode, encodedFrameCount } = await renderer.renderProject({
    segments: [
      { fileUri },
      { fileUri, speed: 'slow', trimStartMs: 105, trimEndMs: 505 },
      { fileUri, speed: 0.25, trimEndMs: 200 },
      { fileUri, speed: 0.75, trimEndMs: 600 },
    ],
  });

  expect([videoMode, encodedFrameCount, getDecodeErrors(outputPath)]).toEqual(['mixed', 72, '']);
  const frames = decodeFrames(outputPath, SIZE);
  expectEvenMotion(frames.slice(24, 48), 0.5, 24);
  expectEvenMotion(frames.slice(48, 72), 0.25);
  expectEvenMotion(frames.slice(72), 0.75);
});

test('real frames are copied: 60 fps at 0.5x, and any segment without interpolation', async ({
  renderer,
}) => {
  for (const [segment, frameCount] of [
    [{ fileUri: generateMovingSquare(60) }, 48],
    [{ fileUri: generateMovingSquare(), interpolation: false }, 24],
  ]) {
    const { outputPath, videoMode } = await renderer.renderProject({
      segments: [{ ...segment, speed: 0.5 }],
    });
    expect([videoMode, listFrameTimesMs(outputPath).length]).toEqual(['copy', frameCount]);
  }
});

// At the output's own size, the overlay is applied to the planes instead of being drawn.
for (const size of ['360x640', '720x1280']) {
  test(`a ${size} source whose planes cannot be read is smooth too, under its overlay`, async ({
    renderer,
  }) => {
    const fileUri = generateMovingSquare(30, ['-pix_fmt', 'yuv444p', '-s', size]);
    const { outputPath } = await renderer.renderProject({
      segments: [{ fileUri, speed: 0.5, trimEndMs: 300 }],
      overlays: [{ kind: 'emoji', assetId: 'blue-square', y: 0.2, scale: 0.4 }],
    });
    const frames = decodeFrames(outputPath, SIZE);
    expectEvenMotion(frames, 0.5);
    expect(Math.min(...frames.map((frame) => getPixel(frame, 0.5, 0.2)[2]))).toBeGreaterThan(180);
  });
}

test('the preview is smooth once the spans are prepared, and only for their edit', async ({
  renderer,
}) => {
  const segment = {
    fileUri: generateMovingSquare(),
    speed: 0.25,
    trimStartMs: 200,
    trimEndMs: 400,
  };
  async function readDistances() {
    const distances = [];
    for (const timeMs of [0, 67, 134]) {
      distances.push(measureSquare(await renderer.capturePreview(timeMs, SIZE)).distance);
    }
    return distances.map((distance) => 4 * Math.round(distance / 4));
  }
  await renderer.loadPreview({ segments: [segment] });
  expect(await readDistances()).toEqual([48, 48, 56]);

  const edit = await renderer.loadProject({ segments: [segment] });
  await renderer.videoRenderer.prepareVideo(edit, new AbortController().signal);
  expect(await readDistances()).toEqual([48, 52, 56]);

  await renderer.loadPreview({ segments: [{ ...segment, trimStartMs: 0 }] });
  expect(await readDistances()).toEqual([0, 0, 8]);
  await renderer.videoRenderer.clearCache();
  await renderer.loadPreview({ segments: [segment] });
  expect(await readDistances()).toEqual([48, 48, 56]);
});
