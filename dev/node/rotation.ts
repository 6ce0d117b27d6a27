import { readFileSync, writeFileSync } from 'node:fs';

import { createCachedFile } from './ffmpeg';

/** From the type field of a version 0 `tkhd` box to its matrix. */
const MATRIX_OFFSET = 44;
/** Byte offsets of a, b, c and d, which are 16.16 fixed-point numbers, in the 3x3 matrix. */
const ELEMENT_OFFSETS = [0, 4, 12, 16];

/**
 * Returns a copy of an MP4 whose first track has the display matrix `[a, b, c, d]`. The matrix is
 * written directly, because ffmpeg's option for it differs between versions.
 */
export function setDisplayMatrix(
  sourcePath: string,
  matrix: readonly [number, number, number, number],
): string {
  return createCachedFile([sourcePath, matrix], '.mp4', (outputPath) => {
    const bytes = readFileSync(sourcePath);
    const matrixStart = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + MATRIX_OFFSET;
    matrix.forEach((value, index) =>
      bytes.writeInt32BE(value * 0x10000, matrixStart + ELEMENT_OFFSETS[index]),
    );
    writeFileSync(outputPath, bytes);
  });
}

/** Returns a copy of an MP4 whose first track is displayed rotated clockwise by `degrees`. */
export function setRotation(sourcePath: string, degrees: 90 | 180 | 270): string {
  const radians = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.round(Math.cos(radians)), Math.round(Math.sin(radians))];
  return setDisplayMatrix(sourcePath, [cosine, sine, -sine, cosine]);
}
