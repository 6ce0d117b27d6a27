import * as fc from 'fast-check';

import { MAX_OVERLAY_COUNT } from './limits';
import { findNeighborIndex, fitInFrame, getCaptionRange, placeOverlay } from './overlay-placement';
import { MIN_OVERLAY_SCALE } from './overlay-rules';
import { createOverlay } from './record-factories';

function createText(fields) {
  return createOverlay({ id: 'text', kind: 'text', endMs: 1000, ...fields });
}

function isInsideFrame({ x, y, scale, rotation }, { width, height }) {
  const [cosine, sine] = [scale * Math.cos(rotation), scale * Math.sin(rotation)];
  return [-width / 2, width / 2]
    .flatMap((left) =>
      [-height / 2, height / 2].flatMap((top) => [
        x + left * cosine - top * sine,
        y + ((left * sine + top * cosine) * 9) / 16,
      ]),
    )
    .every((coordinate) => coordinate >= 0 && coordinate <= 1);
}

it('keeps every text that it places or fits inside the frame', () => {
  const createNumbers = (min, max) => fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
  const texts = fc.record({
    size: fc.record({ width: createNumbers(0.1, 1), height: createNumbers(0.1, 16 / 9) }),
    x: createNumbers(0, 1),
    y: createNumbers(0, 1),
    scale: createNumbers(0.25, 4),
    rotation: createNumbers(0, 7),
  });
  fc.assert(
    fc.property(fc.array(texts, { maxLength: 30, size: 'max' }), (entries) => {
      const overlays = [];
      return entries.every(({ size, ...transform }) => {
        overlays.push(placeOverlay(createText(transform), overlays, size));
        return [overlays.at(-1), fitInFrame(createText(transform), size)].every(
          (overlay) => isInsideFrame(overlay, size) && overlay.scale >= MIN_OVERLAY_SCALE,
        );
      });
    }),
    { seed: 19, numRuns: 200 },
  );
});

it.each([
  ['a full-width eighth caption', 8, { width: 0.9, height: 0.15 }],
  ['a 14-line third caption', 3, { width: 0.5, height: 1.4 }],
])('shows %s whole, at its full size', (_name, captionCount, size) => {
  const overlays = [];
  while (overlays.length < captionCount - 1) {
    overlays.push(placeOverlay(createText(), overlays, { width: 0.3, height: 0.15 }));
  }
  const placed = placeOverlay(createText(), overlays, size);
  expect(isInsideFrame(placed, size)).toBe(true);
  expect(placed.scale).toBe(1);
});

it('places the first overlay in the centre, and each later one elsewhere', () => {
  const overlays = [];
  while (overlays.length < MAX_OVERLAY_COUNT) {
    overlays.push(placeOverlay(createText(), overlays, null));
  }
  expect(overlays[0]).toMatchObject({ x: 0.5, y: 0.5 });
  expect(new Set(overlays.map(({ x, y }) => `${x} ${y}`)).size).toBe(MAX_OVERLAY_COUNT);
});

it('keeps a position that is taken only at other times', () => {
  const first = createText({ y: 0.8 });
  expect(placeOverlay({ ...first, startMs: 1000, endMs: 2000 }, [first], null).y).toBe(0.8);
  expect(placeOverlay({ ...first, startMs: 999, endMs: 2000 }, [first], null).y).toBe(0.5);
});

it.each([
  ['there is none', undefined, 4000, [0, 9000]],
  ['it covers the video', [0, 9000], 4000, [0, 9000]],
  ['it is on an earlier segment', [0, 1000], 4000, [3000, 6000]],
  ['it is on a later segment', [7000, 8000], 4000, [3000, 6000]],
  ['it covers this segment', [3000, 6000], 5990, [3000, 6000]],
  ['it ends at the playhead', [3000, 4000], 3967, [4000, 6000]],
  ['it starts later in this segment', [5000, 6000], 4000, [3000, 5000]],
])('times a caption by the previous one when %s', (_name, previous, playheadMs, expected) => {
  const createRange = ([startMs, endMs]) => ({ startMs, endMs });
  expect(
    getCaptionRange(previous && createRange(previous), createRange([3000, 6000]), playheadMs, 9000),
  ).toEqual(createRange(expected));
});

it('reorders only past an overlay that is shown at the same time', () => {
  const later = createText({ id: 'later', startMs: 1000, endMs: 2000 });
  const overlays = [createText({ id: 'back' }), later, createText({ id: 'front' })];
  const listIndexes = (direction) =>
    overlays.map((overlay) => findNeighborIndex(overlays, overlay, direction));
  expect(listIndexes(1)).toEqual([2, null, null]);
  expect(listIndexes(-1)).toEqual([null, null, 0]);
});
