import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { decodeFrames, getPixel, probeFile } from '../support/inspect-video';
import { test } from '../support/render-fixture';

/** Of 255, in any channel. A wrong matrix or range shifts red or green by 15 or more. */
const MAX_CHANNEL_ERROR = 4;
const CAPTION = { kind: 'text', text: 'i', x: 0.1, scale: 0.3 };
/** Overlays that give a clip of 500 ms each video mode. */
const MODE_OVERLAYS = {
  copy: [],
  mixed: [{ ...CAPTION, startMs: 300, endMs: 400 }],
  transcode: [CAPTION],
};
const COLOR_FORMATS = [
  { matrix: 'bt709', range: 'tv' },
  { matrix: 'bt709', range: 'pc' },
  { matrix: 'smpte170m', range: 'tv' },
  { matrix: 'smpte170m', range: 'pc' },
];
const BAR_COLORS = [
  'BFBFBF',
  'BFBF00',
  '00BFBF',
  '00BF00',
  'BF00BF',
  'BF0000',
  '0000BF',
  '101010',
  '606060',
  'F0F0F0',
];

function generateColorBars({ matrix, range, primaries = 'bt709' }) {
  const bars = BAR_COLORS.map(
    (color, index) => `drawbox=y=${128 * index}:h=128:c=0x${color}:t=fill`,
  );
  return generateSegment({
    seconds: 0.5,
    video: `color=s=720x1280:r=30,format=rgb24,${bars},scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`,
    outputArgs: [
      '-colorspace',
      matrix,
      '-color_range',
      range,
      '-color_primaries',
      primaries,
      '-color_trc',
      'bt709',
    ],
  });
}

function readBarColors(filePath) {
  return decodeFrames(filePath).flatMap((frame) =>
    BAR_COLORS.flatMap((_, index) => getPixel(frame, 0.5, (index + 0.5) / BAR_COLORS.length)),
  );
}

function expectSourceColors(outputPath, sourcePaths) {
  const expectedValues = sourcePaths.flatMap(readBarColors);
  const errors = readBarColors(outputPath).map((value, index) =>
    Math.abs(value - expectedValues[index]),
  );
  expect(errors).toHaveLength(expectedValues.length);
  expect(errors.filter((error) => error > MAX_CHANNEL_ERROR)).toEqual([]);
}

for (const format of COLOR_FORMATS) {
  test(`drawn, undrawn and converted frames make no colour step in ${format.matrix} ${format.range} @webkit @slow`, async ({
    renderer,
  }) => {
    const otherFormat = COLOR_FORMATS.at(-1 - COLOR_FORMATS.indexOf(format));
    const sourcePaths = [format, format, otherFormat].map(generateColorBars);
    const result = await renderer.renderProject({
      segments: sourcePaths.map((fileUri) => ({ fileUri })),
      overlays: MODE_OVERLAYS.mixed,
    });

    expect(result.videoMode).toBe('mixed');
    expect(probeFile(result.outputPath).video).toMatchObject({
      color_range: format.range,
      color_space: format.matrix,
    });
    expectSourceColors(result.outputPath, sourcePaths);
  });
}

for (const videoMode of ['mixed', 'transcode']) {
  test(`the PAL primaries of some Android cameras change no colour in video mode ${videoMode} @webkit`, async ({
    renderer,
  }) => {
    const fileUri = generateColorBars({ matrix: 'smpte170m', range: 'pc', primaries: 'bt470bg' });
    const result = await renderer.renderProject({
      segments: [{ fileUri }, { fileUri }],
      overlays: MODE_OVERLAYS[videoMode],
    });

    expect(result.videoMode).toBe(videoMode);
    expect(probeFile(result.outputPath).video.color_primaries).toBe(
      videoMode === 'mixed' ? 'bt470bg' : 'bt709',
    );
    expectSourceColors(result.outputPath, [fileUri, fileUri]);
  });
}

test('a fully encoded file is limited-range BT.709 with the colours of its sources @webkit', async ({
  renderer,
}) => {
  const sourcePaths = COLOR_FORMATS.map(generateColorBars);
  const result = await renderer.renderProject({
    segments: sourcePaths.map((fileUri) => ({ fileUri })),
    overlays: MODE_OVERLAYS.transcode,
  });

  expect(result.videoMode).toBe('transcode');
  expect(probeFile(result.outputPath).video).toMatchObject({
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'bt709',
  });
  expectSourceColors(result.outputPath, sourcePaths);
});

for (const [videoMode, overlays] of Object.entries(MODE_OVERLAYS)) {
  test(`the file is a plain, current MP4 in video mode ${videoMode} @webkit`, async ({
    renderer,
  }) => {
    const tags = [
      'location=+48.8577+002.2950/',
      'make=PrivateMake',
      'title=PrivateTitle',
      'creation_time=2019-05-01T10:00:00Z',
    ];
    const outputArgs = [
      ...tags.flatMap((tag) => ['-metadata', tag]),
      '-metadata:s',
      'handler_name=PrivateHandler',
    ];
    const fileUri = generateSegment({
      seconds: 0.5,
      size: '720x1280',
      outputArgs,
      extension: '.mov',
    });
    const result = await renderer.renderProject({ segments: [{ fileUri }], overlays });

    expect(result.videoMode).toBe(videoMode);
    expect(path.basename(result.outputPath)).toMatch(/^Takelet-\d{4}-\d\d-\d\d-\d{6}\.mp4$/);
    const { streams, format } = probeFile(result.outputPath);
    expect(streams).toMatchObject([
      {
        codec_tag_string: 'avc1',
        pix_fmt: expect.stringMatching(/^yuvj?420p$/),
        start_time: '0.000000',
      },
      { codec_tag_string: 'mp4a', profile: 'LC', start_time: '0.000000' },
    ]);
    expect(Math.abs(Date.now() - Date.parse(format.tags.creation_time))).toBeLessThan(60_000);
    const bytes = readFileSync(result.outputPath);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    expect(bytes.toString('latin1')).not.toMatch(/Private|48\.8577/);
  });
}

for (const [size, width] of [
  ['720x1280', 720],
  ['1280x720', 1080],
]) {
  test(`a ${size} source is transcoded ${width} pixels wide`, async ({ renderer }) => {
    const fileUri = generateSegment({ seconds: 0.6, size });
    const { outputPath } = await renderer.renderProject({
      segments: [{ fileUri, trimStartMs: 100 }],
    });
    expect(probeFile(outputPath).video).toMatchObject({
      width,
      height: (width * 16) / 9,
      avg_frame_rate: '30/1',
    });
  });
}
