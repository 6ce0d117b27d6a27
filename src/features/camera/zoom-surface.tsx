import { type Dispatch, type ReactElement, type SetStateAction, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ADJUST_ACTIONS } from '@/constants/interaction';

const MAX_ZOOM_FACTOR = 8;
const ACCESSIBILITY_STEP = Math.SQRT2;

interface ZoomSurfaceProps {
  zoomFactor: number;
  onChange: Dispatch<SetStateAction<number>>;
}

function scaleZoom(scale: number): SetStateAction<number> {
  return (zoomFactor) => Math.min(MAX_ZOOM_FACTOR, Math.max(1, zoomFactor * scale));
}

/** Covers the preview, and zooms by a pinch or a screen reader's adjust actions. */
export function ZoomSurface({ zoomFactor, onChange }: ZoomSurfaceProps): ReactElement {
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('zoom-gesture')
        .runOnJS(true)
        .onChange(({ scaleChange }) => onChange(scaleZoom(scaleChange))),
    [onChange],
  );
  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Zoom"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * Math.log(zoomFactor)) / Math.log(MAX_ZOOM_FACTOR))}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(scaleZoom(ACCESSIBILITY_STEP ** (actionName === 'increment' ? 1 : -1)))
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
