import type { CommandNotice, Rejection } from './command-result';
import { applyCommand, type Command } from './commands';
import { type Edit, hashEdit } from './edit';
import { listPendingNotices } from './pending-segment-commands';

export const MAX_UNDO_COUNT = 100;

interface HistoryEntry {
  edit: Edit;
  /** The command that produced `edit`; null for the first entry. */
  command: Command | null;
}

/** The successive values of one project's edit. Entries after `index` can be redone. */
export interface History {
  readonly entries: readonly HistoryEntry[];
  readonly index: number;
}

export function createHistory(edit: Edit): History {
  return { entries: [{ edit, command: null }], index: 0 };
}

export function getCurrentEdit({ entries, index }: History): Edit {
  return entries[index].edit;
}

/** Returns `history` one step back (-1) or forward (1); null at either end. */
export function moveInHistory(history: History, direction: -1 | 1): History | null {
  const index = history.index + direction;
  return index in history.entries ? { ...history, index } : null;
}

/** Returns whether both commands set the same timing property of the same segment. */
function isSameAdjustment(command: Command, other: Command | null): boolean {
  return (
    (command.type === 'trimSegment' ||
      command.type === 'trimSegmentAndJoin' ||
      command.type === 'setSegmentSpeed') &&
    other?.type === command.type &&
    other.segmentId === command.segmentId
  );
}

/**
 * Consecutive adjustments of one property each apply to the edit before the first, so a value
 * that the user only tried leaves no shortened or dropped overlay behind.
 */
function findBaseEdit({ entries, index }: History, command: Command): Edit {
  let baseIndex = index;
  while (baseIndex > 0 && isSameAdjustment(command, entries[baseIndex].command)) baseIndex--;
  return entries[baseIndex].edit;
}

/** Omits the overlays that an earlier adjustment has already dropped from `current`. */
function omitRepeatedNotices(notices: readonly CommandNotice[], current: Edit): CommandNotice[] {
  return notices.flatMap((notice): CommandNotice[] => {
    if (notice.type !== 'overlaysDropped') return [notice];
    const overlays = current.overlays.filter(({ id }) =>
      notice.overlays.some((dropped) => dropped.id === id),
    );
    return overlays.length > 0 ? [{ ...notice, overlays }] : [];
  });
}

/** Applies `command` as one undoable step. If it changes nothing, `history` itself is returned. */
export function recordCommand(
  history: History,
  command: Command,
): { history: History; notices: CommandNotice[] } | { rejection: Rejection } {
  const result = applyCommand(findBaseEdit(history, command), command);
  if ('rejection' in result) return result;
  const current = getCurrentEdit(history);
  const notices = [
    ...omitRepeatedNotices(result.notices, current),
    ...listPendingNotices(current, result.edit),
  ];
  if (hashEdit(result.edit) === hashEdit(current)) return { history, notices };

  const undoable = history.entries.slice(0, history.index + 1).slice(-MAX_UNDO_COUNT);
  const entries = [...undoable, { edit: result.edit, command }];
  return { history: { entries, index: undoable.length }, notices };
}

/**
 * Returns the command that brings back the segment that was last removed from the end of the
 * timeline; null if there is none, or if a segment was recorded since.
 */
export function findRestoreCommand(history: History): Command<'restoreSegment'> | null {
  const { segments } = getCurrentEdit(history);
  for (let index = history.index; index > 0; index--) {
    const { command } = history.entries[index];
    if (command?.type === 'addSegment' && command.segment.sourceType === 'camera') break;
    const source = history.entries[index - 1].edit;
    const segment = source.segments.at(-1);
    if (command?.type !== 'removeSegment' || command.segmentId !== segment?.id) continue;
    if (!segments.some(({ id }) => id === segment.id)) {
      return { type: 'restoreSegment', segment, source };
    }
  }
  return null;
}
