import {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';

import type { PreviewPlayback } from '@/features/editor/use-preview-playback';

import { findSnapTarget, roundToFrame } from './range-snapping';
import type { Viewport } from './use-viewport';

/** In pt per second. A slower release stops on the frame that the user chose. */
const MIN_FLING_VELOCITY = 300;
/** A finger that rests sends no events, so the reported velocity can be that of an earlier move. */
const MAX_VELOCITY_AGE_MS = 80;

/** The methods are worklets. */
export interface TimelineScroll {
  isFlinging: SharedValue<boolean>;
  startDrag(): void;
  moveDrag(translationX: number): void;
  endDrag(velocityX: number): void;
}

/** Scrolls the timeline by scrubbing. It comes to rest on a frame, or on one of `cutTimesMs`. */
export function useScroll(
  { pointsPerMs, flingOffset }: Viewport,
  { playheadMs, durationMs, scrubToTime }: PreviewPlayback,
  cutTimesMs: readonly number[],
): TimelineScroll {
  /** The playhead's time when the drag began; null without a drag. */
  const originMs = useSharedValue<number | null>(null);
  const movedAtMs = useSharedValue(0);
  const isFlinging = useSharedValue(false);

  useAnimatedReaction(
    () => flingOffset.get(),
    (offset) => {
      if (isFlinging.get()) scrubToTime(offset / pointsPerMs.get());
    },
  );

  const settleAtTime = (timeMs: number): void => {
    'worklet';
    // Half the handles' distance, so that a time near a cut can be reached without zooming.
    const cutMs = findSnapTarget(cutTimesMs, timeMs, 2 * pointsPerMs.get());
    scrubToTime(Math.min(durationMs, cutMs ?? roundToFrame(timeMs)));
  };

  return {
    isFlinging,
    startDrag: () => {
      'worklet';
      originMs.set(playheadMs.get());
    },
    moveDrag: (translationX) => {
      'worklet';
      const startMs = originMs.get();
      if (startMs === null) return;
      movedAtMs.set(Date.now());
      scrubToTime(clamp(startMs - translationX / pointsPerMs.get(), 0, durationMs));
    },
    endDrag: (velocityX) => {
      'worklet';
      if (originMs.get() === null) return;
      originMs.set(null);
      const isResting =
        Date.now() - movedAtMs.get() > MAX_VELOCITY_AGE_MS ||
        Math.abs(velocityX) < MIN_FLING_VELOCITY;
      if (isResting) return settleAtTime(playheadMs.get());
      const maxOffset = durationMs * pointsPerMs.get();
      flingOffset.set(playheadMs.get() * pointsPerMs.get());
      isFlinging.set(true);
      flingOffset.set(
        withDecay({ velocity: -velocityX, clamp: [0, maxOffset] }, (isFinished) => {
          isFlinging.set(false);
          if (isFinished) settleAtTime(flingOffset.get() / pointsPerMs.get());
        }),
      );
    },
  };
}
