import path from 'node:path';

import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';

import {
  closePanel,
  exportVideo,
  getControl,
  openEditor,
  seedProject,
} from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { openPanel } from '../support/editor-actions';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment, generateTone } from '../support/generate-media';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';
import { dragFinger, getCenter } from '../support/touch';

test.use({ hasTouch: true });

async function addMusic(page, filePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add Music from Files' }).click();
  await (await fileChooser).setFiles(filePath);
  await expect(page.getByRole('radio', { name: path.basename(filePath) })).toBeChecked();
}

async function dragSliderToEnd(page, name, expectedValue) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(expectedValue === 0 ? x + 1 : x + width - 1, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', String(expectedValue));
}

async function exportAndMeasure(page) {
  const samples = sliceSamples(decodeAudio(await exportVideo(page)), 500, 1500);
  return { voice: measureToneAmplitude(samples, 440), music: measureToneAmplitude(samples, 1000) };
}

test('acceptance check 8: mixer', async ({ page }) => {
  await openEditor(
    page,
    await seedProject(page, { segments: [{ sourcePath: generateSegment({ toneHz: 440 }) }] }),
  );
  await getControl(page, 'tool-music').click();
  await addMusic(page, generateTone({ toneHz: 1000, extension: '.mp3' }));
  await expectAccessible(page);

  await dragSliderToEnd(page, 'Voice volume', 100);
  await dragSliderToEnd(page, 'Music volume', 0);
  expect(await exportAndMeasure(page)).toEqual({
    voice: expect.closeTo(0.25, 2),
    music: expect.closeTo(0, 3),
  });

  await getControl(page, 'back-button').click();
  await getControl(page, 'tool-music').click();
  await dragSliderToEnd(page, 'Voice volume', 0);
  await dragSliderToEnd(page, 'Music volume', 100);
  expect(await exportAndMeasure(page)).toEqual({
    voice: expect.closeTo(0, 3),
    music: expect.closeTo(0.25, 1),
  });
});

test('the selected song is in view, starts where its waveform is dragged, and fades out @slow', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openEditor(
    page,
    await seedProject(page, { segments: [{ sourcePath: generateSegment() }] }),
  );
  await openPanel(page, 'tool-music');
  for (const toneHz of [1000, 1200]) await addMusic(page, generateTone({ toneHz, seconds: 5 }));
  await page.getByRole('radio').last().tap();
  await closePanel(page);
  await openPanel(page, 'tool-music');
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  expect((await getControl(page, 'preview').boundingBox()).height).toBeGreaterThanOrEqual(240);

  await dragFinger(page, await getCenter(getControl(page, 'music-waveform')), -84);
  await page.getByRole('switch', { name: 'Fade Out' }).tap();
  const samples = decodeAudio(await exportVideo(page));
  const [{ musicOffsetMs }] = (await readStoredRows(page)).projects;
  // The gesture ignores the movement that activates it.
  expect([1300, 1400]).toContain(musicOffsetMs);
  const measureMusic = (startMs) =>
    measureToneAmplitude(sliceSamples(samples, startMs, startMs + 100), 1000);
  expect(measureMusic(1850)).toBeLessThan(measureMusic(500) / 4);
});
