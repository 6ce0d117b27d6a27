const BLOCK_BYTE_COUNT = 192 * 1024;
const MAX_AHEAD_BLOCK_COUNT = 6;
/** Of the bytes read in sequence so far. It bounds what is wasted when the sequence ends. */
const READ_AHEAD_FRACTION = 0.25;
/** Blocks in flight delay the preview's requests on the same bridge by about this long at most. */
const MAX_QUEUE_DELAY_MS = 100;

export type RangeReader = (start: number, end: number) => Promise<Uint8Array>;

interface Block {
  start: number;
  end: number;
  bytes: Promise<Uint8Array>;
}

/**
 * Wraps a reader of a file of `byteCount` bytes whose calls have a high latency. During sequential
 * reads it keeps the following blocks in flight, as many as the measured speed allows.
 */
export function addReadAhead(readRange: RangeReader, byteCount: number): RangeReader {
  /** Contiguous, in file order. */
  let blocks: Block[] = [];
  let sequence = { start: 0, end: 0 };
  let pendingCount = 0;
  let arrivedAtMs = 0;
  /** A moving average of the time that one block occupies the link. */
  let blockDurationMs = MAX_QUEUE_DELAY_MS;

  function requestBlock(start: number, end: number): void {
    const sentAtMs = performance.now();
    const bytes = readRange(start, end);
    blocks.push({ start, end, bytes });
    pendingCount++;
    void Promise.allSettled([bytes]).then(([{ status }]) => {
      pendingCount--;
      // The next read requests the range again, and reports the failure if it recurs.
      if (status === 'rejected') blocks = [];
      const startedAtMs = Math.max(sentAtMs, arrivedAtMs);
      arrivedAtMs = performance.now();
      if (end - start !== BLOCK_BYTE_COUNT) return;
      blockDurationMs = (blockDurationMs + arrivedAtMs - startedAtMs) / 2;
    });
  }

  function requestBlocksAhead(): void {
    const maxPendingCount = Math.max(1, Math.floor(MAX_QUEUE_DELAY_MS / blockDurationMs));
    // An unused block costs most on a slow link, so fewer are kept ready there.
    const aheadByteCount = Math.min(
      READ_AHEAD_FRACTION * (sequence.end - sequence.start),
      Math.min(2 * maxPendingCount - 1, MAX_AHEAD_BLOCK_COUNT) * BLOCK_BYTE_COUNT,
    );
    const lastStart = Math.min(sequence.end + aheadByteCount - BLOCK_BYTE_COUNT, byteCount - 1);
    let start = blocks.at(-1)?.end ?? sequence.end;
    for (; start <= lastStart && pendingCount < maxPendingCount; start += BLOCK_BYTE_COUNT) {
      requestBlock(start, Math.min(start + BLOCK_BYTE_COUNT, byteCount));
    }
  }

  return async (start, requestedEnd) => {
    const end = Math.max(start, Math.min(requestedEnd, byteCount));
    const isSequential = start === sequence.end;
    sequence = { start: isSequential ? sequence.start : start, end };
    blocks = blocks[0]?.start <= start ? blocks.filter((block) => block.end > start) : [];
    const missingStart = blocks.at(-1)?.end ?? start;
    if (missingStart < end) {
      const minByteCount = Math.min(BLOCK_BYTE_COUNT, READ_AHEAD_FRACTION * (end - sequence.start));
      const minEnd = Math.min(missingStart + Math.floor(minByteCount), byteCount);
      const missingEnd = Math.max(end, minEnd);
      for (let offset = missingStart; offset < missingEnd; offset += BLOCK_BYTE_COUNT) {
        requestBlock(offset, Math.min(offset + BLOCK_BYTE_COUNT, missingEnd));
      }
    }
    const neededBlocks = blocks.filter((block) => block.start < end);
    requestBlocksAhead();

    const bytes = new Uint8Array(end - start);
    for (const block of neededBlocks) {
      const offset = Math.max(0, start - block.start);
      bytes.set(
        (await block.bytes).subarray(offset, end - block.start),
        block.start + offset - start,
      );
    }
    return bytes;
  };
}
