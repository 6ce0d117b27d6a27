import type { EngineMethods } from '@/pipeline/protocol';
import type { MethodParams } from '@/pipeline/rpc-peer';

import { decodeAudioRange } from './audio/decode-audio';
import { FrameReader } from './video/frame-reader';

const CHECKED_AUDIO_MS = 1000;

/** Decodes real data, because `isConfigSupported` accepts streams that a decoder then rejects. */
export async function checkDecoders({
  fileId,
  trackType,
  startMs,
}: MethodParams<EngineMethods, 'checkDecoders'>): Promise<void> {
  if (trackType === 'audio') {
    await decodeAudioRange(fileId, startMs, startMs + CHECKED_AUDIO_MS);
    return;
  }
  const reader = new FrameReader(fileId, Infinity);
  try {
    await reader.getFrame(startMs);
  } finally {
    reader.close();
  }
}
