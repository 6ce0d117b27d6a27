import { fromBase64 } from '@exodus/bytes/base64.js';

import { type AudioPacket, deserializeAudioPackets } from '@/pipeline/audio-packets';
import type { AudioPart } from '@/pipeline/protocol';
import { hasErrorCode, type RenderError } from '@/pipeline/render-error';

import { callApp } from '../app-bridge';
import { decodePackets } from './decode-packets';
import {
  countSamples,
  createSilence,
  type DecodedAudio,
  fadeEdges,
  getPcmRange,
  sumAudio,
} from './pcm';
import { decodeSkippingInvalidPackets } from './skip-invalid-packets';
import { stretchAudio } from './time-stretch';

/** Returns a view of `durationMs` of `audio` from `startMs` on, faded and moved to `targetMs`. */
function moveRange(
  audio: DecodedAudio,
  startMs: number,
  durationMs: number,
  targetMs: number,
): DecodedAudio {
  const startIndex = audio.startIndex + countSamples(startMs);
  const pcm = getPcmRange(audio.pcm, startIndex, startIndex + countSamples(durationMs));
  fadeEdges(pcm);
  return { pcm, startIndex: Math.min(0, startIndex) - countSamples(targetMs) };
}

/** Returns the sound of one part, with time 0 at the start of its range. */
async function decodePart(
  fileId: string,
  { format, range, runs }: AudioPart,
  packets: readonly AudioPacket[],
): Promise<DecodedAudio> {
  const source = { fileId, startMs: runs[0].startMs };
  const gaplessAudio = await decodeSkippingInvalidPackets(source, packets, (validPackets) =>
    decodePackets(format, validPackets),
  );
  let runEndMs = 0;
  const audio = sumAudio(
    runs.map(({ startMs, durationMs }) => {
      runEndMs += durationMs;
      const targetMs = startMs - range.trackStartMs;
      return moveRange(gaplessAudio, runEndMs - durationMs, durationMs, targetMs);
    }),
  );
  if (range.rate === 1) return audio;
  const pcm = createSilence(countSamples(range.endMs - range.startMs));
  stretchAudio(audio.pcm, audio.startIndex, range.rate, pcm);
  return { pcm, startIndex: 0 };
}

/**
 * Returns what a player plays between two playback times, in stereo, with time 0 at `startMs`. It
 * ends where the sound does. Returns null when the range has no sound. Of tracks in several codecs,
 * those that this device cannot decode are left out.
 */
export async function decodeAudioRange(
  fileId: string,
  startMs: number,
  endMs: number,
): Promise<DecodedAudio | null> {
  const { parts, base64 } = await callApp('extractAudio', { fileId, startMs, endMs });
  const packets = deserializeAudioPackets(fromBase64(base64));
  const pieces: DecodedAudio[] = [];
  const errorsByCodec = new Map<string, RenderError>();
  const decodedCodecs = new Set<string>();
  for (const part of parts) {
    const { range, format } = part;
    try {
      const audio = await decodePart(fileId, part, packets.splice(0, part.packetCount));
      pieces.push(moveRange(audio, 0, range.endMs - range.startMs, range.startMs - startMs));
      decodedCodecs.add(format.codec);
    } catch (error) {
      if (!hasErrorCode(error, 'unsupportedCodec')) throw error;
      errorsByCodec.set(format.codec, error);
    }
  }
  for (const [codec, error] of errorsByCodec) {
    if (decodedCodecs.size === 0 || decodedCodecs.has(codec)) throw error;
  }
  return pieces.length > 0 ? sumAudio(pieces) : null;
}
