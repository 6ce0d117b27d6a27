import { groupByKey } from '@/utils/collections';

import { hashEdit } from './edit';
import type { Post, Project, Records } from './records';
import { getDurationMs } from './timeline';

export type ProjectRecords = Pick<Records, 'projects' | 'posts'>;

export function findProject(
  { projects }: Pick<Records, 'projects'>,
  projectId: string,
): Project | undefined {
  return projects.find(({ id }) => id === projectId);
}

export function hasSegments({ edit }: Project): boolean {
  return edit.segments.length > 0;
}

/** A finished project has no segments once its original clips are deleted. */
export function isFinished({ status, outputUri }: Project): boolean {
  return status === 'rendered' && outputUri !== null;
}

/** Returns `outputUri` if it was rendered from the project's current edit, and otherwise null. */
export function getCurrentOutputUri({ outputUri, renderHash, edit }: Project): string | null {
  return outputUri !== null && renderHash === hashEdit(edit) ? outputUri : null;
}

export function isOutputOnly(project: Project): boolean {
  return isFinished(project) && !hasSegments(project);
}

/** Returns the project's video: its current output, or the one that outlasted its clips. */
export function getVideoUri(project: Project): string | null {
  return isOutputOnly(project) ? project.outputUri : getCurrentOutputUri(project);
}

export function getVideoDurationMs(project: Project): number {
  return isOutputOnly(project) ? project.outputDurationMs : getDurationMs(project.edit);
}

/** Returns whether a project holds work, as opposed to settings that were chosen for no footage. */
export function hasContent(project: Project): boolean {
  const { segments, pendingSegments, overlays } = project.edit;
  return isFinished(project) || segments.length + pendingSegments.length + overlays.length > 0;
}

/** Returns a function that finds the post that has a project's id, finished video or edit. */
export function createPostFinder({
  projects,
  posts,
}: ProjectRecords): (project: Project) => Post | undefined {
  const postsByProjectId = new Map(posts.map((post) => [post.projectId, post]));
  const postsByVideoUri = new Map<string | null, Post>(posts.map((post) => [post.videoUri, post]));
  // Equal edits start with the same segment, so only those are hashed.
  const frozenProjects = groupByKey(
    projects.filter((project) => postsByProjectId.has(project.id) && hasSegments(project)),
    ({ edit }) => edit.segments.at(0)?.id,
  );

  function findByEdit({ edit }: Project): Post | undefined {
    const frozenProject = frozenProjects
      .get(edit.segments.at(0)?.id)
      ?.find((project) => project.edit === edit || hashEdit(project.edit) === hashEdit(edit));
    return frozenProject && postsByProjectId.get(frozenProject.id);
  }

  function findByVideo(project: Project): Post | undefined {
    return isFinished(project) ? postsByVideoUri.get(project.outputUri) : undefined;
  }

  return (project) =>
    postsByProjectId.get(project.id) ?? findByVideo(project) ?? findByEdit(project);
}

export function findProjectPost(records: ProjectRecords, project: Project): Post | undefined {
  return createPostFinder(records)(project);
}

/** Returns the ids that users see as `project`: if it is posted, the frozen one and its copies. */
export function listEquivalentProjectIds(records: ProjectRecords, project: Project): string[] {
  const findPost = createPostFinder(records);
  const post = findPost(project);
  if (!post) return [project.id];
  return records.projects.filter((other) => findPost(other) === post).map(({ id }) => id);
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
    const post = findPost(project);
    return post ? { project, post } : [];
  });
}

/** Returns the projects with content that differ from every post, by latest export or edit. */
export function selectUnpostedProjects(
  records: ProjectRecords,
): Record<'finished' | 'drafts', Project[]> {
  const findPost = createPostFinder(records);
  const projects = records.projects
    .filter((project) => hasContent(project) && !findPost(project))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  return {
    finished: projects.filter(isFinished),
    drafts: projects.filter((project) => !isFinished(project)),
  };
}
