import { useEffect, useEffectEvent } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Edit } from '@/domain/edit';
import type { PreviewPlayback } from '@/features/editor/use-preview-playback';

import type { RangeEdge } from './range-snapping';
import { isInLane, SEGMENT_LANE } from './timeline-metrics';
import type { RangeDrag } from './use-range-drag';
import type { Reorder } from './use-reorder';
import { useScroll } from './use-scroll';
import type { Viewport } from './use-viewport';

/** In pt. A finger that rests for a long press drifts further than one that taps. */
const MIN_DRAG_DISTANCE = 6;
const LONG_PRESS_DURATION_MS = 450;

type DragMode = 'scroll' | 'reorder' | RangeEdge | null;

interface TimelineGestureOptions {
  /** A change of `edit` or `selectedId` cancels a drag of a handle or a segment. */
  edit: Edit;
  selectedId: string | undefined;
  viewport: Viewport;
  playback: PreviewPlayback;
  timelineWidth: number;
  segmentEndTimesMs: readonly number[];
  rangeDrag: RangeDrag;
  reorder: Reorder;
  onTap(timeMs: number, y: number): void;
}

/** One gesture takes every touch on the timeline, so a second finger turns any drag into a pinch. */
export function useTimelineGesture({
  edit,
  selectedId,
  viewport,
  playback,
  timelineWidth,
  segmentEndTimesMs,
  rangeDrag,
  reorder,
  onTap,
}: TimelineGestureOptions): ComposedGesture {
  const { centerMs, pointsPerMs, isPinching, stopFling, setZoom } = viewport;
  const { playheadMs, durationMs, scrubToTime } = playback;
  const scroll = useScroll(viewport, playback, segmentEndTimesMs);
  const dragMode = useSharedValue<DragMode>(null);
  const hasStoppedFling = useSharedValue(false);
  const originX = useSharedValue(0);
  const pinchOriginZoom = useSharedValue(0);

  const getTimeMs = (x: number): number => {
    'worklet';
    return centerMs.get() + (x - timelineWidth / 2) / pointsPerMs.get();
  };

  const endDrag = (isCommitted: boolean, velocityX: number): void => {
    'worklet';
    const mode = dragMode.get();
    dragMode.set(null);
    if (mode === 'scroll') scroll.endDrag(isCommitted ? velocityX : 0);
    else if (mode === 'reorder') reorder.endDrag(isCommitted);
    else if (mode !== null) rangeDrag.endDrag(isCommitted);
  };

  const cancelEditingDrag = useEffectEvent(() =>
    scheduleOnUI(() => {
      if (dragMode.get() !== 'scroll') endDrag(false, 0);
    }),
  );
  useEffect(() => cancelEditingDrag(), [edit, selectedId]);

  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y, numberOfPointers }) => {
      hasStoppedFling.set(scroll.isFlinging.get());
      stopFling();
      originX.set(x);
      if (numberOfPointers > 1) return;
      dragMode.set(rangeDrag.findHandle(x - timelineWidth / 2, y) ?? 'scroll');
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) endDrag(false, 0);
    })
    .onStart(() => {
      const mode = dragMode.get();
      if (mode === 'scroll') scroll.startDrag();
      else if (mode === 'startMs' || mode === 'endMs') rangeDrag.startDrag(mode);
    })
    .onUpdate(({ x }) => {
      const mode = dragMode.get();
      if (mode === 'scroll') scroll.moveDrag(x - originX.get());
      else if (mode === 'reorder') reorder.moveDrag(x - originX.get());
      else if (mode !== null) rangeDrag.moveDrag(x - originX.get());
    })
    .onFinalize(({ velocityX }, isCommitted) => endDrag(isCommitted, velocityX));

  const longPress = Gesture.LongPress()
    .withTestId('timeline-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x, y }) => {
      const timeMs = getTimeMs(x);
      const index = segmentEndTimesMs.findIndex((endMs) => timeMs >= 0 && timeMs < endMs);
      const canLift = index !== -1 && segmentEndTimesMs.length > 1 && isInLane(SEGMENT_LANE, y);
      if (!canLift || dragMode.get() !== 'scroll') return;
      dragMode.set('reorder');
      scrubToTime(playheadMs.get());
      reorder.startDrag(index, originX.get() - timelineWidth / 2);
    });

  const pinch = Gesture.Pinch()
    .withTestId('timeline-pinch')
    .onStart(({ scale }) => {
      pinchOriginZoom.set(pointsPerMs.get() / scale);
      isPinching.set(true);
    })
    .onUpdate(({ scale }) => setZoom(pinchOriginZoom.get() * scale, durationMs))
    .onFinalize(() => isPinching.set(false));

  const tap = Gesture.Tap()
    .withTestId('timeline-tap')
    .maxDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x, y }) => {
      if (!hasStoppedFling.get()) scheduleOnRN(onTap, getTimeMs(x), y);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, longPress, pinch), tap);
}
