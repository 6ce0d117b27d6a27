import type { OverlayPlan } from '@/pipeline/plan';
import type { OverlaySize } from '@/pipeline/protocol';

import { type Artwork, REFERENCE_SIZE } from './artwork';
import { loadArtworks } from './load-artworks';
import { createCanvasContext, resizeCanvas } from '../compositor/canvas';
import { scaleSize } from '../effects/geometry';

/** The longer side in pixels. It bounds the time that a bitmap spends on the bridge. */
const MAX_BITMAP_LENGTH = 1024;

function getOverlaySize({ width, height }: Artwork): OverlaySize {
  return { width: width / REFERENCE_SIZE.width, height: height / REFERENCE_SIZE.width };
}

export async function measureOverlays(
  overlays: readonly OverlayPlan[],
): Promise<{ sizes: OverlaySize[] }> {
  return { sizes: (await loadArtworks(overlays)).map(getOverlaySize) };
}

/** The bitmap's resolution follows `overlay.scale`; the returned size does not. */
export async function renderOverlayBitmap(
  overlay: OverlayPlan,
  timeMs: number,
): Promise<OverlaySize & { base64: string }> {
  const [artwork] = await loadArtworks([overlay]);
  const maxScale = MAX_BITMAP_LENGTH / Math.max(artwork.width, artwork.height);
  const { width, height } = scaleSize(artwork, Math.min(overlay.scale, maxScale));
  const context = createCanvasContext(width, height);
  context.scale(width / artwork.width, height / artwork.height);
  artwork.drawContent(context, timeMs - overlay.startMs);
  const [, base64] = context.canvas.toDataURL('image/png').split(',');
  resizeCanvas(context, 0, 0);
  return { base64, ...getOverlaySize(artwork) };
}
