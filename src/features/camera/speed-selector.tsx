import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { formatSpeed, SPEED_NAMES } from '@/constants/speeds';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { classifySpeed, RECORDING_SPEEDS, type Speed, SPEED_FACTORS } from '@/domain/speeds';
import { useServices } from '@/services/services';

const MAX_FONT_SCALE = 1.25;

interface SpeedSelectorProps {
  /** Another factor, as in a retake, is shown on the chip that is on its side of 1. */
  selectedSpeed: Speed;
  onSelect(speed: Speed): void;
}

export function SpeedSelector({ selectedSpeed, onSelect }: SpeedSelectorProps): ReactElement {
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label="Recording speed" style={styles.group}>
      <View style={styles.track} />
      {RECORDING_SPEEDS.map((speed) => {
        const isSelected = speed === classifySpeed(selectedSpeed);
        const factor = formatSpeed(isSelected ? selectedSpeed : speed);
        const color = isSelected ? 'black' : 'white';
        return (
          <Touchable
            key={speed}
            role="radio"
            aria-label={`${SPEED_NAMES[speed]}, ${factor}`}
            aria-checked={isSelected}
            testID={`speed-${speed}`}
            style={styles.target}
            onPress={() => {
              if (SPEED_FACTORS[speed] === selectedSpeed) return;
              haptics.playPattern('selection');
              onSelect(SPEED_FACTORS[speed]);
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
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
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
