import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { parseAvcConfig } from '@/pipeline/h264/avc-config';
import { MACROBLOCK_SIZE } from '@/pipeline/h264/parameter-sets';
import type { AvcSpan } from '@/pipeline/h264/rewrite-span';
import type { EncoderCandidate } from '@/pipeline/spans';

import { createVideoFrame, type I420Picture, padPicture, ReusableBuffer } from './i420';

const MAX_QUEUED_FRAME_COUNT = 2;
/** Frames without a packet yet. Chromium holds 5 beyond its queue, and iOS before 18.4 any number. */
const MAX_PENDING_FRAME_COUNT = 3;
/** A codec that returns no packet for this long may be waiting for more frames. */
const LOOKAHEAD_TIMEOUT_MS = 300;
const MICROSECONDS_PER_SECOND = 1e6;

export interface Encoding {
  encoder: EncoderCandidate;
  bitrate: number;
  frameRate: number;
}

export interface EncodedPictures extends AvcSpan {
  /** The input index of each packet. It differs from the packet's own index with B-frames. */
  frameIndexes: number[];
}

export interface SubmittedSpan {
  encodedPictures: Promise<EncodedPictures>;
}

interface EncoderOutput {
  packet: Uint8Array;
  timestamp: number;
  decoderConfig: VideoDecoderConfig | undefined;
}

/**
 * A spliced span is encoded in whole macroblocks, which every encoder accepts, and the source's
 * SPS crops it.
 */
export function createEncoderConfig({ encoder, bitrate, frameRate }: Encoding): VideoEncoderConfig {
  const alignment = encoder.baseDescription === null ? 1 : MACROBLOCK_SIZE;
  return {
    codec: encoder.codec,
    hardwareAcceleration: encoder.isHardware ? 'prefer-hardware' : 'no-preference',
    width: alignment * Math.ceil(encoder.width / alignment),
    height: alignment * Math.ceil(encoder.height / alignment),
    bitrate: Math.round(bitrate),
    framerate: frameRate,
    avc: { format: 'avc' },
  };
}

/** Rejects if `promise` has not settled after `timeoutMs`. */
async function waitForEncoder<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timeoutId = setTimeout(() => reject(new Error(`No answer in ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

function closeIfOpen(codec: VideoEncoder): void {
  if (codec.state !== 'closed') codec.close();
}

function getFrameDuration({ frameRate }: Encoding): number {
  return Math.round(MICROSECONDS_PER_SECOND / frameRate);
}

/** Throws unless `outputs` has `frameCount` different frames, under one configuration. */
function assembleSpan(
  outputs: readonly EncoderOutput[],
  encoding: Encoding,
  startTimestamp: number,
  frameCount: number,
): EncodedPictures {
  const frameIndexes = outputs.map(({ timestamp }) =>
    Math.round((timestamp - startTimestamp) / getFrameDuration(encoding)),
  );
  if (outputs.length !== frameCount || new Set(frameIndexes).size !== frameCount) {
    throw new Error(`The encoder returned ${outputs.length} packets for ${frameCount} frames`);
  }
  const decoderConfigs = outputs.flatMap(({ decoderConfig }) => decoderConfig ?? []);
  const [{ codedWidth, codedHeight }] = decoderConfigs;
  const { width, height } = createEncoderConfig(encoding);
  if (codedWidth !== width || codedHeight !== height) {
    throw new Error(`Encoded ${codedWidth}x${codedHeight} for ${width}x${height}`);
  }
  const descriptions = decoderConfigs.map(getDescriptionBytes);
  if (new Set(descriptions.map(String)).size > 1) {
    throw new Error('The encoder changed its parameter sets between frames');
  }
  const packets = outputs.map(({ packet }) => packet);
  return { config: parseAvcConfig(descriptions[0]), packets, frameIndexes };
}

/** Encodes spans in order. A software codec, which takes 60 ms to open, stays open for the next. */
export class PictureEncoder {
  private readonly paddingBuffer = new ReusableBuffer();
  private codec: VideoEncoder | null = null;
  private outputs: EncoderOutput[] = [];
  private pendingFrameCount = 0;
  /** A codec's rate control needs timestamps that rise across spans. */
  private nextTimestamp = 0;
  /** Resolves once no hardware codec is open. */
  private hardwareRelease: Promise<unknown> = Promise.resolve();
  private failure: DOMException | null = null;
  private hasLookahead = false;
  private resumeInput: (() => void) | undefined;

  /**
   * Encodes `frameCount` pictures, starting with an IDR picture. Resolves once the codec has them
   * all, so that the next span can start while it finishes. Either promise rejects if the codec
   * fails, stalls for `timeoutMs`, drops a frame or changes the size.
   */
  async submitPictures(
    encoding: Encoding,
    frameCount: number,
    timeoutMs: number,
    getPicture: (frameIndex: number) => Promise<I420Picture> | I420Picture,
  ): Promise<SubmittedSpan> {
    const config = createEncoderConfig(encoding);
    const duration = getFrameDuration(encoding);
    const firstPicture = await getPicture(0);
    await this.hardwareRelease;
    const codec = this.codec?.state === 'configured' ? this.codec : this.openCodec();
    try {
      codec.configure(config);
      for (let index = 0; index < frameCount; index++) {
        const picture = index === 0 ? firstPicture : await getPicture(index);
        await this.waitForCapacity(codec, timeoutMs);
        const timing = { timestamp: this.nextTimestamp, duration };
        const frame = createVideoFrame(padPicture(picture, config, this.paddingBuffer), timing);
        this.nextTimestamp += duration;
        this.pendingFrameCount++;
        try {
          codec.encode(frame, { keyFrame: index === 0 });
        } finally {
          frame.close();
        }
      }
    } catch (error) {
      closeIfOpen(codec);
      throw error;
    }
    const encodedPictures = this.finishSpan(codec, encoding, frameCount, timeoutMs);
    if (encoding.encoder.isHardware) this.hardwareRelease = Promise.allSettled([encodedPictures]);
    return { encodedPictures };
  }

  closeCodec(): void {
    if (this.codec) closeIfOpen(this.codec);
  }

  private async finishSpan(
    codec: VideoEncoder,
    encoding: Encoding,
    frameCount: number,
    timeoutMs: number,
  ): Promise<EncodedPictures> {
    const startTimestamp = this.nextTimestamp - frameCount * getFrameDuration(encoding);
    let isReusable = false;
    try {
      // The codec starts on the next span's frames only after the flush has resolved.
      await waitForEncoder(codec.flush(), timeoutMs);
      const span = assembleSpan(this.outputs.splice(0), encoding, startTimestamp, frameCount);
      // iOS lowers the bitrate of a codec that has run faster than real time.
      isReusable = !encoding.encoder.isHardware;
      return span;
    } finally {
      if (!isReusable) closeIfOpen(codec);
    }
  }

  private openCodec(): VideoEncoder {
    let decoderConfig: VideoDecoderConfig | undefined;
    this.outputs = [];
    this.nextTimestamp = this.pendingFrameCount = 0;
    this.failure = null;
    this.codec = new VideoEncoder({
      output: (chunk, metadata) => {
        const packet = new Uint8Array(chunk.byteLength);
        chunk.copyTo(packet);
        decoderConfig = metadata?.decoderConfig ?? decoderConfig;
        this.outputs.push({ packet, timestamp: chunk.timestamp, decoderConfig });
        this.pendingFrameCount--;
        this.resumeInput?.();
      },
      error: (error) => {
        this.failure = error;
        this.resumeInput?.();
      },
    });
    this.codec.addEventListener('dequeue', () => this.resumeInput?.());
    return this.codec;
  }

  private waitForEvent(timeoutMs: number): Promise<void> {
    return waitForEncoder(new Promise((resolve) => (this.resumeInput = resolve)), timeoutMs);
  }

  private async waitForCapacity(codec: VideoEncoder, timeoutMs: number): Promise<void> {
    while (!this.hasLookahead && this.pendingFrameCount >= MAX_PENDING_FRAME_COUNT) {
      await this.waitForEvent(LOOKAHEAD_TIMEOUT_MS).catch(() => (this.hasLookahead = true));
    }
    while (!this.failure && codec.encodeQueueSize >= MAX_QUEUED_FRAME_COUNT) {
      await this.waitForEvent(timeoutMs);
    }
    if (this.failure) throw this.failure;
  }
}
