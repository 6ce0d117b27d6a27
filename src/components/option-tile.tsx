import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

export const OPTION_TILE_WIDTH = 66;

interface OptionTileProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  /** The picture. */
  children: ReactNode;
}

/** A 9:16 picture above its label. */
export function OptionTile({
  label,
  isSelected = false,
  children,
  ...touchableProps
}: OptionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.tile}>
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View style={styles.picture}>{children}</View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'secondaryText'}
        isBold={isSelected}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: OPTION_TILE_WIDTH, alignItems: 'center', gap: SPACING.xs },
  outline: {
    padding: SPACING.xxs,
    borderWidth: 1.5,
    borderRadius: RADII.thumbnail + 3.5,
    borderColor: 'transparent',
  },
  selectedOutline: { borderColor: DARK_PALETTE.accent },
  picture: {
    width: 54,
    height: 96,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: DARK_PALETTE.hairline,
    pointerEvents: 'none',
  },
});
