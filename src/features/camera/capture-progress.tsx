import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { classifySpeed, type Speed } from '@/domain/speeds';
import { getEffectiveMs, sumEffectiveMs } from '@/domain/timeline';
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
        <AppText variant="caption" color="black" isBold allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );
});

interface CaptureProgressBarProps {
  segments: readonly Segment[];
  /** Index of the segment that is retaken, or else `segments.length`. */
  captureIndex: number;
  positionMs: SharedValue<number>;
  speed: Speed;
}

function renderBlock(segment: Segment): ReactElement {
  const fraction = getEffectiveMs(segment) / MAX_PROJECT_DURATION_MS;
  return <SegmentBlock key={segment.id} speed={segment.speed} fraction={fraction} />;
}

/** The stored segments, with a gap at `captureIndex` that the running recording fills. */
export function CaptureProgressBar({
  segments,
  captureIndex,
  positionMs,
  speed,
}: CaptureProgressBarProps): ReactElement {
  const storedDurationMs = sumEffectiveMs(segments);
  const precedingSegments = segments.slice(0, captureIndex);
  const isRetake = captureIndex < segments.length;
  const gapStartMs = sumEffectiveMs(precedingSegments);
  const gapMs = isRetake
    ? getEffectiveMs(segments[captureIndex])
    : MAX_PROJECT_DURATION_MS - gapStartMs;
  const liveStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp((positionMs.get() - gapStartMs) / (gapMs || 1), 0, 1) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Recorded time"
      aria-valuemin={0}
      aria-valuemax={MAX_PROJECT_DURATION_MS}
      aria-valuenow={storedDurationMs}
      aria-valuetext={`${formatSeconds(storedDurationMs)} of ${formatSeconds(MAX_PROJECT_DURATION_MS)}`}
      style={styles.outline}>
      <View style={styles.track}>
        {precedingSegments.map(renderBlock)}
        <View
          style={[
            { width: `${(100 * gapMs) / MAX_PROJECT_DURATION_MS}%` },
            isRetake && styles.retake,
          ]}>
          <Animated.View
            style={[
              styles.liveBlock,
              { backgroundColor: SPEED_COLORS[classifySpeed(speed)] },
              liveStyle,
            ]}
          />
        </View>
        {segments.slice(captureIndex + 1).map(renderBlock)}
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
    height: 13,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.surfacePressed,
  },
  block: { alignItems: 'center', borderRightWidth: 1, borderColor: DARK_PALETTE.black },
  retake: { backgroundColor: DARK_PALETTE.white },
  liveBlock: { flex: 1, transformOrigin: 'left' },
});
