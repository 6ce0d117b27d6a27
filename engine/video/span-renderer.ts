import { fromBase64 } from '@exodus/bytes/base64.js';
import { VideoSample } from 'mediabunny';

import { parseAvcConfig } from '@/pipeline/h264/avc-config';
import { rewriteSpan } from '@/pipeline/h264/rewrite-span';
import { TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { classifyErrors } from '@/pipeline/render-error';
import { EMPTY_DRAWING, evaluateDrawing } from '@/pipeline/scene';
import {
  computeMaxDifference,
  getLastSourceTimeMs,
  type SpanJob,
  type SpanRequest,
  type YuvMatrix,
} from '@/pipeline/spans';

import { decodeWholeRange } from './decode-samples';
import { encodePictures } from './encode-pictures';
import { FrameReader } from './frame-reader';
import { type I420Picture, measureCellMeans, MIN_PICTURE_SIZE } from './i420';
import { InterpolatingReader } from './interpolating-reader';
import { PictureRenderer } from './picture-renderer';
import { PlaneReader } from './plane-reader';
import { inspectLastFrame, writeSpanFile } from './span-file';
import type { Compositor } from '../compositor/compositor';

const STALL_TIMEOUT_MS = 8000;
/** Of 255, in any plane of any grid cell. Compression moves such a mean by less than 2. */
const MAX_MEAN_ERROR = 5;

/** Decodes, draws and encodes spans, one at a time. */
export class SpanRenderer {
  private readonly planeReader = new PlaneReader();
  private readonly interpolatingReader = new InterpolatingReader();
  private readonly pictureRenderer: PictureRenderer;
  private source: { key: string; reader: FrameReader } | null = null;

  constructor(compositor: Compositor) {
    this.pictureRenderer = new PictureRenderer(compositor);
  }

  /**
   * Returns the span as an MP4 under the track's SPS. Rejects with `encoderFailed`, with
   * `spliceFailed`, or with the error of a source file.
   */
  async renderSpan(
    request: SpanRequest,
    onPicture: (picture: I420Picture, frameIndex: number) => void,
  ): Promise<Uint8Array> {
    const { job, decodeEndMs } = request;
    const { encoder, frames, idrPictureId } = job;
    const lastIndex = frames.length - 1;
    let expectedMeans: number[] = [];
    const renderPicture = async (frameIndex: number): Promise<I420Picture> => {
      const source = await this.readSourcePicture(request, frameIndex);
      const drawing = evaluateDrawing(job, job.appearance, frames[frameIndex].timeMs);
      const picture = await this.pictureRenderer.renderPicture(source, drawing, encoder);
      if (frameIndex === lastIndex) expectedMeans = measureCellMeans(picture);
      onPicture(picture, frameIndex);
      return picture;
    };
    const encoded = await classifyErrors('encoderFailed', null, () =>
      encodePictures(job, frames.length, STALL_TIMEOUT_MS, (frameIndex) =>
        classifyErrors('engineFailed', null, () => renderPicture(frameIndex)),
      ),
    );
    if (getLastSourceTimeMs(frames) >= decodeEndMs) this.closeSource();

    const isSpliced = encoder.baseDescription !== null;
    return classifyErrors(isSpliced ? 'spliceFailed' : 'encoderFailed', null, async () => {
      const trackConfig = parseAvcConfig(fromBase64(encoder.description));
      const span = rewriteSpan(encoded, trackConfig, { idrPictureId, newPpsId: 'derived' });
      const bytes = await writeSpanFile({ ...encoded, ...span }, encoder);
      if (isSpliced || span.hasNewHeaders) await this.verifySpan(job, bytes, expectedMeans);
      return bytes;
    });
  }

  /** Returns what a frame of the span shows before it is drawn on. It is valid until the next call. */
  private async readSourcePicture(
    request: SpanRequest,
    frameIndex: number,
  ): Promise<I420Picture | VideoSample> {
    const { job } = request;
    const frame = job.frames[frameIndex];
    const readAtTime = async (sourceTimeMs: number): Promise<I420Picture | VideoSample> =>
      this.readPicture(
        job,
        await this.openSource(request).getFrame(sourceTimeMs),
        job.sourceMatrix,
      );
    if (!job.frames.some(({ interpolation }) => interpolation))
      return readAtTime(frame.sourceTimeMs);
    return this.interpolatingReader.getPicture(job.fileId, frame, async (sourceTimeMs) =>
      this.convertToPlanes(job, await readAtTime(sourceTimeMs)),
    );
  }

  /** A picture that only the browser can read is drawn in its own shape, at most as long as the output. */
  private async convertToPlanes(
    { encoder }: SpanJob,
    source: I420Picture | VideoSample,
  ): Promise<I420Picture> {
    if (!(source instanceof VideoSample)) return source;
    const sides = [source.displayWidth, source.displayHeight];
    const scale = Math.min(1, Math.max(encoder.width, encoder.height) / Math.max(...sides));
    const [width, height] = sides.map((side) =>
      Math.max(MIN_PICTURE_SIZE, 2 * Math.round((side * scale) / 2)),
    );
    const drawing = {
      ...EMPTY_DRAWING,
      appearance: { ...EMPTY_DRAWING.appearance, fit: 'cover' as const },
    };
    return this.pictureRenderer.renderPicture(source, drawing, {
      width,
      height,
      rotation: 0,
      colorSpace: encoder.colorSpace,
    });
  }

  private async readPicture(
    { encoder }: SpanJob,
    sample: VideoSample,
    matrix: YuvMatrix | null,
  ): Promise<I420Picture | VideoSample> {
    if (!encoder.canReadPlanes || matrix === null) return sample;
    return (await this.planeReader.readPlanes(sample, matrix)) ?? sample;
  }

  private openSource({ job: { fileId }, decodeEndMs }: SpanRequest): FrameReader {
    const key = `${fileId} ${decodeEndMs}`;
    if (this.source?.key !== key) {
      this.closeSource();
      const endMs = decodeEndMs + 2 * TIMESTAMP_TOLERANCE_MS;
      this.source = { key, reader: new FrameReader(fileId, endMs, decodeWholeRange) };
    }
    return this.source.reader;
  }

  private closeSource(): void {
    this.source?.reader.close();
    this.source = null;
  }

  /**
   * Decodes the span, and passes its last frame through the same conversions as an undrawn source
   * frame. A wrong header, or a conversion that changes colours, then changes the cell means.
   */
  private verifySpan(job: SpanJob, bytes: Uint8Array, expectedMeans: number[]): Promise<void> {
    const { encoder, frames } = job;
    return inspectLastFrame(bytes, frames.length, async (sample) => {
      const source = await this.readPicture(job, sample, encoder.colorSpace.matrix);
      const picture = await this.pictureRenderer.renderPicture(source, EMPTY_DRAWING, encoder);
      const meanError = computeMaxDifference(expectedMeans, measureCellMeans(picture));
      if (meanError > MAX_MEAN_ERROR) {
        throw new Error(`The span's last frame decodes ${meanError} of 255 off its input`);
      }
    });
  }
}
