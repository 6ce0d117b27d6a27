import {
  emptyNativeDirectory,
  listNativeFiles,
  nativeDisk,
  writeNativeFile,
} from '@dev/jest/native-file-system';

import { File, Paths } from 'expo-file-system';

import { deviceFileStorage as storage } from './file-storage';

afterEach(() => [Paths.document, Paths.cache].forEach(emptyNativeDirectory));

it('writes views at any position, and reads ranges as bytes or base64', async () => {
  writeNativeFile(Paths.document, 'renders/a.mp4', new Uint8Array(20).fill(9));
  const writer = await storage.openWriter('renders/a.mp4');
  await writer.writeBytes(4, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  await writer.writeBytes(0, Uint8Array.of(7));
  await writer.close();

  const reader = await storage.openReader('renders/a.mp4');
  expect(reader.byteCount).toBe(6);
  expect([...(await reader.readBytes(0, 6))]).toEqual([7, 0, 0, 0, 2, 3]);
  expect(await reader.readBase64(3, 6)).toBe('AAID');
  reader.close();
});

it('reads base64 past 2 GiB through the 64-bit handle', async () => {
  writeNativeFile(Paths.document, 'imports/a.mp4');
  const handle = { readBytes: (byteCount) => new Uint8Array(byteCount).fill(255) };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
  const reader = await storage.openReader('imports/a.mp4');
  expect(await reader.readBase64(2 ** 32, 2 ** 32 + 3)).toBe('////');
  expect(handle.offset).toBe(2 ** 32);
});

it('moves and copies a cache file with an escaped name into new directories', async () => {
  const cacheUri = writeNativeFile(Paths.cache, 'DocumentPicker/my song #1 100%.mp3');
  await storage.moveFromCache(cacheUri, 'temporary/a.mp3');
  await storage.moveFile('temporary/a.mp3', 'media/a b.mp3');
  await storage.copyFile('media/a b.mp3', 'posts/c.mp3');

  expect(listNativeFiles(Paths.cache)).toEqual([]);
  expect(await storage.listFiles('temporary')).toEqual([]);
  expect(await storage.listFiles('media')).toEqual(['media/a b.mp3']);
  expect(await storage.resolveUri('media/a b.mp3')).toBe(`${Paths.document.uri}media/a%20b.mp3`);
  expect(await storage.getByteCount('posts/c.mp3')).toBe(1);
});

it('reports the space that the system lets the app use', async () => {
  expect(nativeDisk.freeByteCount).not.toBe(Paths.availableDiskSpace);
  expect(await storage.getFreeByteCount()).toBe(nativeDisk.freeByteCount);
});

it('reports a missing file without throwing, except when it is opened', async () => {
  expect(await storage.resolveUri('imports/a.mp4')).toBeNull();
  expect(await storage.getByteCount('imports/a.mp4')).toBeNull();
  expect(await storage.listFiles('imports')).toEqual([]);
  await expect(storage.deleteFile('imports/a.mp4')).resolves.toBeUndefined();
  await expect(storage.deleteFromCache(`${Paths.cache.uri}a.mp4`)).resolves.toBeUndefined();
  await expect(storage.openReader('imports/a.mp4')).rejects.toThrow();
});

it('clears the copies of pickers and thumbnails from the cache, but no recording', async () => {
  const [recordingUri] = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator'].map(
    (directory) => writeNativeFile(Paths.cache, `${directory}/a`),
  );
  await storage.clearCache();
  await storage.clearCache();
  expect(listNativeFiles(Paths.cache)).toEqual([recordingUri]);
});
