export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Separate from `clampValue`, so that the JIT compiler sees only integers here and keeps them so. */
export function clampInteger(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** Unlike `Math.round`, never returns -0, which is not a machine integer. */
export function roundToInteger(value: number): number {
  return Math.floor(value + 0.5) | 0;
}

/** Returns 0 up to `start`, 1 from `end`, and the linear value between them. */
export function computeRamp(value: number, start: number, end: number): number {
  return clampValue((value - start) / (end - start), 0, 1);
}
