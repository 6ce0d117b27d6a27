import {
  DarkTheme,
  DefaultTheme,
  Stack,
  type Theme,
  ThemeProvider,
  usePathname,
} from 'expo-router';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/notice-banner';
import { type ColorScheme, PALETTES } from '@/constants/theme';
import { HOME_NOTICE_BOTTOM } from '@/features/home/home-screen';
import { ColorSchemeContext, useActiveColorScheme } from '@/hooks/use-palette';

const DARK_PATHNAMES = ['/camera', '/editor', '/import', '/post'];

/** The native stack draws `background` behind each screen, and between two in a transition. */
const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
};

/** No route is a native modal, because iOS would present it above the toast. */
export function RootNavigator(): ReactElement {
  const scheme = useActiveColorScheme();
  const pathname = usePathname();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen
          name="camera"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="editor" options={{ gestureEnabled: false }} />
      </Stack>
      <ColorSchemeContext value={DARK_PATHNAMES.includes(pathname) ? 'dark' : null}>
        <NoticeBanner bottom={pathname === '/' ? HOME_NOTICE_BOTTOM : undefined} />
      </ColorSchemeContext>
    </ThemeProvider>
  );
}
