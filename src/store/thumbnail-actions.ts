import { AppState } from 'react-native';

import { getCoverTimeMs, getThumbnailOffsetMs, hashCover } from '@/domain/covers';
import type { Segment } from '@/domain/edit';
import { findProject, hasSegments, isFinished } from '@/domain/project-selectors';
import type { Post, Project, Records } from '@/domain/records';
import { getThumbnailKey } from '@/domain/thumbnails';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getPostThumbnailPath } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { patchById } from '@/utils/collections';
import { tryOperation } from '@/utils/log-error';
import { memoizeByIdentity } from '@/utils/memoize';

import type { RecordStore } from './record-store';

const THUMBNAIL_SIZE = 256;
const POST_THUMBNAIL_SIZE = 640;

type ThumbnailServices = Pick<Services, 'fileStorage' | 'thumbnailExtractor' | 'createId'>;

interface FrameRequest {
  videoPath: string;
  timeMs: number;
  timeOrigin?: Segment['timeOrigin'];
  /** Longer side, in pixels. */
  maxSize: number;
}

/** Stores a JPEG of a frame at `path`, and returns `path`. */
export async function storeThumbnail(
  { fileStorage, thumbnailExtractor, createId }: ThumbnailServices,
  { videoPath, timeMs, timeOrigin, maxSize }: FrameRequest,
  path = `${DIRECTORIES.thumbnails}/${createId()}.jpg`,
): Promise<string> {
  const [cacheUri] = await thumbnailExtractor.extractFrames(
    videoPath,
    [timeMs],
    maxSize,
    timeOrigin,
  );
  try {
    // An interrupted run can have left a file at `path`.
    await fileStorage.deleteFile(path);
    await fileStorage.moveFromCache(cacheUri, path);
  } catch (error) {
    await fileStorage.deleteFromCache(cacheUri);
    throw error;
  }
  return path;
}

/** Returns a new path that `getCurrentCoverUri` accepts for the project's current edit. */
export function createCoverPath(project: Project, createId: () => string): string {
  const prefix = hasSegments(project) ? `${hashCover(project.edit)}-` : '';
  return `${DIRECTORIES.thumbnails}/${prefix}${createId()}.jpg`;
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
  const { fileUri: videoPath, trimStartMs, trimEndMs, timeOrigin } = segment;
  const timeMs = trimStartMs + getThumbnailOffsetMs(trimEndMs - trimStartMs);
  return {
    id: `${projectId} ${key}`,
    extractThumbnail: () =>
      storeThumbnail(services, { videoPath, timeMs, timeOrigin, maxSize: THUMBNAIL_SIZE }),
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

function createPostTask(
  services: ThumbnailServices,
  { id, videoUri, durationMs }: Post,
): ThumbnailTask {
  const timeMs = getThumbnailOffsetMs(durationMs);
  const frame = { videoPath: videoUri, timeMs, maxSize: POST_THUMBNAIL_SIZE };
  return {
    id: `${id} ${videoUri}`,
    extractThumbnail: () => storeThumbnail(services, frame, getPostThumbnailPath(videoUri)),
    attachThumbnail: ({ posts }, thumbnailUri) =>
      posts.some((post) => post.id === id && post.videoUri === videoUri)
        ? { posts: patchById(posts, id, { thumbnailUri }) }
        : null,
  };
}

function createCoverTask(services: ThumbnailServices, project: Project): ThumbnailTask {
  const { id, edit, outputUri, outputDurationMs } = project;
  const timeMs = hasSegments(project)
    ? getCoverTimeMs(edit)
    : getThumbnailOffsetMs(outputDurationMs);
  const frame = { videoPath: String(outputUri), timeMs, maxSize: THUMBNAIL_SIZE };
  return {
    id: `${id} ${outputUri}`,
    extractThumbnail: () =>
      storeThumbnail(services, frame, createCoverPath(project, services.createId)),
    attachThumbnail: (records, coverUri) =>
      findProject(records, id)?.outputUri === outputUri
        ? { projects: patchById(records.projects, id, { coverUri }) }
        : null,
  };
}

function* listTasks(services: ThumbnailServices, records: Records): Generator<ThumbnailTask> {
  const postedUris = new Set<string | null>();
  for (const post of records.posts) {
    postedUris.add(post.videoUri);
    if (post.thumbnailUri === null) yield createPostTask(services, post);
  }
  for (const project of records.projects) {
    if (project.coverUri === null && isFinished(project) && !postedUris.has(project.outputUri)) {
      yield createCoverTask(services, project);
    }
    for (const segment of listSegmentsWithoutThumbnail(project)) {
      yield createSegmentTask(services, project.id, segment);
    }
  }
}

/**
 * Extracts, one at a time, each thumbnail that a segment, finished video or post lacks, now and
 * after every change. One that fails is tried again when the app returns to the foreground.
 * Resolves when the first pass ends.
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
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    failedTaskIds.clear();
    void runTasks();
  });
  return runTasks();
}
