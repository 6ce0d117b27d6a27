/** Sequential reads after which the read-ahead reaches its maximum. */
const RAMP_READ_COUNT = 12;

type RangeReader = (start: number, end: number) => Promise<Uint8Array>;

/**
 * Wraps a reader whose calls have a high latency, so that a run of sequential reads fetches up to
 * `maxByteCount` at a time. `readRange` must accept an `end` past the end of the file.
 */
export function addReadAhead(readRange: RangeReader, maxByteCount: number): RangeReader {
  let block: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  let previousEnd = -1;
  let sequentialReadCount = 0;

  return async (start, end) => {
    sequentialReadCount = start === previousEnd ? sequentialReadCount + 1 : 0;
    previousEnd = end;
    const buffered =
      start < block.start
        ? new Uint8Array()
        : block.bytes.subarray(start - block.start, end - block.start);
    const fetchStart = start + buffered.length;
    if (fetchStart === end) return buffered;

    const readAheadCount = Math.round(
      maxByteCount * Math.min(1, sequentialReadCount / RAMP_READ_COUNT),
    );
    const fetched = await readRange(fetchStart, Math.max(end, fetchStart + readAheadCount));
    block = { start: fetchStart, bytes: fetched };
    const bytes = new Uint8Array(Math.min(end - start, buffered.length + fetched.length));
    bytes.set(buffered);
    bytes.set(fetched.subarray(0, end - fetchStart), buffered.length);
    return bytes;
  };
}
