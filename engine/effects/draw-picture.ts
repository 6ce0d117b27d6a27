import type { VideoSample } from 'mediabunny';

import { getFilterLayers } from '@/domain/color-filters';
import type { EffectSelection } from '@/domain/records';
import type { VideoClip } from '@/render/plan';

import type { CanvasContext } from '../compositor/canvas';

export type PictureEffects = EffectSelection & Pick<VideoClip, 'blur' | 'vignette'>;

/** Fills the canvas with `sample`, fitted on black, and its effects at output time `timeMs`. */
export function drawPicture(
  context: CanvasContext,
  sample: VideoSample,
  effects: PictureEffects,
  timeMs: number,
): void {
  const { width, height } = context.canvas;
  context.save();
  context.fillStyle = '#000000';
  context.fillRect(0, 0, width, height);
  sample.drawWithFit(context, { fit: 'contain' });
  for (const { color, opacity, blendMode } of getFilterLayers(effects.colorFilterId)) {
    context.globalCompositeOperation = blendMode;
    context.globalAlpha = opacity;
    context.fillStyle = color;
    context.fillRect(0, 0, width, height);
  }
  context.restore();
}
