import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type RenderWindow, WINDOW_WIDTH_FACTOR } from './timeline-layout';
import type { Viewport } from './use-viewport';

/** A scroll of this many widths of the timeline renders the window again. */
const MAX_SCROLL_FACTOR = 0.4;
/** A pinch stretches the rendered window by up to this factor before it is rendered again. */
const MAX_STRETCH_FACTOR = 1.6;

interface WindowOrigin {
  centerMs: number;
  pointsPerMs: number;
}

/** Returns the range to render around the viewport; null until the UI thread has reported it. */
export function useRenderWindow(
  { centerMs, pointsPerMs, isPinching }: Viewport,
  timelineWidth: number,
): RenderWindow | null {
  const [origin, setOrigin] = useState<WindowOrigin | null>(null);
  const requestedOrigin = useSharedValue<WindowOrigin | null>(null);
  useAnimatedReaction(
    () => ({
      centerMs: centerMs.get(),
      pointsPerMs: pointsPerMs.get(),
      maxStretch: isPinching.get() ? MAX_STRETCH_FACTOR : 1,
    }),
    (current) => {
      const requested = requestedOrigin.get();
      if (requested) {
        const stretch = current.pointsPerMs / requested.pointsPerMs;
        const distance = Math.abs(current.centerMs - requested.centerMs) * requested.pointsPerMs;
        const isStretchAllowed = Math.max(stretch, 1 / stretch) <= current.maxStretch;
        if (isStretchAllowed && distance < MAX_SCROLL_FACTOR * timelineWidth) return;
      }
      requestedOrigin.set(current);
      scheduleOnRN(setOrigin, current);
    },
  );

  return useMemo(() => {
    if (!origin) return null;
    const width = Math.round(WINDOW_WIDTH_FACTOR * timelineWidth);
    const startMs = origin.centerMs - width / 2 / origin.pointsPerMs;
    return { startMs, width, pointsPerMs: origin.pointsPerMs };
  }, [origin, timelineWidth]);
}

interface WindowLayerProps {
  viewport: Viewport;
  renderWindow: RenderWindow;
  /** Laid out in pt from the start of `renderWindow`. */
  children: ReactNode;
}

/**
 * Scrolls and stretches a rendered window. The inner transform maps it to ms and the outer one maps
 * ms to the screen, so React and the UI thread need not change them in the same frame.
 */
export function WindowLayer({
  viewport: { centerMs, pointsPerMs },
  renderWindow,
  children,
}: WindowLayerProps): ReactElement {
  const viewportStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -centerMs.get() * pointsPerMs.get() }, { scaleX: pointsPerMs.get() }],
  }));
  const { startMs, width } = renderWindow;
  const msPerPoint = 1 / renderWindow.pointsPerMs;
  const transform = [{ translateX: startMs + (width / 2) * msPerPoint }, { scaleX: msPerPoint }];
  return (
    <Animated.View testID="timeline-layer" style={[styles.layer, viewportStyle]}>
      <View style={[styles.window, { width, transform }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  window: { flex: 1 },
});
