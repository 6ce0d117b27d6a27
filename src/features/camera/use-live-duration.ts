import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';

import type { CaptureActivity } from './capture-state';

/** The project's output duration with the running recording, advanced on the UI thread. */
export function useLiveDuration(
  storedDurationMs: number,
  activity: CaptureActivity,
): SharedValue<number> {
  const liveDurationMs = useSharedValue(storedDurationMs);
  useEffect(() => {
    if ('cause' in activity) {
      if (activity.cause === 'limit') liveDurationMs.set(MAX_PROJECT_DURATION_MS);
      else cancelAnimation(liveDurationMs);
      return;
    }
    liveDurationMs.set(storedDurationMs);
    if (activity.phase === 'idle') return;
    const { startMs, limitMs } = activity.attempt;
    liveDurationMs.set(
      withTiming(MAX_PROJECT_DURATION_MS, {
        duration: startMs + limitMs - performance.now(),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [activity, liveDurationMs, storedDurationMs]);
  return liveDurationMs;
}
