import { expect } from '@playwright/test';

import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import {
  decodeAudio,
  measurePeak,
  measureRms,
  SAMPLES_PER_MS,
  sliceSamples,
} from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  getDominantChannel,
  getPixel,
  listFrameTimesMs,
  probeFile,
  readFrameIndex,
} from '../support/inspect-video';
import { findEnergyCenterMs, measureLargestStep } from '../support/measure-audio';
import { test } from '../support/render-fixture';

const SEGMENT_COUNT = 120;
const FRAME_MS = 1000 / 30;
const MAX_SYNC_ERROR_MS = 25;
/** A hard cut in the test tone is a step of about 0.25. */
const MAX_STEP = 0.03;
/** A 10 ms beep centred on 200 ms, which is the start of frame 6. */
const BEEP = 'aevalsrc=0.5*sin(2*PI*1000*t)*between(t\\,0.195\\,0.205):s=44100';
/** Any volume but 100 makes the renderer transcode the audio. */
const VOICE_VOLUMES = { copy: 100, transcode: 99 };

function repeatSegments(filePaths) {
  return Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    fileUri: filePaths[index % filePaths.length],
  }));
}

function listSyncErrorsMs(outputPath) {
  const samples = decodeAudio(outputPath);
  const frameIndexes = decodeFrames(outputPath).map(readFrameIndex);
  return listFrameTimesMs(outputPath)
    .filter((_, index) => frameIndexes[index] === 6)
    .map((timeMs) => Math.abs(findEnergyCenterMs(samples, timeMs - 150, timeMs + 150) - timeMs));
}

for (const [audioMode, voiceVolume] of Object.entries(VOICE_VOLUMES)) {
  test(`120 segments keep duration and sync with audio mode ${audioMode} @webkit @slow`, async ({
    renderer,
  }) => {
    const segments = repeatSegments([
      generateSegment({ seconds: 0.5, size: '72x128', audio: BEEP }),
    ]);
    const result = await renderer.renderProject({ project: { voiceVolume }, segments });

    expect(result).toMatchObject({ videoMode: 'copy', audioMode });
    expect(getDecodeErrors(result.outputPath)).toBe('');
    const { video, audio } = probeFile(result.outputPath);
    expect(Math.abs(video.duration * 1000 - 60_000)).toBeLessThan(FRAME_MS);
    expect(Math.abs(audio.duration * 1000 - 60_000)).toBeLessThan(FRAME_MS);
    const syncErrorsMs = listSyncErrorsMs(result.outputPath);
    expect(syncErrorsMs).toHaveLength(SEGMENT_COUNT);
    expect(Math.max(...syncErrorsMs)).toBeLessThan(MAX_SYNC_ERROR_MS);
  });

  test(`120 segments have no click or gap with audio mode ${audioMode} @webkit @slow`, async ({
    renderer,
  }) => {
    // Each tone is cut at its peak.
    const tones = [220.5, 331.5].map((toneHz) =>
      generateSegment({ seconds: 0.5, size: '72x128', toneHz }),
    );
    const result = await renderer.renderProject({
      project: { voiceVolume },
      segments: repeatSegments(tones),
    });

    expect(result.audioMode).toBe(audioMode);
    const samples = decodeAudio(result.outputPath);
    expect(measureLargestStep(sliceSamples(samples, 100, 59_900))).toBeLessThan(MAX_STEP);
    for (let joinMs = 500; joinMs < 60_000; joinMs += 500) {
      expect(measureRms(sliceSamples(samples, joinMs - 15, joinMs + 15))).toBeGreaterThan(0.07);
    }
  });
}

test('clips with short or absent audio do not shift later sound @webkit @slow', async ({
  renderer,
}) => {
  const clips = [BEEP, `${BEEP}:d=0.3`, null].map((audio) =>
    generateSegment({ seconds: 0.5, size: '72x128', audio }),
  );
  const result = await renderer.renderProject({ segments: repeatSegments(clips) });

  expect(result).toMatchObject({ videoMode: 'copy', audioMode: 'transcode' });
  const syncErrorsMs = listSyncErrorsMs(result.outputPath).filter((_, index) => index % 3 !== 2);
  expect(Math.max(...syncErrorsMs)).toBeLessThan(MAX_SYNC_ERROR_MS);
  const samples = decodeAudio(result.outputPath);
  expect(measurePeak(sliceSamples(samples, 59_500, 60_000))).toBeLessThan(0.001);
  expect(Math.abs(samples.length / SAMPLES_PER_MS - 60_000)).toBeLessThan(FRAME_MS);
});

test('transcoded video stays in sync when clips do not end on frame boundaries', async ({
  renderer,
}) => {
  const fileUri = generateSegment({ seconds: 1, size: '128x72', audio: BEEP });
  const segments = Array.from({ length: 12 }, (_, index) => ({
    fileUri,
    trimEndMs: 509 + 7 * index,
  }));
  const result = await renderer.renderProject({ segments });

  expect(result).toMatchObject({ videoMode: 'transcode', audioMode: 'copy' });
  const samples = decodeAudio(result.outputPath);
  // The landscape picture is fitted, which moves its index strip; frame 8 lights column 3 first.
  const isLit = decodeFrames(result.outputPath, { width: 72, height: 128 }).map(
    (frame) => getPixel(frame, 3.5 / 12, 0.36)[1] > 128,
  );
  const beepTimesMs = listFrameTimesMs(result.outputPath).filter(
    (_, index) => isLit[index + 2] && !isLit[index + 1],
  );
  expect(beepTimesMs).toHaveLength(segments.length);
  for (const timeMs of beepTimesMs) {
    expect(Math.abs(findEnergyCenterMs(samples, timeMs - 150, timeMs + 150) - timeMs)).toBeLessThan(
      MAX_SYNC_ERROR_MS,
    );
  }
});

function expectUprightSegments(outputPath, colors) {
  expect(getDecodeErrors(outputPath)).toBe('');
  const frames = decodeFrames(outputPath);
  expect(
    frames.map((frame) => [getDominantChannel(getPixel(frame, 0.5, 0.9)), readFrameIndex(frame)]),
  ).toEqual(colors.flatMap((color) => Array.from({ length: 15 }, (_, index) => [color, index])));
}

function generateRotatedSegment(color, rotation) {
  const outputArgs = ['-vf', `transpose=${rotation === 90 ? 'cclock' : 'clock'}`];
  return setRotation(generateSegment({ seconds: 0.5, color, outputArgs }), rotation);
}

for (const [secondRotation, videoMode] of [
  [90, 'copy'],
  [270, 'mixed'],
]) {
  test(`clips rotated by 90 and ${secondRotation} degrees come out upright @webkit`, async ({
    renderer,
  }) => {
    const filePaths = [
      generateRotatedSegment('blue', 90),
      generateRotatedSegment('red', secondRotation),
    ];
    const result = await renderer.renderProject({
      segments: filePaths.map((fileUri) => ({ fileUri })),
    });
    expect(result.videoMode).toBe(videoMode);
    expectUprightSegments(result.outputPath, ['blue', 'red']);
  });
}

test('clips with different H.264 parameters decode without errors @webkit', async ({
  renderer,
}) => {
  const filePaths = [
    generateSegment({ seconds: 0.5, color: 'blue' }),
    generateSegment({ seconds: 0.5, color: 'red', outputArgs: ['-profile:v', 'baseline'] }),
    generateSegment({
      seconds: 0.5,
      color: 'green',
      size: '180x320',
      sampleRate: 44_100,
      channelCount: 1,
    }),
  ];
  const result = await renderer.renderProject({
    segments: filePaths.map((fileUri) => ({ fileUri })),
  });
  expect(result).toMatchObject({ videoMode: 'mixed', audioMode: 'transcode' });
  expectUprightSegments(result.outputPath, ['blue', 'red', 'green']);
});

test('a trim that starts on an open-GOP keyframe is not copied', async ({ renderer }) => {
  const fileUri = generateSegment({ outputArgs: ['-x264-params', 'open-gop=1:scenecut=0'] });
  const result = await renderer.renderProject({
    segments: [{ fileUri }, { fileUri, trimStartMs: 1000 }],
  });
  expect(result.encodedFrameCount).toBeGreaterThanOrEqual(60);
  expect(getDecodeErrors(result.outputPath)).toBe('');
  expect(decodeFrames(result.outputPath).map(readFrameIndex).slice(59, 62)).toEqual([59, 30, 31]);
});

test('every end trim of a clip with B-frames gives exactly its frames', async ({ renderer }) => {
  const fileUri = generateSegment({
    size: '72x128',
    outputArgs: ['-x264-params', 'b-adapt=0:scenecut=0'],
  });
  const videoModes = new Set();
  for (const frameCount of [18, 19, 20, 21]) {
    const result = await renderer.renderProject({
      segments: [{ fileUri, trimEndMs: Math.round(frameCount * FRAME_MS) }],
    });
    videoModes.add(result.videoMode);
    expect(decodeFrames(result.outputPath).map(readFrameIndex)).toEqual([
      ...Array(frameCount).keys(),
    ]);
  }
  expect(videoModes).toEqual(new Set(['copy', 'mixed']));
});
