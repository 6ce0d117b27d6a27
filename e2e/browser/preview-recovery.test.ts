import { expect } from '@playwright/test';

import { getFrameIndex } from '@/pipeline/scene';

import { getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { captureEditorPreview, locateTime, scrubToTime } from '../support/editor-actions';
import { generateSegment } from '../support/generate-media';
import { readFrameIndex } from '../support/inspect-video';
import { getCenter } from '../support/touch';

test.use({ hasTouch: true });

/** react-native-web derives `AppState` from the document's visibility. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the Editor resumes at the same frame after its engine page was replaced in the background @slow', async ({
  page,
}) => {
  const readPreviewIndex = async () => readFrameIndex(await captureEditorPreview(page));
  await openEditor(
    page,
    await seedProject(page, { segments: [{ sourcePath: generateSegment({ seconds: 6 }) }] }),
  );
  await scrubToTime(page, 700);
  const { x: startX, pointsPerMs } = await locateTime(page, 0);
  const { x: playheadX } = await getCenter(getControl(page, 'timeline'));
  const frameIndex = getFrameIndex((playheadX - startX) / pointsPerMs);
  expect(frameIndex).toBeGreaterThan(0);
  await expect.poll(readPreviewIndex).toBe(frameIndex);

  await setVisibility(page, 'hidden');
  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.evaluate(() => frames[0].location.reload()),
  ]);
  await setVisibility(page, 'visible');
  await expect(async () => expect(await readPreviewIndex()).toBe(frameIndex)).toPass({
    timeout: 20_000,
  });

  await getControl(page, 'play-button').tap();
  await expect.poll(readPreviewIndex).toBeGreaterThan(frameIndex);
});
