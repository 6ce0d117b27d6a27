import { patchRecord } from '@/domain/composition';
import type { Post, Project } from '@/domain/records';
import { RenderError } from '@/pipeline/render-error';
import { findUnusedVideoPath, tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, replaceDirectory } from '@/services/file-paths';
import { requireFreeSpace } from '@/services/free-space';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import type { RecordStore } from '@/store/record-store';
import { storeThumbnail } from '@/store/thumbnail-actions';
import { createSerialQueue } from '@/utils/serial-queue';
import { BYTES_PER_MB } from '@/utils/units';

const POST_THUMBNAIL_SIZE = 640;
/** Left free after the copy, for the thumbnail and the records. */
const RESERVED_BYTE_COUNT = 5 * BYTES_PER_MB;

type PostServices = Pick<Services, 'fileStorage' | 'thumbnailExtractor' | 'createId'>;

const enqueueTask = createSerialQueue();

/** Returns the post of the project's current video, if there is one. */
export function findCurrentPost(
  posts: readonly Post[],
  project: Project | undefined,
): Post | undefined {
  return posts.find(
    ({ projectId, renderHash }) => projectId === project?.id && renderHash === project.renderHash,
  );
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
    const range = { startMs: 0, endMs: durationMs };
    const thumbnailUri = await storeThumbnail(services, videoUri, range, POST_THUMBNAIL_SIZE);
    return { videoUri, thumbnailUri };
  } catch (error) {
    await tryDeleteFile(fileStorage, videoUri);
    throw error;
  }
}

/**
 * Posts the project's finished video, unless it already has a post whose file exists. Resolves with
 * whether a new post was saved. A rejection leaves no file and no record.
 */
export async function createPost(
  services: PostServices,
  store: RecordStore,
  projectId: string,
): Promise<boolean> {
  const project = store.getState().projects.find(({ id }) => id === projectId);
  if (!project?.outputUri || project.renderHash === null) {
    throw new RenderError('fileMissing', `projectId (${projectId}) has no outputUri`);
  }
  const { outputUri, renderHash, totalDurationMs: durationMs } = project;
  // Taken before the copy, so that an edit made meanwhile keeps the project in Drafts.
  const createdAt = new Date().toISOString();

  return enqueueTask(async () => {
    const existingPost = findCurrentPost(store.getState().posts, project);
    if (existingPost && (await services.fileStorage.getByteCount(existingPost.videoUri)) !== null) {
      return false;
    }
    const files = await storePostFiles(services, outputUri, durationMs);
    return store.updateRecords(({ posts, projects }) => {
      // A save to the library may have finished during the copy.
      const { savedToLibraryAt } =
        projects.find((candidate) => candidate.outputUri === outputUri) ?? project;
      const post: Post = {
        id: services.createId(),
        projectId,
        ...files,
        durationMs,
        liked: false,
        likeCount: 0,
        renderHash,
        savedToLibraryAt,
        createdAt,
      };
      return { posts: [...posts.filter(({ id }) => id !== existingPost?.id), post] };
    });
  }).finally(store.retainFiles([outputUri]));
}

/** There is one user, so `likeCount` is 1 when liked and 0 otherwise. */
export function toggleLike(store: RecordStore, postId: string): Promise<boolean> {
  return store.updateRecords(({ posts }) => {
    const liked = !posts.find(({ id }) => id === postId)?.liked;
    return { posts: patchRecord(posts, postId, { liked, likeCount: liked ? 1 : 0 }) };
  });
}

/** The store then deletes the post's video and thumbnail. Its project stays, with its own files. */
export function deletePost(store: RecordStore, post: Post): Promise<boolean> {
  return store.updateRecords(({ posts, projects }) => ({
    posts: posts.filter(({ id }) => id !== post.id),
    // Home offers a `rendered` project for saving, which is wrong for a video just deleted.
    projects: projects.map((project) =>
      project.status === 'rendered' && findCurrentPost([post], project)
        ? { ...project, status: 'draft' }
        : project,
    ),
  }));
}
