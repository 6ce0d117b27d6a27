import type { Post, Project } from '@/domain/records';

export const GRID_COLUMN_COUNT = 3;

/** In display order. `videos` is the Posts tab. */
export const HOME_TABS = ['videos', 'finished', 'drafts'] as const;

export type HomeTab = (typeof HOME_TABS)[number];
export type HomeCounts = Record<HomeTab, number>;

/** The tabs share one list, so that its header stays mounted when the tab changes. */
export type HomeRow =
  | { kind: 'posts'; key: string; posts: Post[] }
  | { kind: 'project'; key: string; project: Project };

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

export function createProjectRows(projects: readonly Project[]): HomeRow[] {
  return projects.map((project) => ({ kind: 'project', key: project.id, project }));
}
