import * as fc from 'fast-check';

import { countCharacters } from '@/utils/text';

import { wrapText } from './wrap-text';

function wrapToLength(text, maxLength) {
  return wrapText(text, (line) => countCharacters(line) <= maxLength).map((line) => line.text);
}

it.each([
  ['one two three', 8, ['one two', 'three']],
  ['a\r\n\nb', 8, ['a', '', 'b']],
  ['well-known', 8, ['well-', 'known']],
  ['say "don\'t!"', 9, ['say', '"don\'t!"']],
  ['abcdefghij', 4, ['abcd', 'efgh', 'ij']],
  ['👨‍👩‍👧🇯🇵👍🏽', 2, ['👨‍👩‍👧🇯🇵', '👍🏽']],
  ['東京大阪。', 4, ['東京', '大阪。']],
  ['東京「大阪」', 4, ['東京', '「大阪」']],
])('wraps %j to %i characters', (text, maxLength, expectedLines) => {
  expect(wrapToLength(text, maxLength)).toEqual(expectedLines);
});

it('takes the direction of each paragraph from its first letter', () => {
  const lines = wrapText('12 שלום a\na مرحبا\n«مرحبا»\n123', () => true);
  expect(lines.map(({ direction }) => direction)).toEqual(['rtl', 'ltr', 'rtl', 'ltr']);
});

it('drops nothing but white space', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 9 }), (text, length) => {
      expect(wrapToLength(text, length).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
