import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { Segment } from '@/domain/records';

import { shiftTrim, type TrimRange, type TrimTarget } from './trim-range';
import type { ClipActions } from './use-clip-selection';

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
  { selectClip, previewTrim, commitTrim }: ClipActions,
): { gesture: PanGesture; range: SharedValue<TrimRange> } {
  const [phase, setPhase] = useState<'idle' | 'dragging' | 'committing'>('idle');
  const range = useSharedValue<TrimRange>({ trimStartMs, trimEndMs });
  const origin = useSharedValue({ x: 0, trimStartMs, trimEndMs });
  const target = useSharedValue<TrimTarget>('range');

  useEffect(() => {
    if (phase === 'idle') range.set({ trimStartMs, trimEndMs });
  }, [phase, range, trimStartMs, trimEndMs]);

  useEffect(() => {
    if (phase !== 'dragging') return;
    const updatePreview = (): void => previewTrim(id, target.get(), range.get());
    const intervalId = setInterval(updatePreview, PREVIEW_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [phase, id, previewTrim, target, range]);

  const gesture = useMemo(() => {
    const finishDrag = async (movedTarget: TrimTarget, result: TrimRange | null): Promise<void> => {
      setPhase('committing');
      if (result) await commitTrim(id, { target: movedTarget, range: result });
      selectClip(id);
      setPhase('idle');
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
        scheduleOnRN(setPhase, 'dragging');
      })
      .onUpdate(({ x }) => {
        const source = { ...origin.get(), sourceDurationMs, speed };
        range.set(shiftTrim(source, target.get(), (x - source.x) / pointsPerMs));
      })
      .onEnd((_, isReleased) => {
        scheduleOnRN(finishDrag, target.get(), isReleased ? range.get() : null);
      });
  }, [id, sourceDurationMs, speed, pointsPerMs, selectClip, commitTrim, range, origin, target]);

  return { gesture, range };
}
