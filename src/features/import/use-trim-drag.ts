import { useState } from 'react';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_TAP_DISTANCE } from '@/constants/interaction';
import type { Segment, TrimRange } from '@/domain/edit';

import { getLeadingEdge, moveTrim, roundToDragStep, type TrimTarget } from './trim-range';
import { PREVIEW_INTERVAL_MS, useInterval } from './use-interval';
import { PLAYBACK_FROM_START, type SegmentActions } from './use-segment-selection';

/** A touch that first moves this far vertically, in pt, scrolls the list. */
const SCROLL_DISTANCE = 10;

interface DragState {
  target: TrimTarget;
  origin: TrimRange;
  range: TrimRange;
}

/** The methods are worklets. */
export interface TrimDrag {
  /** The range before the drag. It is null again once the released range is stored. */
  originRange: TrimRange | null;
  startDrag(target: TrimTarget): void;
  /** Moves the target `deltaMs` from its origin, and returns the range. */
  moveDrag(deltaMs: number, msPerPoint: number): TrimRange;
  endDrag(isReleased: boolean): void;
}

/** Returns a horizontal pan and a tap, which both leave vertical movement to the list. */
export function createStripGestures(name: string): { pan: PanGesture; tap: TapGesture } {
  return {
    pan: Gesture.Pan()
      .withTestId(`${name}-pan`)
      .maxPointers(1)
      .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    tap: Gesture.Tap().withTestId(`${name}-tap`).maxDistance(SCROLL_DISTANCE),
  };
}

/** Follows a drag on the UI thread, shows its moving edge, and stores it as one step on release. */
export function useTrimDrag(
  { id, trimStartMs, trimEndMs, sourceDurationMs, speed }: Segment,
  actions: SegmentActions,
): TrimDrag {
  const [originRange, setOriginRange] = useState<TrimRange | null>(null);
  const drag = useSharedValue<DragState | null>(null);

  useInterval(originRange !== null, PREVIEW_INTERVAL_MS, () => {
    const current = drag.get();
    if (current) actions.previewTrim(id, current.target, current.range);
  });

  async function finishDrag({ target, range }: DragState, isReleased: boolean): Promise<void> {
    if (isReleased) {
      actions.previewTrim(id, target, range);
      await actions.commitTrim(id, { target, range }, PLAYBACK_FROM_START);
    } else {
      actions.selectSegment(id);
    }
    // The next drag can start while this one is being stored.
    if (!drag.get()) setOriginRange(null);
  }

  return {
    originRange,
    startDrag: (target) => {
      'worklet';
      const origin = { trimStartMs, trimEndMs };
      drag.set({ target, origin, range: origin });
      scheduleOnRN(setOriginRange, origin);
    },
    moveDrag: (deltaMs, msPerPoint) => {
      'worklet';
      const current = drag.get();
      if (!current) return { trimStartMs, trimEndMs };
      const { target, origin } = current;
      const timeMs = roundToDragStep(origin[getLeadingEdge(target)] + deltaMs, msPerPoint);
      const range = moveTrim({ ...origin, sourceDurationMs, speed }, target, timeMs);
      drag.set({ target, origin, range });
      return range;
    },
    endDrag: (isReleased) => {
      'worklet';
      const current = drag.get();
      drag.set(null);
      if (current) scheduleOnRN(finishDrag, current, isReleased);
    },
  };
}
