import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import type { Composition } from '@/domain/records';
import type { RenderError, RenderErrorCode } from '@/render/render-error';

import { formatByteCount } from './format';

export const ENGINE_UNSUPPORTED_MESSAGE =
  'Video editing is turned off on this device. On iPhone, exclude Takelet from Lockdown Mode. On Android, update Android System WebView.';

const FILE_PROBLEMS: Partial<Record<RenderErrorCode, string>> = {
  fileMissing: 'is no longer on this device',
  readFailed: 'could not be read',
  fileDamaged: 'is damaged or in a format that Takelet can’t open',
  noVideoTrack: 'has no video',
  noAudioTrack: 'has no sound',
  unsupportedCodec: 'uses a format that this device can’t play',
};

/** Returns a sentence for the user about `subject`, or null if `error` is not about a file. */
export function describeFileProblem(subject: string, error: RenderError): string | null {
  const problem = FILE_PROBLEMS[error.code];
  return problem === undefined ? null : `${subject} ${problem}.`;
}

function describeFile(path: string | null, { segments, musicUri }: Composition): string {
  const index = segments.findIndex(({ fileUri }) => fileUri === path);
  if (index === -1) return path === musicUri ? 'The music' : 'A sticker';
  const { fileName } = segments[index];
  return fileName === null ? `Clip ${index + 1}` : `Clip ${index + 1} (${fileName})`;
}

/** Tells the user why `composition` could not be previewed or exported, and what to do. */
export function describeRenderError(error: RenderError, composition: Composition): string {
  const fileProblem = describeFileProblem(describeFile(error.file, composition), error);
  if (fileProblem !== null) {
    return error.code === 'readFailed' ? fileProblem : `${fileProblem} Remove it and try again.`;
  }
  switch (error.code) {
    case 'insufficientSpace':
      return `Exporting needs at least ${formatByteCount(MIN_EXPORT_FREE_BYTES)} of free space. Free up some space and try again.`;
    case 'writeFailed':
      return 'The video could not be written. Check that this device has free space and try again.';
    case 'engineUnsupported':
      return ENGINE_UNSUPPORTED_MESSAGE;
    default:
      return 'Something went wrong while working on the video. Your clips are safe.';
  }
}
