import type { Rotation } from 'mediabunny';

import type { Appearance } from '@/domain/edit';

import { fillWithGrey } from './color-space';
import {
  getStoredRect,
  type I420Format,
  type I420Picture,
  listPlanes,
  MIN_PICTURE_SIZE,
  reorientPicture,
  ReusableBuffer,
} from './i420';
import { scalePicture } from './scale-picture';
import { getCropAnchor } from '../effects/fit';
import { createRect, fitRect, rotateSize, type Size } from '../effects/geometry';

/** Returns about `length`, with equal margins of whole chroma samples within `outputLength`. */
function alignLength(length: number, outputLength: number): number {
  const marginSum = Math.min(outputLength - length + 1, outputLength - MIN_PICTURE_SIZE);
  return outputLength - 4 * Math.floor(marginSum / 4);
}

function getContainedSize(source: Size, output: Size): Size {
  const { width, height } = fitRect(source, output);
  return { width: alignLength(width, output.width), height: alignLength(height, output.height) };
}

/** Applies a segment's rotation and its `contain` or `cover` fit to planes. */
export class PictureFitter {
  private readonly scalingBuffer = new ReusableBuffer();
  private readonly rotationBuffer = new ReusableBuffer();
  private readonly outputBuffer = new ReusableBuffer();

  /**
   * Returns the visible part of `source`, at its size and rotation within `format`. It is valid
   * until the next call, and can share the samples of `source`.
   */
  fitPicture(source: I420Picture, appearance: Appearance, format: I420Format): I420Picture {
    const rotation = ((source.rotation + appearance.rotation) % 360) as Rotation;
    const picture = { ...source, rotation };
    const sourceSize = rotateSize(source, rotation);
    const outputSize = rotateSize(format, format.rotation);
    const [crop, size] =
      appearance.fit === 'cover'
        ? [fitRect(outputSize, sourceSize, getCropAnchor(appearance, sourceSize)), outputSize]
        : [createRect(sourceSize), getContainedSize(sourceSize, outputSize)];
    const storedCrop = getStoredRect(crop, picture);
    const scaled = scalePicture(
      picture,
      storedCrop,
      rotateSize(size, rotation),
      this.scalingBuffer,
    );
    return reorientPicture(scaled, format.rotation, this.rotationBuffer);
  }

  /** Returns a result of `fitPicture`, centred on black in the output's size. */
  addBars(content: I420Picture, { width, height }: Size): I420Picture {
    if (content.width === width && content.height === height) return content;
    const picture = this.outputBuffer.getPicture({ ...content, width, height });
    fillWithGrey(picture, 0);
    const sources = listPlanes(content);
    listPlanes(picture).forEach((target, index) => {
      const source = sources[index];
      const start = ((target.height - source.height + 1) * target.width - source.width) / 2;
      for (let y = 0; y < source.height; y++) {
        const row = source.bytes.subarray(y * source.width, (y + 1) * source.width);
        target.bytes.set(row, start + y * target.width);
      }
    });
    return picture;
  }
}
