import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import { exportVideo, getControl, seedProject, waitForTapGuard } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import { decodeAudio, measurePeak, measureRms, sliceSamples } from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  getDominantChannel,
  getMeanColor,
  getPixel,
  listFrameTimesMs,
  probeFile,
} from '../support/inspect-video';
import { findEnergyCenterMs } from '../support/measure-audio';
import { getCenter } from '../support/touch';

const FRAME_WIDTH = 720;
const SONG_MS_PER_PIXEL = 4;
const CLOCK_MS_PER_PIXEL = 20;
const FRAME_MS = 1000 / 30;

async function pressControls(page, ...testIds) {
  for (const testId of testIds) await getControl(page, testId).click();
}

/**
 * Puts a clock in the camera's picture: a white bar whose length is the song's time, or else the
 * frame's time plus 2,000 ms per earlier recording. `window.recordedClocks` lists them by recording.
 */
function drawClockInScene(page, msPerPixel) {
  return page.addInitScript((scale) => {
    let song;
    const recordedClocks = (window.recordedClocks = []);
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      if (this.loop) song = this;
      return play.call(this);
    };
    window.VideoFrame = new Proxy(VideoFrame, {
      construct(target, [source, ...args]) {
        if (window === top && source instanceof HTMLCanvasElement) {
          const context = source.getContext('2d');
          const frameTimeMs = args[0].timestamp / 1000;
          if (frameTimeMs === 0) recordedClocks.push([]);
          const timeMs = song
            ? song.currentTime * 1000
            : 2000 * (recordedClocks.length - 1) + frameTimeMs;
          recordedClocks.at(-1).push(timeMs);
          context.fillStyle = 'black';
          context.fillRect(0, 0, source.width, 320);
          context.fillStyle = 'white';
          context.fillRect(0, 0, (timeMs / scale) % source.width, 320);
        }
        return new target(source, ...args);
      },
    });
  }, msPerPixel);
}

/** Returns each frame's output time, and the time that its clock shows. */
function readClock(videoPath, msPerPixel) {
  const timesMs = listFrameTimesMs(videoPath);
  return decodeFrames(videoPath, { width: FRAME_WIDTH, height: 8 }).map(({ data }, index) => {
    const whiteCount = data.subarray(0, 3 * FRAME_WIDTH).filter((value) => value > 128).length / 3;
    return { timeMs: timesMs[index], clockMs: whiteCount * msPerPixel };
  });
}

function computeMedian(values) {
  return values.sort((first, second) => first - second)[values.length >> 1];
}

// These record in real time, so a stall of the machine loses frames and sound.
test.describe.configure({ retries: 1 });

test('records a series at each speed, with clips of exactly the chosen length @slow', async ({
  page,
}) => {
  await drawClockInScene(page, CLOCK_MS_PER_PIXEL);
  await page.goto('/camera?camera=synthetic');
  await pressControls(page, 'countdown-button', 'clip-length-1', 'repeat-count-2');
  await expectAccessible(page);
  await pressControls(page, 'close-panel-button');
  for (const speed of ['slow', 'medium', 'fast'])
    await pressControls(page, `speed-${speed}`, 'capture-button');
  await pressControls(page, 'next-button');
  const recordedClocks = await page.evaluate(() => window.recordedClocks);
  const videoPath = await exportVideo(page);

  expect((await readStoredRows(page)).segments).toMatchObject(Array(6).fill({ effectiveMs: 1000 }));
  expect(getDecodeErrors(videoPath)).toBe('');
  expect(Math.abs(probeFile(videoPath).durationMs - 6000)).toBeLessThan(34);
  const readings = readClock(videoPath, CLOCK_MS_PER_PIXEL);
  const samples = decodeAudio(videoPath);
  [0.5, 0.5, 1, 1, 2, 2].forEach((speed, index) => {
    const frames = readings.filter(({ timeMs }) => Math.floor((timeMs + 1) / 1000) === index);
    const clocksMs = recordedClocks[index];
    expect(frames.length).toBeGreaterThan(0);
    // A loaded machine records fewer frames, so the bounds are the recorded neighbours of each.
    for (const { timeMs, clockMs } of frames) {
      const expectedMs = clocksMs[0] + (timeMs - 1000 * index) * speed;
      const earliestMs =
        clocksMs.findLast((value) => value <= expectedMs - FRAME_MS) ?? clocksMs[0];
      const latestMs = clocksMs.find((value) => value >= expectedMs + FRAME_MS) ?? clocksMs.at(-1);
      expect(clockMs).toBeGreaterThanOrEqual(earliestMs - CLOCK_MS_PER_PIXEL);
      expect(clockMs).toBeLessThanOrEqual(latestMs + CLOCK_MS_PER_PIXEL);
    }
    expect(measureRms(sliceSamples(samples, 1000 * index, 1000 * (index + 1)))).toBeGreaterThan(
      0.01,
    );
  });
});

test('retakes a middle clip with Align on, and reorders by a drag @slow', async ({ page }) => {
  const segments = ['green', 'gray', 'red'].map((color) => ({
    sourcePath: generateSegment({ seconds: 1, video: `color=c=${color}:s=360x640:r=30` }),
  }));
  await page.goto(`/camera?camera=synthetic&projectId=${await seedProject(page, { segments })}`);
  const thumbnails = getControl(page, 'clip-thumbnail');
  await thumbnails.nth(1).click();
  await expect(getControl(page, 'review-time')).not.toHaveText(/^0.0s/);
  await pressControls(page, 'retake-button', 'align-button');
  await expect(getControl(page, 'align-frame')).toBeVisible();
  await pressControls(page, 'capture-button');
  await expect(getControl(page, 'undo-button')).toBeEnabled();

  await waitForTapGuard(page);
  const [start, end] = [await getCenter(thumbnails.first()), await getCenter(thumbnails.last())];
  const readWidth = async () => (await thumbnails.first().boundingBox()).width;
  const initialWidth = await readWidth();
  const [{ id: draggedId }] = (await readStoredRows(page)).segments;
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The thumbnail grows once the long press has activated the drag.
  await expect.poll(readWidth).toBeGreaterThan(1.05 * initialWidth);
  await page.mouse.move(end.x + 10, end.y, { steps: 10 });
  await expect
    .poll(async () => (await getCenter(thumbnails.last())).x)
    .toBeLessThan(end.x - initialWidth / 2);
  await page.mouse.up();
  await expect.poll(async () => (await readStoredRows(page)).segments[2].id).toBe(draggedId);
  await pressControls(page, 'next-button');
  const videoPath = await exportVideo(page);

  const frames = decodeFrames(videoPath);
  expect(Math.abs(probeFile(videoPath).durationMs - 3000)).toBeLessThan(34);
  expect(frames.map((frame) => getDominantChannel(getMeanColor(frame)))).toEqual(
    listFrameTimesMs(videoPath).map(
      (timeMs) => ['blue', 'red', 'green'][Math.floor((timeMs + 0.5) / 1000)],
    ),
  );
  // The green frame of Align would have taken 40% of the sky's blue.
  expect(getPixel(frames[0], 0.05, 0.02)[2]).toBeGreaterThan(200);
});

test('films to a song at slow and fast speed, within 50 ms of the beat @slow', async ({ page }) => {
  const beats = 'aevalsrc=0.8*sin(2*PI*1000*t)*lt(abs(mod(t\\,1)-0.5)\\,0.01):s=48000:d=4';
  await drawClockInScene(page, SONG_MS_PER_PIXEL);
  await page.goto('/camera?camera=synthetic');
  await pressControls(
    page,
    'countdown-button',
    'clip-length-1',
    'close-panel-button',
    'sound-button',
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add Music from Files' }).click();
  await (await fileChooser).setFiles(generateMedia(['-f', 'lavfi', '-i', beats], '.wav'));
  await expect(page.getByText('These clips have no voice')).toBeVisible();
  await expectAccessible(page);
  await pressControls(page, 'close-panel-button', 'speed-slow', 'capture-button');
  await pressControls(page, 'speed-fast', 'capture-button', 'next-button');
  const videoPath = await exportVideo(page);

  // A repeated frame shows an old time.
  const readings = readClock(videoPath, SONG_MS_PER_PIXEL).filter(
    ({ clockMs }, index, all) => clockMs !== all[index - 1]?.clockMs,
  );
  const samples = decodeAudio(videoPath);
  for (const beatMs of [500, 1500]) {
    const soundDelayMs = findEnergyCenterMs(samples, beatMs - 300, beatMs + 300) - beatMs;
    const pictureDelayMs = computeMedian(
      readings
        .filter(({ timeMs }) => Math.abs(timeMs - beatMs) < 350)
        .map(({ timeMs, clockMs }) => timeMs - clockMs),
    );
    expect(Math.abs(pictureDelayMs - soundDelayMs)).toBeLessThan(50);
  }
  expect(measurePeak(sliceSamples(samples, 700, 1300))).toBeLessThan(0.005);
});
