import { type Cord, formatCord, repeatAlongCord, repeatAroundOrigin } from './layout';
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawWithTransform,
  fillCircle,
  fillPath,
  fillRaisedPath,
  formatEllipse,
  shadeColor,
  strokePath,
} from './primitives';
import type { CanvasContext } from '../../compositor/canvas';

const PETAL_PATH = 'M0 0C-50-12-76-52-52-80C-36-98-14-96 0-100C20-102 42-94 54-78C74-50 50-12 0 0Z';
const PETAL_RING_SCALES = [1, 0.82, 0.64, 0.47, 0.32, 0.2];
const LEAF_PAIR_COUNT = 7;

/** Draws a leaf that points 100 to the right of the origin. */
export function drawLeaf(context: CanvasContext, color: string): void {
  const colors = [shadeColor(color, -0.25), color, shadeColor(color, 0.25)];
  fillPath(
    context,
    'M0 0C18-30 62-28 100 0C62 28 18 30 0 0Z',
    createHorizontalGradient(context, 0, 100, colors),
  );
  fillPath(context, 'M0 0H100C62 28 18 30 0 0Z', '#0000001F');
  strokePath(context, 'M2 0H88M22 0l16-13M42 0l15-12M22 0l16 13M42 0l15 12', '#FFFFFF47', 1.6);
}

/** Draws a leafy branch that ends about 360 to the right of the origin. */
export function drawBranch(context: CanvasContext, color: string): void {
  const stem: Cord = [0, 0, 300, 0, 26];
  strokePath(context, formatCord(stem), shadeColor(color, -0.3), 4);
  repeatAlongCord(context, stem, LEAF_PAIR_COUNT, (index) => {
    const scale = 0.82 - 0.04 * index;
    drawWithTransform(context, [0, 0, scale, -40], () =>
      drawLeaf(context, shadeColor(color, 0.12)),
    );
    drawWithTransform(context, [10, 0, scale, 36], () => drawLeaf(context, color));
  });
  drawWithTransform(context, [298, 0, 0.6, -18], () => drawLeaf(context, color));
}

/** Draws a rose of radius 100, seen from above. */
export function drawRose(context: CanvasContext, color: string, coreColor: string): void {
  fillRaisedPath(context, formatEllipse(0, 0, 92), coreColor);
  PETAL_RING_SCALES.forEach((scale, ringIndex) =>
    drawWithTransform(context, [ringIndex, -1.5 * ringIndex, scale, 41 * ringIndex], () =>
      repeatAroundOrigin(context, ringIndex < 3 ? 5 : 3, () => {
        fillPath(
          context,
          PETAL_PATH,
          createVerticalGradient(context, -40 - 3 * ringIndex, -104, [
            coreColor,
            color,
            shadeColor(color, 0.22),
          ]),
        );
        strokePath(context, PETAL_PATH, `${coreColor}80`, 1.6 / scale);
      }),
    ),
  );
  fillCircle(context, 5, -8, 7, shadeColor(coreColor, -0.2));
}
