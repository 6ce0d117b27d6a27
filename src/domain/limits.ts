import { BYTES_PER_MB } from '@/utils/units';

export const MAX_PROJECT_DURATION_MS = 60_000;
export const MIN_SEGMENT_DURATION_MS = 500;
export const MAX_OVERLAY_COUNT = 30;
export const MAX_VOLUME = 100;
export const MIN_EXPORT_FREE_BYTES = 200 * BYTES_PER_MB;
/** An imported video of any shape has at most as many pixels as this, which is 4K at 4:3. */
export const MAX_SOURCE_SIZE = { width: 4096, height: 3072 } as const;
