import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';
import { createFakeServices } from '@dev/fakes/fake-services';
import { getRows, readStoredRows, seedProject, writeStoredRecords } from '@dev/jest/seed-records';
import versionTwoSample from '@dev/samples/schema-version-2.json';

import { openRecordStore } from './open-record-store';
import { StartupGate } from './startup-gate';

async function startApp(services) {
  const store = await openRecordStore(services);
  await new Promise((resolve) => setTimeout(resolve));
  return store;
}

function renderGate(services) {
  return render(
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

it('rebuilds drafts from their recordings when the stored JSON is damaged', async () => {
  const services = createFakeServices();
  const projectId = await seedProject(services, {
    splitId: 'four',
    segments: [{}, { speed: 'slow' }],
  });
  const damagedValue = services.keyValueStore.values.get('takelet.segments').slice(0, -40);
  services.keyValueStore.values.set('takelet.segments', damagedValue);

  const { projects, segments } = getRows(await startApp(services));
  expect(projects).toMatchObject([{ id: projectId, totalDurationMs: 6000, splitId: 'four' }]);
  expect(segments.map(({ speed }) => speed)).toEqual(['medium', 'slow']);
  expect(listBackups(services)).toEqual([damagedValue]);
  expect(useNoticeStore.getState().notice.message).toMatch(/damaged/);
});

it('keeps valid records beside an invalid one, goes on saving, and protects only its files', async () => {
  const services = createFakeServices();
  const projectId = await seedProject(services);
  const [validPost] = versionTwoSample['takelet.posts'].records;
  const records = [{ videoUri: 'posts/other.mp4' }, validPost];
  services.keyValueStore.values.set('takelet.posts', JSON.stringify({ schemaVersion: 2, records }));
  services.fileStorage.files.set('posts/other.mp4', new Uint8Array(1));

  await dispatchCommand(await startApp(services), projectId, {
    type: 'updateAudio',
    changes: { voiceVolume: 30 },
  }).isSaved;
  services.fileStorage.files.set('posts/unreferenced.mp4', new Uint8Array(1));
  await startApp(services);

  expect(await readStoredRows(services)).toMatchObject({
    posts: [validPost],
    projects: [{ voiceVolume: 30 }, { id: validPost.projectId }],
  });
  expect(listBackups(services)).toHaveLength(1);
  expect(await services.fileStorage.listFiles('posts')).toEqual(['posts/other.mp4']);
});

it('asks for an update, and changes nothing, when the data has a newer schemaVersion', async () => {
  const services = createFakeServices();
  await seedProject(services);
  services.keyValueStore.values.set('takelet.segments', '{"schemaVersion":3,"clips":{}}');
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

it('opens one store when Android restarts the activity', async () => {
  const services = createFakeServices();
  const clearCache = jest.spyOn(services.fileStorage, 'clearCache');
  for (let mountCount = 0; mountCount < 2; mountCount++) {
    const view = renderGate(services);
    await screen.findByText('Started', {}, { timeout: 20_000 });
    view.unmount();
  }
  expect(clearCache).toHaveBeenCalledTimes(1);
});

it('deletes the unreferenced files of a large library at the following start-up', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const [post] = versionTwoSample['takelet.posts'].records;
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
