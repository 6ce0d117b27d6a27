import { throwIfAborted } from '@/pipeline/render-error';

/** Each yield can cost a display frame, so they are no more frequent than this. */
const YIELD_INTERVAL_MS = 30;

/** Rejects after cancellation, and otherwise lets the event loop run when it is due. */
export type YieldPoint = () => Promise<void>;

export function createYieldPoint(signal?: AbortSignal): YieldPoint {
  let lastYieldMs = Date.now();
  return async () => {
    if (Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    throwIfAborted(signal);
  };
}
