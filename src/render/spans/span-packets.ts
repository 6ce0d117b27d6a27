import { EncodedPacketSink, type Input, type Rotation } from 'mediabunny';

import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { type AvcConfig, parseAvcConfig } from '@/pipeline/h264/avc-config';
import { isParameterSet, joinNalUnits, splitNalUnits } from '@/pipeline/h264/nal-units';
import { TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { RenderError } from '@/pipeline/render-error';
import { getFrameIndex } from '@/pipeline/scene';
import { splitIntoRuns } from '@/utils/collections';

import type { PacketStream } from '../copy-packets';
import type { InputPool } from '../input-pool';
import { requireVideoTrack } from '../media-input';
import {
  createDamageError,
  endsWithZeroRun,
  hasForeignParameterSet,
  isDamaged,
} from './check-packets';
import type { Span } from './segment-spans';

export interface VideoTrack {
  decoderConfig: VideoDecoderConfig;
  rotation: Rotation;
  spans: Span[];
  /** Returns the source of a copied span, and the file of an encoded one once that is cached. */
  waitForPath(span: Span): Promise<string>;
}

export function countFrames(spans: readonly Pick<Span, 'frames'>[]): number {
  return spans.reduce((count, { frames }) => count + frames.length, 0);
}

/** Yields `count` video packets in decode order, from the keyframe at `keyframeMs` on. */
export async function* readGroupPackets(
  input: Input,
  path: string,
  keyframeMs: number,
  count: number,
): PacketStream {
  const sink = new EncodedPacketSink(await requireVideoTrack(input, path));
  let packet = await sink.getKeyPacket((keyframeMs + TIMESTAMP_TOLERANCE_MS / 2) / 1000);
  for (let index = 0; index < count; index++) {
    if (!packet) throw new Error(`Only ${index} of ${count} packets follow ${keyframeMs} ms`);
    yield packet;
    if (index + 1 < count) packet = await sink.getNextPacket(packet);
  }
}

/** Yields the checked packets of `span`, with output times that end at `endMs`. */
async function* readSpanPackets(
  input: Input,
  path: string,
  { reason, frames }: Span,
  endMs: number,
  config: AvcConfig,
): PacketStream {
  const { source: keyframe } = frames[0];
  const displayIndexes = new Map(frames.map(({ source }, index) => [source, index]));
  const lastIndex = frames.length - 1;
  const keyframeMs = reason === null ? keyframe.timeMs : 0;
  let decodeIndex = 0;
  for await (const packet of readGroupPackets(input, path, keyframeMs, frames.length)) {
    const nalUnits = splitNalUnits(packet.data);
    if (isDamaged(nalUnits)) {
      throw await createDamageError(await requireVideoTrack(input, path), path, packet);
    }
    if (reason === null && (hasForeignParameterSet(nalUnits, config) || endsWithZeroRun(packet))) {
      throw new RenderError('spliceFailed', `The packet at ${packet.timestamp} s needs decoding`);
    }
    // A decoder can take a repeated SPS for a new one, and then discard the PPS of other spans.
    const data = nalUnits.some(isParameterSet)
      ? joinNalUnits(nalUnits.filter((unit) => !isParameterSet(unit)))
      : packet.data;
    const index =
      reason === null
        ? (displayIndexes.get(keyframe.group.frames[decodeIndex]) ?? NaN)
        : getFrameIndex(packet.timestamp * 1000);
    // An MP4's header takes the last duration from the last frame in display order, and its sample
    // table from the last in decode order.
    const durationIndex = decodeIndex++ === lastIndex ? lastIndex : index;
    const durationMs = (frames[durationIndex + 1]?.timeMs ?? endMs) - frames[durationIndex].timeMs;
    const timestamp = frames[index].timeMs / 1000;
    yield packet.clone({ data, timestamp, duration: durationMs / 1000 });
  }
}

/** Yields the packets of `track`, which lasts `durationMs`, in decode order. */
export async function* readTrackPackets(
  pool: InputPool,
  { decoderConfig, spans, waitForPath }: VideoTrack,
  durationMs: number,
): PacketStream {
  const config = parseAvcConfig(getDescriptionBytes(decoderConfig));
  // Consecutive copied spans of one file share its demuxer.
  const runs = splitIntoRuns(
    [...spans.entries()],
    ([, previous], [, span]) =>
      !previous.reason && !span.reason && previous.segment.fileId === span.segment.fileId,
  );
  for (const run of runs) {
    const path = await waitForPath(run[0][1]);
    yield* pool.streamInput(path, async function* (input) {
      for (const [index, span] of run) {
        const endMs = spans[index + 1]?.frames[0].timeMs ?? durationMs;
        yield* readSpanPackets(input, path, span, endMs, config);
      }
    });
  }
}
