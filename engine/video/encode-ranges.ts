import type { EncodedPacket, EncodedVideoPacketSource } from 'mediabunny';

import { serializeDecoderConfig } from '@/pipeline/decoder-config';
import { runTasks } from '@/pipeline/run-tasks';

import type { FrameRange } from './source-frames';

type EncoderOutput = [EncodedPacket, EncodedVideoChunkMetadata | undefined];

/** Encodes `range` with an encoder of its own, and calls `drainPackets` after each frame. */
export type EncodeRange = (
  range: FrameRange,
  signal: AbortSignal,
  onEncodedPacket: (...output: EncoderOutput) => void,
  drainPackets: () => Promise<void>,
) => Promise<void>;

/**
 * Encodes `ranges` in parallel, and adds their packets to `track` in order. A track has one decoder
 * configuration, so this returns false, having added nothing, if those of the encoders differ.
 */
export async function encodeRanges(
  ranges: readonly FrameRange[],
  encodeRange: EncodeRange,
  track: EncodedVideoPacketSource,
  requestSignal: AbortSignal,
): Promise<boolean> {
  const queues = ranges.map((): EncoderOutput[] => []);
  const configKeys = ranges.map((): string | undefined => undefined);
  const canJoinRanges = (): boolean =>
    configKeys.every((key) => key !== undefined && key === configKeys[0]);

  async function writePackets(queue: EncoderOutput[]): Promise<void> {
    for (const output of queue.splice(0)) await track.add(...output);
  }

  const tasks = ranges.map(
    (range, index) => (signal: AbortSignal) =>
      encodeRange(
        range,
        signal,
        (packet, metadata) => {
          configKeys[index] ??=
            metadata?.decoderConfig && serializeDecoderConfig(metadata.decoderConfig);
          queues[index].push([packet, metadata]);
        },
        async () => {
          if (index === 0 && canJoinRanges()) await writePackets(queues[0]);
        },
      ),
  );
  await runTasks(requestSignal, tasks);
  if (!canJoinRanges()) return false;
  for (const queue of queues) await writePackets(queue);
  return true;
}
