import {
  createPostFinder,
  findProject,
  getCurrentOutputUri,
  listUnchangedCopies,
} from '@/domain/project-selectors';
import type { Post, Records } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { RenderError } from '@/pipeline/render-error';
import { findUnusedVideoPath, tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, replaceDirectory } from '@/services/file-paths';
import { requireFreeSpace } from '@/services/free-space';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { closeEditSessions } from '@/store/edit-sessions';
import { collectReferencedPaths } from '@/store/file-references';
import type { RecordStore } from '@/store/record-store';
import { storePostThumbnail } from '@/store/thumbnail-actions';
import { patchById, removeById } from '@/utils/collections';
import { createSerialQueue } from '@/utils/serial-queue';
import { BYTES_PER_MB } from '@/utils/units';

/** Left free after the copy, for the thumbnail and the records. */
const RESERVED_BYTE_COUNT = 5 * BYTES_PER_MB;

type PostServices = Pick<Services, 'fileStorage' | 'thumbnailExtractor' | 'createId'>;

const enqueueTask = createSerialQueue();

/** Returns the post that shows the current edit of the project `projectId`, if there is one. */
export function findCurrentPost(records: Records, projectId: string): Post | undefined {
  const project = findProject(records, projectId);
  return project && createPostFinder(records)(project.edit);
}

async function requireSpaceForCopy(fileStorage: FileStorage, sourcePath: string): Promise<void> {
  const byteCount = await fileStorage.getByteCount(sourcePath);
  if (byteCount === null) throw new RenderError('fileMissing', `${sourcePath} does not exist`);
  await requireFreeSpace(fileStorage, byteCount + RESERVED_BYTE_COUNT);
}

/** Gives a post its own copy of the video, so that later exports never change it. */
async function storePostFiles(
  services: PostServices,
  outputUri: string,
  durationMs: number,
): Promise<Pick<Post, 'videoUri' | 'thumbnailUri'>> {
  const { fileStorage } = services;
  await requireSpaceForCopy(fileStorage, outputUri);
  const sameNamePath = replaceDirectory(outputUri, DIRECTORIES.posts);
  const videoUri =
    (await fileStorage.getByteCount(sameNamePath)) === null
      ? sameNamePath
      : await findUnusedVideoPath(fileStorage, DIRECTORIES.posts, new Date());
  try {
    await fileStorage.copyFile(outputUri, videoUri);
    const thumbnailUri = await storePostThumbnail(services, { videoUri, durationMs });
    return { videoUri, thumbnailUri };
  } catch (error) {
    await tryDeleteFile(fileStorage, videoUri);
    throw error;
  }
}

/**
 * Posts the project's finished video with a frozen copy of the project, unless it already has a post
 * whose file exists. Resolves with whether a post was saved. A rejection leaves no file or record.
 */
export async function createPost(
  services: PostServices,
  store: RecordStore,
  projectId: string,
): Promise<boolean> {
  const project = findProject(store.getState(), projectId);
  const outputUri = project && getCurrentOutputUri(project);
  if (!outputUri) throw new RenderError('fileMissing', `projectId (${projectId}) has no outputUri`);
  const durationMs = getDurationMs(project.edit);

  return enqueueTask(async () => {
    const existingPost = createPostFinder(store.getState())(project.edit);
    if (existingPost && (await services.fileStorage.getByteCount(existingPost.videoUri)) !== null) {
      return false;
    }
    const files = await storePostFiles(services, outputUri, durationMs);
    return store.updateRecords(({ posts, projects }) => {
      if (existingPost) return { posts: patchById(posts, existingPost.id, files) };
      // A save to the library may have finished during the copy.
      const { savedToLibraryAt } =
        projects.find((candidate) => candidate.outputUri === outputUri) ?? project;
      const frozenProject = { ...project, id: services.createId(), savedToLibraryAt };
      const post: Post = {
        id: services.createId(),
        projectId: frozenProject.id,
        ...files,
        durationMs,
        liked: false,
        likeCount: 0,
        savedToLibraryAt,
        createdAt: new Date().toISOString(),
      };
      return { projects: [...projects, frozenProject], posts: [...posts, post] };
    });
  }).finally(store.retainFiles(collectReferencedPaths(project)));
}

/** There is one user, so `likeCount` is 1 when liked and 0 otherwise. */
export function toggleLike(store: RecordStore, postId: string): Promise<boolean> {
  return store.updateRecords(({ posts }) => {
    const liked = !posts.find(({ id }) => id === postId)?.liked;
    return { posts: patchById(posts, postId, { liked, likeCount: liked ? 1 : 0 }) };
  });
}

/** Deletes a post with its video. Its frozen project becomes a draft, in place of unchanged copies. */
export function deletePost(store: RecordStore, post: Post): Promise<boolean> {
  const copyIds = listUnchangedCopies(store.getState())
    .filter((copy) => copy.post.id === post.id)
    .map(({ project }) => project.id);
  closeEditSessions(store, copyIds);
  return store.updateRecords(({ posts, projects }) => ({
    posts: removeById(posts, post.id),
    projects: patchById(
      projects.filter(({ id }) => !copyIds.includes(id)),
      post.projectId,
      { status: 'draft', outputUri: null, renderHash: null, savedToLibraryAt: null },
    ),
  }));
}
