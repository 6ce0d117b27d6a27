import type { YuvSpace } from '@/pipeline/spans';

import { type I420Picture, ReusableBuffer } from './i420';

/** The table has every luma value, and every 8th value of U and of V. */
const CHROMA_STEP = 8;
const NODE_COUNT = 256 / CHROMA_STEP + 1;
const V_STRIDE = 256;
const U_STRIDE = NODE_COUNT * V_STRIDE;
const ENTRY_COUNT = NODE_COUNT * U_STRIDE;
/** Each entry is a square of 2x2 pixels, which share their chroma. */
const LATTICE_SIZE = { width: 32 * NODE_COUNT, height: 32 * NODE_COUNT };

/** A function from colour to colour. `chromas` has U in the lower half of a word, and V in the upper. */
export interface ColorTable {
  lumas: Uint8Array;
  chromas: Int32Array;
}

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
  const table = { lumas: new Uint8Array(ENTRY_COUNT), chromas: new Int32Array(ENTRY_COUNT) };
  for (let index = 0; index < ENTRY_COUNT; index++) {
    table.lumas[index] = bytes[getLumaIndex(index)];
    table.chromas[index] = bytes[4 * ENTRY_COUNT + index] | (bytes[5 * ENTRY_COUNT + index] << 16);
  }
  return table;
}

interface PictureViews {
  bytes: Uint8Array;
  lumaPairs: Uint16Array;
}

/** Maps the two rows from pixel `start` on. V8 folds literals, but not a bundle's constants. */
function mapRows(
  { bytes: input, lumaPairs: inputPairs }: PictureViews,
  { bytes: output, lumaPairs: outputPairs }: PictureViews,
  { lumas, chromas }: ColorTable,
  start: number,
  width: number,
  pixelCount: number,
): void {
  const end = (start + width) >> 1;
  const pairsPerRow = width >> 1;
  const vOffset = pixelCount >> 2;
  let uIndex = (pixelCount + (start >> 2)) | 0;
  for (let upper = start >> 1; upper < end; upper = (upper + 1) | 0, uIndex = (uIndex + 1) | 0) {
    const lower = (upper + pairsPerRow) | 0;
    const vIndex = (uIndex + vOffset) | 0;
    const u = input[uIndex];
    const v = input[vIndex];
    const top = inputPairs[upper];
    const bottom = inputPairs[lower];
    // Chroma is bilinear, and luma takes the nearest entry.
    const entry = (((u >> 3) * 33 + (v >> 3)) << 8) | (((top & 0xff) + (bottom >> 8)) >> 1);
    const near = chromas[entry];
    const far = chromas[entry + 33 * 256];
    const nearSum = ((near << 3) + Math.imul((chromas[entry + 256] - near) | 0, v & 7)) | 0;
    const farSum = ((far << 3) + Math.imul((chromas[entry + 34 * 256] - far) | 0, v & 7)) | 0;
    const chroma = ((nearSum << 3) + Math.imul((farSum - nearSum) | 0, u & 7) + 0x00200020) >> 6;
    output[uIndex] = chroma;
    output[vIndex] = chroma >> 16;
    const row = (((u + 4) >> 3) * 33 + ((v + 4) >> 3)) << 8;
    outputPairs[upper] = lumas[row | (top & 0xff)] | (lumas[row | (top >> 8)] << 8);
    outputPairs[lower] = lumas[row | (bottom & 0xff)] | (lumas[row | (bottom >> 8)] << 8);
  }
}

/** Writes to `target` the value in `table` of each colour of `source`, which has the same size. */
export function applyColorTable(source: I420Picture, table: ColorTable, target: I420Picture): void {
  const { width, height } = source;
  const [input, output] = [source, target].map(({ bytes }) => ({
    bytes,
    lumaPairs: new Uint16Array(bytes.buffer, bytes.byteOffset, (width * height) / 2),
  }));
  for (let y = 0; y < height; y += 2) {
    mapRows(input, output, table, y * width, width, width * height);
  }
}
