import type { OverlayPlan } from '@/pipeline/plan';
import type { OverlaySize } from '@/pipeline/protocol';

import { REFERENCE_SIZE } from './artwork';
import { createElementContext, releaseCanvas } from '../compositor/canvas';
import type { Compositor } from '../compositor/compositor';
import { scaleSize, type Size } from '../effects/geometry';

/** The longer side in pixels. It bounds the time that a bitmap spends on the bridge. */
const MAX_BITMAP_LENGTH = 1024;

function getOverlaySize({ width, height }: Size): OverlaySize {
  return { width: width / REFERENCE_SIZE.width, height: height / REFERENCE_SIZE.width };
}

export async function measureOverlays(
  compositor: Compositor,
  overlays: readonly OverlayPlan[],
): Promise<{ sizes: OverlaySize[] }> {
  return { sizes: (await compositor.measureOverlays(overlays)).map(getOverlaySize) };
}

/** The bitmap's resolution follows `overlay.scale`; the returned size does not. */
export async function renderOverlayBitmap(
  compositor: Compositor,
  overlay: OverlayPlan,
  timeMs: number,
): Promise<OverlaySize & { base64: string }> {
  const [size] = await compositor.measureOverlays([overlay]);
  const maxScale = MAX_BITMAP_LENGTH / Math.max(size.width, size.height);
  const { width, height } = scaleSize(size, Math.min(overlay.scale, maxScale));
  const context = createElementContext(width, height);
  try {
    await compositor.drawArtwork(context, overlay, timeMs);
    return { base64: context.canvas.toDataURL('image/png').split(',')[1], ...getOverlaySize(size) };
  } finally {
    releaseCanvas(context);
  }
}
