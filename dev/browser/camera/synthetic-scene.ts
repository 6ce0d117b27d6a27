import type { CameraFacing } from '@/domain/edit';

import { drawCoastScene } from './coast-scene';
import { drawPortraitScene } from './portrait-scene';
import { createScenePainter, SCENE_HEIGHT, SCENE_WIDTH, type SceneContext } from './scene-painter';

const SCENES = { back: drawCoastScene, front: drawPortraitScene };

/**
 * Fills a 9:16 canvas with the picture at `timeMs`. Tests rely on the back scene being mostly blue,
 * the front scene mostly red, and neither symmetric.
 */
export function drawSyntheticScene(
  context: SceneContext,
  facing: CameraFacing,
  timeMs: number,
): void {
  context.save();
  context.scale(context.canvas.width / SCENE_WIDTH, context.canvas.height / SCENE_HEIGHT);
  SCENES[facing](createScenePainter(context), timeMs / 1000);
  context.restore();
}
