import { EncodedPacketSink, type Input, type InputVideoTrack, type VideoSample } from 'mediabunny';

import { exceedsFullHd, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { createCancellationError, RenderError } from '@/pipeline/render-error';
import { findVideoTrack } from '@/pipeline/tracks';
import { createSerialQueue } from '@/utils/serial-queue';

import { type AccessPattern, openVideoInput } from '../bridge-files';
import { decodeSamples, decodeWholeRange } from './decode-samples';
import { classifyDecoderError, hasDecoderBackpressure } from './guarded-decoder';

/** A longer jump forward restarts at a keyframe when there is one in between. */
const MAX_SEQUENTIAL_SKIP_SECONDS = 0.5;
/** iOS invalidates decoders in the background, so only the failure of a new one is reported. */
const MAX_ATTEMPT_COUNT = 2;

/** Decodes one range of one file with a single decoder. Times are on the file's clock. */
export class FrameReader {
  private readonly input: Input;
  private samples: AsyncGenerator<VideoSample, void> | null = null;
  private currentSample: VideoSample | null = null;
  private nextSample: VideoSample | null = null;
  private positionSeconds = 0;
  private readonly enqueueRead = createSerialQueue();
  private hasStarted = false;

  constructor(
    private readonly fileId: string,
    private readonly endMs: number,
    private readonly access: AccessPattern = 'random',
  ) {
    this.input = openVideoInput(fileId, access);
  }

  /** Returns the frame shown at `timeMs`. It stays open until the next call or `close`. */
  getFrame(timeMs: number): Promise<VideoSample> {
    const lookupMs = Math.min(timeMs + TIMESTAMP_TOLERANCE_MS, this.endMs - TIMESTAMP_TOLERANCE_MS);
    this.hasStarted = true;
    return this.enqueueRead(async () => {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await this.advanceToTime(lookupMs / 1000);
        } catch (error) {
          this.releaseDecoder();
          if (this.input.disposed) throw createCancellationError();
          if (attemptCount === MAX_ATTEMPT_COUNT) throw classifyDecoderError(error, this.fileId);
        }
      }
    });
  }

  /** Reads the file's index, and the frame at `timeMs` if a decoder fits beside that of `other`. */
  async preload(timeMs: number, other: FrameReader): Promise<void> {
    const isOversized = (await this.isOversized()) || (await other.isOversized());
    if (isOversized || !hasDecoderBackpressure() || this.hasStarted) return;
    await this.getFrame(timeMs);
  }

  close(): void {
    this.releaseDecoder();
    this.input.dispose();
  }

  private async advanceToTime(seconds: number): Promise<VideoSample> {
    if (await this.needsSeek(seconds)) {
      this.releaseDecoder();
      const track = await this.getTrack();
      if (!(await track.canDecode())) {
        const codec = await track.getCodecParameterString();
        throw new RenderError(
          'unsupportedCodec',
          `No decoder for video codec ${codec}`,
          this.fileId,
        );
      }
      const decodeRange = this.access === 'sequential' ? decodeWholeRange : decodeSamples;
      this.samples = await decodeRange(track, seconds, this.endMs / 1000);
      this.currentSample = await this.readSample();
      this.nextSample = await this.readSample();
    }
    while (this.nextSample && this.nextSample.timestamp <= seconds) {
      this.currentSample?.close();
      this.currentSample = this.nextSample;
      this.nextSample = await this.readSample();
    }
    this.positionSeconds = seconds;
    if (!this.currentSample) throw new Error(`No decodable frame at ${seconds} s`);
    return this.currentSample;
  }

  private async needsSeek(seconds: number): Promise<boolean> {
    if (!this.currentSample) return true;
    if (seconds < Math.min(this.positionSeconds, this.currentSample.timestamp)) return true;
    if (seconds - this.positionSeconds <= MAX_SEQUENTIAL_SKIP_SECONDS) return false;
    const packetSink = new EncodedPacketSink(await this.getTrack());
    const keyPacket = await packetSink.getKeyPacket(seconds, { metadataOnly: true });
    return keyPacket !== null && keyPacket.timestamp > this.positionSeconds;
  }

  private async isOversized(): Promise<boolean> {
    const track = await this.getTrack();
    return exceedsFullHd(await track.getCodedWidth(), await track.getCodedHeight());
  }

  private async getTrack(): Promise<InputVideoTrack> {
    const track = await findVideoTrack(this.input);
    if (!track) throw new RenderError('noVideoTrack', 'The file has no video track', this.fileId);
    return track;
  }

  private async readSample(): Promise<VideoSample | null> {
    const sample = (await this.samples?.next())?.value ?? null;
    if (!this.input.disposed) return sample;
    sample?.close();
    throw createCancellationError();
  }

  private releaseDecoder(): void {
    this.currentSample?.close();
    this.nextSample?.close();
    void this.samples?.return();
    this.currentSample = this.nextSample = this.samples = null;
  }
}
