import { expect } from '@playwright/test';

import { readStoredRows } from '@dev/node/browser-storage';

import {
  exportVideo,
  getControl,
  openEditor,
  seedProject,
  waitForTapGuard,
} from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { captureEditorPreview, dragHandle, scrubToTime } from '../support/editor-actions';
import { generateSegment } from '../support/generate-media';
import { decodeFrames } from '../support/inspect-video';
import { dragFinger, getCenter, moveFingers } from '../support/touch';

const ANALYSIS_SIZE = { width: 180, height: 320 };
const GREEN_BOX = { kind: 'text', text: 'Takelet', textColor: '#00FF00', bgColor: '#00FF00' };

test.use({ hasTouch: true });

async function openBlackProject(page, seconds, overlays = []) {
  const sourcePath = generateSegment({ seconds, video: 'color=c=black:s=90x160:r=30' });
  await openEditor(page, await seedProject(page, { segments: [{ sourcePath }], overlays }));
}

/** Returns the centre, the length and the direction of the long axis of the selected pixels. */
function measureShape({ width, height, data }, isSelected = (red, green) => green - red > 128) {
  const points = [];
  for (let index = 0; index < width * height; index++) {
    if (!isSelected(data[3 * index], data[3 * index + 1], data[3 * index + 2])) continue;
    points.push({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 });
  }
  const getMean = (getValue) =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const centerX = getMean(({ x }) => x);
  const centerY = getMean(({ y }) => y);
  const varianceX = getMean(({ x }) => (x - centerX) ** 2);
  const varianceY = getMean(({ y }) => (y - centerY) ** 2);
  const covariance = getMean(({ x, y }) => (x - centerX) * (y - centerY));
  return {
    x: centerX / width,
    y: centerY / height,
    diagonal: Math.sqrt(12 * (varianceX + varianceY)) / width,
    rotation: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}

/** `tolerance` is a fraction of the frame for lengths, and radians for the rotation. */
function expectSameShape(actual, expected, tolerance) {
  for (const [field, value] of Object.entries(expected)) {
    expect(Math.abs(actual[field] - value), field).toBeLessThan(tolerance);
  }
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 440, height: 956 },
]) {
  test(`the export matches the preview after a two-finger gesture at ${viewport.width}x${viewport.height} @slow`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openBlackProject(page, 0.5, [{ ...GREEN_BOX, endMs: 500, scale: 0.8 }]);
    const measurePreview = async () =>
      measureShape(await captureEditorPreview(page, ANALYSIS_SIZE));
    const initialShape = await measurePreview();
    const preview = await getControl(page, 'preview').boundingBox();

    const liftFingers = await moveFingers(page, (progress) =>
      [-1, 1].map((side) => {
        const radius = side * 0.16 * preview.width * (1 + 1.6 * progress);
        return {
          x:
            preview.x + (0.5 + 0.05 * progress) * preview.width + radius * Math.cos(0.7 * progress),
          y:
            preview.y + (0.5 - 0.2 * progress) * preview.height + radius * Math.sin(0.7 * progress),
        };
      }),
    );
    await expect.poll(async () => (await measurePreview()).y).toBeLessThan(0.35);
    const gestureShape = await measurePreview();
    expect((await readStoredRows(page)).overlays).toMatchObject([{ y: 0.5, scale: 0.8 }]);
    await liftFingers();
    await getControl(page, 'deselect-button').tap();
    await expect(page.getByTestId('overlay-bitmap')).toHaveCount(0);
    const previewShape = await measurePreview();

    const exportShape = measureShape(decodeFrames(await exportVideo(page), ANALYSIS_SIZE)[7]);
    expectSameShape(exportShape, previewShape, 0.01);
    // The outline and the handle cover the edge of the box during the gesture.
    expectSameShape(exportShape, gestureShape, 0.03);
    // Each gesture ignores the movement that activates it.
    expectSameShape(exportShape, { x: 0.55, y: 0.3 }, 0.03);
    expectSameShape(exportShape, { rotation: 0.7 }, 0.15);
    expect(exportShape.diagonal / initialShape.diagonal).toBeGreaterThan(1.4);
  });
}

/** Runs in the page. Logs, for each display frame, the heights at which the green box is shown. */
function observeCopies() {
  const context = new OffscreenCanvas(1, 100).getContext('2d', { willReadFrequently: true });
  const engineFrame = document.querySelector('iframe');
  window.copyPositions = [];
  requestAnimationFrame(function logFrame() {
    context.drawImage(engineFrame.contentDocument.querySelector('canvas'), -28, 0, 57, 100);
    const greens = context.getImageData(0, 0, 1, 100).data.filter((_, index) => index % 4 === 1);
    const rows = [...greens.keys()].filter((row) => greens[row] > 128);
    const positions = rows.length > 0 ? [(rows[0] + rows.at(-1) + 1) / 200] : [];
    const image = document.querySelector('[data-testid="overlay-bitmap"] img');
    if (image?.complete) {
      const [box, frameBox] = [image, engineFrame].map((element) =>
        element.getBoundingClientRect(),
      );
      positions.push((box.y + box.height / 2 - frameBox.y) / frameBox.height);
    }
    window.copyPositions.push(positions);
    requestAnimationFrame(logFrame);
  });
}

test('an overlay is shown in one place throughout a drag and a corner resize', async ({ page }) => {
  await openBlackProject(page, 0.5, [{ ...GREEN_BOX, endMs: 500 }]);
  await page.evaluate(observeCopies);
  await dragFinger(page, await getCenter(getControl(page, 'preview')), 0, 150);
  await expect.poll(async () => (await readStoredRows(page)).overlays[0].y).toBeGreaterThan(0.7);

  const center = await getCenter(getControl(page, 'overlay-outline'));
  const handle = await getCenter(getControl(page, 'overlay-handle'));
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(2 * handle.x - center.x, 2 * handle.y - center.y, { steps: 5 });
  await page.mouse.up();
  await getControl(page, 'preview').tap({ position: { x: 100, y: 100 } });
  await expect(page.getByTestId('overlay-bitmap')).toHaveCount(0);

  expect((await readStoredRows(page)).overlays).toMatchObject([
    { x: 0.5, scale: expect.closeTo(2, 1), rotation: 0 },
  ]);
  const frames = await page.evaluate(() => window.copyPositions);
  expect(frames.length).toBeGreaterThan(10);
  expect(frames.filter((positions) => positions.length === 0)).toEqual([]);
  expect(frames.filter(([first, second = first]) => Math.abs(first - second) > 0.02)).toEqual([]);
});

test('acceptance check 7: text overlay', async ({ page }) => {
  await openBlackProject(page, 20);
  await getControl(page, 'tool-text').tap();
  await getControl(page, 'text-input').fill('HELLO');
  for (const [tabName, optionName] of [
    ['Shadow', 'Yellow'],
    ['Align', 'Centre'],
  ]) {
    await page.getByRole('tab', { name: tabName }).tap();
    await page.getByRole('radio', { name: optionName }).tap();
  }
  await getControl(page, 'text-done-button').tap();
  await waitForTapGuard(page);

  await expect(getControl(page, 'range-display')).toHaveText('Shown 0.0s – 20.0s');
  // Each drag ends at the playhead, because one that ends near an edge scrolls the timeline.
  for (const [testId, timeMs, deltaMs] of [
    ['range-start-handle', 5000, 5000],
    ['range-end-handle', 15_000, -5000],
    ['range-end-handle', 10_000, -5000],
  ]) {
    await scrubToTime(page, timeMs);
    await dragHandle(page, testId, deltaMs);
  }
  await expect(getControl(page, 'range-display')).toHaveText('Shown 5.0s – 10.0s');

  const frames = decodeFrames(await exportVideo(page), ANALYSIS_SIZE);
  expect(frames).toHaveLength(600);
  expect(
    [...frames.keys()].filter((index) => frames[index].data.some((value) => value > 32)),
  ).toEqual(Array.from({ length: 150 }, (_, index) => 150 + index));
  const isYellow = (red, green, blue) => Math.min(red, green) - blue > 60;
  expectSameShape(measureShape(frames[225], isYellow), { x: 0.5, y: 0.5 }, 0.02);
});
