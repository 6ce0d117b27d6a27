import type { AudioPacket } from '@/pipeline/audio-packets';
import { RenderError } from '@/pipeline/render-error';

import {
  countSamples,
  type DecodedAudio,
  fadeEdges,
  SAMPLE_RATE,
  type StereoPcm,
  sumAudio,
} from './pcm';

/** About a third of a second of AAC. A range with more invalid packets is reported as damaged. */
const MAX_SKIPPED_PACKET_COUNT = 16;
/** Exceeds what any decoder removes from the start of a file as encoder delay. */
const CALIBRATION_MS = 300;
/** Covers the rounding of container timestamps and of resampling. */
const LENGTH_TOLERANCE_MS = 2;

type PacketDecoder = (packets: readonly AudioPacket[]) => Promise<StereoPcm>;

function sumDurationsMs(packets: readonly AudioPacket[]): number {
  return packets.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);
}

function getLengthMs([{ length }]: StereoPcm): number {
  return (1000 * length) / SAMPLE_RATE;
}

/** Returns how many leading `packets` end within `durationMs`. */
function countPacketsWithin(packets: readonly AudioPacket[], durationMs: number): number {
  let endMs = 0;
  const index = packets.findIndex(
    (packet) => (endMs += packet.durationMs) > durationMs + LENGTH_TOLERANCE_MS,
  );
  return index === -1 ? packets.length : index;
}

/**
 * Decodes up to the first invalid packet; null if that leaves nothing. Some decoders stop there.
 * Others reject the whole file, and then a binary search finds the packet.
 */
async function decodeValidPrefix(
  packets: readonly AudioPacket[],
  decodePackets: PacketDecoder,
): Promise<StereoPcm | null> {
  let pcm: StereoPcm | null = null;
  let validCount = 0;
  let invalidCount = packets.length + 1;
  for (let count = packets.length; count > validCount; count = (validCount + invalidCount) >> 1) {
    const [result] = await Promise.allSettled([decodePackets(packets.slice(0, count))]);
    if (result.status === 'rejected') {
      invalidCount = count;
    } else {
      validCount = count;
      pcm = result.value;
    }
  }
  return pcm;
}

/**
 * Returns how much of `packets` the decoder removed before `pcm`, which differs by platform. A
 * short result alone does not tell, because an invalid packet shortens it too.
 */
async function measureDecoderTrimMs(
  packets: readonly AudioPacket[],
  pcm: StereoPcm,
  decodePackets: PacketDecoder,
): Promise<number> {
  if (countPacketsWithin(packets, getLengthMs(pcm)) === packets.length) return 0;
  const validCount = countPacketsWithin(packets, Math.min(CALIBRATION_MS, getLengthMs(pcm)));
  const validPackets = packets.slice(0, validCount);
  const validPcm = await decodeValidPrefix(validPackets, decodePackets);
  return Math.max(0, sumDurationsMs(validPackets) - (validPcm ? getLengthMs(validPcm) : 0));
}

/** Decodes `packets` end to end, with silence for each invalid one. `source` locates the first. */
export async function decodeSkippingInvalidPackets(
  source: { fileId: string; startMs: number },
  packets: readonly AudioPacket[],
  decodePackets: PacketDecoder,
): Promise<DecodedAudio> {
  const pieces: DecodedAudio[] = [];
  let index = 0;
  let decodedEndMs = 0;
  for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_PACKET_COUNT; skippedCount++) {
    const remainingPackets = packets.slice(index);
    const pcm = await decodeValidPrefix(remainingPackets, decodePackets);
    if (pcm) {
      const trimMs = await measureDecoderTrimMs(remainingPackets, pcm, decodePackets);
      const startMs = sumDurationsMs(packets.slice(0, index)) + trimMs;
      fadeEdges(pcm);
      pieces.push({ pcm, startIndex: -countSamples(startMs) });
      decodedEndMs = startMs + getLengthMs(pcm);
      index += countPacketsWithin(remainingPackets, trimMs + getLengthMs(pcm));
    }
    index++;
    if (index >= packets.length && pieces.length > 0) return sumAudio(pieces);
  }
  if (pieces.length === 0) {
    throw new RenderError('unsupportedCodec', 'The audio track does not decode', source.fileId);
  }
  const timeMs = Math.max(0, Math.round(source.startMs + decodedEndMs));
  const message = `The audio packets at ${timeMs} ms are invalid`;
  throw new RenderError('fileDamaged', message, source.fileId, timeMs);
}
