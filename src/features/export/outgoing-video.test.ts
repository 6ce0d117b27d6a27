import * as fc from 'fast-check';

import { createMemoryFileStorage } from '@dev/fakes/memory-file-storage';

import { deleteNamedCopies, getOutgoingFileName, sendVideoFile } from './outgoing-video';

const DATED_NAME = 'Takelet-2027-01-07-181502.mp4';

function getFileName(name) {
  return getOutgoingFileName({ videoUri: `renders/${DATED_NAME}`, name, copy: null });
}

it.each([
  [null, DATED_NAME],
  ['Mia’s 30th! 100% #1', 'Mia’s 30th! 100% #1.mp4'],
  ['رحلة البحر', 'رحلة البحر.mp4'],
  ['𠮷'.repeat(60), `${'𠮷'.repeat(60)}.mp4`],
  ['👨‍👩‍👧‍👦'.repeat(60), `${'👨‍👩‍👧‍👦'.repeat(9)}.mp4`],
  ['../../recordings/a', 'recordings a.mp4'],
  ['C:\\trip [1/2].MP4', 'C trip (1 2).mp4'],
  ['a\u202Egpj\n\0b', 'a gpj b.mp4'],
  ['..', DATED_NAME],
  ['/\u200B', DATED_NAME],
])('names %j as %j', (name, expectedFileName) => {
  expect(getFileName(name)).toBe(expectedFileName);
});

it('makes one visible, encodable path component of any name', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom('/', '\\', '.', '..', ' ', '\0', '%2F', '\uD800'),
  );
  const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (name) => {
    const fileName = getFileName(name);
    expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*\.mp4$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(250);
    expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName);
  });
  fc.assert(property, { seed: 17 });
});

it('sends two videos of one name at once, each with its own content', async () => {
  const fileStorage = createMemoryFileStorage();
  const sentFiles = {};
  const sendVideo = (byte) => {
    const videoUri = `renders/${byte}.mp4`;
    fileStorage.files.set(videoUri, Uint8Array.of(byte));
    return sendVideoFile(fileStorage, { videoUri, name: 'Beach', copy: null }, async (path) => {
      await deleteNamedCopies(fileStorage);
      sentFiles[path] = fileStorage.files.get(path)[0];
    });
  };
  await Promise.all([1, 2].map(sendVideo));

  expect(sentFiles).toEqual({ 'outgoing/Beach.mp4': 1, 'outgoing/Beach 2.mp4': 2 });
  expect(await fileStorage.listFiles('outgoing')).toEqual([]);
});

it.each([
  ['a save', async () => undefined, false],
  ['a failed share', () => Promise.reject(new Error('Simulated share failure')), true],
])('keeps the copy of an earlier share through %s of that name', async (_, sendFile, keepsCopy) => {
  const fileStorage = createMemoryFileStorage();
  const [first, second] = [1, 2].map((byte) => {
    fileStorage.files.set(`renders/${byte}.mp4`, Uint8Array.of(byte));
    return { videoUri: `renders/${byte}.mp4`, name: 'Beach', copy: null };
  });
  const listCopies = () => [...fileStorage.files].filter(([path]) => path.startsWith('outgoing/'));
  await sendVideoFile(fileStorage, first, jest.fn(), { keepsCopy: true });

  await Promise.allSettled([sendVideoFile(fileStorage, second, sendFile, { keepsCopy })]);
  expect(listCopies()).toEqual([['outgoing/Beach.mp4', Uint8Array.of(1)]]);

  await sendVideoFile(fileStorage, second, jest.fn(), { keepsCopy: true });
  expect(listCopies()).toEqual([['outgoing/Beach.mp4', Uint8Array.of(2)]]);
});
