import type { Overlay, Segment } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { createOverlay, createProject, createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { mapRecordsToRows, mapRowsToRecords } from '@/store/record-mapper';
import { mapRowTypes, type Row } from '@/store/row-schemas';
type SegmentFields = Partial<Row<'segments'>> &
  Pick<Segment, 'id' | 'fileUri' | 'sourceDurationMs'>;
type OverlayFields = Partial<Overlay> & Pick<Overlay, 'id' | 'kind'>;

export interface ProjectFields extends Partial<Row<'projects'>> {
  id: string;
  segments: SegmentFields[];
  overlays?: OverlayFields[];
}

/** Builds a project from fields of its stored form. Omitted fields take the app's defaults. */
export function buildProject({ segments, overlays = [], ...fields }: ProjectFields): Project {
  const edit = {
    ...EMPTY_EDIT,
    segments: segments.map(({ id, fileUri, sourceDurationMs }) =>
      createSegment({ id, fileUri, sourceDurationMs }),
    ),
    overlays: overlays.map((overlay) =>
      createOverlay({ endMs: MAX_PROJECT_DURATION_MS, ...overlay }),
    ),
  };
  const noRecords = mapRowsToRecords(mapRowTypes(() => []));
  const rows = mapRecordsToRows({
    ...noRecords,
    projects: [createProject({ id: fields.id, edit })],
  });
  return mapRowsToRecords({
    ...rows,
    projects: [{ ...rows.projects[0], ...fields }],
    segments: rows.segments.map((row, index) => ({ ...row, ...segments[index] })),
  }).projects[0];
}
