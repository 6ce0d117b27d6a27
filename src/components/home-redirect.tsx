import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Pops to Home once its screen has focus. `Redirect` would add a second Home to the stack. */
export function HomeRedirect(): null {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}
