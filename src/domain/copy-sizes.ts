import * as z from 'zod/mini';

import { BYTES_PER_MB } from '@/utils/units';

export const copySizeSchema = z.enum(['email', 'small']);

export type CopySize = z.infer<typeof copySizeSchema>;

/** MIME's base64 adds 37% to an attachment, so 18 MB fits a message of 25 MB. */
export const MAX_COPY_BYTE_COUNTS: Record<CopySize, number> = {
  email: 18 * BYTES_PER_MB,
  small: 10 * BYTES_PER_MB,
};
