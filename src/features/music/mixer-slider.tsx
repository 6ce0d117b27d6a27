import Slider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ADJUST_ACTIONS } from '@/constants/interaction';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Each change remixes the preview's sound, so a drag reports no more often than this. */
const CHANGE_INTERVAL_MS = 100;
const ACCESSIBILITY_STEP = 5;

interface MixerSliderProps {
  label: string;
  accessibilityLabel: string;
  /** A whole number from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  formatValue?(value: number): string;
  disabled?: boolean;
  onChange(value: number): void;
}

export function MixerSlider({
  label,
  accessibilityLabel,
  value,
  maxValue,
  formatValue = String,
  disabled = false,
  onChange,
}: MixerSliderProps): ReactElement {
  const palette = usePalette();
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const latestValueRef = useRef<number | null>(null);
  const shownValue = pendingValue ?? value;

  function flushValue(): void {
    if (latestValueRef.current !== null) onChange(latestValueRef.current);
    latestValueRef.current = null;
    setPendingValue(null);
  }

  function scheduleValue(sliderValue: number): void {
    if (latestValueRef.current === null) setTimeout(flushValue, CHANGE_INTERVAL_MS);
    latestValueRef.current = Math.min(maxValue, Math.max(0, Math.round(sliderValue)));
    setPendingValue(latestValueRef.current);
  }

  function commitValue(sliderValue: number): void {
    scheduleValue(sliderValue);
    flushValue();
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={shownValue}
      aria-valuetext={formatValue(shownValue)}
      accessibilityActions={disabled ? [] : ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        commitValue(
          shownValue + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
        )
      }
      style={[styles.row, disabled && styles.disabled]}>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.track}>
        <Slider
          value={shownValue}
          maximumValue={maxValue}
          disabled={disabled}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.hairline}
          thumbTintColor={palette.text}
          style={styles.slider}
          onValueChange={scheduleValue}
          onSlidingComplete={commitValue}
        />
      </View>
      <AppText variant="detail" color="secondaryText" isNumeric style={styles.value}>
        {formatValue(shownValue)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { minWidth: 48 },
  track: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
  value: { minWidth: 40, textAlign: 'right' },
});
