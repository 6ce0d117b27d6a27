import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { Segment, TimeRange } from '@/domain/edit';
import { type DragPosition, useEdgeScroll } from '@/features/timeline/use-edge-scroll';

import { getZoomWindow, type TrimTarget } from './trim-range';
import { PREVIEW_INTERVAL_MS, useInterval } from './use-interval';
import type { SegmentSelection } from './use-segment-selection';
import { createStripGestures, useTrimDrag } from './use-trim-drag';

export const HANDLE_WIDTH = 20;
const ZOOM_TIMING = { duration: 200 };
/** Added to the strip's width, so that a drag scrolls only once the finger has left the strip. */
const EDGE_SCROLL_MARGIN = 2 * (HANDLE_WIDTH + SPACING.xl);

/** In pt from the left end of the strip. */
interface Extent {
  left: number;
  right: number;
}

/** Positions are in pt from the centre of the strip. */
interface BarTouch extends DragPosition {
  target: TrimTarget | 'playhead';
  edgeScrollX: number;
}

interface TrimBarGesture {
  gesture: ComposedGesture;
  /** The part of the source that fills the strip at a `scrollX` of 0. A drag does not change it. */
  zoomWindow: TimeRange;
  scrollX: SharedValue<number>;
  rangeExtent: SharedValue<Extent>;
  /** Source time under a finger that drags the playhead. The picture follows it at intervals. */
  scrubMs: SharedValue<number | null>;
}

/** `playheadX` is null while the playhead moves, because a touch on it is then accidental. */
function findTarget(
  x: number,
  { left, right }: Extent,
  playheadX: number | null,
): BarTouch['target'] {
  'worklet';
  const handleOverlap = (MIN_TARGET_SIZE - HANDLE_WIDTH) / 2;
  if (x < left + handleOverlap) return 'trimStartMs';
  if (x > right - handleOverlap) return 'trimEndMs';
  return playheadX !== null && Math.abs(x - playheadX) < MIN_TARGET_SIZE / 2 ? 'playhead' : 'range';
}

/** Drags a handle, the range or the playhead of a trim bar. A tap pauses at that time. */
export function useTrimBarGesture(
  segment: Segment,
  { playback: { isPlaying }, playheadMs, actions }: SegmentSelection,
  stripWidth: number,
): TrimBarGesture {
  const { originRange, startDrag, moveDrag, endDrag } = useTrimDrag(segment, actions);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const { id, trimStartMs, trimEndMs, sourceDurationMs } = segment;
  const zoomWindow = getZoomWindow({ ...segment, ...originRange });
  const { startMs, endMs } = zoomWindow;
  const msPerPoint = (endMs - startMs) / stripWidth;
  const left = (trimStartMs - startMs) / msPerPoint;
  const right = (trimEndMs - startMs) / msPerPoint;
  const rangeExtent = useSharedValue<Extent>({ left, right });
  const scrollX = useSharedValue(0);
  const scrubMs = useSharedValue<number | null>(null);
  const touch = useSharedValue<BarTouch | null>(null);

  useEffect(() => {
    if (originRange) return;
    scrollX.set(0);
    rangeExtent.set(withTiming({ left, right }, ZOOM_TIMING));
  }, [originRange, scrollX, rangeExtent, left, right]);

  const pauseAtTime = (position: number): void =>
    actions.selectSegment(id, { isPlaying: false, position });
  useInterval(isScrubbing, PREVIEW_INTERVAL_MS, () =>
    pauseAtTime(scrubMs.get() ?? playheadMs.get()),
  );

  const getPlayheadTimeMs = (stripX: number): number => {
    'worklet';
    return Math.round(clamp(startMs + stripX * msPerPoint, trimStartMs, trimEndMs - 1));
  };

  const moveTouch = (next: BarTouch): void => {
    'worklet';
    touch.set(next);
    const { target, x, originX, edgeScrollX } = next;
    if (target === 'playhead') return scrubMs.set(getPlayheadTimeMs(x + stripWidth / 2));
    const range = moveDrag((x - originX + edgeScrollX) * msPerPoint, msPerPoint);
    const startX = (range.trimStartMs - startMs) / msPerPoint;
    const endX = (range.trimEndMs - startMs) / msPerPoint;
    // The strip also scrolls as far as it must to keep the target in view.
    const minScrollX = (target === 'trimStartMs' ? startX : endX) - stripWidth;
    const offset = clamp(edgeScrollX, minScrollX, target === 'trimEndMs' ? endX : startX);
    scrollX.set(offset);
    rangeExtent.set({ left: startX - offset, right: endX - offset });
  };

  useEdgeScroll(originRange !== null, touch, stripWidth + EDGE_SCROLL_MARGIN, (distance) => {
    'worklet';
    const current = touch.get();
    if (!current) return;
    const [minX, maxX] = [-startMs / msPerPoint, (sourceDurationMs - endMs) / msPerPoint];
    moveTouch({ ...current, edgeScrollX: clamp(current.edgeScrollX + distance, minX, maxX) });
  });

  const centerX = HANDLE_WIDTH + stripWidth / 2;
  const { pan, tap } = createStripGestures('trim-bar');
  pan
    .onBegin(({ x }) => {
      'worklet';
      const playheadX = isPlaying ? null : (playheadMs.get() - startMs) / msPerPoint;
      const target = findTarget(x - HANDLE_WIDTH, rangeExtent.get(), playheadX);
      touch.set({ target, originX: x - centerX, x: x - centerX, edgeScrollX: 0 });
    })
    .onStart(() => {
      'worklet';
      const target = touch.get()?.target ?? 'playhead';
      if (target !== 'playhead') return startDrag(target);
      scrubMs.set(playheadMs.get());
      scheduleOnRN(setIsScrubbing, true);
    })
    .onUpdate(({ x }) => {
      'worklet';
      const current = touch.get();
      if (current) moveTouch({ ...current, x: x - centerX });
    })
    .onEnd((_, isReleased) => {
      'worklet';
      touch.set(null);
      const timeMs = scrubMs.get();
      if (timeMs === null) return endDrag(isReleased);
      playheadMs.set(timeMs);
      scrubMs.set(null);
      scheduleOnRN(setIsScrubbing, false);
      scheduleOnRN(pauseAtTime, timeMs);
    });
  tap.onStart(({ x }) => {
    'worklet';
    scheduleOnRN(pauseAtTime, getPlayheadTimeMs(x - HANDLE_WIDTH));
  });

  return { gesture: Gesture.Race(pan, tap), zoomWindow, scrollX, rangeExtent, scrubMs };
}
