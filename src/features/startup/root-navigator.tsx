import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/notice-banner';
import { ColorSchemeContext, usePalette } from '@/hooks/use-palette';

const DARK_PATHNAMES = ['/camera', '/editor', '/post'];

/** No route is a native modal, because iOS would present it above the toast. */
export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const pathname = usePathname();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}>
        <Stack.Screen name="index" />
        <Stack.Screen
          name="camera"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="editor" options={{ gestureEnabled: false }} />
      </Stack>
      <ColorSchemeContext value={DARK_PATHNAMES.includes(pathname) ? 'dark' : null}>
        <NoticeBanner />
      </ColorSchemeContext>
    </>
  );
}
