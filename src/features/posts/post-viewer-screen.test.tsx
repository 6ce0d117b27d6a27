import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteProject } from '@/store/project-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { seedPost } from '@dev/jest/seed-posts';
import { readStoredRows } from '@dev/jest/seed-records';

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
  expect(screen.queryByTestId('pending-export-card')).toBeNull();
  expect((await readStoredRows(services)).posts).toEqual([]);
  expect(initialPaths.filter((path) => !files.has(path))).toEqual([
    post.videoUri.replace('posts/', 'renders/'),
    post.videoUri,
    post.thumbnailUri,
  ]);
  expect(videoPlayers.some(({ playing }) => playing)).toBe(false);
});

it('offers neither Edit nor a return to Drafts for a post without a project', async () => {
  const { store } = await openViewer();
  await act(() => deleteProject(store, post.projectId));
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
    await renderApp(services);
    await pressButton(/^Video missing/);
  });

  it('says so, and can be deleted', async () => {
    expect(screen.getByText('This video is missing')).toBeOnTheScreen();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
    expect(services.fileStorage.files.has(post.thumbnailUri)).toBe(false);
  });

  it('is replaced when its project is posted again', async () => {
    await pressButton('Export Again', 100);
    await pressButton('Post to Profile');
    const { posts } = await readStoredRows(services);
    expect(posts).toHaveLength(1);
    expect(services.fileStorage.files.has(posts[0].videoUri)).toBe(true);
    expect(screen.getByTestId('post-tile')).toHaveTextContent('0:02');
  });
});
