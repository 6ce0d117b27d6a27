import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
} from 'mediabunny';

import { classifyErrors, RenderError } from '@/pipeline/render-error';
import { findVideoTrack, selectAudioTracks } from '@/pipeline/tracks';
import type { FileReader, FileStorage } from '@/services/storage';

import { createYieldPoint } from './yield-point';

const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS];
const CACHE_BYTE_COUNT = 4 * 2 ** 20;
/** The demuxer's first reads hold the headers, which `readTrackHeaders` then reads again. */
const HEADER_BLOCK_COUNT = 3;
/** Just under the 4 KiB that mediabunny searches for an MP3 frame. */
const MP3_SEARCH_BYTE_COUNT = 4000;
const ID3_HEADER_BYTE_COUNT = 10;
const ID3_SIZE_OFFSET = 6;
const ID3_SIZE_RADIX = 128;

/** Between the tags of an MP3 file and its first frame. */
export const MAX_MP3_PADDING_MEBIBYTES = 2;
/** How many files are inspected at once, to overlap the latency of their reads. */
export const CONCURRENT_READ_COUNT = 8;

// mediabunny warns of edit lists, which `readTrackHeaders` applies, and of unused tracks' codecs.
Logging.level = LogLevel.Errors;

export type ByteReader = Omit<FileReader, 'readBase64'>;

/** Returns the size of the file at `path`. Rejects as `fileMissing` or `readFailed`. */
export async function requireByteCount(fileStorage: FileStorage, path: string): Promise<number> {
  const byteCount = await classifyErrors('readFailed', path, () => fileStorage.getByteCount(path));
  if (byteCount === null) throw new RenderError('fileMissing', `${path} does not exist`, path);
  return byteCount;
}

/** Opens the file at `path`. A failure to open or read it rejects as `fileMissing` or `readFailed`. */
async function openReader(fileStorage: FileStorage, path: string): Promise<ByteReader> {
  await requireByteCount(fileStorage, path);
  const reader = await classifyErrors('readFailed', path, () => fileStorage.openReader(path));
  const headerBlocks: { start: number; bytes: Uint8Array }[] = [];
  return {
    byteCount: reader.byteCount,
    async readBytes(start, end) {
      const block = headerBlocks.find(
        (each) => each.start <= start && end <= each.start + each.bytes.length,
      );
      if (block) return block.bytes.slice(start - block.start, end - block.start);
      const bytes = await classifyErrors('readFailed', path, () => reader.readBytes(start, end));
      if (headerBlocks.length < HEADER_BLOCK_COUNT) headerBlocks.push({ start, bytes });
      return bytes;
    },
    close: () => reader.close(),
  };
}

/** Returns a demuxer that closes `reader` when it is disposed. */
function createInput(reader: ByteReader): Input {
  return new Input({
    formats: INPUT_FORMATS,
    source: new CustomSource({
      getSize: () => reader.byteCount,
      read: reader.readBytes,
      dispose: reader.close,
      prefetchProfile: 'fileSystem',
      maxCacheSize: CACHE_BYTE_COUNT,
    }),
  });
}

/** Opens a demuxer on a file in app storage. The caller disposes it. */
export async function openInput(fileStorage: FileStorage, path: string): Promise<Input> {
  return createInput(await openReader(fileStorage, path));
}

/** Runs `readMedia` on the file at `path`. A demuxer failure rejects as `fileDamaged`. */
export async function readInput<T>(
  fileStorage: FileStorage,
  path: string,
  readMedia: (input: Input, reader: ByteReader) => Promise<T>,
): Promise<T> {
  const reader = await openReader(fileStorage, path);
  const input = createInput(reader);
  try {
    return await classifyErrors('fileDamaged', path, () => readMedia(input, reader));
  } finally {
    input.dispose();
  }
}

/** Returns the offset at which the ID3v2 tags that start a file end; 0 if it has none. */
async function readTagEndOffset(reader: ByteReader): Promise<number> {
  let offset = 0;
  while (offset + ID3_HEADER_BYTE_COUNT <= reader.byteCount) {
    const header = await reader.readBytes(offset, offset + ID3_HEADER_BYTE_COUNT);
    const sizeDigits = header.subarray(ID3_SIZE_OFFSET);
    const hasValidSize = sizeDigits.every((digit) => digit < ID3_SIZE_RADIX);
    if (!String.fromCharCode(...header).startsWith('ID3') || !hasValidSize) break;
    offset += header.length + sizeDigits.reduce((size, digit) => size * ID3_SIZE_RADIX + digit, 0);
  }
  return offset;
}

/** Like `readInput`, but continues the demuxer's search for the first frame of a padded MP3 file. */
export function readAudioInput<T>(
  fileStorage: FileStorage,
  path: string,
  readMedia: (input: Input, reader: ByteReader) => Promise<T>,
): Promise<T> {
  return readInput(fileStorage, path, async (input, reader) => {
    if (await input.canRead()) return readMedia(input, reader);
    const yieldIfDue = createYieldPoint();
    const tagEndOffset = await readTagEndOffset(reader);
    const limitOffset = tagEndOffset + MAX_MP3_PADDING_MEBIBYTES * 2 ** 20;
    const endOffset = Math.min(reader.byteCount, limitOffset);
    for (let offset = tagEndOffset; offset < endOffset; offset += MP3_SEARCH_BYTE_COUNT) {
      const slicedInput = new Input({ formats: [MP3], source: input.source.slice(offset) });
      try {
        if (await slicedInput.canRead()) return await readMedia(slicedInput, reader);
      } finally {
        slicedInput.dispose();
      }
      await yieldIfDue();
    }
    if (tagEndOffset === 0 || endOffset < limitOffset) throw new UnsupportedInputFormatError();
    const message = `${path} has no MP3 frame within ${MAX_MP3_PADDING_MEBIBYTES} MiB after its tags`;
    throw new RenderError('paddingTooLong', message, path);
  });
}

/** Returns the first of the audio tracks that are played. */
export async function findAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  return (await selectAudioTracks(input)).at(0) ?? null;
}

export async function requireVideoTrack(input: Input, path: string): Promise<InputVideoTrack> {
  const track = await findVideoTrack(input);
  if (track) return track;
  throw (await input.getTracks()).length > 0
    ? new RenderError('noVideoTrack', `${path} has no video track`, path)
    : new RenderError('fileDamaged', `${path} has no readable track`, path);
}
