import { clampInteger, roundToInteger } from './arithmetic';
import { measureMismatch } from './block-matching';
import type { Plane } from './plane';
import type { Size } from '../effects/geometry';

/** The side of a block, in samples of its pyramid level. */
export const BLOCK_SIZE = 8;

/**
 * For each block of the picture halfway between two pictures, the displacement of its content from
 * the first to the second, in samples of the pyramid level.
 */
export interface MotionField {
  columnCount: number;
  rowCount: number;
  dx: Float32Array;
  dy: Float32Array;
  /** Temporary storage for one value per block. */
  scratch: Float32Array;
}

/** One pyramid level of both pictures, with its field. */
export interface MotionLevel {
  first: Plane;
  second: Plane;
  /** Luma samples per sample of the level, on each axis. */
  scale: number;
  field: MotionField;
}

export function createMotionField({ width, height }: Size): MotionField {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const rowCount = Math.ceil(height / BLOCK_SIZE);
  const createValues = (): Float32Array => new Float32Array(columnCount * rowCount);
  return { columnCount, rowCount, dx: createValues(), dy: createValues(), scratch: createValues() };
}

/** Returns the index of the block of `field` nearest to `column` and `row`. */
export function getBlockIndex(field: MotionField, column: number, row: number): number {
  const { columnCount, rowCount } = field;
  return (
    clampInteger(row, 0, rowCount - 1) * columnCount + clampInteger(column, 0, columnCount - 1)
  );
}

/** Returns the coordinate of the centre of a block's column or row. */
export function getBlockCenter(index: number): number {
  return index * BLOCK_SIZE + (BLOCK_SIZE >> 1);
}

/** Writes the mismatch of each block along its vector to `mismatches`, and returns their mean. */
export function measureResiduals(
  { first, second, field }: MotionLevel,
  mismatches: Float32Array,
): number {
  let sum = 0;
  for (let row = 0, index = 0; row < field.rowCount; row++) {
    const y = getBlockCenter(row);
    for (let column = 0; column < field.columnCount; column++, index++) {
      const x = getBlockCenter(column);
      const dx = roundToInteger(field.dx[index]);
      const dy = roundToInteger(field.dy[index]);
      mismatches[index] = measureMismatch(first, second, x, y, dx, dy, BLOCK_SIZE);
      sum += mismatches[index];
    }
  }
  return sum / mismatches.length;
}

/** Returns how many samples the blocks at a distance of 2 move apart; negative if they converge. */
export function computeDivergence(field: MotionField, column: number, row: number): number {
  return (
    field.dx[getBlockIndex(field, column + 2, row)] -
    field.dx[getBlockIndex(field, column - 2, row)] +
    field.dy[getBlockIndex(field, column, row + 2)] -
    field.dy[getBlockIndex(field, column, row - 2)]
  );
}

function computeMedian(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** Applies the 3-tap filter `combineValues` to the rows and then the columns of `values`. */
export function filterBlocks(
  { columnCount, scratch }: MotionField,
  values: Float32Array,
  combineValues: (before: number, value: number, after: number) => number,
  passCount: number = 1,
): void {
  for (let pass = 0; pass < passCount; pass++) {
    for (let start = 0; start < values.length; start += columnCount) {
      const last = start + columnCount - 1;
      for (let index = start; index <= last; index++) {
        const before = values[Math.max(index - 1, start)];
        scratch[index] = combineValues(before, values[index], values[Math.min(index + 1, last)]);
      }
    }
    for (let index = 0; index < values.length; index++) {
      const above = index < columnCount ? index : index - columnCount;
      const below = index + columnCount < values.length ? index + columnCount : index;
      values[index] = combineValues(scratch[above], scratch[index], scratch[below]);
    }
  }
}

/** Replaces each vector with the separable 3x3 median, which keeps the boundaries of objects. */
export function removeOutliers(field: MotionField): void {
  filterBlocks(field, field.dx, computeMedian);
  filterBlocks(field, field.dy, computeMedian);
}
