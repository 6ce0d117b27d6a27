import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { FrameSize } from '@/components/portrait-frame';
import type { Overlay } from '@/domain/edit';
import { useOverlayBitmap } from '@/features/overlays/use-overlay-requests';
import { isMovingOverlay } from '@/pipeline/scene';

import { isShownAtPlayhead } from './overlay-geometry';
import type { EditorPreviewState } from './use-editor-preview';
import type { OverlayEditing } from './use-overlay-editing';
import { type PreviewPlayback, usePausedTimeMs } from './use-preview-playback';

interface OverlayBitmapViewProps {
  overlay: Overlay;
  frame: FrameSize;
  editing: OverlayEditing;
  playback: PreviewPlayback;
  preview: EditorPreviewState;
}

/** An overlay's bitmap, transformed on the UI thread. */
export function OverlayBitmapView({
  overlay,
  frame,
  editing: { liveOverlays },
  playback,
  preview: { drawnEdit, reportBitmapDisplayed },
}: OverlayBitmapViewProps): ReactElement {
  const { playheadMs, durationMs } = playback;
  const pausedTimeMs = usePausedTimeMs(playback);
  const bitmap = useOverlayBitmap(overlay, isMovingOverlay(overlay) ? pausedTimeMs : 0);
  const drawnOverlay = drawnEdit?.overlays.find(({ id }) => id === overlay.id);

  const animatedStyle = useAnimatedStyle(() => {
    // While the engine draws the overlay too, the bitmap covers that copy exactly.
    const visibleOverlay = drawnOverlay ?? liveOverlays.get()[overlay.id] ?? overlay;
    return {
      opacity: isShownAtPlayhead(visibleOverlay, playheadMs.get(), durationMs) ? 1 : 0,
      transform: [
        { translateX: (visibleOverlay.x - 0.5) * frame.width },
        { translateY: (visibleOverlay.y - 0.5) * frame.height },
        { rotate: `${visibleOverlay.rotation}rad` },
        { scale: visibleOverlay.scale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
      {bitmap && (
        <Image
          testID="overlay-bitmap"
          source={{ uri: bitmap.uri }}
          accessibilityLabel=""
          allowDownscaling={false}
          cachePolicy="none"
          contentFit="fill"
          style={{ width: bitmap.width * frame.width, height: bitmap.height * frame.width }}
          onDisplay={() => reportBitmapDisplayed(overlay.id)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
