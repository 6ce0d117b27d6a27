import { selectUnpostedProjects } from '@/domain/project-selectors';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createGifBytes } from '@dev/fakes/gif-bytes';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { seedPost, seedRenderedProject } from '@dev/jest/seed-posts';
import { readStoredRecords, readStoredRows } from '@dev/jest/seed-records';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';

import { openRecordStore } from './open-record-store';

async function createDeviceWithoutRecords() {
  const services = createFakeServices();
  const post = await seedPost(services, { segments: [{}, { sourceDurationMs: 700 }] });
  const { outputUri, edit } = await seedRenderedProject(services, {
    segments: [{ sourceDurationMs: 800 }],
  });
  services.fileStorage.files.delete(edit.segments[0].fileUri);
  services.fileStorage.files
    .set('imports/a.mp4', await createVideoBytes(900))
    .set('media/song.m4a', await createVideoBytes(3000))
    .set('media/sticker.gif', createGifBytes(2, 2, [{ color: 'red', delayMs: 100 }]))
    .set('media/unreadable.mp3', new Uint8Array(1))
    .set('avatars/a.jpg', new Uint8Array(1));
  const device = cloneDevice(services);
  device.keyValueStore.values.clear();
  return { device, post, outputUri };
}

async function startApp(services) {
  await openRecordStore(services);
  await new Promise((resolve) => setTimeout(resolve));
}

it('recovers posts, finished videos, clips, music and the avatar from files, with a kill at any storage call', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, post, outputUri } = await createDeviceWithoutRecords();
  const killedDevices = [];
  interceptStorageCalls(device, () => killedDevices.push(cloneDevice(device)));
  await startApp(device);

  for (const restarted of [...killedDevices, cloneDevice(device)]) {
    await startApp(restarted);
    expect(await readStoredRows(restarted)).toMatchObject({
      posts: [
        { videoUri: post.videoUri, durationMs: post.durationMs, thumbnailUri: expect.any(String) },
      ],
      segments: [
        { fileUri: 'imports/a.mp4' },
        { effectiveMs: 2000, order: 0 },
        { effectiveMs: 700, order: 1 },
      ],
      mediaItems: [{ kind: 'music', fileUri: 'media/song.m4a' }, { kind: 'gif' }],
      profiles: [{ avatarUri: 'avatars/a.jpg' }],
    });
    expect(await restarted.fileStorage.listFiles('media')).toHaveLength(3);
    expect(selectUnpostedProjects(await readStoredRecords(restarted)).finished).toMatchObject([
      { outputUri, outputDurationMs: 800 },
    ]);
  }
});

it('recovers a post of schemaVersion 1, which has two files, as one video', async () => {
  const services = createFakeServices();
  const paths = ['posts', 'renders'].map((name) => `${name}/Takelet-2027-01-07-181502.mp4`);
  for (const path of paths) services.fileStorage.files.set(path, await createVideoBytes(900));
  await startApp(services);

  const records = await readStoredRecords(services);
  expect(records.posts).toMatchObject([{ videoUri: paths[0] }]);
  expect(selectUnpostedProjects(records)).toEqual({ finished: [], drafts: [] });
  expect(await services.fileStorage.listFiles('renders')).toEqual([]);
});

it('reattaches a post to its edit when only the posts are lost', async () => {
  const services = createFakeServices();
  const { videoUri } = await seedPost(services);
  services.keyValueStore.values.delete('takelet.posts');
  await startApp(services);

  const { posts, segments } = await readStoredRows(services);
  expect(segments).toHaveLength(1);
  expect(posts).toMatchObject([{ videoUri, projectId: segments[0].projectId }]);
});

it('keeps a finished video beside its recovered clips when only the segments are lost', async () => {
  const services = createFakeServices();
  const { outputUri } = await seedRenderedProject(services, { segments: [{}, {}] });
  services.keyValueStore.values.delete('takelet.segments');
  await startApp(services);

  expect(selectUnpostedProjects(await readStoredRecords(services))).toMatchObject({
    finished: [{ outputUri }],
    drafts: [{ edit: { segments: [{}, {}] } }],
  });
});
