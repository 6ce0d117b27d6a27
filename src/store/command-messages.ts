import type { CommandNotice, Rejection } from '@/domain/command-result';
import type { Overlay, Segment } from '@/domain/edit';
import {
  MAX_OVERLAY_COUNT,
  MAX_PROJECT_DURATION_MS,
  MIN_SEGMENT_DURATION_MS,
} from '@/domain/limits';
import { getEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

import { displayNotice } from './notice-store';

const OVERLAY_NOUNS: Record<Overlay['kind'], string> = {
  text: 'Text',
  sticker: 'Sticker',
  emoji: 'Emoji',
  gif: 'GIF',
  animated: 'Animation',
};

const REJECTION_MESSAGES: Record<Rejection, string | null> = {
  notFound: null,
  tooShort: `That would be too short. A clip must last at least ${formatSeconds(MIN_SEGMENT_DURATION_MS)}.`,
  durationLimitReached: 'This video is full. Delete a clip to make room.',
  overlayLimitReached: `A video can have up to ${MAX_OVERLAY_COUNT} stickers, texts and animations. Delete one to add another.`,
};

export function formatNotice(notice: CommandNotice): string {
  switch (notice.type) {
    case 'segmentClamped': {
      const { fileName } = notice.segment;
      const duration = formatSeconds(getEffectiveMs(notice.segment));
      return `${fileName === null ? 'The clip' : `“${fileName}”`} was trimmed to ${duration} to fit the ${MAX_PROJECT_DURATION_MS / 1000}-second limit.`;
    }
    case 'segmentRemoved':
      return `Clip ${notice.index + 1} removed.`;
    case 'segmentsJoined':
      return `${formatSegmentNames(notice.segments)} joined your video.`;
    case 'segmentsDeferred':
      return `${formatSegmentNames(notice.segments)} went back to waiting for room.`;
    case 'segmentsOmitted':
      return `Left out ${formatSegmentNames(notice.segments)}, which did not fit.`;
    case 'overlayRemoved':
      return `${OVERLAY_NOUNS[notice.overlay.kind]} removed.`;
    case 'overlaysDropped':
      return notice.overlays.length === 1
        ? `${OVERLAY_NOUNS[notice.overlays[0].kind]} removed with its part of the video.`
        : `${notice.overlays.length} stickers or texts removed with their part of the video.`;
  }
}

/** Returns the quoted filename of one imported segment, or the count of several. */
export function formatSegmentNames(segments: readonly Segment[]): string {
  return segments.length === 1 ? `“${segments[0].fileName}”` : `${segments.length} clips`;
}

export function displayCommandNotices(notices: readonly CommandNotice[]): void {
  if (notices.length > 0) displayNotice(notices.map(formatNotice).join(' '));
}

export function displayRejection(rejection: Rejection): void {
  const message = REJECTION_MESSAGES[rejection];
  if (message !== null) displayNotice(message, 'warning');
}
