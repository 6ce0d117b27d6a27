import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpeed, SPEED_NAMES } from '@/constants/speeds';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import {
  classifySpeed,
  RECORDING_SPEEDS,
  type RecordingSpeed,
  resolveSpeed,
  type Speed,
} from '@/domain/speeds';
import { useServices } from '@/services/services';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const MAX_FONT_SCALE = 1.25;

interface SpeedSelectorProps {
  label: string;
  /** Another factor, as in a retake, is shown on the chip that is on its side of 1. */
  selectedSpeed: RecordingSpeed | Speed;
  onSelect(speed: RecordingSpeed): void;
  disabled?: boolean;
  trackColor?: string;
  /** Each chip's `testID` is this prefix, a hyphen and its speed. */
  testIdPrefix?: string;
}

export function SpeedSelector({
  label,
  selectedSpeed,
  onSelect,
  disabled,
  trackColor = DARK_PALETTE.backdrop,
  testIdPrefix = 'speed',
}: SpeedSelectorProps): ReactElement {
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: trackColor }]} />
      {RECORDING_SPEEDS.map((speed) => {
        const isSelected = speed === classifySpeed(resolveSpeed(selectedSpeed));
        const factor = formatSpeed(isSelected ? selectedSpeed : speed);
        const color = isSelected ? 'black' : 'white';
        return (
          <Touchable
            key={speed}
            role="radio"
            aria-label={`${SPEED_NAMES[speed]}, ${factor}`}
            aria-checked={isSelected}
            disabled={disabled}
            testID={`${testIdPrefix}-${speed}`}
            style={styles.target}
            onPress={() => {
              if (resolveSpeed(speed) === resolveSpeed(selectedSpeed)) return;
              haptics.playPattern('selection');
              onSelect(speed);
            }}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="footnote"
                color={color}
                isBold
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {SPEED_NAMES[speed]}
              </AppText>
              <AppText
                variant="caption"
                color={color}
                isNumeric
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {factor}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignSelf: 'center', paddingHorizontal: SPACING.xs },
  track: { ...StyleSheet.absoluteFill, marginVertical: SPACING.xs, borderRadius: RADII.pill },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    gap: 3,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 14,
  },
  selectedChip: { backgroundColor: DARK_PALETTE.white },
});
