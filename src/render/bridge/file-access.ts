import { fromBase64 } from '@exodus/bytes/base64.js';

import type { FileTable } from '@/pipeline/plan';
import type { AppMethods } from '@/pipeline/protocol';
import { classifyErrors, createCancellationError, RenderError } from '@/pipeline/render-error';
import type { MethodHandlers } from '@/pipeline/rpc-peer';
import type { FileStorage, FileWriter } from '@/services/storage';

import { extractAudio } from '../extract-audio';
import { requireByteCount } from '../media-input';
import { createYieldPoint } from '../yield-point';
import { getDirectUrl } from './direct-access';

type FileHandlers = Pick<
  MethodHandlers<AppMethods>,
  'getFileSize' | 'readFile' | 'extractAudio' | 'writeOutput'
>;

/** The engine's access to files over the bridge: those of its current jobs, by opaque id. */
export interface FileAccess {
  handlers: FileHandlers;
  /** Lets the engine read `files` until the returned function is called. */
  grantFiles(files: FileTable): () => void;
  /** Lets the engine write to `writer` while `runJob` runs. */
  grantOutput<T>(writer: FileWriter, runJob: (outputId: number) => Promise<T>): Promise<T>;
  /** Replaces the opaque file id in an engine error with its path. */
  resolveErrorFile(error: RenderError): RenderError;
}

export function createFileAccess(fileStorage: FileStorage, directRootUri?: string): FileAccess {
  const grants = new Set<Map<string, string>>();
  const writers = new Map<number, FileWriter>();
  let nextOutputId = 0;

  function findPath(fileId: string): string | undefined {
    return [...grants].find((grant) => grant.has(fileId))?.get(fileId);
  }

  function requirePath(fileId: string): string {
    const path = findPath(fileId);
    // The job that held the grant has ended.
    if (path === undefined) throw createCancellationError();
    return path;
  }

  const handlers: FileHandlers = {
    async getFileSize({ fileId }) {
      const path = requirePath(fileId);
      const directUrl = directRootUri && getDirectUrl(directRootUri, path);
      return { byteCount: await requireByteCount(fileStorage, path), directUrl };
    },
    readFile({ fileId, start, end }) {
      const path = requirePath(fileId);
      return classifyErrors('readFailed', path, async () => {
        const reader = await fileStorage.openReader(path);
        try {
          return { base64: await reader.readBase64(start, end) };
        } finally {
          reader.close();
        }
      });
    },
    extractAudio: ({ fileId, ...range }, { signal }) =>
      extractAudio(fileStorage, requirePath(fileId), range, createYieldPoint(signal)),
    writeOutput({ outputId, position, base64 }) {
      const writer = writers.get(outputId);
      if (!writer) throw createCancellationError();
      const bytes = fromBase64(base64);
      return classifyErrors('writeFailed', null, () => writer.writeBytes(position, bytes));
    },
  };

  return {
    handlers,
    grantFiles(files) {
      const grant = new Map(Object.entries(files));
      grants.add(grant);
      return () => grants.delete(grant);
    },
    async grantOutput(writer, runJob) {
      const outputId = nextOutputId++;
      writers.set(outputId, writer);
      try {
        return await runJob(outputId);
      } finally {
        writers.delete(outputId);
      }
    },
    resolveErrorFile(error) {
      const path = error.file === null ? undefined : findPath(error.file);
      return path === undefined
        ? error
        : new RenderError(error.code, error.message, path, error.timeMs);
    },
  };
}
