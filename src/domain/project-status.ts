import type { ProjectStatus } from './records';

/** `revert` is an edit that returns to the value that the project's output was rendered from. */
export type StatusEvent = 'export' | 'succeed' | 'fail' | 'cancel' | 'edit' | 'revert';

const TRANSITIONS: Record<ProjectStatus, Partial<Record<StatusEvent, ProjectStatus>>> = {
  draft: { export: 'rendering', revert: 'rendered' },
  rendering: { succeed: 'rendered', fail: 'failed', cancel: 'draft' },
  rendered: { export: 'rendering', edit: 'draft' },
  failed: { export: 'rendering', edit: 'draft', revert: 'rendered' },
};

/** Returns the status after `event`. An event that does not apply leaves `status` unchanged. */
export function getNextStatus(status: ProjectStatus, event: StatusEvent): ProjectStatus {
  return TRANSITIONS[status][event] ?? status;
}
