import * as fc from 'fast-check';

import { addReadAhead } from './read-ahead';

const READ_BYTE_COUNT = 64 * 1024;
const FILE_BYTES = Buffer.from(Uint32Array.from({ length: 2 ** 20 }, (_, index) => index).buffer);

afterEach(() => jest.useRealTimers());

it('returns the bytes of the file for any sequence of reads, also concurrent ones', async () => {
  const reads = fc.array(
    fc.record({
      seekTo: fc.oneof(
        { arbitrary: fc.constant(null), weight: 8 },
        { arbitrary: fc.nat(FILE_BYTES.length), weight: 1 },
      ),
      length: fc.nat(400_000),
      isAwaited: fc.boolean(),
    }),
    { minLength: 10, maxLength: 30 },
  );
  await fc.assert(
    fc.asyncProperty(reads, async (requests) => {
      const readRange = async (start, end) => FILE_BYTES.subarray(start, end);
      const readBytes = addReadAhead(readRange, FILE_BYTES.length);
      const matches = [];
      let end = 0;
      for (const { seekTo, length, isAwaited } of requests) {
        const start = seekTo ?? end;
        end = Math.min(start + length, FILE_BYTES.length);
        const expected = FILE_BYTES.subarray(start, end);
        matches.push(readBytes(start, end).then((bytes) => expected.equals(bytes)));
        if (isAwaited) await matches.at(-1);
      }
      expect(await Promise.all(matches)).not.toContain(false);
    }),
    { seed: 240, numRuns: 100 },
  );
});

it('requests a range again after it failed', async () => {
  const readRange = jest.fn(async (start, end) => FILE_BYTES.subarray(start, end));
  const readBytes = addReadAhead(readRange.mockRejectedValueOnce(new Error('Simulated')), 100);
  await expect(readBytes(4, 5)).rejects.toThrow('Simulated');
  expect([...(await readBytes(4, 5))]).toEqual([1]);
});

/** Reads `readByteCount` bytes of an endless file in sequence, over a simulated link. */
async function measureLink({ latencyMs, bytesPerMs, readByteCount }) {
  jest.useFakeTimers();
  const result = { maxQueueDelayMs: 0, requestedByteCount: 0 };
  const startedAtMs = performance.now();
  let busyUntilMs = 0;
  const readBytes = addReadAhead((start, end) => {
    const nowMs = performance.now();
    busyUntilMs = Math.max(busyUntilMs, nowMs) + (end - start) / bytesPerMs;
    result.maxQueueDelayMs = Math.max(result.maxQueueDelayMs, busyUntilMs - nowMs);
    result.requestedByteCount += end - start;
    const delayMs = busyUntilMs + latencyMs - nowMs;
    return new Promise((resolve) => setTimeout(resolve, delayMs, new Uint8Array(end - start)));
  }, Infinity);
  async function readSequence() {
    for (let start = 0; start < readByteCount; start += READ_BYTE_COUNT) {
      await readBytes(start, start + READ_BYTE_COUNT);
    }
    return readByteCount / (performance.now() - startedAtMs);
  }
  const [readBytesPerMs] = await Promise.all([readSequence(), jest.runAllTimersAsync()]);
  return { ...result, readBytesPerMs };
}

it('hides the latency of a fast link, where one block at a time gives 5 MB/s', async () => {
  const link = { latencyMs: 32, bytesPerMs: 30_000, readByteCount: 20e6 };
  expect((await measureLink(link)).readBytesPerMs).toBeGreaterThan(14_000);
});

it('fills a slow link without delaying other requests, and wastes little of it', async () => {
  const result = await measureLink({ latencyMs: 2, bytesPerMs: 2250, readByteCount: 5e6 });
  expect(result.readBytesPerMs).toBeGreaterThan(2000);
  expect(result.maxQueueDelayMs).toBeLessThanOrEqual(100);
  expect(result.requestedByteCount).toBeLessThan(5.3e6);
});
