import * as z from 'zod/mini';

/** Source milliseconds per output millisecond. Each is a multiple of 0.25, so it is exact in binary. */
export const SPEEDS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 3, 4] as const;
export const RECORDING_SPEEDS = ['slow', 'medium', 'fast'] as const;

export const speedSchema = z.literal(SPEEDS);
export const recordingSpeedSchema = z.enum(RECORDING_SPEEDS);

export type Speed = z.infer<typeof speedSchema>;
export type RecordingSpeed = z.infer<typeof recordingSpeedSchema>;

export const SPEED_FACTORS: Record<RecordingSpeed, Speed> = { slow: 0.5, medium: 1, fast: 2 };

/** Returns the recording speed on the same side of 1 as `speed`. */
export function classifySpeed(speed: Speed): RecordingSpeed {
  if (speed === 1) return 'medium';
  return speed < 1 ? 'slow' : 'fast';
}

export function resolveSpeed(speed: Speed | RecordingSpeed): Speed {
  return typeof speed === 'number' ? speed : SPEED_FACTORS[speed];
}
