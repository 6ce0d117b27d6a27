import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { describeRenderError } from '@/render/error-messages';
import { createVideoRenderer } from '@/render/video-renderer';
import { generateMedia } from '@dev/node/ffmpeg';
import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import { deriveFile } from '../support/generate-sources';
import { decodeAudio } from '../support/inspect-audio';
import {
  createRange,
  listFrameHashes,
  listPackets,
  recordSpanRequests,
} from '../support/inspect-spans';
import {
  decodeFrames,
  getDecodeErrors,
  getPixel,
  probeFile,
  readFrameIndex,
  runFfprobe,
} from '../support/inspect-video';
import { findEnergyCenterMs } from '../support/measure-audio';
import { test } from '../support/render-fixture';

const SIZE = '180x320';
/** The smallest size into which drawn spans are spliced. */
const DRAWN_SIZE = '720x1280';
const FRAME_MS = 1000 / 30;
const FIXED_GROUP_ARGS = ['-sc_threshold', '0'];
/** Like a phone's camera: one reference frame, picture order type 2, and stored sideways. */
const CAMERA_ARGS = [...FIXED_GROUP_ARGS, '-bf', '0', '-refs', '1', '-vf', 'transpose=cclock'];

function generateSource(options = {}) {
  return generateSegment({ size: SIZE, seconds: 4, outputArgs: FIXED_GROUP_ARGS, ...options });
}

function createCaption(startMs, endMs, text = '    .') {
  return { kind: 'text', text, bgColor: '#FF0000', scale: 3, y: 0.7, startMs, endMs };
}

function readFrameIndexes(filePath) {
  expect(getDecodeErrors(filePath)).toBe('');
  return decodeFrames(filePath).map(readFrameIndex);
}

for (const [name, generateFile] of Object.entries({
  'a source with B-frames': () => generateSource({ size: DRAWN_SIZE }),
  'a rotated camera file': () =>
    setRotation(generateSource({ size: DRAWN_SIZE, outputArgs: CAMERA_ARGS }), 90),
})) {
  test(`a trim and a caption in ${name} copy the rest, and every span plays after a seek @webkit @slow`, async ({
    renderer,
  }) => {
    const fileUri = generateFile();
    const { outputPath, ...result } = await renderer.renderProject({
      segments: [{ fileUri, trimStartMs: 333 }],
      overlays: [createCaption(1666, 2000)],
    });

    expect(result).toMatchObject({ videoMode: 'mixed', encodedFrameCount: 20 + 30 });
    expect(readFrameIndexes(outputPath)).toEqual(createRange(10, 110));
    const hasCaption = decodeFrames(outputPath).map((frame) => getPixel(frame, 0.45, 0.7)[0] > 200);
    expect(createRange(0, 110).filter((index) => hasCaption[index])).toEqual(createRange(50, 10));
    const [hashes, sourceHashes] = [outputPath, fileUri].map((path) => listFrameHashes(path));
    expect(hashes.slice(20, 50)).toEqual(sourceHashes.slice(30, 60));
    expect(hashes.slice(80)).toEqual(sourceHashes.slice(90));

    const seekIndexes = [70, 12, 100, 40];
    const timesMs = seekIndexes.map((index) => (index + 0.25) * FRAME_MS);
    const imageUris = await renderer.thumbnailExtractor.extractFrames(outputPath, timesMs, 320);
    expect(imageUris.map((uri) => readFrameIndex(decodeFrames(fileURLToPath(uri))[0]))).toEqual(
      seekIndexes.map((index) => 10 + index),
    );
    for (const index of seekIndexes) {
      const seekArgs = ['-ss', `${Math.floor((index - 0.5) * FRAME_MS)}ms`];
      expect(listFrameHashes(outputPath, seekArgs)).toEqual(hashes.slice(index));
    }
  });
}

test('120 cuts between keyframes keep every frame, and the sound in sync', async ({ renderer }) => {
  // A 10 ms beep is centred on the start of frame 35.
  const audio = 'aevalsrc=0.5*sin(2*PI*1000*t)*between(t\\,1.1617\\,1.1717):s=44100';
  const fileUri = generateSource({ size: '72x128', seconds: 2, audio });
  const firstIndexes = createRange(0, 120).map((index) => 26 + (index % 4));
  const segments = firstIndexes
    .map((index) => Math.round(index * FRAME_MS))
    .map((trimStartMs) => ({ fileUri, trimStartMs, trimEndMs: trimStartMs + 500 }));
  const { outputPath, videoMode } = await renderer.renderProject({ segments });

  expect(videoMode).toBe('mixed');
  const frameIndexes = readFrameIndexes(outputPath);
  expect(frameIndexes).toEqual(firstIndexes.flatMap((index) => createRange(index, 15)));
  const samples = decodeAudio(outputPath);
  const errorsMs = listPackets(outputPath)
    .filter((_, index) => frameIndexes[index] === 35)
    .map(({ timeMs }) =>
      Math.abs(findEnergyCenterMs(samples, timeMs - 150, timeMs + 150) - timeMs),
    );
  expect(errorsMs).toHaveLength(120);
  expect(Math.max(...errorsMs)).toBeLessThan(15);
});

test('a source whose timestamps jitter and drift gives each frame once', async ({ renderer }) => {
  const timing = 'settb=1/90000,setpts=(N/29.8+0.008*sin(N/2))/TB';
  const outputArgs = ['-vf', timing, '-vsync', 'passthrough', '-enc_time_base', '1/90000'];
  const fileUri = generateSource({
    seconds: 1.6,
    outputArgs: [...FIXED_GROUP_ARGS, ...outputArgs],
  });
  const packets = listPackets(fileUri);
  const segment = { fileUri, trimStartMs: Math.ceil(packets[13].timeMs) };
  const expectedIndexes = createRange(13, packets.length - 13);

  const spliced = await renderer.renderProject({ segments: [segment] });
  expect(spliced.videoMode).toBe('mixed');
  expect(readFrameIndexes(spliced.outputPath)).toEqual(expectedIndexes);
  const encoded = await renderer.renderProject({
    segments: [1, 2].map((speed) => ({ ...segment, speed })),
    overlays: [{ kind: 'text', text: 'Hello' }],
  });
  expect(readFrameIndexes(encoded.outputPath)).toEqual([
    ...expectedIndexes,
    ...expectedIndexes.filter((index) => index % 2 === 1),
  ]);
});

test("an encoded span gets at least its source's bitrate, also after a plainer span", async ({
  renderer,
}) => {
  const video = `testsrc2=s=${SIZE}:r=30,noise=alls=40:allf=t:enable='gte(t,1)'`;
  const rateArgs = ['-crf', '18', '-maxrate', '3M', '-bufsize', '1M'];
  const fileUri = generateSource({
    seconds: 2.2,
    video,
    outputArgs: [...FIXED_GROUP_ARGS, ...rateArgs],
  });
  // The first worker's encoder gets the first two spans.
  const segments = [333, 400].flatMap((trimStartMs) => [
    { fileUri, trimStartMs, trimEndMs: 1000 },
    { fileUri, trimStartMs: trimStartMs + 1000 },
  ]);
  const { outputPath } = await renderer.renderProject({ segments });

  const getMeanSize = (packets) =>
    packets.reduce((sum, { byteCount }) => sum + byteCount, 0) / packets.length;
  expect(getMeanSize(listPackets(outputPath).slice(20, 40))).toBeGreaterThan(
    getMeanSize(listPackets(fileUri).slice(30, 60)),
  );
});

test('open groups, a size change and 96 kHz sound do not reach the export', async ({
  renderer,
}) => {
  const openArgs = ['-x264-params', 'open-gop=1:b-adapt=0:scenecut=0'];
  const parts = [SIZE, '144x256'].map((size) =>
    generateSource({ size, seconds: 1, audio: null, extension: '.h264', outputArgs: ['-bf', '0'] }),
  );
  for (const fileUri of [
    generateSource({ seconds: 2, sampleRate: 96_000, outputArgs: openArgs }),
    generateMedia(['-r', '30', '-i', `concat:${parts.join('|')}`, '-c', 'copy']),
  ]) {
    const { outputPath } = await renderer.renderProject({ segments: [{ fileUri }] });
    const args = ['-select_streams', 'v', '-show_entries', 'frame=key_frame,width,pkt_pos'];
    const { frames } = runFfprobe([...args, outputPath]);

    expect(readFrameIndexes(outputPath).map((index) => index % 30)).toEqual(
      createRange(0, 60).map((index) => index % 30),
    );
    expect(new Set(frames.map(({ width }) => width)).size).toBe(1);
    // A group is closed if the frame that is shown before its keyframe is also stored before it.
    const openKeyframes = frames.filter(
      (frame, index) =>
        frame.key_frame && Number(frames[index - 1]?.pkt_pos) > Number(frame.pkt_pos),
    );
    expect(openKeyframes).toEqual([]);
    expect(probeFile(outputPath).audio).toMatchObject({ profile: 'LC', sample_rate: '48000' });
  }
});

/** Returns a source with `byteCount` zeros from within its packet at 2 s on. */
function generateZeroedSource(byteCount) {
  const sourcePath = generateSource({
    video: `testsrc2=s=${SIZE}:r=30`,
    audio: null,
    outputArgs: [...FIXED_GROUP_ARGS, '-movflags', 'faststart'],
  });
  return deriveFile(sourcePath, `zeroed ${byteCount}`, (bytes) => {
    const start = Number(runFfprobe(['-show_entries', 'packet=pos', sourcePath]).packets[60].pos);
    return bytes.fill(0, start + 300, Math.min(bytes.length, start + 300 + byteCount));
  });
}

test('caches no span of a damaged source whose check outlasts the encoding', async ({
  renderer,
}) => {
  const { openReader, getFreeByteCount } = renderer.fileStorage;
  // The engine reads through the original `fileStorage`.
  const fileStorage = {
    ...renderer.fileStorage,
    /** Is the last call before the check and the encoding start. */
    getFreeByteCount() {
      fileStorage.openReader = (path) => waitForTimeout(1500).then(() => openReader(path));
      return getFreeByteCount();
    },
  };
  const videoRenderer = createVideoRenderer({ ...renderer, fileStorage });
  await videoRenderer.clearCache();
  const edit = await renderer.loadProject({
    segments: [{ fileUri: generateZeroedSource(512), trimEndMs: 2500, vignette: true }],
  });

  await expect(
    videoRenderer.prepareVideo(edit, new AbortController().signal),
  ).rejects.toMatchObject({ code: 'fileDamaged', timeMs: 2000 });
  expect(await fileStorage.listFiles('spans')).toEqual([]);
});

for (const [name, byteCount, overlays] of [
  ['middle', 20_000, []],
  ['tail', Infinity, []],
  ['sector of one packet', 512, []],
  ['sector under a caption', 512, [createCaption(0, 4000)]],
]) {
  test(`a zeroed ${name} fails the export, which names the clip and the time`, async ({
    renderer,
  }) => {
    const fileUri = generateZeroedSource(byteCount);
    const input = { segments: [{ fileUri }], overlays };

    const error = await renderer.renderProject(input).catch((reason) => reason);
    expect(error).toMatchObject({ code: 'fileDamaged', file: fileUri, timeMs: 2000 });
    expect(describeRenderError(error, await renderer.loadProject(input))).toMatch(
      /^Clip 1 is damaged at 0:02\.0\./,
    );
  });
}

test('a preparation resumes, and an edit encodes only the spans that it touches', async ({
  renderer,
}) => {
  const { videoRenderer, fileStorage } = renderer;
  await videoRenderer.clearCache();
  const fileUri = generateSource({ size: DRAWN_SIZE });
  const createInput = (offsetMs, secondText) => ({
    segments: [...(offsetMs > 0 ? [{ fileUri, trimEndMs: offsetMs }] : []), { fileUri }],
    overlays: ['One', secondText, 'Three'].map((text, index) =>
      createCaption(offsetMs + 1000 * index, offsetMs + 1000 * (index + 1), text),
    ),
  });
  const listEncodedTexts = async (input) => {
    const { requests } = await recordSpanRequests(renderer, () => renderer.renderProject(input));
    return requests.map(({ job }) => job.overlays[0].text);
  };

  const controller = new AbortController();
  const { moveFile } = fileStorage;
  fileStorage.moveFile = (...paths) => moveFile(...paths).finally(() => controller.abort());
  const edit = await renderer.loadProject(createInput(0, 'Two'));
  await expect(
    videoRenderer
      .prepareVideo(edit, controller.signal)
      .finally(() => (fileStorage.moveFile = moveFile)),
  ).rejects.toMatchObject({ code: 'cancelled' });

  // A worker has two spans in progress, which can finish together.
  const cachedCount = (await fileStorage.listFiles('spans')).length;
  expect([1, 2]).toContain(cachedCount);
  expect(await listEncodedTexts(createInput(0, 'Two'))).toEqual(
    ['One', 'Two', 'Three'].slice(cachedCount),
  );
  expect(await listEncodedTexts(createInput(0, 'Changed'))).toEqual(['Changed']);
  expect(await listEncodedTexts(createInput(1000, 'Changed'))).toEqual([]);
});

test('splices a transparent WebM, whose alpha channel has its own decoder @slow', async ({
  renderer,
}) => {
  const outputArgs = [
    '-c:v',
    'libvpx',
    '-pix_fmt',
    'yuva420p',
    '-auto-alt-ref',
    '0',
    '-b:v',
    '500k',
  ];
  const segments = [
    generateSegment({ size: '72x128', seconds: 1 }),
    generateSegment({ size: '72x128', seconds: 8, audio: null, outputArgs, extension: '.webm' }),
  ].map((fileUri) => ({ fileUri }));
  const { outputPath, videoMode } = await renderer.renderProject({ segments });

  expect(videoMode).toBe('mixed');
  expect(readFrameIndexes(outputPath)).toEqual([...createRange(0, 30), ...createRange(0, 240)]);
});
