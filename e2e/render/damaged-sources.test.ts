import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { describeImportError, describeRenderError } from '@/render/error-messages';
import { inspectImportedMusic, inspectImportedVideo } from '@/render/inspect-import';
import { probeAudioDurationMs } from '@/render/probe';
import { createMemoryFileStorage } from '@dev/fakes/memory-file-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment, generateTone } from '../support/generate-media';
import { deriveFile, zeroAudioPackets } from '../support/generate-sources';
import { decodeAudio, measureRms, SAMPLES_PER_MS, sliceSamples } from '../support/inspect-audio';
import { getDecodeErrors } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const FAST_START = { outputArgs: ['-movflags', 'faststart'] };
const FRAGMENTED = { outputArgs: ['-bf', '0', '-movflags', 'frag_keyframe+delay_moov'] };
const MATROSKA = { outputArgs: ['-c:a', 'libopus'], extension: '.mkv' };
const LIVE_MATROSKA = { outputArgs: ['-c:a', 'libopus', '-live', '1'], extension: '.mkv' };

const DEFECTS = {
  'a trailing block id': (bytes) => Buffer.concat([bytes, Buffer.of(0xa3)]),
  'a missing tail': (bytes) => bytes.subarray(0, 0.6 * bytes.length),
  'a missing last byte': (bytes) => bytes.subarray(0, -1),
  'a zeroed tail': (bytes) => bytes.fill(0, bytes.length >> 1),
  'appended bytes': (bytes) => Buffer.concat([bytes, Buffer.from('A trailer of another app.')]),
  'an overstated mdat size': (bytes) => {
    const offset = bytes.indexOf('mdat') - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(offset) + 8, offset);
    return bytes;
  },
};

function addDefect(filePath, defect) {
  return deriveFile(filePath, String(DEFECTS[defect]), DEFECTS[defect]);
}

function generateClip(options) {
  return generateSegment({ seconds: 3, size: '72x128', ...options });
}

/** Returns the start of each 10 ms of an export's first 2.9 s that has no tone. */
async function listSilentTimesMs(renderer, input) {
  const { outputPath } = await renderer.renderProject(input);
  expect(getDecodeErrors(outputPath)).toBe('');
  const samples = decodeAudio(outputPath);
  return Array.from({ length: 290 }, (_, index) => 10 * index).filter(
    (startMs) => measureRms(sliceSamples(samples, startMs, startMs + 10)) < 0.05,
  );
}

function createMusicInput(musicUri) {
  return {
    project: { musicUri, musicVolume: 100, voiceVolume: 0 },
    segments: [{ fileUri: generateClip() }],
  };
}

for (const [container, options, defect, isTruncated] of [
  ['MP4', FAST_START, 'a missing last byte', true],
  ['MP4', FAST_START, 'an overstated mdat size', false],
  ['MP4', FAST_START, 'appended bytes', false],
  ['fragmented MP4', FRAGMENTED, 'a missing tail', true],
  ['fragmented MP4', FRAGMENTED, 'a zeroed tail', true],
  ['fragmented MP4', FRAGMENTED, 'a missing last byte', false],
  ['Matroska', MATROSKA, 'a missing tail', true],
  ['Matroska', MATROSKA, 'a zeroed tail', true],
  ['Matroska', MATROSKA, 'a missing last byte', false],
  ['Matroska', MATROSKA, 'appended bytes', false],
  ['live Matroska', LIVE_MATROSKA, 'a missing tail', true],
  ['live Matroska', LIVE_MATROSKA, 'a trailing block id', false],
]) {
  test(`${container} with ${defect} ${isTruncated ? 'lacks' : 'has all'} samples`, async ({
    renderer: { fileStorage, engineClient },
  }) => {
    const fileUri = addDefect(generateClip(options), defect);
    const { durationMs, truncationError } = await inspectImportedVideo(
      fileStorage,
      engineClient,
      fileUri,
    );
    expect(truncationError?.file).toBe(isTruncated ? fileUri : undefined);
    expect(durationMs < 2900).toBe(defect.endsWith('tail'));
  });
}

test('an invalid audio packet leaves a short gap in a voice and in music @webkit', async ({
  renderer,
}) => {
  // Packet 48 starts at 1003 ms.
  const fileUri = zeroAudioPackets(generateClip(), 48);
  for (const input of [{ segments: [{ fileUri }] }, createMusicInput(fileUri)]) {
    const silentTimesMs = await listSilentTimesMs(renderer, input);
    expect([1000, 1010, 1020, 1030]).toEqual(expect.arrayContaining(silentTimesMs));
  }
});

test('a second of invalid audio packets fails the export, and names the file', async ({
  renderer,
}) => {
  const fileUri = zeroAudioPackets(generateClip(), 70, 117);
  await expect(renderer.renderProject({ segments: [{ fileUri }] })).rejects.toMatchObject({
    code: 'fileDamaged',
    file: fileUri,
    timeMs: 1472,
  });
});

test('music with a zeroed tail fails the export, and is named', async ({ renderer }) => {
  const song = generateMedia(
    ['-i', generateTone({ seconds: 3 }), ...FAST_START.outputArgs],
    '.m4a',
  );
  const input = createMusicInput(addDefect(song, 'a zeroed tail'));
  const error = await renderer.renderProject(input).catch((cause) => cause);
  expect(describeRenderError(error, await renderer.loadProject(input))).toMatch(
    /^The music is damaged at 0:01\.\d\. Remove it and try again\.$/,
  );
});

test('refuses Ogg FLAC for its format', async ({ renderer: { fileStorage, engineClient } }) => {
  const musicUri = generateMedia(['-i', generateTone(), '-c:a', 'flac'], '.ogg');
  const error = await inspectImportedMusic(fileStorage, engineClient, musicUri).catch(
    (cause) => cause,
  );
  expect(describeImportError('a.ogg', error)).toBe(
    '“a.ogg” uses a format that this device can’t play.',
  );
});

test('refuses music that lacks samples', async ({ renderer: { fileStorage, engineClient } }) => {
  const song = generateMedia(['-i', generateTone(), ...FAST_START.outputArgs], '.m4a');
  const musicUri = addDefect(song, 'a missing tail');
  await expect(inspectImportedMusic(fileStorage, engineClient, musicUri)).rejects.toThrow(
    'truncated',
  );
});

for (const [extension, defect] of [
  ['.flac', 'a missing tail'],
  ['.flac', 'a zeroed tail'],
  ['.wav', 'a missing tail'],
  ['.ogg', 'a missing tail'],
  ['.mp3', 'a missing tail'],
  ['.aac', 'a missing tail'],
]) {
  test(`${extension} music with ${defect} has the length that can be read`, async ({
    renderer: { fileStorage, engineClient },
  }) => {
    const musicUri = addDefect(generateTone({ seconds: 4, extension }), defect);
    const readableMs = decodeAudio(musicUri).length / SAMPLES_PER_MS;
    const durationMs = await inspectImportedMusic(fileStorage, engineClient, musicUri);
    expect(readableMs).toBeLessThan(2500);
    // One FLAC frame, which can be incomplete, lasts 105 ms.
    expect(Math.abs(durationMs - readableMs)).toBeLessThan(110);
  });
}

test('measures a whole FLAC file without reading all of it', async () => {
  const song = generateMedia(['-f', 'lavfi', '-i', 'anoisesrc=d=30:seed=1'], '.flac');
  const fileStorage = createMemoryFileStorage();
  fileStorage.files.set('song', readFileSync(song));
  const reader = await fileStorage.openReader('song');
  let readByteCount = 0;
  fileStorage.openReader = async () => ({
    ...reader,
    readBytes(start, end) {
      readByteCount += end - start;
      return reader.readBytes(start, end);
    },
  });
  expect(await probeAudioDurationMs(fileStorage, 'song')).toBe(30_000);
  expect(readByteCount).toBeLessThan(reader.byteCount / 4);
});

/** Returns a 3 s MP3 file with zeros after its tags. One tag holds the frames of another song. */
function generatePaddedMp3(tagByteCount, paddingByteCount) {
  const song = generateTone({ seconds: 3, extension: '.mp3' });
  return deriveFile(song, ['padded', tagByteCount, paddingByteCount], (bytes) => {
    const offset = bytes.indexOf(0xff);
    const size = [21, 14, 7, 0].map((shift) => (tagByteCount >> shift) & 0x7f);
    return Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.of(...Buffer.from('ID3'), 3, 0, 0, ...size),
      Buffer.alloc(tagByteCount, readFileSync(generateTone({ amplitude: 0, extension: '.mp3' }))),
      Buffer.alloc(paddingByteCount),
      bytes.subarray(offset),
    ]);
  });
}

for (const [tagByteCount, paddingByteCount] of [
  [0, 70_000],
  [3_000_000, 0],
  [3_000_000, 70_000],
]) {
  test(`plays an MP3 file with a tag of ${tagByteCount} bytes and padding of ${paddingByteCount}`, async ({
    renderer,
  }) => {
    const musicUri = generatePaddedMp3(tagByteCount, paddingByteCount);
    const { fileStorage, engineClient } = renderer;
    expect(await inspectImportedMusic(fileStorage, engineClient, musicUri)).toBeCloseTo(3000, -2);
    expect(await listSilentTimesMs(renderer, createMusicInput(musicUri))).toEqual([]);
  });
}

test('refuses an MP3 file with padding past the limit, and names the cause', async ({
  renderer: { fileStorage, engineClient },
}) => {
  const musicUri = generatePaddedMp3(0, 2_200_000);
  const error = await inspectImportedMusic(fileStorage, engineClient, musicUri).catch(
    (cause) => cause,
  );
  expect(describeImportError('Song.mp3', error)).toBe(
    '“Song.mp3” starts with more than 2 MB of data that is not sound.',
  );
});

test('measures a VBR MP3 file that has no header', async ({
  renderer: { fileStorage, engineClient },
}) => {
  const source = "aevalsrc='0.25*random(0)*gt(t,1)':d=25";
  const musicUri = generateMedia(
    ['-f', 'lavfi', '-i', source, '-q:a', '2', '-write_xing', '0'],
    '.mp3',
  );
  expect(await inspectImportedMusic(fileStorage, engineClient, musicUri)).toBeCloseTo(25_050, -2);
});
