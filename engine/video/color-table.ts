import type { YuvSpace } from '@/pipeline/spans';

import { createView, type I420Picture, ReusableBuffer } from './i420';

/** The lattice has every luma value, and every 8th value of U and of V. */
const CHROMA_STEP = 8;
const LUMA_COUNT = 256;
const NODE_COUNT = 256 / CHROMA_STEP + 1;
const ENTRY_COUNT = NODE_COUNT * NODE_COUNT * LUMA_COUNT;
/** Each entry is a square of 2x2 pixels, which share their chroma. */
const LATTICE_SIZE = { width: 32 * NODE_COUNT, height: 32 * NODE_COUNT };
const CELL_BYTE_COUNT = 1024;

/**
 * A function from colour to colour, as one cell for each square between 4 nodes of the lattice.
 * Within a cell, the resulting chroma is linear in U and V. A cell has, at these offsets:
 *
 * - 0: for each luma, a byte with the resulting luma.
 * - 256: for every 2 lumas, a word with the resulting chroma at the cell's lowest U and V.
 * - 768: for every 8 lumas, a word with its change per U, and one with its change per V.
 *
 * A word is the sum of the term for U and 65536 times the term for V, in 8.8 fixed point.
 */
export type ColorTable = DataView;

function getLumaIndex(entryIndex: number): number {
  return 4 * entryIndex - 2 * (entryIndex % (LATTICE_SIZE.width / 2));
}

/** Returns a picture of the input colours of a table. */
export function createColorLattice(colorSpace: YuvSpace): I420Picture {
  const picture = new ReusableBuffer().getPicture({ ...LATTICE_SIZE, rotation: 0, colorSpace });
  const { bytes, width } = picture;
  for (let index = 0; index < ENTRY_COUNT; index++) {
    const corner = getLumaIndex(index);
    bytes[corner] = bytes[corner + 1] = index % LUMA_COUNT;
    bytes[corner + width] = bytes[corner + width + 1] = index % LUMA_COUNT;
    const node = Math.floor(index / LUMA_COUNT);
    bytes[4 * ENTRY_COUNT + index] = Math.min(255, Math.floor(node / NODE_COUNT) * CHROMA_STEP);
    bytes[5 * ENTRY_COUNT + index] = Math.min(255, (node % NODE_COUNT) * CHROMA_STEP);
  }
  return picture;
}

function readCell(lattice: Uint8Array, node: number, cell: DataView): void {
  const [nextV, nextU, opposite] = [1, NODE_COUNT, NODE_COUNT + 1];
  const getChroma = (index: number): number =>
    lattice[index] | (lattice[index + ENTRY_COUNT] << 16);
  const getLuma = (offset: number, luma: number): number =>
    lattice[getLumaIndex((node + offset) * LUMA_COUNT + luma)];
  /** Sums the chroma of `lumaCount` lumas at the two nodes of one of the cell's edges. */
  function sumEdge(
    firstOffset: number,
    secondOffset: number,
    luma: number,
    lumaCount: number,
  ): number {
    const start = 4 * ENTRY_COUNT + node * LUMA_COUNT + luma;
    let sum = 0;
    for (let index = start; index < start + lumaCount; index++) {
      sum +=
        getChroma(index + firstOffset * LUMA_COUNT) + getChroma(index + secondOffset * LUMA_COUNT);
    }
    return sum;
  }

  for (let luma = 0; luma < LUMA_COUNT; luma++) {
    const sum =
      getLuma(0, luma) + getLuma(nextV, luma) + getLuma(nextU, luma) + getLuma(opposite, luma);
    cell.setUint8(luma, (sum + 2) >> 2);
  }
  for (let first = 0; first < LUMA_COUNT; first += 8) {
    const perU = 2 * (sumEdge(nextU, opposite, first, 8) - sumEdge(0, nextV, first, 8));
    const perV = 2 * (sumEdge(nextV, opposite, first, 8) - sumEdge(0, nextU, first, 8));
    cell.setInt32(768 + first, perU, true);
    cell.setInt32(772 + first, perV, true);
    for (let luma = first; luma < first + 8; luma += 2) {
      const center = 32 * (sumEdge(0, nextV, luma, 2) + sumEdge(nextU, opposite, luma, 2));
      // The last term is half a level, which rounds the results.
      cell.setInt32(256 + 2 * luma, center - 4 * (perU + perV) + 0x00800080, true);
    }
  }
}

/**
 * Returns the function that turned `createColorLattice` into `picture`. That must be in limited
 * range, whose margins hold what a fit overshoots.
 */
export function readColorTable({ bytes, colorSpace }: I420Picture): ColorTable {
  if (colorSpace.fullRange) throw new RangeError('picture.colorSpace.fullRange must be false');
  const buffer = new ArrayBuffer(NODE_COUNT * NODE_COUNT * CELL_BYTE_COUNT);
  for (let node = 0; node < (NODE_COUNT - 1) * NODE_COUNT - 1; node++) {
    readCell(bytes, node, new DataView(buffer, node * CELL_BYTE_COUNT));
  }
  return new DataView(buffer);
}

// The functions below have the table's layout as literals: V8 does not fold a bundle's constants.

/** Returns U and V in 8.8 fixed point, each in half of a word. `lumaSum` is of 2 pixels. */
function mapChroma(table: ColorTable, cell: number, lumaSum: number, u: number, v: number): number {
  const slopes = cell | 768 | ((lumaSum >> 1) & 0xf8);
  const uTerm = Math.imul(table.getInt32(slopes, true), u & 7);
  const vTerm = Math.imul(table.getInt32(slopes | 4, true), v & 7);
  return (table.getInt32((cell + 256 + (lumaSum & 0x1fc)) | 0, true) + uTerm + vTerm) | 0;
}

/** Maps the first 2 lumas of `word` with the cell at offset `left`, and the others with `right`. */
function mapLumas(table: ColorTable, left: number, right: number, word: number): number {
  return (
    table.getUint8(left | (word & 0xff)) |
    (table.getUint8(left | ((word >> 8) & 0xff)) << 8) |
    (table.getUint8(right | ((word >> 16) & 0xff)) << 16) |
    (table.getUint8(right | (word >>> 24)) << 24)
  );
}

/** Maps the two rows from pixel `start` on, 4 columns at a time. */
function mapRows(
  samples: DataView,
  table: ColorTable,
  start: number,
  width: number,
  pixelCount: number,
): void {
  const end = (start + width) | 0;
  const vOffset = pixelCount >> 2;
  let uIndex = (pixelCount + (start >> 2)) | 0;
  for (let upper = start | 0; upper < end; upper = (upper + 4) | 0, uIndex = (uIndex + 2) | 0) {
    const lower = (upper + width) | 0;
    const vIndex = (uIndex + vOffset) | 0;
    const uPair = samples.getUint16(uIndex, true);
    const vPair = samples.getUint16(vIndex, true);
    const top = samples.getInt32(upper, true);
    const bottom = samples.getInt32(lower, true);
    const left = ((uPair & 0xf8) * 33 + (vPair & 0xf8)) << 7;
    const right = ((uPair & 0xf800) * 33 + (vPair & 0xf800)) >> 1;
    const lumaSums = (top & 0x00ff00ff) + ((bottom >> 8) & 0x00ff00ff);
    const chromas =
      ((mapChroma(table, left, lumaSums, uPair, vPair) >> 8) & 0x00ff00ff) |
      (mapChroma(table, right, lumaSums >> 16, uPair >> 8, vPair >> 8) & ~0x00ff00ff);
    const mappedTop = mapLumas(table, left, right, top);
    const mappedBottom = mapLumas(table, left, right, bottom);
    samples.setUint16(uIndex, chromas, true);
    samples.setUint16(vIndex, chromas >> 16, true);
    samples.setInt32(upper, mappedTop, true);
    samples.setInt32(lower, mappedBottom, true);
  }
}

/** Replaces each colour of `picture` with its value in `table`. */
export function applyColorTable(picture: I420Picture, table: ColorTable): void {
  const { width, height } = picture;
  if (width % 4 !== 0) throw new RangeError(`picture.width (${width}) must be a multiple of 4`);
  const samples = createView(picture);
  for (let y = 0; y < height; y += 2) mapRows(samples, table, y * width, width, width * height);
}
