import { getNextStatus } from './project-status';
import { createEmptyComposition, createProject } from './record-factories';
import type { Composition, Project, Records } from './records';
import { clampOverlays, sumEffectiveMs } from './timeline';

type CompositionRecords = Pick<Records, 'projects' | 'segments' | 'overlays'>;

/** Returns `records` with `changes` applied to the record that has `id`. */
export function patchRecord<T extends { id: string }>(
  records: readonly T[],
  id: string,
  changes: Partial<T>,
): T[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function groupByProjectId<T extends { projectId: string }>(
  records: readonly T[],
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(record.projectId);
    if (group) group.push(record);
    else groups.set(record.projectId, [record]);
  }
  return groups;
}

export function selectComposition(
  records: CompositionRecords,
  projectId: string,
): Composition | null {
  const project = records.projects.find(({ id }) => id === projectId);
  if (!project) return null;
  return {
    ...project,
    segments: records.segments
      .filter((segment) => segment.projectId === projectId)
      .sort((first, second) => first.order - second.order),
    overlays: records.overlays.filter((overlay) => overlay.projectId === projectId),
  };
}

/** Derives `order`, `totalDurationMs` and the overlay ranges from the segment array. */
export function normalizeComposition(composition: Composition): Composition {
  const totalDurationMs = sumEffectiveMs(composition.segments);
  return {
    ...composition,
    totalDurationMs,
    segments: composition.segments.map((segment, order) =>
      segment.order === order ? segment : { ...segment, order },
    ),
    overlays: clampOverlays(composition.overlays, totalDurationMs),
  };
}

/** Keeps the identity of `records` when nothing changed, so that it is not written again. */
function replaceProjectRecords<T extends { projectId: string }>(
  records: T[],
  projectId: string,
  replacements: readonly T[],
): T[] {
  const current = records.filter((record) => record.projectId === projectId);
  const isUnchanged =
    current.length === replacements.length &&
    current.every((record, index) => record === replacements[index]);
  if (isUnchanged) return records;
  return [...records.filter((record) => record.projectId !== projectId), ...replacements];
}

/**
 * Applies a user's edit to a project, which is created if absent. Every edit passes through here,
 * so totals, overlay ranges, status and `updatedAt` always agree with the segments.
 */
export function editComposition(
  records: Records,
  projectId: string,
  applyEdit: (composition: Composition) => Partial<Composition>,
): Records {
  const current = selectComposition(records, projectId) ?? createEmptyComposition(projectId);
  const { segments, overlays, ...project } = normalizeComposition({
    ...current,
    ...applyEdit(current),
    status: getNextStatus(current.status, 'edit'),
    updatedAt: new Date().toISOString(),
  });
  return {
    ...records,
    projects: [...records.projects.filter(({ id }) => id !== projectId), project],
    segments: replaceProjectRecords(records.segments, projectId, segments),
    overlays: replaceProjectRecords(records.overlays, projectId, overlays),
  };
}

/** Removes a project with its segments and overlays. Its posts stay. */
export function removeProject(records: Records, projectId: string): Records {
  return {
    ...records,
    projects: records.projects.filter(({ id }) => id !== projectId),
    segments: replaceProjectRecords(records.segments, projectId, []),
    overlays: replaceProjectRecords(records.overlays, projectId, []),
  };
}

/** Returns, newest first, the non-empty projects that have no post or were edited since. */
export function selectDrafts({ projects, posts }: Pick<Records, 'projects' | 'posts'>): Project[] {
  const postsByProject = groupByProjectId(posts);
  return projects
    .filter(
      ({ id, totalDurationMs, updatedAt }) =>
        totalDurationMs > 0 && !postsByProject.get(id)?.some((post) => post.createdAt >= updatedAt),
    )
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

/**
 * Restores the invariants between record types, which are written one key at a time. Segments are
 * authoritative: each has a project, and a project without one is dropped unless
 * `keepsEmptyProjects`. No project stays in `rendering`.
 */
export function reconcileRecords(records: Records, keepsEmptyProjects: boolean): Records {
  const storedProjects = new Map(records.projects.map((project) => [project.id, project]));
  const overlaysByProject = groupByProjectId(records.overlays);
  const segmentsByProject = groupByProjectId(records.segments);
  const projectIds = new Set([
    ...segmentsByProject.keys(),
    ...(keepsEmptyProjects ? storedProjects.keys() : []),
  ]);
  const projects = [...projectIds].map((id): Project => {
    const project = storedProjects.get(id) ?? createProject({ id });
    return {
      ...project,
      status: getNextStatus(project.status, 'cancel'),
      totalDurationMs: sumEffectiveMs(segmentsByProject.get(id) ?? []),
    };
  });
  const overlays = projects.flatMap(({ id, totalDurationMs }) =>
    clampOverlays(overlaysByProject.get(id) ?? [], totalDurationMs),
  );
  return { ...records, projects, overlays };
}
