import type { YuvSpace } from '@/pipeline/spans';

import { getRange, LUMA_WEIGHTS } from './color-space';
import { createView, type I420Picture } from './i420';
import type { Size } from '../effects/geometry';

export interface RgbaImage extends Size {
  /** One little-endian RGBA or BGRA word per pixel. */
  pixels: Int32Array;
  isBgra: boolean;
}

/** Two rows of a picture from one column on, as byte offsets. */
export interface RowPair {
  upper: number;
  lower: number;
  u: number;
  v: number;
}

/** `x` and `y` are even. */
export function locateRowPair({ width, height }: Size, x: number, y: number): RowPair {
  const upper = y * width + x;
  const u = width * height + ((upper + x) >> 2);
  return { upper, lower: upper + width, u, v: u + ((width * height) >> 2) };
}

/** Returns the fixed-point weights of `convertColumns`. */
export function createWeights(isBgra: boolean, { matrix, fullRange }: YuvSpace): Int32Array {
  const { red, green, blue } = LUMA_WEIGHTS[matrix];
  const [first, third] = isBgra ? [blue, red] : [red, blue];
  const { black, lumaScale, chromaScale } = getRange(fullRange);
  const [firstWeight, thirdWeight, totalWeight] = [first, third, 1].map((weight) =>
    Math.round(256 * lumaScale * weight),
  );
  const ownWeight = Math.floor((0x10000 * chromaScale) / 8);
  return Int32Array.of(
    // With 8-bit weights, one multiplication sums the first and third channel in the upper half.
    (firstWeight << 16) | thirdWeight,
    (totalWeight - firstWeight - thirdWeight) << 8,
    (black << 24) | (1 << 23),
    // A chroma sample depends on how far the outer channels are from green, summed over 4 pixels.
    ownWeight,
    (ownWeight * third) / (green + third),
    (ownWeight * first) / (green + first),
  );
}

function computeLuma(
  pixel: number,
  outerWeights: number,
  greenWeight: number,
  offset: number,
): number {
  const outerSum = Math.imul(pixel & 0x00ff00ff, outerWeights);
  return (((outerSum + Math.imul(pixel & 0xff00, greenWeight)) | 0) + offset) >>> 24;
}

/** Converts the columns from `start` until `end` of the two rows from `y` on. All three are even. */
export function convertColumns(
  { pixels, width, isBgra }: RgbaImage,
  weights: Int32Array,
  y: number,
  start: number,
  end: number,
  output: DataView,
  rows: RowPair,
): void {
  const outerWeights = weights[0];
  const greenWeight = weights[1];
  const lumaOffset = weights[2];
  const ownWeight = weights[3];
  const firstCrossWeight = weights[4];
  const thirdCrossWeight = weights[5];
  const stride = width | 0;
  const rowStart = Math.imul(y, stride);
  const upperStart = rows.upper | 0;
  const lowerStart = rows.lower | 0;
  const firstStart = (isBgra ? rows.u : rows.v) | 0;
  const thirdStart = (isBgra ? rows.v : rows.u) | 0;
  for (let x = start | 0; x < end; x = (x + 2) | 0) {
    const upper = (rowStart + x) | 0;
    const lower = (upper + stride) | 0;
    const pixel0 = pixels[upper];
    const pixel1 = pixels[upper | 1];
    const pixel2 = pixels[lower];
    const pixel3 = pixels[lower | 1];
    const luma0 = computeLuma(pixel0, outerWeights, greenWeight, lumaOffset);
    const luma1 = computeLuma(pixel1, outerWeights, greenWeight, lumaOffset);
    output.setUint16((upperStart + x) | 0, luma0 | (luma1 << 8), true);
    const luma2 = computeLuma(pixel2, outerWeights, greenWeight, lumaOffset);
    const luma3 = computeLuma(pixel3, outerWeights, greenWeight, lumaOffset);
    output.setUint16((lowerStart + x) | 0, luma2 | (luma3 << 8), true);

    const outerSums =
      (pixel0 & 0x00ff00ff) + (pixel1 & 0x00ff00ff) + (pixel2 & 0x00ff00ff) + (pixel3 & 0x00ff00ff);
    const greenSum =
      ((pixel0 & 0xff00) + (pixel1 & 0xff00) + (pixel2 & 0xff00) + (pixel3 & 0xff00)) >> 8;
    const firstExcess = (outerSums & 0xffff) - greenSum;
    const thirdExcess = (outerSums >> 16) - greenSum;
    const first = Math.imul(firstExcess, ownWeight) - Math.imul(thirdExcess, firstCrossWeight);
    const third = Math.imul(thirdExcess, ownWeight) - Math.imul(firstExcess, thirdCrossWeight);
    // Adds 128 and rounds a half down, because pure red and blue give 255.5 in full range.
    output.setUint8((firstStart + (x >> 1)) | 0, (first + 0x807fff) >> 16);
    output.setUint8((thirdStart + (x >> 1)) | 0, (third + 0x807fff) >> 16);
  }
}

/** Fills `picture` from `image`, which has its size. Alpha is ignored. */
export function convertRgbaToI420(image: RgbaImage, picture: I420Picture): void {
  const weights = createWeights(image.isBgra, picture.colorSpace);
  const output = createView(picture);
  for (let y = 0; y < image.height; y += 2) {
    convertColumns(image, weights, y, 0, image.width, output, locateRowPair(picture, 0, y));
  }
}
