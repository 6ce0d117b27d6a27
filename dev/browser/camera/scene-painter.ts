/** Scenes are drawn in these units, whatever the size of the canvas. */
export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 640;

export type SceneContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

interface GroupTransform {
  x?: number;
  y?: number;
  scale?: number;
  /** Radians, clockwise. */
  rotation?: number;
}

export interface ScenePainter {
  /** `pathData` is SVG path data. */
  fillPath(color: string, pathData: string): void;
  strokePath(color: string, lineWidth: number, pathData: string): void;
  fillEllipse(color: string, x: number, y: number, radiusX: number, radiusY?: number): void;
  /** Fills the full width from `top` to `bottom` with evenly spaced `colors`. */
  fillGradient(top: number, bottom: number, colors: readonly string[]): void;
  drawGroup(transform: GroupTransform, drawContent: () => void): void;
}

export function createScenePainter(context: SceneContext): ScenePainter {
  return {
    fillPath(color, pathData) {
      context.fillStyle = color;
      context.fill(new Path2D(pathData));
    },
    strokePath(color, lineWidth, pathData) {
      Object.assign(context, {
        strokeStyle: color,
        lineWidth,
        lineCap: 'round',
        lineJoin: 'round',
      });
      context.stroke(new Path2D(pathData));
    },
    fillEllipse(color, x, y, radiusX, radiusY = radiusX) {
      context.fillStyle = color;
      context.beginPath();
      context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
      context.fill();
    },
    fillGradient(top, bottom, colors) {
      const gradient = context.createLinearGradient(0, top, 0, bottom);
      colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
      context.fillStyle = gradient;
      context.fillRect(0, top, SCENE_WIDTH, bottom - top);
    },
    drawGroup({ x = 0, y = 0, scale = 1, rotation = 0 }, drawContent) {
      context.save();
      context.translate(x, y);
      context.rotate(rotation);
      context.scale(scale, scale);
      drawContent();
      context.restore();
    },
  };
}

/** Returns a sine wave's value, from -1 to 1. */
export function sampleWave(seconds: number, periodSeconds: number, phase = 0): number {
  return Math.sin((2 * Math.PI * seconds) / periodSeconds + phase);
}

/** Wraps `x` so that a shape re-enters on the left once it is `margin` past the right edge. */
export function wrapPosition(x: number, margin: number): number {
  return ((x + margin) % (SCENE_WIDTH + 2 * margin)) - margin;
}
