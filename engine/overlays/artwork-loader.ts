import { fromBase64 } from '@exodus/bytes/base64.js';

import type { OverlayPlan } from '@/pipeline/plan';
import { cacheAsync } from '@/utils/cache-async';

import { callApp } from '../app-bridge';
import type { Artwork } from './artwork';
import { loadBundledGifArtwork, loadImportedGifArtwork } from './gif-artwork';
import { createParticleArtwork } from './particle-artwork';
import { loadTextArtwork } from './text-artwork';
import { loadVectorArtwork } from './vector-artwork';
import type { ResourceCache } from '../compositor/resource-cache';
import type { RasterizeSvg } from '../compositor/svg-rasterizer';

/** A worker's counterpart of `document.fonts`. */
declare const fonts: FontFaceSet;

/** An estimate for an artwork that holds no file, such as a text layout. */
const DEFAULT_ARTWORK_BYTE_COUNT = 20_000;

/** Equal for overlays that have the same content. */
export function getArtworkKey(overlay: OverlayPlan): string {
  const { id, x, y, scale, rotation, startMs, endMs, ...content } = overlay;
  return JSON.stringify(content);
}

function requireAssetId({ id, assetId }: OverlayPlan): string {
  if (assetId === null) throw new TypeError(`assetId of overlay ${id} must not be null`);
  return assetId;
}

/** Loads each artwork once, and again only after a failure or after `cache` has evicted it. */
export class ArtworkLoader {
  private readonly artworks = new Map<string, Promise<Artwork>>();
  private readonly fontSet = typeof document === 'undefined' ? fonts : document.fonts;
  private readonly fontFaces: FontFace[] = [];

  private readonly loadFontFamily = cacheAsync(async (id) => {
    const { base64 } = await callApp('readAssetFile', { type: 'font', id });
    const family = `bundled-${id}`;
    const fontFace = await new FontFace(family, fromBase64(base64)).load();
    this.fontFaces.push(fontFace);
    this.fontSet.add(fontFace);
    return family;
  });

  constructor(
    private readonly cache: ResourceCache,
    private readonly rasterizeSvg: RasterizeSvg,
  ) {}

  /** Returns one artwork per entry of `overlays`. */
  loadArtworks(overlays: readonly OverlayPlan[]): Promise<Artwork[]> {
    return Promise.all(overlays.map((overlay) => this.loadArtwork(overlay)));
  }

  dispose(): void {
    this.fontFaces.forEach((fontFace) => this.fontSet.delete(fontFace));
  }

  private async loadArtwork(overlay: OverlayPlan): Promise<Artwork> {
    const key = getArtworkKey(overlay);
    const promise = this.artworks.get(key) ?? this.createArtwork(overlay);
    this.artworks.set(key, promise);
    try {
      const artwork = await promise;
      const byteCount = artwork.fileByteCount ?? DEFAULT_ARTWORK_BYTE_COUNT;
      this.cache.retainArtwork(key, byteCount, () => this.artworks.delete(key));
      return artwork;
    } catch (error) {
      this.artworks.delete(key);
      throw error;
    }
  }

  private async createArtwork(overlay: OverlayPlan): Promise<Artwork> {
    switch (overlay.kind) {
      case 'sticker':
      case 'emoji':
        return loadVectorArtwork(overlay.kind, requireAssetId(overlay), this.rasterizeSvg);
      case 'gif':
        return overlay.fileId === null
          ? loadBundledGifArtwork(requireAssetId(overlay), this.cache)
          : loadImportedGifArtwork(overlay.fileId, this.cache);
      case 'text':
        return loadTextArtwork(overlay, this.loadFontFamily, this.cache);
      case 'animated':
        return createParticleArtwork(requireAssetId(overlay));
    }
  }
}
