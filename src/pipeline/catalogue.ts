import catalogueEntries from '@/assets/catalogue.json';

export type AssetType =
  | 'filter'
  | 'frame'
  | 'style'
  | 'split'
  | 'motion'
  | 'sticker'
  | 'emoji'
  | 'gif'
  | 'font'
  | 'animated';

export interface CatalogueEntry {
  /** Unique within `type`. Stored in records, so it never changes. */
  id: string;
  type: AssetType;
  name: string;
  /** Relative to the project root. Null for entries that the engine draws in code. */
  file: string | null;
  /** The picker section of an emoji. */
  category?: string;
}

const CATALOGUE = catalogueEntries as readonly CatalogueEntry[];

export function listAssets(type: AssetType): CatalogueEntry[] {
  return CATALOGUE.filter((entry) => entry.type === type);
}

export function findAsset(type: AssetType, id: string | null): CatalogueEntry | null {
  return CATALOGUE.find((entry) => entry.type === type && entry.id === id) ?? null;
}
