import { useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Edit, Segment, TrimEdge, TrimRange } from '@/domain/edit';
import { EMPTY_EDIT } from '@/domain/record-factories';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { useProject, useRecordStore } from '@/store/use-records';
import { patchById } from '@/utils/collections';
import { createSerialQueue } from '@/utils/serial-queue';

import { FrameBoundaryReader } from './frame-boundaries';
import { isPending, listAllSegments, type TrimChange, trimSegment } from './segment-edits';
import { getLeadingEdge, type TrimTarget } from './trim-range';

export interface PlaybackState {
  isPlaying: boolean;
  /** Where playback starts or is paused: a source time, or the range's first or last frame. */
  position: number | TrimEdge;
}

interface SelectionState {
  segmentId: string | undefined;
  playback: PlaybackState;
  /** The range of a gesture in progress. It is not stored, so no pending segment joins yet. */
  previewRange?: TrimRange;
}

export interface SegmentActions {
  /** By default the segment plays from its start. */
  selectSegment(segmentId: string, playback?: PlaybackState): void;
  previewTrim(segmentId: string, target: TrimTarget, range: TrimRange): void;
  /** Stores `change`, and then pauses on the moved edge unless `playback` is given. */
  commitTrim(segmentId: string, change: TrimChange, playback?: PlaybackState): Promise<void>;
  /** Resolves once every `commitTrim` so far is stored. */
  waitForTrims(): Promise<void>;
  /** `index` counts within the timeline, or within the pending segments. */
  moveSegment(segmentId: string, index: number): void;
  removeSegment(segmentId: string): void;
}

/** The segments have the range of a gesture in progress applied. */
export interface SegmentSelection extends Pick<Edit, 'segments' | 'pendingSegments'> {
  selectedSegment: Segment | undefined;
  playback: PlaybackState;
  /** Source time of the picture. */
  playheadMs: SharedValue<number>;
  actions: SegmentActions;
}

export const PLAYBACK_FROM_START: PlaybackState = { isPlaying: true, position: 'trimStartMs' };

export function useSegmentSelection(
  projectId: string,
  initialSegmentId?: string,
): SegmentSelection {
  const { fileStorage } = useServices();
  const store = useRecordStore();
  const edit = useProject(projectId)?.edit ?? EMPTY_EDIT;
  const playheadMs = useSharedValue(0);
  const [state, setState] = useState<SelectionState>({
    segmentId: initialSegmentId,
    playback: PLAYBACK_FROM_START,
  });

  // Each frame step starts from the result of the previous one.
  const [enqueueTask] = useState(() => createSerialQueue());
  const [boundaryReader] = useState(() => new FrameBoundaryReader(fileStorage));
  useEffect(
    () => () => void enqueueTask(async () => boundaryReader.dispose()),
    [boundaryReader, enqueueTask],
  );

  const actions = useMemo((): SegmentActions => {
    const pauseOnEdge = (target: TrimTarget): PlaybackState => ({
      isPlaying: false,
      position: getLeadingEdge(target),
    });
    /** Replaces the state, unless a segment other than `segmentId` is selected. */
    const replaceState = (segmentId: string, next: SelectionState): void =>
      setState((current) => (current.segmentId === segmentId ? next : current));
    return {
      selectSegment: (segmentId, playback = PLAYBACK_FROM_START) =>
        setState({ segmentId, playback }),
      previewTrim: (segmentId, target, previewRange) =>
        setState({ segmentId, playback: pauseOnEdge(target), previewRange }),
      async commitTrim(segmentId, change, playback = pauseOnEdge(change.target)) {
        await enqueueTask(() => trimSegment(boundaryReader, store, projectId, segmentId, change));
        replaceState(segmentId, { segmentId, playback });
      },
      waitForTrims: () => enqueueTask(() => Promise.resolve()),
      moveSegment(segmentId, index) {
        const type = isPending(store, projectId, segmentId) ? 'movePendingSegment' : 'moveSegment';
        dispatchCommand(store, projectId, { type, segmentId, index });
      },
      removeSegment(segmentId) {
        const ids = listAllSegments(store, projectId).map(({ id }) => id);
        const neighborId = ids.at(ids.indexOf(segmentId) + 1) ?? ids.at(-2);
        replaceState(segmentId, { segmentId: neighborId, playback: PLAYBACK_FROM_START });
        dispatchCommand(store, projectId, {
          type: isPending(store, projectId, segmentId)
            ? 'removePendingSegment'
            : 'removeSegmentAndJoin',
          segmentId,
        });
      },
    };
  }, [boundaryReader, enqueueTask, projectId, store]);

  const { segmentId, playback, previewRange } = state;
  const [segments, pendingSegments] = [edit.segments, edit.pendingSegments].map((stored) =>
    previewRange && segmentId ? patchById(stored, segmentId, previewRange) : stored,
  );
  const allSegments = [...segments, ...pendingSegments];
  const selectedSegment = allSegments.find(({ id }) => id === segmentId) ?? allSegments.at(0);
  if (selectedSegment?.id !== segmentId) {
    setState({ segmentId: selectedSegment?.id, playback: PLAYBACK_FROM_START });
  }
  return { segments, pendingSegments, selectedSegment, playback, playheadMs, actions };
}
