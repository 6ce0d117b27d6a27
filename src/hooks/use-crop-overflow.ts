import { VIDEO_ASPECT_RATIO } from '@/constants/theme';
import type { Segment } from '@/domain/edit';

import { useVideoSource } from './use-video-source';

const MIN_OVERFLOW_FRACTION = 0.01;

export interface CropOverflow {
  dimension: 'width' | 'height';
  /** The cropped length, as a fraction of the frame's. */
  fraction: number;
}

/** Returns what `cover` crops from a picture after `rotation`; null if nothing. */
export function getCropOverflow(
  { width, height }: Record<CropOverflow['dimension'], number>,
  rotation: Segment['rotation'],
): CropOverflow | null {
  const ratio = (width / height) ** (rotation % 180 === 0 ? 1 : -1) / VIDEO_ASPECT_RATIO;
  const fraction = Math.max(ratio, 1 / ratio) - 1;
  if (fraction < MIN_OVERFLOW_FRACTION) return null;
  return { dimension: ratio > 1 ? 'width' : 'height', fraction };
}

/** Returns the `getCropOverflow` of `segment`; undefined until it is probed. */
export function useCropOverflow({ fileUri, rotation }: Segment): CropOverflow | null | undefined {
  const source = useVideoSource(fileUri);
  return source && getCropOverflow(source, rotation);
}
