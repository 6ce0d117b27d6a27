import emojiData from 'emojibase-data/en/compact.json';

import type { CatalogueEntry } from '@/domain/catalogue';

import { convertToId } from './names';
import { hasEmoji } from './svg';

/** By Unicode group number. Group 2 holds skin tones; the few flags join the symbols. */
const CATEGORIES = [
  'Smileys',
  'People',
  null,
  'Nature',
  'Food',
  'Travel',
  'Activities',
  'Objects',
  'Symbols',
  'Symbols',
];

/** Lists, in Unicode's order, the emoji that have Fluent art. `build-assets.ts` writes the files. */
export function listEmojiEntries(): CatalogueEntry[] {
  return [...emojiData]
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .flatMap(({ label, group }): CatalogueEntry[] => {
      const id = convertToId(label);
      const category = group === undefined ? null : CATEGORIES[group];
      if (!category || !hasEmoji(id)) return [];
      const name = label[0].toUpperCase() + label.slice(1);
      const file = `src/generated/emoji/${convertToId(category)}.svg`;
      return [{ id, type: 'emoji', name, file, category }];
    });
}
