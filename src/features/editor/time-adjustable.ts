import type { ViewProps } from 'react-native';

import { ADJUST_ACTIONS } from '@/constants/interaction';

interface TimeAdjustableOptions {
  label: string;
  timeMs: number;
  durationMs: number;
  /** Receives the signed step in ms. */
  onAdjust(stepMs: number): void;
}

/** Returns the props with which a screen reader announces and steps a time on the timeline. */
export function getTimeAdjustableProps({
  label,
  timeMs,
  durationMs,
  onAdjust,
}: TimeAdjustableOptions): ViewProps {
  const stepMs = durationMs > 5000 ? 1000 : 100;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': durationMs,
    'aria-valuenow': timeMs,
    'aria-valuetext': `${(timeMs / 1000).toFixed(1)} of ${(durationMs / 1000).toFixed(1)} seconds`,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? stepMs : -stepMs),
  };
}
