import { expect, test } from '@playwright/test';

import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';

import { generateSegment } from '../support/generate-media';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';
import { createRenderHelpers } from '../support/render-fixture';

/** Runs before the engine. Gives Chromium the faults of iOS that `top.faults` turns on. */
function installFaults() {
  const faults = (top.faults ??= { decoders: new Set(), frames: new Set(), contexts: [] });
  const { close: closeFrame } = VideoFrame.prototype;
  VideoFrame.prototype.close = function () {
    faults.frames.delete(this);
    closeFrame.call(this);
  };
  window.VideoDecoder = class extends VideoDecoder {
    constructor({ output, error }) {
      super({
        error,
        output: (frame) => {
          if (this.fault) return frame.close();
          faults.maxFrameCount = Math.max(faults.maxFrameCount, faults.frames.add(frame).size);
          output(frame);
        },
      });
      Object.assign(this, { fault: faults.newDecoderFault, reportError: error });
      faults.maxDecoderCount = Math.max(faults.maxDecoderCount, faults.decoders.add(this).size);
    }
    get decodeQueueSize() {
      return faults.lacksBackpressure ? 0 : super.decodeQueueSize;
    }
    decode(chunk) {
      if (this.fault !== 'error') return super.decode(chunk);
      this.close();
      this.reportError(new DOMException('Decoder failure', 'EncodingError'));
    }
    async flush() {
      await (this.fault ? new Promise(() => undefined) : super.flush());
      await new Promise((resolve) => setTimeout(resolve, faults.flushDelayMs));
    }
    close() {
      faults.decoders.delete(this);
      super.close();
    }
  };
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      this.stoppedTime = faults.stopsNewContexts ? 0 : undefined;
      faults.contexts.push(this);
    }
    get currentTime() {
      return this.stoppedTime ?? super.currentTime;
    }
  };
}

/** Runs in a worker. The first decoder of its spans fails at the tenth packet. */
function failFirstDecoder() {
  let packetCount = 0;
  let isSpan = false;
  addEventListener('message', ({ data }) => (isSpan ||= String(data.path) === 'renderSpan'));
  self.VideoDecoder = class extends VideoDecoder {
    decode(chunk) {
      if (isSpan && ++packetCount === 10) {
        this.close();
        new BroadcastChannel('faults').postMessage(null);
      }
      super.decode(chunk);
    }
  };
}

/** Runs in the host page. Makes each worker run `script` first. */
function installWorkerScript(script) {
  new BroadcastChannel('faults').onmessage = () => (top.faults.hasWorkerFailed = true);
  frames[0].Blob = class extends frames[0].Blob {
    constructor(parts, options) {
      super(options?.type === 'text/javascript' ? [script, ...parts] : parts, options);
    }
  };
}

let renderer;
let events;
const runInPage = (script) => renderer.session.page.evaluate(script);
const setPlaying = (isPlaying) =>
  renderer.engineClient.sendRequest('setPreviewPlaying', { isPlaying });
const listErrors = () => events.flatMap(({ error }) => error ?? []);

function waitForClock(timeMs) {
  const getClockMs = () => Math.max(...events.map((event) => event.timeMs ?? 0));
  return expect.poll(getClockMs, { intervals: [50] }).toBeGreaterThan(timeMs);
}

test.beforeEach(async () => {
  renderer = createRenderHelpers(
    await startNodeRenderer((url) => openInChromium(url, `(${installFaults})()`)),
  );
  // Any request waits for the engine's page.
  await setPlaying(false);
  events = [];
  renderer.engineClient.addListener((event) => events.push(event));
});
test.afterEach(() => renderer.close());

test('a killed or silenced decoder is replaced, and a file is damaged only if that fails too', async () => {
  await renderer.loadPreview({ segments: [{ fileUri: generateSegment({ seconds: 6 }) }] });
  for (const [fault, timeMs] of [
    ['error', 900],
    ['silence', 1900],
  ]) {
    await renderer.engineClient.sendRequest('seekPreview', { timeMs: timeMs - 900 });
    await runInPage(`faults.decoders.forEach((decoder) => (decoder.fault = '${fault}'))`);
    expect(readFrameIndex(await renderer.capturePreview(timeMs))).toBe(0.03 * timeMs);
    expect(await runInPage('[...faults.decoders].map(({ fault }) => fault)')).toEqual([undefined]);
  }

  await runInPage("faults.decoders.forEach((decoder) => (decoder.fault = 'silence'))");
  await renderer.engineClient.sendRequest('resetPreview', {});
  expect(await runInPage('[...faults.decoders].map(({ fault }) => fault)')).toEqual([undefined]);
  expect(readFrameIndex(await renderer.capturePreview())).toBe(57);
  expect(listErrors()).toEqual([]);

  await runInPage("faults.newDecoderFault = 'error'");
  await renderer.engineClient.sendRequest('seekPreview', { timeMs: 0 });
  expect(listErrors()).toMatchObject([{ code: 'fileDamaged' }]);
});

test('an export continues at the same frame after its decoder was killed', async () => {
  await renderer.session.page.evaluate(installWorkerScript, `(${failFirstDecoder})();`);
  const { outputPath } = await renderer.renderProject({
    segments: [{ fileUri: generateSegment(), trimStartMs: 100, trimEndMs: 900 }],
  });
  expect(await runInPage('faults.hasWorkerFailed')).toBe(true);
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 24 }, (_, index) => 3 + index),
  );
});

test('playback continues on a new AudioContext, or in silence if none runs', async () => {
  await renderer.loadPreview({ segments: [{ fileUri: generateSegment({ seconds: 6 }) }] });
  const stopContext = 'faults.contexts.at(-1).stoppedTime = faults.contexts.at(-1).currentTime';
  const listStates = () => runInPage('faults.contexts.map(({ state }) => state)');
  await setPlaying(true);
  await waitForClock(100);

  await runInPage(stopContext);
  await waitForClock(events.at(-1).timeMs + 700);
  expect(await listStates()).toEqual(['closed', 'running']);

  await runInPage(`faults.stopsNewContexts = true; ${stopContext}`);
  await waitForClock(events.at(-1).timeMs + 700);
  expect(await listStates()).toEqual(['closed', 'closed', 'closed']);
  expect(listErrors()).toEqual([]);
});

/** Starts two clips, and resolves once playback has passed their join at 1 s. */
async function playPastJoin(size) {
  const fileUri = generateSegment({ size });
  await renderer.loadPreview({ segments: [{ fileUri, trimEndMs: 1000 }, { fileUri }] });
  await runInPage('faults.maxDecoderCount = 0; faults.maxFrameCount = faults.frames.size');
  await setPlaying(true);
  await waitForClock(1300);
}

test('at most 24 frames are open without decoder backpressure', async () => {
  await runInPage('faults.lacksBackpressure = true');
  await playPastJoin('360x640');
  await setPlaying(false);
  expect(readFrameIndex(await renderer.capturePreview(1500))).toBe(15);
  expect(await runInPage('faults.maxFrameCount')).toBeLessThanOrEqual(24);
});

test('the next clip is decoded ahead only up to 1080p', async () => {
  await playPastJoin('1152x2048');
  await setPlaying(false);
  expect(readFrameIndex(await renderer.capturePreview(1100))).toBe(3);
  expect(await runInPage('faults.maxDecoderCount')).toBe(1);
  expect(await runInPage('faults.frames.size')).toBeLessThanOrEqual(5);

  await playPastJoin('360x640');
  await expect.poll(() => runInPage('faults.maxDecoderCount')).toBe(2);
});

test('a seek opens its decoder only after the previous one has closed', async () => {
  const fileUri = generateSegment({ seconds: 1.1 });
  await renderer.loadPreview({ segments: [{ fileUri }, { fileUri, trimStartMs: 100 }] });
  await runInPage('faults.maxDecoderCount = 0; faults.flushDelayMs = 500');
  // A decoder flushes near the end of its file, and cannot be closed until that is over.
  for (const timeMs of [1000, 0, 1000]) {
    await renderer.engineClient.sendRequest('seekPreview', { timeMs });
  }
  expect(readFrameIndex(await renderer.capturePreview(1200))).toBe(6);
  expect(await runInPage('faults.maxDecoderCount')).toBe(1);
});
