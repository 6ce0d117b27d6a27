import { readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { listStoredFiles, readStoredRows } from '@dev/node/browser-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import { exportVideo, getControl, openCamera } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment, generateTone } from '../support/generate-media';
import { dragAlongRange, dragControl, dragOverview, pickVideos } from '../support/import-actions';
import {
  decodeAudio,
  measurePeak,
  measureToneAmplitude,
  sliceSamples,
} from '../support/inspect-audio';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';
import { expectNotice, recordNotices } from '../support/notices';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

/** Returns a silent video that repeats 100 s of numbered frames `repeatCount` times. */
function generateLongVideo(repeatCount) {
  const sourcePath = generateSegment({ seconds: 100, size: '72x128', audio: null });
  return generateMedia(['-stream_loop', String(repeatCount - 1), '-i', sourcePath, '-c', 'copy']);
}

async function importFromHome(page, files) {
  await recordNotices(page);
  await page.goto('/');
  await pickVideos(page, getControl(page, 'open-import-button'), files);
}

function expectStoredTrims(page, expectedTrims) {
  const readTrims = async () =>
    (await readStoredRows(page)).segments
      .filter(({ isPending }) => !isPending)
      .map(({ trimStartMs, trimEndMs }) => [trimStartMs, trimEndMs]);
  return expect.poll(readTrims).toEqual(expectedTrims);
}

/** Returns the index drawn in the frame that the player shows. */
async function readPreviewFrameIndex(page) {
  const dataUrl = await page.locator('video').evaluate((video) => {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL();
  });
  return readFrameIndex(decodeFrames(dataUrl)[0]);
}

test('acceptance check 6: import and trim', async ({ page }) => {
  const clipPath = generateSegment({ seconds: 40, size: '72x128', audio: null });
  await importFromHome(page, { 'first.mp4': clipPath, 'second.MP4': clipPath });

  await expectNotice(page, '“second.MP4” was trimmed to 20.0s to fit the 60-second limit.');
  await expect(getControl(page, 'running-total')).toHaveText('1:00.0 of 1:00 · 2 clips');
  await expectStoredTrims(page, [
    [0, 40_000],
    [0, 20_000],
  ]);

  await dragOverview(page, 0.6);
  await expectStoredTrims(page, [
    [0, 40_000],
    [20_000, 40_000],
  ]);
  await expect(getControl(page, 'source-overview').locator('img')).toHaveCount(7);
  await page.reload();
  await expect(getControl(page, 'clip-card').last()).toContainText('0:20.00–0:40.00');
});

test('chooses 3:00 to 3:10 of a 2-hour file by touch, and exports those frames @slow', async ({
  page,
}) => {
  await importFromHome(page, {
    'long.mp4': generateLongVideo(72),
    'short.mp4': generateSegment({ seconds: 0.5, size: '72x128', toneHz: 1000 }),
    'other.mp4': generateLongVideo(3),
  });
  await expect(getControl(page, 'running-total')).toHaveText('1:00.0 of 1:00 · 1 clip · 2 waiting');
  expect((await getControl(page, 'import-preview').boundingBox()).height).toBeGreaterThanOrEqual(
    240,
  );
  await expect(getControl(page, 'trim-controls')).toBeInViewport({ ratio: 1 });

  await dragOverview(page, 3 / 120);
  await expectStoredTrims(page, [[180_000, 240_000]]);
  await dragAlongRange(page, page.getByRole('slider', { name: 'End of clip 1' }), -50 / 60);
  await expectStoredTrims(page, [
    [180_000, 190_000],
    [0, 500],
  ]);
  await expectNotice(page, '“short.mp4” joined your video.');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  // 3:00 is frame 2400 of the second repeat.
  await page.getByRole('button', { name: 'Start one frame later' }).tap();
  await expect.poll(() => readPreviewFrameIndex(page)).toBe(2401);
  await page.getByRole('button', { name: 'End one frame earlier' }).tap();
  await expect.poll(() => readPreviewFrameIndex(page)).toBe(2698);
  await getControl(page, 'trim-range').tap();
  await expect.poll(() => readPreviewFrameIndex(page)).toBeCloseTo(2550, -1);
  await dragAlongRange(page, getControl(page, 'trim-playhead'), -0.25);
  await expect.poll(() => readPreviewFrameIndex(page)).toBeCloseTo(2475, -1);

  await dragControl(page, getControl(page, 'reorder-handle').nth(1), 0, -210);
  await expectStoredTrims(page, [
    [0, 500],
    [180_033, 189_966],
  ]);
  await expectAccessible(page);

  await getControl(page, 'next-button').tap();
  await page.getByRole('button', { name: 'Leave Out' }).tap();
  const videoPath = await exportVideo(page);
  const frameIndexes = [...Array(3000).keys()];
  expect(decodeFrames(videoPath).map(readFrameIndex)).toEqual([
    ...frameIndexes.slice(0, 15),
    ...frameIndexes.slice(2401, 2699),
  ]);
  const samples = decodeAudio(videoPath);
  expect(measureToneAmplitude(sliceSamples(samples, 50, 450), 1000)).toBeCloseTo(0.25, 1);
  expect(measurePeak(sliceSamples(samples, 600, 10_000))).toBeLessThan(0.01);
});

test('imports from the Camera, asks about partly usable files, and names the unusable @slow', async ({
  page,
}) => {
  const bytes = readFileSync(generateSegment({ outputArgs: ['-movflags', '+faststart'] }));
  const truncatedPath = test.info().outputPath('truncated.mp4');
  writeFileSync(truncatedPath, bytes.subarray(0, 0.7 * bytes.length));
  await openCamera(page);
  await pickVideos(page, page.getByRole('button', { name: /^Import/ }), {
    'song.mp4': generateTone({ extension: '.mp4' }),
    'good.mp4': generateSegment(),
    'old.mp4': generateSegment({ seconds: 0.5, outputArgs: ['-c:v', 'mpeg4'] }),
    'notes.mov': __filename,
    'part.mp4': truncatedPath,
    'alac.mov': generateSegment({ seconds: 0.5, outputArgs: ['-c:a', 'alac'], extension: '.mov' }),
  });
  await expect(
    page.getByText(/“part.mp4” is damaged .* its first 0:01.\d can be read/),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Add That Part' }).tap();
  await page.getByRole('button', { name: 'Add Without Sound' }).tap();
  await expect(getControl(page, 'refusal-list')).toHaveText(
    /“song.mp4” has no video.*“old.mp4” uses a format that this device.*“notes.mov” is damaged/,
  );
  await expect(getControl(page, 'clip-card')).toHaveText([
    /good.mp4/,
    /part.mp4/,
    /alac.mov · No sound/,
  ]);
  expect((await listStoredFiles(page)).filter((path) => /^imports/.test(path))).toHaveLength(3);
  await expectAccessible(page);
});
