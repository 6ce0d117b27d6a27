import { getRange, LUMA_WEIGHTS } from './color-space';
import { createView, type I420Picture } from './i420';

const OPAQUE_ALPHA = 0xff << 24;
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
