import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { createPost } from '@/features/posts/post-actions';
import { dispatchCommand } from '@/store/edit-actions';
import { deleteProject } from '@/store/project-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { openExport, pressButton } from '@dev/jest/export-actions';
import { advanceTime, changeAppState, renderApp } from '@dev/jest/render-app';
import { getRows, readStoredRows } from '@dev/jest/seed-records';

const SAVE_DURATION_MS = 2000;

function simulateLatency() {
  return new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
}

function createServices({ isGranted = true } = {}) {
  const getPermission = async () => ({ isGranted: photoLibrary.isGranted, canAskAgain: false });
  const photoLibrary = {
    isGranted,
    getPermission,
    requestPermission: getPermission,
    saveVideo: jest.fn(simulateLatency),
  };
  const shareSheet = { isAvailable: async () => true, shareVideo: jest.fn(simulateLatency) };
  return createFakeServices({ photoLibrary, shareSheet, haptics: { playPattern: jest.fn() } });
}

function getSaveButton() {
  return screen.getByTestId('save-to-library-button');
}

async function navigateTo(url) {
  act(() => router.push(url));
  await advanceTime(500);
}

async function returnFromSettings(services, { isGranted }) {
  await changeAppState('background');
  services.photoLibrary.isGranted = isGranted;
  await changeAppState('active');
  await advanceTime(SAVE_DURATION_MS);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('moves through Saving to Saved, and writes one copy for repeated taps', async () => {
  const services = createServices();
  const { getProject } = await openExport(services);
  expect(getSaveButton()).toHaveTextContent('Save to Library');
  services.haptics.playPattern.mockClear();

  act(() => [1, 2].forEach(() => fireEvent.press(getSaveButton())));
  await pressButton('Saving');
  expect(getSaveButton()).toBeBusy();
  await advanceTime(SAVE_DURATION_MS);

  expect(getSaveButton()).toHaveTextContent('Saved');
  expect(services.photoLibrary.saveVideo.mock.calls).toEqual([[getProject().outputUri]]);
  expect(services.haptics.playPattern.mock.calls).toEqual([['selection'], ['success']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Saved to your library.',
  );
});

it('remembers Saved across a restart, and asks before a second copy', async () => {
  const services = createServices();
  const { view, projectId } = await openExport(services);
  await pressButton('Save to Library', SAVE_DURATION_MS);
  view.unmount();
  await renderApp(services, `/export?projectId=${projectId}`);

  await pressButton('Saved');
  await pressButton('Cancel', SAVE_DURATION_MS);
  expect(services.photoLibrary.saveVideo).toHaveBeenCalledTimes(1);

  await pressButton('Saved');
  await pressButton('Save Copy', SAVE_DURATION_MS);
  expect(services.photoLibrary.saveVideo).toHaveBeenCalledTimes(2);
});

it('shares Saved with a post, which keeps it when an edit and an export reset it', async () => {
  const services = createServices();
  const { store, projectId } = await openExport(services, { segments: [{}, { id: 'last' }] });
  await act(() => createPost(services, store, projectId));
  await pressButton('Save to Library', SAVE_DURATION_MS);
  await pressButton('Home');

  await act(
    () => dispatchCommand(store, projectId, { type: 'removeSegment', segmentId: 'last' }).isSaved,
  );
  await navigateTo(`/export?projectId=${projectId}`);

  expect(getSaveButton()).toHaveTextContent('Save to Library');
  expect(await readStoredRows(services)).toMatchObject({
    projects: [{ savedToLibraryAt: null }, { savedToLibraryAt: expect.any(String) }],
    posts: [{ savedToLibraryAt: expect.any(String) }],
  });
});

it('saves the file of a post from the Post Viewer, and marks its project too', async () => {
  const services = createServices();
  const { store, getProject } = await openExport(services);
  await pressButton('Post to Profile');
  const [post] = getRows(store).posts;
  await navigateTo(`/post?postId=${post.id}`);

  await pressButton('Save to Library');
  await pressButton('Saving', SAVE_DURATION_MS);

  expect(services.photoLibrary.saveVideo.mock.calls).toEqual([[post.videoUri]]);
  expect(getSaveButton()).toHaveTextContent('Saved');
  expect(getProject().savedToLibraryAt).not.toBeNull();
});

describe('after leaving the screen', () => {
  async function leaveDuringSave(services) {
    const app = await openExport(services);
    await pressButton('Save to Library');
    await pressButton('Home');
    return app;
  }

  it('finishes the save, which a reopened screen shows', async () => {
    const { projectId } = await leaveDuringSave(createServices());
    await navigateTo(`/export?projectId=${projectId}`);
    expect(getSaveButton()).toHaveTextContent('Saving');
    await advanceTime(SAVE_DURATION_MS);
    expect(getSaveButton()).toHaveTextContent('Saved');
  });

  it('keeps the file of a deleted project until the save ends', async () => {
    const services = createServices();
    const { store, projectId, getProject } = await leaveDuringSave(services);
    const { outputUri } = getProject();

    await act(() => deleteProject(store, projectId));
    expect(services.fileStorage.files.has(outputUri)).toBe(true);
    await advanceTime(SAVE_DURATION_MS);

    expect(screen.getByTestId('notice')).toHaveTextContent('Saved to your library.');
    expect(services.fileStorage.files.has(outputUri)).toBe(false);
  });

  it('reports a failure', async () => {
    const services = createServices();
    services.photoLibrary.saveVideo.mockImplementation(async () => {
      await simulateLatency();
      throw new Error('Simulated library failure');
    });
    await leaveDuringSave(services);
    await advanceTime(SAVE_DURATION_MS);
    expect(screen.getByTestId('notice')).toHaveTextContent(/library could not add this video/);
  });
});

describe('a refused permission', () => {
  async function openRefusal() {
    const services = createServices({ isGranted: false });
    const app = await openExport(services);
    await pressButton('Save to Library');
    return { services, ...app };
  }

  it('offers Share, and keeps the dialog under the sheet until that closes', async () => {
    const { services, getProject } = await openRefusal();
    await pressButton('Share');
    expect(services.shareSheet.shareVideo).toHaveBeenCalledWith(getProject().outputUri);
    expect(screen.getByText('Allow saving videos')).toBeOnTheScreen();

    await advanceTime(SAVE_DURATION_MS);
    expect(screen.queryByText('Allow saving videos')).toBeNull();
    expect(services.photoLibrary.saveVideo).not.toHaveBeenCalled();
  });

  it('completes the save once, on the first return with access', async () => {
    const { services } = await openRefusal();
    await pressButton('Open Settings');
    await returnFromSettings(services, { isGranted: false });
    expect(services.photoLibrary.saveVideo).not.toHaveBeenCalled();

    await returnFromSettings(services, { isGranted: true });
    await returnFromSettings(services, { isGranted: true });
    expect(services.photoLibrary.saveVideo).toHaveBeenCalledTimes(1);
  });

  it('gives up the save on Not Now', async () => {
    const { services } = await openRefusal();
    await pressButton('Not Now');
    await returnFromSettings(services, { isGranted: true });
    expect(services.photoLibrary.saveVideo).not.toHaveBeenCalled();
  });
});

describe('a failure', () => {
  it('names the space that is needed, and saves once there is enough', async () => {
    const services = createServices();
    await openExport(services);
    services.fileStorage.freeByteCount = 1_000_000;
    await pressButton('Save to Library');
    expect(screen.getByText(/needs 10 MB of free space/)).toBeOnTheScreen();
    expect(services.photoLibrary.saveVideo).not.toHaveBeenCalled();

    services.fileStorage.freeByteCount = 11_000_000;
    await pressButton('Retry', SAVE_DURATION_MS);
    expect(getSaveButton()).toHaveTextContent('Saved');
  });

  it('says that the video is in the library when only its record cannot be written', async () => {
    const services = createServices();
    await openExport(services);
    services.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
    await pressButton('Save to Library', SAVE_DURATION_MS + 1000);
    expect(screen.getByTestId('notice')).toHaveTextContent(/^The video is in your library/);
    expect(getSaveButton()).toHaveTextContent('Saved');
  });

  it('offers Retry and Share when the library is silent, and accepts its late answer', async () => {
    const services = createServices();
    let answerSave;
    services.photoLibrary.saveVideo.mockImplementation(
      () => new Promise((resolve) => (answerSave = resolve)),
    );
    await openExport(services);
    await pressButton('Save to Library');
    await changeAppState('background');
    await advanceTime(60_000);
    await changeAppState('active');
    expect(getSaveButton()).toBeBusy();

    await advanceTime(15_000);
    expect(screen.getByText('Library not responding')).toBeOnTheScreen();
    expect(getSaveButton()).toHaveTextContent('Save to Library');
    await pressButton('Retry', 15_000);
    expect(services.photoLibrary.saveVideo).toHaveBeenCalledTimes(2);

    await act(async () => answerSave());
    await advanceTime();
    expect(screen.queryByText('Library not responding')).toBeNull();
    expect(getSaveButton()).toHaveTextContent('Saved');
  });

  it('offers to export a missing file again', async () => {
    const services = createServices();
    const { getProject } = await openExport(services);
    services.fileStorage.files.delete(getProject().outputUri);
    await pressButton('Save to Library');
    expect(screen.getByText('Video not found')).toBeOnTheScreen();

    await pressButton('Export Again', 1000);
    await pressButton('Save to Library', SAVE_DURATION_MS);
    expect(getSaveButton()).toHaveTextContent('Saved');
  });

  it('keeps the video after a library error, and saves on the next try', async () => {
    const services = createServices();
    services.photoLibrary.saveVideo.mockRejectedValueOnce(new Error('Simulated library failure'));
    const { getProject } = await openExport(services);
    await pressButton('Save to Library');
    expect(screen.getByText('Video not saved')).toBeOnTheScreen();
    expect(services.haptics.playPattern).toHaveBeenLastCalledWith('error');
    expect(getProject()).toMatchObject({ status: 'rendered', savedToLibraryAt: null });

    await pressButton('Retry', SAVE_DURATION_MS);
    expect(getSaveButton()).toHaveTextContent('Saved');
  });
});
