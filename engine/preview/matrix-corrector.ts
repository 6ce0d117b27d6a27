import { VideoSample } from 'mediabunny';

import { HD_SIZE } from '@/pipeline/plan';
import type { YuvMatrix } from '@/pipeline/spans';

import { createVideoFrame } from '../video/i420';
import { PlaneReader } from '../video/plane-reader';

/** Copying the planes of a larger frame could slow playback. */
const MAX_PIXEL_COUNT = HD_SIZE.width * HD_SIZE.height;

/** WebKit tags every decoded frame BT.709, but draws a frame made from planes by its given tag. */
export class MatrixCorrector {
  private readonly planeReader = new PlaneReader();
  private correctedSample: VideoSample | null = null;

  /** Returns `sample`, or a copy tagged with `matrix`, which stays open until the next call. */
  async correctSample(sample: VideoSample, matrix: YuvMatrix | null): Promise<VideoSample> {
    this.correctedSample?.close();
    this.correctedSample = null;
    const isMistagged = matrix === 'smpte170m' && sample.colorSpace.matrix === 'bt709';
    if (!isMistagged || sample.codedWidth * sample.codedHeight > MAX_PIXEL_COUNT) return sample;
    const [planes] = await Promise.allSettled([this.planeReader.readPlanes(sample, matrix)]);
    if (planes.status === 'rejected' || !planes.value) return sample;
    const frame = createVideoFrame(planes.value, { timestamp: 0 });
    const { timestamp, rotation } = sample;
    return (this.correctedSample = new VideoSample(frame, { timestamp, rotation }));
  }
}
