import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

export interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** An icon above its label. */
export function ToolButton({
  icon: Icon,
  label,
  isActive = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ToolButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[styles.button, style]}>
      <View style={[styles.icon, isActive && styles.activeIcon]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={DARK_PALETTE.text} />
        ) : (
          <Icon size={22} color={DARK_PALETTE.text} />
        )}
      </View>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 54, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  icon: {
    width: MIN_TARGET_SIZE,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 16,
  },
  activeIcon: { backgroundColor: DARK_PALETTE.accentFill },
});
