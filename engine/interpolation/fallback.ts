/** Decides where the nearer real picture replaces the computed one. */
import { roundToInteger } from './arithmetic';
import { measureMismatch, MISMATCH_PER_LEVEL } from './block-matching';
import {
  BLOCK_SIZE,
  filterBlocks,
  getBlockCenter,
  getBlockIndex,
  measureResiduals,
  type MotionLevel,
} from './motion-field';
import { computeMeanSample } from './plane';

/** The change of the mean luma between two pictures above which it counts as a flash. */
const FLASH_LUMA_STEP = 16;
/** A block is matched up to this mismatch, which noise can cause, plus a fraction of its contrast. */
const NOISE_MISMATCH = 5 * MISMATCH_PER_LEVEL;
const CONTRAST_FRACTION = 0.7;
/** A region is unmatched where this fraction of its blocks is. An object's outline stays below. */
const UNMATCHED_DENSITY = 0.45;
const DENSITY_BLUR_PASS_COUNT = 6;
/** The blocks around an unmatched region match by chance, so the fallback extends over them. */
const DILATION_BLOCK_COUNT = 7;
const FEATHER_PASS_COUNT = 2;
/** The fraction of the picture in fallback above which all of it falls back. */
const MAX_FALLBACK_FRACTION = 0.4;

export interface Fallback {
  level: MotionLevel;
  /** For each block of `level`, the opacity of the nearer real picture, from 0 to 1. */
  opacities: Float32Array;
}

function computeMean(first: number, second: number, third: number): number {
  return (first + second + third) / 3;
}

export function detectFlash({ first, second }: MotionLevel): boolean {
  return Math.abs(computeMeanSample(first) - computeMeanSample(second)) > FLASH_LUMA_STEP;
}

/** Returns the mismatch that an error of one sample causes, in the flatter of the two pictures. */
function measureContrast({ first, second, field }: MotionLevel, index: number): number {
  const x = getBlockCenter(index % field.columnCount);
  const y = getBlockCenter((index / field.columnCount) | 0);
  const halfDx = roundToInteger(field.dx[index] / 2);
  const halfDy = roundToInteger(field.dy[index] / 2);
  return Math.min(
    measureMismatch(first, first, x - halfDx, y - halfDy, 1, 1, BLOCK_SIZE),
    measureMismatch(second, second, x + halfDx, y + halfDy, 1, 1, BLOCK_SIZE),
  );
}

/**
 * Sets `opacities` to 1 around the regions whose change the field of `level` does not explain.
 * Returns false if the whole picture has to fall back, as at a scene cut.
 */
export function computeFallback({ level, opacities }: Fallback): boolean {
  const { field } = level;
  measureResiduals(level, opacities);
  for (let index = 0; index < opacities.length; index++) {
    const excess = opacities[index] - NOISE_MISMATCH;
    const isUnmatched = excess > 0 && excess > CONTRAST_FRACTION * measureContrast(level, index);
    opacities[index] = isUnmatched ? 1 : 0;
  }
  if (!opacities.includes(1)) return true;

  filterBlocks(field, opacities, computeMean, DENSITY_BLUR_PASS_COUNT);
  for (let index = 0; index < opacities.length; index++)
    opacities[index] = opacities[index] > UNMATCHED_DENSITY ? 1 : 0;
  if (!opacities.includes(1)) return true;

  filterBlocks(field, opacities, Math.max, DILATION_BLOCK_COUNT);
  filterBlocks(field, opacities, computeMean, FEATHER_PASS_COUNT);
  const blockCount = opacities.reduce((sum, opacity) => sum + opacity);
  return blockCount <= MAX_FALLBACK_FRACTION * opacities.length;
}

/** Returns the bilinearly interpolated opacity at the luma position (`x`, `y`). */
export function getFallbackOpacity({ level, opacities }: Fallback, x: number, y: number): number {
  const { field, scale } = level;
  const blockX = Math.max(0, x / (scale * BLOCK_SIZE) - 0.5);
  const blockY = Math.max(0, y / (scale * BLOCK_SIZE) - 0.5);
  let opacity = 0;
  for (let row = blockY | 0; row < blockY + 1; row++) {
    for (let column = blockX | 0; column < blockX + 1; column++) {
      const weight = (1 - Math.abs(blockX - column)) * (1 - Math.abs(blockY - row));
      opacity += weight * opacities[getBlockIndex(field, column, row)];
    }
  }
  return opacity;
}
