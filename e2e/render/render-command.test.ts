import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, statSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { decodeFrames, readFrameIndex } from '../support/inspect-video';

/** Runs the script of `npm run render`, without rebuilding the engine that other tests are using. */
function runRenderCommand(input) {
  const [inputPath, outputPath] = ['input.json', 'output.mp4'].map((name) =>
    test.info().outputPath(name),
  );
  copyFileSync(generateSegment({ size: '72x128' }), test.info().outputPath('my clip.MP4'));
  writeFileSync(test.info().outputPath('notes.mp4'), 'This is not a video.');
  // Windows editors write a byte order mark.
  writeFileSync(inputPath, `\uFEFF${JSON.stringify(input)}`);
  const result = spawnSync(
    process.execPath,
    ['-r', 'tsx/cjs', 'dev/node/render-command.ts', inputPath, outputPath],
    {
      encoding: 'utf8',
    },
  );
  return { ...result, outputPath };
}

test('renders paths relative to the input, and prints the modes last', () => {
  const { status, stdout, outputPath } = runRenderCommand({
    segments: [{ fileUri: 'my clip.MP4', speed: 'slow', interpolation: false, trimStartMs: 1500 }],
  });
  expect(status).toBe(0);
  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual({
    videoMode: 'transcode',
    audioMode: 'transcode',
    encodedFrameCount: 30,
    elapsedMs: expect.any(Number),
  });
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual(
    Array.from({ length: 30 }, (_, index) => 45 + (index >> 1)),
  );
});

test('keeps the output within maxByteCount @slow', () => {
  const fileUri = generateSegment({
    seconds: 1,
    video: 'testsrc2=s=144x256:r=30',
    outputArgs: ['-qp', '1'],
  });
  const maxByteCount = Math.round(statSync(fileUri).size / 2);
  const { stdout, outputPath } = runRenderCommand({ maxByteCount, segments: [{ fileUri }] });
  expect(stdout).toContain('"videoMode":"transcode","audioMode":"copy","encodedFrameCount":30');
  expect(statSync(outputPath).size).toBeLessThanOrEqual(maxByteCount);
  expect(decodeFrames(outputPath)).toHaveLength(30);
});

for (const [segment, expectedMessage] of [
  [{ fileUri: 'absent.mp4' }, /absent\.mp4: fileMissing/],
  [{ fileUri: 'notes.mp4' }, /notes\.mp4: fileDamaged/],
  [{ fileUri: 'my clip.MP4', speed: 'turbo' }, /input\.json[^]*segments\[0\]\.speed/],
]) {
  test(`fails with the cause and no output for ${JSON.stringify(segment)}`, () => {
    const { status, stderr, outputPath } = runRenderCommand({ segments: [segment] });
    expect(status).toBe(1);
    expect(stderr).toMatch(expectedMessage);
    expect(existsSync(outputPath)).toBe(false);
  });
}
