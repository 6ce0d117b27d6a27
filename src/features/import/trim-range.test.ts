import * as fc from 'fast-check';

import { SPEEDS } from '@/domain/speeds';
import { getEffectiveMs } from '@/domain/timeline';

import { getZoomWindow, moveTrim, roundToDragStep, snapTrim, stepTrim } from './trim-range';

const SOURCE = { trimStartMs: 1000, trimEndMs: 2000, sourceDurationMs: 3000, speed: 1 };

it('keeps any sequence of moves inside the source and its zoom window, and above the minimum', () => {
  const move = fc.tuple(
    fc.constantFrom('trimStartMs', 'trimEndMs', 'range'),
    fc.integer({ min: -10_000, max: 40_000 }).map((tenths) => tenths / 10),
  );
  fc.assert(
    fc.property(fc.constantFrom(...SPEEDS), fc.array(move), (speed, moves) => {
      let source = { ...SOURCE, trimEndMs: 3000, speed };
      for (const [target, timeMs] of moves) {
        const previousMs = getEffectiveMs(source);
        source = { ...source, ...moveTrim(source, target, timeMs) };
        const zoomWindow = getZoomWindow(source);
        expect([source.trimStartMs, source.trimEndMs].every(Number.isInteger)).toBe(true);
        const timesMs = [
          0,
          zoomWindow.startMs,
          source.trimStartMs,
          source.trimEndMs,
          zoomWindow.endMs,
          3000,
        ].map(Math.round);
        expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
        expect(getEffectiveMs(source)).toBeGreaterThanOrEqual(500);
        if (target === 'range') expect(getEffectiveMs(source)).toBe(previousMs);
      }
    }),
    { seed: 3000 },
  );
});

it.each([
  ['trimStartMs', 1900, [1500, 2000]],
  ['trimStartMs', 2000, [2000, 3000]],
  ['trimStartMs', 9000, [2500, 3000]],
  ['trimEndMs', 1100, [1000, 1500]],
  ['trimEndMs', 800, [0, 800]],
])('moves %s to %d, past the other edge if it reaches it', (edge, timeMs, expected) => {
  const { trimStartMs, trimEndMs } = moveTrim(SOURCE, edge, timeMs);
  expect([trimStartMs, trimEndMs]).toEqual(expected);
});

it.each([13_000, 80_000, 300_000, 7_200_000])(
  'reaches 3:00 from 1 pt away when 300 pt show %d ms',
  (durationMs) => {
    const msPerPoint = durationMs / 300;
    expect(roundToDragStep(180_000 - msPerPoint, msPerPoint)).toBe(180_000);
  },
);

it('skips the nearest frame when it would leave less than the minimum', () => {
  const source = { ...SOURCE, trimEndMs: 1500 };
  expect(snapTrim(source, 'trimEndMs', [1495, 1535]).trimEndMs).toBe(1535);
});

it('cuts inside a frame that has no boundary nearby', () => {
  expect(snapTrim(SOURCE, 'trimStartMs', []).trimStartMs).toBe(1000);
  expect(stepTrim(SOURCE, 'trimStartMs', -1, [1000]).trimStartMs).toBe(900);
});
