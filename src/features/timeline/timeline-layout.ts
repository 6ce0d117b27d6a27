import type { Segment, TimeRange } from '@/domain/edit';
import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import { getFrameTimeMs } from '@/pipeline/scene';
import { formatMinutesSeconds } from '@/utils/format';

import type { Urgency } from './demand-cache';
import type { SegmentRange } from './segment-ranges';
import { FRAME_DURATION_MS, TILE_SIZE } from './timeline-metrics';

/** The width of a `RenderWindow`, in widths of the timeline. */
export const WINDOW_WIDTH_FACTOR = 2.6;
/** Narrower segments share a tile, so the number of images does not grow with theirs. */
const MIN_TILE_WIDTH = TILE_SIZE / 2;
const MIN_LABEL_DISTANCE = 56;
/** In frames: the distance between two labels of the ruler, and between two ticks. */
const RULER_STEPS = [
  [2, 1],
  [5, 1],
  [10, 2],
  [15, 3],
  [30, 6],
  [60, 15],
  [150, 30],
  [300, 60],
  [900, 150],
] as const;

/** The part of the timeline that is rendered: `width` pt from the output time `startMs`. */
export interface RenderWindow {
  startMs: number;
  width: number;
  pointsPerMs: number;
}

/** A horizontal extent in a `RenderWindow`, in pt. */
export interface Extent {
  left: number;
  width: number;
}

/** An extent that shows a range of a segment's source. */
export interface SourceExtent extends Extent, TimeRange {
  segment: Segment;
}

export interface FilmstripTile extends SourceExtent {
  /** Position of the square picture in the tile, which the segment's edges can crop. */
  pictureLeft: number;
  /** True if it is the segment's only tile. */
  isWholeSegment: boolean;
}

export function getExtent({ startMs, endMs }: TimeRange, renderWindow: RenderWindow): Extent {
  const { pointsPerMs } = renderWindow;
  return {
    left: (startMs - renderWindow.startMs) * pointsPerMs,
    width: (endMs - startMs) * pointsPerMs,
  };
}

/** Returns the parts of `ranges` that lie in `renderWindow`. */
export function cropToWindow<T extends TimeRange>(
  ranges: readonly T[],
  { startMs, width, pointsPerMs }: RenderWindow,
): T[] {
  const endMs = startMs + width / pointsPerMs;
  return ranges
    .filter((range) => range.startMs < endMs && startMs < range.endMs)
    .map((range) => ({
      ...range,
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
    }));
}

/** Returns the position and source range of each segment's part in `renderWindow`. */
export function layOutSegments(
  ranges: readonly SegmentRange[],
  renderWindow: RenderWindow,
): SourceExtent[] {
  return ranges.flatMap(({ segment, ...range }) =>
    cropToWindow([range], renderWindow).map((part) => ({
      segment,
      ...getExtent(part, renderWindow),
      startMs: segment.trimStartMs + (part.startMs - range.startMs) * segment.speed,
      endMs: segment.trimStartMs + (part.endMs - range.startMs) * segment.speed,
    })),
  );
}

/** Covers `extents` with tiles. They are counted from the source's start, so a trim moves none. */
export function layOutFilmstrip(
  extents: readonly SourceExtent[],
  pointsPerMs: number,
): FilmstripTile[] {
  const tiles: FilmstripTile[] = [];
  for (const extent of extents) {
    const { segment } = extent;
    const tileMs = (TILE_SIZE * segment.speed) / pointsPerMs;
    if (segment.trimEndMs - segment.trimStartMs < 1.25 * tileMs) {
      const previous = tiles.at(-1);
      const isShared =
        previous?.isWholeSegment && Math.max(previous.width, extent.width) < MIN_TILE_WIDTH;
      if (isShared) previous.width += extent.width;
      else tiles.push({ ...extent, pictureLeft: 0, isWholeSegment: true });
      continue;
    }
    for (let index = Math.floor(extent.startMs / tileMs); index * tileMs < extent.endMs; index++) {
      const startMs = Math.max(extent.startMs, index * tileMs);
      const endMs = Math.min(extent.endMs, (index + 1) * tileMs);
      const width = (TILE_SIZE * (endMs - startMs)) / tileMs;
      const left = extent.left + (TILE_SIZE * (startMs - extent.startMs)) / tileMs;
      const pictureLeft = TILE_SIZE * (index - startMs / tileMs);
      if (width < 1) continue;
      tiles.push({ segment, startMs, endMs, left, width, pictureLeft, isWholeSegment: false });
    }
  }
  return tiles;
}

/** Returns `extents` in loading order, which is that of their distance from the middle of `renderWindow`. */
export function sortFromCenter<T extends Extent>(
  extents: readonly T[],
  renderWindow: RenderWindow,
): (T & Urgency)[] {
  const getDistance = ({ left, width }: Extent): number =>
    Math.abs(left + width / 2 - renderWindow.width / 2) - width / 2;
  const maxVisibleDistance = renderWindow.width / WINDOW_WIDTH_FACTOR / 2;
  return extents
    .map((extent) => ({ ...extent, isOffScreen: getDistance(extent) > maxVisibleDistance }))
    .sort((first, second) => getDistance(first) - getDistance(second));
}

export interface RulerMark {
  timeMs: number;
  /** A time, or a frame within its second. A mark without one is a tick. */
  label: string | null;
}

export function listRulerMarks(durationMs: number, renderWindow: RenderWindow): RulerMark[] {
  const frameWidth = FRAME_DURATION_MS * renderWindow.pointsPerMs;
  const [labelStep, tickStep] =
    RULER_STEPS.find(([step]) => step * frameWidth >= MIN_LABEL_DISTANCE) ??
    RULER_STEPS[RULER_STEPS.length - 1];
  return cropToWindow([{ startMs: 0, endMs: durationMs }], renderWindow).flatMap((range) => {
    const marks: RulerMark[] = [];
    let frameIndex = Math.ceil(range.startMs / FRAME_DURATION_MS / tickStep) * tickStep;
    for (; getFrameTimeMs(frameIndex) <= range.endMs; frameIndex += tickStep) {
      const timeMs = getFrameTimeMs(frameIndex);
      const frameNumber = frameIndex % OUTPUT_FRAME_RATE;
      const label = frameNumber === 0 ? formatMinutesSeconds(timeMs) : `${frameNumber}f`;
      marks.push({ timeMs, label: frameIndex % labelStep === 0 ? label : null });
    }
    return marks;
  });
}
