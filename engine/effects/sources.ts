import type { VideoSample } from 'mediabunny';

import type { Appearance } from '@/domain/edit';

import {
  CENTER,
  createRect,
  fitRect,
  FULL_TURN,
  type Point,
  type Rect,
  rotateSize,
  scaleSize,
  type Size,
} from './geometry';
import { drawInArea, drawRegion, type Painter, paintOffscreen } from './painter';
import type { CanvasContext } from '../compositor/canvas';

/** A decoded frame. `ImageData` is opaque, and has the file's own rotation applied. */
type SourceImage = VideoSample | ImageData;

/** A frame that is converted to a `SourceImage` only once its drawn size is known. */
export interface PixelSource extends Size {
  /** Returns the whole picture, which is valid until the next call. It can be reduced to `minScale`. */
  readPixels(minScale: number): ImageData;
}

export type SourcePicture = SourceImage | PixelSource;

type Rotation = Appearance['rotation'];

/** Each output pixel then averages 64 source pixels; more makes no visible difference. */
const MAX_HALVING_COUNT = 2;

/** Returns a painter that crops the source at `anchor` to the area's aspect ratio and scales it. */
function createCropPainter(
  sourceSize: Size,
  anchor: Point,
  createRegionPainter: (crop: Rect) => Painter,
): Painter {
  // Bilinear filtering aliases below half size, so a larger reduction is made in steps.
  const createReducingPainter =
    (crop: Rect, halvingCount: number): Painter =>
    (context, area, cache) => {
      if (halvingCount === MAX_HALVING_COUNT || crop.width <= 2 * area.width) {
        createRegionPainter(crop)(context, area, cache);
        return;
      }
      const paintDoubled = createReducingPainter(crop, halvingCount + 1);
      const doubled = paintOffscreen(cache, 'reduction', scaleSize(area, 2), paintDoubled);
      drawRegion(context, doubled, createRect(doubled), area);
    };
  return (context, area, cache) =>
    createReducingPainter(fitRect(area, sourceSize, anchor), 0)(context, area, cache);
}

export function getRotatedSize(picture: SourcePicture, rotation: Rotation): Size {
  const size =
    'displayWidth' in picture
      ? { width: picture.displayWidth, height: picture.displayHeight }
      : picture;
  return rotateSize(size, rotation);
}

function hasSquarePixels(picture: SourceImage): boolean {
  return (
    picture instanceof ImageData ||
    (picture.squarePixelWidth === picture.visibleRect.width &&
      picture.squarePixelHeight === picture.visibleRect.height)
  );
}

function createPixelPainter(pixels: ImageData): Painter {
  return (context, { x, y }) => context.putImageData(pixels, x, y);
}

/** `crop` is a rectangle of the picture after `rotation`. */
function createRotatedPainter(picture: SourceImage, rotation: Rotation, crop: Rect): Painter {
  const size = getRotatedSize(picture, 0);
  const rotatedSize = getRotatedSize(picture, rotation);
  const [left, top] = [-size.width / 2, -size.height / 2];
  // WebKit ignores the source rectangle when it draws a VideoFrame, so a clip path crops it.
  return (context, area, cache) =>
    drawInArea(context, area, () => {
      if (!(picture instanceof ImageData) && picture.hasAlpha !== false) {
        context.fillStyle = '#000000';
        context.fillRect(0, 0, area.width, area.height);
      }
      // At 1:1, filtering a rotated frame costs time and changes no pixel.
      context.imageSmoothingEnabled = area.width !== crop.width || !hasSquarePixels(picture);
      context.scale(area.width / crop.width, area.height / crop.height);
      context.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y);
      context.rotate((rotation * FULL_TURN) / 360);
      if (picture instanceof ImageData) {
        const canvas = paintOffscreen(cache, 'source', size, createPixelPainter(picture));
        context.drawImage(canvas, left, top);
      } else {
        picture.draw(context, left, top);
      }
    });
}

function createImagePainter(picture: SourceImage, rotation: Rotation, anchor: Point): Painter {
  const size = getRotatedSize(picture, rotation);
  const paintCrop = createCropPainter(size, anchor, (crop) =>
    createRotatedPainter(picture, rotation, crop),
  );
  return (context, area, cache) => {
    const isIdentity = rotation === 0 && area.width === size.width && area.height === size.height;
    const paint =
      isIdentity && picture instanceof ImageData ? createPixelPainter(picture) : paintCrop;
    paint(context, area, cache);
  };
}

export function createCanvasPainter(canvas: CanvasContext['canvas']): Painter {
  return createCropPainter(
    canvas,
    CENTER,
    (crop) => (context, area) => drawRegion(context, canvas, crop, area),
  );
}

/** Fills the area with the part at `anchor` of the rotated `picture`, which each call converts. */
export function createSourcePainter(
  picture: SourcePicture,
  rotation: Rotation,
  anchor: Point,
): Painter {
  if (!('readPixels' in picture)) return createImagePainter(picture, rotation, anchor);
  const { width, height } = getRotatedSize(picture, rotation);
  return (context, area, cache) => {
    const pixels = picture.readPixels(Math.max(area.width / width, area.height / height));
    createImagePainter(pixels, rotation, anchor)(context, area, cache);
  };
}
