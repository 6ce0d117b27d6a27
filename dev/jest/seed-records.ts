import { editComposition } from '@/domain/composition';
import { createSegment } from '@/domain/record-factories';
import { loadRecords, RECORD_TYPES, saveRecords } from '@/store/persistence';

import { createVideoBytes } from '../fakes/video-bytes';

/** Returns the records as they are stored, which is what a restart would see. */
export async function readStoredRecords(services) {
  return (await loadRecords(services.keyValueStore)).records;
}

export async function writeStoredRecords(services, records) {
  for (const type of RECORD_TYPES) {
    if (records[type]) await saveRecords(services.keyValueStore, type, records[type]);
  }
}

/** Stores a project with one recorded file per entry of `segments`, and returns its id. */
export async function seedProject(services, { segments = [{}], ...projectFields } = {}) {
  const projectId = projectFields.id ?? services.createId();
  const storedSegments = [];
  for (const [
    index,
    { sourceDurationMs = 2000, speed = 'medium', ...fields },
  ] of segments.entries()) {
    const fileUri = `recordings/${1000 + index}_${projectId}_${speed}_back.mp4`;
    services.fileStorage.files.set(fileUri, await createVideoBytes(sourceDurationMs));
    const recording = { sourceType: 'camera', camera: 'back', fileUri, sourceDurationMs, speed };
    storedSegments.push(
      createSegment({ id: services.createId(), projectId, ...recording, ...fields }),
    );
  }
  const records = editComposition(await readStoredRecords(services), projectId, () => ({
    ...projectFields,
    segments: storedSegments,
  }));
  await writeStoredRecords(services, records);
  return projectId;
}
