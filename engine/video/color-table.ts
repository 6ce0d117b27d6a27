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

/**
 * Maps the two rows from pixel `start` on. Luma takes the nearest entry, and chroma is bilinear.
 * The steps and strides are literals, because V8 does not fold the bundle's top-level variables.
 */
function mapRows(
  samples: DataView,
  { lumas, chromas }: ColorTable,
  start: number,
  width: number,
  pixelCount: number,
): void {
  const end = (start + width) | 0;
  let uIndex = (pixelCount + (start >> 2)) | 0;
  for (let upper = start | 0; upper < end; upper = (upper + 2) | 0, uIndex = (uIndex + 1) | 0) {
    const lower = (upper + width) | 0;
    const vIndex = (uIndex + (pixelCount >> 2)) | 0;
    const u = samples.getUint8(uIndex);
    const v = samples.getUint8(vIndex);
    const top = samples.getUint16(upper, true);
    const bottom = samples.getUint16(lower, true);
    const row = (((u + 4) >> 3) * 33 + ((v + 4) >> 3)) << 8;
    samples.setUint16(upper, lumas[row | (top & 0xff)] | (lumas[row | (top >> 8)] << 8), true);
    samples.setUint16(
      lower,
      lumas[row | (bottom & 0xff)] | (lumas[row | (bottom >> 8)] << 8),
      true,
    );

    const meanLuma = ((top & 0xff) + (top >> 8) + (bottom & 0xff) + (bottom >> 8) + 2) >> 2;
    const entry = (((u >> 3) * 33 + (v >> 3)) << 8) | meanLuma;
    const near = chromas[entry];
    const far = chromas[entry + 33 * 256];
    const nearSum = ((near << 3) + Math.imul((chromas[entry + 256] - near) | 0, v & 7)) | 0;
    const farSum = ((far << 3) + Math.imul((chromas[entry + 34 * 256] - far) | 0, v & 7)) | 0;
    const chroma = ((nearSum << 3) + Math.imul((farSum - nearSum) | 0, u & 7) + 0x00200020) >> 6;
    samples.setUint8(uIndex, chroma);
    samples.setUint8(vIndex, chroma >> 16);
  }
}

/** Replaces each colour of `picture` by its value in `table`. */
export function applyColorTable({ bytes, width, height }: I420Picture, table: ColorTable): void {
  const samples = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let y = 0; y < height; y += 2) mapRows(samples, table, y * width, width, width * height);
}
