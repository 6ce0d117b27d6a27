import pMap from 'p-map';

import { createPostFinder, hasContent, isFinished } from '@/domain/project-selectors';
import { NO_OUTPUT } from '@/domain/record-factories';
import type { Post, Project } from '@/domain/records';
import { CONCURRENT_READ_COUNT } from '@/render/media-input';
import { createYieldPoint } from '@/render/yield-point';
import { DIRECTORIES } from '@/services/file-paths';
import type { FileStorage } from '@/services/storage';
import { getSessionStore } from '@/store/edit-sessions';
import { collectReferencedPaths } from '@/store/file-references';
import type { RecordStore } from '@/store/record-store';
import { groupByKey } from '@/utils/collections';

const CACHE_DIRECTORIES = [DIRECTORIES.temporary, DIRECTORIES.spans, DIRECTORIES.outgoing];

export interface ProjectUsage {
  project: Project;
  post: Post | undefined;
  /** All files that the project, its post and its undo history refer to. */
  byteCount: number;
  /** The source files that nothing else refers to, which deleting the original clips frees. */
  exclusiveSourceByteCount: number;
  /** The source files that another project, or the list of music and GIFs, also refers to. */
  sharedSourceByteCount: number;
}

export interface StorageUsage {
  /** A shared file counts once. */
  totalByteCount: number;
  freeByteCount: number;
  /** What `clearCache` frees. */
  cacheByteCount: number;
  /** Imported music and animated stickers. */
  mediaByteCount: number;
  /** Largest first. */
  projects: ProjectUsage[];
}

/** Returns `projects` without the outputs of earlier edits, which only save an export after Undo. */
export function removeStaleOutputs(projects: readonly Project[]): Project[] {
  return projects.map((project) =>
    project.outputUri === null || isFinished(project) ? project : { ...project, ...NO_OUTPUT },
  );
}

/** The files of what users see as one project: a post counts with its unchanged copies. */
interface ProjectFiles extends Pick<ProjectUsage, 'project' | 'post'> {
  paths: string[];
  sourcePaths: string[];
}

function listProjectFiles(store: RecordStore): ProjectFiles[] {
  const records = store.getState();
  const sessions = getSessionStore(store).getState();
  const findPost = createPostFinder(records);
  const groups = groupByKey(records.projects, (project) => findPost(project) ?? project);
  return [...groups.values()].map((projects) => {
    const post = findPost(projects[0]);
    const sources = projects.map(({ id, edit, thumbnails }) => [
      edit,
      thumbnails,
      sessions[id]?.history,
    ]);
    return {
      project: projects.find(({ id }) => id === post?.projectId) ?? projects[0],
      post,
      paths: [...collectReferencedPaths([sources, projects, post])],
      sourcePaths: [...collectReferencedPaths(sources)],
    };
  });
}

async function readByteCounts(
  fileStorage: FileStorage,
  paths: Set<string>,
): Promise<Map<string, number>> {
  const yieldIfDue = createYieldPoint();
  const entries = await pMap(
    paths,
    async (path) => {
      await yieldIfDue();
      return [path, (await fileStorage.getByteCount(path)) ?? 0] as const;
    },
    { concurrency: CONCURRENT_READ_COUNT },
  );
  return new Map(entries);
}

export async function measureStorage(
  fileStorage: FileStorage,
  store: RecordStore,
): Promise<StorageUsage> {
  const records = store.getState();
  const projectFiles = listProjectFiles(store);
  const mediaPaths = [...collectReferencedPaths(records.mediaItems)];
  const references = [...mediaPaths, ...projectFiles.flatMap(({ paths }) => paths)];
  const referencesByPath = groupByKey(references, (path) => path);
  const isShared = (path: string): boolean => referencesByPath.get(path)?.length !== 1;
  const keptPaths = collectReferencedPaths({
    ...records,
    projects: removeStaleOutputs(records.projects),
  });

  const cacheListings = await Promise.all(
    CACHE_DIRECTORIES.map((directory) => fileStorage.listFiles(directory)),
  );
  const allPaths = new Set([...references, ...keptPaths, ...cacheListings.flat()]);
  const byteCounts = await readByteCounts(fileStorage, allPaths);
  const sumByteCounts = (paths: Iterable<string>): number =>
    [...paths].reduce((sum, path) => sum + (byteCounts.get(path) ?? 0), 0);

  const totalByteCount = sumByteCounts(allPaths);
  return {
    totalByteCount,
    freeByteCount: await fileStorage.getFreeByteCount(),
    cacheByteCount: totalByteCount - sumByteCounts(keptPaths),
    mediaByteCount: sumByteCounts(mediaPaths),
    projects: projectFiles
      .filter(({ project, post }) => post || hasContent(project))
      .map(({ project, post, paths, sourcePaths }) => ({
        project,
        post,
        byteCount: sumByteCounts(paths),
        exclusiveSourceByteCount: sumByteCounts(sourcePaths.filter((path) => !isShared(path))),
        sharedSourceByteCount: sumByteCounts(sourcePaths.filter(isShared)),
      }))
      .sort((first, second) => second.byteCount - first.byteCount),
  };
}
