import { BYTES_PER_MB } from './units';

/** Rounds to the nearest displayed value. Every duration is rounded here, so that all agree. */
function roundToSeconds(durationMs: number, fractionDigitCount: number): number {
  return Math.round(durationMs / 10 ** (3 - fractionDigitCount)) / 10 ** fractionDigitCount;
}

/** Formats as `m:ss.t`, or with another number of digits after the point. */
export function formatTimecode(timeMs: number, fractionDigitCount = 1): string {
  const totalSeconds = roundToSeconds(timeMs, fractionDigitCount);
  const seconds = totalSeconds % 60;
  const secondsText = `${seconds < 10 ? '0' : ''}${seconds.toFixed(fractionDigitCount)}`;
  return `${Math.floor(totalSeconds / 60)}:${secondsText}`;
}

/** Formats as `m:ss`. */
export function formatMinutesSeconds(durationMs: number): string {
  return formatTimecode(durationMs, 0);
}

/** Formats as seconds with one decimal, such as `2.5s`. */
export function formatSeconds(durationMs: number): string {
  return `${roundToSeconds(durationMs, 1).toFixed(1)}s`;
}

/** Formats as `0 MB`, `0.1 MB`, `39 MB` or `1.2 GB`. */
export function formatByteCount(byteCount: number): string {
  if (byteCount === 0) return '0 MB';
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MB);
  if (megabytes >= 999.5) return `${(megabytes / 1000).toFixed(1)} GB`;
  return `${megabytes.toFixed(megabytes < 9.95 ? 1 : 0)} MB`;
}

/** Formats a count with a regular English noun, such as `1 clip` or `3 clips`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
