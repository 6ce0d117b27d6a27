import { downsampleSignal, filterBand, getIntervalLength, type Signal } from './signal';

const SAMPLE_RATE = 4000;
/** In samples: a window of 30 ms, and the periods of 500 Hz and 62 Hz. */
const WINDOW_LENGTH = 120;
const MIN_PERIOD = 8;
const MAX_PERIOD = 64;
/** The largest fraction of a window's power that may be aperiodic. */
const MAX_APERIODICITY = 0.3;
/** Between intervals, a voice changes its period by less than this, and a melody by more. */
const MAX_GLIDE_STEP = 0.045;
/** The least change of period, and number of intervals, that count as intonation. */
const MIN_GLIDE_RATIO = 1.02;
const MIN_GLIDE_LENGTH = 6;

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

/** Counts the `periods` in runs whose pitch glides, as a voice's does and a note's does not. */
export function countGlidingPeriods(periods: readonly (number | null)[]): number {
  const runs: number[][] = [];
  periods.forEach((period, index) => {
    if (period === null) return;
    const previous = periods[index - 1];
    if (previous && Math.abs(period / previous - 1) < MAX_GLIDE_STEP) runs.at(-1)?.push(period);
    else runs.push([period]);
  });
  return runs
    .filter((run) => {
      // The windows at the ends of a run overlap its neighbours.
      const inner = run.slice(1, -1);
      const ratio = Math.max(...inner) / Math.min(...inner);
      return run.length >= MIN_GLIDE_LENGTH && ratio >= MIN_GLIDE_RATIO;
    })
    .flat().length;
}
