import { padPicture, reorientPicture, ReusableBuffer } from './i420';

function createPicture(width, height) {
  const picture = new ReusableBuffer().getPicture({ width, height, rotation: 0, colorSpace: {} });
  picture.bytes.set(picture.bytes.map((_, index) => index));
  return picture;
}

it('turns a picture by 180 degrees, also when a plane is not a whole number of words', () => {
  const picture = createPicture(10, 10);
  const expected = [
    [0, 100],
    [100, 125],
    [125, 150],
  ].flatMap((range) => [...picture.bytes.slice(...range).reverse()]);
  expect([...reorientPicture(picture, 180, new ReusableBuffer()).bytes]).toEqual(expected);
});

it.each([8, 10])('pads to a width of %d by repeating the last column and row', (width) => {
  const { bytes } = padPicture(createPicture(8, 8), { width, height: 10 }, new ReusableBuffer());
  const expected = Array.from(
    { length: 10 * width },
    (_, index) => 8 * Math.min(7, Math.floor(index / width)) + Math.min(7, index % width),
  );
  expect([...bytes.subarray(0, 10 * width)]).toEqual(expected);
  expect(bytes.at(-1)).toBe(95);
});
