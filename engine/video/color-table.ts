import type { YuvSpace } from '@/pipeline/spans';

import { createView, type I420Picture, ReusableBuffer } from './i420';

/** The lattice has every luma value, and every 8th value of U and of V. */
const CHROMA_STEP = 8;
const NODE_COUNT = 256 / CHROMA_STEP + 1;
const V_STRIDE = 256;
const U_STRIDE = NODE_COUNT * V_STRIDE;
const ENTRY_COUNT = NODE_COUNT * U_STRIDE;
/** Each entry is a square of 2x2 pixels, which share their chroma. */
const LATTICE_SIZE = { width: 32 * NODE_COUNT, height: 32 * NODE_COUNT };

/** A function from colour to colour. */
export interface ColorTable {
  /** By the nearest U and V of the lattice, and then by luma. */
  lumas: Uint8Array;
  /** U in the lower byte and V in the upper, by U, then V, and then the upper 6 bits of luma. */
  chromas: Uint16Array;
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
  const lumas = new Uint8Array(ENTRY_COUNT);
  const pairs = new Int32Array(ENTRY_COUNT);
  for (let index = 0; index < ENTRY_COUNT; index++) {
    lumas[index] = bytes[getLumaIndex(index)];
    pairs[index] = bytes[4 * ENTRY_COUNT + index] | (bytes[5 * ENTRY_COUNT + index] << 16);
  }
  const chromas = new Uint16Array(2 ** 22);
  for (let row = 0; row < 2 ** 16; row++) interpolateChromas(pairs, chromas, row >> 8, row & 0xff);
  return { lumas, chromas };
}

/** Fills the entries of `chromas` for `u` and `v`, bilinearly between the lattice's `pairs`. */
function interpolateChromas(pairs: Int32Array, chromas: Uint16Array, u: number, v: number): void {
  const corner = Math.floor(u / CHROMA_STEP) * U_STRIDE + Math.floor(v / CHROMA_STEP) * V_STRIDE;
  const uWeight = u % CHROMA_STEP;
  const vWeight = v % CHROMA_STEP;
  for (let level = 0; level < 64; level++) {
    const near = corner + 4 * level + 1;
    const far = near + U_STRIDE;
    const nearSum = pairs[near] * (CHROMA_STEP - vWeight) + pairs[near + V_STRIDE] * vWeight;
    const farSum = pairs[far] * (CHROMA_STEP - vWeight) + pairs[far + V_STRIDE] * vWeight;
    const pair = (nearSum * (CHROMA_STEP - uWeight) + farSum * uWeight + 0x00200020) >> 6;
    chromas[(u << 14) | (v << 6) | level] = (pair & 0xff) | ((pair >> 8) & 0xff00);
  }
}

/** Maps the two rows from pixel `start` on. V8 folds literals, but not a bundle's constants. */
function mapRows(
  input: DataView,
  output: DataView,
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
    const u = input.getUint8(uIndex);
    const v = input.getUint8(vIndex);
    const top = input.getUint16(upper, true);
    const bottom = input.getUint16(lower, true);
    const chroma = chromas[(u << 14) | (v << 6) | (((top & 0xff) + (bottom >> 8)) >> 3)];
    output.setUint8(uIndex, chroma);
    output.setUint8(vIndex, chroma >> 8);
    const row = (((u + 4) >> 3) * 33 + ((v + 4) >> 3)) << 8;
    output.setUint16(upper, lumas[row | (top & 0xff)] | (lumas[row | (top >> 8)] << 8), true);
    output.setUint16(lower, lumas[row | (bottom & 0xff)] | (lumas[row | (bottom >> 8)] << 8), true);
  }
}

/** Writes to `target` the value in `table` of each colour of `source`, which has the same size. */
export function applyColorTable(source: I420Picture, table: ColorTable, target: I420Picture): void {
  const { width, height } = source;
  const [input, output] = [source, target].map(createView);
  for (let y = 0; y < height; y += 2) {
    mapRows(input, output, table, y * width, width, width * height);
  }
}
