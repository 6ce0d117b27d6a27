import * as z from 'zod/mini';

/** The time that one audio level covers. */
export const LEVEL_INTERVAL_MS = 10;
export const MAX_AUDIO_LEVEL = 255;

/** A range that stands out from the background noise. */
export const soundRangeSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  isSpeech: z.boolean(),
});

export type SoundRange = z.infer<typeof soundRangeSchema>;
