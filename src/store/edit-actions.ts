import type { AppliedCommand, Rejection } from '@/domain/command-result';
import type { Command } from '@/domain/commands';
import type { Edit } from '@/domain/edit';
import {
  createHistory,
  getCurrentEdit,
  type History,
  moveInHistory,
  recordCommand,
} from '@/domain/history';
import { getCurrentOutputUri, isOutputOnly, isProjectFrozen } from '@/domain/project-selectors';
import { getNextStatus } from '@/domain/project-status';
import { createProject } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { patchById } from '@/utils/collections';

import { displayCommandNotices, displayRejection } from './command-messages';
import { getSessionStore, setEditSession } from './edit-sessions';
import { dismissLesserNotices } from './notice-store';
import { getProjectOrDefault, saveProject } from './project-actions';
import type { RecordStore } from './record-store';

/** `isSaved` resolves once the edit is written. */
export type DispatchResult =
  (AppliedCommand & { isSaved: Promise<boolean> }) | { rejection: Rejection };

function getHistory(store: RecordStore, projectId: string): History {
  const session = getSessionStore(store).getState()[projectId];
  return session?.history ?? createHistory(getProjectOrDefault(store, projectId).edit);
}

/**
 * Stores `edit` in `project`. A video whose segments are deleted cannot be rendered again, so it
 * moves to a new id with its name, instead of becoming a stale output.
 */
function saveEdit(store: RecordStore, project: Project, edit: Edit): Promise<boolean> {
  if (isOutputOnly(project)) {
    const { id, recordingSpeed } = project;
    const draft = createProject({ id, recordingSpeed, edit });
    return store.updateRecords(
      ({ projects }) => ({
        projects: [...patchById(projects, id, { id: store.createId() }), draft],
      }),
      { isAtomic: true },
    );
  }
  const edited = { ...project, edit, updatedAt: new Date().toISOString() };
  const event = getCurrentOutputUri(edited) === null ? 'edit' : 'revert';
  return saveProject(store, { ...edited, status: getNextStatus(project.status, event) });
}

/** Makes the current edit of `history` the project's, which is created if absent. */
function commitHistory(store: RecordStore, projectId: string, history: History): Promise<boolean> {
  if (isProjectFrozen(store.getState(), projectId)) {
    throw new RangeError(`projectId (${projectId}) belongs to a post and cannot be edited`);
  }
  const project = getProjectOrDefault(store, projectId);
  const edit = getCurrentEdit(history);
  const isSaved = edit === project.edit ? Promise.resolve(true) : saveEdit(store, project, edit);
  setEditSession(store, projectId, history);
  return isSaved;
}

/** Applies `command` to a project as one undoable step. The caller reports the result. */
export function executeCommand(
  store: RecordStore,
  projectId: string,
  command: Command,
): DispatchResult {
  const history = getHistory(store, projectId);
  const result = recordCommand(history, command);
  if ('rejection' in result) {
    setEditSession(store, projectId, history);
    return result;
  }
  const isSaved = commitHistory(store, projectId, result.history);
  return { edit: getCurrentEdit(result.history), notices: result.notices, isSaved };
}

/** Executes `command`, and shows its notices or its rejection in the toast. */
export function dispatchCommand(
  store: RecordStore,
  projectId: string,
  command: Command,
): DispatchResult {
  const result = executeCommand(store, projectId, command);
  if ('rejection' in result) {
    displayRejection(result.rejection);
  } else {
    // The toast of the previous step may no longer be true.
    dismissLesserNotices();
    displayCommandNotices(result.notices);
  }
  return result;
}

/** Shows the result of `command` in the preview without writing it, until the next step or null. */
export function previewCommand(
  store: RecordStore,
  projectId: string,
  command: Command | null,
): void {
  const history = getHistory(store, projectId);
  const result = command && recordCommand(history, command);
  const previewEdit = result && 'history' in result ? getCurrentEdit(result.history) : null;
  setEditSession(store, projectId, history, previewEdit);
}

/** Undoes (-1) or redoes (1) one step, if there is one. */
export function stepHistory(store: RecordStore, projectId: string, direction: -1 | 1): void {
  const history = moveInHistory(getHistory(store, projectId), direction);
  if (!history) return;
  dismissLesserNotices();
  void commitHistory(store, projectId, history);
}
