import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

const MAX_PHONE_WIDTH = 500;

/** Centres the app at phone size in a window that is wider than a phone. */
export function PhoneViewport({ children }: { children: ReactNode }): ReactElement {
  const isDesktop = useWindowDimensions().width > MAX_PHONE_WIDTH;
  const palette = usePalette();
  return (
    <View style={[styles.page, { backgroundColor: palette.surface }]}>
      <View style={[styles.app, isDesktop && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  app: { flex: 1, overflow: 'hidden' },
  phone: {
    width: 390,
    maxHeight: 844,
    alignSelf: 'center',
    marginVertical: 12,
    borderRadius: 24,
    boxShadow: '0 12px 48px rgba(0, 0, 0, 0.25)',
  },
});
