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

import type { CaptureActivity } from './capture-machine';

/** The project's output duration with the running recording, advanced on the UI thread. */
export function useLiveDuration(
  storedDurationMs: number,
  activity: CaptureActivity,
): SharedValue<number> {
  const liveDurationMs = useSharedValue(storedDurationMs);
  useEffect(() => {
    if (activity.phase === 'idle') return liveDurationMs.set(storedDurationMs);
    const remainingMs = activity.attempt.startMs + activity.attempt.limitMs - performance.now();
    if (remainingMs <= 0) return liveDurationMs.set(MAX_PROJECT_DURATION_MS);
    if (activity.phase !== 'recording') return cancelAnimation(liveDurationMs);
    liveDurationMs.set(
      withTiming(MAX_PROJECT_DURATION_MS, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [activity, liveDurationMs, storedDurationMs]);
  return liveDurationMs;
}
