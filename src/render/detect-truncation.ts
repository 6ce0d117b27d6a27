import { type Input, IsobmffInputFormat, MatroskaInputFormat } from 'mediabunny';

import type { ByteReader } from './media-input';
import { readFileBoxes } from './mp4-boxes';
import { readTrackHeaders } from './track-headers';
import type { YieldPoint } from './yield-point';

const SEGMENT_ID = 0x18538067;
const CLUSTER_ID = 0x1f43b675;
const MAX_ID_BYTE_COUNT = 4;
const MAX_SIZE_BYTE_COUNT = 8;
/** Holds the headers of several blocks. */
const READ_BYTE_COUNT = 16 * 1024;
/** The header's duration includes the last frame, whose own duration is often not stored. */
const DURATION_TOLERANCE_SECONDS = 0.1;

function parseUnsigned(bytes: Uint8Array, initialValue = 0): number {
  return bytes.reduce((value, byte) => value * 256 + byte, initialValue);
}

/** Parses the header of the EBML element that starts `bytes`. Returns null if it is invalid. */
function parseElement(
  bytes: Uint8Array,
): { id: number; headerByteCount: number; contentByteCount: number | null } | null {
  const idByteCount = Math.clz32(bytes[0]) - 23;
  const sizeByteCount = Math.clz32(bytes[idByteCount]) - 23;
  if (idByteCount > MAX_ID_BYTE_COUNT || sizeByteCount > MAX_SIZE_BYTE_COUNT) return null;
  const headerByteCount = idByteCount + sizeByteCount;
  const size = parseUnsigned(
    bytes.subarray(idByteCount + 1, headerByteCount),
    bytes[idByteCount] & (0xff >> sizeByteCount),
  );
  return {
    id: parseUnsigned(bytes.subarray(0, idByteCount)),
    headerByteCount,
    // All ones means that the size is unknown, as in a live recording.
    contentByteCount: size >= 2 ** (7 * sizeByteCount) - 1 ? null : size,
  };
}

/** Follows the elements of a WebM or Matroska file, down to its blocks. */
async function scanElements(
  reader: ByteReader,
  yieldIfDue: YieldPoint,
): Promise<'complete' | 'truncated' | 'invalid'> {
  const { byteCount } = reader;
  let segmentEndOffset = byteCount;
  let bytes: Uint8Array = new Uint8Array();
  let offset = 0;
  while (offset < Math.min(segmentEndOffset, byteCount)) {
    if (bytes.length < MAX_ID_BYTE_COUNT + MAX_SIZE_BYTE_COUNT) {
      await yieldIfDue();
      bytes = await reader.readBytes(offset, Math.min(offset + READ_BYTE_COUNT, byteCount));
    }
    const element = parseElement(bytes);
    // MediaRecorder can end a file with the id of a block that it never writes.
    if (!element && bytes.length <= MAX_ID_BYTE_COUNT) break;
    if (!element) return 'invalid';
    const { id, headerByteCount, contentByteCount } = element;
    if (id === SEGMENT_ID && contentByteCount !== null) {
      segmentEndOffset = offset + headerByteCount + contentByteCount;
    }
    const isEntered = id === SEGMENT_ID || id === CLUSTER_ID;
    const skippedByteCount = headerByteCount + (isEntered ? 0 : (contentByteCount ?? 0));
    offset += skippedByteCount;
    bytes = bytes.subarray(skippedByteCount);
  }
  return Math.max(offset, segmentEndOffset) > byteCount ? 'truncated' : 'complete';
}

/** Tells whether the fragments of an MP4 file, if it has any, stop short of a whole `mdat` box. */
async function hasBrokenFragment(reader: ByteReader, yieldIfDue: YieldPoint): Promise<boolean> {
  let isFragmented = false;
  let isBroken = false;
  for await (const { type, endOffset } of readFileBoxes(reader)) {
    await yieldIfDue();
    // The fragment index follows the last fragment.
    if (type === 'mfra') return false;
    isFragmented ||= type === 'moof';
    isBroken = type === 'moof' || endOffset !== reader.byteCount;
  }
  return isFragmented && isBroken;
}

/**
 * Tells whether an MP4, MOV or WebM file lacks samples that it declares. The demuxer presents such
 * a file as a shorter one.
 */
export async function hasMissingSamples(
  input: Input,
  reader: ByteReader,
  yieldIfDue: YieldPoint,
): Promise<boolean> {
  const format = await input.getFormat();
  if (format instanceof IsobmffInputFormat) {
    const headers = (await input.getTracks()).map(await readTrackHeaders(input, reader));
    return (
      headers.some(({ mediaEndOffset }) => mediaEndOffset > reader.byteCount) ||
      hasBrokenFragment(reader, yieldIfDue)
    );
  }
  if (!(format instanceof MatroskaInputFormat)) return false;
  const structure = await scanElements(reader, yieldIfDue);
  if (structure !== 'truncated') return structure === 'invalid';
  // Only the index that follows the samples may be missing.
  const headerSeconds = (await input.getDurationFromMetadata()) ?? Infinity;
  return (await input.computeDuration()) < headerSeconds - DURATION_TOLERANCE_SECONDS;
}
