/** The WebP container (RFC 9649). A browser decodes only the first frame of an animated file. */
import type { AnimatedImage, AnimationFrame } from './animated-image';

const FILE_HEADER_BYTE_COUNT = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FRAME_HEADER_BYTE_COUNT = 16;
const ALPHA_FLAG = 0x10;
const DISPOSE_FLAG = 0x01;
const NO_BLEND_FLAG = 0x02;
const DIMENSION_MASK = 2 ** 14 - 1;
const BITSTREAM_CHUNK_TYPES = ['ALPH', 'VP8 ', 'VP8L'];

type Size = Pick<AnimationFrame, 'width' | 'height'>;

interface Chunk {
  type: string;
  payload: Uint8Array;
  /** Header, payload and padding. */
  bytes: Uint8Array;
}

function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

function listChunks(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const type = String.fromCharCode(...bytes.subarray(offset, offset + 4));
    const start = offset + CHUNK_HEADER_BYTE_COUNT;
    const end = start + readInteger(bytes, offset + 4, 4);
    if (end > bytes.length) throw new RangeError(`Chunk ${type} is truncated`);
    const paddedEnd = end + (end % 2);
    const payload = bytes.subarray(start, end);
    chunks.push({ type, payload, bytes: bytes.subarray(offset, paddedEnd) });
    offset = paddedEnd;
  }
  return chunks;
}

function selectBitstream(chunks: readonly Chunk[]): Uint8Array[] {
  const selected = chunks.filter(({ type }) => BITSTREAM_CHUNK_TYPES.includes(type));
  if (selected.length === 0) {
    throw new RangeError(
      `No bitstream among the chunks [${chunks.map(({ type }) => type).join()}]`,
    );
  }
  return selected.map(({ bytes }) => bytes);
}

function readSize(bytes: Uint8Array, offset: number): Size {
  return {
    width: readInteger(bytes, offset, 3) + 1,
    height: readInteger(bytes, offset + 3, 3) + 1,
  };
}

function readCanvasSize({ type, payload }: Chunk): Size {
  if (type === 'VP8X') return readSize(payload, 4);
  if (type === 'VP8L') {
    const bits = readInteger(payload, 1, 4);
    return { width: (bits & DIMENSION_MASK) + 1, height: ((bits >>> 14) & DIMENSION_MASK) + 1 };
  }
  const bits = readInteger(payload, 6, 4);
  return { width: bits & DIMENSION_MASK, height: (bits >>> 16) & DIMENSION_MASK };
}

/** `chunks` are the alpha and bitstream chunks of one frame, with their headers. */
function createStillWebp({ width, height }: Size, chunks: Uint8Array[]): Blob {
  const features = [
    ...encodeInteger(ALPHA_FLAG, 4),
    ...encodeInteger(width - 1, 3),
    ...encodeInteger(height - 1, 3),
  ];
  const header = [...encodeAscii('WEBPVP8X'), ...encodeInteger(features.length, 4), ...features];
  const byteCount = chunks.reduce((sum, { length }) => sum + length, header.length);
  const start = Uint8Array.of(...encodeAscii('RIFF'), ...encodeInteger(byteCount, 4), ...header);
  return new Blob([start, ...chunks.map((chunk) => chunk.slice())], { type: 'image/webp' });
}

function parseFrame({ payload }: Chunk): AnimationFrame {
  const flags = payload[FRAME_HEADER_BYTE_COUNT - 1];
  const size = readSize(payload, 6);
  const bitstream = selectBitstream(listChunks(payload.subarray(FRAME_HEADER_BYTE_COUNT)));
  return {
    x: 2 * readInteger(payload, 0, 3),
    y: 2 * readInteger(payload, 3, 3),
    ...size,
    delayMs: readInteger(payload, 12, 3),
    disposal: flags & DISPOSE_FLAG ? 'clear' : 'keep',
    isBlended: !(flags & NO_BLEND_FLAG),
    createStill: () => createStillWebp(size, bitstream),
  };
}

/** Returns the frames of a WebP file; a still image has one. Throws if the file is malformed. */
export function parseWebp(bytes: Uint8Array): AnimatedImage {
  const end = CHUNK_HEADER_BYTE_COUNT + readInteger(bytes, 4, 4);
  if (end > bytes.length) throw new RangeError(`The file has ${bytes.length} of ${end} bytes`);
  const chunks = listChunks(bytes.subarray(FILE_HEADER_BYTE_COUNT, end));
  const size = readCanvasSize(chunks[0]);
  if (size.width * size.height === 0) {
    throw new RangeError(`The canvas size (${size.width}x${size.height}) must not be empty`);
  }
  const frames = chunks.filter(({ type }) => type === 'ANMF').map(parseFrame);
  if (frames.length === 0) {
    const bitstream = selectBitstream(chunks);
    const timing = { delayMs: 0, disposal: 'keep', isBlended: false } as const;
    const createStill = (): Blob => createStillWebp(size, bitstream);
    frames.push({ x: 0, y: 0, ...size, ...timing, createStill });
  }
  return { ...size, frames };
}
