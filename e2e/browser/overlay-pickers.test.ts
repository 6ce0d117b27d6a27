import { expect } from '@playwright/test';

import { createGifBytes } from '@dev/fakes/gif-bytes';

import { exportVideo, getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import { decodeFrames, getDominantChannel, getPixel } from '../support/inspect-video';

async function importFile(page, name, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, 'import-gif-button').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/gif', buffer: Buffer.from(bytes) });
}

test('a picked emoji and an imported GIF are in the exported video', async ({ page }) => {
  const sourcePath = generateSegment({ seconds: 1, color: 'green' });
  await openEditor(page, await seedProject(page, { segments: [{ sourcePath }] }));

  await getControl(page, 'tool-stickers').click();
  await page.getByRole('tab', { name: 'GIF' }).click();
  await importFile(page, 'notes.gif', 'plain text');
  await expect(getControl(page, 'notice')).toHaveText('“notes.gif” is not a GIF or WebP file.');
  // A valid container around pixel data that only the engine's decoder can reject.
  await importFile(
    page,
    'corrupt.webp',
    'RIFF\x14\0\0\0WEBPVP8L\x08\0\0\0\x2f\x0f\0\0\0\x7f\x7f\x7f',
  );
  await expect(getControl(page, 'notice')).toContainText('“corrupt.webp” is damaged');
  const frames = [
    { color: 'red', delayMs: 100 },
    { color: 'blue', delayMs: 400 },
  ];
  await importFile(page, 'flag.gif', createGifBytes(16, 16, frames));

  await getControl(page, 'tool-stickers').click();
  await page.getByRole('tab', { name: 'Emoji' }).click();
  await page.getByRole('tab', { name: 'Food' }).click();
  await expect(getControl(page, 'emoji-red-apple').locator('svg')).toBeVisible();
  await expectAccessible(page);
  await getControl(page, 'emoji-red-apple').click();

  const videoFrames = decodeFrames(await exportVideo(page));
  const readColors = (y) => videoFrames.map((frame) => getDominantChannel(getPixel(frame, 0.5, y)));
  expect(readColors(0.5)).toEqual(
    Array.from({ length: 30 }, (_, index) => (index % 15 < 3 ? 'red' : 'blue')),
  );
  expect(readColors(0.32)).toEqual(Array(30).fill('red'));
});
