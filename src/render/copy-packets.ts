import { type EncodedPacket, EncodedPacketSink, type Input } from 'mediabunny';

import { AAC_FRAME_SAMPLE_COUNT, type SegmentTiming } from '@/pipeline/plan';
import { RenderError } from '@/pipeline/render-error';

import { findAudioTrack } from './media-input';

export type PacketStream = AsyncGenerator<EncodedPacket, void>;

/** A valid AAC packet has a set bit in its first 4 bytes, and its terminator in its last byte. */
function hasZeroedEdge({ data }: EncodedPacket): boolean {
  return !(data[0] | data[1] | data[2] | data[3]) || data[data.length - 1] === 0;
}

/**
 * Yields the AAC packets of `segment` on the output's packet grid. The segment's grid range is derived
 * from its output times alone, so the offset from the picture stays within half a packet.
 * The first segment also yields the priming packet, at index -1. Throws `audioCopyFailed` at a
 * damaged packet, at which players would stop.
 */
export async function* copyAudioPackets(
  input: Input,
  segment: SegmentTiming,
  isLastSegment: boolean,
): PacketStream {
  const track = await findAudioTrack(input);
  if (!track) throw new Error(`No audio track for fileId ${segment.fileId}`);
  const sink = new EncodedPacketSink(track);
  const packetSeconds = AAC_FRAME_SAMPLE_COUNT / (await track.getSampleRate());
  const endSeconds = segment.outputEndMs / 1000;
  const firstIndex =
    segment.outputStartMs === 0 ? -1 : Math.round(segment.outputStartMs / 1000 / packetSeconds);
  const endIndex = Math.round(endSeconds / packetSeconds);
  const sourceOffsetSeconds = (segment.sourceStartMs - segment.outputStartMs) / 1000;
  // A packet's transform window spans two packets. One that includes the end of the recording
  // encodes a step to silence, which clicks at a join, so the packet before it is repeated.
  const lastUsableSeconds = isLastSegment
    ? Infinity
    : (await track.computeDuration()) - 2 * packetSeconds;

  const firstSourceSeconds = (firstIndex + 0.5) * packetSeconds + sourceOffsetSeconds;
  let packet = (await sink.getPacket(firstSourceSeconds)) ?? (await sink.getFirstPacket());
  if (!packet) throw new Error(`No audio packet at sourceStartMs ${segment.sourceStartMs}`);
  const firstPacketIndex = Math.round((packet.timestamp - sourceOffsetSeconds) / packetSeconds);

  for (let index = firstIndex; index < endIndex; index++) {
    if (index > firstPacketIndex) {
      const nextPacket: EncodedPacket | null = await sink.getNextPacket(packet);
      if (nextPacket && nextPacket.timestamp <= lastUsableSeconds) packet = nextPacket;
    }
    if (hasZeroedEdge(packet)) {
      throw new RenderError('audioCopyFailed', `The AAC packet at ${packet.timestamp} s is zeroed`);
    }
    const timestamp = index * packetSeconds;
    const duration = isLastSegment
      ? Math.min(packetSeconds, endSeconds - timestamp)
      : packetSeconds;
    yield packet.clone({ timestamp, duration });
  }
}
