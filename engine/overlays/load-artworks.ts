import type { OverlayPlan } from '@/pipeline/plan';

import type { Artwork } from './artwork';
import { loadBundledGifArtwork, loadImportedGifArtwork } from './gif-artwork';
import { createParticleArtwork } from './particle-artwork';
import { loadTextArtwork } from './text-artwork';
import { loadVectorArtwork } from './vector-artwork';

function requireAssetId({ id, assetId }: OverlayPlan): string {
  if (assetId === null) throw new TypeError(`assetId of overlay ${id} must not be null`);
  return assetId;
}

async function loadArtwork(overlay: OverlayPlan, importedFileCount: number): Promise<Artwork> {
  switch (overlay.kind) {
    case 'sticker':
    case 'emoji':
      return loadVectorArtwork(overlay.kind, requireAssetId(overlay));
    case 'gif':
      return overlay.fileId === null
        ? loadBundledGifArtwork(requireAssetId(overlay))
        : loadImportedGifArtwork(overlay.fileId, importedFileCount);
    case 'text':
      return loadTextArtwork(overlay);
    case 'animated':
      return createParticleArtwork(requireAssetId(overlay), overlay.id);
  }
}

/** Returns one artwork per entry of `overlays`. Fonts and pictures are cached across calls. */
export function loadArtworks(overlays: readonly OverlayPlan[]): Promise<Artwork[]> {
  const importedFileCount = new Set(overlays.flatMap(({ fileId }) => fileId ?? [])).size;
  return Promise.all(overlays.map((overlay) => loadArtwork(overlay, importedFileCount)));
}
