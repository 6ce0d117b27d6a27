import { EncodedPacketSink, type Input, type InputAudioTrack, type Rotation } from 'mediabunny';

import { RenderError } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

import { findAudioTrack, readInput, requireAudioTrack, requireVideoTrack } from './media-input';

const MAX_PLAUSIBLE_AUDIO_SECONDS = 6 * 60 * 60;

export interface AudioTrackInfo {
  /** Null when the codec is unknown. */
  decoderConfig: AudioDecoderConfig | null;
}

export interface VideoSourceInfo {
  /** Time of the first visible frame on the file's clock. Trim points are measured from it. */
  originMs: number;
  /** From `originMs` to the end of the last frame, by packet timestamps, in whole ms. */
  durationMs: number;
  /** Displayed size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  rotation: Rotation;
  isMirrored: boolean;
  hasSquarePixels: boolean;
  isHighDynamicRange: boolean;
  decoderConfig: VideoDecoderConfig;
  audio: AudioTrackInfo | null;
}

/** Files in app storage never change, so a result stays valid while its path exists. */
const probeCaches = new WeakMap<FileStorage, Map<string, VideoSourceInfo>>();

async function inspectAudioTrack(track: InputAudioTrack | null): Promise<AudioTrackInfo | null> {
  return track && { decoderConfig: await track.getDecoderConfig() };
}

export async function inspectVideo(input: Input, path: string): Promise<VideoSourceInfo> {
  const track = await requireVideoTrack(input, path);
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig) {
    const codecId = String(await track.getInternalCodecId());
    throw new RenderError('unsupportedCodec', `${path} has unknown video codec ${codecId}`, path);
  }
  if (!(await new EncodedPacketSink(track).getPacket(Infinity))) {
    throw new RenderError('fileDamaged', `${path} has no video packets`, path);
  }
  const originMs = Math.max(0, await track.getFirstTimestamp()) * 1000;
  const pixelAspectRatio = await track.getPixelAspectRatio();
  return {
    originMs,
    durationMs: Math.max(0, Math.round((await track.computeDuration()) * 1000 - originMs)),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    rotation: await track.getRotation(),
    isMirrored: await track.getFlip(),
    hasSquarePixels: pixelAspectRatio.num === pixelAspectRatio.den,
    isHighDynamicRange: await track.hasHighDynamicRange(),
    decoderConfig,
    audio: await inspectAudioTrack(await findAudioTrack(input)),
  };
}

/** Reads a video file's properties. Rejects with a `RenderError` that names the cause. */
export async function probeVideo(fileStorage: FileStorage, path: string): Promise<VideoSourceInfo> {
  const cache = probeCaches.get(fileStorage) ?? new Map<string, VideoSourceInfo>();
  probeCaches.set(fileStorage, cache);
  const info =
    cache.get(path) ?? (await readInput(fileStorage, path, (input) => inspectVideo(input, path)));
  cache.set(path, info);
  return info;
}

/** Returns the duration of a file's audio track. Rejects with a `RenderError` that names the cause. */
export function probeAudioDurationMs(fileStorage: FileStorage, path: string): Promise<number> {
  return readInput(fileStorage, path, async (input) => {
    const track = await requireAudioTrack(input, path);
    // Computing the duration of an MP3 file scans all of it, so a plausible header is trusted.
    const headerSeconds = (await track.getDurationFromMetadata()) ?? 0;
    const isPlausible = headerSeconds > 0 && headerSeconds < MAX_PLAUSIBLE_AUDIO_SECONDS;
    const seconds = isPlausible ? headerSeconds : await track.computeDuration();
    if (seconds <= 0) throw new RenderError('noAudioTrack', `${path} has no audio packets`, path);
    return Math.round(seconds * 1000);
  });
}
