/**
 * Converts between I420 and RGBA. Browsers' own conversions cannot be used at a splice: encoders
 * choose their own matrix and range for RGB, WebKit takes every decoded frame as BT.709, and
 * Chromium's software path is up to 12 of 255 off in saturated blue.
 */
import type { YuvMatrix, YuvSpace } from '@/pipeline/spans';

import type { I420Picture } from './i420';

const LUMA_WEIGHTS: Record<YuvMatrix, { red: number; green: number; blue: number }> = {
  bt709: { red: 0.2126, green: 0.7152, blue: 0.0722 },
  smpte170m: { red: 0.299, green: 0.587, blue: 0.114 },
};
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

/**
 * The clamped RGB level of each quarter step of luma: one table for limited range, and then one for
 * full range. Chroma moves the index by less than `TABLE_MARGIN`.
 */
const TABLE_LENGTH = 4096;
const TABLE_MARGIN = 1024;
const TABLE_MASK = 2 * TABLE_LENGTH - 1;
const LEVELS = Uint8ClampedArray.from({ length: 2 * TABLE_LENGTH }, (_, index) => {
  const { black, lumaScale } = getRange(index >= TABLE_LENGTH);
  return (((index % TABLE_LENGTH) - TABLE_MARGIN) / 4 - black) / lumaScale;
});

/** Writes one little-endian RGBA word per pixel of `picture` to `pixels`. */
export function convertI420ToRgba(picture: I420Picture, pixels: Int32Array): void {
  const { bytes, colorSpace } = picture;
  const width = picture.width | 0;
  const pixelCount = (width * picture.height) | 0;
  const { red, green, blue } = LUMA_WEIGHTS[colorSpace.matrix];
  const { lumaScale, chromaScale } = getRange(colorSpace.fullRange);
  // Table steps per chroma step, in 16.16 fixed point.
  const scale = (2 * 4 * 0x10000 * lumaScale) / chromaScale;
  const redPerV = (scale * (1 - red)) | 0;
  const bluePerU = (scale * (1 - blue)) | 0;
  const greenPerV = ((-redPerV * red) / green) | 0;
  const greenPerU = ((-bluePerU * blue) / green) | 0;
  const origin = ((TABLE_MARGIN + (colorSpace.fullRange ? TABLE_LENGTH : 0)) << 16) | 0x8000;
  const levels = LEVELS;
  const packPixel = (
    luma: number,
    redIndex: number,
    greenIndex: number,
    blueIndex: number,
  ): number =>
    OPAQUE_ALPHA |
    levels[((luma << 2) + redIndex) & TABLE_MASK] |
    (levels[((luma << 2) + greenIndex) & TABLE_MASK] << 8) |
    (levels[((luma << 2) + blueIndex) & TABLE_MASK] << 16);

  let chromaIndex = pixelCount;
  for (let rowStart = 0; rowStart < pixelCount; rowStart += 2 * width) {
    const rowEnd = rowStart + width;
    for (let upper = rowStart; upper < rowEnd; upper += 2, chromaIndex++) {
      const u = bytes[chromaIndex] - 128;
      const v = bytes[(chromaIndex + (pixelCount >> 2)) | 0] - 128;
      const redIndex = (origin + Math.imul(v, redPerV)) >> 16;
      const greenIndex = (origin + Math.imul(u, greenPerU) + Math.imul(v, greenPerV)) >> 16;
      const blueIndex = (origin + Math.imul(u, bluePerU)) >> 16;
      const lower = (upper + width) | 0;
      pixels[upper] = packPixel(bytes[upper], redIndex, greenIndex, blueIndex);
      pixels[upper | 1] = packPixel(bytes[upper | 1], redIndex, greenIndex, blueIndex);
      pixels[lower] = packPixel(bytes[lower], redIndex, greenIndex, blueIndex);
      pixels[lower | 1] = packPixel(bytes[lower | 1], redIndex, greenIndex, blueIndex);
    }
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
