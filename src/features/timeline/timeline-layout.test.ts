import * as fc from 'fast-check';

import { applyCommand } from '@/domain/commands';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { createOverlay, createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { SPEEDS } from '@/domain/speeds';
import { getDurationMs, getEffectiveMs } from '@/domain/timeline';

import { findTappedOverlay, layOutOverlayBars } from './overlay-bars';
import { moveRangeEdge, roundToStep } from './range-snapping';
import { listSegmentRanges } from './segment-ranges';
import { createTrimCommand, extendSegmentRange } from './segment-trim';
import { layOutFilmstrip, layOutSegments, listRulerMarks } from './timeline-layout';

const SEED = { seed: 16, numRuns: 300 };

const editArbitrary = fc
  .array(
    fc.record({
      trimStartMs: fc.nat(90_000),
      lengthMs: fc.integer({ min: 2000, max: 12_000 }),
      tailMs: fc.nat(90_000),
      speed: fc.constantFrom(...SPEEDS),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((entries) =>
    entries.reduce((edit, { lengthMs, tailMs, ...fields }, index) => {
      const trimEndMs = fields.trimStartMs + lengthMs;
      const source = { id: `${index}`, fileUri: 'a.mp4', sourceDurationMs: trimEndMs + tailMs };
      const segment = createSegment({ ...source, ...fields, trimEndMs });
      return applyCommand(edit, { type: 'addSegment', segment }).edit ?? edit;
    }, EMPTY_EDIT),
  );

it('stores the length that a trim handle shows, at any speed and without a notice', () => {
  const edges = fc.constantFrom('startMs', 'endMs');
  const deltas = fc.double({ min: -70_000, max: 70_000, noNaN: true });
  fc.assert(
    fc.property(
      editArbitrary,
      edges,
      fc.oneof(deltas, fc.integer({ min: -70_000, max: 70_000 })),
      (edit, edge, deltaMs) => {
        const selected = listSegmentRanges(edit.segments).at(-1);
        const bounds = extendSegmentRange(selected, edge, getDurationMs(edit));
        const limits = { bounds, minLengthMs: MIN_SEGMENT_DURATION_MS };
        const range = moveRangeEdge(selected, edge, selected[edge] + deltaMs, limits);
        const result = applyCommand(edit, createTrimCommand(bounds.segment, edge, range));

        expect(result.notices).toEqual([]);
        const trimmed = result.edit.segments.at(-1);
        const fixedEdge = edge === 'startMs' ? 'trimEndMs' : 'trimStartMs';
        expect(trimmed[fixedEdge]).toBe(selected.segment[fixedEdge]);
        expect(Number.isInteger(trimmed.trimEndMs - trimmed.trimStartMs)).toBe(true);
        // One source ms lasts up to 4 ms.
        expect(Math.abs(getEffectiveMs(trimmed) - (range.endMs - range.startMs))).toBeLessThan(4);
      },
    ),
    SEED,
  );
});

it('covers the segments in a window with few tiles, each within its trim', () => {
  const zooms = fc.integer({ min: -86, max: 4 }).map((exponent) => 2 ** (exponent / 10));
  fc.assert(
    fc.property(editArbitrary, fc.nat(60_000), zooms, (edit, startMs, pointsPerMs) => {
      const renderWindow = { startMs, width: 1000, pointsPerMs };
      const extents = layOutSegments(listSegmentRanges(edit.segments), renderWindow);
      const tiles = layOutFilmstrip(extents, pointsPerMs);
      const sumWidths = (items) => items.reduce((sum, { width }) => sum + width, 0);

      expect(tiles.length).toBeLessThan(70);
      expect(Math.abs(sumWidths(tiles) - sumWidths(extents))).toBeLessThanOrEqual(
        2 * extents.length,
      );
      const isTrimmedOff = ({ segment, ...tile }) =>
        tile.startMs < segment.trimStartMs || tile.endMs > segment.trimEndMs;
      expect(tiles.filter(isTrimmedOff)).toEqual([]);
    }),
    SEED,
  );
});

it.each([
  [0.0025, 0, ['0:00', '0:30', '1:00']],
  [0.06, 58_000, ['0:58', '0:59', '1:00']],
  [1.32, 900, ['28f', '0:01', '2f']],
])('labels the ruler at %d pt per ms', (pointsPerMs, startMs, expected) => {
  const marks = listRulerMarks(60_000, { startMs, width: 300, pointsPerMs });
  expect(marks.flatMap(({ label }) => label ?? [])).toEqual(expected);
});

it.each([
  [4880, 0.004, 5000],
  [4780, 0.004, 4800],
  [4880, 0.04, 4900],
  [4880, 0.1, 4866.667],
])('rounds %d ms at %d pt per ms to %d', (timeMs, pointsPerMs, expected) => {
  expect(roundToStep(timeMs, pointsPerMs)).toBeCloseTo(expected);
});

it('stacks only the overlays that overlap, and reaches each of them by tapping', () => {
  const overlays = [
    [0, 1000],
    [1000, 3000],
    [2000, 4000],
  ].map(([startMs, endMs], index) =>
    createOverlay({ id: `${index}`, kind: 'text', startMs, endMs }),
  );
  expect(layOutOverlayBars(overlays).map(({ top, height }) => [top, height])).toEqual([
    [0, 24],
    [0, 11],
    [13, 11],
  ]);
  const tappedIds = [null, '2', '1'].map((id) => findTappedOverlay(overlays, 2500, 2000, id).id);
  expect(tappedIds).toEqual(['2', '1', '2']);
  expect(findTappedOverlay(overlays, 4400, 500, null).id).toBe('2');
  expect(findTappedOverlay(overlays, 4600, 500, null)).toBeUndefined();
});
