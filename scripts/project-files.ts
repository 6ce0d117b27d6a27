import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Replaces `file`, relative to the project root, atomically: no reader sees a partial file. */
export function writeProjectFile(file: string, content: string | Uint8Array): void {
  const outputPath = path.join(ROOT_DIRECTORY, file);
  const temporaryPath = `${outputPath}.${process.pid}`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}
