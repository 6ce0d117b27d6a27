import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/media');

/** Runs ffmpeg and returns its standard output. */
export function runFfmpeg(args: readonly string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-nostdin', '-y', ...args], { maxBuffer: 2 ** 31 });
}

/** Returns the path of the file that `writeContent` creates, cached under a hash of `key`. */
export function createCachedFile(
  key: unknown,
  extension: string,
  writeContent: (outputPath: string) => void,
): string {
  const hash = createHash('sha256').update(JSON.stringify(key)).digest('hex').slice(0, 20);
  const outputPath = path.join(CACHE_DIRECTORY, `${hash}${extension}`);
  if (!existsSync(outputPath)) {
    const partialPath = path.join(CACHE_DIRECTORY, `${hash}-${process.pid}${extension}`);
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeContent(partialPath);
    renameSync(partialPath, outputPath);
  }
  return outputPath;
}

/** Returns the path of the file that ffmpeg writes for `args`, which omit the output path. */
export function generateMedia(args: readonly string[], extension = '.mp4'): string {
  return createCachedFile(args, extension, (outputPath) => runFfmpeg([...args, outputPath]));
}
