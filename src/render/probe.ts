import {
  EncodedPacketSink,
  FLAC,
  type Input,
  type InputAudioTrack,
  type InputTrack,
  MP3,
  OGG,
  type Rotation,
} from 'mediabunny';

import { RenderError } from '@/pipeline/render-error';
import { selectAudioTracks } from '@/pipeline/tracks';
import type { FileStorage } from '@/services/storage';

import { cacheByFile } from './cache-by-file';
import { readFlacHeaderSeconds } from './flac-header';
import {
  type ByteReader,
  findAudioTrack,
  readAudioInput,
  readInput,
  requireVideoTrack,
} from './media-input';
import {
  createSourceTimeline,
  listPlayableRanges,
  type SourceTimeline,
  type TrackExtent,
} from './source-timeline';
import { readTrackHeaders } from './track-headers';
import { createYieldPoint } from './yield-point';

/** How much of an MP3 or FLAC file is scanned between yield points. */
const SCAN_STEP_SECONDS = 1;

export interface VideoFormatInfo {
  /** Displayed size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  rotation: Rotation;
  isMirrored: boolean;
  hasSquarePixels: boolean;
  isHighDynamicRange: boolean;
  decoderConfig: VideoDecoderConfig;
  /** The first track that is played. Its `decoderConfig` is null when the codec is unknown. */
  audio: { decoderConfig: AudioDecoderConfig | null } | null;
}

export type VideoSourceInfo = VideoFormatInfo & SourceTimeline;

export async function inspectVideo(input: Input, path: string): Promise<VideoFormatInfo> {
  const track = await requireVideoTrack(input, path);
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig) {
    const codecId = String(await track.getInternalCodecId());
    throw new RenderError('unsupportedCodec', `${path} has unknown video codec ${codecId}`, path);
  }
  if (!(await new EncodedPacketSink(track).getPacket(Infinity))) {
    throw new RenderError('fileDamaged', `${path} has no video packets`, path);
  }
  const pixelAspectRatio = await track.getPixelAspectRatio();
  const audioTrack = await findAudioTrack(input);
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    rotation: await track.getRotation(),
    isMirrored: await track.getFlip(),
    hasSquarePixels: pixelAspectRatio.num === pixelAspectRatio.den,
    isHighDynamicRange: await track.hasHighDynamicRange(),
    decoderConfig,
    audio: audioTrack && { decoderConfig: await audioTrack.getDecoderConfig() },
  };
}

async function readTimeline(
  input: Input,
  reader: ByteReader,
  path: string,
): Promise<SourceTimeline> {
  const getHeader = await readTrackHeaders(input, reader);
  const readExtent = async (track: InputTrack): Promise<TrackExtent> => ({
    ranges: getHeader(track).ranges,
    startMs: 1000 * (await track.getFirstTimestamp()),
    endMs: 1000 * (await track.computeDuration()),
  });
  const audioTracks = await selectAudioTracks(input, (track) => getHeader(track).alternateGroup);
  return createSourceTimeline(
    await readExtent(await requireVideoTrack(input, path)),
    await Promise.all(audioTracks.map(readExtent)),
  );
}

/** Reads a video file's properties. Rejects with a `RenderError` that names the cause. */
export const probeVideo = cacheByFile<VideoSourceInfo>((fileStorage, path) =>
  readInput(fileStorage, path, async (input, reader) => ({
    ...(await inspectVideo(input, path)),
    ...(await readTimeline(input, reader, path)),
  })),
);

async function scanToEndSeconds(track: InputAudioTrack): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const yieldIfDue = createYieldPoint();
  for (let seconds = SCAN_STEP_SECONDS; ; seconds += SCAN_STEP_SECONDS) {
    const packet = await sink.getPacket(seconds, { metadataOnly: true });
    if (!packet || packet.timestamp < seconds - SCAN_STEP_SECONDS) return track.computeDuration();
    await yieldIfDue();
  }
}

async function readAudioEndSeconds(track: InputAudioTrack, reader: ByteReader): Promise<number> {
  switch (await track.input.getFormat()) {
    case FLAC:
      // A scan searches all bytes of the file, so it is only the fallback.
      return (await readFlacHeaderSeconds(track, reader)) ?? scanToEndSeconds(track);
    case MP3:
      // The metadata can be an estimate from the bitrate of the first frame.
      return scanToEndSeconds(track);
    default:
      return track.computeDuration();
  }
}

/** Returns how long a file's sound plays. Rejects with a `RenderError` that names the cause. */
export function probeAudioDurationMs(fileStorage: FileStorage, path: string): Promise<number> {
  return readAudioInput(fileStorage, path, async (input, reader) => {
    // The Ogg demuxer lists no track for a stream whose codec it does not know.
    if ((await input.getFormat()) === OGG && (await input.getTracks()).length === 0) {
      throw new RenderError('unsupportedCodec', `${path} has no Vorbis or Opus stream`, path);
    }
    const getHeader = await readTrackHeaders(input, reader);
    let durationMs = 0;
    for (const track of await selectAudioTracks(input, (each) => getHeader(each).alternateGroup)) {
      const endMs = 1000 * (await readAudioEndSeconds(track, reader));
      const ranges = listPlayableRanges({ ...getHeader(track), startMs: -Infinity, endMs });
      durationMs = Math.max(durationMs, Math.round(ranges.at(-1)?.endMs ?? 0));
    }
    if (durationMs === 0) throw new RenderError('noAudioTrack', `${path} has no audio`, path);
    return durationMs;
  });
}
