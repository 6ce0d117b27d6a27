import * as z from 'zod/mini';

import { cameraSettingsSchema } from '@/domain/camera-settings';
import { audioMixSchema, effectSelectionSchema, overlaySchema, segmentSchema } from '@/domain/edit';
import { countSchema, idSchema, pathSchema } from '@/domain/field-schemas';
import {
  mediaItemSchema,
  postSchema,
  profileSchema,
  projectMetadataSchema,
} from '@/domain/records';
import { recordingSpeedSchema, speedSchema } from '@/domain/speeds';

/** The stored form of each type, in write order: segments first, and a new type last. */
export const ROW_SCHEMAS = {
  segments: z.object({
    ...segmentSchema.shape,
    projectId: idSchema,
    order: countSchema,
    isPending: z.boolean(),
    speed: z.union([recordingSpeedSchema, speedSchema]),
    effectiveMs: countSchema,
    thumbnailUri: z.nullable(pathSchema),
  }),
  overlays: z.object({ ...overlaySchema.shape, projectId: idSchema, z: z.int() }),
  projects: z.object({
    ...projectMetadataSchema.shape,
    ...effectSelectionSchema.shape,
    ...audioMixSchema.shape,
    totalDurationMs: countSchema,
  }),
  posts: postSchema,
  mediaItems: mediaItemSchema,
  profiles: profileSchema,
  cameraSettings: cameraSettingsSchema,
};

export type RowType = keyof typeof ROW_SCHEMAS;
export type Row<Type extends RowType> = z.infer<(typeof ROW_SCHEMAS)[Type]>;
export type Rows = { [Type in RowType]: Row<Type>[] };

export const ROW_TYPES = Object.keys(ROW_SCHEMAS) as RowType[];

export function mapRowTypes<T>(getValue: (type: RowType) => T): Record<RowType, T> {
  return Object.fromEntries(ROW_TYPES.map((type) => [type, getValue(type)])) as Record<RowType, T>;
}

/** Throws if any of `rows` would be rejected when it is read. */
export function validateRows(rows: Rows): void {
  for (const type of ROW_TYPES) {
    for (const row of rows[type]) {
      const issue = ROW_SCHEMAS[type].safeParse(row).error?.issues[0];
      if (!issue) continue;
      throw new TypeError(`${type}.${issue.path.join('.')} is invalid in ${JSON.stringify(row)}`);
    }
  }
}
