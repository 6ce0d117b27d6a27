import { statSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { obtainSmallerCopy } from '@/render/smaller-copy';
import { generateMedia, runFfmpeg } from '@dev/node/ffmpeg';
import { setRotation } from '@dev/node/rotation';

import { compareFrames, decodeFrames, getDecodeErrors } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const MAX_BYTE_COUNT = 135_000;
/** Of 255. It allows for the loss of encoding at a fifth of the source's bitrate. */
const MAX_FRAME_DIFFERENCE = 6;

function hashAudio(videoPath) {
  return runFfmpeg(['-i', videoPath, '-vn', '-t', '1.8', '-f', 'md5', '-']).toString();
}

test('fits a copy to its limit, with the same frames and sound, at any bitrate error @webkit', async ({
  renderer,
}) => {
  const { fileStorage, rootDirectory } = renderer;
  const sourcePath = generateMedia([
    ...['-f', 'lavfi', '-i', 'testsrc2=s=512x288:r=30,noise=alls=10:allf=t'],
    ...['-f', 'lavfi', '-i', 'anoisesrc=r=48000:a=0.2:seed=1', '-t', '2', '-b:a', '128k'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p', '-g', '30', '-b:v', '2M'],
  ]);
  const original = await renderer.renderProject({
    segments: [{ fileUri: setRotation(sourcePath, 90) }],
  });
  const originalFrames = decodeFrames(original.outputPath);
  const renderPaths = await fileStorage.listFiles('renders');
  const fractions = [];

  function createCopy(maxByteCount, bitrateFactor = 1) {
    const renderAtScaledBitrate = (edit, onProgress, signal, target) =>
      renderer.videoRenderer.render(edit, onProgress, signal, {
        ...target,
        bitrate: bitrateFactor * target.bitrate,
      });
    const { signal } = new AbortController();
    const onProgress = (fraction) => fractions.push(fraction);
    fractions.length = 0;
    return obtainSmallerCopy(
      { fileStorage, videoRenderer: { render: renderAtScaledBitrate } },
      { videoUri: original.outputUri, maxByteCount, onProgress, signal },
    );
  }

  for (const bitrateFactor of [3, 0.4]) {
    const copyUri = await createCopy(MAX_BYTE_COUNT, bitrateFactor);
    const copyPath = path.join(rootDirectory, copyUri);
    expect(statSync(copyPath).size).toBeLessThanOrEqual(MAX_BYTE_COUNT);
    expect(statSync(copyPath).size).toBeGreaterThan(0.8 * MAX_BYTE_COUNT);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(getDecodeErrors(copyPath)).toBe('');
    expect(hashAudio(copyPath)).toBe(hashAudio(original.outputPath));
    const frames = decodeFrames(copyPath);
    expect(frames).toHaveLength(60);
    frames.forEach((frame, index) =>
      expect(compareFrames(frame, originalFrames[index])).toBeLessThan(MAX_FRAME_DIFFERENCE),
    );

    expect(await createCopy(MAX_BYTE_COUNT)).toBe(copyUri);
    expect(fractions).toEqual([]);
    await fileStorage.deleteFile(copyUri);
  }

  expect(await createCopy(statSync(original.outputPath).size)).toBe(original.outputUri);
  await expect(createCopy(20_000)).rejects.toThrow(/maxByteCount \(20000\) must exceed/);
  expect(await fileStorage.listFiles('renders')).toEqual(renderPaths);
});
