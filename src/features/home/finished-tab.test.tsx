import { videoPlayers } from '@dev/jest/native-video';

import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/button';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { pressByRole } from '@dev/jest/press';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { seedPost, seedRenderedProject } from '@dev/jest/seed-posts';
import { readStoredRows, seedProject } from '@dev/jest/seed-records';

let services;
beforeEach(() => {
  services = createFakeServices();
});

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function getPrimaryLabel() {
  return screen.UNSAFE_getAllByType(Button).find(({ props }) => props.variant === 'primary').props
    .label;
}

it('opens first without posts, lists the latest export first, and plays it without a render', async () => {
  await seedProject(services);
  const updatedAt = new Date(2020, 0, 1).toISOString();
  await seedRenderedProject(services, { name: 'Older', updatedAt });
  const { outputUri } = await seedRenderedProject(services, { name: 'Newer', updatedAt });
  const renderVideo = jest.spyOn(services.videoRenderer, 'render');
  await renderApp(services);
  expect(screen.getByRole('tab', { name: 'Finished, 2' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Drafts, 1' })).toBeOnTheScreen();

  await pressButton(/^Newer/, 100);
  expect(videoPlayers.at(-1)).toMatchObject({
    source: { uri: `file:///documents/${outputUri}` },
    playing: true,
  });
  expect(renderVideo).not.toHaveBeenCalled();
  expect(getPrimaryLabel()).toBe('Save to Library');
  await pressButton('Save to Library');
  expect(getPrimaryLabel()).toBe('Done');

  await pressButtons('Done', /^Older/, 'Share');
  expect(getPrimaryLabel()).toBe('Done');
  await pressButton('Done');
  const cards = screen.getAllByTestId('finished-card');
  expect(cards[0]).toHaveAccessibleName('Newer, 0:02 · Today, Saved to library');
  expect(cards[1]).toHaveAccessibleName('Older, 0:02 · Today, Not saved yet');
});

it('lists the latest export first after the local time has gone back', async () => {
  const { render } = services.videoRenderer;
  const outputUris = ['023000', '021000'].map((time) => `renders/Takelet-2026-10-25-${time}.mp4`);
  jest.spyOn(services.videoRenderer, 'render').mockImplementation(async (...args) => {
    const [result, outputUri] = [await render(...args), outputUris.shift()];
    await services.fileStorage.moveFile(result.outputUri, outputUri);
    return { ...result, outputUri };
  });
  await seedRenderedProject(services, { name: 'Older' });
  await seedRenderedProject(services, { name: 'Newer', updatedAt: '2020-01-01T00:00:00.000Z' });
  await renderApp(services);

  expect(screen.getAllByTestId('finished-card')[0]).toHaveAccessibleName(/^Newer/);
});

it('renames, saves, shares and posts from the menu', async () => {
  const saveVideo = jest.spyOn(services.photoLibrary, 'saveVideo');
  const shareVideo = jest.spyOn(services.shareSheet, 'shareVideo');
  await seedRenderedProject(services);
  await renderApp(services);

  await pressButtons(/^Options/, 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), '海'.repeat(61));
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
  fireEvent.changeText(screen.getByLabelText('Name'), ' ../海 🎬 ');
  await pressButtons('Save', 'Options for ../海 🎬', 'Save to Library');
  expect(saveVideo.mock.calls).toEqual([['outgoing/海 🎬.mp4']]);
  expect(await services.fileStorage.listFiles('outgoing')).toEqual([]);

  await pressButton('Share');
  expect(shareVideo.mock.calls).toEqual([['outgoing/海 🎬.mp4']]);
  expect(screen.getByTestId('finished-card')).toHaveTextContent(/Saved to library$/);

  await pressButtons(/^Options/, 'Post to Profile');
  expect(screen.getByRole('tab', { name: 'Posts, 1' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Finished' })).toBeOnTheScreen();
});

it('keeps the clips that a duplicate shares until both projects are deleted', async () => {
  const { files } = services.fileStorage;
  const { outputUri } = await seedRenderedProject(services, { name: 'Beach' });
  const initialPaths = [...files.keys()];
  await renderApp(services);
  await pressButtons(/^Options/, 'Duplicate');
  expect(screen.getByTestId('draft-card')).toHaveAccessibleName(/^Beach copy, 1 clip/);
  expect([...files.keys()]).toEqual(initialPaths);

  await pressByRole('tab', 'Finished, 1');
  await pressButtons(/^Options/, 'Delete', 'Delete');
  expect([...files.keys()]).toEqual(initialPaths.filter((path) => path !== outputUri));
  await pressByRole('tab', 'Drafts, 1');
  await pressButtons(/^Options/, 'Delete', 'Delete');
  expect(files.size).toBe(0);
});

it('lists each duplicate of a post as a draft with a name of its own', async () => {
  const post = await seedPost(services, { name: 'x'.repeat(60) });
  await renderApp(services, `/export?projectId=${post.projectId}`);
  await pressButtons('More options', 'Duplicate');
  await advanceTime(100);
  await pressButtons(/^Options/, 'Duplicate');

  expect(screen.getByRole('tab', { name: 'Drafts, 2' })).toBeSelected();
  const names = (await readStoredRows(services)).projects.map(({ name }) => name);
  expect(names).toEqual(['x'.repeat(60), `${'x'.repeat(55)} copy`, `${'x'.repeat(53)} copy 2`]);
});
