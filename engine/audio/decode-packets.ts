import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type AudioCodec,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  FlacOutputFormat,
  MovOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  type OutputFormat,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';

import type { AudioPacket } from '@/pipeline/audio-packets';
import type { AudioPart } from '@/pipeline/protocol';

import { SAMPLE_RATE, type StereoPcm } from './pcm';

const CENTER_CHANNEL_INDEX = 2;
const LOW_FREQUENCY_CHANNEL_INDEX = 3;

/** Shared, because an offline context cannot be closed. */
let decodingContext: OfflineAudioContext | undefined;

function createAudioFormat(codec: AudioCodec): OutputFormat {
  if (codec === 'aac') return new Mp4OutputFormat({ fastStart: 'in-memory' });
  if (codec === 'opus') return new WebMOutputFormat();
  const formats = [
    new Mp3OutputFormat({ xingHeader: false }),
    new WavOutputFormat(),
    new FlacOutputFormat(),
    new OggOutputFormat(),
  ];
  const format = formats.find((candidate) => candidate.getSupportedCodecs().includes(codec));
  return format ?? new MovOutputFormat({ fastStart: 'in-memory' });
}

/** Returns an audio-only file with `packets` end to end. */
async function muxPackets(
  { codec, codecString, channelCount, sampleRate, descriptionBase64 }: AudioPart['format'],
  packets: readonly AudioPacket[],
): Promise<ArrayBuffer> {
  const decoderConfig = {
    codec: codecString,
    numberOfChannels: channelCount,
    sampleRate,
    description: descriptionBase64 === null ? undefined : fromBase64(descriptionBase64),
  };
  const target = new BufferTarget();
  const output = new Output({ format: createAudioFormat(codec), target });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  let startMs = 0;
  for (const { data, durationMs } of packets) {
    const packet = new EncodedPacket(data, 'key', startMs / 1000, durationMs / 1000);
    await source.add(packet, { decoderConfig });
    startMs += durationMs;
  }
  await output.finalize();
  return target.buffer ?? new ArrayBuffer(0);
}

/** Mixes the centre channel into both sides and each surround channel into its own, at -3 dB. */
function convertToStereo(buffer: AudioBuffer): StereoPcm {
  const channelCount = buffer.numberOfChannels;
  const left = buffer.getChannelData(0);
  const pcm: StereoPcm = [left, channelCount === 1 ? left.slice() : buffer.getChannelData(1)];
  for (let channelIndex = 2; channelIndex < channelCount; channelIndex++) {
    if (channelIndex === LOW_FREQUENCY_CHANNEL_INDEX && channelCount >= 6) continue;
    const isCenter = channelIndex === CENTER_CHANNEL_INDEX && channelCount !== 4;
    const channel = buffer.getChannelData(channelIndex);
    for (const side of isCenter ? pcm : [pcm[(channelIndex + channelCount) % 2]]) {
      for (let index = 0; index < side.length; index++)
        side[index] += Math.SQRT1_2 * channel[index];
    }
  }
  return pcm;
}

/** Decodes and resamples `packets` with `decodeAudioData`, as iOS has no dependable AudioDecoder. */
export async function decodePackets(
  format: AudioPart['format'],
  packets: readonly AudioPacket[],
): Promise<StereoPcm> {
  const file = await muxPackets(format, packets);
  decodingContext ??= new OfflineAudioContext(2, 1, SAMPLE_RATE);
  return convertToStereo(await decodingContext.decodeAudioData(file));
}
