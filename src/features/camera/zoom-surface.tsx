import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ADJUST_ACTIONS } from '@/constants/interaction';

const MAX_ZOOM_FACTOR = 8;
const ACCESSIBILITY_STEP = Math.SQRT2;

interface ZoomSurfaceProps {
  zoomFactor: number;
  onZoom(getZoomFactor: (current: number) => number): void;
  onDoubleTap(): void;
}

/** Covers the preview, and zooms by a pinch or a screen reader's adjust actions. */
export function ZoomSurface({ zoomFactor, onZoom, onDoubleTap }: ZoomSurfaceProps): ReactElement {
  const scaleZoom = (scale: number): void =>
    onZoom((current) => Math.min(MAX_ZOOM_FACTOR, Math.max(1, current * scale)));
  const gesture = Gesture.Race(
    Gesture.Pinch()
      .withTestId('zoom-gesture')
      .runOnJS(true)
      .onChange(({ scaleChange }) => scaleZoom(scaleChange)),
    Gesture.Tap()
      .withTestId('double-tap-gesture')
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(onDoubleTap),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Zoom"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * Math.log(zoomFactor)) / Math.log(MAX_ZOOM_FACTOR))}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          scaleZoom(ACCESSIBILITY_STEP ** (actionName === 'increment' ? 1 : -1))
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
