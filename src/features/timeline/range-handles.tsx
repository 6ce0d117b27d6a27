import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { DARK_PALETTE, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { TimeRange } from '@/domain/edit';

import type { EditableRange } from './editable-range';
import { moveRangeEdge, type RangeEdge, roundToFrame } from './range-snapping';
import { getTimeAdjustableProps } from './time-adjustable';
import { type Lane, LANE_RADIUS } from './timeline-metrics';
import type { Viewport } from './use-viewport';

const BORDER_WIDTH = 2;
const GRIP_WIDTH = 16;
/** How far a handle's touch target reaches into its range, where a drag otherwise scrolls. */
const MAX_TARGET_OVERLAP = 8;
const TEST_IDS = {
  segment: { startMs: 'clip-start-handle', endMs: 'clip-end-handle' },
  overlay: { startMs: 'range-start-handle', endMs: 'range-end-handle' },
};

/** Returns the vertical extent of the touch targets of the handles in `lane`. */
export function getHandleLane(lane: Lane): Lane {
  'worklet';
  if (lane.height >= MIN_TARGET_SIZE) return lane;
  return { top: lane.top + lane.height + SPACING.xs - MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };
}

/** Returns the left side of a handle's touch target, in pt from the playhead line. */
export function getHandleX(
  range: TimeRange,
  edge: RangeEdge,
  centerMs: number,
  pointsPerMs: number,
): number {
  'worklet';
  const edgeX = (range[edge] - centerMs) * pointsPerMs;
  const overlap = Math.min(MAX_TARGET_OVERLAP, ((range.endMs - range.startMs) * pointsPerMs) / 4);
  return edge === 'startMs' ? edgeX + overlap - MIN_TARGET_SIZE : edgeX - overlap;
}

interface RangeHandlesProps {
  editable: EditableRange;
  viewport: Viewport;
  timelineWidth: number;
}

interface RangeHandleProps extends RangeHandlesProps {
  edge: RangeEdge;
  liveRange: DerivedValue<TimeRange>;
}

/** A grip and its target. The timeline takes the touches, so that a pinch can start on it. */
function RangeHandle({
  edge,
  liveRange,
  editable,
  viewport: { centerMs, pointsPerMs },
}: RangeHandleProps): ReactElement {
  const { kind, name, lane, range, bounds, originMs } = editable;
  const isStart = edge === 'startMs';
  const gripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (liveRange.get()[edge] - centerMs.get()) * pointsPerMs.get() }],
  }));
  const targetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getHandleX(liveRange.get(), edge, centerMs.get(), pointsPerMs.get()) },
    ],
  }));
  const adjustableProps = getTimeAdjustableProps({
    label: `${isStart ? 'Start' : 'End'} of ${name}`,
    timeMs: range[edge] - bounds.startMs,
    durationMs: bounds.endMs - bounds.startMs,
    onAdjust: (stepMs) => {
      const timeMs = originMs + roundToFrame(range[edge] + stepMs - originMs);
      editable.commitRange(edge, moveRangeEdge(range, edge, timeMs, editable));
    },
  });
  return (
    <>
      <Animated.View
        style={[styles.grip, isStart ? styles.startGrip : styles.endGrip, lane, gripStyle]}>
        <View style={styles.gripMark} />
      </Animated.View>
      <Animated.View
        testID={TEST_IDS[kind][edge]}
        {...adjustableProps}
        style={[styles.target, getHandleLane(lane), targetStyle]}
      />
    </>
  );
}

/** A frame around the selected range, with a handle at each end. */
export function RangeHandles(props: RangeHandlesProps): ReactElement {
  const { timelineWidth } = props;
  const { kind, lane, range } = props.editable;
  const { centerMs, pointsPerMs, draggedRange } = props.viewport;
  const liveRange = useDerivedValue(() => draggedRange.get() ?? range);
  // The frame has the timeline's width, and is scaled to the visible part of the range.
  const frameStyle = useAnimatedStyle(() => {
    const [left, right] = [liveRange.get().startMs, liveRange.get().endMs].map((timeMs) =>
      clamp((timeMs - centerMs.get()) * pointsPerMs.get(), -timelineWidth, timelineWidth),
    );
    const scaleX = (right - left + 1) / timelineWidth;
    return { transform: [{ translateX: (left + right) / 2 }, { scaleX }] };
  });
  return (
    <>
      <Animated.View
        style={[styles.frame, kind === 'overlay' && styles.filledFrame, lane, frameStyle]}
      />
      <RangeHandle edge="startMs" liveRange={liveRange} {...props} />
      <RangeHandle edge="endMs" liveRange={liveRange} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: '100%',
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: DARK_PALETTE.accent,
    pointerEvents: 'none',
  },
  filledFrame: { backgroundColor: DARK_PALETTE.surface },
  grip: {
    position: 'absolute',
    left: '50%',
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.accent,
    pointerEvents: 'none',
  },
  startGrip: {
    marginLeft: 1 - GRIP_WIDTH,
    borderTopLeftRadius: LANE_RADIUS,
    borderBottomLeftRadius: LANE_RADIUS,
  },
  endGrip: {
    marginLeft: -1,
    borderTopRightRadius: LANE_RADIUS,
    borderBottomRightRadius: LANE_RADIUS,
  },
  gripMark: { width: 2, height: '40%', borderRadius: 1, backgroundColor: DARK_PALETTE.white },
  target: { position: 'absolute', left: '50%', width: MIN_TARGET_SIZE },
});
