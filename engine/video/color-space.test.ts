import { convertColorSpace } from './color-space';
import { listPlanes, ReusableBuffer } from './i420';

/** Y, U and V of black, white, red, green and blue, from the equations of BT.601 and BT.709. */
const COLOR_SPACES = [
  ['bt709', false, '16 128 128, 235 128 128, 63 102 240, 173 42 26, 32 240 118'],
  ['bt709', true, '0 128 128, 255 128 128, 54 99 255, 182 30 12, 18 255 116'],
  ['smpte170m', false, '16 128 128, 235 128 128, 81 90 240, 145 54 34, 41 240 110'],
  ['smpte170m', true, '0 128 128, 255 128 128, 76 85 255, 150 44 21, 29 255 107'],
].map(([matrix, fullRange, colors]) => ({
  colorSpace: { matrix, fullRange },
  colors: colors.split(', ').map((color) => color.split(' ').map(Number)),
}));

/** Has one bar of two columns for each colour. */
function createPicture({ colorSpace, colors }) {
  const picture = new ReusableBuffer().getPicture({
    width: 10,
    height: 8,
    rotation: 0,
    colorSpace,
  });
  listPlanes(picture).forEach(({ bytes, width }, planeIndex) =>
    bytes.set(
      bytes.map((_, index) => colors[Math.floor((5 * (index % width)) / width)][planeIndex]),
    ),
  );
  return picture;
}

describe.each(COLOR_SPACES)('from $colorSpace', (from) => {
  it.each(COLOR_SPACES)('converts the primary colours to $colorSpace within 1 of 255', (to) => {
    const picture = createPicture(from);
    convertColorSpace(picture, to.colorSpace);
    const expected = createPicture(to).bytes;
    const errors = picture.bytes.map((sample, index) => Math.abs(sample - expected[index]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
});
