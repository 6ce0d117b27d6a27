import {
  type AudioCodec,
  EncodedPacketSink,
  type Input,
  type InputAudioTrack,
  type InputVideoTrack,
  prefer,
} from 'mediabunny';

import { HD_SIZE } from './plan';

const METADATA_ONLY = { metadataOnly: true };
/** Only some devices have a decoder for these. */
const LICENSED_AUDIO_CODECS: readonly AudioCodec[] = ['ac3', 'eac3', 'dts', 'truehd'];
/** Codec parameter strings, from those that the most devices decode to those that the fewest do. */
const VIDEO_CODEC_PATTERNS = [
  // 8-bit 4:2:0 H.264 (Baseline, Main and High), VP8 and VP9.
  /^(avc[13]\.(42|4d|64)|vp8|vp09\.00)/,
  /^(hev1|hvc1)/,
  /^(avc|vp09|av01)/,
  /./,
];

async function hasSecondFrame(track: InputVideoTrack): Promise<boolean> {
  const sink = new EncodedPacketSink(track);
  const firstPacket = await sink.getFirstPacket(METADATA_ONLY);
  return firstPacket !== null && (await sink.getNextPacket(firstPacket, METADATA_ONLY)) !== null;
}

/**
 * Players take an untagged matrix below 720p as BT.601, and mediabunny as BT.709. Its sinks have no
 * option for that, so the matrix is set in the configuration that the track gives to every reader.
 */
async function assignDefaultMatrix(track: InputVideoTrack): Promise<void> {
  const config = await track.getDecoderConfig();
  if (!config || config.colorSpace?.matrix) return;
  const sides = [config.codedWidth ?? 0, config.codedHeight ?? 0];
  if (Math.min(...sides) >= HD_SIZE.width || Math.max(...sides) >= HD_SIZE.height) return;
  config.colorSpace = { ...config.colorSpace, matrix: 'smpte170m' };
}

/** A lower rank decodes on more devices. An unknown codec ranks last. */
async function rankVideoCodec(track: InputVideoTrack): Promise<number> {
  const codecString = await track.getCodecParameterString();
  if (!codecString) return VIDEO_CODEC_PATTERNS.length;
  return VIDEO_CODEC_PATTERNS.findIndex((pattern) => pattern.test(codecString));
}

/**
 * Returns the video track to show: one that moves rather than a cover picture, and then the one
 * whose codec ranks best. The choice depends on the file alone, because the app, which has no
 * WebCodecs, must measure and copy the track that the engine decodes.
 */
export async function findVideoTrack(input: Input): Promise<InputVideoTrack | null> {
  const hasAlternatives = (await input.getVideoTracks()).length > 1;
  const videoTrack = await input.getPrimaryVideoTrack({
    filter: async (track) => (await track.getCodec()) !== null || hasSecondFrame(track),
    sortBy: async (track) =>
      hasAlternatives ? [prefer(await hasSecondFrame(track)), await rankVideoCodec(track)] : 0,
  });
  if (videoTrack) await assignDefaultMatrix(videoTrack);
  return videoTrack;
}

/** A lower rank decodes on more devices. */
function rankAudioCodec(codec: AudioCodec | null): number {
  if (codec === null) return 2;
  return LICENSED_AUDIO_CODECS.includes(codec) ? 1 : 0;
}

/**
 * Returns the audio tracks to mix: of those whose codec ranks best, the first enabled track of each
 * alternate group, or else the first. Group 0 has no alternates; by default all tracks share one.
 */
export async function selectAudioTracks(
  input: Input,
  getAlternateGroup: (track: InputAudioTrack) => number = () => 1,
): Promise<InputAudioTrack[]> {
  const tracks = await input.getAudioTracks({
    filter: async (track) =>
      (await new EncodedPacketSink(track).getFirstPacket(METADATA_ONLY)) !== null,
  });
  const ranks = (await Promise.all(tracks.map((track) => track.getCodec()))).map(rankAudioCodec);
  const candidates = tracks.filter((_, index) => ranks[index] === Math.min(...ranks));
  const selectedTracks: InputAudioTrack[] = [];
  for (const track of candidates) {
    const group = getAlternateGroup(track);
    const isAlternate = group !== 0 && selectedTracks.map(getAlternateGroup).includes(group);
    if (!isAlternate && (await track.getDisposition()).default) selectedTracks.push(track);
  }
  return selectedTracks.length > 0 ? selectedTracks : candidates.slice(0, 1);
}
