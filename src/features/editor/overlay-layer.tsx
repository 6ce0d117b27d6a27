import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FrameSize } from '@/components/portrait-frame';
import { MAX_TAP_DISTANCE } from '@/constants/interaction';
import type { Overlay } from '@/domain/edit';

import { CenterGuide } from './center-guide';
import { useEditorState } from './editor-store';
import { OverlayBitmapView } from './overlay-bitmap-view';
import {
  applyHandleDrag,
  applyMoveDrag,
  constrainTransform,
  findOverlayAtPoint,
  isOnHandle,
  isShownAtPlayhead,
  type Point,
} from './overlay-geometry';
import { SelectionFrame } from './selection-frame';
import type { EditorPreviewState } from './use-editor-preview';
import type { OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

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
 * plays and pauses. Animations fill the frame, and take no touches.
 */
export function OverlayLayer({ overlays, ...layerProps }: OverlayLayerProps): ReactElement {
  const { frame, editing, playback, preview } = layerProps;
  const { liveOverlays, beginGesture, joinGesture, updateGesture, endGesture } = editing;
  const { playheadMs, durationMs } = playback;
  const { selectedToolId, selectedOverlayId, selectOverlay, editText } = useEditorState(
    (state) => state,
  );
  const { overlaySizes: sizes, setIsTouched } = preview;
  const movableOverlays = overlays.filter(({ kind }) => kind !== 'animated');
  const selectedOverlay = movableOverlays.find(({ id }) => id === selectedOverlayId);
  const selectedSize = selectedOverlay && sizes[selectedOverlay.id];
  /** The selection before the current touch. */
  const previousOverlayId = useSharedValue<string | null>(null);
  /** Where the current touch began, for as long as it is one finger on the corner handle. */
  const handleOrigin = useSharedValue<Point | null>(null);
  const draggedPosition = useSharedValue<Point | null>(null);

  const handleOverlayTouch = (overlayId: string): void => {
    playback.setPlaying(false);
    selectOverlay(overlayId);
    setIsTouched(true);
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
    return movableOverlays
      .map((overlay) => liveOverlays.get()[overlay.id] ?? overlay)
      .filter((overlay) => isShownAtPlayhead(overlay, playheadMs.get(), durationMs));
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

  const beginPan = ({ id }: Overlay): void => {
    'worklet';
    beginGesture('pan', id);
    scheduleOnRN(handleOverlayTouch, id);
  };

  const pan = Gesture.Pan()
    .withTestId('overlay-pan')
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onBegin(({ x, y, numberOfPointers }) => {
      previousOverlayId.set(selectedOverlayId);
      const { overlay, part } = findTarget({ x, y });
      handleOrigin.set(part === 'handle' && numberOfPointers < 2 ? { x, y } : null);
      if (overlay) beginPan(overlay);
    })
    .onTouchesDown(({ allTouches, state }) => {
      if (allTouches.length !== 2) return;
      handleOrigin.set(null);
      // Two fingers can be on either side of the overlay that they mean.
      const [first, second] = allTouches;
      const { overlay, part } = findTarget({
        x: (first.x + second.x) / 2,
        y: (first.y + second.y) / 2,
      });
      if (overlay && part !== 'none' && state !== State.ACTIVE) beginPan(overlay);
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      const origin = handleOrigin.get();
      updateGesture('pan', (initial, current) => {
        if (origin && selectedSize) {
          return applyHandleDrag(initial, selectedSize, frame, {
            x: x - origin.x,
            y: y - origin.y,
          });
        }
        const moved = applyMoveDrag(current, initial, frame, { x: translationX, y: translationY });
        draggedPosition.set(moved);
        return moved;
      });
    })
    .onFinalize(() => {
      endGesture('pan');
      draggedPosition.set(null);
      scheduleOnRN(setIsTouched, false);
    });
  const pinch = Gesture.Pinch()
    .withTestId('overlay-pinch')
    .onStart(() => joinGesture('pinch'))
    .onUpdate((event) =>
      updateGesture('pinch', ({ scale }, current) =>
        constrainTransform({ ...current, scale: scale * event.scale }),
      ),
    )
    .onEnd(() => endGesture('pinch'));
  const rotate = Gesture.Rotation()
    .withTestId('overlay-rotation')
    .onStart(() => joinGesture('rotation'))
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
      <CenterGuide axis="x" draggedPosition={draggedPosition} />
      <CenterGuide axis="y" draggedPosition={draggedPosition} />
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
