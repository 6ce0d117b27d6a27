import { findProject, isProjectFrozen, listUnchangedCopies } from '@/domain/project-selectors';
import { getNextStatus, type StatusEvent } from '@/domain/project-status';
import { createProject } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { patchById } from '@/utils/collections';

import { closeEditSessions } from './edit-sessions';
import type { RecordStore } from './record-store';

/** The edit changes only through `dispatchCommand`. */
export type ProjectChanges = Partial<Omit<Project, 'id' | 'edit'>>;

/** Returns the stored project `projectId`, or a new one that is not stored yet. */
export function getProjectOrDefault(store: RecordStore, projectId: string): Project {
  return findProject(store.getState(), projectId) ?? createProject({ id: projectId });
}

/** Stores `project`, in place of the one with its id if there is one. */
export function saveProject(store: RecordStore, project: Project): Promise<boolean> {
  return store.updateRecords(({ projects }) => ({
    projects: findProject({ projects }, project.id)
      ? patchById(projects, project.id, project)
      : [...projects, project],
  }));
}

/** Changes a project if it exists, without counting as an edit. */
export function patchProject(
  store: RecordStore,
  projectId: string,
  changes: ProjectChanges,
): Promise<boolean> {
  return store.updateRecords(({ projects }) => ({
    projects: patchById(projects, projectId, changes),
  }));
}

/** Moves a project's status by `event`, and applies `changes` in the same write. */
export function applyStatusEvent(
  store: RecordStore,
  projectId: string,
  event: StatusEvent,
  changes: ProjectChanges = {},
): Promise<boolean> {
  const { status } = getProjectOrDefault(store, projectId);
  return patchProject(store, projectId, { ...changes, status: getNextStatus(status, event) });
}

/** Deletes a project and its undo history. */
export function deleteProject(store: RecordStore, projectId: string): Promise<boolean> {
  closeEditSessions(store, [projectId]);
  return store.updateRecords(({ projects }) => ({
    projects: projects.filter(({ id }) => id !== projectId),
  }));
}

/** Returns the id of `project`, or that of an unchanged copy if a post has frozen it. */
export function obtainEditableProjectId(
  store: RecordStore,
  project: Project,
  createId: () => string,
): string {
  const records = store.getState();
  if (!isProjectFrozen(records, project.id)) return project.id;
  const existingCopy = listUnchangedCopies(records).find(
    ({ post }) => post.projectId === project.id,
  );
  if (existingCopy) return existingCopy.project.id;
  const copy = { ...project, id: createId() };
  void saveProject(store, copy);
  return copy.id;
}
