import * as z from 'zod/mini';

import { hashTree } from '@/utils/hash';

import { countSchema, idSchema, optionalTextSchema, pathSchema } from './field-schemas';
import { MAX_VOLUME } from './limits';
import { speedSchema } from './speeds';

const volumeSchema = z.int().check(z.gte(0), z.lte(MAX_VOLUME));

export const cameraFacingSchema = z.enum(['front', 'back']);

export const segmentSchema = z.object({
  /** Unique within a project. A copy of the project keeps it. */
  id: idSchema,
  sourceType: z.enum(['camera', 'import']),
  fileUri: pathSchema,
  /** Original filename of an import. */
  fileName: optionalTextSchema,
  camera: z.nullable(cameraFacingSchema),
  /** Source time 0 is where a player starts, or the first video frame if sound precedes it. */
  timeOrigin: z.enum(['playback', 'firstFrame']),
  sourceDurationMs: countSchema,
  /** Source time. */
  trimStartMs: countSchema,
  trimEndMs: countSchema,
  /** The `trimEndMs` before a lower speed passed the project limit; a higher speed restores it. */
  unclampedTrimEndMs: z.nullable(countSchema),
  speed: speedSchema,
  /** Whether frames that the source lacks at this speed are computed. */
  interpolation: z.boolean(),
  volume: volumeSchema,
  /** The file was imported without its sound, which does not decode. `volume` has no effect. */
  isAudioOmitted: z.boolean(),
  blur: z.boolean(),
  vignette: z.boolean(),
  /** The whole picture on black, a part that fills the frame, or the whole picture on its blur. */
  fit: z.enum(['contain', 'cover', 'blur']),
  /** The part that `cover` shows along the overflowing axis: 0 is left or top, 1 right or bottom. */
  cropPosition: z.number().check(z.gte(0), z.lte(1)),
  /** Degrees clockwise, after the file's own rotation. */
  rotation: z.literal([0, 90, 180, 270]),
});

/** The fields that change how a frame is drawn. A new segment field is one unless it is listed. */
export const appearanceSchema = z.omit(segmentSchema, {
  id: true,
  sourceType: true,
  fileUri: true,
  fileName: true,
  camera: true,
  timeOrigin: true,
  sourceDurationMs: true,
  trimStartMs: true,
  trimEndMs: true,
  unclampedTrimEndMs: true,
  speed: true,
  interpolation: true,
  volume: true,
  isAudioOmitted: true,
});

export const overlaySchema = z.object({
  id: idSchema,
  kind: z.enum(['sticker', 'emoji', 'gif', 'text', 'animated']),
  assetId: z.nullable(idSchema),
  /** File and original filename of an imported animated sticker; null for bundled art. */
  fileUri: z.nullable(pathSchema),
  fileName: optionalTextSchema,
  text: optionalTextSchema,
  fontId: z.nullable(idSchema),
  textColor: optionalTextSchema,
  bgColor: optionalTextSchema,
  shadowColor: optionalTextSchema,
  align: z.nullable(z.enum(['left', 'center', 'right'])),
  /** Centre, as a fraction of the output size. */
  x: z.number(),
  y: z.number(),
  /** 1 is the default size. */
  scale: z.number().check(z.gt(0)),
  /** Radians, clockwise. */
  rotation: z.number(),
  /** Output time. Both are 0 while the project has no segment. */
  startMs: countSchema,
  endMs: countSchema,
});

export const effectSelectionSchema = z.object({
  colorFilterId: z.nullable(idSchema),
  frameId: z.nullable(idSchema),
  styleId: z.nullable(idSchema),
  splitId: z.enum(['none', 'blur', 'two', 'three', 'four', 'six', 'nine']),
  motionId: z.nullable(idSchema),
});

export const audioMixSchema = z.object({
  voiceVolume: volumeSchema,
  musicUri: z.nullable(pathSchema),
  musicOffsetMs: countSchema,
  musicVolume: volumeSchema,
  musicFadeOut: z.boolean(),
});

export type CameraFacing = z.infer<typeof cameraFacingSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type TrimEdge = 'trimStartMs' | 'trimEndMs';
export type TrimRange = Pick<Segment, TrimEdge>;
export type Overlay = z.infer<typeof overlaySchema>;
export type TimeRange = Pick<Overlay, 'startMs' | 'endMs'>;
export type EffectSelection = z.infer<typeof effectSelectionSchema>;
export type AudioMix = z.infer<typeof audioMixSchema>;

/** The user's intent for one video. It is immutable, and changes only through `applyCommand`. */
export interface Edit {
  /** In playback order. */
  readonly segments: readonly Segment[];
  /** Imported segments that are not in the video, because they do not fit its limit. */
  readonly pendingSegments: readonly Segment[];
  /** In drawing order, lowest first. */
  readonly overlays: readonly Overlay[];
  readonly effects: EffectSelection;
  readonly audio: AudioMix;
}

/** Hashes every field of `edit`. Two edits differ exactly when their hashes do. */
export function hashEdit(edit: Edit): string {
  return hashTree(edit);
}
