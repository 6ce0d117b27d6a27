import { copyPcm, createSilence, getFadeGain, type StereoPcm } from './pcm';

/** 12 ms. Consecutive grains overlap by one hop. */
const HOP_LENGTH = 576;
/** 7.5 ms either way, which spans one period of a 67 Hz voice. */
const SEARCH_RADIUS = 360;
const DECIMATION_FACTOR = 6;
const PADDING_LENGTH = 4 * HOP_LENGTH;

const FADE_IN_GAINS = Float32Array.from({ length: HOP_LENGTH }, (_, index) =>
  getFadeGain(index / HOP_LENGTH),
);

/** Returns the start, within `radius` of `center`, of the window most like the reference window. */
function findBestMatch(
  signal: Float32Array,
  referenceStart: number,
  center: number,
  radius: number,
  windowLength: number,
): number {
  let bestStart = center;
  let bestScore = 0;
  for (let start = center - radius; start <= center + radius; start++) {
    let correlation = 0;
    let energy = 1e-9;
    for (let index = 0; index < windowLength; index++) {
      const value = signal[start + index];
      correlation += value * signal[referenceStart + index];
      energy += value * value;
    }
    const score = correlation / Math.sqrt(energy);
    if (score > bestScore) {
      bestScore = score;
      bestStart = start;
    }
  }
  return bestStart;
}

/** Sums the channels, or subtracts them when they are in antiphase and the sum would cancel. */
function createGuideSignal([left, right]: StereoPcm): Float32Array {
  let correlation = 0;
  for (let index = 0; index < left.length; index++) correlation += left[index] * right[index];
  const polarity = correlation < 0 ? -1 : 1;
  const guide = new Float32Array(left.length);
  for (let index = 0; index < left.length; index++) {
    guide[index] = left[index] + polarity * right[index];
  }
  return guide;
}

function decimateSignal(signal: Float32Array): Float32Array {
  const decimated = new Float32Array(Math.ceil(signal.length / DECIMATION_FACTOR));
  for (let index = 0; index < signal.length; index++) {
    decimated[Math.floor(index / DECIMATION_FACTOR)] += signal[index];
  }
  return decimated;
}

/**
 * Fills `target` with `source` from `startIndex` on, played at `speedFactor` with its pitch kept.
 * This is WSOLA: each grain is taken near its nominal position, where it best continues the
 * previous one. Both channels use the same positions, which preserves the stereo image.
 */
export function stretchAudio(
  source: StereoPcm,
  startIndex: number,
  speedFactor: number,
  target: StereoPcm,
): void {
  const outputLength = target[0].length;
  const padded = createSilence(Math.ceil(outputLength * speedFactor) + 3 * PADDING_LENGTH);
  copyPcm(source, padded, PADDING_LENGTH - startIndex);
  const guide = createGuideSignal(padded);
  const coarseGuide = decimateSignal(guide);

  let continuation = PADDING_LENGTH;
  for (let outputStart = 0; outputStart < outputLength; outputStart += HOP_LENGTH) {
    // A grain is loudest one hop after its start, so that point is the one mapped by speed.
    const nominalStart = PADDING_LENGTH + (outputStart + HOP_LENGTH) * speedFactor - HOP_LENGTH;
    const coarseReference = Math.round(continuation / DECIMATION_FACTOR);
    const coarseStart = findBestMatch(
      coarseGuide,
      coarseReference,
      Math.round(nominalStart / DECIMATION_FACTOR),
      SEARCH_RADIUS / DECIMATION_FACTOR,
      HOP_LENGTH / DECIMATION_FACTOR,
    );
    const estimate = continuation + (coarseStart - coarseReference) * DECIMATION_FACTOR;
    const grainStart = findBestMatch(guide, continuation, estimate, DECIMATION_FACTOR, HOP_LENGTH);

    const sampleCount = Math.min(HOP_LENGTH, outputLength - outputStart);
    for (const [channelIndex, input] of padded.entries()) {
      const output = target[channelIndex];
      for (let index = 0; index < sampleCount; index++) {
        const previous = input[continuation + index];
        output[outputStart + index] =
          previous + FADE_IN_GAINS[index] * (input[grainStart + index] - previous);
      }
    }
    continuation = grainStart + HOP_LENGTH;
  }
}
