import { SPEED_LABELS } from '@/constants/speeds';
import { patchRecord } from '@/domain/composition';
import { MAX_PROJECT_DURATION_MS, MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Segment, Speed } from '@/domain/records';
import { fitChangedSegment } from '@/domain/timeline';
import { displayNotice } from '@/store/notice-store';
import { editProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { formatSeconds } from '@/utils/format';

export function patchSegment(
  store: RecordStore,
  segment: Segment,
  changes: Partial<Segment>,
): void {
  void editProject(store, segment.projectId, ({ segments }) => ({
    segments: patchRecord(segments, segment.id, changes),
  }));
}

/** Changes the speed of one of `segments` within the limits. Returns false if it is refused. */
export function changeSegmentSpeed(
  store: RecordStore,
  segments: readonly Segment[],
  segment: Segment,
  speed: Speed,
): boolean {
  const fit = fitChangedSegment(segments, { ...segment, speed });
  // The time that the clip occupies stays available to it, so only the minimum can refuse it.
  if (!fit.segment) {
    displayNotice(
      `This clip is too short for ${SPEED_LABELS[speed]}. A clip must last at least ${formatSeconds(MIN_SEGMENT_DURATION_MS)}.`,
      'warning',
    );
    return false;
  }
  if (fit.outcome === 'clamped') {
    displayNotice(
      `This clip was shortened to ${formatSeconds(fit.segment.effectiveMs)} to keep the video within ${MAX_PROJECT_DURATION_MS / 1000} seconds.`,
    );
  }
  patchSegment(store, segment, fit.segment);
  return true;
}
