/** What the app tells the engine about the encoded parts of a video track. */
import * as z from 'zod/mini';

import { appearanceSchema, effectSelectionSchema } from '@/domain/edit';

import { overlayPlanSchema, segmentTimingSchema, sourceRangeSchema, yuvMatrixSchema } from './plan';

const STANDARD_PRIMARIES: readonly string[] = ['bt709', 'bt470bg', 'smpte170m'];
const YUV_MATRICES: Partial<Record<string, YuvMatrix>> = {
  bt709: 'bt709',
  bt470bg: 'smpte170m',
  smpte170m: 'smpte170m',
};

/** With its software codecs, a worker keeps about two cores busy and takes about 200 MB. */
export const MAX_WORKER_COUNT = 2;
/** Pictures are compared by the means of a grid with this many cells on each side. */
export const GRID_SIZE = 8;
/** Exceeds 16, after which the shortest `frame_num` wraps, and the 8 at which encoders stall. */
export const PATTERN_FRAME_COUNT = 18;
/** A cell that is further from its level, of 255, is nearer to another level of the pattern. */
export const MAX_PATTERN_ERROR = 26;

const yuvSpaceSchema = z.object({ matrix: yuvMatrixSchema, fullRange: z.boolean() });

export const encoderCandidateSchema = z.object({
  codec: z.string(),
  isHardware: z.boolean(),
  /** The stored picture, which players turn clockwise by `rotation`. */
  width: z.int(),
  height: z.int(),
  rotation: z.literal([0, 90, 180, 270]),
  colorSpace: yuvSpaceSchema,
  /** The `avcC` of the copied packets, in base64; null if the track has none. */
  baseDescription: z.nullable(z.string()),
});

/** A candidate that passed its check on this device. */
export const encoderSettingsSchema = z.extend(encoderCandidateSchema, {
  /** The track's `avcC`, in base64: one SPS, and the PPS of the source and of the encoder. */
  description: z.string(),
  /** Whether the YUV planes of a decoded frame can be read, and have the right values. */
  canReadPlanes: z.boolean(),
  maxWorkerCount: z.int(),
});

const spanFrameSchema = z.object({
  /** Output time. */
  timeMs: z.number(),
  /** The timestamp of the source frame, on the file's own clock. */
  sourceTimeMs: z.number(),
  /** For a computed frame: the following source frame, and the position toward it, in (0, 1). */
  interpolation: z.optional(z.object({ nextSourceTimeMs: z.number(), fraction: z.number() })),
});

export const spanJobSchema = z.object({
  encoder: encoderSettingsSchema,
  bitrate: z.number(),
  frameRate: z.number(),
  /** Null leaves the choice to the engine. */
  idrPictureId: z.nullable(z.int()),
  fileId: z.string(),
  /** Null if the browser must convert the source's colours. */
  sourceMatrix: z.nullable(yuvMatrixSchema),
  appearance: appearanceSchema,
  effects: effectSelectionSchema,
  /** Those that a frame of the span shows, lowest first. */
  overlays: z.array(overlayPlanSchema),
  frames: z.array(spanFrameSchema).check(z.minLength(1)),
});

export const spanRequestSchema = z.object({
  job: spanJobSchema,
  outputId: z.int(),
  /** Requests with the same index run on one worker, in order. */
  workerIndex: z.int(),
  /** Contains the job's source frames. Consecutive requests with one range share a decoder. */
  sourceRange: sourceRangeSchema,
  /** Background work leaves the page's canvas, and most of the bridge, to the preview. */
  isBackground: z.boolean(),
});

/** Cached spans with computed frames, which the preview plays while its plan has `planHash`. */
export const smoothSpanListSchema = z.object({
  planHash: z.string(),
  spans: z.array(segmentTimingSchema),
});

export type SmoothSpanList = z.infer<typeof smoothSpanListSchema>;
export type YuvMatrix = z.infer<typeof yuvMatrixSchema>;
export type YuvSpace = z.infer<typeof yuvSpaceSchema>;
export type EncoderCandidate = z.infer<typeof encoderCandidateSchema>;
export type EncoderSettings = z.infer<typeof encoderSettingsSchema>;
export type SpanFrame = z.infer<typeof spanFrameSchema>;
export type SpanJob = z.infer<typeof spanJobSchema>;
export type SpanRequest = z.infer<typeof spanRequestSchema>;

/** Returns null for colours that a matrix alone does not convert, such as a wide gamut. */
export function getYuvSpace({ colorSpace }: VideoDecoderConfig): YuvSpace | null {
  const matrix = YUV_MATRICES[colorSpace?.matrix ?? 'bt709'];
  return matrix && STANDARD_PRIMARIES.includes(colorSpace?.primaries ?? 'bt709')
    ? { matrix, fullRange: colorSpace?.fullRange ?? false }
    : null;
}

/** Returns the full description of `colorSpace`. BT.601 primaries are taken as those of BT.709. */
export function describeColorSpace(colorSpace: YuvSpace): VideoColorSpaceInit {
  return { ...colorSpace, primaries: 'bt709', transfer: 'bt709' };
}

/** Returns the grey level, from 0 to 255, of each grid cell in a frame of the encoder's check. */
export function listPatternLevels(frameIndex: number = PATTERN_FRAME_COUNT - 1): number[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) => {
    // Each cell changes in one frame, so that the last frame depends on all the others.
    const hasChanged = frameIndex >= cellIndex % PATTERN_FRAME_COUNT;
    return 24 + 2 * MAX_PATTERN_ERROR * ((cellIndex + (hasChanged ? 2 : 0)) % 5);
  });
}

export function computeMaxDifference(first: readonly number[], second: readonly number[]): number {
  return Math.max(...first.map((value, index) => Math.abs(value - second[index])));
}
