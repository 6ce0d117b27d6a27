import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Palette, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Palette;
  isBold?: boolean;
  isCentered?: boolean;
  /** Uses tabular numerals, so that changing digits do not shift the text. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
