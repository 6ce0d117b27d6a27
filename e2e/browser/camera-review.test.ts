import { expect } from '@playwright/test';

import { exportVideo, getControl, openEditor, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { generateSegment } from '../support/generate-media';
import { decodeFrames, getPixel } from '../support/inspect-video';

const QUADRANTS = [
  'color=c=red:s=640x360:r=30',
  'drawbox=x=iw/2:w=iw/2:h=ih/2:c=lime:t=fill',
  'drawbox=y=ih/2:w=iw/2:h=ih/2:c=blue:t=fill',
  'drawbox=x=iw/2:y=ih/2:w=iw/2:h=ih/2:c=white:t=fill',
].join(',');
const APPEARANCES = [
  { rotation: 90 },
  { rotation: 180 },
  { fit: 'cover', cropPosition: 0.1 },
  { fit: 'cover', cropPosition: 0.1, rotation: 180 },
  { fit: 'cover', cropPosition: 0.9, rotation: 270, isPortrait: true },
  { fit: 'blur', rotation: 90, isPortrait: true },
];
/** Fractions of the frame, away from the quadrants' edges and the buttons. */
const SAMPLE_POINTS = [0.08, 0.4, 0.6, 0.92].flatMap((y) => [0.2, 0.8].map((x) => [x, y]));
/** Of 255. It allows for the blur's radius and the colour matrix. */
const CHANNEL_TOLERANCE = 60;

test('the clip review has the rotation and fit of the export @slow', async ({ page }) => {
  const segments = APPEARANCES.map(({ isPortrait, ...appearance }) => ({
    sourcePath: generateSegment({
      seconds: 1,
      video: isPortrait ? `${QUADRANTS},transpose` : QUADRANTS,
    }),
    ...appearance,
  }));
  const projectId = await seedProject(page, { segments });
  await openEditor(page, projectId);
  const exportedFrames = decodeFrames(await exportVideo(page));

  await page.goto(`/camera?projectId=${projectId}&camera=synthetic`);
  await getControl(page, 'clip-thumbnail').first().click();
  async function measureDifference(expectedFrame) {
    const path = test.info().outputPath('review.png');
    await getControl(page, 'review-picture').screenshot({ path });
    const [frame] = decodeFrames(path);
    const differences = SAMPLE_POINTS.flatMap((point) => {
      const expected = getPixel(expectedFrame, ...point);
      return getPixel(frame, ...point).map((value, channel) => Math.abs(value - expected[channel]));
    });
    return Math.max(...differences);
  }
  for (const [index, appearance] of APPEARANCES.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Next clip' }).click();
    await expect
      .poll(() => measureDifference(exportedFrames[30 * index + 15]), JSON.stringify(appearance))
      .toBeLessThan(CHANNEL_TOLERANCE);
  }
});

test("a clip's thumbnail, Trim preview and filmstrip have its rotation @slow", async ({ page }) => {
  const sourcePath = generateSegment({ seconds: 1, video: `${QUADRANTS},transpose` });
  const projectId = await seedProject(page, { segments: [{ sourcePath, rotation: 90 }] });
  /** Returns the colours around the centre, in reading order, each as 3 bits. */
  async function readQuadrants(locator) {
    const path = test.info().outputPath('picture.png');
    await locator.screenshot({ path });
    const [frame] = decodeFrames(path);
    return [0.4, 0.6].flatMap((y) =>
      [0.35, 0.65].map((x) =>
        getPixel(frame, x, y)
          .map((value) => value >> 7)
          .join(''),
      ),
    );
  }
  const expectRotated = (locator) =>
    expect.poll(() => readQuadrants(locator)).toEqual(['010', '100', '111', '001']);

  await page.goto(`/camera?projectId=${projectId}&camera=synthetic`);
  await expectRotated(getControl(page, 'clip-thumbnail'));
  await getControl(page, 'clip-thumbnail').click();
  await page.getByRole('button', { name: 'Trim' }).click();
  await expectRotated(getControl(page, 'import-preview'));
  await expectRotated(getControl(page, 'filmstrip').last().locator('> div').nth(3));
});
