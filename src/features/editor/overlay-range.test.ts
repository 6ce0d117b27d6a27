import * as fc from 'fast-check';

import { moveRangeEdge, snapRangeTime } from './overlay-range';

it('keeps 0 <= startMs < endMs <= durationMs in whole ms after any drags', () => {
  const dragArbitrary = fc.tuple(
    fc.constantFrom('startMs', 'endMs'),
    fc.integer({ min: -100_000, max: 1_000_000 }).map((tenths) => tenths / 10),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 500, max: 60_000 }),
      fc.integer({ min: 1, max: 500 }),
      fc.array(dragArbitrary, { minLength: 1 }),
      (durationMs, lengthMs, drags) => {
        let range = { startMs: durationMs - lengthMs, endMs: durationMs };
        for (const [edge, timeMs] of drags) {
          range = moveRangeEdge(range, edge, snapRangeTime(timeMs, 240 / durationMs), durationMs);
          expect(range.startMs).toBeGreaterThanOrEqual(0);
          expect(range.endMs).toBeGreaterThan(range.startMs);
          expect(range.endMs).toBeLessThanOrEqual(durationMs);
          expect(Object.values(range).every(Number.isInteger)).toBe(true);
        }
      },
    ),
    { seed: 7 },
  );
});

it('snaps to whole seconds only where a step is too narrow for a finger', () => {
  expect(snapRangeTime(5120, 240 / 20_000)).toBe(5000);
  expect(snapRangeTime(5220, 240 / 20_000)).toBe(5200);
  expect(snapRangeTime(5120, 240 / 6000)).toBe(5100);
});
