import path from 'node:path';

import { DIRECTORIES } from '@/services/file-paths';
import { openInChromium } from '@dev/node/chromium';
import { startNodeRenderer } from '@dev/node/node-renderer';

/** mediabunny selects its workarounds by the user agent, and the host its target of messages. */
const USER_AGENT =
  'Mozilla/5.0 (Linux; Android 15; K; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/140.0.0.0 Mobile Safari/537.36';
/** A phone draws canvases and converts decoded frames on its GPU, which SwiftShader emulates. */
const GPU_ARGS = [
  '--use-angle=swiftshader',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--enable-gpu-rasterization',
];

/** Starts a renderer whose Chromium acts like Android's WebView, on a page with a `file:` origin. */
export function startAndroidRenderer(initScript) {
  const args = [`--user-agent=${USER_AGENT}`, '--allow-file-access-from-files', ...GPU_ARGS];
  return startNodeRenderer((url) => openInChromium(url, initScript, args), { readsDirectly: true });
}

/** Returns `edit` with its sources copied to app storage, where the engine can read them directly. */
export async function storeSources(fileStorage, edit) {
  const segments = [];
  for (const segment of edit.segments) {
    const fileUri = `${DIRECTORIES.imports}/${path.basename(segment.fileUri)}`;
    if ((await fileStorage.getByteCount(fileUri)) === null) {
      await fileStorage.copyFile(segment.fileUri, fileUri);
    }
    segments.push({ ...segment, fileUri });
  }
  return { ...edit, segments };
}
