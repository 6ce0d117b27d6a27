import { buildEdit, getOverlayRanges, recordCommands } from '@dev/jest/edit-arbitraries';

import { applyCommand } from './commands';
import { createHistory, getCurrentEdit, recordCommand } from './history';
import { createOverlay, createSegment } from './record-factories';
import { getDurationMs, getEffectiveMs } from './timeline';

function runCommands(edit, ...commands) {
  return getCurrentEdit(recordCommands(createHistory(edit), ...commands));
}

function createTrimCommand(segmentId, trimStartMs, trimEndMs) {
  return { type: 'trimSegment', segmentId, range: { trimStartMs, trimEndMs } };
}

function createSpeedCommand(segmentId, speed) {
  return { type: 'setSegmentSpeed', segmentId, speed };
}

const NEW_SEGMENT = createSegment({
  id: 'new',
  fileUri: 'imports/new.mp4',
  sourceDurationMs: 2000,
});
const FILTER_COMMAND = { type: 'updateEffects', changes: { colorFilterId: 'warm' } };

it.each([
  ['a speed', [createSpeedCommand('a', 2), createSpeedCommand('a', 1)]],
  ['a trim through the text', [createTrimCommand('a', 0, 8000), createTrimCommand('a', 0, 10_000)]],
  ['a trim past the text', [createTrimCommand('a', 0, 5000), createTrimCommand('a', 0, 10_000)]],
])('is as before after %s is tried and taken back', (_, commands) => {
  const edit = buildEdit([10_000], { text: [6000, 9000], whole: [0, 10_000] });
  expect(runCommands(edit, ...commands)).toEqual(edit);
});

describe('overlays follow their footage', () => {
  const edit = buildEdit([4000, 4000, 4000], {
    a: [0, 4000],
    b: [5000, 7000],
    across: [7000, 9000],
    whole: [0, 12_000],
  });

  it.each([
    [
      'a removal',
      { type: 'removeSegment', segmentId: 'a' },
      { b: [1000, 3000], across: [3000, 5000], whole: [0, 8000] },
    ],
    [
      'the removal of one end',
      { type: 'removeSegment', segmentId: 'b' },
      { a: [0, 4000], across: [4000, 5000], whole: [0, 8000] },
    ],
    [
      'a swap',
      { type: 'moveSegment', segmentId: 'b', index: 0 },
      { a: [4000, 8000], b: [1000, 3000], across: [3000, 5000], whole: [0, 12_000] },
    ],
    [
      'a speed',
      createSpeedCommand('b', 0.5),
      { a: [0, 4000], b: [6000, 10_000], across: [10_000, 13_000], whole: [0, 16_000] },
    ],
    [
      'a trim',
      createTrimCommand('b', 2000, 4000),
      { a: [0, 4000], b: [4000, 5000], across: [5000, 7000], whole: [0, 10_000] },
    ],
    [
      'a retake',
      { type: 'replaceSegment', segmentId: 'b', segment: NEW_SEGMENT },
      { a: [0, 4000], b: [4500, 5500], across: [5500, 7000], whole: [0, 10_000] },
    ],
    [
      'a duplicate',
      { type: 'duplicateSegment', segmentId: 'a', newSegmentId: 'new' },
      { a: [0, 4000], b: [9000, 11_000], across: [11_000, 13_000], whole: [0, 16_000] },
    ],
    [
      'a removed middle',
      {
        type: 'keepSegmentParts',
        parts: [
          { segmentId: 'b', id: 'b', trimStartMs: 0, trimEndMs: 1500 },
          { segmentId: 'b', id: 'new', trimStartMs: 2500, trimEndMs: 4000 },
        ],
      },
      { a: [0, 4000], b: [5000, 6000], across: [6000, 8000], whole: [0, 11_000] },
    ],
  ])('through %s', (_, command, expectedRanges) => {
    expect(getOverlayRanges(runCommands(edit, command))).toEqual(expectedRanges);
  });

  it('reports an overlay whose footage is gone once', () => {
    const first = recordCommand(createHistory(edit), createTrimCommand('b', 0, 900));
    expect(first.notices).toMatchObject([{ type: 'overlaysDropped', overlays: [{ id: 'b' }] }]);
    expect(recordCommand(first.history, createTrimCommand('b', 0, 800)).notices).toEqual([]);
  });

  it('keeps an end on the edge of a segment that grows', () => {
    const trimmed = buildEdit([{ sourceDurationMs: 5000, trimEndMs: 2000 }, 1000], {
      text: [500, 2000],
    });
    expect(getOverlayRanges(runCommands(trimmed, createTrimCommand('a', 0, 5000)))).toEqual({
      text: [500, 5000],
    });
  });
});

it('keeps a whole-video overlay while the project is empty', () => {
  const edit = runCommands(
    buildEdit([1000], { text: [0, 1000] }),
    { type: 'removeSegment', segmentId: 'a' },
    { type: 'addSegment', segment: NEW_SEGMENT },
  );
  expect(getOverlayRanges(edit)).toEqual({ text: [0, 2000] });
});

it('adds no unseen footage when a clamped import is sped up', () => {
  const segment = { ...NEW_SEGMENT, sourceDurationMs: 40_000, trimEndMs: 40_000 };
  const edit = runCommands(
    buildEdit([40_000]),
    { type: 'addSegment', segment },
    createTrimCommand('a', 0, 10_000),
    createSpeedCommand('new', 2),
  );
  expect(edit.segments.map(getEffectiveMs)).toEqual([10_000, 10_000]);
});

it('restores the trim that a lower speed shortened, also after other commands', () => {
  const edit = buildEdit([30_000, 20_001]);
  const slowed = runCommands(edit, createSpeedCommand('b', 0.25), FILTER_COMMAND);
  expect(getDurationMs(slowed)).toBe(60_000);
  expect(runCommands(slowed, createSpeedCommand('b', 1)).segments).toEqual(edit.segments);
});

it.each([
  ['tooShort', createSpeedCommand('b', 4)],
  ['tooShort', { type: 'cutSegment', segmentId: 'a', offsetMs: 499, newSegmentId: 'new' }],
  ['durationLimitReached', { type: 'addSegment', segment: NEW_SEGMENT }],
  ['notFound', { type: 'removeSegment', segmentId: 'unknown' }],
  [
    'overlayLimitReached',
    { type: 'addOverlay', overlay: createOverlay({ id: 'new', kind: 'text', endMs: 1 }) },
  ],
])('rejects as %s', (rejection, command) => {
  const ranges = Object.fromEntries(Array.from({ length: 30 }, (_, index) => [index, [0, 1000]]));
  expect(applyCommand(buildEdit([59_000, 1000], ranges), command)).toEqual({ rejection });
});

it('records no step for a command that changes nothing', () => {
  const history = createHistory(buildEdit([1000], { text: [0, 500] }));
  expect(
    recordCommands(history, { type: 'updateOverlay', overlayId: 'text', changes: { x: 0.5 } }),
  ).toBe(history);
});
