import { resolveTextAppearance, type TextAppearance } from '@/domain/overlay-rules';
import type { OverlayPlan } from '@/pipeline/plan';

import { type Artwork, REFERENCE_SIZE, SINGLE_FRAME } from './artwork';
import { type TextLine, wrapText } from './wrap-text';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';
import type { Size } from '../effects/geometry';

/** Text is laid out at this size and then transformed, so it wraps alike on every canvas. */
const FONT_SIZE = 88;
const MIN_LINE_HEIGHT = 1.15 * FONT_SIZE;
const PADDING = { x: 0.42 * FONT_SIZE, y: 0.34 * FONT_SIZE };
const CORNER_RADIUS = 0.3 * FONT_SIZE;
const SHADOW = { offset: 0.06 * FONT_SIZE, blur: 0.03 * FONT_SIZE };
const MAX_SIZE = { width: 0.9 * REFERENCE_SIZE.width, height: 0.8 * REFERENCE_SIZE.height };
const SHRINK_FACTOR = 0.85;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface MeasuredLine extends TextLine {
  /** Includes ink beyond the advance width, such as a script font's swashes. */
  width: number;
  leftOverhang: number;
  ascent: number;
  descent: number;
}

interface TextLayout extends Size {
  font: string;
  lines: MeasuredLine[];
  lineHeight: number;
  firstBaseline: number;
  /** Below 1 when the text must shrink to fit the frame. The other fields are unscaled. */
  scale: number;
}

function measureLine(context: CanvasContext, line: TextLine): MeasuredLine {
  context.direction = line.direction;
  const metrics = context.measureText(line.text);
  const leftOverhang = Math.max(0, metrics.actualBoundingBoxLeft);
  return {
    ...line,
    width: leftOverhang + Math.max(metrics.width, metrics.actualBoundingBoxRight),
    leftOverhang,
    ascent: metrics.actualBoundingBoxAscent,
    descent: Math.max(0, metrics.actualBoundingBoxDescent),
  };
}

/** Uses the ink's extent, because the declared metrics of display fonts vary widely. */
function layOutText(context: CanvasContext, text: string, font: string, scale = 1): TextLayout {
  Object.assign(context, { font, textAlign: 'left' });
  const maxLineWidth = MAX_SIZE.width / scale - 2 * PADDING.x;
  const fitsLine = (line: string): boolean => context.measureText(line).width <= maxLineWidth;
  const lines = wrapText(text, fitsLine).map((line) => measureLine(context, line));
  const lineHeight = Math.max(
    MIN_LINE_HEIGHT,
    ...lines.slice(1).map(({ ascent }, index) => lines[index].descent + ascent),
  );
  const capHeight = context.measureText('H').actualBoundingBoxAscent;
  const firstBaseline = PADDING.y + Math.max(capHeight, lines[0].ascent);
  const lastIndex = lines.length - 1;
  const height = firstBaseline + lastIndex * lineHeight + lines[lastIndex].descent + PADDING.y;
  if (height * scale > MAX_SIZE.height)
    return layOutText(context, text, font, scale * SHRINK_FACTOR);
  const width = Math.max(...lines.map((line) => line.width)) + 2 * PADDING.x;
  return { width, height, font, lines, lineHeight, firstBaseline, scale };
}

/** Canvas shadows ignore the transform, so it is applied to their offset and blur here. */
function applyShadow(context: CanvasContext, color: string): void {
  const { a, b, c, d } = context.getTransform();
  context.shadowColor = color;
  context.shadowOffsetX = SHADOW.offset * (a + c);
  context.shadowOffsetY = SHADOW.offset * (b + d);
  context.shadowBlur = SHADOW.blur * Math.hypot(a, b);
}

function drawText(context: CanvasContext, layout: TextLayout, appearance: TextAppearance): void {
  const { textColor, bgColor, shadowColor, align } = appearance;
  context.scale(layout.scale, layout.scale);
  if (bgColor !== null) {
    context.fillStyle = bgColor;
    context.beginPath();
    context.roundRect(0, 0, layout.width, layout.height, CORNER_RADIUS);
    context.fill();
  }
  if (shadowColor !== null) applyShadow(context, shadowColor);
  Object.assign(context, { font: layout.font, textAlign: 'left', fillStyle: textColor });
  for (const [index, line] of layout.lines.entries()) {
    const freeWidth = layout.width - 2 * PADDING.x - line.width;
    context.direction = line.direction;
    context.fillText(
      line.text,
      PADDING.x + freeWidth * ALIGNMENT_FRACTIONS[align] + line.leftOverhang,
      layout.firstBaseline + index * layout.lineHeight,
    );
  }
}

export async function loadTextArtwork(
  overlay: OverlayPlan,
  loadFontFamily: (fontId: string) => Promise<string>,
  cache: ResourceCache,
): Promise<Artwork> {
  const appearance = resolveTextAppearance(overlay);
  // The system's fonts supply the characters that the bundled one lacks.
  const font = `${FONT_SIZE}px ${await loadFontFamily(appearance.fontId)}, sans-serif`;
  const measuringContext = cache.getScratchContext('text metrics', { width: 1, height: 1 });
  const layout = layOutText(measuringContext, (overlay.text ?? '').normalize(), font);
  return {
    width: layout.width * layout.scale,
    height: layout.height * layout.scale,
    frames: SINGLE_FRAME,
    drawContent: (context) => drawText(context, layout, appearance),
  };
}
