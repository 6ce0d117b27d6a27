import { applyCommand } from '@/domain/commands';
import { isFinished } from '@/domain/project-selectors';
import { createProject, createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import type { MediaItem, Post, Project, Records } from '@/domain/records';
import { readLoopDurationMs } from '@/features/overlays/import-gif';
import { selectProfile } from '@/features/profile/profile-actions';
import { probeAudioDurationMs, probeVideo } from '@/render/probe';
import { hasFile } from '@/services/file-operations';
import {
  DIRECTORIES,
  getExtension,
  getFileName,
  getPostThumbnailPath,
  parseVideoDate,
} from '@/services/file-paths';
import type { Services } from '@/services/services';
import { writeBackup } from '@/store/backups';
import { collectReferencedPaths } from '@/store/file-references';
import type { LoadedRows } from '@/store/persistence';
import { mapRowsToRecords } from '@/store/record-mapper';
import type { RowType } from '@/store/row-schemas';
import { tryOperation } from '@/utils/log-error';

const STICKER_EXTENSIONS = ['.gif', '.webp'];

type RebuildServices = Pick<Services, 'fileStorage' | 'keyValueStore' | 'createId'>;

/**
 * Returns the changes that give the file at `path` a record; null if it needs none. Rejects if the
 * file cannot be used.
 */
type RebuildRecord = (
  services: RebuildServices,
  records: Records,
  path: string,
) => Promise<Partial<Records> | null>;

const rebuildDraft: RebuildRecord = async ({ fileStorage, createId }, { projects }, fileUri) => {
  const { durationMs: sourceDurationMs } = await probeVideo(fileStorage, fileUri);
  const source = { fileUri, fileName: 'Recovered clip', sourceDurationMs };
  const segment = createSegment({ id: createId(), ...source });
  const result = applyCommand(EMPTY_EDIT, { type: 'addSegment', segment });
  if ('rejection' in result) throw new RangeError(`${fileUri} was rejected: ${result.rejection}`);
  return { projects: [...projects, createProject({ id: createId(), edit: result.edit })] };
};

function getVideoDate(videoUri: string): string {
  return (parseVideoDate(videoUri) ?? new Date()).toISOString();
}

/** Compares filenames, because schemaVersion 1 has a posted video in two directories. */
function isVideoPosted({ posts }: Records, videoUri: string): boolean {
  return posts.some((post) => getFileName(post.videoUri) === getFileName(videoUri));
}

const rebuildPost: RebuildRecord = async ({ fileStorage, createId }, records, videoUri) => {
  if (getExtension(videoUri) !== '.mp4' || isVideoPosted(records, videoUri)) return null;
  const thumbnailPath = getPostThumbnailPath(videoUri);
  const hasThumbnail = await hasFile(fileStorage, thumbnailPath);
  if (!hasThumbnail && !videoUri.startsWith(`${DIRECTORIES.posts}/`)) return null;
  const project = records.projects.find(
    (other) => isFinished(other) && other.outputUri === videoUri,
  );
  const post: Post = {
    id: createId(),
    projectId: project?.id ?? createId(),
    videoUri,
    thumbnailUri: hasThumbnail ? thumbnailPath : null,
    durationMs: (await probeVideo(fileStorage, videoUri)).durationMs,
    liked: false,
    likeCount: 0,
    savedToLibraryAt: null,
    createdAt: getVideoDate(videoUri),
  };
  return { posts: [...records.posts, post] };
};

const rebuildFinishedVideo: RebuildRecord = async (
  { fileStorage, createId },
  records,
  outputUri,
) => {
  if (isVideoPosted(records, outputUri)) return null;
  const project = createProject({
    id: createId(),
    status: 'rendered',
    outputUri,
    outputDurationMs: (await probeVideo(fileStorage, outputUri)).durationMs,
    updatedAt: getVideoDate(outputUri),
  });
  return { projects: [...records.projects, project] };
};

/** Gives each post whose edit is gone a project without segments. */
function addPostProjects(records: Records): Records {
  const projectIds = new Set(records.projects.map(({ id }) => id));
  const postProjects = records.posts
    .filter(({ projectId }) => !projectIds.has(projectId))
    .map((post): Project =>
      createProject({
        id: post.projectId,
        status: 'rendered',
        outputUri: post.videoUri,
        outputDurationMs: post.durationMs,
        updatedAt: post.createdAt,
      }),
    );
  return { ...records, projects: [...records.projects, ...postProjects] };
}

const rebuildMediaItem: RebuildRecord = async (services, { mediaItems }, fileUri) => {
  const kind = STICKER_EXTENSIONS.includes(getExtension(fileUri)) ? 'gif' : 'music';
  const readDurationMs = kind === 'gif' ? readLoopDurationMs : probeAudioDurationMs;
  const itemNumber = mediaItems.filter((other) => other.kind === kind).length + 1;
  const item: MediaItem = {
    id: services.createId(),
    kind,
    name: `Recovered ${kind === 'gif' ? 'GIF' : 'song'} ${itemNumber}`,
    fileUri,
    durationMs: await readDurationMs(services.fileStorage, fileUri),
    createdAt: new Date().toISOString(),
  };
  return { mediaItems: [...mediaItems, item] };
};

const rebuildProfile: RebuildRecord = async ({ createId }, records, avatarUri) => {
  const identity = { id: createId(), createdAt: new Date().toISOString() };
  return { profiles: [{ ...identity, ...selectProfile(records), avatarUri }] };
};

/** For each directory, the stored type that refers to its files. Recordings have their own recovery. */
const SOURCES: { directory: string; type: RowType; rebuildRecord: RebuildRecord }[] = [
  { directory: DIRECTORIES.imports, type: 'segments', rebuildRecord: rebuildDraft },
  { directory: DIRECTORIES.posts, type: 'posts', rebuildRecord: rebuildPost },
  { directory: DIRECTORIES.renders, type: 'posts', rebuildRecord: rebuildPost },
  { directory: DIRECTORIES.renders, type: 'projects', rebuildRecord: rebuildFinishedVideo },
  { directory: DIRECTORIES.media, type: 'mediaItems', rebuildRecord: rebuildMediaItem },
  { directory: DIRECTORIES.avatars, type: 'profiles', rebuildRecord: rebuildProfile },
];

/**
 * Returns the loaded records, with a new one for each file whose record is invalid or whose whole
 * key is missing, as after a reset of the key-value store. A file that cannot be used is protected.
 */
export async function rebuildRecords(
  services: RebuildServices,
  { rows, missingTypes, invalidContentPaths }: LoadedRows,
): Promise<{ records: Records; rebuiltCount: number }> {
  let records = mapRowsToRecords(rows);
  let rebuiltCount = 0;
  const unusablePaths: string[] = [];
  for (const { directory, type, rebuildRecord } of SOURCES) {
    const isKeyMissing = missingTypes.includes(type);
    if (!isKeyMissing && !invalidContentPaths) continue;
    const referencedPaths = collectReferencedPaths(rows[type]);
    for (const path of (await services.fileStorage.listFiles(directory)).sort()) {
      const isRecordLost = isKeyMissing || invalidContentPaths?.includes(path);
      if (!isRecordLost || referencedPaths.has(path)) continue;
      const isUsable = await tryOperation(`Rebuilding the record of ${path}`, async () => {
        const changes = await rebuildRecord(services, records, path);
        records = { ...records, ...changes };
        if (changes) rebuiltCount++;
      });
      if (!isUsable) unusablePaths.push(path);
    }
  }
  const unprotectedPaths = unusablePaths.filter((path) => !invalidContentPaths?.includes(path));
  if (unprotectedPaths.length > 0) {
    await writeBackup(services.keyValueStore, 'files', JSON.stringify(unprotectedPaths));
  }
  return { records: addPostProjects(records), rebuiltCount };
}
