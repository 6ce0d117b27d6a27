import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { dispatchCommand } from '@/store/edit-actions';
import { createFakeEngineView } from '@dev/fakes/fake-engine';
import { createFakeRenderer } from '@dev/fakes/fake-renderer';
import { createFakeServices } from '@dev/fakes/fake-services';
import { openExport, pressButton } from '@dev/jest/export-actions';
import { advanceTime, changeAppState, renderApp } from '@dev/jest/render-app';
import { getRows, readStoredRows } from '@dev/jest/seed-records';

const RENDER_DURATION_MS = 10_000;

/** Each render first sends the engine one request, which `handleRequest` answers. */
function createServices({ failureCount, handleRequest = jest.fn() } = {}) {
  const EngineView = jest.fn(createFakeEngineView({ seekPreview: handleRequest }));
  const wakeLock = {
    lockCount: 0,
    acquireLock() {
      wakeLock.lockCount++;
      return () => void wakeLock.lockCount--;
    },
  };
  const services = createFakeServices({ EngineView, wakeLock });
  const renderer = createFakeRenderer(services.fileStorage, {
    failureCount,
    durationMs: RENDER_DURATION_MS,
  });
  const render = jest.fn(async (project, onProgress, signal) => {
    await services.engineClient.sendRequest('seekPreview', { timeMs: 0 }, { signal });
    return renderer.render(project, onProgress, signal);
  });
  return { ...services, videoRenderer: { ...renderer, render } };
}

function listRenders({ fileStorage }) {
  return [...fileStorage.files.keys()].filter((path) => /^(renders|temporary)\//.test(path));
}

async function readStoredStatus(services) {
  return (await readStoredRows(services)).projects[0].status;
}

function reopenExport(projectId) {
  act(() => router.push(`/export?projectId=${projectId}`));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('shows progress with the screen awake, and then the looping video and its summary', async () => {
  const services = createServices();
  const { getProject } = await openExport(services, { waitMs: 4000 });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(screen.getByText('About 6 seconds left')).toBeOnTheScreen();
  expect(services.wakeLock.lockCount).toBe(1);
  expect(await readStoredStatus(services)).toBe('rendering');

  await advanceTime(RENDER_DURATION_MS);
  await advanceTime();
  expect(screen.getByText('0:02 · 36×64 · 0.1 MB')).toBeOnTheScreen();
  expect(videoPlayers.at(-1)).toMatchObject({
    source: { uri: `file:///documents/${getProject().outputUri}` },
    loop: true,
    playing: true,
  });
  expect(screen.UNSAFE_queryByType(services.EngineView)).toBeNull();
  expect(services.wakeLock.lockCount).toBe(0);
  expect(await readStoredStatus(services)).toBe('rendered');

  await pressButton('Pause video');
  expect(videoPlayers.at(-1).playing).toBe(false);
});

it.each(['Cancel', 'Back'])('returns to draft at once on %s, and leaves no file', async (name) => {
  const services = createServices();
  await openExport(services, { waitMs: 4000 });

  await pressButton(name);
  expect(await readStoredStatus(services)).toBe('draft');
  expect(services.wakeLock.lockCount).toBe(0);

  await advanceTime(RENDER_DURATION_MS);
  expect(await readStoredStatus(services)).toBe('draft');
  expect(listRenders(services)).toEqual([]);
});

it('moves to failed on an error, and renders once more for two taps on Retry', async () => {
  const services = createServices({ failureCount: 1 });
  await openExport(services, { waitMs: RENDER_DURATION_MS });
  expect(await readStoredStatus(services)).toBe('failed');
  expect(services.wakeLock.lockCount).toBe(0);

  const retryButton = screen.getByRole('button', { name: 'Retry' });
  act(() => [1, 2].forEach(() => fireEvent.press(retryButton)));
  await advanceTime();
  expect(await readStoredStatus(services)).toBe('rendering');

  await advanceTime(RENDER_DURATION_MS);
  expect(await readStoredStatus(services)).toBe('rendered');
  expect(services.videoRenderer.render).toHaveBeenCalledTimes(2);
});

it('is blocked below 200 MB of free space, and runs on return from Storage with 200 MB', async () => {
  const services = createServices();
  services.fileStorage.freeByteCount = 199_999_999;
  await openExport(services);
  expect(screen.getByText(/needs at least 200 MB/)).toBeOnTheScreen();
  expect(services.videoRenderer.render).not.toHaveBeenCalled();
  expect(await readStoredStatus(services)).toBe('draft');

  await pressButton('Manage Storage', 100);
  expect(screen.getByTestId('storage-card')).toBeOnTheScreen();
  services.fileStorage.freeByteCount++;
  await pressButton('Back');
  await advanceTime(RENDER_DURATION_MS);
  expect(await readStoredStatus(services)).toBe('rendered');
});

it('renders again when a late command changes the edit during the export', async () => {
  const services = createServices();
  const { store, projectId, getProject } = await openExport(services, { waitMs: 4000 });
  const command = { type: 'updateEffects', changes: { splitId: 'two' } };
  await act(() => dispatchCommand(store, projectId, command).isSaved);
  await advanceTime(2 * RENDER_DURATION_MS);

  expect(services.videoRenderer.render.mock.lastCall[0].effects.splitId).toBe('two');
  expect(await readStoredStatus(services)).toBe('rendered');
  expect(listRenders(services)).toEqual([getProject().outputUri]);
});

describe('leaving the app', () => {
  it('cancels the export, which restarts on return', async () => {
    const services = createServices();
    await openExport(services, { waitMs: 4000 });
    await changeAppState('inactive');
    expect(await readStoredStatus(services)).toBe('rendering');

    await changeAppState('background');
    await advanceTime(60_000);
    expect(await readStoredStatus(services)).toBe('draft');
    expect(listRenders(services)).toEqual([]);
    expect(services.wakeLock.lockCount).toBe(0);

    await changeAppState('active');
    expect(screen.getByText('0%')).toBeOnTheScreen();
    await advanceTime(RENDER_DURATION_MS);
    expect(await readStoredStatus(services)).toBe('rendered');
    expect(listRenders(services)).toHaveLength(1);
  });

  it('restarts an export that failed before the app was reported in the background', async () => {
    const services = createServices({ failureCount: 1 });
    await openExport(services);
    await changeAppState('inactive');
    await advanceTime(RENDER_DURATION_MS);
    await changeAppState('background');

    await changeAppState('active');
    await advanceTime(RENDER_DURATION_MS);
    expect(await readStoredStatus(services)).toBe('rendered');
  });
});

it.each([
  ['crashes', ({ onCrash }) => onCrash(), 0],
  ['sends a malformed message', ({ onMessage }) => onMessage('{"type":7}\n'), 0],
  ['hangs', () => undefined, 30_000],
])('explains an engine that %s, and retries with a new one', async (_, injectFault, waitMs) => {
  const handleRequest = jest.fn().mockReturnValueOnce(new Promise(() => undefined));
  const services = createServices({ handleRequest });
  await openExport(services);

  injectFault(screen.UNSAFE_getByType(services.EngineView).props);
  await advanceTime(waitMs);
  expect(screen.getByText('Could not export')).toBeOnTheScreen();
  expect(screen.getByText(/Your clips are safe/)).toBeOnTheScreen();
  expect(await readStoredStatus(services)).toBe('failed');

  await pressButton('Retry', RENDER_DURATION_MS);
  expect(await readStoredStatus(services)).toBe('rendered');
});

describe('a finished video', () => {
  async function restartAfterExport() {
    const services = createServices();
    const { view, projectId } = await openExport(services, { waitMs: RENDER_DURATION_MS });
    view.unmount();
    const { store } = await renderApp(services);
    services.EngineView.mockClear();
    services.videoRenderer.render.mockClear();
    return { services, store, projectId };
  }

  it('shows on the first render, with no engine, render or write, on a full disk', async () => {
    const { services, projectId } = await restartAfterExport();
    services.fileStorage.freeByteCount = 0;
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    reopenExport(projectId);
    expect(screen.getByTestId('save-to-library-button')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByTestId('save-to-library-button')).toBeOnTheScreen();
    expect(services.EngineView).not.toHaveBeenCalled();
    expect(services.videoRenderer.render).not.toHaveBeenCalled();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('is reused after an edit that was reverted', async () => {
    const { services, store, projectId } = await restartAfterExport();
    for (const splitId of ['two', 'none']) {
      await act(
        () =>
          dispatchCommand(store, projectId, { type: 'updateEffects', changes: { splitId } })
            .isSaved,
      );
    }
    reopenExport(projectId);
    await advanceTime();

    expect(services.videoRenderer.render).not.toHaveBeenCalled();
    expect(await readStoredStatus(services)).toBe('rendered');
  });

  it('is replaced and deleted by the export that follows an edit', async () => {
    const { services, store, projectId } = await restartAfterExport();
    const supersededPaths = listRenders(services);
    await act(
      () =>
        dispatchCommand(store, projectId, { type: 'updateEffects', changes: { splitId: 'two' } })
          .isSaved,
    );
    reopenExport(projectId);
    await advanceTime(RENDER_DURATION_MS);

    expect(listRenders(services)).toEqual([getRows(store).projects[0].outputUri]);
    expect(listRenders(services)).not.toEqual(supersededPaths);
  });

  it('is rendered again when its file is missing', async () => {
    const { services, projectId } = await restartAfterExport();
    services.fileStorage.files.delete(listRenders(services)[0]);
    reopenExport(projectId);
    await advanceTime();
    expect(await readStoredStatus(services)).toBe('rendering');

    await advanceTime(RENDER_DURATION_MS);
    expect(await readStoredStatus(services)).toBe('rendered');
    expect(listRenders(services)).toHaveLength(1);
  });

  it.each([
    ['Edit video', '/editor'],
    ['Home', '/'],
  ])('leads through %s to %s', async (name, expectedPathname) => {
    const { view } = await openExport(createFakeServices());
    await pressButton(name, 100);
    expect(view.getPathname()).toBe(expectedPathname);
  });
});

it('goes to Home for an unknown project', async () => {
  const { view } = await renderApp(createFakeServices(), '/export?projectId=unknown');
  expect(view.getPathname()).toBe('/');
});
