/** Reads the properties of MP4 and MOV tracks that mediabunny does not expose. */
import { type Input, type InputTrack, IsobmffInputFormat } from 'mediabunny';

import type { TrackRange } from '@/pipeline/protocol';

import type { ByteReader } from './media-input';
import {
  findBox,
  getInt64,
  listChildBoxes,
  readFileBoxes,
  readView,
  requireBox,
} from './mp4-boxes';

/** The four-character codes `vide` and `soun`. */
const HANDLER_TYPES = { video: 0x76696465, audio: 0x736f756e };
const EMPTY_EDIT_MEDIA_TIME = -1;

export interface TrackHeader {
  /** Of the tracks that share a group other than 0, a player plays one. */
  alternateGroup: number;
  /** The edit list, in playback order. A range can reach beyond the packets, up to Infinity. */
  ranges: TrackRange[];
  /** File offset at which the last sample in the index ends; 0 without an index. */
  mediaEndOffset: number;
}

/** Applies to the containers that have no edit lists, in which all tracks of a type are alternates. */
const DEFAULT_HEADER: TrackHeader = {
  alternateGroup: 1,
  ranges: [{ startMs: 0, endMs: Infinity, trackStartMs: 0, rate: 1 }],
  mediaEndOffset: 0,
};

interface EditEntry {
  /** In the movie's timescale. */
  duration: number;
  /** In the media's timescale. */
  mediaTime: number;
  rate: number;
}

function hasLargeFields(fullBox: DataView): boolean {
  return fullBox.getUint8(0) === 1;
}

/** Returns the ticks per second of an `mvhd` or `mdhd` box. */
function parseTimescale(box: DataView): number {
  return box.getUint32(hasLargeFields(box) ? 20 : 12);
}

function parseEditEntries(box: DataView): EditEntry[] {
  const isLarge = hasLargeFields(box);
  const entryByteCount = isLarge ? 20 : 12;
  const length = Math.min(box.getUint32(4), Math.floor((box.byteLength - 8) / entryByteCount));
  return Array.from({ length }, (_, index) => {
    const offset = 8 + index * entryByteCount;
    return {
      duration: isLarge ? getInt64(box, offset) : box.getUint32(offset),
      mediaTime: isLarge ? getInt64(box, offset + 8) : box.getInt32(offset + 4),
      rate: box.getInt32(offset + entryByteCount - 4) / 2 ** 16,
    };
  });
}

/** With `isContinued`, fragments extend the last entry, as they do one whose duration is 0. */
function parseRanges(movie: DataView, track: DataView, isContinued: boolean): TrackRange[] {
  const editList = findBox(track, 'edts/elst');
  const entries = editList ? parseEditEntries(editList) : [];
  const movieTimescale = parseTimescale(requireBox(movie, 'mvhd'));
  const mediaTimescale = parseTimescale(requireBox(track, 'mdia/mdhd'));
  const ranges: TrackRange[] = [];
  let elapsedTicks = 0;
  let timestampOffsetMs: number | undefined;
  for (const [index, { duration, mediaTime, rate }] of entries.entries()) {
    const startMs = (1000 * elapsedTicks) / movieTimescale;
    elapsedTicks += Math.max(0, duration);
    if (mediaTime === EMPTY_EDIT_MEDIA_TIME) continue;
    if (rate < 0) throw new RangeError(`The rate (${rate}) of edit ${index} must not be negative`);
    const mediaStartMs = (1000 * mediaTime) / mediaTimescale;
    // mediabunny shifts every timestamp so that the first entry is in place, if its rate is 1.
    timestampOffsetMs ??= rate === 1 ? startMs - mediaStartMs : 0;
    const isUnbounded = index === entries.length - 1 && rate > 0 && (duration <= 0 || isContinued);
    const endMs = isUnbounded ? Infinity : (1000 * elapsedTicks) / movieTimescale;
    ranges.push({ startMs, endMs, trackStartMs: mediaStartMs + timestampOffsetMs, rate });
  }
  return ranges.length > 0 ? ranges : DEFAULT_HEADER.ranges;
}

/** Adds the sizes of the last chunk's samples to that chunk's offset. */
function parseMediaEndOffset(sampleTable: DataView): number {
  const largeOffsets = findBox(sampleTable, 'co64');
  const offsets = largeOffsets ?? findBox(sampleTable, 'stco');
  const sizes = findBox(sampleTable, 'stsz');
  const chunkCount = offsets?.getUint32(4) ?? 0;
  if (!offsets || !sizes || chunkCount === 0) return 0;

  const chunkOffset = largeOffsets
    ? getInt64(offsets, 8 * chunkCount)
    : offsets.getUint32(4 + 4 * chunkCount);
  const chunkRuns = requireBox(sampleTable, 'stsc');
  const sampleCount = sizes.getUint32(8);
  const chunkSampleCount = Math.min(sampleCount, chunkRuns.getUint32(12 * chunkRuns.getUint32(4)));
  const uniformSize = sizes.getUint32(4);
  if (uniformSize > 0) return chunkOffset + chunkSampleCount * uniformSize;
  let endOffset = chunkOffset;
  for (let index = sampleCount - chunkSampleCount; index < sampleCount; index++) {
    endOffset += sizes.getUint32(12 + 4 * index);
  }
  return endOffset;
}

/** Returns a function that gives the header of a track of `input`, whose file `reader` reads. */
export async function readTrackHeaders(
  input: Input,
  reader: ByteReader,
): Promise<(track: InputTrack) => TrackHeader> {
  if (!((await input.getFormat()) instanceof IsobmffInputFormat)) return () => DEFAULT_HEADER;
  for await (const { type, contentOffset, endOffset } of readFileBoxes(reader)) {
    if (type !== 'moov') continue;
    const movie = await readView(reader, contentOffset, endOffset);
    return (track) => parseTrackHeader(movie, track);
  }
  throw new RangeError('The file has no moov box');
}

function parseTrackHeader(movie: DataView, track: InputTrack): TrackHeader {
  const handlerType = track.type === 'video' ? HANDLER_TYPES.video : HANDLER_TYPES.audio;
  // mediabunny does not number a track that has no sample description.
  const trackBox = listChildBoxes(movie, 'trak').filter(
    (box) =>
      findBox(box, 'mdia/hdlr')?.getUint32(8) === handlerType &&
      findBox(box, 'mdia/minf/stbl/stsd')?.getUint32(4),
  )[track.number - 1];
  const header = requireBox(trackBox, 'tkhd');
  const mediaEndOffset = parseMediaEndOffset(requireBox(trackBox, 'mdia/minf/stbl'));
  const isFragmented = findBox(movie, 'mvex') !== undefined;
  return {
    alternateGroup: header.getUint16(hasLargeFields(header) ? 46 : 34),
    ranges: parseRanges(movie, trackBox, isFragmented && mediaEndOffset > 0),
    mediaEndOffset,
  };
}
