import * as fc from 'fast-check';

import { clampOverlays } from './overlay-mapping';
import { createOverlay, createSegment } from './record-factories';
import { SPEEDS } from './speeds';
import {
  fitSegment,
  getEffectiveMs,
  getOutputStartTimesMs,
  getRemainingCaptureMs,
  sumEffectiveMs,
} from './timeline';

const PROPERTY_OPTIONS = { seed: 60_000, numRuns: 500 };
const speeds = fc.constantFrom(...SPEEDS);
const requests = fc.record({
  speed: speeds,
  trimStartMs: fc.nat(5000),
  lengthMs: fc.oneof(fc.nat(3000), fc.nat(130_000)),
});

function buildSegment({ speed, trimStartMs = 0, lengthMs }, index = 0) {
  return createSegment({
    id: `segment-${index}`,
    fileUri: 'imports/clip.mp4',
    sourceDurationMs: trimStartMs + lengthMs,
    speed,
    trimStartMs,
  });
}

const timelines = fc.array(requests, { maxLength: 130 }).map((entries) =>
  entries.map(buildSegment).reduce((segments, requested) => {
    const { segment } = fitSegment(requested, sumEffectiveMs(segments));
    return segment ? [...segments, segment] : segments;
  }, []),
);

function expectValidTimeline(segments) {
  expect(sumEffectiveMs(segments)).toBeLessThanOrEqual(60_000);
  for (const segment of segments) {
    const { trimEndMs, sourceDurationMs } = segment;
    expect(getEffectiveMs(segment)).toBeGreaterThanOrEqual(500);
    expect(Number.isInteger(trimEndMs) && trimEndMs <= sourceDurationMs).toBe(true);
  }
}

describe('fitSegment', () => {
  it('keeps every timeline within the limits', () => {
    fc.assert(fc.property(timelines, expectValidTimeline), PROPERTY_OPTIONS);
  });

  it('fills a remainder that is a multiple of 4 ms exactly at every speed', () => {
    fc.assert(
      fc.property(speeds, fc.nat(14_875), (speed, quarterTotalMs) => {
        const { outcome, segment } = fitSegment(
          buildSegment({ speed, lengthMs: 250_000 }),
          4 * quarterTotalMs,
        );
        expect([outcome, 4 * quarterTotalMs + getEffectiveMs(segment)]).toEqual([
          'clamped',
          60_000,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [0.5, 250],
    [1, 500],
    [2, 1000],
  ])('needs at speed %d a source time of %i ms', (speed, lengthMs) => {
    expect(fitSegment(buildSegment({ speed, lengthMs }), 0).outcome).toBe('fitted');
    expect(fitSegment(buildSegment({ speed, lengthMs: lengthMs - 1 }), 0).outcome).toBe('tooShort');
  });
});

it('starts each segment where the previous ones end', () => {
  fc.assert(
    fc.property(timelines, (segments) => {
      expect(getOutputStartTimesMs(segments)).toEqual(
        segments.map((_, index) => sumEffectiveMs(segments.slice(0, index))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [58_400, 0.5, 800],
  [0, 2, 120_000],
  [59_500, 1, 500],
  [59_501, 2, 0],
])('leaves, after %i ms at speed %d, %i ms to capture', (totalDurationMs, speed, expectedMs) => {
  expect(getRemainingCaptureMs(totalDurationMs, speed)).toBe(expectedMs);
});

it('clamps an overlay, and removes it only when nothing of its range remains', () => {
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.integer({ min: 1, max: 60 }),
      fc.integer({ min: 1, max: 60 }),
      (startMs, lengthMs, totalMs) => {
        const overlay = createOverlay({
          id: 'overlay',
          kind: 'text',
          startMs,
          endMs: startMs + lengthMs,
        });
        expect(clampOverlays([overlay], totalMs)).toEqual(
          startMs < totalMs ? [{ ...overlay, endMs: Math.min(overlay.endMs, totalMs) }] : [],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
