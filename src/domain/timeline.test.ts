import * as fc from 'fast-check';

import { createOverlay, createSegment } from './record-factories';
import {
  clampOverlays,
  fitChangedSegment,
  fitSegment,
  getOutputStartTimesMs,
  getRemainingCaptureMs,
  SPEED_FACTORS,
  sumEffectiveMs,
} from './timeline';

const PROPERTY_OPTIONS = { seed: 60_000, numRuns: 500 };
const speeds = fc.constantFrom('slow', 'medium', 'fast');
const requests = fc.record({
  speed: speeds,
  trimStartMs: fc.nat(5000),
  lengthMs: fc.oneof(fc.nat(3000), fc.nat(130_000)),
});

function buildSegment({ speed, trimStartMs = 0, lengthMs }, index = 0) {
  return createSegment({
    id: `segment-${index}`,
    projectId: 'project',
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
  for (const { effectiveMs, trimStartMs, trimEndMs, sourceDurationMs, speed } of segments) {
    expect(effectiveMs).toBeGreaterThanOrEqual(500);
    expect(effectiveMs).toBe(Math.floor((trimEndMs - trimStartMs) / SPEED_FACTORS[speed]));
    expect(Number.isInteger(trimEndMs) && trimEndMs <= sourceDurationMs).toBe(true);
  }
}

describe('fitSegment', () => {
  it('keeps every timeline within the limits', () => {
    fc.assert(fc.property(timelines, expectValidTimeline), PROPERTY_OPTIONS);
  });

  it('fills an even remainder exactly at every speed', () => {
    fc.assert(
      fc.property(speeds, fc.nat(29_750), (speed, halfTotalMs) => {
        const { outcome, segment } = fitSegment(
          buildSegment({ speed, lengthMs: 125_000 }),
          2 * halfTotalMs,
        );
        expect([outcome, 2 * halfTotalMs + segment.effectiveMs]).toEqual(['clamped', 60_000]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['slow', 250],
    ['medium', 500],
    ['fast', 1000],
  ])('needs %s source time of %i ms', (speed, lengthMs) => {
    expect(fitSegment(buildSegment({ speed, lengthMs }), 0).outcome).toBe('fitted');
    expect(fitSegment(buildSegment({ speed, lengthMs: lengthMs - 1 }), 0).outcome).toBe('tooShort');
  });
});

it('restores the trim when a speed change is reverted', () => {
  fc.assert(
    fc.property(timelines, fc.nat(), speeds, (segments, selector, speed) => {
      fc.pre(segments.length > 0);
      const original = segments[selector % segments.length];
      const changed = fitChangedSegment(segments, { ...original, speed }).segment ?? original;
      const changedSegments = segments.map((segment) => (segment === original ? changed : segment));
      expectValidTimeline(changedSegments);
      expect(
        fitChangedSegment(changedSegments, { ...changed, speed: original.speed }).segment,
      ).toEqual(original);
    }),
    PROPERTY_OPTIONS,
  );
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
  [58_400, 'slow', 800],
  [0, 'fast', 120_000],
  [59_500, 'medium', 500],
  [59_501, 'fast', 0],
])('leaves, after %i ms at %s speed, %i ms to capture', (totalDurationMs, speed, expectedMs) => {
  expect(getRemainingCaptureMs(totalDurationMs, speed)).toBe(expectedMs);
});

it('clamps an overlay, and removes it only when nothing of its range remains', () => {
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.integer({ min: 1, max: 60 }),
      fc.nat(60),
      (startMs, lengthMs, totalMs) => {
        const overlay = createOverlay({
          id: 'overlay',
          projectId: 'project',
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
