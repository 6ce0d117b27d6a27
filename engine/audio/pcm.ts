export const SAMPLE_RATE = 48_000;
/** Long enough to remove the step at a cut, and too short to be heard as a dropout. */
const EDGE_FADE_SAMPLE_COUNT = 192;

/** Left and right samples at `SAMPLE_RATE`. */
export type StereoPcm = [Float32Array<ArrayBuffer>, Float32Array<ArrayBuffer>];

export interface DecodedAudio {
  pcm: StereoPcm;
  /** Index in `pcm` of time 0; negative when the sound starts later. */
  startIndex: number;
}

export function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function createSilence(sampleCount: number): StereoPcm {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

/** Returns a view of the samples from `start` to `end`, limited to those that exist. */
export function getPcmRange([left, right]: StereoPcm, start: number, end: number): StereoPcm {
  const bounds = [Math.max(0, start), Math.max(0, end)];
  return [left.subarray(...bounds), right.subarray(...bounds)];
}

/** Writes `source` at index `offset` of `target`, and drops what falls outside. */
export function copyPcm(source: StereoPcm, target: StereoPcm, offset: number): void {
  getPcmRange(source, -offset, target[0].length - offset).forEach((channel, channelIndex) => {
    if (channel.length > 0) target[channelIndex].set(channel, Math.max(0, offset));
  });
}

/** Adds `source` times `gain` at index `offset` of `target`, and drops what falls outside. */
export function addPcm(source: StereoPcm, target: StereoPcm, offset: number, gain: number): void {
  getPcmRange(source, -offset, target[0].length - offset).forEach((input, channelIndex) => {
    const output = target[channelIndex].subarray(Math.max(0, offset));
    for (let index = 0; index < input.length; index++) output[index] += gain * input[index];
  });
}

/** Mixes `pieces`, from time 0 until the last one ends. A single piece is returned as it is. */
export function sumAudio(pieces: readonly DecodedAudio[]): DecodedAudio {
  if (pieces.length === 1) return pieces[0];
  const sum = createSilence(
    pieces.reduce((length, { pcm, startIndex }) => Math.max(length, pcm[0].length - startIndex), 0),
  );
  for (const { pcm, startIndex } of pieces) addPcm(pcm, sum, -startIndex, 1);
  return { pcm: sum, startIndex: 0 };
}

/** Returns a raised cosine, which rises from 0 to 1 as `fraction` does. */
export function getFadeGain(fraction: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * fraction);
}

/** Fades out the last `sampleCount` samples in place. */
export function fadeEnd(pcm: StereoPcm, sampleCount: number): void {
  for (const channel of pcm) {
    for (let index = 0; index < sampleCount; index++) {
      channel[channel.length - 1 - index] *= getFadeGain(index / sampleCount);
    }
  }
}

/** Fades both ends in place. */
export function fadeEdges(pcm: StereoPcm): void {
  const fadeCount = Math.min(EDGE_FADE_SAMPLE_COUNT, pcm[0].length >> 1);
  for (const channel of pcm) {
    for (let index = 0; index < fadeCount; index++)
      channel[index] *= getFadeGain(index / fadeCount);
  }
  fadeEnd(pcm, fadeCount);
}
