import { classifySpeed, resolveSpeed } from '@/domain/speeds';
import { loadRows, saveRows } from '@/store/persistence';
import { mapRecordsToRows, mapRowsToRecords } from '@/store/record-mapper';
import { ROW_TYPES } from '@/store/row-schemas';
import { removeById } from '@/utils/collections';

import { buildProject } from '../build-project';
import { createVideoBytes } from '../fakes/video-bytes';

/** Returns the stored form of the records, which is what a restart would see. */
export async function readStoredRows(services) {
  return (await loadRows(services.keyValueStore)).rows;
}

export async function readStoredRecords(services) {
  return mapRowsToRecords(await readStoredRows(services));
}

/** Replaces the stored records of the types in `records`. */
export async function writeStoredRecords(services, records) {
  const rows = mapRecordsToRows({ ...(await readStoredRecords(services)), ...records });
  await saveRows(services.keyValueStore, rows, { types: ROW_TYPES, needsJournal: false });
}

/** Returns the stored form of the store's in-memory records. */
export function getRows(store) {
  return mapRecordsToRows(store.getState());
}

/** Returns a project's row with its `segments` and `overlays` rows; null if it has none. */
export function selectProjectRows(rows, projectId) {
  const project = rows.projects.find(({ id }) => id === projectId);
  const isOwnRow = (row) => row.projectId === projectId;
  if (!project) return null;
  return {
    ...project,
    segments: rows.segments.filter(isOwnRow),
    overlays: rows.overlays.filter(isOwnRow),
  };
}

/** Stores a project with one recorded file per entry of `segments`, and returns its id. */
export async function seedProject(services, { segments = [{}], ...projectFields } = {}) {
  const id = projectFields.id ?? services.createId();
  const storedSegments = [];
  for (const [
    index,
    { sourceDurationMs = 2000, speed = 'medium', ...fields },
  ] of segments.entries()) {
    const fileUri = `recordings/${1000 + index}_${id}_${classifySpeed(resolveSpeed(speed))}_back.mp4`;
    services.fileStorage.files.set(fileUri, await createVideoBytes(sourceDurationMs));
    const recording = { sourceType: 'camera', camera: 'back', fileUri, sourceDurationMs, speed };
    storedSegments.push({ id: services.createId(), ...recording, ...fields });
  }
  const project = buildProject({ ...projectFields, id, segments: storedSegments });
  const { projects } = await readStoredRecords(services);
  await writeStoredRecords(services, { projects: [...removeById(projects, id), project] });
  return id;
}
