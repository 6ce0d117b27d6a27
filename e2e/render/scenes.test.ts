import { expect } from '@playwright/test';

import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import { decodeAudio } from '../support/inspect-audio';
import { compareFrames, decodeFrames, readFrameIndex } from '../support/inspect-video';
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

test("effects that are applied to the planes equal the compositor's @webkit", async ({
  renderer,
}) => {
  const video = 'testsrc2=s=1280x720:r=30,eq=saturation=0.7';
  const segment = {
    fileUri: setRotation(generateSegment({ seconds: 0.5, video }), 90),
    vignette: true,
  };
  // Any other fit has the compositor draw every frame, and this one changes nothing at 9:16.
  const { outputPath } = await renderer.renderProject({
    project: { colorFilterId: 'golden', frameId: 'birthday' },
    segments: [segment, { ...segment, fit: 'cover' }],
    overlays: OVERLAYS,
  });

  const frames = decodeFrames(outputPath);
  expect(compareFrames(frames[14], frames[29])).toBeLessThan(1);
});
