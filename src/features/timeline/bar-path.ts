import type { Extent } from './timeline-layout';
import type { Lane } from './timeline-metrics';

const MAX_GAP = 2;

/** Returns the SVG path of a rounded rectangle, inset so that a gap separates adjacent ones. */
export function traceBar(extent: Extent, { top, height }: Lane, maxRadius: number): string {
  const gap = Math.min(MAX_GAP, extent.width / 5);
  const radius = Math.min(maxRadius, height / 2, (extent.width - gap) / 2);
  const [sideX, sideY] = [extent.width - gap - 2 * radius, height - 2 * radius];
  const traceCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return [
    `M${extent.left + gap / 2 + radius} ${top}`,
    `h${sideX}${traceCorner(1, 1)}v${sideY}${traceCorner(-1, 1)}`,
    `h${-sideX}${traceCorner(-1, -1)}v${-sideY}${traceCorner(1, -1)}z`,
  ].join('');
}
