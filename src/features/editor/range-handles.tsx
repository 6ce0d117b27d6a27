import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { DARK_PALETTE, MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import type { Overlay, TimeRange } from '@/domain/edit';
import { describeOverlay } from '@/features/overlays/describe-overlay';

import { moveRangeEdge, type RangeEdge, snapRangeTime } from './overlay-range';
import { getTimeAdjustableProps } from './time-adjustable';
import { TIMELINE_HEIGHT, TRACK_HEIGHT, TRACK_INSET } from './timeline-layout';
import type { OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

const BORDER_WIDTH = 2;
const EDGES: readonly RangeEdge[] = ['startMs', 'endMs'];

interface RangeHandlesProps {
  overlay: Overlay;
  pointsPerMs: number;
  editing: OverlayEditing;
  playback: PreviewPlayback;
}

/** The touch target of one end of the range. The preview follows it. */
function RangeHandle({
  edge,
  range,
  overlay,
  pointsPerMs,
  editing: { beginGesture, updateGesture, endGesture, commitChanges },
  playback: { durationMs, scrubToTime },
}: RangeHandlesProps & { edge: RangeEdge; range: DerivedValue<TimeRange> }): ReactElement {
  const touchOriginX = useSharedValue(0);
  const isStart = edge === 'startMs';

  const moveEdge = (initial: TimeRange, deltaMs: number): TimeRange => {
    'worklet';
    const timeMs = snapRangeTime(initial[edge] + deltaMs, pointsPerMs);
    const moved = moveRangeEdge(initial, edge, timeMs, durationMs);
    scrubToTime(isStart ? moved.startMs : moved.endMs - 1);
    return moved;
  };

  const pan = Gesture.Pan()
    .withTestId(`range-${edge}-pan`)
    .minDistance(1)
    .onBegin(({ absoluteX }) => {
      touchOriginX.set(absoluteX);
      beginGesture(edge, overlay.id);
    })
    .onUpdate(({ absoluteX }) =>
      updateGesture(edge, (initial) =>
        moveEdge(initial, (absoluteX - touchOriginX.get()) / pointsPerMs),
      ),
    )
    .onFinalize(() => endGesture(edge));

  const targetStyle = useAnimatedStyle(() => {
    const { startMs, endMs } = range.get();
    // The targets of a short range move outward, so that they never overlap.
    const innerWidth = Math.min(
      MIN_TARGET_SIZE - TRACK_INSET,
      ((endMs - startMs) * pointsPerMs) / 2,
    );
    const left = isStart
      ? startMs * pointsPerMs + innerWidth - MIN_TARGET_SIZE
      : endMs * pointsPerMs - innerWidth;
    return { transform: [{ translateX: left }] };
  });

  const adjustableProps = getTimeAdjustableProps({
    label: `${isStart ? 'Start' : 'End'} of ${describeOverlay(overlay)}`,
    timeMs: overlay[edge],
    durationMs,
    onAdjust: (stepMs) => commitChanges(overlay.id, moveEdge(overlay, stepMs)),
  });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID={isStart ? 'range-start-handle' : 'range-end-handle'}
        {...adjustableProps}
        style={[styles.target, targetStyle]}
      />
    </GestureDetector>
  );
}

/** The time range of the selected overlay, as a frame over the timeline with a handle at each end. */
export function RangeHandles(props: RangeHandlesProps): ReactElement {
  const { overlay, pointsPerMs } = props;
  const { liveOverlays } = props.editing;
  const { durationMs } = props.playback;
  const range = useDerivedValue<TimeRange>(() => liveOverlays.get()[overlay.id] ?? overlay);
  const leadingStyle = useAnimatedStyle(() => ({ width: range.get().startMs * pointsPerMs }));
  const trailingStyle = useAnimatedStyle(() => ({
    width: (durationMs - range.get().endMs) * pointsPerMs,
  }));
  const frameStyle = useAnimatedStyle(() => ({
    left: range.get().startMs * pointsPerMs,
    width: (range.get().endMs - range.get().startMs) * pointsPerMs + 2 * TRACK_INSET,
  }));
  return (
    <>
      <Animated.View style={[styles.shade, { left: TRACK_INSET }, leadingStyle]} />
      <Animated.View style={[styles.shade, { right: TRACK_INSET }, trailingStyle]} />
      <Animated.View style={[styles.frame, frameStyle]}>
        {EDGES.map((edge) => (
          <View key={edge} style={styles.grip}>
            <View style={styles.gripMark} />
          </View>
        ))}
      </Animated.View>
      {EDGES.map((edge) => (
        <RangeHandle key={edge} edge={edge} range={range} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: DARK_PALETTE.backdrop,
    pointerEvents: 'none',
  },
  frame: {
    position: 'absolute',
    height: TRACK_HEIGHT + 2 * BORDER_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.thumbnail,
    borderColor: DARK_PALETTE.accent,
    pointerEvents: 'none',
  },
  grip: {
    width: TRACK_INSET - BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.accent,
  },
  gripMark: { width: 2, height: 14, borderRadius: 1, backgroundColor: DARK_PALETTE.white },
  target: {
    position: 'absolute',
    left: TRACK_INSET,
    width: MIN_TARGET_SIZE,
    height: TIMELINE_HEIGHT,
  },
});
