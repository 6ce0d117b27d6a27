import { selectDrafts } from '@/domain/project-selectors';
import type { Post, Project, Records } from '@/domain/records';

export const GRID_COLUMN_COUNT = 3;

export type HomeTab = 'videos' | 'drafts';

/** Both tabs share one list, so that its header stays mounted when the tab changes. */
export type HomeRow =
  { kind: 'posts'; key: string; posts: Post[] } | { kind: 'draft'; key: string; project: Project };

/** Returns the rows of the grid, newest post first. */
export function createPostRows(posts: readonly Post[]): HomeRow[] {
  const sortedPosts = [...posts].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
  return Array.from({ length: Math.ceil(posts.length / GRID_COLUMN_COUNT) }, (_, rowIndex) => ({
    kind: 'posts',
    key: `posts-${rowIndex}`,
    posts: sortedPosts.slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT),
  }));
}

export function createDraftRows(drafts: readonly Project[]): HomeRow[] {
  return drafts.map((project) => ({ kind: 'draft', key: project.id, project }));
}

/** Returns the projects whose finished video is neither posted nor saved, latest export first. */
export function selectPendingExports({
  projects,
  posts,
}: Pick<Records, 'projects' | 'posts'>): Project[] {
  const pendingProjects = selectDrafts({ projects, posts }).filter(
    ({ status, savedToLibraryAt }) => status === 'rendered' && savedToLibraryAt === null,
  );
  // The filename of `outputUri` holds the time of the export.
  return pendingProjects.sort((first, second) =>
    (first.outputUri ?? '') < (second.outputUri ?? '') ? 1 : -1,
  );
}
