import {
  emptyNativeDirectory,
  listNativeFiles,
  writeNativeFile,
} from '@dev/jest/native-file-system';
import { nativeImageManipulator, unreleasedImages } from '@dev/jest/native-image-manipulator';
import { videoPlayers } from '@dev/jest/native-video';

import { File, Paths } from 'expo-file-system';

import { createVideoBytes } from '@dev/fakes/video-bytes';

import { deviceThumbnailExtractor as extractor } from './thumbnail-extractor';

const VIDEO_PATH = 'imports/a.mp4';
const readImageSize = (uri) => JSON.parse(new File(uri).textSync());

beforeEach(async () => {
  writeNativeFile(Paths.document, VIDEO_PATH, await createVideoBytes(2000));
  emptyNativeDirectory(Paths.cache);
});

afterEach(() => {
  expect(unreleasedImages.size).toBe(0);
  for (const { isReleased, thumbnails = [] } of videoPlayers) {
    expect(isReleased).toBe(true);
    thumbnails.forEach(({ release }) => expect(release).toHaveBeenCalled());
  }
});

it('waits for the item, and saves one reduced frame per time without playing', async () => {
  const cacheUris = await extractor.extractFrames(VIDEO_PATH, [250, 1500], 160);
  expect(cacheUris.map(readImageSize)).toEqual(Array(2).fill({ width: 90, height: 160 }));
  expect(videoPlayers.at(-1)).toMatchObject({
    source: { uri: `${Paths.document.uri}${VIDEO_PATH}` },
    playing: false,
    thumbnails: [{ requestedTime: 0.25 }, { requestedTime: 1.5 }],
  });
});

it('requests the last frame for a time after the picture ends', async () => {
  await extractor.extractFrames(VIDEO_PATH, [2500], 160);
  expect(videoPlayers.at(-1).thumbnails).toMatchObject([{ requestedTime: 1.998 }]);
});

it.each(['muted', 'audioMixingMode', 'staysActiveInBackground', 'showNowPlayingNotification'])(
  'does not assign %s, which would take the audio session from the camera',
  async (property) => {
    await extractor.extractFrames(VIDEO_PATH, [0], 160);
    expect(videoPlayers.at(-1)).not.toHaveProperty(property);
  },
);

it('leaves no file when a later frame cannot be saved', async () => {
  const { prototype } = nativeImageManipulator.Image;
  const { saveAsync } = prototype;
  jest
    .spyOn(prototype, 'saveAsync')
    .mockImplementationOnce(saveAsync)
    .mockRejectedValueOnce(new Error('No space left on device'));
  await expect(extractor.extractFrames(VIDEO_PATH, [0, 1, 2], 160)).rejects.toThrow('No space');
  expect(listNativeFiles(Paths.cache)).toEqual([]);
});

it('rejects at once when the video is missing', async () => {
  await expect(extractor.extractFrames('imports/b.mp4', [0], 160)).rejects.toThrow('not exist');
});

it.each([
  [4000, 3000, { width: 400, height: 300 }],
  [3000, 4000, { width: 300, height: 400 }],
  [120, 80, { width: 120, height: 80 }],
])('scales a %ix%i image down only', async (width, height, expectedSize) => {
  const uri = writeNativeFile(Paths.cache, 'a.jpg', JSON.stringify({ width, height }));
  expect(readImageSize(await extractor.scaleImage(uri, 400))).toEqual(expectedSize);
});

it('rejects an image that cannot be decoded', async () => {
  const uri = writeNativeFile(Paths.cache, 'a.jpg', '{}');
  await expect(extractor.scaleImage(uri, 400)).rejects.toThrow('Could not load');
});
