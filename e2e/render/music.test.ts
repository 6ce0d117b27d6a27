import { expect } from '@playwright/test';

import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment, generateTone } from '../support/generate-media';
import {
  decodeAudio,
  measurePeak,
  measureRms,
  measureToneAmplitude,
  sliceSamples,
} from '../support/inspect-audio';
import { measureLargestStep } from '../support/measure-audio';
import { test } from '../support/render-fixture';

const VOICE_HZ = 440;
const MUSIC_HZ = 1000;

async function renderMix(renderer, project, segmentOptions = {}) {
  const fileUri = generateSegment({ size: '72x128', toneHz: VOICE_HZ, ...segmentOptions });
  return decodeAudio(
    (await renderer.renderProject({ project, segments: [{ fileUri }] })).outputPath,
  );
}

/** The tone is 300 Hz in the first second, and rises by 300 Hz each second. */
function generateRisingMusic(seconds) {
  return generateMedia(
    ['-f', 'lavfi', '-i', `aevalsrc=0.25*cos(2*PI*300*(1+floor(t))*t):s=44100:d=${seconds}`],
    '.wav',
  );
}

for (const [voiceVolume, musicVolume] of [
  [100, 0],
  [0, 100],
  [100, 40],
  [60, 100],
]) {
  test(`mixes voice at ${voiceVolume} with music at ${musicVolume}`, async ({ renderer }) => {
    const samples = await renderMix(renderer, {
      musicUri: generateTone(),
      voiceVolume,
      musicVolume,
    });
    const middle = sliceSamples(samples, 500, 1500);
    expect(measureToneAmplitude(middle, VOICE_HZ)).toBeCloseTo(0.0025 * voiceVolume, 2);
    expect(measureToneAmplitude(middle, MUSIC_HZ)).toBeCloseTo(0.0025 * musicVolume, 2);
  });
}

test('the voice plays at voiceVolume without music', async ({ renderer }) => {
  const samples = await renderMix(renderer, { voiceVolume: 40 });
  expect(measureToneAmplitude(sliceSamples(samples, 500, 1500), VOICE_HZ)).toBeCloseTo(0.1, 2);
});

test('musicFadeOut fades the music over the last 2 s, and leaves the voice', async ({
  renderer,
}) => {
  const project = { musicUri: generateTone({ seconds: 6 }), musicVolume: 100, musicFadeOut: true };
  const samples = await renderMix(renderer, project, { seconds: 5 });
  for (const [centerMs, musicAmplitude] of [
    [2900, 0.25],
    [4000, 0.125],
    [4940, 0],
  ]) {
    const window = sliceSamples(samples, centerMs - 50, centerMs + 50);
    expect(measureToneAmplitude(window, MUSIC_HZ)).toBeCloseTo(musicAmplitude, 2);
    expect(measureToneAmplitude(window, VOICE_HZ)).toBeCloseTo(0.25, 2);
  }
});

test('each segment plays at its own volume times voiceVolume', async ({ renderer }) => {
  const fileUri = generateSegment({ seconds: 0.5, size: '72x128', toneHz: VOICE_HZ });
  for (const [voiceVolume, volumes] of [
    [50, [100, 40]],
    [100, [100, 0, 100]],
  ]) {
    const { outputPath } = await renderer.renderProject({
      project: { voiceVolume },
      segments: volumes.map((volume) => ({ fileUri, volume })),
    });
    const samples = decodeAudio(outputPath);
    volumes.forEach((volume, index) => {
      const window = sliceSamples(samples, 500 * index + 50, 500 * index + 450);
      expect(measureToneAmplitude(window, VOICE_HZ)).toBeCloseTo(
        (0.25 * volume * voiceVolume) / 100 ** 2,
        2,
      );
    });
  }
});

for (const voiceVolume of [100, 90]) {
  test(`removed middles do not click at voiceVolume ${voiceVolume}`, async ({ renderer }) => {
    const fileUri = generateSegment({ seconds: 4, size: '72x128', toneHz: 220.25 });
    const trimRanges = [
      [0, 517],
      [700, 1233],
      [1233, 1801],
      [1834, 2401],
      [3100, 3666],
    ];
    const { outputPath } = await renderer.renderProject({
      project: { voiceVolume },
      segments: trimRanges.map(([trimStartMs, trimEndMs]) => ({ fileUri, trimStartMs, trimEndMs })),
    });
    const samples = decodeAudio(outputPath);
    expect(measureLargestStep(sliceSamples(samples, 100, 2700))).toBeLessThan(0.01);
    // The cut at 1050 ms removes nothing, so it has no fade either.
    expect(measureRms(sliceSamples(samples, 1045.5, 1054.5))).toBeCloseTo(0.00177 * voiceVolume, 2);
  });
}

for (const extension of ['.mp3', '.m4a', '.aac', '.wav', '.flac', '.ogg', '.opus']) {
  test(`plays ${extension} music from an offset @webkit`, async ({ renderer }) => {
    const musicUri = generateMedia(
      ['-i', generateRisingMusic(4), '-metadata', 'title=Süße 曲'],
      extension,
    );
    const samples = await renderMix(renderer, {
      musicUri,
      musicOffsetMs: 1500,
      musicVolume: 100,
      voiceVolume: 0,
    });
    expect(measureToneAmplitude(sliceSamples(samples, 20, 450), 600)).toBeCloseTo(0.25, 1);
    expect(measureToneAmplitude(sliceSamples(samples, 550, 750), 900)).toBeCloseTo(0.25, 1);
    expect(measureToneAmplitude(sliceSamples(samples, 1550, 1950), 1200)).toBeCloseTo(0.25, 1);
  });
}

test('short music loops from its start, with no click or gap @webkit', async ({ renderer }) => {
  const project = {
    musicUri: generateRisingMusic(1.501),
    musicOffsetMs: 1000,
    musicVolume: 100,
    voiceVolume: 0,
  };
  const samples = await renderMix(renderer, project, { seconds: 4 });

  for (const [startMs, toneHz] of [
    [100, 600],
    [600, 300],
    [1600, 600],
    [2100, 300],
    [3600, 300],
  ]) {
    expect(measureToneAmplitude(sliceSamples(samples, startMs, startMs + 300), toneHz)).toBeCloseTo(
      0.25,
      2,
    );
  }
  expect(measureLargestStep(samples)).toBeLessThan(0.03);
  expect(measureRms(sliceSamples(samples, 1985, 2015))).toBeGreaterThan(0.12);
});

test('full-scale voice and music at 100 do not clip', async ({ renderer }) => {
  const samples = await renderMix(
    renderer,
    { musicUri: generateTone({ amplitude: 0.99 }), musicVolume: 100 },
    { audio: `aevalsrc=0.95*sin(2*PI*${VOICE_HZ}*t)*gt(t\\,0.5):s=48000` },
  );
  expect(measurePeak(samples)).toBeLessThan(0.99);
  const middle = sliceSamples(samples, 800, 1800);
  expect(measureToneAmplitude(middle, VOICE_HZ)).toBeGreaterThan(0.3);
  expect(measureToneAmplitude(middle, MUSIC_HZ)).toBeGreaterThan(0.3);
  // Clipping would add this intermodulation product.
  expect(measureToneAmplitude(middle, 2 * MUSIC_HZ - VOICE_HZ)).toBeLessThan(0.005);
});

test('only the needed range of long music crosses the bridge', async ({ renderer }) => {
  const minute = generateTone({ seconds: 60, extension: '.mp3' });
  const musicUri = generateMedia(['-stream_loop', '59', '-i', minute, '-c', 'copy'], '.mp3');
  const initialByteCount = renderer.link.transferredByteCount;
  const samples = await renderMix(renderer, {
    musicUri,
    musicOffsetMs: 3_500_000,
    musicVolume: 100,
  });

  expect(measureToneAmplitude(sliceSamples(samples, 500, 1500), MUSIC_HZ)).toBeCloseTo(0.25, 1);
  expect(renderer.link.transferredByteCount - initialByteCount).toBeLessThan(500_000);
});
