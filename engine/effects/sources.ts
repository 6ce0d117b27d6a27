import type { VideoSample } from 'mediabunny';

import { FULL_HD_SIZE } from '@/render/plan';

import type { CanvasContext } from '../compositor/canvas';
import { createRect, fitRect, type Rect, scaleSize, type Size } from './geometry';
import { drawInArea, drawRegion, type Painter, paintOffscreen } from './painter';

/** Each output pixel then averages 64 source pixels; more makes no visible difference. */
const MAX_HALVING_COUNT = 2;
const MAX_COPIED_PIXEL_COUNT = FULL_HD_SIZE.width * FULL_HD_SIZE.height;
const STRIP_ROW_COUNT = 270;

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
  // WebKit ignores the source rectangle when it draws a VideoFrame, so the crop is a clip.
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

/**
 * Draws a whole frame that is rotated by 90 or 270 degrees, at 1:1. The rotation reads the frame
 * by columns, which a software rasteriser does faster in strips that fit the CPU cache.
 */
function drawQuarterTurn(context: CanvasContext, sample: VideoSample, area: Rect): void {
  const copy = paintOffscreen('source', { width: area.height, height: area.width }, (scratch) =>
    sample.drawWithFit(scratch, { fit: 'fill', rotation: 0, flip: false }),
  );
  context.save();
  context.imageSmoothingEnabled = false;
  context.translate(area.x + area.width / 2, area.y + area.height / 2);
  if (sample.flip) context.scale(-1, 1);
  const sine = sample.rotation === 90 ? 1 : -1;
  context.transform(0, sine, -sine, 0, 0, 0);
  context.translate(-copy.width / 2, -copy.height / 2);
  for (let y = 0; y < copy.height; y += STRIP_ROW_COUNT) {
    const strip = { x: 0, y, width: copy.width, height: STRIP_ROW_COUNT };
    drawInArea(context, strip, () => context.drawImage(copy, 0, -y));
  }
  context.restore();
}

/** The painter converts the video frame once per call. */
export function createSamplePainter(sample: VideoSample): Painter {
  const { width, height } = getDisplaySize(sample);
  const canCopy = width * height <= MAX_COPIED_PIXEL_COUNT && sample.hasAlpha === false;
  return createCropPainter({ width, height }, (context, crop, area) => {
    if (canCopy && sample.rotation % 180 !== 0 && area.width === width && area.height === height) {
      drawQuarterTurn(context, sample, area);
    } else if (canCopy && sample.rotation === 0 && crop.width >= 2 * area.width) {
      // Chromium copies a frame and halves the copy in less time than it halves the frame.
      const copy = paintOffscreen('source', crop, (scratch, scratchArea) =>
        drawSampleRegion(scratch, sample, crop, scratchArea),
      );
      drawRegion(context, copy, createRect(copy), area);
    } else {
      drawSampleRegion(context, sample, crop, area);
    }
  });
}

export function createCanvasPainter(canvas: CanvasContext['canvas']): Painter {
  return createCropPainter(canvas, (context, crop, area) =>
    drawRegion(context, canvas, crop, area),
  );
}
