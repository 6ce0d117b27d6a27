import type { Command } from '@/domain/commands';
import type { Segment } from '@/domain/edit';
import type { SegmentChanges } from '@/domain/segment-commands';
import { useCommandPreview } from '@/features/preview/use-command-preview';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

export interface SegmentTarget {
  projectId: string;
  segment: Segment;
}

/** Returns functions that show changes to a segment during a gesture, and store them as one step. */
export function useSegmentChanges({
  projectId,
  segment,
}: SegmentTarget): Record<'previewChanges' | 'commitChanges', (changes: SegmentChanges) => void> {
  const store = useRecordStore();
  const previewCommand = useCommandPreview(projectId);
  const createCommand = (changes: SegmentChanges): Command => ({
    type: 'updateSegment',
    segmentId: segment.id,
    changes,
  });
  return {
    previewChanges: (changes) => previewCommand(createCommand(changes)),
    commitChanges: (changes) => void dispatchCommand(store, projectId, createCommand(changes)),
  };
}
