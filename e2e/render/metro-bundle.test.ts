import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { deserializeAudioPackets } from '@/pipeline/audio-packets';
import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment, generateTone } from '../support/generate-media';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';
import { decodeFrames, getDecodeErrors, readFrameIndex } from '../support/inspect-video';

test('the Metro bundle probes and remuxes in a Hermes-like context', () => {
  const [bundlePath, outputPath, extractPath] = ['bundle.js', 'output.mp4', 'extract.mp3'].map(
    (name) => test.info().outputPath(name),
  );
  execFileSync(
    'npx',
    [
      ...['expo', 'export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'dev/hermes-check/entry.ts', '--bundle-output', bundlePath],
    ],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  // ID3v2.3 stores this title as UTF-16.
  const musicPath = generateMedia(
    ['-i', generateTone(), '-id3v2_version', '3', '-metadata', 'title=Süße 曲'],
    '.mp3',
  );

  const stdout = execFileSync(
    process.execPath,
    [
      '--jitless',
      'dev/hermes-check/run-bundle.mjs',
      bundlePath,
      generateSegment(),
      musicPath,
      outputPath,
    ],
    { stdio: 'pipe' },
  );

  const result = JSON.parse(stdout);
  expect(result).toMatchObject({ videoMode: 'copy', audioMode: 'copy' });
  expect(Math.abs(result.musicDurationMs - 2000)).toBeLessThan(80);
  expect(getDecodeErrors(outputPath)).toBe('');
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 120 }, (_, index) => index % 60),
  );
  const packets = deserializeAudioPackets(Buffer.from(result.musicExtractBase64, 'base64'));
  writeFileSync(extractPath, Buffer.concat(packets.map(({ data }) => data)));
  expect(measureToneAmplitude(sliceSamples(decodeAudio(extractPath), 200, 500), 1000)).toBeCloseTo(
    0.25,
    1,
  );
});
