import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';

import { getControl, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { tapTwice } from '../support/double-tap';
import { generateSegment } from '../support/generate-media';

test.beforeEach(async ({ page }) => {
  await seedProject(page, { segments: [{ sourcePath: generateSegment({ seconds: 1 }) }] });
  await page.goto('/?camera=synthetic&tab=drafts');
  await getControl(page, 'draft-card').click();
  await getControl(page, 'add-clip-button').click();
});

test('the second tap of a double tap does not reach the next screen', async ({ page }) => {
  await tapTwice(getControl(page, 'next-button'));
  await expect(getControl(page, 'tool-panel')).toHaveCount(0);

  await getControl(page, 'tool-text').click();
  await getControl(page, 'text-input').fill('Hello');
  await tapTwice(getControl(page, 'text-done-button'));
  await expect(getControl(page, 'range-display')).toBeVisible();
  await expect(page).toHaveURL(/\/editor/);
});

test('leaves one Home after a fully undone draft is closed @slow', async ({ page }) => {
  await getControl(page, 'undo-button').click();
  await getControl(page, 'redo-button').click();
  await expect(getControl(page, 'clip-thumbnail')).toHaveCount(1);

  await getControl(page, 'undo-button').click();
  await getControl(page, 'close-button').click();
  await expect(getControl(page, 'open-camera-button')).toBeVisible();
  await expect(page.getByRole('main', { includeHidden: true })).toHaveCount(1);
  await expect.poll(async () => (await readStoredRows(page)).segments).toEqual([]);

  for (const url of ['/editor?projectId=unknown', '/post?postId=unknown', '/unknown']) {
    await page.goto(url);
    await expect(getControl(page, 'open-camera-button')).toBeVisible();
  }
});
