import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { FrameSize } from '@/components/portrait-frame';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { MAX_OVERLAY_SCALE, MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import type { OverlaySize } from '@/pipeline/protocol';

import {
  constrainTransform,
  getHandlePosition,
  getTouchBox,
  isShownAtPlayhead,
} from './overlay-geometry';
import type { OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

/** The gestures, as steps for a screen reader. */
const ACCESSIBILITY_STEPS = [
  { name: 'increment', label: 'Make larger', field: 'scale', step: 0.25 },
  { name: 'decrement', label: 'Make smaller', field: 'scale', step: -0.25 },
  { name: 'moveLeft', label: 'Move left', field: 'x', step: -0.1 },
  { name: 'moveRight', label: 'Move right', field: 'x', step: 0.1 },
  { name: 'moveUp', label: 'Move up', field: 'y', step: -0.1 },
  { name: 'moveDown', label: 'Move down', field: 'y', step: 0.1 },
  { name: 'rotateLeft', label: 'Turn left', field: 'rotation', step: -Math.PI / 12 },
  { name: 'rotateRight', label: 'Turn right', field: 'rotation', step: Math.PI / 12 },
] as const;
const ACCESSIBILITY_ACTIONS = ACCESSIBILITY_STEPS.map(({ name, label }) => ({ name, label }));

interface SelectionFrameProps {
  overlay: Overlay;
  size: OverlaySize;
  frame: FrameSize;
  editing: OverlayEditing;
  playback: PreviewPlayback;
}

/**
 * The outline of the selected overlay and its corner handle. The view below takes the handle's
 * touches, so that a finger on the handle can still be half of a pinch.
 */
export function SelectionFrame({
  overlay,
  size,
  frame,
  editing: { liveOverlays, commitChanges },
  playback: { playheadMs, durationMs },
}: SelectionFrameProps): ReactElement {
  const liveOverlay = useDerivedValue(() => liveOverlays.get()[overlay.id] ?? overlay);
  const layerStyle = useAnimatedStyle(() => ({
    opacity: isShownAtPlayhead(liveOverlay.get(), playheadMs.get(), durationMs) ? 1 : 0,
  }));
  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width, height, rotation } = getTouchBox(liveOverlay.get(), size, frame);
    return {
      width,
      height,
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - height / 2 },
        { rotate: `${rotation}rad` },
      ],
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(getTouchBox(liveOverlay.get(), size, frame), frame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const scalePercent = Math.round(100 * overlay.scale);
  return (
    <Animated.View style={[styles.layer, layerStyle]}>
      <Animated.View testID="overlay-outline" style={[styles.outline, outlineStyle]} />

      <Animated.View
        testID="overlay-handle"
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={`Size of ${describeOverlay(overlay)}`}
        aria-valuemin={100 * MIN_OVERLAY_SCALE}
        aria-valuemax={100 * MAX_OVERLAY_SCALE}
        aria-valuenow={scalePercent}
        aria-valuetext={`${scalePercent}%`}
        style={[styles.handleTarget, handleStyle]}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = ACCESSIBILITY_STEPS.find(({ name }) => name === nativeEvent.actionName);
          if (!action) return;
          const stepped = { ...overlay, [action.field]: overlay[action.field] + action.step };
          commitChanges(overlay.id, constrainTransform(stepped));
        }}>
        <View style={styles.handle}>
          <MoveDiagonal2 size={14} color={DARK_PALETTE.black} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: SPACING.xs,
    borderColor: DARK_PALETTE.white,
    // Keeps the line visible on a white picture.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: DARK_PALETTE.videoControl,
  },
  handleTarget: {
    position: 'absolute',
    top: -MIN_TARGET_SIZE / 2,
    left: -MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    padding: SPACING.xs + 1,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.white,
    boxShadow: `0 0 3px ${DARK_PALETTE.backdrop}`,
  },
});
