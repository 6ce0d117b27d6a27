import * as z from 'zod/mini';

import { cameraFacingSchema } from '@/domain/edit';
import { classifySpeed, type Speed, SPEED_FACTORS, SPEEDS, speedSchema } from '@/domain/speeds';
import { getFileName } from '@/services/file-paths';

const SEPARATOR = '_';

const durationSchema = z.optional(z.coerce.number().check(z.gte(0)));

const descriptorSchema = z.object({
  /** Unix time. */
  startedAtMs: z.int(),
  projectId: z.string(),
  speed: speedSchema,
  camera: cameraFacingSchema,
  blur: z.boolean(),
  vignette: z.boolean(),
  isMuted: z.boolean(),
  /** Output duration of a timed segment. */
  lengthMs: durationSchema,
  /** The segment that this recording replaces. */
  retakeSegmentId: z.optional(z.string()),
  /** Real time from the start call to the start of the song; undefined without a song. */
  leadInMs: durationSchema,
  /** Real time from the start of the song to the first stop call, once that is known. */
  songElapsedMs: durationSchema,
});

/** All that is needed to turn a recorded file into a segment. The filename holds it. */
export type RecordingDescriptor = z.infer<typeof descriptorSchema>;

/** Returns the name of a recording speed, or else the speed in percent. */
function formatSpeedToken(speed: Speed): string {
  const name = classifySpeed(speed);
  return SPEED_FACTORS[name] === speed ? name : String(100 * speed);
}

/** Returns a filename without extension. Names sort in recording order. */
export function formatRecordingName(descriptor: RecordingDescriptor): string {
  const { startedAtMs, projectId, speed, camera } = descriptor;
  const optionTokens = Object.entries({
    blur: descriptor.blur,
    vignette: descriptor.vignette,
    muted: descriptor.isMuted,
    length: descriptor.lengthMs,
    retake: descriptor.retakeSegmentId,
    lead: descriptor.leadInMs,
    song: descriptor.songElapsedMs,
  }).flatMap(([key, value = false]) => {
    if (typeof value === 'boolean') return value ? key : [];
    return `${key}-${value}`;
  });
  return [startedAtMs, projectId, formatSpeedToken(speed), camera, ...optionTokens].join(SEPARATOR);
}

export function parseRecordingName(path: string): RecordingDescriptor | null {
  const [name] = getFileName(path).split('.');
  const [startedAt, projectId, speedToken, camera, ...optionTokens] = name.split(SEPARATOR);
  const findValue = (key: string): string | undefined =>
    optionTokens.find((token) => token.startsWith(`${key}-`))?.slice(key.length + 1);
  const result = descriptorSchema.safeParse({
    startedAtMs: Number(startedAt),
    projectId,
    speed: SPEEDS.find((speed) => formatSpeedToken(speed) === speedToken),
    camera,
    blur: optionTokens.includes('blur'),
    vignette: optionTokens.includes('vignette'),
    isMuted: optionTokens.includes('muted'),
    lengthMs: findValue('length'),
    retakeSegmentId: findValue('retake'),
    leadInMs: findValue('lead'),
    songElapsedMs: findValue('song'),
  });
  return result.data ?? null;
}
