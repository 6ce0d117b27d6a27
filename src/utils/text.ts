import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so that an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateCharacters(text: string, maxCount: number): string {
  return [...splitGraphemes(text)].slice(0, maxCount).join('');
}
