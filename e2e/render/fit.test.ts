import { expect } from '@playwright/test';

import { setRotation } from '@dev/node/rotation';

import { generateSegment } from '../support/generate-media';
import { decodeFrames, getPixel } from '../support/inspect-video';
import { test } from '../support/render-fixture';

const FRAME_SIZE = { width: 90, height: 160 };
const SEGMENT_FRAME_COUNT = 15;
/** By the bits of red, green and blue. */
const COLOR_INITIALS = '.bgcrmyw';

/** A landscape picture of six cells: red, green and blue above cyan, magenta and yellow. */
function generateLandscapeSegment() {
  const cells = ['red', 'lime', 'blue', 'cyan', 'magenta', 'yellow'].map(
    (color, index) =>
      `drawbox=x=${(index % 3) * 128}:y=${index < 3 ? 0 : 108}:w=128:h=108:c=${color}:t=fill`,
  );
  return generateSegment({ video: `color=s=384x216:r=30,${cells}`, seconds: 0.5, audio: null });
}

/** Returns one string per row, with the initial of each column's colour, or a dot for black. */
function readColors(frame, columns, rows) {
  const readColor = (x, y) =>
    COLOR_INITIALS[getPixel(frame, x, y).reduce((bits, value) => 2 * bits + (value > 128), 0)];
  return rows.map((y) => columns.map((x) => readColor(x, y)).join('')).join(' ');
}

function getRowContrast(frame, y) {
  const row = Array.from({ length: frame.width }, (_, x) =>
    getPixel(frame, (x + 0.5) / frame.width, y),
  );
  return Math.max(...row.slice(1).map(([, green], x) => Math.abs(green - row[x][1])));
}

test('each segment is exported with its own fit, crop position and rotation @webkit', async ({
  renderer,
}) => {
  const fileUri = generateLandscapeSegment();
  const cases = [
    [{}, '... rgb cmy ...'],
    [{ fit: 'blur' }, 'ggg rgb cmy mmm'],
    [{ fit: 'cover' }, 'ggg ggg mmm mmm'],
    [{ fit: 'cover', cropPosition: 0 }, 'rrr rrr ccc ccc'],
    [{ fit: 'cover', cropPosition: 0.8 }, 'gbb gbb myy myy'],
    [{ rotation: 90 }, 'crr mgg mgg ybb'],
    [{ rotation: 180 }, '... ymc bgr ...'],
    [{ rotation: 270 }, 'byy gmm gmm rcc'],
    [{ rotation: 180, fit: 'cover', cropPosition: 1 }, 'ccc ccc rrr rrr'],
    [{ rotation: 90, fileUri: setRotation(fileUri, 90) }, '... ymc bgr ...'],
  ];
  const { outputPath } = await renderer.renderProject({
    segments: cases.map(([fields]) => ({ fileUri, ...fields })),
  });
  expect(
    decodeFrames(outputPath, FRAME_SIZE).map((frame) =>
      readColors(frame, [0.1, 0.58, 0.9], [0.1, 0.42, 0.58, 0.9]),
    ),
  ).toEqual(cases.flatMap(([, expected]) => Array(SEGMENT_FRAME_COUNT).fill(expected)));
});

test('the blur fit keeps the picture sharp and blurs only its background', async ({ renderer }) => {
  const video = 'color=s=384x216:r=30,drawbox=w=192:c=white:t=fill';
  const fileUri = generateSegment({ video, seconds: 0.5, audio: null });
  const { outputPath } = await renderer.renderProject({ segments: [{ fileUri, fit: 'blur' }] });
  const [frame] = decodeFrames(outputPath, FRAME_SIZE);
  expect(getRowContrast(frame, 0.5)).toBeGreaterThan(200);
  expect(getRowContrast(frame, 0.1)).toBeLessThan(90);
});

test('a source that is taller than the output is cropped vertically', async ({ renderer }) => {
  const video = 'color=c=blue:s=90x320:r=30,drawbox=h=160:c=red:t=fill';
  const fileUri = generateSegment({ video, seconds: 0.5, audio: null });
  for (const [cropPosition, expected] of [
    [0, 'r r'],
    [0.5, 'r b'],
    [1, 'b b'],
  ]) {
    await renderer.loadPreview({ segments: [{ fileUri, fit: 'cover', cropPosition }] });
    expect(readColors(await renderer.capturePreview(0), [0.05], [0.1, 0.9])).toBe(expected);
  }
});

test('the fit applies inside the tiles of a split and the window of a style', async ({
  renderer,
}) => {
  const fileUri = generateLandscapeSegment();
  const left = { fit: 'cover', cropPosition: 0 };
  const lastTile = [
    [0.55, 0.75, 0.95],
    [0.55, 0.71, 0.79, 0.95],
  ];
  const centre = [
    [0.2, 0.5, 0.8],
    [0.25, 0.42, 0.58],
  ];
  for (const [project, fields, positions, expected] of [
    [{ splitId: 'four' }, { cropPosition: 0 }, lastTile, 'ggg ggg mmm mmm'],
    [{ splitId: 'four' }, left, lastTile, 'rrr rrr ccc ccc'],
    [{ splitId: 'four' }, { fit: 'blur' }, lastTile, 'ggg rgb cmy mmm'],
    [{ splitId: 'blur' }, {}, centre, 'ggg rgb cmy'],
    [{ splitId: 'blur' }, left, centre, 'rrr rrr ccc'],
    [{ styleId: 'polaroid' }, { fit: 'blur' }, [centre[0], [0.22, 0.38, 0.5]], 'ggb rgb cmy'],
    [{ styleId: 'polaroid' }, left, [[0.2, 0.5], [0.3]], 'rr'],
  ]) {
    await renderer.loadPreview({ project, segments: [{ fileUri, ...fields }] });
    const frame = await renderer.capturePreview(0, FRAME_SIZE);
    expect.soft(readColors(frame, ...positions), JSON.stringify([project, fields])).toBe(expected);
  }
});
