import { applyColorTable, createColorLattice, readColorTable } from './color-table';
import { ReusableBuffer } from './i420';

const COLOR_SPACE = { matrix: 'bt709', fullRange: false };
const clampChroma = (value) => Math.min(240, Math.max(16, value));

/** Replaces the colour of each 2x2 square with the result of `mapColor`. */
function mapSquares(picture, mapColor) {
  const { bytes, width, height } = picture;
  const pixelCount = width * height;
  for (let index = 0; index < pixelCount / 4; index++) {
    const corner = 4 * index - 2 * (index % (width / 2));
    const [uIndex, vIndex] = [pixelCount + index, 1.25 * pixelCount + index];
    const [y, u, v] = mapColor(bytes[corner], bytes[uIndex], bytes[vIndex], index).map(Math.round);
    for (const offset of [0, 1, width, width + 1]) bytes[corner + offset] = y;
    bytes[uIndex] = u;
    bytes[vIndex] = v;
  }
  return picture;
}

function createPicture(width = 64) {
  const format = { width, height: 256, rotation: 0, colorSpace: COLOR_SPACE };
  return mapSquares(new ReusableBuffer().getPicture(format), (y, u, v, index) => {
    const hash = Math.imul(index, 0x9e3779b1);
    return [hash >>> 24, (hash >> 16) & 0xff, (hash >> 8) & 0xff];
  });
}

it.each([
  ['grey', 0, (y) => [y, 128, 128]],
  [
    'a linear function with negative slopes',
    1,
    (y, u, v) => [20 + 0.7 * y + 0.1 * v, 200 - 0.6 * u + 0.1 * y, 90 + 0.5 * v - 0.2 * u],
  ],
  ['a tint that rises steeply with luma', 1, (y) => [y, 16 + 0.85 * y, 128]],
  ['a clipped function', 3, (y, u, v) => [255 - y, clampChroma(u + 30), clampChroma(v - 30)]],
])('maps colours to %s within %d of 255', (name, maxError, mapColor) => {
  const picture = createPicture();
  applyColorTable(picture, readColorTable(mapSquares(createColorLattice(COLOR_SPACE), mapColor)));
  const expected = mapSquares(createPicture(), mapColor).bytes;
  const errors = picture.bytes.map((value, index) => Math.abs(value - expected[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(maxError);
});

it('maps each luma of a square by itself', () => {
  const picture = createPicture();
  picture.bytes.set([10, 20, 30, 40]);
  picture.bytes.set([50, 60, 70, 80], picture.width);
  const lattice = mapSquares(createColorLattice(COLOR_SPACE), (y) => [255 - y, 128, 128]);
  applyColorTable(picture, readColorTable(lattice));
  const getRow = (y) => [...picture.bytes.subarray(y * picture.width, y * picture.width + 4)];
  expect([...getRow(0), ...getRow(1)]).toEqual([245, 235, 225, 215, 205, 195, 185, 175]);
});

it('rejects a width that is not a multiple of 4', () => {
  expect(() => applyColorTable(createPicture(62), new DataView(new ArrayBuffer(0)))).toThrow(
    'picture.width (62)',
  );
});
