import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { EMPTY_EDIT } from '@/domain/record-factories';

import { generateSegment, generateTone } from '../support/generate-media';
import { decodeAudio, measureRms, SAMPLES_PER_MS, sliceSamples } from '../support/inspect-audio';
import {
  decodeFrames,
  getDominantChannel,
  getPixel,
  readFrameIndex,
} from '../support/inspect-video';
import { test } from '../support/render-fixture';

/** One second each of red at 0.5x, green at 1x and blue at 2x. */
function createMixedSpeedSegments() {
  const generateColor = (color, toneHz) => generateSegment({ seconds: 3, color, toneHz });
  return [
    { fileUri: generateColor('red', 300), speed: 'slow', trimStartMs: 200, trimEndMs: 700 },
    { fileUri: generateColor('lime', 500), speed: 'medium', trimStartMs: 1500, trimEndMs: 2500 },
    { fileUri: generateColor('blue', 700), speed: 'fast', trimStartMs: 1000 },
  ];
}

/** Runs in the host page. Logs each sound that starts, and each picture that the canvas shows. */
function observePreview() {
  const engineWindow = document.querySelector('iframe').contentWindow;
  const { prototype } = engineWindow.AudioBufferSourceNode;
  const { start } = prototype;
  const log = { buffers: [], colors: [] };
  prototype.start = function (...values) {
    log.buffers.push(this.buffer);
    return start.apply(this, values);
  };

  const context = new OffscreenCanvas(4, 4).getContext('2d', { willReadFrequently: true });
  let previousPixels = '';
  const intervalId = setInterval(() => {
    context.fillRect(0, 0, 4, 4);
    context.drawImage(engineWindow.document.querySelector('canvas'), 200, 500, 4, 4, 0, 0, 4, 4);
    const { data } = context.getImageData(0, 0, 4, 4);
    if (data.join() !== previousPixels) log.colors.push([...data.subarray(0, 3)]);
    previousPixels = data.join();
  }, 8);

  window.previewLog = log;
  window.stopObserving = () => {
    clearInterval(intervalId);
    prototype.start = start;
  };
}

/** Plays until `isComplete(observation)` holds, and returns that observation. */
async function playPreview({ engineClient, session: { page } }, isComplete) {
  const clockTimesMs = [];
  const errors = [];
  const removeListener = engineClient.addListener((event) => {
    if (event.type === 'previewError') errors.push(event.error);
    if (event.type === 'playback' && event.isPlaying) clockTimesMs.push(event.timeMs);
  });
  await page.evaluate(observePreview);
  await engineClient.sendRequest('setPreviewPlaying', { isPlaying: true });
  let observation;
  try {
    await expect
      .poll(
        async () => {
          const pageLog = await page.evaluate(() => ({
            colors: window.previewLog.colors,
            soundStartCount: window.previewLog.buffers.length,
          }));
          observation = { ...pageLog, clockTimesMs: [...clockTimesMs] };
          return isComplete(observation);
        },
        { intervals: [100], timeout: 60_000 },
      )
      .toBe(true);
  } finally {
    removeListener();
    await engineClient.sendRequest('setPreviewPlaying', { isPlaying: false });
    await page.evaluate(() => window.stopObserving());
  }
  expect(errors).toEqual([]);
  return observation;
}

/** Returns the left channel of the sound that started last. */
async function readPlayedSound({ session: { page } }) {
  const json = await page.evaluate(() =>
    JSON.stringify([...window.previewLog.buffers.at(-1).getChannelData(0)]),
  );
  return Float32Array.from(JSON.parse(json));
}

async function loadFromStart(renderer, input) {
  await renderer.loadPreview(input);
  await renderer.engineClient.sendRequest('seekPreview', { timeMs: 0 });
}

test('scrubbing in both directions shows the right frame at each speed @webkit', async ({
  renderer,
}) => {
  await renderer.loadPreview({ segments: createMixedSpeedSegments() });
  const expectedFrames = [
    [0, 'red', 6],
    [600, 'red', 15],
    [2500, 'blue', 60],
    [999, 'red', 20],
    [1000, 'green', 45],
    [1900, 'green', 72],
    [1400, 'green', 57],
    [3000, 'blue', 88],
    [2000, 'blue', 30],
  ];
  const frames = [];
  for (const [timeMs] of expectedFrames) {
    const frame = await renderer.capturePreview(timeMs);
    frames.push([timeMs, getDominantChannel(getPixel(frame, 0.5, 0.5)), readFrameIndex(frame)]);
  }
  expect(frames).toEqual(expectedFrames);
});

test('a fast scrub ends on the exact frame @webkit', async ({ renderer }) => {
  await loadFromStart(renderer, { segments: createMixedSpeedSegments() });
  const errors = [];
  const removeListener = renderer.engineClient.addListener(
    ({ error }) => error && errors.push(error),
  );
  const seeks = [];
  for (let index = 1; index <= 53; index++) {
    seeks.push(renderer.engineClient.sendRequest('seekPreview', { timeMs: (1300 * index) % 3000 }));
    await waitForTimeout(5);
  }
  await Promise.all(seeks);
  removeListener();

  expect(errors).toEqual([]);
  expect(readFrameIndex(await renderer.capturePreview())).toBe(84);
});

test('effect tiles show the frame at the playhead, or the nearest bright one @webkit', async ({
  renderer,
}) => {
  const { engineClient, rootDirectory } = renderer;
  async function readTileColor(timeMs) {
    await engineClient.sendRequest('seekPreview', { timeMs });
    const { effects } = EMPTY_EDIT;
    const { base64 } = await engineClient.sendRequest('renderEffectThumbnail', { effects });
    const imagePath = path.join(rootDirectory, 'tile.jpg');
    writeFileSync(imagePath, base64, 'base64');
    const color = getPixel(decodeFrames(imagePath)[0], 0.5, 0.5);
    return Math.max(...color) < 20 ? 'black' : getDominantChannel(color);
  }
  const [red, green] = createMixedSpeedSegments();
  const black = { fileUri: generateSegment({ color: 'black' }) };

  await renderer.loadPreview({ segments: [black, red, green, black] });
  const colors = [];
  for (const timeMs of [0, 2900, 3100, 4800]) colors.push(await readTileColor(timeMs));
  expect(colors).toEqual(['red', 'red', 'green', 'green']);
  expect(Math.max(...getPixel(await renderer.capturePreview(), 0.5, 0.5))).toBeLessThan(20);

  await renderer.loadPreview({ segments: [black] });
  expect(await readTileColor(0)).toBe('black');
});

test('plays through the joins and the loop with no black frame and no gap in the sound', async ({
  renderer,
}) => {
  await loadFromStart(renderer, { segments: createMixedSpeedSegments() });
  const { colors, soundStartCount } = await playPreview(renderer, (observation) =>
    /red.*green.*blue.*red/.test(observation.colors.map(getDominantChannel).join()),
  );

  expect(colors.filter((color) => Math.max(...color) < 200)).toEqual([]);
  expect(soundStartCount).toBe(1);
  const samples = await readPlayedSound(renderer);
  expect(samples).toHaveLength(3000 * SAMPLES_PER_MS);
  const windowLevels = Array.from({ length: 299 }, (_, index) =>
    measureRms(sliceSamples(samples, 10 * index, 10 * index + 20)),
  );
  expect(Math.min(...windowLevels)).toBeGreaterThan(0.7 * measureRms(samples));
});

test('plays the same sound as the export', async ({ renderer }) => {
  const input = {
    project: { musicUri: generateTone(), musicOffsetMs: 500, voiceVolume: 80, musicVolume: 30 },
    segments: createMixedSpeedSegments(),
  };
  await loadFromStart(renderer, { segments: [{ fileUri: generateSegment() }] });
  await loadFromStart(renderer, input);
  await playPreview(renderer, ({ soundStartCount }) => soundStartCount > 0);
  const previewSamples = await readPlayedSound(renderer);

  const exportSamples = decodeAudio((await renderer.renderProject(input)).outputPath);
  const differences = previewSamples.map((value, index) => value - exportSamples[index]);
  expect(measureRms(previewSamples)).toBeGreaterThan(0.1);
  // The tolerance covers the AAC encoding of the export.
  expect(measureRms(differences)).toBeLessThan(0.05 * measureRms(previewSamples));
});

test('starts a video of many clips on a partial mix, and continues on the full mix @slow', async ({
  renderer,
}) => {
  const segments = Array.from({ length: 30 }, () => ({ fileUri: generateSegment() }));
  const { page } = renderer.session;
  await loadFromStart(renderer, { segments: segments.slice(0, 1) });
  await playPreview(renderer, ({ soundStartCount }) => soundStartCount > 0);
  let loading;
  await playPreview(renderer, ({ soundStartCount }) => {
    loading ??= renderer.loadPreview({ segments });
    return soundStartCount === 3;
  });
  await loading;

  const peaks = await page.evaluate(() =>
    window.previewLog.buffers
      .slice(1)
      .map((buffer) =>
        [5, 35].map((seconds) =>
          Math.max(...buffer.getChannelData(0).subarray(48_000 * seconds, 48_000 * seconds + 480)),
        ),
      ),
  );
  const tonePeak = expect.closeTo(0.25, 1);
  expect(peaks).toEqual([
    [tonePeak, 0],
    [tonePeak, tonePeak],
  ]);
});

test('drops frames at 3 MB/s while the sound and its clock keep running', async ({ renderer }) => {
  // At 2x and in base64, 20 Mbit/s needs more than twice the bandwidth of the link.
  const fileUri = generateSegment({
    seconds: 8,
    video: 'color=c=gray:s=360x640:r=30,noise=alls=60:allf=t',
    outputArgs: ['-preset', 'ultrafast', '-b:v', '20M', '-maxrate', '20M', '-bufsize', '4M'],
  });
  await loadFromStart(renderer, { segments: [{ fileUri, speed: 'fast' }] });
  renderer.link.bytesPerSecond = 3_000_000;
  const { colors, soundStartCount, clockTimesMs } = await playPreview(
    renderer,
    (observation) => Math.max(...observation.clockTimesMs) > 3000,
  ).finally(() => (renderer.link.bytesPerSecond = Infinity));

  const runningTimesMs = clockTimesMs.filter((timeMs) => timeMs > 0);
  // A late report can share one step of the audio clock with the next.
  expect(runningTimesMs.filter((timeMs, index) => timeMs === runningTimesMs[index - 2])).toEqual(
    [],
  );
  expect(soundStartCount).toBe(1);
  // Reports are at least 100 ms apart, so a clock that waited for frames would need more of them.
  expect(runningTimesMs.findIndex((timeMs) => timeMs > 3000)).toBeLessThan(40);
  expect(colors.length).toBeGreaterThan(2);
  expect(colors.length).toBeLessThan(75);
});
