import path from 'node:path';

import * as z from 'zod/mini';

import {
  audioMixSchema,
  type Edit,
  effectSelectionSchema,
  overlaySchema,
  type Segment,
} from '@/domain/edit';
import {
  MAX_OVERLAY_COUNT,
  MAX_PROJECT_DURATION_MS,
  MIN_SEGMENT_DURATION_MS,
} from '@/domain/limits';
import { clampOverlays } from '@/domain/overlay-mapping';
import { createOverlay, createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { resolveSpeed } from '@/domain/speeds';
import { fitSegment, getEffectiveMs, sumEffectiveMs } from '@/domain/timeline';
import { requireGifsWithinLimit } from '@/render/gif-limits';
import { inspectImportedMusic, inspectImportedVideo } from '@/render/inspect-import';
import type { Services } from '@/services/services';
import { ROW_SCHEMAS } from '@/store/row-schemas';

import { checkOverlay, requireAsset } from './check-overlay';

z.config(z.locales.en());

const inputSchema = z.strictObject({
  maxByteCount: z.optional(z.int().check(z.positive())),
  project: z.optional(z.strictObject(z.partial(ROW_SCHEMAS.projects).shape)),
  segments: z
    .array(z.strictObject({ ...z.partial(ROW_SCHEMAS.segments).shape, fileUri: z.string() }))
    .check(z.minLength(1)),
  overlays: z.optional(
    z
      .array(
        z.strictObject({
          ...z.partial(ROW_SCHEMAS.overlays).shape,
          kind: overlaySchema.shape.kind,
        }),
      )
      .check(z.maxLength(MAX_OVERLAY_COUNT)),
  ),
});

/** A project as JSON. Omitted fields take the app's defaults. */
export type RenderInput = z.infer<typeof inputSchema>;

export function parseRenderInput(json: unknown): RenderInput {
  const result = inputSchema.safeParse(json);
  if (!result.success) throw new TypeError(z.prettifyError(result.error));
  return result.data;
}

/** Builds an edit under the Import rules. Paths are relative to `baseDirectory`. */
export async function loadEdit(
  { fileStorage, engineClient }: Pick<Services, 'fileStorage' | 'engineClient'>,
  input: RenderInput,
  baseDirectory: string,
  onNotice?: (message: string) => void,
): Promise<Edit> {
  const effects = effectSelectionSchema.parse({ ...EMPTY_EDIT.effects, ...input.project });
  const audio = audioMixSchema.parse({ ...EMPTY_EDIT.audio, ...input.project });
  requireAsset('colorFilterId', 'filter', effects.colorFilterId);
  requireAsset('frameId', 'frame', effects.frameId);
  requireAsset('styleId', 'style', effects.styleId);
  requireAsset('motionId', 'motion', effects.motionId);

  const segments: Segment[] = [];
  for (const [index, fields] of input.segments.entries()) {
    const fileUri = path.resolve(baseDirectory, fields.fileUri);
    const { durationMs, truncationError, audioError } = await inspectImportedVideo(
      fileStorage,
      engineClient,
      fileUri,
    );
    if (truncationError) throw truncationError;
    if (audioError && !fields.isAudioOmitted && fields.volume !== 0) throw audioError;
    const trimEndMs = Math.min(fields.trimEndMs ?? durationMs, durationMs);
    if (fields.trimStartMs !== undefined && fields.trimStartMs >= trimEndMs) {
      throw new RangeError(
        `segments[${index}].trimStartMs (${fields.trimStartMs}) must be less than trimEndMs (${trimEndMs})`,
      );
    }
    if (fields.trimEndMs !== undefined && fields.trimEndMs > trimEndMs) {
      onNotice?.(`segments[${index}].trimEndMs (${fields.trimEndMs}) clamped to ${trimEndMs}`);
    }
    const requested = createSegment({
      ...fields,
      id: `segment-${index}`,
      fileUri,
      sourceDurationMs: durationMs,
      trimEndMs,
      speed: resolveSpeed(fields.speed ?? 'medium'),
    });
    const { outcome, segment } = fitSegment(requested, sumEffectiveMs(segments));
    if (outcome === 'tooShort') {
      throw new RangeError(
        `${fields.fileUri}: effectiveMs (${getEffectiveMs(requested)}) must be at least ${MIN_SEGMENT_DURATION_MS}`,
      );
    }
    if (outcome !== 'fitted') {
      const action = segment ? `clamped to trimEndMs ${segment.trimEndMs}` : 'omitted';
      onNotice?.(`${fields.fileUri}: ${action} by the ${MAX_PROJECT_DURATION_MS} ms limit`);
    }
    if (segment) segments.push(segment);
  }

  const musicUri = audio.musicUri && path.resolve(baseDirectory, audio.musicUri);
  if (musicUri && audio.musicVolume > 0)
    await inspectImportedMusic(fileStorage, engineClient, musicUri);

  const totalDurationMs = sumEffectiveMs(segments);
  const overlays = (input.overlays ?? []).map((fields, index) =>
    createOverlay({
      id: `overlay-${index}`,
      endMs: totalDurationMs,
      ...fields,
      fileUri: fields.fileUri ? path.resolve(baseDirectory, fields.fileUri) : null,
    }),
  );
  for (const [index, overlay] of overlays.entries()) {
    checkOverlay(overlay, index, totalDurationMs);
    if (overlay.endMs > totalDurationMs) {
      onNotice?.(`overlays[${index}].endMs (${overlay.endMs}) clamped to ${totalDurationMs}`);
    }
  }
  await requireGifsWithinLimit(fileStorage, overlays);
  const drawingOrder = (input.overlays ?? [])
    .map((fields, index) => ({ index, z: fields.z ?? index }))
    .sort((first, second) => first.z - second.z);
  return {
    ...EMPTY_EDIT,
    segments,
    overlays: clampOverlays(
      drawingOrder.map(({ index }) => overlays[index]),
      totalDurationMs,
    ),
    effects,
    audio: { ...audio, musicUri },
  };
}
