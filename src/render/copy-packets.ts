import { type EncodedPacket, EncodedPacketSink, type Input } from 'mediabunny';

import { findAudioTrack } from './media-input';
import { AAC_FRAME_SAMPLE_COUNT, type ClipTiming, TIMESTAMP_TOLERANCE_MS } from './plan';

export type PacketStream = AsyncGenerator<EncodedPacket, void>;

/** Returns the time at which to look up the first frame of `clip`. */
export function getClipStartSeconds(clip: ClipTiming): number {
  return (clip.sourceStartMs + TIMESTAMP_TOLERANCE_MS) / 1000;
}

export function isAfterClipEnd(packet: EncodedPacket, clip: ClipTiming): boolean {
  return packet.timestamp * 1000 >= clip.sourceEndMs - TIMESTAMP_TOLERANCE_MS;
}

/** Yields the video packets of `clip` in decode order, with output timestamps. */
export async function* copyVideoPackets(input: Input, clip: ClipTiming): PacketStream {
  const track = await input.getPrimaryVideoTrack();
  const sink = track && new EncodedPacketSink(track);
  let packet = await sink?.getPacket(getClipStartSeconds(clip));
  if (!sink || !packet) throw new Error(`No video packet at sourceStartMs ${clip.sourceStartMs}`);

  // The frame that is shown last so far, and the B-frames that follow it in decode order.
  const tail: EncodedPacket[] = [];
  for (let index = 0; packet && !isAfterClipEnd(packet, clip); index++) {
    const elapsedMs = (packet.timestamp * 1000 - clip.sourceStartMs) / clip.speedFactor;
    const startMs = Math.min(
      clip.outputStartMs + (index === 0 ? 0 : elapsedMs),
      clip.outputEndMs - TIMESTAMP_TOLERANCE_MS,
    );
    const durationMs = Math.min(
      (packet.duration * 1000) / clip.speedFactor,
      clip.outputEndMs - startMs,
    );
    const timestamp = startMs / 1000;
    if (tail.length > 0 && timestamp >= tail[0].timestamp) {
      for (const tailPacket of tail.splice(0)) yield tailPacket;
    }
    tail.push(packet.clone({ timestamp, duration: durationMs / 1000 }));
    packet = await sink.getNextPacket(packet);
  }

  // The last frame lasts until the clip ends. An MP4's header takes that duration from the last
  // frame in display order, and its sample table from the last in decode order.
  for (const [index, tailPacket] of tail.entries()) {
    const duration = clip.outputEndMs / 1000 - tail[0].timestamp;
    yield index === 0 || index === tail.length - 1 ? tailPacket.clone({ duration }) : tailPacket;
  }
}

/**
 * Yields the AAC packets of `clip` on the output's packet grid. The clip's grid range is derived
 * from its output times alone, so the offset from the picture stays within half a packet.
 * The first clip also yields the priming packet, at index -1.
 */
export async function* copyAudioPackets(
  input: Input,
  clip: ClipTiming,
  isLastClip: boolean,
): PacketStream {
  const track = await findAudioTrack(input);
  if (!track) throw new Error(`No audio track for fileId ${clip.fileId}`);
  const sink = new EncodedPacketSink(track);
  const packetSeconds = AAC_FRAME_SAMPLE_COUNT / (await track.getSampleRate());
  const endSeconds = clip.outputEndMs / 1000;
  const firstIndex =
    clip.outputStartMs === 0 ? -1 : Math.round(clip.outputStartMs / 1000 / packetSeconds);
  const endIndex = Math.round(endSeconds / packetSeconds);
  const sourceOffsetSeconds = (clip.sourceStartMs - clip.outputStartMs) / 1000;
  // A packet's transform window spans two packets. One that includes the end of the recording
  // encodes a step to silence, which clicks at a join, so the packet before it is repeated.
  const lastUsableSeconds = isLastClip
    ? Infinity
    : (await track.computeDuration()) - 2 * packetSeconds;

  const firstSourceSeconds = (firstIndex + 0.5) * packetSeconds + sourceOffsetSeconds;
  let packet = (await sink.getPacket(firstSourceSeconds)) ?? (await sink.getFirstPacket());
  if (!packet) throw new Error(`No audio packet at sourceStartMs ${clip.sourceStartMs}`);
  const firstPacketIndex = Math.round((packet.timestamp - sourceOffsetSeconds) / packetSeconds);

  for (let index = firstIndex; index < endIndex; index++) {
    if (index > firstPacketIndex) {
      const nextPacket: EncodedPacket | null = await sink.getNextPacket(packet);
      if (nextPacket && nextPacket.timestamp <= lastUsableSeconds) packet = nextPacket;
    }
    const timestamp = index * packetSeconds;
    const duration = isLastClip ? Math.min(packetSeconds, endSeconds - timestamp) : packetSeconds;
    yield packet.clone({ timestamp, duration });
  }
}
