import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Command } from '@/domain/commands';
import type { Project } from '@/domain/records';
import { useEditorState, useEditorStore } from '@/features/editor/editor-store';
import type { PreviewPlayback } from '@/features/editor/use-preview-playback';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { clampToFrames } from './range-snapping';
import { findSegmentRange, listSegmentRanges, type SegmentRange } from './segment-ranges';
import { FRAME_DURATION_MS } from './timeline-metrics';
import type { Viewport } from './use-viewport';

/** What the timeline and the controls around it work on. */
export interface TimelineContext {
  project: Project;
  playback: PreviewPlayback;
  viewport: Viewport;
}

/** The selected segment is always the one at the playhead, so the preview shows what is changed. */
export interface SegmentSelection {
  ranges: readonly SegmentRange[];
  selected: SegmentRange | undefined;
  /** Selects `range`, and moves the playhead to its frame nearest to `timeMs`. */
  selectRange(range: SegmentRange, timeMs: number): void;
  selectAtTime(timeMs: number): void;
  /** Dispatches `command`. Unless it is rejected, selects `segmentId` and moves to its start. */
  dispatchAndSelect(command: Command, segmentId: string): void;
  moveSegment(index: number, targetIndex: number): void;
  /** Seeks, and slides the timeline there. */
  slideToTime(timeMs: number): void;
}

export function useSegmentSelection({
  project,
  playback: { playheadMs, seekToTime },
  viewport: { holdCenter, releaseCenter },
}: TimelineContext): SegmentSelection {
  const store = useRecordStore();
  const selectedSegmentId = useEditorState((state) => state.selectedSegmentId);
  const selectSegment = useEditorState((state) => state.selectSegment);
  const ranges = listSegmentRanges(project.edit.segments);

  function slideToTime(timeMs: number): void {
    if (timeMs === playheadMs.get()) return;
    holdCenter();
    releaseCenter();
    seekToTime(timeMs);
  }

  function selectRange(range: SegmentRange, timeMs: number): void {
    slideToTime(clampToFrames(range, timeMs));
    selectSegment(range.segment.id);
  }

  function dispatchAndSelect(command: Command, segmentId: string): void {
    const result = dispatchCommand(store, project.id, command);
    const nextRanges = 'edit' in result ? listSegmentRanges(result.edit.segments) : [];
    const range = nextRanges.find(({ segment }) => segment.id === segmentId);
    if (range) selectRange(range, range.startMs);
  }

  return {
    ranges,
    selected: ranges.find(({ segment }) => segment.id === selectedSegmentId),
    selectRange,
    selectAtTime: (timeMs) =>
      selectRange(findSegmentRange(project.edit.segments, timeMs), playheadMs.get()),
    dispatchAndSelect,
    moveSegment(index, targetIndex) {
      const segmentId = ranges[index].segment.id;
      if (index === targetIndex) selectRange(ranges[index], playheadMs.get());
      else dispatchAndSelect({ type: 'moveSegment', segmentId, index: targetIndex }, segmentId);
    },
    slideToTime,
  };
}

/**
 * When the playhead leaves the selected segment, selects the one that it enters. Playback instead
 * repeats a segment whose panel is open. The selection ends when its segment is gone.
 */
export function useSelectionTracking(
  { project: { id: projectId }, playback, viewport: { draggedRange } }: TimelineContext,
  selected: SegmentRange | undefined,
): void {
  const store = useRecordStore();
  const editorStore = useEditorStore();
  const { playheadMs, isPlaying, seekToTime } = playback;

  // It reads the stores, because a report can follow a command before the next render does.
  const followPlayhead = (): void => {
    const { selectedSegmentId, selectedToolId, selectSegment } = editorStore.getState();
    const { segments } = getProjectOrDefault(store, projectId).edit;
    const current = listSegmentRanges(segments).find(
      ({ segment }) => segment.id === selectedSegmentId,
    );
    if (!current) return;
    const next = findSegmentRange(segments, playheadMs.get());
    if (next === current) return;
    if (isPlaying && selectedToolId !== null) seekToTime(current.startMs);
    else selectSegment(next.segment.id);
  };

  const { startMs = -Infinity, endMs = Infinity } = selected ?? {};
  useAnimatedReaction(
    () => (draggedRange.get() ? null : playheadMs.get()),
    (timeMs) => {
      if (timeMs === null || (startMs <= timeMs && timeMs <= endMs - FRAME_DURATION_MS)) return;
      scheduleOnRN(followPlayhead);
    },
  );

  const isGone = useEditorState((state) => state.selectedSegmentId !== null) && !selected;
  useEffect(() => {
    if (isGone) editorStore.getState().clearSelection();
  }, [editorStore, isGone]);
}
