import { EncodedPacketSink } from 'mediabunny';

import { readInput, requireVideoTrack } from '@/render/media-input';
import { probeVideo } from '@/render/probe';
import type { FileStorage } from '@/services/storage';

import { MAX_FRAME_STEP_MS } from './trim-range';

/** A trim point is a frame's time rounded down to whole ms. This much later, that frame shows. */
export const FRAME_LOOKUP_OFFSET_MS = 0.999;
const FLOAT_TOLERANCE_MS = 0.0001;

/**
 * Returns, in ascending order, the trim points within `MAX_FRAME_STEP_MS` of `timeMs` at which a
 * frame starts or the video ends.
 */
export async function listFrameBoundariesMs(
  fileStorage: FileStorage,
  path: string,
  timeMs: number,
): Promise<number[]> {
  const { originMs, durationMs } = await probeVideo(fileStorage, path);
  return readInput(fileStorage, path, async (input) => {
    const sink = new EncodedPacketSink(await requireVideoTrack(input, path));
    const boundariesMs = [durationMs];
    // Packets are stored in decode order, so each preceding frame is looked up by time.
    let lookupMs = timeMs + MAX_FRAME_STEP_MS;
    while (lookupMs >= Math.max(0, timeMs - MAX_FRAME_STEP_MS)) {
      const seconds = (originMs + lookupMs + FRAME_LOOKUP_OFFSET_MS) / 1000;
      const packet = await sink.getPacket(seconds, { metadataOnly: true });
      const frameTimeMs = packet ? packet.timestamp * 1000 - originMs : 0;
      boundariesMs.unshift(Math.max(0, Math.floor(frameTimeMs + FLOAT_TOLERANCE_MS)));
      lookupMs = Math.min(lookupMs, boundariesMs[0]) - 1;
    }
    return boundariesMs.filter((boundaryMs) => Math.abs(boundaryMs - timeMs) <= MAX_FRAME_STEP_MS);
  });
}
