import type { Overlay, TimeRange } from '@/domain/edit';
import { memoizeByIdentity } from '@/utils/memoize';

import { type Lane, OVERLAY_LANE } from './timeline-metrics';

const MAX_ROW_COUNT = 4;
const ROW_GAP = 2;

/** `top` is measured from the top of the overlay lane. */
export interface OverlayBar extends TimeRange, Lane {
  overlay: Overlay;
}

/** Splits `overlays` into groups that do not overlap each other, each in order of time. */
function groupOverlapping(overlays: readonly Overlay[]): Overlay[][] {
  const groups: Overlay[][] = [];
  for (const overlay of [...overlays].sort((first, second) => first.startMs - second.startMs)) {
    const group = groups.at(-1);
    if (group?.some(({ endMs }) => overlay.startMs < endMs)) group.push(overlay);
    else groups.push([overlay]);
  }
  return groups;
}

/** An overlay fills the lane's height unless others overlap it, which then share it in rows. */
export const layOutOverlayBars = memoizeByIdentity((overlays: readonly Overlay[]): OverlayBar[] =>
  groupOverlapping(overlays).flatMap((group) => {
    const rowEndsMs: number[] = [];
    const rowIndices = group.map(({ startMs, endMs }) => {
      const rowIndex = [...rowEndsMs, 0].findIndex((rowEndMs) => rowEndMs <= startMs);
      rowEndsMs[rowIndex] = endMs;
      return rowIndex % MAX_ROW_COUNT;
    });
    const pitch = (OVERLAY_LANE.height + ROW_GAP) / Math.min(MAX_ROW_COUNT, rowEndsMs.length);
    return group.map((overlay, index) => {
      const { startMs, endMs } = overlay;
      return { overlay, startMs, endMs, top: rowIndices[index] * pitch, height: pitch - ROW_GAP };
    });
  }),
);

/**
 * Returns the overlay that a tap at `timeMs` selects: the front one within `toleranceMs`, or the
 * one behind `selectedId`, so that repeated taps reach each of a stack.
 */
export function findTappedOverlay(
  overlays: readonly Overlay[],
  timeMs: number,
  toleranceMs: number,
  selectedId: string | null,
): Overlay | undefined {
  const listWithin = (marginMs: number): Overlay[] =>
    overlays.filter(
      ({ startMs, endMs }) => startMs - marginMs <= timeMs && timeMs < endMs + marginMs,
    );
  const stack = listWithin(0).length > 0 ? listWithin(0) : listWithin(toleranceMs);
  const selectedIndex = stack.findIndex(({ id }) => id === selectedId);
  return stack.at(Math.max(0, selectedIndex) - 1);
}
