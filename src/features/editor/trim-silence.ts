import pMap from 'p-map';

import type { Edit, Segment } from '@/domain/edit';
import type { SegmentPart } from '@/domain/segment-commands';
import { getDurationMs } from '@/domain/timeline';
import { convertToRenderError, isCancellationError } from '@/pipeline/render-error';
import { readSoundRanges } from '@/render/analyze-audio';
import { describeRenderError } from '@/render/error-messages';
import type { Services } from '@/services/services';
import { formatNotice } from '@/store/command-messages';
import { dispatchCommand } from '@/store/edit-actions';
import { displayNotice } from '@/store/notice-store';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { formatSeconds } from '@/utils/format';

import { selectSpeechRanges } from './speech-ranges';

/** The source around a segment shows the room's noise, also if the segment has no pause. */
const CONTEXT_MS = 2000;
const CONCURRENT_ANALYSIS_COUNT = 4;

async function findSpeechParts(services: Services, segment: Segment): Promise<SegmentPart[]> {
  if (segment.volume === 0) return [];
  const sounds = await readSoundRanges(services, segment, {
    startMs: Math.max(0, segment.trimStartMs - CONTEXT_MS),
    endMs: segment.trimEndMs + CONTEXT_MS,
  });
  return selectSpeechRanges(segment, sounds).map(({ startMs, endMs }, index) => ({
    segmentId: segment.id,
    id: index === 0 ? segment.id : services.createId(),
    trimStartMs: startMs,
    trimEndMs: endMs,
  }));
}

/** Removes the silence around the speech of a project as one step, and reports the result. */
export async function trimSilence(
  services: Services,
  store: RecordStore,
  projectId: string,
): Promise<void> {
  const getEdit = (): Edit => getProjectOrDefault(store, projectId).edit;
  const { segments } = getEdit();
  let partLists: SegmentPart[][];
  try {
    partLists = await pMap(segments, (segment) => findSpeechParts(services, segment), {
      concurrency: CONCURRENT_ANALYSIS_COUNT,
    });
  } catch (error) {
    if (isCancellationError(error)) return;
    const cause = describeRenderError(convertToRenderError(error, 'engineFailed'), getEdit());
    return displayNotice(`Could not trim the silence. ${cause}`, 'warning');
  }

  // A segment that the user changed during the analysis stays as it is.
  const edit = getEdit();
  const parts = partLists.filter((_, index) => edit.segments.includes(segments[index])).flat();
  const result = dispatchCommand(store, projectId, { type: 'keepSegmentParts', parts });
  if ('rejection' in result) return;
  const freedMs = getDurationMs(edit) - getDurationMs(result.edit);
  if (freedMs === 0) return displayNotice('There is no silence around speech to trim.');
  const summary = `Removed ${formatSeconds(freedMs)} of silence.`;
  displayNotice([summary, ...result.notices.map(formatNotice)].join(' '), 'success');
}
