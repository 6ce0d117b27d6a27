import { fromBase64 } from '@exodus/bytes/base64.js';
import { VideoSample } from 'mediabunny';

import { parseAvcConfig } from '@/pipeline/h264/avc-config';
import { rewriteSpan } from '@/pipeline/h264/rewrite-span';
import type { SourceRange } from '@/pipeline/plan';
import { classifyErrors } from '@/pipeline/render-error';
import { EMPTY_DRAWING, evaluateDrawing } from '@/pipeline/scene';
import type { SpanJob, SpanRequest } from '@/pipeline/spans';
import { createSerialQueue } from '@/utils/serial-queue';

import { checkEncoder, type EncoderCheck } from './check-encoder';
import { type I420Picture, measureCellMeans, scalePictureSize } from './i420';
import { InterpolatingReader } from './interpolating-reader';
import { type EncodedPictures, type Encoding, PictureEncoder } from './picture-encoder';
import { PictureRenderer } from './picture-renderer';
import { PlaneReader } from './plane-reader';
import { writeSpanFile } from './span-file';
import { SpanVerifier } from './span-verifier';
import { TimelineReader } from './timeline-reader';
import type { Compositor } from '../compositor/compositor';

const STALL_TIMEOUT_MS = 8000;

type PictureListener = (picture: I420Picture, frameIndex: number) => void;

/**
 * Decodes, draws and encodes spans, in the order of their requests. While one is encoded, the
 * previous one is verified and the source of the next one is opened.
 */
export class SpanRenderer {
  private readonly timelineReader = new TimelineReader('sequential');
  private readonly planeReader = new PlaneReader();
  private readonly interpolatingReader = new InterpolatingReader();
  private readonly pictureRenderer: PictureRenderer;
  private readonly pictureEncoder = new PictureEncoder();
  private readonly verifier: SpanVerifier;
  private readonly enqueueEncoding = createSerialQueue();
  /** The requests whose encoding has not started, oldest first. */
  private readonly queuedRequests: SpanRequest[] = [];

  constructor(compositor: Compositor) {
    this.pictureRenderer = new PictureRenderer(compositor);
    this.verifier = new SpanVerifier(compositor);
  }

  /** Precedes the spans. Rejects with `encoderFailed`. */
  checkEncoder(encoding: Encoding): Promise<EncoderCheck> {
    return classifyErrors('encoderFailed', null, () =>
      checkEncoder(encoding, this.pictureEncoder, this.planeReader),
    );
  }

  /** Decodes the first frame of the first span's `range`. That span repeats and reports a failure. */
  preloadSource(range: SourceRange): void {
    const { timelineReader } = this;
    void this.enqueueEncoding(() =>
      timelineReader
        .getFrame(range, range.sourceStartMs)
        .catch(() => timelineReader.closeReaders()),
    );
  }

  /**
   * Returns the span as an MP4 under the track's SPS. Rejects with `encoderFailed`, with
   * `spliceFailed`, or with the error of a source file.
   */
  async renderSpan(request: SpanRequest, onPicture: PictureListener): Promise<Uint8Array> {
    const { job } = request;
    const { encoder, frames, idrPictureId } = job;
    let expectedMeans: number[] = [];
    const encoded = await this.encodeSpan(request, (picture, frameIndex) => {
      if (frameIndex === frames.length - 1) expectedMeans = measureCellMeans(picture);
      onPicture(picture, frameIndex);
    });

    const isSpliced = encoder.baseDescription !== null;
    return classifyErrors(isSpliced ? 'spliceFailed' : 'encoderFailed', null, async () => {
      const trackConfig = parseAvcConfig(fromBase64(encoder.description));
      const span = rewriteSpan(encoded, trackConfig, { idrPictureId, newPpsId: 'derived' });
      const bytes = await writeSpanFile({ ...encoded, ...span }, encoder);
      if (isSpliced || span.hasNewHeaders)
        await this.verifier.verifySpan(job, bytes, expectedMeans);
      return bytes;
    });
  }

  private encodeSpan(request: SpanRequest, onPicture: PictureListener): Promise<EncodedPictures> {
    const { job } = request;
    const renderPicture = async (frameIndex: number): Promise<I420Picture> => {
      const source = await this.readSourcePicture(request, frameIndex);
      const drawing = evaluateDrawing(job, job.appearance, job.frames[frameIndex].timeMs);
      const picture = await this.pictureRenderer.renderPicture(source, drawing, job.encoder);
      onPicture(picture, frameIndex);
      return picture;
    };
    this.queuedRequests.push(request);
    return classifyErrors('encoderFailed', null, async () => {
      const { encodedPictures } = await this.enqueueEncoding(() => {
        this.queuedRequests.shift();
        return this.pictureEncoder.submitPictures(
          job,
          job.frames.length,
          STALL_TIMEOUT_MS,
          (frameIndex) => classifyErrors('engineFailed', null, () => renderPicture(frameIndex)),
        );
      });
      return encodedPictures;
    });
  }

  /** Returns what a frame of the span shows before it is drawn on. It is valid until the next call. */
  private async readSourcePicture(
    { job, sourceRange }: SpanRequest,
    frameIndex: number,
  ): Promise<I420Picture | VideoSample> {
    const frame = job.frames[frameIndex];
    const readAtTime = async (sourceTimeMs: number): Promise<I420Picture | VideoSample> => {
      const nextRange = this.queuedRequests.at(0)?.sourceRange;
      const sample = await this.timelineReader.getFrame(sourceRange, sourceTimeMs, nextRange);
      return this.planeReader.readPicture(sample, job.sourceMatrix, job.encoder);
    };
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
    const { displayWidth: width, displayHeight: height } = source;
    const scale = Math.min(1, Math.max(encoder.width, encoder.height) / Math.max(width, height));
    const drawing = {
      ...EMPTY_DRAWING,
      appearance: { ...EMPTY_DRAWING.appearance, fit: 'cover' as const },
    };
    return this.pictureRenderer.renderPicture(source, drawing, {
      ...scalePictureSize({ width, height }, scale),
      rotation: 0,
      colorSpace: encoder.colorSpace,
    });
  }
}
