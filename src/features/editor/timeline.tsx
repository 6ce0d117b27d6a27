import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StoredImage } from '@/components/stored-image';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Composition } from '@/domain/records';

import type { PreviewPlayback } from './use-preview-playback';

interface TimelineProps {
  composition: Composition;
  playback: PreviewPlayback;
}

/** The clips side by side in output time. Touching or dragging moves the playhead. */
export function Timeline({ composition, playback }: TimelineProps): ReactElement {
  const { segments, totalDurationMs } = composition;
  const { playheadMs, seekToTime, setPlaying } = playback;
  const [width, setWidth] = useState(1);

  const scrubGesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }): void =>
      seekToTime(Math.min(1, Math.max(0, x / width)) * totalDurationMs);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin((event) => {
        setPlaying(false);
        seekToTouch(event);
      })
      .onUpdate(seekToTouch);
  }, [seekToTime, setPlaying, totalDurationMs, width]);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(1, playheadMs.get() / totalDurationMs) * width }],
  }));

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        testID="timeline"
        style={styles.timeline}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}>
        <View style={styles.track}>
          {segments.map(({ id, thumbnailUri, effectiveMs, speed }) => (
            <StoredImage key={id} path={thumbnailUri} style={[styles.clip, { flex: effectiveMs }]}>
              <View style={{ height: 3, backgroundColor: SPEED_COLORS[speed] }} />
            </StoredImage>
          ))}
        </View>
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, paddingVertical: SPACING.xs },
  track: { height: 44, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.thumbnail },
  clip: { justifyContent: 'flex-end' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    borderRadius: 1,
    backgroundColor: DARK_PALETTE.white,
  },
});
