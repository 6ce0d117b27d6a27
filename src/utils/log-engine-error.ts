import { isCancellationError } from '@/render/render-error';

import { logError } from './log-error';

/** Returns the rejection handler of an engine request whose failure the preview itself reports. */
export function createErrorLogger(operation: string): (error: unknown) => void {
  return (error) => {
    if (!isCancellationError(error)) logError(operation, error);
  };
}
