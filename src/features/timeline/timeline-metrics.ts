import { SPACING } from '@/constants/theme';
import type { Edit } from '@/domain/edit';
import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';

export const FRAME_DURATION_MS = 1000 / OUTPUT_FRAME_RATE;

/** The side of a square filmstrip tile. Lengths are in pt. */
export const TILE_SIZE = 44;
export const WAVEFORM_HEIGHT = 20;
export const LANE_RADIUS = 6;

/** The vertical extent of a row of the timeline. */
export interface Lane {
  top: number;
  height: number;
}

function createLaneBelow({ top, height }: Lane, laneHeight: number): Lane {
  return { top: top + height + SPACING.xs, height: laneHeight };
}

export const RULER_LANE: Lane = { top: 0, height: 16 };
export const SEGMENT_LANE = createLaneBelow(RULER_LANE, TILE_SIZE + WAVEFORM_HEIGHT);
export const OVERLAY_LANE = createLaneBelow(SEGMENT_LANE, 24);

export interface TimelineLanes {
  /** Null when the lane is empty, and takes no room. */
  overlayLane: Lane | null;
  musicLane: Lane | null;
  totalHeight: number;
}

export function layOutLanes({ overlays, audio }: Edit): TimelineLanes {
  const overlayLane = overlays.length > 0 ? OVERLAY_LANE : null;
  const musicLane =
    audio.musicUri === null ? null : createLaneBelow(overlayLane ?? SEGMENT_LANE, WAVEFORM_HEIGHT);
  const { top: totalHeight } = createLaneBelow(musicLane ?? overlayLane ?? SEGMENT_LANE, 0);
  return { overlayLane, musicLane, totalHeight };
}

/** Returns whether `y` is in `lane` or in the gap below it. */
export function isInLane(lane: Lane | null, y: number): boolean {
  'worklet';
  return lane !== null && lane.top <= y && y < lane.top + lane.height + SPACING.xs;
}
