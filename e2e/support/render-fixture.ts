import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { createRenderPlan, probeSources } from '@/render/create-plan';
import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';
import { loadEdit } from '@dev/node/render-input';

import { startAndroidRenderer, storeSources } from './android';
import { decodeFrames } from './inspect-video';
import { openInWebKit } from './webkit';

/** Removes from Chromium the APIs that the oldest supported iOS lacks. */
const IOS_API_SUBSET_SCRIPT = `
  for (const name of ['AudioDecoder', 'AudioEncoder', 'AudioData', 'EncodedAudioChunk', 'ImageDecoder']) {
    delete window[name];
  }
  delete CanvasRenderingContext2D.prototype.filter;
  delete OffscreenCanvasRenderingContext2D.prototype.filter;
  delete Uint8Array.fromBase64;
  delete Uint8Array.prototype.toBase64;
  delete Uint8Array.prototype.setFromBase64;
`;

/** By Playwright project. */
const RENDERER_FACTORIES = {
  render: () => startNodeRenderer((url) => openInChromium(url, IOS_API_SUBSET_SCRIPT)),
  webkit: () => startNodeRenderer(openInWebKit),
  android: startAndroidRenderer,
};

export function createRenderHelpers(renderer) {
  const { fileStorage, engineClient, videoRenderer, rootDirectory, session } = renderer;
  async function loadProject(input) {
    const edit = await loadEdit(renderer, input, process.cwd());
    return renderer.readsDirectly ? storeSources(fileStorage, edit) : edit;
  }
  return {
    ...renderer,
    loadProject,
    /** Renders the JSON input of `npm run render`. */
    async renderProject(
      input,
      { onProgress = () => undefined, signal = new AbortController().signal } = {},
    ) {
      const project = await loadProject(input);
      const result = await videoRenderer.render(project, onProgress, signal);
      return { ...result, project, outputPath: path.join(rootDirectory, result.outputUri) };
    },
    async loadPreview(input) {
      const project = await loadProject(input);
      const { files, ...plan } = createRenderPlan(
        project,
        await probeSources(fileStorage, project),
      );
      engineClient.grantFiles(files);
      await engineClient.sendRequest('loadPreview', plan);
    },
    /** Returns the preview's picture, after a seek if `timeMs` is given, like `decodeFrames`. */
    async capturePreview(timeMs, size) {
      if (timeMs !== undefined) await engineClient.sendRequest('seekPreview', { timeMs });
      const dataUrl = await session.page.evaluate(() =>
        document.querySelector('iframe').contentDocument.querySelector('canvas').toDataURL(),
      );
      const imagePath = path.join(rootDirectory, 'preview.png');
      writeFileSync(imagePath, dataUrl.split(',')[1], 'base64');
      return decodeFrames(imagePath, size)[0];
    },
  };
}

/** Provides `renderer`: the production renderer, with its engine in the project's browser. */
export const test = baseTest.extend({
  renderer: [
    async ({}, provideFixture, { project }) => {
      const renderer = await RENDERER_FACTORIES[project.name]();
      await provideFixture(createRenderHelpers(renderer));
      await renderer.close();
    },
    { scope: 'worker' },
  ],
});
