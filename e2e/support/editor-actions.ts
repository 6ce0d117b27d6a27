import { expect, test } from '@playwright/test';

import { getControl, waitForTapGuard } from './app-actions';
import { decodeFrames } from './inspect-video';
import { dragFinger, getCenter, moveFingers } from './touch';

/** A shorter drag overshoots by this many pt, so that the timeline does not take it for a tap. */
const MIN_SCRUB_DISTANCE = 24;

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
  await waitForTapGuard(page);
}

/** Returns the point on the timeline's filmstrip at `timeMs`, and the zoom, once it is still. */
export async function locateTime(page, timeMs) {
  const { pointsPerMs, offset } = await page
    .getByTestId('timeline-layer')
    .first()
    .evaluate(async (layer) => {
      let transform;
      while (transform !== layer.style.transform) {
        transform = layer.style.transform;
        for (let count = 0; count < 3; count++) await new Promise(requestAnimationFrame);
      }
      const matrix = new DOMMatrix(transform);
      return { pointsPerMs: matrix.a, offset: matrix.e };
    });
  const { x, y } = await getCenter(getControl(page, 'timeline'));
  return { x: x + offset + timeMs * pointsPerMs, y, pointsPerMs };
}

/** Drags the timeline by its ruler until `timeMs` is under the playhead. */
export async function scrubToTime(page, timeMs) {
  await waitForTapGuard(page);
  const { x, y, width } = await getControl(page, 'timeline').boundingBox();
  const centerX = x + width / 2;
  const distance = centerX - (await locateTime(page, timeMs)).x;
  const deltaX = Math.abs(distance) < 0.9 * width ? distance : (Math.sign(distance) * width) / 2;
  const overshootX = Math.abs(deltaX) < MIN_SCRUB_DISTANCE ? MIN_SCRUB_DISTANCE : 0;
  const liftFinger = await moveFingers(page, (progress) => [
    {
      x: centerX + (progress - 0.5) * deltaX + overshootX * Math.sin(Math.PI * progress),
      y: y + 8,
    },
  ]);
  await liftFinger();
  if (deltaX !== distance) await scrubToTime(page, timeMs);
}

/** Drags a handle on the timeline by the width of `deltaMs`. */
export async function dragHandle(page, testId, deltaMs) {
  await waitForTapGuard(page);
  const { pointsPerMs } = await locateTime(page, 0);
  await dragFinger(page, await getCenter(getControl(page, testId)), deltaMs * pointsPerMs);
}

export async function tapSegment(page, timeMs) {
  await waitForTapGuard(page);
  const { x, y } = await locateTime(page, timeMs);
  await page.touchscreen.tap(x, y);
}
