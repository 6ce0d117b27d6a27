import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Palette, RADII, SPACING } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Button } from './button';
import { useTapGuardOnClose } from './screen';
import { TapGuard } from './tap-guard';
import { Touchable, type TouchableProps } from './touchable';

const ENTERING_ANIMATION = FadeIn.duration(150);

interface SheetItemProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  detail?: string;
  color?: keyof Palette;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SheetItem({
  icon: Icon,
  label,
  detail,
  color = 'text',
  children,
  ...touchableProps
}: SheetItemProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      {...touchableProps}
      style={styles.item}>
      <Icon size={22} color={palette[color]} />
      <View style={styles.fill}>
        <AppText color={color}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

interface SheetProps {
  title: string;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A low modal sheet that ends with `closeLabel`, for the `sheet` of a `Screen`. It is not a `Modal`,
 * because iOS presents neither a dialog nor the share sheet while a modal is closing.
 */
export function Sheet({
  title,
  closeLabel = 'Cancel',
  onClose,
  children,
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  useTapGuardOnClose();
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={ENTERING_ANIMATION}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: palette.backdrop, paddingTop: insets.top },
      ]}
      onAccessibilityEscape={onClose}>
      <Pressable accessible={false} tabIndex={-1} style={styles.fill} onPress={onClose} />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.sheet, { backgroundColor: palette.sheet }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
        <AppText role="heading" variant="footnote" color="secondaryText" isBold isCentered>
          {title}
        </AppText>
        <View>{children}</View>
        <Button
          label={closeLabel}
          variant="secondary"
          testID="close-panel-button"
          onPress={onClose}
        />
      </ScrollView>
      <TapGuard />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { gap: SPACING.sm, padding: SPACING.md },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
});
