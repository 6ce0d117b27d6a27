import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import { ADJUST_ACTIONS } from '@/constants/interaction';

/** Each change remixes the preview's sound, so a drag reports no more often than this. */
const CHANGE_INTERVAL_MS = 100;

export interface SliderOptions {
  /** A whole number from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  formatValue?(value: number): string;
  disabled?: boolean;
  /** Called during a drag. */
  onPreview(value: number): void;
  /** Called once, on release. */
  onCommit(value: number): void;
}

export interface SliderValue {
  /** Follows a drag at once. */
  value: number;
  text: string;
  previewValue(value: number): void;
  commitValue(value: number): void;
  /** Returns the props of a view that a screen reader adjusts by `step`. */
  getAdjustableProps(label: string, step: number): ViewProps;
}

export function useSliderValue({
  maxValue,
  formatValue = String,
  disabled = false,
  onPreview,
  onCommit,
  ...options
}: SliderOptions): SliderValue {
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const unreportedValueRef = useRef<number | null>(null);
  const value = pendingValue ?? options.value;
  const text = formatValue(value);

  // The last timer of a drag can outlast the slider.
  useEffect(() => () => void (unreportedValueRef.current = null), []);

  function clampValue(requestedValue: number): number {
    return Math.min(maxValue, Math.max(0, Math.round(requestedValue)));
  }

  function flushPreview(): void {
    if (unreportedValueRef.current !== null) onPreview(unreportedValueRef.current);
    unreportedValueRef.current = null;
  }

  function commitValue(requestedValue: number): void {
    unreportedValueRef.current = null;
    setPendingValue(null);
    onCommit(clampValue(requestedValue));
  }

  return {
    value,
    text,
    commitValue,
    previewValue(requestedValue) {
      if (unreportedValueRef.current === null) setTimeout(flushPreview, CHANGE_INTERVAL_MS);
      unreportedValueRef.current = clampValue(requestedValue);
      setPendingValue(unreportedValueRef.current);
    },
    getAdjustableProps: (label, step) => ({
      accessible: true,
      accessibilityRole: 'adjustable',
      'aria-label': label,
      'aria-disabled': disabled,
      'aria-valuemin': 0,
      'aria-valuemax': maxValue,
      'aria-valuenow': value,
      'aria-valuetext': text,
      accessibilityActions: disabled ? [] : ADJUST_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        commitValue(value + (nativeEvent.actionName === 'increment' ? step : -step)),
    }),
  };
}
