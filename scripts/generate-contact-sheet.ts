/** Draws every effect with the engine's code in Chromium, and saves one labelled picture. */
import path from 'node:path';

import { buildSync } from 'esbuild';
import sharp from 'sharp';

import { openInChromium } from '@dev/node/chromium';

import { writeProjectFile } from './project-files';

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
    const jpegBytes = await sharp(Buffer.from(base64, 'base64'))
      .jpeg({ quality: 78, mozjpeg: true })
      .toBuffer();
    writeProjectFile('docs/images/effects.jpg', jpegBytes);
  } finally {
    await session.close();
  }
}

void generateContactSheet();
