/** Runs axe on the screens and panels that no feature test checks. */
import { expect } from '@playwright/test';

import { closePanel, getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { openPanel } from '../support/editor-actions';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';

test.beforeEach(async ({ page }) => {
  const segments = [{ sourcePath: generateSegment({ seconds: 1 }) }];
  await openEditor(page, await seedProject(page, { segments }));
});

test('the effect panels, the GIF tab and the Text Composer are accessible @slow', async ({
  page,
}) => {
  for (const toolId of ['frames', 'styles', 'split', 'motion', 'animated', 'stickers']) {
    await openPanel(page, `tool-${toolId}`);
    if (toolId === 'stickers') await page.getByRole('tab', { name: 'GIF' }).click();
    await expectAccessible(page);
    await closePanel(page);
  }
  await getControl(page, 'tool-text').click();
  for (const name of ['Font', 'Shadow', 'Align']) {
    await page.getByRole('tab', { name }).click();
    await expectAccessible(page);
  }
});

test('the Camera, the clip review, the draft menu and About are accessible @slow', async ({
  page,
}) => {
  await getControl(page, 'add-clip-button').click();
  for (const testId of ['filters-button', 'clip-thumbnail']) {
    await getControl(page, testId).click();
    await expectAccessible(page);
  }

  await page.goto('/?tab=drafts');
  await getControl(page, 'draft-menu-button').click();
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await expectAccessible(page);

  await page.goto('/about');
  await page.getByText('ISC License').click();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});
