import { EncodedPacketSink, type InputVideoTrack } from 'mediabunny';

import { type AvcConfig, parseOnlySps } from '@/pipeline/h264/avc-config';
import { isIdrSlice, splitNalUnits } from '@/pipeline/h264/nal-units';
import { readIdrPictureId } from '@/pipeline/h264/slice-header';
import { type SegmentTiming, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';

import type { YieldPoint } from '../yield-point';
import { checkPacketRange, hasForeignParameterSet, isDamaged } from './check-packets';

/** The H.264 limit on frames that precede a frame in decode order and follow it in display order. */
const MAX_REORDERED_FRAME_COUNT = 16;
const METADATA_ONLY = { metadataOnly: true };

/** Times are on the file's own clock. */
export interface SourceFrame {
  timeMs: number;
  durationMs: number;
  byteCount: number;
  group: PictureGroup;
}

/** The packets from one keyframe up to the next, or up to just after the end of the segment. */
export interface PictureGroup {
  /** In decode order. */
  frames: SourceFrame[];
  /** Null unless the group starts with an IDR picture under the track's own parameter sets. */
  idrPictureId: number | null;
}

function findIdrPictureId(nalUnits: Uint8Array[], config: AvcConfig): number | null {
  const slice = nalUnits.find(isIdrSlice);
  if (!slice || hasForeignParameterSet(nalUnits, config)) return null;
  const sps = parseOnlySps(config);
  return sps ? readIdrPictureId(slice, sps) : 0;
}

/**
 * Returns the frames that `segment` overlaps, at least one, in display order. `config` is null
 * for a segment that cannot be copied, whose keyframes are then not read.
 */
export async function readSourceFrames(
  track: InputVideoTrack,
  path: string,
  config: AvcConfig | null,
  segment: SegmentTiming,
  yieldIfDue: YieldPoint,
): Promise<SourceFrame[]> {
  const endMs = segment.sourceEndMs - TIMESTAMP_TOLERANCE_MS;
  const startMs = Math.min(endMs, segment.sourceStartMs + TIMESTAMP_TOLERANCE_MS);
  const sink = new EncodedPacketSink(track);
  let packet =
    (await sink.getKeyPacket(startMs / 1000, METADATA_ONLY)) ??
    (await sink.getFirstPacket(METADATA_ONLY));
  const frames: SourceFrame[] = [];
  let group: PictureGroup = { frames: [], idrPictureId: null };
  for (let excessCount = 0; packet && excessCount <= MAX_REORDERED_FRAME_COUNT;) {
    const timeMs = packet.timestamp * 1000;
    if (timeMs >= endMs) excessCount++;
    if (packet.type === 'key') {
      await yieldIfDue();
      const keyPacket = config && timeMs < endMs ? await sink.getKeyPacket(packet.timestamp) : null;
      const nalUnits = keyPacket && splitNalUnits(keyPacket.data);
      if (nalUnits && isDamaged(nalUnits)) {
        // The damage can start earlier, and the error names its start.
        const range = { startMs, endMs: timeMs + TIMESTAMP_TOLERANCE_MS };
        await checkPacketRange(track, path, range, yieldIfDue);
      }
      const idrPictureId = config && nalUnits && findIdrPictureId(nalUnits, config);
      group = { frames: [], idrPictureId };
    }
    const { duration, byteLength } = packet;
    const frame = { timeMs, durationMs: duration * 1000, byteCount: byteLength, group };
    group.frames.push(frame);
    frames.push(frame);
    packet = await sink.getNextPacket(packet, METADATA_ONLY);
  }
  if (frames.length === 0) throw new Error('The video track has no packets');

  frames.sort((first, second) => first.timeMs - second.timeMs);
  const firstFrame = frames.findLast(({ timeMs }) => timeMs <= startMs) ?? frames[0];
  return frames
    .slice(frames.indexOf(firstFrame))
    .filter((frame) => frame === firstFrame || frame.timeMs < endMs);
}

/** Returns the bits per second of source time in the groups of `frames`. */
export function measureBitrate(frames: readonly SourceFrame[]): number {
  let [byteCount, durationMs] = [0, 0];
  for (const group of new Set(frames.map((frame) => frame.group))) {
    for (const frame of group.frames) {
      byteCount += frame.byteCount;
      durationMs += frame.durationMs;
    }
  }
  return durationMs > 0 ? (8000 * byteCount) / durationMs : 0;
}
