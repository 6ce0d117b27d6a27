import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { decodeAudio } from '../support/inspect-audio';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const OVERLAYS = [{ kind: 'text', text: 'Hello' }];

test('the preview shows the exported frame of segments that are not frame-aligned @slow', async ({
  renderer,
}) => {
  const fileUri = generateSegment({ seconds: 4 });
  const input = {
    overlays: OVERLAYS,
    segments: [
      { fileUri, trimStartMs: 110, trimEndMs: 630 },
      { fileUri, trimStartMs: 2025, trimEndMs: 2710, speed: 1.25 },
      { fileUri, trimStartMs: 1017, trimEndMs: 1526 },
    ],
  };
  const exportedIndexes = decodeFrames((await renderer.renderProject(input)).outputPath).map(
    readFrameIndex,
  );

  await renderer.loadPreview(input);
  const previewedIndexes = [];
  for (const frameIndex of exportedIndexes.keys()) {
    previewedIndexes.push(readFrameIndex(await renderer.capturePreview((frameIndex * 1000) / 30)));
  }
  expect(previewedIndexes).toEqual(exportedIndexes);
  expect(exportedIndexes).toHaveLength(47);
});

test('a cut changes neither picture nor sound', async ({ renderer }) => {
  const segment = { fileUri: generateSegment({ seconds: 4 }), speed: 1.5, trimEndMs: 2000 };
  const whole = await renderer.renderProject({ overlays: OVERLAYS, segments: [segment] });
  const cut = await renderer.renderProject({
    overlays: OVERLAYS,
    segments: [
      { ...segment, trimEndMs: 915 },
      { ...segment, trimStartMs: 915 },
    ],
  });

  expect(decodeFrames(cut.outputPath).map(readFrameIndex)).toEqual(
    decodeFrames(whole.outputPath).map(readFrameIndex),
  );
  expect(decodeAudio(cut.outputPath).join()).toBe(decodeAudio(whole.outputPath).join());
});
