export type CanvasContext = CanvasRenderingContext2D;

export function createCanvasContext(
  width: number,
  height: number,
  settings?: CanvasRenderingContext2DSettings,
): CanvasContext {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', settings);
  if (!context) throw new Error(`Cannot create a 2D context of ${width}x${height}`);
  return context;
}

/** Assigning a canvas size clears it, so an unchanged size is not assigned. */
export function resizeCanvas({ canvas }: CanvasContext, width: number, height: number): void {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}
