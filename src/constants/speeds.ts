import type { Speed } from '@/domain/records';

export const SPEEDS: readonly Speed[] = ['slow', 'medium', 'fast'];
export const SPEED_LABELS: Record<Speed, string> = { slow: '0.5×', medium: '1×', fast: '2×' };
export const SPEED_NAMES: Record<Speed, string> = { slow: 'Slow', medium: 'Medium', fast: 'Fast' };
