import { useEffect } from 'react';
import {
  clamp,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const EDGE_WIDTH = 56;
/** In pt per ms, at the very edge of the timeline. */
const MAX_SPEED = 0.8;
/** Outlasts any drag. */
const CLOCK_TIMING = {
  duration: 3_600_000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Where a drag began and where it is, in pt from the playhead line. */
export interface DragPosition {
  originX: number;
  x: number;
}

/**
 * Calls the worklet `scrollBy` on each frame for which `drag` has moved into an edge of the
 * timeline, with the signed distance in pt.
 */
export function useEdgeScroll<Drag extends DragPosition>(
  isActive: boolean,
  drag: SharedValue<Drag | null>,
  timelineWidth: number,
  scrollBy: (distance: number) => void,
): void {
  const clockMs = useSharedValue(0);
  useEffect(() => {
    clockMs.set(isActive ? withTiming(CLOCK_TIMING.duration, CLOCK_TIMING) : 0);
  }, [clockMs, isActive]);

  useAnimatedReaction(
    () => clockMs.get(),
    (timeMs, previousMs) => {
      const position = drag.get();
      if (!position) return;
      const direction = Math.sign(position.x);
      const depth = Math.min(
        Math.abs(position.x) - (timelineWidth / 2 - EDGE_WIDTH),
        2 * direction * (position.x - position.originX),
      );
      const distance =
        MAX_SPEED * clamp(depth / EDGE_WIDTH, 0, 1) ** 2 * (timeMs - (previousMs ?? 0));
      if (distance > 0) scrollBy(direction * distance);
    },
  );
}
