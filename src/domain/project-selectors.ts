import { groupByKey } from '@/utils/collections';

import { type Edit, hashEdit } from './edit';
import type { Post, Project, Records } from './records';

type ProjectRecords = Pick<Records, 'projects' | 'posts'>;

export function findProject(
  { projects }: Pick<Records, 'projects'>,
  projectId: string,
): Project | undefined {
  return projects.find(({ id }) => id === projectId);
}

/** Returns `outputUri` if it was rendered from the project's current edit, and otherwise null. */
export function getCurrentOutputUri({ outputUri, renderHash, edit }: Project): string | null {
  return outputUri !== null && renderHash === hashEdit(edit) ? outputUri : null;
}

/** Returns whether a project holds work, as opposed to settings that were chosen for no footage. */
export function hasContent({ edit }: Project): boolean {
  return edit.segments.length + edit.pendingSegments.length + edit.overlays.length > 0;
}

/** Returns a function that finds the post whose frozen edit equals its argument. */
export function createPostFinder({
  projects,
  posts,
}: ProjectRecords): (edit: Edit) => Post | undefined {
  const postsByProjectId = new Map(posts.map((post) => [post.projectId, post]));
  // Equal edits start with the same segment, so only those are hashed.
  const frozenProjects = groupByKey(
    projects.filter((project) => postsByProjectId.has(project.id) && hasContent(project)),
    ({ edit }) => edit.segments.at(0)?.id,
  );
  return (edit) => {
    const frozenProject = frozenProjects
      .get(edit.segments.at(0)?.id)
      ?.find((project) => project.edit === edit || hashEdit(project.edit) === hashEdit(edit));
    return frozenProject && postsByProjectId.get(frozenProject.id);
  };
}

export function isProjectFrozen({ posts }: Pick<Records, 'posts'>, projectId: string): boolean {
  return posts.some((post) => post.projectId === projectId);
}

function listEditableProjects({ projects, posts }: ProjectRecords): Project[] {
  const frozenIds = new Set(posts.map(({ projectId }) => projectId));
  return projects.filter(({ id }) => !frozenIds.has(id));
}

/** Returns the editable projects that still equal a post's edit, each with that post. */
export function listUnchangedCopies(records: ProjectRecords): { project: Project; post: Post }[] {
  const findPost = createPostFinder(records);
  return listEditableProjects(records).flatMap((project) => {
    const post = findPost(project.edit);
    return post ? { project, post } : [];
  });
}

/** Returns, newest first, the projects with content that differ from every post. */
export function selectDrafts(records: ProjectRecords): Project[] {
  const findPost = createPostFinder(records);
  return listEditableProjects(records)
    .filter((project) => hasContent(project) && !findPost(project.edit))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}
