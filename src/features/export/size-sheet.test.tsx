import { screen } from '@testing-library/react-native';

import { createFakeRenderer } from '@dev/fakes/fake-renderer';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { pressByRole } from '@dev/jest/press';
import { advanceTime, changeAppState, renderApp } from '@dev/jest/render-app';
import { seedRenderedProject } from '@dev/jest/seed-posts';

const RENDER_DURATION_MS = 10_000;

// The limits are scaled to the test's video, which has a few kilobytes.
jest.mock('@/domain/copy-sizes', () => ({
  ...jest.requireActual('@/domain/copy-sizes'),
  MAX_COPY_BYTE_COUNTS: {},
}));

async function createShorterExport() {
  const services = createFakeServices();
  const project = await seedRenderedProject(services, { segments: [{ sourceDurationMs: 1900 }] });
  return services.fileStorage.files.get(project.outputUri);
}

/** Opens a finished video that exactly fits Email, and whose copy exactly fits Small. */
async function openFinishedVideo({ failureCount } = {}) {
  const services = createFakeServices();
  const { files } = services.fileStorage;
  const { id, outputUri } = await seedRenderedProject(services);
  const fullBytes = files.get(outputUri);
  const copyBytes = await createShorterExport();
  Object.assign(jest.requireMock('@/domain/copy-sizes').MAX_COPY_BYTE_COUNTS, {
    email: fullBytes.length,
    small: copyBytes.length,
  });

  const renderer = createFakeRenderer(services.fileStorage, {
    failureCount,
    durationMs: RENDER_DURATION_MS,
  });
  const render = jest.spyOn(services.videoRenderer, 'render');
  render.mockImplementation(async (...args) => {
    files.set(`spans/${Date.now()}-${services.createId()}.mp4`, new Uint8Array(8));
    const result = await renderer.render(...args);
    files.set(result.outputUri, copyBytes);
    return result;
  });
  const sharedContents = [];
  services.shareSheet.shareVideo = async (path) => void sharedContents.push(files.get(path));

  await renderApp(services, `/export?projectId=${id}`);
  files.set('spans/1-other.mp4', new Uint8Array(8));
  const initialPaths = [...files.keys()];
  return {
    services,
    render,
    outputUri,
    fullBytes,
    copyBytes,
    sharedContents,
    listNewPaths: () => [...files.keys()].filter((path) => !initialPaths.includes(path)),
  };
}

async function selectSize(name, waitMs = 0) {
  await pressButton(/^Size/);
  await pressByRole('radio', name);
  await advanceTime(waitMs);
}

function expectSize(label) {
  expect(screen.getByRole('button', { name: new RegExp(`^Size: ${label}`) })).toBeOnTheScreen();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('sends a video that already fits without encoding it', async () => {
  const { render, sharedContents, fullBytes } = await openFinishedVideo();
  await selectSize(/^Email.*already fits/);
  await pressButton('Share');

  expectSize('Email');
  expect(sharedContents).toEqual([fullBytes]);
  expect(render).not.toHaveBeenCalled();
});

it('stays at full quality after Cancel, and keeps only the spans that a next try reuses', async () => {
  const { render, sharedContents, fullBytes, listNewPaths } = await openFinishedVideo();
  await selectSize(/^Small/, 4000);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });

  await pressButton('Cancel');
  expect(render.mock.lastCall[2].aborted).toBe(true);
  await advanceTime(RENDER_DURATION_MS);
  expectSize('Full quality');
  expect(listNewPaths()).toEqual([expect.stringMatching(/^spans\//)]);
  await pressButton('Share');
  expect(sharedContents).toEqual([fullBytes]);
});

it('leaves no copy of a video that is deleted while its cancelled copy is measured', async () => {
  const { services, outputUri } = await openFinishedVideo();
  const { fileStorage } = services;
  const { openReader } = fileStorage;
  fileStorage.openReader = async (path) => {
    if (path !== outputUri) await new Promise((resolve) => setTimeout(resolve, 1000));
    return openReader(path);
  };
  await selectSize(/^Small/, RENDER_DURATION_MS);
  for (const name of ['Cancel', 'More options', 'Delete', 'Delete']) await pressButton(name);
  await advanceTime(1000);

  expect([...fileStorage.files.keys()]).toEqual([]);
});

it('explains a failure, and sends the copy that Retry makes', async () => {
  const { sharedContents, copyBytes, listNewPaths } = await openFinishedVideo({ failureCount: 1 });
  await selectSize(/^Small/, RENDER_DURATION_MS);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);

  await pressButton('Retry', RENDER_DURATION_MS);
  expectSize('Small');
  expect(listNewPaths()).toEqual([expect.stringMatching(/^temporary\//)]);
  await pressButton('Share');
  expect(sharedContents).toEqual([copyBytes]);
});

it('continues after the background, and then deletes only its own spans', async () => {
  const { services } = await openFinishedVideo();
  await selectSize(/^Small/, 4000);
  await changeAppState('background');
  await advanceTime(1000);
  await changeAppState('active');
  await advanceTime(RENDER_DURATION_MS);

  expectSize('Small');
  expect(await services.fileStorage.listFiles('spans')).toEqual(['spans/1-other.mp4']);
});

it('needs free space to make a copy, but none to select it again', async () => {
  const { services, render } = await openFinishedVideo();
  services.fileStorage.freeByteCount = 199_999_999;
  await selectSize(/^Small/);
  expect(screen.getByRole('alert')).toHaveTextContent(/needs at least 200 MB/);

  await pressButton('Manage Storage', 100);
  services.fileStorage.freeByteCount++;
  await pressButton('Back');
  await advanceTime(RENDER_DURATION_MS);
  expectSize('Small');

  services.fileStorage.freeByteCount--;
  await selectSize(/^Full quality/);
  await selectSize(/^Small/);
  expectSize('Small');
  expect(render).toHaveBeenCalledTimes(1);
});
