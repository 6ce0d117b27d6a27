import * as z from 'zod/mini';

import { profileSchema } from '@/domain/records';
import { createTextSchema, hasVisibleCharacter } from '@/utils/text-schema';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 150;
/** More line breaks would push Home's tabs off a small screen. */
const MAX_BIO_LINE_COUNT = 12;

export const profileFormSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).check(
    z.refine(hasVisibleCharacter, 'Enter a name.'),
  ),
  bio: createTextSchema(MAX_BIO_LENGTH).check(
    z.refine(
      (text) => text.split('\n').length <= MAX_BIO_LINE_COUNT,
      `Use ${MAX_BIO_LINE_COUNT} lines or fewer.`,
    ),
  ),
  avatarUri: profileSchema.shape.avatarUri,
});

export type ProfileFields = z.infer<typeof profileFormSchema>;
