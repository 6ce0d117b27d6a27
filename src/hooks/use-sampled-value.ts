import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns `value` rounded down to `step`, re-rendering only the caller and only when it changes. */
export function useSampledValue(value: SharedValue<number>, step: number): number {
  const [sampledValue, setSampledValue] = useState(0);
  useAnimatedReaction(
    () => Math.floor(value.get() / step) * step,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSampledValue, current);
    },
  );
  return sampledValue;
}
