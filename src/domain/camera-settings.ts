import * as z from 'zod/mini';

import { cameraFacingSchema } from './edit';
import { countSchema } from './field-schemas';

/** The Camera's choices that apply to every project. */
export const cameraSettingsSchema = z.object({
  facing: cameraFacingSchema,
  /** 0 is off. */
  countdownSeconds: countSchema,
  /** Output time of each timed segment; 0 is off. */
  segmentLengthMs: countSchema,
  repeatCount: z.int().check(z.gte(1)),
  isAlignOn: z.boolean(),
});

export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  facing: 'back',
  countdownSeconds: 0,
  segmentLengthMs: 0,
  repeatCount: 1,
  isAlignOn: false,
};
