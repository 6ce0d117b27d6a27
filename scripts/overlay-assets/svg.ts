import { icons } from '@iconify-json/fluent-emoji-flat';

/** The side of an emoji's view box. */
export const EMOJI_SIZE = 32;
/** The longer side of every picture's intrinsic size, in pixels. */
const INTRINSIC_LENGTH = 1024;

export type ViewBox = readonly [left: number, top: number, width: number, height: number];

export function hasEmoji(name: string): boolean {
  return name in icons.icons || icons.aliases?.[name]?.hFlip === true;
}

export function getEmojiMarkup(name: string): string {
  if (!hasEmoji(name)) throw new RangeError(`name (${name}) is not a Fluent emoji`);
  const alias = icons.aliases?.[name];
  if (!alias) return icons.icons[name].body;
  return `<g transform="matrix(-1 0 0 1 ${EMOJI_SIZE} 0)">${getEmojiMarkup(alias.parent)}</g>`;
}

/** Returns one line that starts with `<svg id`, as `readAssetSvg` expects. */
export function formatSvg(id: string, viewBox: ViewBox, markup: string): string {
  const [, , width, height] = viewBox;
  const scale = INTRINSIC_LENGTH / Math.max(width, height);
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  return `<svg id="${id}" xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox.join(' ')}">${markup}</svg>\n`;
}
