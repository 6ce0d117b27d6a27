/** Scripts that are written without spaces, their punctuation, and emoji. */
const UNSPACED_PATTERN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{Extended_Pictographic}]/u;
const RIGHT_TO_LEFT_PATTERN =
  /^\P{L}*(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}\p{sc=Adlam}]/u;

export interface TextLine {
  text: string;
  /** The direction of the paragraph's first letter. */
  direction: 'ltr' | 'rtl';
}

function splitText(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(
    new Intl.Segmenter('en', { granularity }).segment(text),
    (part) => part.segment,
  );
}

function canBreakBetween(before: string, after: string): boolean {
  if (/^\s/.test(after)) return false;
  if (/([ \t\u3000]|.[-\u2013\u2014])$/.test(before)) return true;
  const isAtPunctuation = /[\p{Ps}\p{Pi}]$/u.test(before) || /^[\p{Pe}\p{Pf}\p{Po}]/u.test(after);
  return !isAtPunctuation && UNSPACED_PATTERN.test(before + after);
}

/** Splits at line break opportunities. Each word keeps its trailing spaces and punctuation. */
function splitWords(paragraph: string): string[] {
  const words: string[] = [];
  for (const segment of splitText(paragraph, 'word')) {
    const lastIndex = words.length - 1;
    if (lastIndex < 0 || canBreakBetween(words[lastIndex], segment)) words.push(segment);
    else words[lastIndex] += segment;
  }
  return words;
}

function wrapParagraph(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  const lines = [''];
  for (const word of splitWords(paragraph)) {
    for (const part of fitsLine(word.trimEnd()) ? [word] : splitText(word, 'grapheme')) {
      const line = lines[lines.length - 1];
      if (line === '' || fitsLine((line + part).trimEnd())) lines[lines.length - 1] += part;
      else lines.push(part);
    }
  }
  return lines.map((line) => line.trimEnd());
}

/** Breaks at newlines, between words, and between the characters of a word that fills a line. */
export function wrapText(text: string, fitsLine: (text: string) => boolean): TextLine[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((paragraph) => {
    const direction = RIGHT_TO_LEFT_PATTERN.test(paragraph) ? 'rtl' : 'ltr';
    return wrapParagraph(paragraph, fitsLine).map((line): TextLine => ({ text: line, direction }));
  });
}
