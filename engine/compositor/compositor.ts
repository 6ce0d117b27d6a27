import type { VideoSample } from 'mediabunny';

import type { VideoPlan } from '@/pipeline/plan';

import type { CanvasContext } from './canvas';
import { drawPicture } from '../effects/draw-picture';
import { createOverlayLayer } from '../overlays/overlay-layer';

/** Draws the Editor preview and the export, at any 9:16 canvas size. */
export interface Compositor {
  /** A pure function of the plan, the segment's decoded `sample` and the output time. */
  drawFrame(
    context: CanvasContext,
    sample: VideoSample,
    segmentIndex: number,
    timeMs: number,
    pixels?: ImageData | null,
  ): void;
}

/** Resolves once every resource that `plan` needs is loaded. */
export async function createCompositor({
  segments,
  effects,
  overlays,
}: VideoPlan): Promise<Compositor> {
  const drawOverlays = await createOverlayLayer(overlays);
  return {
    drawFrame(context, sample, segmentIndex, timeMs, pixels) {
      const { blur, vignette } = segments[segmentIndex];
      drawPicture(context, sample, { ...effects, blur, vignette }, timeMs, pixels);
      drawOverlays(context, timeMs);
    },
  };
}
