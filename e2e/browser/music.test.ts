import { expect } from '@playwright/test';

import { exportVideo, getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment, generateTone } from '../support/generate-media';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';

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
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add Music from Files' }).click();
  await (await fileChooser).setFiles(generateTone({ toneHz: 1000, extension: '.mp3' }));
  await expect(page.getByRole('slider', { name: 'Music volume' })).toBeEnabled();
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
