import type { Rotation } from 'mediabunny';

import { describeColorSpace, GRID_SIZE, type YuvSpace } from '@/pipeline/spans';

import { type Rect, rotateSize, type Size } from '../effects/geometry';

const EVEN_BYTES_MASK = 0x00ff00ff;
/** A quarter turn writes by columns, so it works on strips of rows that fit the CPU cache. */
const STRIP_ROW_COUNT = 64;
/** Scaling mixes a cell's edges with its neighbours, so this fraction of each side is not measured. */
const CELL_MARGIN = 0.2;

export const MIN_PICTURE_SIZE = 8;

/** `width` and `height` are even and at least `MIN_PICTURE_SIZE`. */
export interface I420Format extends Size {
  /** The clockwise turn that makes the picture upright. */
  rotation: Rotation;
  colorSpace: YuvSpace;
}

/** 8-bit Y, U and V planes, without padding. */
export interface I420Picture extends I420Format {
  bytes: Uint8Array;
}

interface Plane extends Size {
  bytes: Uint8Array;
}

/** Allocating megabytes for each frame costs more than converting it, so memory is reused. */
export class ReusableBuffer {
  private buffer = new ArrayBuffer(0);

  /** Returns the start of a buffer of whole words. It keeps its content unless it has to grow. */
  getBytes(byteCount: number): Uint8Array<ArrayBuffer> {
    if (this.buffer.byteLength < byteCount)
      this.buffer = new ArrayBuffer(4 * Math.ceil(byteCount / 4));
    return new Uint8Array(this.buffer, 0, byteCount);
  }

  /** Invalidates what it has returned. The transfer frees the memory before the next major collection. */
  release(): void {
    structuredClone(null, { transfer: [this.buffer] });
    this.buffer = new ArrayBuffer(0);
  }

  getPicture({ width, height, rotation, colorSpace }: I420Format): I420Picture {
    return { width, height, rotation, colorSpace, bytes: this.getBytes(1.5 * width * height) };
  }
}

/** Returns the size of a picture that is nearest to `size` times `factor`. */
export function scalePictureSize(size: Size, factor: number): Size {
  const [width, height] = [size.width, size.height].map((side) =>
    Math.max(MIN_PICTURE_SIZE, 2 * Math.round((side * factor) / 2)),
  );
  return { width, height };
}

export function listPlanes({ bytes, width, height }: I420Picture): Plane[] {
  const lumaEnd = width * height;
  const chromaSize = { width: width >> 1, height: height >> 1 };
  return [
    { width, height, bytes: bytes.subarray(0, lumaEnd) },
    { ...chromaSize, bytes: bytes.subarray(lumaEnd, 1.25 * lumaEnd) },
    { ...chromaSize, bytes: bytes.subarray(1.25 * lumaEnd) },
  ];
}

export function createView({ bytes }: Plane): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Transposes squares of 4x4 samples, as 4 words each. Those at the far edges overlap the others. */
function turnPlane(source: Plane, target: Plane, isClockwise: boolean): void {
  const { width, height } = source;
  const input = createView(source);
  const output = createView(target);
  const inputStart = isClockwise ? (height - 1) * width : 0;
  const inputStride = isClockwise ? -width : width;
  const outputStart = isClockwise ? 0 : (width - 1) * height;
  const outputStride = isClockwise ? height : -height;
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    const bottom = Math.min(height, top + STRIP_ROW_COUNT);
    for (let column = 0; column < width; column += 4) {
      const x = Math.min(column, width - 4);
      for (let row = top; row < bottom; row += 4) {
        const y = Math.min(row, height - 4);
        const from = inputStart + Math.imul(y, inputStride) + x;
        const first = input.getInt32(from, true);
        const second = input.getInt32(from + inputStride, true);
        const third = input.getInt32(from + 2 * inputStride, true);
        const fourth = input.getInt32(from + 3 * inputStride, true);
        const upperEven = (first & EVEN_BYTES_MASK) | ((second & EVEN_BYTES_MASK) << 8);
        const upperOdd = ((first >> 8) & EVEN_BYTES_MASK) | (second & ~EVEN_BYTES_MASK);
        const lowerEven = (third & EVEN_BYTES_MASK) | ((fourth & EVEN_BYTES_MASK) << 8);
        const lowerOdd = ((third >> 8) & EVEN_BYTES_MASK) | (fourth & ~EVEN_BYTES_MASK);
        const to = outputStart + Math.imul(x, outputStride) + y;
        output.setInt32(to, (upperEven & 0xffff) | (lowerEven << 16), true);
        output.setInt32(to + outputStride, (upperOdd & 0xffff) | (lowerOdd << 16), true);
        output.setInt32(to + 2 * outputStride, (upperEven >>> 16) | (lowerEven & ~0xffff), true);
        output.setInt32(to + 3 * outputStride, (upperOdd >>> 16) | (lowerOdd & ~0xffff), true);
      }
    }
  }
}

/** Reverses 4 samples at a time, which is faster than `reverse`. The last word can overlap. */
function reversePlane(source: Plane, target: Plane): void {
  const input = createView(source);
  const output = createView(target);
  const lastOffset = (source.bytes.length - 4) | 0;
  for (let offset = 0; offset < lastOffset; offset = (offset + 4) | 0) {
    output.setInt32(offset, input.getInt32((lastOffset - offset) | 0, false), true);
  }
  output.setInt32(lastOffset, input.getInt32(0, false), true);
}

/** Returns `picture` as it is stored under `rotation`: itself, or a copy in `buffer`. */
export function reorientPicture(
  picture: I420Picture,
  rotation: Rotation,
  buffer: ReusableBuffer,
): I420Picture {
  const degrees = (picture.rotation - rotation + 360) % 360;
  if (degrees === 0) return picture;
  const result = buffer.getPicture({ ...picture, ...rotateSize(picture, degrees), rotation });
  const sources = listPlanes(picture);
  listPlanes(result).forEach((target, index) => {
    if (degrees === 180) reversePlane(sources[index], target);
    else turnPlane(sources[index], target, degrees === 90);
  });
  return result;
}

/** Returns where `rect` of the upright picture is stored in `format`. */
export function getStoredRect(rect: Rect, format: I420Format): Rect {
  const { width, height } = rotateSize(format, format.rotation);
  const [right, bottom] = [width - rect.x - rect.width, height - rect.y - rect.height];
  // The margins in clockwise order, so each quarter turn shifts them by one.
  const [x, y] = [rect.x, rect.y, right, bottom, rect.x].slice(format.rotation / 90);
  return { x, y, ...rotateSize(rect, format.rotation) };
}

/** Returns `picture` with its last column and row repeated up to `size`. */
export function padPicture(picture: I420Picture, size: Size, buffer: ReusableBuffer): I420Picture {
  if (picture.width === size.width && picture.height === size.height) return picture;
  const result = buffer.getPicture({ ...picture, width: size.width, height: size.height });
  const sources = listPlanes(picture);
  listPlanes(result).forEach(({ bytes, width, height }, index) => {
    const source = sources[index];
    bytes.set(source.bytes);
    // Moving the rows within `bytes`, last one first, needs no view of each.
    const firstMovedRow = width === source.width ? source.height : 0;
    for (let y = height - 1; y >= firstMovedRow; y--) {
      const end = Math.min(y + 1, source.height) * source.width;
      bytes.copyWithin(y * width, end - source.width, end);
      for (let x = source.width; x < width; x++) bytes[y * width + x] = source.bytes[end - 1];
    }
  });
  return result;
}

/** Returns a new picture of `size`, from the nearest samples of `picture`. */
export function resamplePicture(picture: I420Picture, size: Size): I420Picture {
  const result = new ReusableBuffer().getPicture({ ...picture, ...size });
  const sources = listPlanes(picture);
  listPlanes(result).forEach(({ bytes, width, height }, index) => {
    const source = sources[index];
    const columns = Int32Array.from({ length: width }, (_, x) => (x * source.width) / width);
    for (let y = 0; y < height; y++) {
      const row = source.bytes.subarray(Math.floor((y * source.height) / height) * source.width);
      for (let x = 0; x < width; x++) bytes[y * width + x] = row[columns[x]];
    }
  });
  return result;
}

/** Returns the mean sample in the middle of each grid cell: of the Y plane, then U, then V. */
export function measureCellMeans(picture: I420Picture): number[] {
  return listPlanes(picture).flatMap(({ bytes, width, height }) =>
    Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) => {
      const { left, right, top, bottom } = getCellBounds({ width, height }, cellIndex, CELL_MARGIN);
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) sum += bytes[y * width + x];
      }
      return sum / Math.max(1, (right - left) * (bottom - top));
    }),
  );
}

/** `right` and `bottom` are exclusive. `margin` is a fraction of the cell's size. */
export function getCellBounds(
  { width, height }: Size,
  cellIndex: number,
  margin = 0,
): Record<'left' | 'right' | 'top' | 'bottom', number> {
  const [column, row] = [cellIndex % GRID_SIZE, Math.floor(cellIndex / GRID_SIZE)];
  const getEdge = (index: number, length: number): number =>
    Math.round((index * length) / GRID_SIZE);
  return {
    left: getEdge(column + margin, width),
    right: getEdge(column + 1 - margin, width),
    top: getEdge(row + margin, height),
    bottom: getEdge(row + 1 - margin, height),
  };
}

/** The caller closes the result, which is a copy. */
export function createVideoFrame(
  { bytes, width, height, colorSpace }: I420Picture,
  timing: Pick<VideoFrameBufferInit, 'timestamp' | 'duration'>,
): VideoFrame {
  return new VideoFrame(bytes, {
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    colorSpace: describeColorSpace(colorSpace),
    ...timing,
  });
}
