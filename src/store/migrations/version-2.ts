import { groupByKey } from '@/utils/collections';
import { hashText, hashTree } from '@/utils/hash';

import type { UnvalidatedRows } from './migrations';

type Row = UnvalidatedRows[string][number];

const EFFECT_FIELDS = ['colorFilterId', 'frameId', 'styleId', 'splitId', 'motionId'];
const AUDIO_FIELDS = ['voiceVolume', 'musicUri', 'musicOffsetMs', 'musicVolume', 'musicFadeOut'];
/** In the order in which version 1 hashed them. */
const HASHED_SEGMENT_FIELDS = ['fileUri', 'speed', 'trimStartMs', 'trimEndMs', 'blur', 'vignette'];
const HASHED_OVERLAY_FIELDS = [
  ...['id', 'projectId', 'kind', 'assetId', 'fileUri', 'text', 'fontId', 'textColor', 'bgColor'],
  ...['shadowColor', 'align', 'x', 'y', 'scale', 'rotation', 'startMs', 'endMs', 'z'],
];
const SPEED_FACTORS: Record<string, number> = { slow: 0.5, medium: 1, fast: 2 };

/** With these, a segment renders as it did in version 1. */
const ADDED_SEGMENT_FIELDS = {
  timeOrigin: 'firstFrame',
  interpolation: false,
  volume: 100,
  isAudioOmitted: false,
  fit: 'contain',
  cropPosition: 0.5,
  rotation: 0,
  isPending: false,
  // Version 1 also set it on import, where restoring it adds footage that the user never saw.
  unclampedTrimEndMs: null,
};
const ADDED_PROJECT_FIELDS = {
  name: null,
  coverUri: null,
  musicFadeOut: false,
  savedCopySize: null,
};

interface ProjectRows {
  project: Row;
  segments: Row[];
  overlays: Row[];
}

function selectFields(row: Row, fields: readonly string[]): Row {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

function sortByField(rows: readonly Row[], field: string): Row[] {
  return [...rows].sort((first, second) => Number(first[field]) - Number(second[field]));
}

function hashAsVersion1({ project, segments, overlays }: ProjectRows): string {
  const { voiceVolume, musicUri, musicOffsetMs, musicVolume } = project;
  const content = [
    selectFields(project, EFFECT_FIELDS),
    overlays.map((row) => selectFields(row, HASHED_OVERLAY_FIELDS)),
    sortByField(segments, 'order').map((row) => HASHED_SEGMENT_FIELDS.map((field) => row[field])),
    voiceVolume,
    musicUri && [musicUri, musicOffsetMs, musicVolume],
  ];
  return hashText(JSON.stringify([1, content]));
}

function hashAsVersion2({ project, segments, overlays }: ProjectRows): string {
  return hashTree({
    segments: sortByField(segments, 'order').map(
      ({ projectId, order, isPending, effectiveMs, thumbnailUri, ...segment }) => ({
        ...segment,
        speed: SPEED_FACTORS[String(segment.speed)],
      }),
    ),
    pendingSegments: [],
    overlays: sortByField(overlays, 'z').map(({ projectId, z, ...overlay }) => overlay),
    effects: selectFields(project, EFFECT_FIELDS),
    audio: selectFields(project, AUDIO_FIELDS),
  });
}

/** Returns whether `post` shows the edit that its project has now. */
function hasCurrentEdit(post: Row, project: Row, version1Hash: string): boolean {
  const isUnedited =
    post.renderHash === project.renderHash && String(post.createdAt) >= String(project.updatedAt);
  return isUnedited || post.renderHash === version1Hash;
}

/**
 * Adds the fields of version 2. A project freezes if it still equals its post; a post of an
 * earlier state is detached from it. An output stays current if it was. A posted video is kept
 * once, in the post's file.
 */
export function migrateToVersion2(rows: UnvalidatedRows): UnvalidatedRows {
  const fileNames = new Map(rows.mediaItems.map(({ fileUri, name }) => [fileUri, name]));
  const segments = rows.segments.map((row): Row => ({ ...row, ...ADDED_SEGMENT_FIELDS }));
  const overlays = rows.overlays.map((row): Row => ({
    ...row,
    fileName: fileNames.get(row.fileUri) ?? null,
  }));
  const segmentsByProject = groupByKey(segments, ({ projectId }) => projectId);
  const overlaysByProject = groupByKey(overlays, ({ projectId }) => projectId);
  const postsByProject = groupByKey(rows.posts, ({ projectId }) => projectId);

  const attachedPostIds = new Set<unknown>();
  const projects = rows.projects.map((row): Row => {
    const project = { ...row, ...ADDED_PROJECT_FIELDS, outputDurationMs: row.totalDurationMs };
    const content = {
      project,
      segments: segmentsByProject.get(row.id) ?? [],
      overlays: overlaysByProject.get(row.id) ?? [],
    };
    const version1Hash = hashAsVersion1(content);
    const projectPosts = postsByProject.get(row.id) ?? [];
    const post = projectPosts.find((candidate) => hasCurrentEdit(candidate, row, version1Hash));
    if (post) {
      attachedPostIds.add(post.id);
      const renderHash = hashAsVersion2(content);
      return { ...project, status: 'rendered', outputUri: post.videoUri, renderHash };
    }
    if (row.renderHash === version1Hash) return { ...project, renderHash: hashAsVersion2(content) };
    const isOutputPosted = projectPosts.some(({ renderHash }) => renderHash === row.renderHash);
    return { ...project, outputUri: isOutputPosted ? null : row.outputUri, renderHash: null };
  });
  const posts = rows.posts.map(({ renderHash, ...post }): Row =>
    attachedPostIds.has(post.id) ? post : { ...post, projectId: post.id },
  );
  return { ...rows, segments, overlays, projects, posts };
}
