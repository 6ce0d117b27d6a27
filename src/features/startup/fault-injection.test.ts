import {
  findProject,
  getVideoUri,
  isFinished,
  selectUnpostedProjects,
} from '@/domain/project-selectors';
import { createOverlay, createSegment } from '@/domain/record-factories';
import { createCaptureController } from '@/features/camera/capture-controller';
import { exportProject } from '@/features/export/export-project';
import { importVideos } from '@/features/import/import-videos';
import { createPost, deletePost } from '@/features/posts/post-actions';
import { deleteOriginalSegments } from '@/features/storage/storage-actions';
import { probeVideo } from '@/render/probe';
import { dispatchCommand } from '@/store/edit-actions';
import { collectReferencedPaths } from '@/store/file-references';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';
import { deleteProject, obtainEditableProjectId } from '@/store/project-actions';
import { createFakeEnginePeer } from '@dev/fakes/fake-engine';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { createCaptureRequest } from '@dev/jest/camera-controller';
import { getRows, seedProject } from '@dev/jest/seed-records';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';

import { openRecordStore } from './open-record-store';

const { signal } = new AbortController();

async function settleWithTimers(promise) {
  const [[result]] = await Promise.all([
    Promise.allSettled([promise]),
    jest.advanceTimersByTimeAsync(5000),
  ]);
  return result;
}

async function startApp(services) {
  return (await settleWithTimers(openRecordStore(services))).value;
}

function listSegments({ segments }, projectId) {
  return segments.filter((segment) => segment.projectId === projectId);
}

/** A device with a posted project, a rendered one, and one that was edited after its export. */
async function createUsedDevice() {
  const services = createFakeServices();
  const projectIds = ['posted', 'rendered', 'edited'];
  for (const id of projectIds) {
    await seedProject(services, {
      id,
      segments: [{ sourceDurationMs: 600 }, { sourceDurationMs: 700 }],
    });
  }
  const store = await startApp(services);
  for (const id of projectIds)
    await settleWithTimers(exportProject(services, store, id, jest.fn(), signal));
  await settleWithTimers(createPost(services, store, 'posted'));
  const segmentId = listSegments(getRows(store), 'edited')[0].id;
  await dispatchCommand(store, 'edited', { type: 'moveSegment', segmentId, index: 1 }).isSaved;
  return { services, records: getRows(store) };
}

function createRecordScenario(getProjectId) {
  return {
    async runAction(services, store) {
      const projectId = getProjectId(services, store);
      const bytes = await createVideoBytes(1000);
      const controller = createCaptureController(services, store, projectId);
      const stopped = new Promise((stopRecording) => {
        const startRecording = () =>
          stopped.then(() => services.fileStorage.addCachedFile(`Camera/${Date.now()}.mp4`, bytes));
        controller.setCameraHandle({ startRecording, stopRecording });
      });
      controller.dispatchEvent({ type: 'cameraMounted' });
      controller.dispatchEvent({ type: 'cameraReady' });
      controller.startRecording(createCaptureRequest({ projectId, speed: 'slow' }));
      await new Promise((resolve) => setTimeout(resolve, 1000));
      services.isRecordingFinished = true;
      await controller.finishRecording();
    },
    isApplied: ({ segments }) =>
      segments.filter(({ sourceDurationMs }) => sourceDurationMs === 1000).length === 1,
  };
}

/** `runAction` resolves with false, or rejects, when its caller has a failure to show. */
const SCENARIOS = {
  record: createRecordScenario(() => 'edited'),
  'record into a finished project': createRecordScenario(() => 'rendered'),
  'record into the editable copy of a post': createRecordScenario(({ createId }, store) => {
    const records = store.getState();
    return obtainEditableProjectId(
      store,
      findProject(records, records.posts[0].projectId),
      createId,
    );
  }),
  import: {
    async runAction(services, store) {
      const connection = services.engineClient.connectEngine((message) =>
        engine.receiveMessage(message),
      );
      const engine = createFakeEnginePeer(connection.receiveMessage);
      await engine.sendRequest('reportReady', { isSupported: true });
      const cacheUri = services.fileStorage.addCachedFile(
        'picked.mp4',
        await createVideoBytes(900),
      );
      const job = { services, store, projectId: 'imported', signal };
      const { importErrors } = await importVideos(
        job,
        [{ cacheUri, name: 'picked.mp4', byteCount: 1 }],
        jest.fn(),
      );
      return importErrors.length === 0;
    },
    isApplied: (records) => listSegments(records, 'imported').length === 1,
  },
  'add an overlay to a finished project': {
    runAction: (_, store) =>
      dispatchCommand(store, 'rendered', {
        type: 'addOverlay',
        overlay: createOverlay({ id: 'sticker', kind: 'sticker', assetId: 'wow', endMs: 500 }),
      }).isSaved,
    isApplied: ({ overlays }) => overlays.length === 1,
  },
  export: {
    runAction: (services, store) => exportProject(services, store, 'edited', jest.fn(), signal),
    isApplied: ({ projects }) => projects.find(({ id }) => id === 'edited').status === 'rendered',
  },
  post: {
    runAction: (services, store) => createPost(services, store, 'rendered'),
    isApplied: ({ posts }) => posts.length === 2,
  },
  'delete a post': {
    runAction: (_, store) => deletePost(store, getRows(store).posts[0]),
    isApplied: ({ posts }) => posts.length === 0,
    isTarget: (record) => 'videoUri' in record,
  },
  'delete original clips': {
    runAction: ({ fileStorage }, store) => deleteOriginalSegments(fileStorage, store, 'rendered'),
    isApplied: (records) =>
      listSegments(records, 'rendered').length === 0 &&
      records.projects.some((project) => project.id === 'rendered' && isFinished(project)),
    isTarget: (record) => record.projectId === 'rendered',
  },
  'delete a draft': {
    runAction: (_, store) => deleteProject(store, 'edited'),
    isApplied: (records) => listSegments(records, 'edited').length === 0,
    isTarget: (record) => record.projectId === 'edited',
  },
};

/** Restarts on `device`, and checks that nothing was lost and that nothing is left over. */
async function expectIntactAfterRestart(device, initialRecords, scenario, mustBeApplied) {
  const store = await startApp(device);
  const records = getRows(store);
  const { segments, posts, projects } = records;
  if (mustBeApplied) expect(scenario.isApplied(records)).toBe(true);

  const expectedIds = [...initialRecords.segments, ...initialRecords.posts]
    .filter((record) => !(scenario.isApplied(records) && scenario.isTarget?.(record)))
    .map(({ id }) => id);
  expect([...segments, ...posts].map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  expect(projects.map(({ status }) => status)).not.toContain('rendering');
  expect(selectUnpostedProjects(store.getState()).finished.map(getVideoUri)).not.toContain(null);

  const referencedPaths = collectReferencedPaths(records);
  expect(new Set(device.fileStorage.files.keys())).toEqual(referencedPaths);
  expect([...device.fileStorage.cachedFiles.keys()]).toEqual([]);
  for (const path of referencedPaths) {
    if (path.endsWith('.mp4')) await probeVideo(device.fileStorage, path);
  }
}

async function annotateFailure(description, promise) {
  await promise.catch((error) => {
    throw new Error(`${description}: ${error.message}`);
  });
}

let initial;
beforeAll(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  initial = await createUsedDevice();
});

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  it('survives a kill at every storage call', async () => {
    const services = cloneDevice(initial.services);
    const store = await startApp(services);
    const snapshots = [];
    interceptStorageCalls(services, (call) =>
      snapshots.push([call, cloneDevice(services), services.isRecordingFinished]),
    );
    await settleWithTimers(scenario.runAction(services, store));

    expect(snapshots.length).toBeGreaterThan(1);
    for (const [call, device, mustBeApplied] of [
      ...snapshots,
      ['exit', cloneDevice(services), true],
    ]) {
      await annotateFailure(
        `Kill at ${call}`,
        expectIntactAfterRestart(device, initial.records, scenario, mustBeApplied),
      );
    }
  });

  it('survives a failure of every storage call, and reports those that matter', async () => {
    for (let failingIndex = 0; ; failingIndex++) {
      const services = cloneDevice(initial.services);
      const store = await startApp(services);
      const calls = [];
      interceptStorageCalls(services, (call) => {
        if (calls.push(call) - 1 === failingIndex) throw new Error('No space left on device');
      });
      dismissNotice();
      const { status, value } = await settleWithTimers(scenario.runAction(services, store));
      if (failingIndex >= calls.length) return expect(failingIndex).toBeGreaterThan(1);

      const isReported =
        status === 'rejected' || value === false || useNoticeStore.getState().notice !== null;
      const mustBeApplied = services.isRecordingFinished || !isReported;
      await annotateFailure(
        `Failure of ${calls[failingIndex]}`,
        expectIntactAfterRestart(cloneDevice(services), initial.records, scenario, mustBeApplied),
      );
    }
  });
});

it('survives a kill at every storage call of the recovery itself', async () => {
  const services = cloneDevice(initial.services);
  services.fileStorage.addCachedFile(`Camera/${Date.now()}.mp4`, await createVideoBytes(1000));
  const snapshots = [];
  interceptStorageCalls(services, (call) => snapshots.push([call, cloneDevice(services)]));
  await startApp(services);

  for (const [call, device] of snapshots) {
    await annotateFailure(
      `Kill at ${call}`,
      expectIntactAfterRestart(device, initial.records, SCENARIOS.record, true),
    );
  }
});

it('keeps a video whose original clips were deleted when a recording is recovered into its project', async () => {
  const services = cloneDevice(initial.services);
  const store = await startApp(services);
  await settleWithTimers(deleteOriginalSegments(services.fileStorage, store, 'rendered'));
  const { outputUri } = findProject(store.getState(), 'rendered');
  const recordingPath = 'recordings/5000_rendered_medium_back.mp4';
  services.fileStorage.files.set(recordingPath, await createVideoBytes(1000));
  const killedDevices = [];
  interceptStorageCalls(services, () => killedDevices.push(cloneDevice(services)));
  await startApp(services);

  for (const device of [cloneDevice(services), ...killedDevices]) {
    const { finished, drafts } = selectUnpostedProjects((await startApp(device)).getState());
    expect(finished.map(getVideoUri)).toEqual([outputUri]);
    expect(collectReferencedPaths(drafts)).toContain(recordingPath);
  }
});

const ADDED_SEGMENT = createSegment({
  id: 'added',
  fileUri: 'imports/a.mp4',
  sourceDurationMs: 900,
});

it.each([
  { type: 'addSegment', segment: ADDED_SEGMENT },
  { type: 'importSegment', segment: ADDED_SEGMENT },
  { type: 'updateEffects', changes: { colorFilterId: 'warm' } },
])(
  'keeps a video without its original clips through $type, with a kill at any call',
  async (command) => {
    const services = cloneDevice(initial.services);
    const store = await startApp(services);
    await settleWithTimers(deleteOriginalSegments(services.fileStorage, store, 'rendered'));
    const { id, ...video } = findProject(store.getState(), 'rendered');
    const killedDevices = [];
    interceptStorageCalls(services, () => {
      // The command arrives while an earlier change is being written.
      if (killedDevices.push(cloneDevice(services)) === 1) dispatchCommand(store, id, command);
    });
    await settleWithTimers(deleteProject(store, 'edited'));

    expect(findProject(store.getState(), id)).toMatchObject({ status: 'draft', outputUri: null });
    for (const device of [cloneDevice(services), ...killedDevices]) {
      const { finished } = selectUnpostedProjects((await startApp(device)).getState());
      expect(finished).toMatchObject([video]);
    }
  },
);
