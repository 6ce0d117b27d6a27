import type { ProjectStatus } from './records';

export type StatusEvent = 'export' | 'succeed' | 'fail' | 'cancel' | 'edit';

const TRANSITIONS: Record<ProjectStatus, Partial<Record<StatusEvent, ProjectStatus>>> = {
  draft: { export: 'rendering' },
  rendering: { succeed: 'rendered', fail: 'failed', cancel: 'draft' },
  rendered: { export: 'rendering', edit: 'draft' },
  failed: { export: 'rendering', edit: 'draft' },
};

/** Returns the status after `event`. An event that does not apply leaves `status` unchanged. */
export function getNextStatus(status: ProjectStatus, event: StatusEvent): ProjectStatus {
  return TRANSITIONS[status][event] ?? status;
}
