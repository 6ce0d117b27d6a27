/** Draws the stickers and GIFs, and enters them, the emoji, fonts and animations in the catalogue. */
import { rmSync } from 'node:fs';
import path from 'node:path';

import catalogue from '@/assets/catalogue.json';
import type { CatalogueEntry } from '@/pipeline/catalogue';

import { listEmojiEntries } from './overlay-assets/emoji';
import { FONT_ENTRIES } from './overlay-assets/fonts';
import { generateGifs } from './overlay-assets/gifs';
import { convertToId } from './overlay-assets/names';
import { generateStickers } from './overlay-assets/stickers';
import { ROOT_DIRECTORY, writeProjectFile } from './project-files';

const ANIMATION_ENTRIES = ['Hearts', 'Confetti', 'Snow', 'Flowers', 'Petals', 'Kisses'].map(
  (name): CatalogueEntry => ({ id: convertToId(name), type: 'animated', name, file: null }),
);

function formatEntry(entry: object): string {
  const fields = Object.entries(entry).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`);
  return `  { ${fields.join(', ')} }`;
}

async function generateAssets(): Promise<void> {
  for (const directory of ['assets/stickers', 'assets/gifs']) {
    rmSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, force: true });
  }
  const generatedEntries = [
    ...ANIMATION_ENTRIES,
    ...FONT_ENTRIES,
    ...(await generateStickers()),
    ...(await generateGifs()),
    ...listEmojiEntries(),
  ];
  const generatedTypes = new Set<string>(generatedEntries.map(({ type }) => type));
  const otherEntries = catalogue.filter(({ type }) => !generatedTypes.has(type));
  const lines = [...otherEntries, ...generatedEntries].map(formatEntry);
  writeProjectFile('assets/catalogue.json', `[\n${lines.join(',\n')}\n]\n`);
}

void generateAssets();
