import type { Segment } from '@/domain/edit';
import { createProject } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { saveProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { truncateCharacters } from '@/utils/text';

import { getProjectTitle, MAX_PROJECT_NAME_LENGTH } from './project-names';

/** Returns the first of `Beach copy`, `Beach copy 2` and so on that no project has. */
function createCopyName(project: Project, projects: readonly Project[]): string {
  const title = getProjectTitle(project).replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const name = truncateCharacters(title, MAX_PROJECT_NAME_LENGTH - suffix.length) + suffix;
    if (!projects.some((other) => other.name === name)) return name;
  }
}

/** Stores a draft with the project's edit and files. New segment ids make it differ from a post. */
export function duplicateProject(
  store: RecordStore,
  project: Project,
  createId: () => string,
): Promise<boolean> {
  const { edit, thumbnails, coverUri, recordingSpeed } = project;
  const copySegment = (segment: Segment): Segment => ({ ...segment, id: createId() });
  const duplicate = createProject({
    id: createId(),
    name: createCopyName(project, store.getState().projects),
    edit: {
      ...edit,
      segments: edit.segments.map(copySegment),
      pendingSegments: edit.pendingSegments.map(copySegment),
    },
    thumbnails,
    coverUri,
    recordingSpeed,
  });
  return saveProject(store, duplicate);
}
