/** Bundles `engine/` into one self-contained HTML page, as a module that the hosts import. */
import { createHash } from 'node:crypto';

import { type BuildOptions, buildSync } from 'esbuild';

import { ROOT_DIRECTORY, writeProjectFile } from './project-files';

function bundleScript(
  entryPath: string,
  options: Pick<BuildOptions, 'define' | 'target'> = {},
): string {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'safari16',
    legalComments: 'none',
    write: false,
    ...options,
  });
  return outputFiles[0].text;
}

const scripts = [
  bundleScript('engine/startup-guard.ts', { target: 'es2015' }),
  bundleScript('engine/main.ts', {
    define: { SPAN_WORKER_SCRIPT: JSON.stringify(bundleScript('engine/video/span-worker.ts')) },
  }),
];
const scriptSources = scripts.map(
  (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
);

const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${scriptSources.join(' ')} 'wasm-unsafe-eval'`,
  "style-src 'unsafe-inline'",
  'img-src data:',
  'worker-src blob:',
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Video preview</title>
<style>
html, body { height: 100%; margin: 0; overflow: hidden; background: #000; }
canvas { display: block; width: 100%; height: 100%; object-fit: contain; }
</style>
</head>
<body>${scripts.map((script) => `<script>${script}</script>`).join('')}</body>
</html>`;

// One non-ASCII character makes Hermes store the whole page as UTF-16, at twice the size.
// esbuild escapes them in strings, but not in regular expressions.
const nonAsciiCharacter = /\P{ASCII}/u.exec(html)?.[0];
if (nonAsciiCharacter) {
  throw new Error(`html must be ASCII: write "${nonAsciiCharacter}" as a Unicode escape`);
}

writeProjectFile(
  'src/generated/engine-html.ts',
  `export const ENGINE_HTML: string = ${JSON.stringify(html)};\n`,
);
