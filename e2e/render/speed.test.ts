import { expect } from '@playwright/test';

import { SPEED_FACTORS } from '@/domain/speeds';
import { getEffectiveMs } from '@/domain/timeline';

import { generateSegment } from '../support/generate-media';
import {
  convertToDecibels,
  decodeAudio,
  measureRms,
  measureToneAmplitude,
  sliceSamples,
} from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  listFrameTimesMs,
  probeFile,
  readFrameIndex,
  runFfprobe,
} from '../support/inspect-video';
import {
  findEnergyCenterMs,
  measureEnvelopeDelayMs,
  measureLargestStep,
  measurePitchRatio,
} from '../support/measure-audio';
import { test } from '../support/render-fixture';

const SIZE = '72x128';
const MAX_SYNC_ERROR_MS = 45;
const SENTENCE =
  'We were away a year ago and now we are all rolling along a narrow road near the river';
const SOUNDS = {
  'a stereo tone at 44.1 kHz': { sampleRate: 44_100 },
  'low mono speech at 44.1 kHz': {
    audio: `flite=voice=rms:text=${SENTENCE}`,
    outputArgs: ['-ar', '44100'],
  },
  'high stereo speech at 48 kHz': {
    audio: `flite=voice=slt:text=${SENTENCE}`,
    outputArgs: ['-ac', '2', '-ar', '48000'],
  },
};
const SPEEDS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 3, 4];

function createSegments(fileUri, speeds = Object.keys(SPEED_FACTORS)) {
  return speeds.map((speed) => ({ fileUri, speed, interpolation: false }));
}

function listPacketHashes(filePath) {
  const args = [
    '-select_streams',
    'v',
    '-show_data_hash',
    'md5',
    '-show_entries',
    'packet=data_hash',
  ];
  return runFfprobe([...args, filePath]).packets.map((packet) => packet.data_hash);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  test(`${name} keeps pitch, loudness and sync at every speed @webkit @slow`, async ({
    renderer,
  }) => {
    const fileUri = generateSegment({ seconds: 3, size: SIZE, frameRate: 15, ...sound });
    const { outputPath, project } = await renderer.renderProject({
      segments: createSegments(fileUri, SPEEDS),
    });

    const source = sliceSamples(decodeAudio(fileUri), 0, 3000);
    const samples = decodeAudio(outputPath, 1);
    let startMs = 0;
    for (const segment of project.segments) {
      const { speed } = segment;
      const output = sliceSamples(samples, startMs, (startMs += getEffectiveMs(segment)));
      const pitchError = measurePitchRatio(source, output, speed) - 1;
      const gainDb = convertToDecibels(measureRms(output) / measureRms(source));
      const delayMs = measureEnvelopeDelayMs(source, output, speed);
      expect(Math.abs(pitchError), `pitch at ${speed}`).toBeLessThan(0.01);
      expect(Math.abs(gainDb), `loudness at ${speed}`).toBeLessThan(1);
      expect(Math.abs(delayMs), `sync at ${speed}`).toBeLessThan(MAX_SYNC_ERROR_MS);
    }
  });
}

test('stretching keeps the channels apart and adds no click', async ({ renderer }) => {
  const audio = 'aevalsrc=0.25*sin(2*PI*220.25*t)|0.25*sin(2*PI*440.5*t):s=48000';
  const { outputPath } = await renderer.renderProject({
    segments: createSegments(
      generateSegment({ size: SIZE, frameRate: 15, audio }),
      [0.25, 1, 1.25, 4],
    ),
  });

  const [left, right] = [0, 1].map((channelIndex) => decodeAudio(outputPath, channelIndex));
  expect(measureLargestStep(left)).toBeLessThan(0.03);
  expect(measureLargestStep(right)).toBeLessThan(0.03);
  expect(measureToneAmplitude(sliceSamples(left, 500, 700), 220.25)).toBeCloseTo(0.25, 1);
  expect(measureToneAmplitude(sliceSamples(right, 500, 700), 220.25)).toBeLessThan(0.005);
});

test('sound stays with the picture through 60 s of mixed speeds @webkit', async ({ renderer }) => {
  // A 60 ms beep is centred on each frame whose index is 15 modulo 30.
  const audio = 'aevalsrc=0.5*sin(2*PI*300*t)*between(mod(t\\,1)\\,0.47\\,0.53):s=44100';
  const fileUri = generateSegment({ seconds: 20, size: SIZE, audio });
  const segments = createSegments(fileUri, ['fast', 'slow', 'medium']);
  const { outputPath, videoMode } = await renderer.renderProject({ segments });

  expect(videoMode).toBe('copy');
  expect(probeFile(outputPath).video.duration * 1000).toBeCloseTo(60_000, -1);
  const samples = decodeAudio(outputPath);
  const frameIndexes = decodeFrames(outputPath).map(readFrameIndex);
  const syncErrorsMs = listFrameTimesMs(outputPath)
    .filter((_, index) => frameIndexes[index] % 30 === 15)
    .map((timeMs) => Math.abs(findEnergyCenterMs(samples, timeMs - 200, timeMs + 200) - timeMs));
  expect(syncErrorsMs).toHaveLength(50);
  expect(Math.max(...syncErrorsMs)).toBeLessThan(MAX_SYNC_ERROR_MS);
});

test('a speed change retimes the source packets, B-frames included', async ({ renderer }) => {
  const fileUri = generateSegment({ size: SIZE, outputArgs: ['-x264-params', 'b-adapt=0'] });
  expect(probeFile(fileUri).video.has_b_frames).toBeGreaterThan(0);
  const { outputPath } = await renderer.renderProject({ segments: createSegments(fileUri) });

  const sourceHashes = listPacketHashes(fileUri);
  expect(listPacketHashes(outputPath)).toEqual([sourceHashes, sourceHashes, sourceHashes].flat());
  expect(getDecodeErrors(outputPath)).toBe('');
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 180 }, (_, index) => index % 60),
  );
  const expectedTimesMs = [
    [0, 15],
    [4000, 30],
    [6000, 60],
  ].flatMap(([startMs, frameRate]) =>
    Array.from({ length: 60 }, (_, index) => Math.round(startMs + (1000 * index) / frameRate)),
  );
  expect(listFrameTimesMs(outputPath).map(Math.round)).toEqual(expectedTimesMs);
});

test('a 60 fps source at fast speed becomes evenly spaced 30 fps @webkit', async ({ renderer }) => {
  const fileUri = generateSegment({ size: SIZE, frameRate: 60 });
  const { outputPath } = await renderer.renderProject({ segments: [{ fileUri, speed: 'fast' }] });

  const indexes = [...Array(30).keys()];
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(indexes.map((index) => 4 * index));
  expect(listFrameTimesMs(outputPath).map(Math.round)).toEqual(
    indexes.map((index) => Math.round((1000 * index) / 30)),
  );
});

test('one fast segment of over 120 s is clamped to exactly 60 s and copied @slow', async ({
  renderer,
}) => {
  const fileUri = generateSegment({
    seconds: 121,
    video: 'testsrc2=s=36x64:r=30',
    audio: 'sine=440:r=8000',
  });
  const { outputPath, videoMode } = await renderer.renderProject({
    segments: [{ fileUri, speed: 'fast' }],
  });

  expect(videoMode).toBe('copy');
  expect(probeFile(outputPath).durationMs).toBeCloseTo(60_000, -1);
  expect(
    measureToneAmplitude(sliceSamples(decodeAudio(outputPath), 59_700, 59_900), 440),
  ).toBeCloseTo(0.125, 1);
});
