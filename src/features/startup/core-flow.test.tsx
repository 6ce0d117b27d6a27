import { screen } from '@testing-library/react-native';

import { probeVideo } from '@/render/probe';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/camera-screen';
import { renderApp } from '@dev/jest/render-app';
import { readStoredRows } from '@dev/jest/seed-records';

it('records two clips and exports one video of their total duration', async () => {
  const services = createFakeServices();
  await renderApp(services);

  await pressButton('open-camera-button');
  await pressButton('capture-button', 2000);
  await pressButton('capture-button', 100);
  await pressButton('switch-camera-button', 2000);
  await pressButton('capture-button', 1000);
  await pressButton('capture-button', 100);
  await pressButton('next-button', 100);
  await pressButton('export-button', 1000);

  expect(screen.getByTestId('save-to-library-button')).toBeOnTheScreen();
  const { projects, segments } = await readStoredRows(services);
  expect(segments.map(({ camera }) => camera)).toEqual(['back', 'front']);
  expect(projects).toMatchObject([{ status: 'rendered', totalDurationMs: 3000 }]);
  expect(await probeVideo(services.fileStorage, projects[0].outputUri)).toMatchObject({
    durationMs: 3000,
  });
});
