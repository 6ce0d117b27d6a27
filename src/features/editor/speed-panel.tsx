import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LabeledSwitch } from '@/components/labeled-switch';
import { Touchable } from '@/components/touchable';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { RECORDING_SPEEDS, type Speed, SPEED_FACTORS, SPEEDS } from '@/domain/speeds';
import { useServices } from '@/services/services';

import { type SegmentTarget, useSegmentChanges } from './use-segment-changes';

const SLOW_SPEEDS = SPEEDS.filter((speed) => speed < 1);
const OTHER_SPEEDS = SPEEDS.filter((speed) => speed >= 1);

/** The slow speeds share their row with Smooth, which applies only to them. */
export function SpeedPanel({
  onSelect,
  ...target
}: SegmentTarget & { onSelect(speed: Speed): void }): ReactElement {
  const { segment } = target;
  const { haptics } = useServices();
  const { commitChanges } = useSegmentChanges(target);

  function renderOption(speed: Speed): ReactElement {
    const isSelected = speed === segment.speed;
    return (
      <Touchable
        key={speed}
        role="radio"
        aria-label={formatSpeed(speed)}
        aria-checked={isSelected}
        testID={`clip-speed-${RECORDING_SPEEDS.find((name) => SPEED_FACTORS[name] === speed) ?? speed}`}
        style={styles.option}
        onPress={() => {
          if (isSelected) return;
          haptics.playPattern('selection');
          onSelect(speed);
        }}>
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <AppText
            variant="footnote"
            color={isSelected ? 'black' : 'white'}
            isBold
            isNumeric
            maxFontSizeMultiplier={1.2}>
            {formatSpeed(speed)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label="Clip speed">
        <View style={styles.row}>{SLOW_SPEEDS.map(renderOption)}</View>
        <View style={styles.row}>{OTHER_SPEEDS.map(renderOption)}</View>
      </View>
      <View style={styles.smooth}>
        <LabeledSwitch
          label="Smooth"
          testID="clip-smooth-switch"
          isOn={segment.interpolation}
          disabled={segment.speed >= 1}
          onChange={(interpolation) => commitChanges({ interpolation })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.md - 3 },
  row: { flexDirection: 'row' },
  option: {
    width: `${100 / OTHER_SPEEDS.length}%`,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 3,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.surface,
  },
  selectedChip: { backgroundColor: DARK_PALETTE.white },
  smooth: { position: 'absolute', right: 3 },
});
