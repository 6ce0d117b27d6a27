import { groupByKey } from '@/utils/collections';

import type { Edit, Overlay, Segment, TimeRange } from './edit';
import { getEffectiveMs, getOutputStartTimesMs } from './timeline';

/** A new timeline, and how it relates to the previous one. */
export interface TimelineChange {
  segments: readonly Segment[];
  /** For each segment with a new id that continues a previous one, the id of that one. */
  originIds?: Readonly<Partial<Record<string, string>>>;
  isReorder?: boolean;
}

/** A segment with its output range. */
interface TimedSegment extends TimeRange {
  segment: Segment;
}

function listTimedSegments(segments: readonly Segment[]): TimedSegment[] {
  return getOutputStartTimesMs(segments).map((startMs, index) => ({
    segment: segments[index],
    startMs,
    endMs: startMs + getEffectiveMs(segments[index]),
  }));
}

/** Returns the output time in `next` of the footage at `timeMs` in `previous`, clamped to `next`. */
function mapTime(timeMs: number, previous: TimedSegment, next: TimedSegment): number {
  if (timeMs <= previous.startMs) return next.startMs;
  // Unlike `next.endMs`, this is not rounded down, so the last source ms keeps a length.
  const nextLengthMs = (next.segment.trimEndMs - next.segment.trimStartMs) / next.segment.speed;
  if (timeMs >= previous.endMs) return next.startMs + nextLengthMs;
  const elapsedMs = timeMs - previous.startMs;
  // A retake has other footage, so only the proportion carries over.
  if (previous.segment.fileUri !== next.segment.fileUri) {
    return next.startMs + (elapsedMs * nextLengthMs) / (previous.endMs - previous.startMs);
  }
  const sourceMs = previous.segment.trimStartMs + elapsedMs * previous.segment.speed;
  const nextElapsedMs = (sourceMs - next.segment.trimStartMs) / next.segment.speed;
  return next.startMs + Math.min(nextLengthMs, Math.max(0, nextElapsedMs));
}

/** Rounds a range that is not empty to whole ms up to `maxEndMs`, and keeps it so. */
function roundRange({ startMs, endMs, maxEndMs }: TimeRange & { maxEndMs: number }): TimeRange {
  const rounded = { startMs: Math.round(startMs), endMs: Math.min(maxEndMs, Math.round(endMs)) };
  if (rounded.startMs < rounded.endMs) return rounded;
  const firstMs = Math.min(maxEndMs - 1, Math.floor(startMs));
  return { startMs: firstMs, endMs: firstMs + 1 };
}

function setRange(overlay: Overlay, range: TimeRange): Overlay {
  const isUnchanged = overlay.startMs === range.startMs && overlay.endMs === range.endMs;
  return isUnchanged ? overlay : { ...overlay, ...range };
}

/** Returns the overlays of `edit` on their footage after `change`, without those that have none. */
export function mapOverlays(edit: Edit, change: TimelineChange): Overlay[] {
  const previousSegments = listTimedSegments(edit.segments);
  const nextSegments = listTimedSegments(change.segments);
  const previousDurationMs = previousSegments.at(-1)?.endMs ?? 0;
  const nextDurationMs = nextSegments.at(-1)?.endMs ?? 0;
  const successors = groupByKey(
    nextSegments,
    ({ segment: { id } }) => change.originIds?.[id] ?? id,
  );

  /** Returns the new range of each remaining part of the footage, in its previous order. */
  function mapParts({ startMs, endMs }: TimeRange): TimeRange[] {
    return previousSegments
      .filter((previous) => previous.startMs < endMs && startMs < previous.endMs)
      .flatMap((previous) =>
        (successors.get(previous.segment.id) ?? []).map((next) => ({
          startMs: mapTime(startMs, previous, next),
          endMs: mapTime(endMs, previous, next),
          maxEndMs: next.endMs,
        })),
      )
      .filter((part) => part.startMs < part.endMs)
      .map(roundRange);
  }

  return edit.overlays.flatMap((overlay) => {
    if (overlay.startMs === 0 && overlay.endMs === previousDurationMs) {
      return setRange(overlay, { startMs: 0, endMs: nextDurationMs });
    }
    const parts = mapParts(overlay);
    if (parts.length === 0) return [];
    const { startMs } = parts[0];
    const endMs = change.isReorder
      ? Math.min(nextDurationMs, startMs + overlay.endMs - overlay.startMs)
      : parts[parts.length - 1].endMs;
    return setRange(overlay, { startMs, endMs });
  });
}

/**
 * Fits overlays whose previous timeline is unknown into `durationMs`, and drops those that start
 * after it. An overlay of an empty project covers the whole video.
 */
export function clampOverlays(overlays: readonly Overlay[], durationMs: number): Overlay[] {
  return overlays
    .filter(({ startMs }) => startMs === 0 || startMs < durationMs)
    .map((overlay) =>
      setRange(overlay, {
        startMs: overlay.startMs,
        endMs: overlay.endMs === 0 ? durationMs : Math.min(overlay.endMs, durationMs),
      }),
    );
}
