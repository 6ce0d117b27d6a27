import { MIN_EXPORT_FREE_BYTES, MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { RecordingOutcome } from '@/features/recordings/store-recording';
import type { FileStorage } from '@/services/storage';
import type { Notice } from '@/store/notice-store';

import { MAX_START_DELAY_MS } from './capture-schedule';
import { type CaptureAttempt, isInterruption, type StopCause } from './capture-state';

export const CAPTURE_NOTICES = {
  tooShort: { kind: 'info', message: 'That clip was too short to keep.' },
  replaced: { kind: 'success', message: 'Clip replaced. Undo brings back the old take.' },
  addedToNewDraft: {
    kind: 'info',
    message: 'This video is full, so that clip was saved as a new draft.',
  },
  failed: { kind: 'warning', message: 'The camera could not record that clip. Try again.' },
  interrupted: { kind: 'warning', message: 'Recording was interrupted. The clip was kept.' },
  retakeInterrupted: {
    kind: 'warning',
    message: 'The retake was interrupted. Both takes were kept.',
  },
  timerInterrupted: {
    kind: 'warning',
    message: 'The timer was interrupted. Finished clips were kept.',
  },
  outOfSpace: {
    kind: 'warning',
    message: 'Recording stopped because this device is almost out of space.',
  },
  storageFailed: {
    kind: 'warning',
    message: 'Could not save that clip yet. Reopen Takelet to find it in Drafts.',
  },
  songFailed: { kind: 'warning', message: 'The song could not be played. Try another in Sound.' },
} satisfies Record<string, Notice>;

/** Returns what the user is told about a finished attempt, or null if it went as expected. */
export async function describeOutcome(
  fileStorage: FileStorage,
  { contentStartMs, descriptor }: CaptureAttempt,
  cause: StopCause,
  outcome: RecordingOutcome,
): Promise<Notice | null> {
  const describeFault = async (notice: Notice): Promise<Notice> =>
    (await fileStorage.getFreeByteCount()) < MIN_EXPORT_FREE_BYTES
      ? CAPTURE_NOTICES.outOfSpace
      : notice;

  if (outcome === 'unplayable') {
    // Android fails a recording that is stopped before its first frame.
    const minimumMs = MIN_SEGMENT_DURATION_MS * descriptor.speed + MAX_START_DELAY_MS;
    const isStoppedEarly = cause !== 'camera' && performance.now() - contentStartMs < minimumMs;
    return isStoppedEarly ? CAPTURE_NOTICES.tooShort : describeFault(CAPTURE_NOTICES.failed);
  }
  if (outcome === 'tooShort' || outcome === 'addedToNewDraft') return CAPTURE_NOTICES[outcome];
  if (!isInterruption(cause)) return outcome === 'replaced' ? CAPTURE_NOTICES.replaced : null;
  const hasBothTakes = outcome === 'added' && descriptor.retakeSegmentId !== undefined;
  const notice = CAPTURE_NOTICES[hasBothTakes ? 'retakeInterrupted' : 'interrupted'];
  return cause === 'camera' ? describeFault(notice) : notice;
}
