import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { MAX_TAP_DISTANCE } from '@/constants/interaction';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { Waveform } from '@/features/timeline/waveform';
import { usePalette } from '@/hooks/use-palette';

import type { SliderValue } from './use-slider-value';

export const START_STEP_MS = 100;
const STEP_WIDTH = 6;
const POINTS_PER_MS = STEP_WIDTH / START_STEP_MS;
const MARKER_X = 72;

interface MusicWaveformProps {
  musicUri: string | null;
  durationMs: number;
  /** In steps. */
  start: SliderValue;
}

/** A few seconds of the song, which are dragged under a fixed marker of its start. */
export function MusicWaveform({ musicUri, durationMs, start }: MusicWaveformProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const initialValue = useSharedValue(0);
  const isEnabled = musicUri !== null && durationMs > START_STEP_MS;
  const pan = Gesture.Pan()
    .withTestId('music-waveform-pan')
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onStart(() => initialValue.set(start.value))
    .onUpdate((event) => start.previewValue(initialValue.get() - event.translationX / STEP_WIDTH))
    .onEnd((event) => start.commitValue(initialValue.get() - event.translationX / STEP_WIDTH));

  const leftEdgeMs = start.value * START_STEP_MS - MARKER_X / POINTS_PER_MS;
  const startMs = Math.max(0, leftEdgeMs);
  const endMs = Math.min(durationMs, leftEdgeMs + width / POINTS_PER_MS);
  const left = (startMs - leftEdgeMs) * POINTS_PER_MS;
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...start.getAdjustableProps('Exact start', 1)}
        testID="music-waveform"
        style={[styles.strip, { backgroundColor: palette.surface }, !isEnabled && styles.disabled]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {isEnabled && startMs < endMs && (
          <>
            <Waveform
              items={[
                {
                  source: musicUri,
                  startMs,
                  endMs,
                  left,
                  width: (endMs - startMs) * POINTS_PER_MS,
                },
              ]}
              width={width}
              height={MIN_TARGET_SIZE - SPACING.sm}
              color={palette.text}
            />
            <View style={[styles.skippedPart, { backgroundColor: palette.surface }]} />
            <View style={[styles.marker, { backgroundColor: palette.accent }]} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
  disabled: { opacity: DISABLED_OPACITY },
  skippedPart: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_X,
    opacity: 1 - DISABLED_OPACITY,
  },
  marker: { position: 'absolute', top: 0, bottom: 0, left: MARKER_X - 1, width: 2 },
});
