import { EncodedPacketSink, type Input } from 'mediabunny';
import pMap from 'p-map';

import { getDescriptionBytes, serializeDecoderConfig } from '@/pipeline/decoder-config';
import { AAC_FRAME_SAMPLE_COUNT, type RenderPlan, type SegmentTiming } from '@/pipeline/plan';
import type { FileStorage } from '@/services/storage';

import { getSource, type SourceTable } from './create-plan';
import { CONCURRENT_READ_COUNT, findAudioTrack, readInput } from './media-input';
import type { VideoSourceInfo } from './probe';
import { isStoredAudioRange } from './source-timeline';
import type { YieldPoint } from './yield-point';

const AAC_LC_CODEC = 'mp4a.40.2';
/** HE-AAC can declare itself as AAC-LC at half its rate, and uploads take at most 48 kHz. */
const COPYABLE_SAMPLE_RATES = [32_000, 44_100, 48_000];
const METADATA_ONLY = { metadataOnly: true };

/** Reads `sbrPresentFlag`, which can follow the 2 bytes of an AAC-LC configuration. */
function hasSbrExtension(config: AudioDecoderConfig): boolean {
  return getDescriptionBytes(config)[4] >= 0x80;
}

function getAudioFormatKey({ audio }: VideoSourceInfo): string | null {
  const config = audio?.decoderConfig;
  const isCopyable =
    config?.codec === AAC_LC_CODEC &&
    config.numberOfChannels <= 2 &&
    COPYABLE_SAMPLE_RATES.includes(config.sampleRate) &&
    !hasSbrExtension(config);
  return isCopyable ? serializeDecoderConfig(config) : null;
}

function isSingleFormat(formatKeys: readonly (string | null)[]): boolean {
  return formatKeys.every((key) => key !== null && key === formatKeys[0]);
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

/** Returns whether the sources' audio packets can be copied into the output. */
export async function canCopyAudio(
  fileStorage: FileStorage,
  sourceTable: SourceTable,
  { audio, files }: RenderPlan,
  yieldIfDue: YieldPoint,
): Promise<boolean> {
  const { segments } = audio;
  const sources = segments.map(({ fileId }) => getSource(sourceTable, files[fileId]));
  let isCopyable =
    audio.music === null &&
    audio.voiceGain === 1 &&
    segments.at(-1)?.outputEndMs === audio.durationMs &&
    segments.every(
      ({ outputStartMs, speedFactor, gain }, index) =>
        outputStartMs === (segments[index - 1]?.outputEndMs ?? 0) &&
        speedFactor === 1 &&
        gain === 1,
    ) &&
    segments.every((segment, index) => isStoredAudioRange(sources[index], segment)) &&
    isSingleFormat(sources.map(getAudioFormatKey));

  async function inspectSegment(segment: SegmentTiming): Promise<void> {
    await yieldIfDue();
    if (!isCopyable) return;
    await readInput(fileStorage, files[segment.fileId], async (input) => {
      if (!(await canCopyAudioRange(input, segment))) isCopyable = false;
    });
  }

  await pMap(segments, inspectSegment, { concurrency: CONCURRENT_READ_COUNT });
  return isCopyable;
}
