import { subMinutes } from 'date-fns/subMinutes';

import { getThumbnailOffsetMs } from '@/domain/covers';
import { hashEdit, type Segment } from '@/domain/edit';
import type { Post, Profile, Project } from '@/domain/records';
import { findUnusedVideoPath } from '@/services/file-operations';
import { DIRECTORIES, getPostThumbnailPath } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { loadRows } from '@/store/persistence';
import { mapRowsToRecords } from '@/store/record-mapper';
import { createRecordStore } from '@/store/record-store';
import { storeThumbnail } from '@/store/thumbnail-actions';

import { addCachedBlob } from './blob-cache';
import { encodeSampleVideo, type SampleShot } from './sample-video';
import { buildProject } from '../build-project';

const ID_PREFIX = 'sample-';
const THUMBNAIL_SIZE = 640;
const POST_INTERVAL_MINUTES = 1130;
const LIKED_SHOT_INDEXES = [0, 1, 5];
const AVATAR_SHOT_INDEX = 1;

/** One post each, newest first. */
const SHOTS: SampleShot[] = [
  { facing: 'back', durationSeconds: 4 },
  { facing: 'front', durationSeconds: 3 },
  {
    facing: 'back',
    durationSeconds: 2,
    crop: { x: 205, y: 200, zoom: 2.4 },
    tint: { blendMode: 'multiply', colors: ['#4A3AA8', '#C879C9', '#FFA97A', '#5A55B5'] },
  },
  {
    facing: 'back',
    durationSeconds: 3,
    crop: { x: 20, y: 190, zoom: 1.8 },
    tint: { blendMode: 'color', colors: ['#FF5E62', '#FFB347', '#FF7E3F', '#B0308C'] },
  },
  { facing: 'back', durationSeconds: 2, crop: { x: 115, y: 50, zoom: 2.2 } },
  {
    facing: 'back',
    durationSeconds: 2,
    crop: { x: 100, y: 300, zoom: 2.8 },
    tint: { blendMode: 'soft-light', colors: ['#FFD9A0', '#7CFF6B', '#00C060'] },
  },
];

const FINISHED_VIDEOS = [
  { name: 'Balloon over the bay', shotIndex: 4, ageMinutes: 45, isSaved: false },
  { name: 'Lighthouse at dusk', shotIndex: 2, ageMinutes: 1610, isSaved: true },
];

const DRAFTS = [
  { shotIndexes: [4, 1, 0], ageMinutes: 25 },
  { shotIndexes: [3, 2], ageMinutes: 1490 },
  { shotIndexes: [1, 5, 0, 3], ageMinutes: 5570 },
];

type SampleSource = Pick<Segment, 'fileUri' | 'sourceDurationMs'> & { thumbnailUri: string };

async function storeSource(services: Services, shot: SampleShot): Promise<SampleSource> {
  const fileUri = `${DIRECTORIES.imports}/${services.createId()}.mp4`;
  const cacheUri = addCachedBlob(await encodeSampleVideo(shot), '.mp4');
  await services.fileStorage.moveFromCache(cacheUri, fileUri);
  const sourceDurationMs = shot.durationSeconds * 1000;
  const thumbnailUri = await storeThumbnail(services, {
    videoPath: fileUri,
    timeMs: getThumbnailOffsetMs(sourceDurationMs),
    maxSize: THUMBNAIL_SIZE,
  });
  return { fileUri, thumbnailUri, sourceDurationMs };
}

function createSampleProject(
  idSuffix: string,
  sources: SampleSource[],
  ageMinutes: number,
): Project {
  const id = `${ID_PREFIX}${idSuffix}`;
  return buildProject({
    id,
    updatedAt: subMinutes(new Date(), ageMinutes).toISOString(),
    segments: sources.map((source, index) => ({ id: `${id}-${index}`, ...source })),
  });
}

/** The project is `source` alone, so a copy of that file is its finished video. */
async function storeFinishedProject(
  { fileStorage }: Services,
  idSuffix: string,
  source: SampleSource,
  ageMinutes: number,
): Promise<Project & { outputUri: string }> {
  const project = createSampleProject(idSuffix, [source], ageMinutes);
  const outputUri = await findUnusedVideoPath(
    fileStorage,
    DIRECTORIES.renders,
    new Date(project.updatedAt),
  );
  await fileStorage.copyFile(source.fileUri, outputUri);
  return {
    ...project,
    status: 'rendered',
    outputUri,
    outputDurationMs: source.sourceDurationMs,
    renderHash: hashEdit(project.edit),
  };
}

async function storePost(
  { fileStorage, createId }: Services,
  project: Project & { outputUri: string },
  source: SampleSource,
  liked: boolean,
): Promise<Post> {
  const thumbnailUri = getPostThumbnailPath(project.outputUri);
  await fileStorage.copyFile(source.thumbnailUri, thumbnailUri);
  return {
    id: createId(),
    projectId: project.id,
    videoUri: project.outputUri,
    thumbnailUri,
    durationMs: project.outputDurationMs,
    liked,
    likeCount: liked ? 1 : 0,
    savedToLibraryAt: null,
    createdAt: project.updatedAt,
  };
}

async function storeProfile(services: Services, avatarSourcePath: string): Promise<Profile> {
  const avatarUri = `${DIRECTORIES.avatars}/${services.createId()}.jpg`;
  await services.fileStorage.copyFile(avatarSourcePath, avatarUri);
  return {
    id: services.createId(),
    displayName: 'Maya Lindqvist',
    bio: 'Small films from the coast, a minute at a time. Boats, balloons and the odd hello.',
    avatarUri,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Stores sample posts, finished videos and drafts, and a profile if there is none. It does
 * nothing while a sample project remains. Call it before the app opens the records.
 */
export async function addSampleData(services: Services): Promise<void> {
  const { rows, unsaved } = await loadRows(services.keyValueStore);
  const records = mapRowsToRecords(rows);
  if (records.projects.some(({ id }) => id.startsWith(ID_PREFIX))) return;

  const sources = await Promise.all(SHOTS.map((shot) => storeSource(services, shot)));
  const postedProjects = await Promise.all(
    sources.map((source, index) =>
      storeFinishedProject(services, `post-${index}`, source, 90 + index * POST_INTERVAL_MINUTES),
    ),
  );
  const finishedProjects = await Promise.all(
    FINISHED_VIDEOS.map(async ({ name, shotIndex, ageMinutes, isSaved }, index) => {
      const project = await storeFinishedProject(
        services,
        `finished-${index}`,
        sources[shotIndex],
        ageMinutes,
      );
      return { ...project, name, savedToLibraryAt: isSaved ? project.updatedAt : null };
    }),
  );
  const draftProjects = DRAFTS.map(({ shotIndexes, ageMinutes }, index) => {
    const draftSources = shotIndexes.map((shotIndex) => sources[shotIndex]);
    return createSampleProject(`draft-${index}`, draftSources, ageMinutes);
  });
  const posts = await Promise.all(
    postedProjects.map((project, index) =>
      storePost(services, project, sources[index], LIKED_SHOT_INDEXES.includes(index)),
    ),
  );
  const profile =
    records.profiles.at(0) ??
    (await storeProfile(services, sources[AVATAR_SHOT_INDEX].thumbnailUri));

  await createRecordStore(services, records, { unsaved }).updateRecords(() => ({
    projects: [...records.projects, ...postedProjects, ...finishedProjects, ...draftProjects],
    posts: [...records.posts, ...posts],
    profiles: [profile],
  }));
}
