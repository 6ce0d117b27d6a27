import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { MAX_OVERLAY_SCALE, MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import type { Overlay } from '@/domain/records';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import type { OverlaySize } from '@/render/bridge/protocol';
import { useRecordStore } from '@/store/use-records';

import {
  applyHandleDrag,
  constrainTransform,
  type FrameSize,
  getHandlePosition,
  getTouchBox,
  isShownAtPlayhead,
} from './overlay-geometry';
import { commitOverlay, type OverlayEditing } from './use-overlay-editing';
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

/** The outline of the selected overlay, and the corner handle that scales and rotates it. */
export function SelectionFrame({
  overlay,
  size,
  frame,
  editing: { liveOverlays, beginGesture, updateGesture, endGesture },
  playback: { playheadMs, durationMs, setPlaying },
}: SelectionFrameProps): ReactElement {
  const store = useRecordStore();
  const liveOverlay = useDerivedValue(() => liveOverlays.get()[overlay.id] ?? overlay);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const [isShown, setIsShown] = useState(true);
  useAnimatedReaction(
    () => isShownAtPlayhead(liveOverlay.get(), playheadMs.get(), durationMs),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsShown, current);
    },
  );

  const pan = Gesture.Pan()
    .withTestId('overlay-handle-pan')
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchOrigin.set({ x: absoluteX, y: absoluteY });
      beginGesture('handle', overlay.id);
      scheduleOnRN(setPlaying, false);
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      updateGesture('handle', (initial) => {
        const start = getHandlePosition(getTouchBox(initial, size, frame), frame);
        const { x, y } = touchOrigin.get();
        const end = { x: start.x + absoluteX - x, y: start.y + absoluteY - y };
        return applyHandleDrag(initial, frame, start, end);
      }),
    )
    .onFinalize(() => endGesture('handle'));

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
    <View style={[styles.layer, !isShown && styles.hidden]}>
      <Animated.View testID="overlay-outline" style={[styles.outline, outlineStyle]} />
      <GestureDetector gesture={pan}>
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
            commitOverlay(store, overlay.id, constrainTransform(stepped));
          }}>
          <View style={styles.handle}>
            <MoveDiagonal2 size={14} color={DARK_PALETTE.black} />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: SPACING.xs,
    borderColor: DARK_PALETTE.white,
    // Keeps the line visible on a white picture.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: DARK_PALETTE.videoControl,
    pointerEvents: 'none',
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
    pointerEvents: 'none',
  },
});
