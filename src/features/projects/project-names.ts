import { listEquivalentProjectIds } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import type { RecordStore } from '@/store/record-store';
import { formatWeekdayTime } from '@/utils/format-date';
import { hasVisibleCharacter } from '@/utils/text-schema';

/** In user-perceived characters. */
export const MAX_PROJECT_NAME_LENGTH = 60;

/** Returns the project's name, or the time of its last edit if it has none. */
export function getProjectTitle({ name, updatedAt }: Pick<Project, 'name' | 'updatedAt'>): string {
  return name ?? formatWeekdayTime(updatedAt);
}

/** A blank `text` removes the name. */
export function renameProject(
  store: RecordStore,
  project: Project,
  text: string,
): Promise<boolean> {
  const name = hasVisibleCharacter(text) ? text : null;
  return store.updateRecords((records) => {
    const projectIds = listEquivalentProjectIds(records, project);
    return {
      projects: records.projects.map((other) =>
        projectIds.includes(other.id) ? { ...other, name } : other,
      ),
    };
  });
}
