import { useState } from 'react';

import type { Command } from '@/domain/commands';
import type { Edit } from '@/domain/edit';
import { findRestoreCommand } from '@/domain/history';
import type { Project } from '@/domain/records';
import { dispatchCommand } from '@/store/edit-actions';
import { useHistory, useRecordStore } from '@/store/use-records';

/** Each is undefined while it has nothing to do. */
export interface TimelineUndo {
  onUndo?(): void;
  onRedo?(): void;
}

/** The edits before and after `edit` whose segments differ, nearest last. */
interface UndoStacks {
  edit: Edit;
  earlier: Edit[];
  later: Edit[];
}

function isAppended({ segments: before }: Edit, { segments: after }: Edit): boolean {
  return after.length === before.length + 1 && before.every((item, index) => item === after[index]);
}

/**
 * The Camera's Undo reverts the latest change to the segments since it opened, such as a retake,
 * and otherwise removes the last segment. The filter and the music stay as they are.
 */
export function useTimelineUndo({ id, edit }: Project): TimelineUndo {
  const store = useRecordStore();
  const history = useHistory(id);
  const [stacks, setStacks] = useState<UndoStacks>({ edit, earlier: [], later: [] });
  // Only the edits in the project's history are certain to have their files.
  const [earlier, later] = [stacks.earlier, stacks.later].map((edits) =>
    edits.filter((candidate) => history?.entries.some((entry) => entry.edit === candidate)),
  );

  /** An append needs no entry at the bottom of the stack, because removal is the default. */
  function pushEarlier(before: Edit, after: Edit): Edit[] {
    return earlier.length === 0 && isAppended(before, after) ? [] : [...earlier, before];
  }

  if (
    edit.segments !== stacks.edit.segments ||
    edit.pendingSegments !== stacks.edit.pendingSegments
  ) {
    setStacks({ edit, earlier: pushEarlier(stacks.edit, edit), later: [] });
  } else if (edit.overlays !== stacks.edit.overlays) {
    // An Editor above this screen changed them, and restoring a stacked edit would discard that.
    setStacks({ edit, earlier: [], later: [] });
  }

  function findUndoCommand(): Command | undefined {
    const [source, segment] = [earlier.at(-1), edit.segments.at(-1)];
    if (source && !isAppended(source, edit)) return { type: 'restoreTimeline', source };
    return segment && { type: 'removeSegment', segmentId: segment.id };
  }

  function findRedoCommand(): Command | undefined {
    const source = later.at(-1);
    if (source) return { type: 'restoreTimeline', source };
    return history && earlier.length === 0 ? (findRestoreCommand(history) ?? undefined) : undefined;
  }

  function createHandler(
    command: Command | undefined,
    getStacks: (next: Edit) => Omit<UndoStacks, 'edit'>,
  ): (() => void) | undefined {
    if (!command) return undefined;
    return () => {
      const result = dispatchCommand(store, id, command);
      if ('edit' in result) setStacks({ edit: result.edit, ...getStacks(result.edit) });
    };
  }

  return {
    onUndo: createHandler(findUndoCommand(), () => ({
      earlier: earlier.slice(0, -1),
      later: [...later, edit],
    })),
    onRedo: createHandler(findRedoCommand(), (next) => ({
      earlier: pushEarlier(edit, next),
      later: later.slice(0, -1),
    })),
  };
}
