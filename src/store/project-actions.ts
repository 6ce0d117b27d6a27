import { editComposition, patchRecord, removeProject } from '@/domain/composition';
import { getNextStatus, type StatusEvent } from '@/domain/project-status';
import type { Composition, Project } from '@/domain/records';
import { clampOverlays, sumEffectiveMs } from '@/domain/timeline';

import { displayNotice } from './notice-store';
import type { RecordStore } from './record-store';

/**
 * Applies a user's edit to a project, creating it if absent, and announces overlays that a
 * shorter timeline removed. Resolves with whether the change was saved.
 */
export function editProject(
  store: RecordStore,
  projectId: string,
  applyEdit: (composition: Composition) => Partial<Composition>,
): Promise<boolean> {
  return store.updateRecords((records) =>
    editComposition(records, projectId, (current) => {
      const edited = { ...current, ...applyEdit(current) };
      const keptOverlays = clampOverlays(edited.overlays, sumEffectiveMs(edited.segments));
      const removedCount = edited.overlays.length - keptOverlays.length;
      if (removedCount > 0) {
        const subject =
          removedCount === 1 ? 'A sticker or text was' : `${removedCount} stickers or texts were`;
        displayNotice(`${subject} removed because the video is now shorter.`);
      }
      return edited;
    }),
  );
}

/** Changes fields that do not affect the video, without counting as an edit. */
export function patchProject(
  store: RecordStore,
  projectId: string,
  changes: Partial<Project>,
): Promise<boolean> {
  return store.updateRecords(({ projects }) => ({
    projects: patchRecord(projects, projectId, changes),
  }));
}

/** Moves a project's status by `event`, and applies `changes` in the same write. */
export function applyStatusEvent(
  store: RecordStore,
  projectId: string,
  event: StatusEvent,
  changes: Partial<Project> = {},
): Promise<boolean> {
  const status = store.getState().projects.find(({ id }) => id === projectId)?.status ?? 'draft';
  return patchProject(store, projectId, { ...changes, status: getNextStatus(status, event) });
}

export function deleteProject(store: RecordStore, projectId: string): Promise<boolean> {
  return store.updateRecords((records) => removeProject(records, projectId));
}
