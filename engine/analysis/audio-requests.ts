import { toBase64 } from '@exodus/bytes/base64.js';

import { MAX_AUDIO_LEVEL, type SoundRange } from '@/pipeline/audio-analysis';
import type { AudioPlan } from '@/pipeline/plan';

import { detectSounds } from './detect-sounds';
import { measurePowers, type Signal } from './signal';
import { writeSegmentAudio } from '../audio/mix-audio';
import { countSamples, createSilence, SAMPLE_RATE } from '../audio/pcm';

/** The RMS amplitude of loud music, which has the highest level. */
const FULL_SCALE_RMS = 0.35;

async function decodeVoice({ segments, durationMs }: AudioPlan): Promise<Signal> {
  const [left, right] = createSilence(countSamples(durationMs));
  for (const segment of segments) await writeSegmentAudio(segment, [left, right]);
  for (let index = 0; index < left.length; index++) left[index] = (left[index] + right[index]) / 2;
  return { samples: left, sampleRate: SAMPLE_RATE };
}

/** A level is the square root of the amplitude, which shows quiet speech and hides room noise. */
export async function measureAudioLevels(plan: AudioPlan): Promise<{ base64: string }> {
  const levels = Uint8Array.from(
    measurePowers(await decodeVoice(plan)),
    (power) => MAX_AUDIO_LEVEL * Math.sqrt(Math.min(1, Math.sqrt(power) / FULL_SCALE_RMS)),
  );
  return { base64: toBase64(levels) };
}

export async function findSoundRanges(plan: AudioPlan): Promise<{ ranges: SoundRange[] }> {
  return { ranges: detectSounds(await decodeVoice(plan)) };
}
