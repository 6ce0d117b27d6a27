import { type RecordingSpeed, resolveSpeed, type Speed } from '@/domain/speeds';
export const SPEED_NAMES: Record<RecordingSpeed, string> = {
  slow: 'Slow',
  medium: 'Medium',
  fast: 'Fast',
};

export function formatSpeed(speed: Speed | RecordingSpeed): string {
  return `${resolveSpeed(speed)}×`;
}
