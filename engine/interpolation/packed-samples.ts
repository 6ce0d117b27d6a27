/**
 * Arithmetic on 4 samples in a little-endian 32-bit word. Products are computed in two 16-bit
 * lanes, once for the even samples (bytes 0 and 2) and once for the odd ones.
 *
 * esbuild inlines the constants only of a module without imports, and the inner loops need that.
 */
const LANE_MASK = 0x00ff00ff;
const LANE_ROUNDING = 0x00800080;
const LOW_7_BITS = 0x7f7f7f7f;
const LOWEST_BITS = 0x01010101;

export const SAMPLES_PER_WORD = 4;
/** Horizontal positions have this many fractional bits. */
export const HORIZONTAL_BIT_COUNT = 3;
export const HORIZONTAL_WEIGHT_SUM = 8;
/** Shared by two rows of two pictures. */
export const VERTICAL_WEIGHT_SUM = 32;
/** The product of both sums, with which 8-bit samples fill a lane. */
export const LANE_WEIGHT_SUM = 256;

/** Returns the lanes that hold the sum of samples 0 and 1, and of samples 2 and 3. */
export function addPairs(word: number): number {
  return (word & LANE_MASK) + ((word >>> 8) & LANE_MASK);
}

/** Returns the absolute differences of the samples of two words, each halved to 7 bits. */
export function subtractSamples(first: number, second: number): number {
  const differences = (((first >>> 1) | ~LOW_7_BITS) - ((second >>> 1) & LOW_7_BITS)) | 0;
  const borrows = (~differences >>> 7) & LOWEST_BITS;
  return (((differences ^ ((borrows << 7) - borrows)) & LOW_7_BITS) + borrows) | 0;
}

/** Mixes the even samples with the odd. `rightWeight` is 0 to `HORIZONTAL_WEIGHT_SUM`. */
export function mixNeighbors(word: number, rightWeight: number): number {
  const left = word & LANE_MASK;
  const right = (word >>> 8) & LANE_MASK;
  return ((left << HORIZONTAL_BIT_COUNT) + Math.imul(right - left, rightWeight)) | 0;
}

/** Divides the lanes by `LANE_WEIGHT_SUM` with rounding, and interleaves them to a word. */
export function packLanes(even: number, odd: number): number {
  return (((even + LANE_ROUNDING) >>> 8) & LANE_MASK) | ((odd + LANE_ROUNDING) & ~LANE_MASK);
}

/** Mixes two words. `topWeight` is 0 to `LANE_WEIGHT_SUM`. */
export function mixWords(bottom: number, top: number, topWeight: number): number {
  const bottomWeight = LANE_WEIGHT_SUM - topWeight;
  const even = Math.imul(bottom & LANE_MASK, bottomWeight) + Math.imul(top & LANE_MASK, topWeight);
  const odd =
    Math.imul((bottom >>> 8) & LANE_MASK, bottomWeight) +
    Math.imul((top >>> 8) & LANE_MASK, topWeight);
  return packLanes(even | 0, odd | 0);
}
