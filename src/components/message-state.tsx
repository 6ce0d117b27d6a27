import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

interface MessageStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, permission or error state, centred in the available space. */
export function MessageState({
  icon: Icon,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <Icon size={48} color={palette.secondaryText} strokeWidth={1.5} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
