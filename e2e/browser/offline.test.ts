import { expect } from '@playwright/test';

import {
  closePanel,
  downloadVideo,
  getControl,
  openCamera,
  recordSegment,
} from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { openPanel } from '../support/editor-actions';
import { decodeAudio, measureRms } from '../support/inspect-audio';
import { decodeFrames, getDecodeErrors, getPixel } from '../support/inspect-video';

/**
 * Takes the browser offline. A phone reads its code and art from the installed app, so the test
 * runner still answers for the files of the dev build. Returns the list of all other requests.
 */
async function enableAirplaneMode(context, origin) {
  const networkRequests = [];
  await context.setOffline(true);
  await context.routeWebSocket(/./, (socket) => void networkRequests.push(socket.url()));
  await context.route(/^https?:/, async (route, request) => {
    if (request.method() === 'GET' && new URL(request.url()).origin === origin) {
      return route.fulfill({ response: await route.fetch() });
    }
    networkRequests.push(request.url());
    return route.abort('internetdisconnected');
  });
  return networkRequests;
}

test('acceptance check 11: offline', async ({ page, context, baseURL }) => {
  const networkRequests = await enableAirplaneMode(context, baseURL);
  await openCamera(page);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await recordSegment(page, 1200);
  await getControl(page, 'next-button').click();

  await openPanel(page, 'tool-filters');
  await getControl(page, 'filter-mono').click();
  await closePanel(page);
  await openPanel(page, 'tool-stickers');
  await getControl(page, 'sticker-fire').click();
  await getControl(page, 'deselect-button').click();
  await getControl(page, 'tool-text').click();
  await getControl(page, 'text-input').fill('No signal');
  await page.getByRole('tab', { name: 'Colour' }).click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await getControl(page, 'text-done-button').click();
  await getControl(page, 'export-button').click();
  const videoPath = await downloadVideo(page, 'share-button');

  expect(networkRequests).toEqual([]);
  expect(getDecodeErrors(videoPath)).toBe('');
  expect(measureRms(decodeAudio(videoPath))).toBeGreaterThan(0.01);
  const frames = decodeFrames(videoPath, { width: 180, height: 320 });
  for (const frame of [frames[0], frames.at(-1)]) {
    const readRow = (y) => Array.from({ length: 100 }, (_, x) => getPixel(frame, x / 100, y));
    const isGray = (color) => Math.max(...color) - Math.min(...color) < 8;
    expect(readRow(0.1).every(isGray), 'filter').toBe(true);
    expect(
      readRow(0.5).some(([red, , blue]) => red - blue > 128),
      'sticker',
    ).toBe(true);
    expect(
      readRow(0.32).some(([red, green]) => green - red > 100),
      'text',
    ).toBe(true);
  }
});
