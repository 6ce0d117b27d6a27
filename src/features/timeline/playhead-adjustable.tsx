import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import type { PreviewPlayback } from '@/features/editor/use-preview-playback';
import { useSampledValue } from '@/hooks/use-sampled-value';

import type { EditableRange } from './editable-range';
import { moveRangeEdge, type RangeEdge, roundToFrame } from './range-snapping';
import { type AccessibleAction, getTimeAdjustableProps } from './time-adjustable';
import { SEGMENT_LANE } from './timeline-metrics';
import type { SegmentSelection } from './use-segment-selection';
import { type Viewport, ZOOM_STEP } from './use-viewport';

interface PlayheadAdjustableProps {
  playback: PreviewPlayback;
  viewport: Viewport;
  selection: SegmentSelection;
  editable: EditableRange | null;
}

/** The timeline as a screen reader sees it, with an action for each gesture. */
export function PlayheadAdjustable({
  playback: { playheadMs, durationMs, scrubToTime },
  viewport: { pointsPerMs, setZoom },
  selection: { ranges, selected, selectAtTime, moveSegment },
  editable,
}: PlayheadAdjustableProps): ReactElement {
  const timeMs = Math.min(useSampledValue(playheadMs, 100), durationMs);
  const actions: AccessibleAction[] = [];
  const addAction = (name: string, label: string, onPerform: () => void): void =>
    void actions.push({ name, label, onPerform });

  addAction('selectClip', 'Select this clip', () => selectAtTime(playheadMs.get()));
  if (editable) {
    const moveEdge = (edge: RangeEdge): void =>
      editable.commitRange(edge, moveRangeEdge(editable.range, edge, playheadMs.get(), editable));
    addAction('startHere', `Start ${editable.name} here`, () => moveEdge('startMs'));
    addAction('endHere', `End ${editable.name} here`, () => moveEdge('endMs'));
  }
  if (selected) {
    const { index } = selected;
    if (index > 0)
      addAction('moveEarlier', 'Move clip earlier', () => moveSegment(index, index - 1));
    if (index < ranges.length - 1) {
      addAction('moveLater', 'Move clip later', () => moveSegment(index, index + 1));
    }
  }
  addAction('zoomIn', 'Zoom in', () => setZoom(pointsPerMs.get() * ZOOM_STEP, durationMs));
  addAction('zoomOut', 'Zoom out', () => setZoom(pointsPerMs.get() / ZOOM_STEP, durationMs));

  const adjustableProps = getTimeAdjustableProps({
    label: 'Timeline',
    timeMs,
    durationMs,
    onAdjust: (stepMs) =>
      scrubToTime(clamp(roundToFrame(playheadMs.get() + stepMs), 0, durationMs)),
    extraActions: actions,
  });
  return <View testID="timeline" {...adjustableProps} style={styles.adjustable} />;
}

const styles = StyleSheet.create({
  adjustable: { height: SEGMENT_LANE.top + SEGMENT_LANE.height },
});
