import { downsampleSignal, filterBand, getIntervalLength, type Signal } from './signal';

const SAMPLE_RATE = 4000;
/** In samples: a window of 30 ms, and the periods of 500 Hz and 62 Hz. */
const WINDOW_LENGTH = 120;
const MIN_PERIOD = 8;
const MAX_PERIOD = 64;
/** The largest fraction of a window's power that may be aperiodic. */
const MAX_APERIODICITY = 0.3;
/** Between intervals, a voice changes its period by a smaller fraction than this. */
const MAX_GLIDE_STEP = 0.05;
/** Within this many intervals, a voice changes its period by this fraction, and a note does not. */
const GLIDE_LENGTH = 5;
const MIN_GLIDE_CHANGE = 0.007;

/** Returns the period in samples at `start` by the YIN method; null if there is none. */
function estimatePeriod(samples: Float32Array, start: number): number | null {
  if (start < 0 || start + WINDOW_LENGTH + MAX_PERIOD > samples.length) return null;
  let [before, middle, differenceSum] = [0, 0, 0];
  for (let lag = 1; lag <= MAX_PERIOD; lag++) {
    let after = 0;
    for (let index = start; index < start + WINDOW_LENGTH; index++) {
      after += (samples[index] - samples[index + lag]) ** 2;
    }
    const isMinimum = lag > MIN_PERIOD && middle <= before && middle < after;
    if (isMinimum && middle * (lag - 1) < MAX_APERIODICITY * differenceSum) {
      return lag - 1 + (before - after) / (2 * (before - 2 * middle + after));
    }
    differenceSum += after;
    [before, middle] = [middle, after];
  }
  return null;
}

/** Returns a function that gives the pitch period of an interval of `signal`; null if unvoiced. */
export function createPitchTracker(signal: Signal): (intervalIndex: number) => number | null {
  const lowBand = downsampleSignal(filterBand(signal, 150, 900), SAMPLE_RATE);
  return (intervalIndex) =>
    estimatePeriod(lowBand.samples, intervalIndex * getIntervalLength(lowBand) - WINDOW_LENGTH / 2);
}

/** Returns the fraction of the continuous pitch in `periods` that glides; 0 if there is too little. */
export function measureGlideFraction(periods: readonly (number | null)[]): number {
  const getChange = (from: number, to: number): number =>
    Math.abs((periods[to] ?? NaN) / (periods[from] ?? NaN) - 1);
  const changes: number[] = [];
  for (let index = 1, runLength = 1; index < periods.length; index++) {
    runLength = getChange(index - 1, index) < MAX_GLIDE_STEP ? runLength + 1 : 1;
    if (runLength >= GLIDE_LENGTH) changes.push(getChange(index + 1 - GLIDE_LENGTH, index));
  }
  if (changes.length < GLIDE_LENGTH) return 0;
  return changes.filter((change) => change >= MIN_GLIDE_CHANGE).length / changes.length;
}
