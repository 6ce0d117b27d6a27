import { type I420Picture, ReusableBuffer, scalePictureSize } from './i420';
import { createRect, type Rect, type Size } from '../effects/geometry';
import { clampValue } from '../interpolation/arithmetic';
import { mixWords } from '../interpolation/packed-samples';
import { createPlane, downsamplePlane, type Plane, splitPlanes } from '../interpolation/plane';

/** Holds one plane during a call of `scalePlane`, which halves it again in place. */
const halvingBuffer = new ReusableBuffer();

function halveRect({ x, y, width, height }: Rect): Rect {
  return { x: x / 2, y: y / 2, width: width / 2, height: height / 2 };
}

/** Returns the source position, in 24.8 fixed point, of each of `count` samples along one axis. */
function listPositions(start: number, length: number, count: number, limit: number): Int32Array {
  return new Int32Array(count).map((_, index) =>
    Math.round(256 * clampValue(start + ((index + 0.5) * length) / count - 0.5, 0, limit - 1)),
  );
}

/** Writes the columns from `start` until `end` of the row at `position` to `row`. */
function mixRows(source: Plane, position: number, start: number, end: number, row: DataView): void {
  const { samples, width } = source;
  const weight = position & 0xff;
  const upper = Math.imul(position >> 8, width);
  const lower = weight === 0 ? upper : (upper + width) | 0;
  const lastX = (width - 4) | 0;
  for (let column = start | 0; column < end; column = (column + 4) | 0) {
    const x = column < lastX ? column : lastX;
    const upperWord = samples.getInt32((upper + x) | 0, true);
    row.setInt32(x, mixWords(upperWord, samples.getInt32((lower + x) | 0, true), weight), true);
  }
}

function sampleRow(row: DataView, position: number): number {
  const pair = row.getUint16(position >> 8, true);
  const left = pair & 0xff;
  return left + ((Math.imul((pair >> 8) - left, position & 0xff) + 128) >> 8);
}

/** Writes 4 samples at a time. The last word can overlap. */
function resampleRow(row: DataView, positions: Int32Array, output: DataView, offset: number): void {
  const width = positions.length | 0;
  const lastX = (width - 4) | 0;
  for (let column = 0; column < width; column = (column + 4) | 0) {
    const x = column < lastX ? column : lastX;
    const word =
      sampleRow(row, positions[x]) |
      (sampleRow(row, positions[(x + 1) | 0]) << 8) |
      (sampleRow(row, positions[(x + 2) | 0]) << 16) |
      (sampleRow(row, positions[(x + 3) | 0]) << 24);
    output.setInt32((offset + x) | 0, word, true);
  }
}

function scalePlane(source: Plane, crop: Rect, target: Plane): void {
  const { width, height, samples } = target;
  // Bilinear filtering aliases below half size, so a larger reduction is made in steps.
  if (crop.width >= 2 * width && crop.height >= 2 * height) {
    if (source.width === 2 * width && source.height === 2 * height) {
      return downsamplePlane(source, target);
    }
    const bytes = halvingBuffer.getBytes(source.samples.byteLength >> 2);
    const halved = createPlane(source.width >> 1, source.height >> 1, bytes);
    downsamplePlane(source, halved);
    return scalePlane(halved, halveRect(crop), target);
  }
  const columns = listPositions(crop.x, crop.width, width, source.width);
  // The last column's right neighbour is read with a weight of 0.
  const row = new DataView(new ArrayBuffer(source.width + 1));
  listPositions(crop.y, crop.height, height, source.height).forEach((position, y) => {
    mixRows(source, position, columns[0] >> 8, (columns[width - 1] >> 8) + 2, row);
    resampleRow(row, columns, samples, y * width);
  });
}

/** Returns the part `crop` of `picture` at a size, both as stored: itself, or a copy in `buffer`. */
export function scalePicture(
  picture: I420Picture,
  crop: Rect,
  { width, height }: Size,
  buffer: ReusableBuffer,
): I420Picture {
  if ([picture, crop].every((size) => size.width === width && size.height === height)) {
    return picture;
  }
  const result = buffer.getPicture({ ...picture, width, height });
  const sources = splitPlanes(picture.bytes, picture);
  splitPlanes(result.bytes, result).forEach((target, index) =>
    scalePlane(sources[index], index === 0 ? crop : halveRect(crop), target),
  );
  return result;
}

/** Returns `picture`, halved as often as leaves it `minScale` of its size: itself, or a copy in `buffer`. */
export function reducePicture(
  picture: I420Picture,
  minScale: number,
  buffer: ReusableBuffer,
): I420Picture {
  const scale = 2 ** Math.min(0, Math.ceil(Math.log2(minScale)));
  return scalePicture(picture, createRect(picture), scalePictureSize(picture, scale), buffer);
}
