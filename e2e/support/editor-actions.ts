import { expect, test } from '@playwright/test';

import { getControl } from './app-actions';
import { decodeFrames } from './inspect-video';

/** Returns a screenshot of the Editor's preview, in the format of `decodeFrames`. */
export async function captureEditorPreview(page, size) {
  const path = test.info().outputPath('preview.png');
  await page.screenshot({ path, clip: await getControl(page, 'preview').boundingBox() });
  return decodeFrames(path, size)[0];
}

/** Taps a control that opens the tool sheet, and waits until the sheet has stopped. */
export async function openPanel(page, testId) {
  await getControl(page, testId).click();
  await expect(getControl(page, 'tool-panel')).toBeInViewport({ ratio: 1 });
}
