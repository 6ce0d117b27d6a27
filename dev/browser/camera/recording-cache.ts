import type { CachedRecording } from '@/services/camera';

import { addCachedBlob } from '../blob-cache';

/** Each recording is one Cache Storage cache, named after its creation time. */
const CACHE_NAME_PREFIX = 'recording-';

export interface RecordingFile {
  /** Persists each chunk as it arrives, so that the file outlives the page as on a phone. */
  stream: WritableStream<Uint8Array>;
  /** Returns the cache URI of all that was written. */
  createCacheUri(): string;
}

function addRecording(cacheName: string, chunks: Blob[]): string {
  return addCachedBlob(new Blob(chunks), '.mp4', () => caches.delete(cacheName));
}

export function createRecordingFile(): RecordingFile {
  const cacheName = `${CACHE_NAME_PREFIX}${Date.now()}`;
  const cache = caches.open(cacheName);
  const chunks: Blob[] = [];
  return {
    stream: new WritableStream({
      async write(bytes) {
        const chunk = new Blob([bytes as Uint8Array<ArrayBuffer>]);
        chunks.push(chunk);
        await (await cache).put(`/${chunks.length}`, new Response(chunk));
      },
    }),
    createCacheUri: () => addRecording(cacheName, chunks),
  };
}

export async function listCachedRecordings(): Promise<CachedRecording[]> {
  const cacheNames = (await caches.keys()).filter((name) => name.startsWith(CACHE_NAME_PREFIX));
  return Promise.all(
    cacheNames.map(async (cacheName) => {
      const responses = await (await caches.open(cacheName)).matchAll();
      const chunks = await Promise.all(responses.map((response) => response.blob()));
      const createdAtMs = Number(cacheName.slice(CACHE_NAME_PREFIX.length));
      return { cacheUri: addRecording(cacheName, chunks), createdAtMs };
    }),
  );
}
