import type { Appearance } from '@/domain/edit';
import { FULL_HD_SIZE } from '@/pipeline/plan';

import { applyBlur, halveResolution } from './blur';
import { CENTER, fitRect, type Point, type Size } from './geometry';
import { type Painter, paintOffscreen } from './painter';
import { createCanvasPainter } from './sources';
import type { CanvasContext } from '../compositor/canvas';

/** `cropPosition` moves the crop only along the axis on which the source overflows the output. */
export function getCropAnchor({ fit, cropPosition }: Appearance, { width, height }: Size): Point {
  const overflow = width * FULL_HD_SIZE.height - height * FULL_HD_SIZE.width;
  if (fit !== 'cover' || overflow === 0) return CENTER;
  return overflow > 0 ? { ...CENTER, x: cropPosition } : { ...CENTER, y: cropPosition };
}

/** Fills the area with an enlarged, blurred copy of `picture`. */
export function createBackdropPainter(picture: CanvasContext['canvas']): Painter {
  return halveResolution(applyBlur(createCanvasPainter(picture)));
}

/** Returns a painter of the whole source, centred on `background`. */
export function applyFit(paint: Painter, sourceSize: Size, background: 'black' | 'blur'): Painter {
  return (context, area, cache) => {
    const { x, y, ...size } = fitRect(sourceSize, area);
    if (size.width === area.width && size.height === area.height) {
      paint(context, area, cache);
    } else if (background === 'black') {
      context.fillStyle = '#000000';
      context.fillRect(area.x, area.y, area.width, area.height);
      paint(context, { ...size, x: area.x + x, y: area.y + y }, cache);
    } else {
      const picture = paintOffscreen(cache, 'fit', size, paint);
      createBackdropPainter(picture)(context, area, cache);
      context.drawImage(picture, area.x + x, area.y + y);
    }
  };
}
