import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { TrimRange } from '@/domain/edit';
import { formatMinutesSeconds } from '@/utils/format';

import { Filmstrip } from './filmstrip';
import { getTrimAdjustableProps } from './trim-adjustable';
import type { TrimControlProps } from './trim-bar';
import { createStripGestures, useTrimDrag } from './use-trim-drag';

export const OVERVIEW_HEIGHT = MIN_TARGET_SIZE;
const STRIP_HEIGHT = 16;
const MARKER_BORDER_WIDTH = 2;
const MIN_MARKER_WIDTH = 8;

/** A thin strip of the whole source, with the range marked. A drag or a tap moves the range. */
export function SourceOverview({
  segment,
  segmentLabel,
  selection: { actions },
  width,
}: TrimControlProps): ReactElement {
  const { trimStartMs, trimEndMs, sourceDurationMs } = segment;
  const { originRange, startDrag, moveDrag, endDrag } = useTrimDrag(segment, actions);
  const range = useSharedValue<TrimRange>({ trimStartMs, trimEndMs });
  const originX = useSharedValue(0);
  useEffect(() => {
    if (!originRange) range.set({ trimStartMs, trimEndMs });
  }, [originRange, range, trimStartMs, trimEndMs]);

  const msPerPoint = sourceDurationMs / width;
  const markerCenterX = (trimStartMs + trimEndMs) / 2 / msPerPoint;
  const targetWidth = Math.max(MIN_TARGET_SIZE, (trimEndMs - trimStartMs) / msPerPoint);
  const { pan, tap } = createStripGestures('overview');
  pan
    .onBegin(({ x }) => {
      'worklet';
      // A drag that starts away from the marker centres it under the finger.
      originX.set(Math.abs(x - markerCenterX) <= targetWidth / 2 ? x : markerCenterX);
    })
    .onStart(() => {
      'worklet';
      startDrag('range');
    })
    .onUpdate(({ x }) => {
      'worklet';
      range.set(moveDrag((x - originX.get()) * msPerPoint, msPerPoint));
    })
    .onEnd((_, isReleased) => {
      'worklet';
      endDrag(isReleased);
    });
  tap.onStart(({ x }) => {
    'worklet';
    startDrag('range');
    range.set(moveDrag((x - markerCenterX) * msPerPoint, msPerPoint));
    endDrag(true);
  });

  const markerStyle = useAnimatedStyle(() => {
    const left = range.get().trimStartMs / msPerPoint;
    const markerWidth = Math.max(MIN_MARKER_WIDTH, range.get().trimEndMs / msPerPoint - left);
    return { left: clamp(left, 0, width - markerWidth), width: markerWidth };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        testID="source-overview"
        {...getTrimAdjustableProps(`Chosen part of ${segmentLabel}`, segment, 'range', actions)}
        style={styles.overview}>
        <View style={styles.times}>
          {[0, sourceDurationMs].map((timeMs) => (
            <AppText
              key={timeMs}
              variant="caption"
              color="secondaryText"
              isNumeric
              maxFontSizeMultiplier={1.2}>
              {formatMinutesSeconds(timeMs)}
            </AppText>
          ))}
        </View>
        <View style={styles.track}>
          <View style={styles.strip}>
            <Filmstrip segment={segment} timeRange={{ startMs: 0, endMs: sourceDurationMs }} />
          </View>
          <Animated.View testID="overview-marker" style={[styles.marker, markerStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overview: {
    height: OVERVIEW_HEIGHT,
    justifyContent: 'flex-end',
    gap: SPACING.xxs,
    paddingBottom: SPACING.sm,
    cursor: 'pointer',
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { paddingVertical: MARKER_BORDER_WIDTH },
  strip: { height: STRIP_HEIGHT, overflow: 'hidden', borderRadius: SPACING.xs, opacity: 0.6 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: SPACING.xs,
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: DARK_PALETTE.white,
  },
});
