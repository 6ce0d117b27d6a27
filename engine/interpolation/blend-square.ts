/** The inner loop of the warp. It is apart from its callers, so that it sees only integers. */
import { roundToInteger } from './arithmetic';
import {
  HORIZONTAL_BIT_COUNT,
  HORIZONTAL_WEIGHT_SUM,
  LANE_WEIGHT_SUM,
  mixNeighbors,
  mixWords,
  packLanes,
  SAMPLES_PER_WORD,
} from './packed-samples';
import type { Plane } from './plane';

/** The position of a square in a real picture, as the weights of a bilinear filter. */
interface SourceSquare {
  samples: DataView;
  offset: number;
  rightWeight: number;
  upperWeight: number;
  lowerWeight: number;
}

/** `weight` is this picture's part of `VERTICAL_WEIGHT_SUM`. */
export function locateSquare(
  { samples, width }: Plane,
  x: number,
  y: number,
  weight: number,
): SourceSquare {
  const fixedPointX = roundToInteger(x * HORIZONTAL_WEIGHT_SUM);
  const lowerWeight = roundToInteger((y - (y | 0)) * weight);
  return {
    samples,
    offset: (y | 0) * width + (fixedPointX >> HORIZONTAL_BIT_COUNT),
    rightWeight: fixedPointX & (HORIZONTAL_WEIGHT_SUM - 1),
    upperWeight: weight - lowerWeight,
    lowerWeight,
  };
}

/** Draws the sum of two squares over the one at `start`. `opacity` is 0 to `LANE_WEIGHT_SUM`. */
export function blendSquare(
  first: SourceSquare,
  second: SourceSquare,
  { samples: output, width }: Plane,
  start: number,
  size: number,
  opacity: number,
): void {
  const { samples: firstSamples, rightWeight: firstRight } = first;
  const { samples: secondSamples, rightWeight: secondRight } = second;
  const { upperWeight: firstUpper, lowerWeight: firstLower } = first;
  const { upperWeight: secondUpper, lowerWeight: secondLower } = second;
  for (let column = 0; column < size; column += SAMPLES_PER_WORD) {
    let firstOffset = first.offset + column;
    let secondOffset = second.offset + column;
    let offset = start + column;
    let even = 0;
    let odd = 0;
    // Each source row completes one target row and starts the next.
    for (let row = 0; row <= size; row++) {
      const firstEven = mixNeighbors(firstSamples.getInt32(firstOffset, true), firstRight);
      const firstOdd = mixNeighbors(firstSamples.getInt32((firstOffset + 1) | 0, true), firstRight);
      const secondEven = mixNeighbors(secondSamples.getInt32(secondOffset, true), secondRight);
      const secondOdd = mixNeighbors(
        secondSamples.getInt32((secondOffset + 1) | 0, true),
        secondRight,
      );
      if (row > 0) {
        let word = packLanes(
          (even + Math.imul(firstEven, firstLower) + Math.imul(secondEven, secondLower)) | 0,
          (odd + Math.imul(firstOdd, firstLower) + Math.imul(secondOdd, secondLower)) | 0,
        );
        if (opacity < LANE_WEIGHT_SUM)
          word = mixWords(output.getInt32(offset, true), word, opacity);
        output.setInt32(offset, word, true);
        offset = (offset + width) | 0;
      }
      even = (Math.imul(firstEven, firstUpper) + Math.imul(secondEven, secondUpper)) | 0;
      odd = (Math.imul(firstOdd, firstUpper) + Math.imul(secondOdd, secondUpper)) | 0;
      firstOffset = (firstOffset + width) | 0;
      secondOffset = (secondOffset + width) | 0;
    }
  }
}
