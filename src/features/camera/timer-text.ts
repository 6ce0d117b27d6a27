import type { CameraSettings } from '@/domain/camera-settings';
import { formatCount, formatSeconds } from '@/utils/format';

/** Formats whole seconds without a decimal, such as `3s`. */
export function formatLength(lengthMs: number): string {
  return lengthMs % 1000 === 0 ? `${lengthMs / 1000}s` : formatSeconds(lengthMs);
}

/** Returns the short form, such as `in 5s · 4 × 3s`, which is empty while the timer is off. */
export function formatTimerValue(settings: CameraSettings): string {
  const { countdownSeconds, segmentLengthMs, repeatCount } = settings;
  const length = `${repeatCount} × ${formatLength(segmentLengthMs)}`;
  return [countdownSeconds > 0 && `in ${countdownSeconds}s`, segmentLengthMs > 0 && length]
    .filter(Boolean)
    .join(' · ');
}

export function formatTimerSummary(settings: CameraSettings): string {
  const { countdownSeconds, segmentLengthMs, repeatCount } = settings;
  const extent =
    segmentLengthMs > 0
      ? `${formatCount(repeatCount, 'clip')} of ${formatLength(segmentLengthMs)}`
      : 'until you stop';
  const delay = `, ${repeatCount > 1 ? 'each ' : ''}after a ${countdownSeconds}s countdown`;
  return `Films ${extent}${countdownSeconds > 0 ? delay : ''}.`;
}
