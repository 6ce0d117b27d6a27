import {
  findProject,
  getCurrentOutputUri,
  isProjectFrozen,
  selectUnpostedProjects,
} from '@/domain/project-selectors';
import { openRecordStore } from '@/features/startup/open-record-store';
import { createFakeServices } from '@dev/fakes/fake-services';
import { readStoredRows } from '@dev/jest/seed-records';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';
import versionOneSample from '@dev/samples/schema-version-1.json';
import versionTwoSample from '@dev/samples/schema-version-2.json';

import { collectReferencedPaths } from '../file-references';
import { patchProject } from '../project-actions';
import { mapRecordsToRows } from '../record-mapper';
import { ROW_TYPES } from '../row-schemas';

/** What release 1.0.0 computes for the project of the sample. */
const VERSION_1_HASH = '7680248937e2970915a26dc9';

function createDevice(sample, changesByType = {}) {
  const services = createFakeServices();
  for (const [key, { schemaVersion, records }] of Object.entries(sample)) {
    const changedRecords = records.map((record) => ({
      ...record,
      ...changesByType[key.replace('takelet.', '')],
    }));
    services.keyValueStore.values.set(
      key,
      JSON.stringify({ schemaVersion, records: changedRecords }),
    );
  }
  for (const path of collectReferencedPaths(sample))
    services.fileStorage.files.set(path, new Uint8Array(1));
  return services;
}

function readStoredValues({ keyValueStore }) {
  return Object.fromEntries(
    [...keyValueStore.values].map(([key, value]) => [key, JSON.parse(value)]),
  );
}

it.each([
  [1, versionOneSample],
  [2, versionTwoSample],
])('opens schemaVersion %i data whole', async (_, sample) => {
  const services = createDevice(sample);
  const rows = mapRecordsToRows((await openRecordStore(services)).getState());

  for (const [key, { records }] of Object.entries(sample)) {
    const expectedRows = records.map(
      ({ outputUri, renderHash, unclampedTrimEndMs, ...fields }) => fields,
    );
    expect(rows[key.replace('takelet.', '')]).toMatchObject(expectedRows);
  }
  expect(readStoredValues(services)).toEqual(versionTwoSample);
  expect(new Set(services.fileStorage.files.keys())).toEqual(
    collectReferencedPaths(versionTwoSample),
  );
});

it('keeps a posted video once, and freezes a project that equals its post after a reverted edit', async () => {
  const renderHash = VERSION_1_HASH;
  const services = createDevice(versionOneSample, {
    projects: { renderHash, updatedAt: '2027-01-07T19:00:00.000Z' },
    posts: { renderHash },
  });
  const records = (await openRecordStore(services)).getState();

  expect(getCurrentOutputUri(records.projects[0])).toBe(records.posts[0].videoUri);
  expect(await services.fileStorage.listFiles('renders')).toEqual([]);
  expect(isProjectFrozen(records, records.projects[0].id)).toBe(true);
});

it('lists a current output that is not posted as finished', async () => {
  const services = createDevice(versionOneSample, {
    projects: { renderHash: VERSION_1_HASH, updatedAt: '2027-01-07T19:00:00.000Z' },
  });
  const { finished } = selectUnpostedProjects((await openRecordStore(services)).getState());

  expect(finished.map(getCurrentOutputUri)).toEqual(['renders/Takelet-2027-01-07-181502.mp4']);
  expect(services.fileStorage.files.has(finished[0].outputUri)).toBe(true);
});

it('detaches a post from a project that was edited since', async () => {
  const renderHash = VERSION_1_HASH;
  const services = createDevice(versionOneSample, {
    projects: { renderHash, frameId: null, updatedAt: '2027-01-07T19:00:00.000Z' },
    posts: { renderHash },
  });
  const records = (await openRecordStore(services)).getState();

  expect(findProject(records, records.posts[0].projectId).edit.segments).toEqual([]);
  expect(await services.fileStorage.listFiles('renders')).toEqual([]);
  expect(services.fileStorage.files.has(records.posts[0].videoUri)).toBe(true);
  expect(selectUnpostedProjects(records).drafts).toMatchObject([{ outputUri: null }]);
});

it('survives a kill at every storage call, and another at every call of the restart', async () => {
  async function listKilledDevices(services) {
    const devices = [];
    interceptStorageCalls(services, () => devices.push(cloneDevice(services)));
    await openRecordStore(services);
    expect(readStoredValues(services)).toEqual(versionTwoSample);
    expect(new Set(services.fileStorage.files.keys())).toEqual(
      collectReferencedPaths(versionTwoSample),
    );
    const distinctDevices = new Map(
      devices.map((device) => [[...device.keyValueStore.values].join(), device]),
    );
    return [...distinctDevices.values()];
  }

  const devices = await listKilledDevices(createDevice(versionOneSample));
  expect(devices.length).toBeGreaterThan(ROW_TYPES.length);
  for (const device of devices) {
    for (const nextDevice of await listKilledDevices(device)) await listKilledDevices(nextDevice);
  }
});

it('opens on a full disk, and completes with the first change that can be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createDevice(versionOneSample);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  const store = await openRecordStore(services);
  expect(readStoredValues(services)).toEqual(versionOneSample);

  await patchProject(store, store.getState().projects[0].id, { name: 'Sea' });
  expect((await readStoredRows(services)).projects).toMatchObject([{ name: 'Sea' }]);
  expect(readStoredValues(services)['takelet.posts']).toEqual(versionTwoSample['takelet.posts']);
});
