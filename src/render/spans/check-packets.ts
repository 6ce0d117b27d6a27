/** Finds the zeroed ranges that an interrupted download leaves in a file, without decoding it. */
import { type EncodedPacket, EncodedPacketSink, type InputVideoTrack } from 'mediabunny';

import type { TimeRange } from '@/domain/edit';
import { getDescriptionBytes } from '@/pipeline/decoder-config';
import type { AvcConfig } from '@/pipeline/h264/avc-config';
import {
  includesNalUnit,
  isParameterSet,
  LENGTH_BYTE_COUNT,
  splitNalUnits,
} from '@/pipeline/h264/nal-units';
import { RenderError } from '@/pipeline/render-error';

import type { YieldPoint } from '../yield-point';

/** A valid NAL unit has at most 2 consecutive zeros, but some encoders' SEI messages have more. */
const ZERO_RUN_LENGTH = 128;
/** Hermes cannot afford to read every byte. This finds any zeroed disk sector, of 512 bytes. */
const SCAN_STRIDE = 256;
/** Where the decoder configuration of each codec stores the size of its length fields. */
const LENGTH_SIZE_OFFSETS: Partial<Record<string, number>> = { avc: 4, hvc: 21, hev: 21 };

export function hasLengthPrefixes(config: VideoDecoderConfig): boolean {
  const offset = LENGTH_SIZE_OFFSETS[config.codec.slice(0, 3)];
  return (
    offset !== undefined && (getDescriptionBytes(config)[offset] & 3) + 1 === LENGTH_BYTE_COUNT
  );
}

function findZeroRunEnd(bytes: Uint8Array, start: number): number {
  let end = start;
  while (end < bytes.length && bytes[end] === 0) end++;
  return end;
}

function hasInnerZeroRun(nalUnit: Uint8Array): boolean {
  for (let start = 0; start < nalUnit.length; start += SCAN_STRIDE) {
    if (nalUnit[start] !== 0) continue;
    const end = findZeroRunEnd(nalUnit, start);
    if (end === nalUnit.length) return start === 0;
    if (end - start >= ZERO_RUN_LENGTH) return true;
  }
  return false;
}

export function isDamaged(nalUnits: readonly Uint8Array[]): boolean {
  return nalUnits.length === 0 || nalUnits.some(hasInnerZeroRun);
}

/** That is damage, or a camera's padding. Only a decoder can tell which. */
export function endsWithZeroRun({ data }: EncodedPacket): boolean {
  const start = data.length - ZERO_RUN_LENGTH;
  return start >= 0 && findZeroRunEnd(data, start) === data.length;
}

/** Such a unit changes the picture size, or the meaning of the slices that follow. */
export function hasForeignParameterSet(
  nalUnits: readonly Uint8Array[],
  { spsUnits, ppsUnits }: AvcConfig,
): boolean {
  return nalUnits.some(
    (unit) => isParameterSet(unit) && !includesNalUnit([...spsUnits, ...ppsUnits], unit),
  );
}

/** Returns the error for the damaged `packet`, with the first time that it can affect. */
export async function createDamageError(
  track: InputVideoTrack,
  path: string,
  packet: EncodedPacket,
): Promise<RenderError> {
  const sink = new EncodedPacketSink(track);
  let seconds = packet.timestamp;
  let next: EncodedPacket | null = packet;
  // B-frames that follow it are shown before it.
  while (next && next.timestamp <= packet.timestamp) {
    seconds = Math.min(seconds, next.timestamp);
    next = await sink.getNextPacket(next, { metadataOnly: true });
  }
  const timeMs = Math.max(0, Math.round(seconds * 1000));
  return new RenderError(
    'fileDamaged',
    `The video packet at ${timeMs} ms is invalid`,
    path,
    timeMs,
  );
}

/** Checks the packets that decoding `range` needs, because a decoder can conceal their damage. */
export async function checkPacketRange(
  track: InputVideoTrack,
  path: string,
  range: TimeRange,
  yieldIfDue: YieldPoint,
): Promise<void> {
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getKeyPacket(range.startMs / 1000);
  const lastPacket = await sink.getPacket(range.endMs / 1000, { metadataOnly: true });
  let previous: EncodedPacket | null = null;
  while (packet && lastPacket && packet.sequenceNumber <= lastPacket.sequenceNumber) {
    if (packet.byteLength > 0 && isDamaged(splitNalUnits(packet.data))) {
      const first = previous && endsWithZeroRun(previous) ? previous : packet;
      throw await createDamageError(track, path, first);
    }
    previous = packet;
    await yieldIfDue();
    packet = await sink.getNextPacket(packet);
  }
}
