import { ART_WIDTH, convertToPixels, drawWithTransform, getArtLayer } from '../art/primitives';
import { type Painter, paintOffscreen } from '../painter';
import { BOTTLE_STYLE } from './bottle';
import type { PictureStyle } from './picture-style';
import { POLAROID_STYLE } from './polaroid';
import { POSTCARD_STYLE } from './postcard';

const STYLES = new Map<string | null, PictureStyle>([
  ['postcard', POSTCARD_STYLE],
  ['bottle', BOTTLE_STYLE],
  ['polaroid', POLAROID_STYLE],
]);

/**
 * Returns a painter of the whole canvas that shows `paint` in the style's window. With `hasFrame`
 * the footer is omitted, because the frame's caption would overlap it.
 */
export function applyStyle(paint: Painter, styleId: string | null, hasFrame: boolean): Painter {
  const style = STYLES.get(styleId);
  if (!style) return paint;
  return (context, _canvasArea, cache) => {
    const { window, degrees, drawArt, drawFooter } = style;
    const area = convertToPixels(context, window);
    if (degrees === 0) {
      paint(context, area, cache);
    } else {
      const scale = context.canvas.width / ART_WIDTH;
      const picture = paintOffscreen(cache, 'window', area, paint);
      // The anti-aliased edge of the window would otherwise show the previous frame.
      context.fillStyle = '#000000';
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      drawWithTransform(context, [window.x * scale, window.y * scale, 1, degrees], () =>
        context.drawImage(picture, 0, 0),
      );
    }
    const layer = getArtLayer(
      cache,
      context.canvas,
      `style ${styleId} ${hasFrame}`,
      (layerContext) => {
        drawArt(layerContext);
        if (!hasFrame) drawFooter?.(layerContext);
      },
    );
    context.drawImage(layer, 0, 0);
  };
}
