import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { AAC_FRAME_SAMPLE_COUNT, type SegmentTiming } from '@/pipeline/plan';
import { RenderError } from '@/pipeline/render-error';
import type { FileStorage, FileWriter } from '@/services/storage';

import { copyAudioPackets, type PacketStream } from './copy-packets';
import { InputPool } from './input-pool';
import { findAudioTrack, readInput, requireVideoTrack } from './media-input';
import { inspectVideo } from './probe';
import { countFrames, readTrackPackets, type VideoTrack } from './spans/span-packets';
import type { YieldPoint } from './yield-point';

/** Covers the priming packet and rounding. */
const PACKET_COUNT_MARGIN = 4;
const DURATION_TOLERANCE_MS = 100;

/** A range of a file whose packets go into the audio track. */
export interface TrackSegment extends SegmentTiming {
  path: string;
}

export interface MuxJob {
  videoTrack: VideoTrack;
  audioSegments: readonly TrackSegment[];
  durationMs: number;
  creationTime: Date;
  onProgress(fraction: number): void;
  yieldIfDue: YieldPoint;
}

async function* streamAudio(pool: InputPool, segments: readonly TrackSegment[]): PacketStream {
  for (const [index, segment] of segments.entries()) {
    const isLastSegment = index === segments.length - 1;
    yield* pool.streamInput(segment.path, (input) =>
      copyAudioPackets(input, segment, isLastSegment),
    );
  }
}

function readAudioConfig(fileStorage: FileStorage, path: string): Promise<AudioDecoderConfig> {
  return readInput(fileStorage, path, async (input) => {
    const config = await (await findAudioTrack(input))?.getDecoderConfig();
    if (!config) throw new RenderError('noAudioTrack', `${path} has no audio track`, path);
    return config;
  });
}

/** Streams H.264 and AAC packets into an MP4 with `moov` first and no source metadata. */
export async function muxOutput(
  fileStorage: FileStorage,
  writer: FileWriter,
  { videoTrack, audioSegments, durationMs, creationTime, onProgress, yieldIfDue }: MuxJob,
): Promise<void> {
  const videoMetadata = { decoderConfig: videoTrack.decoderConfig };
  const audioMetadata = {
    decoderConfig: await readAudioConfig(fileStorage, audioSegments[0].path),
  };
  const durationSeconds = durationMs / 1000;
  const audioPacketRate = audioMetadata.decoderConfig.sampleRate / AAC_FRAME_SAMPLE_COUNT;

  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(
      new WritableStream<StreamTargetChunk>({
        write: ({ position, data }) => writer.writeBytes(position, data),
      }),
    ),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource, {
    rotation: videoTrack.rotation,
    maximumPacketCount: countFrames(videoTrack.spans),
  });
  output.addAudioTrack(audioSource, {
    maximumPacketCount: Math.ceil(durationSeconds * audioPacketRate) + PACKET_COUNT_MARGIN,
  });
  output.setMetadataTags({ creationTime });

  const pool = new InputPool(fileStorage);
  const videoPackets = readTrackPackets(pool, videoTrack, durationMs);
  const audioPackets = streamAudio(pool, audioSegments);
  try {
    await output.start();
    let nextAudio = await audioPackets.next();
    const addAudioUntil = async (timestamp: number): Promise<void> => {
      while (!nextAudio.done && nextAudio.value.timestamp <= timestamp) {
        await audioSource.add(nextAudio.value, audioMetadata);
        nextAudio = await audioPackets.next();
      }
    };
    for await (const packet of videoPackets) {
      await videoSource.add(packet, videoMetadata);
      await addAudioUntil(packet.timestamp);
      onProgress(packet.timestamp / durationSeconds);
      await yieldIfDue();
    }
    await addAudioUntil(Infinity);
    await output.finalize();
  } finally {
    await Promise.allSettled([
      videoPackets.return(),
      audioPackets.return(),
      output.state === 'started' && output.cancel(),
    ]);
  }
}

/** Reads the file at `path` back, and checks that it is complete and has both tracks. */
export async function verifyOutput(
  fileStorage: FileStorage,
  path: string,
  expectedDurationMs: number,
): Promise<void> {
  const { durationMs, audio } = await readInput(fileStorage, path, async (input) => {
    const { audio } = await inspectVideo(input, path);
    // With B-frames, only the header tells how long the last frame is shown.
    const seconds = await (await requireVideoTrack(input, path)).getDurationFromMetadata();
    return { audio, durationMs: Math.round(1000 * (seconds ?? 0)) };
  }).catch((error: Error) => {
    throw new RenderError('verificationFailed', error.message);
  });
  if (!audio || Math.abs(durationMs - expectedDurationMs) > DURATION_TOLERANCE_MS) {
    throw new RenderError(
      'verificationFailed',
      `Output has durationMs ${durationMs} (expected ${expectedDurationMs}), hasAudio ${!!audio}`,
    );
  }
}
