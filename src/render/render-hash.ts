import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { type Composition, effectSelectionSchema, overlaySchema } from '@/domain/records';

/** Increment when the same composition renders differently, to invalidate stored results. */
const RENDERER_VERSION = 1;
const HASH_LENGTH = 24;

export function hashValue(value: unknown): string {
  const json = JSON.stringify([RENDERER_VERSION, value]);
  return bytesToHex(sha256(utf8ToBytes(json))).slice(0, HASH_LENGTH);
}

/** Hashes all that determines the exported file. Source files never change, so paths suffice. */
export function computeRenderHash(composition: Composition): string {
  const { segments, overlays, musicUri, musicOffsetMs, musicVolume, voiceVolume } = composition;
  return hashValue([
    // Parsing gives the fields a fixed order.
    effectSelectionSchema.parse(composition),
    overlays.map((overlay) => overlaySchema.parse(overlay)),
    segments.map(({ fileUri, speed, trimStartMs, trimEndMs, blur, vignette }) => [
      fileUri,
      speed,
      trimStartMs,
      trimEndMs,
      blur,
      vignette,
    ]),
    voiceVolume,
    musicUri && [musicUri, musicOffsetMs, musicVolume],
  ]);
}
