import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressElement } from './press';
import { advanceTime, renderApp } from './render-app';
import { getRows, seedProject } from './seed-records';

/** Presses the button named `name`; the dialog's, when one is open. */
export function pressButton(name, waitMs = 0) {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return pressElement((dialog ? within(dialog) : screen).getByRole('button', { name }), waitMs);
}

/** Starts the app on the Export screen of a new project, and lets `waitMs` pass. */
export async function openExport(services, { waitMs = 1000, ...projectFields } = {}) {
  const projectId = await seedProject(services, projectFields);
  const app = await renderApp(services, `/export?projectId=${projectId}`);
  await advanceTime(waitMs);
  return { ...app, projectId, getProject: () => getRows(app.store).projects[0] };
}
