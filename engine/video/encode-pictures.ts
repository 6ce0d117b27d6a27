import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { parseAvcConfig } from '@/pipeline/h264/avc-config';
import { MACROBLOCK_SIZE } from '@/pipeline/h264/parameter-sets';
import type { AvcSpan } from '@/pipeline/h264/rewrite-span';
import type { EncoderCandidate } from '@/pipeline/spans';

import { createVideoFrame, type I420Picture, padPicture, ReusableBuffer } from './i420';

const MAX_QUEUED_FRAME_COUNT = 2;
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

const paddingBuffer = new ReusableBuffer();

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

/**
 * Encodes `frameCount` pictures, starting with an IDR picture. Rejects if the encoder fails, stalls
 * for `timeoutMs`, drops a frame or changes the size.
 */
export async function encodePictures(
  encoding: Encoding,
  frameCount: number,
  timeoutMs: number,
  getPicture: (frameIndex: number) => Promise<I420Picture> | I420Picture,
): Promise<EncodedPictures> {
  const config = createEncoderConfig(encoding);
  const duration = Math.round(MICROSECONDS_PER_SECOND / encoding.frameRate);
  const packets: Uint8Array[] = [];
  const frameIndexes: number[] = [];
  const decoderConfigs: VideoDecoderConfig[] = [];
  let failure: unknown;
  let resumeInput: (() => void) | undefined;
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      const packet = new Uint8Array(chunk.byteLength);
      chunk.copyTo(packet);
      packets.push(packet);
      frameIndexes.push(Math.round(chunk.timestamp / duration));
      if (metadata?.decoderConfig) decoderConfigs.push(metadata.decoderConfig);
    },
    error(error) {
      failure = error;
      resumeInput?.();
    },
  });
  encoder.addEventListener('dequeue', () => resumeInput?.());

  try {
    encoder.configure(config);
    for (let index = 0; index < frameCount; index++) {
      const picture = await getPicture(index);
      while (!failure && encoder.encodeQueueSize >= MAX_QUEUED_FRAME_COUNT) {
        await waitForEncoder(new Promise<void>((resolve) => (resumeInput = resolve)), timeoutMs);
      }
      if (failure) throw failure;
      const timing = { timestamp: index * duration, duration };
      const frame = createVideoFrame(padPicture(picture, config, paddingBuffer), timing);
      try {
        encoder.encode(frame, { keyFrame: index === 0 });
      } finally {
        frame.close();
      }
    }
    await waitForEncoder(encoder.flush(), timeoutMs);
  } finally {
    if (encoder.state !== 'closed') encoder.close();
  }

  if (packets.length !== frameCount || new Set(frameIndexes).size !== frameCount) {
    throw new Error(`The encoder returned ${packets.length} packets for ${frameCount} frames`);
  }
  const [{ codedWidth, codedHeight }] = decoderConfigs;
  if (codedWidth !== config.width || codedHeight !== config.height) {
    throw new Error(`Encoded ${codedWidth}x${codedHeight} for ${config.width}x${config.height}`);
  }
  const descriptions = decoderConfigs.map(getDescriptionBytes);
  if (new Set(descriptions.map(String)).size > 1) {
    throw new Error('The encoder changed its parameter sets between frames');
  }
  return { config: parseAvcConfig(descriptions[0]), packets, frameIndexes };
}
