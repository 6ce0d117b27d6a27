/**
 * Converts between I420 and RGBA. Browsers' own conversions cannot be used at a splice: encoders
 * choose their own matrix and range for RGB, WebKit takes every decoded frame as BT.709, and
 * Chromium's software path is up to 12 of 255 off in saturated blue.
 */
import type { YuvMatrix, YuvSpace } from '@/pipeline/spans';

import { createView, type I420Picture } from './i420';

const LUMA_WEIGHTS: Record<YuvMatrix, { red: number; green: number; blue: number }> = {
  bt709: { red: 0.2126, green: 0.7152, blue: 0.0722 },
  smpte170m: { red: 0.299, green: 0.587, blue: 0.114 },
};
export const NEUTRAL_CHROMA = 128;
const OPAQUE_ALPHA = 0xff << 24;
const OUTER_CHANNELS_MASK = 0x00ff00ff;

/** Scales are YUV steps per RGB step. */
function getRange(fullRange: boolean): { black: number; lumaScale: number; chromaScale: number } {
  return fullRange
    ? { black: 0, lumaScale: 1, chromaScale: 1 }
    : { black: 16, lumaScale: 219 / 255, chromaScale: 224 / 255 };
}

/** Returns the luma of the grey `level`, which is from 0 to 255. */
export function convertLevelToLuma(level: number, { fullRange }: YuvSpace): number {
  const { black, lumaScale } = getRange(fullRange);
  return Math.round(black + level * lumaScale);
}

/** Chroma moves an index of a level table by less than this. */
const TABLE_MARGIN = 1024;

/** Returns the clamped RGB level of each quarter step of luma. */
function createLevelTable(fullRange: boolean): Uint8ClampedArray {
  const { black, lumaScale } = getRange(fullRange);
  return Uint8ClampedArray.from(
    { length: 4 * 256 + 2 * TABLE_MARGIN },
    (_, index) => ((index - TABLE_MARGIN) / 4 - black) / lumaScale,
  );
}

const [LIMITED_RANGE_LEVELS, FULL_RANGE_LEVELS] = [false, true].map(createLevelTable);

/** Converts the two rows from pixel `start` on. `weights` are table steps per chroma step, in 16.16. */
function convertRowsToRgba(
  input: DataView,
  output: DataView,
  levels: Uint8ClampedArray,
  weights: Int32Array,
  start: number,
  width: number,
  pixelCount: number,
): void {
  const [redPerV, greenPerU, greenPerV, bluePerU] = [
    weights[0],
    weights[1],
    weights[2],
    weights[3],
  ];
  const origin = (TABLE_MARGIN << 16) | 0x8000;
  const end = (start + width) | 0;
  const vOffset = pixelCount >> 2;
  let chromaIndex = (pixelCount + (start >> 2)) | 0;
  for (let upper = start | 0; upper < end; upper = (upper + 2) | 0) {
    const u = input.getUint8(chromaIndex) - 128;
    const v = input.getUint8((chromaIndex + vOffset) | 0) - 128;
    chromaIndex = (chromaIndex + 1) | 0;
    const red = (origin + Math.imul(v, redPerV)) >> 16;
    const green = (origin + Math.imul(u, greenPerU) + Math.imul(v, greenPerV)) >> 16;
    const blue = (origin + Math.imul(u, bluePerU)) >> 16;
    const lower = (upper + width) | 0;
    convertPixel(input, output, levels, upper, red, green, blue);
    convertPixel(input, output, levels, upper | 1, red, green, blue);
    convertPixel(input, output, levels, lower, red, green, blue);
    convertPixel(input, output, levels, lower | 1, red, green, blue);
  }
}

/** `red`, `green` and `blue` are the indexes in `levels` for a luma of 0. */
function convertPixel(
  input: DataView,
  output: DataView,
  levels: Uint8ClampedArray,
  index: number,
  red: number,
  green: number,
  blue: number,
): void {
  const luma = input.getUint8(index) << 2;
  const color = levels[luma + red] | (levels[luma + green] << 8) | (levels[luma + blue] << 16);
  output.setInt32(index << 2, OPAQUE_ALPHA | color, true);
}

/** Writes the 4 RGBA bytes of each pixel of `picture` to `output`. */
export function convertI420ToRgba(picture: I420Picture, output: DataView): void {
  const { width, height, colorSpace } = picture;
  const input = createView(picture);
  const levels = colorSpace.fullRange ? FULL_RANGE_LEVELS : LIMITED_RANGE_LEVELS;
  const { red, green, blue } = LUMA_WEIGHTS[colorSpace.matrix];
  const { lumaScale, chromaScale } = getRange(colorSpace.fullRange);
  const weights = Int32Array.from(
    [1 - red, ((blue - 1) * blue) / green, ((red - 1) * red) / green, 1 - blue],
    (weight) => (2 * weight * 4 * 0x10000 * lumaScale) / chromaScale,
  );
  for (let y = 0; y < height; y += 2) {
    convertRowsToRgba(input, output, levels, weights, y * width, width, width * height);
  }
}

/** Fills `picture` from `pixels`, which has one little-endian RGBA or BGRA word per pixel. */
export function convertRgbaToI420(pixels: Int32Array, isBgra: boolean, picture: I420Picture): void {
  const { bytes, colorSpace } = picture;
  const width = picture.width | 0;
  const pixelCount = (width * picture.height) | 0;
  const lumaPairs = new Uint16Array(bytes.buffer, bytes.byteOffset, pixelCount >> 1);
  const { red, green, blue } = LUMA_WEIGHTS[colorSpace.matrix];
  const [first, third] = isBgra ? [blue, red] : [red, blue];
  const { black, lumaScale, chromaScale } = getRange(colorSpace.fullRange);

  // With 8-bit weights, one multiplication sums the first and third channel in the upper half.
  const [firstWeight, thirdWeight, totalWeight] = [first, third, 1].map((weight) =>
    Math.round(256 * lumaScale * weight),
  );
  const outerWeights = (firstWeight << 16) | thirdWeight;
  const greenWeight = (totalWeight - firstWeight - thirdWeight) << 8;
  const lumaOffset = (black << 24) | (1 << 23);
  const computeLuma = (outer: number, middle: number): number =>
    (Math.imul(outer, outerWeights) + Math.imul(middle, greenWeight) + lumaOffset) >>> 24;

  // A chroma sample depends on how far the outer channels are from green, summed over 4 pixels.
  const ownWeight = ((0x10000 * chromaScale) / 8) | 0;
  const firstCrossWeight = ((ownWeight * third) / (green + third)) | 0;
  const thirdCrossWeight = ((ownWeight * first) / (green + first)) | 0;
  // Rounds a half down, because pure red and blue give 255.5 in full range.
  const chromaOffset = (128 << 16) | 0x7fff;
  const firstPlane = isBgra ? 0 : pixelCount >> 2;
  const thirdPlane = isBgra ? pixelCount >> 2 : 0;

  let chromaIndex = pixelCount;
  for (let rowStart = 0; rowStart < pixelCount; rowStart += 2 * width) {
    const rowEnd = rowStart + width;
    for (let upper = rowStart; upper < rowEnd; upper += 2, chromaIndex++) {
      const lower = (upper + width) | 0;
      const pixel0 = pixels[upper];
      const pixel1 = pixels[upper | 1];
      const pixel2 = pixels[lower];
      const pixel3 = pixels[lower | 1];
      const outer0 = pixel0 & OUTER_CHANNELS_MASK;
      const outer1 = pixel1 & OUTER_CHANNELS_MASK;
      const outer2 = pixel2 & OUTER_CHANNELS_MASK;
      const outer3 = pixel3 & OUTER_CHANNELS_MASK;
      const middle0 = pixel0 & 0xff00;
      const middle1 = pixel1 & 0xff00;
      const middle2 = pixel2 & 0xff00;
      const middle3 = pixel3 & 0xff00;
      lumaPairs[upper >> 1] = computeLuma(outer0, middle0) | (computeLuma(outer1, middle1) << 8);
      lumaPairs[lower >> 1] = computeLuma(outer2, middle2) | (computeLuma(outer3, middle3) << 8);

      const outerSums = outer0 + outer1 + outer2 + outer3;
      const greenSum = (middle0 + middle1 + middle2 + middle3) >> 8;
      const firstExcess = (outerSums & 0xffff) - greenSum;
      const thirdExcess = (outerSums >> 16) - greenSum;
      const firstChroma =
        Math.imul(firstExcess, ownWeight) - Math.imul(thirdExcess, firstCrossWeight);
      const thirdChroma =
        Math.imul(thirdExcess, ownWeight) - Math.imul(firstExcess, thirdCrossWeight);
      bytes[(chromaIndex + firstPlane) | 0] = (firstChroma + chromaOffset) >> 16;
      bytes[(chromaIndex + thirdPlane) | 0] = (thirdChroma + chromaOffset) >> 16;
    }
  }
}
