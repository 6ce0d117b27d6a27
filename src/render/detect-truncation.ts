import type { FileReader, FileStorage } from '@/services/storage';

const EBML_ID = 0x1a45dfa3;
const EBML_ID_BYTE_COUNT = 4;
const MDAT_BOX_TYPE = 0x6d646174;
const BOX_HEADER_BYTE_COUNT = 8;
const LARGE_BOX_HEADER_BYTE_COUNT = 16;

function readHeader(reader: FileReader, offset: number): Promise<Uint8Array> {
  return reader.readBytes(offset, Math.min(reader.byteCount, offset + LARGE_BOX_HEADER_BYTE_COUNT));
}

function parseUnsigned(bytes: Uint8Array, initialValue = 0): number {
  return bytes.reduce((value, byte) => value * 256 + byte, initialValue);
}

/** Returns the end offset of the EBML element at `offset`; 0 when its size is unknown. */
async function findElementEnd(reader: FileReader, offset: number): Promise<number> {
  const bytes = (await readHeader(reader, offset)).subarray(EBML_ID_BYTE_COUNT);
  const sizeByteCount = Math.clz32(bytes[0]) - 23;
  const size = parseUnsigned(bytes.subarray(1, sizeByteCount), bytes[0] & (0xff >> sizeByteCount));
  const isUnknown = size >= 2 ** (7 * sizeByteCount) - 1;
  return isUnknown ? 0 : offset + EBML_ID_BYTE_COUNT + sizeByteCount + size;
}

/** Returns the end offset of the WebM segment or of the first `mdat` box; 0 when it is unknown. */
async function findMediaDataEnd(reader: FileReader): Promise<number> {
  for (let offset = 0; offset < reader.byteCount;) {
    const header = await readHeader(reader, offset);
    const firstWord = parseUnsigned(header.subarray(0, 4));
    if (firstWord === EBML_ID) return findElementEnd(reader, await findElementEnd(reader, offset));
    const boxByteCount = firstWord === 1 ? parseUnsigned(header.subarray(8)) : firstWord;
    if (boxByteCount < BOX_HEADER_BYTE_COUNT) break;
    offset += boxByteCount;
    if (parseUnsigned(header.subarray(4, 8)) === MDAT_BOX_TYPE) return offset;
  }
  return 0;
}

/**
 * Tells whether an MP4, MOV or WebM file ends before the media data that it declares. The demuxer
 * presents such a file as a shorter one, and header durations are too unreliable to compare.
 */
export async function isFileTruncated(fileStorage: FileStorage, path: string): Promise<boolean> {
  const reader = await fileStorage.openReader(path);
  try {
    return (await findMediaDataEnd(reader)) > reader.byteCount;
  } finally {
    reader.close();
  }
}
