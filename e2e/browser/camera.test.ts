import { readStoredRecords } from '@dev/node/browser-storage';
import { expect } from '@playwright/test';

import { exportVideo, getControl, openCamera, recordClip } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { decodeAudio, measureRms, sliceSamples } from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  getDominantChannel,
  getMeanColor,
  listFrameTimesMs,
  probeFile,
} from '../support/inspect-video';

test('acceptance check 4: front and back joined', async ({ page }) => {
  await openCamera(page);
  await recordClip(page, 2000);
  await getControl(page, 'switch-camera-button').click();
  await recordClip(page, 2000);
  await getControl(page, 'next-button').click();
  const videoPath = await exportVideo(page);

  const { projects, segments } = await readStoredRecords(page);
  const joinMs = segments[0].effectiveMs;
  expect(getDecodeErrors(videoPath)).toBe('');
  expect(Math.abs(probeFile(videoPath).durationMs - projects[0].totalDurationMs)).toBeLessThan(34);
  expect(decodeFrames(videoPath).map((frame) => getDominantChannel(getMeanColor(frame)))).toEqual(
    listFrameTimesMs(videoPath).map((timeMs) => (timeMs < joinMs - 0.5 ? 'blue' : 'red')),
  );
  const samples = decodeAudio(videoPath);
  expect(measureRms(sliceSamples(samples, 0, joinMs))).toBeGreaterThan(0.01);
  expect(measureRms(sliceSamples(samples, joinMs, projects[0].totalDurationMs))).toBeGreaterThan(
    0.01,
  );
});
