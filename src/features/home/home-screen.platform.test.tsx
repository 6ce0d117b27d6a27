import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Image } from 'expo-image';
import { BackHandler, Platform } from 'react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, changeAppState, renderApp } from '@dev/jest/render-app';
import { seedPost } from '@dev/jest/seed-posts';
import { getRows, readStoredRows, seedProject, writeStoredRecords } from '@dev/jest/seed-records';

const UPDATED_AT = new Date(2020, 0, 1, 12).toISOString();

let services;
beforeEach(() => {
  services = createFakeServices();
});

async function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

function listImageUris() {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

it.each([
  ['Record', '/camera'],
  ['Open camera', '/camera'],
  ['About', '/about'],
  ['Edit Profile', '/profile'],
])('%s opens %s from an empty Home', async (name, expectedPathname) => {
  const { view } = await renderApp(services);
  await pressButton(name);
  expect(view.getPathname()).toBe(expectedPathname);
});

it('opens the picker from the empty state', async () => {
  const pickVideos = jest.spyOn(services.mediaPicker, 'pickVideos');
  await renderApp(services);
  fireEvent.press(screen.getByLabelText('Import'));
  await advanceTime(1000);
  expect(pickVideos).toHaveBeenCalledTimes(1);
});

it('opens the picker from the header when there are posts', async () => {
  await seedPost(services);
  const pickVideos = jest.spyOn(services.mediaPicker, 'pickVideos');
  await renderApp(services);
  await pressButton('Import videos', 1000);
  expect(pickVideos).toHaveBeenCalledTimes(1);
});

it('counts 500 posts and their likes, and mounts only the newest tiles', async () => {
  const post = await seedPost(services);
  const posts = Array.from({ length: 500 }, (_, index) => ({
    ...post,
    id: `post-${index}`,
    durationMs: 1000 * (index % 60),
    liked: index % 2 === 0,
    likeCount: index % 2 === 0 ? 1 : 0,
    createdAt: new Date(2020, 0, 1, 0, index).toISOString(),
  }));
  await writeStoredRecords(services, { posts });
  await renderApp(services);

  expect(screen.getByText('500 posts · 250 likes')).toBeOnTheScreen();
  const tiles = screen.getAllByTestId('post-tile');
  expect(tiles.length).toBeLessThan(20);
  expect(tiles[0]).toHaveAccessibleName('Video, 0:19, Jan 1, 2020');
  expect(tiles[1]).toHaveAccessibleName('Video, 0:18, Jan 1, 2020, liked');
});

it.each([
  ['a restart', 'file:///documents'],
  ['the document directory moves', 'file:///new-container/documents'],
])('keeps the profile, drafts and posts after %s', async (_, documentUri) => {
  const { fileStorage } = services;
  services.mediaPicker.pickImage = async () => ({
    cacheUri: fileStorage.addCachedFile('photo.heic', new Uint8Array(8)),
  });
  const post = await seedPost(services);
  await seedProject(services, { segments: [{}, {}], updatedAt: UPDATED_AT });
  const { view, store } = await renderApp(services);
  await pressButton('Edit Profile');
  await pressButton('Add Photo');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Ada 🎬');
  fireEvent.changeText(screen.getByLabelText('Bio'), '<b>Short</b> films');
  await pressButton('Save');
  await pressButton(/^Video,/);
  fireEvent.press(screen.getByTestId('like-button'));
  await advanceTime();
  const { profiles, segments } = getRows(store);
  view.unmount();

  fileStorage.resolveUri = async (path) =>
    fileStorage.files.has(path) ? `${documentUri}/${path}` : null;
  await renderApp(services);

  expect(screen.getByText('Ada 🎬')).toBeOnTheScreen();
  expect(screen.getByText('<b>Short</b> films')).toBeOnTheScreen();
  expect(screen.getByText('1 post · 1 like')).toBeOnTheScreen();
  expect(screen.getByTestId('post-tile')).not.toHaveTextContent(/missing/);
  expect(listImageUris()).toEqual(
    [profiles[0].avatarUri, post.thumbnailUri].map((path) => `${documentUri}/${path}`),
  );
  await selectTab('Drafts, 1');
  expect(screen.getByTestId('draft-card')).toHaveTextContent(/2 clips · 0:04 · Jan 1, 2020$/);
  expect(listImageUris()).toContain(`${documentUri}/${segments.at(-2).thumbnailUri}`);
});

describe('Drafts', () => {
  it('counts a new draft when the user leaves the Camera, and opens it in the Editor', async () => {
    const { view, store } = await renderApp(services);
    await pressButton('Record');
    for (const waitMs of [2000, 100]) {
      fireEvent.press(screen.getByTestId('capture-button'));
      await advanceTime(waitMs);
    }
    await pressButton(/^Close/, 100);

    expect(screen.getByRole('tab', { name: 'Drafts, 1' })).toBeSelected();
    await selectTab('Posts');
    expect(screen.getByText(/^Your clips are in Drafts/)).toBeOnTheScreen();
    await selectTab('Drafts, 1');
    await pressButton(/1 clip · 0:02/);
    expect(view.getPathnameWithParams()).toBe(`/editor?projectId=${getRows(store).projects[0].id}`);
  });

  it('updates a draft’s day when the app resumes after midnight', async () => {
    await seedProject(services, { updatedAt: UPDATED_AT });
    await renderApp(services, '/?tab=drafts');
    for (const [dayCount, expectedText] of [/Today$/, /Yesterday$/].entries()) {
      await changeAppState('background');
      jest.setSystemTime(addDays(UPDATED_AT, dayCount));
      await changeAppState('active');
      expect(screen.getByTestId('draft-card')).toHaveTextContent(expectedText);
    }
    jest.setSystemTime(jest.getRealSystemTime());
  });

  it('asks before it deletes a draft, and then removes its records and files', async () => {
    await seedProject(services, { status: 'failed' });
    await renderApp(services);
    expect(screen.getByTestId('draft-card')).toHaveTextContent(/Export failed$/);
    for (const answer of ['Cancel', 'Delete']) {
      expect((await readStoredRows(services)).segments).toHaveLength(1);
      await pressButton(/^Options/);
      await pressButton('Delete');
      await pressButton(answer);
    }

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
    expect(await readStoredRows(services)).toMatchObject({ projects: [], segments: [] });
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });

  it('says that a draft has a missing file, and deletes it', async () => {
    await seedProject(services, { segments: [{}, { fileUri: 'imports/absent.mp4' }] });
    await renderApp(services, '/?tab=drafts');
    expect(screen.getByText('1 clip missing')).toBeOnTheScreen();

    await pressButton(/^Options/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect((await readStoredRows(services)).projects).toEqual([]);
  });

  it('closes the menu with the platform’s back action', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await seedProject(services, { name: 'Beach' });
    await renderApp(services, '/?tab=drafts');
    await pressButton(/^Options/);
    expect(screen.queryByRole('button', { name: 'Open camera' })).toBeNull();

    if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall[1]());
    else fireEvent(screen.getByLabelText('Beach'), 'accessibilityEscape');
    expect(screen.getByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  });
});
