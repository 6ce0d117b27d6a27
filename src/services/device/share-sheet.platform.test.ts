import { Paths } from 'expo-file-system';

// Neither the Swift nor the Kotlin module has `isAvailableAsync`.
const nativeSharing = { shareAsync: jest.fn() };
globalThis.expo.modules.ExpoSharing = nativeSharing;
const { deviceShareSheet } = jest.requireActual('./share-sheet');

const VIDEO_PATH = 'posts/Takelet-2027-01-07-181502.mp4';

it('is available on a phone', async () => {
  expect(await deviceShareSheet.isAvailable()).toBe(true);
});

it('shares the file under its own name as an MP4', async () => {
  await deviceShareSheet.shareVideo(VIDEO_PATH);
  expect(nativeSharing.shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}${VIDEO_PATH}`, {
    mimeType: 'video/mp4',
    UTI: 'public.mpeg-4',
  });
});

it('rejects with the native error', async () => {
  nativeSharing.shareAsync.mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(deviceShareSheet.shareVideo(VIDEO_PATH)).rejects.toThrow('in progress');
});
