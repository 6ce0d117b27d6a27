import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { decodeAudio, measureRms, sliceSamples } from '../support/inspect-audio';
import { decodeFrames, getDecodeErrors, probeFile, readFrameIndex } from '../support/inspect-video';
import { test } from '../support/render-fixture';

/** Has a beep from 500 to 600 ms of each second. */
function generateBeepSegment(outputArgs = [], extension = '.mp4') {
  const audio = "aevalsrc='0.5*sin(2*PI*880*t)*between(mod(t,1),0.5,0.6)':s=48000:c=2c";
  return generateSegment({ seconds: 3, size: '72x128', audio, outputArgs, extension });
}

function expectBeepsInSync(filePath) {
  const samples = decodeAudio(filePath);
  for (const secondMs of [0, 1000, 2000]) {
    const measureRange = (startMs, endMs) =>
      measureRms(sliceSamples(samples, secondMs + startMs, secondMs + endMs));
    expect(measureRange(525, 575)).toBeGreaterThan(0.3);
    expect(Math.max(measureRange(0, 475), measureRange(625, 975))).toBeLessThan(0.01);
  }
}

test('holds the last B-frame group until a trim that ends inside a long frame', async ({
  renderer,
}) => {
  const fileUri = generateBeepSegment(['-vf', "select='lt(n,30)+gte(n,80)'", '-vsync', 'vfr']);
  const { outputPath, videoMode } = await renderer.renderProject({
    segments: [{ fileUri, trimEndMs: 2500 }],
  });

  expect(videoMode).toBe('copy');
  expect(Number(probeFile(outputPath).video.duration)).toBeCloseTo(2.5);
  expect(decodeFrames(outputPath).map(readFrameIndex)).toEqual([...Array(30).keys()]);
});

for (const [codec, extension, droppedPacketCount] of [
  ['aac', '.mp4', 4],
  ['aac', '.mkv', 14],
  ['libopus', '.mkv', 14],
]) {
  test(`keeps sync after ${droppedPacketCount} dropped ${codec} packets in ${extension} @webkit`, async ({
    renderer,
  }) => {
    const dropFilter = `noise=drop='between(n,50,${49 + droppedPacketCount})'`;
    const fileUri = generateBeepSegment(['-c:a', codec, '-bsf:a', dropFilter], extension);
    expectBeepsInSync((await renderer.renderProject({ segments: [{ fileUri }] })).outputPath);
  });
}

test('exports an avc3 source as avc1', async ({ renderer }) => {
  const fileUri = generateBeepSegment(['-tag:v', 'avc3', '-x264-params', 'repeat-headers=1']);
  const { outputPath } = await renderer.renderProject({ segments: [{ fileUri, trimEndMs: 1000 }] });

  expect(probeFile(outputPath).video.codec_tag_string).toBe('avc1');
  expect(getDecodeErrors(outputPath)).toBe('');
});
