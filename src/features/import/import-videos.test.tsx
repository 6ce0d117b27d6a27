import '@dev/jest/native-scroll-view';

import { act, screen } from '@testing-library/react-native';

import { RenderError } from '@/pipeline/render-error';
import { createFakeEngineView } from '@dev/fakes/fake-engine';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { pressButton } from '@dev/jest/export-actions';
import { pressElement } from '@dev/jest/press';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { getRows, readStoredRows, seedProject } from '@dev/jest/seed-records';

let services;

/** Returns picked files from a duration in ms, or the bytes, by filename. */
async function createPickedFiles(contents) {
  const files = [];
  for (const [name, content] of Object.entries(contents)) {
    const bytes = typeof content === 'number' ? await createVideoBytes(content) : content;
    const cacheUri = services.fileStorage.addCachedFile(`ImagePicker/${name}`, bytes);
    files.push({ cacheUri, name, byteCount: bytes.length });
  }
  return files;
}

async function importFiles(contents, query = '') {
  services.mediaPicker.pickVideos = () => createPickedFiles(contents);
  const app = await renderApp(services, `/import?pick=1${query}`);
  await advanceTime(100);
  return app;
}

/** Asserts the stored segments' `fileNames`, and that only Undo keeps any other imported file. */
async function expectStoredSegments(fileNames, undoableCount = 0) {
  const { segments } = await readStoredRows(services);
  expect(segments.map(({ fileName }) => fileName)).toEqual(fileNames);
  const paths = await services.fileStorage.listFiles('imports');
  const usedPaths = segments
    .filter(({ sourceType }) => sourceType === 'import')
    .map(({ fileUri }) => fileUri);
  expect(paths).toEqual(expect.arrayContaining(usedPaths));
  expect(paths).toHaveLength(usedPaths.length + undoableCount);
  expect([...services.fileStorage.cachedFiles.keys()].join()).not.toContain('ImagePicker');
  return segments;
}

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('adds videos in the order picked, under generated names, and opens the Editor', async () => {
  const { view } = await importFiles({ 'z #1 🎬.MOV': 2000, '../a': 500 });
  const segments = await expectStoredSegments(['z #1 🎬.MOV', '../a']);
  expect(segments).toMatchObject([
    { fileUri: expect.stringMatching(/^imports\/id-\d+\.mov$/), effectiveMs: 2000 },
    { fileUri: expect.stringMatching(/^imports\/id-\d+$/), thumbnailUri: expect.any(String) },
  ]);
  expect(screen.getByTestId('running-total')).toHaveTextContent('0:02.5 of 1:00 · 2 clips');

  await pressButton('Next', 100);
  expect(view.getPathname()).toBe('/editor');
  expect(services.fileStorage.cachedFiles.size).toBe(0);
});

it('keeps the videos that do not fit until Next is confirmed, and names a damaged one', async () => {
  const segments = [{ sourceDurationMs: 14_500, speed: 0.25 }];
  const projectId = await seedProject(services, { segments });
  const files = { 'a.mp4': 3000, 'b.mp4': 3000, 'c.mp4': new Uint8Array(), 'd.mp4': 1000 };
  const { view } = await importFiles(files, `&projectId=${projectId}`);

  const [, clamped] = await expectStoredSegments([null, 'a.mp4', 'b.mp4', 'd.mp4']);
  expect(clamped).toMatchObject({ trimEndMs: 2000, sourceDurationMs: 3000 });
  expect(screen.getByRole('radio', { name: /^clip 2: a.mp4/ })).toBeChecked();
  expect(screen.getByTestId('notice')).toHaveTextContent(/“a.mp4” was trimmed to 2.0s/);
  expect(screen.getByTestId('refusal-list')).toHaveTextContent(/^Not added“c.mp4” is damaged/);

  await pressButton('Remove clip 2');
  expect(screen.getByTestId('notice')).toHaveTextContent(
    'Clip 2 removed. “d.mp4” joined your video.',
  );
  expect(screen.getByTestId('pending-header')).toHaveTextContent(/to 1.0s or less/);
  await pressButton('Next');
  await pressButton('Cancel');
  await expectStoredSegments([null, 'd.mp4', 'b.mp4'], 1);
  await pressButton('Next');
  await pressButton('Leave Out', 100);
  expect(view.getPathname()).toBe('/editor');
  await expectStoredSegments([null, 'd.mp4'], 2);
});

it('asks before adding a video without its sound, and deletes a skipped one', async () => {
  services.EngineView = createFakeEngineView({
    async checkDecoders({ trackType }) {
      if (trackType === 'audio') throw new RenderError('unsupportedCodec', 'Simulated');
    },
  });
  await importFiles({ 'a.mp4': 1000, 'b.mp4': 1000, 'c.mp4': 1000 });
  expect(screen.getByText('“a.mp4” has sound that this device can’t play.')).toBeOnTheScreen();
  await pressButton('Skip', 100);
  await pressButton('Add Without Sound', 100);
  await pressElement(screen.getByTestId('back-button'), 100);
  expect(await expectStoredSegments(['b.mp4'])).toMatchObject([{ isAudioOmitted: true }]);
});

it.each([
  ['is shorter than half a second', 499],
  ['is damaged', new Uint8Array()],
  ['is damaged', new TextEncoder().encode('A shopping list, not a video.')],
  ['does not fit in the free space', 20_000],
])('rejects a file that %s, and keeps the others', async (cause, content) => {
  services.fileStorage.freeByteCount = 10_000;
  await importFiles({ 'a.mp4': 1000, 'b.mp4': content, 'c.mp4': 1000 });
  expect(screen.getByText(new RegExp(`^“b.mp4” ${cause}`))).toBeOnTheScreen();
  await expectStoredSegments(['a.mp4', 'c.mp4']);
});

it.each([
  ['unsupportedCodec', 'uses a format that this device can’t play'],
  ['noVideoTrack', 'has no video'],
  ['engineUnsupported', 'Lockdown Mode'],
])('explains the engine error %s', async (code, cause) => {
  const checkDecoders = jest.fn().mockRejectedValueOnce(new RenderError(code, 'Simulated'));
  services.EngineView = createFakeEngineView({ checkDecoders });
  await importFiles({ 'a.mp4': 1000, 'b.mp4': 1000 });
  expect(screen.getByText(new RegExp(`^“a.mp4” .*${cause}`))).toBeOnTheScreen();
  await expectStoredSegments(['b.mp4']);
});

it('restarts the engine for the next file after a crash, and stops it afterwards', async () => {
  const checkDecoders = jest.fn().mockReturnValueOnce(new Promise(() => undefined));
  services.EngineView = createFakeEngineView({ checkDecoders });
  await importFiles({ 'a.mp4': 1000, 'b.mp4': 1000 });
  expect(screen.getByRole('progressbar', { name: 'Adding video 1 of 2…' })).toBeOnTheScreen();
  expect(screen.getByTestId('next-button')).toBeDisabled();

  act(screen.UNSAFE_getByType(services.EngineView).props.onCrash);
  await advanceTime(100);
  expect(screen.getByText('“a.mp4” could not be checked. Try again.')).toBeOnTheScreen();
  await expectStoredSegments(['b.mp4']);
  expect(screen.UNSAFE_queryByType(services.EngineView)).toBeNull();
});

it('names a file that cannot be moved into app storage', async () => {
  jest.spyOn(services.fileStorage, 'moveFromCache').mockRejectedValueOnce(new Error('ENOSPC'));
  await importFiles({ 'a.mp4': 1000 });
  expect(screen.getByText(/^“a.mp4” could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose Videos' })).toBeOnTheScreen();
  await expectStoredSegments([]);
});

it('keeps the listed clips when the picker fails', async () => {
  await importFiles({ 'a.mp4': 1000 });
  services.mediaPicker.pickVideos = () => Promise.reject(new Error('Failed to transcode'));
  await pressButton('Add videos');
  expect(screen.getByText(/^Your library could not open those videos/)).toBeOnTheScreen();
  await expectStoredSegments(['a.mp4']);

  await pressButton('Dismiss');
  expect(screen.queryByTestId('refusal-list')).toBeNull();
});

it('returns to Home, with no project, when the first picker is cancelled', async () => {
  const pickVideos = jest.spyOn(services.mediaPicker, 'pickVideos');
  const { view, store } = await renderApp(services);
  await pressButton('Import videos', 100);
  expect(pickVideos).toHaveBeenCalledTimes(1);
  expect(view.getPathname()).toBe('/');
  expect(getRows(store).projects).toEqual([]);
});

it('deletes the files that are still unchecked when the user leaves', async () => {
  const checkDecoders = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce()
    .mockResolvedValueOnce();
  services.EngineView = createFakeEngineView({ checkDecoders });
  await importFiles({ 'a.mp4': 1000, 'b.mp4': 1000, 'c.mp4': 1000 });
  await pressButton('Back', 100);
  await expectStoredSegments(['a.mp4']);
  expect(services.fileStorage.cachedFiles.size).toBe(0);
});

it('deletes a selection that arrives after the user has left', async () => {
  let finishPicking;
  services.mediaPicker.pickVideos = () => new Promise((resolve) => (finishPicking = resolve));
  await renderApp(services, '/import?pick=1');
  await pressButton('Back', 100);
  finishPicking(await createPickedFiles({ 'a.mp4': 1000 }));
  await advanceTime(100);
  await expectStoredSegments([]);
});
