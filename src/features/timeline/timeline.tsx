import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DARK_PALETTE, MIN_TARGET_SIZE } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { useEditorStore } from '@/features/editor/editor-store';
import type { OverlayEditing } from '@/features/editor/use-overlay-editing';
import { useCommandPreview } from '@/features/preview/use-command-preview';
import { useRecordStore } from '@/store/use-records';

import { createOverlayRange, createTrimRange } from './editable-range';
import { findTappedOverlay } from './overlay-bars';
import { createOverlayLabel } from './overlay-lane';
import { PlayheadAdjustable } from './playhead-adjustable';
import { RangeHandles } from './range-handles';
import { RangeLabel } from './range-label';
import { clampToFrames, roundToFrame } from './range-snapping';
import { ReorderRow } from './reorder-row';
import { TimelineContent } from './timeline-content';
import { isInLane, layOutLanes, RULER_LANE, SEGMENT_LANE } from './timeline-metrics';
import { useRangeDrag } from './use-range-drag';
import { useReorder } from './use-reorder';
import {
  type TimelineContext,
  useSegmentSelection,
  useSelectionTracking,
} from './use-segment-selection';
import { useTimelineGesture } from './use-timeline-gesture';

interface TimelineProps extends TimelineContext {
  selectedOverlay: Overlay | undefined;
  editing: OverlayEditing;
  /** Filmstrips and waveforms wait for the preview's first frame. */
  canLoad: boolean;
}

/** The video's segments, overlays and music, which scroll and zoom under a fixed playhead. */
export const Timeline = memo(function Timeline({
  selectedOverlay,
  editing,
  canLoad,
  ...context
}: TimelineProps): ReactElement {
  const { project, playback, viewport } = context;
  const store = useRecordStore();
  const previewCommand = useCommandPreview(project.id);
  const editorStore = useEditorStore();
  const [timelineWidth, setTimelineWidth] = useState(0);
  const { musicLane, totalHeight } = layOutLanes(project.edit);
  const selection = useSegmentSelection(context);
  const { ranges, selected } = selection;
  useSelectionTracking(context, selected);

  const editable =
    (selected && createTrimRange(selected, project, playback, store, previewCommand)) ??
    (selectedOverlay && createOverlayRange(selectedOverlay, project, playback, editing)) ??
    null;
  const rangeDrag = useRangeDrag(editable, viewport, timelineWidth, () => {
    previewCommand(null);
    editing.syncLiveOverlays();
  });
  const reorder = useReorder(ranges.length, timelineWidth, selection.moveSegment);

  function selectOverlayAtTime(timeMs: number): void {
    const toleranceMs = MIN_TARGET_SIZE / 2 / viewport.pointsPerMs.get();
    const { selectedOverlayId, selectOverlay } = editorStore.getState();
    const overlay = findTappedOverlay(
      project.edit.overlays,
      timeMs,
      toleranceMs,
      selectedOverlayId,
    );
    selectOverlay(overlay?.id ?? null);
    if (overlay) selection.slideToTime(clampToFrames(overlay, playback.playheadMs.get()));
  }

  function handleTap(timeMs: number, y: number): void {
    playback.setPlaying(false);
    if (timeMs < 0 || timeMs > playback.durationMs) editorStore.getState().clearSelection();
    else if (isInLane(RULER_LANE, y)) selection.slideToTime(roundToFrame(timeMs));
    else if (isInLane(SEGMENT_LANE, y)) selection.selectAtTime(timeMs);
    else if (isInLane(musicLane, y)) editorStore.getState().selectTool('music');
    else selectOverlayAtTime(timeMs);
  }

  const gesture = useTimelineGesture({
    edit: project.edit,
    selectedId: selected?.segment.id ?? selectedOverlay?.id,
    viewport,
    playback,
    timelineWidth,
    segmentEndTimesMs: ranges.map(({ endMs }) => endMs),
    rangeDrag,
    reorder,
    onTap: handleTap,
  });
  const viewProps = { viewport, timelineWidth };

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[styles.timeline, { height: totalHeight }]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen reports an empty layout.
          if (layout.width > 0) setTimelineWidth(layout.width);
        }}>
        <PlayheadAdjustable
          playback={playback}
          viewport={viewport}
          selection={selection}
          editable={editable}
        />
        {timelineWidth > 0 && (
          <>
            <TimelineContent
              {...viewProps}
              project={project}
              trimmed={rangeDrag.draggedEdge ? selected : undefined}
              trimmedEdge={rangeDrag.draggedEdge}
              canLoad={canLoad}
            />
            {editable && <RangeHandles {...viewProps} editable={editable} />}
            {selectedOverlay && (
              <RangeLabel {...viewProps} {...createOverlayLabel(selectedOverlay)} isSelected />
            )}
          </>
        )}
        <View style={styles.playhead} />
        {reorder.liftedIndex !== null && (
          <ReorderRow
            project={project}
            liftedIndex={reorder.liftedIndex}
            reorder={reorder}
            timelineWidth={timelineWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  timeline: { overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: RULER_LANE.height - 1,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: DARK_PALETTE.white,
    boxShadow: `0 0 2px ${DARK_PALETTE.backdrop}`,
    pointerEvents: 'none',
  },
});
