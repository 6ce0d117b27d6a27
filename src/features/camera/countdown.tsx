import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII } from '@/constants/theme';

const CIRCLE_SIZE = 132;

function getRemainingSeconds(endMs: number): number {
  return Math.max(1, Math.round((endMs - performance.now()) / 1000));
}

/** The seconds until monotonic time `endMs`, large enough to read from across a room. */
export function Countdown({ endMs }: { endMs: number }): ReactElement {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(endMs));
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(seconds));
    if (seconds === 1) return;
    const delayMs = endMs - (seconds - 1) * 1000 - performance.now();
    const timeoutId = setTimeout(() => setSeconds(seconds - 1), delayMs);
    return () => clearTimeout(timeoutId);
  }, [endMs, seconds]);

  return (
    <View role="timer" style={styles.circle}>
      <AppText isBold isNumeric allowFontScaling={false} testID="countdown" style={styles.number}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: '28%',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
    pointerEvents: 'none',
  },
  number: { fontSize: 80, lineHeight: 96 },
});
