import { expect } from '@playwright/test';

import { createVideoRenderer } from '@/render/video-renderer';

import { generateSegment } from '../support/generate-media';
import { createRange } from '../support/inspect-spans';
import { decodeFrames, getDecodeErrors, readFrameIndex } from '../support/inspect-video';
import { createRenderHelpers, test } from '../support/render-fixture';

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

/** Exports a trim as the first job after a launch, and checks its frames. */
async function exportFirstTrim(renderer, services) {
  const videoRenderer = createVideoRenderer({ ...renderer, ...services });
  await videoRenderer.clearCache();
  const fileUri = generateSegment({
    size: '72x128',
    seconds: 1.1,
    outputArgs: ['-sc_threshold', '0'],
  });
  const { outputPath } = await createRenderHelpers({ ...renderer, videoRenderer }).renderProject({
    segments: [{ fileUri, trimStartMs: 600 }],
  });
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(createRange(18, 15));
}

test('starts the output before its last span is cached', async ({ renderer }) => {
  const paths = [];
  const { openWriter, moveFile } = renderer.fileStorage;
  const fileStorage = {
    ...renderer.fileStorage,
    openWriter: (path) => paths.push(path) && openWriter(path),
    moveFile: (sourcePath, path) => paths.push(path) && moveFile(sourcePath, path),
  };
  await exportFirstTrim(renderer, { fileStorage });
  expect(paths.join().match(/temporary\/output|spans|renders/g)).toEqual([
    'temporary/output',
    'spans',
    'renders',
  ]);
});

test("opens a source during the encoder's check, and again if that fails", async ({ renderer }) => {
  const { engineClient, fileStorage } = renderer;
  const { openReader } = fileStorage;
  let failedReadCount = 0;
  async function sendRequest(method, ...args) {
    if (method !== 'checkEncoder') return engineClient.sendRequest(method, ...args);
    fileStorage.openReader = () =>
      Promise.reject(new Error(`Simulated failure ${++failedReadCount}`));
    try {
      const result = await engineClient.sendRequest(method, ...args);
      await expect.poll(() => failedReadCount).toBeGreaterThan(0);
      return result;
    } finally {
      fileStorage.openReader = openReader;
    }
  }
  await exportFirstTrim(renderer, {
    // Only the engine reads through the original `fileStorage`.
    fileStorage: { ...fileStorage },
    engineClient: {
      sendRequest,
      grantFiles: (files) => engineClient.grantFiles(files),
      requestOutput: (...args) => engineClient.requestOutput(...args),
    },
  });
});
