import type { SourceRange } from '@/pipeline/plan';
import type { EngineMethods } from '@/pipeline/protocol';
import { hasErrorCode, RenderError } from '@/pipeline/render-error';
import type { MethodResult } from '@/pipeline/rpc-peer';
import type { EncoderCandidate } from '@/pipeline/spans';
import { hashTree } from '@/utils/hash';

import type { EngineClient } from '../bridge/engine-client';
import type { VideoSourceInfo } from '../probe';
import { listSpliceCandidates, listTrackCandidates } from './encoder-candidates';
import { getDefaultBitrate } from './span-jobs';

export type CheckedEncoder = MethodResult<EngineMethods, 'checkEncoder'>;

interface EncoderRequest {
  /** The source whose format the spans must have. Without one, they are at most `maxSize`. */
  baseSource: VideoSourceInfo | null;
  maxSize: Pick<EncoderCandidate, 'width' | 'height'>;
  /** What each worker opens during an encoder's check. */
  preloadedRanges: SourceRange[];
  signal: AbortSignal;
}

/** Finds an encoder that works on this device. */
export class EncoderSelector {
  /** By the candidate's hash; null for one that failed. It is kept until the app exits. */
  private readonly checkedEncoders = new Map<string, CheckedEncoder | null>();

  constructor(private readonly engineClient: EngineClient) {}

  /** Runs `encodeTrack` with each candidate that passes its check, until one does not fail. */
  async runWithEncoder<T>(
    request: EncoderRequest,
    encodeTrack: (encoder: CheckedEncoder) => Promise<T>,
  ): Promise<T> {
    const { baseSource, maxSize } = request;
    const candidates = baseSource ? listSpliceCandidates(baseSource) : listTrackCandidates(maxSize);
    let lastError: unknown;
    for (const candidate of candidates) {
      try {
        const encoder = await this.checkEncoder(candidate, request);
        if (encoder) return await encodeTrack(encoder);
      } catch (error) {
        if (!hasErrorCode(error, 'encoderFailed')) throw error;
        this.checkedEncoders.set(hashTree(candidate), null);
        lastError = error;
      }
    }
    if (baseSource) throw new RenderError('spliceFailed', `No encoder fits: ${String(lastError)}`);
    // The system may have withheld its codecs for a while, so Retry checks all of them again.
    this.checkedEncoders.clear();
    throw new RenderError('engineUnsupported', `No working H.264 encoder: ${String(lastError)}`);
  }

  private async checkEncoder(
    encoder: EncoderCandidate,
    { preloadedRanges, signal }: EncoderRequest,
  ): Promise<CheckedEncoder | null> {
    let result = this.checkedEncoders.get(hashTree(encoder));
    if (result === undefined) {
      const params = { encoder, bitrate: getDefaultBitrate(encoder), preloadedRanges };
      result = await this.engineClient.sendRequest('checkEncoder', params, { signal });
      this.checkedEncoders.set(hashTree(encoder), result);
    }
    return result;
  }
}
