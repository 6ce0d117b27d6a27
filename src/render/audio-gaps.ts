import type { AudioCodec, EncodedPacket } from 'mediabunny';

import type { AudioPacket } from '@/pipeline/audio-packets';
import { AAC_FRAME_SAMPLE_COUNT } from '@/pipeline/plan';
import type { AudioRun } from '@/pipeline/protocol';

/** A smaller delay is within lip-sync tolerance, and is carried over to the next gap. */
const MIN_GAP_MS = 30;
/** Frame durations by configuration number, for the SILK, hybrid and CELT modes (RFC 6716). */
const OPUS_FRAME_DURATIONS_MS = [
  ...new Array<number[]>(3).fill([10, 20, 40, 60]),
  ...new Array<number[]>(2).fill([10, 20]),
  ...new Array<number[]>(4).fill([2.5, 5, 10, 20]),
].flat();

function getOpusDurationMs({ data }: EncodedPacket): number {
  const frameCount = [1, 2, 2, data[1] & 0x3f][data[0] & 0b11];
  return frameCount * OPUS_FRAME_DURATIONS_MS[data[0] >> 3];
}

/** Returns how long each packet decodes to. A container's `duration` includes a following gap. */
function listDecodedDurationsMs(
  packets: readonly EncodedPacket[],
  codec: AudioCodec,
  sampleRate: number,
): number[] {
  if (codec === 'opus') return packets.map(getOpusDurationMs);
  const intervalsMs = packets.map(
    ({ timestamp, duration }, index) =>
      1000 * (index + 1 < packets.length ? packets[index + 1].timestamp - timestamp : duration),
  );
  if (codec !== 'aac') return intervalsMs;
  const frameMs = (1000 * AAC_FRAME_SAMPLE_COUNT) / sampleRate;
  const medianMs = [...intervalsMs].sort((first, second) => first - second)[packets.length >> 1];
  // An HE-AAC packet lasts two frames of the output rate.
  return intervalsMs.fill(medianMs > 1.5 * frameMs ? 2 * frameMs : frameMs);
}

/** Splits the time of `packets`, which must not be empty, wherever the recorder dropped sound. */
export function splitAtGaps(
  packets: readonly EncodedPacket[],
  codec: AudioCodec,
  sampleRate: number,
): { packets: AudioPacket[]; runs: AudioRun[] } {
  const durationsMs = listDecodedDurationsMs(packets, codec, sampleRate);
  const gaplessTimesMs = [packets[0].timestamp * 1000];
  durationsMs.forEach((durationMs, index) =>
    gaplessTimesMs.push(gaplessTimesMs[index] + durationMs),
  );
  const delaysMs = packets.map(({ timestamp }, index) => timestamp * 1000 - gaplessTimesMs[index]);
  // A delay that later packets make up for is timestamp jitter.
  for (let index = packets.length - 2; index >= 0; index--)
    delaysMs[index] = Math.min(delaysMs[index], delaysMs[index + 1]);

  let run: AudioRun = { startMs: packets[0].timestamp * 1000, durationMs: 0 };
  let runDelayMs = 0;
  const runs = [run];
  const timedPackets = packets.map((packet, index) => {
    if (delaysMs[index] - runDelayMs >= MIN_GAP_MS) {
      runDelayMs = delaysMs[index];
      run = { startMs: gaplessTimesMs[index] + runDelayMs, durationMs: 0 };
      runs.push(run);
    }
    // The last packet of a track is shortened to exclude the encoder's padding.
    const maxDurationMs = index === packets.length - 1 ? packet.duration * 1000 : Infinity;
    const durationMs = Math.min(durationsMs[index], maxDurationMs);
    run.durationMs += durationMs;
    return { data: packet.data, durationMs };
  });
  return { packets: timedPackets, runs };
}
