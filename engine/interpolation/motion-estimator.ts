import { computeFallback, detectFlash, type Fallback } from './fallback';
import { createMotionField, type MotionField, type MotionLevel } from './motion-field';
import { MotionSearch } from './motion-search';
import type { Plane } from './plane';
import type { Size } from '../effects/geometry';

/** The largest level on which every block is searched: 270x480 for 1080x1920. */
const MAX_SEARCH_SAMPLE_COUNT = 250_000;
/** The largest level on which poorly matched blocks are searched: 540x960 for 1080x1920. */
const MAX_REFINEMENT_SAMPLE_COUNT = 600_000;

export interface PairMotion {
  /** The finest level with a motion field. */
  level: MotionLevel;
  fallback: Fallback;
}

/** Returns the index of the largest level with at most `maxSampleCount` samples, or of the last. */
function findLevelIndex(pyramid: readonly Size[], maxSampleCount: number): number {
  return pyramid.slice(0, -1).filter(({ width, height }) => width * height > maxSampleCount).length;
}

/** Estimates the motion between two pyramids, from their coarsest level to the finer ones. */
export class MotionEstimator {
  private readonly finestIndex: number;
  /** The fields of the level at `finestIndex` and of each coarser level. */
  private readonly fields: MotionField[];
  /** The index in `fields` of the finest one in which every block is searched. */
  private readonly searchIndex: number;
  private readonly opacities: Float32Array;

  constructor(levelSizes: readonly Size[]) {
    this.finestIndex = findLevelIndex(levelSizes, MAX_REFINEMENT_SAMPLE_COUNT);
    this.searchIndex = findLevelIndex(levelSizes, MAX_SEARCH_SAMPLE_COUNT) - this.finestIndex;
    this.fields = levelSizes.slice(this.finestIndex).map(createMotionField);
    this.opacities = new Float32Array(this.fields[this.searchIndex].dx.length);
  }

  /** Returns null if motion does not explain the change. The next call overwrites the result. */
  estimateMotion(
    firstPyramid: readonly Plane[],
    secondPyramid: readonly Plane[],
  ): PairMotion | null {
    const { finestIndex, fields, searchIndex, opacities } = this;
    const levels = fields.map((field, index) => ({
      first: firstPyramid[finestIndex + index],
      second: secondPyramid[finestIndex + index],
      scale: 1 << (finestIndex + index),
      field,
    }));
    if (detectFlash(levels[levels.length - 1])) return null;

    for (let index = levels.length - 1; index >= 0; index--) {
      const search = new MotionSearch(levels[index], fields.at(index + 1));
      if (index < searchIndex) search.refineField();
      else search.estimateField();
    }
    const fallback = { level: levels[searchIndex], opacities };
    return computeFallback(fallback) ? { level: levels[0], fallback } : null;
  }
}
