import * as z from 'zod/mini';

import { MAX_VOLUME } from './limits';

const idSchema = z.string().check(z.minLength(1));
const optionalTextSchema = z.nullable(z.string());
const countSchema = z.int().check(z.gte(0));
const volumeSchema = z.int().check(z.gte(0), z.lte(MAX_VOLUME));
const dateTimeSchema = z.iso.datetime();
/** Every `*Uri` field is a path relative to the document directory. */
const pathSchema = z.string().check(z.minLength(1));

export const speedSchema = z.enum(['slow', 'medium', 'fast']);
export const cameraFacingSchema = z.enum(['front', 'back']);

export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUri: z.nullable(pathSchema),
  bio: z.string(),
  createdAt: dateTimeSchema,
});

export const effectSelectionSchema = z.object({
  colorFilterId: z.nullable(idSchema),
  frameId: z.nullable(idSchema),
  styleId: z.nullable(idSchema),
  splitId: z.enum(['none', 'blur', 'two', 'three', 'four', 'six', 'nine']),
  motionId: z.nullable(idSchema),
});

export const projectSchema = z.extend(effectSelectionSchema, {
  id: idSchema,
  status: z.enum(['draft', 'rendering', 'rendered', 'failed']),
  totalDurationMs: countSchema,
  musicUri: z.nullable(pathSchema),
  musicOffsetMs: countSchema,
  voiceVolume: volumeSchema,
  musicVolume: volumeSchema,
  /** The Camera's selected speed. */
  recordingSpeed: speedSchema,
  outputUri: z.nullable(pathSchema),
  /** Hash of the composition that `outputUri` was rendered from. */
  renderHash: optionalTextSchema,
  /** When `outputUri` was last saved to the photo library. */
  savedToLibraryAt: z.nullable(dateTimeSchema),
  /** Time of the last edit. Status changes do not move it. */
  updatedAt: dateTimeSchema,
});

export const segmentSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  order: countSchema,
  sourceType: z.enum(['camera', 'import']),
  fileUri: pathSchema,
  /** Original filename of an import. */
  fileName: optionalTextSchema,
  thumbnailUri: z.nullable(pathSchema),
  camera: z.nullable(cameraFacingSchema),
  speed: speedSchema,
  blur: z.boolean(),
  vignette: z.boolean(),
  sourceDurationMs: countSchema,
  /** Source time, measured from the first video frame. */
  trimStartMs: countSchema,
  trimEndMs: countSchema,
  /** The `trimEndMs` that the project limit replaced; null when the segment is not clamped. */
  unclampedTrimEndMs: z.nullable(countSchema),
  effectiveMs: countSchema,
});

export const overlaySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(['sticker', 'emoji', 'gif', 'text', 'animated']),
  assetId: z.nullable(idSchema),
  /** File of an imported animated sticker; null for bundled art. */
  fileUri: z.nullable(pathSchema),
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
  startMs: countSchema,
  endMs: countSchema,
  z: z.int(),
});

export const postSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  videoUri: pathSchema,
  thumbnailUri: pathSchema,
  durationMs: countSchema,
  liked: z.boolean(),
  likeCount: countSchema,
  /** The project's `renderHash` when it was posted. */
  renderHash: z.string(),
  savedToLibraryAt: z.nullable(dateTimeSchema),
  createdAt: dateTimeSchema,
});

/** An imported music file or animated sticker, available to every project. */
export const mediaItemSchema = z.object({
  id: idSchema,
  kind: z.enum(['music', 'gif']),
  name: z.string(),
  fileUri: pathSchema,
  durationMs: countSchema,
  createdAt: dateTimeSchema,
});

export type Speed = z.infer<typeof speedSchema>;
export type CameraFacing = z.infer<typeof cameraFacingSchema>;
export type EffectSelection = z.infer<typeof effectSelectionSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];
export type Segment = z.infer<typeof segmentSchema>;
export type Overlay = z.infer<typeof overlaySchema>;
export type Post = z.infer<typeof postSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;

/** All stored data. `profiles` holds at most one record. */
export interface Records {
  segments: Segment[];
  overlays: Overlay[];
  projects: Project[];
  posts: Post[];
  mediaItems: MediaItem[];
  profiles: Profile[];
}

/** A project with its segments in playback order and its overlays. */
export interface Composition extends Project {
  segments: Segment[];
  overlays: Overlay[];
}
