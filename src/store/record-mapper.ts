import { audioMixSchema, effectSelectionSchema, type Segment } from '@/domain/edit';
import { clampOverlays } from '@/domain/overlay-mapping';
import { getVideoUri, isFinished } from '@/domain/project-selectors';
import { getNextStatus } from '@/domain/project-status';
import { createProject } from '@/domain/record-factories';
import { type Project, projectMetadataSchema, type Records } from '@/domain/records';
import { classifySpeed, resolveSpeed, SPEED_FACTORS } from '@/domain/speeds';
import { getThumbnailKey } from '@/domain/thumbnails';
import { getDurationMs, getEffectiveMs, sumEffectiveMs } from '@/domain/timeline';
import { groupByKey } from '@/utils/collections';

import type { Row, Rows } from './row-schemas';

function createProjectRow({ edit, thumbnails, ...metadata }: Project): Row<'projects'> {
  return { ...metadata, ...edit.effects, ...edit.audio, totalDurationMs: getDurationMs(edit) };
}

function createSegmentRows({ id: projectId, edit, thumbnails }: Project): Row<'segments'>[] {
  return [...edit.segments, ...edit.pendingSegments].map((segment, order) => {
    const speedName = classifySpeed(segment.speed);
    return {
      ...segment,
      projectId,
      order,
      isPending: order >= edit.segments.length,
      speed: SPEED_FACTORS[speedName] === segment.speed ? speedName : segment.speed,
      effectiveMs: getEffectiveMs(segment),
      thumbnailUri: thumbnails[getThumbnailKey(segment)]?.thumbnailUri ?? null,
    };
  });
}

/** Returns the stored form of `records`. */
export function mapRecordsToRows({ projects, ...otherRecords }: Records): Rows {
  return {
    ...otherRecords,
    segments: projects.flatMap(createSegmentRows),
    overlays: projects.flatMap(({ id: projectId, edit }) =>
      edit.overlays.map((overlay, z) => ({ ...overlay, projectId, z })),
    ),
    projects: projects.map(createProjectRow),
  };
}

function pickFields<T, Field extends keyof T>(
  row: T,
  schema: { shape: Record<Field, unknown> },
): Pick<T, Field> {
  const fields = Object.keys(schema.shape) as Field[];
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Pick<T, Field>;
}

function readSegment(row: Row<'segments'>): Segment {
  const { projectId, order, isPending, effectiveMs, thumbnailUri, ...segment } = row;
  return { ...segment, speed: resolveSpeed(segment.speed) };
}

function readProject(
  row: Row<'projects'>,
  segmentRows: Row<'segments'>[] = [],
  overlayRows: Row<'overlays'>[] = [],
): Project {
  const segments: Segment[] = [];
  const pendingSegments: Segment[] = [];
  const thumbnails: Record<string, { thumbnailUri: string }> = {};
  for (const segmentRow of segmentRows.sort((first, second) => first.order - second.order)) {
    const { isPending, thumbnailUri } = segmentRow;
    const segment = readSegment(segmentRow);
    (isPending ? pendingSegments : segments).push(segment);
    if (thumbnailUri !== null) thumbnails[getThumbnailKey(segment)] = { thumbnailUri };
  }
  const overlays = overlayRows
    .sort((first, second) => first.z - second.z)
    .map(({ projectId, z, ...overlay }) => overlay);
  return {
    ...pickFields(row, projectMetadataSchema),
    status: getNextStatus(row.status, 'cancel'),
    thumbnails,
    edit: {
      segments,
      pendingSegments,
      overlays: clampOverlays(overlays, sumEffectiveMs(segments)),
      effects: pickFields(row, effectSelectionSchema),
      audio: pickFields(row, audioMixSchema),
    },
  };
}

/** Returns `project` as a draft if its status is `rendered` but its video is of another edit. */
function reconcileStatus(project: Project): Project {
  const isStale = isFinished(project) && getVideoUri(project) === null;
  return isStale ? { ...project, status: getNextStatus(project.status, 'edit') } : project;
}

/**
 * Returns the records that `rows` store. Types are written one at a time, so segments without a
 * project row get a project, overlays are clamped to their segments, no status is `rendering`, and
 * `rendered` is checked against the edit.
 */
export function mapRowsToRecords({ segments, overlays, projects, ...otherRows }: Rows): Records {
  const projectRows = new Map(projects.map((row) => [row.id, row]));
  const segmentRows = groupByKey(segments, ({ projectId }) => projectId);
  const overlayRows = groupByKey(overlays, ({ projectId }) => projectId);
  const projectIds = new Set([...projectRows.keys(), ...segmentRows.keys()]);
  const frozenIds = new Set(otherRows.posts.map(({ projectId }) => projectId));
  return {
    ...otherRows,
    projects: [...projectIds].map((id) => {
      const project = readProject(
        projectRows.get(id) ?? createProjectRow(createProject({ id })),
        segmentRows.get(id),
        overlayRows.get(id),
      );
      // A frozen project is never edited, and hashing every post would delay start-up.
      return frozenIds.has(id) ? project : reconcileStatus(project);
    }),
  };
}
