import { drawMirrored } from './layout';
import outlines from './lettering.json';
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawWithTransform,
  drawWithShadow,
  fillPath,
  fillRaisedPath,
  formatRect,
  shadeColor,
  strokePath,
} from './primitives';
import type { CanvasContext } from '../../compositor/canvas';

/** Approximate height of a capital in the units of `lettering.json`. */
const CAP_HEIGHT = 290;

interface Caption {
  id: keyof typeof outlines;
  /** Centre of the baseline. */
  x: number;
  y: number;
  width: number;
  /** Top to bottom. */
  colors: readonly string[];
  /** Outermost first. */
  strokes?: readonly (readonly [color: string, lineWidth: number])[];
}

/** Draws lettering that `npm run generate:lettering` converted to outlines. */
export function drawCaption(
  context: CanvasContext,
  { id, x, y, width, colors, strokes = [] }: Caption,
): void {
  const { pathData } = outlines[id];
  const scale = width / outlines[id].width;
  drawWithTransform(context, [x - width / 2, y, scale], () => {
    for (const [color, lineWidth] of strokes) {
      drawWithShadow(context, () => strokePath(context, pathData, color, lineWidth / scale));
    }
    fillPath(
      context,
      pathData,
      colors.length === 1 ? colors[0] : createVerticalGradient(context, -CAP_HEIGHT, 0, colors),
    );
  });
}

/** Draws a banner with folded ends; its face is 720x136, centred on the origin. */
export function drawBanner(context: CanvasContext, color: string, trimColor: string): void {
  drawMirrored(
    context,
    () => {
      fillRaisedPath(context, 'M300-34H462L424 32L462 98H300Z', shadeColor(color, -0.2));
      fillPath(context, 'M300 66H360L300 98Z', shadeColor(color, -0.55));
    },
    0,
  );
  const colors = [-0.12, 0.04, 0.14, 0.04, -0.12].map((amount) => shadeColor(color, amount));
  fillRaisedPath(
    context,
    formatRect(-360, -68, 720, 136, 6),
    createHorizontalGradient(context, -360, 360, colors),
  );
  strokePath(context, 'M-346-56H346M-346 56H346', trimColor, 2.5, [10, 9]);
}
