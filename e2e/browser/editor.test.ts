import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';

import { getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { captureEditorPreview, openPanel } from '../support/editor-actions';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import { getDominantChannel, getPixel, readFrameIndex } from '../support/inspect-video';
import { dragFinger } from '../support/touch';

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

async function scrubToFraction(page, fraction) {
  const { x, y, width, height } = await getControl(page, 'timeline').boundingBox();
  await dragFinger(page, { x, y: y + height / 2 }, fraction * width);
}

test('plays, pauses on the frame at the playhead, and scrubs', async ({ page }) => {
  await openTwoSegments(page);
  await getControl(page, 'play-button').tap();
  await expect(getControl(page, 'time-display')).toHaveText(/^0:0[23]/);
  await getControl(page, 'preview').tap();
  await expect(getControl(page, 'play-button')).toHaveAccessibleName('Play');

  await expect(async () => {
    const timeMs = Number(await getControl(page, 'timeline').getAttribute('aria-valuenow'));
    await page.waitForTimeout(400);
    const { color, index } = await readPreviewFrame(page);
    expect((color === 'blue' ? 2000 : 0) + 100 * Math.floor(index / 3)).toBe(timeMs);
  }).toPass({ timeout: 20_000 });

  await scrubToFraction(page, 3050 / 4000);
  await expect(getControl(page, 'time-display')).toHaveText('0:03.0 / 0:04.0');
  await expect.poll(() => readPreviewFrame(page)).toEqual({ color: 'blue', index: 31 });
});

test('changes the speed of a tapped clip, and Back keeps the draft', async ({ page }) => {
  const projectId = await openTwoSegments(page);
  await getControl(page, 'timeline').tap({ position: { x: 200, y: 20 } });
  await expect(getControl(page, 'selected-clip')).toHaveText('Clip 2 of 2 · 2.0s');
  await getControl(page, 'clip-speed-slow').tap();
  await expect(getControl(page, 'time-display')).toHaveText('0:02.0 / 0:06.0');
  await scrubToFraction(page, 5030 / 6000);
  await expect.poll(() => readPreviewFrame(page)).toEqual({ color: 'blue', index: 45 });

  await getControl(page, 'back-button').tap();
  await expect(getControl(page, 'open-camera-button')).toBeVisible();
  expect(await readStoredRows(page)).toMatchObject({
    projects: [{ status: 'draft', totalDurationMs: 6000 }],
    segments: [{ speed: 'medium' }, { speed: 'slow' }],
  });
  await openEditor(page, projectId);
  await expect(getControl(page, 'time-display')).toHaveText('0:00.0 / 0:06.0');
});

test('each panel leaves the preview and its controls usable on a small screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openTwoSegments(page, { overlays: [{ kind: 'text', text: 'Hello', endMs: 4000 }] });

  for (const testId of ['tool-filters', 'tool-music', 'tool-stickers', 'edit-clip-button']) {
    await openPanel(page, testId);
    const boxes = await Promise.all(
      ['export-button', 'preview', 'edit-clip-button', 'timeline', 'close-panel-button'].map((id) =>
        getControl(page, id).boundingBox(),
      ),
    );
    const edges = boxes.flatMap(({ y, height }) => [y, y + height]);
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
    expect(boxes[1].height).toBeGreaterThan(180);
    await expectAccessible(page);

    await dragFinger(page, { x: 280, y: boxes[4].y + 4 }, 0, 634 - boxes[4].y);
    await expect(getControl(page, 'tool-panel')).toHaveCount(0);
  }

  await openPanel(page, 'layers-button');
  await getControl(page, 'layer-tile').tap();
  await expect(getControl(page, 'tool-panel')).toHaveCount(0);
  await expectAccessible(page);
});
