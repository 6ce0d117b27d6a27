import type { VideoSample } from 'mediabunny';

import type { VideoPlan } from '@/render/plan';

import { drawPicture } from '../effects/draw-picture';
import { createOverlayLayer } from '../overlays/overlay-layer';
import type { CanvasContext } from './canvas';

/** Draws the Editor preview and the export, at any 9:16 canvas size. */
export interface Compositor {
  /** A pure function of the plan, the clip's decoded `sample` and the output time. */
  drawFrame(
    context: CanvasContext,
    sample: VideoSample,
    clipIndex: number,
    timeMs: number,
    pixels?: ImageData | null,
  ): void;
}

/** Resolves once every resource that `plan` needs is loaded. */
export async function createCompositor({
  clips,
  effects,
  overlays,
}: VideoPlan): Promise<Compositor> {
  const drawOverlays = await createOverlayLayer(overlays);
  return {
    drawFrame(context, sample, clipIndex, timeMs, pixels) {
      const { blur, vignette } = clips[clipIndex];
      drawPicture(context, sample, { ...effects, blur, vignette }, timeMs, pixels);
      drawOverlays(context, timeMs);
    },
  };
}
