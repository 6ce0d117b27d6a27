/** The part of `generate-contact-sheet.ts` that runs in the browser. */
import { VideoSample } from 'mediabunny';

import type { Appearance, CameraFacing, EffectSelection } from '@/domain/edit';
import { DEFAULT_APPEARANCE, EMPTY_EDIT } from '@/domain/record-factories';
import { type AssetType, listAssets } from '@/pipeline/catalogue';
import { FULL_HD_SIZE } from '@/pipeline/plan';
import { drawSyntheticScene } from '@dev/browser/camera/synthetic-scene';

import { createCanvasContext, createElementContext } from '../engine/compositor/canvas';
import { ResourceCache } from '../engine/compositor/resource-cache';
import { drawPicture } from '../engine/effects/draw-picture';
import { drawInArea } from '../engine/effects/painter';

/** `stacked` shows both cameras' scenes, for a wide range of colours beside skin. */
type Scene = CameraFacing | 'stacked';
type PictureEffects = EffectSelection & Appearance;

interface Cell {
  label: string;
  scene: Scene;
  effects: Partial<PictureEffects>;
}

const SHEET_WIDTH = 1600;
const GAP = 12;
const LABEL_HEIGHT = 40;
const TIME_MS = 1000;

function listCells(type: AssetType, field: keyof PictureEffects, scene: Scene): Cell[] {
  return listAssets(type).map(({ id, name }) => ({
    label: `${name} ${type}`,
    scene,
    effects: { [field]: id },
  }));
}

function listRows(): Cell[][] {
  const artCells: Cell[] = [
    ...listCells('frame', 'frameId', 'back'),
    ...listCells('style', 'styleId', 'front'),
    {
      label: 'Sepia, 4-Way, Polaroid',
      scene: 'front',
      effects: { colorFilterId: 'sepia', splitId: 'four', styleId: 'polaroid' },
    },
  ];
  const colorCells: Cell[] = [
    { label: 'Original', scene: 'stacked', effects: {} },
    ...listCells('filter', 'colorFilterId', 'stacked'),
    { label: 'Blur', scene: 'stacked', effects: { blur: true } },
    { label: 'Vignette', scene: 'stacked', effects: { vignette: true } },
    {
      label: 'Noir, Vignette',
      scene: 'stacked',
      effects: { colorFilterId: 'noir', vignette: true },
    },
  ];
  return [
    ...[artCells, colorCells].flatMap((cells) => [
      cells.slice(0, cells.length / 2),
      cells.slice(cells.length / 2),
    ]),
    [...listCells('split', 'splitId', 'front'), ...listCells('motion', 'motionId', 'front')],
  ];
}

function createSceneSample(scene: Scene): VideoSample {
  const { width, height } = FULL_HD_SIZE;
  const context = createCanvasContext(width, height);
  const facings: CameraFacing[] = scene === 'stacked' ? ['back', 'front'] : [scene];
  const bandHeight = height / facings.length;
  facings.forEach((facing, index) =>
    drawInArea(context, { x: 0, y: index * bandHeight, width, height: bandHeight }, () => {
      context.translate(0, 0.45 * (bandHeight - height));
      drawSyntheticScene(context, facing, TIME_MS);
    }),
  );
  return new VideoSample(context.canvas, { timestamp: 0 });
}

/** Returns the sheet as a base64 PNG. Each cell is drawn at export size and then reduced. */
export function renderContactSheet(): string {
  const rows = listRows().map((cells) => {
    const width = (SHEET_WIDTH - GAP) / cells.length - GAP;
    return { cells, width, height: Math.round((width * 16) / 9) };
  });
  const sheet = createElementContext(
    SHEET_WIDTH,
    rows.reduce((sum, { height }) => sum + height + LABEL_HEIGHT, GAP),
  );
  const picture = createCanvasContext(FULL_HD_SIZE.width, FULL_HD_SIZE.height);
  const cache = new ResourceCache(Infinity);
  sheet.fillStyle = '#FFFFFF';
  sheet.fillRect(0, 0, sheet.canvas.width, sheet.canvas.height);
  sheet.fillStyle = '#000000';
  sheet.font = '17px sans-serif';
  sheet.textAlign = 'center';
  sheet.imageSmoothingQuality = 'high';

  let y = GAP;
  for (const { cells, width, height } of rows) {
    for (const [index, { label, scene, effects }] of cells.entries()) {
      const x = Math.round(GAP + index * (width + GAP));
      const sample = createSceneSample(scene);
      const fields = { ...EMPTY_EDIT.effects, ...DEFAULT_APPEARANCE, ...effects };
      drawPicture(picture, { effects: fields, appearance: fields, timeMs: TIME_MS }, sample, cache);
      sample.close();
      sheet.drawImage(picture.canvas, x, y, Math.round(width), height);
      sheet.fillText(label, x + width / 2, y + height + 23, width);
    }
    y += height + LABEL_HEIGHT;
  }
  return sheet.canvas.toDataURL().split(',')[1];
}
