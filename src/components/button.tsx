import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary';
  /** A 44 pt pill, for headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isPrimary = variant === 'primary';
  const contentColor = isPrimary ? 'white' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        isPrimary
          ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
          : { backgroundColor: palette.surface, borderColor: palette.hairline },
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={palette[contentColor]} />}
      {!isBusy && Icon && <Icon size={18} color={palette[contentColor]} />}
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        color={contentColor}
        isBold
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
