export const SAMPLE_RATE = 48_000;
/** Long enough to remove the step at a cut, and too short to be heard as a dropout. */
const EDGE_FADE_SAMPLE_COUNT = 192;

/** Left and right samples at `SAMPLE_RATE`. */
export type StereoPcm = [Float32Array<ArrayBuffer>, Float32Array<ArrayBuffer>];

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

/** Fades both ends in place with a raised cosine. */
export function fadeEdges(pcm: StereoPcm): void {
  for (const channel of pcm) {
    const fadeCount = Math.min(EDGE_FADE_SAMPLE_COUNT, channel.length >> 1);
    for (let index = 0; index < fadeCount; index++) {
      const gain = 0.5 - 0.5 * Math.cos((Math.PI * index) / fadeCount);
      channel[index] *= gain;
      channel[channel.length - 1 - index] *= gain;
    }
  }
}

export function scalePcm(pcm: StereoPcm, gain: number): void {
  for (const channel of pcm) {
    for (let index = 0; index < channel.length; index++) channel[index] *= gain;
  }
}
