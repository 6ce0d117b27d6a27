import type { Segment, TimeRange } from '@/domain/edit';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { roundToFrame } from '@/features/timeline/range-snapping';
import type { SoundRange } from '@/pipeline/audio-analysis';

/** In output time, or in source time if that is longer, so that slow speech is not cut. */
const MAX_PAUSE_MS = 700;
const MARGIN_MS = 150;
/** Less silence than this is not worth a cut. */
const MIN_REMOVED_MS = 100;

/** Joins the ordered `ranges` across gaps of up to `maxGapMs`. */
function joinRanges(ranges: readonly TimeRange[], maxGapMs: number): TimeRange[] {
  const joined: TimeRange[] = [];
  for (const { startMs, endMs } of ranges) {
    const previous = joined.at(-1);
    if (previous && startMs - previous.endMs <= maxGapMs)
      previous.endMs = Math.max(previous.endMs, endMs);
    else joined.push({ startMs, endMs });
  }
  return joined;
}

/**
 * Returns the source ranges of `segment` that remain without its silence, given the ordered
 * `sounds` of its source. Each is long enough to be a segment. Without speech, all of it remains.
 */
export function selectSpeechRanges(segment: Segment, sounds: readonly SoundRange[]): TimeRange[] {
  const { trimStartMs, trimEndMs, speed } = segment;
  const ownSounds = sounds.filter(
    ({ startMs, endMs }) => startMs < trimEndMs && trimStartMs < endMs,
  );
  if (!ownSounds.some(({ isSpeech }) => isSpeech)) {
    return [{ startMs: trimStartMs, endMs: trimEndMs }];
  }
  const scale = Math.max(1, speed);
  const minLengthMs = MIN_SEGMENT_DURATION_MS * speed;
  const phrases = joinRanges(ownSounds, MAX_PAUSE_MS * scale).map(({ startMs, endMs }) => {
    const marginMs = Math.max(MARGIN_MS * scale, (minLengthMs - (endMs - startMs)) / 2);
    const keptStartMs = Math.max(
      trimStartMs,
      Math.min(Math.round(roundToFrame(startMs - marginMs)), trimEndMs - minLengthMs),
    );
    const keptEndMs = Math.max(
      Math.round(roundToFrame(endMs + marginMs)),
      keptStartMs + minLengthMs,
    );
    return {
      startMs: keptStartMs - trimStartMs < MIN_REMOVED_MS ? trimStartMs : keptStartMs,
      endMs: trimEndMs - keptEndMs < MIN_REMOVED_MS ? trimEndMs : keptEndMs,
    };
  });
  return joinRanges(phrases, MIN_REMOVED_MS);
}
