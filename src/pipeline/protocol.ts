import type { AudioCodec } from 'mediabunny';
import * as z from 'zod/mini';

import { appearanceSchema, effectSelectionSchema } from '@/domain/edit';

import { soundRangeSchema } from './audio-analysis';
import { audioPlanSchema, overlayPlanSchema, sourceRangeSchema, videoPlanSchema } from './plan';
import { RENDER_ERROR_CODES } from './render-error';
import {
  encoderCandidateSchema,
  encoderSettingsSchema,
  smoothSpanListSchema,
  spanRequestSchema,
} from './spans';

const emptySchema = z.object({});
const fileSchema = z.object({ fileId: z.string() });
/** A field named `base64` travels outside the JSON header, in acknowledged chunks. */
const bytesSchema = z.object({ base64: z.string() });
/** An overlay's unrotated box at scale 1. Both fields are fractions of the output width. */
const overlaySizeSchema = z.object({ width: z.number(), height: z.number() });
/** An edit list entry: between two playback times, a track plays from `trackStartMs` at `rate`. */
const trackRangeSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  trackStartMs: z.number(),
  rate: z.number(),
});
/** A gapless range of audio, in track time. */
const audioRunSchema = z.object({ startMs: z.number(), durationMs: z.number() });
/** The packets of one track around one `range`, which decode to its `runs` end to end. */
const audioPartSchema = z.object({
  format: z.object({
    codec: z.custom<AudioCodec>(),
    codecString: z.string(),
    channelCount: z.int(),
    sampleRate: z.number(),
    descriptionBase64: z.nullable(z.string()),
  }),
  range: trackRangeSchema,
  runs: z.array(audioRunSchema),
  packetCount: z.int(),
});

export const errorSchema = z.object({
  code: z.enum(RENDER_ERROR_CODES),
  message: z.string(),
  file: z.nullable(z.string()),
  timeMs: z.nullable(z.number()),
});

/** Methods that the app calls on the engine. */
export const ENGINE_METHODS = {
  /** Decodes the video or the sound at `startMs`, and fails with the cause if it cannot. */
  checkDecoders: {
    params: z.extend(fileSchema, { trackType: z.enum(['video', 'audio']), startMs: z.number() }),
    result: emptySchema,
  },
  /** Encodes and decodes a short pattern, and returns its MP4. Fails with `encoderFailed`. */
  checkEncoder: {
    params: z.object({
      encoder: encoderCandidateSchema,
      bitrate: z.number(),
      /** What each worker opens meanwhile, for its first span. */
      preloadedRanges: z.array(sourceRangeSchema),
    }),
    result: z.extend(bytesSchema, { settings: encoderSettingsSchema }),
  },
  /** Returns the mean grey level of each grid cell of an image file. */
  measureImage: { params: fileSchema, result: z.object({ levels: z.array(z.number()) }) },
  /** Writes one span of the video track as an MP4, through `writeOutput`. */
  renderSpan: { params: spanRequestSchema, result: emptySchema },
  /** Writes an audio-only MP4 through `writeOutput`. */
  renderAudio: {
    params: z.object({ plan: audioPlanSchema, outputId: z.int() }),
    result: emptySchema,
  },
  /** Replaces the previewed plan, and keeps the playing state. `timeMs` moves the position. */
  loadPreview: {
    params: z.object({
      video: videoPlanSchema,
      audio: audioPlanSchema,
      timeMs: z.optional(z.number()),
    }),
    result: emptySchema,
  },
  /** Resolves once the frame at `timeMs`, or that of a later seek, is drawn. */
  seekPreview: { params: z.object({ timeMs: z.number() }), result: emptySchema },
  loadSmoothSpans: { params: smoothSpanListSchema, result: emptySchema },
  setPreviewPlaying: { params: z.object({ isPlaying: z.boolean() }), result: emptySchema },
  /** Replaces the decoders and the audio output, which the background invalidates, and draws again. */
  resetPreview: { params: emptySchema, result: emptySchema },
  /** Returns a small JPEG of the previewed frame, or the nearest bright one, with `effects` only. */
  renderEffectThumbnail: {
    params: z.object({ effects: effectSelectionSchema }),
    result: bytesSchema,
  },
  /** Returns one byte per `LEVEL_INTERVAL_MS` of the plan's voice. */
  measureAudioLevels: { params: z.object({ plan: audioPlanSchema }), result: bytesSchema },
  findSoundRanges: {
    params: z.object({ plan: audioPlanSchema }),
    result: z.object({ ranges: z.array(soundRangeSchema) }),
  },
  /** Returns a small JPEG of a scene whose source picture is the image file `fileId`. */
  renderCover: {
    params: z.extend(fileSchema, {
      timeMs: z.number(),
      appearance: appearanceSchema,
      effects: effectSelectionSchema,
      overlays: z.array(overlayPlanSchema),
    }),
    result: bytesSchema,
  },
  /** Returns one size per entry of `overlays`. */
  measureOverlays: {
    params: z.object({ overlays: z.array(overlayPlanSchema) }),
    result: z.object({ sizes: z.array(overlaySizeSchema) }),
  },
  /** Returns a PNG of the overlay's unrotated box at `timeMs`, also outside its time range. */
  renderOverlayBitmap: {
    params: z.object({ overlay: overlayPlanSchema, timeMs: z.number() }),
    result: z.extend(overlaySizeSchema, bytesSchema.shape),
  },
};

/** Methods that the engine calls on the app. */
export const APP_METHODS = {
  /** The handshake. The app sends no request before it. */
  reportReady: { params: z.object({ isSupported: z.boolean() }), result: emptySchema },
  reportPlayback: {
    params: z.object({ timeMs: z.number(), isPlaying: z.boolean() }),
    result: emptySchema,
  },
  /** Sent during long work that has no other message, so that the app's timeout starts again. */
  reportActivity: { params: emptySchema, result: emptySchema },
  reportPreviewError: { params: errorSchema, result: emptySchema },
  /** With `directUrl`, the engine may read the file without the bridge. */
  getFileSize: {
    params: fileSchema,
    result: z.object({ byteCount: z.int(), directUrl: z.optional(z.string()) }),
  },
  readFile: { params: z.extend(fileSchema, { start: z.int(), end: z.int() }), result: bytesSchema },
  readAssetFile: {
    params: z.object({ type: z.enum(['font', 'gif']), id: z.string() }),
    result: bytesSchema,
  },
  readAssetSvg: {
    params: z.object({ type: z.enum(['sticker', 'emoji']), id: z.string() }),
    result: z.object({ svg: z.string() }),
  },
  /** Returns the `parts` that play between two playback times, and their serialized packets. */
  extractAudio: {
    params: z.extend(fileSchema, { startMs: z.number(), endMs: z.number() }),
    result: z.extend(bytesSchema, { parts: z.array(audioPartSchema) }),
  },
  writeOutput: {
    params: z.extend(bytesSchema, { outputId: z.int(), position: z.int() }),
    result: emptySchema,
  },
};

export type TrackRange = z.infer<typeof trackRangeSchema>;
export type AudioPart = z.infer<typeof audioPartSchema>;
export type AudioRun = z.infer<typeof audioRunSchema>;
export type OverlaySize = z.infer<typeof overlaySizeSchema>;
export type EngineMethods = typeof ENGINE_METHODS;
export type AppMethods = typeof APP_METHODS;
