import { copyFileSync, readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { FrameBoundaryReader } from '@/features/import/frame-boundaries';
import { generateMedia } from '@dev/node/ffmpeg';
import { setDisplayMatrix } from '@dev/node/rotation';

import { generateSegment, generateTone } from '../support/generate-media';
import { deriveFile, nestNalUnits } from '../support/generate-sources';
import {
  decodeAudio,
  measurePeak,
  measureToneAmplitude,
  SAMPLES_PER_MS,
  sliceSamples,
} from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  getPixel,
  listFrameTimesMs,
  probeFile,
  readFrameIndex,
} from '../support/inspect-video';
import { test } from '../support/render-fixture';

/** Silent until 1 s, which is the time of frame 30. */
const DELAYED_TONE = "aevalsrc='0.5*sin(2*PI*880*t)*gte(t,1)':s=48000:c=2c";
const VP8_ARGS = ['-c:v', 'libvpx', '-deadline', 'realtime', '-cpu-used', '8', '-c:a', 'libvorbis'];
const VP9_ARGS = [...VP8_ARGS, '-c:v', 'libvpx-vp9', '-c:a', 'libopus'];
const COLOR_NAMES = ['black', 'red', 'green', 'yellow', 'blue', 'magenta', 'cyan', 'white'];
const UPRIGHT_QUADRANTS = 'red green blue white';

function createRange(start, count) {
  return Array.from({ length: count }, (_, index) => start + index);
}

function generateQuadrants(size, { filter = 'null', ...options } = {}) {
  const boxes = ['c=red', 'x=iw/2:c=lime', 'y=ih/2:c=blue'].map(
    (box) => `drawbox=${box}:w=iw/2:h=ih/2:t=fill`,
  );
  const video = [`color=c=white:s=${size}:r=4`, ...boxes, filter].join(',');
  return generateSegment({ seconds: 0.5, video, ...options });
}

function getColorName(frame, x, y) {
  const [red, green, blue] = getPixel(frame, x, y).map((value) => Number(value > 128));
  return COLOR_NAMES[red + 2 * green + 4 * blue];
}

/** Returns the colours, in reading order, at the corners of a centred box of that relative size. */
function readCorners(frame, width, height) {
  return [-height, height]
    .flatMap((y) => [-width, width].map((x) => getColorName(frame, 0.5 + x / 2, 0.5 + y / 2)))
    .join(' ');
}

async function renderSegments(renderer, segments) {
  const result = await renderer.renderProject({ segments });
  expect(getDecodeErrors(result.outputPath)).toBe('');
  return { ...result, frames: decodeFrames(result.outputPath, { width: 72, height: 128 }) };
}

/** Asserts that a 500 ms trim gives source frames 22 to 36, with the tone starting at frame 30. */
async function expectExactTrim(renderer, fileUri, trimStartMs = 733) {
  const sourceBytes = readFileSync(fileUri);
  const { frames, outputPath } = await renderSegments(renderer, [
    { fileUri, trimStartMs, trimEndMs: trimStartMs + 500 },
  ]);
  expect(frames.map(readFrameIndex)).toEqual(createRange(22, 15));
  const samples = decodeAudio(outputPath);
  const onsetMs = samples.findIndex((value) => Math.abs(value) > 0.2) / SAMPLES_PER_MS;
  expect(Math.abs(onsetMs - 267)).toBeLessThan(15);
  expect(measureToneAmplitude(sliceSamples(samples, 300, 450), 880)).toBeCloseTo(0.5, 1);
  expect(readFileSync(fileUri).equals(sourceBytes)).toBe(true);
}

function generateSource(outputArgs = [], extension = '.mp4') {
  return generateSegment({ audio: DELAYED_TONE, outputArgs, extension });
}

/** Returns a copy whose edit list hides the first 500 ms. */
function addEditList(filePath) {
  return generateMedia(['-ss', '0.5', '-i', filePath, '-c', 'copy']);
}

test.describe('trims between keyframes to the frame, with the sound in sync', () => {
  const formats = {
    'MP4 with B-frames': [],
    'MP4 with open groups of pictures': [['-x264-params', 'open-gop=1:b-adapt=0']],
    'fragmented MP4': [['-bf', '0', '-movflags', 'frag_keyframe+delay_moov']],
    'MOV with AAC @webkit': [[], '.mov'],
    'MOV with little-endian PCM': [['-c:a', 'pcm_s16le'], '.mov'],
    'MOV with big-endian 24-bit PCM': [['-c:a', 'pcm_s24be'], '.mov'],
    'WebM with VP8 and Vorbis': [VP8_ARGS, '.webm'],
    'WebM with VP9 and Opus @webkit': [VP9_ARGS, '.webm'],
  };
  for (const [name, sourceArgs] of Object.entries(formats)) {
    test(name, ({ renderer }) => expectExactTrim(renderer, generateSource(...sourceArgs)));
  }

  test('MP4 whose edit list hides its first frames @webkit', async ({ renderer }) => {
    await expectExactTrim(renderer, addEditList(generateSource()), 233);
  });

  test('MP4 whose edit list delays its first frame', async ({ renderer }) => {
    const fileUri = generateMedia(['-itsoffset', '0.4', '-i', generateSource(), '-c', 'copy']);
    await expectExactTrim(renderer, fileUri);
  });

  test('Android slow motion with nested NAL units', async ({ renderer }) => {
    await expectExactTrim(renderer, nestNalUnits(generateSource(['-aud', '1'])));
  });
});

test('decodes HEVC, or refuses it where there is no decoder @webkit', async ({ renderer }) => {
  const fileUri = addEditList(
    generateSource(['-c:v', 'libx265', '-x265-params', 'log-level=none', '-tag:v', 'hvc1']),
  );
  const { supported } = await renderer.session.page.evaluate(() =>
    VideoDecoder.isConfigSupported({ codec: 'hvc1.1.6.L93.90' }),
  );
  if (supported) return expectExactTrim(renderer, fileUri, 233);
  await expect(renderer.loadProject({ segments: [{ fileUri }] })).rejects.toMatchObject({
    code: 'unsupportedCodec',
    file: fileUri,
  });
});

test('applies every rotation and mirror matrix @webkit', async ({ renderer }) => {
  const orientations = [
    [[1, 0, 0, 1], UPRIGHT_QUADRANTS],
    [[0, 1, -1, 0], 'blue red white green'],
    [[-1, 0, 0, -1], 'white blue green red'],
    [[0, -1, 1, 0], 'green white red blue'],
    [[-1, 0, 0, 1], 'green red white blue'],
    [[1, 0, 0, -1], 'blue white red green'],
    [[0, 1, 1, 0], 'red blue green white'],
    [[0, -1, -1, 0], 'white green blue red'],
  ];
  const { frames } = await renderSegments(
    renderer,
    orientations.map(([matrix]) => ({
      fileUri: setDisplayMatrix(generateQuadrants('320x180'), matrix),
    })),
  );
  expect(orientations.map((_, index) => readCorners(frames[15 * index + 7], 0.9, 0.25))).toEqual(
    orientations.map(([, expectedCorners]) => expectedCorners),
  );
});

test.describe('fits the whole picture on black', () => {
  const shapes = {
    landscape: { size: '640x360', aspectRatio: 16 / 9 },
    square: { size: '480x480', aspectRatio: 1 },
    '4K': { size: '3840x2160', aspectRatio: 16 / 9, outputWidth: 1080 },
    'non-square pixels @webkit': { size: '240x360', filter: 'setsar=2', aspectRatio: 4 / 3 },
    'rotated non-square pixels': {
      size: '240x360',
      filter: 'setsar=2',
      matrix: [0, 1, -1, 0],
      aspectRatio: 3 / 4,
      corners: 'blue red white green',
    },
  };
  for (const [name, shape] of Object.entries(shapes)) {
    test(name, async ({ renderer }) => {
      const { size, filter, aspectRatio, matrix = [1, 0, 0, 1], outputWidth = 720 } = shape;
      const fileUri = setDisplayMatrix(generateQuadrants(size, { filter }), matrix);
      const { frames, outputPath } = await renderSegments(renderer, [{ fileUri }]);
      const height = 9 / 16 / aspectRatio;
      expect(probeFile(outputPath).video.width).toBe(outputWidth);
      expect(readCorners(frames[7], 0.97, height - 0.03)).toBe(shape.corners ?? UPRIGHT_QUADRANTS);
      expect(readCorners(frames[7], 0.97, height + 0.03)).toBe('black black black black');
    });
  }
});

test('holds each frame of a variable frame rate until the next', async ({ renderer }) => {
  const keptIndexes = [0, 1, 2, 5, 6, 20, 21, 23, 28, 29];
  const selection = keptIndexes.map((index) => `eq(n,${index})`).join('+');
  const outputArgs = ['-vf', `trim=end=1,select='${selection}'`, '-vsync', 'vfr'];
  const fileUri = generateSegment({ seconds: 1, outputArgs });
  const { frames } = await renderSegments(renderer, [
    { fileUri, trimStartMs: 33, trimEndMs: 1000 },
  ]);
  expect(frames.map(readFrameIndex)).toEqual(
    createRange(1, 29).map((index) => keptIndexes.findLast((keptIndex) => keptIndex <= index)),
  );
  const reader = new FrameBoundaryReader(renderer.fileStorage);
  expect(await reader.listBoundariesMs(fileUri, 100)).toEqual(
    listFrameTimesMs(fileUri).slice(0, 5).map(Math.floor),
  );
  reader.dispose();
});

test('joins clips with no, mono and 5.1 audio @webkit', async ({ renderer }) => {
  const createTone = (toneHz) => `0.25*sin(2*PI*${toneHz}*t)`;
  const surround = `aevalsrc=0|0|${createTone(600)}|0|${createTone(900)}|${createTone(1200)}:c=5.1:s=48000`;
  const { outputPath } = await renderSegments(
    renderer,
    [{ audio: null }, { channelCount: 1, sampleRate: 22_050 }, { audio: surround }].map(
      (options) => ({ fileUri: generateSegment({ seconds: 0.5, ...options }) }),
    ),
  );
  for (const [channelIndex, [ownSurroundHz, otherSurroundHz]] of [
    [900, 1200],
    [1200, 900],
  ].entries()) {
    const samples = decodeAudio(outputPath, channelIndex);
    const surroundSamples = sliceSamples(samples, 1100, 1400);
    expect(measurePeak(sliceSamples(samples, 0, 450))).toBeLessThan(0.001);
    expect(measureToneAmplitude(sliceSamples(samples, 600, 900), 440)).toBeCloseTo(0.25, 1);
    expect(measureToneAmplitude(surroundSamples, 600)).toBeGreaterThan(0.1);
    expect(measureToneAmplitude(surroundSamples, ownSurroundHz)).toBeGreaterThan(0.1);
    expect(measureToneAmplitude(surroundSamples, otherSurroundHz)).toBeLessThan(0.01);
  }
});

test('reads a file by its content, whatever its name', async ({ renderer }) => {
  const names = ['CLIP.MP4', 'été #1 100% "🎬"?.mov', 'no extension', '-really an mp4.WebM'];
  const segments = names.map((name) => ({ fileUri: test.info().outputPath(name) }));
  segments.forEach(({ fileUri }) => copyFileSync(generateSegment({ seconds: 0.5 }), fileUri));
  const { frames } = await renderSegments(renderer, segments);
  expect(frames.map(readFrameIndex)).toEqual(names.flatMap(() => createRange(0, 15)));
});

test.describe('names the file and the cause of a refusal', () => {
  const generateTruncated = (...sourceArgs) =>
    deriveFile(generateSource(...sourceArgs), 'truncated', (bytes) =>
      bytes.subarray(0, bytes.length * 0.8),
    );
  const refusals = {
    empty: ['fileDamaged', () => deriveFile(generateSource(), 'empty', () => '')],
    'not a video': ['fileDamaged', () => deriveFile(generateSource(), 'text', () => 'A note.')],
    'MP4 truncated before its index': ['fileDamaged', generateTruncated],
    'MP4 truncated after its index': [
      'fileDamaged',
      () => generateTruncated(['-movflags', 'faststart']),
    ],
    'truncated WebM': ['fileDamaged', () => generateTruncated(VP8_ARGS, '.webm')],
    'audio only': ['noVideoTrack', () => generateTone({ extension: '.mp4' })],
    'MPEG-4 Part 2 video': ['unsupportedCodec', () => generateSource(['-c:v', 'mpeg4'])],
    'more pixels than 4K': [
      'resolutionTooHigh',
      () =>
        generateSegment({
          seconds: 1,
          video: 'color=s=4112x3072:r=1',
          outputArgs: ['-preset', 'ultrafast'],
        }),
    ],
    'ALAC audio': ['unsupportedCodec', () => generateSource(['-c:a', 'alac'], '.mov')],
  };
  for (const [name, [code, generateFile]] of Object.entries(refusals)) {
    test(name, async ({ renderer }) => {
      const fileUri = generateFile();
      await expect(renderer.loadProject({ segments: [{ fileUri }] })).rejects.toMatchObject({
        code,
        file: fileUri,
      });
    });
  }
});
