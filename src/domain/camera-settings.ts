import * as z from 'zod/mini';

import { cameraFacingSchema } from './edit';
import { countSchema } from './field-schemas';

/** The Camera's choices that apply to every project. */
export const cameraSettingsSchema = z.object({
  facing: cameraFacingSchema,
  /** 0 is off. */
  countdownSeconds: countSchema,
  /** Output time of each timed segment; 0 is off. */
  segmentLengthSeconds: countSchema,
  repeatCount: z.int().check(z.gte(1)),
  isAlignOn: z.boolean(),
});

export type CameraSettings = z.infer<typeof cameraSettingsSchema>;
