import { clampValue, roundToInteger } from './arithmetic';
import { measureMismatch, MISMATCH_PER_LEVEL } from './block-matching';
import {
  getBlockCenter,
  getBlockIndex,
  measureResiduals,
  type MotionField,
  type MotionLevel,
  removeOutliers,
} from './motion-field';

/** The side of the window that is compared for a block. */
const WINDOW_SIZE = 16;
/** The coarsest level tries every second vector up to this length on each axis. */
const GRID_RADIUS = 8;
/**
 * The cost of each sample of distance from the mean of the neighbours' vectors. It has no upper
 * limit, because a long vector can match the background on both sides of a thin object.
 */
const DEVIATION_PENALTY = 0.5 * MISMATCH_PER_LEVEL;
/** A block above this mismatch tries more candidates, and is searched a second time. */
const POOR_MISMATCH = 4 * MISMATCH_PER_LEVEL;
/** `refineField` searches a block above this mismatch and this multiple of the mean mismatch. */
const REFINEMENT_MISMATCH = 2 * MISMATCH_PER_LEVEL;
const REFINEMENT_RATIO = 1.25;
/** Pulls the sub-sample offset toward 0 where the picture is too flat to determine it. */
const FIT_DAMPING = 0.5 * MISMATCH_PER_LEVEL;
/** A vector that is half a sample off has about 0.6 of the mean mismatch of the 4 next to it. */
const SHARP_MINIMUM_RATIO = 0.75;
const MAX_DESCENT_STEP_COUNT = 3;
const CACHE_CAPACITY = 32;

/** Returns the offset, from `middle`, of the minimum of a V through three equidistant mismatches. */
function fitMinimum(before: number, middle: number, after: number): number {
  const slope = Math.max(before, after) - middle;
  if (middle === 0 || slope <= 0) return 0;
  return clampValue((before - after) / (2 * slope + FIT_DAMPING), -0.5, 0.5);
}

/** Finds the motion field of one pyramid level. */
export class MotionSearch {
  private x = 0;
  private y = 0;
  private predictedDx = 0;
  private predictedDy = 0;
  private bestDx = 0;
  private bestDy = 0;
  private bestCost = Infinity;
  private cacheCount = 0;
  private readonly cachedVectors = new Int32Array(CACHE_CAPACITY);
  private readonly cachedMismatches = new Int32Array(CACHE_CAPACITY);

  /** `parent` is the field of the next coarser level, and undefined on the coarsest. */
  constructor(
    private readonly level: MotionLevel,
    private readonly parent: MotionField | undefined,
  ) {}

  /** Searches every block, and then the poorly matched ones in reverse order. */
  estimateField(): void {
    const { field } = this.level;
    const mismatches = field.scratch;
    const isCoarsest = !this.parent;
    this.inheritVectors();
    for (let index = 0; index < mismatches.length; index++)
      mismatches[index] = this.searchBlock(index, isCoarsest);
    for (let index = mismatches.length - 1; index >= 0; index--)
      if (isCoarsest || mismatches[index] > POOR_MISMATCH) this.searchBlock(index, false);
    removeOutliers(field);
  }

  /** Keeps the parent's vectors, and searches only the blocks that they match worst. */
  refineField(): void {
    const { field } = this.level;
    const mismatches = field.scratch;
    this.inheritVectors();
    const meanMismatch = measureResiduals(this.level, mismatches);
    const threshold = Math.max(REFINEMENT_MISMATCH, REFINEMENT_RATIO * meanMismatch);
    for (let index = 0; index < mismatches.length; index++)
      if (mismatches[index] > threshold) this.searchBlock(index, false);
    removeOutliers(field);
  }

  private inheritVectors(): void {
    const { parent } = this;
    const { dx, dy, rowCount, columnCount } = this.level.field;
    if (!parent) {
      dx.fill(0);
      dy.fill(0);
      return;
    }
    for (let row = 0, index = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++, index++) {
        const parentIndex = getBlockIndex(parent, column >> 1, row >> 1);
        dx[index] = 2 * parent.dx[parentIndex];
        dy[index] = 2 * parent.dy[parentIndex];
      }
    }
  }

  /** Updates the vector of the block at `index`, and returns its mismatch. */
  private searchBlock(index: number, canSearchGrid: boolean): number {
    const { field } = this.level;
    const { dx, dy, columnCount } = field;
    const row = (index / columnCount) | 0;
    const column = index - row * columnCount;
    const left = getBlockIndex(field, column - 1, row);
    const right = getBlockIndex(field, column + 1, row);
    const above = getBlockIndex(field, column, row - 1);
    const below = getBlockIndex(field, column, row + 1);
    this.x = getBlockCenter(column);
    this.y = getBlockCenter(row);
    this.predictedDx = (dx[left] + dx[right] + dx[above] + dx[below]) / 4;
    this.predictedDy = (dy[left] + dy[right] + dy[above] + dy[below]) / 4;
    this.bestCost = Infinity;
    this.cacheCount = 0;

    this.tryBlockVector(index);
    this.tryBlockVector(left);
    this.tryBlockVector(right);
    this.tryBlockVector(above);
    this.tryBlockVector(below);
    if (this.bestCost > POOR_MISMATCH) {
      this.tryVector(0, 0);
      for (let y = row - 2; y <= row + 2; y += 2)
        for (let x = column - 2; x <= column + 2; x += 2)
          this.tryBlockVector(getBlockIndex(field, x, y));
    }
    this.descendToMinimum();
    if (canSearchGrid && !this.hasSharpMinimum()) {
      for (let y = -GRID_RADIUS; y <= GRID_RADIUS; y += 2)
        for (let x = -GRID_RADIUS; x <= GRID_RADIUS; x += 2) this.tryVector(x, y);
      this.descendToMinimum();
    }

    const { bestDx: x, bestDy: y } = this;
    const mismatch = this.getMismatch(x, y);
    dx[index] = x + fitMinimum(this.getMismatch(x - 1, y), mismatch, this.getMismatch(x + 1, y));
    dy[index] = y + fitMinimum(this.getMismatch(x, y - 1), mismatch, this.getMismatch(x, y + 1));
    return mismatch;
  }

  /**
   * Returns whether a sub-sample offset explains the best vector's mismatch. A longer vector can
   * then match better only by being a whole period off in a repeating pattern.
   */
  private hasSharpMinimum(): boolean {
    const { bestDx: x, bestDy: y } = this;
    const horizontalSum = this.getMismatch(x - 1, y) + this.getMismatch(x + 1, y);
    const verticalSum = this.getMismatch(x, y - 1) + this.getMismatch(x, y + 1);
    return this.getMismatch(x, y) <= (SHARP_MINIMUM_RATIO * (horizontalSum + verticalSum)) / 4;
  }

  private descendToMinimum(): void {
    for (let step = 0; step < MAX_DESCENT_STEP_COUNT; step++) {
      const { bestDx, bestDy } = this;
      this.tryVector(bestDx - 1, bestDy);
      this.tryVector(bestDx + 1, bestDy);
      this.tryVector(bestDx, bestDy - 1);
      this.tryVector(bestDx, bestDy + 1);
      if (this.bestDx === bestDx && this.bestDy === bestDy) return;
    }
  }

  private tryBlockVector(index: number): void {
    const { dx, dy } = this.level.field;
    this.tryVector(roundToInteger(dx[index]), roundToInteger(dy[index]));
  }

  private tryVector(dx: number, dy: number): void {
    const deviation = Math.abs(dx - this.predictedDx) + Math.abs(dy - this.predictedDy);
    const cost = this.getMismatch(dx, dy) + DEVIATION_PENALTY * deviation;
    if (cost >= this.bestCost) return;
    this.bestCost = cost;
    this.bestDx = dx;
    this.bestDy = dy;
  }

  private getMismatch(dx: number, dy: number): number {
    const { cachedVectors, cachedMismatches, cacheCount } = this;
    const key = (dy << 16) + dx;
    for (let index = 0; index < cacheCount; index++)
      if (cachedVectors[index] === key) return cachedMismatches[index];
    const { first, second } = this.level;
    const mismatch = measureMismatch(first, second, this.x, this.y, dx, dy, WINDOW_SIZE);
    if (cacheCount < CACHE_CAPACITY) {
      cachedVectors[cacheCount] = key;
      cachedMismatches[this.cacheCount++] = mismatch;
    }
    return mismatch;
  }
}
