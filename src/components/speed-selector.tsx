import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpeed, SPEED_NAMES } from '@/constants/speeds';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { RECORDING_SPEEDS, type RecordingSpeed } from '@/domain/speeds';
import { useServices } from '@/services/services';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SpeedSelectorProps {
  label: string;
  selectedSpeed: RecordingSpeed;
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
        const isSelected = speed === selectedSpeed;
        return (
          <Touchable
            key={speed}
            role="radio"
            aria-label={`${SPEED_NAMES[speed]}, ${formatSpeed(speed)}`}
            aria-checked={isSelected}
            disabled={disabled}
            testID={`${testIdPrefix}-${speed}`}
            style={styles.target}
            onPress={() => {
              if (isSelected) return;
              haptics.playPattern('selection');
              onSelect(speed);
            }}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="footnote" color={isSelected ? 'black' : 'white'} isBold isNumeric>
                {formatSpeed(speed)}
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
    minWidth: 48,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 14,
  },
  selectedChip: { backgroundColor: DARK_PALETTE.white },
});
