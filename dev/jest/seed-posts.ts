import { exportProject } from '@/features/export/export-project';
import { createPost } from '@/features/posts/post-actions';
import { createRecordStore } from '@/store/record-store';
import { maintainThumbnails } from '@/store/thumbnail-actions';

import { readStoredRecords, seedProject } from './seed-records';

async function openStore(services) {
  return createRecordStore(services, await readStoredRecords(services));
}

/** Stores a project with its finished video, and returns its record. Call it before `renderApp`. */
export async function seedRenderedProject(services, projectFields = {}) {
  // The renderer yields through timers, which an earlier `renderApp` leaves faked.
  jest.useRealTimers();
  const projectId = await seedProject(services, projectFields);
  const store = await openStore(services);
  await exportProject(services, store, projectId, () => undefined, new AbortController().signal);
  await maintainThumbnails(services, store);
  return store.getState().projects.find(({ id }) => id === projectId);
}

/** Stores a posted project, and returns the post. Call it before `renderApp`. */
export async function seedPost(services, projectFields = {}) {
  const project = await seedRenderedProject(services, projectFields);
  const store = await openStore(services);
  await createPost(services, store, project.id);
  await maintainThumbnails(services, store);
  return store.getState().posts.at(-1);
}
