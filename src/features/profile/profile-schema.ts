import * as z from 'zod/mini';

import { profileSchema } from '@/domain/records';
import { countCharacters } from '@/utils/text';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 150;

/** `maxLength` is in user-perceived characters, counted after trimming. */
function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

export const profileFormSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).check(z.minLength(1, 'Enter a name.')),
  bio: createTextSchema(MAX_BIO_LENGTH),
  avatarUri: profileSchema.shape.avatarUri,
});

export type ProfileFields = z.infer<typeof profileFormSchema>;
