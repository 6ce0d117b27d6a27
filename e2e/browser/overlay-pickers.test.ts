import { expect } from '@playwright/test';

import { createGifBytes } from '@dev/fakes/gif-bytes';
import { readStoredRows } from '@dev/node/browser-storage';

import { exportVideo, getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { scrubToTime } from '../support/editor-actions';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import { decodeFrames, getDominantChannel, getPixel } from '../support/inspect-video';
import { expectNotice, recordNotices } from '../support/notices';
import { dragFinger, getCenter } from '../support/touch';

test.use({ hasTouch: true });

async function importFile(page, name, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, 'import-gif-button').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/gif', buffer: Buffer.from(bytes) });
}

test('a picked emoji and an imported GIF are in the exported video @slow', async ({ page }) => {
  const sourcePath = generateSegment({ seconds: 1, color: 'green' });
  await recordNotices(page);
  await openEditor(page, await seedProject(page, { segments: [{ sourcePath }] }));

  await getControl(page, 'tool-stickers').click();
  await page.getByRole('tab', { name: 'GIF' }).click();
  await importFile(page, 'notes.gif', 'plain text');
  await expectNotice(page, '“notes.gif” is not a GIF or WebP file.');
  // A valid container around pixel data that only the engine's decoder can reject.
  await importFile(
    page,
    'corrupt.webp',
    'RIFF\x14\0\0\0WEBPVP8L\x08\0\0\0\x2f\x0f\0\0\0\x7f\x7f\x7f',
  );
  await expectNotice(page, /“corrupt\.webp” is damaged/);
  const frames = [
    { color: 'red', delayMs: 100 },
    { color: 'blue', delayMs: 400 },
  ];
  await importFile(page, 'flag.gif', createGifBytes(16, 16, frames));
  await getControl(page, 'deselect-button').click();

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

test('six styled step captions take 15 taps and 6 drags @slow', async ({ page }) => {
  const sourcePath = generateSegment({ seconds: 0.5, video: 'color=c=blue:s=90x160:r=30' });
  await openEditor(page, await seedProject(page, { segments: Array(6).fill({ sourcePath }) }));

  await getControl(page, 'tool-text').tap();
  await getControl(page, 'text-input').fill('Step 1');
  await expect(getControl(page, 'font-list').getByRole('radio').nth(14)).toBeInViewport();
  await page.getByRole('tab', { name: 'Background' }).tap();
  await page.getByRole('radio', { name: 'Red' }).tap();
  await getControl(page, 'text-done-button').tap();
  await getControl(page, 'this-clip-button').tap();
  await dragFinger(page, await getCenter(getControl(page, 'preview')), 0, 150);
  for (let index = 1; index < 6; index++) {
    await scrubToTime(page, 500 * index + 250);
    await getControl(page, 'add-text-button').tap();
    await getControl(page, 'text-input').fill(`Step ${index + 1}`);
    await getControl(page, 'text-done-button').tap();
    await expect(getControl(page, 'text-composer')).toHaveCount(0);
  }

  const frames = decodeFrames(await exportVideo(page));
  const { overlays } = await readStoredRows(page);
  const [{ y }] = overlays;
  expect(y).toBeGreaterThan(0.7);
  expect(overlays).toMatchObject(
    Array.from({ length: 6 }, (_, index) => ({
      text: `Step ${index + 1}`,
      x: 0.5,
      y,
      startMs: 500 * index,
      endMs: 500 * index + 500,
    })),
  );
  expect(frames.map((frame) => getDominantChannel(getPixel(frame, 0.5, y)))).toEqual(
    Array(90).fill('red'),
  );
});
