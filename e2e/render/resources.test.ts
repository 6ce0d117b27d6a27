import { expect, test } from '@playwright/test';

import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';

import { generateSegment } from '../support/generate-media';
import { getDecodeErrors } from '../support/inspect-video';
import { createRenderHelpers } from '../support/render-fixture';

const ROUND_COUNT = 15;
/** Counts the codecs and workers that are open, on the host page. */
const RESOURCE_COUNTER_SCRIPT = `
  top.openResources ??= new Set();
  for (const [name, closeMethod] of [['VideoDecoder', 'close'], ['VideoEncoder', 'close'], ['Worker', 'terminate']]) {
    window[name] = class extends window[name] {
      constructor(...args) {
        super(...args);
        top.openResources.add(this);
      }
      [closeMethod]() {
        top.openResources.delete(this);
        super[closeMethod]();
      }
    };
  }
`;

function countOpenHandles(fileStorage) {
  const counter = { openCount: 0 };
  for (const method of ['openReader', 'openWriter']) {
    const openHandle = fileStorage[method];
    fileStorage[method] = async (path) => {
      const handle = await openHandle(path);
      counter.openCount++;
      return {
        ...handle,
        close() {
          counter.openCount--;
          return handle.close();
        },
      };
    };
  }
  return counter;
}

let renderer;
test.beforeEach(async () => {
  renderer = createRenderHelpers(
    await startNodeRenderer((url) => openInChromium(url, RESOURCE_COUNTER_SCRIPT)),
  );
});
test.afterEach(() => renderer.close());

/** Each `variant` has its own plan, so that no cached span serves it. */
function createInput(variant) {
  const fileUri = generateSegment({ seconds: 0.7 });
  return {
    segments: [
      { fileUri, trimStartMs: 50 + variant },
      { fileUri, speed: 'slow', interpolation: false },
    ],
    overlays: [{ kind: 'text', text: `Take ${variant}` }],
  };
}

test(`${ROUND_COUNT} rounds of export and cancel leave memory, codecs and disk use flat @slow`, async () => {
  const { page } = renderer.session;
  const devTools = await page.context().newCDPSession(page);
  const handles = countOpenHandles(renderer.fileStorage);
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));

  async function measureHeapBytes() {
    await expect.poll(() => page.evaluate('openResources.size')).toBe(0);
    await devTools.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize = 0 } = await devTools.send('Runtime.getHeapUsage');
    return usedSize + backingStorageSize;
  }

  let baselineHeapBytes;
  for (let round = 0; round < ROUND_COUNT; round++) {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > (round % 5) * 0.07 && controller.abort();
    await expect(
      renderer.renderProject(createInput(round), { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    if (round === 4) baselineHeapBytes = await measureHeapBytes();
  }

  expect((await measureHeapBytes()) - baselineHeapBytes).toBeLessThan(2_000_000);
  expect(consoleMessages.filter((text) => /garbage collected/.test(text))).toEqual([]);
  expect(handles.openCount).toBe(0);
  expect(await renderer.fileStorage.listFiles('renders')).toEqual([]);
  // At most the latest complete audio track remains, as the cache.
  expect((await renderer.fileStorage.listFiles('temporary')).join()).toMatch(
    /^(temporary\/audio-[\d-]+\.mp4)?$/,
  );
  expect(getDecodeErrors((await renderer.renderProject(createInput(0))).outputPath)).toBe('');
});

test('an engine that ends mid-export fails the render and leaves no partial file', async () => {
  const onProgress = () => void renderer.session.page.close();
  const input = { segments: [{ fileUri: generateSegment({ seconds: 4 }), trimStartMs: 100 }] };
  await expect(renderer.renderProject(input, { onProgress })).rejects.toMatchObject({
    code: 'engineFailed',
  });
  expect(await renderer.fileStorage.listFiles('temporary')).toEqual([]);
  expect(await renderer.fileStorage.listFiles('renders')).toEqual([]);
});
