import * as fc from 'fast-check';

import { SPEEDS } from '@/domain/speeds';
import { getEffectiveMs } from '@/domain/timeline';

import { shiftTrim, snapTrim, stepTrim } from './trim-range';

const SOURCE = { trimStartMs: 1000, trimEndMs: 2000, sourceDurationMs: 3000, speed: 1 };

it('keeps any sequence of shifts inside the source and above the minimum', () => {
  const shift = fc.tuple(
    fc.constantFrom('trimStartMs', 'trimEndMs', 'range'),
    fc.integer({ min: -40_000, max: 40_000 }).map((tenths) => tenths / 10),
  );
  fc.assert(
    fc.property(fc.constantFrom(...SPEEDS), fc.array(shift), (speed, shifts) => {
      let source = { ...SOURCE, trimEndMs: 3000, speed };
      for (const [target, deltaMs] of shifts) {
        const previousMs = getEffectiveMs(source);
        source = { ...source, ...shiftTrim(source, target, deltaMs) };
        expect([source.trimStartMs, source.trimEndMs].every(Number.isInteger)).toBe(true);
        expect(source.trimStartMs).toBeGreaterThanOrEqual(0);
        expect(source.trimEndMs).toBeLessThanOrEqual(3000);
        expect(getEffectiveMs(source)).toBeGreaterThanOrEqual(500);
        if (target === 'range') expect(getEffectiveMs(source)).toBe(previousMs);
      }
    }),
  );
});

it('skips the nearest frame when it would leave less than the minimum', () => {
  const source = { ...SOURCE, trimEndMs: 1500 };
  expect(snapTrim(source, 'trimEndMs', [1495, 1535]).trimEndMs).toBe(1535);
});

it('cuts inside a frame that has no boundary nearby', () => {
  expect(snapTrim(SOURCE, 'trimStartMs', []).trimStartMs).toBe(1000);
  expect(stepTrim(SOURCE, 'trimStartMs', -1, [1000]).trimStartMs).toBe(900);
});
