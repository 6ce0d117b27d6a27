/** What an export applies to a frame's planes must equal what the compositor draws. */
import { expect } from '@playwright/test';

import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import { compareFrames, decodeFrames } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const OVERLAYS = [
  { kind: 'text', text: 'Below', x: 0.3, y: 0.2 },
  { kind: 'gif', assetId: 'waving-hand', x: 0.2, y: 0.2, rotation: 0.4, scale: 1.3 },
  { kind: 'text', text: 'Above', x: 0.3, y: 0.25, shadowColor: '#000000' },
];

function generatePattern(size, seconds = 0.5) {
  const video = `smptehdbars=s=${size}:r=30,eq=saturation=0.7`;
  return generateSegment({ seconds, video, outputArgs: ['-colorspace', 'bt709'] });
}

function expectEqualPictures(first, second) {
  expect(compareFrames(first, second)).toBeLessThan(1);
  // The encoder leaves traces of moving edges in single blocks.
  const errors = first.data.map((value, index) => Math.abs(value - second.data[index]));
  expect(Math.max(...errors)).toBeLessThan(30);
}

/** The `blur` fit has the compositor draw every frame, and changes nothing at 9:16. */
async function renderBothWays(renderer, segment, input) {
  const results = [];
  for (const fit of ['contain', 'blur']) {
    const result = await renderer.renderProject({ ...input, segments: [{ ...segment, fit }] });
    results.push({ ...result, frame: decodeFrames(result.outputPath)[14] });
  }
  return results;
}

test("effects that are applied to the planes equal the compositor's @webkit", async ({
  renderer,
}) => {
  const video = 'testsrc2=s=1280x720:r=30,eq=saturation=0.7';
  const segment = {
    fileUri: setRotation(generateSegment({ seconds: 0.5, video }), 90),
    vignette: true,
  };
  const { outputPath } = await renderer.renderProject({
    project: { colorFilterId: 'golden', frameId: 'birthday' },
    segments: [segment, { ...segment, fit: 'blur' }],
    overlays: [{ kind: 'text', text: 'Hello' }],
  });

  const frames = decodeFrames(outputPath);
  expect(compareFrames(frames[14], frames[29])).toBeLessThan(1);
});

test('a filter, a vignette, a frame and each kind of overlay @webkit', async ({ renderer }) => {
  const [edited, drawn] = await renderBothWays(
    renderer,
    { fileUri: setRotation(generatePattern('1280x720'), 90), vignette: true },
    {
      project: { colorFilterId: 'golden', frameId: 'birthday' },
      overlays: [...OVERLAYS, { kind: 'animated', assetId: 'hearts' }],
    },
  );
  expectEqualPictures(edited.frame, drawn.frame);
});

for (const rotation of [90, 180, 270]) {
  test(`a GIF between texts, in a span that is stored at ${rotation} degrees`, async ({
    renderer,
  }) => {
    const fileUri = setRotation(
      generatePattern(rotation === 180 ? '720x1280' : '1280x720', 2),
      rotation,
    );
    const overlays = OVERLAYS.map((overlay) => ({ ...overlay, endMs: 1000 }));
    const [edited, drawn] = await renderBothWays(renderer, { fileUri }, { overlays });
    expect(edited.videoMode).toBe('mixed');
    expectEqualPictures(edited.frame, drawn.frame);
  });
}

test('between bars, a filter and a vignette cover the picture, and overlays the frame @webkit', async ({
  renderer,
}) => {
  const input = {
    project: { colorFilterId: 'fade' },
    segments: [{ fileUri: generatePattern('960x720'), vignette: true }],
    overlays: OVERLAYS,
  };
  const exported = decodeFrames((await renderer.renderProject(input)).outputPath)[9];
  await renderer.loadPreview(input);
  const previewed = await renderer.capturePreview(300);
  expectEqualPictures(exported, previewed);
});
