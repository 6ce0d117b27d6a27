import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { startAndroidRenderer } from '../support/android';
import { generateSegment } from '../support/generate-media';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';
import { createRenderHelpers } from '../support/render-fixture';

/** Filler data makes the file long enough for several reads. */
const CONSTANT_BITRATE_ARGS = [
  ...['-b:v', '8M', '-minrate', '8M', '-maxrate', '8M', '-bufsize', '1M', '-nal-hrd', 'cbr'],
];

let renderer;
test.afterEach(() => renderer.close());

/** Previews and exports a clip, and returns the fraction of its bytes that crossed the bridge. */
async function measureBridgeFraction(initScript) {
  renderer = createRenderHelpers(await startAndroidRenderer(initScript));
  const { fileStorage } = renderer;
  const { openReader } = fileStorage;
  let byteCount = 0;
  fileStorage.openReader = async (path) => {
    const reader = await openReader(path);
    function readBase64(start, end) {
      if (path.startsWith('imports/')) byteCount += end - start;
      return reader.readBase64(start, end);
    }
    return { ...reader, readBase64 };
  };

  const fileUri = generateSegment({ seconds: 1, outputArgs: CONSTANT_BITRATE_ARGS });
  const input = { segments: [{ fileUri, trimStartMs: 400 }] };
  await renderer.loadPreview(input);
  expect(readFrameIndex(await renderer.capturePreview(200))).toBe(18);
  const { outputPath } = await renderer.renderProject(input);
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 18 }, (_, index) => 12 + index),
  );
  return byteCount / statSync(fileUri).size;
}

test('Android reads sources without the bridge, and only in the media directories', async () => {
  expect(await measureBridgeFraction()).toBeLessThan(0.001);

  const { fileStorage, rootDirectory, session } = renderer;
  const [sourcePath] = await fileStorage.listFiles('imports');
  await fileStorage.copyFile(sourcePath, 'avatars/a.jpg');
  const paths = [
    sourcePath,
    'avatars/a.jpg',
    'imports/../avatars/a.jpg',
    'imports/..%2Favatars/a.jpg',
  ];
  const results = await session.page.frames()[1].evaluate(
    (urls) =>
      Promise.all(
        urls.map((url) => {
          const request = new XMLHttpRequest();
          request.open('GET', url);
          request.send();
          return new Promise((resolve) => {
            request.onload = request.onerror = ({ type }) => resolve(type);
          });
        }),
      ),
    paths.map((path) => `${pathToFileURL(rootDirectory)}/${path}`),
  );
  expect(results).toEqual(['load', 'error', 'error', 'error']);
});

test('a WebView that ignores ranges reads over the bridge', async () => {
  const initScript = 'XMLHttpRequest.prototype.setRequestHeader = () => undefined';
  expect(await measureBridgeFraction(initScript)).toBeGreaterThan(0.5);
});
