import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/theme';
import { ColorSchemeContext, useActiveColorScheme } from '@/hooks/use-palette';

import { TapGuard } from './tap-guard';

interface ScreenProps {
  isAlwaysDark?: boolean;
  /** Lets content reach the bottom edge; the content then applies the bottom inset itself. */
  extendsToBottom?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, safe area and status bar. */
export function Screen({ isAlwaysDark, extendsToBottom, children }: ScreenProps): ReactElement {
  const activeScheme = useActiveColorScheme();
  const scheme = isAlwaysDark ? 'dark' : activeScheme;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value={scheme}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View
        role="main"
        style={[
          styles.fill,
          {
            backgroundColor: PALETTES[scheme].background,
            paddingTop: insets.top,
            paddingBottom: extendsToBottom ? 0 : insets.bottom,
          },
        ]}>
        <View style={styles.fill}>{children}</View>
        {isFocused && <TapGuard />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
