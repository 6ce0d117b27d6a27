/** Logs a failure that the app recovers from. Nothing leaves the device. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Awaits a step whose failure must not stop the caller. Resolves with whether it succeeded. */
export async function tryOperation(
  operation: string,
  runOperation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await runOperation();
    return true;
  } catch (error) {
    logError(operation, error);
    return false;
  }
}
