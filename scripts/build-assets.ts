/** Writes the emoji files, and the table through which Metro bundles every catalogue file. */
import catalogue from '@/assets/catalogue.json';
import { listAssets } from '@/pipeline/catalogue';

import { EMOJI_SIZE, formatSvg, getEmojiMarkup } from './overlay-assets/svg';
import { writeProjectFile } from './project-files';

function listFiles(entries: readonly { file: string | null }[]): string[] {
  return [...new Set(entries.flatMap(({ file }) => file ?? []))];
}

const emoji = listAssets('emoji');
for (const file of listFiles(emoji)) {
  const elements = emoji
    .filter((entry) => entry.file === file)
    .map(({ id }) => formatSvg(id, [0, 0, EMOJI_SIZE, EMOJI_SIZE], getEmojiMarkup(id)));
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${EMOJI_SIZE}" height="${EMOJI_SIZE}"`;
  writeProjectFile(file, `<svg ${attributes}><defs>\n${elements.join('')}</defs></svg>\n`);
}

const properties = listFiles(catalogue).map(
  (file) => `  '${file}': () => require('../../${file}'),\n`,
);
writeProjectFile(
  'src/generated/asset-modules.ts',
  `export const ASSET_MODULES: Record<string, () => number> = {\n${properties.join('')}};\n`,
);
