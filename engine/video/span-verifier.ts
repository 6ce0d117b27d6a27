import { EMPTY_DRAWING } from '@/pipeline/scene';
import { computeMaxDifference, type SpanJob } from '@/pipeline/spans';
import { createSerialQueue } from '@/utils/serial-queue';

import { measureCellMeans } from './i420';
import { PictureRenderer } from './picture-renderer';
import { PlaneReader } from './plane-reader';
import { inspectLastFrame } from './span-file';
import type { Compositor } from '../compositor/compositor';

/** Of 255, in any plane of any grid cell. Compression moves such a mean by less than 2. */
const MAX_MEAN_ERROR = 5;

/** Checks finished spans. It has its own pictures, because the next span is encoded meanwhile. */
export class SpanVerifier {
  private readonly planeReader = new PlaneReader();
  private readonly pictureRenderer: PictureRenderer;
  private readonly enqueueSpan = createSerialQueue();

  constructor(compositor: Compositor) {
    this.pictureRenderer = new PictureRenderer(compositor);
  }

  /**
   * Decodes the span, and passes its last frame through the same conversions as an undrawn source
   * frame. A wrong header, or a conversion that changes colours, then changes the cell means.
   */
  verifySpan(job: SpanJob, bytes: Uint8Array, expectedMeans: number[]): Promise<void> {
    const { encoder, frames } = job;
    return this.enqueueSpan(() =>
      inspectLastFrame(bytes, frames.length, async (sample) => {
        const source = await this.planeReader.readPicture(
          sample,
          encoder.colorSpace.matrix,
          encoder,
        );
        const picture = await this.pictureRenderer.renderPicture(source, EMPTY_DRAWING, encoder);
        const meanError = computeMaxDifference(expectedMeans, measureCellMeans(picture));
        if (meanError > MAX_MEAN_ERROR) {
          throw new Error(`The span's last frame decodes ${meanError} of 255 off its input`);
        }
      }),
    );
  }
}
