import { useEffect, useState } from 'react';

import { VIDEO_ASPECT_RATIO } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { createErrorLogger } from '@/render/log-engine-error';
import { probeVideo } from '@/render/probe';
import { useServices } from '@/services/services';

const MIN_OVERFLOW_FRACTION = 0.01;

export interface CropOverflow {
  dimension: 'width' | 'height';
  /** The cropped length, as a fraction of the frame's. */
  fraction: number;
}

/** Returns what `cover` crops from `segment`: null if nothing, and undefined until it is probed. */
export function useCropOverflow({ fileUri, rotation }: Segment): CropOverflow | null | undefined {
  const { fileStorage } = useServices();
  const [source, setSource] = useState<{ fileUri: string; aspectRatio: number } | null>(null);
  useEffect(() => {
    probeVideo(fileStorage, fileUri).then(
      ({ width, height }) => setSource({ fileUri, aspectRatio: width / height }),
      createErrorLogger(`Probing ${fileUri}`),
    );
  }, [fileStorage, fileUri]);

  if (source?.fileUri !== fileUri) return undefined;
  const ratio = source.aspectRatio ** (rotation % 180 === 0 ? 1 : -1) / VIDEO_ASPECT_RATIO;
  const fraction = Math.max(ratio, 1 / ratio) - 1;
  if (fraction < MIN_OVERFLOW_FRACTION) return null;
  return { dimension: ratio > 1 ? 'width' : 'height', fraction };
}
