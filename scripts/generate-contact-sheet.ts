/** Draws every effect with the engine's code in Chromium, and saves one labelled picture. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { openInChromium } from '@dev/node/chromium';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

const OUTPUT_PATH = path.resolve(__dirname, '../docs/images/effects.jpg');

async function generateContactSheet(): Promise<void> {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'contact-sheet-page.ts')],
    bundle: true,
    globalName: 'contactSheetPage',
    write: false,
  });
  const session = await openInChromium('about:blank');
  try {
    await session.page.addScriptTag({ content: outputFiles[0].text });
    const base64 = await session.page.evaluate<string>('contactSheetPage.renderContactSheet()');
    mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
    await sharp(Buffer.from(base64, 'base64'))
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(OUTPUT_PATH);
  } finally {
    await session.close();
  }
}

void generateContactSheet();
