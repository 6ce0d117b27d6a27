import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII } from '@/constants/theme';

interface OptionChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

/** A radio button of the Text Composer. */
export function OptionChip({
  label,
  isSelected,
  style,
  ...touchableProps
}: OptionChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.chip, style, isSelected && styles.selected]}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: DARK_PALETTE.surface,
  },
  selected: { borderColor: DARK_PALETTE.accent },
});
