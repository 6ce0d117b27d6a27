import { screen } from '@testing-library/react-native';

import { selectUnpostedProjects } from '@/domain/project-selectors';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { pressElement } from '@dev/jest/press';
import { advanceTime, renderApp } from '@dev/jest/render-app';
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

describe('deleting the original clips of a video that is open below Storage', () => {
  async function openOnFullDisk(pathname) {
    const services = createFakeServices();
    const { id, outputUri } = await seedRenderedProject(services, { name: 'Beach' });
    services.fileStorage.freeByteCount = 1_000_000;
    const { store } = await renderApp(services, `${pathname}?projectId=${id}`);
    return { services, store, outputUri };
  }

  async function deleteSegmentsAndReturn({ fileStorage }) {
    await pressButton('Delete original clips of Beach');
    await pressButton('Delete', 100);
    fileStorage.freeByteCount = 10 ** 10;
    await pressButton('Back', 1000);
    await advanceTime(1000);
  }

  it('keeps the video when the Camera then records', async () => {
    const { services, store, outputUri } = await openOnFullDisk('/camera');
    await advanceTime(1000);
    await pressButton(/space|storage/i, 100);
    await deleteSegmentsAndReturn(services);
    for (const waitMs of [2000, 100]) {
      await pressElement(screen.getByTestId('capture-button'), waitMs);
    }

    expect(selectUnpostedProjects(store.getState())).toMatchObject({
      finished: [{ name: 'Beach', outputUri }],
      drafts: [{ name: null, edit: { segments: [{ sourceType: 'camera' }] } }],
    });
  });

  it('returns to Export, which saves it', async () => {
    const { services } = await openOnFullDisk('/export');
    await pressButton('Save to Library');
    await pressButton('Manage Storage', 100);
    await deleteSegmentsAndReturn(services);

    await pressButton('Save to Library', 100);
    expect(screen.getByTestId('save-to-library-button')).toHaveTextContent('Saved');
  });
});
