import { BYTES_PER_MB } from './units';

/** Formats as `m:ss`, rounded to the nearest second. */
export function formatMinutesSeconds(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats as `m:ss.t`, rounded down to a tenth of a second. */
export function formatTimecode(timeMs: number): string {
  const tenths = Math.floor(timeMs / 100);
  return `${formatMinutesSeconds(Math.floor(tenths / 10) * 1000)}.${tenths % 10}`;
}

/** Formats as seconds with one decimal, such as `2.5s`. */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)}s`;
}

export function formatByteCount(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MB);
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

/** Formats a count with a regular English noun, such as `1 clip` or `3 clips`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
