import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap does not press
 * a control that the first tap revealed.
 */
export function TapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isActive) return null;
  return <View testID="tap-guard" collapsable={false} style={styles.guard} />;
}

const styles = StyleSheet.create({
  // Android's gesture handlers look through a view without a background, and `transparent` sets none.
  guard: { ...StyleSheet.absoluteFill, backgroundColor: '#FFFFFF00' },
});
