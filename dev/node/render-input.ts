import path from 'node:path';

import * as z from 'zod/mini';

import { normalizeComposition } from '@/domain/composition';
import {
  MAX_OVERLAY_COUNT,
  MAX_PROJECT_DURATION_MS,
  MIN_SEGMENT_DURATION_MS,
} from '@/domain/limits';
import { createOverlay, createProject, createSegment } from '@/domain/record-factories';
import {
  type Composition,
  overlaySchema,
  projectSchema,
  type Segment,
  segmentSchema,
} from '@/domain/records';
import { fitSegment, sumEffectiveMs } from '@/domain/timeline';
import { inspectImportedVideo } from '@/render/inspect-import';
import type { Services } from '@/services/services';

import { checkOverlay, requireAsset } from './check-overlay';

z.config(z.locales.en());

const PROJECT_ID = 'command-line';

const inputSchema = z.strictObject({
  project: z.optional(z.strictObject(z.partial(projectSchema).shape)),
  segments: z
    .array(z.strictObject({ ...z.partial(segmentSchema).shape, fileUri: z.string() }))
    .check(z.minLength(1)),
  overlays: z.optional(
    z
      .array(z.strictObject({ ...z.partial(overlaySchema).shape, kind: overlaySchema.shape.kind }))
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

/** Builds a composition under the Import rules. Paths are relative to `baseDirectory`. */
export async function loadComposition(
  { fileStorage, engineClient }: Pick<Services, 'fileStorage' | 'engineClient'>,
  input: RenderInput,
  baseDirectory: string,
  onNotice?: (message: string) => void,
): Promise<Composition> {
  const project = createProject({ ...input.project, id: PROJECT_ID });
  requireAsset('colorFilterId', 'filter', project.colorFilterId);
  requireAsset('frameId', 'frame', project.frameId);
  requireAsset('styleId', 'style', project.styleId);
  requireAsset('motionId', 'motion', project.motionId);

  const segments: Segment[] = [];
  for (const [index, fields] of input.segments.entries()) {
    const fileUri = path.resolve(baseDirectory, fields.fileUri);
    const { durationMs } = await inspectImportedVideo(fileStorage, engineClient, fileUri);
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
      projectId: PROJECT_ID,
      fileUri,
      sourceDurationMs: durationMs,
      trimEndMs,
    });
    const { outcome, segment } = fitSegment(requested, sumEffectiveMs(segments));
    if (outcome === 'tooShort') {
      throw new RangeError(
        `${fields.fileUri}: effectiveMs (${requested.effectiveMs}) must be at least ${MIN_SEGMENT_DURATION_MS}`,
      );
    }
    if (outcome !== 'fitted') {
      const action = segment ? `clamped to trimEndMs ${segment.trimEndMs}` : 'omitted';
      onNotice?.(`${fields.fileUri}: ${action} by the ${MAX_PROJECT_DURATION_MS} ms limit`);
    }
    if (segment) segments.push(segment);
  }

  const totalDurationMs = sumEffectiveMs(segments);
  const overlays = (input.overlays ?? []).map((fields, index) =>
    createOverlay({
      id: `overlay-${index}`,
      projectId: PROJECT_ID,
      endMs: totalDurationMs,
      z: index,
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
  const musicUri = project.musicUri && path.resolve(baseDirectory, project.musicUri);
  return normalizeComposition({ ...project, musicUri, segments, overlays });
}
