import { measurePeak, measureRms, SAMPLES_PER_MS, sliceSamples } from './inspect-audio';

/** The second difference is near zero for a low tone, and as large as the step at a click. */
export function measureLargestStep(samples) {
  return measurePeak(
    samples.subarray(2).map((value, index) => value - 2 * samples[index + 1] + samples[index]),
  );
}

/** Returns the time at which the energy between `startMs` and `endMs` is centred. */
export function findEnergyCenterMs(samples, startMs, endMs) {
  let energy = 0;
  let weightedEnergy = 0;
  sliceSamples(samples, startMs, endMs).forEach((value, index) => {
    energy += value * value;
    weightedEnergy += value * value * index;
  });
  return startMs + weightedEnergy / energy / SAMPLES_PER_MS;
}

/** Returns the fundamental of a voiced frame by the YIN method, or null. */
function estimateFramePitchHz(samples, start) {
  const [minLag, maxLag, windowLength] = [48, 700, 900];
  const differences = [1];
  let differenceSum = 0;
  for (let lag = 1; lag <= maxLag; lag++) {
    let difference = 0;
    for (let index = start; index < start + windowLength; index++) {
      difference += (samples[index] - samples[index + lag]) ** 2;
    }
    differenceSum += difference;
    differences.push((difference * lag) / differenceSum);
    const [before, middle, after] = differences.slice(-3);
    if (lag > minLag && middle < 0.15 && middle <= before && middle < after) {
      const period = lag - 1 + (before - after) / (2 * (before - 2 * middle + after));
      return (1000 * SAMPLES_PER_MS) / period;
    }
  }
  return null;
}

/** Returns the median ratio of output pitch to source pitch over corresponding voiced frames. */
export function measurePitchRatio(source, output, speedFactor) {
  const ratios = [];
  for (let center = 4800; center < source.length - 4800; center += 1200) {
    const sourceHz = estimateFramePitchHz(source, center - 600);
    const outputHz = estimateFramePitchHz(output, Math.round(center / speedFactor) - 600);
    if (sourceHz && outputHz) ratios.push(outputHz / sourceHz);
  }
  if (ratios.length < 20)
    throw new RangeError(`The voiced frame count (${ratios.length}) must be at least 20`);
  return ratios.sort((first, second) => first - second)[ratios.length >> 1];
}

/** Returns the delay of `output` against `source` at `speedFactor`, by envelope correlation. */
export function measureEnvelopeDelayMs(source, output, speedFactor) {
  const getEnvelope = (samples, stepMs) =>
    Array.from({ length: Math.floor(samples.length / SAMPLES_PER_MS / stepMs) }, (_, index) =>
      measureRms(sliceSamples(samples, index * stepMs, (index + 1) * stepMs)),
    );
  const sourceEnvelope = getEnvelope(source, 5 * speedFactor);
  const outputEnvelope = getEnvelope(output, 5);
  const scores = Array.from({ length: 81 }, (_, shift) =>
    sourceEnvelope.reduce(
      (sum, value, index) => sum + value * (outputEnvelope[index + shift - 40] ?? 0),
      0,
    ),
  );
  return 5 * (scores.indexOf(Math.max(...scores)) - 40);
}
