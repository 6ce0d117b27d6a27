import { fromBase64 } from '@exodus/bytes/base64.js';

import type { AudioRun } from '@/pipeline/protocol';
import { classifyErrors } from '@/pipeline/render-error';

import { callApp } from '../app-bridge';
import {
  copyPcm,
  countSamples,
  createSilence,
  fadeEdges,
  getPcmRange,
  SAMPLE_RATE,
  type StereoPcm,
} from './pcm';

/** The most that a decoder removes from the start of a file as encoder delay. */
const MAX_DECODER_TRIM_MS = 120;
const CENTER_CHANNEL_INDEX = 2;
const LOW_FREQUENCY_CHANNEL_INDEX = 3;

export interface DecodedAudio {
  pcm: StereoPcm;
  /** Index in `pcm` of the requested start time; negative when the track starts later. */
  startIndex: number;
}

/** Mixes the centre channel into both sides and each surround channel into its own, at -3 dB. */
function convertToStereo(buffer: AudioBuffer): StereoPcm {
  const channelCount = buffer.numberOfChannels;
  const left = buffer.getChannelData(0);
  const pcm: StereoPcm = [left, channelCount === 1 ? left.slice() : buffer.getChannelData(1)];
  for (let channelIndex = 2; channelIndex < channelCount; channelIndex++) {
    if (channelIndex === LOW_FREQUENCY_CHANNEL_INDEX && channelCount >= 6) continue;
    const isCenter = channelIndex === CENTER_CHANNEL_INDEX && channelCount !== 4;
    const channel = buffer.getChannelData(channelIndex);
    for (const side of isCenter ? pcm : [pcm[(channelIndex + channelCount) % 2]]) {
      for (let index = 0; index < side.length; index++)
        side[index] += Math.SQRT1_2 * channel[index];
    }
  }
  return pcm;
}

/** Returns the range from `startMs` to `endMs`, with silence between the `runs` in `pcm`. */
function restoreGaps(
  pcm: StereoPcm,
  trimmedCount: number,
  runs: readonly AudioRun[],
  startMs: number,
  endMs: number,
): StereoPcm {
  const lastRun = runs[runs.length - 1];
  const target = createSilence(
    countSamples(Math.min(endMs, lastRun.startMs + lastRun.durationMs) - startMs),
  );
  let runStartIndex = -trimmedCount;
  for (const run of runs) {
    const runEndIndex = runStartIndex + countSamples(run.durationMs);
    const runPcm = getPcmRange(pcm, runStartIndex, runEndIndex);
    fadeEdges(runPcm);
    copyPcm(runPcm, target, countSamples(run.startMs - startMs) - Math.min(0, runStartIndex));
    runStartIndex = runEndIndex;
  }
  return target;
}

/** Decodes a range of a file, with a margin, to stereo. Returns null when it has no audio. */
export async function decodeAudioRange(
  fileId: string,
  startMs: number,
  endMs: number,
): Promise<DecodedAudio | null> {
  const extract = await callApp('extractAudio', { fileId, startMs, endMs });
  if (!extract) return null;
  const { runs } = extract;
  // iOS has no dependable AudioDecoder. `decodeAudioData` also resamples to the context's rate.
  const buffer = await classifyErrors('unsupportedCodec', fileId, () =>
    new OfflineAudioContext(2, 1, SAMPLE_RATE).decodeAudioData(
      fromBase64(extract.base64).slice().buffer,
    ),
  );

  // Decoders differ in how much encoder delay they remove; the missing length tells how much.
  const expectedCount = countSamples(runs.reduce((sum, { durationMs }) => sum + durationMs, 0));
  const missingCount = Math.max(0, expectedCount - buffer.length);
  const trimmedCount = missingCount <= countSamples(MAX_DECODER_TRIM_MS) ? missingCount : 0;
  const pcm = getPcmRange(convertToStereo(buffer), 0, expectedCount);
  if (runs.length > 1) {
    return { pcm: restoreGaps(pcm, trimmedCount, runs, startMs, endMs), startIndex: 0 };
  }
  fadeEdges(pcm);
  return { pcm, startIndex: countSamples(startMs - runs[0].startMs) - trimmedCount };
}
