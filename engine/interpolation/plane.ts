import { addPairs } from './packed-samples';
import type { Size } from '../effects/geometry';

/** 8-bit samples without row padding. A `DataView` reads 4 samples at any offset. */
export interface Plane extends Size {
  samples: DataView;
}

export function createPlane(
  width: number,
  height: number,
  bytes: Uint8Array = new Uint8Array(width * height),
): Plane {
  return { width, height, samples: new DataView(bytes.buffer, bytes.byteOffset, width * height) };
}

/** Returns views of the Y, U and V planes of the I420 `picture`. */
export function splitPlanes(picture: Uint8Array, { width, height }: Size): Plane[] {
  const lumaByteCount = width * height;
  return [
    createPlane(width, height, picture),
    createPlane(width >> 1, height >> 1, picture.subarray(lumaByteCount)),
    createPlane(width >> 1, height >> 1, picture.subarray(1.25 * lumaByteCount)),
  ];
}

/** Writes the mean of each 2x2 square of `source` to `target`, which is at least 2 wide. */
export function downsamplePlane(source: Plane, target: Plane): void {
  const { samples, width: stride } = source;
  const { samples: output, width, height } = target;
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < width; column += 2) {
      const x = Math.min(column, width - 2);
      const offset = 2 * (y * stride + x);
      const upperSums = addPairs(samples.getInt32(offset, true));
      const sums = upperSums + addPairs(samples.getInt32(offset + stride, true)) + 0x00020002;
      output.setUint16(y * width + x, ((sums >> 2) & 0xff) | ((sums >> 10) & 0xff00), true);
    }
  }
}

export function computeMeanSample({ samples }: Plane): number {
  const { byteLength } = samples;
  let sum = 0;
  for (let index = 0; index < byteLength; index++) sum += samples.getUint8(index);
  return sum / byteLength;
}

/** Returns the bilinear sample at (`x`, `y`), which is inside the plane. */
export function samplePlane({ width, samples }: Plane, x: number, y: number): number {
  const rightWeight = x - (x | 0);
  const lowerWeight = y - (y | 0);
  const upperOffset = (y | 0) * width + (x | 0);
  const lowerOffset = lowerWeight > 0 ? upperOffset + width : upperOffset;
  const step = rightWeight > 0 ? 1 : 0;
  const upperLeft = samples.getUint8(upperOffset);
  const lowerLeft = samples.getUint8(lowerOffset);
  const upper = upperLeft + (samples.getUint8(upperOffset + step) - upperLeft) * rightWeight;
  const lower = lowerLeft + (samples.getUint8(lowerOffset + step) - lowerLeft) * rightWeight;
  return upper + (lower - upper) * lowerWeight;
}
