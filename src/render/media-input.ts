import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  prefer,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';

import { classifyErrors, RenderError } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS];
const CACHE_BYTE_COUNT = 4 * 2 ** 20;

/** How many files are inspected at once, to overlap the latency of their reads. */
export const CONCURRENT_READ_COUNT = 8;

/** Returns the size of the file at `path`. Rejects as `fileMissing` or `readFailed`. */
export async function requireByteCount(fileStorage: FileStorage, path: string): Promise<number> {
  const byteCount = await classifyErrors('readFailed', path, () => fileStorage.getByteCount(path));
  if (byteCount === null) throw new RenderError('fileMissing', `${path} does not exist`, path);
  return byteCount;
}

/** Opens a demuxer on a file in app storage. The caller disposes it. */
export async function openInput(fileStorage: FileStorage, path: string): Promise<Input> {
  await requireByteCount(fileStorage, path);
  const reader = await classifyErrors('readFailed', path, () => fileStorage.openReader(path));
  return new Input({
    formats: INPUT_FORMATS,
    source: new CustomSource({
      getSize: () => reader.byteCount,
      read: (start, end) => classifyErrors('readFailed', path, () => reader.readBytes(start, end)),
      dispose: () => reader.close(),
      prefetchProfile: 'fileSystem',
      maxCacheSize: CACHE_BYTE_COUNT,
    }),
  });
}

/** Runs `readMedia` on the file at `path`. A demuxer failure rejects as `fileDamaged`. */
export async function readInput<T>(
  fileStorage: FileStorage,
  path: string,
  readMedia: (input: Input) => Promise<T>,
): Promise<T> {
  const input = await openInput(fileStorage, path);
  try {
    return await classifyErrors('fileDamaged', path, () => readMedia(input));
  } finally {
    input.dispose();
  }
}

/** Prefers a known codec, because spatial audio comes with a stereo track for other players. */
export function findAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  return input.getPrimaryAudioTrack({
    sortBy: async (track) => prefer((await track.getCodec()) !== null),
  });
}

export async function requireAudioTrack(input: Input, path: string): Promise<InputAudioTrack> {
  const track = await findAudioTrack(input);
  if (!track) throw new RenderError('noAudioTrack', `${path} has no audio track`, path);
  return track;
}

export async function requireVideoTrack(input: Input, path: string): Promise<InputVideoTrack> {
  const track = await input.getPrimaryVideoTrack();
  if (track) return track;
  throw (await input.getTracks()).length > 0
    ? new RenderError('noVideoTrack', `${path} has no video track`, path)
    : new RenderError('fileDamaged', `${path} has no readable track`, path);
}
