import { EncodedPacketSink, type Input } from 'mediabunny';
import pMap from 'p-map';

import { getDescriptionBytes, serializeDecoderConfig } from '@/pipeline/decoder-config';
import {
  AAC_FRAME_SAMPLE_COUNT,
  FULL_HD_SIZE,
  hasVisualEffect,
  type RenderPlan,
  type SegmentTiming,
} from '@/pipeline/plan';
import type { TrackMode } from '@/services/renderer';
import type { FileStorage } from '@/services/storage';

import { isAfterSegmentEnd, getSegmentStartSeconds } from './copy-packets';
import { getSource, type SourceTable } from './create-plan';
import { CONCURRENT_READ_COUNT, findAudioTrack, readInput, requireVideoTrack } from './media-input';
import type { VideoSourceInfo } from './probe';
import { isStoredAudioRange } from './source-timeline';
import type { YieldPoint } from './yield-point';

/** 60 fps with a margin for timestamp jitter. */
export const MAX_COPIED_FRAME_RATE = 63;
/** H.264 Baseline, Main and High, which are all 8-bit 4:2:0. Not every player accepts `avc3`. */
const COPYABLE_AVC_CODEC_PATTERN = /^avc1\.(42|4d|64)/i;
const AAC_LC_CODEC = 'mp4a.40.2';
const IDR_NAL_UNIT_TYPE = 5;
/** The H.264 limit on frames that precede a frame in decode order and follow it in display order. */
const MAX_REORDERED_FRAME_COUNT = 16;
const METADATA_ONLY = { metadataOnly: true };

export interface TrackModes {
  videoMode: TrackMode;
  audioMode: TrackMode;
}

/** Returns a key that is equal for sources that can share one track; null if not copyable. */
function getVideoFormatKey(source: VideoSourceInfo): string | null {
  const { width, height, decoderConfig } = source;
  const isCopyable =
    COPYABLE_AVC_CODEC_PATTERN.test(decoderConfig.codec) &&
    decoderConfig.description !== undefined &&
    !source.isHighDynamicRange &&
    !source.isMirrored &&
    source.hasSquarePixels &&
    width * FULL_HD_SIZE.height === height * FULL_HD_SIZE.width &&
    height <= FULL_HD_SIZE.height;
  return isCopyable ? `${source.rotation} ${serializeDecoderConfig(decoderConfig)}` : null;
}

function getAudioFormatKey({ audio }: VideoSourceInfo): string | null {
  const config = audio?.decoderConfig;
  const isCopyable = config?.codec === AAC_LC_CODEC && config.numberOfChannels <= 2;
  return isCopyable ? serializeDecoderConfig(config) : null;
}

function isSingleFormat(formatKeys: readonly (string | null)[]): boolean {
  return formatKeys.every((key) => key !== null && key === formatKeys[0]);
}

/** An open-GOP keyframe is not an IDR picture, and cannot follow another file's packets. */
function hasIdrSlice(data: Uint8Array, config: VideoDecoderConfig): boolean {
  const lengthSize = (getDescriptionBytes(config)[4] & 0b11) + 1;
  let offset = 0;
  while (offset + lengthSize < data.length) {
    if ((data[offset + lengthSize] & 0x1f) === IDR_NAL_UNIT_TYPE) return true;
    const lengthBytes = data.subarray(offset, offset + lengthSize);
    offset += lengthSize + lengthBytes.reduce((length, byte) => length * 256 + byte, 0);
  }
  return false;
}

/** With B-frames, the last frames of a segment may refer to a frame after its end. */
async function canCopyVideoRange(
  sink: EncodedPacketSink,
  source: VideoSourceInfo,
  segment: SegmentTiming,
): Promise<boolean> {
  const startSeconds = getSegmentStartSeconds(segment);
  const firstPacket = await sink.getPacket(startSeconds, METADATA_ONLY);
  if (firstPacket?.type !== 'key') return false;
  if (segment.sourceStartMs > source.originMs) {
    const keyPacket = await sink.getPacket(startSeconds);
    if (!keyPacket || !hasIdrSlice(keyPacket.data, source.decoderConfig)) return false;
  }

  let packetCount = 0;
  let excessPacketCount = 0;
  for await (const packet of sink.packets(firstPacket, undefined, METADATA_ONLY)) {
    if (packet.timestamp < firstPacket.timestamp) return false;
    if (isAfterSegmentEnd(packet, segment)) excessPacketCount++;
    else if (excessPacketCount > 0) return false;
    else packetCount++;
    if (excessPacketCount > MAX_REORDERED_FRAME_COUNT) break;
  }
  const outputSeconds = (segment.outputEndMs - segment.outputStartMs) / 1000;
  return packetCount <= outputSeconds * MAX_COPIED_FRAME_RATE;
}

/** Checks that gapless packets cover the segment, to within one packet at each end. */
async function canCopyAudioRange(input: Input, segment: SegmentTiming): Promise<boolean> {
  const track = await findAudioTrack(input);
  if (!track) return false;
  const packetMs = (AAC_FRAME_SAMPLE_COUNT / (await track.getSampleRate())) * 1000;
  const sink = new EncodedPacketSink(track);
  const firstPacket = await sink.getPacket(
    (segment.sourceStartMs + packetMs) / 1000,
    METADATA_ONLY,
  );
  if (!firstPacket) return false;

  let expectedTimeMs = firstPacket.timestamp * 1000;
  for await (const { timestamp } of sink.packets(firstPacket, undefined, METADATA_ONLY)) {
    if (Math.abs(timestamp * 1000 - expectedTimeMs) > packetMs / 2) return false;
    expectedTimeMs += packetMs;
    if (expectedTimeMs + packetMs >= segment.sourceEndMs) return true;
  }
  return false;
}

/** Decides for each track whether the source packets can be copied into the output. */
export async function selectTrackModes(
  fileStorage: FileStorage,
  sourceTable: SourceTable,
  { video, audio, files }: RenderPlan,
  yieldIfDue: YieldPoint,
): Promise<TrackModes> {
  const sources = video.segments.map(({ fileId }) => getSource(sourceTable, files[fileId]));
  let canCopyVideo = !hasVisualEffect(video) && isSingleFormat(sources.map(getVideoFormatKey));
  let canCopyAudio =
    audio.music === null &&
    audio.voiceGain === 1 &&
    audio.segments.length === video.segments.length &&
    audio.segments.every(({ speedFactor, gain }) => speedFactor === 1 && gain === 1) &&
    audio.segments.every((segment, index) => isStoredAudioRange(sources[index], segment)) &&
    isSingleFormat(sources.map(getAudioFormatKey));

  async function inspectSegment(segment: SegmentTiming, index: number): Promise<void> {
    await yieldIfDue();
    if (!canCopyVideo && !canCopyAudio) return;
    const fileUri = files[segment.fileId];
    await readInput(fileStorage, fileUri, async (input) => {
      const sink = new EncodedPacketSink(await requireVideoTrack(input, fileUri));
      if (canCopyVideo && !(await canCopyVideoRange(sink, sources[index], segment)))
        canCopyVideo = false;
      if (canCopyAudio && !(await canCopyAudioRange(input, segment))) canCopyAudio = false;
    });
  }

  await pMap(video.segments, inspectSegment, { concurrency: CONCURRENT_READ_COUNT });
  return {
    videoMode: canCopyVideo ? 'copy' : 'transcode',
    audioMode: canCopyAudio ? 'copy' : 'transcode',
  };
}
