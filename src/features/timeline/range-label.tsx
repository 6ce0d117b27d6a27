import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { TimeRange } from '@/domain/edit';

import type { Viewport } from './use-viewport';

export const LABEL_HEIGHT = 16;
const MARGIN = SPACING.xs;
const MIN_WIDTH = 20;
const MAX_WIDTH = 160;

export interface RangeLabelContent extends TimeRange {
  top: number;
  icon: LucideIcon | null;
  text: string | null;
  backgroundColor: string;
}

interface RangeLabelProps extends RangeLabelContent {
  /** True if the range has the handles, and follows their drag. */
  isSelected?: boolean;
  viewport: Viewport;
  timelineWidth: number;
}

/** A label at the start of a range, which stays on screen for as long as the range is. */
export const RangeLabel = memo(function RangeLabel({
  startMs,
  endMs,
  top,
  icon: Icon,
  text,
  backgroundColor,
  isSelected = false,
  viewport: { centerMs, pointsPerMs, draggedRange },
  timelineWidth,
}: RangeLabelProps): ReactElement {
  const extent = useDerivedValue(() => {
    const range = (isSelected && draggedRange.get()) || { startMs, endMs };
    const [left, right] = [range.startMs, range.endMs].map((timeMs) =>
      Math.max(0, timelineWidth / 2 + (timeMs - centerMs.get()) * pointsPerMs.get()),
    );
    return { left, width: clamp(Math.round(right - left) - 2 * MARGIN, 0, MAX_WIDTH) };
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: extent.get().left }],
  }));
  // A separate style, because it needs a layout and seldom changes.
  const sizeStyle = useAnimatedStyle(() => ({
    maxWidth: extent.get().width,
    opacity: extent.get().width < MIN_WIDTH ? 0 : 1,
  }));
  return (
    <Animated.View style={[styles.label, { top, backgroundColor }, positionStyle, sizeStyle]}>
      {Icon && <Icon size={12} color={DARK_PALETTE.text} style={styles.icon} />}
      {text !== null && (
        <AppText
          variant="caption"
          isBold
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.text}>
          {text}
        </AppText>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: MARGIN,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
