import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

interface ControlCaptionProps extends TextProps {
  isHighlighted?: boolean;
}

/** A control's small label, on a pill that keeps it legible over any video. */
export function ControlCaption({
  isHighlighted,
  style,
  ...textProps
}: ControlCaptionProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={isHighlighted ? 'black' : 'white'}
      isBold
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      {...textProps}
      style={[styles.caption, isHighlighted && styles.highlighted, style]}
    />
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: SPACING.xs + 1,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  highlighted: { backgroundColor: DARK_PALETTE.white },
});
