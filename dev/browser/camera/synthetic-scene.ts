import type { CameraFacing } from '@/domain/records';

/** The back scene is mostly blue and the front scene mostly red, which tests rely on. */
const SKY_COLORS: Record<CameraFacing, [string, string]> = {
  back: ['#2A7BE4', '#BFE6FF'],
  front: ['#F0506E', '#FFC078'],
};

export function drawSyntheticScene(
  context: CanvasRenderingContext2D,
  facing: CameraFacing,
  timeMs: number,
): void {
  const { width, height } = context.canvas;
  const sky = context.createLinearGradient(0, 0, 0, height);
  SKY_COLORS[facing].forEach((color, index) => sky.addColorStop(index, color));
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#FFF4C2';
  context.beginPath();
  context.arc(
    width * 0.3,
    height * (0.3 + 0.05 * Math.sin(timeMs / 600)),
    width / 8,
    0,
    2 * Math.PI,
  );
  context.fill();
}
