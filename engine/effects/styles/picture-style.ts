import type { DrawArt } from '../art/primitives';
import type { Rect } from '../geometry';

export interface PictureStyle {
  /** Where the picture is drawn, in art units. */
  window: Rect;
  /** Clockwise rotation of `window` about its top left corner. */
  degrees: number;
  /** Draws over the picture. The result is opaque everywhere outside `window`. */
  drawArt: DrawArt;
  /** Draws the caption below the picture. */
  drawFooter?: DrawArt;
}
