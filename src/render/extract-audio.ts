import {
  type AudioCodec,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  FlacOutputFormat,
  type Input,
  MovOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  type OutputFormat,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';

import type { AudioRun } from '@/pipeline/protocol';
import { RenderError } from '@/pipeline/render-error';

import { splitAtGaps } from './audio-gaps';
import { requireAudioTrack } from './media-input';
import type { YieldPoint } from './yield-point';

/** Covers decoder pre-roll before a range, and the time stretcher's window around it. */
const RANGE_MARGIN_MS = 120;

export interface AudioExtract {
  /** An audio-only file, which `decodeAudioData` accepts. */
  bytes: Uint8Array;
  /** The parts of the source that the file holds, end to end. */
  runs: AudioRun[];
}

function createAudioFormat(codec: AudioCodec): OutputFormat {
  if (codec === 'aac') return new Mp4OutputFormat({ fastStart: 'in-memory' });
  if (codec === 'opus') return new WebMOutputFormat();
  const formats = [
    new Mp3OutputFormat({ xingHeader: false }),
    new WavOutputFormat(),
    new FlacOutputFormat(),
    new OggOutputFormat(),
  ];
  const format = formats.find((candidate) => candidate.getSupportedCodecs().includes(codec));
  return format ?? new MovOutputFormat({ fastStart: 'in-memory' });
}

/** Remuxes the audio packets around a range. Returns null when the range has none. */
export async function extractAudio(
  input: Input,
  path: string,
  range: { startMs: number; endMs: number },
  yieldIfDue: YieldPoint,
): Promise<AudioExtract | null> {
  const track = await requireAudioTrack(input, path);
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw new RenderError('unsupportedCodec', `${path} has an unknown audio codec`, path);
  }

  const sink = new EncodedPacketSink(track);
  let packet =
    (await sink.getPacket((range.startMs - RANGE_MARGIN_MS) / 1000)) ??
    (await sink.getFirstPacket());
  if (!packet || packet.timestamp * 1000 >= range.endMs) return null;

  const packets: EncodedPacket[] = [];
  while (packet && packet.timestamp * 1000 < range.endMs + RANGE_MARGIN_MS) {
    // A copy, because `data` is a view that would keep a block of the file's video in memory.
    packets.push(packet.clone({ data: packet.data.slice() }));
    packet = await sink.getNextPacket(packet);
    await yieldIfDue();
  }
  const runs = splitAtGaps(packets, codec, decoderConfig.sampleRate);
  if (runs.every(({ startMs, durationMs }) => startMs + durationMs <= range.startMs)) return null;

  const target = new BufferTarget();
  const output = new Output({ format: createAudioFormat(codec), target });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  for (const run of runs) {
    for (const runPacket of run.packets) {
      await source.add(runPacket, { decoderConfig });
      await yieldIfDue();
    }
  }
  await output.finalize();
  if (!target.buffer) return null;
  return {
    bytes: new Uint8Array(target.buffer),
    runs: runs.map(({ startMs, durationMs }) => ({ startMs, durationMs })),
  };
}
