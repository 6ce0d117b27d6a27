import pMap from 'p-map';

import type { AudioPlan, AudioSegment } from '@/pipeline/plan';

import { decodeAudioRange } from './decode-audio';
import { limitPeaks } from './limiter';
import {
  copyPcm,
  countSamples,
  createSilence,
  fadeEdges,
  getPcmRange,
  scalePcm,
  type StereoPcm,
} from './pcm';
import { stretchAudio } from './time-stretch';

const CONCURRENT_DECODE_COUNT = 4;
const VOICE_CEILING = 0.99;
/** Leaves headroom for the overshoot that AAC encoding adds to a dense mix. */
const MIX_CEILING = 0.8;

/** Caches the latest successful result of `computeValue`, keyed by its JSON arguments. */
function memoizeLatest<Arguments extends unknown[], T>(
  computeValue: (...values: Arguments) => Promise<T>,
): (...values: Arguments) => Promise<T> {
  let latest: { key: string; value: Promise<T> } | null = null;
  return (...values) => {
    const key = JSON.stringify(values);
    if (latest?.key === key) return latest.value;
    const value = computeValue(...values).catch((error: unknown) => {
      if (latest?.value === value) latest = null;
      throw error;
    });
    latest = { key, value };
    return value;
  };
}

export async function writeSegmentAudio(segment: AudioSegment, track: StereoPcm): Promise<void> {
  const decoded = await decodeAudioRange(
    segment.fileId,
    segment.sourceStartMs,
    segment.sourceEndMs,
  );
  if (!decoded) return;
  const target = getPcmRange(
    track,
    countSamples(segment.outputStartMs),
    countSamples(segment.outputEndMs),
  );
  if (segment.speedFactor === 1) copyPcm(decoded.pcm, target, -decoded.startIndex);
  else stretchAudio(decoded.pcm, decoded.startIndex, segment.speedFactor, target);
  fadeEdges(target);
  if (segment.gain !== 1) scalePcm(target, segment.gain);
}

const buildVoiceTrack = memoizeLatest(async (segments: AudioSegment[], durationMs: number) => {
  const track = createSilence(countSamples(durationMs));
  await pMap(segments, (segment) => writeSegmentAudio(segment, track), {
    concurrency: CONCURRENT_DECODE_COUNT,
  });
  return track;
});

/** Returns up to `durationMs` of a file from `startMs` on; less when the file ends first. */
async function decodeMusic(
  fileId: string,
  startMs: number,
  durationMs: number,
): Promise<StereoPcm> {
  const decoded = await decodeAudioRange(fileId, startMs, startMs + durationMs);
  if (!decoded) return createSilence(0);
  const startIndex = Math.max(0, decoded.startIndex);
  return getPcmRange(decoded.pcm, startIndex, startIndex + countSamples(durationMs));
}

/** Plays from `offsetMs` to the end of the file, and then loops the whole file. */
const buildMusicTrack = memoizeLatest(
  async (fileId: string, offsetMs: number, durationMs: number) => {
    const track = createSilence(countSamples(durationMs));
    const firstPass = await decodeMusic(fileId, offsetMs, durationMs);
    copyPcm(firstPass, track, 0);
    let position = firstPass[0].length;
    if (position < track[0].length) {
      const loop = offsetMs === 0 ? firstPass : await decodeMusic(fileId, 0, durationMs);
      for (; loop[0].length > 0 && position < track[0].length; position += loop[0].length) {
        copyPcm(loop, track, position);
      }
    }
    fadeEdges(track);
    return track;
  },
);

function addTrack(source: StereoPcm, gain: number, mix: StereoPcm): void {
  source.forEach((input, channelIndex) => {
    const output = mix[channelIndex];
    for (let index = 0; index < output.length; index++) output[index] += gain * input[index];
  });
}

/** Returns the finished sound of `plan`. The preview plays it and the export encodes it. */
export const mixAudio = memoizeLatest(
  async ({ segments, durationMs, voiceGain, music }: AudioPlan): Promise<StereoPcm> => {
    const [voiceTrack, musicTrack] = await Promise.all([
      voiceGain > 0 ? buildVoiceTrack(segments, durationMs) : null,
      music && buildMusicTrack(music.fileId, music.offsetMs, durationMs),
    ]);
    const mix = createSilence(countSamples(durationMs));
    if (voiceTrack) addTrack(voiceTrack, voiceGain, mix);
    if (music && musicTrack) addTrack(musicTrack, music.gain, mix);
    limitPeaks(mix, music ? MIX_CEILING : VOICE_CEILING);
    return mix;
  },
);
