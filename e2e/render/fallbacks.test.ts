import { test as baseTest, expect } from '@playwright/test';

import { createVideoRenderer } from '@/render/video-renderer';
import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store';
import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';

import { generateSegment } from '../support/generate-media';
import { createRange, recordSpanRequests } from '../support/inspect-spans';
import { decodeFrames, getDecodeErrors, probeFile, readFrameIndex } from '../support/inspect-video';
import { createRenderHelpers } from '../support/render-fixture';

/**
 * Makes the encoders of the page and of its workers hardware encoders, with the fault that
 * `top.selectFault(config, isSpan)` names. `isSpan` is false during the encoder's check.
 */
const PHONE_ENCODER_SCRIPT = `
  function installEncoder(selectFault) {
    const Encoder = VideoEncoder;
    let isSpan = false;
    let lastEncoder;
    addEventListener('message', ({ data }) => (isSpan ||= String(data.path) === 'renderSpan'));
    const useSoftware = (config) => ({ ...config, hardwareAcceleration: 'no-preference' });
    self.VideoEncoder = class extends Encoder {
      frameCount = 0;
      delayedOutputs = [];
      static isConfigSupported(config) {
        return Encoder.isConfigSupported(useSoftware(config));
      }
      constructor({ output, error }) {
        super({ error, output: (chunk, metadata) => {
          if (this.fault === 'lookahead') {
            this.delayedOutputs.push(() => output(chunk, metadata));
            return this.delayedOutputs.length > 6 && this.delayedOutputs.shift()();
          }
          if (this.fault === 'otherPps' && metadata.decoderConfig) {
            // Changes the PPS's nal_ref_idc.
            const description = new DataView(metadata.decoderConfig.description);
            description.setUint8(11 + description.getUint16(6), 0x28);
          }
          if (this.fault !== 'corruption') return output(chunk, metadata);
          const data = new Uint8Array(chunk.byteLength);
          chunk.copyTo(data);
          const { type, timestamp } = chunk;
          output(new EncodedVideoChunk({ type, timestamp, data: data.fill(0x55, 24) }), metadata);
        } });
      }
      configure(config) {
        if (this.frameCount > 0) throw new Error('A hardware encoder must encode only one span');
        if (lastEncoder?.state === 'configured') throw new Error('Another hardware encoder is open');
        lastEncoder = this;
        this.fault = selectFault(config, isSpan);
        const width = this.fault === 'crop' ? config.width & ~15 : config.width;
        super.configure({ ...useSoftware(config), width });
      }
      get encodeQueueSize() {
        return this.fault === 'stall' && this.frameCount >= 8 ? 4 : super.encodeQueueSize;
      }
      async flush() {
        await super.flush();
        if (this.fault === 'slowFlush') await new Promise((resolve) => setTimeout(resolve, 300));
        this.delayedOutputs.splice(0).forEach((emitOutput) => emitOutput());
      }
      encode(frame, options) {
        if (++this.frameCount !== 8 || this.fault !== 'drop') super.encode(frame, options);
      }
    };
  }
  installEncoder();
  window.Blob = class extends Blob {
    constructor(parts, options) {
      const setup = '(' + installEncoder + ')(' + top.selectFault + ');';
      super(options?.type === 'text/javascript' ? [setup, ...parts] : parts, options);
    }
  };
`;

const test = baseTest.extend({
  host: [
    async ({}, provideFixture) => {
      const host = await startNodeRenderer((url) => openInChromium(url, PHONE_ENCODER_SCRIPT));
      await provideFixture(host);
      await host.close();
    },
    { scope: 'worker' },
  ],
  /** Returns a renderer as after a launch of the app, on a phone that has stored nothing yet. */
  launchApp: async ({ host }, provideFixture) => {
    const keyValueStore = createMemoryKeyValueStore();
    await provideFixture(async (selectFault, services) => {
      await host.videoRenderer.clearCache();
      // Any request waits for the previous page, whose handshake must not count for the new one.
      await host.engineClient.sendRequest('setPreviewPlaying', { isPlaying: false });
      const connection = new Promise((resolve) => {
        const removeListener = host.engineClient.addListener(({ type }) => {
          if (type === 'ready') resolve(removeListener());
        });
      });
      await host.session.page.reload();
      await connection;
      await host.session.page.evaluate(`void (window.selectFault = ${selectFault})`);
      const videoRenderer = createVideoRenderer({ ...host, keyValueStore, ...services });
      return createRenderHelpers({ ...host, videoRenderer });
    });
  },
});

const NO_FAULT = () => null;

/** Exports frames 18 to 32 of a source with a keyframe at 30, and checks the file. */
async function exportTrim(renderer, size = '72x128', overlays = []) {
  const fileUri = generateSegment({ size, seconds: 1.1, outputArgs: ['-sc_threshold', '0'] });
  const input = { segments: [{ fileUri, trimStartMs: 600 }], overlays };
  const result = await recordSpanRequests(renderer, () => renderer.renderProject(input));
  expect(getDecodeErrors(result.outputPath)).toBe('');
  expect(decodeFrames(result.outputPath).map(readFrameIndex)).toEqual(createRange(18, 15));
  return { ...result, encoder: result.requests.at(-1).job.encoder };
}

test('prefers hardware, and moves to the next profile when an encoder stalls at frame 8', async ({
  launchApp,
}) => {
  const renderer = await launchApp(({ codec }) => codec.startsWith('avc1.64') && 'stall');
  expect(await exportTrim(renderer)).toMatchObject({
    videoMode: 'mixed',
    encoder: { codec: 'avc1.4d0028', isHardware: true, maxWorkerCount: 1 },
  });
});

test('keeps an encoder that returns each packet 6 frames late', async ({ launchApp }) => {
  expect(await exportTrim(await launchApp(() => 'lookahead'))).toMatchObject({
    videoMode: 'mixed',
    encoder: { codec: 'avc1.640028', isHardware: true },
  });
});

test('has one hardware encoder open at a time, and adds the PPS of a late span to the track', async ({
  launchApp,
}) => {
  const renderer = await launchApp(({ framerate }) =>
    framerate === 45 ? 'otherPps' : 'slowFlush',
  );
  const fileUri = generateSegment({
    size: '72x128',
    seconds: 2,
    outputArgs: ['-sc_threshold', '0'],
  });
  const segments = [1, 1, 1.5].map((speed, index) => ({
    fileUri,
    speed,
    trimStartMs: 200 * (index + 1),
  }));
  const { outputPath, videoMode, requests } = await recordSpanRequests(renderer, () =>
    renderer.renderProject({ segments }),
  );

  expect(videoMode).toBe('mixed');
  expect(requests.map(({ job }) => job.frameRate)).toEqual([30, 30, 45]);
  expect(getDecodeErrors(outputPath)).toBe('');
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    [6, 12, 18].flatMap((firstIndex) => createRange(firstIndex, 60 - firstIndex)),
  );
});

test('moves to the next profile when an encoder drops a frame after its check', async ({
  launchApp,
}) => {
  const renderer = await launchApp(
    ({ codec }, isSpan) => isSpan && codec.startsWith('avc1.64') && 'drop',
  );
  expect((await exportTrim(renderer)).encoder.codec).toBe('avc1.4d0028');
});

test('an encoder that crops to multiples of 16 splices at 1080x1920, and else gives 1008x1792', async ({
  launchApp,
}) => {
  const renderer = await launchApp(() => 'crop');
  const spliced = await exportTrim(renderer, '1080x1920');
  const encoded = await exportTrim(renderer, '1080x1920', [{ kind: 'text', text: 'Hello' }]);

  expect(probeFile(spliced.outputPath).video).toMatchObject({ width: 1080, height: 1920 });
  expect(probeFile(encoded.outputPath).video).toMatchObject({ width: 1008, height: 1792 });
});

test("encodes every span when no encoder works at the source's size", async ({ launchApp }) => {
  const renderer = await launchApp(({ height }) => height < 1280 && 'drop');
  expect((await exportTrim(renderer)).videoMode).toBe('transcode');
});

for (const [name, selectFault, createExtractor] of [
  [
    'a rewritten span does not decode to its pictures',
    ({ height }, isSpan) => isSpan && height < 1280 && 'corruption',
    (extractor) => extractor,
  ],
  [
    "the platform's decoder fails",
    NO_FAULT,
    () => ({ extractFrames: () => Promise.reject(new Error('Simulated decoder failure')) }),
  ],
  [
    "the platform's decoder freezes at the splice",
    NO_FAULT,
    (extractor) => ({
      extractFrames: (path, timesMs, maxSize) =>
        extractor.extractFrames(
          path,
          timesMs.map((_, index) => timesMs[0] + index),
          maxSize,
        ),
    }),
  ],
]) {
  test(`encodes every span, also after a restart, when ${name}`, async ({ host, launchApp }) => {
    const thumbnailExtractor = createExtractor(host.thumbnailExtractor);
    const first = await exportTrim(await launchApp(selectFault, { thumbnailExtractor }));
    expect(first).toMatchObject({ videoMode: 'transcode', encodedFrameCount: 15 });

    const { requests } = await exportTrim(await launchApp(NO_FAULT));
    expect(requests.map(({ job }) => job.encoder.baseDescription)).toEqual([null]);
  });
}
