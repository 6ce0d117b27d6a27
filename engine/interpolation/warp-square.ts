import { clampValue, roundToInteger } from './arithmetic';
import { blendSquare, locateSquare } from './blend-square';
import { LANE_WEIGHT_SUM, SAMPLES_PER_WORD, VERTICAL_WEIGHT_SUM } from './packed-samples';
import { type Plane, samplePlane } from './plane';

/** The side of the smallest square that is warped, in samples of its plane. */
export const CELL_SIZE = SAMPLES_PER_WORD;

/** The same plane of the two real pictures and of the computed one. */
export interface PlaneSet {
  first: Plane;
  second: Plane;
  target: Plane;
}

export interface Warp {
  /** The displacement from the first picture to the second, in samples of the plane. */
  dx: number;
  dy: number;
  /** The time of the target, from 0 (first) to 1 (second). */
  fraction: number;
  /** The weight of the second picture in the blend, from 0 to 1. */
  secondWeight: number;
  /** The weight of the result against what the target already holds, from 0 to 1. */
  opacity: number;
}

/** Returns whether the square at (`x`, `y`), with one more column and row, is inside `plane`. */
function isInside({ width, height }: Plane, x: number, y: number, size: number): boolean {
  return x >= 0 && y >= 0 && x <= width - size - 1 && y <= height - size - 1;
}

/**
 * Writes the square of the target at (`left`, `top`) as a blend of both pictures, each sampled
 * bilinearly along the vector of `warp`. Content that is outside one picture is taken from the
 * other alone. `size` is a multiple of `CELL_SIZE`, and the square is clipped to the target.
 */
export function warpSquare(
  planes: PlaneSet,
  left: number,
  top: number,
  size: number,
  warp: Warp,
): void {
  const { target } = planes;
  const { width, height } = target;
  let { secondWeight } = warp;
  let firstX = left - warp.fraction * warp.dx;
  let firstY = top - warp.fraction * warp.dy;
  let secondX = firstX + warp.dx;
  let secondY = firstY + warp.dy;
  const isFirstInside = isInside(target, firstX, firstY, size);
  const isSecondInside = isInside(target, secondX, secondY, size);
  if (!isFirstInside || !isSecondInside) {
    if (size > CELL_SIZE) return warpCells(planes, left, top, size, warp);
    if (isFirstInside === isSecondInside || left + size > width || top + size > height)
      return warpEdgeCell(planes, left, top, warp);
    secondWeight = isSecondInside ? 1 : 0;
    // The picture without weight is still read, so its position must be valid.
    if (isSecondInside) firstX = firstY = 0;
    else secondX = secondY = 0;
  }

  const weight = roundToInteger(secondWeight * VERTICAL_WEIGHT_SUM);
  blendSquare(
    locateSquare(planes.first, firstX, firstY, VERTICAL_WEIGHT_SUM - weight),
    locateSquare(planes.second, secondX, secondY, weight),
    target,
    top * width + left,
    size,
    roundToInteger(warp.opacity * LANE_WEIGHT_SUM),
  );
}

function warpCells(planes: PlaneSet, left: number, top: number, size: number, warp: Warp): void {
  for (let y = top; y < top + size; y += CELL_SIZE)
    for (let x = left; x < left + size; x += CELL_SIZE) warpSquare(planes, x, y, CELL_SIZE, warp);
}

/** Warps a cell sample by sample, with clamped positions. */
function warpEdgeCell(planes: PlaneSet, left: number, top: number, warp: Warp): void {
  const { width, height, samples: output } = planes.target;
  const { dx, dy, fraction, secondWeight, opacity } = warp;
  for (let y = top; y < Math.min(top + CELL_SIZE, height); y++) {
    const startY = y - fraction * dy;
    const firstY = clampValue(startY, 0, height - 1);
    const secondY = clampValue(startY + dy, 0, height - 1);
    for (let x = left; x < Math.min(left + CELL_SIZE, width); x++) {
      const startX = x - fraction * dx;
      const firstX = clampValue(startX, 0, width - 1);
      const secondX = clampValue(startX + dx, 0, width - 1);
      const firstOvershoot = Math.abs(startX - firstX) + Math.abs(startY - firstY);
      const secondOvershoot = Math.abs(startX + dx - secondX) + Math.abs(startY + dy - secondY);
      const weight = clampValue(secondWeight + firstOvershoot - secondOvershoot, 0, 1);
      const value =
        (1 - weight) * samplePlane(planes.first, firstX, firstY) +
        weight * samplePlane(planes.second, secondX, secondY);
      const bottom = output.getUint8(y * width + x);
      output.setUint8(y * width + x, roundToInteger(bottom + (value - bottom) * opacity));
    }
  }
}
