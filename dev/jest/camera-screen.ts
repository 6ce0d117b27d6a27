import { screen } from '@testing-library/react-native';

import { pressElement } from './press';
import { renderApp } from './render-app';
import { readStoredRows, seedProject, selectProjectRows } from './seed-records';
import { createFakeServices } from '../fakes/fake-services';

export function pressButton(testId, waitMs = 0) {
  return pressElement(screen.getByTestId(testId), waitMs);
}

export async function recordSegment(durationMs) {
  await pressButton('capture-button', durationMs);
  await pressButton('capture-button', 100);
}

/** Opens the Timer sheet, presses the options `testIds`, and closes it. */
export async function setTimer(...testIds) {
  for (const testId of ['countdown-button', ...testIds, 'close-panel-button'])
    await pressButton(testId);
}

export function reviewSegment(index) {
  return pressElement(screen.getAllByTestId('clip-thumbnail')[index]);
}

/** Opens the Camera on a stored project with the fields of `project`, or on a new one. */
export async function renderCamera(project = null, services = createFakeServices()) {
  const query = project ? `?projectId=${await seedProject(services, project)}` : '';
  const { store, view } = await renderApp(services, `/camera${query}`);
  return {
    services,
    store,
    view,
    async readProject() {
      const records = await readStoredRows(services);
      return selectProjectRows(records, records.projects[0]?.id);
    },
  };
}
