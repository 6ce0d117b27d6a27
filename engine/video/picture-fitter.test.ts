import * as fc from 'fast-check';

import { DEFAULT_APPEARANCE } from '@/domain/record-factories';

import { listPlanes, reorientPicture, ReusableBuffer } from './i420';
import { PictureFitter } from './picture-fitter';
import { getCropAnchor } from '../effects/fit';
import { createRect, fitRect, rotateSize } from '../effects/geometry';

const UPRIGHT = { rotation: 0, colorSpace: { matrix: 'bt709', fullRange: false } };
const OUTPUT = { ...UPRIGHT, width: 36, height: 64 };

/** `getSample` gets the sample's centre as fractions of the picture. */
function createPicture(width, height, getSample) {
  const picture = new ReusableBuffer().getPicture({ ...UPRIGHT, width, height });
  listPlanes(picture).forEach((plane, planeIndex) =>
    plane.bytes.forEach((_, index) => {
      const [x, y] = [index % plane.width, Math.floor(index / plane.width)];
      const sample = getSample((x + 0.5) / plane.width, (y + 0.5) / plane.height, planeIndex);
      plane.bytes[index] = Math.round(sample);
    }),
  );
  return picture;
}

function isEdge(index, { width, height }) {
  return [0, width - 1].includes(index % width) || index < width || index >= width * (height - 1);
}

const getRampSample = (x, y, planeIndex) =>
  [20 + 150 * x + 60 * y, 200 - 50 * y, 90 + 50 * x][planeIndex];

it('shows the fitted part of a ramp, for any size and any three rotations', () => {
  const side = fc.integer({ min: 16, max: 200 }).map((length) => 2 * length);
  const rotations = fc.array(fc.constantFrom(0, 90, 180, 270), { minLength: 3, maxLength: 3 });
  const fits = fc.record({
    fit: fc.constantFrom('contain', 'cover'),
    cropPosition: fc.constantFrom(0, 0.3, 1),
  });
  fc.assert(
    fc.property(side, side, rotations, fits, (width, height, [stored, added, output], fields) => {
      const upright = createPicture(width, height, getRampSample);
      const source = reorientPicture(upright, (stored + added) % 360, new ReusableBuffer());
      const appearance = { ...DEFAULT_APPEARANCE, ...fields, rotation: added };
      const format = { ...OUTPUT, ...rotateSize(OUTPUT, output), rotation: output };
      const content = new PictureFitter().fitPicture(
        { ...source, rotation: stored },
        appearance,
        format,
      );
      expect(content.rotation).toBe(output);

      const result = reorientPicture(content, 0, new ReusableBuffer());
      const isCover = fields.fit === 'cover';
      const expectedSize = isCover ? OUTPUT : fitRect(upright, OUTPUT);
      for (const axis of ['width', 'height']) {
        expect(Math.abs(result[axis] - Math.max(8, expectedSize[axis]))).toBeLessThanOrEqual(2);
      }
      const crop = isCover
        ? fitRect(OUTPUT, upright, getCropAnchor(appearance, upright))
        : createRect(upright);
      const expected = createPicture(result.width, result.height, (x, y, planeIndex) =>
        getRampSample(
          (crop.x + x * crop.width) / width,
          (crop.y + y * crop.height) / height,
          planeIndex,
        ),
      );
      const errors = result.bytes.map((sample, index) => Math.abs(sample - expected.bytes[index]));
      // Halving an odd length drops its last sample, which moves only the edge.
      const edges = listPlanes(result).flatMap(({ bytes, ...size }) =>
        [...bytes.keys()].map((index) => isEdge(index, size)),
      );
      expect(Math.max(...errors.filter((_, index) => !edges[index]))).toBeLessThanOrEqual(2);
      expect(Math.max(...errors)).toBeLessThanOrEqual(2 + 150 / result.width + 60 / result.height);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it.each([2, 3, 4, 5, 8])('averages fine stripes when it reduces by %d', (factor) => {
  const [width, height] = [factor * OUTPUT.width, factor * OUTPUT.height];
  const source = createPicture(width, height, (x) => 200 * (Math.floor(x * width) % 2));
  const content = new PictureFitter().fitPicture(source, DEFAULT_APPEARANCE, OUTPUT);
  expect(new Set(listPlanes(content)[0].bytes)).toEqual(new Set([100]));
});

it("leaves the samples of a picture in the output's size as they are", () => {
  const source = createPicture(OUTPUT.width, OUTPUT.height, (x, y) => (1e5 * x * y) % 256);
  const expected = source.bytes.slice();
  const appearance = { ...DEFAULT_APPEARANCE, fit: 'cover' };
  expect(new PictureFitter().fitPicture(source, appearance, OUTPUT).bytes).toEqual(expected);
});

it.each([
  [36, 20],
  [12, 64],
])('centres content of %dx%d on black, also after the bars were drawn on', (width, height) => {
  const fitter = new PictureFitter();
  const content = createPicture(width, height, () => 200);
  fitter.addBars(content, OUTPUT).bytes.fill(77);
  const expected = createPicture(OUTPUT.width, OUTPUT.height, (x, y, planeIndex) => {
    const isInside =
      Math.abs(2 * x - 1) * OUTPUT.width < width && Math.abs(2 * y - 1) * OUTPUT.height < height;
    return isInside ? 200 : [16, 128, 128][planeIndex];
  });
  expect(fitter.addBars(content, OUTPUT)).toEqual(expected);
});
