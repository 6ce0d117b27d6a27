import { BYTES_PER_MB } from '@/utils/units';

export const MAX_PROJECT_DURATION_MS = 60_000;
export const MIN_SEGMENT_DURATION_MS = 500;
export const MAX_OVERLAY_COUNT = 30;
export const MAX_VOLUME = 100;
export const MIN_EXPORT_FREE_BYTES = 200 * BYTES_PER_MB;
