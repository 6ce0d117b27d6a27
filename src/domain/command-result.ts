import type { Edit, Overlay, Segment } from './edit';
import { mapOverlays, type TimelineChange } from './overlay-mapping';

/** A consequence of a command that the user is told about. */
export type CommandNotice =
  | { type: 'segmentClamped'; segment: Segment }
  | { type: 'segmentRemoved'; index: number }
  /** Pending segments entered the timeline, became pending again, or were discarded. */
  | {
      type: 'segmentsJoined' | 'segmentsDeferred' | 'segmentsOmitted';
      segments: readonly Segment[];
    }
  | { type: 'overlayRemoved'; overlay: Overlay }
  /** All footage of these overlays left the timeline. */
  | { type: 'overlaysDropped'; overlays: readonly Overlay[] };

export type Rejection =
  /** The segment or overlay is not in the edit, as after a repeated tap. */
  'notFound' | 'tooShort' | 'durationLimitReached' | 'overlayLimitReached';

export interface AppliedCommand {
  edit: Edit;
  notices: CommandNotice[];
}

export type CommandResult = AppliedCommand | { rejection: Rejection };

/** Replaces the timeline of `edit`, and maps its overlays. Every timeline command ends here. */
export function changeTimeline(
  edit: Edit,
  change: TimelineChange,
  notices: CommandNotice[] = [],
): AppliedCommand {
  const overlays = mapOverlays(edit, change);
  const dropped = edit.overlays.filter(({ id }) => !overlays.some((kept) => kept.id === id));
  return {
    edit: { ...edit, segments: change.segments, overlays },
    notices:
      dropped.length > 0 ? [...notices, { type: 'overlaysDropped', overlays: dropped }] : notices,
  };
}
