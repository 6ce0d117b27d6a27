import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title: string;
  onBack(): void;
  /** Controls that precede `children`. With them, the title moves beside Back. */
  toolbar?: ReactNode;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  toolbar,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={!toolbar && styles.leading}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} testID="back-button" />
      </View>
      <AppText role="heading" isBold numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>
        {toolbar}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  title: { maxWidth: '70%' },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
