import * as z from 'zod/mini';

const optionsSchema = z.partial(
  z.object({
    camera: z.enum(['synthetic', 'denied']),
    photoLibrary: z.enum(['denied', 'failing']),
    sharing: z.enum(['unavailable', 'failing']),
    freeSpaceMb: z.coerce.number(),
    storage: z.literal('failing'),
    renderer: z.enum(['fake', 'failing']),
    sampleData: z.literal('1'),
  }),
);

export type DevOptions = z.infer<typeof optionsSchema>;

export function readDevOptions(queryString: string): DevOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
