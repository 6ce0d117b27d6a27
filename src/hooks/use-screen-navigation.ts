import { useNavigation, useRouter } from 'expo-router';
import { useMemo } from 'react';

type RouteParams = Record<string, string>;

export interface ScreenNavigation {
  openScreen(pathname: string, params?: RouteParams): void;
  /** Pops to the screen if it is in the stack, and otherwise replaces the current screen. */
  continueToScreen(pathname: string, params?: RouteParams): void;
  /** Goes back, or to Home when there is no history. */
  closeScreen(): void;
}

/** Navigation that only the focused screen can trigger, so a repeated tap navigates once. */
export function useScreenNavigation(): ScreenNavigation {
  const router = useRouter();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openScreen(pathname, params) {
        if (navigation.isFocused()) router.navigate({ pathname, params });
      },
      continueToScreen(pathname, params) {
        if (navigation.isFocused()) router.dismissTo({ pathname, params });
      },
      closeScreen() {
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace('/');
      },
    }),
    [navigation, router],
  );
}
