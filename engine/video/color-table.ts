import type { YuvSpace } from '@/pipeline/spans';

import { createView, type I420Picture, ReusableBuffer } from './i420';

/** The table has every luma value, and every 8th value of U and of V. */
const CHROMA_STEP = 8;
const NODE_COUNT = 256 / CHROMA_STEP + 1;
const V_STRIDE = 256;
const U_STRIDE = NODE_COUNT * V_STRIDE;
const ENTRY_COUNT = NODE_COUNT * U_STRIDE;
/** Each entry is a square of 2x2 pixels, which share their chroma. */
const LATTICE_SIZE = { width: 32 * NODE_COUNT, height: 32 * NODE_COUNT };

/** A function from colour to colour. Each entry has 4 bytes: U, Y, V and padding. */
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
    bytes[corner] = bytes[corner + 1] = index % V_STRIDE;
    bytes[corner + width] = bytes[corner + width + 1] = index % V_STRIDE;
    const uNode = Math.floor(index / U_STRIDE);
    const vNode = Math.floor((index % U_STRIDE) / V_STRIDE);
    bytes[4 * ENTRY_COUNT + index] = Math.min(255, uNode * CHROMA_STEP);
    bytes[5 * ENTRY_COUNT + index] = Math.min(255, vNode * CHROMA_STEP);
  }
  return picture;
}

/** Returns the function that turned `createColorLattice` into `picture`. */
export function readColorTable({ bytes }: I420Picture): ColorTable {
  const entries = new Uint8Array(4 * ENTRY_COUNT);
  for (let index = 0; index < ENTRY_COUNT; index++) {
    entries[4 * index] = bytes[4 * ENTRY_COUNT + index];
    entries[4 * index + 1] = bytes[getLumaIndex(index)];
    entries[4 * index + 2] = bytes[5 * ENTRY_COUNT + index];
  }
  return new DataView(entries.buffer);
}

/** Maps the two rows from pixel `start` on. V8 folds literals, but not a bundle's constants. */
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
  for (let upper = start | 0; upper < end; upper = (upper + 2) | 0, uIndex = (uIndex + 1) | 0) {
    const lower = (upper + width) | 0;
    const vIndex = (uIndex + vOffset) | 0;
    const u = samples.getUint8(uIndex);
    const v = samples.getUint8(vIndex);
    const top = samples.getUint16(upper, true);
    const bottom = samples.getUint16(lower, true);
    // U and V are bilinear, each in half of a word. Luma takes the nearest entry.
    const entry = ((((u >> 3) * 33 + (v >> 3)) << 8) | (((top & 0xff) + (bottom >> 8)) >> 1)) << 2;
    const near = table.getInt32(entry, true) & 0x00ff00ff;
    const nearStep = ((table.getInt32(entry + 1024, true) & 0x00ff00ff) - near) | 0;
    const far = table.getInt32(entry + 33 * 1024, true) & 0x00ff00ff;
    const farStep = ((table.getInt32(entry + 34 * 1024, true) & 0x00ff00ff) - far) | 0;
    const nearSum = ((near << 3) + Math.imul(nearStep, v & 7)) | 0;
    const farSum = ((far << 3) + Math.imul(farStep, v & 7)) | 0;
    const chroma = ((nearSum << 3) + Math.imul((farSum - nearSum) | 0, u & 7) + 0x00200020) >> 6;
    samples.setUint8(uIndex, chroma);
    samples.setUint8(vIndex, chroma >> 16);
    const row = ((((u + 4) >> 3) * 33 + ((v + 4) >> 3)) << 10) | 1;
    samples.setUint16(upper, mapLumaPair(table, row, top), true);
    samples.setUint16(lower, mapLumaPair(table, row, bottom), true);
  }
}

/** `row` is the offset in `table` of the result for a luma of 0. */
function mapLumaPair(table: ColorTable, row: number, pair: number): number {
  return (
    table.getUint8(row | ((pair & 0xff) << 2)) | (table.getUint8(row | ((pair >> 8) << 2)) << 8)
  );
}

/** Replaces each colour of `picture` with its value in `table`. */
export function applyColorTable(picture: I420Picture, table: ColorTable): void {
  const { width, height } = picture;
  const samples = createView(picture);
  for (let y = 0; y < height; y += 2) mapRows(samples, table, y * width, width, width * height);
}
