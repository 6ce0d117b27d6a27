import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { decodeFrames, getDecodeErrors, readFrameIndex } from '../support/inspect-video';
import { test } from '../support/render-fixture';

/** Runs in the engine's frame. The first encoder is a check; the next two encode the halves. */
function alterThirdEncoder() {
  const { configure } = VideoEncoder.prototype;
  let encoderCount = 0;
  VideoEncoder.prototype.configure = function (config) {
    configure.call(this, ++encoderCount === 3 ? { ...config, width: 640 } : config);
  };
  window.restoreEncoder = () => (VideoEncoder.prototype.configure = configure);
}

test('keeps every frame when parallel encoders differ in their parameter sets', async ({
  renderer,
}) => {
  const input = {
    segments: [{ fileUri: generateSegment({ seconds: 4.2, size: '72x128' }), trimStartMs: 100 }],
  };
  await renderer.loadProject(input);
  const [, engineFrame] = renderer.session.page.frames();
  await engineFrame.evaluate(alterThirdEncoder);
  const { outputPath } = await renderer
    .renderProject(input)
    .finally(() => engineFrame.evaluate('restoreEncoder()'));

  expect(getDecodeErrors(outputPath)).toBe('');
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 123 }, (_, index) => 3 + index),
  );
});

test('keeps the audio track of a running export while another is prepared', async ({
  renderer,
}) => {
  const segments = [{ fileUri: generateSegment({ size: '72x128' }) }];
  const otherProject = await renderer.loadProject({ segments, project: { voiceVolume: 31 } });
  const { openWriter } = renderer.fileStorage;
  let preparation;
  renderer.fileStorage.openWriter = async (path) => {
    if (path.includes('output')) {
      renderer.fileStorage.openWriter = openWriter;
      preparation = renderer.videoRenderer.prepareAudio(otherProject, new AbortController().signal);
      // Long enough for a preparation that is not queued to delete the cached track.
      await renderer.session.page.waitForTimeout(300);
    }
    return openWriter(path);
  };
  const { outputPath } = await renderer.renderProject({ segments, project: { voiceVolume: 32 } });

  expect(getDecodeErrors(outputPath)).toBe('');
  await expect(preparation).resolves.toBeUndefined();
});
