import { clampInteger } from './arithmetic';
import { addPairs, SAMPLES_PER_WORD, subtractSamples } from './packed-samples';
import type { Plane } from './plane';

/** The mismatch of two windows that differ by one luma level. Mismatches are integers. */
export const MISMATCH_PER_LEVEL = 64;
export const MAX_MISMATCH = 255 * MISMATCH_PER_LEVEL;

/**
 * Returns the mismatch (mean absolute difference) of two square windows, (`dx`, `dy`) apart and
 * symmetric about (`x`, `y`). At an edge both windows move inward until both are inside.
 * All arguments are integers, and `size` is 4, 8 or 16. Size 16 compares every second row.
 */
export function measureMismatch(
  first: Plane,
  second: Plane,
  x: number,
  y: number,
  dx: number,
  dy: number,
  size: number,
): number {
  const { width, height, samples: firstSamples } = first;
  const secondSamples = second.samples;
  const minLeft = dx < 0 ? -dx : 0;
  const minTop = dy < 0 ? -dy : 0;
  const maxLeft = width - size - (dx > 0 ? dx : 0);
  const maxTop = height - size - (dy > 0 ? dy : 0);
  if (minLeft > maxLeft || minTop > maxTop) return MAX_MISMATCH;

  const left = clampInteger(x - ((size + dx) >> 1), minLeft, maxLeft);
  const top = clampInteger(y - ((size + dy) >> 1), minTop, maxTop);
  const displacement = (Math.imul(dy, width) + dx) | 0;
  const rowStep = size > 8 ? 2 : 1;
  const stride = rowStep * width;
  let sums = 0;
  let start = (Math.imul(top, width) + left) | 0;
  for (let row = 0; row < size; row += rowStep, start = (start + stride) | 0) {
    for (let column = 0; column < size; column += SAMPLES_PER_WORD) {
      const firstWord = firstSamples.getInt32((start + column) | 0, true);
      const secondWord = secondSamples.getInt32((start + column + displacement) | 0, true);
      sums = (sums + addPairs(subtractSamples(firstWord, secondWord))) | 0;
    }
  }
  return (
    ((2 * rowStep * MISMATCH_PER_LEVEL * ((sums & 0xffff) + (sums >>> 16))) / (size * size)) | 0
  );
}
