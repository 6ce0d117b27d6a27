import type { Input } from 'mediabunny';

import { convertToRenderError } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

import { openInput } from './media-input';

/** Lets concurrent packet streams share one demuxer and its read cache per file. */
export class InputPool {
  private readonly entries = new Map<string, { input: Promise<Input>; referenceCount: number }>();

  constructor(private readonly fileStorage: FileStorage) {}

  /** Yields from `readValues`, with the file at `path` open for that long. */
  async *streamInput<T>(
    path: string,
    readValues: (input: Input) => AsyncIterable<T>,
  ): AsyncGenerator<T, void> {
    const entry = this.entries.get(path) ?? {
      input: openInput(this.fileStorage, path),
      referenceCount: 0,
    };
    this.entries.set(path, entry);
    entry.referenceCount++;
    const input = await entry.input;
    try {
      yield* readValues(input);
    } catch (error) {
      throw convertToRenderError(error, 'fileDamaged', path);
    } finally {
      if (--entry.referenceCount === 0) {
        this.entries.delete(path);
        input.dispose();
      }
    }
  }
}
