import type { Segment } from '@/domain/edit';
import { findProject } from '@/domain/project-selectors';
import type { Post, Project, Records } from '@/domain/records';
import { getThumbnailKey } from '@/domain/thumbnails';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { patchById } from '@/utils/collections';
import { tryOperation } from '@/utils/log-error';
import { memoizeByIdentity } from '@/utils/memoize';

import type { RecordStore } from './record-store';

const SEGMENT_THUMBNAIL_SIZE = 256;
const POST_THUMBNAIL_SIZE = 640;
/** Many videos fade in from black, so a thumbnail is taken at an offset from the start. */
const MAX_THUMBNAIL_OFFSET_MS = 1000;

type ThumbnailServices = Pick<Services, 'fileStorage' | 'thumbnailExtractor' | 'createId'>;

/** Stores a JPEG of a frame near the start of `range`, and returns its path. */
export async function storeThumbnail(
  { fileStorage, thumbnailExtractor, createId }: ThumbnailServices,
  videoPath: string,
  range: { startMs: number; endMs: number },
  maxSize: number,
): Promise<string> {
  const timeMs =
    range.startMs + Math.min(MAX_THUMBNAIL_OFFSET_MS, (range.endMs - range.startMs) / 2);
  const [cacheUri] = await thumbnailExtractor.extractFrames(videoPath, [timeMs], maxSize);
  const path = `${DIRECTORIES.thumbnails}/${createId()}.jpg`;
  try {
    await fileStorage.moveFromCache(cacheUri, path);
  } catch (error) {
    await fileStorage.deleteFromCache(cacheUri);
    throw error;
  }
  return path;
}

export function storePostThumbnail(
  services: ThumbnailServices,
  { videoUri, durationMs }: Pick<Post, 'videoUri' | 'durationMs'>,
): Promise<string> {
  return storeThumbnail(services, videoUri, { startMs: 0, endMs: durationMs }, POST_THUMBNAIL_SIZE);
}

function listSegments({ edit }: Project): Segment[] {
  return [...edit.segments, ...edit.pendingSegments];
}

const listSegmentsWithoutThumbnail = memoizeByIdentity((project: Project) =>
  listSegments(project).filter((segment) => !project.thumbnails[getThumbnailKey(segment)]),
);

/** An absent thumbnail. `attachThumbnail` returns null if its record is gone by then. */
interface ThumbnailTask {
  id: string;
  extractThumbnail(): Promise<string>;
  attachThumbnail(records: Records, thumbnailUri: string): Partial<Records> | null;
}

function createSegmentTask(
  services: ThumbnailServices,
  projectId: string,
  segment: Segment,
): ThumbnailTask {
  const key = getThumbnailKey(segment);
  const range = { startMs: segment.trimStartMs, endMs: segment.trimEndMs };
  return {
    id: `${projectId} ${key}`,
    extractThumbnail: () =>
      storeThumbnail(services, segment.fileUri, range, SEGMENT_THUMBNAIL_SIZE),
    attachThumbnail(records, thumbnailUri) {
      const project = findProject(records, projectId);
      const usedKeys = project ? listSegments(project).map(getThumbnailKey) : [];
      if (!project || !usedKeys.includes(key)) return null;
      const entries = Object.entries({ ...project.thumbnails, [key]: { thumbnailUri } });
      const thumbnails = Object.fromEntries(entries.filter((entry) => usedKeys.includes(entry[0])));
      return { projects: patchById(records.projects, projectId, { thumbnails }) };
    },
  };
}

function createPostTask(services: ThumbnailServices, post: Post): ThumbnailTask {
  return {
    id: post.id,
    extractThumbnail: () => storePostThumbnail(services, post),
    attachThumbnail: ({ posts }, thumbnailUri) =>
      posts.some(({ id }) => id === post.id)
        ? { posts: patchById(posts, post.id, { thumbnailUri }) }
        : null,
  };
}

function* listTasks(services: ThumbnailServices, records: Records): Generator<ThumbnailTask> {
  for (const post of records.posts) {
    if (post.thumbnailUri === null) yield createPostTask(services, post);
  }
  for (const project of records.projects) {
    for (const segment of listSegmentsWithoutThumbnail(project)) {
      yield createSegmentTask(services, project.id, segment);
    }
  }
}

/**
 * Extracts, one at a time, each thumbnail that a segment or post lacks, now and after every change.
 * One that fails is not tried again until the next start. Resolves when the first pass ends.
 */
export function maintainThumbnails(services: ThumbnailServices, store: RecordStore): Promise<void> {
  const failedTaskIds = new Set<string>();
  let isRunning = false;

  function findTask(): ThumbnailTask | undefined {
    for (const task of listTasks(services, store.getState())) {
      if (!failedTaskIds.has(task.id)) return task;
    }
  }

  async function runTask(task: ThumbnailTask): Promise<void> {
    const isCreated = await tryOperation(`Creating the thumbnail of ${task.id}`, async () => {
      const thumbnailUri = await task.extractThumbnail();
      const changes = task.attachThumbnail(store.getState(), thumbnailUri);
      if (changes) await store.updateRecords(() => changes);
      else await tryDeleteFile(services.fileStorage, thumbnailUri);
    });
    if (!isCreated) failedTaskIds.add(task.id);
  }

  async function runTasks(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    for (let task = findTask(); task; task = findTask()) await runTask(task);
    isRunning = false;
  }

  store.subscribe(() => void runTasks());
  return runTasks();
}
