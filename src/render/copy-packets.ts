import { type EncodedPacket, EncodedPacketSink, type Input } from 'mediabunny';

import {
  AAC_FRAME_SAMPLE_COUNT,
  type SegmentTiming,
  TIMESTAMP_TOLERANCE_MS,
} from '@/pipeline/plan';
import { findVideoTrack } from '@/pipeline/tracks';

import { findAudioTrack } from './media-input';

export type PacketStream = AsyncGenerator<EncodedPacket, void>;

/** Returns the time at which to look up the first frame of `segment`. */
export function getSegmentStartSeconds(segment: SegmentTiming): number {
  return (segment.sourceStartMs + TIMESTAMP_TOLERANCE_MS) / 1000;
}

export function isAfterSegmentEnd(packet: EncodedPacket, segment: SegmentTiming): boolean {
  return packet.timestamp * 1000 >= segment.sourceEndMs - TIMESTAMP_TOLERANCE_MS;
}

/** Yields the video packets of `segment` in decode order, with output timestamps. */
export async function* copyVideoPackets(input: Input, segment: SegmentTiming): PacketStream {
  const track = await findVideoTrack(input);
  const sink = track && new EncodedPacketSink(track);
  let packet = await sink?.getPacket(getSegmentStartSeconds(segment));
  if (!sink || !packet)
    throw new Error(`No video packet at sourceStartMs ${segment.sourceStartMs}`);

  // The frame that is shown last so far, and the B-frames that follow it in decode order.
  const tail: EncodedPacket[] = [];
  for (let index = 0; packet && !isAfterSegmentEnd(packet, segment); index++) {
    const elapsedMs = (packet.timestamp * 1000 - segment.sourceStartMs) / segment.speedFactor;
    const startMs = Math.min(
      segment.outputStartMs + (index === 0 ? 0 : elapsedMs),
      segment.outputEndMs - TIMESTAMP_TOLERANCE_MS,
    );
    const durationMs = Math.min(
      (packet.duration * 1000) / segment.speedFactor,
      segment.outputEndMs - startMs,
    );
    const timestamp = startMs / 1000;
    if (tail.length > 0 && timestamp >= tail[0].timestamp) {
      for (const tailPacket of tail.splice(0)) yield tailPacket;
    }
    tail.push(packet.clone({ timestamp, duration: durationMs / 1000 }));
    packet = await sink.getNextPacket(packet);
  }

  // The last frame lasts until the segment ends. An MP4's header takes that duration from the last
  // frame in display order, and its sample table from the last in decode order.
  for (const [index, tailPacket] of tail.entries()) {
    const duration = segment.outputEndMs / 1000 - tail[0].timestamp;
    yield index === 0 || index === tail.length - 1 ? tailPacket.clone({ duration }) : tailPacket;
  }
}

/**
 * Yields the AAC packets of `segment` on the output's packet grid. The segment's grid range is derived
 * from its output times alone, so the offset from the picture stays within half a packet.
 * The first segment also yields the priming packet, at index -1.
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
    const timestamp = index * packetSeconds;
    const duration = isLastSegment
      ? Math.min(packetSeconds, endSeconds - timestamp)
      : packetSeconds;
    yield packet.clone({ timestamp, duration });
  }
}
