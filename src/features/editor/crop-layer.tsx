import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { FrameSize } from '@/components/portrait-frame';
import { ADJUST_ACTIONS, MAX_TAP_DISTANCE } from '@/constants/interaction';
import type { Project } from '@/domain/records';
import { useCropOverflow } from '@/hooks/use-crop-overflow';

import { useEditorState } from './editor-store';
import { type SegmentTarget, useSegmentChanges } from './use-segment-changes';

const CENTER_SNAP_DISTANCE = 6;
const ACCESSIBILITY_STEP = 0.1;

function roundPosition(cropPosition: number): number {
  return Math.round(1000 * clamp(cropPosition, 0, 1)) / 1000;
}

function CropSurface({
  frame,
  ...target
}: SegmentTarget & { frame: FrameSize }): ReactElement | null {
  const { cropPosition } = target.segment;
  const { previewChanges, commitChanges } = useSegmentChanges(target);
  const overflow = useCropOverflow(target.segment);
  if (!overflow) return null;
  const isHorizontal = overflow.dimension === 'width';
  const overflowLength = overflow.fraction * frame[overflow.dimension];

  const getPosition = (event: { translationX: number; translationY: number }): number => {
    const distance = isHorizontal ? event.translationX : event.translationY;
    const position = cropPosition - distance / overflowLength;
    const isCentered = Math.abs(position - 0.5) * overflowLength < CENTER_SNAP_DISTANCE;
    return isCentered ? 0.5 : roundPosition(position);
  };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onUpdate((event) => previewChanges({ cropPosition: getPosition(event) }))
    .onEnd((event) => commitChanges({ cropPosition: getPosition(event) }));
  const percentage = Math.round(100 * cropPosition);

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="crop-surface"
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label="Part of the picture that shows"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={`${percentage}% from the ${isHorizontal ? 'left' : 'top'}`}
        style={StyleSheet.absoluteFill}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          commitChanges({ cropPosition: roundPosition(cropPosition + step) });
        }}
      />
    </GestureDetector>
  );
}

/** Lies over the preview, where a drag chooses the part that a filled segment shows. */
export function CropLayer({
  project,
  frame,
}: {
  project: Project;
  frame: FrameSize;
}): ReactElement | null {
  const selectedSegmentId = useEditorState((state) => state.selectedSegmentId);
  const segment = project.edit.segments.find(({ id }) => id === selectedSegmentId);
  if (segment?.fit !== 'cover') return null;
  return <CropSurface projectId={project.id} segment={segment} frame={frame} />;
}
