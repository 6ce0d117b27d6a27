import type { ProjectRecords } from '@/domain/project-selectors';

import type { OutgoingVideo } from './outgoing-video';

export function isVideoSaved(
  { projects, posts }: ProjectRecords,
  { videoUri, copy }: OutgoingVideo,
): boolean {
  const videoProjects = projects.filter(({ outputUri }) => outputUri === videoUri);
  if (copy) return videoProjects.some(({ savedCopySize }) => savedCopySize === copy.size);
  const videoPosts = posts.filter((post) => post.videoUri === videoUri);
  return [...videoProjects, ...videoPosts].some(
    ({ savedToLibraryAt }) => savedToLibraryAt !== null,
  );
}

/** Notes the save in every record that refers to the video. */
export function markVideoSaved(
  { projects, posts }: ProjectRecords,
  { videoUri, copy }: OutgoingVideo,
): ProjectRecords {
  const savedToLibraryAt = new Date().toISOString();
  const changes = copy ? { savedCopySize: copy.size } : { savedToLibraryAt };
  return {
    projects: projects.map((project) =>
      project.outputUri === videoUri ? { ...project, ...changes } : project,
    ),
    posts: posts.map((post) =>
      post.videoUri === videoUri && !copy ? { ...post, savedToLibraryAt } : post,
    ),
  };
}
