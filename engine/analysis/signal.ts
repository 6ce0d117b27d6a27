import { LEVEL_INTERVAL_MS } from '@/pipeline/audio-analysis';

/** Mono audio. */
export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

/** Returns the number of samples in `LEVEL_INTERVAL_MS`. */
export function getIntervalLength({ sampleRate }: Signal): number {
  return (sampleRate * LEVEL_INTERVAL_MS) / 1000;
}

/** Returns the mean of each `blockLength` consecutive values. */
function averageBlocks(values: Float32Array, blockLength: number): Float32Array {
  const means = new Float32Array(Math.ceil(values.length / blockLength));
  for (let index = 0; index < values.length; index++) {
    means[Math.floor(index / blockLength)] += values[index] / blockLength;
  }
  return means;
}

/** `sampleRate` must divide that of `signal`. */
export function downsampleSignal(signal: Signal, sampleRate: number): Signal {
  return { samples: averageBlocks(signal.samples, signal.sampleRate / sampleRate), sampleRate };
}

/** Returns the mean square of each interval. */
export function measurePowers(signal: Signal): Float32Array {
  const squares = signal.samples.map((sample) => sample * sample);
  return averageBlocks(squares, getIntervalLength(signal));
}

/** Applies a second-order Butterworth filter. */
function filterSignal(signal: Signal, type: 'lowPass' | 'highPass', cutoffHz: number): Signal {
  const tangent = Math.tan((Math.PI * cutoffHz) / signal.sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * tangent + tangent ** 2);
  const outerGain = type === 'lowPass' ? scale * tangent ** 2 : scale;
  const middleGain = (type === 'lowPass' ? 2 : -2) * outerGain;
  const firstFeedback = 2 * scale * (tangent ** 2 - 1);
  const secondFeedback = scale * (1 - Math.SQRT2 * tangent + tangent ** 2);
  const samples = new Float32Array(signal.samples.length);
  let [firstState, secondState] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    const input = signal.samples[index];
    const output = outerGain * input + firstState;
    firstState = middleGain * input - firstFeedback * output + secondState;
    secondState = outerGain * input - secondFeedback * output;
    samples[index] = output;
  }
  return { ...signal, samples };
}

export function filterBand(signal: Signal, lowHz: number, highHz: number): Signal {
  return filterSignal(filterSignal(signal, 'highPass', lowHz), 'lowPass', highHz);
}
