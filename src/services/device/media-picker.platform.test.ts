import '@dev/jest/native-application';
import {
  emptyNativeDirectory,
  listNativeFiles,
  writeNativeFile,
} from '@dev/jest/native-file-system';
import { nativePickers } from '@dev/jest/native-pickers';

import { File, Paths } from 'expo-file-system';
import { VideoExportPreset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { deviceMediaPicker } from './media-picker';

const { launchImageLibraryAsync, getDocumentAsync } = nativePickers;
const writePickerCopy = (name) => writeNativeFile(Paths.cache, `ImagePicker/${name}`);

afterEach(() => emptyNativeDirectory(Paths.cache));

it('returns converted videos in the order picked, and deletes their originals', async () => {
  const [avatarUri, secondUri, firstUri] = ['a.jpg', 'b.mp4', 'c.mp4'].map(writePickerCopy);
  writePickerCopy('original.MOV');
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [
      { uri: firstUri, fileName: 'IMG 1.mp4', fileSize: 5 },
      { uri: secondUri, fileName: null, fileSize: null },
    ],
  });

  expect(await deviceMediaPicker.pickVideos()).toEqual([
    { cacheUri: firstUri, name: 'IMG 1.mp4', byteCount: 5 },
    { cacheUri: secondUri, name: 'b.mp4', byteCount: null },
  ]);
  expect(listNativeFiles(Paths.cache)).toEqual([avatarUri, secondUri, firstUri]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    videoExportPreset: VideoExportPreset.H264_1920x1080,
  });
});

it('deletes the copies made before one video failed the selection', async () => {
  launchImageLibraryAsync.mockImplementationOnce(async () => {
    writePickerCopy('a.mp4');
    throw new Error('Failed to transcode picked video');
  });
  await expect(deviceMediaPicker.pickVideos()).rejects.toThrow('Failed to transcode');
  expect(listNativeFiles(Paths.cache)).toEqual([]);
});

it('opens at once during an earlier conversion, and keeps the files of both', async () => {
  let finishConversion;
  const originalUri = writePickerCopy('long.MOV');
  launchImageLibraryAsync.mockReturnValueOnce(
    new Promise((resolve) => (finishConversion = resolve)),
  );
  const firstSelection = deviceMediaPicker.pickVideos();

  const secondUri = writePickerCopy('second.mp4');
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: secondUri }] });
  expect(await deviceMediaPicker.pickVideos()).toMatchObject([{ cacheUri: secondUri }]);
  expect(listNativeFiles(Paths.cache)).toEqual([originalUri, secondUri]);

  const firstUri = writePickerCopy('long.mp4');
  finishConversion({ assets: [{ uri: firstUri }] });
  await firstSelection;
  expect(listNativeFiles(Paths.cache)).toEqual([secondUri, firstUri]);
});

it('returns a cache copy of a document, which the picker itself makes only on iOS', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const providerUri = writeNativeFile(Paths.document, 'provider/42', bytes);
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const uri = copyToCacheDirectory
      ? writeNativeFile(Paths.cache, 'DocumentPicker/a.mp3', bytes)
      : providerUri;
    return { assets: [{ uri, name: 'My song.mp3', size: 3 }] };
  });

  const { cacheUri, ...details } = await deviceMediaPicker.pickDocument(['audio/*']);
  expect(details).toEqual({ name: 'My song.mp3', byteCount: 3 });
  expect(cacheUri).toMatch(/\/DocumentPicker\/.+\.mp3$/);
  expect([cacheUri, providerUri].map((uri) => new File(uri).bytesSync())).toEqual([bytes, bytes]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['audio/*'], copyToCacheDirectory: Platform.OS === 'ios' }),
  );
});

it('returns nothing when a picker is cancelled', async () => {
  expect(await deviceMediaPicker.pickVideos()).toEqual([]);
  expect(await deviceMediaPicker.pickImage()).toBeNull();
  expect(await deviceMediaPicker.pickDocument(['audio/*'])).toBeNull();
});
