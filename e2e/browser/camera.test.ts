import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { formatTimecode } from '@/utils/format';
import { readStoredRows } from '@dev/node/browser-storage';

import { exportVideo, getControl, openCamera, recordSegment } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { decodeAudio, measureRms, sliceSamples } from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  getDominantChannel,
  getMeanColor,
  getPixel,
  listFrameTimesMs,
  probeFile,
} from '../support/inspect-video';

/** How far a recording may differ from the time between the page's two taps. */
const TAP_TOLERANCE_MS = 1500;

/** The front scene has a green plant at its right edge, and a red wall at its left. */
function getEdgeChannels(frame) {
  return [0.02, 0.97].map((x) => getDominantChannel(getPixel(frame, x, 0.72)));
}

async function readDurations(page) {
  return (await readStoredRows(page)).segments.map(({ effectiveMs }) => effectiveMs);
}

/** Returns a function that resolves with the time from each tap on Record to the one on Stop. */
async function observeTaps(page) {
  const tapTimes = await page.evaluateHandle(() => {
    const timesMs = [];
    const logTap = ({ target }) =>
      target.closest('[data-testid=capture-button]') && timesMs.push(performance.now());
    addEventListener('pointerdown', logTap, { capture: true });
    return timesMs;
  });
  return async () =>
    (await tapTimes.jsonValue()).flatMap((timeMs, index, timesMs) =>
      index % 2 === 1 ? timeMs - timesMs[index - 1] : [],
    );
}

/** Waits until the running recording has persisted `durationMs`, however late it started. */
async function waitForFootage(page, durationMs) {
  const partialPath = test.info().outputPath('partial.mp4');
  await expect(async () => {
    const bytes = await page.evaluate(async () => {
      const cacheName = (await caches.keys()).findLast((name) => name.startsWith('recording-'));
      const responses = cacheName ? await (await caches.open(cacheName)).matchAll() : [];
      const chunks = await Promise.all(responses.map((response) => response.blob()));
      return new Uint8Array(await new Blob(chunks).arrayBuffer());
    });
    expect(Buffer.from(bytes).includes('mdat')).toBe(true);
    await writeFile(partialPath, bytes);
    expect(listFrameTimesMs(partialPath).at(-1)).toBeGreaterThanOrEqual(durationMs);
  }).toPass({ intervals: [250], timeout: 20_000 });
}

async function recordShortSegment(page) {
  const segmentCount = await getControl(page, 'clip-thumbnail').count();
  await getControl(page, 'capture-button').click();
  await waitForFootage(page, 700);
  await getControl(page, 'capture-button').click({ force: true });
  await expect(getControl(page, 'clip-thumbnail')).toHaveCount(segmentCount + 1);
  // Next is enabled once the record is written.
  await expect(getControl(page, 'next-button')).toBeEnabled();
}

// These record in real time, so a stall of the machine loses frames and sound.
test.describe.configure({ retries: 1 });

test('acceptance check 2: recording limit', async ({ page }) => {
  await openCamera(page);
  const readTapIntervals = await observeTaps(page);
  await recordSegment(page, 25_000);
  await recordSegment(page, 25_000);
  await getControl(page, 'capture-button').click();
  await expect(getControl(page, 'clip-thumbnail')).toHaveCount(3, { timeout: 60_000 });

  await expect(getControl(page, 'capture-timer')).toHaveText('1:00.0');
  await expect(page.getByText('All 60 seconds are used')).toBeVisible();
  await expect(getControl(page, 'capture-button')).toBeDisabled();
  const bar = await page.getByRole('progressbar', { name: 'Recorded time' }).boundingBox();
  const lastBlock = await getControl(page, 'progress-block').last().boundingBox();
  expect(bar.x + bar.width - lastBlock.x - lastBlock.width).toBeLessThan(3);

  const [firstMs, secondMs, thirdMs] = await readDurations(page);
  const intervalsMs = await readTapIntervals();
  expect(Math.abs(firstMs - intervalsMs[0])).toBeLessThan(TAP_TOLERANCE_MS);
  expect(Math.abs(secondMs - intervalsMs[1])).toBeLessThan(TAP_TOLERANCE_MS);
  expect(firstMs + secondMs + thirdMs).toBe(60_000);
  // The third clip would run for 20 s, but it ends without a tap.
  expect((await readStoredRows(page)).segments[2].sourceDurationMs).toBeLessThan(20_000);
});

test('acceptance check 3: slow speed', async ({ page }) => {
  await openCamera(page);
  await getControl(page, 'speed-slow').click();
  await expect(getControl(page, 'remaining-time')).toHaveText('30.0s left to film');
  const readTapIntervals = await observeTaps(page);
  await recordSegment(page, 10_000);
  await expect.poll(() => readDurations(page)).toHaveLength(1);

  const [{ speed, sourceDurationMs, effectiveMs }] = (await readStoredRows(page)).segments;
  expect(speed).toBe('slow');
  const [intervalMs] = await readTapIntervals();
  expect(Math.abs(sourceDurationMs - intervalMs)).toBeLessThan(TAP_TOLERANCE_MS);
  expect(effectiveMs).toBe(2 * sourceDurationMs);
  await expect(getControl(page, 'capture-timer')).toHaveText(formatTimecode(effectiveMs));

  await getControl(page, 'next-button').click();
  const videoPath = await exportVideo(page);
  expect(getDecodeErrors(videoPath)).toBe('');
  expect(Math.abs(probeFile(videoPath).durationMs - effectiveMs)).toBeLessThan(34);
  expect(listFrameTimesMs(videoPath).at(-1)).toBeGreaterThan(effectiveMs - 1000);
  const lastSecond = sliceSamples(decodeAudio(videoPath), effectiveMs - 1000, effectiveMs);
  expect(measureRms(lastSecond)).toBeGreaterThan(0.01);
});

test('acceptance check 4: front and back joined', async ({ page }) => {
  await openCamera(page);
  await recordSegment(page, 2000);
  await getControl(page, 'switch-camera-button').click();
  await recordSegment(page, 2000);
  const previewPath = test.info().outputPath('preview.png');
  await getControl(page, 'viewfinder').screenshot({ path: previewPath });
  await getControl(page, 'next-button').click();
  const videoPath = await exportVideo(page);

  const [backMs, frontMs] = await readDurations(page);
  const frames = decodeFrames(videoPath);
  expect(getDecodeErrors(videoPath)).toBe('');
  expect(Math.abs(probeFile(videoPath).durationMs - backMs - frontMs)).toBeLessThan(34);
  expect(frames.map((frame) => getDominantChannel(getMeanColor(frame)))).toEqual(
    listFrameTimesMs(videoPath).map((timeMs) => (timeMs < backMs - 0.5 ? 'blue' : 'red')),
  );
  const samples = decodeAudio(videoPath);
  expect(measureRms(sliceSamples(samples, 0, backMs))).toBeGreaterThan(0.01);
  expect(measureRms(sliceSamples(samples, backMs, backMs + frontMs))).toBeGreaterThan(0.01);

  // Only the live preview is mirrored.
  expect(getEdgeChannels(frames.at(-1))).toEqual(['red', 'green']);
  expect(getEdgeChannels(decodeFrames(previewPath)[0])).toEqual(['green', 'red']);
});

test('acceptance check 5: undo', async ({ page }) => {
  await openCamera(page);
  for (let index = 0; index < 3; index++) await recordShortSegment(page);
  const [firstMs, secondMs, thirdMs] = await readDurations(page);

  await getControl(page, 'undo-button').click();
  await expect(getControl(page, 'clip-thumbnail')).toHaveCount(2);
  await expect(getControl(page, 'capture-timer')).toHaveText(formatTimecode(firstMs + secondMs));
  await expect.poll(() => readDurations(page)).toEqual([firstMs, secondMs]);

  await getControl(page, 'redo-button').click();
  await expect.poll(() => readDurations(page)).toEqual([firstMs, secondMs, thirdMs]);
});

test('records by a held mouse button, by keys and by a bare click event @slow', async ({
  page,
}) => {
  await page.goto('/camera?camera=synthetic');
  const button = getControl(page, 'capture-button');
  const thumbnails = getControl(page, 'clip-thumbnail');
  await expect(button).toBeEnabled();
  await button.hover();
  await page.mouse.down();
  await waitForFootage(page, 700);
  await page.mouse.up();
  await expect(thumbnails).toHaveCount(1);

  await button.focus();
  await page.keyboard.down('Space');
  await waitForFootage(page, 700);
  await page.keyboard.up('Space');
  await expect(thumbnails).toHaveCount(2);

  // A click that follows a release closely counts as part of that press.
  await page.waitForTimeout(600);
  await button.dispatchEvent('click');
  await waitForFootage(page, 700);
  await button.press('Enter');
  await expect(thumbnails).toHaveCount(3);
  await expect(button).toHaveAccessibleName('Start recording');
});

test('keeps its clips across a reload, and a recording across the browser’s Back @slow', async ({
  page,
}) => {
  await openCamera(page);
  await getControl(page, 'capture-button').click();
  await waitForFootage(page, 700);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Drafts, 1' })).toBeVisible();

  await getControl(page, 'open-camera-button').click();
  await recordShortSegment(page);
  await expect.poll(() => readDurations(page)).toHaveLength(2);
  await expect(page).toHaveURL(/projectId=/);
  await page.goto(`${page.url()}&camera=synthetic`);
  await expect(getControl(page, 'clip-thumbnail')).toHaveCount(1);
});

test('ignores the second tap on Stop and on Back, and keeps a clip through a reload at Stop @slow', async ({
  page,
}) => {
  await page.goto('/camera?camera=synthetic');
  const button = getControl(page, 'capture-button');
  const thumbnails = getControl(page, 'clip-thumbnail');
  await recordShortSegment(page);
  await button.click();
  await waitForFootage(page, 700);
  await button.dblclick({ force: true });
  await expect(thumbnails).toHaveCount(2);
  await expect(button).toHaveAccessibleName('Start recording');

  await getControl(page, 'undo-button').click();
  await thumbnails.click();
  await expect(getControl(page, 'review-time')).not.toHaveText(/^0.0s/);
  await getControl(page, 'back-button').dblclick();
  await expect(getControl(page, 'redo-button')).toBeEnabled();

  await button.click();
  await waitForFootage(page, 1200);
  await button.click({ force: true });
  await page.goto('/?tab=drafts');
  await expect(getControl(page, 'draft-card')).toContainText('2 clips');
  expect((await readDurations(page))[1]).toBeGreaterThan(1000);
});
