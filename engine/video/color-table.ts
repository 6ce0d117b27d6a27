import type { YuvSpace } from '@/pipeline/spans';

import { createView, type I420Picture, ReusableBuffer } from './i420';

/** The lattice has every luma value, and every 8th value of U and of V. */
const CHROMA_STEP = 8;
const LUMA_COUNT = 256;
const NODE_COUNT = 256 / CHROMA_STEP + 1;
const ENTRY_COUNT = NODE_COUNT * NODE_COUNT * LUMA_COUNT;
/** Each entry is a square of 2x2 pixels, which share their chroma. */
const LATTICE_SIZE = { width: 32 * NODE_COUNT, height: 32 * NODE_COUNT };
const LUMAS_PER_FIT = 4;
const FIT_BYTE_COUNT = 12;
const CELL_BYTE_COUNT = LUMA_COUNT + (LUMA_COUNT / LUMAS_PER_FIT) * FIT_BYTE_COUNT;

/**
 * A function from colour to colour, as one cell for each square between 4 nodes of the lattice. A
 * cell has the resulting luma of each luma. Then, for every 4 lumas, it has a linear fit of the
 * resulting chroma in 3 words: the value at the cell's origin, the change per U and that per V.
 * Each word is the sum of the term for U and 65536 times the term for V, in 8.8 fixed point.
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
  const getLuma = (offset: number, luma: number): number =>
    lattice[getLumaIndex((node + offset) * LUMA_COUNT + luma)];
  function sumChroma(offset: number, firstLuma: number): number {
    const start = 4 * ENTRY_COUNT + (node + offset) * LUMA_COUNT + firstLuma;
    let sum = 0;
    for (let index = start; index < start + LUMAS_PER_FIT; index++) {
      sum += lattice[index] | (lattice[index + ENTRY_COUNT] << 16);
    }
    return sum;
  }

  for (let luma = 0; luma < LUMA_COUNT; luma++) {
    const nearSum = getLuma(0, luma) + getLuma(1, luma);
    const farSum = getLuma(NODE_COUNT, luma) + getLuma(NODE_COUNT + 1, luma);
    cell.setUint8(luma, (nearSum + farSum + 2) >> 2);
  }
  for (let luma = 0; luma < LUMA_COUNT; luma += LUMAS_PER_FIT) {
    const origin = sumChroma(0, luma);
    const nextV = sumChroma(1, luma);
    const nextU = sumChroma(NODE_COUNT, luma);
    const opposite = sumChroma(NODE_COUNT + 1, luma);
    // The least-squares plane through the 4 corners. Half a level is added to round its values.
    const offset = LUMA_COUNT + (luma / LUMAS_PER_FIT) * FIT_BYTE_COUNT;
    cell.setInt32(offset, 16 * (3 * origin + nextU + nextV - opposite) + 0x00800080, true);
    cell.setInt32(offset + 4, 4 * (nextU + opposite - origin - nextV), true);
    cell.setInt32(offset + 8, 4 * (nextV + opposite - origin - nextU), true);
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
  const fit = (cell + 256 + 12 * ((lumaSum >> 3) & 63)) | 0;
  const uTerm = Math.imul(table.getInt32(fit + 4, true), u & 7);
  const vTerm = Math.imul(table.getInt32(fit + 8, true), v & 7);
  return (table.getInt32(fit, true) + uTerm + vTerm) | 0;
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
