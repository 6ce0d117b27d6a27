import { expect } from '@playwright/test';

import { generateClip } from '../support/generate-media';
import { decodeFrames, getDecodeErrors, readFrameIndex } from '../support/inspect-video';
import { test } from '../support/render-fixture';

test('previews and exports a trim between keyframes @webkit', async ({ renderer }) => {
  const input = { segments: [{ fileUri: generateClip(), trimStartMs: 500, speed: 'fast' }] };
  await renderer.loadPreview(input);
  expect(readFrameIndex(await renderer.capturePreview(500))).toBe(45);

  const { outputPath, videoMode } = await renderer.renderProject(input);
  expect(videoMode).toBe('transcode');
  expect(getDecodeErrors(outputPath)).toBe('');
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 23 }, (_, index) => 15 + 2 * index),
  );
});
