import type { ViewProps } from 'react-native';

import { FRAME_DURATION_MS } from './timeline-metrics';

/** An accessibility action. One without a label is a standard action of the platform. */
export interface AccessibleAction {
  name: string;
  label?: string;
  onPerform(): void;
}

interface TimeAdjustableOptions {
  label: string;
  timeMs: number;
  durationMs: number;
  /** Receives the signed step in ms. */
  onAdjust(stepMs: number): void;
  extraActions?: readonly AccessibleAction[];
}

/** Returns the props with which a screen reader announces and steps a time on the timeline. */
export function getTimeAdjustableProps({
  label,
  timeMs,
  durationMs,
  onAdjust,
  extraActions = [],
}: TimeAdjustableOptions): ViewProps {
  const stepMs = durationMs > 5000 ? 1000 : 100;
  const actions: AccessibleAction[] = [
    { name: 'increment', onPerform: () => onAdjust(stepMs) },
    { name: 'decrement', onPerform: () => onAdjust(-stepMs) },
    { name: 'nextFrame', label: 'Next frame', onPerform: () => onAdjust(FRAME_DURATION_MS) },
    {
      name: 'previousFrame',
      label: 'Previous frame',
      onPerform: () => onAdjust(-FRAME_DURATION_MS),
    },
    ...extraActions,
  ];
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: actions.map(({ onPerform, ...action }) => action),
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': durationMs,
    'aria-valuenow': timeMs,
    'aria-valuetext': `${(timeMs / 1000).toFixed(1)} of ${(durationMs / 1000).toFixed(1)} seconds`,
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPerform(),
  };
}
