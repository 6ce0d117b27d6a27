import type { EngineMethods } from '@/pipeline/protocol';
import type { MethodParams } from '@/pipeline/rpc-peer';

import { decodeAudioRange } from './audio/decode-audio';
import { FrameReader } from './video/frame-reader';

const CHECKED_AUDIO_MS = 1000;

/** Decodes real data, because `isConfigSupported` accepts streams that a decoder then rejects. */
export async function checkDecoders({
  fileId,
  hasVideo,
  hasAudio,
}: MethodParams<EngineMethods, 'checkDecoders'>): Promise<void> {
  if (hasAudio) await decodeAudioRange(fileId, 0, CHECKED_AUDIO_MS);
  if (!hasVideo) return;
  const reader = new FrameReader(fileId, 0, Infinity);
  try {
    await reader.getFrame(0);
  } finally {
    reader.close();
  }
}
