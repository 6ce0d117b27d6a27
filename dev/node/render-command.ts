/** `npm run render -- INPUT.json OUTPUT.mp4` */
import fs from 'node:fs';
import path from 'node:path';

import { RenderError } from '@/pipeline/render-error';
import { renderWithinLimit } from '@/render/smaller-copy';

import { openInChromium } from './chromium';
import { startNodeRenderer } from './node-renderer';
import { loadEdit, parseRenderInput, type RenderInput } from './render-input';

/** Copies beside `outputPath` and then renames, so that a failure leaves no partial output. */
function publishOutput(renderedPath: string, outputPath: string): void {
  const partialPath = `${outputPath}.${process.pid}.partial`;
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  try {
    fs.copyFileSync(renderedPath, partialPath);
    fs.renameSync(partialPath, outputPath);
  } finally {
    fs.rmSync(partialPath, { force: true });
  }
}

/** Compares real paths, so that a link or another letter case cannot overwrite an input file. */
function checkOutputPath(outputPath: string, inputPath: string, input: RenderInput): void {
  if (!fs.existsSync(outputPath)) return;
  if (fs.statSync(outputPath).isDirectory()) {
    throw new RangeError(`OUTPUT (${outputPath}) must be a file, not a directory`);
  }
  const fileUris = [...input.segments, ...(input.overlays ?? [])].map(({ fileUri }) => fileUri);
  const realPaths = [inputPath, input.project?.musicUri, ...fileUris]
    .flatMap((fileUri) => (fileUri ? path.resolve(path.dirname(inputPath), fileUri) : []))
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.realpathSync.native(filePath));
  if (realPaths.includes(fs.realpathSync.native(outputPath))) {
    throw new RangeError(`OUTPUT (${outputPath}) must not be one of the input files`);
  }
}

function printProgress(fraction: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${Math.round(fraction * 100)}%  \r`);
}

async function renderFile(inputPath: string, outputPath: string): Promise<void> {
  const input = parseRenderInput(JSON.parse(new TextDecoder().decode(fs.readFileSync(inputPath))));
  checkOutputPath(outputPath, inputPath, input);
  const renderer = await startNodeRenderer(openInChromium);
  try {
    const edit = await loadEdit(renderer, input, path.dirname(inputPath), console.warn);
    const startMs = performance.now();
    const { signal } = new AbortController();
    const result = await renderer.videoRenderer.render(edit, printProgress, signal);
    const copy = await renderWithinLimit(renderer, {
      videoUri: result.outputUri,
      maxByteCount: input.maxByteCount ?? Infinity,
      onProgress: printProgress,
      signal,
    });
    const { outputUri, videoMode, encodedFrameCount } = copy ?? result;
    const audioMode = copy?.audioMode === 'transcode' ? copy.audioMode : result.audioMode;
    const elapsedMs = Math.round(performance.now() - startMs);
    publishOutput(path.join(renderer.rootDirectory, outputUri), outputPath);
    console.log(JSON.stringify({ videoMode, audioMode, encodedFrameCount, elapsedMs }));
  } finally {
    await renderer.close();
  }
}

// npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
const [inputPath, outputPath, ...extraPaths] = process.argv
  .slice(2)
  .map((argument) => path.resolve(process.env.INIT_CWD ?? '.', argument));

if (!outputPath || extraPaths.length > 0) {
  console.error('Usage: npm run render -- INPUT.json OUTPUT.mp4');
  process.exitCode = 1;
} else {
  renderFile(inputPath, outputPath).catch((error: Error) => {
    const cause =
      error instanceof RenderError ? `${error.file ?? inputPath}: ${error.code}` : inputPath;
    console.error(`${cause}: ${error.message}`);
    process.exitCode = 1;
  });
}
