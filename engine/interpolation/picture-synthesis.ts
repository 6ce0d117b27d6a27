import { computeRamp, roundToInteger } from './arithmetic';
import { MAX_MISMATCH, measureMismatch, MISMATCH_PER_LEVEL } from './block-matching';
import { getFallbackOpacity } from './fallback';
import type { PairMotion } from './motion-estimator';
import { BLOCK_SIZE, computeDivergence } from './motion-field';
import { MAX_MOTION_COUNT, TileMotions } from './tile-motions';
import { CELL_SIZE, type PlaneSet, type Warp, warpSquare } from './warp-square';

/** A tile is a square with one set of motions. It is a block, up to this side in luma samples. */
const MAX_TILE_SIZE = 16;
/** A tile that its strongest motion matches this well is drawn with that motion alone. */
const UNIFORM_TILE_MISMATCH = 2 * MISMATCH_PER_LEVEL;
/** The side of the window that is compared for a cell, in samples of the field's level. */
const CELL_WINDOW_SIZE = 4;
/** Added to a mismatch before it is inverted, so that noise does not decide between motions. */
const MISMATCH_BIAS = 2 * MISMATCH_PER_LEVEL;
/** Added to a motion's weight in the tile, so that a distant block's motion can win a cell. */
const WEIGHT_BIAS = 0.15;
/** A motion below this fraction of a cell's weight is not drawn. The strongest is never below. */
const MIN_WEIGHT_FRACTION = 1 / (MAX_MOTION_COUNT + 1);
/** A cell counts as occluded as its best mismatch, and the field's divergence, pass these ranges. */
const OCCLUSION_MISMATCH = { start: 3 * MISMATCH_PER_LEVEL, end: 8 * MISMATCH_PER_LEVEL };
const OCCLUSION_DIVERGENCE = { start: 2, end: 8 };
/** How far an occluded cell's blend moves toward the picture that shows it. */
const OCCLUSION_CONFIDENCE = 0.5;

/** Luma samples per sample, on each axis: 1 for the luma plane, 2 for the chroma planes. */
type Subsampling = 1 | 2;

/** Returns 0 if the first picture is the nearer to `fraction` or as near, and 1 for the second. */
export function getNearerIndex(fraction: number): number {
  return fraction > 0.5 ? 1 : 0;
}

/** Draws the picture at `fraction` from the two real pictures and their motion. */
export class PictureSynthesis {
  private readonly motions = new TileMotions();
  private readonly cellWeights = new Float64Array(MAX_MOTION_COUNT);
  private readonly tileSize: number;
  private readonly warp: Warp;

  /** `planes` are Y, U and V. */
  constructor(
    private readonly planes: readonly PlaneSet[],
    private readonly motion: PairMotion,
    private readonly fraction: number,
  ) {
    this.tileSize = Math.min(MAX_TILE_SIZE, BLOCK_SIZE * motion.level.scale);
    this.warp = { dx: 0, dy: 0, fraction, secondWeight: fraction, opacity: 1 };
  }

  drawPicture(): void {
    const { width, height } = this.planes[0].target;
    for (let top = 0; top < height; top += this.tileSize)
      for (let left = 0; left < width; left += this.tileSize) this.drawTile(left, top);
  }

  private drawTile(left: number, top: number): void {
    const { motions, fraction, tileSize } = this;
    const { field, scale } = this.motion.level;
    const x = left + tileSize / 2;
    const y = top + tileSize / 2;
    const opacity = getFallbackOpacity(this.motion.fallback, x, y);
    if (opacity < 1) {
      const blockX = x / (scale * BLOCK_SIZE);
      const blockY = y / (scale * BLOCK_SIZE);
      motions.collectMotions(field, blockX, blockY);
      const index = motions.findStrongestIndex();
      const dx = motions.dx[index];
      const dy = motions.dy[index];
      const isUniform =
        motions.count === 1 || this.measureMotion(index, x, y, BLOCK_SIZE) <= UNIFORM_TILE_MISMATCH;
      if (isUniform) this.warpTile(left, top, dx, dy, fraction, 1);
      else this.drawBoundaryTile(left, top, computeDivergence(field, blockX | 0, blockY | 0));
    }
    if (opacity > 0) this.warpTile(left, top, 0, 0, getNearerIndex(fraction), opacity);
  }

  /**
   * Where the field converges, background is being covered and only the first picture shows it.
   * Where it diverges, only the second does.
   */
  private drawBoundaryTile(left: number, top: number, divergence: number): void {
    const { fraction, tileSize } = this;
    const { start, end } = OCCLUSION_DIVERGENCE;
    const confidence = OCCLUSION_CONFIDENCE * computeRamp(Math.abs(divergence), start, end);
    const occlusionBias = confidence * ((divergence > 0 ? 1 : 0) - fraction);
    for (let y = top; y < top + tileSize; y += CELL_SIZE)
      for (let x = left; x < left + tileSize; x += CELL_SIZE) this.drawCell(x, y, 1, occlusionBias);
    for (let y = top >> 1; y < (top + tileSize) >> 1; y += CELL_SIZE)
      for (let x = left >> 1; x < (left + tileSize) >> 1; x += CELL_SIZE)
        this.drawCell(x, y, 2, occlusionBias);
  }

  /**
   * Blends the tile's motions by how well each matches around the cell. If none matches,
   * `occlusionBias` is added to the weight of the second picture.
   */
  private drawCell(
    left: number,
    top: number,
    subsampling: Subsampling,
    occlusionBias: number,
  ): void {
    const { cellWeights, warp, fraction } = this;
    const { count, dx, dy, weights } = this.motions;
    const x = (left + (CELL_SIZE >> 1)) * subsampling;
    const y = (top + (CELL_SIZE >> 1)) * subsampling;
    let totalWeight = 0;
    let minMismatch = MAX_MISMATCH;
    for (let index = 0; index < count; index++) {
      const mismatch = this.measureMotion(index, x, y, CELL_WINDOW_SIZE);
      const cost = mismatch + MISMATCH_BIAS;
      cellWeights[index] = (weights[index] + WEIGHT_BIAS) / (cost * cost);
      totalWeight += cellWeights[index];
      minMismatch = Math.min(minMismatch, mismatch);
    }

    const { start, end } = OCCLUSION_MISMATCH;
    warp.secondWeight = fraction + occlusionBias * computeRamp(minMismatch, start, end);
    let drawnWeight = 0;
    for (let index = 0; index < count; index++) {
      if (cellWeights[index] < MIN_WEIGHT_FRACTION * totalWeight) continue;
      drawnWeight += cellWeights[index];
      warp.opacity = cellWeights[index] / drawnWeight;
      this.warpPlanes(left, top, CELL_SIZE, subsampling, dx[index], dy[index]);
    }
  }

  /** Returns the mismatch of the motion at `index` around the target's luma position (`x`, `y`). */
  private measureMotion(index: number, x: number, y: number, windowSize: number): number {
    const { first, second, scale } = this.motion.level;
    const dx = roundToInteger(this.motions.dx[index]);
    const dy = roundToInteger(this.motions.dy[index]);
    const midpointX = roundToInteger(x / scale + (0.5 - this.fraction) * dx);
    const midpointY = roundToInteger(y / scale + (0.5 - this.fraction) * dy);
    return measureMismatch(first, second, midpointX, midpointY, dx, dy, windowSize);
  }

  private warpTile(
    left: number,
    top: number,
    dx: number,
    dy: number,
    secondWeight: number,
    opacity: number,
  ): void {
    this.warp.secondWeight = secondWeight;
    this.warp.opacity = opacity;
    this.warpPlanes(left, top, this.tileSize, 1, dx, dy);
    this.warpPlanes(left >> 1, top >> 1, this.tileSize >> 1, 2, dx, dy);
  }

  /** Warps a square of the planes with `subsampling`. `dx` and `dy` are in the field's units. */
  private warpPlanes(
    left: number,
    top: number,
    size: number,
    subsampling: Subsampling,
    dx: number,
    dy: number,
  ): void {
    const { warp, planes } = this;
    const scale = this.motion.level.scale / subsampling;
    warp.dx = dx * scale;
    warp.dy = dy * scale;
    if (subsampling === 1) return warpSquare(planes[0], left, top, size, warp);
    warpSquare(planes[1], left, top, size, warp);
    warpSquare(planes[2], left, top, size, warp);
  }
}
