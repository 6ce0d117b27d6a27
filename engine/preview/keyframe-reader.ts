import { EncodedPacketSink, type Input, type VideoSample, VideoSampleSink } from 'mediabunny';

import { type SegmentTiming, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { classifyErrors } from '@/pipeline/render-error';
import { findVideoTrack } from '@/pipeline/tracks';

import { openVideoInput } from '../bridge-files';

/** Decodes single keyframes, which cost one packet each where an exact frame costs dozens. */
export class KeyframeReader {
  private file: { fileId: string; input: Input } | null = null;
  private keyframe: { timestamp: number; sample: VideoSample | null } | null = null;

  /**
   * Returns the last keyframe of `segment` up to `sourceTimeMs`, which stays open until
   * the next call or `close`. Returns null if the trim removes that keyframe or its decoder fails.
   */
  getKeyframe(segment: SegmentTiming, sourceTimeMs: number): Promise<VideoSample | null> {
    const { fileId, sourceStartMs } = segment;
    if (this.file?.fileId !== fileId) this.close();
    const { input } = (this.file ??= { fileId, input: openVideoInput(fileId, 'random') });
    return classifyErrors('fileDamaged', fileId, async () => {
      const track = await findVideoTrack(input);
      if (!track) return null;
      const seconds = (sourceTimeMs + TIMESTAMP_TOLERANCE_MS) / 1000;
      const packet = await new EncodedPacketSink(track).getKeyPacket(seconds, {
        metadataOnly: true,
      });
      if (!packet || packet.timestamp * 1000 < sourceStartMs - TIMESTAMP_TOLERANCE_MS) return null;

      const { timestamp } = packet;
      if (this.keyframe?.timestamp !== timestamp) {
        const [result] = await Promise.allSettled([
          new VideoSampleSink(track).getSample(timestamp),
        ]);
        this.keyframe?.sample?.close();
        this.keyframe = { timestamp, sample: result.status === 'fulfilled' ? result.value : null };
      }
      return this.keyframe.sample;
    });
  }

  close(): void {
    this.keyframe?.sample?.close();
    this.file?.input.dispose();
    this.file = this.keyframe = null;
  }
}
