import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

const DIAMETER = 128;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2 - SPACING.sm;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** A ring around a whole-number percentage, on an opaque disc. `fraction` is from 0 to 1. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Export progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="export-progress"
      style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={DARK_PALETTE.white} strokeOpacity={0.25} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={DARK_PALETTE.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      <AppText variant="title" color="white" isNumeric maxFontSizeMultiplier={1.3}>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.sheet,
  },
});
