export const RENDER_ERROR_CODES = [
  'cancelled',
  'insufficientSpace',
  // Reading sources
  'fileMissing',
  'readFailed',
  'fileDamaged',
  'noVideoTrack',
  'noAudioTrack',
  'unsupportedCodec',
  'resolutionTooHigh',
  'paddingTooLong',
  'gifLimitExceeded',
  // The engine
  'engineUnsupported',
  'engineFailed',
  'engineTimeout',
  'encoderFailed',
  'spliceFailed',
  // Writing the output
  'audioCopyFailed',
  'writeFailed',
  'verificationFailed',
] as const;

export type RenderErrorCode = (typeof RENDER_ERROR_CODES)[number];

export class RenderError extends Error {
  readonly code: RenderErrorCode;
  /** The source file at fault: its path in the app, its opaque id inside the engine. */
  readonly file: string | null;
  /** Where in `file` the fault is, on its own clock; null if unknown. */
  readonly timeMs: number | null;

  constructor(
    code: RenderErrorCode,
    message: string,
    file: string | null = null,
    timeMs: number | null = null,
  ) {
    super(message);
    this.name = 'RenderError';
    this.code = code;
    this.file = file;
    this.timeMs = timeMs;
  }
}

export type SerializedError = Pick<RenderError, 'code' | 'message' | 'file' | 'timeMs'>;

/** Returns `error` if it is a `RenderError`, and otherwise wraps it with `code` and `file`. */
export function convertToRenderError(
  error: unknown,
  code: RenderErrorCode,
  file: string | null = null,
): RenderError {
  if (error instanceof RenderError) return error;
  return new RenderError(code, error instanceof Error ? error.message : String(error), file);
}

export function serializeError(error: unknown): SerializedError {
  const { code, message, file, timeMs } = convertToRenderError(error, 'engineFailed');
  return { code, message, file, timeMs };
}

export function deserializeError({ code, message, file, timeMs }: SerializedError): RenderError {
  return new RenderError(code, message, file, timeMs);
}

/** Runs `runOperation`, and converts whatever it throws with `convertToRenderError`. */
export async function classifyErrors<T>(
  code: RenderErrorCode,
  file: string | null,
  runOperation: () => Promise<T>,
): Promise<T> {
  try {
    return await runOperation();
  } catch (error) {
    throw convertToRenderError(error, code, file);
  }
}

export function createCancellationError(): RenderError {
  return new RenderError('cancelled', 'The operation was cancelled');
}

export function hasErrorCode(error: unknown, ...codes: RenderErrorCode[]): error is RenderError {
  return error instanceof RenderError && codes.includes(error.code);
}

export function isCancellationError(error: unknown): boolean {
  return hasErrorCode(error, 'cancelled');
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}
