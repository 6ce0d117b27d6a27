import {
  emptyNativeDirectory,
  listNativeFiles,
  writeNativeFile,
} from '@dev/jest/native-file-system';
import { nativePickers } from '@dev/jest/native-pickers';

import { Paths } from 'expo-file-system';
import { VideoExportPreset } from 'expo-image-picker';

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

it('returns the cache copy of a document', async () => {
  const uri = writeNativeFile(Paths.cache, 'DocumentPicker/a.mp3');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'My song.mp3', size: 1 }] });
  expect(await deviceMediaPicker.pickDocument(['audio/*'])).toEqual({
    cacheUri: uri,
    name: 'My song.mp3',
    byteCount: 1,
  });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['audio/*'], copyToCacheDirectory: true }),
  );
});

it('returns nothing when a picker is cancelled', async () => {
  expect(await deviceMediaPicker.pickVideos()).toEqual([]);
  expect(await deviceMediaPicker.pickImage()).toBeNull();
  expect(await deviceMediaPicker.pickDocument(['audio/*'])).toBeNull();
});
