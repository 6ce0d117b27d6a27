import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type VideoSample,
} from 'mediabunny';

import { formatCodecString, serializeAvcConfig } from '@/pipeline/h264/avc-config';
import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import { describeColorSpace } from '@/pipeline/spans';

import { iterateSink } from './decode-samples';
import type { I420Format } from './i420';
import type { EncodedPictures } from './picture-encoder';

/** Returns an MP4 of `span`. Its timestamps give only the order: the muxer times each frame. */
export async function writeSpanFile(
  { config, packets, frameIndexes }: EncodedPictures,
  { width, height, rotation, colorSpace }: I420Format,
): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation, frameRate: OUTPUT_FRAME_RATE });
  await output.start();
  const decoderConfig: VideoDecoderConfig = {
    codec: formatCodecString(config),
    codedWidth: width,
    codedHeight: height,
    description: serializeAvcConfig(config),
    colorSpace: describeColorSpace(colorSpace),
  };
  for (const [index, data] of packets.entries()) {
    const type = index === 0 ? 'key' : 'delta';
    const seconds = frameIndexes[index] / OUTPUT_FRAME_RATE;
    const packet = new EncodedPacket(data, type, seconds, 1 / OUTPUT_FRAME_RATE);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

/**
 * Decodes a file of `writeSpanFile`, and calls `inspectFrame` with its last frame, which depends
 * on all the others.
 */
export async function inspectLastFrame<T>(
  bytes: Uint8Array,
  frameCount: number,
  inspectFrame: (sample: VideoSample) => Promise<T>,
): Promise<T> {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  const [track] = await input.getVideoTracks();
  // For so few frames, the threads and buffers of a pipelined decoder cost more than they save.
  const samples = iterateSink(track, (frameCount - 0.5) / OUTPUT_FRAME_RATE, Infinity, {
    optimizeForLatency: true,
  });
  let sample: VideoSample | undefined;
  try {
    sample = (await samples.next()).value ?? undefined;
    if (!sample || Math.round(sample.timestamp * OUTPUT_FRAME_RATE) !== frameCount - 1) {
      throw new Error(`A span of ${frameCount} frames ends at timestamp ${sample?.timestamp}`);
    }
    return await inspectFrame(sample);
  } finally {
    sample?.close();
    void samples.return();
    input.dispose();
  }
}
