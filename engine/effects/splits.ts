import type { EffectSelection } from '@/domain/edit';

import { createBackdropPainter } from './fit';
import { centerRect, createRect, scaleSize, type Size } from './geometry';
import { drawRegion, type Painter, paintOffscreen } from './painter';

type SplitId = EffectSelection['splitId'];
type Split = (paint: Painter, sourceSize: Size) => Painter;

/** As a fraction of the height; the band is square in a 9:16 output. */
const MAX_SHARP_BAND_HEIGHT = 9 / 16;

function createGridSplit(columnCount: number, rowCount: number): Split {
  return (paint) => (context, area, cache) => {
    const width = Math.ceil(area.width / columnCount);
    const height = Math.ceil(area.height / rowCount);
    const tile = paintOffscreen(cache, 'tile', { width, height }, paint);
    for (let y = 0; y < area.height; y += height) {
      for (let x = 0; x < area.width; x += width) {
        const crop = createRect({
          width: Math.min(width, area.width - x),
          height: Math.min(height, area.height - y),
        });
        drawRegion(context, tile, crop, { ...crop, x: area.x + x, y: area.y + y });
      }
    }
  };
}

/** A landscape source stays whole, and an enlarged copy of it fills the bands. */
function applyBlurredBands(paint: Painter, sourceSize: Size): Painter {
  return (context, area, cache) => {
    const { width } = area;
    const height = Math.min(area.height, scaleSize(sourceSize, width / sourceSize.width).height);
    const picture = paintOffscreen(cache, 'tile', { width, height }, paint);
    createBackdropPainter(picture)(context, area, cache);
    const band = {
      width,
      height: Math.min(height, Math.round(area.height * MAX_SHARP_BAND_HEIGHT)),
    };
    drawRegion(context, picture, centerRect(band, createRect(picture)), centerRect(band, area));
  };
}

const SPLITS: Record<SplitId, Split> = {
  none: (paint) => paint,
  blur: applyBlurredBands,
  two: createGridSplit(1, 2),
  three: createGridSplit(1, 3),
  four: createGridSplit(2, 2),
  six: createGridSplit(2, 3),
  nine: createGridSplit(3, 3),
};

export function applySplit(paint: Painter, splitId: SplitId, sourceSize: Size): Painter {
  return SPLITS[splitId](paint, sourceSize);
}
