/**
 * The engine converts colours itself. Browsers' own conversions cannot be used at a splice: encoders
 * choose their own matrix and range for RGB, WebKit takes every decoded frame as BT.709, and
 * Chromium's software path is up to 12 of 255 off in saturated blue.
 */
import type { YuvMatrix, YuvSpace } from '@/pipeline/spans';

import type { I420Picture } from './i420';

export const LUMA_WEIGHTS: Record<YuvMatrix, { red: number; green: number; blue: number }> = {
  bt709: { red: 0.2126, green: 0.7152, blue: 0.0722 },
  smpte170m: { red: 0.299, green: 0.587, blue: 0.114 },
};
export const NEUTRAL_CHROMA = 128;

/** Scales are YUV steps per RGB step. */
export function getRange(fullRange: boolean): {
  black: number;
  lumaScale: number;
  chromaScale: number;
} {
  return fullRange
    ? { black: 0, lumaScale: 1, chromaScale: 1 }
    : { black: 16, lumaScale: 219 / 255, chromaScale: 224 / 255 };
}

/** Returns the luma of the grey `level`, which is from 0 to 255. */
export function convertLevelToLuma(level: number, { fullRange }: YuvSpace): number {
  const { black, lumaScale } = getRange(fullRange);
  return Math.round(black + level * lumaScale);
}

/** Fills `picture` with the grey `level`, which is from 0 to 255. */
export function fillWithGrey(
  { bytes, width, height, colorSpace }: I420Picture,
  level: number,
): void {
  bytes.fill(convertLevelToLuma(level, colorSpace), 0, width * height);
  bytes.fill(NEUTRAL_CHROMA, width * height);
}

/** Returns the steps of Y, U and V in `to`, in 16.16 fixed point, that equal the given ones in `from`. */
function convertSteps([y, u, v]: readonly number[], from: YuvSpace, to: YuvSpace): Int32Array {
  const [source, target] = [from, to].map(({ matrix, fullRange }) => ({
    ...LUMA_WEIGHTS[matrix],
    ...getRange(fullRange),
  }));
  // How far each channel, and the target's luma, is above the source's luma.
  const red = (2 * (1 - source.red) * v) / source.chromaScale;
  const blue = (2 * (1 - source.blue) * u) / source.chromaScale;
  const green = -(source.red * red + source.blue * blue) / source.green;
  const luma = target.red * red + target.green * green + target.blue * blue;
  return Int32Array.from(
    [
      (y / source.lumaScale + luma) * target.lumaScale,
      ((blue - luma) * target.chromaScale) / (2 * (1 - target.blue)),
      ((red - luma) * target.chromaScale) / (2 * (1 - target.red)),
    ],
    (step) => Math.round(0x10000 * step),
  );
}

/** Replaces the samples of `picture` with those of the same colours in `to`. */
export function convertColorSpace(picture: I420Picture, to: YuvSpace): void {
  const { bytes, width, height, colorSpace: from } = picture;
  if (from.matrix === to.matrix && from.fullRange === to.fullRange) return;
  const samples = new Uint8ClampedArray(bytes.buffer, bytes.byteOffset, bytes.length);
  const [lumaPerY] = convertSteps([1, 0, 0], from, to);
  const [lumaPerU, uPerU, vPerU] = convertSteps([0, 1, 0], from, to);
  const [lumaPerV, uPerV, vPerV] = convertSteps([0, 0, 1], from, to);
  const [sourceBlack, targetBlack] = [from, to].map((space) => convertLevelToLuma(0, space));
  const lumaOrigin = ((targetBlack << 16) - sourceBlack * lumaPerY + 0x8000) | 0;
  const vOffset = (width * height) >> 2;
  for (let y = 0, uIndex = (width * height) | 0; y < height; y += 2) {
    const rowEnd = Math.imul(y + 1, width);
    for (let upper = Math.imul(y, width); upper < rowEnd; upper += 2, uIndex++) {
      const vIndex = (uIndex + vOffset) | 0;
      const u = samples[uIndex] - 128;
      const v = samples[vIndex] - 128;
      samples[uIndex] = (Math.imul(u, uPerU) + Math.imul(v, uPerV) + 0x808000) >> 16;
      samples[vIndex] = (Math.imul(u, vPerU) + Math.imul(v, vPerV) + 0x808000) >> 16;
      const offset = (lumaOrigin + Math.imul(u, lumaPerU) + Math.imul(v, lumaPerV)) | 0;
      const lower = (upper + width) | 0;
      samples[upper] = (Math.imul(samples[upper], lumaPerY) + offset) >> 16;
      samples[upper | 1] = (Math.imul(samples[upper | 1], lumaPerY) + offset) >> 16;
      samples[lower] = (Math.imul(samples[lower], lumaPerY) + offset) >> 16;
      samples[lower | 1] = (Math.imul(samples[lower | 1], lumaPerY) + offset) >> 16;
    }
  }
}
