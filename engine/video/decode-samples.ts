import {
  BufferSource,
  BufferTarget,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputVideoTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  type VideoCodec,
  type VideoSample,
  VideoSampleSink,
  type VideoSinkDecoderOptions,
} from 'mediabunny';

import { TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';

import { waitForDecoderCount } from './guarded-decoder';

const LENGTH_BYTE_COUNT = 4;
const PREFIX_NAL_UNIT_TYPE = 14;
const MAX_IN_MEMORY_SECONDS = 3.5;

/** The decoders of the iterations that have not ended. */
let activeDecoderCount = 0;

/**
 * Iterates a sink once no ended iteration has a decoder. A sink keeps its decoder until a pending
 * read or flush is over, and a phone has few of them.
 */
export async function* iterateSink(
  track: InputVideoTrack,
  startSeconds: number,
  endSeconds: number,
  options?: VideoSinkDecoderOptions,
): AsyncGenerator<VideoSample, void> {
  // An alpha channel has its own decoder.
  const decoderCount = (await track.canBeTransparent()) ? 2 : 1;
  await waitForDecoderCount(() => activeDecoderCount);
  activeDecoderCount += decoderCount;
  try {
    yield* new VideoSampleSink(track, options).samples(startSeconds, endSeconds);
  } finally {
    activeDecoderCount -= decoderCount;
  }
}

/**
 * Android slow-motion recordings with temporal layers can store each H.264 frame as one prefix
 * NAL unit that holds the slices behind start codes. The demuxer finds no keyframe in such a file.
 */
function hasNestedNalUnits({ data }: EncodedPacket, codec: VideoCodec): boolean {
  return (
    codec === 'avc' &&
    (data[LENGTH_BYTE_COUNT] & 0x1f) === PREFIX_NAL_UNIT_TYPE &&
    new DataView(data.buffer, data.byteOffset).getUint32(0) === data.length - LENGTH_BYTE_COUNT
  );
}

/** Gives each nested NAL unit its own length field, and drops the prefix unit. */
function flattenNalUnits(data: Uint8Array): Uint8Array {
  const units: Uint8Array[] = [];
  let end = data.length;
  for (let index = end - 3; index > LENGTH_BYTE_COUNT; index--) {
    if (data[index] !== 0 || data[index + 1] !== 0 || data[index + 2] !== 1) continue;
    units.unshift(data.subarray(index + 3, end));
    end = data[index - 1] === 0 ? index - 1 : index;
  }
  const bytes = new Uint8Array(data.length + units.length);
  let offset = 0;
  for (const unit of units) {
    new DataView(bytes.buffer).setUint32(offset, unit.length);
    bytes.set(unit, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + unit.length;
  }
  return bytes.subarray(0, offset);
}

/** An edit list gives hidden frames negative timestamps, which WebKit's decoder corrupts. */
function needsRewrite(keyPacket: EncodedPacket, codec: VideoCodec): boolean {
  return keyPacket.timestamp < 0 || hasNestedNalUnits(keyPacket, codec);
}

/**
 * Returns the packets from `keyPacket` to the keyframe at `endSeconds`. It requests all at once, so
 * that their bytes cross the bridge in a few round trips.
 */
async function readPackets(
  track: InputVideoTrack,
  keyPacket: EncodedPacket,
  endSeconds: number,
): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  const listed: EncodedPacket[] = [];
  let next: EncodedPacket | null = keyPacket;
  while (next && next.timestamp <= endSeconds) {
    listed.push(next);
    next = await sink.getNextPacket(next, { metadataOnly: true });
  }
  // That keyframe is needed only in an open group, whose last frames follow it and refer to it.
  if (listed.at(-1)?.timestamp === endSeconds) listed.pop();
  const predecessors = listed.slice(0, -1);
  const packets = await Promise.all(predecessors.map((packet) => sink.getNextPacket(packet)));
  return [keyPacket, ...packets.filter((packet) => packet !== null)];
}

/** Returns an in-memory file of the frames from `keyPacket` until `endSeconds`, starting at 0. */
async function rewriteGroup(
  track: InputVideoTrack,
  codec: VideoCodec,
  keyPacket: EncodedPacket,
  endSeconds: number,
): Promise<Input> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
  });
  await output.start();
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  for (const packet of await readPackets(track, keyPacket, endSeconds)) {
    const timestamp = packet.timestamp - keyPacket.timestamp;
    const data = hasNestedNalUnits(packet, codec) ? flattenNalUnits(packet.data) : packet.data;
    if (timestamp >= 0) await source.add(packet.clone({ data, timestamp }), { decoderConfig });
  }
  await output.finalize();
  return new Input({
    formats: [MP4],
    source: new BufferSource(target.buffer ?? new ArrayBuffer(0)),
  });
}

/** Decodes a copy of the packets from `keyPacket` to the keyframe at `groupEndSeconds`. */
async function* decodeFromMemory(
  track: InputVideoTrack,
  codec: VideoCodec,
  keyPacket: EncodedPacket,
  groupEndSeconds: number,
  startSeconds: number,
  endSeconds: number,
): AsyncGenerator<VideoSample, void> {
  const offsetSeconds = keyPacket.timestamp;
  const input = await rewriteGroup(track, codec, keyPacket, groupEndSeconds);
  try {
    const samples = iterateSink(
      (await input.getVideoTracks())[0],
      startSeconds - offsetSeconds,
      Math.min(endSeconds, groupEndSeconds - TIMESTAMP_TOLERANCE_MS / 1000) - offsetSeconds,
    );
    for await (const sample of samples) {
      sample.setTimestamp(sample.timestamp + offsetSeconds);
      yield sample;
    }
  } finally {
    input.dispose();
  }
}

/** Rewrites and decodes one group of pictures at a time, which bounds the memory used. */
async function* decodeRewrittenSamples(
  track: InputVideoTrack,
  codec: VideoCodec,
  firstKeyPacket: EncodedPacket,
  startSeconds: number,
  endSeconds: number,
): AsyncGenerator<VideoSample, void> {
  let keyPacket = firstKeyPacket;
  while (needsRewrite(keyPacket, codec)) {
    const nextKeyPacket = await new EncodedPacketSink(track).getNextKeyPacket(keyPacket);
    const groupEndSeconds = nextKeyPacket?.timestamp ?? Infinity;
    yield* decodeFromMemory(track, codec, keyPacket, groupEndSeconds, startSeconds, endSeconds);
    if (!nextKeyPacket || groupEndSeconds >= endSeconds) return;
    keyPacket = nextKeyPacket;
  }
  yield* iterateSink(track, keyPacket.timestamp, endSeconds);
}

/** Returns the frames of `track`, from the one shown at `startSeconds` until `endSeconds`. */
export async function decodeSamples(
  track: InputVideoTrack,
  startSeconds: number,
  endSeconds: number,
): Promise<AsyncGenerator<VideoSample, void>> {
  const codec = await track.getCodec();
  const keyPacket = await new EncodedPacketSink(track).getKeyPacket(startSeconds);
  return codec && keyPacket && needsRewrite(keyPacket, codec)
    ? decodeRewrittenSamples(track, codec, keyPacket, startSeconds, endSeconds)
    : iterateSink(track, startSeconds, endSeconds);
}

/**
 * Is `decodeSamples` for a caller that needs the whole range. A short range is read first, because
 * the sink would read another second of the file past its end.
 */
export const decodeWholeRange: typeof decodeSamples = async (track, startSeconds, endSeconds) => {
  const sink = new EncodedPacketSink(track);
  const keyPacket = await sink.getKeyPacket(startSeconds);
  const lastKeyPacket = await sink.getKeyPacket(endSeconds, { metadataOnly: true });
  const nextKeyPacket =
    lastKeyPacket && (await sink.getNextKeyPacket(lastKeyPacket, { metadataOnly: true }));
  const isShort =
    keyPacket &&
    nextKeyPacket &&
    nextKeyPacket.timestamp - keyPacket.timestamp <= MAX_IN_MEMORY_SECONDS &&
    (await track.getCodec()) === 'avc' &&
    (await track.determinePacketType(keyPacket)) === 'key';
  return isShort
    ? decodeFromMemory(track, 'avc', keyPacket, nextKeyPacket.timestamp, startSeconds, endSeconds)
    : decodeSamples(track, startSeconds, endSeconds);
};
