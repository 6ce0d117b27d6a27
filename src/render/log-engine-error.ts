import { isCancellationError } from '@/pipeline/render-error';
import { logError } from '@/utils/log-error';

/** Returns the rejection handler of an engine request whose failure the preview itself reports. */
export function createErrorLogger(operation: string): (error: unknown) => void {
  return (error) => {
    if (!isCancellationError(error)) logError(operation, error);
  };
}
