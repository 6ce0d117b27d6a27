import type { Segment } from '@/domain/edit';
import { getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';

export const TRACK_HEIGHT = 44;
/** Room on each side of the track for a range handle. */
export const TRACK_INSET = 12;
export const TIMELINE_HEIGHT = 56;

const TILE_WIDTH = 28;
const MIN_TILE_WIDTH = 14;

export interface FilmstripTile {
  left: number;
  width: number;
  segment: Segment;
}

/** Returns the segment shown at `timeMs`; the last one from the end of the video on. */
export function findSegmentAtTime(segments: readonly Segment[], timeMs: number): Segment {
  const startedCount = getOutputStartTimesMs(segments).filter(
    (startMs) => startMs <= timeMs,
  ).length;
  return segments[Math.max(0, startedCount - 1)];
}

/**
 * Covers the track with thumbnails. A long clip repeats its own and short clips share one, so the
 * number of images depends on the track's width and not on the number of clips.
 */
export function layOutFilmstrip(
  segments: readonly Segment[],
  pointsPerMs: number,
): FilmstripTile[] {
  const tiles: FilmstripTile[] = [];
  let left = 0;
  for (const segment of segments) {
    const segmentWidth = getEffectiveMs(segment) * pointsPerMs;
    const previousTile = tiles.at(-1);
    if (previousTile && previousTile.width < TILE_WIDTH && segmentWidth < MIN_TILE_WIDTH) {
      previousTile.width += segmentWidth;
    } else {
      const tileCount = Math.max(1, Math.round(segmentWidth / TILE_WIDTH));
      const width = segmentWidth / tileCount;
      for (let index = 0; index < tileCount; index++) {
        tiles.push({ left: left + index * width, width, segment });
      }
    }
    left += segmentWidth;
  }
  return tiles;
}
