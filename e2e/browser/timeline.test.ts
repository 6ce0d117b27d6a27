import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import {
  closePanel,
  exportVideo,
  getControl,
  openEditor,
  seedProject,
} from '../support/app-actions';
import { test } from '../support/browser-fixture';
import {
  dragHandle,
  locateTime,
  openPanel,
  scrubToTime,
  tapSegment,
} from '../support/editor-actions';
import { generateSegment } from '../support/generate-media';
import {
  decodeAudio,
  measurePeak,
  measureRms,
  measureToneAmplitude,
  sliceSamples,
} from '../support/inspect-audio';
import {
  decodeFrames,
  getDominantChannel,
  getPixel,
  probeFile,
  readFrameIndex,
} from '../support/inspect-video';
import { measureLargestStep } from '../support/measure-audio';
import { expectNotice, listNotices, recordNotices } from '../support/notices';
import { dragFinger, getCenter, moveFingers } from '../support/touch';

const SIZE = '144x256';

test.use({ hasTouch: true });

async function openSources(page, sourcePaths) {
  const segments = sourcePaths.map((sourcePath) => ({ sourcePath }));
  await openEditor(page, await seedProject(page, { segments }));
}

function listFrames(color, startIndex, endIndex) {
  return Array.from(
    { length: endIndex - startIndex },
    (_, index) => `${color} ${startIndex + index}`,
  );
}

test('cuts out a stumble, trims to the frame, reorders and mutes @slow', async ({ page }) => {
  await openSources(page, [
    generateSegment({ color: 'red', seconds: 2, size: SIZE, toneHz: 437 }),
    generateSegment({ color: 'blue', seconds: 1, size: SIZE, toneHz: 880 }),
  ]);
  await getControl(page, 'timeline').tap();
  for (const timeMs of [700, 1333]) {
    await scrubToTime(page, timeMs);
    await getControl(page, 'cut-button').tap();
  }
  await tapSegment(page, 900);
  await expect(getControl(page, 'selected-clip')).toHaveText('Clip 2 of 4 · 0.6s');
  await getControl(page, 'delete-clip-button').tap();

  await tapSegment(page, 1900);
  const { x, y, pointsPerMs } = await locateTime(page, 1367);
  // The left finger starts on a trim handle.
  const endPinch = await moveFingers(page, (progress) =>
    [-1, 1].map((side) => ({ x: x + side * (25 + 75 * progress), y })),
  );
  await endPinch();
  expect((await locateTime(page, 0)).pointsPerMs / pointsPerMs).toBeGreaterThan(2);
  await dragHandle(page, 'clip-start-handle', 233);
  await expect(getControl(page, 'selected-clip')).toHaveText('Clip 3 of 3 · 0.8s');

  const start = await locateTime(page, 1600);
  const dropSegment = await moveFingers(
    page,
    (progress) => [{ x: start.x - 120 * progress, y }],
    () => getControl(page, 'reorder-row').waitFor(),
  );
  await dropSegment();
  await openPanel(page, 'clip-volume-button');
  await getControl(page, 'clip-mute-switch').tap();

  const outputPath = await exportVideo(page);
  expect(
    decodeFrames(outputPath).map(
      (frame) => `${getDominantChannel(getPixel(frame, 0.5, 0.5))} ${readFrameIndex(frame)}`,
    ),
  ).toEqual([
    ...listFrames('blue', 7, 30),
    ...listFrames('red', 0, 21),
    ...listFrames('red', 40, 60),
  ]);
  const samples = decodeAudio(outputPath);
  expect(measurePeak(sliceSamples(samples, 0, 730))).toBeLessThan(0.001);
  expect(measureToneAmplitude(sliceSamples(samples, 850, 1400), 437)).toBeGreaterThan(0.2);
  expect(measureLargestStep(sliceSamples(samples, 1400, 1550))).toBeLessThan(0.02);
});

test('Trim Silence keeps every word over noise, and a clip without speech', async ({ page }) => {
  const speech = [
    "flite=text='First, toast it':voice=slt,adelay=900,apad=pad_dur=1.2[first]",
    "flite=text='six slices':voice=rms,volume=0.4,apad=whole_dur=3[second]",
    '[first][second]concat=v=0:a=1,aresample=48000',
  ].join(';');
  const noise = 'anoisesrc=c=pink:a=0.05:seed=1';
  const audio = `${speech}[speech];${noise}[noise];[speech][noise]amix=normalize=0`;
  const sourcePath = generateSegment({ seconds: 6, size: SIZE, audio });
  await recordNotices(page);
  await openSources(page, [sourcePath, generateSegment({ seconds: 1, size: SIZE, audio: noise })]);
  await openPanel(page, 'tool-clips');
  await getControl(page, 'trim-silence-button').tap();
  await expectNotice(page, /^Removed \d\.\ds of silence\.$/);
  const freedSeconds = Number((await listNotices(page)).at(-1).match(/[\d.]+/));

  const { segments } = await readStoredRows(page);
  expect(segments).toHaveLength(3);
  expect(segments[2]).toMatchObject({ trimStartMs: 0, trimEndMs: 1000 });
  const cleanSamples = decodeAudio(generateMedia(['-f', 'lavfi', '-i', speech], '.wav'));
  const measureSpeech = (startMs, endMs) => measurePeak(sliceSamples(cleanSamples, startMs, endMs));
  const [first, second] = segments;
  expect(measureSpeech(0, first.trimStartMs + 50)).toBeLessThan(0.01);
  expect(measureSpeech(first.trimEndMs - 50, second.trimStartMs + 50)).toBeLessThan(0.01);
  expect(measureSpeech(second.trimEndMs - 50, 6000)).toBeLessThan(0.01);
  for (const { trimStartMs, trimEndMs } of [first, second]) {
    expect(measureSpeech(trimStartMs, trimStartMs + 280)).toBeGreaterThan(0.01);
    expect(measureSpeech(trimEndMs - 280, trimEndMs)).toBeGreaterThan(0.01);
  }

  await getControl(page, 'trim-silence-button').tap();
  await expectNotice(page, /no silence/);
  await getControl(page, 'edit-undo-button').tap();
  await expect(getControl(page, 'time-display')).toHaveText(/0:07\.0$/);
  await getControl(page, 'edit-redo-button').tap();

  const outputPath = await exportVideo(page);
  expect(Math.abs(7000 - probeFile(outputPath).durationMs - 1000 * freedSeconds)).toBeLessThan(80);
  const [sourceEnergy, outputEnergy] = [sourcePath, outputPath]
    .map((filePath) => decodeAudio(filePath))
    .map((samples) => samples.length * measureRms(samples) ** 2);
  expect(outputEnergy / sourceEnergy).toBeCloseTo(1, 1);
});

test('fits landscape clips on black, on blur, filled with a chosen part, and rotated', async ({
  page,
}) => {
  const video =
    'color=c=lime:s=192x108:r=30,drawbox=w=64:c=red:t=fill,drawbox=x=128:w=64:c=blue:t=fill';
  await openSources(page, Array(4).fill(generateSegment({ seconds: 0.5, video })));
  await getControl(page, 'timeline').tap();
  await openPanel(page, 'clip-fit-button');
  for (const testId of ['clip-fit-blur', 'clip-rotate-button', 'clip-fit-cover']) {
    await page.getByRole('button', { name: 'Next clip' }).tap();
    await getControl(page, testId).tap();
  }
  const { x, y } = await getCenter(getControl(page, 'crop-surface'));
  await dragFinger(page, { x: x + 100, y }, -280);
  await closePanel(page);

  const frames = decodeFrames(await exportVideo(page));
  const readColumn = (frame) =>
    [0.1, 0.5, 0.9]
      .map((row) => getPixel(frame, 0.5, row))
      .map((color) => (Math.max(...color) < 16 ? 'black' : getDominantChannel(color)));
  expect([7, 22, 37, 52].map((index) => readColumn(frames[index]))).toEqual([
    ['black', 'green', 'black'],
    ['green', 'green', 'green'],
    ['red', 'green', 'blue'],
    ['blue', 'blue', 'blue'],
  ]);
  expect(getDominantChannel(getPixel(frames[22], 0.1, 0.5))).toBe('red');
});
