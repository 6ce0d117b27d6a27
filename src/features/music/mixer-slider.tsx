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
  /** Called during a drag. */
  onPreview(value: number): void;
  /** Called once, on release. */
  onCommit(value: number): void;
}

export function MixerSlider({
  label,
  accessibilityLabel,
  value,
  maxValue,
  formatValue = String,
  disabled = false,
  onPreview,
  onCommit,
}: MixerSliderProps): ReactElement {
  const palette = usePalette();
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const latestValueRef = useRef<number | null>(null);
  const displayedValue = pendingValue ?? value;

  function clampValue(sliderValue: number): number {
    return Math.min(maxValue, Math.max(0, Math.round(sliderValue)));
  }

  function flushPreview(): void {
    if (latestValueRef.current !== null) onPreview(latestValueRef.current);
    latestValueRef.current = null;
  }

  function schedulePreview(sliderValue: number): void {
    if (latestValueRef.current === null) setTimeout(flushPreview, CHANGE_INTERVAL_MS);
    latestValueRef.current = clampValue(sliderValue);
    setPendingValue(latestValueRef.current);
  }

  function commitValue(sliderValue: number): void {
    latestValueRef.current = null;
    setPendingValue(null);
    onCommit(clampValue(sliderValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={displayedValue}
      aria-valuetext={formatValue(displayedValue)}
      accessibilityActions={disabled ? [] : ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        commitValue(
          displayedValue + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
        )
      }
      style={[styles.row, disabled && styles.disabled]}>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.track}>
        <Slider
          value={displayedValue}
          maximumValue={maxValue}
          disabled={disabled}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.hairline}
          thumbTintColor={palette.text}
          style={styles.slider}
          onValueChange={schedulePreview}
          onSlidingComplete={commitValue}
        />
      </View>
      <AppText variant="detail" color="secondaryText" isNumeric style={styles.value}>
        {formatValue(displayedValue)}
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
