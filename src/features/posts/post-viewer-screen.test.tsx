import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { seedPost } from '@dev/jest/seed-posts';
import { readStoredRows, writeStoredRecords } from '@dev/jest/seed-records';

let services;
let post;
beforeEach(async () => {
  services = createFakeServices();
  post = await seedPost(services);
});

async function openViewer() {
  const app = await renderApp(services);
  await pressButton(/^Video/);
  return app;
}

it('loops the post, and pauses and resumes on a tap', async () => {
  await openViewer();
  const player = videoPlayers.at(-1);
  expect(player.source.uri).toBe(`file:///documents/${post.videoUri}`);
  expect([player.loop, player.playing]).toEqual([true, true]);

  await pressButton('Pause');
  expect(player.playing).toBe(false);
  await pressButton('Play');
  expect(player.playing).toBe(true);
});

it.each([
  ['Back', '/'],
  ['Edit', '/editor'],
])('stops the sound when %s leaves for %s', async (name, expectedPathname) => {
  const { view } = await openViewer();
  await pressButton(name);
  expect(view.getPathname()).toBe(expectedPathname);
  expect(videoPlayers.some(({ playing }) => playing)).toBe(false);
});

it('opens one viewer on a double tap', async () => {
  const { view } = await renderApp(services);
  const tile = screen.getByTestId('post-tile');
  act(() => {
    fireEvent.press(tile);
    fireEvent.press(tile);
  });
  await advanceTime();
  await pressButton('Back');
  expect(view.getPathname()).toBe('/');
});

it('toggles the like count between 0 and 1', async () => {
  await openViewer();
  for (const likeCount of [1, 0, 1]) {
    const liked = likeCount === 1;
    fireEvent.press(screen.getByRole('switch', { name: 'Like', checked: !liked }));
    await advanceTime();
    expect(screen.getByTestId('like-count')).toHaveTextContent(String(likeCount));
    expect((await readStoredRows(services)).posts).toMatchObject([{ liked, likeCount }]);
  }
});

it('shares and saves the post’s own file', async () => {
  const shareVideo = jest.spyOn(services.shareSheet, 'shareVideo');
  const saveVideo = jest.spyOn(services.photoLibrary, 'saveVideo');
  await openViewer();
  await pressButton('Share');
  await pressButton('Save to Library', 1000);

  expect(shareVideo.mock.calls).toEqual([[post.videoUri]]);
  expect(saveVideo.mock.calls).toEqual([[post.videoUri]]);
  await pressButton('Delete');
  expect(screen.getByText(/The copy in your photo library stays/)).toBeOnTheScreen();
});

it('asks first, deletes only the post’s files, and returns its project to Drafts', async () => {
  const { files } = services.fileStorage;
  await openViewer();
  const initialPaths = [...files.keys()];
  await pressButton('Delete');
  await pressButton('Cancel');
  expect((await readStoredRows(services)).posts).toEqual([post]);

  await pressButton('Delete');
  expect(screen.getByText(/its clips go back to Drafts/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(screen.getByText('No videos yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Drafts, 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Finished' })).toBeOnTheScreen();
  expect((await readStoredRows(services)).posts).toEqual([]);
  expect(initialPaths.filter((path) => !files.has(path))).toEqual([
    post.videoUri,
    post.thumbnailUri,
  ]);
  expect(videoPlayers.some(({ playing }) => playing)).toBe(false);
});

it('leaves no copy of a deleted post that was shared under its name', async () => {
  const shareVideo = jest.spyOn(services.shareSheet, 'shareVideo');
  await openViewer();
  await pressButton(/^Rename/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Beach');
  for (const name of ['Save', 'Share']) await pressButton(name);
  expect(shareVideo.mock.calls).toEqual([['outgoing/Beach.mp4']]);
  expect(services.fileStorage.files.has('outgoing/Beach.mp4')).toBe(true);

  for (const name of ['Delete', 'Delete']) await pressButton(name);
  const videoPaths = [...services.fileStorage.files.keys()].filter((path) => path.endsWith('.mp4'));
  expect(videoPaths).toEqual([expect.stringMatching(/^recordings/)]);
});

it('offers neither Edit nor a return to Drafts for a post without an edit', async () => {
  await writeStoredRecords(services, { projects: [] });
  await openViewer();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await pressButton('Delete');
  expect(screen.getByText('It is removed from your profile for good.')).toBeOnTheScreen();
});

it('shows Home for an unknown postId', async () => {
  const { view } = await renderApp(services, '/post?postId=unknown');
  expect(view.getPathname()).toBe('/');
});

describe('a post whose file is missing', () => {
  beforeEach(async () => {
    services.fileStorage.files.delete(post.videoUri);
    await writeStoredRecords(services, { posts: [{ ...post, liked: true, likeCount: 1 }] });
    await renderApp(services);
    await pressButton(/^Video missing/, 1000);
  });

  it('says so, and can be deleted', async () => {
    expect(screen.getByText('This video is missing')).toBeOnTheScreen();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
    expect(services.fileStorage.files.has(post.thumbnailUri)).toBe(false);
  });

  it('plays again, with its like, after Export Again', async () => {
    await pressButton('Export Again', 1000);
    await pressButton('Back', 100);

    const { posts } = await readStoredRows(services);
    expect(posts).toMatchObject([{ id: post.id, liked: true, createdAt: post.createdAt }]);
    expect(videoPlayers.at(-1)).toMatchObject({
      source: { uri: `file:///documents/${posts[0].videoUri}` },
      playing: true,
    });
    expect(screen.getByTestId('like-count')).toHaveTextContent('1');
    expect(await services.fileStorage.listFiles('posts')).toEqual([posts[0].thumbnailUri]);
    await pressButton('Back', 100);
    expect(screen.getByTestId('post-tile')).toHaveAccessibleName(/^Video, 0:02/);
  });
});
