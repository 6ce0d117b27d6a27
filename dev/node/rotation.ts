import { readFileSync, writeFileSync } from 'node:fs';

import { createCachedFile } from './ffmpeg';

/** From the type field of a version 0 `tkhd` box to its matrix. */
const MATRIX_OFFSET = 44;

/**
 * Returns a copy of an MP4 whose first track is displayed rotated clockwise by `degrees`. The
 * matrix is written directly, because ffmpeg's option for it differs between versions.
 */
export function setRotation(sourcePath: string, degrees: 90 | 180 | 270): string {
  return createCachedFile([sourcePath, degrees], '.mp4', (outputPath) => {
    const bytes = readFileSync(sourcePath);
    const matrixStart = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + MATRIX_OFFSET;
    const radians = (degrees * Math.PI) / 180;
    const [cosine, sine] = [Math.round(Math.cos(radians)), Math.round(Math.sin(radians))];
    [cosine, sine, 0, -sine, cosine].forEach((value, index) =>
      bytes.writeInt32BE(value * 0x10000, matrixStart + 4 * index),
    );
    writeFileSync(outputPath, bytes);
  });
}
