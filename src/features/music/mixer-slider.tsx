import Slider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { type SliderOptions, type SliderValue, useSliderValue } from './use-slider-value';

interface MixerSliderProps extends SliderOptions {
  label: string;
  accessibilityLabel: string;
  accessibilityStep?: number;
  /** Returns a second control of the same value, which is shown below the slider. */
  renderDetail?(slider: SliderValue): ReactNode;
}

export function MixerSlider({
  label,
  accessibilityLabel,
  accessibilityStep = 5,
  renderDetail,
  ...options
}: MixerSliderProps): ReactElement {
  const { maxValue, disabled } = options;
  const palette = usePalette();
  const slider = useSliderValue(options);
  return (
    <>
      <View
        {...slider.getAdjustableProps(accessibilityLabel, accessibilityStep)}
        style={[styles.row, disabled && styles.disabled]}>
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <View aria-hidden style={styles.track}>
          <Slider
            value={slider.value}
            maximumValue={maxValue}
            disabled={disabled}
            tapToSeek
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.hairline}
            thumbTintColor={palette.text}
            style={styles.slider}
            onValueChange={slider.previewValue}
            onSlidingComplete={slider.commitValue}
          />
        </View>
        <AppText variant="detail" color="secondaryText" isNumeric style={styles.value}>
          {slider.text}
        </AppText>
      </View>
      {renderDetail?.(slider)}
    </>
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
  value: { minWidth: 48, textAlign: 'right' },
});
