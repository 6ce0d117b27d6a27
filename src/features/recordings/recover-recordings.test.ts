import { openRecordStore } from '@/features/startup/open-record-store';
import { dispatchCommand, stepHistory } from '@/store/edit-actions';
import { deleteProject } from '@/store/project-actions';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { createCaptureFixture, getNoticeMessage, PROJECT_ID } from '@dev/jest/camera-controller';
import { getRows } from '@dev/jest/seed-records';

const SETTINGS = { speed: 'slow', camera: 'front', blur: true, vignette: true };

/** The next call never settles, which leaves storage as a kill at that call would. */
function killAtNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockReturnValueOnce(new Promise(() => undefined));
}

async function restartApp(services) {
  await jest.advanceTimersByTimeAsync(100);
  const store = await openRecordStore(services);
  await jest.advanceTimersByTimeAsync(100);
  return getRows(store);
}

function listDirectories({ fileStorage }) {
  const paths = [...fileStorage.files.keys(), ...fileStorage.cachedFiles.keys()];
  return paths.map((path) => path.split('/')[0]).sort();
}

function removeOnlySegment(store) {
  dispatchCommand(store, PROJECT_ID, {
    type: 'removeSegment',
    segmentId: getRows(store).segments[0].id,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it.each([
  ['the move', 'fileStorage', 'moveFromCache'],
  ['the probe', 'fileStorage', 'openReader'],
  ['the record', 'keyValueStore', 'setItem'],
])(
  'recovers a segment with its settings after a kill before %s',
  async (_, serviceName, methodName) => {
    const { services, recordSegment } = await createCaptureFixture({ recordedMs: 1000 });
    await jest.advanceTimersByTimeAsync(100);
    killAtNextCall(services[serviceName], methodName);
    await recordSegment(2000, SETTINGS);

    const records = await restartApp(services);
    expect(getNoticeMessage()).toBe('Recovered 1 clip into Drafts.');
    expect(records.segments).toMatchObject([{ order: 0 }, { ...SETTINGS, order: 1 }]);
    expect(records.projects).toMatchObject([{ id: PROJECT_ID, totalDurationMs: 5000 }]);
    expect(listDirectories(services)).toEqual([
      'recordings',
      'recordings',
      'thumbnails',
      'thumbnails',
    ]);
    expect((await restartApp(services)).segments).toEqual(records.segments);
  },
);

it('does not give a cached file the settings of a later attempt that wrote none', async () => {
  const { services, recordSegment } = await createCaptureFixture();
  jest.spyOn(services.fileStorage, 'moveFromCache').mockRejectedValueOnce(new Error('EIO'));
  await recordSegment(2000, SETTINGS);
  expect(getNoticeMessage()).toMatch(/Reopen Takelet/);
  services.camera.faults = { startDelayMs: 600, rejectsEarlyStop: true };
  await recordSegment(100, { speed: 'fast' });

  expect((await restartApp(services)).segments).toMatchObject([SETTINGS]);
  expect(listDirectories(services)).toEqual(['recordings', 'thumbnails']);
});

it('recovers a segment into a new draft when its project has been filled', async () => {
  const { services, recordSegment } = await createCaptureFixture({ recordedMs: 57_000 });
  jest.spyOn(services.fileStorage, 'moveFromCache').mockRejectedValueOnce(new Error('EIO'));
  await recordSegment(2000);
  await recordSegment(3000);

  const drafts = (await restartApp(services)).projects;
  expect(drafts.map(({ totalDurationMs }) => totalDurationMs)).toEqual([60_000, 2000]);
});

it('keeps the filter that was chosen before the first segment', async () => {
  const { services, store, recordSegment } = await createCaptureFixture();
  await dispatchCommand(store, PROJECT_ID, {
    type: 'updateEffects',
    changes: { colorFilterId: 'warm' },
  }).isSaved;
  killAtNextCall(services.keyValueStore, 'setItem');
  await recordSegment(2000);

  expect((await restartApp(services)).projects).toMatchObject([
    { colorFilterId: 'warm', totalDurationMs: 2000 },
  ]);
});

it('recovers a segment at its position in recording order', async () => {
  const { services, recordSegment } = await createCaptureFixture();
  await recordSegment(1000);
  jest.spyOn(services.fileStorage, 'moveFromCache').mockRejectedValueOnce(new Error('EIO'));
  await recordSegment(2000);
  await recordSegment(3000);

  const { segments } = await restartApp(services);
  expect(segments.map(({ effectiveMs }) => effectiveMs)).toEqual([1000, 2000, 3000]);
});

it('recovers a cached file that has no marker, and deletes a truncated one', async () => {
  const { services } = await createCaptureFixture();
  const bytes = await createVideoBytes(2000);
  services.fileStorage.addCachedFile('Camera/1000.mp4', bytes);
  services.fileStorage.addCachedFile('Camera/5000.mp4', bytes.slice(0, bytes.length / 3));

  expect((await restartApp(services)).segments).toMatchObject([{ effectiveMs: 2000 }]);
  expect(listDirectories(services)).toEqual(['recordings', 'thumbnails']);
});

it.each([
  ['an undone segment', ['undoSegment'], []],
  ['a redone segment', ['undoSegment', 'redoSegment'], ['recordings', 'thumbnails']],
])('leaves %s as the user did', async (_, actionNames, expectedDirectories) => {
  const { services, store, recordSegment } = await createCaptureFixture();
  await recordSegment(2000);
  const history = {
    undoSegment: () => removeOnlySegment(store),
    redoSegment: () => stepHistory(store, PROJECT_ID, -1),
  };
  for (const actionName of actionNames) {
    history[actionName]();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(listDirectories(services)).toContain('recordings');

  expect((await restartApp(services)).segments).toEqual(getRows(store).segments);
  expect(listDirectories(services)).toEqual(expectedDirectories);
});

it('does not recover a deleted segment whose file outlived a kill', async () => {
  const { services, store, recordSegment } = await createCaptureFixture();
  await recordSegment(2000);
  killAtNextCall(services.fileStorage, 'deleteFile');
  void deleteProject(store, PROJECT_ID);
  await jest.advanceTimersByTimeAsync(100);
  expect(listDirectories(services)).toContain('recordings');

  expect((await restartApp(services)).segments).toEqual([]);
  expect(listDirectories(services)).toEqual([]);
});

it.each([
  ['replaces the old take', 3000, [2000, 1000]],
  ['follows the old take if it is incomplete', 800, [2000, 800, 1000]],
])('a recovered retake of an import %s', async (_, recordedMs, durationsMs) => {
  const fileUri = 'imports/old.mp4';
  const { services, recordSegment } = await createCaptureFixture({
    segments: [{ id: 'old' }, { sourceDurationMs: 1000 }],
  });
  killAtNextCall(services.fileStorage, 'openReader');
  await recordSegment(recordedMs, { retakeSegmentId: 'old', lengthMs: 2000 });
  const { values } = services.keyValueStore;
  const [oldPath] = services.fileStorage.files.keys();
  await services.fileStorage.moveFile(oldPath, fileUri);
  values.set('takelet.segments', values.get('takelet.segments').replace(oldPath, fileUri));

  const { segments } = await restartApp(services);
  expect(segments.map(({ effectiveMs }) => effectiveMs)).toEqual(durationsMs);
  expect(segments.at(-2).fileUri).toContain('retake-old');
  expect(services.fileStorage.files.has(fileUri)).toBe(true);
});
