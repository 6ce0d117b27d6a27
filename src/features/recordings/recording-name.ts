import * as z from 'zod/mini';

import { cameraFacingSchema } from '@/domain/edit';
import { recordingSpeedSchema } from '@/domain/speeds';
import { getFileName } from '@/services/file-paths';

const SEPARATOR = '_';

const descriptorSchema = z.object({
  /** Unix time. */
  startedAtMs: z.int(),
  projectId: z.string(),
  speed: recordingSpeedSchema,
  camera: cameraFacingSchema,
  blur: z.boolean(),
  vignette: z.boolean(),
});

/** All that is needed to turn a recorded file into a segment. The filename holds it. */
export type RecordingDescriptor = z.infer<typeof descriptorSchema>;

/** Returns a filename without extension. Names sort in recording order. */
export function formatRecordingName(descriptor: RecordingDescriptor): string {
  const { startedAtMs, projectId, speed, camera, blur, vignette } = descriptor;
  const effects = [...(blur ? ['blur'] : []), ...(vignette ? ['vignette'] : [])];
  return [startedAtMs, projectId, speed, camera, ...effects].join(SEPARATOR);
}

export function parseRecordingName(path: string): RecordingDescriptor | null {
  const [name] = getFileName(path).split('.');
  const [startedAt, projectId, speed, camera, ...effects] = name.split(SEPARATOR);
  const result = descriptorSchema.safeParse({
    startedAtMs: Number(startedAt),
    projectId,
    speed,
    camera,
    blur: effects.includes('blur'),
    vignette: effects.includes('vignette'),
  });
  return result.data ?? null;
}
