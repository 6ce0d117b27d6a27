import {
  AudioSample,
  AudioSampleSource,
  EncodedAudioPacketSource,
  type EncodedPacket,
  Quality,
} from 'mediabunny';

import { AAC_FRAME_SAMPLE_COUNT, type AudioPlan } from '@/pipeline/plan';
import { throwIfAborted } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';

import { runEncoder, writeMp4Output } from '../bridge-files';
import { mixAudio } from './mix-audio';
import { getPcmRange, SAMPLE_RATE, type StereoPcm } from './pcm';

const BITRATE = 160_000;
const BATCH_PACKET_COUNT = 48;
/** Extra input on both sides of a part, so that adjacent encoders choose the same windows. */
const OVERLAP_PACKET_COUNT = 8;
/** A shorter part does not amortize the start-up time of its worker. */
const MIN_PART_PACKET_COUNT = 96;
const MAX_PART_COUNT = 4;

interface EncodedPart {
  packets: EncodedPacket[];
  metadata: EncodedAudioChunkMetadata | undefined;
}

function createSample([left, right]: StereoPcm, timestamp: number): AudioSample {
  const data = new Float32Array(2 * left.length);
  for (let index = 0; index < left.length; index++) {
    data[2 * index] = left[index];
    data[2 * index + 1] = right[index];
  }
  return new AudioSample({
    data,
    format: 'f32',
    numberOfChannels: 2,
    sampleRate: SAMPLE_RATE,
    timestamp,
  });
}

/** Encodes packets `startIndex` to `endIndex` in one worker. Index -1 is the priming packet. */
async function encodePart(
  pcm: StereoPcm,
  startIndex: number,
  endIndex: number,
  { signal, onProgress }: RequestContext,
): Promise<EncodedPart> {
  const inputIndex = Math.max(0, startIndex - OVERLAP_PACKET_COUNT);
  const inputEnd = (endIndex + OVERLAP_PACKET_COUNT) * AAC_FRAME_SAMPLE_COUNT;
  const input = getPcmRange(pcm, inputIndex * AAC_FRAME_SAMPLE_COUNT, inputEnd);
  const part: EncodedPart = { packets: [], metadata: undefined };
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: BITRATE }),
    onEncodedPacket(packet, metadata) {
      part.metadata ??= metadata;
      const index =
        inputIndex + Math.round((packet.timestamp * SAMPLE_RATE) / AAC_FRAME_SAMPLE_COUNT);
      if (index < startIndex || index >= endIndex) return;
      part.packets.push(
        packet.clone({ timestamp: (index * AAC_FRAME_SAMPLE_COUNT) / SAMPLE_RATE }),
      );
    },
  });

  await runEncoder(source, async () => {
    const batchLength = BATCH_PACKET_COUNT * AAC_FRAME_SAMPLE_COUNT;
    for (let start = 0; start < input[0].length; start += batchLength) {
      throwIfAborted(signal);
      const sample = createSample(
        getPcmRange(input, start, start + batchLength),
        start / SAMPLE_RATE,
      );
      await source.add(sample).finally(() => sample.close());
      onProgress(Math.min(1, (start + batchLength) / input[0].length));
    }
  });
  return part;
}

/** Mixes the plan's sound and encodes it as AAC-LC, in consecutive parts on parallel workers. */
export async function renderAudio(
  plan: AudioPlan,
  outputId: number,
  { signal, onProgress }: RequestContext,
): Promise<void> {
  const pcm = await mixAudio(plan);
  const packetCount = Math.ceil(pcm[0].length / AAC_FRAME_SAMPLE_COUNT);
  const partCount = Math.min(
    MAX_PART_COUNT,
    navigator.hardwareConcurrency,
    Math.ceil(packetCount / MIN_PART_PACKET_COUNT),
  );
  const partLength = Math.ceil(packetCount / partCount);
  const partFractions = new Array<number>(partCount).fill(0);
  const parts = await Promise.all(
    partFractions.map((_, partIndex) =>
      encodePart(pcm, partIndex === 0 ? -1 : partIndex * partLength, (partIndex + 1) * partLength, {
        signal,
        onProgress(fraction) {
          partFractions[partIndex] = fraction;
          onProgress(partFractions.reduce((sum, value) => sum + value) / partCount);
        },
      }),
    ),
  );

  const source = new EncodedAudioPacketSource('aac');
  await writeMp4Output(outputId, source, async () => {
    for (const { packets } of parts) {
      for (const packet of packets) await source.add(packet, parts[0].metadata);
    }
  });
}
