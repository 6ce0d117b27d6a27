import { MotionEstimator, type PairMotion } from './motion-estimator';
import { getNearerIndex, PictureSynthesis } from './picture-synthesis';
import { createPlane, downsamplePlane, type Plane, splitPlanes } from './plane';
import type { Size } from '../effects/geometry';

/** The lower limit of the shorter side of a downsampled level. */
const MIN_LEVEL_SIZE = 32;

interface PictureBuffer {
  bytes: Uint8Array;
  planes: Plane[];
  /** The luma plane, followed by levels of half the size each. */
  pyramid: Plane[];
}

function createPictureBuffer(size: Size): PictureBuffer {
  const bytes = new Uint8Array(1.5 * size.width * size.height);
  const planes = splitPlanes(bytes, size);
  const pyramid = [planes[0]];
  for (let level = 1; Math.min(size.width, size.height) >> level >= MIN_LEVEL_SIZE; level++)
    pyramid.push(createPlane(size.width >> level, size.height >> level));
  return { bytes, planes, pyramid };
}

/**
 * Computes pictures between the last two that were added. A picture is 8-bit I420 without padding:
 * `1.5 * width * height` bytes. The result depends on those two pictures alone, and all picture
 * and field buffers are allocated by the constructor.
 */
export class FrameInterpolator {
  private first: PictureBuffer;
  private second: PictureBuffer;
  private pictureCount = 0;
  private readonly estimator: MotionEstimator;
  /** Undefined until it is estimated, and null if the pair has no usable motion. */
  private motion: PairMotion | null | undefined;

  /** `size.width` and `size.height` are positive and even. */
  constructor(readonly size: Size) {
    const { width, height } = size;
    if (![width, height].every((side) => side > 0 && side % 2 === 0))
      throw new RangeError(`width (${width}) and height (${height}) must be positive and even`);
    this.first = createPictureBuffer(size);
    this.second = createPictureBuffer(size);
    this.estimator = new MotionEstimator(this.first.pyramid);
  }

  get lastPicture(): Uint8Array {
    return this.second.bytes;
  }

  /** Copies `picture` as the second of the pair. The previous second becomes the first. */
  addPicture(picture: Uint8Array): void {
    this.checkLength('picture', picture);
    [this.first, this.second] = [this.second, this.first];
    const { bytes, pyramid } = this.second;
    bytes.set(picture);
    for (let level = 1; level < pyramid.length; level++)
      downsamplePlane(pyramid[level - 1], pyramid[level]);
    this.pictureCount++;
    this.motion = undefined;
  }

  /** Writes to `target` the picture at `fraction`, from 0 (the first) to 1 (the second). */
  writePicture(fraction: number, target: Uint8Array): void {
    this.checkLength('target', target);
    if (!(fraction >= 0 && fraction <= 1))
      throw new RangeError(`fraction (${fraction}) must be from 0 to 1`);
    if (this.pictureCount < 2)
      throw new Error(`writePicture requires 2 added pictures, not ${this.pictureCount}`);

    const { first, second } = this;
    if (this.motion === undefined)
      this.motion = this.estimator.estimateMotion(first.pyramid, second.pyramid);
    if (!this.motion || Number.isInteger(fraction))
      return target.set([first, second][getNearerIndex(fraction)].bytes);
    const planes = splitPlanes(target, this.size).map((plane, index) => ({
      first: first.planes[index],
      second: second.planes[index],
      target: plane,
    }));
    new PictureSynthesis(planes, this.motion, fraction).drawPicture();
  }

  private checkLength(name: string, { length }: Uint8Array): void {
    const expectedLength = this.first.bytes.length;
    if (length !== expectedLength)
      throw new RangeError(`${name}.length (${length}) must be ${expectedLength}`);
  }
}
