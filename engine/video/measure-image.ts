import { GRID_SIZE } from '@/pipeline/spans';

import { getFileSize, readFileRange } from '../bridge-files';
import { type I420Format, measureCellMeans, ReusableBuffer } from './i420';
import { convertRgbaToI420 } from './rgba-to-i420';
import { createCanvasContext } from '../compositor/canvas';

const MEASURED_FORMAT: I420Format = {
  width: 16 * GRID_SIZE,
  height: 16 * GRID_SIZE,
  rotation: 0,
  colorSpace: { matrix: 'bt709', fullRange: true },
};

/** Returns the mean grey level of each grid cell of `image`. */
export function measureLevels(image: CanvasImageSource): number[] {
  const { width, height } = MEASURED_FORMAT;
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0, width, height);
  const pixels = new Int32Array(context.getImageData(0, 0, width, height).data.buffer);
  const picture = new ReusableBuffer().getPicture(MEASURED_FORMAT);
  convertRgbaToI420({ width, height, pixels, isBgra: false }, picture);
  return measureCellMeans(picture).slice(0, GRID_SIZE ** 2);
}

export async function measureImage(fileId: string): Promise<{ levels: number[] }> {
  const bytes = await readFileRange(fileId, 0, await getFileSize(fileId));
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
  try {
    return { levels: measureLevels(bitmap) };
  } finally {
    bitmap.close();
  }
}
