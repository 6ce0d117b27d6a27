import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ADJUST_ACTIONS } from '@/constants/interaction';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import { formatSeconds } from '@/utils/format';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_MS = 500;

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  /** `isFinal` is true on release. */
  onScrub(positionMs: number, isFinal: boolean): void;
}

export function Scrubber({ positionMs, durationMs, onScrub }: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const scrubToTime = (timeMs: number, isFinal: boolean): void =>
    onScrub(Math.min(durationMs, Math.max(0, timeMs)), isFinal);
  const getTimeMs = (x: number): number =>
    (durationMs * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE);
  const panGesture = Gesture.Pan()
    .withTestId('scrub-gesture')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => scrubToTime(getTimeMs(x), false))
    .onUpdate(({ x }) => scrubToTime(getTimeMs(x), false))
    .onFinalize(({ x }) => scrubToTime(getTimeMs(x), true));
  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position in clip"
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={formatSeconds(positionMs)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          scrubToTime(
            positionMs + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
            true,
          )
        }
        style={styles.target}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: `${(100 * positionMs) / durationMs}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.hairline,
  },
  elapsed: { height: '100%', borderRadius: RADII.pill, backgroundColor: DARK_PALETTE.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.white,
  },
});
