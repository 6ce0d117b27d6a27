import { createFakeServices } from '@dev/fakes/fake-services';
import { createGifBytes } from '@dev/fakes/gif-bytes';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { seedPost } from '@dev/jest/seed-posts';
import { readStoredRows } from '@dev/jest/seed-records';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';

import { openRecordStore } from './open-record-store';

async function createDeviceWithoutRecords() {
  const services = createFakeServices();
  const post = await seedPost(services, { segments: [{}, { sourceDurationMs: 700 }] });
  services.fileStorage.files
    .set('imports/a.mp4', await createVideoBytes(900))
    .set('media/song.m4a', await createVideoBytes(3000))
    .set('media/sticker.gif', createGifBytes(2, 2, [{ color: 'red', delayMs: 100 }]))
    .set('media/unreadable.mp3', new Uint8Array(1))
    .set('avatars/a.jpg', new Uint8Array(1));
  const device = cloneDevice(services);
  device.keyValueStore.values.clear();
  return { device, post };
}

async function startApp(services) {
  await openRecordStore(services);
  await new Promise((resolve) => setTimeout(resolve));
}

it('recovers posts, clips, music and the avatar from files, with a kill at any storage call', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, post } = await createDeviceWithoutRecords();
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
  }
});
