import type { Project, Records } from '@/domain/records';

type VideoRecords = Pick<Records, 'projects' | 'posts'>;

/** A project's output and the posts made from it are separate files of one video. */
export interface VideoIdentity {
  projectId: string;
  renderHash: string | null;
}

/** Returns null when `videoPath` is neither a project's `outputUri` nor a post's `videoUri`. */
export function identifyVideo(
  { projects, posts }: VideoRecords,
  videoPath: string,
): VideoIdentity | null {
  const project = projects.find(({ outputUri }) => outputUri === videoPath);
  if (project) return identifyOutput(project);
  return posts.find(({ videoUri }) => videoUri === videoPath) ?? null;
}

function identifyOutput({ id, renderHash }: Project): VideoIdentity {
  return { projectId: id, renderHash };
}

export function isSameVideo(first: VideoIdentity, second: VideoIdentity | null): boolean {
  return first.projectId === second?.projectId && first.renderHash === second.renderHash;
}

export function isVideoSaved(records: VideoRecords, videoPath: string): boolean {
  const video = identifyVideo(records, videoPath);
  return [
    ...records.projects.filter((project) => isSameVideo(identifyOutput(project), video)),
    ...records.posts.filter((post) => isSameVideo(post, video)),
  ].some(({ savedToLibraryAt }) => savedToLibraryAt !== null);
}

/** Sets `savedToLibraryAt` on every record that holds `video`. */
export function markVideoSaved(
  { projects, posts }: VideoRecords,
  video: VideoIdentity,
  savedToLibraryAt: string,
): VideoRecords {
  return {
    projects: projects.map((project) =>
      isSameVideo(identifyOutput(project), video) ? { ...project, savedToLibraryAt } : project,
    ),
    posts: posts.map((post) => (isSameVideo(post, video) ? { ...post, savedToLibraryAt } : post)),
  };
}
