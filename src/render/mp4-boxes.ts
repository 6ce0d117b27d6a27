import type { ByteReader } from './media-input';

const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;

export interface Box {
  type: string;
  contentOffset: number;
  /** As declared, which can be past the end of the parent. */
  endOffset: number;
}

function sliceView(view: ArrayBufferView, start: number, end: number): DataView {
  return new DataView(view.buffer, view.byteOffset + start, Math.min(end, view.byteLength) - start);
}

/** Reads the part of a range that the file has. */
export async function readView(reader: ByteReader, start: number, end: number): Promise<DataView> {
  return sliceView(await reader.readBytes(start, Math.min(end, reader.byteCount)), 0, Infinity);
}

export function getInt64(view: DataView, offset: number): number {
  return view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Parses the `header` at `offset` in a parent of `parentByteCount`. Returns null if it is invalid. */
function parseBox(header: DataView, offset: number, parentByteCount: number): Box | null {
  if (header.byteLength < HEADER_BYTE_COUNT || header.getUint32(4) === 0) return null;
  const size = header.getUint32(0);
  const headerByteCount = size === 1 ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT;
  if (header.byteLength < headerByteCount) return null;
  // Size 0 extends the box to the end of its parent.
  const byteCount = size === 1 ? getInt64(header, 8) : size || parentByteCount - offset;
  if (byteCount < headerByteCount) return null;
  return {
    type: String.fromCharCode(...[4, 5, 6, 7].map((index) => header.getUint8(index))),
    contentOffset: offset + headerByteCount,
    endOffset: offset + byteCount,
  };
}

/** Yields the top-level boxes of an MP4 or MOV file, up to its end or an invalid header. */
export async function* readFileBoxes(reader: ByteReader): AsyncGenerator<Box, void> {
  for (let offset = 0; offset < reader.byteCount;) {
    const header = await readView(reader, offset, offset + LARGE_HEADER_BYTE_COUNT);
    const box = parseBox(header, offset, reader.byteCount);
    if (!box) return;
    yield box;
    offset = box.endOffset;
  }
}

/** Returns the content of each child of `parent` that has `type`. */
export function listChildBoxes(parent: DataView, type: string): DataView[] {
  const contents: DataView[] = [];
  for (let offset = 0; offset < parent.byteLength;) {
    const box = parseBox(sliceView(parent, offset, Infinity), offset, parent.byteLength);
    if (!box) break;
    if (box.type === type) contents.push(sliceView(parent, box.contentOffset, box.endOffset));
    offset = box.endOffset;
  }
  return contents;
}

/** Returns the content of the first descendant of `parent` at a `path` such as `mdia/hdlr`. */
export function findBox(parent: DataView, path: string): DataView | undefined {
  return path
    .split('/')
    .reduce<DataView | undefined>((box, type) => box && listChildBoxes(box, type)[0], parent);
}

export function requireBox(parent: DataView, path: string): DataView {
  const box = findBox(parent, path);
  if (!box) throw new RangeError(`The box at path (${path}) is missing`);
  return box;
}
