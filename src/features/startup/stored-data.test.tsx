import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '@/services/services';
import { collectReferencedPaths } from '@/store/file-references';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';
import { editProject } from '@/store/project-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { readStoredRecords, seedProject, writeStoredRecords } from '@dev/jest/seed-records';
import versionOneSample from '@dev/samples/schema-version-1.json';

import { openRecordStore } from './open-record-store';
import { StartupGate } from './startup-gate';

async function startApp(services) {
  const store = await openRecordStore(services);
  await new Promise((resolve) => setTimeout(resolve));
  return store;
}

function renderGate(services) {
  render(
    <ServicesContext value={services}>
      <StartupGate>
        <Text>Started</Text>
      </StartupGate>
    </ServicesContext>,
  );
}

function listBackups({ keyValueStore }) {
  return [...keyValueStore.values]
    .filter(([key]) => key.startsWith('takelet.backup.'))
    .map(([, value]) => value);
}

beforeEach(() => {
  dismissNotice();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('opens schemaVersion 1 data whole', async () => {
  const services = createFakeServices();
  const expectedRecords = {};
  for (const [key, value] of Object.entries(versionOneSample)) {
    services.keyValueStore.values.set(key, JSON.stringify(value));
    expectedRecords[key.replace('takelet.', '')] = value.records;
  }
  const paths = [...collectReferencedPaths(expectedRecords)];
  paths.forEach((path) => services.fileStorage.files.set(path, new Uint8Array(1)));

  expect((await startApp(services)).getState()).toEqual(expectedRecords);
  expect([...services.fileStorage.files.keys()]).toEqual(paths);
  expect(listBackups(services)).toEqual([]);
});

it('rebuilds drafts from their recordings when the stored JSON is damaged', async () => {
  const services = createFakeServices();
  const projectId = await seedProject(services, {
    splitId: 'four',
    segments: [{}, { speed: 'slow' }],
  });
  const damagedValue = services.keyValueStore.values.get('takelet.segments').slice(0, -40);
  services.keyValueStore.values.set('takelet.segments', damagedValue);

  const { projects, segments } = (await startApp(services)).getState();
  expect(projects).toMatchObject([{ id: projectId, totalDurationMs: 6000, splitId: 'four' }]);
  expect(segments.map(({ speed }) => speed)).toEqual(['medium', 'slow']);
  expect(listBackups(services)).toEqual([damagedValue]);
  expect(useNoticeStore.getState().notice.message).toMatch(/damaged/);
});

it('keeps valid records beside an invalid one, goes on saving, and deletes no file', async () => {
  const services = createFakeServices();
  const projectId = await seedProject(services);
  const [validPost] = versionOneSample['takelet.posts'].records;
  const records = [{ videoUri: 'posts/other.mp4' }, validPost];
  services.keyValueStore.values.set('takelet.posts', JSON.stringify({ schemaVersion: 1, records }));
  services.fileStorage.files.set('posts/other.mp4', new Uint8Array(1));

  await editProject(await startApp(services), projectId, () => ({ voiceVolume: 30 }));
  await startApp(services);

  expect(await readStoredRecords(services)).toMatchObject({
    posts: [validPost],
    projects: [{ voiceVolume: 30 }],
  });
  expect(listBackups(services)).toHaveLength(1);
  expect(services.fileStorage.files.has('posts/other.mp4')).toBe(true);
});

it('asks for an update, and changes nothing, when the data has a newer schemaVersion', async () => {
  const services = createFakeServices();
  await seedProject(services);
  services.keyValueStore.values.set('takelet.segments', '{"schemaVersion":2,"clips":{}}');
  services.fileStorage.files.set('imports/unknown.mp4', new Uint8Array(1));
  const [values, files] = [
    new Map(services.keyValueStore.values),
    new Map(services.fileStorage.files),
  ];

  renderGate(services);
  expect(await screen.findByText('Update Takelet', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(services.keyValueStore.values).toEqual(values);
  expect(services.fileStorage.files).toEqual(files);
});

it('offers a retry, and does not start empty, when a read fails', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  renderGate(services);
  fireEvent.press(await screen.findByText('Retry', {}, { timeout: 20_000 }));
  expect(await screen.findByText('Started', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

it('deletes the unreferenced files of a large library at the following start-up', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const [post] = versionOneSample['takelet.posts'].records;
  const posts = Array.from({ length: 501 }, (_, index) => ({ ...post, id: `post-${index}` }));
  await writeStoredRecords(services, { posts });
  const { files } = services.fileStorage;
  files.set(post.videoUri, new Uint8Array(1)).set('posts/unreferenced.mp4', new Uint8Array(1));

  await openRecordStore(services);
  await jest.advanceTimersByTimeAsync(5000);
  expect(files.size).toBe(2);
  await openRecordStore(services);
  expect([...files.keys()]).toEqual([post.videoUri]);
  jest.useRealTimers();
});
