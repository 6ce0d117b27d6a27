import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Overlay } from '@/domain/records';

import { useEditorState } from './editor-store';
import { OverlayBitmapView } from './overlay-bitmap-view';
import {
  applyHandleDrag,
  constrainTransform,
  findOverlayAtPoint,
  type FrameSize,
  isOnHandle,
  isShownAtPlayhead,
  type Point,
} from './overlay-geometry';
import { SelectionFrame } from './selection-frame';
import type { EditorPreviewState } from './use-editor-preview';
import type { GestureName, OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

const MAX_TAP_DISTANCE = 4;

interface OverlayLayerProps {
  overlays: readonly Overlay[];
  frame: FrameSize;
  editing: OverlayEditing;
  playback: PreviewPlayback;
  preview: EditorPreviewState;
}

/**
 * Takes the touches on the preview. A touch selects the overlay under it; elsewhere it acts on the
 * selected one, which can be too small for two fingers. A tap on the bare picture deselects, or
 * plays and pauses.
 */
export function OverlayLayer({ overlays, ...layerProps }: OverlayLayerProps): ReactElement {
  const { frame, editing, playback, preview } = layerProps;
  const { liveOverlays, beginGesture, updateGesture, endGesture } = editing;
  const { playheadMs, durationMs } = playback;
  const { selectedToolId, selectedOverlayId, selectOverlay, editText } = useEditorState(
    (state) => state,
  );
  const sizes = preview.overlaySizes;
  const selectedOverlay = overlays.find(({ id }) => id === selectedOverlayId);
  const selectedSize = selectedOverlay && sizes[selectedOverlay.id];
  /** The selection before the current touch. */
  const previousOverlayId = useSharedValue<string | null>(null);
  /** Where the current touch began, for as long as it is one finger on the corner handle. */
  const handleOrigin = useSharedValue<Point | null>(null);

  const handleOverlayTouch = (overlayId: string): void => {
    playback.setPlaying(false);
    selectOverlay(overlayId);
  };

  const handleTap = (overlayId: string | null, previousId: string | null): void => {
    if (overlayId === null && previousId === null) playback.setPlaying(!playback.isPlaying);
    else if (overlayId === null) selectOverlay(null);
    else if (overlayId === previousId && selectedOverlay?.kind === 'text') editText(overlayId);
  };

  const listTouchableOverlays = (): Overlay[] => {
    'worklet';
    // The preview is scaled down while a tool is open, and only plays and pauses.
    if (selectedToolId !== null) return [];
    return Object.values(liveOverlays.get()).filter((overlay) =>
      isShownAtPlayhead(overlay, playheadMs.get(), durationMs),
    );
  };

  const findTarget = (point: Point): { overlay?: Overlay; part: 'handle' | 'body' | 'none' } => {
    'worklet';
    const touchableOverlays = listTouchableOverlays();
    const selected = touchableOverlays.find(({ id }) => id === selectedOverlayId);
    if (selected && selectedSize && isOnHandle(selected, selectedSize, frame, point)) {
      return { overlay: selected, part: 'handle' };
    }
    const overlay = findOverlayAtPoint(touchableOverlays, sizes, frame, point);
    return overlay ? { overlay, part: 'body' } : { overlay: selected, part: 'none' };
  };

  const beginAtPoint = (name: GestureName, point: Point): void => {
    'worklet';
    const { overlay, part } = findTarget(point);
    handleOrigin.set(name === 'pan' && part === 'handle' ? point : null);
    const overlayId = beginGesture(name, overlay?.id ?? null);
    if (overlayId !== null) scheduleOnRN(handleOverlayTouch, overlayId);
  };

  const pan = Gesture.Pan()
    .withTestId('overlay-pan')
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onBegin(({ x, y }) => {
      previousOverlayId.set(selectedOverlayId);
      beginAtPoint('pan', { x, y });
    })
    .onUpdate(({ x, y, translationX, translationY, numberOfPointers }) => {
      if (numberOfPointers > 1) handleOrigin.set(null);
      const origin = handleOrigin.get();
      updateGesture('pan', (initial, current) =>
        origin && selectedSize
          ? applyHandleDrag(initial, selectedSize, frame, { x: x - origin.x, y: y - origin.y })
          : constrainTransform({
              ...current,
              x: initial.x + translationX / frame.width,
              y: initial.y + translationY / frame.height,
            }),
      );
    })
    .onFinalize(() => endGesture('pan'));
  const pinch = Gesture.Pinch()
    .withTestId('overlay-pinch')
    .onStart(({ focalX, focalY }) => beginAtPoint('pinch', { x: focalX, y: focalY }))
    .onUpdate((event) =>
      updateGesture('pinch', ({ scale }, current) =>
        constrainTransform({ ...current, scale: scale * event.scale }),
      ),
    )
    .onEnd(() => endGesture('pinch'));
  const rotate = Gesture.Rotation()
    .withTestId('overlay-rotation')
    .onStart(({ anchorX, anchorY }) => beginAtPoint('rotation', { x: anchorX, y: anchorY }))
    .onUpdate((event) =>
      updateGesture('rotation', ({ rotation }, current) =>
        constrainTransform({ ...current, rotation: rotation + event.rotation }),
      ),
    )
    .onEnd(() => endGesture('rotation'));
  const tap = Gesture.Tap()
    .withTestId('overlay-tap')
    .onStart((event) => {
      const { overlay, part } = findTarget(event);
      if (part === 'handle') return;
      scheduleOnRN(
        handleTap,
        overlay && part === 'body' ? overlay.id : null,
        previousOverlayId.get(),
      );
    });

  return (
    <>
      {preview.bitmapOverlays.map((overlay) => (
        <OverlayBitmapView key={overlay.id} overlay={overlay} {...layerProps} />
      ))}
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch, rotate), tap)}>
        <View testID="preview" style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {selectedOverlay && selectedSize && selectedToolId === null && (
        <SelectionFrame
          key={selectedOverlay.id}
          overlay={selectedOverlay}
          size={selectedSize}
          frame={frame}
          editing={editing}
          playback={playback}
        />
      )}
    </>
  );
}
