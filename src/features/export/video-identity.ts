import { findProject } from '@/domain/project-selectors';
import type { Post, Records } from '@/domain/records';
type VideoRecords = Pick<Records, 'projects' | 'posts'>;

/** Returns the post that has `videoPath`, or whose project has it as its output. */
function findPost({ projects, posts }: VideoRecords, videoPath: string): Post | undefined {
  const projectIds = projects
    .filter(({ outputUri }) => outputUri === videoPath)
    .map(({ id }) => id);
  return posts.find((post) => post.videoUri === videoPath || projectIds.includes(post.projectId));
}

/**
 * Returns a key that a project's output shares with the post made from it; null when `videoPath`
 * is neither a project's `outputUri` nor a post's `videoUri`.
 */
export function identifyVideo(records: VideoRecords, videoPath: string): string | null {
  if (records.projects.some(({ outputUri }) => outputUri === videoPath)) return videoPath;
  const post = findPost(records, videoPath);
  return post ? (findProject(records, post.projectId)?.outputUri ?? videoPath) : null;
}

export function isVideoSaved(records: VideoRecords, videoPath: string): boolean {
  const project = records.projects.find(({ outputUri }) => outputUri === videoPath);
  return Boolean(project?.savedToLibraryAt ?? findPost(records, videoPath)?.savedToLibraryAt);
}

/** Sets `savedToLibraryAt` on every record that holds the video with the key `videoKey`. */
export function markVideoSaved(
  records: VideoRecords,
  videoKey: string,
  savedToLibraryAt: string,
): VideoRecords {
  const savedPost = findPost(records, videoKey);
  return {
    projects: records.projects.map((project) =>
      project.outputUri === videoKey ? { ...project, savedToLibraryAt } : project,
    ),
    posts: records.posts.map((post) => (post === savedPost ? { ...post, savedToLibraryAt } : post)),
  };
}
