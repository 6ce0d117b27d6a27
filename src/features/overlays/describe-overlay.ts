import type { Overlay } from '@/domain/edit';
import { findAsset } from '@/pipeline/catalogue';

const KIND_NAMES = { sticker: 'Sticker', emoji: 'Emoji', gif: 'GIF', animated: 'Animation' };

/** Returns a one-line name for the user. */
export function describeOverlay({ kind, text, assetId, fileName }: Overlay): string {
  if (kind === 'text') return (text ?? '').replace(/\s+/g, ' ');
  return findAsset(kind, assetId)?.name ?? fileName ?? KIND_NAMES[kind];
}
