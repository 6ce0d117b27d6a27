import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getControl } from './app-actions';

/** Taps the control that opens the picker, and picks `files`: local paths by filename. */
export async function pickVideos(page, control, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, filePath]) => ({
      name,
      mimeType: 'video/mp4',
      buffer: readFileSync(filePath),
    })),
  );
  await expect(getControl(page, 'add-videos-button')).toBeEnabled({ timeout: 120_000 });
}

/** Drags with the mouse from the centre of `control`, by a fraction of the filmstrip's width. */
export async function dragAlongFilmstrip(page, control, fraction) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const filmstrip = await getControl(page, 'filmstrip').first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + fraction * filmstrip.width, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
