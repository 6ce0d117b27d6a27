import type { StereoPcm } from './pcm';

/** 5 ms, which is also the attack time. */
const BLOCK_LENGTH = 240;
/** Recovers 6 dB in 250 ms. */
const RELEASE_GAIN_PER_BLOCK = 0.01;

/** Returns the gain that keeps the block at `start` within `ceiling`. */
function computeBlockGain(pcm: StereoPcm, start: number, ceiling: number): number {
  let peak = ceiling;
  for (const channel of pcm) {
    const end = Math.min(start + BLOCK_LENGTH, channel.length);
    for (let index = start; index < end; index++) {
      const magnitude = Math.abs(channel[index]);
      if (magnitude > peak) peak = magnitude;
    }
  }
  return ceiling / peak;
}

/** Look-ahead peak limiter, in place. Audio that stays within `ceiling` is unchanged. */
export function limitPeaks(pcm: StereoPcm, ceiling: number): void {
  let blockGain = computeBlockGain(pcm, 0, ceiling);
  let startGain = blockGain;
  for (let start = 0; start < pcm[0].length; start += BLOCK_LENGTH) {
    const nextBlockGain = computeBlockGain(pcm, start + BLOCK_LENGTH, ceiling);
    const endGain = Math.min(blockGain, nextBlockGain, startGain + RELEASE_GAIN_PER_BLOCK);
    if (startGain < 1 || endGain < 1) {
      const gainStep = (endGain - startGain) / BLOCK_LENGTH;
      for (const channel of pcm) {
        const block = channel.subarray(start, start + BLOCK_LENGTH);
        for (let index = 0; index < block.length; index++) {
          block[index] *= startGain + gainStep * index;
        }
      }
    }
    startGain = endGain;
    blockGain = nextBlockGain;
  }
}
