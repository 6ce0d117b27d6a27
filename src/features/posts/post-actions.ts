import {
  findProjectPost,
  getVideoDurationMs,
  getVideoUri,
  hasSegments,
  listEquivalentProjectIds,
} from '@/domain/project-selectors';
import { getNextStatus } from '@/domain/project-status';
import { NO_OUTPUT } from '@/domain/record-factories';
import type { Post } from '@/domain/records';
import { RenderError } from '@/pipeline/render-error';
import { hasFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import { closeEditSessions } from '@/store/edit-sessions';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { patchById, removeById } from '@/utils/collections';

/**
 * Posts the project's finished video with a frozen copy of the project, unless it is posted. Both
 * refer to the same file. Resolves with whether a post was saved.
 */
export async function createPost(
  { fileStorage, createId }: Pick<Services, 'fileStorage' | 'createId'>,
  store: RecordStore,
  projectId: string,
): Promise<boolean> {
  const videoUri = getVideoUri(getProjectOrDefault(store, projectId));
  const isStored = videoUri !== null && (await hasFile(fileStorage, videoUri));
  const project = getProjectOrDefault(store, projectId);
  if (!isStored || project.outputUri !== videoUri) {
    throw new RenderError('fileMissing', `projectId (${projectId}) has no finished video`);
  }
  if (findProjectPost(store.getState(), project)) return false;

  const frozenProject = { ...project, id: createId() };
  const post: Post = {
    id: createId(),
    projectId: frozenProject.id,
    videoUri,
    thumbnailUri: null,
    durationMs: getVideoDurationMs(project),
    liked: false,
    likeCount: 0,
    savedToLibraryAt: project.savedToLibraryAt,
    createdAt: new Date().toISOString(),
  };
  return store.updateRecords(({ projects, posts }) => ({
    projects: [...projects, frozenProject],
    posts: [...posts, post],
  }));
}

/** There is one user, so `likeCount` is 1 when liked and 0 otherwise. */
export function toggleLike(store: RecordStore, postId: string): Promise<boolean> {
  return store.updateRecords(({ posts }) => {
    const liked = !posts.find(({ id }) => id === postId)?.liked;
    return { posts: patchById(posts, postId, { liked, likeCount: liked ? 1 : 0 }) };
  });
}

/**
 * Deletes a post and every reference to its video. Its frozen project becomes a draft, in place of
 * unchanged copies, if it still has segments.
 */
export function deletePost(store: RecordStore, post: Post): Promise<boolean> {
  const frozenProject = getProjectOrDefault(store, post.projectId);
  const deletedIds = listEquivalentProjectIds(store.getState(), frozenProject).filter(
    (id) => id !== frozenProject.id || !hasSegments(frozenProject),
  );
  closeEditSessions(store, deletedIds);
  return store.updateRecords(({ posts, projects }) => ({
    posts: removeById(posts, post.id),
    projects: projects
      .filter(({ id }) => !deletedIds.includes(id))
      .map((project) =>
        project.outputUri === post.videoUri
          ? { ...project, ...NO_OUTPUT, status: getNextStatus(project.status, 'edit') }
          : project,
      ),
  }));
}
