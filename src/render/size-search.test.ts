import * as fc from 'fast-check';

import { getNextTarget } from './size-search';

const FULL_HD = { width: 1080, height: 1920 };

/** `getBitrate` is the encoder: it returns the bitrate that a target really gives. */
function searchSize(source, budgetBitrate, getBitrate) {
  const attempts = [];
  for (let target; (target = getNextTarget(source, budgetBitrate, attempts));) {
    expect(
      attempts.push({ target, fillFraction: getBitrate(target) / budgetBitrate }),
    ).toBeLessThan(12);
  }
  const fitting = attempts.filter(({ fillFraction }) => fillFraction <= 1);
  const [best] = fitting.sort((first, second) => second.fillFraction - first.fillFraction);
  return { best, attemptCount: attempts.length };
}

it.each([
  [FULL_HD, 2_200_000, 1280],
  [FULL_HD, 1_130_000, 1024],
  [FULL_HD, 6_000_000, 1920],
  [{ width: 360, height: 640 }, 2_200_000, 640],
])('encodes %j at %i bit/s once, %i high, with an exact encoder', (source, budget, height) => {
  expect(searchSize(source, budget, ({ bitrate }) => bitrate)).toMatchObject({
    best: { target: { height } },
    attemptCount: 1,
  });
});

it.each([0.3, 0.7, 1.1, 2, 5])(
  'fills the budget in two attempts at %d times the bitrate',
  (factor) => {
    const { best, attemptCount } = searchSize(
      FULL_HD,
      2_200_000,
      ({ bitrate }) => factor * bitrate,
    );
    expect(attemptCount).toBe(2);
    expect(best.fillFraction).toBeGreaterThan(0.95);
    expect(best.target.height).toBeGreaterThanOrEqual(1280);
  },
);

it('keeps the full size of a picture that needs few bits', () => {
  const { best } = searchSize(FULL_HD, 1_130_000, ({ width, height }) => (width * height) / 10);
  expect(best.target).toMatchObject(FULL_HD);
});

it('fits whenever the smallest picture can, with any bias, response and quantiser limit', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const encoders = fc.record({
    budget: fc.integer({ min: 500_000, max: 8_000_000 }),
    bias: createRange(0.3, 4),
    exponent: createRange(0.5, 1.2),
    minBitratePerPixel: createRange(0.1, 8),
  });
  const property = fc.property(encoders, ({ budget, bias, exponent, minBitratePerPixel }) => {
    const { best } = searchSize(FULL_HD, budget, ({ width, height, bitrate }) =>
      Math.max(minBitratePerPixel * width * height, bias * budget * (bitrate / budget) ** exponent),
    );
    expect(best).toBeDefined();
  });
  fc.assert(property, { seed: 17, numRuns: 500 });
});

it('shrinks the picture for an encoder that ignores its bitrate, and ends if nothing fits', () => {
  const { best } = searchSize(FULL_HD, 2_200_000, ({ width, height }) => 5 * width * height);
  expect(best.target).toMatchObject({ width: 432, height: 768 });
  expect(searchSize(FULL_HD, 2_200_000, () => 3_000_000).best).toBeUndefined();
});
