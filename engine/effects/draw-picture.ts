import type { VideoSample } from 'mediabunny';

import type { Appearance, EffectSelection } from '@/domain/edit';

import { applyBlur, halveResolution } from './blur';
import { trimCanvasCache } from './canvas-cache';
import { applyColorFilter, applyVignette } from './color-grade';
import { drawOccasionFrame } from './frames/draw-occasion-frame';
import { createRect, fitRect, type Size } from './geometry';
import { applyMotion } from './motions';
import type { Painter } from './painter';
import { createPixelPainter, createSamplePainter, getDisplaySize } from './sources';
import { applySplit } from './splits';
import type { CanvasContext } from '../compositor/canvas';
import { applyStyle } from './styles/apply-style';

export type PictureEffects = EffectSelection & Pick<Appearance, 'blur' | 'vignette'>;

function createPicturePainter(
  paintSource: Painter,
  effects: PictureEffects,
  timeMs: number,
): Painter {
  let paint = effects.blur ? applyBlur(paintSource) : paintSource;
  paint = applyColorFilter(paint, effects.colorFilterId);
  if (effects.vignette) paint = applyVignette(paint);
  if (effects.blur) paint = halveResolution(paint);
  return applyMotion(paint, effects.motionId, timeMs);
}

function drawLetterboxed(context: CanvasContext, paint: Painter, sourceSize: Size): void {
  const { width, height } = context.canvas;
  const area = fitRect(sourceSize, context.canvas);
  if (area.width < width || area.height < height) {
    context.fillStyle = '#000000';
    context.fillRect(0, 0, width, height);
  }
  paint(context, area);
}

/**
 * Fills a 9:16 canvas with `sample` and its effects at output time `timeMs`. The picture is fitted
 * on black, unless a split or a style crops it to its tiles or window. `pixels` is the upright
 * content of `sample`, if it is already in memory.
 */
export function drawPicture(
  context: CanvasContext,
  sample: VideoSample,
  effects: PictureEffects,
  timeMs: number,
  pixels: ImageData | null = null,
): void {
  const sourceSize = getDisplaySize(sample);
  const paintSource = pixels ? createPixelPainter(pixels) : createSamplePainter(sample);
  const paintPicture = createPicturePainter(paintSource, effects, timeMs);
  const paintLayout = applyStyle(
    applySplit(paintPicture, effects.splitId, sourceSize),
    effects.styleId,
    effects.frameId !== null,
  );
  if (paintLayout === paintPicture) drawLetterboxed(context, paintPicture, sourceSize);
  else paintLayout(context, createRect(context.canvas));
  drawOccasionFrame(context, effects.frameId);
  trimCanvasCache();
}
