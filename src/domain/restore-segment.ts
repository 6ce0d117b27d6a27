import { insertAtIndex, patchById } from '@/utils/collections';

import type { CommandResult } from './command-result';
import type { Edit, Segment } from './edit';
import { MAX_OVERLAY_COUNT } from './limits';
import { mapOverlays } from './overlay-mapping';
import { SEGMENT_COMMANDS } from './segment-commands';

/**
 * Appends `segment`, which was the last one of the earlier edit `source`. Overlays that its removal
 * dropped or shortened return; changes that were made to them since are kept.
 */
export function restoreSegment(
  edit: Edit,
  { segment, source }: { segment: Segment; source: Edit },
): CommandResult {
  const result = SEGMENT_COMMANDS.addSegment(edit, { segment });
  if ('rejection' in result) return result;

  const afterRemoval = mapOverlays(source, { segments: edit.segments });
  let { overlays } = result.edit;
  mapOverlays(source, { segments: result.edit.segments }).forEach((restored, index) => {
    const { id, startMs, endMs } = restored;
    const [expected, current] = [afterRemoval, edit.overlays].map((candidates) =>
      candidates.find((overlay) => overlay.id === id),
    );
    if (!expected && !current && overlays.length < MAX_OVERLAY_COUNT) {
      overlays = insertAtIndex(overlays, restored, index);
    } else if (expected?.startMs === current?.startMs && expected?.endMs === current?.endMs) {
      overlays = patchById(overlays, id, { startMs, endMs });
    }
  });
  return { ...result, edit: { ...result.edit, overlays } };
}
