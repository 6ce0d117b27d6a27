import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';

import { getControl, openEditor, seedProject, waitForTapGuard } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import {
  captureEditorPreview,
  openPanel,
  scrubToTime,
  tapSegment,
} from '../support/editor-actions';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import { getDominantChannel, getPixel, readFrameIndex } from '../support/inspect-video';
import { dragFinger, getCenter } from '../support/touch';

test.use({ hasTouch: true });

async function openTwoSegments(page, fields = {}) {
  const segments = ['red', 'blue'].map((color) => ({ sourcePath: generateSegment({ color }) }));
  const projectId = await seedProject(page, { segments, ...fields });
  await openEditor(page, projectId);
  return projectId;
}

async function readPreviewFrame(page) {
  const frame = await captureEditorPreview(page);
  return { color: getDominantChannel(getPixel(frame, 0.5, 0.5)), index: readFrameIndex(frame) };
}

test('plays, pauses on the frame at the playhead, and scrubs', async ({ page }) => {
  await openTwoSegments(page);
  await getControl(page, 'play-button').tap();
  await expect(getControl(page, 'time-display')).toHaveText(/^0:0[23]/);
  await getControl(page, 'preview').tap();
  await expect(getControl(page, 'play-button')).toHaveAccessibleName('Play');

  await expect(async () => {
    const timeMs = Number(await getControl(page, 'timeline').getAttribute('aria-valuenow'));
    // A preview that still plays leaves `timeMs` in this time.
    await page.waitForTimeout(400);
    const { color, index } = await readPreviewFrame(page);
    // The end of the video shows its last frame.
    expect((color === 'blue' ? 2000 : 0) + 100 * Math.floor(index / 3)).toBe(
      Math.min(timeMs, 3900),
    );
  }).toPass({ timeout: 20_000 });

  await scrubToTime(page, 3033);
  await expect(getControl(page, 'time-display')).toHaveText('0:03.0 / 0:04.0');
  await expect.poll(() => readPreviewFrame(page)).toEqual({ color: 'blue', index: 31 });
});

test('changes the speed of a tapped clip, and Back keeps the draft @slow', async ({ page }) => {
  const projectId = await openTwoSegments(page);
  await tapSegment(page, 2200);
  await expect(getControl(page, 'selected-clip')).toHaveText('Clip 2 of 2 · 2.0s');
  await openPanel(page, 'clip-speed-button');
  await getControl(page, 'clip-speed-slow').tap();
  await expect(getControl(page, 'time-display')).toHaveText('0:02.0 / 0:06.0');
  await scrubToTime(page, 5000);
  await expect.poll(() => readPreviewFrame(page)).toEqual({ color: 'blue', index: 45 });

  await getControl(page, 'back-button').tap();
  await expect(getControl(page, 'open-camera-button')).toBeVisible();
  await expect
    .poll(() => readStoredRows(page))
    .toMatchObject({
      projects: [{ status: 'draft', totalDurationMs: 6000 }],
      segments: [{ speed: 'medium' }, { speed: 'slow' }],
    });
  await openEditor(page, projectId);
  await expect(getControl(page, 'time-display')).toHaveText('0:00.0 / 0:06.0');
});

test('each panel leaves the preview and its controls usable on a small screen @slow', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openTwoSegments(page, { overlays: [{ kind: 'text', text: 'Hello', endMs: 4000 }] });

  const segmentToolIds = ['speed', 'volume', 'fit'].map((toolId) => `clip-${toolId}-button`);
  for (const testId of [
    'tool-clips',
    'tool-music',
    'tool-filters',
    'tool-stickers',
    ...segmentToolIds,
  ]) {
    if (testId === segmentToolIds[0]) await getControl(page, 'timeline').tap();
    await openPanel(page, testId);
    const boxes = await Promise.all(
      ['export-button', 'preview', 'play-button', 'close-panel-button'].map((id) =>
        getControl(page, id).boundingBox(),
      ),
    );
    const edges = boxes.flatMap(({ y, height }) => [y, y + height]);
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
    expect(boxes[1].height).toBeGreaterThanOrEqual(240);
    await expectAccessible(page);

    await dragFinger(page, { x: 280, y: boxes[3].y + 20 }, 0, 618 - boxes[3].y);
    await expect(getControl(page, 'tool-panel')).toHaveCount(0);
  }

  await getControl(page, 'deselect-button').tap();
  await openPanel(page, 'layers-button');
  await getControl(page, 'layer-tile').tap();
  await expect(getControl(page, 'tool-panel')).toHaveCount(0);
  await expectAccessible(page);
});

test('the second tap of a double tap does not reach a panel, or what it uncovers', async ({
  page,
}) => {
  await openTwoSegments(page);
  for (const testId of ['tool-filters', 'close-panel-button']) {
    const { x, y } = await getCenter(getControl(page, testId));
    // Sampled in the page, because the guard can expire between two commands of the test.
    const [topTestId] = await Promise.all([
      page.evaluate(
        async (point) => {
          await new Promise((resolve) => addEventListener('click', resolve, true));
          await new Promise((resolve) => setTimeout(resolve, 200));
          return document.elementFromPoint(point.x, point.y).dataset.testid;
        },
        { x, y },
      ),
      getControl(page, testId).tap(),
    ]);
    expect(topTestId).toBe('tap-guard');
    await waitForTapGuard(page);
    if (testId === 'tool-filters') {
      await expect(getControl(page, 'tool-panel')).toBeInViewport({ ratio: 1 });
    }
  }
});
