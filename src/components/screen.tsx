import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useReducer,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/theme';
import { ColorSchemeContext, useActiveColorScheme } from '@/hooks/use-palette';

import { TapGuard } from './tap-guard';

const RestartTapGuardContext = createContext<(() => void) | undefined>(undefined);

/** Returns a function that makes the screen ignore touches briefly; undefined outside a screen. */
export function useTapGuardRestart(): (() => void) | undefined {
  return use(RestartTapGuardContext);
}

/** Makes the screen ignore touches briefly after the caller, which covers it, unmounts. */
export function useTapGuardOnClose(): void {
  const restartTapGuard = useTapGuardRestart();
  useLayoutEffect(() => restartTapGuard, [restartTapGuard]);
}

interface ScreenProps {
  isAlwaysDark?: boolean;
  /** Lets content reach the bottom edge; the content then applies the bottom inset itself. */
  extendsToBottom?: boolean;
  /** Drawn over the whole screen, whose content it hides from screen readers. */
  sheet?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: background, safe area and status bar. */
export function Screen({
  isAlwaysDark,
  extendsToBottom,
  sheet,
  children,
}: ScreenProps): ReactElement {
  const activeScheme = useActiveColorScheme();
  const scheme = isAlwaysDark ? 'dark' : activeScheme;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [tapGuardKey, restartTapGuard] = useReducer((key: number) => key + 1, 0);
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
        <RestartTapGuardContext value={restartTapGuard}>
          <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.fill}>
            {children}
          </View>
          {sheet}
        </RestartTapGuardContext>
        {isFocused && <TapGuard key={tapGuardKey} />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
