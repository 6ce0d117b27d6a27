import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { renderApp } from '@dev/jest/render-app';
import { seedRenderedProject } from '@dev/jest/seed-posts';
import { seedProject } from '@dev/jest/seed-records';

it('frees a 1 GB source after a question, and the video can then be posted but not edited', async () => {
  const services = createFakeServices();
  const { fileStorage } = services;
  await seedProject(services, { name: 'Draft' });
  const { edit } = await seedRenderedProject(services, { name: 'Beach' });
  const { getByteCount } = fileStorage;
  fileStorage.getByteCount = async (path) =>
    path === edit.segments[0].fileUri && fileStorage.files.has(path) ? 10 ** 9 : getByteCount(path);
  const { view } = await renderApp(services, '/about');
  fileStorage.files.set('temporary/audio.mp4', new Uint8Array(2_000_000));
  await pressButton('Manage Storage', 100);

  expect(screen.getAllByTestId('storage-card')[0]).toHaveAccessibleName(
    'Beach, 1.0 GB · Finished · 0:02',
  );
  await pressButton('Delete original clips of Beach');
  expect(screen.getByText(/can no longer be edited. This frees 1.0 GB/)).toBeOnTheScreen();
  await pressButton('Delete', 100);
  expect(screen.getByTestId('storage-total')).toHaveTextContent('2.0 MB');
  expect(screen.queryByTestId('delete-clips-button')).toBeNull();
  await pressButton('Clear Cache', 100);
  expect(screen.getByTestId('storage-total')).toHaveTextContent('0.1 MB');

  view.unmount();
  await renderApp(services);
  await pressButton('Beach, 0:02 · Today, Not saved yet', 100);
  expect(screen.getByTestId('edit-video-button')).toBeDisabled();
  await pressButton('Post to Profile', 100);
  expect(screen.getByTestId('post-tile')).toHaveTextContent('0:02');
  expect(screen.getByRole('tab', { name: 'Finished' })).toBeOnTheScreen();
});
