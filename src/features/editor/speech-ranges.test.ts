import * as fc from 'fast-check';

import { createSegment } from '@/domain/record-factories';
import { SPEEDS } from '@/domain/speeds';

import { selectSpeechRanges } from './speech-ranges';

function selectRanges(fields, sounds) {
  const segment = createSegment({ id: 'a', fileUri: 'a.mp4', sourceDurationMs: 10_000, ...fields });
  const ranges = sounds.map(([startMs, endMs, isSpeech = true]) => ({ startMs, endMs, isSpeech }));
  return selectSpeechRanges(segment, ranges).map(({ startMs, endMs }) => [startMs, endMs]);
}

// prettier-ignore
it.each([
  ['keeps a pause of 0.7 s', {}, [[1150, 2000], [2700, 3850]], [[1000, 4000]]],
  ['removes a longer pause', {}, [[1150, 1950], [2750, 3850]], [[1000, 2100], [2600, 4000]]],
  ['measures a pause after speeding up', { speed: 2 }, [[1300, 2000], [3300, 3700]], [[1000, 4000]]],
  ['lengthens a short word to a clip', {}, [[5000, 5100]], [[4800, 5300]]],
  ['keeps other sounds beside speech', {}, [[200, 850], [5150, 9800, false]], [[0, 1000], [5000, 10_000]]],
  ['ignores speech outside the trim', { trimStartMs: 3000 }, [[0, 900], [5000, 6000, false]], [[3000, 10_000]]],
  ['keeps a silent clip', {}, [], [[0, 10_000]]],
])('%s', (_, fields, sounds, expected) => {
  expect(selectRanges(fields, sounds)).toEqual(expected);
});

it('keeps every sound, in ordered parts of whole ms that last at least 500 ms', () => {
  const lengths = fc.array(fc.integer({ min: 10, max: 3500 }), { minLength: 2, maxLength: 16 });
  fc.assert(
    fc.property(
      lengths,
      fc.nat(7000),
      fc.constantFrom(...SPEEDS),
      (lengthsMs, trimStartMs, speed) => {
        let timeMs = 0;
        const edgesMs = lengthsMs.map((lengthMs) => (timeMs += lengthMs));
        const sounds = edgesMs.flatMap((endMs, index) =>
          index % 2 ? [[edgesMs[index - 1], endMs]] : [],
        );
        const parts = selectRanges({ trimStartMs, speed }, sounds);

        const boundaries = [trimStartMs, ...parts.flat(), 10_000];
        expect(boundaries).toEqual(
          boundaries.map(Math.round).sort((first, second) => first - second),
        );
        expect(parts.filter(([startMs, endMs]) => (endMs - startMs) / speed < 500)).toEqual([]);
        const isCut = ([startMs, endMs]) =>
          startMs < 10_000 &&
          endMs > trimStartMs &&
          !parts.some(
            (part) =>
              part[0] <= Math.max(trimStartMs, startMs) && Math.min(10_000, endMs) <= part[1],
          );
        expect(sounds.filter(isCut)).toEqual([]);
      },
    ),
    { seed: 16, numRuns: 500 },
  );
});
