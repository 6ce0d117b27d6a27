import * as z from 'zod/mini';

import { countCharacters } from './text';

/** U+2800, the blank Braille pattern, is a symbol that draws nothing. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** `maxLength` is in user-perceived characters, counted after trimming. */
export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}
