import pMap from 'p-map';

import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import type { AudioPlan, AudioSegment } from '@/pipeline/plan';

import { decodeAudioRange } from './decode-audio';
import { limitPeaks } from './limiter';
import {
  addPcm,
  copyPcm,
  countSamples,
  createSilence,
  fadeEdges,
  fadeEnd,
  getPcmRange,
  type StereoPcm,
} from './pcm';
import { stretchAudio } from './time-stretch';

/** Below this mean duration, a segment takes longer to request than to read and decode. */
const SHORT_SEGMENT_MS = 2000;
const VOICE_CEILING = 0.99;
/** Leaves headroom for the overshoot that AAC encoding adds to a dense mix. */
const MIX_CEILING = 0.8;
/** How far the time stretcher reads outside a segment at the highest speed. */
const STRETCH_MARGIN_MS = 60;
/** In a video shorter than twice this, the fade takes the second half. */
const MUSIC_FADE_OUT_MS = 2000;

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
  const marginMs = segment.speedFactor === 1 ? 0 : STRETCH_MARGIN_MS;
  const decoded = await decodeAudioRange(
    segment.fileId,
    segment.sourceStartMs - marginMs,
    segment.sourceEndMs + marginMs,
  );
  if (!decoded) return;
  const startIndex = decoded.startIndex + countSamples(marginMs);
  const target = getPcmRange(
    track,
    countSamples(segment.outputStartMs),
    countSamples(segment.outputEndMs),
  );
  if (segment.speedFactor === 1) copyPcm(decoded.pcm, target, -startIndex);
  else stretchAudio(decoded.pcm, startIndex, segment.speedFactor, target);
  fadeEdges(target);
}

/** The sound of recent segments, least recently used first. */
const segmentSounds = new Map<string, StereoPcm>();

/** Returns a segment's sound at full volume, so that an edit decodes only the segments it trims. */
async function loadSegmentSound(segment: AudioSegment): Promise<StereoPcm> {
  const outputEndMs = segment.outputEndMs - segment.outputStartMs;
  const isolated = { ...segment, outputStartMs: 0, outputEndMs, gain: 1 };
  const key = JSON.stringify(isolated);
  const pcm = segmentSounds.get(key) ?? createSilence(countSamples(outputEndMs));
  if (!segmentSounds.delete(key)) await writeSegmentAudio(isolated, pcm);
  segmentSounds.set(key, pcm);
  return pcm;
}

/** Reading more long segments at once is no faster, and delays the app's other reads. */
function loadSegmentSounds(segments: AudioSegment[], durationMs: number): Promise<StereoPcm[]> {
  const concurrency = durationMs < SHORT_SEGMENT_MS * segments.length ? 4 : 2;
  return pMap(segments, loadSegmentSound, { concurrency });
}

/** Keeps up to twice `durationMs`, the length of the latest plan. */
function evictSegmentSounds(durationMs: number): void {
  const maxSampleCount = countSamples(Math.min(MAX_PROJECT_DURATION_MS, 2 * durationMs));
  let sampleCount = 0;
  for (const [key, [samples]] of [...segmentSounds].reverse()) {
    sampleCount += samples.length;
    if (sampleCount > maxSampleCount) segmentSounds.delete(key);
  }
}

/** Returns up to `durationMs` of a file from `startMs` on; less when the file ends first. */
async function decodeMusic(
  fileId: string,
  startMs: number,
  durationMs: number,
): Promise<StereoPcm> {
  const decoded = await decodeAudioRange(fileId, startMs, startMs + durationMs);
  if (!decoded) return createSilence(0);
  if (decoded.startIndex === 0) return decoded.pcm;
  const pcm = createSilence(decoded.pcm[0].length - decoded.startIndex);
  copyPcm(decoded.pcm, pcm, -decoded.startIndex);
  return pcm;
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

/** Returns the finished sound of `plan`. The preview plays it and the export encodes it. */
export const mixAudio = memoizeLatest(
  async ({ segments, durationMs, voiceGain, music }: AudioPlan): Promise<StereoPcm> => {
    const [voiceSounds, musicTrack] = await Promise.all([
      voiceGain > 0 ? loadSegmentSounds(segments, durationMs) : [],
      music && buildMusicTrack(music.fileId, music.offsetMs, durationMs),
    ]);
    const mix = createSilence(countSamples(durationMs));
    if (music && musicTrack) addPcm(musicTrack, mix, 0, music.gain);
    if (music?.fadesOut) fadeEnd(mix, countSamples(Math.min(MUSIC_FADE_OUT_MS, durationMs / 2)));
    voiceSounds.forEach((pcm, index) => {
      const { outputStartMs, gain } = segments[index];
      addPcm(pcm, mix, countSamples(outputStartMs), voiceGain * gain);
    });
    evictSegmentSounds(durationMs);
    limitPeaks(mix, music ? MIX_CEILING : VOICE_CEILING);
    return mix;
  },
);
