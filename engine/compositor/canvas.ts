export type CanvasContext = OffscreenCanvasRenderingContext2D | CanvasRenderingContext2D;

function requireContext<Context>(context: Context | null, width: number, height: number): Context {
  if (!context) throw new Error(`Cannot create a 2D context of ${width}x${height}`);
  return context;
}

/** Works on the page and in a worker. */
export function createCanvasContext(
  width: number,
  height: number,
  settings?: CanvasRenderingContext2DSettings,
): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(width, height);
  return requireContext(canvas.getContext('2d', settings), width, height);
}

/** Creates a canvas element, which the page can display or convert to a data URL. */
export function createElementContext(
  width: number,
  height: number,
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return requireContext(canvas.getContext('2d', settings), width, height);
}

/** Assigning a canvas size clears it, so an unchanged size is not assigned. */
export function resizeCanvas({ canvas }: CanvasContext, width: number, height: number): void {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

/** iOS counts a canvas against its memory limit until it is emptied or garbage-collected. */
export function releaseCanvas(context: CanvasContext): void {
  resizeCanvas(context, 0, 0);
}
