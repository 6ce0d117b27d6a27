import { expect } from '@playwright/test';

import { getChromiumLaunchOptions } from '@dev/node/chromium';

import { exportVideo, getControl, recordSegment } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { expectAccessible } from '../support/expect-accessible';
import {
  decodeFrames,
  getDominantChannel,
  getMeanColor,
  probeFile,
} from '../support/inspect-video';

const { executablePath, args } = getChromiumLaunchOptions();

test.use({
  launchOptions: {
    executablePath,
    args: [
      ...args,
      '--use-fake-device-for-media-stream=device-count=2,fps=30',
      '--deny-permission-prompts',
    ],
  },
});

test('records from two webcams, cropped to 9:16 @slow', async ({ page, context }) => {
  await context.grantPermissions(['camera', 'microphone']);
  await page.goto('/camera');
  await recordSegment(page, 1500);
  await getControl(page, 'switch-camera-button').click();
  await recordSegment(page, 2500);
  await getControl(page, 'next-button').click();
  const videoPath = await exportVideo(page);

  expect(probeFile(videoPath)).toMatchObject({
    video: { width: 720, height: 1280 },
    audio: { codec_name: 'aac' },
  });
  // Chromium's first fake device shows a green picture, unlike either synthetic scene.
  expect(getDominantChannel(getMeanColor(decodeFrames(videoPath)[5]))).toBe('green');
});

test('explains a refused browser permission, and checks again on return', async ({
  page,
  context,
}) => {
  await page.goto('/camera');
  await expect(
    page.getByRole('heading', { name: 'Allow camera and microphone access' }),
  ).toBeVisible();
  await expect(getControl(page, 'open-settings-button')).toBeVisible();
  await expectAccessible(page);

  await context.grantPermissions(['camera', 'microphone']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getControl(page, 'capture-button')).toBeEnabled();
});
