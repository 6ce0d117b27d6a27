import { useMemo, useState } from 'react';

import type { Segment, TrimEdge, TrimRange } from '@/domain/edit';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { createSerialQueue } from '@/utils/serial-queue';

import { type TrimChange, trimSegment } from './segment-edits';
import { getLeadingEdge, type TrimTarget } from './trim-range';

/** An edge stands for a pause on the first or last frame of the range. */
export type PreviewMode = 'playing' | 'paused' | TrimEdge;

interface SelectionState {
  segmentId: string | null;
  previewMode: PreviewMode;
  /** The range of a gesture in progress. It is not stored, so it clamps no overlay. */
  pendingRange?: TrimRange;
}

/** Each action also selects its clip. */
export interface SegmentActions {
  selectSegment(segmentId: string, previewMode?: PreviewMode): void;
  previewTrim(segmentId: string, target: TrimTarget, range: TrimRange): void;
  commitTrim(segmentId: string, change: TrimChange): Promise<void>;
}

export interface SegmentSelection {
  /** The stored segments, with the range of a gesture in progress applied. */
  segments: Segment[];
  selectedSegment: Segment | undefined;
  previewMode: PreviewMode;
  actions: SegmentActions;
}

export function useSegmentSelection(
  projectId: string,
  storedSegments: readonly Segment[],
  initialSegmentId: string | null,
): SegmentSelection {
  const services = useServices();
  const store = useRecordStore();
  const [state, setState] = useState<SelectionState>({
    segmentId: initialSegmentId,
    previewMode: 'playing',
  });

  const actions = useMemo((): SegmentActions => {
    // Each frame step starts from the result of the previous one.
    const enqueueTask = createSerialQueue();
    return {
      selectSegment: (segmentId, previewMode = 'playing') => setState({ segmentId, previewMode }),
      previewTrim: (segmentId, target, pendingRange) =>
        setState({ segmentId, previewMode: getLeadingEdge(target), pendingRange }),
      async commitTrim(segmentId, change) {
        await enqueueTask(() => trimSegment(services, store, projectId, segmentId, change));
        setState({ segmentId, previewMode: getLeadingEdge(change.target) });
      },
    };
  }, [projectId, services, store]);

  const { segmentId, previewMode, pendingRange } = state;
  const segments = storedSegments.map((segment) =>
    pendingRange && segment.id === segmentId ? { ...segment, ...pendingRange } : segment,
  );
  const selectedSegment = segments.find(({ id }) => id === segmentId) ?? segments.at(0);
  return { segments, selectedSegment, previewMode, actions };
}
