import type { Rejection } from '@/domain/command-result';
import type { Segment, TrimEdge } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import type { RenderError } from '@/pipeline/render-error';
import { describeFileError, ENGINE_UNSUPPORTED_MESSAGE } from '@/render/error-messages';
import { formatTimecode } from '@/utils/format';

export type RefusalCause = Rejection | RenderError;

const LIMIT_NAME = `the ${MAX_PROJECT_DURATION_MS / 1000}-second limit`;

export const EDGE_NAMES: Record<TrimEdge, string> = { trimStartMs: 'Start', trimEndMs: 'End' };
export const PICKER_FAILURE_MESSAGE =
  'Your library could not open those videos. One may be damaged, not downloaded, or too large for the free space. Try them one at a time.';

export function getSegmentName({ fileName, camera }: Segment): string {
  return fileName ?? (camera === 'front' ? 'Front camera' : 'Back camera');
}

/** Formats as `m:ss.hh`, which tells adjacent frames apart. */
export function formatFrameTime(timeMs: number): string {
  return formatTimecode(timeMs, 2);
}

export function describeRefusal(fileName: string, cause: RefusalCause): string {
  const subject = `“${fileName}”`;
  if (cause === 'tooShort') return `${subject} is shorter than half a second.`;
  if (typeof cause === 'string') return `${subject} was left out: your video is at ${LIMIT_NAME}.`;
  switch (cause.code) {
    case 'insufficientSpace':
      return `${subject} does not fit in the free space on this device.`;
    case 'writeFailed':
      return `${subject} could not be saved. Check that this device has free space.`;
    case 'engineUnsupported':
      return `${subject} can’t be opened. ${ENGINE_UNSUPPORTED_MESSAGE}`;
    default:
      return describeFileError(subject, cause) ?? `${subject} could not be checked. Try again.`;
  }
}
