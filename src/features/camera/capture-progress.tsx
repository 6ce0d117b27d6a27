import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import type { Segment, Speed } from '@/domain/records';
import { getRemainingOutputMs, sumEffectiveMs } from '@/domain/timeline';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatTimecode } from '@/utils/format';

interface CaptureProgressBarProps {
  segments: readonly Segment[];
  liveDurationMs: SharedValue<number>;
  speed: Speed;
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
      style={styles.track}>
      {segments.map(({ id, effectiveMs, speed: segmentSpeed }) => (
        <View key={id} style={{ flex: effectiveMs, backgroundColor: SPEED_COLORS[segmentSpeed] }}>
          <View style={styles.divider} />
        </View>
      ))}
      <Animated.View
        style={[
          styles.liveBlock,
          { flex: remainingMs, backgroundColor: SPEED_COLORS[speed] },
          liveStyle,
        ]}
      />
    </View>
  );
}

export function CaptureTimer({
  liveDurationMs,
}: {
  liveDurationMs: SharedValue<number>;
}): ReactElement {
  const durationMs = useSampledValue(liveDurationMs, 100);
  return (
    <View role="timer" style={styles.timer}>
      <AppText variant="detail" isBold isNumeric testID="capture-timer">
        {formatTimecode(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.videoControl,
  },
  divider: {
    position: 'absolute',
    right: 0,
    width: 1.5,
    height: '100%',
    backgroundColor: DARK_PALETTE.white,
  },
  liveBlock: { transformOrigin: 'left' },
  timer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
