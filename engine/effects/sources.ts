import type { VideoSample } from 'mediabunny';

import { createRect, fitRect, type Rect, scaleSize, type Size } from './geometry';
import { drawInArea, drawRegion, type Painter, paintOffscreen } from './painter';
import type { CanvasContext } from '../compositor/canvas';

/** Each output pixel then averages 64 source pixels; more makes no visible difference. */
const MAX_HALVING_COUNT = 2;

/** Returns a painter that crops the source to the aspect ratio of the area and scales it. */
function createCropPainter(
  sourceSize: Size,
  drawCrop: (context: CanvasContext, crop: Rect, area: Rect) => void,
): Painter {
  // Bilinear filtering aliases below half size, so a larger reduction is made in steps.
  function drawReduced(context: CanvasContext, crop: Rect, area: Rect, halvingCount: number): void {
    if (halvingCount === MAX_HALVING_COUNT || crop.width <= 2 * area.width) {
      drawCrop(context, crop, area);
      return;
    }
    const doubled = paintOffscreen('reduction', scaleSize(area, 2), (scratch, scratchArea) =>
      drawReduced(scratch, crop, scratchArea, halvingCount + 1),
    );
    drawRegion(context, doubled, createRect(doubled), area);
  }
  return (context, area) => drawReduced(context, fitRect(area, sourceSize), area, 0);
}

export function getDisplaySize(sample: VideoSample): Size {
  return { width: sample.displayWidth, height: sample.displayHeight };
}

function drawSampleRegion(
  context: CanvasContext,
  sample: VideoSample,
  crop: Rect,
  area: Rect,
): void {
  const scaleX = area.width / crop.width;
  const scaleY = area.height / crop.height;
  // WebKit ignores the source rectangle when it draws a VideoFrame, so the crop is a segment.
  drawInArea(context, area, () => {
    if (sample.hasAlpha !== false) {
      context.fillStyle = '#000000';
      context.fillRect(0, 0, area.width, area.height);
    }
    // Phones record rotated frames. At 1:1, filtering them costs time and changes no pixel.
    context.imageSmoothingEnabled =
      scaleX !== 1 ||
      sample.squarePixelWidth !== sample.visibleRect.width ||
      sample.squarePixelHeight !== sample.visibleRect.height;
    context.scale(scaleX, scaleY);
    sample.draw(context, -crop.x, -crop.y);
  });
}

/** The painter converts the video frame once per call. */
export function createSamplePainter(sample: VideoSample): Painter {
  return createCropPainter(getDisplaySize(sample), (context, crop, area) =>
    drawSampleRegion(context, sample, crop, area),
  );
}

export function createPixelPainter(pixels: ImageData): Painter {
  const putPixels: Painter = (context, { x, y }) => context.putImageData(pixels, x, y);
  return (context, area) => {
    if (area.width === pixels.width && area.height === pixels.height) putPixels(context, area);
    else createCanvasPainter(paintOffscreen('source', pixels, putPixels))(context, area);
  };
}

export function createCanvasPainter(canvas: CanvasContext['canvas']): Painter {
  return createCropPainter(canvas, (context, crop, area) =>
    drawRegion(context, canvas, crop, area),
  );
}
