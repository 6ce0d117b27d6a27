import { getBlockIndex, type MotionField } from './motion-field';

/** Vectors within this distance, in samples of the field's level, belong to one motion. */
const MERGE_DISTANCE = 1.5;
export const MAX_MOTION_COUNT = 9;

/** Returns the quadratic B-spline weight of the block at `step` (-1 to 1) for `position` (0 to 1). */
function getSplineWeight(step: number, position: number): number {
  if (step === 0) return 0.5 + position * (1 - position);
  const proximity = step < 0 ? 1 - position : position;
  return (proximity * proximity) / 2;
}

/**
 * The distinct motions among the 3x3 blocks around a point: one inside an object, several at its
 * boundary. Each is the weighted mean of its blocks' vectors, and the weights add up to 1.
 */
export class TileMotions {
  count = 0;
  readonly dx = new Float64Array(MAX_MOTION_COUNT);
  readonly dy = new Float64Array(MAX_MOTION_COUNT);
  readonly weights = new Float64Array(MAX_MOTION_COUNT);

  /** `x` and `y` are in blocks of `field`, and are not integers, so that every weight is positive. */
  collectMotions(field: MotionField, x: number, y: number): void {
    const column = x | 0;
    const row = y | 0;
    this.count = 0;
    for (let stepY = -1; stepY <= 1; stepY++) {
      const rowWeight = getSplineWeight(stepY, y - row);
      for (let stepX = -1; stepX <= 1; stepX++) {
        const index = getBlockIndex(field, column + stepX, row + stepY);
        this.addVector(
          field.dx[index],
          field.dy[index],
          rowWeight * getSplineWeight(stepX, x - column),
        );
      }
    }
  }

  findStrongestIndex(): number {
    const { weights, count } = this;
    let strongestIndex = 0;
    for (let index = 1; index < count; index++)
      if (weights[index] > weights[strongestIndex]) strongestIndex = index;
    return strongestIndex;
  }

  private addVector(x: number, y: number, weight: number): void {
    const { dx, dy, weights, count } = this;
    for (let index = 0; index < count; index++) {
      if (Math.abs(x - dx[index]) + Math.abs(y - dy[index]) > MERGE_DISTANCE) continue;
      weights[index] += weight;
      const fraction = weight / weights[index];
      dx[index] += (x - dx[index]) * fraction;
      dy[index] += (y - dy[index]) * fraction;
      return;
    }
    dx[count] = x;
    dy[count] = y;
    weights[this.count++] = weight;
  }
}
