import { convertLevelToLuma } from './color-space';
import { createView, type I420Picture } from './i420';
import {
  convertColumns,
  createWeights,
  locateRowPair,
  type RgbaImage,
  type RowPair,
} from './rgba-to-i420';
import type { Point } from '../effects/geometry';
import { mixWords } from '../interpolation/packed-samples';

export interface TranslucentImage extends RgbaImage {
  isPremultiplied: boolean;
}

/** Returns the alpha of `pixel` from 0 to 256. */
function getOpacity(pixel: number): number {
  return (pixel >>> 24) + (pixel >>> 31);
}

/** Returns the end of the squares of 2x2 pixels from column `start` on that have `alpha` throughout. */
function skipSquares(
  { pixels, width }: RgbaImage,
  y: number,
  start: number,
  alpha: number,
): number {
  const stride = width | 0;
  const rowEnd = Math.imul(y + 1, stride);
  const bits = alpha << 24;
  let upper = (rowEnd - stride + start) | 0;
  for (; upper < rowEnd; upper = (upper + 2) | 0) {
    const lower = (upper + stride) | 0;
    const upperBits = (pixels[upper] ^ bits) | (pixels[upper | 1] ^ bits);
    if ((upperBits | (pixels[lower] ^ bits) | (pixels[lower | 1] ^ bits)) >>> 24 !== 0) break;
  }
  return upper + stride - rowEnd;
}

/** Returns the column of the next square that is opaque or transparent, or the image's width. */
function skipTranslucentSquares({ pixels, width }: RgbaImage, y: number, start: number): number {
  let x = start;
  for (; x < width; x += 2) {
    const upper = Math.imul(y, width) + x;
    const lower = upper + width;
    const upperSum = (pixels[upper] >>> 24) + (pixels[upper | 1] >>> 24);
    const alphaSum = upperSum + (pixels[lower] >>> 24) + (pixels[lower | 1] >>> 24);
    if (alphaSum === 0 || alphaSum === 4 * 255) break;
  }
  return x;
}

function premultiplyPixels(pixels: Int32Array, start: number, end: number): void {
  for (let index = start; index < end; index++) {
    const pixel = pixels[index];
    pixels[index] = (pixel & ~0xffffff) | mixWords(0, pixel & 0xffffff, getOpacity(pixel));
  }
}

/** `overBlack` is the image's sample over `black`, and `opacity` is from 0 to 256. */
function blendSample(
  background: number,
  black: number,
  overBlack: number,
  opacity: number,
): number {
  return overBlack + ((Math.imul(background - black, 256 - opacity) + 128) >> 8);
}

/** Draws two rows of an image at a time over a picture. */
class RowBlender {
  private readonly output: DataView;
  private readonly samples: Uint8ClampedArray;
  private readonly weights: Int32Array;
  private readonly black: number;
  /** A picture of two rows, for translucent squares over black. */
  private readonly scratch: DataView;
  private readonly scratchRows: RowPair;

  constructor(
    private readonly image: TranslucentImage,
    picture: I420Picture,
  ) {
    const { bytes, colorSpace } = picture;
    this.output = createView(picture);
    this.samples = new Uint8ClampedArray(bytes.buffer, bytes.byteOffset, bytes.length);
    this.weights = createWeights(image.isBgra, colorSpace);
    this.black = convertLevelToLuma(0, colorSpace);
    this.scratch = new DataView(new ArrayBuffer(3 * image.width));
    this.scratchRows = locateRowPair({ width: image.width, height: 2 }, 0, 0);
  }

  blendRows(y: number, rows: RowPair): void {
    const { image } = this;
    for (let x = 0; x < image.width;) {
      const opaqueStart = skipSquares(image, y, x, 0);
      const opaqueEnd = skipSquares(image, y, opaqueStart, 255);
      convertColumns(image, this.weights, y, opaqueStart, opaqueEnd, this.output, rows);
      x = skipTranslucentSquares(image, y, opaqueEnd);
      this.blendSquares(y, opaqueEnd, x, rows);
    }
  }

  private blendSquares(y: number, start: number, end: number, rows: RowPair): void {
    const { image, samples, black, scratch, scratchRows } = this;
    const { pixels, width } = image;
    const rowStart = Math.imul(y, width);
    if (!image.isPremultiplied) {
      premultiplyPixels(pixels, rowStart + start, rowStart + end);
      premultiplyPixels(pixels, rowStart + width + start, rowStart + width + end);
    }
    convertColumns(image, this.weights, y, start, end, scratch, scratchRows);
    for (let x = start; x < end; x += 2) {
      let opacitySum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const column = x | (corner & 1);
        const offset = corner < 2 ? column : column + width;
        const index = column + (corner < 2 ? rows.upper : rows.lower);
        const opacity = getOpacity(pixels[rowStart + offset]);
        samples[index] = blendSample(samples[index], black, scratch.getUint8(offset), opacity);
        opacitySum += opacity;
      }
      const uIndex = rows.u + (x >> 1);
      const vIndex = rows.v + (x >> 1);
      const u = scratch.getUint8(scratchRows.u + (x >> 1));
      const v = scratch.getUint8(scratchRows.v + (x >> 1));
      samples[uIndex] = blendSample(samples[uIndex], 128, u, opacitySum >> 2);
      samples[vIndex] = blendSample(samples[vIndex], 128, v, opacitySum >> 2);
    }
  }
}

/**
 * Draws `image` over `picture`, within which it lies. Its size and `origin` are even. It can replace
 * the pixels of `image`.
 */
export function blendImage(image: TranslucentImage, picture: I420Picture, origin: Point): void {
  const blender = new RowBlender(image, picture);
  for (let y = 0; y < image.height; y += 2) {
    blender.blendRows(y, locateRowPair(picture, origin.x, origin.y + y));
  }
}
