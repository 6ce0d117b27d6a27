import { openRecordStore } from '@/features/startup/open-record-store';
import { dispatchCommand, stepHistory } from '@/store/edit-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { getRows, seedProject } from '@dev/jest/seed-records';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';

/** An Undo opens and closes its marker, and writes the segments and the projects. */
const UNDO_CALL_INDEXES = [0, 1, 2, 3];

function listSegmentPaths(store) {
  return getRows(store).segments.map(({ fileUri }) => fileUri);
}

async function openProject() {
  const services = createFakeServices();
  const projectId = await seedProject(services, { segments: [{}, { id: 'last' }] });
  const store = await openRecordStore(services);
  await jest.runAllTimersAsync();
  return {
    services,
    paths: listSegmentPaths(store),
    undoSegment: () =>
      dispatchCommand(store, projectId, { type: 'removeSegment', segmentId: 'last' }),
    redoSegment: () => stepHistory(store, projectId, -1),
  };
}

async function restartDevice(device) {
  const pendingStore = openRecordStore(device);
  await jest.runAllTimersAsync();
  return {
    segmentPaths: listSegmentPaths(await pendingStore),
    recordingPaths: await device.fileStorage.listFiles('recordings'),
    markerPaths: await device.fileStorage.listFiles('removed'),
  };
}

function describeState(paths) {
  return { segmentPaths: paths, recordingPaths: paths, markerPaths: [] };
}

beforeEach(() => jest.useFakeTimers());

it('deletes an undone recording after a kill before Redo', async () => {
  const { services, paths, undoSegment } = await openProject();
  undoSegment();
  await jest.runAllTimersAsync();

  expect(await restartDevice(cloneDevice(services))).toEqual(describeState([paths[0]]));
});

it.each(UNDO_CALL_INDEXES)(
  'survives any kill when Redo interrupts call %i of Undo',
  async (redoIndex) => {
    const { services, paths, undoSegment, redoSegment } = await openProject();
    const killedDevices = [];
    interceptStorageCalls(services, () => {
      if (killedDevices.length === redoIndex) redoSegment();
      killedDevices.push(cloneDevice(services));
    });
    undoSegment();
    await jest.runAllTimersAsync();

    expect(await restartDevice(cloneDevice(services))).toEqual(describeState(paths));
    for (const device of killedDevices) {
      expect([paths, [paths[0]]].map(describeState)).toContainEqual(await restartDevice(device));
    }
  },
);
