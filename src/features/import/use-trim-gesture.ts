import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { Segment, TrimRange } from '@/domain/edit';

import { shiftTrim, type TrimTarget } from './trim-range';
import type { SegmentActions } from './use-segment-selection';

export const HANDLE_WIDTH = 24;
const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far vertically scrolls the list. */
const SCROLL_DISTANCE = 10;
/** Each preview update is a seek, which a player needs time to show. */
const PREVIEW_INTERVAL_MS = 80;

/** A touch outside both handles moves the range, which may be too narrow to touch itself. */
function findTarget(touchX: number, range: TrimRange, pointsPerMs: number): TrimTarget {
  'worklet';
  const startDistance = Math.abs(range.trimStartMs * pointsPerMs + HANDLE_WIDTH / 2 - touchX);
  const endDistance = Math.abs(range.trimEndMs * pointsPerMs + HANDLE_WIDTH * 1.5 - touchX);
  if (Math.min(startDistance, endDistance) > MIN_TARGET_SIZE / 2) return 'range';
  return startDistance < endDistance ? 'trimStartMs' : 'trimEndMs';
}

/** Returns a trim bar's gesture and the range to draw, which follows it on the UI thread. */
export function useTrimGesture(
  { id, trimStartMs, trimEndMs, sourceDurationMs, speed }: Segment,
  pointsPerMs: number,
  { selectSegment, previewTrim, commitTrim }: SegmentActions,
): { gesture: PanGesture; range: SharedValue<TrimRange> } {
  // Unlike `isDragging`, this lasts until the released range is stored.
  const [isTrimming, setIsTrimming] = useState(false);
  const isDragging = useSharedValue(false);
  const range = useSharedValue<TrimRange>({ trimStartMs, trimEndMs });
  const origin = useSharedValue({ x: 0, trimStartMs, trimEndMs });
  const target = useSharedValue<TrimTarget>('range');

  useEffect(() => {
    if (!isTrimming) range.set({ trimStartMs, trimEndMs });
  }, [isTrimming, range, trimStartMs, trimEndMs]);

  useEffect(() => {
    if (!isTrimming) return;
    const updatePreview = (): void => {
      if (isDragging.get()) previewTrim(id, target.get(), range.get());
    };
    const intervalId = setInterval(updatePreview, PREVIEW_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isTrimming, isDragging, id, previewTrim, target, range]);

  const gesture = useMemo(() => {
    const finishDrag = async (movedTarget: TrimTarget, result: TrimRange | null): Promise<void> => {
      if (result) await commitTrim(id, { target: movedTarget, range: result });
      selectSegment(id);
      setIsTrimming(false);
    };
    return Gesture.Pan()
      .withTestId(`trim-gesture-${id}`)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onBegin(({ x }) => {
        origin.set({ x, ...range.get() });
        target.set(findTarget(x, range.get(), pointsPerMs));
      })
      .onStart(() => {
        isDragging.set(true);
        scheduleOnRN(setIsTrimming, true);
      })
      .onUpdate(({ x }) => {
        const source = { ...origin.get(), sourceDurationMs, speed };
        range.set(shiftTrim(source, target.get(), (x - source.x) / pointsPerMs));
      })
      .onEnd((_, isReleased) => {
        isDragging.set(false);
        scheduleOnRN(finishDrag, target.get(), isReleased ? range.get() : null);
      });
  }, [
    id,
    sourceDurationMs,
    speed,
    pointsPerMs,
    selectSegment,
    commitTrim,
    range,
    origin,
    target,
    isDragging,
  ]);

  return { gesture, range };
}
