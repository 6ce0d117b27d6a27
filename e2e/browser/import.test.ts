import { expect } from '@playwright/test';

import { listStoredFiles, readStoredRows } from '@dev/node/browser-storage';

import { exportVideo, getControl, openCamera } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment, generateTone } from '../support/generate-media';
import { dragAlongFilmstrip, pickVideos } from '../support/import-actions';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';

async function importFromHome(page, files) {
  await page.goto('/');
  await pickVideos(page, getControl(page, 'open-import-button'), files);
}

function expectStoredTrims(page, expectedTrims) {
  const readTrims = async () =>
    (await readStoredRows(page)).segments.map((clip) => [clip.trimStartMs, clip.trimEndMs]);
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

  await expect(getControl(page, 'notice')).toHaveText(
    '“second.MP4” was trimmed to 20.0s to fit the 60-second limit.',
  );
  await expect(getControl(page, 'running-total')).toHaveText('1:00.0 of 1:00 · 2 clips');
  await expectStoredTrims(page, [
    [0, 40_000],
    [0, 20_000],
  ]);

  await dragAlongFilmstrip(page, getControl(page, 'trim-range').last(), 0.6);
  await expectStoredTrims(page, [
    [0, 40_000],
    [20_000, 40_000],
  ]);
  await expect(getControl(page, 'filmstrip').locator('img')).toHaveCount(14);
  await page.reload();
  await expect(getControl(page, 'clip-card').last()).toContainText('0:20.00–0:40.00');
});

test('previews and exports the frames chosen by dragging, stepping and reordering', async ({
  page,
}) => {
  await importFromHome(page, {
    'a.mp4': generateSegment({ seconds: 0.5, toneHz: 1000 }),
    'b.mp4': generateSegment(),
  });
  await page.getByRole('button', { name: 'Move clip 2 earlier' }).click();
  await dragAlongFilmstrip(page, page.getByRole('slider', { name: 'Start of clip 1' }), 0.35);
  await dragAlongFilmstrip(page, page.getByRole('slider', { name: 'End of clip 1' }), -0.3);
  await expectStoredTrims(page, [
    [700, 1400],
    [0, 500],
  ]);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await page.getByRole('button', { name: 'Start one frame later' }).click();
  await expect.poll(() => readPreviewFrameIndex(page)).toBe(22);
  await page.getByRole('button', { name: 'End one frame earlier' }).click();
  await expect.poll(() => readPreviewFrameIndex(page)).toBe(40);

  await getControl(page, 'next-button').click();
  const videoPath = await exportVideo(page);
  const frameIndexes = [...Array(60).keys()];
  expect(decodeFrames(videoPath).map(readFrameIndex)).toEqual([
    ...frameIndexes.slice(22, 41),
    ...frameIndexes.slice(0, 15),
  ]);
  const samples = decodeAudio(videoPath);
  expect(measureToneAmplitude(sliceSamples(samples, 50, 600), 440)).toBeCloseTo(0.25, 1);
  expect(measureToneAmplitude(sliceSamples(samples, 680, 1100), 1000)).toBeCloseTo(0.25, 1);
});

test('imports from the Camera, and names each refused file with its cause', async ({ page }) => {
  await openCamera(page);
  await pickVideos(page, page.getByRole('button', { name: /^Import/ }), {
    'song.mp4': generateTone({ extension: '.mp4' }),
    'good.mp4': generateSegment(),
    'old.mp4': generateSegment({ seconds: 0.5, outputArgs: ['-c:v', 'mpeg4'] }),
    'notes.mov': __filename,
  });
  await expect(getControl(page, 'refusal-list')).toHaveText(
    /“song.mp4” has no video.*“old.mp4” uses a format that this device.*“notes.mov” is damaged/,
  );
  await expect(getControl(page, 'clip-card')).toHaveText([/good.mp4/]);
  expect((await listStoredFiles(page)).filter((path) => /^imports/.test(path))).toHaveLength(1);
  await expectAccessible(page);
});
