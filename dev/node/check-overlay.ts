import type { Overlay } from '@/domain/edit';
import { MAX_OVERLAY_SCALE, MAX_TEXT_LENGTH, MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import { type AssetType, findAsset, listAssets } from '@/pipeline/catalogue';
import { countCharacters } from '@/utils/text';

const HEX_COLOR_PATTERN = /^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;
const MAX_LISTED_ID_COUNT = 60;

export function requireAsset(field: string, type: AssetType, id: string | null): void {
  if (id === null || findAsset(type, id)) return;
  const knownIds = listAssets(type).map((entry) => entry.id);
  const listedIds = knownIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
  const suffix = knownIds.length > MAX_LISTED_ID_COUNT ? ', … (see assets/catalogue.json)' : '';
  throw new RangeError(`${field} (${id}) must be one of: ${listedIds}${suffix}`);
}

function requireRange(field: string, value: number, minimum: number, maximum: number): void {
  if (value >= minimum && value <= maximum) return;
  throw new RangeError(`${field} (${value}) must be from ${minimum} to ${maximum}`);
}

function checkContent({ kind, text, assetId, fileUri }: Overlay, prefix: string): void {
  if (fileUri !== null) {
    if (kind !== 'gif') throw new TypeError(`${prefix}.fileUri requires kind gif, not ${kind}`);
  } else if (kind === 'text') {
    if (!text?.trim()) throw new RangeError(`${prefix}.text must not be empty`);
    requireRange(`${prefix}.text length`, countCharacters(text), 1, MAX_TEXT_LENGTH);
  } else {
    if (assetId === null) throw new TypeError(`${prefix}.assetId is required for kind ${kind}`);
    requireAsset(`${prefix}.assetId`, kind, assetId);
  }
}

/** Throws an error that names the invalid field. An `endMs` past the video is left to be clamped. */
export function checkOverlay(overlay: Overlay, index: number, totalDurationMs: number): void {
  const prefix = `overlays[${index}]`;
  checkContent(overlay, prefix);
  requireAsset(`${prefix}.fontId`, 'font', overlay.fontId);
  for (const field of ['textColor', 'bgColor', 'shadowColor'] as const) {
    const color = overlay[field];
    if (color !== null && !HEX_COLOR_PATTERN.test(color)) {
      throw new RangeError(`${prefix}.${field} (${color}) must be a hex colour such as #FFFF00`);
    }
  }
  const { x, y, scale, startMs, endMs } = overlay;
  requireRange(`${prefix}.x`, x, 0, 1);
  requireRange(`${prefix}.y`, y, 0, 1);
  requireRange(`${prefix}.scale`, scale, MIN_OVERLAY_SCALE, MAX_OVERLAY_SCALE);
  requireRange(`${prefix}.startMs`, startMs, 0, totalDurationMs - 1);
  if (endMs <= startMs) {
    throw new RangeError(`${prefix}.endMs (${endMs}) must exceed startMs (${startMs})`);
  }
}
