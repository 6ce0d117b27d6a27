import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import type { ByteReader } from './media-input';

/** Exceeds a stereo frame of 16384 samples of 24 bits, the largest in the streamable subset. */
const TAIL_BYTE_COUNT = 128 * 1024;
/** Starts each frame of a stream with a fixed block size. */
const SYNC_CODE = [0xff, 0xf8];
const FRAME_NUMBER_OFFSET = 4;
const MAX_CODE_POINT = 0x10ffff;

/**
 * Returns the duration in the header of a FLAC file, if the frame that ends it is at the end of the
 * file. Otherwise returns null, as for an interrupted download, which keeps its header.
 */
export async function readFlacHeaderSeconds(
  track: InputAudioTrack,
  reader: ByteReader,
): Promise<number | null> {
  const headerSeconds = await track.getDurationFromMetadata();
  const firstPacket = await new EncodedPacketSink(track).getFirstPacket({ metadataOnly: true });
  if (!headerSeconds || !firstPacket) return null;
  const lastSampleSeconds = headerSeconds - 0.5 / (await track.getSampleRate());
  const lastFrameNumber = Math.floor(lastSampleSeconds / firstPacket.duration);
  if (lastFrameNumber > MAX_CODE_POINT) return null;

  // A frame number is coded like a UTF-8 character (RFC 9639).
  const codedNumber = [...new TextEncoder().encode(String.fromCodePoint(lastFrameNumber))];
  const { byteCount } = reader;
  const tail = await reader.readBytes(Math.max(0, byteCount - TAIL_BYTE_COUNT), byteCount);
  const matchesAt = (offset: number, expected: readonly number[]): boolean =>
    expected.every((byte, index) => tail[offset + index] === byte);
  const hasLastFrame = tail.some(
    (byte, offset) =>
      byte === SYNC_CODE[0] &&
      matchesAt(offset, SYNC_CODE) &&
      matchesAt(offset + FRAME_NUMBER_OFFSET, codedNumber),
  );
  return hasLastFrame ? headerSeconds : null;
}
