import type { Segment, TrimEdge } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import type { RenderError } from '@/pipeline/render-error';
import { describeFileError, ENGINE_UNSUPPORTED_MESSAGE } from '@/render/error-messages';
import type { VideoInspection } from '@/render/inspect-import';
import { formatSegmentNames } from '@/store/command-messages';
import { formatCount, formatTimecode } from '@/utils/format';

export type ImportErrorCause = 'tooShort' | RenderError;

/** The text of a dialog that asks one question. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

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

export function formatImportError(fileName: string, cause: ImportErrorCause): string {
  const subject = `“${fileName}”`;
  if (cause === 'tooShort') return `${subject} is shorter than half a second.`;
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

/** Returns what to ask about a file that is only partly usable; null if all of it is. */
export function createPartialImportQuestion(
  fileName: string,
  { durationMs, truncationError, audioError }: VideoInspection,
): Question | null {
  if (truncationError) {
    return {
      title: 'Add part of this video?',
      message: `“${fileName}” is damaged or incomplete. Only its first ${formatTimecode(durationMs)} can be read${audioError ? ', without sound' : ''}.`,
      confirmLabel: 'Add That Part',
    };
  }
  return (
    audioError && {
      title: 'Add without sound?',
      message: `“${fileName}” has sound that this device can’t play.`,
      confirmLabel: 'Add Without Sound',
    }
  );
}

export function createOmissionQuestion(pendingSegments: readonly Segment[]): Question {
  return {
    title: `Leave out ${formatCount(pendingSegments.length, 'clip')}?`,
    message: `There is no room for ${formatSegmentNames(pendingSegments)} within ${LIMIT_NAME}. Your library is not changed.`,
    confirmLabel: 'Leave Out',
  };
}
