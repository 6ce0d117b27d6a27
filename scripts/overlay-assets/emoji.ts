import { chars } from '@iconify-json/fluent-emoji-flat';
import emojiData from 'emojibase-data/en/compact.json';

import type { CatalogueEntry } from '@/pipeline/catalogue';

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
    .flatMap(({ label, group, hexcode }): CatalogueEntry[] => {
      // The art's names are mostly Unicode's labels; its code point table lacks sequences.
      const labelId = convertToId(label);
      const id = hasEmoji(labelId) ? labelId : chars[hexcode.toLowerCase()];
      const category = group === undefined ? null : CATEGORIES[group];
      if (!category || !hasEmoji(id)) return [];
      const name = label[0].toUpperCase() + label.slice(1);
      const file = `src/generated/emoji/${convertToId(category)}.svg`;
      return [{ id, type: 'emoji', name, file, category }];
    });
}
