import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { CaptureActivity } from './capture-state';

/** The output time that is being recorded, from `outputStartMs`. It advances on the UI thread. */
export function useCapturePosition(
  outputStartMs: number,
  activity: CaptureActivity,
): SharedValue<number> {
  const positionMs = useSharedValue(outputStartMs);
  useEffect(() => {
    if ('cause' in activity) {
      if (activity.cause !== 'limit') cancelAnimation(positionMs);
      return;
    }
    positionMs.set(outputStartMs);
    if (activity.phase !== 'recording') return;
    const { contentStartMs, contentEndMs, descriptor } = activity.attempt;
    positionMs.set(
      withTiming(outputStartMs + (contentEndMs - contentStartMs) / descriptor.speed, {
        duration: contentEndMs - performance.now(),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [activity, positionMs, outputStartMs]);
  return positionMs;
}
