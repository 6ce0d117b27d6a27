import * as fc from 'fast-check';

import { blendImage } from './blend-image';
import { ReusableBuffer } from './i420';
import { convertRgbaToI420 } from './rgba-to-i420';

const PICTURE_SIZE = { width: 14, height: 10 };
const IMAGE_SIZE = { width: 10, height: 4 };
const ORIGIN = { x: 2, y: 4 };

function createImage(size, colors, isBgra = false) {
  const bytes = colors.flatMap(([red, green, blue, alpha = 255]) =>
    isBgra ? [blue, green, red, alpha] : [red, green, blue, alpha],
  );
  return { ...size, isBgra, pixels: new Int32Array(Uint8ClampedArray.from(bytes).buffer) };
}

function createPicture(colorSpace, getColor) {
  const { width, height } = PICTURE_SIZE;
  const picture = new ReusableBuffer().getPicture({ width, height, rotation: 0, colorSpace });
  const colors = Array.from({ length: width * height }, (_, index) =>
    getColor(index % width, Math.floor(index / width)),
  );
  convertRgbaToI420(createImage(PICTURE_SIZE, colors), picture);
  return picture;
}

it('equals blending in RGB, for each layout and colour space', () => {
  const level = fc.nat(255);
  const color = fc.tuple(level, level, level);
  const createArray = (item, length) => fc.array(item, { minLength: length, maxLength: length });
  const inputs = fc.record({
    background: color,
    colors: createArray(fc.tuple(level, level, level, level), 40),
    /** For each square of 2x2 pixels; null keeps the alphas of its pixels. */
    squareAlphas: createArray(fc.constantFrom(0, 255, null), 10),
    colorSpace: fc.record({
      matrix: fc.constantFrom('bt709', 'smpte170m'),
      fullRange: fc.boolean(),
    }),
    isBgra: fc.boolean(),
    isPremultiplied: fc.boolean(),
  });
  fc.assert(
    fc.property(inputs, ({ background, colorSpace, isBgra, isPremultiplied, ...input }) => {
      const colors = input.colors.map(([red, green, blue, alpha], index) => {
        const squareIndex = 5 * Math.floor(index / 20) + ((index % 10) >> 1);
        return { levels: [red, green, blue], alpha: input.squareAlphas[squareIndex] ?? alpha };
      });
      const blendColor = ({ levels, alpha }, below) =>
        levels.map((value, index) => (value * alpha + below[index] * (255 - alpha)) / 255);
      const expected = createPicture(colorSpace, (x, y) => {
        const [column, row] = [x - ORIGIN.x, y - ORIGIN.y];
        const top =
          column >= 0 && column < IMAGE_SIZE.width && colors[row * IMAGE_SIZE.width + column];
        return top ? blendColor(top, background) : background;
      });

      const storedColors = colors.map((top) => [
        ...(isPremultiplied ? blendColor(top, [0, 0, 0]) : top.levels),
        top.alpha,
      ]);
      const picture = createPicture(colorSpace, () => background);
      blendImage(
        { ...createImage(IMAGE_SIZE, storedColors, isBgra), isPremultiplied },
        picture,
        ORIGIN,
      );
      const errors = picture.bytes.map((sample, index) => Math.abs(sample - expected.bytes[index]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('changes no sample below a transparent image', () => {
  const picture = createPicture({ matrix: 'bt709', fullRange: false }, (x, y) => [
    18 * x,
    25 * y,
    99,
  ]);
  const expected = picture.bytes.slice();
  const image = createImage(IMAGE_SIZE, Array(40).fill([255, 0, 0, 0]));
  blendImage({ ...image, isPremultiplied: false }, picture, ORIGIN);
  expect(picture.bytes).toEqual(expected);
});
