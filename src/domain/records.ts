import * as z from 'zod/mini';

import type { CameraSettings } from './camera-settings';
import { copySizeSchema } from './copy-sizes';
import type { Edit } from './edit';
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  optionalTextSchema,
  pathSchema,
} from './field-schemas';
import { recordingSpeedSchema } from './speeds';

export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUri: z.nullable(pathSchema),
  bio: z.string(),
  createdAt: dateTimeSchema,
});

/** The fields of a project that have no effect on its video. */
export const projectMetadataSchema = z.object({
  id: idSchema,
  /** Null until the user names the project. */
  name: optionalTextSchema,
  status: z.enum(['draft', 'rendering', 'rendered', 'failed']),
  /** The Camera's selected speed. */
  recordingSpeed: recordingSpeedSchema,
  /** A picture of the video with its effects. */
  coverUri: z.nullable(pathSchema),
  outputUri: z.nullable(pathSchema),
  /** Duration of `outputUri`, which outlasts the edit when the original clips are deleted. */
  outputDurationMs: countSchema,
  /** Hash of the edit that `outputUri` was rendered from. */
  renderHash: optionalTextSchema,
  /** When `outputUri` was last saved to the photo library. */
  savedToLibraryAt: z.nullable(dateTimeSchema),
  /** The smaller copy of `outputUri` that was last saved to the photo library. */
  savedCopySize: z.nullable(copySizeSchema),
  /** Time of the last edit or new output. Other status changes do not move it. */
  updatedAt: dateTimeSchema,
});

export const postSchema = z.object({
  id: idSchema,
  /** The frozen project that holds the post's name and edit. It has no segment if the edit is gone. */
  projectId: idSchema,
  /** The same file as that project's `outputUri`. */
  videoUri: pathSchema,
  /** Null until it is extracted. */
  thumbnailUri: z.nullable(pathSchema),
  durationMs: countSchema,
  liked: z.boolean(),
  likeCount: countSchema,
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

export type Profile = z.infer<typeof profileSchema>;
export type ProjectMetadata = z.infer<typeof projectMetadataSchema>;
export type ProjectStatus = ProjectMetadata['status'];
export type Post = z.infer<typeof postSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;

/** Segment thumbnails by `getThumbnailKey`. */
export type Thumbnails = Readonly<Partial<Record<string, { thumbnailUri: string }>>>;

export interface Project extends ProjectMetadata {
  edit: Edit;
  thumbnails: Thumbnails;
}

/** All user data. `profiles` and `cameraSettings` hold at most one record. */
export interface Records {
  projects: Project[];
  posts: Post[];
  mediaItems: MediaItem[];
  profiles: Profile[];
  cameraSettings: CameraSettings[];
}
