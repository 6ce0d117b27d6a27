import type { Edit } from '@/domain/edit';
import { MAX_SOURCE_SIZE, MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import {
  convertToRenderError,
  type RenderError,
  type RenderErrorCode,
} from '@/pipeline/render-error';
import { formatByteCount, formatTimecode } from '@/utils/format';

import { MAX_MP3_PADDING_MEBIBYTES } from './media-input';

export const ENGINE_UNSUPPORTED_MESSAGE =
  'Video editing is turned off on this device. On iPhone, exclude Takelet from Lockdown Mode. On Android, update Android System WebView.';

const FILE_ERROR_PHRASES: Partial<Record<RenderErrorCode, string>> = {
  fileMissing: 'is no longer on this device',
  readFailed: 'could not be read',
  fileDamaged: 'is damaged or in a format that Takelet can’t open',
  noVideoTrack: 'has no video',
  noAudioTrack: 'has no sound',
  unsupportedCodec: 'uses a format that this device can’t play',
  resolutionTooHigh: `is larger than 4K (${MAX_SOURCE_SIZE.width} × ${MAX_SOURCE_SIZE.height}), the most that Takelet can edit`,
  paddingTooLong: `starts with more than ${MAX_MP3_PADDING_MEBIBYTES} MB of data that is not sound`,
};

/** Returns whether `error` recurs until its file is removed from the project. */
export function isPermanentFileError({ code }: RenderError): boolean {
  return code === 'gifLimitExceeded' || (code in FILE_ERROR_PHRASES && code !== 'readFailed');
}

/** Returns a sentence for the user about `subject`, or null if `error` is not about a file. */
export function describeFileError(subject: string, error: RenderError): string | null {
  if (error.timeMs !== null) return `${subject} is damaged: only a part of it can be read.`;
  const phrase = FILE_ERROR_PHRASES[error.code];
  return phrase === undefined ? null : `${subject} ${phrase}.`;
}

/** Tells the user why a picked file was not added. `fileName` is undefined if the picker failed. */
export function describeImportError(fileName: string | undefined, cause: unknown): string {
  if (fileName === undefined) return 'Could not open that file. Try again.';
  const subject = `“${fileName}”`;
  const error = convertToRenderError(cause, 'readFailed');
  const instruction =
    error.code === 'writeFailed' ? 'Check that this device has free space.' : 'Try again.';
  return describeFileError(subject, error) ?? `${subject} could not be added. ${instruction}`;
}

function describeFile(path: string | null, { segments, audio }: Edit): string {
  const index = segments.findIndex(({ fileUri }) => fileUri === path);
  if (index === -1) return path === audio.musicUri ? 'The music' : 'A sticker';
  const { fileName } = segments[index];
  return fileName === null ? `Clip ${index + 1}` : `Clip ${index + 1} (${fileName})`;
}

/** Tells the user why `edit` could not be previewed or exported, and what to do. */
export function describeRenderError(error: RenderError, edit: Edit): string {
  if (error.timeMs !== null) {
    const instruction = edit.segments.some(({ fileUri }) => fileUri === error.file)
      ? 'Trim that part away or remove the clip, and try again.'
      : 'Remove it and try again.';
    return `${describeFile(error.file, edit)} is damaged at ${formatTimecode(error.timeMs)}. ${instruction}`;
  }
  const fileErrorMessage = describeFileError(describeFile(error.file, edit), error);
  if (fileErrorMessage !== null) {
    return isPermanentFileError(error)
      ? `${fileErrorMessage} Remove it and try again.`
      : fileErrorMessage;
  }
  switch (error.code) {
    case 'insufficientSpace':
      return `Exporting needs at least ${formatByteCount(MIN_EXPORT_FREE_BYTES)} of free space. Free up some space and try again.`;
    case 'writeFailed':
      return 'The video could not be written. Check that this device has free space and try again.';
    case 'gifLimitExceeded': {
      const fileName = edit.overlays.find(({ fileUri }) => fileUri === error.file)?.fileName;
      const suggestion = fileName ? ` The largest is “${fileName}”.` : '';
      return `This video has too many large GIFs. Delete one or more and try again.${suggestion}`;
    }
    case 'engineUnsupported':
      return ENGINE_UNSUPPORTED_MESSAGE;
    default:
      return 'Something went wrong while working on the video. Your clips are safe.';
  }
}
