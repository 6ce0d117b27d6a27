import * as z from 'zod/mini';

import { formatFrameTime } from './import-messages';

/** `s`, `m:ss` or `h:mm:ss`, with optional decimals. */
const TIME_PATTERN = /^\d+(:[0-5]?\d){0,2}([.,]\d+)?$/;

/** `text` must match `TIME_PATTERN`. */
export function parseTimeMs(text: string): number {
  const parts = text.replace(',', '.').split(':');
  return Math.round(1000 * parts.reduce((seconds, part) => 60 * seconds + Number(part), 0));
}

/** Accepts a typed time up to `sourceDurationMs`, or up to its displayed value if that is later. */
export function createTimeSchema(sourceDurationMs: number): z.ZodMiniString<string> {
  const endText = formatFrameTime(sourceDurationMs);
  const maxTimeMs = Math.max(sourceDurationMs, parseTimeMs(endText));
  return z.string().check(
    z.trim(),
    z.regex(TIME_PATTERN, { error: 'Enter a time such as 3:05 or 3:05.50.', abort: true }),
    z.refine((text) => parseTimeMs(text) <= maxTimeMs, `This video ends at ${endText}.`),
  );
}
