import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { TimeRange } from '@/domain/edit';
import { useServices } from '@/services/services';

import type { EditableRange } from './editable-range';
import { getHandleLane, getHandleX } from './range-handles';
import { findSnapTarget, moveRangeEdge, type RangeEdge, roundToStep } from './range-snapping';
import { FRAME_DURATION_MS, isInLane } from './timeline-metrics';
import { type DragPosition, useEdgeScroll } from './use-edge-scroll';
import type { Viewport } from './use-viewport';

/** `x` and `originX` are those of the edge, not of the finger. */
interface HandleDrag extends DragPosition {
  edge: RangeEdge;
  snapTimesMs: number[];
}

/** The methods are worklets. Positions are in pt from the playhead line. */
export interface RangeDrag {
  draggedEdge: RangeEdge | null;
  findHandle(x: number, y: number): RangeEdge | null;
  startDrag(edge: RangeEdge): void;
  moveDrag(translationX: number): void;
  endDrag(isCommitted: boolean): void;
}

/**
 * Drags a handle of `editable` over a timeline that is held still, while the preview follows it.
 * `discardPreview` runs after every drag, also one whose range is no longer `editable`.
 */
export function useRangeDrag(
  editable: EditableRange | null,
  { centerMs, heldCenterMs, pointsPerMs, draggedRange, holdCenter, releaseCenter }: Viewport,
  timelineWidth: number,
  discardPreview: () => void,
): RangeDrag {
  const { haptics } = useServices();
  const [draggedEdge, setDraggedEdge] = useState<RangeEdge | null>(null);
  const [endCount, setEndCount] = useState(0);
  const drag = useSharedValue<HandleDrag | null>(null);

  const playSnapHaptic = (): void => haptics.playPattern('selection');
  const handleStart = (edge: RangeEdge): void => {
    setDraggedEdge(edge);
    editable?.beginDrag?.(edge);
  };
  const handleEnd = (edge: RangeEdge, range: TimeRange | null): void => {
    if (range) editable?.commitRange(edge, range);
    discardPreview();
    setDraggedEdge(null);
    setEndCount((count) => count + 1);
  };

  // This follows the render of the stored range. A trimmed start has moved its footage in time.
  const releaseTimeline = useEffectEvent(() => {
    const range = draggedRange.get();
    if (!range || drag.get()) return;
    heldCenterMs.set(heldCenterMs.get() + (editable?.range ?? range).startMs - range.startMs);
    draggedRange.set(null);
    releaseCenter();
  });
  useEffect(() => releaseTimeline(), [endCount]);

  const updateRange = (): void => {
    'worklet';
    const current = drag.get();
    if (!current || !editable) return;
    const { edge, x, snapTimesMs } = current;
    const timeMs = heldCenterMs.get() + x / pointsPerMs.get();
    const snapMs = findSnapTarget(snapTimesMs, timeMs, pointsPerMs.get());
    const stepMs = editable.originMs + roundToStep(timeMs - editable.originMs, pointsPerMs.get());
    const range = moveRangeEdge(editable.range, edge, snapMs ?? stepMs, editable);
    if (range[edge] === draggedRange.get()?.[edge]) return;
    draggedRange.set(range);
    editable.previewRange(edge, range);
    if (snapMs !== null) scheduleOnRN(playSnapHaptic);
  };

  useEdgeScroll(draggedEdge !== null, drag, timelineWidth, (distance) => {
    'worklet';
    const [current, range] = [drag.get(), draggedRange.get()];
    if (!current || !range) return;
    // At a limit the edge falls behind the finger, and scrolling on would take it off the screen.
    const edgeX = (range[current.edge] - heldCenterMs.get()) * pointsPerMs.get();
    if (Math.sign(distance) * (current.x - edgeX) > MIN_TARGET_SIZE) return;
    heldCenterMs.set(heldCenterMs.get() + distance / pointsPerMs.get());
    updateRange();
  });

  return {
    draggedEdge,
    findHandle: (x, y) => {
      'worklet';
      if (!editable || !isInLane(getHandleLane(editable.lane), y)) return null;
      for (const edge of ['startMs', 'endMs'] as const) {
        const offset = x - getHandleX(editable.range, edge, centerMs.get(), pointsPerMs.get());
        if (offset >= 0 && offset <= MIN_TARGET_SIZE) return edge;
      }
      return null;
    },
    startDrag: (edge) => {
      'worklet';
      if (!editable) return;
      const edgeMs = editable.range[edge];
      const x = (edgeMs - centerMs.get()) * pointsPerMs.get();
      // A target where the edge already is would keep it from making a small move.
      const snapTimesMs = [centerMs.get(), ...editable.snapTimesMs].filter(
        (timeMs) => Math.abs(timeMs - edgeMs) > 1.5 * FRAME_DURATION_MS,
      );
      holdCenter();
      drag.set({ edge, originX: x, x, snapTimesMs });
      draggedRange.set(editable.range);
      scheduleOnRN(handleStart, edge);
      editable.previewRange(edge, editable.range);
    },
    moveDrag: (translationX) => {
      'worklet';
      const current = drag.get();
      if (current) drag.set({ ...current, x: current.originX + translationX });
      updateRange();
    },
    endDrag: (isCommitted) => {
      'worklet';
      const current = drag.get();
      if (!current) return;
      drag.set(null);
      if (editable && !isCommitted) {
        draggedRange.set(editable.range);
        editable.previewRange(current.edge, editable.range);
      }
      scheduleOnRN(handleEnd, current.edge, draggedRange.get());
    },
  };
}
