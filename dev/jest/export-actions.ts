import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime, renderApp } from './render-app';
import { seedProject } from './seed-records';

/** Presses the button named `name`; the dialog's, when one is open. */
export async function pressButton(name, waitMs = 0) {
  const dialog = screen.UNSAFE_queryByType(Modal);
  fireEvent.press((dialog ? within(dialog) : screen).getByRole('button', { name }));
  await advanceTime(waitMs);
}

/** Starts the app on the Export screen of a new project, and lets `waitMs` pass. */
export async function openExport(services, { waitMs = 1000, ...projectFields } = {}) {
  const projectId = await seedProject(services, projectFields);
  const app = await renderApp(services, `/export?projectId=${projectId}`);
  await advanceTime(waitMs);
  return { ...app, projectId, getProject: () => app.store.getState().projects[0] };
}
