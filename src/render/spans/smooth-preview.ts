import type { VideoPlan } from '@/pipeline/plan';
import { getFrameTimeMs } from '@/pipeline/scene';
import { hashTree } from '@/utils/hash';

import type { EngineClient } from '../bridge/engine-client';
import { getFileId } from '../create-plan';
import { createErrorLogger } from '../log-engine-error';
import type { Span } from './segment-spans';

export type CachedSpan = Span & { path: string };

/**
 * Returns a function that has the preview of `plan` play `spans` from their cached files.
 * Interpolation is slower than playback, so until then the preview repeats frames.
 */
export function createSmoothSpanPublisher(
  engineClient: EngineClient,
): (plan: VideoPlan, spans: readonly CachedSpan[]) => void {
  let revokeFiles: (() => void) | undefined;
  return (plan, spans) => {
    if (spans.length === 0) return;
    revokeFiles?.();
    revokeFiles = engineClient.grantFiles(
      Object.fromEntries(spans.map(({ path }) => [getFileId(path), path])),
    );
    const timings = spans.map(({ path, frames }) => ({
      fileId: getFileId(path),
      sourceStartMs: 0,
      sourceEndMs: getFrameTimeMs(frames.length),
      outputStartMs: frames[0].timeMs,
      outputEndMs: frames[0].timeMs + getFrameTimeMs(frames.length),
      speedFactor: 1,
    }));
    engineClient
      .sendRequest('loadSmoothSpans', { planHash: hashTree(plan), spans: timings })
      .catch(createErrorLogger('Loading smooth spans'));
  };
}
