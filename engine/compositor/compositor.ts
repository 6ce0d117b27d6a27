import type { VideoSample } from 'mediabunny';

import type { VideoPlan } from '@/pipeline/plan';
import type { Scene } from '@/pipeline/scene';

import type { CanvasContext } from './canvas';
import { drawPicture } from '../effects/draw-picture';
import { createOverlayLayer } from '../overlays/overlay-layer';

/** Draws the Editor preview and the export, at any 9:16 canvas size. */
export interface Compositor {
  /** `sample` is the scene's decoded source frame, and `pixels` its content if that is in memory. */
  drawScene(
    context: CanvasContext,
    scene: Scene,
    sample: VideoSample,
    pixels?: ImageData | null,
  ): void;
}

/** Resolves once every resource that the scenes of the plan need is loaded. */
export async function createCompositor({ overlays }: VideoPlan): Promise<Compositor> {
  const drawOverlays = await createOverlayLayer(overlays);
  return {
    drawScene(context, scene, sample, pixels) {
      drawPicture(context, sample, { ...scene.effects, ...scene.appearance }, scene.timeMs, pixels);
      drawOverlays(context, scene);
    },
  };
}
