import { EncodedPacketSink, type Input } from 'mediabunny';

import type { Segment } from '@/domain/edit';
import { openInput, requireVideoTrack } from '@/render/media-input';
import { probeVideo } from '@/render/probe';
import {
  clipRanges,
  convertToPlaybackTime,
  convertToTrackTime,
  getOriginMs,
} from '@/render/source-timeline';
import type { FileStorage } from '@/services/storage';

import { MAX_FRAME_STEP_MS } from './trim-range';

/** A trim point is a frame's time rounded down to whole ms. This much later, that frame shows. */
export const FRAME_LOOKUP_OFFSET_MS = 0.999;
const FLOAT_TOLERANCE_MS = 0.0001;

/**
 * Keeps the latest file open, because parsing the sample table of a long one costs far more than a
 * lookup. Calls must not overlap.
 */
export class FrameBoundaryReader {
  private openFile: { path: string; input: Input } | null = null;

  constructor(private readonly fileStorage: FileStorage) {}

  /**
   * Returns, in ascending order, the trim points within `MAX_FRAME_STEP_MS` of `timeMs` at which a
   * frame starts or the video ends.
   */
  async listBoundariesMs(
    path: string,
    timeMs: number,
    timeOrigin?: Segment['timeOrigin'],
  ): Promise<number[]> {
    const source = await probeVideo(this.fileStorage, path);
    const originMs = getOriginMs(source, timeOrigin);
    const bounds = {
      startMs: originMs + timeMs - MAX_FRAME_STEP_MS - 1,
      endMs: originMs + timeMs + MAX_FRAME_STEP_MS + 1,
    };
    if (this.openFile?.path !== path) {
      this.dispose();
      this.openFile = { path, input: await openInput(this.fileStorage, path) };
    }
    const sink = new EncodedPacketSink(await requireVideoTrack(this.openFile.input, path));
    const boundariesMs = new Set<number>();
    for (const range of clipRanges(source.videoRanges, bounds).filter(({ rate }) => rate > 0)) {
      let boundaryMs = Math.round(range.endMs - originMs);
      boundariesMs.add(boundaryMs);
      // Packets are stored in decode order, so each preceding frame is looked up by time.
      while (originMs + boundaryMs > range.startMs) {
        const lookupMs = convertToTrackTime(
          range,
          originMs + boundaryMs - 1 + FRAME_LOOKUP_OFFSET_MS,
        );
        const packet = await sink.getPacket(lookupMs / 1000, { metadataOnly: true });
        const packetTimeMs = packet ? convertToPlaybackTime(range, packet.timestamp * 1000) : 0;
        const frameTimeMs = Math.max(range.startMs, packetTimeMs) - originMs;
        boundaryMs = Math.min(boundaryMs - 1, Math.floor(frameTimeMs + FLOAT_TOLERANCE_MS));
        boundariesMs.add(boundaryMs);
      }
    }
    return [...boundariesMs]
      .filter((boundaryMs) => Math.abs(boundaryMs - timeMs) <= MAX_FRAME_STEP_MS)
      .sort((first, second) => first - second);
  }

  /** Closes the file. A later lookup opens it again. */
  dispose(): void {
    this.openFile?.input.dispose();
    this.openFile = null;
  }
}
