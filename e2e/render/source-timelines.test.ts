import { expect } from '@playwright/test';

import { FrameBoundaryReader } from '@/features/import/frame-boundaries';
import { probeAudioDurationMs } from '@/render/probe';
import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment } from '../support/generate-media';
import { setEditList } from '../support/generate-sources';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';
import {
  decodeFrames,
  getDecodeErrors,
  listFrameTimesMs,
  probeFile,
  readFrameIndex,
} from '../support/inspect-video';
import { measureLargestStep } from '../support/measure-audio';
import { test } from '../support/render-fixture';

const STEP_MS = 500;
const TONES_HZ = [200, 400, 600, 800, 1000, 1200];

/** Returns a 3 s clip that plays each of `TONES_HZ` for `STEP_MS`. */
function generateSource() {
  const audio = 'aevalsrc=0.25*sin(2*PI*200*(1+floor(2*t))*t):s=48000:c=2c';
  return generateSegment({ seconds: 3, size: '72x128', audio });
}

/** Returns a clip whose 1 s of picture starts 500 ms into its 3 s of sound. */
function generateShortPicture(extension) {
  const picture = generateSegment({ seconds: 1, size: '72x128', audio: null });
  return generateMedia(
    [
      ...['-itsoffset', '0.5', '-i', picture, '-i', generateSource()],
      ...['-map', '0:v', '-map', '1:a', '-c:v', 'copy', '-c:a', 'pcm_s16le', '-t', '3'],
    ],
    extension,
  );
}

function createRange(start, count, step = 1) {
  return Array.from({ length: count }, (_, index) => Math.floor(start + index * step));
}

/** Returns the frame shown at each 1/30 s of an export, and the tone of each step; 0 for none. */
function readTimeline({ outputPath }) {
  expect(getDecodeErrors(outputPath)).toBe('');
  const durationMs = 1000 * probeFile(outputPath).video.duration;
  const frameTimesMs = listFrameTimesMs(outputPath);
  const frameIndexes = decodeFrames(outputPath).map(readFrameIndex);
  const samples = decodeAudio(outputPath);
  expect(measureLargestStep(sliceSamples(samples, 0, durationMs - 30))).toBeLessThan(0.03);
  return {
    frameIndexes: createRange(1000 / 60, Math.round(durationMs * 0.03), 1000 / 30).map(
      (timeMs) => frameIndexes[frameTimesMs.findLastIndex((startMs) => startMs <= timeMs)],
    ),
    tonesHz: createRange(0, Math.round(durationMs / STEP_MS), STEP_MS).map((startMs) => {
      const window = sliceSamples(samples, startMs + 30, startMs + STEP_MS - 30);
      return TONES_HZ.find((toneHz) => measureToneAmplitude(window, toneHz) > 0.2) ?? 0;
    }),
  };
}

const EDIT_LISTS = {
  'hides its start and end': {
    entries: [[500, 1500]],
    frameIndexes: createRange(15, 45),
    tonesHz: [400, 600, 800],
  },
  'removes a middle and reorders @webkit': {
    entries: [
      [2000, 500],
      [0, 500],
      [1000, 500],
    ],
    frameIndexes: [60, 0, 30].flatMap((start) => createRange(start, 15)),
    tonesHz: [1000, 200, 600],
  },
  'has an empty and a dwelling entry': {
    entries: [
      [0, 500],
      [null, 500],
      [2500, 500, 0],
    ],
    frameIndexes: [
      [0, 15],
      [14, 15, 0],
      [75, 15, 0],
    ].flatMap((args) => createRange(...args)),
    tonesHz: [200, 0, 0],
  },
  'starts with a slow entry': {
    entries: [
      [1000, 1000, 0.5],
      [500, 500],
    ],
    frameIndexes: [...createRange(30, 30, 0.5), ...createRange(15, 15)],
    tonesHz: [600, 600, 400],
  },
};
for (const [name, { entries, ...expected }] of Object.entries(EDIT_LISTS)) {
  test(`previews and exports an edit list that ${name}`, async ({ renderer }) => {
    const fileUri = setEditList(generateSource(), entries);
    const input = { segments: [{ fileUri, interpolation: false }] };
    expect(readTimeline(await renderer.renderProject(input))).toEqual(expected);

    await renderer.loadPreview(input);
    for (const index of [20, expected.frameIndexes.length - 1]) {
      const frame = await renderer.capturePreview((1000 * index) / 30);
      expect(readFrameIndex(frame)).toBe(expected.frameIndexes[index]);
    }
  });
}

test('trim points and frame steps count from after a removed middle', async ({ renderer }) => {
  const fileUri = setEditList(generateSource(), [
    [0, 1000],
    [2025, 975],
  ]);
  const segments = [{ fileUri, trimStartMs: 1475 }];
  expect(readTimeline(await renderer.renderProject({ segments }))).toEqual({
    frameIndexes: createRange(75, 15),
    tonesHz: [1200],
  });
  const reader = new FrameBoundaryReader(renderer.fileStorage);
  expect(await reader.listBoundariesMs(fileUri, 1000)).toEqual([
    900, 933, 966, 1000, 1008, 1041, 1075,
  ]);
  reader.dispose();
});

test('a stored trim that reaches into hidden footage keeps its length, and shows none', async ({
  renderer,
}) => {
  const fileUri = setEditList(generateSource(), [[0, 1000]]);
  const edit = await renderer.loadProject({ segments: [{ fileUri, timeOrigin: 'firstFrame' }] });
  const segments = [{ ...edit.segments[0], sourceDurationMs: 3000, trimEndMs: 2000 }];
  const { signal } = new AbortController();
  const result = await renderer.videoRenderer.render({ ...edit, segments }, () => null, signal);
  expect(readTimeline({ outputPath: `${renderer.rootDirectory}/${result.outputUri}` })).toEqual({
    frameIndexes: [...createRange(0, 30), ...createRange(29, 30, 0)],
    tonesHz: [200, 400, 0, 0],
  });
});

for (const extension of ['.mov', '.mkv']) {
  test(`holds a frame under the sound before and after the picture in ${extension}`, async ({
    renderer,
  }) => {
    const segments = [{ fileUri: generateShortPicture(extension) }];
    expect(readTimeline(await renderer.renderProject({ segments }))).toEqual({
      frameIndexes: [...createRange(0, 15, 0), ...createRange(0, 30), ...createRange(29, 45, 0)],
      tonesHz: TONES_HZ,
    });
  });
}

test('a trim from timeOrigin firstFrame skips the sound before the picture', async ({
  renderer,
}) => {
  const fileUri = generateShortPicture('.mov');
  const segments = [{ fileUri, timeOrigin: 'firstFrame', trimStartMs: 500, trimEndMs: 1000 }];
  expect(readTimeline(await renderer.renderProject({ segments }))).toEqual({
    frameIndexes: createRange(15, 15),
    tonesHz: [600],
  });
});

test('music loops what its edit list plays @webkit', async ({ renderer }) => {
  const song = generateMedia(['-i', generateSource(), '-vn', '-c', 'copy'], '.m4a');
  const musicUri = setEditList(song, [
    [500, 500],
    [2000, 500],
  ]);
  expect(await probeAudioDurationMs(renderer.fileStorage, musicUri)).toBe(1000);
  const result = await renderer.renderProject({
    project: { musicUri, musicOffsetMs: 500, musicVolume: 100, voiceVolume: 0 },
    segments: [{ fileUri: generateSource() }],
  });
  expect(readTimeline(result).tonesHz).toEqual([1000, 400, 1000, 400, 1000, 400]);
});
