import { useMemo } from 'react';
import {
  cancelAnimation,
  clamp,
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Edit, TimeRange } from '@/domain/edit';
import { getDurationMs } from '@/domain/timeline';

import { FRAME_DURATION_MS, TILE_SIZE } from './timeline-metrics';

/** Zoomed out, the video fits on one side of the playhead. Zoomed in, a tile is a frame. */
const MIN_VIDEO_WIDTH = 150;
const MAX_POINTS_PER_MS = TILE_SIZE / FRAME_DURATION_MS;
/** At first, the video, its mean segment and one second are each at least this wide. */
const INITIAL_WIDTHS = { video: 320, segment: 48, second: 16 };
/** The factor of one press on Zoom In. */
export const ZOOM_STEP = 2;
const RELEASE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The part of the video that the timeline shows. It lives on the UI thread; methods are worklets. */
export interface Viewport {
  pointsPerMs: SharedValue<number>;
  /** The time under the fixed playhead line. It is the playhead's, unless it is held. */
  centerMs: DerivedValue<number>;
  heldCenterMs: SharedValue<number>;
  /** The selected range while one of its handles is dragged. */
  draggedRange: SharedValue<TimeRange | null>;
  isPinching: SharedValue<boolean>;
  /** The scroll position in pt during a fling. */
  flingOffset: SharedValue<number>;
  /** Keeps the timeline still while the playhead moves. */
  holdCenter(): void;
  /** Slides the timeline from where it is held to the playhead. */
  releaseCenter(): void;
  stopFling(): void;
  /** Sets `pointsPerMs`, within the limits for a video of `durationMs`. */
  setZoom(pointsPerMs: number, durationMs: number): void;
}

function getInitialZoom(edit: Edit): number {
  const width = Math.max(INITIAL_WIDTHS.video, INITIAL_WIDTHS.segment * edit.segments.length);
  return Math.max(width / getDurationMs(edit), INITIAL_WIDTHS.second / 1000);
}

export function useViewport(edit: Edit, playheadMs: SharedValue<number>): Viewport {
  const pointsPerMs = useSharedValue(getInitialZoom(edit));
  const heldCenterMs = useSharedValue(0);
  const holdWeight = useSharedValue(0);
  const draggedRange = useSharedValue<TimeRange | null>(null);
  const isPinching = useSharedValue(false);
  const flingOffset = useSharedValue(0);
  const centerMs = useDerivedValue(
    () => heldCenterMs.get() * holdWeight.get() + playheadMs.get() * (1 - holdWeight.get()),
  );

  return useMemo<Viewport>(
    () => ({
      pointsPerMs,
      centerMs,
      heldCenterMs,
      draggedRange,
      isPinching,
      flingOffset,
      holdCenter: () => {
        'worklet';
        heldCenterMs.set(centerMs.get());
        holdWeight.set(1);
      },
      releaseCenter: () => {
        'worklet';
        holdWeight.set(withTiming(0, RELEASE_TIMING));
      },
      stopFling: () => {
        'worklet';
        cancelAnimation(flingOffset);
      },
      setZoom: (requested, durationMs) => {
        'worklet';
        pointsPerMs.set(clamp(requested, MIN_VIDEO_WIDTH / durationMs, MAX_POINTS_PER_MS));
      },
    }),
    [centerMs, draggedRange, flingOffset, heldCenterMs, holdWeight, isPinching, pointsPerMs],
  );
}
