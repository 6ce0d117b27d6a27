import * as fc from 'fast-check';

import { addReadAhead } from './read-ahead';

const FILE_BYTES = Uint8Array.from({ length: 240 }, (_, index) => index);

async function readRange(start, end) {
  return FILE_BYTES.slice(start, end);
}

it('returns the bytes of the file for any sequence of reads', async () => {
  const reads = fc.array(
    fc.record({ seekTo: fc.option(fc.nat(240), { freq: 2 }), length: fc.nat(20) }),
  );
  await fc.assert(
    fc.asyncProperty(reads, async (requests) => {
      const readBytes = addReadAhead(readRange, 120);
      let end = 0;
      for (const { seekTo, length } of requests) {
        const start = seekTo ?? end;
        end = start + length;
        expect([...(await readBytes(start, end))]).toEqual([...FILE_BYTES.slice(start, end)]);
      }
    }),
    { seed: 240, numRuns: 300 },
  );
});

it('merges sequential reads', async () => {
  const countedReadRange = jest.fn(readRange);
  const readBytes = addReadAhead(countedReadRange, 120);
  for (let start = 0; start < 240; start += 2) await readBytes(start, start + 2);
  expect(countedReadRange.mock.calls.length).toBeLessThan(10);
});
