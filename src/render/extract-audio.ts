import { toBase64 } from '@exodus/bytes/base64.js';
import { type EncodedPacket, EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import type { TimeRange } from '@/domain/edit';
import { type AudioPacket, serializeAudioPackets } from '@/pipeline/audio-packets';
import { getDescriptionBytes } from '@/pipeline/decoder-config';
import type { AudioPart, TrackRange } from '@/pipeline/protocol';
import { RenderError } from '@/pipeline/render-error';
import { selectAudioTracks } from '@/pipeline/tracks';
import type { FileStorage } from '@/services/storage';

import { splitAtGaps } from './audio-gaps';
import { readAudioInput } from './media-input';
import { clipRanges, convertToTrackTime } from './source-timeline';
import { readTrackHeaders } from './track-headers';
import type { YieldPoint } from './yield-point';

/** Covers a decoder's pre-roll before a range, and its delay after it. */
const RANGE_MARGIN_MS = 120;
/** An edit that plays faster is silent, which bounds the sound decoded for it. */
const MAX_AUDIBLE_RATE = 4;

/** Returns the packets around `range`; none if the track starts after it. */
async function readPackets(
  track: InputAudioTrack,
  range: TrackRange,
  yieldIfDue: YieldPoint,
): Promise<EncodedPacket[]> {
  const endMs = convertToTrackTime(range, range.endMs);
  const sink = new EncodedPacketSink(track);
  let packet =
    (await sink.getPacket((range.trackStartMs - RANGE_MARGIN_MS) / 1000)) ??
    (await sink.getFirstPacket());
  if (!packet || packet.timestamp * 1000 >= endMs) return [];

  const packets: EncodedPacket[] = [];
  while (packet && packet.timestamp * 1000 < endMs + RANGE_MARGIN_MS) {
    // A copy, because `data` is a view that would keep a block of the file's video in memory.
    packets.push(packet.clone({ data: packet.data.slice() }));
    packet = await sink.getNextPacket(packet);
    await yieldIfDue();
  }
  return packets;
}

async function readFormat(track: InputAudioTrack, path: string): Promise<AudioPart['format']> {
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  if (!codec || !config) {
    const codecId = String(await track.getInternalCodecId());
    throw new RenderError('unsupportedCodec', `${path} has unknown audio codec ${codecId}`, path);
  }
  return {
    codec,
    codecString: config.codec,
    channelCount: config.numberOfChannels,
    sampleRate: config.sampleRate,
    descriptionBase64: config.description ? toBase64(getDescriptionBytes(config)) : null,
  };
}

/** Returns the packets that play within the playback times of `bounds`, by track and edit. */
export function extractAudio(
  fileStorage: FileStorage,
  path: string,
  bounds: TimeRange,
  yieldIfDue: YieldPoint,
): Promise<{ parts: AudioPart[]; base64: string }> {
  return readAudioInput(fileStorage, path, async (input, reader) => {
    const getHeader = await readTrackHeaders(input, reader);
    const tracks = await selectAudioTracks(input, (track) => getHeader(track).alternateGroup);
    if (tracks.length === 0) throw new RenderError('noAudioTrack', `${path} has no audio`, path);

    const parts: AudioPart[] = [];
    const packetsByPart: AudioPacket[][] = [];
    for (const track of tracks) {
      const format = await readFormat(track, path);
      for (const range of clipRanges(getHeader(track).ranges, bounds)) {
        if (range.rate === 0 || range.rate > MAX_AUDIBLE_RATE) continue;
        const sourcePackets = await readPackets(track, range, yieldIfDue);
        if (sourcePackets.length === 0) continue;
        const { packets, runs } = splitAtGaps(sourcePackets, format.codec, format.sampleRate);
        if (runs.every((run) => run.startMs + run.durationMs <= range.trackStartMs)) continue;
        parts.push({ format, range, runs, packetCount: packets.length });
        packetsByPart.push(packets);
      }
    }
    return { parts, base64: toBase64(serializeAudioPackets(packetsByPart.flat())) };
  });
}
