import * as z from 'zod/mini';

import {
  type Appearance,
  appearanceSchema,
  effectSelectionSchema,
  overlaySchema,
} from '@/domain/edit';
import { DEFAULT_APPEARANCE } from '@/domain/record-factories';

export const OUTPUT_FRAME_RATE = 30;
export const AAC_FRAME_SAMPLE_COUNT = 1024;
export const FULL_HD_SIZE = { width: 1080, height: 1920 } as const;
export const HD_SIZE = { width: 720, height: 1280 } as const;
/** Absorbs the rounding of trim points and container timestamps to whole milliseconds. */
export const TIMESTAMP_TOLERANCE_MS = 1;

/**
 * Source times are packet timestamps for video, and playback times, after the file's edit list, for
 * audio.
 */
export const sourceRangeSchema = z.object({
  fileId: z.string(),
  sourceStartMs: z.number(),
  sourceEndMs: z.number(),
  speedFactor: z.number(),
});

/** Output times are after trim and speed. */
export const segmentTimingSchema = z.extend(sourceRangeSchema, {
  outputStartMs: z.number(),
  outputEndMs: z.number(),
});

/** BT.709 or BT.601. */
export const yuvMatrixSchema = z.enum(['bt709', 'smpte170m']);

const videoSegmentSchema = z.extend(segmentTimingSchema, {
  /** Null if only the browser can convert the source's frames to RGB. */
  sourceMatrix: z.nullable(yuvMatrixSchema),
  interpolation: z.boolean(),
  appearance: appearanceSchema,
});

/** `gain` is linear amplitude from 0 to 1, here and in the audio plan. */
const audioSegmentSchema = z.extend(segmentTimingSchema, { gain: z.number() });

export const overlayPlanSchema = z.extend(
  z.omit(overlaySchema, { fileUri: true, fileName: true }),
  {
    fileId: z.nullable(z.string()),
  },
);

export const videoPlanSchema = z.object({
  width: z.int(),
  height: z.int(),
  durationMs: z.number(),
  segments: z.array(videoSegmentSchema).check(z.minLength(1)),
  effects: effectSelectionSchema,
  /** In drawing order, lowest first. */
  overlays: z.array(overlayPlanSchema),
});

export const audioPlanSchema = z.object({
  durationMs: z.number(),
  /** Only the segments that are audible. */
  segments: z.array(audioSegmentSchema),
  voiceGain: z.number(),
  music: z.nullable(
    z.object({ fileId: z.string(), offsetMs: z.number(), gain: z.number(), fadesOut: z.boolean() }),
  ),
});

export type SourceRange = z.infer<typeof sourceRangeSchema>;
export type SegmentTiming = z.infer<typeof segmentTimingSchema>;
export type VideoSegment = z.infer<typeof videoSegmentSchema>;
export type AudioSegment = z.infer<typeof audioSegmentSchema>;
export type OverlayPlan = z.infer<typeof overlayPlanSchema>;
export type VideoPlan = z.infer<typeof videoPlanSchema>;
export type AudioPlan = z.infer<typeof audioPlanSchema>;

/** Maps the opaque ids that the engine sees to paths in app storage. */
export type FileTable = Record<string, string>;

export interface RenderPlan {
  video: VideoPlan;
  audio: AudioPlan;
  files: FileTable;
}

export function isDefaultAppearance(appearance: Appearance): boolean {
  const fields = Object.keys(DEFAULT_APPEARANCE) as (keyof Appearance)[];
  return fields.every((field) => appearance[field] === DEFAULT_APPEARANCE[field]);
}

export function exceedsFullHd(width: number, height: number): boolean {
  return width * height > FULL_HD_SIZE.width * FULL_HD_SIZE.height;
}
