import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';

const FRAME_RATE = 30;
const AUDIO_PACKET_SECONDS = 1024 / 48_000;
/** One grey 36x64 H.264 IDR picture and its decoder configuration. */
const VIDEO_PACKET = fromBase64('AAAAEmWIhAnyYoABOTk6666666668A==');
export const VIDEO_DESCRIPTION = 'AULACv/hABhnQsAK2QyefwEQAAADABAAAAMDwPEiZIABAAVoy4PLIA==';
const VIDEO_CONFIG = {
  codec: 'avc1.42c00a',
  codedWidth: 36,
  codedHeight: 64,
  description: fromBase64(VIDEO_DESCRIPTION),
};
/** One silent stereo AAC-LC frame and its decoder configuration. */
const AUDIO_PACKET = Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c);
const AUDIO_CONFIG = {
  codec: 'mp4a.40.2',
  numberOfChannels: 2,
  sampleRate: 48_000,
  description: Uint8Array.of(0x11, 0x90),
};

/** Returns a small, valid 9:16 MP4 of exactly `durationMs`, whose tracks can both be copied. */
export async function createVideoBytes(
  durationMs: number,
  rotation: Rotation = 0,
): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource, { rotation });
  output.addAudioTrack(audioSource);
  await output.start();

  const seconds = durationMs / 1000;
  const frameCount = Math.max(1, Math.round(seconds * FRAME_RATE));
  for (let index = 0; index < frameCount; index++) {
    const timestamp = index / FRAME_RATE;
    const duration = index === frameCount - 1 ? seconds - timestamp : 1 / FRAME_RATE;
    const packet = new EncodedPacket(VIDEO_PACKET, 'key', timestamp, duration);
    await videoSource.add(packet, { decoderConfig: VIDEO_CONFIG });
  }
  for (let index = 0; index * AUDIO_PACKET_SECONDS < seconds; index++) {
    const packet = new EncodedPacket(
      AUDIO_PACKET,
      'key',
      index * AUDIO_PACKET_SECONDS,
      AUDIO_PACKET_SECONDS,
    );
    await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}
