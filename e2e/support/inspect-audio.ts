import { runFfmpeg } from '@dev/node/ffmpeg';

export const SAMPLES_PER_MS = 48;

/** Decodes one channel to float samples at 48 kHz. */
export function decodeAudio(filePath, channelIndex = 0) {
  const bytes = runFfmpeg([
    ...['-i', filePath, '-vn', '-af', `pan=mono|c0=c${channelIndex}`],
    ...['-ar', '48000', '-f', 'f32le', '-'],
  ]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

export function sliceSamples(samples, startMs, endMs) {
  return samples.subarray(Math.round(startMs * SAMPLES_PER_MS), Math.round(endMs * SAMPLES_PER_MS));
}

export function measureRms(samples) {
  return Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

export function measurePeak(samples) {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function convertToDecibels(amplitudeRatio) {
  return 20 * Math.log10(amplitudeRatio);
}

/** Returns the amplitude of the sinusoid at `frequencyHz`, under a Hann window. */
export function measureToneAmplitude(samples, frequencyHz) {
  const step = (2 * Math.PI * frequencyHz) / (1000 * SAMPLES_PER_MS);
  let real = 0;
  let imaginary = 0;
  samples.forEach((value, index) => {
    const windowed = value * (1 - Math.cos((2 * Math.PI * index) / samples.length));
    real += windowed * Math.cos(step * index);
    imaginary += windowed * Math.sin(step * index);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}
