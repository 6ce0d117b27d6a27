import type { Scene } from '@/pipeline/scene';

import { applyBlur, halveResolution } from './blur';
import { applyColorFilter, applyVignette } from './color-grade';
import { applyFit, getCropAnchor } from './fit';
import { drawOccasionFrame } from './frames/draw-occasion-frame';
import { createRect } from './geometry';
import { applyMotion } from './motions';
import type { Painter } from './painter';
import { createSourcePainter, getRotatedSize, type SourcePicture } from './sources';
import { applySplit } from './splits';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';
import { applyStyle } from './styles/apply-style';

export type PictureScene = Pick<Scene, 'timeMs' | 'appearance' | 'effects'>;

function applyPictureEffects(
  paintSource: Painter,
  { timeMs, appearance, effects }: PictureScene,
): Painter {
  let paint = appearance.blur ? applyBlur(paintSource) : paintSource;
  paint = applyColorFilter(paint, effects.colorFilterId);
  if (appearance.vignette) paint = applyVignette(paint);
  if (appearance.blur) paint = halveResolution(paint);
  return applyMotion(paint, effects.motionId, timeMs);
}

/**
 * Fills a 9:16 canvas with `picture` and the effects of `scene`. The fit applies to each tile of a
 * split and to the window of a style, except that `contain` fills those: they get no black bars.
 */
export function drawPicture(
  context: CanvasContext,
  scene: PictureScene,
  picture: SourcePicture,
  cache: ResourceCache,
): void {
  const { appearance, effects } = scene;
  const { fit, rotation } = appearance;
  const area = createRect(context.canvas);
  const sourceSize = getRotatedSize(picture, rotation);
  const paintSource = createSourcePainter(picture, rotation, getCropAnchor(appearance, sourceSize));
  const paintPicture = applyPictureEffects(
    fit === 'blur' ? applyFit(paintSource, sourceSize, 'blur') : paintSource,
    scene,
  );
  let paint = applySplit(paintPicture, effects.splitId, fit === 'cover' ? area : sourceSize);
  paint = applyStyle(paint, effects.styleId, effects.frameId !== null);
  if (fit === 'contain' && paint === paintPicture) paint = applyFit(paint, sourceSize, 'black');
  paint(context, area, cache);
  drawOccasionFrame(context, effects.frameId, cache);
}
