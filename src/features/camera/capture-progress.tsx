import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { classifySpeed, type RecordingSpeed, type Speed } from '@/domain/speeds';
import { getEffectiveMs, getRemainingOutputMs, sumEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

/** Fraction of the bar that one character of a label needs on the narrowest screen. */
const CHARACTER_WIDTH_FRACTION = 0.025;

interface SegmentBlockProps {
  speed: Speed;
  /** Fraction of the bar, from 0 to 1. */
  fraction: number;
}

const SegmentBlock = memo(function SegmentBlock({
  speed,
  fraction,
}: SegmentBlockProps): ReactElement {
  const label = formatSpeed(speed);
  return (
    <View
      testID="progress-block"
      style={[
        styles.block,
        { width: `${100 * fraction}%`, backgroundColor: SPEED_COLORS[classifySpeed(speed)] },
      ]}>
      {fraction >= label.length * CHARACTER_WIDTH_FRACTION && (
        <AppText color="black" isBold allowFontScaling={false} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
});

interface CaptureProgressBarProps {
  segments: readonly Segment[];
  liveDurationMs: SharedValue<number>;
  speed: RecordingSpeed;
}

export function CaptureProgressBar({
  segments,
  liveDurationMs,
  speed,
}: CaptureProgressBarProps): ReactElement {
  const storedDurationMs = sumEffectiveMs(segments);
  const remainingMs = getRemainingOutputMs(storedDurationMs);
  const liveStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: Math.max(0, liveDurationMs.get() - storedDurationMs) / (remainingMs || 1) },
    ],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Recorded time"
      aria-valuemin={0}
      aria-valuemax={MAX_PROJECT_DURATION_MS}
      aria-valuenow={MAX_PROJECT_DURATION_MS - remainingMs}
      aria-valuetext={`${formatSeconds(storedDurationMs)} of ${formatSeconds(MAX_PROJECT_DURATION_MS)}`}
      style={styles.outline}>
      <View style={styles.track}>
        {segments.map((segment) => (
          <SegmentBlock
            key={segment.id}
            speed={segment.speed}
            fraction={getEffectiveMs(segment) / (storedDurationMs + remainingMs)}
          />
        ))}
        <Animated.View
          style={[styles.liveBlock, { backgroundColor: SPEED_COLORS[speed] }, liveStyle]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The dark outline separates the blocks from footage of their own colour.
  outline: {
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  track: {
    height: 12,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.surfacePressed,
  },
  block: { alignItems: 'center', borderRightWidth: 1, borderColor: DARK_PALETTE.black },
  label: { fontSize: 10, lineHeight: 12 },
  liveBlock: { flex: 1, transformOrigin: 'left' },
});
