import type { CameraFacing } from '@/domain/edit';

export const SOUND_SAMPLE_RATE = 48_000;
const NOTE_SECONDS = 1;
const NOTE_GAIN = 0.16;

/** MIDI note numbers, one per step. */
const MELODIES: Record<CameraFacing, { stepSeconds: number; notes: readonly number[] }> = {
  back: {
    stepSeconds: 0.4,
    notes: [60, 67, 76, 72, 57, 64, 72, 69, 53, 60, 69, 65, 55, 62, 71, 74],
  },
  front: {
    stepSeconds: 0.25,
    notes: [72, 76, 79, 76, 81, 79, 76, 79, 77, 81, 84, 81, 79, 74, 76, 74],
  },
};

/** Returns one seamless loop of a music-box melody, as mono samples. */
export function createSyntheticSound(facing: CameraFacing): Float32Array<ArrayBuffer> {
  const { stepSeconds, notes } = MELODIES[facing];
  const stepLength = Math.round(stepSeconds * SOUND_SAMPLE_RATE);
  const samples = new Float32Array(notes.length * stepLength);
  notes.forEach((note, step) => {
    const radiansPerSecond = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12);
    for (let index = 0; index < NOTE_SECONDS * SOUND_SAMPLE_RATE; index++) {
      const seconds = index / SOUND_SAMPLE_RATE;
      const envelope = Math.min(1, seconds / 0.008) * (1 - seconds / NOTE_SECONDS) ** 3;
      const phase = radiansPerSecond * seconds;
      samples[(step * stepLength + index) % samples.length] +=
        NOTE_GAIN * envelope * (Math.sin(phase) + 0.3 * envelope * Math.sin(3 * phase));
    }
  });
  return samples;
}
