import { VIDEO_ASPECT_RATIO } from '@/constants/theme';

export const CAPTURE_HEADER_HEIGHT = 72;
export const SEGMENT_STRIP_HEIGHT = 72;
/** How far the preview shrinks so that the clip strip fits below it. */
const MIN_PREVIEW_SCALE = 0.93;

interface CameraLayout {
  preview: { top: number; width: number; height: number };
  /** Height below the preview that holds the clip strip; 0 when the strip lies over the preview. */
  footerHeight: number;
}

/** Places the 9:16 preview so that the header and the clip strip are each wholly on or off it. */
export function computeCameraLayout(available: { width: number; height: number }): CameraLayout {
  const fullHeight = available.width / VIDEO_ASPECT_RATIO;
  const heightAboveStrip = available.height - SEGMENT_STRIP_HEIGHT;
  const hasFooter = heightAboveStrip >= fullHeight * MIN_PREVIEW_SCALE;
  const height = Math.min(fullHeight, hasFooter ? heightAboveStrip : available.height);
  const top = heightAboveStrip - height >= CAPTURE_HEADER_HEIGHT ? CAPTURE_HEADER_HEIGHT : 0;
  return {
    preview: { top, width: height * VIDEO_ASPECT_RATIO, height },
    footerHeight: hasFooter ? available.height - top - height : 0,
  };
}
