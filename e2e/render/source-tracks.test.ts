import { expect } from '@playwright/test';

import { inspectImportedVideo } from '@/render/inspect-import';
import { probeVideo } from '@/render/probe';
import { generateMedia } from '@dev/node/ffmpeg';
import { setRotation } from '@dev/node/rotation';

import { generateSegment, generateTone } from '../support/generate-media';
import { deriveFile } from '../support/generate-sources';
import { decodeAudio, measureToneAmplitude, sliceSamples } from '../support/inspect-audio';
import { decodeFrames, getPixel, readFrameIndex } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const TONES_HZ = [440, 1000];

function generateClip(options) {
  return generateSegment({ seconds: 0.5, size: '72x128', ...options });
}

/** Returns a clip with one audio track for each of `TONES_HZ`. */
function generateAudioTracks({ codec = 'aac', dispositions = ['default', 'default'], extension }) {
  return generateMedia(
    [
      ...['-i', generateClip(), '-i', generateTone({ seconds: 0.5 }), '-map', '0', '-map', '1'],
      ...['-c:v', 'copy', '-c:a:0', codec, '-c:a:1', 'aac'],
      ...dispositions.flatMap((disposition, index) => [`-disposition:a:${index}`, disposition]),
    ],
    extension,
  );
}

async function renderTones(renderer, segment) {
  const { outputPath } = await renderer.renderProject({ segments: [segment] });
  const samples = sliceSamples(decodeAudio(outputPath), 100, 400);
  return TONES_HZ.filter((toneHz) => measureToneAmplitude(samples, toneHz) > 0.2);
}

const AUDIO_TRACKS = {
  'both enabled tracks': [{}, TONES_HZ],
  'only the enabled track': [{ dispositions: ['0', 'default'] }, [1000]],
  'one track of a Matroska file': [{ extension: '.mkv' }, [440]],
  'the enabled track that decodes': [{ codec: 'mp2' }, [1000]],
  'AAC rather than AC-3': [{ codec: 'ac3' }, [1000]],
  'a disabled track when the enabled one has an unknown codec': [
    { codec: 'alac', dispositions: ['default', '0'], extension: '.mov' },
    [1000],
  ],
};
for (const [name, [options, expectedTonesHz]] of Object.entries(AUDIO_TRACKS)) {
  test(`plays ${name}`, async ({ renderer }) => {
    const fileUri = generateAudioTracks(options);
    expect(await renderTones(renderer, { fileUri })).toEqual(expectedTonesHz);
  });
}

test('plays the first of two enabled tracks in one alternate group', async ({ renderer }) => {
  const fileUri = deriveFile(generateAudioTracks({}), 'alternate group 1', (bytes) => {
    bytes.writeUInt16BE(1, bytes.lastIndexOf('tkhd') + 38);
    return bytes;
  });
  expect(await renderTones(renderer, { fileUri })).toEqual([440]);
});

test('a clip whose sound does not decode exports with isAudioOmitted', async ({ renderer }) => {
  for (const codec of ['ac3', 'alac']) {
    const fileUri = generateClip({ outputArgs: ['-c:a', codec], extension: '.mov' });
    expect(
      await inspectImportedVideo(renderer.fileStorage, renderer.engineClient, fileUri),
    ).toMatchObject({ durationMs: 500, audioError: { code: 'unsupportedCodec', file: fileUri } });
    expect(await renderTones(renderer, { fileUri, isAudioOmitted: true })).toEqual([]);
  }
});

const OTHER_VIDEO_TRACKS = {
  'a JPEG cover picture': ['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p', '-frames:v', '1'],
  'an H.264 cover picture': ['-frames:v', '1'],
  'an unknown codec': ['-c:v', 'mpeg4'],
  'a codec without a decoder': ['-c:v', 'prores', '-pix_fmt', 'yuv422p10le'],
  'a codec that only some devices decode': ['-c:v', 'libx265', '-x265-params', 'log-level=none'],
  'a profile that only some devices decode': ['-pix_fmt', 'yuv444p'],
};
test('measures and shows the video track that moves and decodes @slow', async ({ renderer }) => {
  for (const [name, outputArgs] of Object.entries(OTHER_VIDEO_TRACKS)) {
    const options = {
      seconds: 1,
      video: 'testsrc2=s=144x256:r=30',
      audio: null,
      outputArgs,
      extension: '.mov',
    };
    const fileUri = generateMedia(
      [
        ...['-i', generateClip(options), '-i', generateClip(), '-map', '0', '-map', '1'],
        ...['-c', 'copy', '-disposition:v:1', '0'],
      ],
      '.mov',
    );
    expect(await probeVideo(renderer.fileStorage, fileUri), name).toMatchObject({
      durationMs: 500,
      width: 72,
      height: 128,
    });
    const input = { segments: [{ fileUri }] };
    const { outputPath } = await renderer.renderProject(input);
    expect(decodeFrames(outputPath).map(readFrameIndex), name).toEqual([...Array(15).keys()]);
    await renderer.loadPreview(input);
    expect(readFrameIndex(await renderer.capturePreview(300)), name).toBe(9);
  }
});

for (const [size, matrix] of [
  ['640x360', 'bt601'],
  ['1280x720', 'bt709'],
]) {
  test(`shows and encodes untagged ${size} video as ${matrix} @webkit`, async ({ renderer }) => {
    const video = `color=c=0x1eb428:s=${size}:r=2,format=rgb24,scale=out_color_matrix=${matrix},format=yuv420p`;
    const input = {
      segments: [{ fileUri: setRotation(generateClip({ video, audio: null }), 90) }],
      overlays: [{ kind: 'text', text: 'Hi' }],
    };
    const { outputPath } = await renderer.renderProject(input);
    await renderer.loadPreview(input);
    for (const frame of [decodeFrames(outputPath)[0], await renderer.capturePreview(0)]) {
      const color = getPixel(frame, 0.5, 0.9);
      const errors = [30, 180, 40].map((value, index) => Math.abs(color[index] - value));
      expect(Math.max(...errors), `color ${color}`).toBeLessThanOrEqual(6);
    }
  });
}
