import { useState } from 'react';
import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/services';

import { type DragPosition, useEdgeScroll } from './use-edge-scroll';

/** The distance between two segments while they are reordered, whatever their durations. */
export const REORDER_PITCH = 56;

/** Positions are in pt from the playhead line. */
interface ReorderDrag extends DragPosition {
  index: number;
  /** The start of the row of segments. */
  rowX: number;
}

/** The methods are worklets. */
export interface Reorder {
  liftedIndex: number | null;
  drag: SharedValue<ReorderDrag | null>;
  /** The index that the lifted segment would have if it were dropped now. */
  targetIndex: DerivedValue<number>;
  startDrag(index: number, x: number): void;
  moveDrag(translationX: number): void;
  endDrag(isCommitted: boolean): void;
}

export function useReorder(
  segmentCount: number,
  timelineWidth: number,
  onDrop: (index: number, targetIndex: number) => void,
): Reorder {
  const { haptics } = useServices();
  const [liftedIndex, setLiftedIndex] = useState<number | null>(null);
  /** Keeps its value after the drop, until the row has left the screen. */
  const drag = useSharedValue<ReorderDrag | null>(null);

  const getTargetIndex = (current: ReorderDrag | null): number => {
    'worklet';
    if (!current) return 0;
    return clamp(Math.floor((current.x - current.rowX) / REORDER_PITCH), 0, segmentCount - 1);
  };
  const targetIndex = useDerivedValue(() => getTargetIndex(drag.get()));

  useEdgeScroll(liftedIndex !== null, drag, timelineWidth, (distance) => {
    'worklet';
    const current = drag.get();
    const lastIndex = distance < 0 ? 0 : segmentCount - 1;
    if (!current || getTargetIndex(current) === lastIndex) return;
    drag.set({ ...current, rowX: current.rowX - 2 * distance });
  });

  const handleLift = (index: number): void => {
    haptics.playPattern('impact');
    setLiftedIndex(index);
  };
  const handleDrop = (index: number, nextIndex: number): void => {
    // Undo can remove segments during the drag.
    if (index < segmentCount) onDrop(index, nextIndex);
    setLiftedIndex(null);
  };

  return {
    liftedIndex,
    drag,
    targetIndex,
    startDrag: (index, x) => {
      'worklet';
      drag.set({ index, originX: x, x, rowX: x - (index + 0.5) * REORDER_PITCH });
      scheduleOnRN(handleLift, index);
    },
    moveDrag: (translationX) => {
      'worklet';
      const current = drag.get();
      if (current) drag.set({ ...current, x: current.originX + translationX });
    },
    endDrag: (isCommitted) => {
      'worklet';
      const current = drag.get();
      if (!current) return;
      scheduleOnRN(
        handleDrop,
        current.index,
        isCommitted ? getTargetIndex(current) : current.index,
      );
    },
  };
}
